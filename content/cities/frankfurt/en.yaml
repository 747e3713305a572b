name: Frankfurt
tagline: Emperors, bankers and a jug of apple wine
chapters:
  origins:
    title: Too many kinds of coin
    body: |
      It all began with a place where you could wade across the Main. This was the ford of the Franks, and Charlemagne held a great church council here in 794. Where roads meet a river, people start selling things.

      In 1240 Emperor Frederick II put travellers to Frankfurt's fair under his protection. They came with cloth, wine and later books, and with purses full of coins from dozens of different mints. Nobody could be sure what anything was worth, and cheats did splendidly.

      So in 1585 the merchants got together and fixed exchange rates. The Frankfurt stock exchange counts that meeting as its birth. Four centuries later the European Central Bank moved into town, with a more drastic answer to the same problem, the euro.
  food:
    title: Seven herbs and a grey jug
    body: |
      Frankfurt has put up a monument to a sauce. It stands in the fields of Oberrad, seven little greenhouses, one for each herb. Parsley, chives, chervil, cress, sorrel, borage and salad burnet are sold together in a roll of white paper.

      Chopped fine and stirred into sour cream, they become green sauce, served cold with potatoes and hard-boiled eggs. People like to say that Goethe's mother invented it, though there is no evidence at all.

      Try it on an evening in Sachsenhausen, squeezed onto a tavern bench with strangers. Tart apple wine arrives in a grey and blue jug called a Bembel. You may thin it with sparkling water. Ask for lemonade in it, and the waiter may need a moment to recover.
  hiddenGems:
    title: The runway that went to the frogs
    body: |
      Frankfurt has a second airfield, and the loudest thing on it is the frogs. It lies beside the little river Nidda at Bonames, on the northern edge of town. For decades American army helicopters took off here, until the soldiers left in the early nineties.

      The city could have carted all the concrete away. Instead, landscape architects had much of it smashed and left lying there, in big slabs and small crumbs. Rain gathered in the hollows. Willows seeded themselves in the cracks, and toads and dragonflies moved in.

      The control tower still stands, and a stretch of runway was spared. On fine weekends it fills with skaters and with children on their first bicycles, wobbling along the centre line, cleared for takeoff.
  legends:
    title: Nine holes in a weathervane
    body: |
      Among the office blocks stands a medieval gate tower with a pointed roof, the Eschenheimer Turm. It was finished in 1428, and survived when most of the city walls were pulled down. Its weathervane has holes in it.

      The legend says that a poacher, Hans Winkelsee, was locked up there for nine nights, waiting to be hanged. The vane creaked overhead and never let him sleep. He boasted that with nine bullets he could shoot a figure nine into the wretched thing, one hole for each night.

      The councillors promised him his life if he managed it. Hans raised his gun and did not miss once. Stand back, look up and count for yourself. It is a fine revenge for a bad night's sleep.
  language:
    title: Where is the music?
    body: |
      Order Handkäs mit Musik in Frankfurt, and no band will appear. You get a small sour milk cheese under raw onions, vinegar and oil. Ask about the music, and the locals will happily explain that it comes later.

      Their dialect softens everything it touches. Apfelwein, apple wine, melts into Ebbelwoi. A pot is a Dippe, which is why the funfair, once a pottery market, is the Dippemess. And one word, Gude, does for hello at any hour.

      Even Goethe, born here in 1749, never quite lost the accent. In Faust he rhymes neige with Schmerzenreiche, which makes most Germans wince. Say it softly, the Frankfurt way, and the two endings match perfectly. The nation's greatest poet was simply listening to home.
landmarks:
  roemer:
    name: The Römer
    teaser: Three stepped gables, and a balcony for champions.
    story: |
      Look for the three stepped gables. The middle house gave the town hall its name, and the council bought it from a merchant family in 1405. Upstairs is the hall where newly crowned emperors held their banquets, while wine flowed for the crowd outside. Much was rebuilt after the bombing of 1944. These days the balcony belongs to footballers with a trophy to show.
  old-opera:
    name: Old Opera House
    teaser: For decades it was called Germany's most beautiful ruin.
    story: |
      Find Pegasus on the roof, then the inscription below him, a dedication to the true, the beautiful and the good. The opera house opened in 1880 and burned out in 1944. One politician suggested blowing up the ruin, and was known as Dynamite Rudi ever after. Citizens collected money instead, and in 1981 the building came back to life as a concert hall.
quiz:
  - ask: What did Frankfurt's merchants fix in 1585?
    options: [Exchange rates, Bridge tolls, Book prices, Wages]
  - ask: How many herbs go into green sauce?
    options: [Three, Five, Seven, Twelve]
  - ask: What used to take off at Bonames?
    options: [Airships, Helicopters, Gliders, Balloons]
  - ask: What kept Hans Winkelsee awake?
    options: [A bell, An owl, A watchman, A weathervane]
  - ask: What is a Dippe?
    options: [A cheese, A bench, A coin, A pot]
say:
  Ebbelwoi: Ebbel-voy
  neige: nigh-sheh
  Schmerzenreiche: shmair-tsen-rye-sheh
