name: Bruges
tagline: The great port that the sea left behind
chapters:
  origins:
    title: The storm giveth
    body: |
      In 1134, a storm tore open the Flemish coast and left a deep channel, the Zwin, pointing almost at Bruges. A little cloth town had been handed a harbour.

      Soon it was the market of northern Europe. English wool, Baltic furs and Genoese spices all changed hands here. Merchants did their deals in the square outside an inn kept by the Van der Beurse family, and that is why, in many languages, a stock exchange is a bourse.

      Then the Zwin slowly filled with sand, and the traders left for Antwerp. Bruges grew so quiet that a novel of 1892 called it Bruges the Dead. The townspeople were furious. But readers came to see the corpse, and Bruges has lived well off them ever since.
  food:
    title: What runs under the cobbles
    body: |
      Somewhere beneath your feet, beer is crossing town. The Half Moon brewery has been run by one family since 1856, in the middle of the old city, but its bottling plant is out in the suburbs. For years, tanker lorries had to squeeze through the medieval lanes.

      Then the owner, Xavier Vanneste, saw workmen laying cables, and had an idea. His pipeline opened in 2016, and is just over three kilometres long. Local people helped to pay for it. The most generous were promised a bottle a day for life, and several neighbours kindly offered to have a tap in their homes.

      The beer is called Brugse Zot, the Fool of Bruges. Try it in a cellar bar, with beef stewed in more beer.
  hiddenGems:
    title: A short walk to Jerusalem
    body: |
      In the quiet Saint Anne quarter, a strange tower rises above the cottages, topped with a green globe. It looks as if it had been described to the builders by someone just back from the East.

      That is roughly what happened. The Adornes were merchants from Genoa who made their fortune in Bruges, and they built their private chapel to recall the Holy Sepulchre. Anselm Adornes made the pilgrimage himself in 1470. The altar is carved with skulls and ladders, and you must stoop to enter a copy of Christ's tomb.

      Anselm lies in black stone in the middle, or his heart does. He was murdered in Scotland, while serving its king. The chapel has never been sold, and his descendants still look after it.
  legends:
    title: Sentenced to swans
    body: |
      In 1488, the people of Bruges did something rash. Tired of his taxes, they locked up their ruler, Maximilian of Austria, in a house on the Market Square. While he was their prisoner, they beheaded his adviser, Pieter Lanchals, on the square outside.

      So much is history. The legend begins when Maximilian got out. Lanchals means long neck, and the dead man had a swan on his coat of arms. So the future emperor is said to have condemned Bruges to keep long necks on its canals until the end of time.

      In truth, the city owned swans before that. But it takes no chances. They are fed at public expense, and each spring they nest by the Minnewater, looking thoroughly unforgiving.
  language:
    title: Shield and friend
    body: |
      Before dawn on a May morning in 1302, rebels crept through Bruges, looking for the French king's soldiers. According to the chronicles, they made everyone they met say schild en vriend, shield and friend. A Frenchman could not manage the scrape in the throat, and it cost him his life.

      The local speech can still baffle outsiders. It is West Flemish, and Belgian television gives it subtitles. Where other Dutch speakers have a rasping g, Bruges has only a breath, so the city calls itself something like Bruh-he. It even conjugates the word yes, with one form for yes I do, and another for yes we do.

      The poet Guido Gezelle, a gardener's son from Bruges, spent his life collecting its words on slips of paper.
landmarks:
  belfry:
    name: Belfry of Bruges
    teaser: The town kept its freedoms up here, behind many locks.
    story: |
      This tower belonged to the merchants, and it guarded their charters of liberty behind iron grilles. You can see that it was built in stages, two square and one eight-sided. A wooden spire once stood on top, but it burned down so often that the city gave up. There are three hundred and sixty-six steps to the bells. If it seems to lean, it does, by about a metre.
  church-of-our-lady:
    name: Church of Our Lady
    teaser: A Michelangelo that has been stolen twice and come home twice.
    story: |
      That spire is one of the tallest things ever built of brick. The treasure beneath it is small and white. Two Bruges cloth merchants bought a Madonna and Child from the young Michelangelo, and shipped it north. French revolutionaries carried it off, and so did the Nazis, who hid it in an Austrian salt mine. Notice the child's foot. He is just about to step down.
  beguinage:
    name: Beguinage
    teaser: Cross a little bridge into a town that women ran.
    story: |
      The beguines were single women and widows who lived a religious life without lifelong vows. They kept their own property, earned their living, and could leave to marry. This enclosure was founded in 1245, and beyond the gate the city's officers had no power. Look at the white houses around the green, and the tall trees all leaning one way. In spring the grass disappears under daffodils.
quiz:
  - ask: Which word is traced to an inn in Bruges?
    options: [Bourse, Bank, Cheque, Tariff]
  - ask: How does the Half Moon brewery send its beer to be bottled?
    options: [By barge, By tram, By pipeline, By horse and cart]
  - ask: Where did the Adornes family come from?
    options: [Lisbon, Genoa, Lübeck, Jerusalem]
  - ask: What does the name Lanchals mean?
    options: [White wing, Black foot, Deep water, Long neck]
  - ask: Which word does the speech of Bruges conjugate?
    options: [Please, Hello, Bridge, Yes]
say:
  schild: skhilt
  Minnewater: Minna-vah-ter
  Adornes: Ador-ness
