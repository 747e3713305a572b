name: Agra
tagline: A river of gardens, and one famous grave
chapters:
  origins:
    title: The conqueror who missed melons
    body: |
      The first Mughal did not like Agra at all. Babur came down from Kabul in 1526 and took the city, which Sultan Sikandar Lodi had made a capital some twenty years before. In his memoirs he complains of the heat, the wind and the dust. There were no good grapes, no ice and no running water. When someone brought him a melon from home, he nearly wept.

      So he made a garden. On the far bank of the Yamuna he sank a well and laid out straight channels, with roses in the borders. His nobles copied him, and local people nicknamed that shore Kabul.

      Under his descendants both banks became a ribbon of walled gardens, more than forty of them. Most have since been built over. The Taj Mahal is simply the one that everybody remembers.
  food:
    title: A gourd turned to glass
    body: |
      Every train that leaves Agra carries boxes of something white, translucent and extremely sweet. It is petha, and few who eat it would guess that it is a vegetable.

      It starts as ash gourd, a big, waxy, almost tasteless thing. In the lanes around Noori Gate, workers peel it, cut it into blocks and prick them all over. The pieces are soaked in lime water, which keeps them crisp, then boiled and steeped in syrup until the light shines through. Sellers like to claim that it was invented to give energy to the builders of the Taj.

      The monument has not returned the favour. To protect the marble from smoke, the workshops were ordered to give up their coal fires. Buy the juicy kind called angoori, with some salty dalmoth to recover.
  hiddenGems:
    title: The little red Taj
    body: |
      Agra has a second monument to a marriage, and you may well have it to yourself. It stands in the old Roman Catholic cemetery, a Taj Mahal in miniature, made of red sandstone.

      Here the mourner was the wife. John Hessing was a Dutchman from Utrecht who went east as a soldier, took service with the Maratha ruler Scindia, and ended up in command of Agra Fort. When he died in 1803, his widow Anne and their children gave him the best tomb they could think of. It has the dome and the great arches. The four minarets are missing, and people say the money ran out.

      Around him lie Armenian merchants, Jesuits and European adventurers, some buried in the early seventeenth century. Their epitaphs are in Armenian, Persian and Portuguese. Everyone came to Agra once.
  legends:
    title: The Taj that never was
    body: |
      Stand behind the Taj Mahal, look across the river, and someone will tell you about the black one. Shah Jahan, they say, planned a twin in black marble for himself, with a bridge between the two. Then in 1658 his son Aurangzeb locked him up.

      The tale goes back to a French jeweller, Jean-Baptiste Tavernier, who visited in those years. Blackened stones on the far bank seemed to prove it. So did the emperor's own cenotaph, squeezed in beside his wife's, the one thing in the building that is off centre.

      Archaeologists dug in the 1990s and found no tomb. The place was Mehtab Bagh, the Moonlight Garden, with a great octagonal pool. At night, its water would have held a dark reflection of the Taj. Perhaps there was a black one after all.
  language:
    title: A poem for the cucumber seller
    body: |
      Agra lies in Braj, the country of Krishna, and its village speech was once the sweetest thing in northern India. For centuries poets used Braj Bhasha for love and devotion. You can still catch its round endings, gayo for went, where Hindi says gaya.

      The court preferred Persian, and polite Urdu poets wrote of roses and nightingales. One man mixed everything. Nazir, a schoolteacher who died in 1830, signed himself Akbarabadi, after the city's Mughal name. He wrote about bread, poverty, kites and a dancing bear cub, in the words of the bazaar. Hawkers, it is said, stopped him in the street for a verse to sell their goods.

      He obliged with one in praise of Agra's cucumbers, slim as the fingers of Laila. The critics ignored him for a century. The hawkers knew better.
landmarks:
  taj-mahal:
    name: Taj Mahal
    teaser: You know it from far away. Now see it from a hand's breadth.
    story: |
      Go right up to the wall. The flowers are not painted, but cut from carnelian, jade and lapis lazuli and set into the marble. Shah Jahan built this tomb for Mumtaz Mahal, who died in 1631 giving birth to their fourteenth child. Follow the black script up around the great arch. The letters are said to grow as they climb, so that from below they look all the same size.
  agra-fort:
    name: Agra Fort
    teaser: The emperor's prison had the best view in India.
    story: |
      Notice how the entrance turns sharply, so that no elephant could get a run at the gates. Akbar raised these red walls from 1565, and his grandson Shah Jahan added the white marble rooms. Make your way to the eight-sided tower above the river. Deposed by his son, Shah Jahan spent his last eight years in this fort. Look downstream, and you will see what he looked at.
quiz:
  - ask: Which fruit from home nearly made Babur weep?
    options: [A pomegranate, An apricot, A fig, A melon]
  - ask: What is petha made from?
    options: [Ash gourd, Coconut, Rice, Radish]
  - ask: Where did John Hessing of the red Taj come from?
    options: [Scotland, The Netherlands, Portugal, Armenia]
  - ask: What did archaeologists find on the site of the supposed black Taj?
    options: [A quarry, A bridge, A garden with a pool, An elephant stable]
  - ask: Which humble goods did the poet Nazir praise?
    options: [Brooms, Sandals, Cucumbers, Clay lamps]
say:
  petha: pay-tah
  Scindia: Sindia
