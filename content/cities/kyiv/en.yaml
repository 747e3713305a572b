name: Kyiv
tagline: Gold domes, chestnut trees and a will of its own
chapters:
  origins:
    title: The father-in-law of Europe
    body: |
      The old chronicle says that Kyiv was founded by three brothers and their sister, and named for the eldest, Kyi. It admits that some people called him a mere ferryman, and indignantly denies it. Either way, the river was the point. The Dnipro carried furs and honey to Constantinople, and Vikings came down it and stayed as princes.

      In 988 Prince Volodymyr had the whole town baptised in that river. Under his son, Yaroslav the Wise, Kyiv was one of Europe's great cities, and his daughters became queens of Norway, Hungary and France. Anna, in France, could write her name, while her husband made a cross.

      The Mongols destroyed it in 1240. Since then it has outlasted tsars, Nazis and commissars, and in 2022 it turned back a Russian army at its edge.
  food:
    title: The cake that travelled by train
    body: |
      Chicken Kyiv is famous abroad, and may have been invented there. What people really carried home from this city was a round cardboard box, decorated with chestnut leaves and tied with string.

      The story goes that one night in 1956, workers at the Karl Marx confectionery factory forgot to put a batch of egg whites in the cold. To hide the mistake, they baked them anyway, with nuts, and sandwiched the crisp layers with buttercream. The result was Kyiv cake. To this day the whites are left to stand before they are whipped.

      In the years of shortages it was as good as money, and could open the door of almost any official. Whole railway carriages smelled of it. It was first made with cashews from India. When they grew too dear, hazelnuts took over.
  hiddenGems:
    title: The face of the professor's wife
    body: |
      Far from the centre, beside a psychiatric hospital, stands the white church of Saint Cyril. It dates from the twelfth century, and on one wall an angel is rolling up the sky like a scroll.

      In 1884 Professor Adrian Prakhov, who was restoring the frescoes, hired an unknown student named Mikhail Vrubel to fill the gaps. Vrubel painted the apostles at Pentecost, with faces so intense that he is said to have sketched the hospital's patients. He also fell hopelessly in love with the professor's wife, Emilia.

      Prakhov sent him off to Venice to study, and to cool down. From there Vrubel delivered the icon of the Virgin for the marble screen. She has huge, troubled eyes and full lips, and all Kyiv recognised her at once. She is still there.
  legends:
    title: The tanner and the dragon
    body: |
      A dragon once took a child from Kyiv every year, the folk tale says, until the turn came of the prince's daughter. She coaxed the beast into telling her whom it feared, and sent the answer home by pigeon. It was a tanner named Kyrylo Kozhumiaka.

      The prince's messengers startled him so much that he ripped twelve hides in half, and he was too cross to help. The elders begged in vain. Then the city sent its small children, and when they cried, he gave in. He wrapped himself in hemp and tar, so that the dragon got only sticky mouthfuls, and beat it flat with a club.

      The hollow below the old town where the tanners worked is still called Kozhumiaky. Ukrainian children learn the tale early. It says that an ordinary working man will do.
  language:
    title: A letter with two dots
    body: |
      For generations the world spelled this city Kiev, following the Russian. Kyiv follows the Ukrainian, and it contains a letter that Russian lacks, an I with two dots, pronounced yee. In occupied towns, people have chalked that single letter on walls.

      The tsars banned most printing in Ukrainian in 1876, and in Soviet times Russian was the language of getting on. Kyiv became a place where one person might ask in one language and another answer in the other, with neither noticing. Since the invasion of 2022, many who grew up with Russian have chosen to switch, even with their own mothers.

      What they switch to is a language that reads the calendar like a garden. April is kviten, the flowering. July is lypen, for the lime trees. November is lystopad, the falling of leaves.
landmarks:
  saint-sophia:
    name: Saint Sophia Cathedral
    teaser: A baroque coat, with the eleventh century underneath.
    story: |
      Look for the patches where the white plaster has been left off, showing thin pink bricks a thousand years old. Inside, a mosaic Virgin raises her hands against a field of gold. She is called the Unbreakable Wall, and people say that Kyiv will stand as long as she does. The walls also carry thousands of medieval graffiti, including prayers, complaints and drawings of animals.
  golden-gate:
    name: Golden Gate
    teaser: The real gate is hidden inside the one you can see.
    story: |
      Yaroslav the Wise built this entrance to his capital, with a church on top, and named it after the one in Constantinople. Only two ragged walls survived. In 1982 they were enclosed in this reconstruction, although nobody knows quite how the original looked. Go in to see the old masonry. Outside, find the small bronze cat. He was Pantyusha, who lived in a restaurant nearby.
quiz:
  - ask: Where did Yaroslav's daughter Anna become queen?
    options: [England, Spain, France, Poland]
  - ask: What is said to have been left out overnight to create Kyiv cake?
    options: [Cream, Yeast, Cherries, Egg whites]
  - ask: Whose face did Vrubel give to the Virgin?
    options: [The professor's wife, His own sister, A Venetian singer, A hospital nurse]
  - ask: What was the trade of the man who beat the dragon?
    options: [Blacksmith, Tanner, Ferryman, Beekeeper]
  - ask: After what is July named in Ukrainian?
    options: [Sickles, Sunflowers, Storks, Lime trees]
say:
  Kozhumiaka: Ko-zhoo-myah-ka
  Kyi: Kee
  lypen: lih-pen
