name: Gyeongju
tagline: Where the hills in town are kings
chapters:
  origins:
    title: The children with the blue beads
    body: |
      In 1921 a policeman in Gyeongju noticed some children playing with blue glass beads. They came from a tavern's back yard, where the owner was digging into a mound to extend his premises. A little further in lay a crown of solid gold.

      Those smooth green hills between the houses are the tombs of Silla. By tradition the kingdom began in 57 BC, and it kept this one capital for almost a thousand years. In the seventh century it conquered its rivals and united most of Korea. Three of its rulers were queens. Glass from the Roman world has turned up in its graves.

      The last king gave up in 935, and the city shrank to a market town. Most of the mounds have never been opened. The council just mows them.
  food:
    title: Eighty years of the same bun
    body: |
      You can tell who has been to Gyeongju by the box on their knees in the train. Inside, in neat rows, are small brown buns, each stamped with a comb-like flower.

      Choi Yeong-hwa began baking them in 1939, in the Hwangnam neighbourhood, among the royal tombs. Customers simply called them Hwangnam bread, and the name stuck. The word bread is generous. About seven tenths of each one is smooth red bean paste, and the dough round it is so thin that the filling shows through. They are still closed by hand, by bakers who can judge the weight without looking.

      His family kept the name, so the dozens of other shops sell theirs as Gyeongju bread. Eat one warm. It is a low round mound with treasure inside, like everything else here.
  hiddenGems:
    title: Five centimetres from the rock
    body: |
      Just south of town is a pine-covered ridge called Namsan, and for centuries the people of Silla treated it as one enormous temple. There are Buddhas on its cliffs and Buddhas on its boulders, over a hundred in all, and many have the faces of comfortable farmers. One pagoda uses the whole mountain as its base.

      It is still producing surprises. In 2007, researchers in the Yeoram valley looked under a fallen slab weighing some eighty tonnes, and saw a nose. A carved Buddha had toppled on his face, perhaps in an earthquake, centuries before. He had stopped five centimetres short of the bedrock, without a scratch.

      Engineers are still working out how to stand him up. Until they do, you must climb the trail, kneel down and look sideways.
  legends:
    title: The king's hatter
    body: |
      When King Gyeongmun came to the throne of Silla, says a thirteenth-century chronicle, his ears began to grow until they were as long as a donkey's. Not even the queen knew. The only person who did was the man who made his hats.

      The hatter kept the secret all his life, and it nearly killed him. At last, feeling death near, he walked into the bamboo grove of Dorimsa temple, checked that he was alone, and shouted it out. From then on, whenever the wind blew, the bamboo announced that the king had donkey's ears.

      The Greeks told much the same of Midas. But in Korea the tale is still at work. Students and office staff have anonymous web pages where they say what they really think. These are known as bamboo groves.
  language:
    title: The rules of the royal drinking game
    body: |
      When archaeologists drained the palace pond in 1975, they found an oak die with fourteen sides. On each was a forfeit. Drink three cups at once. Dance without music. Let everyone flick your nose. It is written in Chinese characters, and is the closest we get to overhearing a Silla party.

      Poets here also bent those characters to spell out Korean sounds, in songs called hyangga. Only twenty-five survive. Many scholars think that modern Korean descends from the speech of this capital, whose old name, Seorabeol, may be the source of the word Seoul.

      So it is unfair that Seoul now finds the local accent rustic. It has kept a musical pitch that the standard language lost, so that mal can be a horse or a word, depending on the tune.
landmarks:
  wolji-pond:
    name: Donggung Palace and Wolji Pond
    teaser: A small pond, designed so that you can never see all of it.
    story: |
      Walk round the edge and try to find a spot from which the whole shore is visible. There isn't one. It was dug in 674, with bays and islands arranged to suggest an endless sea. The crown prince gave banquets here, and his guests dropped thousands of things in the water, now in the museum. Come at dusk, when the pavilions hang upside down in it.
  bulguksa:
    name: Bulguksa Temple
    teaser: The staircases are called bridges, and they lead out of this world.
    story: |
      Look at the terrace wall, where cut stones have been shaped to fit round natural boulders. The wooden halls were burned and rebuilt, but this masonry has stood since the eighth century. In the courtyard above are two pagodas, one plain and one ornate. The fancy one is on the ten won coin. The plain one was hiding one of the oldest printed texts on earth.
quiz:
  - ask: What were the children playing with in 1921?
    options: [Gold coins, Jade dice, Clay horses, Glass beads]
  - ask: What fills Hwangnam bread?
    options: [Chestnut cream, Red bean paste, Sesame and honey, Dried persimmon]
  - ask: How was the Buddha of the Yeoram valley found?
    options: [Inside a tree, Under water, Lying face down, In two halves]
  - ask: Who knew about King Gyeongmun's ears?
    options: [His hatter, His queen, His barber, His doctor]
  - ask: How many sides has the die from the palace pond?
    options: [Six, Eight, Twelve, Fourteen]
say:
  Gyeongju: Kyung-joo
  Silla: Shilla
  Choi: Chweh
