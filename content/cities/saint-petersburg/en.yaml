name: Saint Petersburg
tagline: Palaces on a swamp, under a sun that will not set
chapters:
  origins:
    title: Bring your own stones
    body: |
      In May 1703, Peter the Great began a fortress on Hare Island, in the marshes of the Neva. The land flooded, the winter lasted half the year, and on paper it still belonged to Sweden. Nine years later, he made it his capital.

      Peasants and prisoners were marched in by the tens of thousands, and nobody knows how many died. There was no stone, so Peter banned building with it everywhere else in Russia, and every cart and ship that arrived had to bring some. Nobles were ordered to move here, and told what their houses should look like.

      Later, nothing was allowed to rise above the Winter Palace except churches and spires. That is why the city is mostly sky. Dostoevsky called it the most premeditated in the world.
  food:
    title: Spring smells of cucumber
    body: |
      Towards the end of April, the streets begin to smell of fresh cucumber, and nobody is selling any. The scent comes from a small silver fish. The koryushka, or smelt, has arrived from the Gulf of Finland to spawn in the Neva.

      It is sold from crates on corners, and there is one recipe. Roll it in flour, fry it, and eat a heap with your fingers. Visitors from Moscow often fail to see the point.

      The point is partly memory. Peter's builders lived on it. And in the spring of 1942, after the worst winter of the German siege, when the bread ration had fallen to a hundred and twenty-five grams, the smelt came up the river as usual. People have never stopped being grateful.
  hiddenGems:
    title: The man who took the cacti home
    body: |
      On Apothecary Island, where Peter had medicinal herbs grown, stands a chain of tall, old glasshouses. Inside, while snow falls on the roof, you can walk for about a kilometre through the tropics.

      In November 1941, a bomb shattered the glass, and the great palms froze overnight. A gardener named Nikolai Kurnakov carried what cacti he could back to his own flat. He was starving, like everyone else, but he kept a stove going for them all through the siege. Look for the plants marked with a ribbon, like veterans.

      One of the garden's cacti, the Queen of the Night, opens each flower for a single night in early summer. The staff keep the doors open late, and people queue to see it.
  legends:
    title: Leave me where I am
    body: |
      Peter the Great rears on his bronze horse beside the Neva, on a boulder that was dragged here from the forest over metal balls. In 1812, with Napoleon in Russia, Tsar Alexander gave orders to ship the statue to safety.

      Then, the story goes, a certain Major Baturin had a dream. He saw the horseman ride down from the rock and clatter through the streets to the tsar's palace. There Peter told the young man that as long as he stayed in his place, his city had nothing to fear. The order was cancelled.

      Pushkin later sent the same rider galloping through a great poem. And during the siege, the statue was packed in sandbags, but never moved. No enemy army has ever taken the city.
  language:
    title: Mind the kerb
    body: |
      This city has been Petersburg, Petrograd and Leningrad, and in 1991 it voted to be Petersburg again. Its people took little notice. They have always called it Piter.

      They are known for speaking a careful, bookish Russian, and for a short list of words that Moscow finds hilarious. A kerb is a porebrik here, and a bordyur there. White bread is bulka, since only the dark kind deserves to be called bread. Even the kebab is different, shaverma against shaurma.

      The best of them is for the entrance to a block of flats. In Moscow, that is just a podyezd, a place to drive up to. Here it is a paradnaya, a ceremonial entrance, even when the bulb has gone and it smells of cats.
landmarks:
  winter-palace:
    name: Winter Palace
    teaser: More than a thousand rooms, and cats on the staff.
    story: |
      Rastrelli built this palace for Empress Elizabeth, who died just before she could move in. Catherine the Great added a private retreat for her pictures, and called it her Hermitage. The green paint is recent, and in 1917 the walls were dark red. Look at the basement windows for the museum's cats. Elizabeth ordered mousers from Kazan, and dozens still hold the post.
  spilled-blood:
    name: Church of the Saviour on Spilled Blood
    teaser: It juts into the canal, because it had to cover one exact spot.
    story: |
      Alexander II, who had freed the serfs, was fatally wounded here by a revolutionary's bomb in 1881. His son wanted the very cobblestones enclosed, so the church pushes out into the canal. He also wanted it to look like old Moscow, hence the onion domes. Inside, what seems to be paint is all mosaic. In Soviet times it stored vegetables, and was nicknamed the Saviour on Potatoes.
quiz:
  - ask: What did every cart entering the new city have to bring?
    options: [Firewood, Stones, Salt, Nails]
  - ask: What does fresh smelt smell of?
    options: [Lemon, Pine, Cucumber, Smoke]
  - ask: What did Nikolai Kurnakov keep alive during the siege?
    options: [Bees, Orchids, Cacti, Goldfish]
  - ask: What does the legend say keeps the city safe?
    options: [A buried icon, The palace cats, A golden key, Peter's statue staying in place]
  - ask: What is a porebrik?
    options: [A kerb, A loaf, A doorway, A kebab]
say:
  Piter: Pee-ter
  koryushka: kor-yoosh-ka
