name: Nice
tagline: Blue chairs, grey pebbles and borrowed winters
chapters:
  origins:
    title: The frost that built a promenade
    body: |
      Greeks from Marseille founded Nice around 350 BC and named it Nikaia, for victory. For most of its history it faced away from France. From 1388 it belonged to the House of Savoy, and lived on olive oil and oranges.

      Then British invalids discovered its winters. They came to cough in the sunshine, and complained that there was nowhere to walk. In the winter of 1821, a frost ruined the orange crop and filled the streets with people out of work. An English clergyman, Lewis Way, took up a collection and paid them to build a path along the shore. It was two metres wide, and the locals called it the Englishmen's road.

      Nice became French only in 1860. By then the path was on its way to being the Promenade des Anglais.
  food:
    title: No potatoes, please
    body: |
      To upset someone from Nice, describe the lovely salade niçoise you had with potatoes and green beans. Jacques Médecin, mayor for almost a quarter of a century, wrote a cookbook begging the world never to add a boiled vegetable. He later fled to Uruguay and was jailed for corruption, but on salad he is still considered sound.

      The real thing is a raw garden. It has tomatoes, spring onions, tiny broad beans or artichokes, little black olives, egg, and anchovies or tuna. Put it in a round loaf soaked with oil and you have pan bagnat, bathed bread.

      For something hot, queue for socca, a chickpea pancake as wide as a cartwheel, scorched in a wood oven. It needs only pepper. Nobody abroad has yet thought of a way to improve it.
  hiddenGems:
    title: The first to want a sea view
    body: |
      In 1966, builders were digging the foundations for a block of flats above the port when they cut into an ancient beach. The prehistorian Henry de Lumley was given a few months to search it. What he found was a campsite some four hundred thousand years old.

      The sea stood much higher then, and this slope of Mont Boron was a cove with a spring. Hunters came to it, chipped tools out of beach pebbles, and dined on deer and young elephant. They also left hearths, among the oldest signs of tamed fire in Europe.

      The flats were built anyway, so the Terra Amata museum occupies the ground floor, on the very spot. Ask to see the cast of a footprint. Somebody slipped a little here, on the way back from the beach.
  legends:
    title: The washerwoman on the wall
    body: |
      In August 1543, Nice was besieged by an unlikely pair of allies, the king of France and the Ottoman admiral Barbarossa. Their guns opened a breach, and a standard-bearer climbed through to plant his flag.

      There, says the legend, he met Catherine Ségurane. She was a washerwoman, and had brought the wooden bat with which she beat the laundry. She felled him, tore up his flag and rallied the defenders. In the version that children like best, she then turned round, lifted her skirts and showed the enemy what she thought of them.

      No eyewitness mentions her, and the lower town did fall, though the castle held. Nice is untroubled by that. She has a street, a monument and a yearly ceremony. A cannonball from the siege is still fixed to a wall in the old town.
  language:
    title: Read the second sign
    body: |
      In the old town, each street has two signs, and the second is not Italian. It is Nissart, a variety of Occitan, the tongue of the troubadours. A street is a carriera, and the city is Nissa. Giuseppe Garibaldi, born by the port, grew up hearing it, and never forgave the deal that made him a foreigner in his own birthplace.

      Schools did their best to stamp it out. Yet before every home match, the football crowd stands to sing Nissa la Bella, written by the poet Menica Rondelly, and then roars Issa Nissa, heave, Nice.

      The language is also alive on menus, where it shows its earthy side. The delicious little gnocchi made green with chard are named after their shape. They are merda de can, and a can is a dog.
landmarks:
  russian-cathedral:
    name: Saint Nicholas Cathedral
    teaser: A piece of old Moscow among the palm trees.
    story: |
      Russian nobles wintered in Nice, and in 1865 the heir to the throne died in a villa here, aged twenty-one. A small chapel behind the church marks the place. His nephew, the last tsar, helped pay for this cathedral, which opened in 1912. Look at the onion domes and their glazed tiles. Five years later, many of the congregation were here for good, as refugees.
  cimiez-monastery:
    name: Cimiez Monastery
    teaser: Roses, friars, and the last address of Henri Matisse.
    story: |
      Franciscans have lived on this hill since the sixteenth century. Behind the frilly front, their church keeps paintings by Louis Bréa, the great master of medieval Nice. Walk through the rose garden, once the friars' vegetable plot, for the view down to the sea. Then follow the signs in the cemetery to a plain block of stone. Matisse lies there, having come to Nice for the light.
  fine-arts-museum:
    name: Museum of Fine Arts
    teaser: A princess began it, and ran out of patience.
    story: |
      A Ukrainian princess, Elisabeth Kotchoubey, started this ochre villa in 1878 and sold it unfinished to an American. Climb the great staircase and imagine arriving for a winter ball. The museum is named after Jules Chéret, whose whirling dancers made the poster into an art, and who died in Nice. Look also for Raoul Dufy, who painted the bay in a blue that you may think exaggerated until you go outside.
quiz:
  - ask: What put people out of work and led to the building of the Promenade?
    options: [A flood, A blockade, A frost, An earthquake]
  - ask: What is socca made from?
    options: [Chickpeas, Chestnuts, Maize, Potatoes]
  - ask: What stands above the Terra Amata museum?
    options: [A lighthouse, A block of flats, A casino, A railway station]
  - ask: What was Catherine Ségurane's weapon?
    options: [A frying pan, An oar, A pitchfork, A laundry bat]
  - ask: Nissart is a variety of which language?
    options: [Catalan, Occitan, Corsican, Greek]
say:
  Nice: Neece
  bagnat: ban-yah
