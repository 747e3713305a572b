name: Tangier
tagline: Africa's front window, with Spain in the view
chapters:
  origins:
    title: Everybody's and nobody's
    body: |
      Whoever holds Tangier watches the door of the Mediterranean, so somebody has always wanted it. Carthaginians, Romans, Arabs and Portuguese all took a turn. England got it as a royal dowry, gave up in 1684, and blew up the harbour on the way out.

      When France and Spain divided Morocco, no power would let another have this city. So in 1923 they agreed to share it. The International Zone was run by a committee of foreign consuls, with several post offices, any currency you liked and hardly any tax. Smugglers, spies and writers felt at home at once. Most Moroccans, who had little say, stayed poor.

      It ended with independence in 1956, and the gold left almost overnight. The view stayed. On a clear evening you can see headlights moving in Spain.
  food:
    title: Hot, by the slice
    body: |
      Follow the sound of a knife tapping on a metal tray. At the end of it is a man with a golden disc as wide as a cartwheel, and a cluster of schoolchildren.

      He is selling caliente, which is simply Spanish for hot. It is a batter of chickpea flour, water, oil and often egg, baked until the top blisters while the inside stays as soft as custard. He cuts a wedge, shakes cumin and red pepper over it, and hands it to you on a scrap of paper.

      It has relatives all around this end of the sea. Gibraltar, just across the water, calls it calentita, and Oran in Algeria says karantika. Nobody can prove who had it first. Eat it standing up and straight away. The name is also the instruction.
  hiddenGems:
    title: An English church with a minaret's manners
    body: |
      Just off the din of the Grand Socco, a gate opens on a shady graveyard that might be in Sussex. Above the trees flies the cross of Saint George, from a square white tower that looks very like a minaret.

      St Andrew's stands on land given by Sultan Hassan I, and was consecrated in 1905. Moroccan craftsmen carved its ceiling. Around the horseshoe arch before the altar runs a band of Arabic, and it is the Lord's Prayer. When Matisse looked out of his hotel window nearby in 1912, this was the green roof that he painted amid all the blue.

      Outside lie Tangier's British eccentrics. One is Walter Harris of The Times, who was kidnapped by the bandit Raisuli and got on with him rather well.
  legends:
    title: The wrestler who could not be thrown
    body: |
      The Greeks said that this coast belonged to a giant, Antaeus, who made every traveller wrestle him. He always won, because the Earth was his mother, and each fall only made him stronger. Then Hercules came by on his way to fetch the golden apples. He noticed the trick, held the giant in the air, and squeezed.

      The hero then consoled the widow, Tinge. Their son founded a city and named it after her. Plutarch adds that the Roman general Sertorius, who did not believe a word of it, had the giant's grave opened, found a body sixty cubits long, and hastily closed it again.

      West of town you can visit the cave where Hercules supposedly rested. Its opening to the sea is shaped like a map of Africa, reversed.
  language:
    title: Arabic with a Spanish pantry
    body: |
      Someone from Casablanca can place a Tangier native in seconds. The northern accent is lighter and more sung, and a boy here is an ayel, a word that makes the rest of Morocco smile.

      Then come the borrowings. Where the south takes its modern words from French, Tangier reaches across the strait. The fridge is a nibira, from the Spanish nevera, and the beach is the playa. Generations learned the language from their neighbours, and later from football on Spanish television. The city's Jews had a tongue of their own, Haketia, old Castilian seasoned with Hebrew and Arabic, which few now speak.

      Tangier has lent a word too. In the nineteenth century a small, loose-skinned orange was shipped from this port to Britain, where it was named after its address. The tangerine.
landmarks:
  hotel-continental:
    name: Hotel Continental
    teaser: For generations of travellers, Africa began on this terrace.
    story: |
      This long, pale building on the edge of the medina has been watching boats come in since the nineteenth century. Passengers were once rowed ashore just below. Step inside for the tiled salons and coloured glass, which Bernardo Bertolucci used when filming The Sheltering Sky, from the novel by Tangier's own Paul Bowles. Then order a mint tea on the terrace, and look for Spain.
quiz:
  - ask: Who ran Tangier under the agreement of 1923?
    options: [The Spanish army, A committee of foreign consuls, A shipping company, The British navy]
  - ask: What is the main ingredient of caliente?
    options: [Semolina, Sardines, Almonds, Chickpea flour]
  - ask: What is written in Arabic around the arch in St Andrew's?
    options: [The Lord's Prayer, The sultan's titles, A love poem, A list of donors]
  - ask: How did Hercules defeat Antaeus?
    options: [With an arrow, By drowning him, By lifting him off the ground, With a riddle]
  - ask: In Tangier, what is a nibira?
    options: [A boy, A beach, A fridge, An orange]
say:
  caliente: kal-yen-teh
  Haketia: Hakeh-tee-ah
