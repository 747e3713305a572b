name: Milan
tagline: It keeps its best things in the courtyard
chapters:
  origins:
    title: A port in the middle of the plain
    body: |
      Milan has no sea, no lake and no great river. Its Celtic founders were frank about this, and their name for it, Mediolanum in Latin, probably means the middle of the plain. The middle proved a good address. Roads from the Alpine passes met here, and for over a century Roman emperors made it their western capital.

      What nature had left out, the Milanese dug. From the twelfth century, the Naviglio Grande brought water fifty kilometres from the River Ticino. Barges carried the marble for the cathedral into town, and Leonardo da Vinci sketched the locks. As late as the fifties, the city's dock was one of Italy's busiest ports.

      Most of the canals now lie under asphalt. Along those that survive, the bars fill every evening, and the main cargo is Campari.
  food:
    title: The glassmaker's yellow
    body: |
      The story goes that Milan's risotto began as a prank. In 1574 a Flemish master, Valerio, was making stained glass for the cathedral. One of his assistants put saffron in his colours so often that he was nicknamed after it, and was told that he would end up putting it in the rice. At the wedding of the master's daughter, he did.

      The recipe only appears in cookbooks much later, but the ingredients are pure Lombardy. The rice grows in flooded fields just south of the city. It is stirred with broth, butter and beef marrow until it moves like a wave, and served beside ossobuco, a braised veal shank.

      Next day the leftovers are fried into a crisp golden disc, riso al salto. A city of bankers does not throw away gold.
  hiddenGems:
    title: Ninety-seven centimetres of infinity
    body: |
      Shoppers stream along Via Torino without noticing a church set back between two buildings. Step inside Santa Maria presso San Satiro and stop at the door. Beyond the altar, a deep choir stretches away under a gilded vault.

      Now walk towards it. The columns begin to slide together, and when you reach the side of the altar the whole thing collapses. It is less than a metre deep.

      Around 1480, the builders had found that a street ran just where the choir should go, and they could not move it. Donato Bramante, who had trained as a painter, made the missing space out of stucco, colour and perspective. He later went to Rome and designed the new Saint Peter's, where for once he had all the room he wanted.
  legends:
    title: The dragon on the bonnet
    body: |
      All over Milan you will meet a crowned serpent with a person sticking out of its mouth. It is on the castle, on the central station, and on the nose of every Alfa Romeo. The Milanese call it the biscione, the big snake.

      One legend says that it was a dragon named Tarantasio, who lived in Lake Gerundo, southeast of the city. He ate children, and his breath brought fevers. An ancestor of the Visconti family killed him and put him on his shield, last meal included. The Visconti went on to rule Milan, and liked the story very much.

      There really was such a lake, a wide marsh that was slowly drained. And the foul breath? In the twentieth century, drillers in that same countryside struck natural gas.
  language:
    title: A dialect that goes to work
    body: |
      Old Milanese sounds as though Italian had spent a winter in France. It drops its endings and purses its lips. A heart is a coeur, and an artichoke an articiocch. Few people speak it fluently now, but its words keep turning up for work.

      A traffic officer is a ghisa, cast iron, apparently after an old hat that looked like a stovepipe. An elegant older lady is a sciura. The lunch that you bring to the office is a schiscetta, from the verb to squash, since that was how factory workers got the food into the tin.

      Work is the great theme. The city's anthem, addressed to the golden Madonna on the cathedral, boasts that hands are never idle here. And anyone who talks too long is told va a lavorà. Go and do some work.
landmarks:
  duomo:
    name: Milan Cathedral
    teaser: Nearly six centuries in the making, and the builders have not left yet.
    story: |
      Work began in 1386, and the last bronze door was hung in 1965. The Milanese still compare any endless job to it. Look for paler blocks in the pinkish marble, which is constantly replaced from the same quarry near Lake Maggiore. Over three thousand statues live here. Highest of all is the golden Madonnina. Skyscrapers that overtake her put a small copy on their roof.
  sforza-castle:
    name: Sforza Castle
    teaser: The great tower blew up. What you see is a very good guess.
    story: |
      Francesco Sforza, a hired soldier who made himself duke, began rebuilding this fortress in 1450. The tower over the gate was destroyed when its gunpowder exploded, and was recreated from old pictures nearly four centuries later. The rows of holes in the brick once held scaffolding. Inside are a ceiling that Leonardo painted as a grove of mulberry trees, and the Pietà that Michelangelo left unfinished at his death.
  last-supper:
    name: Santa Maria delle Grazie
    teaser: The plain building beside the church was a dining room. Leonardo did one wall.
    story: |
      Face the church and look left, at the friars' old refectory. Leonardo painted the Last Supper in there on dry plaster, so that he could take his time, and it began to flake while he was still alive. The friars later cut a door through the feet of Christ. In 1943 a bomb brought down the roof. The painted wall, packed in sandbags, stayed standing.
quiz:
  - ask: What does Milan's ancient name probably mean?
    options: [Middle of the plain, Gate of the Alps, City of mist, Meeting of rivers]
  - ask: What was the trade of the man said to have put saffron in the risotto?
    options: [Silk weaver, Goldsmith, Glassmaker, Boatman]
  - ask: Why did Bramante fake the choir of San Satiro?
    options: [The money ran out, A street was in the way, The ground was too wet, The duke was in a hurry]
  - ask: What is the biscione?
    options: [A biscuit, A serpent, A bell, A barge]
  - ask: What is a schiscetta?
    options: [A traffic officer, An elegant lady, An artichoke, A packed lunch]
say:
  schiscetta: skee-shet-ta
  biscione: bee-sho-nay
  sciura: shoo-ra
