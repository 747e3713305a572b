name: Edinburgh
tagline: Two towns, one volcano and a double life
chapters:
  origins:
    title: Planned by a glacier
    body: |
      Edinburgh's first town planner was a sheet of ice. Grinding eastwards, it hit the hard plug of an old volcano and parted, leaving a long ramp of rock sheltered behind. The castle took the plug, and the Royal Mile ran down the ramp.

      With steep drops on both sides, the town could only grow upwards. Tenements rose ten storeys and more, and a judge, a countess and a chimney sweep might share one stair.

      In 1766 the council held a competition for a way out. A young architect called James Craig won it with a neat grid of streets on the far side of a stinking loch. The rich moved to his New Town, and the loch was drained. Trains and gardens now lie in its bed.
  food:
    title: The three-word border
    body: |
      It is late, the pubs are emptying, and you have reached the front of the queue at the chip shop. The question comes very fast. Salt and sauce? Ask for vinegar, and everyone will assume that you are from Glasgow.

      Chippy sauce is brown sauce, thinned with vinegar or water until it pours like gravy. It is sharp and a little fruity, and it soaks through the batter of the haddock. Many of the shops were founded by Italian families, and each has its own proportions. Anything served with chips is a supper, even at noon.

      The custom fades out somewhere in West Lothian, well short of Glasgow. Exiles buy the stuff in reused lemonade bottles, and carry it home in their luggage.
  hiddenGems:
    title: Eight years up a scaffold
    body: |
      At the foot of Broughton Street stands a large, sooty church that most people pass without a glance. Inside, it is covered in angels.

      They are the work of Phoebe Anna Traquair, a Dubliner who came to Edinburgh with her husband and drew fossil fish for his scientific papers. In 1893 she began painting these walls for the Catholic Apostolic Church, and she kept going for eight years. She raised the haloes and trumpets in plaster and gilded them, so that they catch the northern light.

      The congregation was expecting the Second Coming, and it dwindled away. The building became a brick store and a nightclub before the murals were rescued. It is now the Mansfield Traquair Centre, and people get married under her angels.
  legends:
    title: The man who had the keys
    body: |
      William Brodie was a town councillor and the head of Edinburgh's guild of carpenters. The best families had him in to fit their cabinets and mend their locks. He took wax impressions of the keys, and came back after dark.

      He needed the money for cockfights and two mistresses. After a bungled raid on the Excise Office, he was caught in Amsterdam and hanged in 1788. That much is fact. The town soon added that he had designed the gallows himself. Others whispered that he wore a steel collar, was revived by a doctor, and was later seen in Paris.

      One of his cabinets stood in the bedroom of a sickly Edinburgh boy, Robert Louis Stevenson. He grew up to write Jekyll and Hyde.
  language:
    title: Look out below
    body: |
      Guidebooks call Edinburgh the Athens of the North. Its own people, who had to breathe it, said Auld Reekie. That is Scots for Old Smoky, after the cloud from a thousand crowded chimneys.

      There were other things in the air. At ten each night, windows opened high in the tenements and chamber pots were emptied into the street. The warning cry was gardyloo, thought to come from the French for mind the water. Anyone underneath shouted back, haud yer haun, hold your hand.

      The plumbing has improved, but Scots words hold on. An alley is a close, and the cold fog that rolls in from the sea is the haar. When it swallows the castle, you can see the old nickname for yourself.
landmarks:
  edinburgh-castle:
    name: Edinburgh Castle
    teaser: Check your watch at one, when the locals do.
    story: |
      Look at the cliffs, and consider that in 1314 about thirty Scots climbed them in the dark and took the castle. Near the summit is tiny Saint Margaret's Chapel, the oldest building in the city. If there is a bang, it is one o'clock. The gun has been fired since 1861, first for ships in the Forth, and it still sorts the visitors from the residents.
  st-giles:
    name: St Giles' Cathedral
    teaser: A stone crown on top, and a famous flying stool inside.
    story: |
      The steeple is an open crown of stone, and has marked the skyline for five centuries. In 1637, when the king's new prayer book was read here, a market woman called Jenny Geddes is said to have thrown her stool at the dean. A riot followed, and then a war. In the Thistle Chapel, hunt among the carvings for an angel playing the bagpipes.
  holyroodhouse:
    name: Palace of Holyroodhouse
    teaser: One of these matching towers saw a murder at supper.
    story: |
      The two towers look like twins, but the left one is much older. Mary, Queen of Scots, was having supper there in 1566 when her husband's allies dragged her secretary, David Rizzio, from the table and stabbed him to death. Behind the palace stands a roofless abbey. Mendelssohn wandered through it at twilight, and found the opening of his Scottish Symphony.
quiz:
  - ask: What shaped the ramp on which the Royal Mile runs?
    options: [A river, An earthquake, Roman engineers, A sheet of ice]
  - ask: What does an Edinburgh chip shop offer with the salt?
    options: [Thinned brown sauce, Mustard, Mayonnaise, Curry powder]
  - ask: What did Phoebe Anna Traquair draw for her husband?
    options: [Maps, Steam engines, Fossil fish, Wild flowers]
  - ask: How did William Brodie get into his customers' houses?
    options: [With copied keys, Down the chimney, Through a tunnel, Dressed as a doctor]
  - ask: What is the haar?
    options: [An alley, A sea fog, A chimney, A warning cry]
say:
  Traquair: Tra-kwair
  Rizzio: Ritsio
