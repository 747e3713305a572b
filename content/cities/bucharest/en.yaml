name: Bucharest
tagline: A bit of Paris, a bit of bazaar, and lime trees in June
chapters:
  origins:
    title: Signed by Dracula
    body: |
      Bucharest would like to have been founded by a shepherd. His name was Bucur, tradition says, he played the flute beside the Dâmbovița, and his name is related to the word for joy.

      The paperwork is less pastoral. The first certain mention of the place is a document of September 1459, and it was issued by Vlad the Impaler. There is nothing sinister in it. It confirms some land to its owners. Vlad kept a fort here to watch the road from the Danube, along which the Ottomans would come.

      Craftsmen gathered around the court, and the streets still bear the names of their trades. Lipscani is where merchants sold goods from Leipzig. Despite fires, plague and earthquakes, the market town outgrew its rivals, and in 1862 became the capital of Romania.
  food:
    title: The night the skins ran out
    body: |
      One busy evening in the nineteenth century, the story goes, the inn of Iordache on Covaci Street ran out of sausage skins. The cook rolled the filling in his hands and put it straight on the grill. A journalist among the regulars christened the results mititei, the little ones. Most people now just say mici.

      They are made of minced meat, garlic, summer savory and broth, with one secret, bicarbonate of soda, which makes them springy. In 2013 it emerged that European food rules did not allow for this. There was national uproar, and Brussels made an exception.

      The place to join the queue is Obor market, where the smoke can be seen from the tram. You get a cardboard tray, mustard, bread and a toothpick. Nobody has ever needed more.
  hiddenGems:
    title: The church that went for a ride
    body: |
      Behind a wall of apartment blocks near the river hides a small church from the sixteenth century. It is called Mihai Vodă, and it used to be on a hill, almost three hundred metres away.

      In the nineteen eighties, Nicolae Ceaușescu was flattening much of the old city for his new centre. An engineer named Eugeniu Iordăchescu could not bear it. Watching a waiter carry glasses on a tray, he had an idea. He would dig under a church, cast a concrete tray beneath it, and roll it out of the dictator's sight on rails.

      Mihai Vodă made the journey in 1985, at a few metres an hour. The monastery around it was destroyed. But several churches escaped in this way, and they are still where he parked them.
  legends:
    title: Who was Zaraza?
    body: |
      Between the wars, Bucharest stayed up late in its garden restaurants, and the voice it loved was that of Cristian Vasile. His greatest tango was called Zaraza.

      People will tell you that she was a beautiful Roma woman, and his lover. A rival singer, mad with envy, had her murdered. Vasile stole her ashes and ate them, a spoonful each night, and never sang again. The tale is so well known that many take it for history. In this form it owes most to a short story by Mircea Cărtărescu, and there is no evidence that she lived, or that the rival harmed anyone.

      The tune came from South America, with quite different words. In the original, a carter is singing to Zaraza, and Zaraza is his ox.
  language:
    title: Latin, with souvenirs
    body: |
      Romanian is Latin that was left to grow up in the east. An Italian will recognise bună seara, good evening. But the word for yes is the Slavic da, and Bucharest has been collecting from visitors ever since.

      From the long Ottoman centuries it kept ciorbă, sour soup, and the all-purpose hai, come on. Then the sons of the nobility went to study in France, and came home to build a Little Paris. They walked on the trotuar and read under an abajur. The playwright Caragiale made a career of mocking their half-digested French. People still say mersi far more quickly than the proper mulțumesc.

      The city's favourite word of praise was borrowed from its Roma neighbours. A good film, a fine jacket or a whole evening can be mișto.
landmarks:
  palace-of-parliament:
    name: Palace of the Parliament
    teaser: It is further away than it looks. Keep walking.
    story: |
      Ceaușescu began this colossus in 1984, while his people queued for food. Some forty thousand residents were moved to clear the district. The chief architect, Anca Petrescu, was still in her twenties when she won the job. There are about a thousand rooms. Look at the central balcony, facing down the boulevard. He never gave a speech from it, for he was overthrown and shot in 1989.
  athenaeum:
    name: Romanian Athenaeum
    teaser: It is round because of a circus, and it exists because of small change.
    story: |
      When the money ran short, the founders asked everyone for one coin. Give a leu for the Athenaeum, went the slogan, and Romanians still quote it. The hall opened in 1888, on circular foundations that had been laid for a riding circus. Behind the columns, look for five mosaic portraits of rulers. Inside, spiral staircases of pink marble lead up to the stage where George Enescu played.
quiz:
  - ask: Who issued the first document that mentions Bucharest?
    options: [Emperor Trajan, Vlad the Impaler, Suleiman the Magnificent, Bucur the shepherd]
  - ask: What makes mici springy?
    options: [Egg white, Plum brandy, Bicarbonate of soda, Maize flour]
  - ask: What gave Iordăchescu the idea for moving churches?
    options: [A waiter's tray, A snail's shell, A toy train, A chess game]
  - ask: Who is Zaraza in the original song?
    options: [A dancer, A ship, A grandmother, An ox]
  - ask: From which language does mișto come?
    options: [French, Turkish, Latin, Romani]
say:
  mici: meech
  mișto: meesh-toh
  mulțumesc: mool-tsoo-mesk
