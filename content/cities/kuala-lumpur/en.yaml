name: Kuala Lumpur
tagline: From muddy river bank to silver towers
chapters:
  origins:
    title: As far as the boats could go
    body: |
      Few capitals are so frank about their beginnings. Kuala Lumpur means muddy confluence.

      In 1857 a Malay chief, Raja Abdullah, sent eighty-seven Chinese miners up the Klang River to look for tin. They unloaded where the Gombak joins it, because the boats could go no further, and walked on into the jungle. Within a month malaria had killed most of them. More were sent. The tin was there, and the landing place became a town of thatch, gambling dens and feuds.

      Civil war wrecked it, and in 1881 it suffered both a fire and a flood. Each time the Chinese headman, Yap Ah Loy, refused to leave and built it again, finally in brick. Exactly a century after those miners landed, an independent country was proclaimed here. The rivers are still brown.
  food:
    title: Breakfast in a green pyramid
    body: |
      Every morning, small pyramids of banana leaf appear on roadside tables all over Kuala Lumpur. Open one and you have nasi lemak, rich rice, cooked in coconut milk with a knotted pandan leaf. Around it lie fried anchovies, peanuts, cucumber and egg. On top is the chilli sambal, by which the cook will be judged.

      It began as fuel for farmers, and the place to eat it is a village. Kampung Baru was set aside for Malay smallholders in 1900, and is still there, wooden houses on stilts with chickens underneath, just across the river from the Petronas Towers.

      The land is worth a fortune. But each plot now has so many heirs that developers have struggled to get them all to sign. In the meantime, somebody has to make breakfast.
  hiddenGems:
    title: The jungle they forgot to clear
    body: |
      Most people go to the KL Tower to look at the view, and miss what is standing at its foot. The hill is covered in rainforest that was here before the city.

      Bukit Nanas means Pineapple Hill. One story says that the prickly plants were once grown around a stockade, to discourage barefoot attackers. It was made a forest reserve in 1906, and about ten hectares survive. A walkway on steel towers leads you through the crowns of the trees, with office windows showing between the leaves. Cicadas drown out the traffic, and you may meet a silvered leaf monkey, whose babies are bright orange.

      When the tower was built, an old jelutong tree stood in the way. The engineers shifted their plans and built it a retaining wall.
  legends:
    title: The captain whose blood ran white
    body: |
      Down an alley near Central Market, a small temple sits at an odd angle to the street, as feng shui required. Its chief god used to work in mining.

      Sheng Meng Li was the Chinese headman of Sungai Ujong, further south, and was killed in a local war around 1860. When he was beheaded, the legend says, his blood flowed white, the sign of a blameless man. Afterwards he appeared in a dream to a young follower, Yap Ah Loy, and advised him to try his luck in Kuala Lumpur. It was good advice. In 1864 Yap founded the Sin Sze Si Ya Temple in his honour.

      Students still come before exams, and worshippers crawl under the altar table to be rid of bad luck. Yap now has a little altar there himself.
  language:
    title: Four languages, one question
    body: |
      It is one in the morning at a mamak, an Indian Muslim café that never closes, and someone asks a friend, macha, you want to makan here or tapau?

      That was four languages. Macha is Tamil for brother-in-law, and so for mate. Makan is Malay for eat. Tapau, to take away, comes from Cantonese, the common tongue of the city's Chinese. English just holds the bag. The mixture is called bahasa rojak, after a salad of fruit and vegetables tossed in one dark sauce. Officials disapprove, and then go out and speak it.

      The best word may be gostan, meaning to reverse a car. It is the old sailors' order, go astern. As for the city, nobody here has time for four syllables. Just say KL.
landmarks:
  petronas-towers:
    name: Petronas Towers
    teaser: Two rival teams raced each other to the top.
    story: |
      Follow the ribbed edge of either tower upward. The floor plan is an eight-pointed star from Islamic art, with curves added between the points. A Japanese-led team built one tower and a Korean-led team the other, and from 1998 to 2004 they were the tallest in the world. Now find the bridge on its two slim legs. It slides in and out of the towers as they sway.
  sultan-abdul-samad:
    name: Sultan Abdul Samad Building
    teaser: British offices in Mughal dress, facing a cricket pitch.
    story: |
      The copper domes and striped arches were a British architect's idea of the East, borrowed mostly from India. The building opened in 1897 to house the colonial government, whose officials played cricket on the lawn opposite. Look up at the clock. As it reached midnight at the start of the thirty-first of August 1957, a crowd on that lawn watched the Union flag come down.
  batu-caves:
    name: Batu Caves
    teaser: Two hundred and seventy-two steps, patrolled by monkeys.
    story: |
      The golden giant is Murugan, the Hindu god with the spear. A Tamil trader founded his shrine here around 1890, reputedly because the cave mouth looked like that weapon's blade. Climb the rainbow stairs, keeping any food well hidden from the macaques. At the top the limestone opens like a cathedral. During Thaipusam, vast crowds make this climb, many carrying pots of milk on their heads.
quiz:
  - ask: What were the miners of 1857 looking for?
    options: [Gold, Coal, Tin, Jade]
  - ask: What is the rice in nasi lemak cooked in?
    options: [Chicken stock, Coconut milk, Tea, Tamarind juice]
  - ask: What does Bukit Nanas mean?
    options: [Monkey Rock, Tiger Valley, Bamboo Gate, Pineapple Hill]
  - ask: In the legend, what colour was Sheng Meng Li's blood?
    options: [White, Gold, Green, Black]
  - ask: What does gostan mean?
    options: [To eat, To take away, To gossip, To reverse]
say:
  tapau: tah-pow
  macha: mah-chah
