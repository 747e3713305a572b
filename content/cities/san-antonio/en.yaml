name: San Antonio
tagline: Five missions and one winding river
chapters:
  origins:
    title: Four hundred families, more or less
    body: |
      The Payaya people called this place of springs Yanaguana. A Spanish expedition reached it in 1691, on the feast of Saint Anthony, and renamed it for the day. A mission and a fort followed in 1718, to keep the French at a distance.

      What the frontier lacked was settlers. The king was advised to send four hundred families. After an ocean crossing and a long march through Mexico, just over fifty people from the Canary Islands arrived, in March 1731. As a reward, the heads of the families were ranked as hidalgos, minor nobles.

      These new aristocrats promptly began ploughing, and quarrelling with the friars over water. They also formed a town council and started a church. San Fernando is now a cathedral, and still faces their plaza.
  food:
    title: The queens of the night plaza
    body: |
      Long before chili came in cans, it came out at dusk in San Antonio. Mexican American women set up tables in Military Plaza, lit their lanterns and ladled out beef simmered with dried red peppers. There were tamales, coffee and wandering guitarists. Cowboys sat elbow to elbow with bankers.

      The cooks became known as the Chili Queens, and their fame travelled. Stephen Crane wrote that the food tasted like pounded firebrick from Hades. O. Henry put the stands into a short story.

      Officials pushed them from square to square, and by the Second World War health rules had closed them down. The dish did rather better. In 1977 Texas made chili its official state dish, a generation after sending home the women who had made it famous.
  hiddenGems:
    title: A ditch that never retired
    body: |
      South of downtown, water crosses over water on a little stone bridge. The Espada Aqueduct is easy to miss among the trees. It has two arches, and it has been at work since about 1745.

      Franciscan friars planned it, using irrigation methods that Spain had learned in part from the Moors. Native people of the mission dug the channels and laid the stones. A dam turned the river into a ditch, called an acequia, which sloped just enough to keep the water moving. Where Piedras Creek got in the way, they carried the ditch across it.

      In 2015 it joined the World Heritage List along with the missions. Drop a leaf in and watch it go. No pump is involved, and there are still fields waiting downstream.
  legends:
    title: Rosa's window
    body: |
      On the wall of Mission San José is a window so lavishly carved that people felt it needed a love story. Stone leaves and scrolls curl all around it. It is called the Rose Window, although it is not the round kind found in cathedrals.

      The legend says that the sculptor, Pedro Huizar, sent to Spain for his sweetheart, Rosa. Her ship was lost at sea. He poured his grief into the limestone, and gave the window her name.

      Huizar did exist, and worked here as a carpenter and surveyor. But he was born in Mexico, and had a wife and children. Nobody is sure who carved the window, around 1775, or how it was named. San Antonio has heard all this, and remains loyal to Rosa.
  language:
    title: How to lose a letter
    body: |
      There is a quick test for newcomers to San Antonio. Ask them to read out the name of the county, spelled B, E, X, A, R. Locals say it just like the animal, bear. The name honours a Spanish ducal family from Béjar, and the x once marked a breathy sound, as it did in Texas and Mexico.

      Spanish was spoken here long before English, and the two now share sentences comfortably. A pickup is a troca. On a hot afternoon you want a raspa, a cup of shaved ice. And alamo is simply the word for a cottonwood tree.

      The highest praise is puro, meaning pure. Barbacoa on a Sunday morning, with a bottle of Big Red and the Spurs flag flying? That is puro San Antonio.
landmarks:
  alamo:
    name: The Alamo
    teaser: Its famous outline is one that the defenders never saw.
    story: |
      Look at the curved hump above the door. The United States Army added it around 1850. In 1836 this was a roofless mission church, where Texan rebels held out for thirteen days against Santa Anna, and nearly all died. Their causes included self-government and, for some, keeping slavery. Now find the empty niches and twisted columns, left from the years when Native converts lived here.
  mission-concepcion:
    name: Mission Concepción
    teaser: These sober grey towers were once covered in colour.
    story: |
      Dedicated in 1755, this church still has its original dome and both towers. Imagine the front plastered and painted with patterns in red, blue and yellow. Traces of fresco survive inside, so look for the little sun with a face on the library ceiling. In mid-August, the evening light enters a window in the west wall and falls on the Virgin above the altar.
quiz:
  - ask: Where did the settlers of 1731 come from?
    options: [Sicily, Louisiana, The Canary Islands, The Azores]
  - ask: What were the cooks of the plazas called?
    options: [Pepper Sisters, Lantern Ladies, Tamale Aunts, Chili Queens]
  - ask: What is an acequia?
    options: [An irrigation ditch, A bell tower, A granary, A footpath]
  - ask: In the legend, what happened to Rosa?
    options: [She became a nun, She married a soldier, She was lost at sea, She stayed in Spain]
  - ask: What does alamo mean?
    options: [Fortress, Cottonwood, Spring, Courage]
