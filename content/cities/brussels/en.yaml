name: Brussels
tagline: A capital that refuses to take itself seriously
chapters:
  origins:
    title: Where did the river go?
    body: |
      Paris has the Seine and London has the Thames. Brussels has the Senne, but you could live here for years and never see it.

      The city began on an island in that river, where Saint Géry is said to have built a chapel. Its name means a home in the marsh. For centuries the Senne turned mills and served tanners, dyers and brewers, until it was little more than a drain. In 1866, cholera killed more than three thousand people.

      The mayor, Jules Anspach, had the river buried in brick vaults, cleared the alleys along its banks and laid boulevards on top. The Place Saint-Géry still marks the island. These days it is surrounded by cafés, and everything that flows there comes from a tap.
  food:
    title: Beer made by the night air
    body: |
      Most brewers are terrified of stray microbes. At Cantillon, a family brewery founded in Anderlecht in 1900, they open the shutters and invite them in.

      On cold nights, the hot brew is pumped into a shallow copper pan in the attic, where wild yeasts settle on it. Then it sleeps in old barrels for up to three years. The result is lambic, flat and sour. Blend young with old, and it sparkles in the bottle as gueuze. Add cherries, and you have kriek. Nobody disturbs the spiders, who keep down the flies.

      Order a gueuze one evening in an old café, with bread, white cheese and radishes. The first sip is a shock. By the third, you are tasting the air of Brussels.
  hiddenGems:
    title: The painter who struck a bargain
    body: |
      Just behind the European Parliament is a museum that hardly anyone visits, and that the Belgian state promised to keep for ever.

      Antoine Wiertz believed that he was the equal of Rubens. Paris laughed at him, so he came to Brussels and, in 1850, made the government an offer. If it built him an enormous studio, the nation could have his paintings, provided that they stayed on its walls. The government agreed.

      And here they are, some of them as tall as a house. There are warring angels, Napoleon in hell, and a man buried too soon, lifting the lid of his coffin. Wiertz invented his own matt paint for them, and it has aged badly. But a deal is a deal.
  legends:
    title: A small boy with good aim
    body: |
      Everyone's first words on seeing the Manneken Pis are that he is so small. The bronze boy is just over half a metre tall, and was modelled in 1619 for a public fountain. Nobody remembers why he is doing what he is doing, so Brussels has supplied reasons.

      In the favourite tale, enemies had laid gunpowder under the city walls. A little boy named Julien came across the burning fuse, and used the only means that he had. In another, he is a baby duke, hung in his cradle from a tree, who watered the opposing army.

      He has been kidnapped several times, and owns more than a thousand costumes. After French soldiers mistreated him, Louis XV apologised with a suit of brocade.
  language:
    title: The worst thing you can call someone
    body: |
      In the Marolles, the old working quarter, there is a serious insult. It is skieven architek, crooked architect. It is traditionally aimed at Joseph Poelaert, whose colossal Palace of Justice flattened part of the neighbourhood and has loomed over the rest since 1883.

      The words are Brusseleir, a Dutch dialect that soaked up French as the city changed its tongue. A show-off is a dikkenek, a fat neck. A mongrel is a zinneke, after the river in which strays were once drowned, and people of mixed roots now use the name with pride.

      Few speak it fluently today, but millions have read it. Hergé, who heard it from his grandmother, used it for the foreign languages in Tintin. The Syldavians are talking Brussels.
landmarks:
  grand-place:
    name: Grand-Place
    teaser: The gunners aimed at the spire, and hit everything else.
    story: |
      In 1695, the cannon of Louis XIV used the Town Hall spire as their target. It survived, and the square around it burned. The guilds rebuilt in a few years, each trying to outshine the next. Look for the boatmen's house, with a gable like the stern of a ship. Then find the swan over a doorway. Karl Marx used to meet German workers in there.
  atomium:
    name: Atomium
    teaser: An iron crystal, magnified a hundred and sixty-five billion times.
    story: |
      These nine spheres show how atoms sit in a crystal of iron. The engineer André Waterkeyn designed them for the World's Fair of 1958, and they were meant to come down afterwards. Brussels could not bear to part with them. Notice the three pairs of legs. The whole thing was supposed to balance on one ball, until tests showed that the wind would blow it over.
  horta-museum:
    name: Horta Museum
    teaser: A house where even the door handles seem to be growing.
    story: |
      Victor Horta built this house and studio for himself, starting in 1898. Look at the balconies, where iron, the stuff of railway stations, curls like a plant and spreads like a dragonfly's wings. Brussels houses were usually dark in the middle, so he hollowed his out. Inside, a staircase climbs towards a roof of golden glass, and even a grey day comes down warm.
quiz:
  - ask: What did Jules Anspach do with the river Senne?
    options: [Buried it, Widened it, Dammed it, Bottled it]
  - ask: Where does the yeast in lambic come from?
    options: [A monastery, Rye bread, The air, A laboratory]
  - ask: What did Antoine Wiertz get in return for his paintings?
    options: [A title, A seat in parliament, A huge studio, A trip to Rome]
  - ask: In the favourite tale, what did little Julien put out?
    options: [A bakery fire, A burning fuse, A church candle, A signal lamp]
  - ask: Which profession became an insult in the Marolles?
    options: [Lawyer, Brewer, Banker, Architect]
say:
  gueuze: gurz
  Wiertz: Veerts
  Poelaert: Poolart
