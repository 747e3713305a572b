name: Guilin
tagline: Where the hills stand up like jade hairpins
chapters:
  origins:
    title: A seabed and a canal
    body: |
      The hills of Guilin were once the floor of a sea. Their limestone was lifted into the air, and warm rain spent millions of years dissolving it, until only these green towers remained.

      The city owes its start to a different piece of waterwork. In 214 BC, China's first emperor needed to feed an army in the south. His engineers cut the Lingqu canal, north of here, linking the Xiang River with the Li. Boats could now pass from the Yangtze basin towards the South China Sea, and a town grew on the route.

      Its name promises something gentler than armies. Guilin means forest of osmanthus. Come in autumn, when the tiny flowers open, and whole streets smell of apricots.
  food:
    title: Noodles first, soup later
    body: |
      In Guilin, you order breakfast by weight. Ask for two liang, about a hundred grams, and the cook drops a coil of round white rice noodles into hot water. On top go slices of beef, crisp pork and a spoonful of lushui, a dark stock simmered with spices. Every shop guards its recipe.

      The story goes that homesick northern soldiers invented the dish. Sent south by the first emperor, they found no wheat, so they ground rice instead.

      The rest is up to you. Add pickled long beans, sour bamboo shoots and the city's famous chilli paste. Then resist the pot of broth in the corner. Locals toss their noodles and eat them dry, and only afterwards ladle in some soup to finish.
  hiddenGems:
    title: The blacklist on the cliff
    body: |
      At the edge of Seven Star Park is a rock shelter with hardly a bare patch on its walls. This is Guihai Beilin, a forest of inscriptions. For over a thousand years, visitors had their poems carved here, and more than two hundred texts survive.

      One of them is a blacklist. Under the Song dynasty, the chief minister Cai Jing had the names of 309 political enemies cut in stone across the empire. The historian Sima Guang was on it, and so was the poet Su Dongpo. Soon the court changed its mind, and the stones were smashed.

      But in 1198, a descendant of one of those men had the list carved again, here. By then, having an ancestor on it was something to boast about.
  legends:
    title: The elephant who stayed
    body: |
      Where the Peach Blossom River joins the Li, a stone elephant stands drinking. The round gap between its trunk and its legs is called Water Moon Cave, because its reflection floats like a full moon.

      People say the animal once carried baggage for the Emperor of Heaven. It fell ill at Guilin and was left behind, and local farmers nursed it back to health. In gratitude, it stayed to help them in the fields. The furious emperor sent his warriors, who could not defeat it, until one crept up as it drank and drove a sword into its back.

      The elephant turned to stone. Look for the small Ming pagoda on top of the hill. That, they say, is the hilt of the sword.
  language:
    title: The slogan that lasted eight centuries
    body: |
      Say the word Guilin anywhere in China, and someone will finish the sentence. Guilin shanshui jia tianxia. Guilin's scenery is the finest under heaven. Children learn it at school.

      The word for scenery, shanshui, is simply mountain plus water, and it also names Chinese landscape painting. Jia is the first sign in an ancient counting cycle, so it means top of the class. But who said it first? For a long time, nobody was sure.

      Then, in the 1980s, conservators cleaning the rock of Solitary Beauty Peak uncovered a poem. An official named Wang Zhenggong had composed it in 1201, at a banquet for students bound for the imperial examinations. He was only trying to encourage them, and the city has lived off his toast ever since.
quiz:
  - ask: Which plant gives Guilin its name?
    options: [Bamboo, Osmanthus, Lotus, Jasmine]
  - ask: How do locals order their rice noodles?
    options: [By length, By colour, By thickness, By weight]
  - ask: What was carved again at Guihai Beilin in 1198?
    options: [A blacklist, A map, A recipe, A calendar]
  - ask: In the legend, what is the pagoda on the stone elephant?
    options: [A crown, A saddle, A sword hilt, A bell]
  - ask: Which two things make up the word shanshui?
    options: [Sun and moon, Mountain and water, Wind and rain, Earth and sky]
say:
  Guilin: Gway-lin
  Lingqu: Ling-choo
