name: Tokyo
tagline: The fishing village that never stopped growing
chapters:
  origins:
    title: The longest commute in Japan
    body: |
      When the warlord Tokugawa Ieyasu arrived in 1590, Edo was a shabby castle beside a marsh. He had a hill dug away and tipped into the bay, and in 1603, as shogun, he began to rule Japan from here.

      His heirs found a clever way to keep the peace. The country's lords had to spend every other year in Edo, and leave their wives and heirs there permanently. Marching to and fro with hundreds of retainers left little money for rebellion. It also drew in carpenters, cooks and actors, and by the eighteenth century the city held a million people.

      In 1868 Edo was renamed Tokyo, the eastern capital. But the old highways still meet at Nihonbashi bridge, where a plaque in the road marks kilometre zero.
  food:
    title: Sushi for people in a hurry
    body: |
      The quietest, most ceremonious meal in Tokyo began as something you ate standing in the street. Older kinds of sushi took days or months to ferment. Edo, full of single working men, could not wait.

      Around the 1820s, stallholders began pressing vinegared rice in one hand and laying fish on top. A cook called Hanaya Yohei often gets the credit. The pieces were two or three times today's size, and the style was called Edomae, in front of Edo, after the bay that supplied it. With no ice, the fish was salted, simmered or steeped in soy sauce.

      Tuna was considered second-rate, and its fatty belly, which spoiled fastest, was often thrown away. That cut is toro. Today people lower their voices when it arrives.
  hiddenGems:
    title: Down the steps to Todoroki
    body: |
      In a quiet suburb in Setagaya, a few minutes from a small railway station, a staircase drops away beside a red bridge. Go down it, and the traffic fades and the air turns cooler.

      This is Todoroki Valley, the only natural gorge in Tokyo's twenty-three wards. It is about a kilometre long, cut by the little Yazawa River, and roofed with zelkova and oak. Springs seep from its banks. Burial chambers were dug into the slope some thirteen centuries ago. Near the far end, below a temple, water spouts from two dragon heads, and its roar is said to have given the place its name.

      And the red bridge? It is called Golf Bridge, after a course that vanished long ago. The ravine has outlasted that too.
  legends:
    title: The head that will not be moved
    body: |
      Among the bank towers of Otemachi, on some of the dearest land in Japan, one small plot holds nothing but a gravestone. Nobody cares to build on it.

      It belongs to Taira no Masakado, a warrior who proclaimed himself a new emperor and was killed in 940. His head was displayed in Kyoto. There, the legend says, it refused to rot, howled for its body, and finally flew off towards home, falling to earth here. After the earthquake of 1923, the Finance Ministry put offices on the spot. The minister died, and people blamed Masakado. Later, they say, an American bulldozer overturned.

      Office workers still bring flowers. Those posted far away have long prayed here for a safe return, since he managed the journey without even a body.
  language:
    title: Children of Edo
    body: |
      Ask an old Tokyo craftsman the way to Hibiya and he may send you to something that sounds like Shibuya. In the traditional downtown accent, hi slides into shi. East, higashi, comes out as shigashi.

      This is the speech of Shitamachi, the low city by the Sumida River, home of artisans and fishmongers. It is quick and blunt, and it flattens its vowels, so that sugoi, amazing, becomes sugee. A true speaker is an Edokko, a child of Edo, which by tradition takes three generations. Standard Japanese grew instead from Yamanote, the hills where the samurai lived.

      The accent is fading, but you can hear it from rakugo storytellers in Asakusa. Their heroes are hot-tempered, generous and broke. An Edokko, the saying goes, never keeps his money overnight.
landmarks:
  tokyo-tower:
    name: Tokyo Tower
    teaser: It wears orange and white for the sake of pilots.
    story: |
      The shape comes from Paris, but the colours come from aviation law, which required orange and white stripes. Finished in 1958 to carry television across the region, the tower stands three hundred and thirty-three metres tall, a little higher than its French cousin. Look towards the top. Steel was scarce, and some of what went up there was scrap from American tanks used in the Korean War.
  meiji-shrine:
    name: Meiji Shrine
    teaser: This ancient-looking forest was planted by hand.
    story: |
      Before you look at the shrine, look at the woods around it. This was largely open ground until about a hundred thousand trees were sent from all over Japan, in memory of Emperor Meiji and his empress. The shrine opened in 1920, and foresters planned its woodland to renew itself. In the courtyard, find two camphor trees joined by a sacred rope. They are known as husband and wife.
  hachiko:
    name: Hachiko Statue
    teaser: Everyone in Shibuya waits beside the dog who waited longest.
    story: |
      Notice the drooping left ear. Hachiko, an Akita, used to meet his master, Professor Ueno, at this station. In 1925 the professor died at work, and the dog kept coming for nearly ten years. He even attended the unveiling of his own statue. That one was melted down in the war, and this replacement dates from 1948. Look around you. Everybody here is waiting for someone.
quiz:
  - ask: What did the shoguns require of Japan's lords?
    options: [To build a ship each year, To learn Dutch, To spend every other year in Edo, To give up their swords]
  - ask: Which cut was often thrown away in old Edo?
    options: [Fatty tuna belly, Eel fillet, Prawn tail, Sea bream cheek]
  - ask: What is the red bridge at Todoroki named after?
    options: [A dragon, A princess, A brewery, A golf course]
  - ask: In the legend, how did Masakado's head reach Tokyo?
    options: [It floated, A crow carried it, It flew, A monk hid it]
  - ask: By tradition, how many generations make an Edokko?
    options: [Two, Three, Five, Seven]
say:
  Edomae: Eddo-mah-eh
  sugee: soo-geh
  Yamanote: Yamma-no-teh
