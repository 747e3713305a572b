name: Osaka
tagline: Eat first, haggle later, get the last laugh
chapters:
  origins:
    title: Selling rice that had not grown
    body: |
      Osaka tried being a capital, under the name Naniwa. It tried being a fortress, when Toyotomi Hideyoshi began his castle in 1583. But after the shoguns settled in Edo, the city found its true calling, which was business.

      Lords collected their taxes in rice, and shipped it here to be sold. Their warehouses lined the canals, and Osaka became known as the nation's kitchen. Merchants soon tired of moving sacks, and traded tickets instead. Then they traded promises about next season's price. In 1730 the Dojima exchange was licensed, and it is often called the first organised futures market in the world.

      Prices were signalled from hill to hill with flags. Merchants officially ranked below samurai, farmers and craftsmen. They could bear it, since the samurai owed them money.
  food:
    title: A remark from a customer
    body: |
      In the nineteen thirties, a street seller named Tomekichi Endo was cooking little balls of batter stuffed with beef. He called them radio-yaki, as radios were the most modern thing going. Then, the story goes, a customer mentioned that in nearby Akashi they used octopus.

      Endo tried it in 1935, and takoyaki was born. Watch a cook at the dimpled iron plate, turning dozens with a pick until each is a perfect sphere. Most stalls add brown sauce and fish flakes that wave in the heat. His family's shop, Aizuya, still serves them bare.

      It is said that every home in Osaka owns a takoyaki pan. The city has a word for its weakness, kuidaore, eating yourself into ruin. Wait a moment, though. The middle is like lava.
  hiddenGems:
    title: The god in the green coat
    body: |
      One minute from the neon of Dotonbori, the noise suddenly stops. A stone lane, hardly wide enough for two umbrellas, leads past tiny bars to the temple of Hozenji. There, among the lanterns, stands a figure with no face.

      He is Fudo Myoo, a fierce guardian with a sword and fangs. He survived the air raids that burned the temple in 1945. Afterwards, it is said, a woman who had come to pray splashed him with the water left as an offering. Others copied her, and they have never stopped. Now he is covered from head to foot in thick, soft moss.

      Cooks and bar owners call on him before the night's work. Take the ladle, make your wish, and help to keep him green.
  legends:
    title: The Colonel in the canal
    body: |
      In 1985 the Hanshin Tigers, the baseball team that Osaka loves, were having the season of their lives. Fans celebrated at the Dotonbori canal by calling out the players, and for each name a lookalike jumped in. But nobody resembled Randy Bass, the bearded American slugger. So they seized a statue of Colonel Sanders from a chicken shop, and threw that.

      The Colonel sank. After that year's championship, so did the Tigers, who finished last again and again. People spoke of a curse. Divers searched in vain.

      In 2009 workers finally found him in the mud, without his glasses or his left hand. He was cleaned and blessed at a shrine. He took his time forgiving, but in 2023 the Tigers won the Japan Series again.
  language:
    title: Somebody has to say why
    body: |
      Much of Japan believes that people from Osaka are born funny. It is partly the accent, because so many of the country's comedians use it. The Yoshimoto company has been filling theatres here since 1912, above all with manzai, a double act at high speed.

      One partner, the boke, says something idiotic. The other, the tsukkomi, must correct him at once, usually with the words nande ya nen. Roughly, why on earth? Locals fall into these roles in ordinary talk, and to let a silly remark pass uncorrected is almost rude.

      The rest of the dialect comes from the shop counter. Thank you is ookini. The old greeting is mokarimakka, are you making money? However rich you may be, the correct answer is bochi bochi denna. Oh, so-so.
landmarks:
  osaka-castle:
    name: Osaka Castle
    teaser: The walls are the shogun's. The tower was paid for by the neighbours.
    story: |
      Hideyoshi's castle fell in 1615, and the victorious Tokugawa buried it under their own. These huge walls are theirs, raised by lords who competed to bring the biggest stone. The tower dates from 1931, and is made of concrete, paid for by donations from the citizens. Look at its top storey, where golden tigers prowl on black, in honour of Hideyoshi's taste.
  tsutenkaku:
    name: Tsutenkaku
    teaser: Rub the feet of a god who was invented in Missouri.
    story: |
      The first tower here, built in 1912, resembled the Eiffel Tower standing on the Arc de Triomphe. It was scrapped during the war, and local shopkeepers campaigned for this one, opened in 1956. At night, the lights on top give tomorrow's weather. Upstairs sits Billiken, a grinning charm designed by an American art teacher. Visitors have rubbed his soles so hard that he has had to be replaced.
  shitennoji:
    name: Shitennoji
    teaser: The same firm of builders has looked after it for fourteen centuries.
    story: |
      Tradition says that Prince Shotoku founded this temple in 593, with carpenters invited from Korea. Their firm, Kongo Gumi, is still in business. It has had plenty of work, as fire, typhoon and bombs have destroyed the halls again and again. Notice how gate, pagoda and main hall stand in one straight line, as they always have. At the equinox, the sun sets through the stone gateway to the west.
quiz:
  - ask: What was traded at the Dojima exchange?
    options: [Silk, Tea, Rice, Copper]
  - ask: What filled radio-yaki before octopus came along?
    options: [Beef, Eel, Sweet beans, Pickled plum]
  - ask: Why is the statue at Hozenji green?
    options: [It is made of jade, Its bronze has aged, It is lit by neon, It is covered in moss]
  - ask: Whom was the statue of Colonel Sanders meant to represent?
    options: [A baseball player, The mayor, A sumo champion, A film star]
  - ask: What does the old greeting mokarimakka ask?
    options: [Whether you have eaten, Whether you are making money, Where you are going, How your mother is]
