name: Cairo
tagline: A thousand minarets at the edge of the desert
chapters:
  origins:
    title: No ordinary people allowed
    body: |
      One of the most crowded cities on earth began as a place where you were not allowed to live. In 969, an army of the Fatimid dynasty marched in from Tunisia. Its general, Jawhar, marked out a walled enclosure for the caliph, his court and his troops. Everyone else stayed down the road, in the older town of Fustat.

      It was named al-Qahira, the Victorious, supposedly because Mars, the conquering star, was rising. Two vast palaces faced each other across a parade ground, and nearby rose the mosque of al-Azhar.

      Two centuries later, Saladin ended the dynasty and let the public in. Shops and schools swallowed the palaces. But that stretch of street is still called Bayn al-Qasrayn, between the two palaces.
  food:
    title: Everything in one bowl
    body: |
      You hear a koshari shop before you see it. The cook beats his spoon against the metal bowls as he works, flinging in rice, then macaroni, then brown lentils and chickpeas. Tomato sauce goes on top, and a fistful of fried onions.

      The bowl is a map of who has passed through Cairo. The name probably comes from khichri, the rice and lentils of India, and the pasta is often credited to the city's once large Italian community. Street carts made it a worker's lunch. One cart, run by a man known as Abou Tarek, grew into a restaurant several storeys high.

      Two bottles wait on every table. Be generous with the daqqa, which is garlic and vinegar. The other is chilli, and deserves respect.
  hiddenGems:
    title: The well that set the taxes
    body: |
      At the southern tip of Roda Island, under a pointed roof, stairs wind down into a stone pit. In the middle stands an eight-sided marble column. For a thousand years, all Egypt waited for news of it.

      This is the Nilometer, built in 861. Three tunnels let the river in, and each summer, as the rains of Ethiopia came down the Nile, a guardian read the level in cubits. Criers carried the figure through the streets. Sixteen cubits meant a good harvest, full taxes and a festival. Much less meant hunger.

      The dams at Aswan have ended the flood, and the tunnels are sealed. Notice the pointed arches in the walls. They were standing here nearly three centuries before Europe built its Gothic cathedrals.
  legends:
    title: Do not disturb the dove
    body: |
      The general Amr ibn al-As had just taken the Roman fortress of Babylon, beside the Nile. It was 641, and he was impatient to march on Alexandria. He gave the order to strike camp.

      Then, the Arab chroniclers say, his men found that a dove had laid her eggs on top of his tent. Amr declared that she was under his protection, like any guest. The army left, and the tent stayed standing. When the soldiers returned, they settled around it, and the place became Fustat, which is usually explained as meaning the tent.

      It was Egypt's first Muslim capital, and the seed of Cairo. The Mosque of Amr, rebuilt many times, is said to stand where the bird sat on her nest.
  language:
    title: A morning of jasmine
    body: |
      Wish someone in Cairo a morning of goodness, and you have started a contest. They will answer with a morning of light. You may raise them a morning of jasmine, sabah el-full, and they may come back with a morning of cream.

      Cairo's Arabic is quick and playful. It turns the soft j into a hard g, so a camel is a gamal. It swallows the deep q altogether, so qahwa becomes ahwa, which is both your coffee and the café where you sit up half the night.

      The whole Arab world understands it, thanks to Egyptian films and to Umm Kulthum. On the first Thursday of the month, she sang live on the radio, and streets emptied from Casablanca to Baghdad.
landmarks:
  great-sphinx:
    name: Great Sphinx of Giza
    teaser: Between its paws stands the record of a dream.
    story: |
      The Sphinx was carved from the living rock, which is why stripes of softer stone run along its body. For much of its life it lay buried to the shoulders. The slab between its paws tells how a prince dozed here and dreamed that it promised him the throne if he cleared the sand. He became Thutmose IV. Napoleon is innocent, by the way. The nose went centuries earlier.
  ibn-tulun:
    name: Mosque of Ibn Tulun
    teaser: A minaret that wears its staircase on the outside.
    story: |
      An empty outer court keeps the noise of the city away from this mosque, finished in 879. Its founder grew up in Samarra, in Iraq, and brought home a taste for brick piers and spiral minarets. Look along the top of the walls, where the battlements resemble paper dolls holding hands. Then compare the plaster window grilles, and try to find two alike.
  muhammad-ali-mosque:
    name: Mosque of Muhammad Ali
    teaser: Egypt gave France an obelisk, and got this clock.
    story: |
      With its heaped domes and pencil minarets, this could be Istanbul, and that was the point. Muhammad Ali governed Egypt for the sultan, and built like his rival. Touch the lower walls, which are faced with alabaster. The clock tower in the courtyard came from King Louis-Philippe, by tradition in thanks for the obelisk now in Paris. It became famous for not working.
quiz:
  - ask: Which planet is said to have given Cairo its name?
    options: [Venus, Jupiter, Mars, Saturn]
  - ask: What is in the daqqa that goes on koshari?
    options: [Honey and sesame, Yoghurt and mint, Dates and butter, Garlic and vinegar]
  - ask: Which reading on the Nilometer promised a good harvest?
    options: [Four cubits, Eight cubits, Twelve cubits, Sixteen cubits]
  - ask: Why did Amr leave his tent standing, in the legend?
    options: [It hid a treasure, A dove had nested on it, A soldier lay sick in it, It marked a well]
  - ask: What is an ahwa in Cairo?
    options: [A café, A camel, A ferry, A song]
say:
  Qahira: Kaa-hee-ra
  daqqa: dah-ah
