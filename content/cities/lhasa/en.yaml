name: Lhasa
tagline: A city of pilgrims, high on the roof of the world
chapters:
  origins:
    title: Two brides, two Buddhas
    body: |
      Lhasa grew up around wedding presents. In the seventh century, King Songtsen Gampo ruled a new Tibetan empire from this valley. Tradition gives him two foreign brides, Bhrikuti of Nepal and Wencheng of China, and each brought a statue of the Buddha. Two temples rose to house them, the Jokhang and the Ramoche.

      Pilgrims came, and their path around the Jokhang became a street, the Barkhor. A thousand years later, the Fifth Dalai Lama made the city his capital.

      Chinese troops entered in 1951. Beijing calls it a liberation, and Tibetan exiles an occupation. In 1959 an uprising was crushed, and the Fourteenth Dalai Lama fled to India. Much has been destroyed or rebuilt since. Each dawn, the pilgrims still walk their circle, always clockwise.
  food:
    title: The glass that never empties
    body: |
      Everyone has heard of Tibetan butter tea, salty and rich, churned to keep out the cold. People knead it with tsampa, roasted barley flour, and have a meal without lighting another fire.

      But Lhasa has a second love, and it is sweet. Cha ngamo is black tea boiled with milk and sugar, a taste that probably crossed the Himalayas from India and Nepal. In the old teahouses near the Barkhor, you fetch a small glass, squeeze onto a bench and leave some change on the table. A server with a kettle pours, takes what is owed and moves on.

      Order noodles in yak broth, and listen to the gossip. As long as your money lies there, the kettle will keep coming back.
  hiddenGems:
    title: The room behind the palace
    body: |
      Building the Potala took so much earth that it left a great hole behind the hill. The hole became a lake, and on an island among the willows stands a little temple that many visitors miss.

      This is the Lukhang, the house of the lu, serpent spirits of the water, who needed soothing after all that digging. It is linked with the Sixth Dalai Lama, the one who preferred love songs and taverns to a monk's vows.

      Its top floor was a private retreat, and the walls there are a painted manual of secret meditation. Tiny yogis leap, twist and hold their breath among mountains and streams. For generations, hardly anyone but the Dalai Lamas saw them, just a few steps from Tibet's most famous building.
  legends:
    title: Pinning down the demoness
    body: |
      Whatever the builders of the Jokhang raised by day, the old chronicles say, fell down by night. So Princess Wencheng consulted her divination charts, and made an alarming discovery. All Tibet was a giant demoness, lying on her back. The lake in the middle of Lhasa was the blood of her heart.

      The king pinned her down with twelve temples, placed on her shoulders and hips, her elbows and knees, her hands and feet. Then the lake had to be filled, and the earth was carried by a white goat.

      At last the Jokhang stood firm, right over her heart. That, people say, is why the town was first called Rasa, the place of the goat. Only later did it become Lhasa, the place of the gods.
  language:
    title: Your hand is not my hand
    body: |
      In Lhasa, you and I do not have the same body. My hand is a lakpa, but yours is a chak. My head is a go, but yours is an u. The city's speech has a whole second vocabulary, called zhesa, for showing respect. Use it about yourself and people will smile.

      It flourished among the nobles and officials of the old capital. Even tea, plain cha, becomes solja when offered to a guest. Spelling is just as ceremonious. It has changed little in a thousand years, so words are full of letters that nobody here pronounces any more.

      Luckily, one courtesy takes a single syllable. Add la after someone's name, and you have made a small bow without moving.
landmarks:
  potala-palace:
    name: Potala Palace
    teaser: Thirteen storeys that seem to grow straight out of the rock.
    story: |
      Read this palace by its colours. The white part, begun in 1645 under the Fifth Dalai Lama, was for living and governing. The red part above holds chapels and golden tombs. His death was kept secret for some fifteen years, while the building went on. Each autumn the walls get fresh whitewash, mixed with milk and sugar, so even the paint is an offering.
  sera-monastery:
    name: Sera Monastery
    teaser: Follow the sound of clapping to a very loud philosophy lesson.
    story: |
      Sera was founded in 1419, and it is famous for arguing. Find the shady gravel courtyard where the monks debate. One sits and defends a point of Buddhist philosophy. Another stands over him, swings his prayer beads, stamps and slaps his hands together with each question. It looks like a quarrel, but watch their faces. Quite often, both of them are laughing.
quiz:
  - ask: What did the king's two brides bring to Lhasa?
    options: [Tea plants, Temple bells, White horses, Buddha statues]
  - ask: What is tsampa made from?
    options: [Rice, Barley, Lentils, Maize]
  - ask: Where does the Lukhang stand?
    options: [On an island, In a cave, On a pass, On a bridge]
  - ask: In the legend, which animal carried earth to fill the lake?
    options: [A yak, A goat, An elephant, A mule]
  - ask: What is zhesa used for?
    options: [Counting, Herding, Showing respect, Bargaining]
