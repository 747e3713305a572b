name: Brasília
tagline: White curves on red earth under an enormous sky
chapters:
  origins:
    title: A question from the crowd
    body: |
      At a campaign rally in 1955, a young man asked Juscelino Kubitschek whether he really meant to obey the constitution. All of it? Since 1891, Brazil's constitutions had promised a capital in the interior, and the government had stayed by the beach in Rio. Kubitschek said yes. Then he won.

      Lúcio Costa took the planning prize with little more than sketches and an essay. He drew two lines crossing, and bent one into wings. Oscar Niemeyer designed the palaces. Tens of thousands of labourers, many from the northeast, worked day and night in the red dust. They were called candangos.

      Brasília opened on the twenty-first of April 1960. Its builders were expected to go home. They stayed, mostly in satellite towns, where their descendants far outnumber the people in the wings.
  food:
    title: One topping, no chairs
    body: |
      How does a brand new city get a traditional dish? Brasília had no grandmothers of its own. Its settlers brought cheese bread from Minas Gerais, sun-dried beef from the northeast and rice with pequi from Goiás, a yellow fruit that hides fine spines for anyone who bites.

      Meanwhile, in the South Wing, a tiny counter named Dom Bosco began selling pizza in the 1960s. It offered one kind, tomato sauce and mozzarella, and has seen no reason to reconsider. You eat standing up, beside students and civil servants.

      Ask for a dupla. You will get two slices, one laid on top of the other, in a scrap of paper. Add a cup of iced mate. In a city where everything was planned, this is the monument that happened by accident.
  hiddenGems:
    title: The palace of planks
    body: |
      Brasília's first presidential palace was built in ten days, out of wood. In 1956, Kubitschek had nowhere to sleep when he visited the site, so his friends raised the money and Niemeyer drew a long cabin on stilts. They named it Catetinho, after the grand Catete Palace in Rio.

      It still stands south of the city, with its plain little bedrooms, beside a patch of forest and a spring. Tom Jobim and Vinicius de Moraes stayed here while composing a symphony for the new capital.

      The story goes that they heard the spring one night and asked a watchman what it was. Água de beber, he said, drinking water. Few people can hum the symphony today. The song they made of his answer went around the world.
  legends:
    title: Between two parallels
    body: |
      In 1883, a priest in northern Italy dreamed that he was crossing South America by train. Don Bosco never set foot on the continent. Yet he described a place between the fifteenth and twentieth degrees where a lake formed, and a voice that promised a land flowing with milk and honey.

      He said nothing about a capital. But Brasília lies between those parallels, and acquired a lake as soon as the Paranoá River was dammed. Its supporters declared the dream a prophecy, and put up a little pyramid chapel to him before the city was finished.

      His great sanctuary came later. It looks sober from the street. Inside, tall pointed windows in twelve shades of blue surround you, and it is easy to believe you have fallen asleep too.
  language:
    title: Take the camel through the scissors
    body: |
      In central Brasília, an address sounds like a password. Three letters and three digits tell you the wing, the row and the superblock, and a resident can find the place without ever hearing a street name. Perhaps that is why people gave everything else a nickname.

      The looping slip roads are tesourinhas, little scissors. A bus is a baú, a trunk. A bicycle is a camelo, a camel, as all Brazil knows from Eduardo e Mônica, a love song by the local band Legião Urbana. A friend of any age is véi, old man.

      The first settlers brought every accent in the country, and their children smoothed off the edges. People born here will assure you that they have no accent at all. Then they call you véi.
landmarks:
  cathedral:
    name: Cathedral of Brasília
    teaser: You go down into the dark to reach the angels.
    story: |
      Sixteen curved concrete columns lean together, like a crown or a pair of lifted hands. Niemeyer, an atheist, planned the way in carefully. Walk between the four bronze evangelists and down the dim ramp. Then the roof opens above you in Marianne Peretti's waves of blue, green and white glass, and three angels hang in the light on steel cables.
  three-powers-square:
    name: Three Powers Square
    teaser: A whole constitution, laid out so that you can walk across it.
    story: |
      The president works on one side, the Supreme Court sits opposite, and Congress raises its twin towers between them. Rioters ransacked all three in January 2023, and all three went back to work. Now find the two thin bronze figures holding staffs. Bruno Giorgi called them warriors, but everyone knows them as the Candangos, after the labourers who built everything you see.
quiz:
  - ask: Who drew the plan of Brasília?
    options: [Tom Jobim, Bruno Giorgi, Lúcio Costa, Le Corbusier]
  - ask: What is a dupla at Dom Bosco?
    options: [A double coffee, Two cheese breads, A table for two, Two pizza slices]
  - ask: How long did the Catetinho take to build?
    options: [Two days, Ten days, Ten weeks, One year]
  - ask: How was Don Bosco travelling in his dream?
    options: [By balloon, On a mule, By train, By canoe]
  - ask: What is a camelo in Brasília?
    options: [A bicycle, A bus, A slip road, A friend]
say:
  Kubitschek: Koobi-check
  pequi: peh-kee
  Catetinho: Kateh-cheenyo
