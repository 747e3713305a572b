name: Salzburg
tagline: Built on salt, tuned by Mozart
chapters:
  origins:
    title: The archbishop who let it burn
    body: |
      Salzburg means salt castle, and for centuries every barge of it on the Salzach made the ruling archbishops richer. One of them, Wolf Dietrich von Raitenau, had been educated in Rome, and found his medieval capital rather poky.

      When the cathedral caught fire in 1598, he is said to have remarked that it might as well burn. He then pulled down the rest, along with dozens of houses, to make room for Italian squares. Across the river he built a palace, now called Mirabell, for Salome Alt, the mother of his fifteen children.

      Salt undid him. He picked a quarrel over it with Bavaria, lost, and was locked up in his own fortress by his successor. He spent his last five years there, while the Rome of the North rose just below.
  food:
    title: Look for the silver ones
    body: |
      Mozart never ate a Mozart ball. He had been dead for almost a century when, in 1890, the confectioner Paul Fürst wrapped pistachio marzipan in nougat and wondered how to make the thing perfectly round.

      His answer was to put it on a stick, dip it in dark chocolate and stand it upright to set. Then the stick came out and the hole was plugged with a dab more chocolate. The sweet won a gold medal in Paris. Unfortunately, Fürst had not protected the idea, and factories now turn out copies by the million, mostly in red and gold.

      The originals are still dipped by hand and sold on the Alter Markt, in silver foil with blue print. Unwrap one and feel for the little bump. That is where the stick was.
  hiddenGems:
    title: A river through the mountain
    body: |
      Beside the funicular to the fortress, a wooden mill wheel is turning, and few people ask where the water comes from. It has come through the mountain.

      In the twelfth century, the monks of Saint Peter's and the cathedral canons had a tunnel hacked through the Mönchsberg, some four hundred metres long. It carries a branch of the Almkanal, which drove the town's mills, put out its fires and flushed its streets. Each September the water is shut off for cleaning, and you can walk through, bent double, over old gravestones that were used as paving.

      The rest of the year, follow your nose. The wheel belongs to the abbey bakery, where sourdough loaves still come out of a wood-fired oven. Further upstream, the same canal has a wave for surfers.
  legends:
    title: The last bull
    body: |
      The siege had gone on for months, says the tale, and the fortress had eaten everything but one brown bull. The enemy sat below, waiting for hunger to do its work.

      So the commander had the animal led along the ramparts, where everybody could see it. That night it was painted white, and next morning paraded again. On the third day it was black. The besiegers, concluding that there was a whole herd up there, packed up and went home. The townspeople took the bull down to the Salzach and scrubbed it until soapsuds floated all the way to Oberndorf.

      There really was a siege, by rebellious peasants in 1525, though it was ended by a relief army. But Salzburgers prefer the paint, and to this day their nickname is the bull washers.
  language:
    title: Raining strings
    body: |
      Salzburg gets far more rain than London, and has given its own kind a name. Clouds drift in from the northwest, bump into the Alps and stay. What falls is fine, straight and endless, like threads hanging from the sky. This is Schnürlregen, string rain.

      That L in the middle is the local way of making things small and bearable. A Schnur is a cord, and a Schnürl a little one. A bag is a Sackerl, and the famous soufflé, big enough for three, is modestly called Nockerl, little dumplings.

      The word matters most in summer. Since 1920 the festival has staged the play Jedermann outdoors, in front of the cathedral, with ghostly voices calling the hero's name from the rooftops. The audience has come to contemplate death, but is mostly watching the clouds.
landmarks:
  cathedral:
    name: Salzburg Cathedral
    teaser: One bronze font, and two very musical babies.
    story: |
      Read the three years on the gates: 774, 1628 and 1959. Each marks a consecration, the last after a bomb had brought down the dome. Just inside, on the left, a bronze font rests on four lions. Mozart was christened in it the day after his birth. So, some decades later, was Joseph Mohr, who wrote the words of Silent Night.
  hellbrunn:
    name: Hellbrunn Palace
    teaser: Think twice before you sit down.
    story: |
      Find the stone table in the garden and inspect the stools. Each has a small hole in the seat. Archbishop Markus Sittikus built this pleasure palace four centuries ago, and when dinner grew dull he had the water turned on. His guests could not stand up while he stayed seated, and his own place was dry. The jets still work, so mind your phone.
  nonnberg-abbey:
    name: Nonnberg Abbey
    teaser: Nuns have sung here for thirteen centuries, and one would-be nun left.
    story: |
      Under the red onion dome lives a community founded by Saint Rupert, with his relative Erentrude as first abbess. It has never closed. A young woman named Maria came here hoping to be a nun, and was sent out to teach a child of Captain von Trapp. They married in this church in 1927. Step inside, and look for the Romanesque saints in the dark.
quiz:
  - ask: What did Wolf Dietrich quarrel over with Bavaria?
    options: [Beer, Silver, Salt, Timber]
  - ask: What colour is the foil of the original Mozart ball?
    options: [Red and gold, Silver and blue, Green and white, Black and gold]
  - ask: What does the Almkanal pass through?
    options: [The cathedral crypt, A salt mine, The Mönchsberg, The Mirabell palace]
  - ask: What is the nickname of the people of Salzburg?
    options: [Bull washers, Salt lickers, Bell ringers, Cloud counters]
  - ask: What is Schnürlregen?
    options: [A noodle soup, A folk dance, A laced bodice, A fine steady rain]
say:
  Schnürlregen: Shnoorl-raygen
  Jedermann: Yaydermahn
