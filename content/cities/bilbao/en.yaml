name: Bilbao
tagline: Built on iron, reborn in titanium
chapters:
  origins:
    title: From iron to titanium
    body: |
      Shakespeare had a word for a fine sword. He called it a bilbo, after the port that shipped the best iron. Diego López de Haro had founded that port in 1300, well up the Nervión estuary, where ships could load Castilian wool in safety. Its first lanes are still called the Seven Streets.

      In the nineteenth century, the red ore in the hills made Bilbao a city of furnaces, shipyards and banks. Then the industry collapsed. In August 1983, in the middle of the annual festival, a flood buried the old town in mud.

      The city shovelled it out and kept going. It cleaned the river, dug a metro and, in 1997, opened the Guggenheim on the derelict docks. Once again, Bilbao was famous for metal.
  food:
    title: Too much cod
    body: |
      The story goes that in 1835 a Bilbao merchant named Gurtubay ordered a hundred or a hundred and twenty salt cod. His supplier read the Spanish word for or as a zero, and sent more than a million. Then a Carlist army besieged the town, and he was the only man with food to sell.

      True or not, Bilbao learned to do wonders with cod. A la vizcaína, it comes in a red sauce of dried choricero peppers. Al pil pil, it needs only olive oil, garlic and a little chilli.

      The secret is in the wrist. The cook moves the pan in slow circles until gelatine from the skin turns the oil into golden cream. The name, they say, is the sound of it bubbling.
  hiddenGems:
    title: The mountain that was a fridge
    body: |
      You can leave the centre of Bilbao on foot after breakfast and be among grazing horses before lunch. The mountain is Pagasarri, known to its friends as el Paga. It stands less than seven hundred metres high, and its Basque name means a thicket of beeches.

      Just below the summit, look for deep pits lined with stone. These are the neveras, the city's old refrigerators. From the seventeenth century, workers packed them with winter snow, trodden hard between layers of vegetation. In summer, the ice was carried down to cool drinks and soothe fevers.

      Nobody needs the snow now, but the habit of climbing has stuck. Every December, thousands of people walk up together, mostly to admire the city they have just left.
  legends:
    title: The boy and the lions
    body: |
      Why are Bilbao's footballers called lions? The answer lies in Roman Cappadocia, with a young Christian shepherd named Mamés. According to legend, he was thrown to the lions for his faith, and the beasts lay down meekly at his feet.

      His fame travelled the pilgrim roads, and he was given a hermitage on the edge of Bilbao. In 1913, Athletic Club built its ground next door and took over the name, San Mamés, with the lions included.

      The devotion has only changed its object. Fans call the stadium the Cathedral. The club fields only players born or trained in the Basque lands, yet has never been relegated. And teams visiting for the first time bring flowers to the bust of Pichichi, its early goalscoring hero.
  language:
    title: An evening in the hole
    body: |
      Bilbao is famous for boasting, so its nickname is surprisingly modest. El Botxo means the hole, which is how the city looks from the surrounding hills. The fine drizzle that fills it is sirimiri.

      Most people here speak Spanish, seasoned with Basque, a language with no known living relatives. Spend an evening in the bars and you will pick some up. Your friends greet you with aupa and leave with agur. A very small beer is a zurito. A small wine is a txikito, and the men who go from bar to bar drinking them and singing are txikiteros.

      As for the boasting, it has its own word, bilbainada. Here is a classic. Ask for agua de Bilbao, Bilbao water, and you will be served champagne.
landmarks:
  guggenheim:
    name: Guggenheim Museum
    teaser: A ship, a fish or a flower, guarded by a very large puppy.
    story: |
      Frank Gehry wrapped this museum in some thirty-three thousand titanium sheets, each thinner than a coin. Watch them change from silver to gold as the clouds move. By the river waits Maman, a giant spider by Louise Bourgeois. At the front sits Puppy, a terrier of living flowers by Jeff Koons. Locals joke that the building behind is only his kennel.
  azkuna-zentroa:
    name: Azkuna Zentroa
    teaser: An old wine warehouse where swimmers pass over your head.
    story: |
      These brick walls once held Bilbao's wine. Ricardo Bastida finished the warehouse in 1909, and a century later Philippe Starck reinvented the inside. Walk into the dim hall and wander among its forty-three columns, each decorated differently, in materials from marble to glazed terracotta. Then look straight up. Those drifting shadows are people in a swimming pool with a glass floor.
quiz:
  - ask: What did Shakespeare mean by a bilbo?
    options: [A ship, A coin, A hat, A sword]
  - ask: What thickens pil pil sauce?
    options: [Flour, Egg yolk, Gelatine from the cod, Ground almonds]
  - ask: What was stored in the pits on Pagasarri?
    options: [Gunpowder, Snow, Wine, Charcoal]
  - ask: Which animals spared Saint Mamés in the legend?
    options: [Lions, Wolves, Bears, Bulls]
  - ask: What does the nickname El Botxo mean?
    options: [The anvil, The hole, The boat, The beret]
say:
  Botxo: Botcho
  txikito: cheekeeto
  txikiteros: cheekeeteros
