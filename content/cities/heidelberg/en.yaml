name: Heidelberg
tagline: A red ruin above a town of students
chapters:
  origins:
    title: The Frenchman who saved a ruin
    body: |
      Heidelberg owes much of its fame to a repair that was never finished. First mentioned in 1196, the town became the seat of the Electors Palatine, who founded a university in 1386 and built ever grander palaces above the Neckar.

      Then came the armies of Louis XIV, in 1689 and again in 1693. The town burned, and the court later moved to Mannheim. In 1764, just as the castle was being restored, lightning set it on fire. People began carting away the stones.

      Its rescuer was an exile named Charles de Graimberg. He arrived in 1810 to draw the ruin, and stayed for the rest of his life to guard it. French soldiers had wrecked the castle, and a French count kept it standing.
  food:
    title: A kiss the governess allowed
    body: |
      How do you flirt when a governess is watching every move? That was the problem at Café Knösel, opened in 1863 near the Church of the Holy Spirit. Young ladies from the boarding schools came for cake. Students came for the young ladies. They could exchange glances, and very little else.

      The story goes that the confectioner, Fridolin Knösel, took pity on them. He set a praline and nougat filling on a thin wafer, covered it in dark chocolate and named it the Studentenkuss, the student's kiss. Who could object to the gift of a sweet?

      It is still made by hand and sold in the Haspelgasse. Look at the wrapper, where a student and a girl face each other in silhouette, forever about to kiss.
  hiddenGems:
    title: The jacket that tells a life
    body: |
      In a former lecture hall in the Bergheim district, the university hospital keeps an extraordinary art collection. Its makers were patients in psychiatric institutions, working with whatever they could find.

      Hans Prinzhorn, a doctor and art historian, came here in 1919 and helped gather some five thousand pieces. His book about them fascinated Paul Klee, and Max Ernst carried it to the Surrealists in Paris. Later the Nazis used works from the collection to mock modern art, and murdered several of the people who had made them.

      The Prinzhorn Collection has had its own museum since 2001, with changing exhibitions. Its best-known treasure is a small linen jacket. A seamstress named Agnes Richter embroidered it with words, inside and out. One keeps returning, the word I.
  legends:
    title: Perkeo and the fatal glass
    body: |
      In the castle cellar lies a barrel so large that it has a dance floor on top. The Great Tun was built in 1751 to hold about two hundred and twenty thousand litres. Facing it stands the wooden figure of a little man with a cup.

      This is Perkeo, a button maker from South Tyrol who became jester to Elector Charles Philip and guardian of his wine. They say that whenever he was offered another glass, he answered in Italian, “Perché no?” Why not? And so he got his name.

      According to the tale, he drank nothing but wine and reached old age in perfect health. Then one day he felt poorly, and a doctor prescribed water. Perkeo tried it. By the next morning he was dead.
  language:
    title: Alla, and off we go
    body: |
      Mark Twain spent months in Heidelberg in 1878, wrestling with German. He took his revenge in an essay called The Awful German Language, complaining that a turnip is feminine while a young lady is neuter. And that was only the German in the textbooks.

      In the streets, people speak Kurpfälzisch, the singsong dialect of the old Electoral Palatinate. It calls the city Heidelberg with its corners rubbed off, Heidelberch. A potato is a Grumbeer, literally a ground pear, and a pavement is a Trottwar, borrowed from the French.

      The handiest word is alla, often traced to the French allez. It can mean come on, all right or I told you so. And when the glasses are empty, two words get everyone to their feet. Alla hopp!
landmarks:
  castle:
    name: Heidelberg Castle
    teaser: A tower split open, and a gate said to have gone up in one night.
    story: |
      In the courtyard, find the Ottheinrich wing, a Renaissance front crowded with statues, with sky showing through its upper windows. Then walk round to the Powder Tower. French explosives split it open, and a huge slab of wall still leans in the moat. In the garden stands the Elizabeth Gate, which Frederick V is said to have had raised overnight for his English wife.
  palatinate-museum:
    name: Palatinate Museum
    teaser: Behind a baroque doorway, twelve apostles wait in limewood.
    story: |
      This baroque mansion, the Palais Morass, was built for a law professor as Heidelberg rose from its ashes. The museum grew out of the collection of Charles de Graimberg, protector of the castle. Inside, look for the Altarpiece of the Twelve Apostles, carved in limewood by Tilman Riemenschneider. Take the faces one at a time, and notice the curls of every beard.
quiz:
  - ask: What set the castle on fire in 1764?
    options: [Lightning, Fireworks, A cannon shot, A kitchen stove]
  - ask: What is a Studentenkuss?
    options: [A liqueur, A pretzel, A plum tart, A chocolate]
  - ask: What did Agnes Richter embroider with words?
    options: [A jacket, A pillow, A flag, A tablecloth]
  - ask: In the tale, what killed Perkeo?
    options: [Beer, Water, Milk, Coffee]
  - ask: What is a Grumbeer?
    options: [A pavement, A strawberry, A potato, A barrel]
