name: Beijing
tagline: An imperial city drawn along one straight line
chapters:
  origins:
    title: The uncle who moved the capital
    body: |
      Beijing owes its rank to a family quarrel. Kublai Khan had ruled from here, but when the Ming drove out the Mongols they governed from Nanjing, and left a prince to guard the north.

      That prince rebelled against his own nephew and seized the throne. As the Yongle Emperor he never felt at ease in the south, so in 1403 he renamed his old stronghold Beijing, the northern capital. Timber came from the forests of Sichuan, and grain came up the Grand Canal. By 1420 the Forbidden City was ready.

      Everything was arranged along a single line running north and south, with the throne upon it. The city has never let go of that line. For the Olympic Games of 2008, it simply drew it further north.
  food:
    title: A quarrel between two ovens
    body: |
      Peking duck is really a dish of skin. The cook pumps air beneath it to lift it from the fat, scalds it, paints it with malt syrup and hangs it up to dry. Only then does the argument begin.

      One school, led by the restaurant Bianyifang, roasts in a closed oven, using the heat stored in its walls. The other follows Quanjude, opened in 1864, which hangs its birds by an open fire of fruitwood. The first promises juicier meat, the second a finer crackle. Either way, the duck is carved at your side and rolled in thin pancakes with spring onion and sweet bean sauce.

      It has even served in diplomacy. In 1971, during secret talks, Zhou Enlai broke for lunch and introduced Henry Kissinger to it. Nixon came the next year.
  hiddenGems:
    title: Tunes handed down for five centuries
    body: |
      Down a lane called Lumicang Hutong stands a temple with black roof tiles and very few visitors. Wait a while, and some musicians may file in and play you the fifteenth century.

      Zhihua Temple was built in the 1440s by Wang Zhen, a palace eunuch so powerful that he is thought to have helped himself to the court's own music. He ended badly, killed on a campaign in which the Mongols captured his emperor. But his monks kept playing, on reed pipes, flutes, mouth organs and a rack of little gongs.

      Each generation taught the next, with orders to change nothing. The chain very nearly broke in the twentieth century, until village boys were brought in to learn from the last old monks. They count themselves the twenty-seventh generation.
  legends:
    title: The cricket seller's cage
    body: |
      At each corner of the Forbidden City stands a tower with so many roofs that your eye loses count. Beijing has a story about how anyone managed to design it.

      The emperor, they say, demanded nine beams, eighteen pillars and seventy-two ridges, and the carpenters would lose their heads if they failed. Weeks went by without an idea. One of them, walking the streets in despair, met an old man selling crickets, and bought one for the sake of its pretty cage of sorghum stalks. Back at the site, he idly counted the parts. Nine, eighteen, seventy-two.

      The pedlar was never seen again, and everyone agreed he must have been Lu Ban, patron of carpenters. Go at dusk, when the moat reflects the tower. That gives you twice as much to count.
  language:
    title: The sound of a curled tongue
    body: |
      Standard Mandarin is based on the speech of Beijing, so you might expect the locals to sound like your textbook. Then you get into a taxi.

      Beijingers curl the ends of their words into a warm, growling r. A door, men, becomes mer. To play, wan, becomes war. The habit has rules that nobody writes on signs. A small everyday gate gets the r, but the great gate of Tiananmen never does. Syllables in the middle of a phrase may be swallowed whole.

      Yet the manners are courtly. The polite word for you, nin, is used here far more than in the south. And a long, rambling chat is kan dashan, often explained as chopping at a big mountain. Your driver will be happy to start on one.
landmarks:
  supreme-harmony:
    name: Hall of Supreme Harmony
    teaser: Count the animals on the roof to learn its rank.
    story: |
      Look at the corners of the yellow roof. Behind a little man riding a bird sits a row of beasts, and the more there are, the grander the building. Nine was normally the limit. This hall has ten. Emperors were enthroned here, the last a boy of two, who cried throughout. The huge bronze vats nearby held water, since the hall had a habit of burning down.
  temple-of-heaven:
    name: Temple of Heaven
    teaser: A calendar built in wood, where emperors prayed for the harvest.
    story: |
      The round hall wears three roofs of blue, the colour of the sky. The emperor came here, after fasting, to pray for a good harvest. Peer inside at the pillars. The four in the middle stand for the seasons, the next twelve for the months, and the outer twelve for the old hours of the day. Lightning destroyed it in 1889, and it was faithfully rebuilt.
  lama-temple:
    name: Lama Temple
    teaser: The last hall holds a Buddha as tall as a house.
    story: |
      The yellow tiles tell you that an emperor once lived here. This was the home of the future Yongzheng Emperor, and in 1744 it became a Tibetan Buddhist monastery. Notice the name boards, written in Manchu, Chinese, Tibetan and Mongolian. Then follow the incense to the tall pavilion at the back. Its Buddha rises eighteen metres, and is said to be carved from a single sandalwood trunk.
quiz:
  - ask: What does the name Beijing mean?
    options: [Northern capital, Golden gate, Central peace, City of the khan]
  - ask: What does Quanjude burn to roast its ducks?
    options: [Coal, Bamboo, Fruitwood, Tea leaves]
  - ask: What has Zhihua Temple passed down for centuries?
    options: [A martial art, Its music, A tea recipe, Shadow puppets]
  - ask: In the legend, what inspired the corner towers?
    options: [A lantern, A lotus, A bird's nest, A cricket cage]
  - ask: Which sound do Beijingers add to the ends of words?
    options: [An s, An r, An m, A k]
say:
  Quanjude: Chwen-joo-duh
  Zhihua: Jer-hwa
  Yongle: Yong-luh
