name: Valencia
tagline: Rice, fire and a river of trees
chapters:
  origins:
    title: Bridges over nothing
    body: |
      The Romans founded Valentia for retired soldiers, on an island in the river Turia, and named it for their valour. For two thousand years the river watered the city's orchards, and every so often it tried to drown their owners.

      In October 1957 it came through the streets twice in one day, and more than eighty people died. Franco's government dug it a new channel to the south. That left an empty bed curling through the middle of town, and the planners knew just what to do with it. They drew a motorway.

      Valencians answered that the riverbed was theirs, and they wanted it green. They won. Today the Gothic bridges cross about nine kilometres of pines, palms and orange trees, with joggers for a current.
  food:
    title: Rice with things
    body: |
      Valencians have a name for most of the paella served in the world. They call it rice with things. When Jamie Oliver put chorizo in his, it made the national news.

      The real one was a farm workers' lunch, from the rice fields around the Albufera lagoon. It holds what was within reach, which means chicken, rabbit, flat green beans, a big white bean called garrofó, and perhaps snails. Paella is simply the Valencian word for the pan. It is cooked over orange wood, and the rice should lie no deeper than a finger.

      You eat it at midday, straight from the pan, keeping strictly to your own wedge. Then you scrape. The toasted crust on the bottom is the socarrat, and families have fallen out over less.
  hiddenGems:
    title: The ones that got away
    body: |
      Every March, Valencia spends a fortune on hundreds of giant satirical sculptures, dances around them for several nights, and then sets fire to the lot. The festival is the Fallas, and a year's work is gone by morning.

      But each year since 1934, the public has voted to pardon one figure, or ninot. The survivors live in the Fallas Museum, a former convent and prison near the City of Arts, where you may have them to yourself.

      They stand in order, like a family album. The early ones have wax faces and real clothes, and then come cardboard, polystyrene and the first tourists. The politicians almost always burn. Year after year, what this rowdy city chooses to save is a grandparent with a child.
  legends:
    title: The bat that woke the army
    body: |
      There is a bat on Valencia's coat of arms, on its manhole covers and on the shirts of its football club. Here is how the city explains it.

      In 1238, King James I of Aragon was camped outside the walls of Muslim Balansiya. One night, the soldiers were woken by a drum. They sprang to arms, and found the enemy creeping up on them in the dark. After the fight, the king asked to meet the sentry who had raised the alarm. It was a bat, which had been throwing itself against the drumskin.

      Experts in heraldry have a duller theory. The kings of Aragon wore a winged dragon on their helmets, and after generations of copying, it shrank. Valencia prefers to thank the bat.
  language:
    title: Speak, you
    body: |
      Every Thursday at noon, eight farmers in black smocks sit down in a circle outside the cathedral's Door of the Apostles. They are the Water Tribunal, and they settle quarrels over the irrigation canals, as their predecessors are said to have done since Muslim times.

      The trial is entirely spoken, and it is in Valencian, the city's own name for the language that it shares with Catalonia and the Balearics. There are no lawyers and no appeal. The president gives you the floor with parle vosté, speak, and takes it away with calle vosté, be quiet. By custom he points with his foot.

      The vocabulary is older still. A canal is a séquia and a weir is an assut, and both words are Arabic.
landmarks:
  silk-exchange:
    name: Silk Exchange
    teaser: A temple to honest trade, with some very rude carvings.
    story: |
      Valencia's merchants began this hall in 1483, when silk had made them rich. The columns twist like skeins of thread, and open overhead like palms. A Latin inscription round the walls promises wealth and eternal life to the trader who does not cheat. Bankrupts were locked in the tower. Outside, study the gargoyles and the doorways, where the masons were allowed to misbehave.
  san-nicolas:
    name: Church of San Nicolás
    teaser: Behind a modest door, not a patch of ceiling is left bare.
    story: |
      This is a plain Gothic church in a Baroque overcoat. In the late seventeenth century, Antonio Palomino planned frescoes for the entire vault, and his pupil Dionís Vidal painted them. One side tells the life of Saint Nicholas, and the other that of Saint Peter Martyr. Candle smoke hid them until a cleaning finished in 2016. On Mondays, people still walk here in silence to ask a favour.
  city-of-arts:
    name: City of Arts and Sciences
    teaser: Find the eye. Half of it is made of water.
    story: |
      Santiago Calatrava, who was born in Valencia, set these white skeletons in the old riverbed. Look at the low, oval Hemisfèric, together with its reflection, and you will see an open eye. Now go close to a wall. Much of that gleam is broken tile, an old local craft. The project cost several times its budget, and Valencians are still arguing about it, usually while showing it to guests.
quiz:
  - ask: What did planners first want to put in the empty riverbed?
    options: [An airport, A motorway, A harbour, A racecourse]
  - ask: What is the socarrat?
    options: [The toasted crust of the rice, A white bean, A wooden spoon, A kind of snail]
  - ask: How does a figure get into the Fallas Museum?
    options: [It is the tallest, The mayor buys it, The public pardons it, It fails to catch fire]
  - ask: How did the bat wake the king's army, in the legend?
    options: [It rang a bell, It bit the king, It upset a lamp, It beat a drum]
  - ask: What does the court at the cathedral door rule on?
    options: [Fishing rights, Irrigation, Silk prices, Fireworks]
say:
  séquia: seh-kee-ah
  calle: kah-yeh
  parle: par-leh
