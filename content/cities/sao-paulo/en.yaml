name: São Paulo
tagline: The whole world, stuck in the same traffic
chapters:
  origins:
    title: A school that got out of hand
    body: |
      The largest city in South America began as one mud hut with a class in it. Jesuits climbed the escarpment from the coast and, with the help of the chief Tibiriçá, opened a mission school on the twenty-fifth of January 1554, the feast of Saint Paul's conversion.

      The site had a peculiarity. Its river, the Tietê, rises near the sea but flows inland. So the town faced the interior, and lived for generations by sending expeditions to hunt for gold and to enslave Indigenous people. It stayed poor. As late as 1872 it had about thirty thousand inhabitants.

      Then came coffee, a railway down to Santos, and trainloads of Italians, Japanese, Syrians and Lebanese. Within sixty years there were a million. The school has been rebuilt, and is rather hard to find.
  food:
    title: Fried air and sugar cane
    body: |
      On almost any morning, somewhere in São Paulo, a street is closed for the market. Walk past the papayas to the very end, where the oil is. There you will find a pastel, a blistered envelope of dough the size of a paperback, with cheese or palm hearts rattling inside.

      Very often the family frying it is Japanese Brazilian. The first ship, the Kasato Maru, arrived in 1908, and the city now has one of the largest Japanese communities outside Japan. The usual story is that they adapted the Chinese spring roll, and opened shops during the Second World War, when it was safer to be taken for Chinese.

      Drink sugar cane juice with it, crushed while you wait. And bite a corner off first. The steam inside has hurt a lot of people.
  hiddenGems:
    title: A stroll on the Big Worm
    body: |
      In 1971 a mayor appointed by the dictatorship opened an elevated motorway through the centre, more than three kilometres long. In places it passes five metres from people's bedroom windows. It ruined a handsome avenue, and was promptly nicknamed the Minhocão, the Big Worm.

      So that residents could sleep, it was closed to traffic at night, and later at weekends. Nobody planned what happened next. People walked up the ramps with dogs, skateboards, deckchairs and barbecues. Artists covered the blank ends of the apartment blocks with murals ten storeys high. A theatre company has performed from its windows, to an audience sitting in the fast lane.

      The city has been arguing for years about whether to demolish it. Meanwhile, São Paulo has no beach, and on Sundays this will do.
  legends:
    title: Three knocks for Chaguinhas
    body: |
      Everyone knows Liberdade for its red lanterns and noodle shops. Before that, it was where the gallows stood. In 1821 a Black corporal, Francisco José das Chagas, was brought here for leading a mutiny over years of unpaid wages.

      The rope broke. They hanged him again, and it broke again. The crowd saw the hand of God, and began to shout liberdade, freedom. The authorities killed him anyway. That cry, says the legend, gave the district its name, and the candles lit for him that night could not be put out by wind or rain.

      The Church has never made Chaguinhas a saint, but the city has. Down a dead end, in the tiny Chapel of the Afflicted, is the wooden door behind which he is said to have waited. People slip in a note and knock three times.
  language:
    title: The art of speaking wrong
    body: |
      A century ago you could hear as much Italian as Portuguese in these streets, and it has never quite washed out. Paulistanos sing their sentences, roll their R, and call everybody meu, mine. Other Brazilians claim that they order one beers and two pastel, with the plurals all in the wrong place.

      That voice had its poet. Adoniran Barbosa, the son of Venetian immigrants, wore a bow tie and wrote sambas in the broken grammar of bricklayers. Nóis fumo, he sang, something like we was gone. He said that you had to know how to speak wrong.

      Go to a samba bar in Bixiga and wait for Trem das Onze. It is about a man who can't stay the night, because he'll miss the eleven o'clock train and his mother won't sleep. Everybody sings, and nobody leaves.
landmarks:
  masp:
    name: São Paulo Museum of Art
    teaser: The museum hangs in the air so as not to spoil a view.
    story: |
      The land came with a condition, that the view must never be blocked. So Lina Bo Bardi lifted the whole gallery on four legs, now painted red, leaving a gap over seventy metres wide. The city uses it for markets and protests. Upstairs, the paintings stand on sheets of glass with their labels on the back. You have to decide what you think before you know who did it.
  copan:
    name: Copan Building
    teaser: A concrete wave with its own postcode.
    story: |
      Step back until you can see the curve, like the squiggle over the A in São Paulo. Oscar Niemeyer drew it in the nineteen fifties. Behind those long sun shades are more than eleven hundred flats, from bedsits to near palaces, and some five thousand people. Walk through the shopping arcade underneath, where the floor slopes along with the hill, and have a coffee with the neighbours.
quiz:
  - ask: What did the Jesuits found in 1554?
    options: [A fort, A school, A sugar mill, A gold mine]
  - ask: What do people drink with a pastel?
    options: [Sugar cane juice, Green tea, Coconut water, Black coffee]
  - ask: What is the Minhocão?
    options: [A metro line, A buried river, An elevated motorway, A carnival float]
  - ask: What happened at the hanging of Chaguinhas?
    options: [The hangman fled, The rope broke, A pardon came, The sun went dark]
  - ask: Why can't the man in Adoniran Barbosa's song stay?
    options: [He works at dawn, He has no money, A storm is coming, He would miss his train]
say:
  Minhocão: Meen-yo-kown
  Chaguinhas: Shageenyas
  Bixiga: Bisheega
