name: Stockholm
tagline: Fourteen islands, still rising from the sea
chapters:
  origins:
    title: The ground came up
    body: |
      Stockholm owes its existence to ice that melted ten thousand years ago. Freed of that weight, Sweden began to rise, and it has not stopped.

      In Viking times, Mälaren was a bay of the Baltic, and ships sailed straight in. So did raiders, who burned the town of Sigtuna in 1187. But the entrance grew shallower until the bay became a lake, spilling out in rapids on either side of one small island. Cargo had to be unloaded there. Whoever held the island held the iron trade, and the door to the kingdom.

      Birger Jarl saw the point and fortified it. The name Stockholm first appears in 1252. Today anglers catch salmon in that same current, in front of the palace, on ground that gains about four millimetres a year.
  food:
    title: The bun that took the blame
    body: |
      In the darkest weeks after Christmas, Stockholm's bakery windows fill with semlor. A semla is a cardamom bun, hollowed out and packed with almond paste and whipped cream. Its lid goes back on like a small hat. It was meant for the last day before Lent, but Sweden gave up the fast and kept the bun.

      It also has a criminal record. In February 1771, King Adolf Fredrik dined at the palace on lobster, caviar and champagne, and finished with his favourite buns in hot milk. That evening he died. Popular tradition says that he ate fourteen, although the likely cause was a stroke.

      Nobody has been put off. Every winter the city's newspapers appoint tasting panels, and readers cross town through the slush to reach the winner.
  hiddenGems:
    title: The boy who looks at the moon
    body: |
      Stockholm is full of bronze kings on horses, but its best loved statue is fifteen centimetres tall. To find him, go behind the Finnish Church in the Old Town, a few steps from the palace, into a quiet yard.

      He sits on a little iron bed, hugging his knees. The sculptor Liss Eriksson remembered sitting like that on sleepless childhood nights, gazing at the moon. The figure was placed here in 1967, and everyone calls him Järnpojke, the iron boy. So many people have stroked his head for luck that it shines.

      They leave him coins, sweets and now and then a piece of fruit. And when the cold comes, somebody always turns up with a woollen cap and a scarf, knitted to fit.
  legends:
    title: Too many suns
    body: |
      On an April morning in 1535, the people of Stockholm looked up and saw the sky full of white rings, with false suns glittering along them. We would say ice crystals. They said that God was angry.

      The question was with whom. King Gustav Vasa had been stripping the churches of their silver. According to tradition, the preacher Olaus Petri had the sight painted, and showed it to his congregation as a warning. The king saw a plot, and is supposed to have observed that the false suns had vanished while the real one remained.

      The preacher was later sentenced to death, then pardoned. A seventeenth-century copy of the picture hangs in Storkyrkan, the cathedral. Beneath the omen lies the oldest known view of Stockholm, looking perfectly calm.
  language:
    title: Just add two letters
    body: |
      Stockholmers shorten a word, stick the letters I and S on the end, and make it their own. A companion becomes a kompis. A celebrity is a kändis. The grand square of Medborgarplatsen is simply Medis. The habit flourished in the city's slang, and has spread to all of Sweden.

      Its heartland was Södermalm, once the island of dockers and factory hands. Their talk borrowed from pedlars and from Romani, which gave Swedish its everyday word for a girl, tjej. To them the city was Eken, the oak, a name that has nothing to do with trees and comes from the pedlars' secret language.

      The rest of the country gets its revenge with arithmetic. It calls a Stockholmer a nollåtta, a zero eight, after the telephone code.
landmarks:
  vasa-museum:
    name: Vasa Museum
    teaser: Her first voyage lasted about as long as your walk here.
    story: |
      The masts on the roof show how tall she stood. In 1628 the warship Vasa sailed some thirteen hundred metres, met a gust of wind, and sank in front of the whole city. The brackish water kept shipworms away, and in 1961 she rose almost whole. Inside, look at the carved lions on the gunport lids. Those ports were open, and that is where the water came in.
  city-hall:
    name: Stockholm City Hall
    teaser: The Nobel banquet is held in a Blue Hall that is entirely red.
    story: |
      About eight million bricks went into this building, which opened in 1923. The architect Ragnar Östberg meant to paint its great hall blue, then liked the bare brick too much. The name stayed, and Nobel laureates dine there every December. Look up to the three golden crowns of Sweden. At the foot of the tower lies a gilded Birger Jarl, on a tomb with nobody in it.
  royal-palace:
    name: Royal Palace
    teaser: The architect had his plans ready suspiciously soon after the fire.
    story: |
      The medieval castle of the Three Crowns burned here in 1697, while a dead king lay inside awaiting burial. Within weeks, Nicodemus Tessin presented drawings for this Roman-looking block. Wars emptied the treasury, and the royal family waited until 1754 to move in. There are more than six hundred rooms. On the north side, look for the two bronze lions guarding the ramps.
quiz:
  - ask: Why did Mälaren turn from a bay into a lake?
    options: [A king dammed it, The land rose, A landslide closed it, Sunken ships blocked it]
  - ask: What is inside a semla?
    options: [Lingonberry jam, Apple and cinnamon, Saffron custard, Almond paste and cream]
  - ask: What do people bring the iron boy in winter?
    options: [A candle, A pair of skates, A knitted cap and scarf, An umbrella]
  - ask: What appeared over Stockholm in 1535?
    options: [A comet, A rain of ash, Rings and false suns, A red moon]
  - ask: Where does the nickname nollåtta come from?
    options: [The telephone code, A tram line, A football score, The start of the working day]
say:
  Järnpojke: Yairn-poy-keh
  tjej: shay
  kändis: shen-dis
