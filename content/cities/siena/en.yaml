name: Siena
tagline: Three hills, seventeen districts and one horse race
chapters:
  origins:
    title: The wall with nothing behind it
    body: |
      Siena had no port and no great river, but it had a road. The Via Francigena brought pilgrims past its doors on the way to Rome, and the Sienese grew rich changing their money. In 1260, at Montaperti, they even crushed Florence.

      Then came the golden years. A council called the Nine paved the Campo in nine wedges of brick, and began a cathedral so vast that the existing one would become a mere side arm. In 1348 the Black Death arrived. Perhaps half the people died, and the work was abandoned.

      You can still climb its unfinished front, the Facciatone, with sky in the windows. From the top you see what the disaster preserved, a Gothic city that was never rich enough to replace itself.
  food:
    title: Seventeen things in one cake
    body: |
      Siena's most famous cake used to come from the pharmacy. Apothecaries were the ones who kept pepper, cinnamon and nutmeg, and they packed these treasures into a dense disc of honey, almonds and candied fruit. Its name is panforte, strong bread. People like to say it needs seventeen ingredients, one for each district.

      For centuries it was dark and fiery. Then, in 1879, Queen Margherita came to visit, and a gentler version was made for her, dusted with vanilla sugar. It still bears her name. If you want the medieval bite, ask for panpepato.

      Beside it you will find ricciarelli, soft almond biscuits with cracked white tops. The story goes that a crusader brought them home, and that their shape recalls a sultan's slippers.
  hiddenGems:
    title: The loveliest tax returns
    body: |
      Few people go on holiday to see municipal accounts. In Siena, you should. Climb the stairs of Palazzo Piccolomini, a few steps from the Campo, and ask at the State Archive for the Biccherne.

      The Biccherna was the city's treasury. Every six months its officers closed their books and bound them between wooden boards, and from 1258 onwards painted covers survive. An early one shows a monk at his desk, since monks were trusted with the money. Later, leading artists took the job, among them Ambrogio Lorenzetti.

      About a hundred panels are kept here, with battles, weddings and ceremonies. One shows the earthquake of 1467, with the Sienese camping in tents outside their walls. Even that year, somebody did the accounts.
  legends:
    title: The river nobody has seen
    body: |
      On very quiet nights, the Sienese say, you can hear water running deep beneath the streets. That is the Diana, the city's underground river. There is only one difficulty. Nobody has ever found it.

      Siena, high on its hills, was always thirsty, and the medieval government spent good money digging for the hidden stream. The neighbours thought this hilarious. In his Purgatory, Dante mocks the Sienese as vain people who waste their hopes on the search.

      But all that thirst made them superb tunnellers. They cut some twenty-five kilometres of channels, called bottini, to gather water drop by drop and lead it to fountains like the Fonte Gaia. The volunteers who look after them today have named their association La Diana.
  language:
    title: How to call someone a grandmother
    body: |
      In Siena, a grown man may tell you with tears in his eyes that he is a Snail. He might equally be a Goose, a Giraffe or a Caterpillar. These are contrade, the seventeen districts that fight for the Palio, the bareback race run twice each summer.

      The race has its own dictionary. The prize, a painted silk banner, is fondly called the cencio, the rag. A horse that loses its rider is scosso, shaken, and can still win. A hopeless horse is a brenna.

      The most dreaded word sounds the sweetest. Nonna, grandmother, is the district that has gone longest without a victory, and it is said to wear the cuffia, the bonnet. Winners, by contrast, are newborn. They parade through town sucking dummies.
landmarks:
  cathedral:
    name: Siena Cathedral
    teaser: A striped giant that keeps its masterpiece under your feet.
    story: |
      The dark and white stripes echo Siena's coat of arms. Giovanni Pisano designed the lower facade and crowded it with prophets and philosophers. Inside, look down. Fifty-six panels of inlaid marble cover the floor, the work of some forty artists over several centuries. Many stay covered for much of the year. Then look up, where rows of sculpted popes are watching you.
  cappella-di-piazza:
    name: Cappella di Piazza
    teaser: A marble thank-you from the survivors of the plague.
    story: |
      This white porch at the foot of the Torre del Mangia is a promise kept. The survivors of the Black Death began it in 1352, in thanks to the Virgin. Compare the Gothic pillars with the rounded arches above, added about a century later. On the morning of the Palio, the jockeys hear Mass here, beside the track they will race on that evening.
quiz:
  - ask: What halted Siena's giant new cathedral?
    options: [A flood, A fire, A papal ban, The plague]
  - ask: For whom was a gentler panforte made in 1879?
    options: [Queen Margherita, Garibaldi, Queen Victoria, Verdi]
  - ask: What are the painted Biccherne?
    options: [Shop signs, Account book covers, Shields, Ceiling tiles]
  - ask: What is the Diana said to be?
    options: [A hidden river, A ghostly horse, A lost bell, A buried temple]
  - ask: Which district is called the nonna?
    options: [The largest, The latest winner, The longest without a win, The richest]
