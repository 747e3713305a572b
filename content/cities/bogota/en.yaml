name: Bogotá
tagline: High in the Andes, and very polite about it
chapters:
  origins:
    title: Three conquerors, one plateau
    body: |
      Gonzalo Jiménez de Quesada left the Caribbean coast in 1536 with eight hundred soldiers. Fewer than two hundred were alive when he climbed onto a cool green plain, two thousand six hundred metres up. It belonged to the Muisca, farmers who traded salt and emeralds for gold. He overthrew their ruler, took what he could, and in 1538 founded a town of twelve huts.

      Months later, a second expedition staggered in from the east, led by a German, Nikolaus Federmann. Then a third arrived from Quito, under Sebastián de Belalcázar, with a herd of pigs. Each had believed he was alone.

      A battle seemed certain. But Quesada was a lawyer, and the three sailed to Spain to argue it out. None was given the governorship. Bogotá has been full of lawyers ever since.
  food:
    title: Why it takes three potatoes
    body: |
      Bogotá is close to the equator, and by four in the afternoon you will want soup. The city's answer to its own drizzle is ajiaco.

      It needs three kinds of potato, and each has a job. The firm sabanera keeps its shape. The floury pastusa softens at the edges. The little yellow criolla dissolves altogether and thickens the pot. In go chicken and a length of corn on the cob, and then the thing that makes it ajiaco, a handful of guascas. The herb tastes faintly of artichoke. In Europe it is pulled up as a weed, which the English call gallant soldier.

      The bowl is black clay, and you add the cream, capers and avocado yourself. Colombians abroad beg visitors to bring dried guascas, while it grows in the pavement outside.
  hiddenGems:
    title: Gold for those who could not leave
    body: |
      Close to the presidential palace stands a plain stone wall that promises nothing. Step through the door and you are inside a jewel box. The vault is covered with gilded flowers, and every stretch of wall with saints and archangels.

      This was the church of the convent of Santa Clara, finished in 1647. The nuns entered for life, often as girls, with a dowry from their families. They heard Mass from behind the wooden lattices at the back, moving along passages inside the walls, so that the town knew them only as voices.

      When a distinguished sister died, a painter was called to portray her lying in a crown of flowers, dressed at last for her wedding. The order was expelled in the 1860s, and the church is now a museum. Stand behind the lattice for a minute.
  legends:
    title: The old man who pulled the plug
    body: |
      The Muisca told that the god Chibchacum once lost his temper with them, and turned the rivers onto the plain of Bogotá until it was a lake. The people fled to the hills and called on Bochica, the bearded old teacher who had shown them how to weave.

      He appeared on a rainbow and hurled his golden staff at the rocks on the rim of the plateau. They split, and the flood poured out in one great leap, the Tequendama Falls. As a punishment, Chibchacum was made to carry the world. When he shifts it from one shoulder to the other, the ground shakes.

      Geologists agree with more of this than you might think. The plain really is the bed of an ancient lake. In a wet April, some streets try to go back.
  language:
    title: Would you give me a coffee, your mercy?
    body: |
      Nobody in Bogotá simply buys anything. They say me regala, will you give me as a present, and then they pay. What they ask for is often a tinto, which in Spain would be red wine, and here is a small black coffee.

      This is a city of elaborate courtesy. The formal usted is used between brothers, between lovers and even to the dog. Above it stands sumercé, worn down from su merced, your mercy. In colonial times it was what servants called their masters. Now a market woman says it to a customer, and a son to his mother, with nothing but tenderness.

      Should anyone need to trouble you slightly, they will begin with qué pena con usted, what sorrow I feel before you. They may only want to get off the bus.
landmarks:
  plaza-de-bolivar:
    name: Plaza de Bolívar
    teaser: Four sides, four powers, and one house with a broken vase.
    story: |
      Turn slowly and you have the cathedral, the Congress, the city hall and the courts. The Palace of Justice is new because the old one burned in 1985, when guerrillas seized it and the army stormed in. About a hundred people died. Now find the white house with green balconies on the corner. In 1810 a quarrel staged there over a flower vase set off the fight for independence.
  monserrate:
    name: Monserrate
    teaser: The whole city lies below, if you have breath left to look.
    story: |
      You are more than three thousand one hundred metres up, so move slowly. Pilgrims have climbed here since the seventeenth century, some on their knees. Behind the altar lies the Fallen Lord, a carved Christ whose hair, the faithful say, still grows. Then go to the parapet. In front is a city of some eight million people. Behind you there is nothing but forest.
  san-carlos-palace:
    name: San Carlos Palace
    teaser: Find the window that the Liberator jumped out of.
    story: |
      Look along the wall for a window with a Latin plaque. On a September night in 1828, assassins broke in to kill Simón Bolívar. His lover, Manuela Sáenz, talked him out of fighting, sent him through this window and faced the men herself. He spent hours shivering under a bridge. Afterwards he called her the liberator of the Liberator. The building is now the foreign ministry.
quiz:
  - ask: How many expeditions met on the plateau of Bogotá?
    options: [Two, Three, Five, Seven]
  - ask: Which herb gives ajiaco its flavour?
    options: [Guascas, Basil, Dill, Coca]
  - ask: From where did the nuns of Santa Clara hear Mass?
    options: [From the roof, From the garden, From behind lattices, From the front pew]
  - ask: In the legend, what did Bochica create to drain the flood?
    options: [A canal, A volcano, A tunnel, A waterfall]
  - ask: What is a tinto in Bogotá?
    options: [A red wine, A taxi, A black coffee, A rain shower]
say:
  ajiaco: ah-hee-ah-ko
  sumercé: soo-mair-seh
