name: Amsterdam
tagline: A city standing on an upside-down forest
chapters:
  origins:
    title: The forest under the pavement
    body: |
      Amsterdam's birth certificate is a tax break. In 1275, Count Floris of Holland excused the people living by a dam on the river Amstel from paying his tolls. They took the hint and became traders.

      The trouble was the ground, which was wet peat. To build anything heavy, gangs of men had to drive tree trunks down through the mud until they struck sand. When the great ring of canals was begun in 1613, timber came by the shipload from Scandinavia and the Baltic. The wood lasts for centuries, as long as it stays under water.

      Where a few piles have given way, the houses tilt and lean on their neighbours' shoulders. Amsterdammers call one tipsy row beside the Damrak the dancing houses.
  food:
    title: A fish with a flag in it
    body: |
      Elsewhere in the Netherlands, people lift a herring by the tail and lower it into their mouths. Amsterdam prefers it cut into pieces, with chopped onion and slices of pickle, and a tiny Dutch flag for a fork.

      The fish has never seen a flame. It is gutted in a special way that leaves the pancreas inside, so that it ripens in a light brine until it is as soft as butter. The first barrel of the new season is auctioned for charity each June.

      This trick let Dutch boats stay at sea for weeks, and the profits were so large that Amsterdam is said to be built on herring bones. Find a stall on a canal bridge, and eat the foundations.
  hiddenGems:
    title: Three flights up to heaven
    body: |
      From the street, it is one more tall house on a canal. Climb the steep stairs, past the parlour and the box beds, and you step into a church, with an organ, an altar and two galleries painted pink.

      After Amsterdam turned Protestant in 1578, Catholics were forbidden to worship in public. In private, the authorities looked the other way. So a merchant named Jan Hartman bought three adjoining houses and knocked their top floors together. His church was ready in 1663, and it served for more than two centuries.

      It is known as Our Lord in the Attic. Space was so tight that the pulpit folds away inside the altar. The neighbours must have heard every hymn, and politely noticed nothing.
  legends:
    title: The quietest walk of the year
    body: |
      One night every March, thousands of people walk through the middle of Amsterdam, past the bars and the neon, without saying a word.

      They are remembering a tale from 1345. A dying man in the Kalverstraat was given communion, but could not keep it down, and the wafer was thrown on the fire. Next morning, so the faithful tell it, it lay whole among the flames. A priest carried it to the Old Church, and it found its own way back to the house. Pilgrims poured in, and the little port grew on their money.

      The Reformation put an end to the processions. In 1881, a few Catholics began to retrace the route without banners or songs. Nobody could forbid a silent stroll.
  language:
    title: A place called Place
    body: |
      Ask an old Amsterdammer where home is, and the answer may be Mokum. It is a Yiddish word, from Hebrew, and it simply means place, or town.

      Jews came here from Portugal and Spain, and then from Germany and Poland, and their words slipped into the talk of the markets. Your mate is your gabber. To pinch something is jatten, from the word for hand. A ten-guilder note was a joetje, after the tenth letter of the Hebrew alphabet.

      About one Amsterdammer in ten was Jewish before the German occupation, and most of them were murdered. Their words stayed behind, in the mouths of people who often have no idea where they came from. Friends still part by saying de mazzel, which wishes you luck.
landmarks:
  anne-frank-house:
    name: Anne Frank House
    teaser: The part that matters cannot be seen from the canal.
    story: |
      This plain front belonged to Otto Frank's business. Behind it, past a hinged bookcase, eight people hid for just over two years, until their arrest in August 1944. Only Otto came back, and he asked that the rooms stay empty. Wait for the chimes of the Westerkerk beside you. Anne heard them too, and wrote that she found them comforting, especially at night.
  royal-palace:
    name: Royal Palace
    teaser: A town hall so grand that a king moved in.
    story: |
      Look for the grand entrance, and you will find only seven modest arches at street level. This was built as a town hall, for citizens, and opened in 1655. It rests on more than thirteen thousand wooden piles. The weather vane is a merchant ship. It became a palace only in 1808, when Napoleon's brother Louis needed somewhere to live.
  rijksmuseum:
    name: Rijksmuseum
    teaser: A national museum with a cycle path through the middle.
    story: |
      Pierre Cuypers was known for Catholic churches, and when his museum opened in 1885, Protestants grumbled that he had built another one. Where the altar would be hangs Rembrandt's Night Watch. Now walk into the vaulted passage, and mind the bicycles. During the long renovation, the architects wanted this space for the entrance. The cyclists fought them for years, and won.
quiz:
  - ask: What did Count Floris grant the people by the dam in 1275?
    options: [A castle, A fleet, Freedom from tolls, A forest]
  - ask: How does Amsterdam like its herring?
    options: [Fried in batter, In pieces with onion and pickle, Smoked on rye, Baked in cream]
  - ask: What folds away in the church in the attic?
    options: [The organ, The staircase, The galleries, The pulpit]
  - ask: In the tale of 1345, what did the wafer survive?
    options: [A fire, A flood, A shipwreck, A theft]
  - ask: What does Mokum mean?
    options: [Luck, Place, Harbour, Friend]
say:
  jatten: yatten
  joetje: yoot-yuh
  Cuypers: Kowpers
