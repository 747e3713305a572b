name: Lyon
tagline: Two rivers, two hills and a very long lunch
chapters:
  origins:
    title: The emperor in the vineyard
    body: |
      In 1528 a Lyon cloth merchant was having his vineyard dug when the spades struck bronze. On it was engraved a speech by a Roman emperor, so faithfully that it includes him wandering off the point.

      The speaker was Claudius, and he was born here. The city had been founded in 43 BC as Lugdunum, on the hill of Fourvière, above the meeting of the Rhône and the Saône. It soon became the capital of the Gauls, with four aqueducts and its own mint. In the speech, Claudius urges a reluctant Senate to admit Gauls as members. Rome, he argues, has always grown by taking in outsiders.

      He won, and Lyon put his words on the wall. It followed the advice too. Its later fortunes came from Florentine bankers, German printers and Italian silk.
  food:
    title: The mothers of Lyon
    body: |
      The great chefs of Lyon were women. Many had cooked for wealthy silk families, and when they set up on their own they were known as the mères, the mothers. They served a handful of dishes, perfectly, and did not take suggestions.

      The greatest was Eugénie Brazier. She had minded pigs as a girl and barely been to school, and she came to town as an unmarried mother. In 1921 she opened in the Rue Royale. Her speciality was chicken in half mourning, with slices of black truffle showing through the white skin. By 1933 she had two restaurants and six Michelin stars, a feat unmatched for decades.

      After the war a young man cycled up to ask for work. She had him milk the cows and iron the tablecloths. His name was Paul Bocuse.
  hiddenGems:
    title: The staircase of the hungry
    body: |
      At number nine, Place Colbert, on the slopes of the Croix-Rousse, there is an ordinary door. Behind it, six storeys of open staircase zigzag up a wall like a giant loom. This is the Cour des Voraces, and it is a traboule, one of hundreds of passages that cut through Lyon's buildings from street to street.

      The silk weavers, the canuts, used them to carry their cloth downhill. Their pay was so poor that they rose in revolt in 1831 and again three years later. The Voraces, the ravenous ones, were a weavers' society, said to have formed in protest at the shrinking size of the wine jug.

      A century later, the Resistance used the same short cuts to lose the Gestapo. People live here, so go through quietly, as they did.
  legends:
    title: The head in the lake
    body: |
      Lyon's great park has a lake, a zoo and thousands of roses, and it is named after something that nobody has ever seen. It is the Tête d'Or, the golden head.

      The name is older than the park. This was marshland by the Rhône, and people said that crusaders, or perhaps barbarians, had buried a treasure here, including a head of Christ in solid gold. A clairvoyant was once hired to find it, without success. When the park was laid out in 1856, unemployed silk weavers were put to work digging the lake, and no doubt they dug attentively.

      One version says that they did find it. They began to fight over it, and the head wept at the sight, until its tears filled the hollow and hid it again. You can hire a boat and look.
  language:
    title: The dentist's puppet
    body: |
      Laurent Mourguet was a silk weaver put out of work by the Revolution, so he took to pulling teeth. To draw customers, and perhaps to cover the screams, he performed with puppets. Around 1808 he carved a round-faced weaver with a pigtail, who dodged his rent and thumped policemen. He called him Guignol.

      Guignol spoke like his audience, in a French thick with the region's older tongue, Franco-Provençal. A child is a gone. A woman is a fenotte. The funicular is the ficelle, the string. Most of that speech has faded, but the puppet has kept it in working order.

      One habit survives off the stage. Where other French people say je le sais, I know it, a Lyonnais says j'y sais. Teachers have been correcting it for two hundred years, with no result.
landmarks:
  fourviere-basilica:
    name: Basilica of Fourvière
    teaser: The locals call it the upside-down elephant. Look at the towers.
    story: |
      In 1870, with the Prussians advancing, Lyon's Catholics promised Mary a great church if the city were spared. It was. The four stout towers are the elephant's legs, and inside almost every surface glitters with mosaic. Now find the golden Virgin on the old chapel next door. People lit candles in their windows for her unveiling, and the Festival of Lights grew from that night.
  saint-jean-cathedral:
    name: Saint-Jean Cathedral
    teaser: Three hundred years to build, and a comic strip by the door.
    story: |
      The builders began at the river end in the twelfth century and reached this front three hundred years later, using stone from the Roman ruins above. The big statues were smashed in the Wars of Religion. But go close to the doors and you will find hundreds of small carved panels, with Bible stories, monsters and farm work. Inside stands an astronomical clock, with a mechanical cockerel on top.
  institut-lumiere:
    name: Institut Lumière
    teaser: The street is called Rue du Premier-Film, and it means it.
    story: |
      In March 1895, Louis Lumière set up a wooden box in this street and turned the handle as the workers left the family factory. The film lasted less than a minute, and its stars were mostly women in large hats. Look for the shed roof behind glass, which is the very one in the picture. The grand villa was built by his father, on the profits of photographic plates.
quiz:
  - ask: Which Roman emperor's speech was dug up in a vineyard?
    options: [Claudius, Nero, Trajan, Hadrian]
  - ask: What puts Eugénie Brazier's chicken in half mourning?
    options: [Squid ink, Black olives, Truffle, Prunes]
  - ask: What is a traboule?
    options: [A silk loom, A passage through buildings, A wine jug, A river barge]
  - ask: What is said to be buried in Lyon's great park?
    options: [A golden head, A silver bell, A Roman chariot, A crystal sword]
  - ask: What did Guignol's creator do to earn a living after silk?
    options: [He swept chimneys, He rowed a ferry, He baked bread, He pulled teeth]
say:
  Guignol: Geen-yol
  canuts: kah-noo
  Saône: Sone
