name: Venice
tagline: The city that used the sea for a wall
chapters:
  origins:
    title: Keeping the moat wet
    body: |
      Venice never needed a city wall. Its founders were refugees, who fled to the mudbanks as Huns and then Lombards overran the mainland. The lagoon was too deep for armies and too shallow for strange ships. When an enemy came, the Venetians pulled up the poles that marked the channels.

      So their great fear was dry land. Rivers kept pouring silt into the lagoon, and other ports on this coast had already turned into fields. In 1501 the Republic set up a magistracy of the waters, and over generations it moved the rivers. The Brenta and the Sile were sent round the edge to the sea.

      That wild expanse of herons and salt marsh is as carefully made as any palace on the Grand Canal.
  food:
    title: The shipwreck on your toast
    body: |
      In 1432, a Venetian merchant named Pietro Querini washed up in the wrong sea. Storms had wrecked his cargo of Cretan wine, and his lifeboat drifted to Røst, in Arctic Norway. Fishermen sheltered the survivors until spring. He noticed that they dried cod in the wind until it was as hard as wood, and he set off home with sixty of them.

      Venice honours him as the father of baccalà mantecato. The fish is soaked for days, then beaten with oil into a white cloud and spread on bread or polenta.

      You eat it standing up at dusk, in a little bar called a bacaro, with a small glass of wine called an ombra, a shadow. Then you move on to the next bar.
  hiddenGems:
    title: The little white dog
    body: |
      The sailors and traders who came from Dalmatia had a clubhouse in Castello, beside a quiet canal. It is called the Scuola di San Giorgio degli Schiavoni, and its ground floor is hardly bigger than a sitting room.

      From 1502, Vittore Carpaccio filled it with stories. Saint George charges a dragon, across ground littered with leftovers. Saint Jerome brings a lion home to the monastery, and the monks scatter like startled pigeons.

      Save the scene in the study for last. Saint Augustine is writing to Jerome, when a light at the window tells him that his friend has just died. His pen stops in the air. On the bare floor sits a small, fluffy white dog, and it has heard something too.
  legends:
    title: A saint under the cabbages
    body: |
      Every great city needed a great saint, and Venice had only Theodore. So in 828, the story goes, two merchants called Buono and Rustico went shopping in Alexandria.

      They talked the guardians of Saint Mark's tomb into parting with his body, laid it in a basket and covered it with pork and cabbage leaves. The Muslim customs officers took one look and waved it through. On the way home, the saint himself woke the crew and saved the ship from the rocks.

      Venetians added that it was no theft, since an angel had once promised Mark that he would rest in their lagoon. They were so pleased that they put it in mosaic on the front of the basilica. Look for the officials recoiling in disgust.
  language:
    title: I am your slave
    body: |
      You already speak some Venetian. A polite citizen of the Republic would greet you with s'ciavo vostro, I am your slave. Centuries of use wore it down to ciao. The city also gave the world its lido, its regatta and its ghetto, which was named after an old foundry.

      At home, Venetian has its own word for everything. A street is a calle, and a square is a campo, a field. Only Saint Mark's gets to be a piazza. The names are painted on white rectangles called nizioleti, little bedsheets.

      Even saints are squeezed to fit. Saints John and Paul have merged into one man, Zanipolo. And if you are looking for Saints Hermagoras and Fortunatus, get off the boat at San Marcuola.
landmarks:
  doges-palace:
    name: Doge's Palace
    teaser: A seat of government that seems to be built upside down.
    story: |
      The heavy wall is on top and the lace is underneath. Other rulers lived in fortresses, but Venice wanted you to see that it had nothing to fear. Now stand on the side facing the library and look along the upper gallery. Two columns are redder than the rest. By tradition, death sentences were read out between them, so perhaps you had something to fear.
  rialto-bridge:
    name: Rialto Bridge
    teaser: Palladio wanted the job. It went to a man named Bridge.
    story: |
      One wooden bridge here was burned in a revolt, and another collapsed under a crowd watching a wedding procession. Famous architects drew plans in stone, but the winner was Antonio da Ponte, whose name means bridge. His single arch was finished in 1591, and doubters said that it would fall. Notice the two rows of shops. Their rents helped to pay for the upkeep.
  salute:
    name: Santa Maria della Salute
    teaser: A thank-you for the end of the plague, shaped like a crown.
    story: |
      In 1630, in a plague that killed nearly a third of the city, the Senate promised the Virgin a church. Young Baldassare Longhena designed it as her crown, and spent the rest of his life building it. Look up at the huge stone scrolls, which Venetians call big ears. Every November they still cross a temporary bridge to light candles here for good health.
quiz:
  - ask: What did Venice move to protect its lagoon?
    options: [Islands, Forests, Rivers, Villages]
  - ask: Where did Pietro Querini come across dried cod?
    options: [Iceland, Norway, Portugal, Scotland]
  - ask: Which animal sits in Saint Augustine's study in Carpaccio's painting?
    options: [A cat, A lion, A dog, A parrot]
  - ask: What is said to have hidden Saint Mark's body from the customs officers?
    options: [Pork and cabbage, Silk and wool, Pepper and cloves, Salt and fish]
  - ask: Which phrase did ciao come from?
    options: [Go with God, See you at sea, Peace be with you, I am your slave]
say:
  s'ciavo: s-chah-vo
  Schiavoni: Skyah-vo-nee
  calle: kahl-leh
