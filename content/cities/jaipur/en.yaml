name: Jaipur
tagline: An astronomer's city, painted pink
chapters:
  origins:
    title: Nine squares and a coat of paint
    body: |
      Jai Singh II was a ruler who checked astronomical tables for pleasure. His old capital, Amber, was cramped in the hills and short of water, so in 1727 he came down to the plain and began a new one, with a ruler in the other sense.

      His planner was a Bengali scholar, Vidyadhar Bhattacharya. Following ancient Hindu manuals, they divided the site into nine squares, with two for the palace. A hill got in the way of one square, so they moved it to the opposite corner. The bazaars were made wide and straight, with matching shopfronts, and jewellers and bankers were invited to fill them.

      The famous colour came later. The streets were washed in terracotta pink for the visit of the Prince of Wales in 1876. He stayed a few days. The paint is now compulsory.
  food:
    title: A honeycomb for the monsoon
    body: |
      When the first clouds gather over Jaipur, the sweet makers of Johari Bazaar start stacking up what look like golden wheels full of holes.

      This is ghevar. The batter is just flour, ghee and ice-cold water, thin as milk. The cook pours it from a height, a little at a time, into a deep ring of smoking ghee. Each splash erupts in froth and sets, until a honeycomb has built itself around a hole in the middle. Then it is drenched in syrup, and perhaps spread with thickened milk and pistachios.

      It belongs to two festivals of the goddess Parvati, Gangaur in spring and Teej in the rains. For Teej, parents send it to their married daughters. It is fragile, sticky and hard to carry, which is how you know that someone took trouble.
  hiddenGems:
    title: The sound of a pattern
    body: |
      Below Amber Fort, while the crowds climb the ramp, take the cobbled lanes to the back of the old town. In a restored mansion, you may hear a soft, regular thump.

      This is the Anokhi Museum of Hand Printing, and the thump is a printer's fist. He dips a carved wooden block in dye, sets it on the cotton by eye, and strikes it once. Every colour needs its own block, and a single bedspread can take hundreds of impressions. Two villages near Jaipur made the craft famous, Sanganer with fine flowers on white, and Bagru with earthy reds and indigo, using mud to keep the dye out.

      A carver often works nearby, tapping petals into teak. Afterwards you will look at cloth differently. The tiny mismatch where two blocks meet is the signature.
  legends:
    title: The treasure of Jaigarh
    body: |
      Raja Man Singh of Amber led the emperor Akbar's armies as far as Afghanistan, and it is said that he did not declare everything he brought back. The hoard, according to legend, lies under the water tanks of Jaigarh Fort.

      It was guarded by men of the Meena tribe, who had ruled these hills before the Rajputs. Once in his life each maharaja was led there blindfolded, and allowed to choose a single object.

      The tale was good enough to convince a government. In 1976, during Indira Gandhi's Emergency, officials and soldiers searched the fort for months. Pakistan is even reported to have asked for a share. The official result was that no treasure was found. But people in Jaipur will tell you that the Delhi road was closed for a day, and ask what was in the lorries.
  language:
    title: A man and a quarter
    body: |
      Hindi has a single word for one and a quarter, sawa, and in Jaipur it is royal. The story goes that the young Jai Singh so impressed the emperor Aurangzeb with a quick answer that he was declared a quarter better than other men. He became Sawai Jai Singh, and his heirs kept the title. Above their palace they fly a flag, and above that a second one, a quarter of the size.

      Ordinary speech here likes a little extra too. The local tongue is Dhundhari, named for the old region of Dhundhar, and you can spot it by chhai where Hindi says hai, for is. Respect is shown by adding sa to almost anything, so that an elder brother is bhai sa.

      For a grand hello, say khamma ghani. The reply simply turns it round, ghani khamma.
landmarks:
  hawa-mahal:
    name: Hawa Mahal
    teaser: Five storeys of windows, and hardly any palace behind them.
    story: |
      This is really the back of the building, and its top floors are only one room deep. It was raised in 1799 so that the women of the court could watch processions without being seen. The usual count of its little windows is nine hundred and fifty-three. Their stone lattices draw in the breeze, hence the name, Palace of the Winds. The outline is said to imitate Krishna's crown.
  jantar-mantar:
    name: Jantar Mantar
    teaser: Here you can watch a shadow move.
    story: |
      These staircases to nowhere are scientific instruments. Jai Singh distrusted small brass ones, so he built his in masonry. Go to the largest, a sundial twenty-seven metres high, whose ramp points at the pole of the sky. Find the edge of its shadow on the curved marble scale and keep still. It travels a few fingers' width every minute, and tells Jaipur's own time, not India's.
quiz:
  - ask: Into how many squares was Jaipur's plan divided?
    options: [Four, Six, Twelve, Nine]
  - ask: To whom do parents send ghevar for Teej?
    options: [Married daughters, Teachers, Soldiers, Landlords]
  - ask: What do the printers of Bagru use to keep dye out?
    options: [Rice paper, Mud, Honey, String]
  - ask: In the legend, how much treasure could each maharaja take?
    options: [A tenth, His own weight, A single object, One camel load]
  - ask: What does the title Sawai mean?
    options: [One and a quarter, Son of the sun, Lord of the stars, Never defeated]
say:
  ghevar: gay-var
  Amber: Ah-mair
