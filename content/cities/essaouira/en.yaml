name: Essaouira
tagline: White walls, blue boats and a wind that never rests
chapters:
  origins:
    title: A port drawn with a ruler
    body: |
      Most Moroccan medinas are a tangle. In Essaouira you can see from one end of the main street almost to the other, because the town was drawn before it was built.

      Phoenicians had traded on the islands in the bay, and in Roman times purple dye was made there from sea snails. But the city is the work of Sultan Mohammed ben Abdallah. In 1764 he wanted a port near Marrakesh where he could keep an eye on foreign trade. A French engineer, Théodore Cornut, laid out ramparts in the European style, and an English convert to Islam built the harbour gate.

      Caravans brought gold and ostrich feathers, and it became known as the port of Timbuktu. Then steamships chose Casablanca. Being forgotten kept the drawing just as the sultan left it.
  food:
    title: Breakfast from a thorn tree
    body: |
      The hills behind Essaouira are dotted with a gnarled, thorny tree that grows wild almost nowhere else. The argan has roots deep enough to outlast years of drought, and fruit so tempting that goats climb into the branches to get it. Those posing by the main road, though, have usually been put there.

      Inside the fruit is a nut far harder than a hazelnut. Amazigh women crack each one between two stones, then roast the kernels and grind them by hand. It takes some thirty kilos of fruit to make a litre of oil.

      The rest of the world rubs it into its hair. Here it is stirred with roasted almonds and honey to make amlou, and scooped up with warm bread. After one mouthful, shampoo seems a terrible waste.
  hiddenGems:
    title: The house of memory
    body: |
      In a narrow lane of the kasbah, a heavy door opens on a merchant's house with a synagogue inside it. This is Bayt Dakira, the house of memory, and the greeting at its entrance mixes Hebrew and Arabic in a single wish for peace.

      When the sultan founded the port, he invited Jewish families to run its trade, with the title of the king's merchants. They had cousins in London and Manchester, and are often credited with helping to spread tea through Morocco. At times Jews made up around half the town. Nearly all left in the twentieth century.

      One son of Essaouira, André Azoulay, became an adviser to two kings and had the house restored. It opened in 2020. Young Muslims of the town come too, and find that the story is also theirs.
  legends:
    title: Castles made of sand
    body: |
      Walk south along the beach to the village of Diabat, and you pass a ruined fort, slumped in the surf. Someone will tell you that Jimi Hendrix sat here and wrote Castles Made of Sand. He lived in the village for years, you will hear, and tried to buy it. Nearly every café has his chair.

      Hendrix did come, for a few days in the summer of 1969, apparently without a guitar. The song had been released two years earlier.

      The town's true stories are better. Orson Welles was filming Othello here when the money ran out and the costumes failed to arrive. So he moved a murder scene into a steam bath, where the actors needed only towels. He has a square named after him, but Hendrix got all the cafés.
  language:
    title: Words that crossed the desert
    body: |
      After dark in Essaouira, you may hear a deep thudding lute and a clatter like galloping horses. The lute is a guembri, and the clatter comes from iron castanets called qraqeb. The musicians are Gnawa, descendants of West Africans who were brought north in slavery.

      They sing in Moroccan Arabic, but scattered through the songs are words from south of the Sahara whose meaning even the singers have lost. Others are the names of peoples, such as Bambara and Fulani, repeated like an old address. The leader is a maalem, a master. The ceremony, which is meant to heal and lasts until dawn, is simply a lila, a night.

      Once this was done behind closed doors. Since 1998, a festival has drawn huge crowds here each year, and they sing the lost words back.
quiz:
  - ask: What was made on the islands in the bay in Roman times?
    options: [Glass, Purple dye, Perfume, Silver coins]
  - ask: What is mixed with argan oil and honey to make amlou?
    options: [Dates, Sesame, Figs, Almonds]
  - ask: What does Bayt Dakira mean?
    options: [Gate of the sea, Garden of peace, House of memory, Street of merchants]
  - ask: Where did Orson Welles film a scene for lack of costumes?
    options: [In a cave, On a boat, In the dunes, In a steam bath]
  - ask: What is a guembri?
    options: [A lute, A drum, A robe, A dance]
say:
  Essaouira: Essa-weera
  qraqeb: kra-keb
  guembri: ghem-bree
