name: Porto
tagline: The unbeaten city that gave a country its name
chapters:
  origins:
    title: A king's heart under five keys
    body: |
      The Romans called this crossing of the Douro Portus Cale. Say it quickly for a thousand years and you get Portugal. The city that named the country has never cared to be told what to do by it. In the Middle Ages its merchants would not even let noblemen live inside the walls.

      In 1832 Pedro IV, formerly emperor of Brazil, arrived with a small liberal army to fight his absolutist brother Miguel. Porto was besieged for a year, through shelling, hunger and cholera. It held, and has been Invicta, the unconquered, ever since.

      Pedro died soon after his victory and left the city his heart. He meant it literally. It rests in a glass jar in the Lapa church, behind locks that take five keys to open.
  food:
    title: The little French girl
    body: |
      Francesinha means little French girl, and there is nothing little about her. Between two slices of bread go steak, ham and two kinds of sausage. The whole thing is sealed in melted cheese, often crowned with an egg, and flooded with a hot sauce of beer and tomato.

      The usual story credits Daniel da Silva, an emigrant who came home from France in the 1950s and worked at a restaurant called A Regaleira. He remembered the croque-monsieur, and decided that Porto would need more. Every café now guards its own sauce, and friendships are tested over whose is best.

      This is the food of match days and very late nights. Chips are compulsory. And in the capital of port wine, the one thing to drink with it is beer.
  hiddenGems:
    title: The house between two churches
    body: |
      Stand in front of the Carmo church, the one with a whole wall of blue tiles, and you will notice that it has a twin, the church of the Carmelites. They seem to touch. Look again. Squeezed between them are a door and a couple of barred windows, in a front little more than a metre wide.

      This is the Casa Escondida, the Hidden House, built in the eighteenth century. Guides like to say that it kept monks and nuns apart. More probably it just closed an awkward gap. Behind that sliver of facade it widens into three floors, with a bedroom, a sitting room and a kitchen.

      Chaplains lived here, and so did the sacristan, until the 1980s. Few people have had a shorter walk to work, or quieter neighbours.
  legends:
    title: Why they eat the tripe
    body: |
      People from Porto are called tripeiros, tripe eaters, and they take it as a compliment.

      In 1415 the shipyards on the Douro were working flat out on a fleet whose purpose was secret. In charge was a young prince born in the city, later known as Henry the Navigator. The target was Ceuta, on the African coast. That much is history. The legend adds that the townspeople salted every scrap of their meat for the ships, and kept only the entrails for themselves. Being Porto, they made a proper dish of it.

      Tripas à moda do Porto is still stewed here, with sausage, cumin and white beans. Spoilsports point out that the beans came from America, a good while later. The city's reply is to pass the pot.
  language:
    title: Where the wine begins with b
    body: |
      In Porto, vinho, wine, comes out as binho. Swapping v for b is the badge of the north, shared with Galicia across the border. Lisbon has been teasing Porto about it for centuries, and Porto has not been listening.

      The two cities do not even order alike. A draught beer is an imperial in the capital, but here it is a fino. An espresso used to be a cimbalino, after the Italian Cimbali machines on the counters, and older customers still ask for one. Trainers are sapatilhas, and a coat hanger is a cruzeta.

      Then there is the swearing, which is affectionate and more or less continuous. The word you can safely borrow is carago, a softened version of something much worse. It goes at the end of any sentence you really mean.
landmarks:
  clerigos-tower:
    name: Clérigos Tower
    teaser: Two acrobats once climbed it from the outside, to sell biscuits.
    story: |
      This granite tower was finished in 1763 by an Italian, Nicolau Nasoni, who is believed to lie buried in the church below. At about seventy-five metres, it guided ships towards the Douro. Follow the carved ledges upward with your eye. In 1917 two acrobats, father and son, climbed them without ropes and took tea at the top, to advertise biscuits. You may use the stairs.
  dom-luis-bridge:
    name: Dom Luís Bridge
    teaser: Two decks, one arch, and no, it is not by Eiffel.
    story: |
      Gustave Eiffel built the railway bridge upstream. This one, opened in 1886, is by his former partner Théophile Seyrig, who beat him to the contract. See how a single iron arch carries one deck on its back and hangs another from its feet. Look for two stone pillars on the Porto side, left from an earlier suspension bridge. The long roofs across the river shelter the port wine.
  palacio-da-bolsa:
    name: Palácio da Bolsa
    teaser: Behind this sober front, the merchants hid an Alhambra.
    story: |
      The front is as plain as a balance sheet, which makes the inside a surprise. Porto's merchants began this exchange in 1842, on the ruins of a convent burned during the siege. Look up in the glass-roofed courtyard for the arms of the nations they traded with. Then find the Arab Room, eighteen years of stucco and gold leaf, made chiefly to impress the customers.
quiz:
  - ask: What did Pedro IV leave to Porto?
    options: [His heart, His crown, His library, His horse]
  - ask: Which French snack inspired the francesinha?
    options: [The quiche, The croque-monsieur, The crêpe, The vol-au-vent]
  - ask: What does the Hidden House stand between?
    options: [Two bridges, Two wine cellars, Two churches, Two banks]
  - ask: In the legend, where did Porto's meat go in 1415?
    options: [To a royal wedding, To England, To a besieging army, To the fleet for Ceuta]
  - ask: What do you get if you order a fino in Porto?
    options: [A draught beer, An espresso, A glass of port, A custard tart]
say:
  Francesinha: Fran-seh-zeen-ya
  sapatilhas: sapa-teel-yash
  Ceuta: Say-oota
