name: Istanbul
tagline: Where the morning ferry changes continents
chapters:
  origins:
    title: Across from the blind
    body: |
      Some twenty-seven centuries ago, Greek settlers from Megara sailed up to the Bosphorus. The story goes that an oracle had told their leader, Byzas, to build opposite the blind. Then he saw the town of Chalcedon on the Asian shore, and understood. Its founders had overlooked the perfect site across the water.

      Here was a headland with sea on three sides, and the deep harbour of the Golden Horn. Every ship from the Black Sea had to pass it. Constantine saw that too, and in 330 he dedicated it as the Roman Empire's new capital. The Ottomans took it in 1453 and made it theirs.

      And Chalcedon? It is now Kadıköy, a short ferry ride away. Its people have the best view of what their founders missed.
  food:
    title: A voice in the winter street
    body: |
      On cold nights in Istanbul, you may still hear a man in the street drawing out one long word. Boza. He is selling a drink of fermented millet, sweet, slightly sour, and so thick that you could use a spoon. It comes dusted with cinnamon, with roasted chickpeas on top.

      Its most famous address is in Vefa, where a family of Albanian origin has been making it since 1876. Regulars buy their chickpeas across the street and carry them over the worn threshold. On the wall, under a glass cover, stands the glass from which Atatürk drank.

      The wandering sellers are growing rare. Orhan Pamuk made one the hero of a novel, because few people know a city better than someone who walks it every night.
  hiddenGems:
    title: A garden above the shops
    body: |
      In the crowded lanes beside the Spice Bazaar, among the baskets and kitchen tools, look for a dim stairway. It climbs to a quiet terrace, and to a mosque that many shoppers never notice. The great architect Sinan built it over vaulted shops, whose rents paid for its upkeep.

      It honours Rüstem Pasha, grand vizier and son-in-law of Süleyman the Magnificent. He was enormously rich and had a name for being careful with money. You would not guess it here. Tiles from the kilns of Iznik cover the walls and the pillars, in dozens of patterns. Look for the tulips, and for a tomato red that the potters had only just mastered.

      Rüstem died in 1561, before it was finished. He never saw his flowers.
  legends:
    title: The basket of grapes
    body: |
      Just off the shore of Üsküdar, a small tower stands alone in the current. It has served as a lighthouse and a quarantine station, but everyone calls it Kız Kulesi, the Maiden's Tower, and everyone can tell you why.

      A ruler, says the legend, was warned that his daughter would die of a snakebite. So he built her a home in the sea, where no snake could crawl. For years she was safe. Then one day a basket of grapes was rowed across as a gift. Something lay coiled beneath the fruit.

      Europeans gave the tower a second sad story and named it after Leander, who drowned swimming to his beloved. They had the wrong strait. He belongs to the Dardanelles, and one tragedy is plenty for so small a rock.
  language:
    title: Simply the City
    body: |
      The most Turkish of city names began as a scrap of Greek. For medieval Greek speakers, Constantinople was so much larger than anywhere else that they simply called it the City. Ask travellers where they were going, and they answered stin polin, to the City. Say that quickly, for a few centuries, and you get Istanbul.

      Other peoples were just as impressed. To the Vikings it was Miklagard, the great city. Slavs said Tsargrad, the city of the emperor. The Ottomans used several names at once, including Kostantiniyye, and a pious pun, Islambol, meaning full of Islam.

      Only around 1930 did the Turkish republic insist that foreigners use a single one. If you write it the Turkish way, remember that even the capital I wears a dot.
landmarks:
  hagia-sophia:
    name: Hagia Sophia
    teaser: Built in under six years, and holding up its dome for nearly fifteen centuries.
    story: |
      The emperor Justinian opened this church in 537, after less than six years of work. Look at the ring of windows under the dome, which makes it seem to float. The huge buttresses outside show what that illusion costs in a land of earthquakes. It became a mosque in 1453, a museum under the Turkish republic, and a mosque again in 2020.
  blue-mosque:
    name: Blue Mosque
    teaser: Count the minarets, then go and find the colour.
    story: |
      From outside it is grey. The blue is within, on some twenty thousand tiles, many of them high in the galleries. Sultan Ahmed was only nineteen when he began it in 1609, directly facing Hagia Sophia. Count the six minarets, an unusually bold number. Then stand in the courtyard and watch how small domes rise to half domes, and those to the great one.
  galata-tower:
    name: Galata Tower
    teaser: A Genoese lookout, and the launch pad of a famous tall tale.
    story: |
      Merchants from Genoa raised this tower in 1348, at the top of their walled colony. Under the Ottomans, watchmen used it to spot fires in a city of wooden houses. Look up at the balcony beneath the pointed cap. The traveller Evliya Çelebi claimed that a man named Hezarfen strapped on wings up there and glided across to Asia. Evliya did love a good story.
  suleymaniye-mosque:
    name: Süleymaniye Mosque
    teaser: The sultan's arithmetic is written on the minarets.
    story: |
      Count four minarets and ten balconies. By the usual reading, Süleyman was the fourth sultan to rule this city and the tenth of his dynasty. His architect, Sinan, surrounded the mosque with colleges, a hospital and a kitchen for the poor. The sultan and his wife Hürrem lie in the garden. Sinan has a modest tomb just outside the wall, like a signature in a corner.
  grand-bazaar:
    name: Grand Bazaar
    teaser: Some sixty streets under one roof. Getting lost is part of the design.
    story: |
      Lift your eyes from the goods to the painted vaults, and to the street signs, which still name old trades such as the makers of fur caps. Around sixty streets share this roof. Work your way to the middle and find the Old Bedesten, a strongroom for precious wares begun soon after the Ottoman conquest. Everything else grew around it, stall by stall.
  valens-aqueduct:
    name: Aqueduct of Valens
    teaser: City buses drive through the plumbing of a Roman capital.
    story: |
      Constantinople had sea all around it and very little to drink. These two tiers of arches, built in the fourth century, carried water between two of its hills. They were the last stretch of channels that reached far into the forests of Thrace. Ottoman sultans repaired the bridge and kept using it. Watch the buses slip through openings made for no traffic of the kind.
quiz:
  - ask: Which ancient town was said to have been founded by the blind?
    options: [Megara, Troy, Nicaea, Chalcedon]
  - ask: What is sprinkled on boza, along with cinnamon?
    options: [Roasted chickpeas, Sesame seeds, Pistachios, Rose petals]
  - ask: What lies beneath the mosque of Rüstem Pasha?
    options: [A cistern, A bathhouse, Shops, A prison]
  - ask: In the legend, how did the snake reach the Maiden's Tower?
    options: [In a roll of silk, In a basket of grapes, In a water jar, In a fishing net]
  - ask: What did the Vikings call the city?
    options: [Tsargrad, Islambol, Miklagard, Kostantiniyye]
say:
  Kadıköy: Kah-duh-koy
  Çelebi: Cheh-leh-bee
  Kız: Kuz
