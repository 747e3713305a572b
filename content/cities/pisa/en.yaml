name: Pisa
tagline: A sea power left ashore, at a slight angle
chapters:
  origins:
    title: The port that lost its sea
    body: |
      In 1998, builders beside a Pisan railway station dug into a ship. Then another. In the end, the remains of about thirty ancient vessels came out of the mud, some with their cargo. The sea is now some ten kilometres away, but this was once a world of lagoons and landing places.

      Medieval Pisa became a great maritime republic. Booty from a raid on Palermo helped pay for its cathedral. A merchant's son, Fibonacci, learned Indian and Arabic numerals in North Africa, and in 1202 wrote the book that helped teach them to Europe.

      The luck ran out in 1284, when Genoa destroyed the fleet at Meloria. Silt slowly closed the harbour, and Florence took the city. The white marble remains, like something left by the tide.
  food:
    title: Supper from a storm
    body: |
      Trust Pisa to get a snack out of its worst defeat. After the battle of Meloria, the story goes, Genoese galleys full of Pisan prisoners ran into a storm. Jars of oil broke, sacks of chickpeas burst, and seawater churned it all into a paste. Left in the sun, the mess turned out to be delicious.

      The result is cecina, a thin golden pancake of chickpea flour, water, oil and salt. Pizzerias bake it in huge round pans until the top crisps and the middle stays creamy. You eat it scalding hot, with black pepper, often tucked inside a soft focaccia.

      Genoa calls it farinata. In nearby Livorno it is simply torta, and asking for cecina there will reveal exactly where you had lunch yesterday.
  hiddenGems:
    title: The whole world on a convent wall
    body: |
      Near the station, hurrying visitors often miss one of Keith Haring's last public works. It exists because a Pisan student, Piergiorgio Castellani, recognised the artist on a New York street and struck up a conversation.

      In June 1989, Haring arrived to paint a wall of the convent of Sant'Antonio. He drew the black outlines freehand, and local helpers filled in colours softened to suit the city's houses. Thirty figures dance there, locked together like a puzzle. Look for the human scissors cutting a snake, and four joined bodies that form the Pisan cross.

      It is called Tuttomondo, the whole world. Haring died of AIDS eight months later, at thirty-one. At the very bottom a yellow figure is running off, in the direction of town.
  legends:
    title: The scratches that cannot be counted
    body: |
      On the north side of the cathedral, facing the cemetery, one piece of marble is marked with a line of little holes. Pisans call them the devil's fingernails.

      The legend says that he watched the church rising and could not bear its beauty. So he climbed the wall to tear it down. An angel hauled him away, and his claws dug into the stone as he went. The block is really a Roman fragment, one of many that the builders reused, some with their inscriptions upside down.

      But the devil had a small revenge. Count the holes, and you should get about a hundred and fifty. Count again, and they say the total will never be the same. Students have been known to try before exams.
  language:
    title: The art of insulting the neighbours
    body: |
      Pisa may be the most insulted city in Italian. Dante called it the shame of the peoples, and wished that two islands would block the Arno and drown everyone. A Tuscan proverb declares that a death in the house is better than a Pisan at the door. Pisans have a reply ready. May God grant your wish.

      They deliver it in their own vernacular, where a hard c between vowels can vanish, so that la casa becomes la 'asa. An l often turns into an r, making il into er. Renato Fucini put this voice into a hundred comic sonnets in 1872, signing with an anagram, Neri Tanfucio.

      The word to take home is gaò, an all-purpose exclamation. With such neighbours, you need one.
landmarks:
  leaning-tower:
    name: Leaning Tower
    teaser: Look closely, because it is curved as well as crooked.
    story: |
      Work began in 1173, and the soft ground soon gave way. Wars stopped the builders for nearly a century, which let the soil settle and probably saved the tower. Follow its outline upwards. Later masons tried to correct the tilt, so the whole thing bends slightly, like a banana. Modern engineers steadied it by gently removing earth from beneath the higher side.
  santa-maria-della-spina:
    name: Santa Maria della Spina
    teaser: A tiny Gothic church, built like a jewel box for one thorn.
    story: |
      All these pinnacles and marble saints crowd onto a church barely larger than a barn. It takes its name from a thorn, believed to come from Christ's crown, that was once kept inside. Look at how it perches on the river wall. It used to stand lower, at the mercy of the Arno, until in 1871 workers began dismantling it to rebuild it higher up.
quiz:
  - ask: Which city destroyed Pisa's fleet at Meloria?
    options: [Venice, Amalfi, Naples, Genoa]
  - ask: Which flour goes into cecina?
    options: [Chestnut, Chickpea, Maize, Rye]
  - ask: Who painted Tuttomondo?
    options: [Andy Warhol, Banksy, Keith Haring, Roy Lichtenstein]
  - ask: In the legend, what made the holes in the cathedral marble?
    options: [Genoese arrows, A saint's tears, The devil's nails, A dragon's teeth]
  - ask: What did Renato Fucini write in the Pisan vernacular?
    options: [Sonnets, Sermons, Operas, Recipes]
say:
  cecina: cheh-cheena
