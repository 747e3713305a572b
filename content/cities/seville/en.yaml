name: Seville
tagline: Orange blossom and the silver of the Indies
chapters:
  origins:
    title: The seaport with no sea
    body: |
      Seville lies some eighty kilometres inland, and for two centuries it was the front door of America. The Guadalquivir was deep enough for ocean ships and long enough to discourage pirates.

      Romans had used the port, and the Almohad caliphs had made it a capital, before Ferdinand III took it in 1248. Then in 1503 the crown ruled that all trade with the Indies must pass through here. Silver dug by forced labour in the Andes came ashore by the cartload, and enslaved Africans were sold on the cathedral steps. Magellan's five ships left in 1519. One came back, having gone around the world.

      But the ships grew and the river silted up. In 1717 the monopoly moved to Cádiz. Seville was left with the palaces, and plenty of time to enjoy them.
  food:
    title: Sweets from an invisible hand
    body: |
      In a whitewashed porch on the Plaza de San Ildefonso, you ring a bell and speak to a wall. A voice says Ave María Purísima. The expected reply is sin pecado concebida, conceived without sin. Then you may order.

      The wall holds a torno, a wooden turntable that lets cloistered nuns trade without being seen. Your money goes round, and back comes a box of yemas de San Leandro. They are little cones of egg yolk, spun into threads in hot syrup and sealed in a crust of sugar. The Augustinian sisters have been making them for some four centuries.

      Why so many yolks? The story goes that winemakers clarified their sherry with egg whites and gave the rest to the convents. Charity has seldom been so well repaid.
  hiddenGems:
    title: The worst man in the world
    body: |
      A few minutes from the cathedral queues, there is a church where you are invited to tread on the founder. His slab says that here lie the bones of the worst man who ever lived.

      Miguel Mañara chose those words himself. He was a rich young nobleman, later often confused with Don Juan, and when his wife died in 1661 he gave himself to a brotherhood that buried the drowned and the executed. He built the Hospital de la Caridad for the destitute, and hired the best artists in town.

      Just inside the door, Valdés Leal painted a skeleton snuffing out a candle, and a bishop rotting in his coffin. Murillo, who did the gentler scenes, supposedly said you had to hold your nose. The house still takes in old men with nowhere to go.
  legends:
    title: The king's head
    body: |
      In a narrow street in the old town, a stone king looks out from a niche. The street is called Cabeza del Rey Don Pedro, King Pedro's Head, and legend says it is a confession.

      One night in the fourteenth century, Pedro I went out in disguise, quarrelled with a nobleman and killed him. An old woman leaned from her window with an oil lamp. She could not see a face, but she heard the killer's knees click, and all Seville knew whose knees did that. Next day the victim's family demanded justice. The king swore that the murderer's head would be displayed on the spot.

      Then the witness spoke. Pedro kept his word, and had his own head put up, in sculpture. The lane beside it is called Candilejo, after her lamp.
  language:
    title: A riddle on every bus
    body: |
      It is on the buses, the drain covers and the flag. The letters N and O, something like a figure eight, then D and O.

      The eight is a skein of wool, a madeja. Read it aloud and you get no madeja do, which is how a Sevillian says no me ha dejado, she has not abandoned me. Tradition holds that Alfonso X granted the motto when the city stood by him against his rebellious son. The pun works best in the local accent, which treats consonants as optional. A final s becomes a breath, and pescadito, little fish, arrives as pescaíto.

      The same economy turns mi alma, my soul, into miarma. You will be called that by waiters and total strangers. Other Andalusians hear it so often that they call Sevillians miarmas.
landmarks:
  giralda:
    name: The Giralda
    teaser: A minaret with a belfry on its head, and ramps in place of stairs.
    story: |
      Find the line where one faith hands over to another. The brick shaft with its diamond lattice is an Almohad minaret, finished in 1198. The belfry on top was added in the sixteenth century. Above it all stands a bronze woman who turns with the wind, and her turning gave the tower its name. Inside you climb by ramps, wide enough to ride a horse up.
  alcazar:
    name: Royal Alcázar
    teaser: A Christian king's palace that praises Allah on the walls.
    story: |
      Stand in the main courtyard and study the carved facade. A Gothic inscription names Pedro I of Castile, and a band of blue and white Arabic script says that there is no victor but God. Pedro built this palace in the 1360s with Muslim craftsmen, some sent by his ally in Granada. In the Court of the Dolls, hunt for the tiny faces hidden at the base of an arch.
  plaza-de-espana:
    name: Plaza de España
    teaser: All Spain, arranged as a row of tiled benches.
    story: |
      The great brick curve is meant as an embrace, opening towards the river and the Americas. Aníbal González designed it for the Ibero-American Exposition of 1929. The four bridges stand for Spain's old kingdoms. Walk along the wall, where the provinces each have a tiled alcove with a map and a scene from history. Spanish visitors go straight to their own, and sit down for a photograph.
quiz:
  - ask: Which city took over Seville's monopoly of American trade?
    options: [Cádiz, Málaga, Barcelona, Huelva]
  - ask: How do the nuns of San Leandro hand over their sweets?
    options: [From a balcony, From the belfry, Through a wine cellar, On a turntable]
  - ask: Whom did Miguel Mañara's brotherhood bury?
    options: [The drowned and the executed, Bullfighters, Kings and queens, Bishops]
  - ask: What gave King Pedro away in the legend?
    options: [His ring, His clicking knees, His horse, His perfume]
  - ask: What is the figure eight in Seville's motto?
    options: [A chain, A pair of oranges, A skein of wool, An hourglass]
say:
  madeja: mah-deh-ha
  Candilejo: Candy-leh-ho
  dejado: deh-ha-doh
