name: Helsinki
tagline: Granite, sea air and a capital made to order
chapters:
  origins:
    title: The town nobody wanted
    body: |
      The first people of Helsinki had to be ordered to live there. In 1550 King Gustav Vasa of Sweden wanted a port to rival Tallinn, so he commanded the merchants of other towns to move. They begged to go home. The harbour was shallow, trade stayed away, and in 1710 the plague killed most of those who remained.

      Then Russia took Finland from Sweden. Tsar Alexander I found the old capital, Turku, too close to Stockholm, and in 1812 he promoted this little town, a quarter of which had just burned down.

      The job of rebuilding went to a German, Carl Ludvig Engel, who filled it with columns and pale plaster. He made it so like St Petersburg that Hollywood, shut out of Russia in the Cold War, came here to film instead.
  food:
    title: The marshal's mince
    body: |
      Take lamb, salted herring, onion and garlic. Mince them together and cook for hours, until the result is brown and looks like a mistake. This is vorschmack, and Helsinki serves it on its finest tablecloths.

      The credit goes to Marshal Mannerheim, Finland's wartime commander and later its president. The story is that he met the dish as an officer of the tsar, perhaps in Warsaw, where it was well known in Jewish kitchens. He ate it at the Savoy, a restaurant above the Esplanade designed by Aino and Alvar Aalto in 1937. It comes with beetroot, pickled cucumber and sour cream.

      Beside it stands his own schnapps, ice cold and poured until it bulges above the rim. You are expected to lift it without spilling. Nobody is expected to manage the second.
  hiddenGems:
    title: A plank path to Sheep Island
    body: |
      You can walk to one of Helsinki's islands without a bridge. A wooden path sets off through reeds taller than your head, and within minutes the city has shrunk to a rustle.

      This is Old Town Bay, at the mouth of the Vantaa River, where Helsinki was first founded. The shallow mud that ruined it as a harbour turned out to be perfect for birds, and around three hundred species have been seen here. Listen for bearded reedlings, which ping like tiny bells.

      The planks end at Lammassaari, Sheep Island. A workers' temperance society made it their summer retreat more than a century ago, and left a big log hall among the pines. Around it stand cabins hardly larger than a bed. Climb the bird tower and look back at the capital.
  legends:
    title: The officer who came with the bricks
    body: |
      Most ghosts stay where they died. The one at the Alexander Theatre is said to have been delivered with the building materials.

      In 1854, during the Crimean War, British and French forces destroyed the Russian fortress of Bomarsund in the Åland Islands. Its bricks were too good to waste, and many were shipped to Helsinki. Some, the story goes, went into a gilded little theatre on Bulevardi, built for the Russian garrison in 1879. With them came a fallen officer. Staff have told of footsteps, doors that open by themselves, and a figure in uniform.

      For more than seventy years he had the national opera and ballet for company. When they moved to a new house in 1993, people wondered if he would follow. Apparently he prefers the old bricks.
  language:
    title: Never call it Hesa
    body: |
      There are two nicknames for Helsinki, and one of them gives you away. People from the countryside say Hesa. People born here say Stadi, from the Swedish word for town.

      That is a clue to the local slang. Around 1900, Finnish speakers and Swedish speakers were packed into the same tenements in Kallio and Sörnäinen, with Russian soldiers down the road. Their children needed to play together. So they took Finnish grammar and filled it with borrowed words, until a visitor from the provinces could hardly follow. To understand is snaijata, from Russian. A tram is a spora, from Swedish.

      Teachers hated it. Today it has a dictionary of more than a thousand pages, and a society to defend it. Even Donald Duck has been translated into it.
landmarks:
  cathedral:
    name: Helsinki Cathedral
    teaser: Twelve apostles on the roof, and a tsar at the foot of the steps.
    story: |
      Engel designed this white church with a single dome, but died before it was finished in 1852. His successor added the four little ones, and twelve zinc apostles along the roof. Climb the steps and turn around. The statue in the square is Tsar Alexander II, who extended Finland's self-rule. When a later tsar began taking it away, Finns protested by heaping this monument with flowers.
  rock-church:
    name: Temppeliaukio Church
    teaser: To build this church, they began with dynamite.
    story: |
      From outside there is little but a mound of granite and a low dome. The architects, brothers Timo and Tuomo Suomalainen, blasted their church straight into the rock, and it opened in 1969. Look for the drill marks, left on purpose. The rough walls make it a superb concert hall. Then look up at the ceiling, a great coil of copper floating on a ring of daylight.
  havis-amanda:
    name: Havis Amanda
    teaser: Once a scandal, she now gets a new hat every spring.
    story: |
      She has just stepped out of the sea, and is glancing back while four sea lions spout at her. Ville Vallgren modelled her in Paris, and when she was unveiled in 1908 many found her shockingly naked and far too French. Helsinki now calls her Manta. On the eve of May Day, students wash her and crown her with a white cap, and the party begins.
quiz:
  - ask: Which port was Helsinki founded to rival?
    options: [Tallinn, Riga, Stockholm, Lübeck]
  - ask: What is minced with lamb to make vorschmack?
    options: [Salted herring, Reindeer, Mushrooms, Crayfish]
  - ask: Who made Lammassaari their summer retreat?
    options: [The tsar's family, A temperance society, A yacht club, A group of painters]
  - ask: How is the theatre's ghost said to have arrived?
    options: [In a piano, In a costume trunk, With the bricks, With a touring ballet]
  - ask: What do people born in Helsinki call their city?
    options: [Hesa, Spora, Manta, Stadi]
say:
  vorschmack: for-shmack
  snaijata: snigh-ya-ta
  Åland: Awland
