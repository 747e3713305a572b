name: Medellín
tagline: Spring all year, and uphill in every direction
chapters:
  origins:
    title: From mules to cable cars
    body: |
      Everything in Medellín has had to come over a mountain. The Spanish founded a settlement in the Aburrá Valley in 1616, and for centuries gold went out and pianos came in on the backs of mules. Coffee money built textile mills. Then families fleeing violence in the countryside arrived, and built their own houses up the slopes, brick by brick.

      The city forgot them, and the cocaine cartel did not. In 1991 more than six thousand people were murdered here. Residents would like you to remember the victims, and to skip the souvenirs of the man responsible for so many.

      The recovery had many causes, and one is easy to see. In 2004 a cable car was joined to the metro, and a long climb home became a few minutes' flight. Libraries followed it up the hill.
  food:
    title: Too big for a plate
    body: |
      The dish is called bandeja paisa, and bandeja means tray, which is fair warning. On it you will find red beans, rice, finely ground beef, chorizo, black pudding, fried plantain, avocado, a fried egg and a small white arepa. Across the top lies a curl of crisp pork belly, scored so that it seems to have legs. People boast about how many.

      It descends from the food of the muleteers, who ate as though there were a mountain range after lunch, because there was. The full parade is more recent, and was probably assembled by restaurants in the twentieth century.

      When officials proposed making it Colombia's national dish, the other regions were outraged. Medellín did not mind much. It ordered the traditional dessert, mazamorra, a bowl of maize in milk.
  hiddenGems:
    title: The walls behind the curtain
    body: |
      Everyone comes to Medellín for Fernando Botero. Few climb to the hillside district of Aranjuez, to the house of a painter whom the young Botero admired. Pedro Nel Gómez was an engineer who learned fresco in Florence, and came home determined to put ordinary people on public walls.

      In the thirties he covered the city hall with gold panners, strikers and hungry children. Many wore nothing, and none looked grateful. In 1950 a conservative mayor had the murals hidden behind curtains.

      At home nobody could stop him. He designed the house himself, with his Italian wife Giuliana, and painted its walls for decades, out on to the patios. It is now a museum, and often you will have it to yourself. His city hall has become a museum too. The curtains are gone.
  legends:
    title: The singer who never left
    body: |
      On the twenty-fourth of June 1935, two aeroplanes collided on the airfield at Medellín. In one was Carlos Gardel, the greatest voice of the tango, who had only stopped here to refuel.

      Almost at once the stories began. There had been a gunfight on board. Or he had survived, too badly burned to show his face, and was singing behind a mask in small towns, where people knew him by the first note. His body did take months to get home to Buenos Aires, crossing the mountains partly by mule, which gave the rumours plenty of time.

      Medellín adopted his music as though it owed him something. He has a statue in the Manrique district, and old men still listen to his records in the Salón Málaga. They say what Argentines say. He sings better every day.
  language:
    title: Well then, parce
    body: |
      You can tell a paisa, a person from this region, in about three words, and one of them will be pues. It means well, or then, or nothing at all. The S is thick and almost whistled, as in northern Spain. Friends call each other vos, and every sentence seems to end with a little swing, like a mule going downhill.

      Surprise is eh, Ave María. To ask how you are, they say qué más, what else, as if the conversation had never stopped.

      In the hardest years, young people on the hillsides made a private slang called parlache. Much of it concerned guns and death. But the word that escaped, and that Medellín's reggaeton singers have now carried round the world, was the gentlest one. It is parce, and it means friend.
landmarks:
  metropolitan-cathedral:
    name: Metropolitan Cathedral and Bolívar Park
    teaser: More than a million bricks, and somebody has counted.
    story: |
      In a city made of brick, this is the grandest pile of all, with over a million of them. A French architect, Charles Carré, designed it in the Romanesque style, and it took some forty years to finish. Look at how the arches and cornices are made simply by turning the bricks. Inside is a great German organ, which had to be hauled here over the Andes.
  coltejer-building:
    name: Coltejer Building
    teaser: A textile company built its headquarters in the shape of its trade.
    story: |
      Look at the pointed top, with a long window through it. It is usually read as a needle, complete with eye, for this was the head office of a great cloth maker. When it was finished in 1972 it was the tallest building in Colombia. A much loved theatre, the Junín, was pulled down to make room. Strolling along the street beside it has its own verb, juniniar.
  barefoot-park:
    name: Barefoot Park
    teaser: The only dress code is no shoes.
    story: |
      Take off your shoes. This square was made at the end of the nineties, when people here had learned to be afraid of public places, and the idea was to make them lower their guard. Start in the grove of guadua, the giant native bamboo. Cross the grass and the sand, then put your feet in the pools. You may be sitting next to a banker with rolled-up trousers.
quiz:
  - ask: What was joined to Medellín's metro in 2004?
    options: [A river ferry, A cable car, A monorail, A steam railway]
  - ask: What does bandeja mean?
    options: [Flag, Tray, Saddle, Feast]
  - ask: What did a mayor do to the murals of Pedro Nel Gómez?
    options: [He sold them, He added clothes, He moved them to Bogotá, He hid them behind curtains]
  - ask: Which music did Carlos Gardel sing?
    options: [Salsa, Cumbia, Tango, Bolero]
  - ask: What does parce mean?
    options: [Friend, Money, Mountain, Party]
say:
  parce: par-seh
  paisa: pie-sah
  pues: pwess
