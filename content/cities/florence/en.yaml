name: Florence
tagline: A town of merchants that bet on genius
chapters:
  origins:
    title: The hole in the roof
    body: |
      Florence began as Florentia, a neat grid of streets for retired Roman soldiers. Wool and banking made it rich, and by 1252 it was striking its own gold coin, the florin. Then the money went to its head. The city planned a cathedral with a dome so wide that nobody alive knew how to build it.

      They put up the walls anyway, and trusted that somebody would turn up. Rain fell through the gap for years.

      The somebody was Filippo Brunelleschi, a short-tempered goldsmith. In 1420 he began raising two shells, one inside the other, with bricks laid in a herringbone so that they held themselves up. He invented a hoist, driven by oxen, with a reverse gear. Sixteen years later the hole was closed. No masonry dome has been built wider since.
  food:
    title: No, they didn't forget the salt
    body: |
      Your first bite of Florentine bread may be a disappointment. It tastes of almost nothing. The story goes that Pisa, the old enemy on the coast, cut off the salt supply, and Florence went without rather than beg. Others blame a tax. Dante, in exile, complained about how salty other people's bread was.

      Then it meets the peppery ham, or a spread of chicken livers, and you understand. Its real career begins when it goes stale. In summer it is soaked and tossed with onion and tomato as panzanella. In winter it thickens black cabbage and beans into ribollita, which means boiled again.

      So a city of bankers made its best dishes out of leftovers. Florentines see no contradiction. How do you think they got to be bankers?
  hiddenGems:
    title: Supper for the nuns only
    body: |
      A few streets from the queue for Michelangelo's David, a plain door leads into the old convent of Sant'Apollonia. Quite often there is nobody inside but the attendant, and thirteen men at a table.

      Andrea del Castagno painted this Last Supper around 1447, half a century before Leonardo painted his. It fills the end wall of the dining hall, so that the Benedictine nuns ate in its company. Because they lived in strict enclosure, outsiders knew almost nothing of it for four hundred years. Even Vasari, who wrote about everything, never mentions it.

      Judas sits alone on your side of the table. Now look at the six painted marble panels behind the diners. Five are fairly calm. In the one above his head, the stone is having a thunderstorm.
  legends:
    title: The bride who knocked
    body: |
      Ginevra degli Amieri loved Antonio Rondinelli, so naturally her father married her to somebody else. She pined, fell ill and one day lay cold. They put her in the family tomb beside the cathedral. In the night, says the old Florentine tale, she woke up.

      She heaved the stone aside and walked home in her shroud. Her husband took her for a ghost, promised to have masses said, and closed the window. Her mother did the same. At last she tried Antonio's door, and he ran down and wrapped her in something warm.

      When she recovered, the husband wanted her back. The church court considered the case and found that marriage lasts until death, and that she had been properly buried. Ginevra was free to marry again.
  language:
    title: Rinsing the laundry in the Arno
    body: |
      In 1827 the novelist Alessandro Manzoni came from Milan with a book that he had already published, and began correcting it word by word. He called this rinsing his sheets in the Arno. Italians spoke dozens of dialects, and he wanted the speech of Dante, Petrarch and Boccaccio, as living Florentines used it. His novel became a schoolbook, and Florentine became Italian.

      But the city kept something for itself. Between vowels, a hard C melts into a breath, so that la casa, the house, becomes la hasa. Linguists call it the gorgia, the Tuscan throat.

      Other Italians find this hilarious, and beg Florentines to order a Coca-Cola with a short straw, a phrase stuffed with the sound. The reply is usually a cool look. After all, whose language is it?
landmarks:
  ponte-vecchio:
    name: Ponte Vecchio
    teaser: It owes its jewellers to a grand duke's nose.
    story: |
      Look above the shops for a row of small windows. That is the corridor that Vasari built in 1565, so the Medici could cross town without meeting anybody. The bridge then belonged to butchers, and the smell rose. Goldsmiths were ordered in to replace them. In 1944 the retreating German army blew up every other bridge in the city, and left this one.
  palazzo-vecchio:
    name: Palazzo Vecchio
    teaser: Find the face scratched into the town hall wall.
    story: |
      The tower stands off centre because it was raised on the stump of an older one. Below it, a copy of David guards the spot where the original stood for more than three centuries. Now go to the corner nearest the Uffizi and search the stones for a scratched profile. Tradition says that Michelangelo carved it behind his back, while a bore was talking.
  baptistery:
    name: Baptistery of San Giovanni
    teaser: Dante was christened here, and the doors took a lifetime.
    story: |
      Start at the golden doors facing the cathedral. Lorenzo Ghiberti spent twenty-seven years on them, and Michelangelo is said to have thought them fit for Paradise. These are copies, and the originals are in the museum nearby. Among the little heads poking out of the frame, find a bald man with raised eyebrows. That is Ghiberti, checking whether you are impressed.
quiz:
  - ask: What was Brunelleschi's trade?
    options: [Wool merchant, Notary, Goldsmith, Shipbuilder]
  - ask: What does ribollita mean?
    options: [Without salt, Boiled again, Poor man's feast, Black cabbage]
  - ask: Who painted the Last Supper in Sant'Apollonia?
    options: [Andrea del Castagno, Leonardo da Vinci, Giorgio Vasari, Botticelli]
  - ask: Who let Ginevra in on the night she woke?
    options: [Her husband, Antonio, Her mother, The bishop]
  - ask: What is the gorgia?
    options: [A kind of poem, A market cry, A dictionary, A breathy way of saying C]
say:
  Brunelleschi: Broonelleskee
  gorgia: gorja
