name: Valletta
tagline: A honey-coloured fortress with balconies
chapters:
  origins:
    title: Built in a fright
    body: |
      In the summer of 1565, an Ottoman army set up its guns on a bare ridge called Sciberras and very nearly took Malta from the Knights of Saint John. When it sailed away, the knights had one thought. Nobody must ever stand on that ridge again, except them.

      Grateful kings sent money, and the pope sent his engineer, Francesco Laparelli. On the twenty-eighth of March 1566, Grand Master Jean de Valette laid the first stone. The streets were ruled straight, so that sea breezes would blow through. Each house had to have a cistern. The rock dug from the great ditch went into the walls.

      There was no time to level the hill, which is why so many streets are stairs. De Valette died before it was ready, and the Ottomans never besieged it.
  food:
    title: Cheese or peas
    body: |
      There are only two real answers at a pastizzeria, ricotta or peas. You can tell them apart by the fold. Either way you get a hot diamond of pastry in a paper bag, and a moment later you are wearing most of it.

      Pastizzi are made by stretching dough until you can nearly see through it, smearing it with fat, and rolling it up into dozens of layers. Dockyard workers ate them at dawn with milky tea, served in a glass, and lawyers from the courts on Republic Street eat them just the same. When anything sells quickly, the Maltese say that it is going like pastizzi.

      To drink, try Kinnie, made since 1952 from bitter oranges and wormwood. It was Malta's answer to cola. Nobody likes the first bottle.
  hiddenGems:
    title: The Gut
    body: |
      In Strait Street you can almost shake hands from one balcony to another. The knights are said to have fought their duels here, since in a lane so narrow they could claim to have been jostled.

      Then came the Royal Navy, which called it the Gut. On nights when the fleet was in, thousands of sailors squeezed down it, past music halls named the Egyptian Queen and the New Life. Maltese musicians learned jazz here, drag artists topped the bill, and respectable girls were forbidden even to cross it.

      The British base closed in 1979, and the street was shuttered for a generation. Now there are tables on the steps again, and somebody is playing a saxophone. Look above the new bars for the old painted signs, still promising dancing.
  legends:
    title: The viper's last bite
    body: |
      Every February, a huge gilded statue is carried through Valletta in a blizzard of shredded paper. The city is celebrating a shipwreck. Saint Paul was washed up on Malta, the Bible says, and as he fed a fire, a viper fastened on his hand. He shook it off, unharmed.

      Legend takes it from there. Paul removed the poison from every snake on the island, and it is true that none is dangerous today. He also turned their tongues to stone. People found these in the rock, and the knights sent them to the courts of Europe, where princes dipped them in wine against poisoners. They are really the teeth of fossil sharks.

      And where did all the venom go? The Maltese will tell you cheerfully. It went into the tongues of their neighbours.
  language:
    title: Arabic in a Sicilian coat
    body: |
      Step into a Valletta church, and you will hear devout Catholics praying to Alla. Lent is Randan, a cousin of Ramadan. Maltese descends from the Arabic once spoken in Sicily, and it is the only Semitic language that is official in the European Union.

      Everyone who ruled here added something. Good morning is bonġu and thank you is grazzi. English supplied the kettle, which is a kitla. It is all written in Latin letters, with an X that sounds like hush and a Q that is just a catch in the throat. So triq, the word on every street sign, ends in a tiny silence.

      You will seldom hear anybody say Valletta. To the Maltese it is il-Belt, the City. On an island this size, there is no need to specify.
landmarks:
  st-johns:
    name: Saint John's Co-Cathedral
    teaser: A barracks outside, a jewel box within, and a murderer's signature.
    story: |
      Don't be put off by the plain front. Inside, the walls are carved and gilded all over, and you walk on some four hundred knights, under marble skeletons. In the oratory hangs Caravaggio's Beheading of Saint John. He came to Malta on the run from a killing, and this is the only picture that he is known to have signed. Look for his name in the blood.
  fort-st-elmo:
    name: Fort Saint Elmo
    teaser: It was expected to fall in a few days. It took a month.
    story: |
      This star-shaped fort is older than the city behind it. In 1565 its defenders held out for about a month, dying almost to a man, and bought the time that saved Malta. In 1940 the first bombs of another siege fell here. The museum inside keeps the George Cross, awarded to the whole population for bravery. You have already seen it, in the corner of the flag.
quiz:
  - ask: Why are so many of Valletta's streets stairs?
    options: [There was no time to level the hill, To stop cavalry, To collect rain, An earthquake broke them]
  - ask: What are the two classic fillings for pastizzi?
    options: [Tuna or olives, Dates or honey, Rabbit or spinach, Ricotta or peas]
  - ask: What did British sailors call Strait Street?
    options: [The Drain, The Plank, The Gut, The Funnel]
  - ask: What are Saint Paul's stone tongues really?
    options: [Arrowheads, Stalactites, Pieces of coral, Fossil shark teeth]
  - ask: What do the Maltese call Valletta?
    options: [The Rock, The City, The Harbour, The Proud]
say:
  Sciberras: Shiberrass
  bonġu: bonjoo
  triq: tree
