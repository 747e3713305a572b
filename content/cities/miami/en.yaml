name: Miami
tagline: Where the Caribbean gets the last word
chapters:
  origins:
    title: Mrs Tuttle and the frost
    body: |
      Julia Tuttle, a widow from Cleveland, lived in an old army fort by the Miami River and told everybody that a great city would stand there. All it needed was a railway. She wrote again and again to the tycoon Henry Flagler, who was not interested.

      Then, in the winter that began in 1894, two terrible frosts killed the orange groves of Florida. The cold stopped short of Biscayne Bay. The story goes that she sent Flagler a sprig of living blossom. She certainly offered him half her land.

      The train arrived in 1896, and that July a few hundred men voted Miami into existence. Many were Black labourers, who would soon be confined to a quarter of their own. The city's founder, being a woman, had no vote at all.
  food:
    title: Never drink a colada alone
    body: |
      Visitors make the same mistake every day. They order a colada, receive a modest foam cup and a stack of plastic thimbles, throw away the thimbles, and drink it. They have just had coffee for five.

      Cuban exiles brought this brew in the nineteen sixties. The first drops of espresso are beaten with sugar into a pale paste, which rises as a sweet foam, the espumita. When air conditioning sealed up the restaurants, owners cut a hatch in the wall so that the pavement conversation could go on. That is the ventanita, the little window.

      At the one at Versailles, on Calle Ocho, presidential candidates queue with pensioners for ham croquetas and guava pastries. The proper hour is five past three, because Miami's area code is three oh five.
  hiddenGems:
    title: Houses with no land
    body: |
      Look south from the tip of Key Biscayne and you may think that the heat is getting to you. Far out in the bay, a handful of wooden houses are standing on the water.

      This is Stiltsville. It began in the nineteen thirties with a man called Crawfish Eddie, who sold bait, beer and chowder from a shack on the shallows. Clubs followed, at a convenient distance from the law. The Quarterdeck entertained the rich, and at the Bikini Club the dress code earned you a free drink. At the peak there were twenty-seven buildings.

      Hurricanes have done what the police never could. The few survivors now belong to Biscayne National Park, and you need a boat to get near. Rays glide under the porches, and the regulars are all cormorants.
  legends:
    title: The thirteenth floor, please
    body: |
      The Biltmore Hotel rises over Coral Gables with a tower modelled on the Giralda of Seville. It opened in 1926, with gondolas for the guests and, before long, an illegal casino upstairs. There, one night in 1929, a New York gangster named Fatty Walsh was shot dead.

      They say that he never checked out. Guests report cigar smoke in empty corridors and doors politely opening for waitresses with full trays. Above all, he likes the lift. It is supposed to carry pretty women to the thirteenth floor, whichever button they have pressed.

      The hotel later served as a military hospital and then stood empty for years, while local teenagers crept in to scare each other. It is very grand again now. Fatty, by all accounts, approves of the renovation.
  language:
    title: Get down from the car
    body: |
      In Miami you don't get out of a car. You get down from it. You don't wait in line, you make the line, and on Saturday you make a party. If you know some Spanish, you will see at once what has happened. These are Spanish phrases wearing English clothes.

      The linguist Phillip Carter, at Florida International University, has shown that they are no learner's mistakes. People born here use them, including some who can barely order lunch in Spanish. After more than sixty years of Cuban, Nicaraguan, Colombian and Venezuelan arrivals, a new dialect of English is forming, with a quick, even beat. It even pronounces the L in salmon.

      One word will get you through. Dale means go on, all right, hurry up and goodbye. So, dale.
landmarks:
  vizcaya:
    name: Vizcaya
    teaser: An Italian villa in the mangroves, with a ship that can't sail.
    story: |
      Walk through to the terrace, where a stone barge lies moored for ever in the bay. It is really a breakwater, and guests were once ferried out to it for tea. James Deering, who made his fortune in farm machinery, moved in at Christmas 1916. The house pretends to be centuries old. Look closely at the garden stonework and you will find fossil coral.
  domino-park:
    name: Domino Park
    teaser: You'll hear it before you see it.
    story: |
      That clatter is dominoes, being slammed down with feeling. The park is named for Máximo Gómez, a general of Cuba's wars of independence, and exiles have met on this corner for decades. Peek over a shoulder. Many Cubans play with tiles that go up to double nine, so some always stay out of the game. Watch all you like, but don't offer advice.
  cape-florida-lighthouse:
    name: Cape Florida Lighthouse
    teaser: Before the light, this beach was a way to freedom.
    story: |
      Face the ocean, towards the Bahamas. From this point, people escaping slavery slipped away by night in small boats, until a lighthouse was built in 1825 and made the beach too bright. Eleven years later, during the Seminole wars, it was attacked and burned. The white brick tower that replaced it has outlasted many hurricanes. Its spiral stair repays the climb.
quiz:
  - ask: What finally drew Henry Flagler's railway to Miami?
    options: [A gold find, A naval base, A land lottery, A frost further north]
  - ask: What is a ventanita?
    options: [A guava pastry, A tiny cup, A coffee window, A sweet foam]
  - ask: Who started Stiltsville?
    options: [Crawfish Eddie, Fatty Walsh, Henry Flagler, Julia Tuttle]
  - ask: Which tower was the model for the Biltmore's?
    options: [The Campanile of Venice, Big Ben, The Giralda of Seville, The Tower of Belém]
  - ask: How does a Miamian leave a car?
    options: [Gets off from it, Gets down from it, Gets away from it, Gets up from it]
say:
  Dale: Dahleh
  dale: dahleh
  Calle: Kahyeh
