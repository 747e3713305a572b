name: Turin
tagline: Arcades and chocolate at the foot of the Alps
chapters:
  origins:
    title: Iron Head moves house
    body: |
      They called him Iron Head, and he did not change his mind easily. In 1563 Duke Emmanuel Philibert of Savoy decided that his capital, Chambéry, lay too close to the French army. He moved it over the Alps, to a modest town on the Po.

      The Romans had known the place as Augusta Taurinorum, and their chessboard of streets was still there. The duke's heirs simply kept extending the lines, adding palaces and miles of arcades, so that a king could stroll to the river without getting wet.

      In 1861 the family became kings of Italy, and Turin its first capital. Four years later the government left for Florence. The city grieved, then looked for other work. In 1899 it founded Fiat.
  food:
    title: When the cocoa ran short
    body: |
      The story goes that Turin owes its best idea to Napoleon. His blockade made cocoa scarce, so the confectioners stretched it with something that grew all over the nearby Langhe hills, hazelnuts.

      The smooth paste was later named after Gianduja, the city's carnival character, a cheerful fellow in a three-cornered hat. Shaped like an upturned boat and wrapped in gold foil, it became the gianduiotto. Down the road in Alba, the Ferrero family would turn the same pairing into Nutella.

      On a foggy morning, though, you want your chocolate hot. Opposite the Consolata church, a tiny café has been open since 1763. Order a bicerin, with coffee, chocolate and cool cream layered in a glass. And leave the spoon alone. Nobody stirs.
  hiddenGems:
    title: A slice of polenta
    body: |
      Walk along Via Giulia di Barolo, in the Vanchiglia quarter, and you pass an ordinary yellow house. Now look at it from the end. Most of it seems to be missing. At its thinnest, it measures just fifty-four centimetres.

      The plot belonged to Alessandro Antonelli, architect of the towering Mole. Unable to buy the land next door, he built on the sliver he had, and kept adding floors. Officially it is Casa Scaccabarozzi, after his wife. Everyone calls it the Fetta di Polenta.

      The stairs were so narrow that furniture had to go in through the windows. People expected the thing to topple, so the couple lived there for a while themselves. It has since outlasted a gunpowder explosion, an earthquake and all the doubters.
  legends:
    title: The bull that drank red wine
    body: |
      Long ago, says a local tale, a dragon lived in the woods outside Turin and ate whatever it liked. The townspeople picked their strongest bull to fight it. Being Piedmontese, they first gave him plenty of red wine.

      The bull charged, killed the monster and died of his wounds. In gratitude, they put him on the coat of arms. Scholars point out that the city is really named after the Taurini, an ancient people. But Torino sounds like little bull, and that settled it.

      He is everywhere now. Water pours from his mouth at hundreds of green street fountains. And in Piazza San Carlo he lies in the pavement, cast in metal, while passers-by tread on his most delicate parts for luck.
  language:
    title: The people who do not budge
    body: |
      Other Italians tease the Turinese as bogia nen. In Piedmontese it means do not move, and it suggests someone cautious, slow and fond of his habits. Here people take it as a compliment.

      Tradition traces it to 1747, when Piedmontese troops faced a much larger French army on the Assietta ridge. Told to fall back, their commander is said to have answered that they were not moving from there. They stayed, and they won.

      The language has held its ground more quietly. You may still hear an elderly gentleman greet a lady with cerea, madamin. Younger people tack a little neh onto their Italian sentences. And when anyone gets carried away, Turin has its favourite advice ready. Esageroma nen. Let us not exaggerate.
landmarks:
  mole-antonelliana:
    name: Mole Antonelliana
    teaser: It was meant to be a synagogue, but the architect could not stop.
    story: |
      Tip your head back and follow the square dome up to the spire, some 167 metres above you. Work began in 1863 on a synagogue, but Antonelli kept raising the height, until the Jewish community handed the building over to the city. Today it holds the National Cinema Museum, where a glass lift rises through empty air. You will also find it on Italy's two-cent coin.
  palazzo-madama:
    name: Palazzo Madama
    teaser: A palace from the front, a castle from behind.
    story: |
      Walk all the way around this one. The front is pale stone and huge windows, designed by Filippo Juvarra for a widowed duchess, the royal madam. Behind it lies little more than a magnificent staircase. The back is a medieval brick castle, and buried in the middle are the towers of a Roman gate. That makes two thousand years in one short stroll.
quiz:
  - ask: What was Duke Emmanuel Philibert's nickname?
    options: [Red Beard, Iron Head, Little Bull, Long Sword]
  - ask: What did Turin's confectioners mix with cocoa?
    options: [Chestnuts, Almonds, Rice, Hazelnuts]
  - ask: Which food gives a very thin house its nickname?
    options: [Lasagne, Salami, Polenta, Focaccia]
  - ask: What was the bull given before the fight?
    options: [Red wine, Truffles, Honey, Chocolate]
  - ask: What does bogia nen mean?
    options: [Good evening, Hurry up, Do not move, Never mind]
say:
  bicerin: bee-cheh-reen
  bogia: boo-jah
  cerea: cheh-reh-ah
