name: Dakar
tagline: Drums and painted boats at Africa's western tip
chapters:
  origins:
    title: The fishermen's republic
    body: |
      Before Dakar was the capital of anything, it was a republic of fishermen. The Lebou people lived on Cap-Vert, the westernmost point of mainland Africa, when Portuguese ships arrived in 1444. Europeans took the little island of Gorée and traded in enslaved people there. The Lebou village of Ndakaaru faced it across the water.

      In the 1790s, the Lebou broke away from the kingdom of Cayor. They chose a leader, the Serigne of Ndakaaru, and governed through councils. France took over in 1857, built a port and a railway, and later ruled French West Africa from here.

      In 1960, Dakar became the capital of independent Senegal, with a poet, Léopold Sédar Senghor, as president. The Lebou still have their dignitaries, and still launch their boats through the surf.
  food:
    title: Stick to your side of the bowl
    body: |
      Lunch in Dakar has one dish and many hands. Ceebu jën means simply rice and fish, but it takes all morning. The fish is stuffed with parsley, garlic and chilli, and simmered in tomato with cassava, cabbage and carrots. The rice cooks last, drinking up the broth.

      Tradition credits Penda Mbaye, a cook from Saint-Louis in the north. The broken grains were a cheap colonial import from Indochina, and Senegal came to prefer them. In 2021, UNESCO added the dish to its heritage list.

      Sit down at the shared bowl, use your right hand and keep to the wedge in front of you. There is no need to reach for the fish. Your host will break off the best pieces and quietly drop them on your side.
  hiddenGems:
    title: What the builders left
    body: |
      When Chinese workers finished building Dakar's big stadium in the 1980s, they left behind their camp. Its long, low huts stood among trees beside the road to Yoff. The city's artists, who had been evicted from their studios downtown, knew an opportunity when they saw one.

      Since 1998, the camp has officially been the Village des Arts. It holds about fifty studios and a gallery. Painters, potters and photographers work with the doors open, and sculptures welded from scrap metal stand about in the sand like neighbours waiting for news.

      Every two years or so, the Dak'Art biennale brings collectors from around the world. Come on an ordinary afternoon instead. Greet people properly and ask what they are making, and you may still be there for the third glass of tea.
  legends:
    title: The landlord of the islands
    body: |
      Just off Dakar's crowded western shore lie islands where nobody lives. Ask the Lebou, and they will tell you that the Madeleine Islands are occupied already. They belong to Leuk Daour, the guardian spirit of the city, who is said to roam the streets at night in the shape of a horse.

      He does not care for tenants. The story goes that a Frenchman named Lacombe tried to build a house out there, and the spirit kept undoing the work. Guides still point out the ruin.

      His wishes have been good for wildlife. The black volcanic cliffs are now a national park, where red-billed tropicbirds nest, trailing their long white tails. Even the baobabs grow low and crouching. Botanists blame the wind, though it does look a lot like respect.
  language:
    title: I am right here
    body: |
      French is on the paperwork, but Dakar runs on Wolof, and Wolof will not be hurried. Someone asks na nga def, how are you doing? You answer maa ngi fi, I am right here. Then come your family, your health and your morning. Whatever the truth, the reply is jàmm rekk, peace only.

      Thank someone with jërëjëf, and you will hear ñoo ko bokk, we share it. That is the spirit of teranga, the hospitality Senegal values so much that it named its football team the Lions of Teranga.

      After midnight, the language takes the stage. Mbalax, the music that Youssou N'Dour carried from Dakar's clubs to the world, is named with a Wolof word for a drum rhythm. Ask how anyone is doing at four in the morning. They are still right here.
landmarks:
  renaissance-monument:
    name: African Renaissance Monument
    teaser: A family about fifty metres tall, and an argument just as big.
    story: |
      A man, a woman and a child burst from the top of an old volcanic hill. The monument was unveiled in 2010, for fifty years of independence, and built by a North Korean state studio. Dakar argued fiercely about its cost and the woman's scanty dress. Climb the long staircase and follow the child's finger out over the Atlantic. The man's cap hides a viewing room.
  house-of-slaves:
    name: House of Slaves
    teaser: Between two curving staircases, a small door opens on the sea.
    story: |
      Stand in the courtyard and look between the two staircases. A dark passage ends in a rectangle of ocean, known as the Door of No Return. Historians debate how many captives passed through this particular house on Gorée. Its longtime curator, Boubacar Joseph Ndiaye, made it a memorial to all the millions taken from Africa. Visitors tend to fall silent here. Take your time.
quiz:
  - ask: Which people founded a republic on Cap-Vert?
    options: [The Lebou, The Fula, The Diola, The Soninke]
  - ask: What does ceebu jën mean?
    options: [Chicken and onions, Rice and fish, Millet and milk, Lamb and peanuts]
  - ask: What was the Village des Arts before?
    options: [A prison, A railway depot, A fish market, A builders' camp]
  - ask: In what shape is Leuk Daour said to roam?
    options: [A lion, A snake, A horse, A pelican]
  - ask: What is teranga?
    options: [A drum, A boat, Hospitality, Courage]
say:
  Ceebu: Cheboo
  jërëjëf: jeh-reh-jef
  Gorée: Gor-ray
