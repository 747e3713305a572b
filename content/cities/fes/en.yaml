name: Fes
tagline: Thousands of lanes, and hardly a car
chapters:
  origins:
    title: Two banks, two sets of exiles
    body: |
      Fes was made by people who had been thrown out of somewhere else. Its founder, Idris, was himself a fugitive from Arabia, who settled by a small river around 789. His son built a second town on the other bank.

      Early in the ninth century, families expelled from Córdoba after a revolt moved into one side. Families from Kairouan, in Tunisia, took the other. The two halves had their own walls and their own mosques, and quarrelled until the Almoravids joined them in the eleventh century. They are still called the Andalusian and the Kairouani quarters.

      Tradition says that two sisters spent their inheritance on those mosques. Maryam al-Fihri built one, and in 859 Fatima began the other, the Qarawiyyin. It grew into a university, which is teaching still.
  food:
    title: Pigeon under icing sugar
    body: |
      It arrives looking like dessert, a round golden pie dusted with sugar and crisscrossed with cinnamon. Then you cut it open and find pigeon.

      This is pastilla, the pride of Fes, which the city's old families trace to their Andalusian ancestors. The birds are stewed with onions, saffron and ginger. Eggs are stirred into the reduced sauce, and fried almonds are crushed with sugar and orange flower water. Each gets its own layer, inside leaves of warqa, a pastry made by dabbing wet dough on a hot pan until it forms a film. Making it is a profession in itself.

      Chicken often stands in now, and nobody will blame you. But pace yourself if you meet it at a Fes wedding. This work of a whole day is only the starter.
  hiddenGems:
    title: The clock that lost its secret
    body: |
      On Talaa Kebira, the main lane down through the medina, everyone watches their feet. Look up instead, opposite the Bou Inania college, and you will see twelve small windows above a row of carved wooden brackets.

      This is Dar al-Magana, the house of the clock, finished in 1357 for Sultan Abu Inan. It ran on water. As a float sank in a tank, it is thought, it drew a little cart along behind the wall. Every hour one window opened, and a metal ball dropped into a brass bowl below, so that the street could both see and hear the time.

      At some point it stopped, and the mechanism was lost. The facade has been restored and scholars have their theories. Meanwhile the lane gets by on the call to prayer.
  legends:
    title: The golden pickaxe
    body: |
      The Arabic name of the city, Fas, sounds almost exactly like the word for a pickaxe. No storyteller could leave that alone.

      One tale says that when the workmen dug the first foundations, they struck a great pick already buried in the soil. Another says that Moulay Idris was presented with one of gold and silver, and used it to trace the line of the walls himself. The medieval chronicler Ibn Abi Zar, who collected such stories, offers a third. An old monk told Idris that an ancient city called Saf had once stood here, so the founder simply turned the name around.

      Historians are unconvinced by all three. The younger Idris lies in a shrine at the heart of the medina, where wooden bars across the lanes still keep the mules at a respectful distance.
  language:
    title: The missing letter
    body: |
      Moroccans can spot someone from an old Fes family in a single sentence. The giveaway is a sound that is not there.

      Arabic has a deep k, called qaf, made at the back of the throat. In the countryside it often hardens to a g. In traditional Fassi speech it shrinks to a tiny catch of breath, so that he said, qal, becomes al. The r, which most Moroccans roll, turns soft and almost Parisian. It is an old city accent, linked with Andalusian descent, and comedians use it whenever they need someone rich and a little precious.

      For your own survival, one word matters more. When you hear balak shouted behind you, do not stop to admire the vowels. It means watch out, and a loaded mule is right behind it.
landmarks:
  bou-inania:
    name: Bou Inania Madrasa
    teaser: Tile, plaster, cedar, and not a bare patch anywhere.
    story: |
      Read the courtyard from the ground up, first cut tile, then carved plaster, then cedar. Sultan Abu Inan built this college in the 1350s, and students slept in the little rooms upstairs. A channel of river water runs in front of the prayer hall. The story goes that when the sultan was shown the accounts he threw them in the river, since nothing beautiful is too expensive.
  dar-batha:
    name: Dar Batha
    teaser: A sultan's summer palace that is mostly garden.
    story: |
      After the tight lanes, enjoy the space. Sultan Hassan I began this palace in the late nineteenth century, and gave more than half of it to a garden. Notice how the tiled paths run above the beds, so that you walk among the leaves. It became a museum in 1915. Look for the white pottery painted in cobalt, a colour known as the blue of Fes.
quiz:
  - ask: From which Spanish city did exiles come to early Fes?
    options: [Toledo, Córdoba, Valencia, Málaga]
  - ask: Which meat goes into a traditional pastilla?
    options: [Lamb, Camel, Rabbit, Pigeon]
  - ask: What powered the clock of Dar al-Magana?
    options: [Sand, A spring, Water, A mule]
  - ask: According to legend, what is Fes named after?
    options: [A hat, A pickaxe, A horse, A fountain]
  - ask: What does balak mean?
    options: [Watch out, Welcome, Too expensive, Thank you]
say:
  Qarawiyyin: Karawee-yeen
  pastilla: pas-tee-ya
