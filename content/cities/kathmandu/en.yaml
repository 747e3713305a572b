name: Kathmandu
tagline: A valley where the gods live next door
chapters:
  origins:
    title: The myth that turned out to be right
    body: |
      The old scriptures say that this valley was once a lake, full of serpents, with a shining lotus floating on it. The wise Manjushri wanted to reach the flower, so he cut through the hills with his sword and let the water out.

      Geologists agree about the lake. It drained through the gorge at Chobhar, just where the sword is said to have fallen, and left deep black soil. Farmers prospered on it, and so did traders, who waited here for the snow to melt on the passes to Tibet.

      For these travellers the town kept a great timber rest house, Kasthamandap, the wooden pavilion. The city took its name. When the earthquake of 2015 brought it down, local people insisted on rebuilding it by hand.
  food:
    title: A dumpling crosses the mountains
    body: |
      For centuries, Newar merchants from Kathmandu walked for weeks to Lhasa, and often stayed for years. They came home with gold, musk and, so the story goes, a taste for Tibetan dumplings.

      There were no yaks in the valley, so the filling became water buffalo. In went ginger, garlic, cumin and coriander. The wrapper grew thinner and was pleated into a small round purse. And the momo, which had been a plain mountain meal, acquired a sauce of roasted tomato, sesame and timur, a wild pepper that makes your lips buzz.

      Now towers of steamers puff on every street from mid-afternoon. A plate is usually ten. Put each one in your mouth whole, because a polite bite sends the juice down your sleeve.
  hiddenGems:
    title: The ogre's dinner
    body: |
      A few minutes north of Durbar Square, a low passage leads out of the crowd into a long, quiet courtyard. Children play among small stone shrines, and grain dries in the sun. This is Itum Bahal, one of the city's old Buddhist monasteries, whose monks long ago married and became the neighbours.

      In the inner court, look for the metal plaques of a fanged creature. He is Gurumapa, who was allowed to eat naughty children, and began to take parents at their word. At last he agreed to move to the Tundikhel parade ground, in return for one good meal a year.

      The people of this courtyard still keep the bargain. On the night of Holi, they carry a mountain of rice and buffalo meat across town for him.
  legends:
    title: A game of dice with a goddess
    body: |
      The last Malla king of Kathmandu, it is said, had a secret visitor. Each night the goddess Taleju came to play dice and advise him. Then one evening he looked at her as no man should look at a goddess, and she vanished.

      He begged her to return. She answered in a dream that she would come back only as a little girl, from the Buddhist Shakya clan. And so a Hindu king bowed to a Buddhist child, and in 1757 he built her a house of carved windows beside his palace.

      A Kumari lives there now. She dresses in red, has a third eye painted on her forehead, and retires at puberty. Nepal abolished its monarchy in 2008. These days, the president comes for her blessing.
  language:
    title: Have you eaten?
    body: |
      Nobody in Kathmandu stays a stranger for long, because the language does not allow it. In Nepali, the taxi driver is dai, elder brother, and the woman selling oranges is didi, elder sister. Instead of asking how you are, they ask whether you have eaten.

      But Nepali is a newcomer. It became the language of power when the kings of Gorkha conquered the valley in 1768. The city's own tongue is Nepal Bhasa, or Newar, a distant relative of Tibetan, in which Kathmandu is Yen and hello is jwajalapa.

      Under the Rana rulers, its writers were jailed. The poet Chittadhar Hridaya composed an epic life of the Buddha in prison, on scraps of paper that his sister smuggled out. Today the city's schools teach his language.
landmarks:
  swayambhunath:
    name: Swayambhunath
    teaser: Climb past the monkeys, and be looked at.
    story: |
      This hill is said to be where the lotus came to rest when the lake was drained, and the name means self-arisen. Pilgrims climb the steep eastern stairs at dawn. Look at the eyes on the golden tower, gazing in all four directions. The curl that seems to be a nose is the Nepali numeral one, for unity. Walk clockwise, and keep your food out of sight.
  boudhanath:
    name: Boudhanath Stupa
    teaser: A poultry keeper asked for as much land as one hide could cover.
    story: |
      The legend says that a poor woman asked the king for as much ground as a buffalo skin would cover, and then cut it into one long strip. The stupa stands on the old road to Tibet, and after 1959 thousands of refugees settled around it. Look for the arcs of saffron water thrown over the white dome, like lotus petals. At dusk, join the crowd circling it.
  hanuman-dhoka:
    name: Hanuman Dhoka Palace
    teaser: The guard at the gate has been loved until he has no face.
    story: |
      The red shape under the umbrella is Hanuman, the monkey god, placed here by King Pratap Malla in 1672. Worshippers have smeared on so much vermilion paste that his features have disappeared. The same king fancied himself as a linguist. On the outer wall he left a stone inscription in fifteen languages, including a little French. Milk will flow from it, people say, for whoever can read it all.
quiz:
  - ask: What was the Kathmandu Valley before it was settled?
    options: [A desert, A lake, A glacier, A volcano]
  - ask: Which meat replaced yak in Kathmandu's momos?
    options: [Duck, Goat, Pork, Water buffalo]
  - ask: What does Gurumapa get in return for sparing children?
    options: [A yearly feast, A golden roof, A bride, A new drum]
  - ask: What did the goddess Taleju play with the king?
    options: [Chess, Cards, Dice, Polo]
  - ask: What do people in Kathmandu ask instead of how you are?
    options: [Whether you have slept, Whether you have prayed, Whether you have eaten, Whether you are married]
say:
  timur: tee-moor
  dai: dye
