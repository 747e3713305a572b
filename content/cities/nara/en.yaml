name: Nara
tagline: An ancient capital where the deer have right of way
chapters:
  origins:
    title: The capital that ran away from its monks
    body: |
      Japan's early rulers were always moving house. Then, in 710, Empress Genmei settled down, in a city copied from the Chinese capital of Chang'an. It had a grid of streets, a central avenue some seventy metres wide, and perhaps a hundred thousand people. Persian glass and Indian monks found their way here.

      The Buddhist temples grew enormous, and so did their ambitions. One monk, Dōkyō, became the favourite of an empress and very nearly got the throne. In 784, Emperor Kanmu took the court elsewhere, and pointedly left the temples behind.

      The palace went back to rice fields. The temples, up on the eastern edge, carried on, and a small town gathered at their gates. Today's Nara is really the suburb that survived.
  food:
    title: The slowest pickle
    body: |
      Among the rubbish of an eighth-century prince, archaeologists in Nara found thousands of wooden delivery tags. One of them had come with gourds pickled in the dregs of sake. You can buy the same thing today, a short walk away.

      It is called narazuke. White gourds are salted and buried in sake lees, then dug out and buried in fresh ones, again and again, sometimes for years. They come out amber or nearly black, crunchy, and strong enough that people joke about getting drunk on a slice.

      Nara had plenty of lees, because its monks were great brewers. The temple of Shōryaku-ji, in the hills, claims to be the birthplace of clear sake. Each January, priests there still pray over a steaming vat of rice.
  hiddenGems:
    title: Look at the roof
    body: |
      In the lanes of Naramachi, among the merchants' houses, stands a modest temple called Gangō-ji. The whole district was once inside its grounds. Walk round to the back of the main hall, and look up.

      Most of the tiles are an even grey. But one patch is mottled, in rust, black and pale brown. Those were made for Japan's first full-scale Buddhist temple, founded at Asuka in 588, by craftsmen sent from the Korean kingdom of Baekje. When the capital moved to Nara, the temple was moved too, and its tiles came along.

      They are in no glass case. After fourteen centuries, they are still keeping the rain out. In the garden, see if you can find the little stone ogres hiding among the plants.
  legends:
    title: Why Nara gets up early
    body: |
      In 768, says the tradition of Kasuga shrine, the thunder god Takemikazuchi arrived to protect the capital, riding a white deer. From then on, every deer in Nara was a messenger of the gods, and to kill one meant death.

      A sad tale tells of a boy named Sansaku, who threw his paperweight at a deer that was eating his calligraphy, and was buried alive for it. A comic one explains why the townspeople were such early risers. If a deer had died on your doorstep overnight, you needed time to drag it to your neighbour's.

      More than a thousand still roam the park, wild and protected by law. They have learned to bow for crackers, and some of them wait at pedestrian crossings.
  language:
    title: A pillow for a city
    body: |
      In old Japanese poetry, a famous place never travels alone. It is announced by a fixed phrase, called a pillow word. Nara's is aoniyoshi. It may refer to a blue-green clay once dug here, though many like to see in it the green windows and red pillars of the capital.

      Around 730, a homesick official in far-off Kyushu used it to say that Nara must now be at its height, like a flower in full bloom. His poem is one of some four and a half thousand in the Man'yōshū, the great anthology of that age.

      Japanese had no script of its own yet, so the poets borrowed Chinese characters for their sounds. Worn smooth by use, those became the kana that every child learns today.
landmarks:
  todai-ji:
    name: Tōdai-ji
    teaser: A Buddha so large that children crawl through the measure of his nostril.
    story: |
      After smallpox had ravaged Japan, Emperor Shōmu ordered a bronze Buddha some fifteen metres high. Its eyes were painted open in 752, by a monk from India. The hall has burned twice, and this one, vast as it is, is a third narrower than the first. Behind the statue, find the pillar with a hole in it. It is said to be the size of his nostril.
  kasuga-taisha:
    name: Kasuga Taisha
    teaser: Three thousand lanterns, on the edge of a forest left alone for ages.
    story: |
      This was the shrine of the Fujiwara, the family that married its daughters to emperors. Their name means wisteria field, so look for the flower in the shrine maidens' hair. About two thousand stone lanterns line the paths, and a thousand bronze ones hang from the eaves, each given with a prayer. On the mountain behind, hunting and logging have been forbidden since 841.
quiz:
  - ask: Which city was Nara modelled on?
    options: [Chang'an, Seoul, Beijing, Kyoto]
  - ask: What is narazuke pickled in?
    options: [Soy sauce, Plum vinegar, Rice bran, Sake lees]
  - ask: What has Gangō-ji kept in use for fourteen centuries?
    options: [A bell, Roof tiles, A well, A lamp]
  - ask: What did the thunder god ride to Nara?
    options: [A black ox, A white deer, A cloud, A crane]
  - ask: What is a pillow word?
    options: [A lullaby, A secret name, A fixed phrase in poetry, A prayer for sleep]
say:
  narazuke: nara-zoo-keh
  aoniyoshi: ah-oh-nee-yo-shee
