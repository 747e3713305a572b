name: Taipei
tagline: A bowl of green hills, steaming day and night
chapters:
  origins:
    title: The losers who found tea
    body: |
      Taipei lies on the bed of an ancient lake, once the home of the Ketagalan people. Settlers from Fujian arrived in the eighteenth century, bringing their gods and their feuds. In 1853 two factions fought over the river port of Bangka, and the losers fled downstream, carrying the statue of their City God.

      They stopped at Dadaocheng, a yard for drying rice, and their luck turned. Bangka's harbour silted up. A British merchant, John Dodd, tasted the oolong from the surrounding hills and shipped it to New York, where it was a sensation. Soon the streets were full of women sorting tea.

      When the Qing government wanted a walled city, it tactfully chose the paddy fields between the two rivals. That was finished in 1884, and named Taipei, the north of Taiwan.
  food:
    title: Eighteen folds
    body: |
      Taipei's most famous restaurant exists because a shop was failing. Yang Bing-yi had come from mainland China in 1948, one of more than a million people who crossed the strait in those years and brought the cooking of every province with them. He and his wife sold cooking oil from the barrel. Then oil began to come in tins.

      In 1972 they gave half the shop over to xiaolongbao, the soup dumplings of the Shanghai region. The name on the sign stayed the same, Din Tai Fung. Today each dumpling is weighed to twenty-one grams and closed with eighteen folds.

      The soup gets inside as a jelly, and melts in the steam. Lift one onto your spoon, nick the skin, sip, and add a thread of ginger. Everyone skips a step once.
  hiddenGems:
    title: The village that was never allowed
    body: |
      Behind the student quarter of Gongguan, past an old temple, a heap of little grey houses clings to a bank above the Xindian River. This is Treasure Hill, and none of it had permission.

      It began as an anti-aircraft post. Old soldiers from the mainland, who had expected to go home any year, built rooms here out of river stones and leftover bricks, one on top of another. They grew vegetables below. When the city decided to clear the slope for a park, students and scholars campaigned to save it, and in 2010 it reopened as an artists' village.

      Many residents had moved away by then, but some families stayed. So one door opens on a studio, and the next on somebody's lunch. Check which it is before you admire the composition.
  legends:
    title: The sword in the river
    body: |
      Every evening, crowds get off the metro at Jiantan on their way to the Shilin night market. Few are thinking about the station's name, which means Sword Pool.

      The legend belongs to Koxinga, the Ming loyalist who drove the Dutch from Taiwan in 1662. As his army reached the Keelung River, a monstrous fish spirit whipped up the waves and would not let it cross. Koxinga hurled his sword into the water, and the river lay still. On stormy nights, people said, the blade could be seen glowing in the depths.

      Historians object that he never came this far north. An older account says that the sword was Dutch, and stuck in a tree. The crowds press on towards the oyster omelettes. Whatever was in the river, it is no longer holding up the traffic.
  language:
    title: How a canoe became ten thousand splendours
    body: |
      The name of Taipei's oldest district has been through four languages. The Ketagalan came there to trade in dugout canoes, which they called something like bangka. Settlers speaking Hokkien wrote the sound down and used it for the place.

      In 1920 the Japanese rulers chose prettier characters, which they read as Manka, meaning ten thousand splendours. After the war came Mandarin, which reads those same characters as Wanhua. So the canoe sank without trace, except among old residents, who never stopped saying Bangka.

      For decades, children were fined for speaking anything but Mandarin at school. Now listen on the metro, where stations are announced in Mandarin, Hokkien, Hakka and English. Between two close stops, the recording barely has time to be fair to everyone.
landmarks:
  taipei-101:
    name: Taipei 101
    teaser: A stalk of bamboo half a kilometre high, with a golden ball for balance.
    story: |
      Count the flared sections. There are eight, of eight floors each, because the number sounds like getting rich. The discs near their base are ancient coins. When it opened in 2004 this was the tallest building on Earth, in a land of typhoons and earthquakes. Near the top hangs a steel ball of six hundred and sixty tonnes, which swings against the sway.
  longshan-temple:
    name: Longshan Temple
    teaser: Listen for the clatter of questions being put to the gods.
    story: |
      Settlers from Fujian founded this temple in 1738. Look at the bronze dragon columns at the front, then listen. That clatter is pairs of red wooden crescents hitting the floor. One face up and one down means yes. An American air raid destroyed the main hall in 1945, but the statue of Guanyin, goddess of mercy, was found still sitting in the ashes.
  chiang-kai-shek-memorial-hall:
    name: Chiang Kai-shek Memorial Hall
    teaser: Built to honour a strongman, and borrowed by a democracy.
    story: |
      There are eighty-nine steps, for Chiang's age by Chinese reckoning. He ruled Taiwan under martial law, and thousands were jailed or executed, so the hall's future is much debated. Turn round at the top. In 1990, students filled that square to demand free elections, and they got them. The great gate at the far end now reads Liberty Square.
quiz:
  - ask: Which export made Dadaocheng rich?
    options: [Silk, Jade, Tea, Pearls]
  - ask: What did Din Tai Fung sell at first?
    options: [Bicycles, Cooking oil, Medicine, Umbrellas]
  - ask: Who built the houses of Treasure Hill?
    options: [Tea merchants, Old soldiers, Buddhist nuns, Japanese engineers]
  - ask: What did Koxinga throw into the river?
    options: [His helmet, A cannonball, A gold seal, His sword]
  - ask: What did the word bangka first mean?
    options: [A canoe, A market, A hot spring, A deer]
say:
  xiaolongbao: shyow-long-bow
  Xindian: Shin-dyen
  Qing: Ching
