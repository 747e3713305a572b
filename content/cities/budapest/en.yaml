name: Budapest
tagline: Two cities, one river and hot water underfoot
chapters:
  origins:
    title: A week on the wrong bank
    body: |
      In December 1820, a young cavalry officer was hurrying to Vienna, where his father had died. At the Danube he had to stop. The bridge of boats between Pest and Buda had been taken in for the winter, and the river was full of drifting ice. Count István Széchenyi waited for about a week.

      He vowed to give a year's income for a proper bridge. It took nearly three decades. An Englishman designed it and a Scotsman built it, and both were called Clark. Even nobles would have to pay the toll, a revolutionary idea.

      The Chain Bridge opened in 1849. In 1873 Buda, Pest and Óbuda became one city. Széchenyi, by then dead, had spent his last years in an asylum, and never walked across his finished bridge.
  food:
    title: The cake that could travel
    body: |
      József Dobos kept a fine food shop in Pest, and he had a problem with cake. In the days before refrigerators, whipped cream collapsed and sponge dried out. He wanted something that could survive a train journey.

      His answer appeared at the National Exhibition of 1885, where Franz Joseph and Queen Elisabeth were among the first to taste it. Thin layers of sponge were spread with chocolate buttercream, then a novelty. On top lay a sheet of hard caramel, like a lid. He shipped it across Europe in wooden boxes.

      Rivals tried for years to copy it. In 1906 Dobos simply gave the recipe to the confectioners' guild. Now it is in every coffee house in town, and you must decide for yourself how to attack the caramel.
  hiddenGems:
    title: The father of roses
    body: |
      A steep cobbled lane climbs away from the Buda end of Margaret Bridge. At the top, among rose beds and lavender, stands a small eight-sided tomb with a crescent on its dome.

      It belongs to Gül Baba, a Bektashi dervish who arrived with the army of Suleiman the Magnificent. He died in 1541, just as the Ottomans began their long rule over Buda. Tradition says that the sultan himself helped to carry the coffin. His name means father of roses, and the hill is now called Rózsadomb, Rose Hill.

      After the Ottomans left, the Jesuits made the tomb a chapel, which saved it. Later a villa was built right around it. Today Muslim pilgrims come again, and share the benches with students and the view with everyone.
  legends:
    title: Only once a dog market
    body: |
      When a piece of luck is not going to be repeated, Hungarians say that there was a dog market in Buda only once. The explanation is a folk tale about King Matthias, who liked to wander in disguise.

      A rich farmer played a trick on his poor neighbour. The king, he said, was paying gold for dogs. The poor man spent everything on strays and led them barking to the castle gate. Matthias listened, understood, and bought every one for a fortune.

      When the rich man saw the money, he sold his land and set off with the biggest pack ever seen. The guards would not let him in. The king looked out of the window at the din, and called down the words that became the proverb.
  language:
    title: Mind how you raise your glass
    body: |
      Hungarian has no relatives among its neighbours. Its distant cousins are Finnish and Estonian, and it plays by its own rules. A plain letter S is a hushing sound, so the city is Budapesht. Family names come first. And szia, which sounds like see ya, means hello as well as goodbye.

      The place to practise is a romkocsma, a ruin pub. They appeared around the start of this century in abandoned houses of the old Jewish quarter, furnished with junk. The local slang remembers who lived there. Haver, a pal, and meló, work, both came through Yiddish.

      Sooner or later you must attempt the toast, egészségedre, to your health. Take care with the vowels. Shorten the wrong one, and you are drinking to somebody's entire backside.
landmarks:
  parliament:
    name: Hungarian Parliament
    teaser: The height of the dome is a date in disguise.
    story: |
      The dome rises ninety-six metres, to recall the year 896, when the Magyars are held to have arrived. Notice that the two wings mirror each other, for there were once two chambers. The architect, Imre Steindl, died in 1902, just before it was finished. Under the dome lies the Holy Crown, with its crooked cross. It spent part of the Cold War in Fort Knox.
  fishermans-bastion:
    name: Fisherman's Bastion
    teaser: A fortress that was never meant to stop anybody.
    story: |
      These white ramparts have defended nothing but the view. Frigyes Schulek finished them in 1902 as a frame for the church behind. Count the pointed towers. There are seven, for the chieftains who led the Magyar tribes into this land. The name recalls the fishermen who lived below and, it is said, guarded this stretch of wall. Choose an arch, and fit the Parliament inside it.
  szechenyi-baths:
    name: Széchenyi Baths
    teaser: Behind the yellow palace walls, people play chess up to their chests in water.
    story: |
      An engineer named Vilmos Zsigmondy drilled here for ten years, and struck hot water almost a kilometre down. This palace for bathers followed in 1913. Look among the sculptures for dolphins and sea gods. In the outdoor pool, regulars play chess even when snow is falling. Some of the water goes across the road to the zoo, where the hippopotamuses are said to thrive on it.
quiz:
  - ask: What held Széchenyi up in December 1820?
    options: [A lame horse, Ice on the Danube, A cholera quarantine, A duel]
  - ask: What lies on top of a Dobos cake?
    options: [Hard caramel, Marzipan, Poppy seeds, Sour cherries]
  - ask: What does the name Gül Baba mean?
    options: [Keeper of the baths, Friend of the poor, Father of roses, Old soldier]
  - ask: In the proverb, what was held in Buda only once?
    options: [A goose race, A royal wedding, A frost fair, A dog market]
  - ask: What is a romkocsma?
    options: [A ruin pub, A thermal pool, A rum cake, A night tram]
say:
  Széchenyi: Say-chen-yee
  egészségedre: egg-aysh-shay-ged-reh
  romkocsma: rom-kotch-ma
