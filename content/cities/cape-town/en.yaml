name: Cape Town
tagline: A flat mountain, a sharp wind and a long memory
chapters:
  origins:
    title: It began with vegetables
    body: |
      The Dutch East India Company did not want a city. It wanted cabbages. Its sailors were dying of scurvy on the way to Asia, so in 1652 it sent Jan van Riebeeck to plant a garden where fresh streams ran off Table Mountain.

      The land was already in use. Khoekhoe herders had grazed cattle here for many centuries, and as the farms spread, they lost their pastures, fought back and were driven away. For labour, the Company shipped in enslaved people from Madagascar, India, Indonesia and the African coast. Their descendants are at the heart of the city today.

      Part of that vegetable patch survives as the Company's Garden, right beside Parliament. Among its trees is a propped-up old pear, thought to date from those first years.
  food:
    title: A sandwich with a literary name
    body: |
      Nobody should order a whole Gatsby alone. It is a loaf as long as your arm, stuffed with soft chips, hot sauce and perhaps masala steak, and cut into four for sharing.

      The story goes that it was born in 1976, in a fish shop in Athlone. The owner, Rashaad Pandy, had to feed some workmen, and the fish had run out. He piled chips, fried polony sausage and spicy pickle into a loaf. One of the men declared it a Gatsby smash, after the Robert Redford film.

      Athlone lies on the Cape Flats, the sandy plain to which apartheid banished families it classed as coloured. Money was short there, and a meal had to stretch. So the millionaire's name stuck to a lunch that four people could afford together.
  hiddenGems:
    title: The hedge that still grows
    body: |
      Most visitors to the Kirstenbosch botanical garden head for the king proteas and the walkway through the treetops. Few stop at a tangle of low, heavy branches, sprawling sideways like wrestlers. These are wild almond trees, and they once marked a border.

      Van Riebeeck had them planted in 1660, as part of a barrier to keep the Khoekhoe away from the settlers' land and cattle. Many South Africans see in that hedge the first sketch of the divisions to come.

      The tree itself is a native of the Cape. It is a cousin of the protea, and its furry nuts are poisonous unless soaked and roasted, as the Khoekhoe well knew. As a frontier, it was soon outgrown. These days children climb through it from both sides.
  legends:
    title: Who laid the tablecloth
    body: |
      On summer afternoons, a sheet of cloud spreads over Table Mountain and pours down the edge without ever reaching the town. Capetonians call it the tablecloth, and they blame a retired pirate.

      His name, in the legend, was Van Hunks, and he liked to climb the slopes to enjoy his pipe. One day a stranger in a dark hat challenged him to a smoking contest. They puffed for days, until the mountain vanished. At last the stranger toppled over, his hat fell off, and there were the horns. That is why the neighbouring summit is Devil's Peak.

      Scientists prefer to credit the south-easter, a wind known as the Cape Doctor, which pushes damp air up the cliffs. But the Devil is a poor loser, and every summer he demands a rematch.
  language:
    title: Afrikaans, from right to left
    body: |
      Some of the earliest Afrikaans ever written runs from right to left. The language grew up in the kitchens and on the quays of the Cape, where enslaved people, Khoekhoe and sailors reshaped Dutch to suit themselves. In the nineteenth century, Muslim teachers in the Bo-Kaap quarter wrote it down for their pupils in Arabic letters.

      You can still hear Asia in it. Baie, meaning very or many, comes from Malay, and so does piesang, a banana. Apartheid later claimed Afrikaans as a white language, and looked down on the quick, playful Cape variety called Kaaps.

      Kaaps carried on regardless, and now has rappers, poets and a dictionary project. Its handiest word is awe, said in two syllables. It means hello, goodbye and I quite agree.
landmarks:
  castle-of-good-hope:
    name: Castle of Good Hope
    teaser: A seaside fortress that has lost its sea.
    story: |
      Waves once broke close to these walls, before the city pushed the shore away. Soldiers and enslaved workers built the five-pointed fort between 1666 and 1679. Each bastion bears one of the titles of the Prince of Orange. Look at the gateway, with its little bell tower, and find the entwined letters of the Dutch East India Company, one of the earliest global logos.
  st-georges-cathedral:
    name: St George's Cathedral
    teaser: They call it the people's cathedral, and it earned the name.
    story: |
      Herbert Baker designed this church in sandstone like that of the mountain behind it. Under apartheid its doors stayed open to all races, and protesters sheltered inside from the police. In September 1989, Archbishop Desmond Tutu led some thirty thousand people from here in a peaceful march. Walk towards the high altar. His ashes were laid to rest in front of it.
  groote-kerk:
    name: Groote Kerk
    teaser: Behind a plain front, two lions hold up the preacher.
    story: |
      This is the mother church of the Dutch Reformed faith in South Africa. The present hall dates from 1841, but the clock tower belongs to an earlier building. Inside, look for the enormous wooden pulpit, resting on lions carved by Anton Anreith. Then step round to Church Square, where black granite blocks remember the enslaved people who were bought and sold nearby.
  green-point-lighthouse:
    name: Green Point Lighthouse
    teaser: Striped like a sweet, with a voice that the neighbours never loved.
    story: |
      This square tower, wrapped in slanting red and white stripes, was first lit in 1824. It is the oldest working lighthouse in South Africa. Table Bay looks gentle on a fine day, but winter gales have driven many ships ashore here. A foghorn was added, to the dismay of sleepers, who named it Moaning Minnie. Look out to sea for the low outline of Robben Island.
  mutual-building:
    name: Mutual Building
    teaser: An insurance company's dream of New York, with elephants.
    story: |
      Cross the street and tip your head back. This stepped tower opened in 1940 as the head office of an insurer, and it brought Art Deco on a Manhattan scale to Darling Street. Look for elephant and baboon heads in the stone. A long carved frieze tells the country's history as its white rulers then saw it. The offices have since become flats.
  groote-schuur-hospital:
    name: Groote Schuur Hospital
    teaser: One night in December, a heart stopped here and started again in someone else.
    story: |
      Find the old main building, under the slopes of Devil's Peak. Here, in December 1967, Christiaan Barnard's team performed the first heart transplant from one human to another. Louis Washkansky lived for eighteen days. The heart came from Denise Darvall, a young woman hit by a car, whose father agreed on the same day that he lost his wife. The theatres are now a museum.
quiz:
  - ask: Why did the Dutch East India Company settle at the Cape?
    options: [To mine gold, To grow fresh food, To hunt whales, To build ships]
  - ask: What is a Gatsby?
    options: [A cocktail, A curry, A doughnut, A huge sandwich]
  - ask: Which trees make up the old hedge at Kirstenbosch?
    options: [Oaks, Pears, Stone pines, Wild almonds]
  - ask: What kind of contest did Van Hunks have with the Devil?
    options: [Rowing, Dice, Smoking, Climbing]
  - ask: In which script did teachers in the Bo-Kaap write Afrikaans?
    options: [Arabic, Greek, Tamil, Javanese]
say:
  Khoekhoe: Koy-koy
  Baie: Buy-uh
  awe: ah-weh
