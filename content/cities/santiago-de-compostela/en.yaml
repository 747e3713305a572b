name: Santiago de Compostela
tagline: Granite, rain and the end of a very long walk
chapters:
  origins:
    title: Lights over the wood
    body: |
      Early in the ninth century, tradition says, a hermit named Pelayo saw strange lights over a Galician wood. Bishop Theodemir came to look, found an ancient tomb and declared it that of the apostle James. Whose bones they were, nobody can prove, though there really was a Roman cemetery here.

      A church rose over the grave, then a town, and roads grew towards it from all over Europe. In 997 the army of Almanzor burned the place and carried the bells off to Córdoba, but spared the tomb. The present cathedral was begun in 1075.

      By the 1980s, only a trickle of walkers remained. Then a village priest, Elías Valiña, marked the route with leftover road paint. Hundreds of thousands now follow his yellow arrows every year.
  food:
    title: A cross drawn by leaving it out
    body: |
      The tarta de Santiago has almost nothing to hide behind. It is ground almonds, sugar and eggs, with a little lemon zest or cinnamon, and no flour in the mixture. The rules demand that almonds make up at least a third of it.

      That was a luxury in rainy Galicia, where almond trees hardly grow. An ancestor called torta real appears in university records in 1577. The famous decoration is much younger. In 1924, the Casa Mora pastry shop laid a cross of Saint James on top, dusted the cake with sugar and lifted the cross away.

      For a special one, go to the convent of San Paio de Antealtares. Ring the bell, and a cloistered Benedictine nun will send it out to you through a hatch.
  hiddenGems:
    title: The church that leans
    body: |
      Walk downhill from the old town for a quarter of an hour, until the souvenir shops give way to meadows. By the little river Sar stands a Romanesque church from the twelfth century. Step inside Santa María de Sar, and you may wonder about the wine you had at lunch.

      The pillars lean. They tilt outwards on both sides, as if the nave were slowly opening like a book. Some have claimed that the builders meant it. More likely, the soggy ground gave way under the heavy vault. Centuries later, huge flying buttresses were added outside, like crutches.

      Do not miss the one surviving Romanesque side of the cloister, linked to the workshop of Master Mateo, the cathedral's great sculptor. You may well have it to yourself.
  legends:
    title: The shadow in the Quintana
    body: |
      After dark, go to the Praza da Quintana, behind the cathedral, and look at the corner beneath the clock tower. A pilgrim is standing there, with his hat and staff. He is there every night.

      The story goes that he was a priest, in love with a nun from the convent across the square. They met through a secret passage, until he begged her to run away. He came at midnight, disguised as a pilgrim. She never appeared, and he is still waiting. It is a fitting spot, because the lower square was once a graveyard, and is called the Quintana of the Dead.

      Sceptics will show you a granite post and a street lamp that cast the shadow. They cannot tell you why she stayed away.
  language:
    title: Seventy words for rain
    body: |
      It rains in Santiago on well over a hundred days a year, and the Galician language has been paying attention. It is said to have more than seventy words for the stuff.

      Orballo is a drizzle so fine that you are soaked before you notice. Poalla is like wet dust. A chuvasco passes quickly, while a treboada brings thunder. When the sky finally clears, the verb is escampar. Galician shares its medieval roots with Portuguese, and after centuries of neglect, a poet born in this city brought it back to literature. Rosalía de Castro published her Cantares gallegos in 1863.

      Her great subject was morriña, the ache of being far from home. Galicians who move somewhere sunny will tell you that they even miss the orballo.
landmarks:
  cathedral:
    name: Santiago Cathedral
    teaser: Behind a Baroque mask, a stone prophet is smiling.
    story: |
      The soaring front, finished in 1750, is a screen for something much older. Just behind it stands the Portico of Glory, dated 1188, where Master Mateo's prophet Daniel wears a famous smile. In the crossing, look up for the pulley of the botafumeiro. Eight men haul on the ropes to send this giant censer flying, at nearly seventy kilometres an hour.
  hostal-dos-reis-catolicos:
    name: Hostal dos Reis Católicos
    teaser: A royal hospital for blistered feet, still taking guests.
    story: |
      Isabella and Ferdinand founded this hospital for pilgrims who arrived sick and exhausted. Study the doorway, carved as finely as silverware, with a row of apostles above the arch and Adam and Eve at the sides. Behind it lie four courtyards named after the evangelists. It treated patients for more than four centuries, and became a grand hotel in 1954.
quiz:
  - ask: What did Almanzor's army carry off to Córdoba?
    options: [The tomb, The library, The bells, The censer]
  - ask: Which nut goes into a tarta de Santiago?
    options: [Chestnut, Almond, Walnut, Hazelnut]
  - ask: What is odd about Santa María de Sar?
    options: [It has no door, It is round, It is underground, Its pillars lean]
  - ask: Who is the shadow in the Quintana said to be waiting for?
    options: [A king, A nun, A bishop, His brother]
  - ask: What is orballo?
    options: [Fine drizzle, Thunder, Homesickness, A sea wind]
