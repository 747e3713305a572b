name: Chengdu
tagline: Hot pepper, slow tea
chapters:
  origins:
    title: The man who invented the afternoon off
    body: |
      Chengdu has had the same name and the same address for about twenty-three centuries. At first it was a risky one. Every spring the Min River burst out of the mountains and drowned the plain.

      Around 256 BC, a governor called Li Bing dealt with it without building a dam. At Dujiangyan he split the river with an island of stones packed in bamboo baskets. Then he cut a channel through a cliff, by heating the rock with fire and cracking it with cold water. Floods went one way, and a measured supply went to the fields. The system is still working.

      With famine more or less abolished, the plain became known as the Land of Abundance, and people found that they had time on their hands. The teahouses have been full ever since.
  food:
    title: Mrs Chen's complexion
    body: |
      In the eighteen sixties, porters carrying cooking oil into Chengdu used to rest at an eating house by the Wanfu Bridge. They would buy some bean curd and a scrap of meat, ladle out a little of their load, and ask the owner's wife to cook it. Mrs Chen had a face marked by smallpox. The dish is mapo tofu, the pockmarked woman's bean curd.

      Its red comes from Pixian bean paste, fermented for a year or more in open jars. But the real event is the brown dust on top. That is Sichuan pepper, which isn't hot at all. It makes your lips buzz, and scientists have measured the feeling at about fifty vibrations a second.

      Numb and hot together are called mala. The numbness is there so that you can carry on.
  hiddenGems:
    title: The poet's pink paper
    body: |
      While the crowds are with the pandas, go down the river to Wangjiang Tower Park, where it is green and dim and everything creaks. Well over a hundred kinds of bamboo grow here, for the sake of a woman who loved it.

      Xue Tao lived in the Tang dynasty. Left fatherless, she became an entertainer at the governor's banquets, and was so much cleverer than the guests that there was talk of giving her an official post. Later she lived alone, in a Daoist's robe, and went into business. Writing paper was too big for her short poems, so she made her own, in small sheets dyed a deep pink. Poets wanted it for the next thousand years.

      About ninety of her poems survive. Order tea near her well, and stay until it gets dark.
  legends:
    title: The heiress behind the bar
    body: |
      Sima Xiangru of Chengdu had a stammer, no money and a great gift for the zither. Invited to dine with an iron magnate, he knew that the widowed daughter, Zhuo Wenjun, was listening behind a screen. So he played a song about a phoenix seeking its mate. She ran away with him that night.

      His house turned out to contain four walls. Her father refused them a single coin. So, the story goes, they opened a wine shop in the old man's own town, where she served the customers and the poet washed up in his shorts. Dying of shame, the father paid them a fortune to stop.

      They have been China's favourite runaways for two thousand years. Qintai Road, Zither Terrace Road, is named for them, and is fittingly full of jewellers.
  language:
    title: Soft ears
    body: |
      Elsewhere in China, a man might be offended if you said that his wife was in charge. In Chengdu he will beam and agree that he is a pa erduo, a soft ear, made tender by years of pulling. The name was also given to a bicycle with a side seat, on which husbands pedalled their wives to market.

      The local speech is a kind of Mandarin, with the tones rearranged and the corners rubbed off. N and L are happily confused. To chat is to bai longmenzhen, to lay out the dragon gate formation, as if gossip were a military campaign. It needs a bamboo chair and about four hours.

      When the tea is right and the mahjong is going well, there is one word for it all. Bashi. It couldn't be more comfortable.
landmarks:
  wuhou-shrine:
    name: Wuhou Shrine
    teaser: It is an emperor's tomb, but everyone comes for his adviser.
    story: |
      The sign over the gate names the emperor Liu Bei, who is buried here. Nobody takes any notice. People call the place after his minister Zhuge Liang, the master strategist of the Three Kingdoms, whose name in China simply means genius. Find his statue, holding a feather fan. Then take the curving path between red walls, under the bamboo, to the emperor's quiet mound.
  jinsha:
    name: Jinsha Site Museum
    teaser: Builders found a lost kingdom, and a scrap of gold as thin as paper.
    story: |
      In 2001 a digger on a building site here brought up ivory. Below lay a centre of the Shu people, three thousand years old, who left tonnes of elephant tusks and not one written word. Find the ring of gold foil, hardly wider than your palm, in which four birds fly round the sun. You will then start seeing it all over town. Chengdu has made it its emblem.
quiz:
  - ask: How did Li Bing break through the cliff?
    options: [With gunpowder, With iron drills, With elephants, With fire and water]
  - ask: What does Sichuan pepper do?
    options: [Makes the lips buzz, Turns the sauce red, Thickens the sauce, Sweetens the breath]
  - ask: What did the poet Xue Tao make and sell?
    options: [Silk fans, Pink paper, Bamboo flutes, Jasmine tea]
  - ask: How did the runaway lovers shame her father?
    options: [They begged at his gate, They joined an opera, They opened a wine shop, They published his letters]
  - ask: Who is called a soft ear in Chengdu?
    options: [A gossip, A music lover, An obedient husband, A baby panda]
say:
  Xue: Shweh
  Qintai: Chin-tie
  Xiangru: Shyang-roo
