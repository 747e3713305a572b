name: Matera
tagline: A city made by taking stone away
chapters:
  origins:
    title: The city that was told to leave
    body: |
      In Matera, the street under your feet may be somebody's roof. People have sheltered by this ravine since prehistory, digging rooms into the soft limestone and building fronts from the stone they removed. So grew two steep quarters, the Sassi.

      By the twentieth century they were desperately crowded. Families shared caves with their mules, and malaria was common. After Carlo Levi described them in Christ Stopped at Eboli, they were called a national disgrace. A law of 1952 began moving some fifteen thousand people into new housing.

      For decades the doorways stood empty. Then, slowly, lights came back on. In 1993 the Sassi became a World Heritage Site. Today, travellers cross oceans to sleep in rooms that the grandparents of Matera were once ashamed to mention.
  food:
    title: A loaf with a signature
    body: |
      Matera's bread looks like a piece of the landscape, high, brown and humped. It is made from durum wheat semolina and sourdough, with a hard crust and a straw-yellow crumb. Tradition says its three cuts honour the Trinity.

      Women kneaded enough for a week, then sent it to the neighbourhood oven. But how do you recognise your own loaf among dozens? Each family pressed its initials into the dough with a wooden stamp. Shepherds carved the handles into hens, dogs and little people, and a young man might offer one to the girl he hoped to marry.

      Nothing was wasted. The last hard slices were moistened and mixed with tomato, onion and oil to make cialledda. You can still order it, and now nobody has to wait a week.
  hiddenGems:
    title: The painter of flowers
    body: |
      Shepherds knew it as the Cave of a Hundred Saints, and kept their flocks inside. Then, in May 1963, young members of a local cultural club, La Scaletta, climbed into this hollow in a ravine outside Matera. Faces were looking back at them.

      The Crypt of Original Sin was painted around the ninth century, some five hundred years before Giotto. God creates light and darkness. Archangels stand in a niche, and the Virgin is dressed like an empress. Eve takes the forbidden fruit, which here is a fig.

      Nobody knows the artist's name. But all around the figures he scattered red blossoms, like those that grow wild on the hills outside. So he is called the Painter of the Flowers of Matera. His meadow has never faded.
  legends:
    title: The lady on the cart
    body: |
      One evening, the legend goes, a farmer driving home to Matera gave a lift to an unknown young woman. At the edge of town she climbed down and asked him to take a message to the bishop. When the bishop hurried out, he found a statue of the Virgin.

      She is the Madonna della Bruna, honoured every second of July since 1389. Her day begins before dawn with a procession of shepherds. At dusk she rides through the streets on a towering float of papier-mâché, drawn by mules and guarded by horsemen.

      Once she is safely at the cathedral, the crowd tears the float to pieces. Months of work vanish in minutes, and scraps of angel go home as blessings. Then everyone wishes for an even better one next year.
  language:
    title: Where a stone is a neighbourhood
    body: |
      Anywhere else in Italy, a sasso is something you shake out of your shoe. In Matera it is an address, either Sasso Barisano or Sasso Caveoso. Even the city's name is worn down by the local dialect, which swallows final vowels and makes it Matàr.

      People who live inside rock need special words. The gravina is the ravine. A lamione is a vaulted room built out in front of a cave. A palombaro is a great cistern, like the one under the main square, so vast that it has been explored by boat.

      The word most missed is vicinato, the courtyard shared by a handful of homes, with its water, its washing and its gossip. The new flats had taps. Nobody found a way to pack the vicinato.
landmarks:
  cathedral:
    name: Matera Cathedral
    teaser: An archangel, a wheel of fortune and a view into the Sassi.
    story: |
      Finished in 1270, the cathedral stands on the spur between the two Sassi. Look up at the rose window, often read as a wheel of fortune, with the Archangel Michael above it. Inside, beyond the gilding, find the medieval Last Judgement and a stone Nativity scene full of shepherds and sheep. Then come out to the parapet, and watch Sasso Barisano tumble away below.
quiz:
  - ask: Which writer drew attention to life in the Sassi?
    options: [Italo Calvino, Carlo Levi, Cesare Pavese, Umberto Eco]
  - ask: How did families recognise their own bread?
    options: [By a stamp, By a ribbon, By its seeds, By its colour]
  - ask: What is the forbidden fruit in the painted crypt?
    options: [An apple, A pear, A fig, A plum]
  - ask: What happens to the Madonna's float?
    options: [It is burned, It is auctioned, It is buried, It is torn apart]
  - ask: What is a palombaro in Matera?
    options: [An oven, A cistern, A stable, A staircase]
say:
  cialledda: chal-ledda
