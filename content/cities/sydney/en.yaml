name: Sydney
tagline: Sandstone, salt water and a ferry home
chapters:
  origins:
    title: The wrong bay
    body: |
      In January 1788, eleven British ships reached Botany Bay after eight months at sea. They carried hundreds of convicts, and orders to settle there. But the soil was poor and fresh water scarce. So Arthur Phillip took some small boats up the coast, to a gap in the cliffs that Cook had sailed past.

      Behind it lay what he called the finest harbour in the world. He picked a cove with a stream, and named it after the Home Secretary, Lord Sydney.

      It already had a name, Warrane. It belonged to the Gadigal, whose women fished from bark canoes with small fires burning aboard. The next year, smallpox devastated them. Their descendants are still here, and the stream still runs, in a drain beneath the office towers.
  food:
    title: A tiger after midnight
    body: |
      Down by the naval wharves at Woolloomooloo, admirals and taxi drivers have long eaten the same supper standing up. It comes from a pie cart with a grand name, Harry's Café de Wheels.

      Harry Edwards opened it in the late nineteen thirties, went off to war, and started again in 1945. The council required food carts to move a little every day, so the story goes, and that explains the wheels. Sailors came, then musicians and dancers on their way home from Kings Cross. Even Colonel Sanders was photographed here, eating a pie.

      Order the Tiger, after Harry's own nickname. It is a beef pie crowned with mashed potato and mushy peas, with gravy in a crater on top. Lean well forward before you bite.
  hiddenGems:
    title: Wendy did not ask permission
    body: |
      The painter Brett Whiteley made Lavender Bay famous, in great sheets of ultramarine. When he died in 1992, his former wife Wendy needed something to do with her grief. Below their house lay a strip of railway land, choked with weeds and dumped rubbish. She walked down and started pulling.

      She had no permit and no training. With a few helpers she hauled out the junk, cut paths, and planted ferns and palms under a huge Moreton Bay fig. When their daughter Arkie died in 2001, she worked harder.

      In 2015 the state finally granted a long lease to protect it. They call it Wendy's Secret Garden, though anyone may come in. Take a sandwich, find a bench, and the Harbour Bridge appears between the leaves.
  legends:
    title: One word before dawn
    body: |
      For years, early risers in Sydney found the same word on the pavement, in chalk. Eternity. The handwriting was beautiful. Nobody saw who did it, and rumours about the phantom writer grew.

      In 1956 a newspaper revealed him. Arthur Stace was a former soldier and drunk who had found religion. By his own account he could barely write his name. Yet after a sermon he bent down with a piece of chalk, and the word flowed out in perfect copperplate. He is said to have written it half a million times.

      The rain took nearly every one, though the story goes that one survives inside the bell of the old post office. As the year 2000 began, his word blazed across the Harbour Bridge.
  language:
    title: The astronomer's teacher
    body: |
      If you have ever said dingo, wombat or wallaby, you have spoken a little of the Sydney language, often called Dharug. Even cooee, the call that Australians shout across the bush, comes from here. It means come here.

      Much of what we know was taught by a teenager. Her name was Patyegarang, and around 1790 she spent long hours with William Dawes, the colony's young astronomer. Other officers collected names for things. His notebooks hold conversations, with teasing, complaints and anger about the guns.

      They lay almost forgotten in London until 1972. Now Aboriginal families use them to bring the language back. One entry is putuwa. It means to warm your hand at the fire, and then gently squeeze the fingers of someone else.
landmarks:
  opera-house:
    name: Sydney Opera House
    teaser: From the ferry the sails are white. Come closer.
    story: |
      The roof is covered in more than a million Swedish tiles, glossy white and matte cream, laid in chevrons. For years nobody knew how to build Jørn Utzon's curves, until he cut them all from one sphere, like pieces of orange peel. He left in 1966 after a quarrel with the government. The house opened in 1973, and he never came back to see it.
  harbour-bridge:
    name: Sydney Harbour Bridge
    teaser: The ribbon was cut twice, the first time by a man on a horse.
    story: |
      Look at the rivets. There are about six million, and workers tossed them to each other red hot. The granite pylons do nothing to hold up the arch, but they made it look reassuring. At the opening in 1932, a protester named Francis de Groot rode up and slashed the ribbon with his sword. It was tied together again, and the premier had his turn.
  hyde-park-barracks:
    name: Hyde Park Barracks
    teaser: A forger designed it, and rats kept the archives.
    story: |
      Look up at the clock in the gable. It ruled the lives of convicts who slept here in rows of hammocks from 1819. The architect, Francis Greenway, had himself been transported for forgery, and this building won him a full pardon. For generations, rats dragged scraps of clothing and paper under the floorboards. Historians have been grateful to them ever since.
quiz:
  - ask: What did the Gadigal call Sydney Cove?
    options: [Parramatta, Bondi, Warrane, Coogee]
  - ask: What is the Tiger at Harry's?
    options: [A grilled prawn, A beef pie with mash and peas, A striped cake, A rum cocktail]
  - ask: What was Wendy's Secret Garden before?
    options: [Neglected railway land, A prison yard, A cricket ground, A cemetery]
  - ask: Which word did Arthur Stace chalk on the pavements?
    options: [Mercy, Tomorrow, Courage, Eternity]
  - ask: What does cooee mean?
    options: [Good morning, Look out, Go home, Come here]
