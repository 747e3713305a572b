name: Marseille
tagline: Twenty-six centuries of people getting off boats
chapters:
  origins:
    title: She gave the cup to the stranger
    body: |
      Around 600 BC, Greek sailors from Phocaea, in what is now Turkey, rowed into a perfect creek. Ancient writers say that they arrived on the day when the local chief's daughter, Gyptis, was to choose a husband by handing him a cup. She walked past all her suitors and gave it to the Greek captain, Protis. The creek was the wedding present, and it is now the Old Port.

      True or not, it set the pattern. Italians, Corsicans, Armenians, Algerians and Comorians have all stepped ashore here and stayed.

      Paris has always found the result hard to govern. When Louis XIV built two forts at the harbour mouth, people noticed that the cannon could point at the town. Marseille still calls itself the Phocaean city.
  food:
    title: The ugliest fish in the market
    body: |
      Bouillabaisse began with what the fishermen could not sell. Spiny scorpion fish, gurnard and conger eel went into a cauldron on the beach, with fennel and garlic. The name is usually explained as the recipe. When it boils, lower the heat.

      Then it became famous, and tourists were served all kinds of yellow soup. So in 1980 a group of Marseille restaurant owners drew up a charter. It lists the permitted fish, and demands that they be cut up in front of you.

      The meal comes in two acts. First there is the saffron broth, with toast and a fiery sauce called rouille, meaning rust. Then come the fish. The poor man's supper is now the dearest thing on the menu.
  hiddenGems:
    title: Penguins at the end of the path
    body: |
      An hour's walk from a city bus stop, white cliffs drop into green water at the calanque of Morgiou. There are a few fishermen's cabins, some pines, and a secret under the headland.

      In 1985, a diver named Henri Cosquer found an opening thirty-seven metres down. He followed a long flooded tunnel, and surfaced in a cave. On a later visit, his lamp fell on the outline of a human hand. There were dozens, along with horses, seals and great auks, the penguins of the north. They were painted in the Ice Age, when the shore was kilometres away.

      The cave is sealed, and the rising sea is slowly erasing it. There is a replica in town. But out here, you can sit on its roof.
  legends:
    title: The sardine that blocked the port
    body: |
      All France knows that people from Marseille exaggerate. The proof is that they claim a sardine once blocked the entrance to their harbour.

      The city has an answer. In 1780, a ship was bringing French prisoners home from India, under a flag of truce, when the British fired on her by mistake. She limped to Marseille and ran aground in the narrow mouth of the Old Port, and for a while nothing could get in or out. She was named after the minister of the navy, Monsieur de Sartine.

      One consonant slipped, the story goes, and the Sartine became a sardine. So the most famous tall tale in France may be almost entirely true. It is the rest of the country that exaggerated.
  language:
    title: Afraid of nobody
    body: |
      In Marseille, every syllable gets its turn. The silent e of Paris is sung out, and the word for bread ends with a little ring, like a spoon on a glass. That music is left over from Provençal, which the city spoke until a few generations ago.

      So are the words. A child is a minot. Anything sticky pègue. A madman is a fada, which once meant touched by the fairies. Dégun means nobody, and football crowds roar on craint dégun, we fear no one.

      Marcel Pagnol put this voice on the screen. Later, the band Massilia Sound System set Provençal to reggae, and rappers carried the slang north. Teenagers in Paris now borrow words from an accent that their grandparents laughed at.
landmarks:
  notre-dame-de-la-garde:
    name: Notre-Dame de la Garde
    teaser: The Good Mother has ships hanging from her ceiling.
    story: |
      Everyone here calls her the Good Mother, whatever their religion. The golden statue is more than eleven metres tall, with a staircase inside. Go in and look up at the model boats, each given by sailors who came home. The walls are covered with painted thanks for shipwrecks and illnesses survived. Outside, find the bullet scars from August 1944, when Algerian soldiers took the hill.
  chateau-d-if:
    name: Château d'If
    teaser: Its most famous prisoner never existed, and you can visit his cell.
    story: |
      Francis I built this fort to guard the harbour, and it proved better at keeping people in. Protestants and revolutionaries suffered here, and you can still read prisoners' names cut into the courtyard walls. Then Alexandre Dumas locked up Edmond Dantès in The Count of Monte Cristo. So many readers asked to see his cell that one was provided, complete with the hole.
  cite-radieuse:
    name: Cité Radieuse
    teaser: A whole village on stilts, with a running track on the roof.
    story: |
      Le Corbusier finished this concrete liner in 1952, with more than three hundred flats, a shopping street halfway up and a paddling pool on top. The neighbours called it the madman's house. Walk among the great legs and look at the grain of the planks, printed in the concrete. Then find the figure with a raised arm. Every measurement in the building comes from his body.
quiz:
  - ask: How did Gyptis choose her husband?
    options: [By throwing an apple, By setting a riddle, By holding a boat race, By handing him a cup]
  - ask: What does the name of the sauce rouille mean?
    options: [Fire, Gold, Rust, Foam]
  - ask: Which birds are painted in the Cosquer cave?
    options: [Flamingos, Eagles, Great auks, Owls]
  - ask: What was the sardine that blocked the port, in the city's version?
    options: [A whale, A ship, A sandbank, A chain]
  - ask: What does dégun mean?
    options: [Nobody, Child, Sticky, Mad]
say:
  rouille: roo-ee
  dégun: day-gang
  minot: mee-no
