name: Salvador
tagline: Drums above the Bay of All Saints
chapters:
  origins:
    title: A capital on two floors
    body: |
      Tomé de Sousa sailed into the Bay of All Saints in 1549 with about a thousand people and orders to build a capital for Brazil. He chose the top of a cliff. The governor and the priests would live up there, and the merchants down by the water.

      Sugar paid for the palaces and the gilded churches, and enslaved Africans did the work. Hundreds of thousands were landed in this harbour. The old quarter, the Pelourinho, is named after the pillory where they were whipped in public.

      In 1763 the government moved to Rio de Janeiro. The descendants of those captives stayed, with their gods, their cooking and their rhythms. Today the drummers of Olodum fill the very square that bears the pillory's name.
  food:
    title: A fritter for the goddess of storms
    body: |
      You smell acarajé before you see it. Follow the scent of red palm oil, called dendê, and you will find a woman in white skirts and bead necklaces, watching over a bubbling pan. She is a baiana, and her trade is officially part of Brazil's heritage.

      She beats a paste of black-eyed peas and onion, fries it, splits it and fills it with dried shrimp and creamy vatapá. The recipe came from West Africa. In the Candomblé religion it is offered to Iansã, goddess of winds and storms, and some enslaved women bought their freedom by selling it.

      Before handing it over, she may ask whether you want it hot or cold. Think carefully. She is talking about the chilli.
  hiddenGems:
    title: The ox-cart staircase
    body: |
      Below the coastal avenue, almost with its feet in the bay, stands an old estate that passing drivers barely notice. The Solar do Unhão has a mansion, a chapel and its own quay. It once handled sugar, and later became a snuff factory.

      In the early sixties the Italian-born architect Lina Bo Bardi restored it, to show the crafts of Brazil's northeast. Inside she built a broad wooden staircase that winds around a central post. Its steps are locked together with joints borrowed from country ox carts.

      Today the place is Bahia's Museum of Modern Art. Climb those stairs, then go out to the sculpture garden in the late afternoon, when the sun sinks towards the island of Itaparica and everyone turns their back on the art.
  legends:
    title: One shot from a castaway
    body: |
      Some forty years before the city was founded, a Portuguese ship was wrecked on this coast. A young man named Diogo Álvares crawled ashore among the Tupinambá people, who called him Caramuru.

      According to the legend, he had rescued a musket from the waves. He shot a bird out of the sky, and the astonished onlookers hailed him as the son of thunder. The name more probably means moray eel, which suits a man found dripping among the rocks.

      He really did marry Paraguaçu, a chief's daughter, and took her to France, where she was baptised Catarina. An epic poem adds that another woman, Moema, swam after their ship until she drowned. Catarina came home, and lies in Salvador's church of Graça.
  language:
    title: How an insult learned to dance
    body: |
      In Salvador, a complete stranger may address you as meu rei, my king. If you surprise him, he will exclaim oxente, or simply oxe. And when you part, he might wish you axé.

      That last word crossed the Atlantic with the Yoruba. In the temples of Candomblé it names the sacred force that runs through all living things. In the eighties, a local music critic used it to mock the new carnival pop, adding an English word to make it sound pretentious. He called it axé music.

      The musicians kept the label. Singers such as Daniela Mercury carried it across Brazil, and every carnival it thunders through the night from trios elétricos, trucks stacked with loudspeakers. The insult has turned back into a blessing.
landmarks:
  lacerda-elevator:
    name: Lacerda Elevator
    teaser: Public transport that goes straight up.
    story: |
      This pale tower has a simple job, sparing people the cliff. The elevator opened in 1873 and got its Art Deco look in 1930. It climbs about seventy metres in roughly half a minute. From the upper square, look down at the Mercado Modelo, once the customs house, and then out to the round fort of São Marcelo, sitting alone in the water.
  barra-lighthouse:
    name: Barra Lighthouse
    teaser: A striped tower where the ocean turns into the bay.
    story: |
      The black and white tower rises from inside the fort of Santo Antônio, which guards the entrance to the bay. A light was first set here after a galleon was wrecked nearby in the 17th century. The present tower dates from 1839, and the fort holds a nautical museum. Walk around to the grass behind the walls, where people gather to applaud the sunset.
quiz:
  - ask: What is the Pelourinho named after?
    options: [A fountain, A pillory, A governor, A ship]
  - ask: What is acarajé paste made from?
    options: [Maize, Cassava, Plantains, Black-eyed peas]
  - ask: What inspired the joints of Lina Bo Bardi's staircase?
    options: [Ox carts, Fishing boats, Drums, Church altars]
  - ask: What does Caramuru probably mean?
    options: [Seagull, Red beard, Moray eel, Turtle]
  - ask: Which people brought the word axé?
    options: [The Portuguese, The Dutch, The Tupinambá, The Yoruba]
say:
  axé: ah-sheh
  oxente: oh-shen-chee
  acarajé: ah-kah-rah-zheh
