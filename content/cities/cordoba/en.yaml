name: Córdoba
tagline: A caliph's capital behind whitewashed walls
chapters:
  origins:
    title: The prince who swam for his life
    body: |
      In 750, a young Syrian prince saw his family, the Umayyads, overthrown and hunted down. Abd al-Rahman escaped by swimming the Euphrates. Six years later, at the other end of the Mediterranean, he made himself master of Córdoba.

      It was already an old Roman city, the birthplace of Seneca. The homesick exile wrote a poem to a palm tree, a stranger here like himself, and began the Great Mosque. In 929 a descendant proclaimed himself caliph, and the city filled with baths, workshops and books. Far away in Saxony, the nun Hroswitha called it the ornament of the world.

      Civil war broke the caliphate, and Castile took the city in 1236. By then it had given the world two more thinkers, the Muslim Averroes and the Jewish Maimonides.
  food:
    title: A soup with its own street
    body: |
      When the thermometer passes forty degrees, nobody in Córdoba wants to light a stove. So they make salmorejo. It is cold, coral pink and much thicker than gazpacho, and you must never confuse the two.

      It began as a white paste of stale bread, garlic and oil, pounded in a mortar. That ancestor survives as mazamorra, made with almonds. Tomatoes came much later. Today cooks use a local loaf called telera, and finish the bowl with chopped egg and ham from Los Pedroches. Drink a chilled Montilla wine alongside.

      The dish has a brotherhood to defend it, and even a lane, the Calleja del Salmorejo Cordobés. The recipe is on the wall there, in glazed tiles, so nobody has an excuse.
  hiddenGems:
    title: Twelve rooms without a ceiling
    body: |
      Every May, Córdoba's families open their flowering courtyards to strangers, and the queues stretch round the block. But in the quiet Santa Marina quarter, one house keeps the festival going all year.

      The Palace of Viana grew for five centuries by swallowing its neighbours, and it kept their patios. There are twelve, and a garden. The Patio of the Cats belonged to ordinary tenants, who did their washing there. The Patio of the Grilles has windows onto the street, so that passers-by could admire the owners' good fortune.

      Notice how the air cools as you step inside. White walls, damp pebbles and orange trees trained flat against the plaster all do their part. This is air conditioning, Roman and Arab style, and it smells of jasmine.
  legends:
    title: Snow for a favourite
    body: |
      The caliph Abd al-Rahman the Third, so the legend goes, loved a woman named Azahara. He built her a whole city at the foot of the hills, with marble halls and a pool of quicksilver that threw lightning across the walls.

      Still she wept. She came from Granada, and missed the snow of the Sierra Nevada. No ruler could make it snow in Córdoba. So he covered the slopes with almond trees, and at the end of winter she woke to a white mountain.

      Historians say that Medina Azahara, begun in 936, was really built to show off his power. It was sacked within eighty years and lay buried for centuries. You can walk its terraces today, and choose for yourself which reason to believe.
  language:
    title: How to order a Vargas
    body: |
      Listen to the end of a word in Córdoba. The final s disappears, and the vowel before it opens wide to do the job instead. That is how you tell one girl from several, la niña from las niñas. Other Andalusians love to imitate those broad vowels.

      Then there is the vocabulary. A pego is a piece of nonsense. Fartusco means a fool. A perol is properly a cooking pan, but here going de perol means a whole day in the country with friends, arguing over the rice.

      And what the rest of Spain calls tinto de verano, red wine with soda, is a Vargas. The story goes that it was born at a roadside inn of that name. Ask for one, and you are practically local.
landmarks:
  mosque-cathedral:
    name: Mosque-Cathedral
    teaser: A forest of striped arches with a cathedral in the clearing.
    story: |
      Let your eyes adjust, and some eight hundred and fifty columns appear. The earliest came from Roman and Visigothic buildings and were too short, so the builders stacked two tiers of arches on top, in red brick and pale stone. Find the mihrab, glittering with mosaics sent from Byzantium. Then step into the sudden light of the nave, planted in the middle from 1523.
  roman-bridge:
    name: Roman Bridge
    teaser: Sixteen arches, two thousand years and one archangel.
    story: |
      For nearly twenty centuries, this was Córdoba's only bridge over the Guadalquivir, though its sixteen arches have been rebuilt many times. Halfway across stands Saint Raphael, the city's guardian, usually with candles at his feet. Look downstream for the great wooden waterwheel of the Albolafia. Queen Isabella, they say, had the original taken down because its creaking kept her awake.
quiz:
  - ask: To which tree did Abd al-Rahman write a poem?
    options: [A palm, An olive, A cedar, A fig]
  - ask: What is the white ancestor of salmorejo called?
    options: [Telera, Perol, Montilla, Mazamorra]
  - ask: How many patios has the Palace of Viana?
    options: [Five, Twelve, Twenty, Thirty]
  - ask: In the legend, what did the caliph plant to imitate snow?
    options: [Jasmine, Cotton, Lilies, Almond trees]
  - ask: What is a Vargas in Córdoba?
    options: [A hat, A fool, Red wine with soda, A country picnic]
