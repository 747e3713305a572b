name: Dubrovnik
tagline: A tiny republic that talked its way to freedom
chapters:
  origins:
    title: Head of state for a month
    body: |
      Tradition says that Dubrovnik began with refugees on a rock. By 1358 it had shaken off Venice, and as the Republic of Ragusa it stayed free for four and a half centuries, with hardly an army.

      It managed this by trusting nobody, least of all its own leaders. The Rector was elected for one month. He lived in the palace without his family, and could go out only on official business. Abroad, the republic paid the sultan a yearly tribute in gold, while its ambassadors, who were trained to plead poverty, quietly passed news to the pope.

      Its white flag bore a single word, Libertas. Only Napoleon ended the game, in 1808. His troops had asked to come in for a short rest.
  food:
    title: Oysters at the end of the wall
    body: |
      An hour up the coast, some five kilometres of stone wall climb over a hill at Ston. Dubrovnik built them to guard its salt pans, which gave the republic a great part of its income. The salt is still raked up by hand.

      On the other side of the hill lies a second treasure. In the bay of Mali Ston, fresh springs bubble up through the sea, and the native flat oyster thrives here after dying out along much of Europe's coast. They hang on ropes for about three years.

      They are at their plumpest in March, around Saint Joseph's Day. Have them with nothing but lemon, and finish as Dubrovnik does, with rožata, a caramel custard scented with rose liqueur.
  hiddenGems:
    title: The waiting rooms
    body: |
      Just outside the Ploče Gate, above the sea, runs a row of low stone halls and courtyards. Most people hurry by on their way to the beach. Once, you would have had no choice but to stop.

      In 1377, Dubrovnik made a decision that the world would copy. It could not afford to shut out trade, so it ruled that travellers from plague towns must first wait for a month, on an islet or at Cavtat. It is the earliest known quarantine law. Later the wait grew to forty days.

      These buildings, the Lazareti, were put up in the seventeenth century for caravans from the Ottoman lands. Merchants sat here while their wool was aired. Now the same halls hold exhibitions and dances, and people come willingly.
  legends:
    title: Candles upside down
    body: |
      Lokrum is ten minutes away by boat, a green island of pines, rabbits and peacocks. Almost nobody spends the night there.

      Benedictine monks lived on it for some eight hundred years, until they were turned out. On their last night, the legend says, they put up their hoods and walked three times round the island, holding their candles upside down so that the wax dripped on the path. They cursed anyone who should take Lokrum for his own pleasure.

      Archduke Maximilian bought it in 1859, and planted a lovely garden. He was shot in Mexico, and his wife lost her reason. It passed to Crown Prince Rudolf, who died at Mayerling. The curse will lift, they say, when someone gathers up every drop of the wax.
  language:
    title: The City, with a capital letter
    body: |
      For centuries this place had two names. Ragusa was the Latin one, and its nobles spoke a Romance tongue of their own, a form of Dalmatian. Dubrovnik was the Slavic one, from a word for an oak grove.

      The Senate tried forbidding Slavic in its debates. It was too late, since the senators had learned it from their mothers and nurses. The old language died, and Croatian blossomed instead, in the comedies of Marin Držić, which are still staged in the squares each summer.

      But the loser left some keepsakes. A tomato is a pomadora, a window is a funjestra, and a gentleman of the old school is a gospar. As for the two names, locals hardly use either. They just say Grad, the City.
landmarks:
  lovrijenac:
    name: Fort Lovrijenac
    teaser: Twelve metres thick on one side, and suspiciously thin on the other.
    story: |
      The walls facing the sea are up to twelve metres thick. The one facing the city is barely more than half a metre, so that if a commander ever rebelled, Dubrovnik's own cannon could knock it in. Climb to the door and read the Latin above it. It says that freedom is not to be sold for all the gold in the world. In summer, Hamlet walks these battlements.
  sponza-palace:
    name: Sponza Palace
    teaser: A customs house with a warning for anyone tempted to cheat.
    story: |
      This was the republic's customs house and mint, and one of the few palaces to survive the earthquake of 1667. Its Gothic windows show what the whole main street once looked like. In the courtyard, find the Latin inscription where the scales hung. It says that as I weigh the goods, God weighs me. A small room remembers the defenders killed in the siege that began in 1991.
quiz:
  - ask: How long did a Rector of Ragusa hold office?
    options: [One month, One year, Ten years, For life]
  - ask: What were the walls of Ston built to guard?
    options: [A silver mine, Salt pans, A shipyard, Vineyards]
  - ask: What did Dubrovnik introduce in 1377?
    options: [Passports, Street lighting, Quarantine, Paper money]
  - ask: What did the monks of Lokrum carry upside down?
    options: [Crosses, Candles, Books, Bells]
  - ask: Which tree lies behind the name Dubrovnik?
    options: [The olive, The cypress, The fig, The oak]
say:
  Držić: Der-zhitch
  Ploče: Plo-cheh
  Cavtat: Tsav-tat
