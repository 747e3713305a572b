name: Shanghai
tagline: Two centuries face each other across one river
chapters:
  origins:
    title: One city, three governments
    body: |
      Shanghai was no sleepy fishing village when the foreigners came. It was a busy cotton port, with a wall built in the 1550s against pirates. Then, in 1842, defeat in the Opium War forced China to open it to British traders.

      Soon there were three cities in one, an International Settlement, a French Concession and Chinese Shanghai. Each had its own police and its own laws, and even the voltage differed. A thief could escape by crossing the street. The arrangement humiliated China, but its gaps let all sorts through. The Communist Party was founded in the French quarter in 1921. Later, some twenty thousand European Jews found refuge in the city.

      The concessions ended in the 1940s. To find the old French border today, watch for the plane trees.
  food:
    title: How the soup gets in
    body: |
      Nobody injects it. The soup inside a xiaolongbao goes in solid, as a jelly made by simmering pork skin for hours. The cook folds it into the filling and closes the wrapper with a twist of tiny pleats. Then the steam melts it.

      The dumpling is usually traced to Nanxiang, now a suburb of Shanghai, where a shopkeeper named Huang Mingxian is said to have perfected it in the 1870s. Its name simply means little basket bun. It also has a rowdier cousin, shengjian, which is fried until the bottom turns crisp.

      Both can scald a beginner and stain a neighbour. So lift yours by the knot, settle it on a spoon, and nibble a small window. Sip the soup. Add black vinegar and ginger, and only then bite.
  hiddenGems:
    title: Architecture for cattle
    body: |
      One of the most beautiful buildings in Shanghai was designed for cows. It stands beside a creek in Hongkou, behind a concrete screen of circles and squares, and is known by the year it was finished, 1933.

      This was the municipal slaughterhouse. Inside, a round tower sits within a square block, and more than twenty bridges leap between them at every angle. Each oddity had a purpose. The ramps are rough so that hooves would not slip. The bridges vary in width to control the flow of animals. The tight spiral stairs let workers get out of the way, and the columns flare like umbrellas so as to do without beams.

      Later it made medicines, and now it holds studios and a theatre. Couples even come here for their wedding photographs.
  legends:
    title: The dragon under the flyover
    body: |
      Shanghai's elevated highways rest on thousands of plain concrete pillars. Just one, where the Yan'an Road crosses the north-south route, is wrapped in silvery metal and covered with golden dragons. Any taxi driver will tell you why.

      In the 1990s, the story goes, the builders could not drive a single pile into that spot. At last they quietly called a senior monk. He told them that a dragon lay sleeping underneath, prayed until it agreed to move, and named the hour to try again. The piles slid in. Having revealed a secret of heaven, the monk died soon afterwards.

      The engineers have patiently explained that there was no monk, and that the pillar was decorated because it was so bulky. Their version has never caught on.
  language:
    title: The creek that became an accent
    body: |
      A visitor from Beijing who overhears two Shanghai grandmothers will understand next to nothing. Shanghainese belongs to the Wu family, and it is no mere accent of Mandarin. Hello is nong ho. We is ala, a word picked up from migrants from Ningbo.

      The port collected foreign words too. Cement became something like simenting, and a spring lock, sibiling. Along a creek called the Yangjingbang, which divided the British and French districts, traders did business in a makeshift English. Rhyming phrase books taught it by the sounds of Chinese characters.

      The creek was filled in more than a century ago, and now lies beneath Yan'an Road. But its name still flows. Speak any language badly here, Shanghainese included, and you will be told, kindly enough, that you are very yangjingbang.
landmarks:
  the-bund:
    name: The Bund
    teaser: A muddy towpath that dressed up as a European capital.
    story: |
      Put your back to the river and find the clock tower. That is the Custom House, and beside it stands a domed bank from 1923, whose mosaics survived the Mao years under a false covering. Further right, the green pyramid roof marks the Peace Hotel. The name Bund is a word for an embankment, brought from India. Now turn around. Nearly everything across the water has risen since 1990.
  yu-garden:
    name: Yu Garden
    teaser: A son's gift to his parents, with a dragon on the wall.
    story: |
      A Ming official, Pan Yunduan, began this garden in 1559 to please his ageing parents. It is small, so every path twists to make it seem endless. Look for the dragons whose tiled bodies ripple along the tops of the walls. Then find the Exquisite Jade Rock, a boulder so full of holes that incense lit beneath it is said to curl out of every one.
  oriental-pearl:
    name: Oriental Pearl Tower
    teaser: Pearls of all sizes, threaded on a television mast.
    story: |
      Count the spheres, large and small, and you should reach eleven. The tower was completed in 1994, when this bank of the river was mostly wharves, warehouses and building sites. Its shape is often linked to a Tang poem, in which the notes of a lute fall like pearls on a jade plate. It was once the tallest structure in China. Now its neighbours look down on it.
quiz:
  - ask: Which trees mark the former French Concession?
    options: [Willows, Plane trees, Ginkgoes, Palms]
  - ask: How does the soup get into a xiaolongbao?
    options: [By syringe, Through a straw, As a jelly, By soaking]
  - ask: What was the building called 1933 built to be?
    options: [A slaughterhouse, A prison, A ballroom, A car park]
  - ask: According to taxi drivers, who solved the problem of the pillar?
    options: [A diver, A schoolgirl, A boatman, A monk]
  - ask: What was the Yangjingbang originally?
    options: [A newspaper, A teahouse, A street gang, A creek]
say:
  xiaolongbao: shyow-long-bow
  Nanxiang: Nan-shyang
