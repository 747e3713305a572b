name: Mexico City
tagline: A giant that still remembers being a lake
chapters:
  origins:
    title: The electricians and the moon
    body: |
      One February night in 1978, electrical workers were digging near the cathedral when they struck stone. It was a carved disc more than three metres wide, showing the moon goddess Coyolxauhqui. They had found the foot of the great temple of Tenochtitlan.

      The Mexica founded that city in 1325, by tradition, on an island in Lake Texcoco. It had causeways, an aqueduct and streets of water. In 1521 Hernán Cortés and his many Indigenous allies took it, after a terrible siege. The Spaniards built their capital from its rubble, and over the centuries drained the lake.

      But the soft lake bed is still underneath. Parts of the centre have sunk by about ten metres. As the churches lean and settle, the older city keeps turning up.
  food:
    title: The shepherd came from Lebanon
    body: |
      After dark, flames light up on street corners all over the capital. In front of each turns a great red cone of pork, called the trompo, the spinning top. This is where tacos al pastor come from, and they have travelled a long way.

      Immigrants from Lebanon and its neighbours brought the upright spit to Mexico in the early twentieth century. In Puebla it filled wheat flatbreads, still called Arab tacos. In Mexico City the meat, once lamb, was stained with chilli and achiote, and the bread became a small corn tortilla.

      Now watch the taquero. He shaves the meat, then flicks a slice of pineapple from the top and catches it in the taco. Ask for yours con todo, and he adds onion and coriander.
  hiddenGems:
    title: A mural meant to drown
    body: |
      In a quiet part of Chapultepec, a giant lies on his back in a shallow pool, as though he had fallen while running. He is Tlaloc, the rain god, and Diego Rivera made him of coloured stones to be seen from aeroplanes.

      The little temple behind him is the Cárcamo de Dolores. It was finished in 1951 to receive water piped from the Lerma River. Inside, Rivera painted the tank itself. Microbes swarm on the floor, life climbs the walls, and two huge hands offer water to the city. He intended people to see it all through the rippling current.

      For some forty years they did, while the water ate the paint. At last the flow was diverted, and the mural was rescued from its own subject.
  legends:
    title: The warrior who will not sleep
    body: |
      On a clear day, two volcanoes appear beyond the traffic to the southeast. One has the outline of a woman lying under a sheet. Her name is Iztaccíhuatl, the white woman. Beside her stands Popocatépetl, the smoking mountain.

      The story told to every child is that she was a princess, and he a warrior sent to battle to earn her hand. A jealous rival brought word that he had fallen, and she died of grief. He came home victorious, carried her body into the hills and knelt beside her with a torch. Snow covered them both.

      Popocatépetl stirred again in 1994 and sometimes dusts the airport with ash. Villagers on his slopes call him Don Goyo and bring him birthday presents. The torch, evidently, is still burning.
  language:
    title: Any moment now, or never
    body: |
      The people of the capital are called chilangos, and their most dangerous word is ahorita. It is the Spanish for now, with a small affectionate ending. It can mean this instant, in an hour, or never. If you offer someone cake and hear ahorita, you may have just been politely refused.

      Beneath the Spanish runs Nahuatl, the language of the Mexica. A street market is a tianguis. A drinking straw is a popote. A close friend is a cuate, which once meant a twin. Even the map speaks it, for Chapultepec means grasshopper hill, and its metro station has a grasshopper for a sign.

      The word to take home is apapachar. It means to cuddle, comfort and spoil someone, all at once. Nobody minds receiving that ahorita.
landmarks:
  chapultepec-castle:
    name: Chapultepec Castle
    teaser: An emperor wanted a straight road to the office, and got one.
    story: |
      This hilltop house was a military college when American troops stormed it in 1847. Six cadets who died here are honoured as the Boy Heroes. Later, Emperor Maximilian and Carlota made it their home. Walk out on the chequered terrace and look down the Paseo de la Reforma. He had it laid out to reach the centre, and was executed before he could enjoy it much.
  national-palace:
    name: National Palace
    teaser: Look for the small bell that began a war of independence.
    story: |
      Moctezuma had a palace on this spot, then Cortés, then the viceroys of Spain. Look above the central balcony. That bell came from the town of Dolores, where it rang in 1810 as the priest Miguel Hidalgo called for revolt. Every fifteenth of September the president rings it again. Behind these walls, Diego Rivera fitted the whole history of Mexico around one staircase.
  torre-latinoamericana:
    name: Torre Latinoamericana
    teaser: A skyscraper on mud, in earthquake country. What could go right?
    story: |
      This tower opened in 1956 on some of the worst ground imaginable. Its engineers drove hundreds of piles through the old lake mud and set a hollow concrete box on top, rather like a ship's hull. The very next year, a strong earthquake left it unharmed. It came through the disaster of 1985 too. Follow the glass up to the clock, which locals regard as an old friend.
  casa-azul:
    name: Frida Kahlo's Blue House
    teaser: She began with a bed, a mirror and a great deal of time.
    story: |
      Behind these cobalt walls, Frida Kahlo grew up, and here she died in 1954. After a bus crash at eighteen, she painted lying down, with a mirror fixed above her bed. Look for the wheelchair at her easel, and the little stepped pyramid in the garden. Leon Trotsky lodged here in exile. Her dresses and corsets stayed locked in a bathroom for fifty years.
  anthropology-museum:
    name: National Museum of Anthropology
    teaser: When the stone god came to town, the heavens opened.
    story: |
      The huge figure by the avenue, known as Tlaloc, was hauled here from the village of Coatlinchán in 1964, against the villagers' wishes. It arrived in a downpour, out of season. In the courtyard, stand beneath the vast roof that rests on a single column, with water falling around it. Then go straight ahead to the Sun Stone, dug from the main square in 1790.
  angel:
    name: Angel of Independence
    teaser: She has fallen once, and her staircase keeps getting longer.
    story: |
      The golden figure is really a winged Victory, holding a laurel wreath and a broken chain. She went up in 1910 for the centenary of the rising against Spain, and crashed down in the earthquake of 1957. Look at the steps. The column stands on deep piles while the city sinks around it, so more have had to be added. Football crowds make good use of them.
quiz:
  - ask: What did electrical workers find in 1978?
    options: [A golden mask, A stone disc of the moon goddess, A Spanish cannon, A royal canoe]
  - ask: Which fruit tops a taco al pastor?
    options: [Pineapple, Mango, Papaya, Guava]
  - ask: How did Rivera want his mural in the Cárcamo to be seen?
    options: [By candlelight, In a mirror, From a train, Through water]
  - ask: What do villagers call Popocatépetl?
    options: [Don Pepe, Don Goyo, Don Fuego, Don Chucho]
  - ask: What does Chapultepec mean?
    options: [Eagle rock, Place of flowers, Grasshopper hill, Smoking lake]
say:
  Coyolxauhqui: Coyol-show-kee
  Iztaccíhuatl: Istak-see-wahtl
  ahorita: ah-oh-reeta
