name: Hamburg
tagline: A seaport a long way from the sea
chapters:
  origins:
    title: Happy birthday to a forgery
    body: |
      Every May, Hamburg throws a birthday party for its harbour, with tall ships and waltzing tugboats. It counts from 1189, when Emperor Barbarossa granted the town's ships freedom from tolls on the Elbe, all the way to the North Sea, some hundred kilometres off.

      The charter is in the state archive, and it is a fake. Barbarossa may well have made the promise, but he then drowned on crusade. Around 1265, when Hamburg needed proof, a suitable document appeared. It worked beautifully.

      With free passage and an alliance with Lübeck, the city grew rich in the Hanseatic League, and it has governed itself almost ever since. It is still a German state of its own. By tradition, its leading citizens politely decline medals.
  food:
    title: Breakfast for those who are still up
    body: |
      Early on Sunday, two crowds meet on the riverbank in Altona. One has just got up. The other is coming down from the clubs of the Reeperbahn, where the Beatles once played until dawn.

      The Fish Market has been held since 1703, and it starts so early because the catch had to be sold before church. Criers bellow insults at their customers and pile smoked eels on a sheet of paper. In the old auction hall, a rock band is already playing.

      What you need is a Fischbrötchen, a crusty roll with raw onion and a sour pickled herring, the kind named after Bismarck. Or have it with tiny brown North Sea shrimps. Hold it close. The gulls have been up all night too.
  hiddenGems:
    title: A lift for horses
    body: |
      At the end of the Saint Pauli landing stages stands a domed building like a small temple. Inside is a deep round shaft, where great lifts with wooden gates carry you down beneath the river.

      This is the Old Elbe Tunnel, opened in 1911 for the tens of thousands of men who had to reach the shipyards, whatever the ice or fog. There was no room for ramps, so horses and carts went down by lift as well. The two narrow tubes are lined with glazed tiles. Look for the reliefs of crabs, eels and flatfish, and one of rats around an old boot.

      It takes about six minutes to walk across. Come up on the far side, turn round, and there is the whole city.
  legends:
    title: The pirate's last walk
    body: |
      Klaus Störtebeker owed his name, they say, to being able to empty a huge beaker of beer in one go. His pirates called themselves the equal sharers, and they plundered Hamburg's ships until a fleet caught him off Heligoland. Around 1400, he was led out to the Grasbrook to be beheaded.

      There, the legend says, he made a deal. Every man in his crew whom he could walk past, without his head, would go free. The sword fell, and the body stood up. It had passed eleven men when the executioner tripped it. The mayor had them all killed anyway.

      Historians are unsure of almost everything, including his first name. But the city of merchants has put up a statue to the man who robbed it.
  language:
    title: One word will do
    body: |
      In Hamburg, you say Moin. It sounds like morning, but it serves until midnight, and may come from a Low German word for good. Some people say Moin Moin, and are considered chatterboxes.

      Low German, or Platt, was the language of the Hanseatic merchants, and it survives in small pieces. A chat is a Klönschnack. Filthy weather is Schietwetter. The park in the centre is Planten un Blomen, plants and flowers.

      There is also a password. In the nineteenth century, children used to tease a bad-tempered water carrier by shouting Hummel, Hummel. With his hands full, he could only shout back Mors, Mors, which refers to the backside. Call out the first half anywhere in the world, and someone from Hamburg will supply the second.
landmarks:
  elbphilharmonie:
    name: Elbphilharmonie
    teaser: A glass wave, breaking on top of a cocoa warehouse.
    story: |
      The brick half used to store cocoa, tea and tobacco. The glass half opened in 2017, years late and at about ten times the first estimate, and was forgiven almost at once. Look for the panes that bulge and gape like gills. Inside, the great concert hall rests on steel springs, so that not even a ship's horn can get into the music.
  st-nikolai:
    name: St. Nikolai Memorial
    teaser: Once the tallest building on earth, and later a guide for bombers.
    story: |
      For two years from 1874, this blackened spire was the highest building in the world. In July 1943, Allied aircrews used it as a landmark for raids whose firestorm killed some thirty-five thousand people. The tower stood, and the nave was left in ruins. The museum in the crypt tells that story, and remembers that German bombs had first fallen on Warsaw and Coventry.
  chilehaus:
    name: Chilehaus
    teaser: Walk to the eastern corner, and an office block turns into a ship.
    story: |
      Henry Sloman made a fortune from saltpetre in the Chilean desert, and spent part of it on nearly five million dark bricks. Fritz Höger turned them into this building, finished in 1924. Stand at the sharp end and look up. The balconies become decks, and the corner a prow, with a condor for its figurehead. Then watch the walls change colour as you move.
quiz:
  - ask: What is odd about Barbarossa's charter for the harbour?
    options: [It is in Danish, It is a forgery, It names another city, It is written on a sail]
  - ask: Why did the Fish Market start so early?
    options: [To finish before church, To avoid a tax, To catch the train, To beat the gulls]
  - ask: How did horses and carts reach the Old Elbe Tunnel?
    options: [By ramp, By lift, By ferry, By crane]
  - ask: How many men did the headless Störtebeker pass, in the legend?
    options: [Three, Five, Seven, Eleven]
  - ask: What is the answer to Hummel, Hummel?
    options: [Moin Moin, Platt Platt, Mors Mors, Ahoi Ahoi]
say:
  Störtebeker: Shturta-baker
  Schietwetter: Sheet-vetter
  Fischbrötchen: Fish-brurt-hyen
