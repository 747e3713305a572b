name: Bern
tagline: In no hurry since 1191
chapters:
  origins:
    title: Lucky it wasn't a rabbit
    body: |
      In 1191 Duke Berthold of Zähringen found a tongue of land with the river Aare on three sides, which saved a good deal of wall. He would name his town, the story goes, after the first animal that he caught there, and it was a bear. Scholars prefer a Celtic word, but it is too late. Bern has kept live bears for five hundred years.

      In 1405 the wooden town burned down. It was rebuilt in grey-green sandstone, with the upper floors pushed out over the pavement, making six kilometres of arcades. From under them, Bern came to rule the largest city state north of the Alps.

      When Switzerland needed a seat of government in 1848, nobody wanted to make Zurich any more important. So Bern became the federal city. The constitution still doesn't mention a capital.
  food:
    title: The machine that ran all weekend
    body: |
      Until 1879, a bar of chocolate was a gritty, sour thing that you had to chew. Then a young pharmacist's son, Rodolphe Lindt, set up a little factory down by the river in the Matte quarter, with second-hand machines driven by the Aare.

      One Friday, it is said, he went off for the weekend and forgot to stop the mixer. By Monday he expected a burnt mess. Instead, three days of warm stirring had driven off the sourness and coated every speck in cocoa butter. It melted on the tongue. The process is called conching, and nearly all chocolate now goes through it.

      He kept the secret for twenty years, then sold it to a Zurich firm for a fortune. Bern consoled itself by inventing Toblerone. Look for the bear on the wrapper.
  hiddenGems:
    title: The commute with no ticket
    body: |
      On a hot afternoon you may notice people in swimsuits walking steadily upstream, carrying bright waterproof bags. Some of them are civil servants. The bags contain their suits.

      Follow them through the trees to Eichholz, a meadow on the edge of town. There they step into the Aare, which has come from the glaciers and is an improbable turquoise, and are whisked away at a jogging pace. Put your ears under, and you can hear the pebbles hissing along the bottom. Round a bend, the green dome of parliament slides into view.

      This is for strong swimmers only, and the essential skill is getting out. Grab one of the red handrails at the Marzili baths, because further down there is a weir. It is the only fast thing in Bern, and they love it.
  legends:
    title: Who is eating the children?
    body: |
      On a column in the Kornhausplatz, a brightly painted giant is putting a baby into his mouth, head first. He has several more in a bag for later. He has been at it since about 1546, and nobody wrote down why.

      So Bern has made up its own answers. One says that he is the elder brother of the city's founder, driven mad by jealousy, who rounded up the town's children and ate them. Another makes him Kronos, the Greek god who swallowed his sons. Because of his pointed hat, some see an ugly old slander against Jews, and the city has had to take that possibility seriously.

      Most historians think that he is simply a carnival bogeyman, put there to make children behave. Generations of small Bernese have crossed this square very quietly.
  language:
    title: Say it with one vowel
    body: |
      The other Swiss tell jokes about how slowly the Bernese talk, and researchers with stopwatches have found that it's true. Why hurry, when one syllable will do? Äuä can mean surely not, probably, you don't say, or I don't believe a word of it. It all depends on the tune. The dialect also melts its L into a U, so that milk, Milch, becomes Miuch.

      Down in the Matte, the old riverside quarter of boatmen and tanners, even that was too public. They had a secret language, Mattenenglisch, which has nothing to do with English. You move the front of a word to the back, and put an I before and an E after. Bern turns into Irnbe.

      It was designed to baffle the police. Today it is kept alive by a very respectable club.
landmarks:
  zytglogge:
    name: Zytglogge
    teaser: A patent clerk passed this clock, and time was never the same.
    story: |
      Be on the east side a few minutes before the hour. A rooster crows, a jester rings his bells too early, and bears go round in a ring, all driven by a mechanism from 1530. Albert Einstein lived just down this street. The story goes that he wondered how the clock would look from a tram leaving at the speed of light.
  minster:
    name: Bern Minster
    teaser: The reformers smashed the statues, but spared Hell.
    story: |
      Stop at the main door, where more than two hundred painted figures act out the Last Judgement. The saved are on your left, in white. The damned are on your right, naked, and include some senior clergy. When the Reformation cleared the church of images, this scene was left alone. The building was begun in 1421, and the spire finished in 1893, which for Bern is prompt.
quiz:
  - ask: What is Bern's official title?
    options: [Federal city, Royal city, Eternal capital, Free port]
  - ask: What did Rodolphe Lindt supposedly forget to do?
    options: [Stop the mixer, Add the sugar, Lock the door, Pay for the cocoa]
  - ask: Why must swimmers leave the Aare at Marzili?
    options: [The bears bathe there, The water turns cold, Ships pass there, There is a weir below]
  - ask: What is the giant in the Kornhausplatz eating?
    options: [A bear, A cheese, A child, An onion]
  - ask: What is Mattenenglisch?
    options: [Hotel English, A secret language, A wrestling style, A kind of yodel]
say:
  Äuä: Ow-wah
  Aare: Ahreh
  Matte: Mahteh
