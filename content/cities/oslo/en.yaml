name: Oslo
tagline: Between the fjord and the forest
chapters:
  origins:
    title: Three centuries under another name
    body: |
      For three hundred years, Oslo was a suburb of itself.

      The sagas say that Harald Hardrada founded the town in the 1040s, and around 1300 it became the seat of Norway's king. It was built of wood, and it burned again and again. After the fire of 1624, Christian IV, who ruled from Copenhagen, lost patience. He ordered the citizens across the bay, to a grid of wide streets under the guns of Akershus, and named the result Christiania. The old site was left to cattle and the poor, who went on calling it Oslo.

      Once Norway was independent, a Danish king's name began to chafe, and in 1925 the city took back its own. Christian is still there in a way, as a giant bronze glove pointing at the ground.
  food:
    title: The breakfast that went round the world
    body: |
      At about half past eleven, in one of the richest cities on earth, directors and bus drivers alike unwrap a few slices of bread. This is the matpakke, the packed lunch, and it owes a great deal to a school doctor.

      In the 1920s Carl Schiøtz had measured thousands of the city's children, and he thought little of their cooked school meals. In their place came the Oslo breakfast, with milk, wholemeal bread, cheese, and an apple or a raw carrot. Schools as far off as Australia copied it. Districts that could not pay asked children to bring the same from home.

      They never stopped. The slices are still open-faced, often topped with sweet brown cheese, and kept apart by little sheets of paper. Naturally the paper has its own word, mellomleggspapir.
  hiddenGems:
    title: The other Vigeland
    body: |
      Everyone visits the sculpture park of Gustav Vigeland. Few ride the metro up to Slemdal to meet his younger brother.

      Emanuel Vigeland built a brick hall there in 1926, meaning it to be his museum. Later he walled up the windows and made it his tomb. For some twenty years he painted the walls and vault with one enormous fresco, called Vita, crowded with naked figures who love, give birth and die. The light is so faint that at first you see nothing. Then they slowly surface. Even a footstep echoes for many seconds, and musicians come here to record.

      His ashes sit in a stone urn above the door, and the door is very low. So every visitor leaves with a bow to Emanuel. He did not get many in life.
  legends:
    title: The millstone that floated
    body: |
      Look down at an Oslo manhole cover. There sits a young man holding three arrows and a millstone, with a woman lying at his feet.

      He is Hallvard, the city's patron saint. In 1043, says the legend, he was about to row across the Drammen fjord when a pregnant woman begged for help. Three men were chasing her, calling her a thief. He believed her innocent and offered to pay for the loss. They shot him with arrows and killed her too. Then they tied a millstone to his neck and sank him. But the body rose to the surface, stone and all.

      His shrine stood in the old cathedral, now a ruin. Other cities chose a warrior for their seal. Oslo chose someone who took a stranger's side.
  language:
    title: One letter, two sides of town
    body: |
      Ask someone in Oslo to say the street. If you hear gaten, you are probably talking to the west side. If you hear gata, it is the east.

      The traditional border is the Akerselva, the little river that powered the factories. To the west lived officials and merchants, whose speech grew out of written Danish. To the east lived the workers, with endings in a, and a habit of thumping the first syllable, so that a banana is a bannan. They also had the thick l, made with a flick of the tongue, which well-bred children were told to avoid.

      The gap has narrowed, and the east has new things to offer. Young people there swear they are telling the truth with wolla, from Arabic. These days you can hear that on both banks.
landmarks:
  city-hall:
    name: Oslo City Hall
    teaser: The Nobel Peace Prize is handed over between two blocks of brown cheese.
    story: |
      Locals compare the two brick towers to blocks of brown goat's cheese. The building opened in 1950, after a war had interrupted the work. Go round to the courtyard on the landward side, where painted wooden reliefs tell the Norse myths. Then step into the great hall, covered in murals. Every tenth of December, the Nobel Peace Prize is presented here. The other Nobels go to Stockholm.
  akershus:
    name: Akershus Fortress
    teaser: Often besieged, and never stormed by a foreign army.
    story: |
      Follow the ramparts and see how the castle commands the harbour. It was begun around 1300, and no foreign siege ever took it. Christian IV added the Renaissance touches, including the slender towers. In 1940 it was surrendered to the Germans without a fight, and Norwegian resisters were later shot here. A memorial marks the place, and a museum within the walls tells their story.
  fram:
    name: The Polar Ship Fram
    teaser: She was built to be squeezed by the ice.
    story: |
      The pointed building is a tent for a ship. Inside, look at her hull, as round as a bowl. Fridtjof Nansen wanted a vessel that the ice would lift rather than crush, and in 1893 he froze her into the Arctic on purpose. She came out three years later, unharmed. Roald Amundsen then took her south on his way to the Pole. Her name means forward.
quiz:
  - ask: What was Oslo renamed after the fire of 1624?
    options: [Christiania, Haraldsborg, Fredrikstad, Nidaros]
  - ask: Who was the Oslo breakfast designed for?
    options: [Sailors, Skiers, Schoolchildren, Soldiers]
  - ask: Why do visitors bow as they leave Emanuel Vigeland's tomb?
    options: [A guard asks them to, To sign a book, To ring a bell, The door is very low]
  - ask: What does Saint Hallvard hold besides three arrows?
    options: [An oar, A millstone, A key, A fish]
  - ask: What traditionally divides Oslo's two accents?
    options: [A railway, The palace park, The city wall, A river]
say:
  matpakke: maht-pakkeh
  Schiøtz: Shurts
  gaten: gah-ten
