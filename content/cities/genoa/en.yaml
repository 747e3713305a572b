name: Genoa
tagline: Proud palaces down the narrowest alleys
chapters:
  origins:
    title: A lottery for houseguests
    body: |
      With mountains at its back and hardly a field to plough, Genoa had only the sea. Its galleys beat Pisa at Meloria in 1284, and its merchants set up shop as far away as Crimea. Then they found something better than cargo. They lent money, above all to the kings of Spain.

      The profits went into palaces, like those along today's Via Garibaldi. But a republic has no royal court, so where do you put a visiting prince?

      From 1576 the finest private houses were entered on lists called the Rolli, graded by splendour. When a guest of state arrived, lots were drawn, and the winner paid for everything. Forty-two of those palaces are now a World Heritage Site. No wonder they call the city La Superba, the proud one.
  food:
    title: Seven things in a mortar
    body: |
      Genoa holds a world championship in which blenders are banned. A hundred competitors stand at marble mortars with wooden pestles, and all of them make pesto. The name simply means pounded.

      There are seven ingredients, basil, pine nuts, garlic, salt, olive oil, Parmesan and pecorino. The basil should be young and small-leaved, ideally from Pra, on the western edge of town. The sauce is never cooked. It goes onto trofie or trenette, often with potatoes and green beans boiled in the same pot.

      How much does it matter? The airport made an exception to the rule on liquids in hand luggage, so that jars of pesto could fly. Security staff had been confiscating hundreds of them, and some things are simply too sad.
  hiddenGems:
    title: The captain's castle
    body: |
      Near Principe station, you step into a little cabin that trundles deep into the hill, stops, thinks for a moment and then goes straight up. The Montegalletto lift is a fitting way to call on Captain Enrico D'Albertis.

      He went around the world three times, and designed about a hundred sundials. In 1893 he sailed the route of Columbus, using copies of the old instruments. At home he built himself a mock medieval castle on a bastion of the city walls, with a Turkish sitting room and a ship's cabin inside.

      He left it all to Genoa, and it is now the Museum of World Cultures. Go out onto the terrace. Even on dry land, the captain made sure that he could watch every ship come in.
  legends:
    title: The emerald that broke
    body: |
      In 1101, Genoese crusaders led by Guglielmo Embriaco took part in the sack of Caesarea. Among their spoils, tradition says, was a six-sided dish of glowing green. Surely it had been carved from a single emerald.

      The legend grew. The Queen of Sheba had given it to Solomon. Jesus had eaten from it at the Last Supper. It was, in short, the Holy Grail, and for centuries the Sacro Catino was kept under lock and key, far from anyone who might test it.

      Then Napoleon had it carried off to Paris, where experts took a look. It was glass. Worse, it came home in pieces. The Genoese mended it and put it back in the treasury of San Lorenzo, where it glows just as it did before.
  language:
    title: Homesick in Zeneize
    body: |
      Overhear two old men on the quay and you might take them for Brazilians. They are speaking Zeneize, the sing-song language of Zena, as Genoa calls itself. The alleys are caruggi, and grumbling, a local art, is the mugugno.

      Emigrants took these sounds to Buenos Aires, where the fans of Boca Juniors are still called Xeneizes. The city's best-loved song, Ma se ghe penso, is about one such exile, who only has to think of home to see the sea.

      In 1984 Fabrizio De André made a whole album in Genoese, Creuza de mä, named after the walled lanes that run down to the shore. Few Italians could understand it, and it became a classic. At night in the old town, it still drifts out of the bars.
landmarks:
  lanterna:
    name: The Lanterna
    teaser: The first thing that a Genoese sailor saw of home.
    story: |
      Two slim square towers, one standing on the other, rise about seventy-seven metres above the rock. The lighthouse took this shape in 1543, after cannon fire had wrecked the earlier one. Find the city's red cross painted on its side. In 1449 one of the keepers was Antonio Colombo, whose nephew Christopher would go rather a long way out of sight of it.
  palazzo-san-giorgio:
    name: Palazzo San Giorgio
    teaser: A painted palace that was both a prison and a bank.
    story: |
      On the side facing the harbour, look for Saint George and his dragon, among ornaments that are mostly paint. Then walk behind, to the medieval brick and stone of 1260. Tradition says that Marco Polo, a prisoner of war, dictated his travels here. Later it housed the Bank of Saint George, founded in 1407, which grew so powerful that for a time it governed Corsica.
quiz:
  - ask: What were the Rolli?
    options: [War galleys, Gold coins, Lists of palaces, City gates]
  - ask: Where does the ideal basil for pesto grow?
    options: [Nervi, Pra, Portofino, Boccadasse]
  - ask: What did Captain D'Albertis design about a hundred of?
    options: [Lighthouses, Sundials, Yachts, Fountains]
  - ask: What is the Sacro Catino really made of?
    options: [Glass, Jade, Emerald, Marble]
  - ask: What is the mugugno?
    options: [An alley, A sea wind, A fish soup, Grumbling]
say:
  Zeneize: zeh-nay-zeh
  caruggi: kah-roo-jee
  mugugno: moo-goon-yo
