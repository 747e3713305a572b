name: Hangzhou
tagline: The lake that poets kept alive
chapters:
  origins:
    title: A poet with a mud problem
    body: |
      Left to itself, West Lake would have vanished long ago. It began as a shallow bay, cut off by silt, and it has been trying to turn into a marsh ever since. Luckily, Hangzhou was sometimes governed by poets.

      Bai Juyi built a dike in the ninth century. When Su Dongpo took charge in 1089, weeds were choking the water again. He wrote to the throne that Hangzhou without its lake would be like a face without eyes and eyebrows. Then he set an army of labourers digging.

      But where do you put all that mud? Su piled it into a causeway nearly three kilometres long, with six bridges. Today it is lined with willows and peach trees, and couples stroll along his spoil heap at dawn.
  food:
    title: Eighteen bushes for an emperor
    body: |
      In the hills behind the lake grow eighteen tea bushes with an imperial title. The story goes that the Qianlong Emperor was picking leaves here when word came that his mother was ill. He stuffed them into his sleeve and hurried to Beijing, where their scent revived her.

      The tea is Longjing, or Dragon Well. The most prized shoots are gathered before the Qingming festival in early April. Tea makers press them against a hot iron pan with the palm of the hand, until each lies flat as a bookmark and smells of chestnuts.

      Hangzhou likes it too much merely to drink it. Cooks toss small river shrimp with the leaves and a splash of the brew. Pale pink and green, the dish puts spring on a plate.
  hiddenGems:
    title: The garden of the seal carvers
    body: |
      On Solitary Hill, an island in West Lake, a round gateway in a white wall leads to a club for people who write backwards. They are carvers of seals, the little stones that stamp a red signature on Chinese paintings.

      Four enthusiasts founded the Xiling Seal Art Society in 1904. They took nine years to choose a president, the painter Wu Changshuo. Their garden climbs through bamboo, past springs and inscribed rocks, to a slender stone pagoda.

      Near the top, look for a small stone chamber. It shelters a tablet from the Han dynasty, almost two thousand years old. When it was about to be sold abroad, members and friends raised the money to buy it back. Then they built it a house of its own.
  legends:
    title: The snake and the borrowed umbrella
    body: |
      It begins with rain on West Lake. Near the Broken Bridge, says the legend, a young apothecary named Xu Xian lent his umbrella to a lady in white. They fell in love and married. She did not mention that she was a thousand-year-old snake.

      At the Dragon Boat Festival she drank realgar wine and resumed her true shape, and her husband died of fright. She stole a magic herb and brought him back to life. But the monk Fahai would not tolerate such a marriage, and imprisoned her beneath Leifeng Pagoda.

      For generations, people pulled bricks from the real pagoda for luck. In 1924 it collapsed. The writer Lu Xun greeted the news with delight. Like many children, he had always wanted Lady White set free.
  language:
    title: The accent that came with the court
    body: |
      You can still hear a refugee crisis in the speech of Hangzhou. In 1127 the Song capital, Kaifeng, fell to the Jurchens. The court fled south and settled here, followed by crowds of officials, soldiers and cooks. They called the city Xingzai, the temporary residence. That is probably the source of Marco Polo's name for it, Quinsai.

      The newcomers stayed, and their northern speech mingled with the local Wu language. Hangzhou people still use northern pronouns, and love to add the ending er to words. In Beijing it is a quick growl. Here it gets a whole syllable.

      Try it at lunch by ordering pian er chuan, noodles with pork, bamboo shoots and pickled greens. That little sound in the middle never went home.
landmarks:
  six-harmonies-pagoda:
    name: Six Harmonies Pagoda
    teaser: A tower built to calm a river that runs backwards.
    story: |
      Count the roofs and you should reach thirteen. Inside there are only seven floors, because a wooden shell wraps a much older brick core. The first pagoda rose here in 970 to tame the tidal bore of the Qiantang, a wave that charges upriver from the sea. Its lamps also guided boats at night. Climb up and look down on the river, which remains untamed.
  lingyin-temple:
    name: Lingyin Temple
    teaser: A monastery facing a hill that supposedly flew here from India.
    story: |
      Tradition says that an Indian monk, Huili, founded this temple in the fourth century, after recognising the crag opposite as a peak from his homeland. It must have flown here, he decided. Search its limestone for hundreds of carved figures, including a laughing Buddha with a bare belly. Then enter the main hall, where a giant Buddha of gilded camphor wood looks down.
quiz:
  - ask: What did Su Dongpo make from the lake's mud?
    options: [A city wall, A palace, A tea terrace, A causeway]
  - ask: What does Longjing mean?
    options: [Dragon Well, Tiger Spring, Jade Hill, Lion Peak]
  - ask: What do members of the Xiling society carve?
    options: [Masks, Flutes, Seals, Combs]
  - ask: What did Xu Xian lend the lady in white?
    options: [A fan, An umbrella, A lantern, A cloak]
  - ask: From which city did the Song court flee?
    options: [Kaifeng, Beijing, Chengdu, Luoyang]
say:
  Qianlong: Chyen-long
  Xiling: Shee-ling
  Qiantang: Chyen-tang
