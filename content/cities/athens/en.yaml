name: Athens
tagline: A very old city that had to start again
chapters:
  origins:
    title: A capital chosen for its ruins
    body: |
      When Athens became the capital of Greece in 1834, it was a wrecked little town of a few thousand people. Other places had better harbours and more roofs. But no other place had the Acropolis.

      People had sheltered on that rock for thousands of years. Below it, in the fifth century BC, citizens governed themselves by a show of hands, and Socrates pestered them with questions. Then power moved elsewhere. The Parthenon became a church and later a mosque, and sheep grazed among the columns of the lower town.

      The new king, Otto, was a Bavarian teenager who loved antiquity. Architects from Germany and Denmark came to build him a city of porticoes. So the Greek-looking university and academy are a style come home, speaking with a northern accent.
  food:
    title: A coffee that lasts all afternoon
    body: |
      Ask an Athenian out for a coffee, and you have booked about three hours. The drink is built for it. It comes cold, in a tall glass, with a straw, and nobody will hurry you.

      For decades that meant the frappé, a foam of instant coffee which, the story goes, was invented by accident at a trade fair in Thessaloniki in 1957. Athens has since moved on to the freddo, a double espresso whisked with ice. Its name is Italian, but order one in Rome and you will get something else.

      You must declare your sugar at the start. Sketos is plain, metrios is medium and glykos is sweet. With it, buy a koulouri, a sesame ring from a street stall. Ancient Athenians also spent the day talking in the marketplace, and called it philosophy.
  hiddenGems:
    title: An island on the hillside
    body: |
      Climb the highest lanes of Plaka, and the city suddenly turns into an island. The houses shrink to white cubes with blue shutters. The path narrows to the width of your shoulders. A cat blocks the way.

      This is Anafiotika, named after Anafi, a speck in the Cyclades near Santorini. Its masons came in the nineteenth century to build the new capital and the king's palace, and could not afford to live in what they built. So they put up homes on the forbidden slope of the Acropolis, working by night, it is said, to have a roof on by morning.

      Archaeologists later cleared part of it, and only about forty-five houses remain. People still live in them, so walk softly. All that is missing is the sea.
  legends:
    title: The better present
    body: |
      Two gods wanted this city, the myth says, and they settled it with gifts. Poseidon struck the Acropolis with his trident, and water gushed out. It was magnificent, and it was salty. Athena knelt and planted an olive tree, which meant food, lamplight, wood and trade. King Cecrops, who was a serpent from the waist down, knew a good offer when he saw one.

      The Athenians kept both presents in one sanctuary, where the Erechtheion now stands. They showed visitors the marks of the trident. And Herodotus reports that the day after the Persians burned the Acropolis, the blackened olive had put out a shoot as long as a forearm.

      An olive grows beside the temple today. It was planted in modern times, but the city has never reconsidered its choice.
  language:
    title: Metaphors on wheels
    body: |
      In Athens you can be run over by a metaphor. The word is painted on removal vans, because metafores simply means transport, carrying things from one place to another. The exit of the metro is an exodos. And when the waiter brings your bill, he hands you a logariasmos, a cousin of logic.

      The city has exported words of its own, too. Plato taught in a grove named after the hero Akademos, and so we have academies. Zeno lectured in a painted porch, a stoa, and his pupils became the Stoics. A harsh lawgiver called Draco left us draconian.

      Once a year, citizens could vote to banish a politician, scratching his name on a potsherd, an ostrakon. That was ostracism. You can see the ballots in the Agora museum, spelling mistakes and all.
landmarks:
  parthenon:
    name: Parthenon
    teaser: It looks perfectly straight. Almost nothing in it is.
    story: |
      Stand at a corner and look along the steps. They rise gently in the middle. The columns swell a little and lean inwards, so that the marble seems alive. Athena's temple was finished in 432 BC and stood largely whole until 1687, when a Venetian shell hit the Ottoman gunpowder stored inside. The whiter patches are new stone, cut from the same mountain as the old.
  tower-of-the-winds:
    name: Tower of the Winds
    teaser: A clock and a weather station, two thousand years old.
    story: |
      Walk around all eight sides and meet the winds. Boreas, from the north, is wrapped up warm and holds a conch. Zephyr, from the west, carries flowers. The lines scratched beneath them are sundials, and on cloudy days a water clock inside kept the time. The astronomer Andronicus designed it all. In Ottoman days dervishes used the tower, which helped to keep it whole.
  temple-of-olympian-zeus:
    name: Temple of Olympian Zeus
    teaser: A building project that ran more than six centuries late.
    story: |
      The tyrants of Athens began this temple in the sixth century BC, and the Roman emperor Hadrian finally finished it. It had one hundred and four columns, each some seventeen metres tall, and most were later carted off or burned for lime. Find the one that lies on the ground like a sliced loaf. A storm blew it down in 1852.
quiz:
  - ask: Where did King Otto come from?
    options: [Denmark, Bavaria, Russia, England]
  - ask: How does a coffee come if you order it sketos?
    options: [Without sugar, Very sweet, With milk, With brandy]
  - ask: Which island gave its name to a tiny quarter below the Acropolis?
    options: [Naxos, Paros, Hydra, Anafi]
  - ask: What was wrong with Poseidon's gift?
    options: [It was boiling, It dried up, It was salty, It was muddy]
  - ask: Where would you see the word metafores in Athens?
    options: [On removal vans, On bakeries, On ferry tickets, On pharmacies]
say:
  metafores: meh-tah-for-ess
  Erechtheion: Eh-rek-thee-on
