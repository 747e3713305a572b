name: Manila
tagline: Where the galleons tied Asia to America
chapters:
  origins:
    title: Silk out, silver in
    body: |
      For more than two centuries, Manila's fortune depended on a ship or two a year. The Spanish had taken the town in 1571, when Miguel López de Legazpi seized a Muslim trading port at the mouth of the Pasig River. They walled it in and called it Intramuros.

      Chinese junks brought silk and porcelain. Galleons carried them across the Pacific to Acapulco, a voyage that could last six months, and returned heavy with silver. Cacao and chillies came too. The last galleon sailed in 1815.

      Spain gave way to the United States, and then came Japanese occupation. In 1945, a month of massacre and shelling killed around a hundred thousand civilians and flattened the old city. Its walls were patched, and today students eat lunch on them.
  food:
    title: Breakfast by abbreviation
    body: |
      A Manila breakfast menu looks like a secret code. Tapsilog, longsilog, tosilog. Here is the key. Si stands for sinangag, last night's rice fried with plenty of garlic. Log is the end of itlog, an egg. The first syllable tells you what else is on the plate.

      Tap is tapa, cured beef, and it started the family. Long is longganisa, a plump sausage. To is tocino, sweet red pork. The system accepts anything, so there is also bangsilog, with milkfish, and inevitably spamsilog.

      Find a tapsihan, one of the little eateries devoted to these dishes, splash on some spiced vinegar, and eat with a spoon and fork. Do not worry about oversleeping. In a city of night shifts, it is always somebody's morning.
  hiddenGems:
    title: The church that came by ship
    body: |
      In the back streets of Quiapo rise two pale green Gothic spires. Go inside San Sebastian and tap gently on a pillar. It looks like marble, but it is painted steel. So are the walls, and so are the vaults.

      Earthquakes had wrecked the earlier churches here, and the friars had had enough. The Spanish engineer Genaro Palacios designed them one that would not fall. Its pieces were made in Belgium, shipped across the world and riveted together, and it was finished in 1891. The stained glass came from Germany. You may hear that Gustave Eiffel was involved, but there is no good evidence.

      The plan worked. San Sebastian has outlasted earthquakes, typhoons and war. Its great enemy now is a quiet one, rust.
  legends:
    title: The passenger on Balete Drive
    body: |
      Ask a Manila taxi driver to take Balete Drive after midnight, and he may suggest another route. The street, in neighbouring Quezon City, is named after a kind of strangler fig, and Filipinos have long said that spirits live in such trees.

      Since about the middle of the last century, drivers have told of a woman in white, with long black hair, waiting at the roadside. She climbs in and says little. When the driver checks his mirror, the seat is empty. Some say she was killed by a car there. Others say a reporter made her up on a slow news day.

      Either way, the White Lady has starred in films, and the advice is still passed on. Keep driving, and leave the mirror alone.
  language:
    title: A city that talks backwards
    body: |
      Manila's Tagalog is the basis of the national language, but the city cannot leave it alone. It mixes in English to make Taglish. It counts the hours in Spanish. And for fun, it turns words round.

      Flip the syllables of father and mother, and you get erpat and ermat. Tigas, meaning hard, becomes astig, meaning cool. An idol is a lodi. The game is old. In the nineteenth century, the reformer Marcelo del Pilar rearranged his surname into a pen name, Plaridel.

      One little word stays exactly as it is. Po has no translation, and simply adds respect. When you want to get off a jeepney, call out para po. It is a Spanish stop with a Tagalog bow.
landmarks:
  fort-santiago:
    name: Fort Santiago
    teaser: Follow a poet's last footsteps, set in the pavement.
    story: |
      Above the gate, Saint James rides into battle. This citadel guarded the river mouth for Spain, and its dungeons were a place of horror under Japanese occupation. Now look down for a trail of metal footprints. They trace the last walk of José Rizal, the national hero, executed in 1896. He left his farewell poem hidden inside a small alcohol stove.
  san-agustin:
    name: San Agustin Church
    teaser: The great survivor of Intramuros has a ceiling that lies.
    story: |
      Completed in 1607, this was the only one of the walled city's seven great churches left standing after the war. Notice the lopsided front. One bell tower was removed after an earthquake cracked it. Chinese stone lions guard the entrance. Inside, study the carvings on the ceiling, then look again. They are flat, an illusion painted by two Italian theatre artists.
quiz:
  - ask: To which port did the Manila galleons sail?
    options: [Havana, Lisbon, Valparaíso, Acapulco]
  - ask: What does the log in tapsilog stand for?
    options: [Rice, Beef, Egg, Vinegar]
  - ask: What is San Sebastian Church built of?
    options: [Coral, Bamboo, Steel, Marble]
  - ask: What is Balete Drive named after?
    options: [A tree, A general, A river, A dance]
  - ask: What does the word po add to a sentence?
    options: [Doubt, Respect, Urgency, Irony]
