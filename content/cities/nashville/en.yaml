name: Nashville
tagline: Where your waiter has written a better song
chapters:
  origins:
    title: Brought to you by life insurance
    body: |
      Nashville was founded in 1779 by settlers who are said to have crossed the frozen Cumberland River on Christmas Day. It grew into a respectable place of colleges, banks and Bible printers, and liked to be called the Athens of the South. Fiddles were not part of the plan.

      Then in 1925 an insurance company opened a radio station to help sell policies. It was called WSM, for We Shield Millions. One Saturday night it let an old farmer play the fiddle, and the letters poured in. The show followed a programme of classical music, so the announcer joked that after grand opera, listeners would get the Grand Ole Opry.

      Polite Nashville was mortified. But singers came to be on the air, and studios came to record them. The show has never stopped.
  food:
    title: Revenge, served with pickles
    body: |
      Thornton Prince was a handsome man who came home late once too often. The family tells it like this. One Sunday morning in the thirties, his girlfriend made his fried chicken as usual, and loaded it with all the hot pepper she could find. Then she waited.

      He loved it. He worked out the recipe and opened a chicken shack. Her name, unfairly, has been forgotten.

      Hot chicken is painted with cayenne and frying fat until it is dark red, and laid on white bread with slices of pickle. For some seventy years it was eaten mainly in Black Nashville, though Opry stars slipped in after the show. Now it is copied worldwide, and Prince's is still in the family, thanks to his great-niece André Prince Jeffries. Order the mild. It isn't.
  hiddenGems:
    title: The star on the hill
    body: |
      Just south of downtown, on a hill ringed by motorways, low limestone walls zigzag through the long grass. This is Fort Negley, the largest inland stone fort of the Civil War, and you may be the only one there.

      Nashville fell to the Union in 1862, and people escaping slavery poured into the city. The army put more than two thousand seven hundred Black labourers to work on the fort. Some volunteered, and others were seized, even from church. Hundreds died, and few were ever paid. The survivors settled at its foot and founded a neighbourhood.

      When developers planned to build on the lower slopes, descendants and historians fought them off. The army's lists of workers had survived, and their names have since been read aloud here. It takes a long time.
  legends:
    title: What the queen said
    body: |
      Ask why this is Music City, and you will be told about Queen Victoria. The story has nothing to do with cowboy hats.

      Fisk University was founded just after the Civil War for people freed from slavery, and by 1871 it was nearly bankrupt. Nine students set out on a concert tour. They were turned away from hotels, and earned little until they began to sing the spirituals of their parents, which few outsiders had heard. In 1873 the Jubilee Singers performed for the queen. She was so moved, it is said, that she declared they must come from a city of music.

      No record of the remark exists, and the nickname was spread by a radio announcer much later. But the singers were real, and so is Jubilee Hall, which their voices built.
  language:
    title: A city that talks in numbers
    body: |
      Listen to two musicians before a show on Broadway, and you may hear one say, fifteen eleven, forty-four eleven. The other nods. He has just been taught a song.

      This is the Nashville Number System. In the late fifties, studio players were expected to record several songs in three hours, and many did not read music. Neal Matthews, who sang behind Elvis with the Jordanaires, began writing chords as numbers. One is home, and four and five are the neighbours. If the singer wants a different key, nothing needs rewriting. A chord left to ring is a diamond.

      Bands even signal it with their fingers, so strangers can play together all night. The street names are harder. Demonbreun, named for a French Canadian fur trader, has defeated newcomers for two centuries.
landmarks:
  parthenon:
    name: The Parthenon
    teaser: The Athens of the South took its nickname literally.
    story: |
      This full-size copy was built of plaster and wood for an exhibition in 1897. Nobody could bear to pull it down, so it was remade in concrete. Look up at the pediments, where all the gods still have their heads. Inside stands a gilded Athena almost thirteen metres tall, by the local sculptor Alan LeQuire. The little figure of Victory in her hand is as big as a tall man.
  country-music-hall-of-fame:
    name: Country Music Hall of Fame
    teaser: The whole building is a musical puzzle. Start with the windows.
    story: |
      Step back and read the front. The tall dark windows are spaced like the black keys of a piano. The end of the roof sweeps up like the tail fin of a Cadillac. The round tower is topped with discs, for the different sizes of record, and a copy of a radio mast. From the air, the building is a bass clef. Inside, you can see Elvis Presley's gold limousine.
quiz:
  - ask: What kind of company started the radio station WSM?
    options: [A railway, A flour mill, A Bible printer, An insurer]
  - ask: According to the family, why was hot chicken first made?
    options: [For revenge, For a wedding, As a cold cure, For a bet]
  - ask: What is Fort Negley built of?
    options: [Logs, Brick, Cotton bales, Limestone]
  - ask: For whom did the Jubilee Singers perform in 1873?
    options: [The Pope, Queen Victoria, Abraham Lincoln, The Tsar]
  - ask: What do the numbers stand for in the Nashville Number System?
    options: [Verses, Fees, Chords, Studios]
say:
  Demonbreun: Deh-mun-bree-un
