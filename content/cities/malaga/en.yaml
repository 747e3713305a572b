name: Málaga
tagline: Sardine smoke and nearly three thousand summers
chapters:
  origins:
    title: The theatre under the garden
    body: |
      In 1951, workers were laying out a garden for Málaga's new House of Culture when they struck stone steps. They had found a Roman theatre, and the new building was sitting on part of it.

      Dig anywhere here and this happens. Phoenician traders founded Malaka nearly three thousand years ago. The Romans made fish sauce beside the harbour. In the 11th century, Muslim rulers built the Alcazaba on the hill above, helping themselves to the theatre's columns. The Catholic Monarchs took the city in 1487, after a cruel siege.

      For four decades Málaga argued over which kind of culture to keep. In the nineties, the House of Culture finally came down. Now there are plays again, on a stage first used under Augustus.
  food:
    title: Boats that never sail
    body: |
      Along the beaches of El Palo and Pedregalejo, you will see little boats filled with sand and fire. They are kitchens. The cook threads half a dozen sardines onto a cane, salts them and plants it beside burning olive wood, minding the wind so that they roast without smoking.

      This is the espeto. The story goes that King Alfonso XII stopped to try one and reached for his knife and fork. The cook, Miguel Martínez Soler, put him right at once. With your fingers, Your Majesty.

      Sardines are said to be fattest in the months without an R, from May to August. For the rest of the year there are fried anchovies, boquerones. The people of Málaga eat so many that it has become their nickname.
  hiddenGems:
    title: A garden for the foreigners
    body: |
      A Protestant who died in Málaga could once expect a grim farewell. Barred from Catholic ground, the dead were buried on the beach at night, at the mercy of the waves. The British consul, William Mark, could not bear it, and in 1831 he opened a cemetery on a hillside east of town.

      The English Cemetery grew into a garden, full of cypresses, geraniums and birdsong. In its oldest corner, the graves are covered with seashells. The Spanish poet Jorge Guillén lies here, and so does the writer Gerald Brenan.

      Hans Christian Andersen came in 1862 and fell in love with the place. Look for the tiny grave of Violette, who lived for one month. Her French epitaph says that this is how long violets live.
  legends:
    title: The bandit and the white rose
    body: |
      The guards were close behind him, says the legend, when the bandit Zamarrilla ran into a little chapel on the edge of Málaga. There was only one place to hide. He crawled under the cloak of the statue of the Virgin.

      They searched everywhere, and somehow did not see him. Afterwards he wanted to give thanks, but all he had was a white rose. He pinned it to her breast with his dagger, and as he watched, the petals turned red. He gave up robbery, and ended his days among monks.

      The chapel still stands, at the end of Calle Mármoles. Every Holy Thursday, its Virgin is carried through the night on a huge throne. Look at her chest. She wears a dagger and a red rose.
  language:
    title: Nine ways to ask for coffee
    body: |
      In Málaga you can order a cloud, and nobody will blink. A nube is a glass of milk with just a drop of coffee. A little more makes it a sombra, a shadow. Half and half is a mitad.

      The system comes from the Café Central, on Plaza de la Constitución. In the lean years after the Civil War, its owner, José Prado, was tired of pouring away precious coffee for fussy customers. So he named nine strengths and put them on a chart. To round off the picture he added an empty glass, called no me lo ponga, don't bother.

      The café closed in 2022, but the whole city speaks its language. Ask for a pitufo too. It means a smurf, and you will get a small toasted roll.
landmarks:
  cathedral:
    name: Málaga Cathedral
    teaser: Count the towers, and you will understand her nickname.
    story: |
      One tower rises more than eighty metres. The other stops short, in a few bare columns. That is why everyone calls her La Manquita, the little one-armed lady. Building began in 1528 and halted in 1782, when funds ran out. Locals like to say that the money went to help American independence, though it may have gone on roads. Inside, seek out Pedro de Mena's carved choir.
  picasso-museum:
    name: Picasso Museum
    teaser: The boy who left at nine came home to a palace.
    story: |
      Picasso was born a few streets away in 1881, and left Málaga as a child. His paintings came home in 2003, thanks to his daughter-in-law Christine and his grandson Bernard. Their setting is the Buenavista Palace, from the 16th century. Notice its square tower and its calm courtyard. Then go down to the basement, where you will find the walls of the Phoenician town.
quiz:
  - ask: What did workers discover in 1951?
    options: [A Roman theatre, A Phoenician ship, An Arab bath, A royal tomb]
  - ask: Which fish goes on a traditional espeto?
    options: [Tuna, Sardine, Hake, Cod]
  - ask: What covers the oldest graves in the English Cemetery?
    options: [Tiles, Slate, Anchors, Seashells]
  - ask: What did Zamarrilla give the Virgin?
    options: [A ring, A candle, A rose, A cloak]
  - ask: What do you get if you order a nube?
    options: [A toasted roll, A sweet wine, A very milky coffee, A meringue]
say:
  nube: noo-beh
  Zamarrilla: thah-mah-ree-yah
