name: Cartagena
tagline: Coral walls, bright balconies and a drum somewhere
chapters:
  origins:
    title: The medals came too soon
    body: |
      Pedro de Heredia founded Cartagena in 1533, on the site of an Indigenous village called Calamarí. Treasure left through its bay and enslaved Africans arrived. Raiders soon noticed. After Francis Drake held the town to ransom, Spain spent two centuries wrapping it in coral stone.

      The great test came in 1741, when Admiral Vernon appeared with some one hundred and eighty British ships. The defenders had six warships, and a commander, Blas de Lezo, who had already lost a leg, an eye and the use of an arm. Vernon sent home word of victory. In London, medals were struck showing Lezo on his knees.

      Then the rains came, and yellow fever, and a disastrous assault. The fleet sailed away. The medals are now collectors' items.
  food:
    title: How did the egg get in?
    body: |
      An arepa de huevo is a small conjuring trick. It is a golden disc of maize, apparently sealed all round, with a whole cooked egg inside.

      To learn the secret, stand by a frying table in Cartagena at breakfast time. The cook slips the dough into hot oil until it puffs up. She lifts it out, cuts a slit in the edge, pours in a raw egg and patches the wound. Then it goes back for a second frying. You eat it with suero, a salty soured cream. The nearby town of Luruaco claims the invention.

      Around the feast of the Candelaria, in early February, the city holds a whole festival of fried things. Women compete there with their grandmothers' recipes, and the winners are treated like champions.
  hiddenGems:
    title: A compliment in worn leather
    body: |
      Behind the great fortress, where few of its visitors think to go, lies a pair of enormous bronze boots. One stands up and the other has flopped over. They are a love letter of an unusually honest kind.

      They honour Luis Carlos López, a poet who worked in the family shop and was nicknamed El Tuerto, the one-eyed, for his squint. In his day Cartagena was a sleepy, peeling backwater. Other poets went on about its heroic past. López wrote a sonnet saying that the eagles had gone, and only swifts were left.

      Yet he finished by admitting that it inspired the same affection that one feels for one's old shoes. The city was delighted. Children climb into the boots all day.
  legends:
    title: The goat goes over the cliff
    body: |
      From the sea, the highest hill in Cartagena looks like the stern of a galleon, so it is called La Popa. In the early seventeenth century, the legend says, it had a tenant. His name was Buziraco, and he took the form of a golden goat. Indigenous people and runaway slaves climbed up at night to dance for him.

      A friar, Alonso de la Cruz, had been told by the Virgin in a vision to build her a house up there. He burst in on the ceremony and hurled the goat over the edge. Buziraco answered with storms, but the monastery rose anyway.

      It is the winners' version, of course, and their devil was somebody else's god. The precipice is still called the Goat's Leap.
  language:
    title: The language that escaped
    body: |
      The women who sell fruit in the old town, in bright dresses with bowls on their heads, are called palenqueras. Some of them share a language that no other Spanish speaker can follow.

      Around 1600, Benkos Biohó led a band of fellow Africans out of slavery in Cartagena. Such fugitives built stockades in the hills, and one survives as San Basilio de Palenque. There, Spanish words were fitted to patterns from the Kongo. To make a plural you put ma in front. A child is a monasito, and the funeral lament is the lumbalú.

      For generations, people were mocked in the city for speaking Palenquero. Now it is taught in the village school. At night you may hear it in champeta, booming from hand-painted speakers as tall as a door.
landmarks:
  san-felipe:
    name: Castillo San Felipe de Barajas
    teaser: This fortress swallowed a hill, and it can hear you coming.
    story: |
      It began in 1657 as a small fort on the summit, and grew until the whole hill was sheathed in stone, much of it laid by enslaved workers. Notice how each battery overlooks the one below, so that capturing it gained an enemy nothing. In the tunnels, a footstep carries a long way. At the bottom stands Blas de Lezo, with his wooden leg, still waving his sword.
  san-pedro-claver:
    name: Church of San Pedro Claver
    teaser: When a slave ship came in, one man hurried towards the smell.
    story: |
      Pedro Claver, a Catalan Jesuit, lived beside this spot for nearly forty years. He went down into the holds of the slave ships with fruit, medicine and African interpreters, and called himself the slave of the Africans forever. He did not end the trade, but he refused to look away. Find his bronze statue in the square, deep in conversation. His bones lie under the high altar.
quiz:
  - ask: What was made too soon in London in 1741?
    options: [A new map, A governor's uniform, Victory medals, A marble statue]
  - ask: How does the egg get into an arepa de huevo?
    options: [Through a slit between two fryings, It is boiled and wrapped, It is beaten into the dough, Through a straw after baking]
  - ask: To what did Luis Carlos López compare his love for the city?
    options: [A first kiss, Fondness for old shoes, A long siesta, Thirst at noon]
  - ask: What form did Buziraco take?
    options: [A jaguar, A black rooster, A silver snake, A golden goat]
  - ask: How do you make a plural in Palenquero?
    options: [Say the word twice, Add an S, Raise your pitch, Put ma in front]
