name: Lucerne
tagline: Wooden bridges where the lake becomes a river
chapters:
  origins:
    title: Three ways to live off foreigners
    body: |
      Lucerne was a monastery and some fishermen until, around 1220, a path was opened over the Gotthard Pass. Goods bound for Italy now had to take a boat here, and the town grew fat on tolls. In 1332 it allied itself with the mountain farmers across the lake, the first town in what became Switzerland.

      Its next business was soldiers. Leading families got rich by hiring out young men to foreign kings. In 1792, hundreds of Swiss Guards died defending the Tuileries in Paris. An officer who had been home on leave had a dying lion carved in a cliff here, in their memory.

      Travellers came to weep over it, and stayed for the view. Queen Victoria spent a month in 1868. Lucerne built grand hotels, and had found its third trade.
  food:
    title: A pie with a dome
    body: |
      Most Swiss dishes began in a herdsman's hut. Lucerne's began in the dining rooms of men who had served in France, and it shows. The Chügelipastete is a dome of puff pastry, decorated with stars and ribbons of dough, and it is carried in like a crown.

      The baker builds it over a ball of crumpled paper, which is drawn out after baking. In goes a ragout of veal, mushrooms and the Chügeli themselves, little balls of sausage meat. Then come raisins soaked in spirits, a touch that surprises everybody the first time.

      The grandest version is named after Fritschi, the old masked man who leads the carnival, and is eaten by the Saffron Guild. It takes hours to build. You are then expected to demolish it with a spoon.
  hiddenGems:
    title: Step into the snow of 1871
    body: |
      Near the famous lion, a round building hides inside a glass box. Climb the stairs, and you are standing on a winter hillside in the Jura, with an army shuffling past on every side.

      This is the Bourbaki Panorama, a painting one hundred and twelve metres around. In February 1871, some eighty-seven thousand beaten French soldiers crossed into Switzerland, laid down their weapons and were taken in. The artist, Edouard Castres, had been there as a Red Cross volunteer. Other panoramas showed victories. He painted villagers handing out bread.

      Later the building became a garage, with a turntable for cars, and strips were cut off the sky. It has since been lovingly restored. Try to find the line where the real railway wagon ends and the paint begins.
  legends:
    title: Do not wake the governor
    body: |
      The jagged mountain above Lucerne is called Pilatus, and medieval people knew why. The body of Pontius Pilate, they said, had caused storms wherever it was buried. At last it was sunk in a small dark lake near the summit. Once a year, on Good Friday, he rose in his judge's robes. If anyone threw a stone into the water, he sent a flood down on the town.

      The council took no chances, and forbade people to go up. Six clergymen were punished for trying in 1387.

      Then, in 1585, the town's priest climbed to the lake with witnesses. He shouted insults. He threw stones. Someone waded in. The weather stayed fine. To be on the safe side, the lake was drained a few years later.
  language:
    title: Mangy, and proud of it
    body: |
      In its own dialect the city is Lozärn, and one word gives its people away anywhere in Switzerland. Rüüdig once meant mangy, like a sick dog. Here it means extremely. A sunset can be rüüdig schön, mangily beautiful.

      You will hear it most at carnival, the rüüdige Fasnacht. That begins on Schmutzige Donschtig, which sounds like Dirty Thursday, although Schmutz in the old speech is simply cooking fat. At five in the morning comes the Urknall, the big bang, an explosion over the lake. Shredded telephone books rain down on the crowd.

      Then the Guuggenmusigen strike up. A Guugge is a paper cone, and by extension any battered trumpet. These masked bands play slightly off key, on purpose, until Ash Wednesday. Ask someone how it was, and you know what they will say.
landmarks:
  chapel-bridge:
    name: Chapel Bridge
    teaser: Walk with your head up, and notice where the pictures stop.
    story: |
      This fourteenth-century bridge was part of the town's defences, which is why its wall is higher on the lake side. The stone tower has been a prison and a treasury. Triangular paintings of local history hang under the roof. One August night in 1993, fire destroyed most of the bridge and most of them. It reopened in eight months. Some charred panels were put back, as a reminder.
  spreuer-bridge:
    name: Spreuer Bridge
    teaser: Somebody is hiding in every picture, and he is very thin.
    story: |
      The name means chaff, because only from this lowest bridge could the millers tip theirs into the river. Look up among the rafters. In the seventeenth century, Kaspar Meglinger and his workshop painted a Dance of Death here, and a skeleton comes for the bishop, the bride and the merchant alike. Halfway over is a tiny red chapel. Just upstream, wooden needles still regulate the lake by hand.
quiz:
  - ask: What does Lucerne's dying lion commemorate?
    options: [Swiss Guards killed in Paris, Victims of an avalanche, A medieval duke, The builders of the Gotthard path]
  - ask: Which surprising ingredient goes into a Chügelipastete?
    options: [Chocolate, Raisins, Anchovies, Rhubarb]
  - ask: What did the Bourbaki Panorama building later become?
    options: [A church, A swimming pool, A garage, A cheese store]
  - ask: What was supposed to happen if you threw a stone in Pilate's lake?
    options: [A dragon woke, You turned to stone, A flood struck the town, The cows went dry]
  - ask: What did rüüdig originally mean?
    options: [Royal, Salty, Frozen, Mangy]
say:
  Chügelipastete: Khoo-gelly-pash-tay-teh
  rüüdig: roo-dig
