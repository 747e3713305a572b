name: Philadelphia
tagline: Brotherly love, expressed very frankly
chapters:
  origins:
    title: A king's debt and a Quaker's grid
    body: |
      Charles II owed a dead admiral a fortune, and had no cash. So in 1681 he paid the man's son in American forest. William Penn was a Quaker who had been jailed for his faith, and he resolved to found a place where nobody would be. He bought the land again from the Lenape, who actually lived on it, and named his city brotherly love, in Greek.

      Penn remembered London's plague and Great Fire. He drew wide, straight streets between two rivers, with five open squares and a garden around every house. The settlers promptly sliced up the gardens and crowded along the docks. His sons cheated the Lenape.

      But the tolerance took root. By 1776 this was the natural place for people who disagreed about everything to meet, and declare a country.
  food:
    title: Three words at the window
    body: |
      Around 1930, the story goes, a hot dog seller named Pat Olivieri grew tired of his own hot dogs. He fried some scraps of beef with onions and put them in a roll. A taxi driver caught the smell and asked for one. The cheese came later, and made it a cheesesteak.

      Pat's still stands at Ninth and Passyunk, glaring across the junction at its rival, Geno's. At two in the morning, when the bars let out, the queues are long and there is no time for sentences. Say the number, the cheese, and whether you want onions. One Whiz wit means one, with molten processed cheese, with. Then lean well forward, to save your shoes.

      When a presidential candidate asked for Swiss, it made national news. Locals will quietly tell you that the roast pork sandwich is better anyway.
  hiddenGems:
    title: The tree that lives only in gardens
    body: |
      Take the trolley into southwest Philadelphia, past the railway tracks, and you step out at a stone farmhouse in a meadow by the Schuylkill River. John Bartram, a Quaker farmer with little schooling, bought this land in 1728. It is the oldest surviving botanic garden in the country.

      He roamed the colonies collecting seeds, and posted them in boxes to England, where his maples and magnolias changed the colour of autumn and spring. In Georgia, he and his son William came upon a small tree with flowers like a camellia. It was later named Franklinia, for their friend Benjamin Franklin, and William brought seeds home.

      Within a few decades it had vanished from the wild. Every Franklinia alive is thought to descend from those seeds. Come in late summer, and you can smell one.
  legends:
    title: The hermit's box
    body: |
      In 1694, forty learned men from Germany settled in the wooded gorge of the Wissahickon to wait for the end of the world. Their leader, Johannes Kelpius, was a young mystic from Transylvania. They wrote hymns, taught the neighbours' children and watched the sky through a telescope. The world went on.

      As Kelpius lay dying, says the legend, he handed a follower a sealed box and told him to throw it in the river. The man hid it instead, and said that it was done. Kelpius told him exactly where it was. Terrified, he obeyed, and as the box touched the water there came thunder and lightning. Some say it held the philosopher's stone.

      The gorge is now a city park. Off Hermit Lane is a stone chamber called his cave. Spoilsports think that it kept milk cool.
  language:
    title: One noun is enough
    body: |
      Philadelphia has a word that can replace any noun at all. It is jawn. Pass me that jawn. Are you going to the jawn tonight? It can be a thing, a place, a party or a person. It grew out of the word joint in the city's Black neighbourhoods, and has now reached the dictionary.

      The accent is just as much its own. Water is wooder, the football team is the Iggles, and a long sandwich is a hoagie. Actors playing Philadelphians nearly always give up and do New York.

      Yet few accents are better documented. For decades the linguist William Labov sent students from the University of Pennsylvania to knock on doors and get people talking. He found that vowels here never keep still, and that the ones leading the change were usually well-connected local women.
landmarks:
  independence-hall:
    name: Independence Hall
    teaser: Two documents, one room, and the windows shut all summer.
    story: |
      The room to the left of the front door saw the Declaration of Independence adopted in 1776, and the Constitution written eleven years later, with the windows closed against eavesdroppers. Inside stands Washington's chair, carved with half a sun. Benjamin Franklin said that he had long wondered whether it was rising or setting. Look up at the tower too. The Liberty Bell once hung there.
  rocky-steps:
    name: The Rocky Steps
    teaser: Seventy-two steps. You know you want to.
    story: |
      There is a great art museum at the top, but watch what people do on the way. They run, turn and raise their arms, as Sylvester Stallone did in 1976. The shot was among the first to use the Steadicam, whose inventor had tested it here by chasing his girlfriend. From the summit, look down the avenue to City Hall. The figure on its tower is William Penn.
  rodin-museum:
    name: Rodin Museum
    teaser: A cinema magnate's gift, with the gates of hell by the front door.
    story: |
      Jules Mastbaum made his fortune from movie theatres, and spent three years buying Rodins as fast as he could. He died before this little temple opened in 1929. Pass the Thinker and cross the garden to the Gates of Hell, which the sculptor never saw in bronze. Look above the doors, among the tumbling bodies. There sits the Thinker again, small, in the place he was made for.
quiz:
  - ask: Why did Charles II give William Penn land?
    options: [To settle a debt, As a wedding gift, To pay for a ship, As a prize for a book]
  - ask: What does wit add to a cheesesteak?
    options: [Peppers, Mustard, Mushrooms, Onions]
  - ask: After whom is the Bartrams' rare tree named?
    options: [George Washington, Benjamin Franklin, William Penn, Thomas Jefferson]
  - ask: What were Kelpius and his followers waiting for?
    options: [A ship home, A royal pardon, The end of the world, A comet]
  - ask: What can the word jawn stand for?
    options: [Any colour, Any noun, Any number, Any greeting]
say:
  Schuylkill: Skoo-kill
  Passyunk: Pash-yunk
