name: Dublin
tagline: A city that runs on conversation
chapters:
  origins:
    title: The black pool under the lawn
    body: |
      Behind Dublin Castle lies a round green lawn where helicopters sometimes land. Longships once moored on about the same spot. Here the little River Poddle widened into a dark tidal pool before joining the Liffey. In Irish that is Dubh Linn, the black pool.

      Vikings set up camp beside it in 841 and grew rich on silver and slaves. Upstream stood a Gaelic settlement at a crossing made of woven branches. It gave the city its other name, the one on the road signs, Baile Átha Cliath, the town of the hurdle ford.

      The Normans came next, and in 1204 King John ordered the castle from which England would rule for seven centuries. The pool was filled in. But the Poddle still runs beneath the streets, in the dark it was named for.
  food:
    title: The stew that waits up for you
    body: |
      Dublin coddle is not a beauty. It is sausages, bacon, potatoes and onions, simmered together without being browned, so that the sausages come out as pale as they went in. People from the rest of Ireland tend to back away from it.

      But it had a job to do. In the tenements it used up the last of the meat before Friday, when Catholics ate none. And on Saturday nights a pot could sit on the stove for hours, unharmed, until someone came home from the pub.

      What he had been drinking was brewed up the road at St James's Gate, where Arthur Guinness signed a lease in 1759 for nine thousand years. Even today, a pint of it has to rest halfway through pouring. Nothing good in Dublin minds being kept waiting.
  hiddenGems:
    title: The library that locked up its readers
    body: |
      Just behind St Patrick's Cathedral, a small gate and a flight of steps lead into the year 1707. That is when Archbishop Narcissus Marsh's library was established by law as the first public library in Ireland, and very little has moved since. The dark oak bookcases are the same, and most of the books are on the shelves where they started.

      The public proved light-fingered. So at the far end you will find three wire cages, in which readers were locked with the rarer volumes. Some bindings carry bullet holes from the Easter Rising of 1916.

      Bram Stoker read here, and so did James Joyce. The archbishop is said to come back at night, leafing through the books for a farewell note that his niece hid in one before she eloped.
  legends:
    title: Looking for Molly Malone
    body: |
      Every Dubliner knows that Molly Malone wheeled her barrow through the streets, selling cockles and mussels, until a fever took her. Her ghost, says the song, is wheeling it still. The only trouble is that nobody can find her.

      The ballad first turns up in the nineteenth century, printed in Boston and London, and sounds like a product of the music hall. That did not stop the city. For its millennium in 1988, a Mary Malone who had died in 1699 was produced from the records and declared to be the one. Historians pointed out that Dublin had been full of Mary Malones.

      She got a bronze statue anyway, which now stands in Suffolk Street. Whole stadiums sing her chorus. For someone who probably never lived, she is very much alive, alive oh.
  language:
    title: English, with Irish underneath
    body: |
      If a Dubliner tells you, I'm after missing the bus, nobody is chasing anything. It means that it has just happened. The grammar is Irish, carried over word for word by generations who changed language but kept their habits.

      Irish has no plain words for yes and no, so answers tend to come with a verb. Are you coming? I am. To give out is to scold, another straight translation. A yoke is any object whose name escapes you. And grand covers everything from perfectly happy to only just alive.

      James Joyce left as a young man and spent the rest of his life writing this talk down. He would have enjoyed the usual greeting, which shows what the city expects of you. People here say, what's the story?
landmarks:
  st-patricks-cathedral:
    name: St Patrick's Cathedral
    teaser: The author of Gulliver was in charge here, and he never left.
    story: |
      Jonathan Swift was dean of this cathedral for over thirty years. Look for the brass plate in the floor that marks his grave, close to his beloved Stella. Then find the old wooden door with a hole in it. In 1492, the story goes, the Earl of Kildare thrust his arm through to offer his enemies a handshake. Dubliners say that he chanced his arm.
  trinity-college:
    name: Trinity College
    teaser: Step through a small wooden door and the traffic disappears.
    story: |
      Elizabeth I founded this college in 1592, and Oscar Wilde and Samuel Beckett both crossed these cobbles as students. Its library guards the Book of Kells, painted by monks some twelve hundred years ago. Watch how people treat the bell tower ahead of you. Students go round it, because anyone who walks underneath while the bell is ringing is supposed to fail their exams.
  christ-church-cathedral:
    name: Christ Church Cathedral
    teaser: Founded by a Viking, rescued by whiskey, and home to a famous cat and rat.
    story: |
      A Norse king, Sitric Silkenbeard, founded this church almost a thousand years ago. Much of what you see, including the covered bridge over the road, was paid for by a Victorian whiskey distiller. Inside, look along the north wall, which leans noticeably outwards. Down in the crypt lie a mummified cat and rat. They got stuck in the organ, apparently in the middle of a chase.
quiz:
  - ask: What does Dubh Linn mean?
    options: [Black pool, Green hill, Long bridge, Clear water]
  - ask: What is unusual about the sausages in a coddle?
    options: [They are smoked, They are made of fish, They are served cold, They are not browned]
  - ask: What were the cages in Marsh's Library for?
    options: [Songbirds, Banned books, Readers, Guard dogs]
  - ask: What did Molly Malone sell?
    options: [Roses and violets, Cockles and mussels, Apples and pears, Ribbons and lace]
  - ask: What does to give out mean in Dublin?
    options: [To pay, To faint, To scold, To sing]
say:
  Dubh: Duv
  Baile Átha Cliath: Bol-ya Aw-ha Klee-a
