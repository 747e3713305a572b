name: Split
tagline: An emperor's retirement home, with laundry
chapters:
  origins:
    title: The squatters who stayed
    body: |
      In 305, Diocletian did something that Roman emperors did not do. He retired. He had built himself a fortified villa on the coast where he was born, and when he was begged to return to power, he is said to have answered that they should see his cabbages.

      Three centuries later, invaders overran the great city of Salona, just inland. Its people fled, and some moved into the half-empty palace. Corridors became streets, and halls were sliced into houses. The cellars served as a rubbish dump, and filled up so completely that they were perfectly preserved.

      Nobody ever moved out. So there is no ticket office for Diocletian's Palace, and visitors keep asking the way to it while standing inside, under someone's washing.
  food:
    title: Three days for a stew
    body: |
      In Split, a wedding without pašticada is barely legal. The cook begins days ahead, stabbing a piece of beef all over and plugging the holes with garlic, bacon and cloves. It spends the night in vinegar.

      Then it braises for hours with prunes and prošek, the sweet wine made from dried grapes, until the sauce is nearly black. It is served with gnocchi, a souvenir of almost four centuries under Venice. Every family knows that it tastes better the next day, and that every other family makes it wrong.

      On ordinary days, you go to the fish market instead. Notice what is missing. There are hardly any flies, and the credit goes to the sulphur springs next door, whose smell they apparently cannot bear.
  hiddenGems:
    title: Forty years of walnut
    body: |
      Follow the shore west, under the pines of Marjan hill, until the crowds give up. Behind a plain wall above the sea lies the Kaštilac, a fortified summer house of the sixteenth century that later served as a quarantine station and a tannery.

      Ivan Meštrović bought it in 1939. He had been a shepherd boy in the Dalmatian hills, was apprenticed to a stonecutter in Split, and became a sculptor whom Rodin admired. He wanted a home for one particular work.

      It lines the chapel. Twenty-eight wooden panels tell the life of Christ, and he carved them over nearly four decades, through two world wars and exile. You can watch him grow old from one to the next. Outside there are only olive trees and cicadas.
  legends:
    title: Rub here
    body: |
      Outside the north gate of the palace stands a bronze bishop, more than eight metres tall, with one finger raised like a wizard's. He is dark all over, except for his left big toe, which shines like gold. Rub it, people say, and your wish will come true.

      He is Gregory of Nin. As the story is told, he stood up at a church council in Split in the tenth century and defied Rome, demanding that Croats might pray in their own tongue. Historians suspect that the quarrel was more about which bishop would be in charge. Either way, he lost.

      The statue was unveiled in 1929, and the Italian occupiers later removed it in pieces. He came back. Perhaps someone had rubbed the toe.
  language:
    title: The art of doing nothing
    body: |
      Split has a word for the state in which you want nothing at all. It is fjaka, from the Italian for weariness, and it descends on summer afternoons. Locals insist that it is quite different from laziness. Laziness is a fault, but fjaka is a gift.

      The remedy for everything is pomalo, little by little, which also serves as hello and goodbye. The dialect is salted with Venetian, so a fork is a pirun and a towel is a šugaman. And where Zagreb says lijepo for beautiful, Split saves effort and says lipo.

      Only after dark does the energy return. A few friends form a half circle in some stone passage and sing in close harmony. That is a klapa, which just means a gang of mates.
landmarks:
  st-domnius:
    name: Cathedral of Saint Domnius
    teaser: The persecutor's tomb now belongs to his victim.
    story: |
      Diocletian built this eight-sided hall as his mausoleum. He also launched Rome's fiercest persecution of Christians, in which Domnius, bishop of Salona, was beheaded. Today the bishop's bones lie inside, and nobody knows what became of the emperor's. Look high under the dome for a portrait thought to be his. The black sphinx outside came from Egypt, and was already ancient when he ordered it.
  golden-gate:
    name: Golden Gate
    teaser: The emperor's front door has a church hidden in its thickness.
    story: |
      This was the main entrance to the palace, facing the road from Salona. The empty niches once held statues. Step inside and look up, and you are in a trap, a small court where attackers could be caught between two doors. The sentries' passage above was later turned into the church of Saint Martin. It is less than two metres wide, and nuns still look after it.
  klis-fortress:
    name: Klis Fortress
    teaser: Whoever held this rock held the only easy road to the sea.
    story: |
      It is hard to see where the cliff stops and the walls begin. Klis blocks the gap between two mountains, and Petar Kružić defended it against the Ottomans for about fifteen years, until he was killed in 1537. Climb to the small square church with a dome. It was built as a mosque. From the top, all Split lies below you, uncomfortably close to the old frontier.
quiz:
  - ask: What is Diocletian said to have preferred to power?
    options: [His horses, His library, His cabbages, His fishing boat]
  - ask: What is said to keep flies out of the fish market?
    options: [Lavender, The north wind, Swallows, Sulphur springs]
  - ask: What lines the chapel of the Kaštilac?
    options: [Roman mosaics, Carved wooden panels, Model ships, Painted tiles]
  - ask: Which part of Gregory of Nin do people rub for luck?
    options: [His toe, His nose, His finger, His book]
  - ask: What is fjaka?
    options: [A fork, A group of singers, A state of wanting nothing, A sweet wine]
say:
  pašticada: pash-tee-tsah-da
  fjaka: fyah-ka
  Meštrović: Mesh-tro-vitch
