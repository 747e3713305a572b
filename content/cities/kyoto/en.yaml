name: Kyoto
tagline: A thousand years of emperors and good manners
chapters:
  origins:
    title: Only two temples allowed
    body: |
      The city of temples was founded to get away from temples. In the old capital, Nara, the Buddhist clergy had grown so powerful that Emperor Kanmu decided to move. His first new site brought a murder and floods, and lasted ten years.

      In 794 he tried again, in a valley with mountains on three sides. He called it Heian-kyo, the capital of peace and tranquillity, and laid it out as a grid, like Chang'an in China. Just two official temples were permitted, one on each side of the southern gate. The eastern one, To-ji, is still there.

      The emperors stayed until 1869, when the court settled in Tokyo. As for the rule about temples, it did not hold. Kyoto now has about sixteen hundred.
  food:
    title: The fish that survived the journey
    body: |
      Listen at a Kyoto restaurant counter in July and you may hear a steady crunching. The cook is cutting through bones.

      The fish is hamo, the pike conger, long, fierce and so full of fine bones that many places hardly bothered with it. But Kyoto lies inland, and before refrigeration most sea fish spoiled on the summer road. Hamo was tough enough to arrive alive. So the city's cooks invented a way to eat it. With a long, heavy knife they make cuts about a millimetre apart, through flesh and bone, never through the skin.

      Dropped into boiling water, each piece opens like a white flower. It comes chilled, with sour plum paste. So much is eaten during the Gion Festival that people also call it the hamo festival.
  hiddenGems:
    title: Twelve hundred faces in the moss
    body: |
      Walk on past the bamboo grove of Arashiyama, uphill, until the crowds give out. At Otagi Nenbutsu-ji another crowd is waiting, and this one is made of stone.

      The little temple had been flooded, moved and wrecked by a typhoon when a sculptor and priest named Kocho Nishimura took it on. In 1981 he invited ordinary people to come and carve a disciple of the Buddha. He taught them how, and let each find the face they wanted. Ten years later there were twelve hundred.

      Some pray and some roar with laughter. Two are sharing sake. One has a tennis racket. The damp hillside has dressed them all in moss, so they look centuries old. Take your time along the rows. Visitors like to say that one of them resembles you.
  legends:
    title: Night shift in the underworld
    body: |
      Ono no Takamura was a real man, a ninth-century poet and courtier, so outspoken that he was once banished to the Oki Islands. According to Kyoto legend, he also had a second job.

      Each evening he went to the temple of Rokudo Chinno-ji, near the old burial grounds, and climbed down a well. At the bottom he worked as assistant to Enma, the judge of the dead. One tale tells of a minister who died, was led before the court, and found his colleague from the office sitting there. Takamura put in a good word, and the minister woke up in bed.

      The well is still in the temple garden. Every August people queue here to ring a bell whose sound is said to reach the other world, calling their ancestors home.
  language:
    title: Would you care for some rice?
    body: |
      If a Kyoto host offers you bubuzuke, a simple bowl of rice with tea poured over it, find your shoes. So runs the joke all over Japan. The offer is supposed to mean that it is time you left.

      It is mostly a comic storyteller's routine, but it clings because the local speech, Kyo-kotoba, is so gentle and indirect. This was the language of the capital for centuries, and it set the standard for the country. Thank you is okini, with a long, slow o. A shopkeeper welcomes you with oideyasu. Even a bean gets a title, omame-san, something like honourable Mister Bean.

      Addresses have their own words too. To go north is agaru, to go up, towards the palace. To go south is sagaru. The emperor left long ago, but the directions still bow.
landmarks:
  golden-pavilion:
    name: Golden Pavilion
    teaser: A shogun's retirement home, younger than it looks.
    story: |
      Look at the pavilion twice, once on the shore and once in the pond. It was built for the retired shogun Ashikaga Yoshimitsu, and each of its three floors follows a different style. Only the upper two wear gold leaf. In 1950 a young novice burned it down, and what you see was rebuilt in 1955. The bird on the roof is, fittingly, a phoenix.
  kiyomizu-dera:
    name: Kiyomizu-dera
    teaser: The balcony that gave Japan a phrase for taking the plunge.
    story: |
      The great wooden stage juts out thirteen metres above the slope, on a lattice of pillars fitted together without nails. When Japanese people make a bold decision, they still speak of jumping from the stage at Kiyomizu. Go down and see the joinery from below. There you will also find three thin streams falling side by side, the pure water that gives the temple its name.
  fushimi-inari:
    name: Fushimi Inari Shrine
    teaser: Thousands of red gates, and each has a name on its back.
    story: |
      Start with the stone foxes. They are the messengers of Inari, deity of rice, and one holds the key to the granary in its jaws. Inari also looks after business, which explains the tunnels of vermilion gates climbing the mountain. Walk through a few, then turn around. The black writing on the back of each gives the date and the person or company that paid.
  ryoan-ji:
    name: Ryoan-ji
    teaser: Fifteen stones. Try to see them all at once.
    story: |
      Sit on the veranda and count the stones in the raked gravel. There are fifteen, but from almost any seat at least one hides behind another. Nobody knows for certain who laid out this Zen garden, or what it means. Some see islands, others a tigress leading her cubs across water. Notice the wall as well. Its stains are said to come from oil mixed into the clay.
  nijo-castle:
    name: Nijo Castle
    teaser: The floors sing in the palace where the shoguns bowed out.
    story: |
      Enter the palace and listen to your feet. The corridors chirp as metal clamps rub against nails under the boards, and are known as nightingale floors. The first Tokugawa shogun completed this residence in 1603, and painted tigers and pines were later added to awe the guests. In these same rooms, in 1867, the last shogun announced that he was handing power back to the emperor.
  sanjusangen-do:
    name: Sanjusangen-do
    teaser: A thousand and one golden figures stand waiting in a single room.
    story: |
      This wooden hall is about a hundred and twenty metres long, and it needs to be. A thousand life-size statues of Kannon, the bodhisattva of mercy, stand in rows on either side of one seated giant. Compare their faces, for many hands carved them. Then walk along the western veranda outside, where samurai archers once competed to shoot its entire length for a day and a night.
quiz:
  - ask: Whose influence was Emperor Kanmu escaping when he left Nara?
    options: [The samurai, The Buddhist clergy, The rice merchants, The Chinese envoys]
  - ask: Why did hamo become Kyoto's summer fish?
    options: [It survived the journey inland, It has no bones, It lives in the palace moat, An emperor decreed it]
  - ask: Who carved the stone figures at Otagi Nenbutsu-ji?
    options: [Medieval monks, Prisoners, Court sculptors, Ordinary people]
  - ask: How does Takamura reach the underworld in the legend?
    options: [By boat, Down a well, Through a mirror, Over a bridge]
  - ask: What is an offer of bubuzuke jokingly said to mean?
    options: [Stay the night, You look tired, It is time to leave, You are family now]
say:
  bubuzuke: booboo-zookeh
  oideyasu: oy-deh-yassoo
  sake: sah-keh
