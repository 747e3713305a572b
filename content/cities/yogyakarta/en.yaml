name: Yogyakarta
tagline: A sultan's city between volcano and ocean
chapters:
  origins:
    title: The sultan who housed a republic
    body: |
      Indonesia is a republic, yet Yogyakarta's governor is a sultan. The city has had one since 1755, when the Treaty of Giyanti split the kingdom of Mataram and Prince Mangkubumi built his palace in a forest.

      The reason the family kept its job came much later. In 1945, Sultan Hamengkubuwono IX, who had studied in the Netherlands, declared for Indonesian independence. When Jakarta grew too dangerous the following year, he invited the new government to move in. He lent it buildings and paid officials from his own treasury. Even with Dutch troops in the streets, he refused to change sides.

      The republic remembered. Yogyakarta became a Special Region, with its throne intact. Gadjah Mada University held early classes in the palace pavilions, and the students have never stopped coming.
  food:
    title: Jackfruit after midnight
    body: |
      Yogyakarta's favourite dish cannot be hurried. Gudeg is unripe jackfruit, simmered for hours with coconut milk and palm sugar until it is soft and startlingly sweet. Teak leaves in the pot turn it a deep reddish brown.

      The story goes that the workers who cleared the forest for a royal capital cooked it in pots so large that they stirred with something like an oar. Today it comes with rice, egg, chicken and krecek, a spicy stew of cattle skin crackers. A whole row of kitchens sells it on Wijilan Street, near the palace.

      But some cooks only open late at night. You take off your shoes and sit on a mat on the pavement, a style of dining called lesehan. Sooner or later, someone turns up with a guitar.
  hiddenGems:
    title: A house shaped like a banana leaf
    body: |
      Affandi found brushes too slow. He squeezed paint straight from the tube onto the canvas and worked it with his fingers, making swirling suns, fighting cocks and, again and again, his own face. It made him one of Indonesia's most celebrated painters.

      He built his home in much the same spirit, beside the Gajah Wong river on the road to Solo. The roofs curve like banana leaves, a shape inspired, it is said, by one that sheltered him from the rain. For his wife, Maryati, he turned an ox cart into a private room.

      The compound is now a museum, with his car parked among the paintings. He died in 1990 and never really moved out. He and Maryati lie in the garden, between the galleries.
  legends:
    title: The queen of the southern sea
    body: |
      Do not wear green to the beach at Parangtritis. People here will tell you that the colour belongs to Ratu Kidul, Queen of the Southern Sea, who may take you for one of her servants.

      The legend says that Senopati, founder of Mataram, meditated on this shore so intensely that the ocean boiled. The queen rose to beg him to stop, and fell in love. After three days in her underwater palace, he came home with a promise. She would protect his kingdom and be the spirit bride of all his heirs.

      The sultan's palace stands between her waves and the volcano Merapi, and keeps on good terms with both. Every year, courtiers carry offerings to the crater slopes and the surf. Hers include clothes.
  language:
    title: Three ways to eat
    body: |
      Before you can ask someone in Yogyakarta whether they have eaten, you must decide who they are. Javanese has levels. With a friend, to eat is mangan. In polite speech it is nedha. For your grandmother or the sultan, it is dhahar, a word that you must never use about yourself.

      The casual level is called ngoko and the refined one krama, and this palace city is famed for its command of them. Young people afraid of slipping often escape into Indonesian. The old Javanese script, hanacaraka, still curls along the street signs.

      Luckily, one word will take you a long way. Monggo means please, go ahead, after you. Say it with a slight bow, and show the way with your thumb. A finger would be rude.
landmarks:
  kraton:
    name: The Sultan's Palace
    teaser: A palace of open pavilions, where the ruler still lives.
    story: |
      The Kraton is a series of sandy courtyards and pavilions with hardly any walls. Find the Golden Pavilion, and look at its carved pillars and soaring roof. Then watch the attendants, barefoot, in batik and neat headcloths, many with a dagger tucked in at the back. They serve for honour and very little pay. If you hear bronze gongs, follow the sound to the gamelan.
  taman-sari:
    name: Taman Sari
    teaser: Royal bathing pools, all that is left of a world of water.
    story: |
      The first sultan built this pleasure garden in the eighteenth century, with lakes, islands and underwater passages. An earthquake wrecked it, and a neighbourhood grew up on the dry lake beds. Stand by the pools and look for the tower, from which he is said to have watched the women of the court bathe. Over the gateways, bulging stone faces keep evil away.
quiz:
  - ask: What did the sultan offer Indonesia's new government?
    options: [A navy, A home in his city, A crown, An island]
  - ask: What is the main ingredient of gudeg?
    options: [Mango, Jackfruit, Cassava, Papaya]
  - ask: What do the roofs of Affandi's home resemble?
    options: [Seashells, Buffalo horns, Banana leaves, Sails]
  - ask: Which colour belongs to Ratu Kidul?
    options: [Red, White, Yellow, Green]
  - ask: What should you point with in Yogyakarta?
    options: [Your thumb, Your chin, Your elbow, Your forefinger]
say:
  Yogyakarta: Jog-jakarta
  krecek: kreh-chek
  hanacaraka: hono-choroko
