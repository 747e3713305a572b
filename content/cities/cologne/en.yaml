name: Cologne
tagline: Two spires, small beers and no hard feelings
chapters:
  origins:
    title: A favour from Nero's mother
    body: |
      Cologne owes its name to one of the most feared women in Rome. Agrippina was born here, in a frontier town of the Ubii on the Rhine. In the year 50 she persuaded her husband, the emperor Claudius, to make it a colony, with full Roman rights. She is thought to have poisoned him four years later. Of its long official title, only the first word stuck. Colonia.

      The second stroke of luck was stolen goods. In 1164 an archbishop brought home the bones of the Three Kings, seized from Milan, and pilgrims made the city rich. It was soon rich enough to do without archbishops, and beat its own in battle in 1288.

      Bombs flattened the centre in the Second World War. Diggers still keep striking Rome, and the coat of arms still wears three crowns.
  food:
    title: Half a rooster, no chicken
    body: |
      In a Cologne brewhouse, do not wait to order. A man in a blue apron will put a beer in front of you, and replace it whenever it is empty. He is the Köbes, and a certain rudeness is part of the service. Ask for water and he may offer you soap and a towel.

      The beer is Kölsch, pale and light, which may be brewed only in and around the city. It comes in thin glasses of a fifth of a litre, so it never has time to go flat. Each one is a pencil stroke on your beer mat. To make it stop, put the mat on top of the glass.

      If you are hungry, the menu offers a halve Hahn, half a rooster. It is a rye roll with Gouda. The Köbes enjoys this moment.
  hiddenGems:
    title: The room that spells in bones
    body: |
      A short walk behind the main station, the church of St Ursula has a side room called the Golden Chamber. At first you see gilded busts and carved foliage. Then you look higher, and realise what the zigzags and Latin letters on the walls are made of.

      Ursula, says the legend, was a British princess, killed at Cologne by the Huns with eleven companions. At some point, perhaps through a misread abbreviation, the eleven became eleven thousand. And when the city dug new fortifications in 1106, it struck a Roman cemetery, and there they all were. Cologne exported relics for centuries and still had enough left to decorate this room in 1643.

      The busts, with their round, contented faces, hold skulls. Eleven black flames on the city's shield are said to remember the original party.
  legends:
    title: Peas on the stairs
    body: |
      There was a time, they say, when nobody in Cologne had to work. You went to bed, and the Heinzelmännchen came. These little house spirits sawed the carpenter's beams, baked the baker's bread and stuffed the butcher's sausages. They asked only not to be seen.

      One night they were finishing the mayor's coat, and the tailor's wife could bear it no longer. She scattered dried peas on the stairs. The little men slipped and tumbled, she ran in with a lamp, and they vanished for good. Ever since, people have had to do everything themselves.

      August Kopisch put the tale into verse in 1836, and German children still learn it. On a fountain near the cathedral, the tailor's wife stands with her lantern. Other cities blame the economy.
  language:
    title: The only language you can drink
    body: |
      Kölsch is the name of both the beer and the dialect, so locals boast that theirs is the only language you can drink. It is soft and singsong. A g at the start of a word melts into a y, and the city calls itself Kölle.

      Elsewhere, city dialects have withered. This one has Carnival, which demands new songs every year, and bands like the Bläck Fööss, the bare feet, to write them. It even has a constitution of sorts, a list of sayings known as the Cologne Basic Law. Et kütt wie et kütt, what comes will come. Et hätt noch immer jot jejange, it has always worked out so far.

      The best is Jede Jeck es anders. Every fool is different. It is how Cologne says live and let live.
landmarks:
  cathedral:
    name: Cologne Cathedral
    teaser: For four hundred years, its skyline was a crane.
    story: |
      The front looks all of a piece, but it took from 1248 to 1880. Work stalled for centuries, with a wooden crane left standing on the south tower, and resumed after the medieval drawing of the facade was rediscovered. Inside, find the golden shrine of the Three Kings behind the altar. Then look in the south transept for Gerhard Richter's window, some eleven thousand squares of pure colour.
  hohenzollern-bridge:
    name: Hohenzollern Bridge
    teaser: Over a thousand trains a day, and tonnes of promises.
    story: |
      Stand on the footpath and sight along the tracks. They aim straight at the cathedral, as a Prussian king intended. Four of his dynasty guard the ends on horseback. The bridge opened in 1911, was blown up by retreating German troops in 1945, and was rebuilt for trains and walkers. The fence has vanished under lovers' padlocks. The keys are at the bottom of the Rhine.
  farina-house:
    name: Farina House
    teaser: A homesick Italian made the city smell of bergamot.
    story: |
      Look for the red tulip, the mark of a firm founded in 1709. Johann Maria Farina came from Piedmont, and wrote that his scent reminded him of an Italian spring morning after rain. He named it after his new home, eau de Cologne. So many rivals borrowed his surname that the family added its address, opposite Jülich Square. The city at that time, visitors agreed, smelled dreadful.
quiz:
  - ask: Who had Cologne raised to a Roman colony?
    options: [Livia, Helena, Agrippina, Cleopatra]
  - ask: What is a halve Hahn?
    options: [A rye roll with cheese, A roast chicken, A small beer, A blood sausage]
  - ask: What decorates the upper walls of the Golden Chamber?
    options: [Seashells, Coins, Mirrors, Bones]
  - ask: What did the tailor's wife scatter on the stairs?
    options: [Flour, Peas, Pins, Salt]
  - ask: What does Jede Jeck es anders mean?
    options: [Every fool is different, Every day is a holiday, Every glass is the last, Every road leads home]
say:
  Kölsch: Kurlsh
  Jede Jeck: Yayda Yeck
  jot jejange: yoht yuh-yanga
