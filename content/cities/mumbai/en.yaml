name: Mumbai
tagline: Seven islands stitched into one restless city
chapters:
  origins:
    title: Yours for ten pounds a year
    body: |
      Mumbai was once a wedding present. It consisted then of seven marshy islands, home to Koli fishing families and held by Portugal. In 1661 they went to Charles II of England, in the dowry of Catherine of Braganza.

      The king found them more trouble than they were worth, and rented them to the East India Company for ten pounds a year. The Company needed people, and promised that they could worship as they pleased. Parsi shipbuilders came, and Gujarati merchants, and later Jews from Baghdad. Hills were tipped into the creeks until, by 1845, the seven islands were one.

      Cotton did the rest. Yet the first residents never left. Kolis still land their catch beneath the towers, and the city is named after their goddess, Mumbadevi.
  food:
    title: Dinner for one hand
    body: |
      On a Mumbai commuter train, one hand is for holding on. The city's favourite meal is designed for the other.

      Vada pav is a ball of spiced mashed potato, dipped in chickpea batter and fried. It goes into a soft roll with a fiery dry chutney of garlic, and a green chilli on the side. Credit usually goes to Ashok Vaidya, who set up a stall outside Dadar station in the 1960s to feed the textile workers. When the mills closed, many of those workers opened stalls of their own.

      It tastes as if it could come from nowhere else. Yet the Portuguese brought the potato, the chilli and the bread, whose name is just their word pão. Like most true Mumbaikars, it is descended from migrants.
  hiddenGems:
    title: Still water on Malabar Hill
    body: |
      Behind some of the most expensive apartments in India, a lane of steps leads down to what could be a pilgrim town on the Ganges. There are ducks, temple spires and washing spread out to dry. You can hardly hear a horn.

      This is Banganga Tank, a long stone pool first built in the twelfth century, when the Silhara dynasty ruled this coast. It is fed by a spring, and the water is fresh although the sea is only a few streets away. The faithful explain that Rama stopped here, thirsty, on his search for Sita. An arrow, a baan, was shot into the ground, and the Ganges came up.

      Families still come to perform rites for their dead. Look for the pole standing in the water. It marks, they say, where the arrow fell.
  legends:
    title: The goddess in the breach
    body: |
      Twice a day the sea used to pour through a gap at Worli and flood the middle of Bombay. The British called it the Great Breach. In the eighteenth century they set out to wall it, and the wall kept falling down.

      Then, the story goes, a contractor named Ramji Shivji had a dream. The goddess Mahalakshmi told him that she and her two sisters were lying on the seabed, where their images had been hidden long before. No wall would stand until they were brought ashore. He had the water searched, found all three, and promised them a temple. After that the stones held.

      The causeway was named after Governor Hornby, but few people mention him now. The temple has queues every day. Mahalakshmi is the goddess of wealth, and she had just created some excellent real estate.
  language:
    title: Bindaas, boss
    body: |
      Teachers of proper Hindi wince at what Mumbai does to it. In a city where Marathi, Gujarati, Urdu and Konkani speakers share one railway carriage, grammar is the first thing to get squashed.

      The result is Bambaiya. I becomes apun. Anyone whose name you do not know is boss. To be carefree and fearless is to be bindaas, and anything done purely to kill an hour is timepass, which is also what vendors shout when selling peanuts on trains. Half a glass of tea, for those without the time for a whole one, is a cutting.

      It might have stayed on the street, except that the film studios are here too. Screen gangsters and lovable rogues have been speaking it for decades. So all of India now knows how to get Hindi wrong, Mumbai style.
landmarks:
  mani-bhavan:
    name: Mani Bhavan
    teaser: A mattress, a spinning wheel, and an empire's biggest problem.
    story: |
      This quiet house belonged to a friend of Gandhi, and was his Bombay base from 1917 to 1934. Here he took his first lessons in carding cotton, and planned campaigns that shook British rule. Climb to his room and see how little is in it. Among the papers on display is a copy of his letter asking Hitler to avoid war. In 1932 he was arrested on the roof terrace.
  mount-mary:
    name: Mount Mary Basilica
    teaser: Whatever you wish for, the stalls outside have it in wax.
    story: |
      Begin with the stalls at the gate. They sell wax arms, wax babies, wax houses and wax aeroplanes, so that you can show the Virgin exactly what you need. Hindus and Muslims queue here alongside Catholics. The twin-spired church dates from the early twentieth century, but Portuguese Jesuits brought the devotion long before. Every September, her birthday turns this hill into a week-long fair.
  maratha-mandir:
    name: Maratha Mandir Cinema
    teaser: One love story opened here in 1995 and would not leave.
    story: |
      Look at the posters for a young couple, the man carrying the woman over his shoulder. Dilwale Dulhania Le Jayenge opened in 1995, and this cinema went on showing it daily for decades, to regulars who knew every line. The house has always liked a spectacle. For the premiere of Mughal-e-Azam in 1960, the reels are said to have arrived on an elephant.
quiz:
  - ask: How did the islands of Bombay pass to England?
    options: [In a naval battle, In a card game, To settle a debt, In a dowry]
  - ask: What is inside the fritter in a vada pav?
    options: [Potato, Lamb, Cheese, Fish]
  - ask: What is said to have opened the spring at Banganga?
    options: [An elephant's tusk, A thunderbolt, An arrow, A teardrop]
  - ask: In the legend, what had to happen before the sea wall would stand?
    options: [A full moon had to rise, Three goddesses had to be recovered, A ship had to be sunk, The governor had to leave]
  - ask: What is a cutting in Mumbai?
    options: [Half a glass of tea, A short cut, A film scene, A bribe]
say:
  pav: pow
  pão: powng
