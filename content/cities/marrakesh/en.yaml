name: Marrakesh
tagline: Red walls, green gardens and snow on the horizon
chapters:
  origins:
    title: The rivers under the dust
    body: |
      The founders of Marrakesh were veiled men from the Sahara, and they chose a spot that felt like home. In the eleventh century, the Almoravids pitched their tents on a bare plain below the High Atlas. They could see snow on the peaks. Getting a drink was another matter.

      The answer was the khettara. Diggers sank a line of shafts towards the mountains and joined them underground with a gently sloping tunnel. Water slid along it in the dark, safe from the sun, and came out at the city.

      Soon there were fountains, baths and orchards. Ali ibn Yusuf wrapped them in ramparts made from the earth at his feet. That earth happened to be red, and Marrakesh has worn the colour ever since.
  food:
    title: Dinner is at the bathhouse
    body: |
      The proudest dish in Marrakesh needs no kitchen. It is called tanjia, after the tall clay jar that holds it, and by tradition it is made by men.

      A craftsman from the souks takes his jar to the butcher. In go beef or lamb, garlic, cumin, saffron, preserved lemon and the aged butter called smen. The mouth is tied shut with paper. Then he carries it to the back door of a hammam, where the man who stokes the furnace buries it in hot ashes. There it stays for many hours, while the neighbourhood bathes next door.

      On their day off, friends would collect the jar and head for a garden. They took bread but needed no knife. The meat falls apart as it is poured.
  hiddenGems:
    title: The dome below the street
    body: |
      Near the Ben Youssef Mosque, one of the finest things in Marrakesh requires you to look down. The Almoravid Qubba stands several metres below the street, on the ground where the first citizens walked.

      It was built in the early twelfth century, over a basin for washing before prayer. When the Almohads took the city in 1147, they destroyed most of what their rivals had made. This little pavilion survived, and centuries of dust and rubble rose around it. It was dug out only in the middle of the twentieth century.

      Step underneath and tip your head back. Arches cross to form an eight-pointed star, thick with carved shells, palm leaves and pine cones. If this was the washroom, what must the mosque have been?
  legends:
    title: Seven men, seven days
    body: |
      Moroccans sometimes say that they are going to the Seven Men when they mean Marrakesh. The seven are saints buried in and around the old city, and tradition holds that they are only sleeping. One day they will wake and take up their good works again.

      In the seventeenth century, a pilgrimage was arranged to link their tombs, one for each day of the week. The best loved is Sidi Bel Abbes. He is said to have lived for years on the hill of Gueliz before entering the town, where he pestered the rich to give away what they had.

      His shrine has long fed the blind and the poor. By old custom, the doughnut seller gives away his first batch of the morning in the saint's name.
  language:
    title: To be continued tomorrow
    body: |
      In Moroccan Arabic, a halqa is a circle. On Jemaa el-Fna at dusk, it is also a theatre. A man begins to speak, a few people stop, and soon he has a wall of listeners. He is a hlayqi, and he stops at the most thrilling moment to collect his coins.

      His language is Darija, the everyday speech of Morocco, which mixes Arabic with Amazigh and scraps of French. Marrakesh is famous for speaking it with a grin. Its nickname is al-Bahja, the joyful one.

      When development threatened the square, the Spanish writer Juan Goytisolo campaigned to save its voices. In 2001 UNESCO named it a masterpiece of oral heritage. Few old masters remain, but young apprentices, women among them, are learning where to pause.
landmarks:
  koutoubia:
    name: Koutoubia Mosque
    teaser: The great tower of the city is named after its booksellers.
    story: |
      Sellers of manuscripts once kept their stalls here, and gave the mosque its name. The Almohads raised this minaret in the twelfth century, and the Giralda of Seville is its younger sister. Walk around it, and notice how the carved arches change from face to face. The rows of stumps alongside are what remains of an earlier prayer hall, built just before this one.
  jemaa-el-fna:
    name: Jemaa el-Fna
    teaser: Every evening a whole restaurant quarter arrives on wheels.
    story: |
      There is hardly a monument here, so watch the people. By day the square belongs to orange juice sellers and water carriers in tasselled hats. Towards evening, carts roll in and unfold into kitchens, and smoke rises through the lamps. Listen for a metallic clatter like galloping hooves. Those are the iron castanets of the Gnawa, musicians whose ancestors were brought across the Sahara as slaves.
  bahia-palace:
    name: Bahia Palace
    teaser: The home of a servant who became stronger than his sultan.
    story: |
      Ba Ahmed, grand vizier at the end of the nineteenth century, ruled Morocco in the name of a boy. He enlarged his father's house by swallowing its neighbours, which is why the plan makes so little sense. Look up at the cedar ceilings, painted with flowers. When he died in 1900, the young sultan had the rooms stripped. The ceilings were too hard to carry.
  el-badi:
    name: El Badi Palace
    teaser: Storks now rule the palace that was called the Incomparable.
    story: |
      Imagine these bare walls covered in gold and tile. Sultan Ahmad al-Mansur began the palace in 1578, and is said to have paid for its Italian marble in sugar, weight for weight. A century later, Moulay Ismail started carting it all away to Meknes. Look down into the sunken orange groves, then up at the ramparts, where storks clatter their bills over enormous nests.
  ben-youssef:
    name: Ben Youssef Madrasa
    teaser: The students had tiny rooms and a magnificent view.
    story: |
      The Saadian dynasty built this college in the sixteenth century. Stand by the pool and read the walls from bottom to top. First comes cool mosaic tile, then plaster cut like lace, then dark cedar from the Atlas. The little windows upstairs belong to the students' cells. Go and stand in one, and imagine learning the law by heart in a room hardly longer than a bed.
  majorelle:
    name: Majorelle Garden
    teaser: A painter is remembered for one colour, and it is on the walls.
    story: |
      The French painter Jacques Majorelle spent some forty years gathering cacti, palms and bamboo here. He painted his studio a blue so intense that it now bears his name. After his death the garden ran wild, until Yves Saint Laurent and Pierre Bergé bought it in 1980. Look for the Roman column among the trees. It is the couturier's memorial, in the place he loved best.
quiz:
  - ask: What is a khettara?
    options: [A watchtower, A desert tent, An underground water channel, A camel market]
  - ask: Where is a tanjia traditionally cooked?
    options: [In the ashes of a hammam, On a sunny rooftop, In a potter's kiln, In desert sand]
  - ask: What was the Almoravid Qubba built for?
    options: [Washing before prayer, Minting coins, Watching the stars, Burying a sultan]
  - ask: What does tradition say about the seven saints?
    options: [They built the walls, They are only sleeping, They became storks, They were brothers]
  - ask: What does the nickname al-Bahja mean?
    options: [The red one, The thirsty one, The ancient one, The joyful one]
