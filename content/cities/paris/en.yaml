name: Paris
tagline: Tossed by the waves, never sunk
chapters:
  origins:
    title: The ship that does not sink
    body: |
      Paris lies a long way from the sea, yet its emblem is a ship. You will find it on schools, on bridges and on lamp posts.

      The reason is the Seine. A Celtic people, the Parisii, were trading along the river when the Romans arrived in 52 BC. The Roman town, Lutetia, had a powerful guild of boatmen, and pieces of a pillar they raised to Jupiter turned up centuries later beneath Notre-Dame. In the Middle Ages the river merchants practically ran the place, and their seal became its coat of arms.

      Under the ship runs a Latin motto, Fluctuat nec mergitur. She is tossed by the waves but does not sink. After the attacks of November 2015, Parisians painted it on their walls.
  food:
    title: A loaf for the president
    body: |
      Once a year, a jury in Paris sits down to taste well over a hundred baguettes. Each has a number in place of a name. Before anyone takes a bite, the loaves are weighed and measured, and those that are too long or too light go straight out.

      The city has held this contest since 1994. The judges study the crust, the crumb and the smell. The winning baker earns a medal, a queue down the pavement and, by custom, a year of supplying the Élysée Palace.

      To eat what the jury eats, ask for une tradition. A decree of 1993 allows it little besides flour, water, salt and leaven, and forbids freezing the dough. The pointed end is called the quignon. It seldom survives the walk home.
  hiddenGems:
    title: The sculptor who never moved out
    body: |
      A few streets from the Montparnasse Tower, a plaster horse several times your height stands in a silent hall. Most people hurrying to the station have no idea it is there.

      This was the home of Antoine Bourdelle, a cabinetmaker's son from Montauban. He took a studio here in the 1880s, spent years as Rodin's assistant, and kept the address until he died in 1929. He taught, too. One of his pupils was a young Swiss named Alberto Giacometti.

      His widow and daughter saw to it that the place became a museum. The studio still has its worn floor, its stove and its tall window. Outside, bronzes stand among the shrubs. Find his Hercules, one foot braced against a rock, drawing a bow that has no string.
  legends:
    title: The lake beneath the opera
    body: |
      They say there is a lake under the Paris Opera, and that a masked man once lived on its far shore. Gaston Leroux told the tale in The Phantom of the Opera in 1910, and insisted that his ghost had really existed.

      He had good material. When the architect Charles Garnier dug the foundations, groundwater kept flooding in, so he built a huge vaulted tank to hold it. The tank is still there, dark and full, and firefighters use it to practise diving. And in 1896 a counterweight of the great chandelier really did crash through the ceiling during a performance, killing a woman in the audience.

      In the novel, the phantom demands that box number five be kept for him every evening. Today its door bears a small plaque saying that it is his.
  language:
    title: Speaking back to front
    body: |
      You may have studied French for years and still be lost on the Métro. The teenagers beside you are saying their words backwards.

      The game is called verlan, which is itself l'envers, the reverse, with its syllables swapped. A woman, femme, becomes meuf. A party, fête, becomes teuf. Anything crazy is no longer fou but ouf. It flourished in the suburbs of Paris, and the singer Renaud put it on the radio with Laisse béton. That sounds like advice about concrete, but it is laisse tomber turned around. Just drop it.

      Once parents and dictionaries catch on, a word may be flipped again. Arabe became beur, and beur became rebeu. The city has a slang name too, and that one has lasted more than a century. To those who love it, Paris is Paname.
landmarks:
  eiffel-tower:
    name: Eiffel Tower
    teaser: It was allowed twenty years, until radio came to its rescue.
    story: |
      Look just below the first platform for a band of golden names, honouring French scientists and engineers. Gustave Eiffel had reason to flatter science. His tower, built for the World's Fair of 1889, had a permit for only twenty years. So he lent it out for experiments, and it proved too useful as a radio mast to pull down. The antennas are still up there.
  notre-dame:
    name: Notre-Dame
    teaser: Twenty-eight kings lost their heads here by mistake.
    story: |
      Find the row of crowned figures above the three doors. They are biblical kings of Judah, but revolutionaries took them for kings of France and beheaded them. These are replacements. Many of the original heads turned up in a Paris courtyard in 1977. The cathedral, begun in 1163, is used to second chances. It burned in 2019, and opened its doors again five years later.
  louvre-pyramid:
    name: Louvre Pyramid
    teaser: The front door that Paris hated, then adopted.
    story: |
      Look through the pyramid at the palace behind it. The stone keeps its true colour, because the architect Pei insisted on a specially made glass with no green tint. His design caused a furious quarrel before it opened in 1989. It is really a skylight for the museum's entrance hall. Down there, you can also walk around the foundations of the medieval fortress.
  arc-de-triomphe:
    name: Arc de Triomphe
    teaser: Napoleon ordered it, and passed beneath it in his coffin.
    story: |
      Twelve avenues meet here, so take the underpass. Napoleon ordered this arch in 1806, but the work took thirty years, and he passed through the finished monument only in his coffin. On the inner walls, look for underlined names. Those officers died in battle. At your feet lies an unknown soldier of the First World War, whose flame is rekindled every evening.
  sacre-coeur:
    name: Sacré-Cœur
    teaser: Rain keeps this basilica white.
    story: |
      Notice how white the domes are. The stone gives off calcite when it rains, so the basilica freshens its own face. Work began in 1875, after defeat by Prussia and the crushing of the Paris Commune, which had started on this very hill. Some Parisians still resent the church for that reason. Now turn around, and the whole sea of zinc roofs lies below you.
  pantheon:
    name: Panthéon
    teaser: Under this dome, Parisians came to watch the Earth turn.
    story: |
      Read the inscription above the columns. It thanks the nation's great men, though Marie Curie now lies here too, along with Voltaire and Victor Hugo. The building was designed as a church, and the Revolution made it a tomb. In 1851 Léon Foucault hung a pendulum from the dome. Its swing slowly shifted, hour by hour, and the crowd could see that the Earth turns.
quiz:
  - ask: What appears on the coat of arms of Paris?
    options: [A ship, A rooster, A wolf, A bridge]
  - ask: Where does the winner of the baguette contest deliver for a year?
    options: [The Louvre, The Élysée Palace, The Opera, The Sorbonne]
  - ask: For which sculptor did Bourdelle work as an assistant?
    options: [Maillol, Bartholdi, Rodin, Carpeaux]
  - ask: Who trains in the water beneath the Opera?
    options: [Dancers, Rowers, Astronauts, Firefighters]
  - ask: In verlan, what is a teuf?
    options: [A party, A woman, A train, A coin]
say:
  quignon: keenyon
  verlan: vairlon
  Paname: Panam
