name: Lisbon
tagline: Seven hills and a river as wide as a sea
chapters:
  origins:
    title: The morning the river drew back
    body: |
      On All Saints' Day in 1755, the churches of Lisbon were full of candles and people. Then the ground began to heave. Survivors ran to the quays, where they saw the Tagus draw back and return as a wall of water. The fires burned for days.

      A port that had traded since Phoenician times had lost its heart. King José was so shaken that he moved his court into tents and wooden pavilions. His minister, the future Marquis of Pombal, got to work.

      His engineers ruled straight streets across the rubble and hid a flexible timber cage inside each house, to sway without falling. That district is the Baixa. Behind its calm façades, many of those cages are still waiting.
  food:
    title: A recipe behind a locked door
    body: |
      Portuguese monasteries, the story goes, used so many egg whites to starch their linen that they were forever looking for things to do with the yolks. At the Jerónimos in Belém, the answer was a little custard tart.

      In 1834 the state closed the monasteries. The recipe passed to a shop attached to a sugar refinery next door, which began selling the tarts in 1837. It has never stopped. Only a handful of master bakers know the formula, and they mix it in a room called the secret workshop.

      Everywhere else in town, you ask for a pastel de nata. Only here is it a pastel de Belém. Eat it warm, with cinnamon, and trust the black blisters. They are meant to be there.
  hiddenGems:
    title: The city before the fall
    body: |
      You can still see the Lisbon that the earthquake destroyed. It survives in blue and white, east of the centre, where few walkers stray.

      The convent of Madre de Deus was founded by Queen Leonor in 1509, and it later became the home of the National Tile Museum. Its great treasure is a panorama about twenty-three metres long, painted on tiles around 1700. The whole waterfront unrolls as if from a passing boat, with its monasteries, its market stalls and the royal palace beside the river.

      The painter thought he was making a handsome wall for a nobleman. Half a century later, much of what he had drawn was dust. Historians now lean in close and read his tiles like a photograph.
  legends:
    title: Two ravens and a boat
    body: |
      Look up at an old Lisbon street lamp and you may find a small ship with a bird at each end. The birds are ravens, and they are on duty.

      They guard Saint Vincent, a deacon martyred in Valencia in Roman times. According to the legend, his body was thrown to the wild beasts, but a raven drove them off. Later his remains were hidden on the windy cape in the Algarve that now bears his name.

      In 1173, Portugal's first king, Afonso Henriques, had the relics brought to Lisbon by sea. Two ravens, it is said, kept watch all the way, one on the prow and one on the stern. The city put them on its coat of arms, and they have never gone ashore.
  language:
    title: Silence for the little lettuces
    body: |
      People born in Lisbon are called alfacinhas, little lettuces. Nobody is quite sure why. The word for lettuce, alface, came from Arabic, and so did the name of Alfama, the old quarter named for its hot springs.

      Climb into Alfama after dark and you will learn two more words. One is fado, which means fate. It is sung in small taverns, to a pear-shaped guitar with twelve strings. The other is saudade, the ache for someone or something far away, which Amália Rodrigues carried to concert halls around the world.

      By day, Lisboners swallow so many vowels that visitors think they are hearing Russian. But when the lights dim and someone calls for silence, the singer holds each vowel as long as breath allows.
landmarks:
  belem-tower:
    name: Belém Tower
    teaser: A fortress dressed in stone rope, with a rhinoceros hidden on its wall.
    story: |
      King Manuel had this tower built to guard the river, and his masons could not resist decorating it. Follow the stone ropes tied around the walls, and the crosses on the battlements. Under one of the turrets is the worn head of a rhinoceros. A live one landed in Lisbon from India in 1515, and Dürer drew it without ever seeing it.
  st-george-castle:
    name: Saint George's Castle
    teaser: The hilltop where Lisbon began, now patrolled by peacocks.
    story: |
      People have lived on this hill since the Iron Age. Muslim rulers made it their citadel, until Afonso Henriques took it in 1147 with the help of passing crusaders. Much of the wall that you see was restored in the twentieth century. Go to the terrace and look down at the straight streets of the Baixa, squeezed between the tangled hills.
  jeronimos:
    name: Jerónimos Monastery
    teaser: Pepper paid for all this lace in stone.
    story: |
      A tax on the spice trade paid for this monastery, and the work went on for a century. The monks had the task of praying for the king and comforting sailors. In the church, slender columns spread into the vault like palm trees. Near the entrance lies Vasco da Gama, across from the tomb honouring Camões, the poet who sang his voyage.
  commerce-square:
    name: Praça do Comércio
    teaser: The city's front door, with marble steps that walk into the river.
    story: |
      Locals still call this the Palace Yard, although the palace vanished in the earthquake of 1755. The new square was pointedly dedicated to trade. In the middle, King José rides a bronze horse that tramples snakes. Now walk to the two columns at the water's edge. Kings and honoured guests came ashore here, and climbed these steps straight into the city.
  carmo-convent:
    name: Carmo Convent
    teaser: A Gothic church with the sky for a ceiling.
    story: |
      The roof fell in the great earthquake, and the rebuilding was never finished. So the arches stand bare, like ribs against the sky. The square outside saw another collapse. In April 1974, the head of the dictatorship took refuge in the barracks next door and surrendered there, while people in the streets tucked carnations into the barrels of the soldiers' rifles.
  national-pantheon:
    name: National Pantheon
    teaser: The building job so slow that it became a proverb.
    story: |
      When something drags on for ever, the Portuguese call it the works of Santa Engrácia. This is the church they mean. It was begun in the seventeenth century, and the white dome was finished only in 1966. Notice how the walls curve in and out. Inside rest presidents and writers, along with the singer Amália Rodrigues and the footballer Eusébio.
quiz:
  - ask: What did engineers hide inside the new houses of the Baixa?
    options: [A water tank, A timber cage, An iron chain, An escape tunnel]
  - ask: What stood next to the monastery where the custard tarts were born?
    options: [A dairy, A flour mill, A sugar refinery, A brewery]
  - ask: What does the long tile panorama of Madre de Deus show?
    options: [The voyage to India, A royal wedding, The siege of the castle, Lisbon before the earthquake]
  - ask: Which birds are said to have guarded Saint Vincent's relics?
    options: [Gulls, Storks, Ravens, Doves]
  - ask: What does the nickname alfacinhas mean?
    options: [Little lettuces, Little sardines, Little sailors, Little tiles]
say:
  Baixa: Bye-sha
  alfacinhas: alfa-seen-yash
  saudade: sow-dahd
