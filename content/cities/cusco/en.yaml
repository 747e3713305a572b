name: Cusco
tagline: Spanish balconies on Inca shoulders
chapters:
  origins:
    title: The walls that stayed standing
    body: |
      The Incas called their empire Tawantinsuyu, the four parts together, and the four roads met in Cusco. In the fifteenth century, the ruler Pachacuti rebuilt the town to match its importance. His masons had no iron and needed no mortar. They pounded each block with harder stones until it fitted its neighbours exactly.

      Spanish soldiers arrived in 1533. They melted the gold, pulled down the upper storeys, and set their own mansions and churches on what was left.

      The ground has since given its opinion twice. In 1650 and again in 1950, earthquakes brought colonial towers and arches crashing down. The Inca walls, which lean gently inwards, mostly shivered and settled back. On Hatun Rumiyoc street, one stone has twelve corners, and every one still fits.
  food:
    title: The whole empire on a cold plate
    body: |
      At Corpus Christi, fifteen saints and virgins are carried around the main square of Cusco, on litters so heavy that the bearers stagger. The Incas once paraded the mummies of their kings here. Then as now, it was hungry work.

      The dish of the day is chiriuchu, which means cold chilli, or cold spicy food, in Quechua. Stallholders pile it up in Plaza San Francisco. There is roast guinea pig, hen, dried meat, sausage, cheese, toasted maize and a corn fritter. On top go seaweed and fish roe, more than three thousand metres above the sea.

      People explain that it gathers every region, from the coast to the high pastures, on one plate. Eat it with your fingers, and treat the slice of rocoto pepper with respect.
  hiddenGems:
    title: Saints with the necks of llamas
    body: |
      Climb to the little square of San Blas, stop until your breath comes back, and look for the workshop of the Mendívil family. Inside is a small museum, where the Virgin Mary seems to be peering over a wall.

      Her neck is enormously long. So are the necks of the archangels and the Three Kings. Hilario Mendívil made them with his wife, Georgina Dueñas, from maguey wood, paste and glued cloth. He explained that as a boy he had watched trains of llamas come through the neighbourhood, holding their heads high. He could think of nothing more dignified.

      Some people were shocked at first. Then collectors came, and the figures travelled the world. Hilario died in 1977, but his descendants carry on, and the necks have not shrunk.
  legends:
    title: Where the golden rod sank
    body: |
      The Sun, says the legend, took pity on people who lived like wild animals. He set two of his children down at Lake Titicaca, Manco Cápac and Mama Ocllo, and gave them a rod of gold. Wherever they stopped to eat or sleep, they were to push it into the ground. Where it sank at one thrust, they should stay.

      They walked north, and the earth refused them day after day. At last, at the hill of Huanacaure, the rod slid in and vanished. He taught the men to farm, she taught the women to weave, and that was Cusco.

      We owe this version to Garcilaso de la Vega, son of a conquistador and an Inca noblewoman. He heard it from an old uncle. Any farmer will recognise a test for deep soil.
  language:
    title: How do you know that?
    body: |
      In Quechua, it is hard to pass on gossip by accident. The language of the Incas, still spoken all over the markets of Cusco, marks a statement with its source. Add the ending mi, and you vouch for it yourself. Add si, and you only heard it from someone. A third ending admits that you are guessing.

      The city's own name is Qosqo, with consonants from deep in the throat. To greet someone, ask allillanchu, are you well? The reply is allillanmi, I am well, and there is that little mi, for you ought to know.

      You already speak a few words. Puma, condor and quinoa all come from Quechua. So does jerky, from charki, the dried meat that fed travellers on the Inca roads.
landmarks:
  sacsayhuaman:
    name: Sacsayhuamán
    teaser: What you see is only what was too heavy to steal.
    story: |
      Three walls zigzag along the hill, and some see in them the teeth of a puma whose body is the city. Stand beside one of the corner stones. The largest weigh over a hundred tonnes, and were dragged here with ropes. Manco Inca's army held this height in 1536. Afterwards the Spaniards took the smaller blocks for their houses, and left those that nobody could move.
  coricancha:
    name: Coricancha
    teaser: The Temple of the Sun still shows beneath the church that sat on it.
    story: |
      Look for the dark curved wall under the church of Santo Domingo. It belonged to the holiest temple of the Incas, whose name means golden enclosure. Chroniclers describe a garden here with maize made of gold and silver. The walls were stripped to pay the ransom of Atahualpa, who was killed anyway. Inside the cloister, find the spot where three tapering windows line up perfectly.
quiz:
  - ask: How many corners has the famous stone on Hatun Rumiyoc street?
    options: [Seven, Twelve, Sixteen, Twenty]
  - ask: Which surprising ingredient tops chiriuchu?
    options: [Chocolate, Rose petals, Seaweed, Coconut]
  - ask: What inspired the long necks of Mendívil's saints?
    options: [Llamas, Swans, Church towers, Maize stalks]
  - ask: In the legend, what showed where to found Cusco?
    options: [A condor, A rainbow, A falling star, A golden rod]
  - ask: What does the Quechua ending si tell the listener?
    options: [It is a question, It is an order, It happened long ago, The speaker only heard it]
say:
  allillanchu: ah-yee-yan-choo
  allillanmi: ah-yee-yan-mee
  Qosqo: Kosko
