name: Hiroshima
tagline: Six rivers, old trams and a will to live
chapters:
  origins:
    title: Three days later, a tram
    body: |
      Hiroshima means wide island. In 1589, the warlord Mōri Terumoto came down from the mountains and began a castle on the sandbanks of the Ōta delta. It grew into a city of bridges, schools and barracks, and a port from which Japan's armies sailed for China.

      On the sixth of August 1945, at a quarter past eight in the morning, an American plane dropped an atomic bomb on it. By the end of the year, about a hundred and forty thousand people were dead. It was said that nothing would grow for seventy-five years.

      Three days after the bomb, a tram ran again on a short stretch of track. Its conductor was a schoolgirl. The oleanders flowered the following summer, and they are now the city's emblem.
  food:
    title: Whatever you like, in layers
    body: |
      Before the war, children here bought a thin pancake with spring onion for one small coin. Afterwards, it became dinner. There was American relief flour, there was cabbage, and a sheet of iron would do for a stove. Many widows opened stalls in their front rooms, which is why so many shops are still named after a woman.

      As times improved, the pancake grew. Okonomiyaki means grilled as you like it. Osaka stirs everything together, but Hiroshima builds in layers, with batter, a hill of cabbage, bean sprouts, pork, noodles and egg, under a sweet brown sauce.

      Go late, after the baseball, and sit at the griddle among the fans in red. You eat straight off the iron, with a little spatula.
  hiddenGems:
    title: The temple of three waterfalls
    body: |
      A few stops from the main station, a lane climbs into a wooded ravine. The air cools, and hundreds of mossy stone Buddhas appear among the ferns, many in red knitted caps. This is Mitaki-dera, named for its three waterfalls.

      The fold of the mountain sheltered it from the blast, and the injured made their way up here. The small red pagoda near the entrance came later. It was built in Wakayama in the sixteenth century, and moved here in 1951 to comfort the souls of the dead.

      So many of them died begging for water that, each August, the memorial ceremony in the Peace Park includes an offering of it, gathered from the city's purest springs. Some is drawn here, beneath the maples.
  legends:
    title: A very convincing procession
    body: |
      In Eba, an old fishing quarter at the end of a tram line, there once lived a fox called Osan. She was eighty years old, they say, commanded five hundred other foxes, and could turn herself into anything. She never harmed anyone, but she loved to make fools of them.

      One night a craftsman caught her. She begged for her life, and promised in return to show him her finest illusion, a feudal lord's procession. The next evening he waited by the road, and along it came, with banners, spears and horses. He was so delighted that he stepped out and shouted his compliments.

      It was a real lord, and the tale ends badly for the craftsman. Osan has a bronze statue in Eba, standing on her hind legs.
  language:
    title: Not as tough as it sounds
    body: |
      People from Hiroshima have a problem when they move to Tokyo. They say something friendly, and everyone goes pale. The cause is a gangster film of 1973, Battles Without Honour and Humanity, which was set here and in nearby Kure, and taught all Japan that this is how mobsters talk.

      At home, it is how grandmothers talk. Sentences end in jaken, meaning so, or because. Buchi means very. Taigii covers everything that is tiring, boring or too much bother, and can be sighed at any length.

      The dialect also has a word that seems too useful to be local. Tau means to be able to reach something. Locals are astonished when they ask for help with a high shelf in Tokyo, and nobody knows what they mean.
landmarks:
  atomic-bomb-dome:
    name: Atomic Bomb Dome
    teaser: It stands because the blast came from almost straight above.
    story: |
      A Czech architect, Jan Letzel, designed this hall to show off local products. The bomb burst about six hundred metres up, almost overhead, killing everyone inside but leaving some walls upright. Many survivors wanted the ruin gone. The diary of Hiroko Kajiyama, who died of leukaemia at sixteen, moved schoolchildren to campaign for it. Look at the rubble at its foot, which is kept as it fell.
  hiroshima-castle:
    name: Hiroshima Castle
    teaser: The keep is a copy, but some of the trees are witnesses.
    story: |
      The original wooden keep collapsed in the blast, and this one was put up in 1958. Its nickname, Carp Castle, gave the baseball team its name. Near the main gate is a half-buried bunker, from which a fourteen-year-old schoolgirl telephoned one of the first reports that the city was destroyed. By the moat, find the twisted eucalyptus. It was here that morning, and it is still growing.
  shukkeien:
    name: Shukkei-en
    teaser: Mountains, valleys and islands, shrunk to fit an afternoon.
    story: |
      The name means garden of shrunken scenery. Ueda Sōko, a samurai turned tea master, laid it out in 1620 for the lord of Hiroshima. Follow the path round the pond, and each few steps bring a new miniature landscape. The humped stone Rainbow Bridge survived the bomb, and many of the wounded died beside it. Look for the old ginkgo that still leans from the blast.
quiz:
  - ask: What was running again three days after the bomb?
    options: [A ferry, A cinema, A tram, A school]
  - ask: How does Hiroshima make its okonomiyaki?
    options: [Stirred together, Steamed, Rolled up, In layers]
  - ask: What does Mitaki-dera provide for the August ceremony?
    options: [Water, Incense, Lanterns, Doves]
  - ask: What did the fox Osan promise to show the craftsman?
    options: [A lord's procession, A golden castle, A ghost ship, A wedding feast]
  - ask: Why does the Hiroshima dialect alarm people in Tokyo?
    options: [It is used by judges, They know it from gangster films, It has no polite forms, It is always shouted]
say:
  jaken: jah-ken
  Kure: Koo-reh
  Taigii: Tie-ghee
