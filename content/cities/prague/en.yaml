name: Prague
tagline: A hundred spires and a well-poured beer
chapters:
  origins:
    title: The king who came home to a ruin
    body: |
      In 1333 a prince of seventeen returned to Prague after ten years abroad. He had forgotten his Czech, and the castle, founded in the ninth century, was in such a state that he had to lodge in town.

      He became Emperor Charles IV, and he rebuilt the place as if settling a score. He began the cathedral, founded the first university in Central Europe, and in 1357 laid the first stone of the bridge that bears his name. Beside the cramped Old Town he marked out a New Town, with streets so wide that they take trams today.

      Most medieval plans were outgrown in a generation. His lasted five hundred years. When Czechs filled Wenceslas Square in 1989 to end communist rule, they were standing in his horse market.
  food:
    title: A glass of foam, please
    body: |
      In a Prague pub, a beer with three fingers of foam is no swindle. The tapster has trained to pour it that way, using a tap that turns sideways and makes the froth wet and creamy.

      The standard pour is a hladinka. A šnyt is a smaller beer with extra foam, for people who claim to be leaving. And a mlíko, meaning milk, is almost all foam, sweet and white, to be downed in one go. Alongside comes a pickled sausage called utopenec, the drowned man. The waiter keeps count with pen strokes on a slip of paper.

      Rank counts for little at these tables. In 1994 President Havel took Bill Clinton to the Golden Tiger, where the writer Bohumil Hrabal was a regular. Three famous men, and one shared table.
  hiddenGems:
    title: A lamp post by way of Picasso
    body: |
      In a corner of Jungmann Square, beside a Gothic gateway, stands a street lamp that looks as though it has been folded out of paper. Shoppers walk past it all day. It is often called the only Cubist lamp post in the world.

      In Paris, Cubism was a matter for painters. In Prague, just before the First World War, young architects decided you could live in it. They cut house fronts into facets like crystals, and went on to design Cubist chairs, vases and coffee sets. Emil Králíček drew this lamp around 1913, as a stack of angular blocks with a little seat at the base.

      Ten minutes away, the House of the Black Madonna has a Cubist café upstairs. Even its cream pastry, normally a ring, comes out square.
  legends:
    title: Something in the attic
    body: |
      On the back wall of the Old-New Synagogue, iron rungs climb to a small door under the roof. They stop well short of the ground. According to legend, there is a reason for that.

      Rabbi Loew was a real scholar, who lived here in the days of Emperor Rudolf II. The story says he shaped a giant from Vltava clay to protect the Jewish quarter, and woke it by placing the name of God in its mouth. Every Friday he took the name out, so that the Golem could rest. One Friday he forgot. It went on a rampage, and he had to leave the service to stop it.

      The clay was carried to the attic. The reporter Egon Erwin Kisch later climbed up to look, and found no Golem. Prague has politely ignored him.
  language:
    title: Who needs vowels?
    body: |
      Sooner or later, someone in Prague will ask you to say strč prst skrz krk. It means stick a finger through your throat, and there is not a vowel in it. In Czech, an r can carry a whole syllable by itself.

      Harder still is the r with a little hook on top, a trill and a buzz made at once. You meet it in the name Dvořák, and local children often need a speech therapist to master it. The hooks themselves come from a medieval treatise on spelling, usually credited to the Prague preacher Jan Hus.

      One Czech word, though, you already know. The writer Karel Čapek needed a name for the artificial workers in his play of 1920. His brother Josef, busy painting, suggested one from robota, forced labour. Robot.
landmarks:
  astronomical-clock:
    name: Astronomical Clock
    teaser: Death has the job of ringing the hour.
    story: |
      Find the skeleton to the right of the upper dial. On the hour he pulls his cord, and the apostles file past the windows above. The clock has been here since 1410, and it still puts the Earth at the centre of things. Follow the little golden sun. Over the blue it is day in Prague, over the orange it is twilight, and over the black, night.
  st-vitus:
    name: St Vitus Cathedral
    teaser: Look for the men in suits on a Gothic facade.
    story: |
      Study the west front, below the rose window, and you will find carved men in modern suits. They are the builders who finished the job. The cathedral was begun in 1344 and completed only in 1929. Inside on the left glows a window by Alfons Mucha. And behind a door in the chapel of Saint Wenceslas lie the crown jewels, guarded by seven locks with seven different keyholders.
  dancing-house:
    name: Dancing House
    teaser: Two towers, caught in the middle of a dance.
    story: |
      The glass tower is the woman, nipped in at the waist, her skirt swinging. The solid one is her partner, with a tangle of metal for hair. Vlado Milunić and Frank Gehry completed the pair in 1996, and they were nicknamed Fred and Ginger. The plot had been empty for decades after an American air raid in 1945. Václav Havel, who lived next door, backed the idea.
quiz:
  - ask: What was Wenceslas Square in the time of Charles IV?
    options: [A horse market, A moat, A vineyard, A cemetery]
  - ask: What do you get if you order a mlíko in a Prague pub?
    options: [A dark beer, A pickled sausage, A plum brandy, A glass of foam]
  - ask: Which Cubist object stands on Jungmann Square?
    options: [A fountain, A lamp post, A clock, A letter box]
  - ask: Where is the Golem said to lie?
    options: [Under Charles Bridge, In the castle moat, In a synagogue attic, In a brewery cellar]
  - ask: Which word did the Čapek brothers give the world?
    options: [Pistol, Dollar, Robot, Polka]
say:
  šnyt: shnit
  Čapek: Chapek
  Králíček: Kraleechek
