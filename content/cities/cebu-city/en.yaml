name: Cebu City
tagline: An island port that dances for a small wooden child
chapters:
  origins:
    title: The gift that stayed behind
    body: |
      When Ferdinand Magellan anchored at Cebu in 1521, he was asked to pay harbour dues like everyone else. This was already a trading port, used to Chinese porcelain and ships from Siam. He refused, but made an ally of its ruler, Humabon, who accepted baptism. The queen received a small wooden Christ Child.

      Two weeks later Magellan was dead, killed on nearby Mactan by the warriors of Lapulapu, who would not submit. The survivors soon sailed away.

      Spain came back in 1565, under Miguel López de Legazpi, and shelled the town. Searching what was left of the houses, one of his men found the little figure unharmed in a box. More than three centuries of colonial rule began there. Today Cebu honours both the Child and the chief who said no.
  food:
    title: No sauce required
    body: |
      Offer a Cebuano some gravy for his roast pig, and you may hurt his feelings. In Manila, lechon comes with a sweet liver sauce. Here the seasoning goes inside. The pig is packed with lemongrass, spring onions, garlic and salt, then turned over charcoal for hours until the skin cracks like glass. A little vinegar is allowed.

      Beside it comes pusô, known in English as hanging rice. Strips of young coconut leaf are woven into a diamond-shaped pouch, partly filled with grain and boiled. The parcels dangle in bunches at street stalls, slit open to order, so nobody needs a plate.

      When Cebuanos fly off to visit relatives, whole pigs often travel too, boxed up as luggage. It is a reliable way to get met at the airport.
  hiddenGems:
    title: The house inside the warehouse
    body: |
      To visit one of Cebu's oldest houses, you walk into a hardware warehouse. It stands in the Parian, the old Chinese merchants' quarter. Past the stacks of building supplies, under the same modern roof, rise walls of coral stone and great hardwood posts. A plaque bears the date 1730.

      This was a residence of the Jesuits, until Spain expelled them from the islands. It passed through private hands, and the Sy family eventually bought it for storage. Their son Jaime, studying in Manila, opened a book about old Jesuit buildings and found a photograph of a place he knew very well.

      He later turned it into a museum, with pottery dug from beneath the floor. The warehouse stayed. It had been keeping the rain off all along.
  legends:
    title: Two steps forward, one step back
    body: |
      Baladhay, an adviser to the ruler of Cebu, was very ill. So the legend begins. He was laid in a room where the image of the Santo Niño, the Holy Child, stood among the older gods. A few days later, he was found on his feet, shouting and dancing.

      He explained that a little boy had been tickling him with the rib of a coconut leaf, and he pointed at the statue. His steps went two forward and one back, like moving water. The dance is called Sinulog, from sulog, the current.

      On the third Sunday of January, huge crowds perform it to drums, crying Pit Señor. On ordinary days, women selling candles at the basilica will dance it quietly for you, with your name in the prayer.
  language:
    title: A greeting for a closed door
    body: |
      Your Tagalog phrase book may get a polite answer in English here. Cebu has its own language, Cebuano, usually just called Bisaya, and some twenty million people speak it across the central and southern Philippines. In it, the city is Sugbo.

      The two languages set traps for each other. Langgam is an ant in Manila and a bird in Cebu. Libog means confusion here, and lust there, which has confused plenty of people further. Magellan's chronicler, Antonio Pigafetta, wrote down a list of local words in 1521, and many can still be recognised.

      Start with maayo, good. Maayong buntag is good morning. Arriving at a house, you stand outside and call ayo. Leaving, you say it twice, ayo-ayo, and it means take care.
landmarks:
  santo-nino:
    name: Basilica of the Santo Niño
    teaser: A long, patient queue leads to a figure the size of a doll.
    story: |
      This church stands where, by tradition, the Holy Child was found in 1565. Earlier buildings burned, so the friars rebuilt in coral stone. The bell tower fell in the earthquake of 2013 and has been raised again. Inside, follow the queue to the tiny crowned figure behind glass. Watch people as they leave. Many turn and wave, as you would to any child.
  fort-san-pedro:
    name: Fort San Pedro
    teaser: Three sides, and a past that includes a zoo.
    story: |
      Count the corners. This little fort is a triangle, with two sides built to face the sea and one the town. It began as a wooden stockade for Legazpi's soldiers, and the date 1738 belongs to its stone gate. It has since been a barracks, a school and even a zoo. Climb the ramparts and see how far new land has pushed the water away.
quiz:
  - ask: What did Cebu's queen receive in 1521?
    options: [A compass, A silver bell, A map, A wooden Christ Child]
  - ask: What is pusô wrapped in?
    options: [Corn husk, Coconut leaf, Seaweed, Rice paper]
  - ask: What surrounds the Jesuit house of 1730?
    options: [A school, A fish market, A cinema, A warehouse]
  - ask: What does sulog mean?
    options: [Candle, Drum, Current, Child]
  - ask: What is a langgam in Cebu?
    options: [A bird, An ant, A boat, A mango]
say:
  lechon: leh-chon
  pusô: poo-soh
  maayo: ma-ah-yo
