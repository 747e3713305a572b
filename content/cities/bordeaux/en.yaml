name: Bordeaux
tagline: A crescent of pale stone, paid for by the barrel
chapters:
  origins:
    title: Three hundred English years
    body: |
      Bordeaux owes its fortune to a second marriage. In 1152 Eleanor of Aquitaine, just parted from the king of France, married Henry Plantagenet. Two years later he was king of England, and her vineyards had a thirsty island all to themselves.

      Every autumn, hundreds of ships came up the Garonne to the bend called the Port of the Moon. They loaded a pale red wine, clairet, which is why the British still say claret. The townspeople did so well that when France finally took them back, in 1453, the king built fortresses to keep an eye on them.

      The splendid quays came with a later boom, in Caribbean sugar, grown by enslaved Africans. Bordeaux sent some five hundred slaving voyages. Among the carved masks on the façades, a few have African faces.
  food:
    title: What to do with the yolks
    body: |
      To make a red wine clear, cellar masters beat egg whites into the barrel, up to half a dozen at a time. Multiply that by all the barrels in Bordeaux, and you have a mountain of yolks.

      The story goes that nuns turned them into cakes for the poor. Historians have found no proof, but the canelé does taste like a walk along the old docks, with its sugar, its vanilla and its rum. The batter is as thin as for pancakes. It rests for a day, and is baked hard in fluted copper moulds lined with beeswax.

      It comes out nearly black, and newcomers assume that it is burnt. Bite, and the shell cracks on a soft custard. Eat it the same day. Unlike the wine, it does not improve.
  hiddenGems:
    title: Too solid to destroy
    body: |
      At the far end of the old docks squats a block of concrete longer than two football pitches. The German navy built it from 1941 to shelter submarines, in eleven pens under a roof up to nine metres thick. Thousands of the labourers were Spanish Republican refugees, forced to work for their enemy's allies. A memorial outside remembers them.

      Allied bombs wrecked the neighbourhood and barely scratched the base. After the war, nobody could think how to demolish it, so it stood there and dripped.

      Then artists noticed the darkness and the echo. Today, in several of the pens, paintings are projected as tall as houses and doubled in the black water, while you walk along the gangways. Klimt was among the first. The place has never looked less like winning a war.
  legends:
    title: The dragon who talked too much
    body: |
      A dragon once moved into a tower of the old ramparts, they say, and threatened to breathe plague over Bordeaux unless it was sent a young woman every Sunday.

      One of them, Nicolette, declined to be eaten straight away. She kept the beast chatting and, this being Bordeaux, kept its glass full. At last it let slip that it feared only one thing, the staff of Saint Martial. She scratched the secret on a roof tile and threw it down to the street.

      The staff was in Limoges, which would lend it only in exchange for hostages. At the sight of it, the dragon plunged into the Garonne. The Bordelais then somehow forgot to give the relic back. The tower is gone, but you can still walk down the Rue de la Vieille Tour.
  language:
    title: The chocolatine line
    body: |
      Walk into a bakery here and ask for a pain au chocolat, and there will be a small silence. In Bordeaux it is a chocolatine. The matter is so serious that in 2018 some deputies raised it in the National Assembly, in vain. Your pastry then goes into a poche, a pocket, which elsewhere would be a bag.

      Behind such words lies Gascon, the old language of the southwest. In the markets it blended with French into a cheeky speech called bordeluche. Montaigne, who was mayor here, said that Gascon should step in wherever French could not reach.

      Young people have kept the tradition going with gavé. It means force-fed, like a duck, and they use it for very. A good chocolatine, naturally, is gavé bonne.
landmarks:
  grand-theatre:
    name: Grand Théâtre
    teaser: Twelve columns, twelve ladies and a much copied staircase.
    story: |
      Count the statues above the columns. There are nine muses, with three goddesses to make up the dozen. Victor Louis finished this theatre in 1780, and its staircase later inspired Charles Garnier's at the Paris Opera. The blue and gold hall has also seen real drama. In 1871, with Paris just emerging from siege, the French parliament met in its seats.
  place-de-la-bourse:
    name: Place de la Bourse
    teaser: A square that gets to admire itself in two centimetres of water.
    story: |
      This square was cut through the medieval walls so that arriving ships would see Bordeaux at its best. A statue of Louis XV stood in the middle until the Revolution melted it. The Three Graces have the spot now. Cross the tram lines to the great granite slab by the river, and wait. It floods, becomes a mirror, and then vanishes in mist.
  aquitaine-museum:
    name: Museum of Aquitaine
    teaser: Students used to rub Montaigne's foot before exams.
    story: |
      Go in and find Michel de Montaigne, lying in full armour with his hands joined and a lion at his feet. It is an odd outfit for a man who loved his library. This building was once the university, and students touched his stone foot for luck. Nearby is the Venus of Laussel, carved some twenty-five thousand years ago, holding up a horn.
quiz:
  - ask: What is the bend of the Garonne at Bordeaux called?
    options: [The Port of the Moon, The Golden Horn, The English Elbow, The Queen's Mirror]
  - ask: What were egg whites used for in the cellars?
    options: [Sealing barrels, Clearing the wine, Gluing labels, Polishing copper]
  - ask: What was the concrete block in the docks built to shelter?
    options: [Wine, Aircraft, Submarines, Paintings]
  - ask: On what did Nicolette write the dragon's secret?
    options: [A roof tile, A handkerchief, A cork, A vine leaf]
  - ask: What do young people in Bordeaux mean by gavé?
    options: [Tired, Expensive, Never, Very]
say:
  canelé: kan-lay
  gavé: gavay
  chocolatine: shokolateen
