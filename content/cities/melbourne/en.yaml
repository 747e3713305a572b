name: Melbourne
tagline: Gold, coffee and four seasons a day
chapters:
  origins:
    title: Very nearly Batmania
    body: |
      In 1835 a grazier named John Batman sailed over from Tasmania and announced that he had bought six hundred thousand acres from eight Wurundjeri elders. The price was blankets, knives, mirrors and flour. The elders probably understood it as a ceremony of safe passage. The governor in Sydney declared the deal void, on the grounds that the land belonged to the Crown.

      Settlers came regardless, and within a generation the Aboriginal owners had been devastated by disease and dispossession. The camp on the Yarra was briefly dubbed Batmania, before somebody thought it wiser to flatter the British prime minister, Lord Melbourne.

      Then, in 1851, gold was found. Crews deserted their ships, and policemen their posts. Thirty years on, the muddy village had palaces for banks, and visitors were calling it Marvellous Melbourne.
  food:
    title: Ask for a magic
    body: |
      There is a coffee here that is rarely on the menu. Ask for a magic, and the barista will nod and make a double ristretto with silky milk, in a cup a little smaller than a flat white's. You have just passed a test.

      This was a tea town until the Second World War. Then Italians arrived by the shipload, and by the nineteen fifties lever espresso machines were hissing in Lygon Street and at Pellegrini's, on Bourke Street. The newcomers even had to argue with the council about putting tables on the pavement.

      Their grandchildren's city has cafés in garages, loading bays and lanes that once held only bins. When Starbucks closed most of its Australian shops in 2008, Melbourne tried hard not to look smug, and failed.
  hiddenGems:
    title: The night shift at Yarra Bend
    body: |
      A few kilometres from the skyscrapers, the Yarra winds through gum trees, and the branches seem to be hung with black fruit. Then the fruit stretches, scratches itself and starts a quarrel.

      These are grey-headed flying foxes, with ginger collars and wings a metre across. They used to roost in the Royal Botanic Gardens, where they were wrecking the ferns. In 2003 they were moved on with a campaign of sheer noise, and after trying several addresses they settled at Yarra Bend. In summer there are tens of thousands.

      Come to the Bellbird picnic area at sunset. On hot evenings they skim the river to wet their bellies, and lick the fur for a drink. Then the whole colony streams off over the commuters, to spend the night pollinating forests.
  legends:
    title: The devil takes a bow
    body: |
      On the opening night of Faust at the Princess Theatre, in March 1888, the devil made a splendid exit. Frederick Federici, singing Mephistopheles, sank through a trapdoor in a cloud of smoke. On the way down he had a heart attack, and within minutes he was dead.

      When the cast were told, the story goes, they refused to believe it. He had just been on stage with them, taking his bows.

      Ever since, actors and cleaners have reported a gentleman in evening dress, sitting in the dress circle and watching rehearsals with a critical eye. Nobody is frightened. A sighting is supposed to mean that the show will be a hit, and for years a seat was kept empty for him on first nights. He is the one critic they hope will come.
  language:
    title: Who do you barrack for?
    body: |
      First, the name. It's Melb'n, with the second half swallowed. Listen closely and many locals say something nearer Malb'n, for in this corner of Australia the vowels in celery and salary have merged. Linguists come specially to hear it.

      Next, the question. Sooner or later, everybody will ask who you barrack for. To barrack is to support a team, loudly, and the word took off among Melbourne crowds in the late nineteenth century. The game is Australian rules football, which began in the parkland here in 1858. Newborn babies are given club memberships, and people who have just arrived from Athens or Saigon are allowed about a week to choose.

      You may answer Carlton, Richmond or even Collingwood. The only wrong reply is that you don't really follow it.
landmarks:
  royal-exhibition-building:
    name: Royal Exhibition Building
    teaser: A nation's first parliament met under this dome.
    story: |
      If the dome reminds you of Florence, the architect Joseph Reed would be pleased. Gold-rich Melbourne built this hall for its world's fair of 1880. In 1901 the first Parliament of Australia was opened inside, because no other room was big enough. It has since served as an influenza hospital, and generations of students remember it with a shudder, as their exam hall.
  shrine-of-remembrance:
    name: Shrine of Remembrance
    teaser: The whole building is aimed at one minute of the year.
    story: |
      Climb the steps and find the stone sunk in the floor, set low so that you must bow your head. The roof was designed to let a sunbeam cross the word love at eleven o'clock on the eleventh of November, when the First World War ended. Then Victoria adopted daylight saving, and the sun came an hour late. Mirrors now keep the appointment.
  cricket-ground:
    name: Melbourne Cricket Ground
    teaser: A hundred thousand people know it by one letter.
    story: |
      Locals just call it the G. Walk round beneath the six light towers and you will meet bronze athletes, frozen in mid leap. The first cricket Test match was played here in 1877, and the Olympics came in 1956. Yet the record crowd turned up for no sport at all. They came to hear the American preacher Billy Graham.
quiz:
  - ask: What was the settlement on the Yarra briefly dubbed?
    options: [Goldtown, New Hobart, Batmania, Port Victoria]
  - ask: What is a magic in Melbourne?
    options: [A tram ticket, A meat pie, A cool change, A kind of coffee]
  - ask: Where did the flying foxes roost before Yarra Bend?
    options: [The Royal Botanic Gardens, The zoo, The docks, The cricket ground]
  - ask: Which role was Federici singing on the night he died?
    options: [Faust, Mephistopheles, Don Giovanni, Figaro]
  - ask: What does it mean to barrack?
    options: [To support a team, To share a house, To jump a queue, To cook outdoors]
say:
  Federici: Federeechee
