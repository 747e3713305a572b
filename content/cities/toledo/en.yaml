name: Toledo
tagline: Three faiths on one rock above the Tagus
chapters:
  origins:
    title: The luck of being left behind
    body: |
      The Tagus wraps around three sides of a great rock, and everyone who saw it wanted it. The Romans called it Toletum. The Visigoths made it their capital, Muslim rulers held it for nearly four centuries, and Alfonso VI of Castile took it in 1085.

      Christians, Muslims and Jews shared these lanes, sometimes fruitfully, never as equals, until persecution and expulsion ended it. Then, in 1561, Philip II moved the court to Madrid. Toledo kept its archbishop and its swordsmiths, and almost stopped changing.

      Sixteen years later a painter arrived, born in Crete and hoping for royal favour. The king did not care for his work, so El Greco stayed here. Cross the river on a stormy evening, and you can still see the city that he painted.
  food:
    title: Bread for a year without wheat
    body: |
      The story goes that famine struck Castile around the time of the battle of Las Navas de Tolosa, in 1212. The nuns of San Clemente had no wheat, but they did have almonds and sugar. They pounded the two together and fed the hungry with marzipan.

      Historians suspect that Arab confectioners got there first. Either way, Toledo guards the recipe, and at least half of it must be almond. The paste is shaped into little figures and browned in the oven. At Christmas it becomes a coiled eel, with sugar decorations and staring eyes.

      Some convents still sell their own. You ring a bell, speak to a nun you cannot see, and put your coins on a wooden turntable. Round it goes, and back comes a box.
  hiddenGems:
    title: Nine small skies
    body: |
      Near the Puerta del Sol stands a brick building only about eight metres square. It was a neighbourhood mosque, and an Arabic inscription, made of the bricks themselves, dates it to the year 999.

      Inside, four columns divide the room into nine bays. Look up, because each has its own little vault, and no two are alike. Some of the capitals were borrowed from Visigothic buildings. After the conquest, Christians added an apse in matching brick, and it became known as Cristo de la Luz.

      Then, in this century, archaeologists digging outside found the great slabs of a Roman road. So here are four civilisations on one small plot. Sit in the garden above the walls, and you may have them all to yourself.
  legends:
    title: The builder's wife lights a fire
    body: |
      When Archbishop Pedro Tenorio had the bridge of San Martín rebuilt, in the 14th century, he expected it to last. Its central arch leaps about forty metres across the Tagus.

      But according to the legend, the master builder came home one evening pale as plaster. He had made a mistake in his sums. As soon as the wooden supports were removed, the arch would fall, and his name with it. That night his wife slipped out and set fire to the scaffolding. Everything crashed into the river, everyone blamed bad luck, and he built it again, correctly.

      Later she confessed to the archbishop, who kept her secret. There is a small figure carved above the arch. Scholars say that it is Tenorio. Toledo prefers to think it is her.
  language:
    title: Two scholars and one book
    body: |
      In the 12th century, Gerard of Cremona travelled all the way to Toledo for a book. It was Ptolemy's great work on astronomy, and the libraries here had it in Arabic. He learned the language, stayed for decades and translated some seventy works.

      Translators here often worked in pairs. A Jewish or Arabic-speaking Christian scholar turned the text aloud into everyday speech, and a cleric wrote it down in Latin. Under Alfonso X, born in Toledo, they often stopped at the middle step, and Castilian became a language of science.

      Arabic still lingers in the streets. The Alcántara bridge means, rather redundantly, the bridge bridge. And the main square, Zocodover, was the market of the beasts. People have been arranging to meet there ever since.
landmarks:
  cathedral:
    name: Toledo Cathedral
    teaser: Someone cut a hole in the Gothic roof, and filled it with angels.
    story: |
      Work began in 1226, on the site of the great mosque, and went on for more than two and a half centuries. The single tall spire wears three crowns of spikes. Inside, walk behind the high altar and look up. Narciso Tomé opened the vault there, so that daylight would pour onto a tumbling mass of marble angels. It is called the Transparente.
  santa-maria-la-blanca:
    name: Santa María la Blanca
    teaser: A synagogue that looks like a mosque and is named like a church.
    story: |
      Behind a plain wall stand rows of white horseshoe arches on eight-sided pillars. Look at the capitals, where pine cones peep through plaster ribbons. This was a synagogue, built around 1200 in the style of Muslim Spain, under a Christian king. It was seized and made a church after the anti-Jewish violence of 1391, and later served as a military storehouse. Now it holds mostly light.
quiz:
  - ask: Where was El Greco born?
    options: [Crete, Cyprus, Sicily, Rhodes]
  - ask: What shape does Toledo's marzipan take at Christmas?
    options: [A sword, An eel, A lamb, A crown]
  - ask: How many little vaults does the old mosque have?
    options: [Three, Five, Seven, Nine]
  - ask: How did the builder's wife save his name?
    options: [She redid his sums, She bribed a judge, She hid the plans, She burned the scaffolding]
  - ask: What was sold at Zocodover, going by its name?
    options: [Books, Swords, Animals, Spices]
