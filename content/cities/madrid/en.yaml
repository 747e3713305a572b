name: Madrid
tagline: High, bright and in no hurry to go to bed
chapters:
  origins:
    title: Built on water
    body: |
      Madrid's river is so small that poets have been teasing it for centuries. Yet the city's old motto declares that it was built on water, with walls of fire. Both halves are true.

      In the ninth century, Emir Muhammad I of Córdoba raised a fortress here to guard the road to Toledo. It was called Mayrit, probably after the streams that ran underground, and hidden channels supplied the town for a thousand years. The walls were made of flint, and are said to have thrown sparks when arrows struck.

      It stayed a modest place until 1561, when Philip II arrived with his court. Madrid had no port and no cathedral, but it had good hunting and no archbishop to argue with. A stretch of the emir's wall still stands, below the cathedral that came at last.
  food:
    title: One pot, tipped three times
    body: |
      A proper cocido madrileño is cooked once and served three times. Each course is a vuelco, a tipping of the pot. First comes the broth, with fine noodles. Then come the chickpeas and cabbage. Last, when you thought it was over, arrive the beef, hen, chorizo and bacon.

      Many trace it to adafina, the stew that Jewish families left on the embers on Friday so as not to cook on the Sabbath. In the days of the Inquisition, adding pork was a way of showing the neighbours that you had converted.

      By the nineteenth century everyone ate it. The elegant Lhardy served it on silver, while the tavern of La Bola simmered it in clay jugs over oak charcoal. Both still do. Make no plans for the afternoon.
  hiddenGems:
    title: Goya's crowd on the ceiling
    body: |
      Down by the Manzanares stand two identical little chapels. One was built as a copy, so that the candle smoke could go there and leave the other in peace. Look up inside the original, San Antonio de la Florida, and you will see why.

      Goya painted its dome in a few months of 1798, working partly with sponges. The subject is Saint Anthony raising a murdered man to clear an innocent one. But the painter put a railing around the scene, and filled it with ordinary Madrid. Women gossip, children climb on the bars, and many are missing the miracle altogether.

      Goya died in Bordeaux, and now lies beneath his own fresco. Most of him does, at least. When his French grave was opened, the skull was gone, and it has never been found.
  legends:
    title: The saint who was late for work
    body: |
      Other capitals have warriors or bishops for patrons. Madrid chose a farmhand. Isidro worked the fields by the river some nine hundred years ago, and the other labourers complained that he stopped to pray and always turned up late.

      His master, says the legend, went to catch him out. He found Isidro on his knees, and angels driving the oxen. Another time the saint's small son fell down a deep well. Isidro and his wife María prayed, and the water rose to the brim with the boy floating on top, unharmed.

      You can peer into that well, or so tradition says, in a museum in La Latina. And every fifteenth of May, the city puts on caps and carnations and picnics in his meadow. Fittingly, nobody goes to work.
  language:
    title: How to be a cat
    body: |
      A true native of Madrid is a gato, a cat. The story goes that when Alfonso VI attacked the town, one soldier climbed the wall with a dagger, so nimbly that the nickname passed to his descendants. Purists demand parents and grandparents born here, which in a city of newcomers makes cats rare.

      You can still learn to sound like one. Soften the last letter and say Madriz. If you like something, it mola. If you like it a lot, it mola mazo. Money is pasta and a job is a curro.

      Such street talk spread across Spain with the Movida, the burst of pop music and all-night parties in Malasaña that followed Franco's death and launched Pedro Almodóvar. It also supplied a better reason for the nickname. Cats come out at night.
landmarks:
  plaza-mayor:
    name: Plaza Mayor
    teaser: A theatre with balconies, and a bronze horse with a sad secret.
    story: |
      These balconies were once rented out for bullfights and for the ceremonies of the Inquisition. The square has burned three times, and the painted house on the north side was the city's bakery. Now look at the mouth of Philip III's horse. When the statue was damaged in 1931, tiny bones spilled out. Sparrows had been flying in for centuries. The gap has been sealed.
  puerta-del-sol:
    name: Puerta del Sol
    teaser: Spain's roads start here, and so does its year.
    story: |
      Look down at the pavement in front of the red brick building for the plaque of kilometre zero, from which the great roads of Spain are measured. Now look up. On New Year's Eve the whole country eats twelve grapes in time with that clock. Across the square, a bronze bear reaches into a strawberry tree, just as on the city's coat of arms.
  royal-palace:
    name: Royal Palace
    teaser: More than three thousand rooms, and no king asleep in any of them.
    story: |
      On Christmas Eve of 1734, the old castle on this bluff burned down. Paintings were thrown from the windows, and Las Meninas by Velázquez was among those saved. Philip V had the new palace built of stone and brick vaults, so that it would not burn. The kings standing in the square alongside were carved for its roofline, and ended up with their feet on the ground.
quiz:
  - ask: What were the first walls of Madrid made of?
    options: [Marble, Mud brick, Flint, Oak]
  - ask: What is served first in a cocido madrileño?
    options: [The broth, The chickpeas, The meat, The cabbage]
  - ask: Who painted the dome of San Antonio de la Florida?
    options: [Goya, Velázquez, El Greco, Murillo]
  - ask: In the legend, who drove the oxen while Isidro prayed?
    options: [His wife, Angels, His master, His son]
  - ask: What is a true native of Madrid called?
    options: [A bear, A sparrow, A bull, A cat]
say:
  vuelco: vwel-ko
  Madriz: Mah-dreeth
