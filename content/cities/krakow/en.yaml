name: Kraków
tagline: A trumpet every hour and a dragon downstairs
chapters:
  origins:
    title: A clean sheet, with one crease
    body: |
      In 1241, the Mongols burned Kraków almost to the ground. Sixteen years later, Duke Bolesław the Chaste decided to treat the ashes as an opportunity. He offered settlers tax breaks and the laws of Magdeburg, and his surveyors pegged out a chessboard of streets.

      In the middle they left a market two hundred metres on each side, absurdly large for the town of the day. Kraków grew into it, on salt, cloth and Hungarian copper, and served as the seat of Poland's kings until they drifted off to Warsaw.

      The plan has hardly changed. But stand in the square, and you will notice that Saint Mary's sits at an angle. The church was there before the surveyors, and they had to work around it.
  food:
    title: A ring fit for a queen
    body: |
      On almost every corner stands a blue glass cart, stacked with twisted rings of bread. This is the obwarzanek. Its name comes from the verb to parboil, because the dough takes a dip in hot water before it goes into the oven.

      It appears in the accounts of Queen Jadwiga's court in 1394. A century later, the king gave the city's bakers the sole right to make it, and European law now protects it again. Two or three strands are twisted by hand, and sprinkled with salt, poppy seed or sesame. The bagel, which Kraków's Jews were writing about in 1610, is a close cousin.

      Buy yours in the morning. It stays fresh for only a few hours, which is why it has never emigrated.
  hiddenGems:
    title: The ark in the workers' paradise
    body: |
      Take a tram east to Nowa Huta, the model town that the communists built around a steelworks. It had broad avenues, theatres and schools, and no church. The residents put up a cross instead, and in 1960 they fought the police to keep it.

      At last they got a permit, but no state machinery. Volunteers mixed the concrete by hand, and brought some two million river pebbles to cover the walls. The Ark of the Lord was consecrated in 1977 by Karol Wojtyła, a year before he became pope.

      It looks like a boat that has come to rest, with a cross for its mast. Inside, a huge bronze Christ bends like a sail. And set in the tabernacle is a crystal said to have come from the moon.
  legends:
    title: Death by mutton
    body: |
      In the days of King Krak, so children here are told, a dragon lived in the cave under Wawel Hill. It ate cattle, and sometimes their owners. Knight after knight went down to fight it, and none came back.

      Then a cobbler named Skuba asked for a sheepskin. He stuffed it with sulphur, sewed it up neatly and left it by the cave. The dragon swallowed it whole. With its belly on fire, it crawled to the Vistula and drank, and drank, until it burst.

      The oldest version, written around 1200, gives the credit to the king's sons. The cave is real, though, and huge bones hang in chains beside the cathedral door. They may be a whale's or a mammoth's. When they fall, the world will end.
  language:
    title: Out to the field
    body: |
      There is one sure way to start an argument between Kraków and Warsaw. Say that you are going outside. In Warsaw, they go na dwór, to the courtyard, or the manor. In Kraków, they go na pole, to the field, even if they live on the tenth floor.

      Warsaw says that this proves Krakovians are peasants. Kraków replies that only servants have to go out to reach the manor, since the gentry are already in it.

      The two cities spent the nineteenth century in different empires, and Austria left its mark here. A blueberry has another name in Kraków, and so does a pair of slippers. The people themselves are teased as centusie, after the smallest Austrian coin, which they supposedly hated to spend.
landmarks:
  st-marys-basilica:
    name: St. Mary's Basilica
    teaser: Wait for the hour, and a tune that never finishes.
    story: |
      Watch the top of the taller tower. Every hour, day and night, a firefighter opens a window and plays a trumpet call, four times over. It always breaks off short. The story of a watchman shot by a Tatar arrow is surprisingly modern, but everyone tells it. Inside is the limewood altar that Veit Stoss carved for twelve years, right down to the veins in the apostles' legs.
  wawel-castle:
    name: Wawel Castle
    teaser: An Italian courtyard, built for Polish winters.
    story: |
      King Sigismund the Old brought architects from Florence, and they gave him three tiers of arcades. Look at the top row, where the columns are stretched to double height to hold up a steep northern roof. In one hall, carved heads peer down from the ceiling. The royal tapestries escaped the Nazis by river barge in 1939, and spent the war in Canada.
  izaak-synagogue:
    name: Izaak Synagogue
    teaser: Its founder went a long way to find what was under his own stove.
    story: |
      This tall, plain synagogue was finished in 1644, the gift of the banker Izaak Jakubowicz. A Hasidic tale says that he dreamed of treasure under a bridge in Prague. There a guard laughed, and told of his own silly dream, about gold under the stove of a Jew in Kraków. Izaak went home and dug. The Nazis stripped the building, but painted prayers have resurfaced on its walls.
quiz:
  - ask: Why does Saint Mary's stand at an angle to the square?
    options: [The ground slipped, It is older than the street plan, It faces Rome, The builders made a mistake]
  - ask: What happens to an obwarzanek before it is baked?
    options: [It is dipped in hot water, It is smoked, It is frozen, It is soaked in beer]
  - ask: What covers the walls of the Ark of the Lord?
    options: [Steel plates, River pebbles, Blocks of salt, Oak shingles]
  - ask: What did the cobbler put inside the sheepskin?
    options: [Nails, Salt, Pepper, Sulphur]
  - ask: Where do people in Kraków say they are going when they go outside?
    options: [To the manor, To the river, To the field, To the market]
say:
  obwarzanek: ob-va-zhah-nek
  Wawel: Vah-vel
  Wojtyła: Voy-tih-wah
