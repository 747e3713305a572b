name: Seoul
tagline: Granite peaks, old gates and no bedtime
chapters:
  origins:
    title: Ninety-eight days, four mountains
    body: |
      When the founder of the Joseon dynasty wanted a fresh capital, his advisers looked for mountains behind and water in front. They found both by the Han River. The court moved in 1394, and two years later came the wall.

      Nearly two hundred thousand men were called up, in winter and again in late summer, when the fields could spare them. In just ninety-eight days they ran some eighteen kilometres of rampart over the ridges of four mountains. The great gates were named for Confucian virtues, with benevolence to the east and propriety to the south.

      You can still hike most of it, among pines and magpies. Watch for writing on the stones. Crews had to sign their sections, so that if one fell down, the king knew whom to call back.
  food:
    title: The soup that works nights
    body: |
      Seoul's own dish is white, plain and arrives with no seasoning at all. Seolleongtang is ox bones, boiled for most of a day until the broth looks like milk. You add the salt and spring onion yourself, and tip in the juice from the radish kimchi if you want to look local.

      The story goes that it began at the Seonnongdan altar, where each spring the king ploughed a furrow and an ox was cooked for the crowd. By the nineteen twenties, delivery boys were cycling it all over town, partly for gentlemen too proud to be seen eating it.

      The pots can't easily be stopped, so many soup houses never close. At five in the morning, taxi drivers sit beside survivors of the karaoke rooms, all being slowly repaired.
  hiddenGems:
    title: Worth less than a line of verse
    body: |
      The halls of Gilsangsa, on a wooded slope in Seongbuk, don't look quite like a temple. That is because they used to be one of Seoul's most exclusive restaurants, where politicians made deals while hostesses poured.

      Its owner, Kim Yeong-han, had been an entertainer herself. In her youth, she said, she had loved the poet Baek Seok. His family objected, he went north, and the division of Korea did the rest. In old age she read a monk's essays on owning nothing, and offered him the entire estate. He refused for years. The temple finally opened in 1997.

      Asked whether she regretted giving up such a fortune, she reportedly said that it wasn't worth one line of his poetry. Her ashes were scattered here, on a day of snow.
  legends:
    title: Ten more li
    body: |
      The monk Muhak had been sent to find a site for the new capital, and he was rather pleased with the plain that he had reached. Nearby, an old farmer was shouting at his ox. The beast, he said, was as stupid as Muhak, always wandering off the right path.

      The monk, says the legend, swallowed his pride, bowed, and asked where the right path might be. The farmer pointed northwest and told him to go ten li further, about an hour's walk. Muhak went, and came to the foot of Mount Bugak, where the royal palace stands today.

      The place of his mistake has been known ever since as Wangsimni, meaning go ten li. It is now a large subway interchange, full of people who are not quite there yet.
  language:
    title: An alphabet before lunch
    body: |
      Most alphabets just grew. This one was announced, in a palace in Seoul, in 1446. Koreans had been writing in Chinese characters, which took years to learn, and King Sejong was sorry that ordinary people couldn't set down their troubles.

      His consonants are little diagrams of the mouth. The letter for N shows the tongue touching the ridge behind the teeth, and M is the lips. The vowels are built from a dot for heaven, a flat line for earth and an upright for a person. The manual promised that a wise man could learn it in a morning, and a fool in ten days.

      Scholars sneered, but hangul won, and now has its own public holiday. The city's name suits it. Seoul is a native word, and simply means the capital.
landmarks:
  gyeongbokgung:
    name: Gyeongbokgung Palace
    teaser: The rough paving is cleverer than it looks.
    story: |
      Stand before the throne hall, with the mountain rising behind it. The small stone markers in the courtyard told each official where to stand, by rank. The uneven granite scatters the glare and drains the rain. First built in 1395, the palace was burned, rebuilt, and then largely dismantled under Japanese rule. It is being put back, one hall at a time.
  namdaemun:
    name: Namdaemun Gate
    teaser: Its name board hangs the wrong way, on purpose.
    story: |
      The name of the great south gate is written from top to bottom. Tradition says that the upright board was meant to ward off the fiery energy of a mountain across the river. In 2008 an arsonist burned the pavilion while the country watched in tears. Firefighters saved the board. Carpenters took five years to rebuild the gate, and hung it back up.
  deoksugung:
    name: Deoksugung Palace
    teaser: Greek columns in a Korean palace, and a wall that couples avoid.
    story: |
      Walk past the curved wooden roofs and you come upon a stone mansion with classical columns. Emperor Gojong commissioned it while struggling to keep Korea modern and independent. He was fond of coffee, too. Afterwards, follow the lovely lane along the outer wall, but perhaps not with your sweetheart. Couples who walk it are said to part, for the divorce court once stood nearby.
quiz:
  - ask: Why did the wall builders sign their stones?
    options: [To be paid, To honour their ancestors, To be called back if it fell, To scare off spirits]
  - ask: What makes seolleongtang white?
    options: [Soy milk, Long-boiled ox bones, Rice flour, Ground pine nuts]
  - ask: What was Gilsangsa before it became a temple?
    options: [A prison, A school, An embassy, A restaurant]
  - ask: Who told the monk Muhak to walk further?
    options: [A farmer, A ferryman, A child, A tiger]
  - ask: What are the consonants of hangul modelled on?
    options: [Constellations, Animal tracks, The mouth, Window frames]
say:
  Seolleongtang: Sullungtahng
  Joseon: Joe-sun
  li: lee
