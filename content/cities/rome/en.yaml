name: Rome
tagline: Every century left something on the table
chapters:
  origins:
    title: From a hut to a palace
    body: |
      The ancient Romans ruled from Britain to Egypt, and one of their proudest possessions was a thatched hut. It stood on the Palatine Hill, and they believed that Romulus had lived in it. Whenever it was damaged, they patched it up just as before.

      Their tradition said that he founded the city in 753 BC, after being suckled by a wolf. Archaeologists cannot vouch for the wolf. But on that very hill they found post holes cut into the rock, left by Iron Age huts above a crossing of the Tiber.

      Augustus chose to live close by, and later emperors built until their residence covered most of the summit. The hill's name came to mean the house. That is where we get the word palace.
  food:
    title: The fifth quarter
    body: |
      An animal has four quarters, but Roman cooks count five. The quinto quarto is whatever remains once the fine cuts have gone, and its home is Testaccio, where the city's great slaughterhouse worked until 1975.

      The men there were often paid partly in tails and tripe, and the neighbourhood kitchens learned to make the most of them. Oxtail, simmered for hours with tomato and plenty of celery, became coda alla vaccinara. Tripe was brightened with mint and pecorino, and was traditionally served on Saturdays.

      Even the hill next door is made of leftovers. Monte Testaccio is a heap of millions of broken olive oil jars from ancient times. Wine cellars were dug into its cool sides, and today they hold restaurants and late-night clubs.
  hiddenGems:
    title: A staircase through two thousand years
    body: |
      A short walk from the Colosseum, San Clemente looks like one more lovely church. It dates from the twelfth century, and a golden mosaic of curling leaves fills its apse. But in 1857 its Irish prior, Joseph Mullooly, began digging under the floor.

      He found an entire earlier basilica, from the fourth century. On one of its medieval frescoes, an angry nobleman shouts at his servants as they haul a column. His words are among the earliest written in everyday Italian, and they are very rude.

      Then the stairs go down again, to the rooms of imperial Rome. Here is a narrow alley, and a shrine where the followers of Mithras dined on stone benches. Stand still, and you can hear water rushing in the dark.
  legends:
    title: The angel who put away his sword
    body: |
      In the year 590, plague was emptying Rome. It had already killed the pope, and his successor, Gregory, called the survivors to walk through the streets in prayer. That much is history.

      The rest is a medieval legend. As the procession neared the Tiber, Gregory looked up at the huge round tomb of the emperor Hadrian. On its summit stood the archangel Michael, wiping a bloody sword and sliding it into its sheath. The plague was over.

      The tomb has been a fortress and a prison since, but Romans call it Castel Sant'Angelo, the castle of the holy angel. A bronze Michael stands on top. At first glance he seems to be drawing his weapon. Now you know which way the blade is moving.
  language:
    title: The statue that answers back
    body: |
      Romans seldom finish a verb. In their dialect, Romanesco, andare, to go, shrinks to annà. The little word daje can mean come on, hurry up or well done. It is speech made for quick replies, in a city where even the marble has opinions.

      In 1501 a battered ancient statue was set up near Piazza Navona. People named him Pasquino and hung anonymous verses on him, in Latin, Italian and eventually dialect, mocking popes and cardinals. English still calls such a lampoon a pasquinade.

      The same sharp tongue found its poet in Giuseppe Gioachino Belli, who wrote over two thousand sonnets in Romanesco. Later he worked as a papal censor and asked for them to be burned. Happily, his wish was ignored.
landmarks:
  colosseum:
    name: Colosseum
    teaser: Why is the most famous wall in Rome so full of holes?
    story: |
      Look at the holes that pit the stone. Iron clamps once tied these blocks together, until medieval scavengers dug them out. The arena opened in the year 80, on the site of Nero's private lake, and held some fifty thousand people. Above the surviving outer arches you can still find Roman numerals. They told spectators which entrance to use.
  pantheon:
    name: Pantheon
    teaser: A temple with a hole in the roof, and another man's name over the door.
    story: |
      The inscription credits Agrippa, but his temple burned, and this one was finished under Hadrian. The granite columns of the porch came by ship from Egypt. Inside, the dome is as high above the floor as it is wide, about forty-three metres. The opening at the top has no glass, so look down and find the little holes that drain away the rain.
  trevi-fountain:
    name: Trevi Fountain
    teaser: Two horses, two moods of the sea, and an aqueduct that still works.
    story: |
      This is the end of an aqueduct that was opened in 19 BC and still flows. Nicola Salvi designed the fountain, and died before it was finished in 1762. The giant in the middle is Oceanus. Compare his two horses. One is wild and one is calm, like the sea itself. The coins in the basin are collected for charity.
  trajans-column:
    name: Trajan's Column
    teaser: Two wars, wound around a pillar like a ribbon.
    story: |
      Start at the bottom and follow the spiral. It turns twenty-three times, telling of Trajan's two wars in Dacia, in what is now Romania. Notice how often the soldiers are building rather than fighting. The column was completed in the year 113, and a staircase climbs inside it. The emperor once stood on top, but a pope gave his place to Saint Peter.
  spanish-steps:
    name: Spanish Steps
    teaser: A sinking boat, a poet's last window, and a staircase paid for by a Frenchman.
    story: |
      The steps are called Spanish after the nearby embassy, but a French diplomat left the money to build them. At their foot lies a fountain shaped like a sinking boat, by Pietro Bernini. He set it low because the water pressure was weak. Face the steps and look at the house on the right. The poet John Keats died there in 1821, aged twenty-five.
  santa-maria-in-cosmedin:
    name: Santa Maria in Cosmedin
    teaser: A marble face waits in the porch. Liars should keep their hands in their pockets.
    story: |
      The great marble face in the porch is the Mouth of Truth, which is said to bite off the hands of liars. It may have begun life as an ancient drain cover. Gregory Peck pretended to lose his hand in it in the film Roman Holiday. Do go into the church as well, where the medieval floor swirls with pieces of coloured stone.
quiz:
  - ask: Which word comes from the name of a Roman hill?
    options: [Temple, Palace, Villa, Castle]
  - ask: What is Monte Testaccio made of?
    options: [Volcanic ash, Oyster shells, Broken oil jars, Marble chips]
  - ask: Which god had a shrine beneath San Clemente?
    options: [Mithras, Neptune, Janus, Bacchus]
  - ask: In the legend, what ended when the angel sheathed his sword?
    options: [A siege, A flood, A fire, A plague]
  - ask: Who is Pasquino?
    options: [A puppet, A papal cook, A statue, A ferryman]
say:
  daje: dah-yeh
  Testaccio: Tes-tah-cho
