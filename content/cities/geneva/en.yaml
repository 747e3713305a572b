name: Geneva
tagline: A small republic with the whole world to stay
chapters:
  origins:
    title: He only meant to stay the night
    body: |
      In 1536, a war forced a young French scholar to make a detour through Geneva. The town had just thrown out its bishop. A preacher named Guillaume Farel called at the inn, and threatened the traveller with God's curse if he did not stay and help. John Calvin, terrified, unpacked.

      He was expelled, and begged to return in 1541. His Geneva was stern. Dancing was punished, and the dissenter Michael Servetus was burned. Yet it also took in thousands of Protestant refugees, among them printers, bankers and fine craftsmen.

      The rules frowned on jewellery, which was hard on the goldsmiths. A watch, however, was useful, and got you to the sermon on time. So they changed trades. That is how a campaign against luxury helped to found a capital of it.
  food:
    title: Soup as a weapon
    body: |
      On the longest night of 1602, by the old calendar, soldiers of the Duke of Savoy crept up to Geneva with ladders painted black. They were over the wall when the alarm was raised. The citizens fought in their nightshirts, and won.

      The story goes that a mother of many children, Catherine Royaume, took a cauldron of hot vegetable soup and dropped it on a Savoyard's head. Every December, at the festival of the Escalade, the city eats the evidence. Confectioners sell cauldrons made of chocolate, bearing the arms of Geneva and filled with marzipan vegetables.

      There is a correct procedure. The oldest and the youngest person present join hands above the pot. They declare, thus perish the enemies of the Republic! Then they smash it.
  hiddenGems:
    title: The tree that is a civil servant
    body: |
      Behind the town hall is a terrace called La Treille, with a very long green bench and a row of horse chestnuts. One of them works for the government.

      Since 1818, it has been the duty of the sautier, the secretary of Geneva's parliament, to keep an eye on the official chestnut. From the end of winter there are frequent inspections. When the first leaf breaks out of its bud, the date is entered on a scroll, the press is informed, and it is spring. Several trees have held the post in turn.

      What began as a pleasant habit has become one of the longest records of its kind. Early on, the leaf often came in April. Lately it has come in February, and once at the end of December.
  legends:
    title: The giant's skimming stones
    body: |
      Two grey boulders stick out of the harbour, near the Eaux-Vives shore. They are the Pierres du Niton, and the name is often traced to Neptune. One tale says that the giant Gargantua threw them, playing ducks and drakes across the lake. Another says that sacrifices were made on top, and points to a square hollow in the stone.

      The truth is nearly as tall. They are granite from the Mont Blanc range, and they rode here on a glacier.

      In the nineteenth century, an engineer named Guillaume-Henri Dufour fixed a marker to one of them, and it became the starting point for measuring heights in Switzerland. When it was found to be about three metres lower than believed, every mountain in the country had to shrink.
  language:
    title: Sixty-eight verses and a floor cloth
    body: |
      The French of Geneva is close to that of Paris, until you start counting. Seventy is septante and ninety is nonante, with no mental arithmetic needed. A plastic bag is a cornet, and a floor cloth is a panosse. A true local begins most exclamations with de bleu, a polite disguise for the name of God.

      Under all this lies an older tongue, Franco-Provençal, which the city spoke for centuries. It survives in the anthem, Cé qu'è lainô, he who is above. There are sixty-eight verses, and hockey crowds bellow the first one before matches.

      The rest of Switzerland has contributed a word of its own. A Genferei is a quarrel or a muddle so elaborate that only Geneva could have produced it. There has even been an annual prize.
landmarks:
  jet-deau:
    name: Jet d'Eau
    teaser: The emblem of Geneva started life as a safety valve.
    story: |
      In 1886, pressurised water drove the machines in Geneva's workshops. When they all shut down for the evening, the surplus had to go somewhere, and it went up. People liked it so much that it was moved here to the lake. It now climbs a hundred and forty metres. Follow one puff of spray from top to bottom. If you walk out along the jetty, keep an eye on the wind.
  st-pierre-cathedral:
    name: St Pierre Cathedral
    teaser: Look for the most uncomfortable chair of the Reformation.
    story: |
      Behind the classical porch is a medieval cathedral, stripped of its altars and paintings in 1535. Calvin preached here for more than twenty years, and his narrow wooden chair is still in the nave. For a shock, step into the Chapel of the Maccabees, repainted in every colour in the nineteenth century. Under your feet, archaeologists have found older churches, and the grave of a Celtic chief.
quiz:
  - ask: Which trade did Geneva's goldsmiths turn to?
    options: [Printing, Bell founding, Watchmaking, Chocolate]
  - ask: What fills the chocolate cauldron of the Escalade?
    options: [Gold coins, Marzipan vegetables, Candied chestnuts, Toy soldiers]
  - ask: What does the official chestnut tree announce?
    options: [The grape harvest, The elections, The first frost, The arrival of spring]
  - ask: What is measured from the Pierres du Niton?
    options: [Heights in Switzerland, Official time, The border with France, Road distances]
  - ask: What is a panosse?
    options: [A floor cloth, A bread roll, A rowing boat, A cold wind]
