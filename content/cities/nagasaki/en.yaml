name: Nagasaki
tagline: The window that Japan left open
chapters:
  origins:
    title: The island shaped like a fan
    body: |
      Nagasaki was a fishing village until 1571, when a Christian lord opened its deep harbour to Portuguese ships. For a few years it actually belonged to the Jesuits. Japan's rulers grew alarmed, banned the religion, and finally closed the country.

      They left a crack. In 1641, Dutch traders, who cared more for copper than for souls, were moved onto Dejima, an artificial island in the shape of a fan. It had one guarded bridge. For over two centuries, nearly all that Japan knew of Europe came across it, including anatomy, telescopes, coffee and billiards. Scholars travelled here for weeks, just to read.

      The harbour has since been filled in around it. Japan's famous island now stands in the middle of town, beside a tram stop.
  food:
    title: One pot for hungry students
    body: |
      Chen Pingshun arrived from Fujian as a young man, and peddled cloth until he could open a restaurant, in 1899. He stood guarantor for Chinese students in Nagasaki, and he worried about how badly they ate.

      So he threw whatever was cheap into one pan. Pork, squid, shrimp, cabbage and pink fish cake were fried in lard and drowned in a milky bone broth. Thick noodles went straight into the same pot. The result was champon, and his restaurant, Shikairō, still serves it.

      One theory traces the name to a Fujian greeting that asks whether you have eaten. In Japanese, champon also means any mixture, such as drinks that should not have been combined. Nagasaki happily uses it to describe its own culture.
  hiddenGems:
    title: The gate on one leg
    body: |
      At the top of a flight of steps in Urakami, among ordinary flats, half a stone gateway stands on one leg. It belongs to Sannō shrine. On the ninth of August 1945, the atomic bomb exploded about eight hundred metres away, and sheared off the other half. Some seventy thousand people had died by the end of that year.

      Walk on a little, to the two camphor trees at the shrine's entrance. They were around five hundred years old, and the blast left them split, black and leafless. Everyone took them for dead.

      Within months, they put out shoots. Today they are immense, with stones from that morning still lodged in one hollow trunk. Schoolchildren raise their seedlings and send them around the world.
  legends:
    title: The customer who came at night
    body: |
      Late one evening, a pale young woman knocked at a sweet shop in Nagasaki and bought one coin's worth of rice syrup. She came six nights running. On the seventh she had no money, and begged for some. The shopkeeper gave it to her, and followed her up to the graveyard of Kōgen-ji, where she disappeared.

      From a new grave came the cry of a baby. It had been born after its mother's burial, and she had fed it with the six coins meant for her passage to the next world.

      The child lived, the legend says, and in thanks the ghost showed the shopkeeper where to dig a well that never ran dry. Each August the temple displays her statue, and hands out sweets.
  language:
    title: Bring it back!
    body: |
      Listen to an old Nagasaki native, and now and then a Portuguese sailor speaks. A pumpkin is a bōbura. A bench is a banko. Glass is bīdoro, and the sponge cake in every gift shop is kasutera, the bread of Castile.

      The home-grown words are just as distinctive. Batten means but, and saruku is to wander about with no particular aim, which the steep lanes encourage.

      The one to learn is for October, when the Kunchi festival fills three days and nights with dragons, Chinese junks and Dutch ships on wheels. When a team has spun its float until the men can barely stand, and starts to leave, the whole crowd roars motte koi, bring it back. And they have to do it all again.
landmarks:
  oura-church:
    name: Ōura Church
    teaser: Built for foreigners, it drew out a secret kept for seven generations.
    story: |
      French priests built this church for foreign merchants, when Christianity was still forbidden to the Japanese. In March 1865, a group of villagers came in, and a woman whispered to Father Petitjean that their hearts were the same as his. Their families had kept the faith in hiding for two hundred and fifty years. She asked where the statue of Mary was. It is still there, on the right.
  sofuku-ji:
    name: Sōfuku-ji
    teaser: A piece of Ming China, with a cooking pot for thousands.
    story: |
      Chinese merchants from Fuzhou founded this temple in 1629, partly to prove that they were not Christians. The red gate looks like the entrance to an undersea palace. Higher up, the inner gate was carved in China and shipped over in pieces, so look under its eaves at the dense weave of brackets. Then find the giant cauldron, in which the abbot cooked porridge for thousands during a famine.
quiz:
  - ask: What shape was the island of Dejima?
    options: [A star, A fan, A fish, A ring]
  - ask: For whom was champon invented?
    options: [Dutch sailors, Coal miners, Chinese students, Buddhist monks]
  - ask: Which trees came back to life at Sannō shrine?
    options: [Camphors, Cherries, Pines, Maples]
  - ask: What did the ghostly mother buy each night?
    options: [Candles, Milk, Medicine, Rice syrup]
  - ask: What is the crowd asking for when it shouts motte koi?
    options: [Silence, An encore, Rain, A drink]
say:
  motte: mot-teh
  champon: chahm-pon
