name: Lima
tagline: A desert city wrapped in sea mist
chapters:
  origins:
    title: Pizarro came in summer
    body: |
      Francisco Pizarro chose his capital in January, and January in Lima is lovely. He saw sunshine, a good harbour nearby and a green valley, watered by canals that the Ychsma people had tended long before the Incas. On the eighteenth of that month, in 1535, he founded the City of the Kings.

      Then came winter. The cold Humboldt Current lays a lid of cloud over this coast for half the year, a shade that locals call donkey's belly. It hardly ever rains, yet nothing dries. Limeños like to say that the conquered recommended the site as their revenge.

      The city flourished anyway. For some two centuries it governed most of Spanish South America, and the silver of Potosí passed through its books. It still has very little use for gutters.
  food:
    title: Five minutes in the lime
    body: |
      Your Lima friend's grandmother left her fish in lime juice for hours, until it was white all through. Do that today and you would close the restaurant.

      People on this coast were eating marinated fish long before the Spanish brought citrus and onions. But the ceviche you get now owes much to Japanese immigrants, who began arriving in 1899. Their descendants, the Nikkei, knew how to cut raw fish and when to leave it alone. The wait shrank to minutes. Just fish, salt, chilli, red onion and small, sharp limes, with sweet potato and fat kernels of corn to calm things down.

      It is a lunchtime dish, and traditional cevicherías shut by late afternoon. Do not leave the cloudy juice in the bowl. That is leche de tigre, tiger's milk, and you drink it.
  hiddenGems:
    title: Hills that drink the fog
    body: |
      For half the year, the Lomas de Lúcumo look like the surface of the moon. They stand on the southern edge of Lima, in Pachacámac, bare and brown. Go back in August and you will think you have the wrong address.

      The winter mist that makes the city gloomy drifts inland and catches on these slopes. Seeds and bulbs that have waited in the dust wake up, and the desert turns as green as Ireland with hardly a drop of rain. Vizcachas, like rabbits with long tails, sit on the rocks. Early in the season you may find the yellow amancay, the flower of Lima, which lasts only a few days.

      Neighbours from the village of Quebrada Verde look after the trails, and have defended them from quarries. Wear boots. You can get very muddy in this desert.
  legends:
    title: Dog, cat and mouse
    body: |
      Martín de Porres was born in Lima in 1579, to a Spanish gentleman and a freed Black woman from Panama. The rules of the time kept him in the humblest rank at the monastery of Santo Domingo. He swept floors, cut hair and nursed anyone who came.

      The stories soon outran the facts. He was seen in two places at once. He was forbidden to work miracles without permission, so when a builder fell from a scaffold, Martín left him waiting in mid-air and went to ask. Best loved is the tale that he persuaded a dog, a cat and a mouse to eat from one dish.

      He was made a saint in 1962. Look for him on dashboards and in kitchens all over the city, holding a broom, with the three diners at his feet.
  language:
    title: How embarrassing, what an avocado
    body: |
      Lima is named after a talker. An oracle in this valley was known in coastal Quechua as Limaq, the one who speaks, and the Spaniards dropped the last sound. The Rímac River is the same word in a highland accent.

      The city still talks, and mostly about food, even when it means something else. Your close friend is your causa, which is also a cold potato dish. When something is embarrassing you say qué palta, what an avocado. To be unlucky is to be piña, a pineapple. A hard problem is a yuca, a cassava root, and an easy one is a papaya. Anyone who exaggerates to impress you is giving you floro, flowery talk.

      So a Limeño can report that the exam was cassava and he was very pineapple. His friends will be properly sorry.
landmarks:
  cathedral:
    name: Lima Cathedral
    teaser: For nearly a century, visitors paid their respects to the wrong Pizarro.
    story: |
      Look up at the vaults. They imitate stone, but are made of wood and plaster, a lesson learned from earthquakes. Then turn to the mosaic chapel just inside on the right, where Pizarro lies. For decades a mummy was displayed as his. In 1977 workmen in the crypt found a lead box with his name on it and a skull inside. The sword cuts matched his murder.
  huaca-pucllana:
    name: Huaca Pucllana
    teaser: A pyramid of mud bricks, shelved like a library.
    story: |
      Get close and see how the small bricks stand upright, leaning a little, with gaps between them. Archaeologists call it the bookshelf technique, and it lets the walls ride out earthquakes. People of the Lima culture shaped them by hand some fifteen hundred years ago. In a rainier city it would all have melted. Within living memory, this was just a hill where people raced motorbikes.
  larco-museum:
    name: Larco Museum
    teaser: Here they let you into the storeroom.
    story: |
      Walk up past the bougainvillea into a white mansion, built over an ancient pyramid. Rafael Larco Hoyle founded the collection in 1926, at the age of twenty-five. Seek out the Moche portrait jars, so individual that you would know these men in the street. Then step into the storerooms, where some thirty thousand pots are shelved to the ceiling, a good many of them looking back at you.
quiz:
  - ask: What do locals call the colour of Lima's winter sky?
    options: [Wet cement, Donkey's belly, Old silver, Pigeon's wing]
  - ask: Whose descendants shortened the marinating of ceviche?
    options: [Italians, Basques, Japanese, Germans]
  - ask: What turns the Lomas de Lúcumo green?
    options: [Winter fog, Melting snow, Summer storms, Inca canals]
  - ask: What does Saint Martín de Porres hold in his images?
    options: [A key, A sword, A fishing net, A broom]
  - ask: In Lima slang, what are you if you are a pineapple?
    options: [Rich, Handsome, Late, Unlucky]
say:
  Ychsma: Eechma
  ceviche: seh-vee-cheh
