name: Macau
tagline: Incense, church bells and the rattle of dice
chapters:
  origins:
    title: Silk out, silver in
    body: |
      Macau grew rich because two neighbours were not on speaking terms. Ming China had banned trade with Japan, yet Japan wanted Chinese silk and China wanted Japanese silver. Portuguese merchants offered to carry both. Around 1557 they were allowed to settle on this small peninsula, and later they paid a yearly rent.

      The profits helped build the great Jesuit church of Saint Paul. Japanese Christian exiles and Chinese craftsmen worked on its granite front, carving chrysanthemums and Chinese characters among the saints. A fire in 1835 left little but that wall.

      When Hong Kong took the shipping, Macau turned to licensed gambling. Portugal handed the territory back to China in 1999. The church front still stands at the top of its steps, a doorway open on both sides.
  food:
    title: An Englishman's Portuguese tart
    body: |
      Macau's most famous Portuguese snack was created by a pharmacist from England. Andrew Stow opened a small bakery in the village of Coloane in 1989. He had admired the custard tarts of Portugal, and worked out his own version, with flaky pastry, a creamy filling and a scorched top.

      Locals called him Lord Stow, though he was no lord, and queues formed. Soon copies were selling across Asia.

      He was following an old local habit. Macanese families had spent four centuries adapting recipes with whatever the ships brought from Goa and Malacca. Their comfort food is minchi, minced meat with soy sauce, diced potatoes and a fried egg. They also bake Portuguese chicken, in coconut and turmeric. Ask for that in Lisbon, and you will get a blank look.
  hiddenGems:
    title: A garden for those far from home
    body: |
      For a long time, a Protestant who died in Macau had nowhere to go. The Portuguese kept the ground inside the walls for Catholics, and burials outside were unwelcome too. Then, in 1821, Mary Morrison died, and the British East India Company managed to buy a plot.

      The Old Protestant Cemetery lies beside the Camões Garden, down a slope behind a little white chapel. Her husband Robert is here, who translated the Bible into Chinese. So is the painter George Chinnery, who came from India to escape his debts and, he liked to say, his wife.

      Around them lie sailors, opium traders and children. Read the stones under the trees, with their fevers and falls from the rigging. Many of these people were only passing through.
  legends:
    title: The passenger nobody wanted
    body: |
      A poor young woman, the legend says, once went along a quay in Fujian asking for passage south. The owners of the rich junks turned her away. Only a humble fisherman made room. At sea a storm rose and wrecked every vessel but his, which she guided to a sheltered bay.

      She stepped ashore, walked up the hill and vanished. She was A-Ma, also called Mazu, the goddess who protects seafarers. A temple was built on the spot, climbing among the boulders, and it was already there when the Portuguese came.

      The story goes that they asked what the place was called, and were told A-Ma Gau, the bay of A-Ma. So the passenger who could not pay her fare ended up with her name on the whole city.
  language:
    title: The sweet speech
    body: |
      Macau's street signs are written in Chinese and Portuguese, on blue and white tiles, and nearly everyone walking past speaks Cantonese. But the city has a language of its own that appears on none of them. It is Patuá, a creole that mixes old Portuguese with Malay and Cantonese.

      It lived in the kitchens of Macanese families. To make a plural, you could say a word twice, so casa-casa meant houses. A gossip was a chuchumeca. Teachers dismissed it as bad Portuguese, and today only a few dozen people are thought to speak it fluently.

      Since 1993, an amateur theatre company has kept it on stage, in comedies that tease local life. They are called Dóci Papiaçám, sweet speech. Much of the audience needs subtitles, and laughs anyway.
landmarks:
  monte-fort:
    name: Monte Fort
    teaser: Where a priest is said to have fired the luckiest shot in town.
    story: |
      The Jesuits began these ramparts, and they were still unfinished when the Dutch attacked in 1622. A priest is said to have fired a cannon from here and hit the invaders' gunpowder. The Dutch were driven off. Walk around the walls and sight along the old barrels. One now seems to be aiming at the golden tower of the Grand Lisboa casino.
  guia-fortress:
    name: Guia Fortress
    teaser: A lighthouse, a chapel and paintings lost under whitewash.
    story: |
      You are on the highest hill of the peninsula. The white lighthouse was lit in 1865, the first modern one on the Chinese coast. Step into the little chapel beside it, where restorers found frescoes hidden under the whitewash, mixing Christian figures with Chinese motifs. Then look for the large black metal shapes kept in the fort. They are signals, hoisted to warn of typhoons.
quiz:
  - ask: What did Macau's merchants bring back from Japan?
    options: [Tea, Pearls, Silver, Rice]
  - ask: What was Andrew Stow's original profession?
    options: [Sailor, Priest, Pharmacist, Croupier]
  - ask: Who bought the land for the Old Protestant Cemetery?
    options: [The Jesuits, The East India Company, The Dutch navy, The governor]
  - ask: In the legend, who gives A-Ma passage?
    options: [A pirate, A mandarin, A rich merchant, A fisherman]
  - ask: How can you make a plural in Patuá?
    options: [Say the word twice, Change the tone, Drop the last vowel, Stress the first syllable]
say:
  Camões: Ka-moynsh
  Papiaçám: Pa-pya-sam
  Coloane: Ko-lo-ahn
