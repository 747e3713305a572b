name: Los Angeles
tagline: Where the light is real and the rest is invention
chapters:
  origins:
    title: There it is, take it
    body: |
      Los Angeles began in 1781 with forty-four settlers from Mexico, many of African and Indigenous descent. They stopped beside a small river, near the Tongva village of Yaanga. For more than a century, that river set a limit on how big the town could be.

      Then came William Mulholland, an Irishman who had started out tending its ditches. He built an aqueduct across the desert from the Owens Valley, more than two hundred miles away, and gravity did all the carrying. The city's agents had quietly bought up the water rights.

      When the gates opened in 1913, he told the crowd, “There it is. Take it.” They did. Owens Lake turned to dust, ruined ranchers dynamited the pipe, and Los Angeles never stopped growing.
  food:
    title: Why the boxes are pink
    body: |
      When a film character walks in with a pink box of doughnuts, you can guess that the scene was shot in Los Angeles. The reason leads back to Cambodia.

      In 1975 Ted Ngoy reached California as a refugee from the Khmer Rouge. He trained at the Winchell's doughnut chain, then bought a shop of his own, and then dozens. He sponsored other Cambodian families and set them up behind the counters. Soon they ran most of the independent doughnut shops in the region. Pink cardboard, the story goes, was a few cents cheaper than white, and close enough to lucky red.

      Ngoy became a millionaire and lost it all in Las Vegas. But the families kept their shops, and are still up at three, frying.
  hiddenGems:
    title: Thirty-three years of evenings
    body: |
      Sabato Rodia was an Italian labourer, barely five feet tall, who wanted to do something big. In 1921 he bought a triangular plot in Watts, and after work he began to build.

      He had no scaffolding, no welding torch and no plans. He bent steel under the railway tracks, wrapped it in wire and mortar, and pressed in seashells, broken plates and green soda bottles. The tallest of his towers reached almost a hundred feet. After thirty-three years he gave the place to a neighbour and left for good.

      The city declared the Watts Towers unsafe. Their defenders asked for a test, so in 1959 engineers attached a cable and pulled with tremendous force. The testing equipment bent. The towers are still there.
  legends:
    title: The curse and the lion
    body: |
      Griffith Park is supposed to be cursed. In 1863, the tale goes, a dying rancher named Antonio Feliz was tricked into signing away this land. His niece Petronilla called down ruin on all who would own it. Historians suspect that a colourful local writer, Horace Bell, made her speech up.

      Still, there were floods and fires. A later owner, Griffith J. Griffith, gave the hills to the city, then shot and wounded his wife and went to prison.

      One resident had better luck. A young mountain lion crossed two freeways to get here, and was discovered in 2012. For ten years he lived alone, mostly unseen, and was once photographed beneath the Hollywood Sign. When he died, thousands came to his memorial. Nobody had needed to invent him.
  language:
    title: Words cut to fit a zoot suit
    body: |
      In the nineteen forties, young Mexican Americans in Los Angeles went dancing in long jackets and ballooning trousers. They were the pachucos, and their talk was as tailored as their zoot suits. It was called caló, a border slang with roots reaching back to the Roma of Spain.

      A guy was a vato. A close friend was a carnal. Shoes were calcos, and yes was simón. In 1943 servicemen roamed the streets beating these boys and stripping off their suits, while the police mostly arrested the victims.

      The words could not be torn off. Lalo Guerrero set them to swing and boogie, and grandchildren still use them in East Los Angeles. Start with órale. Depending on your tone, it means hello, agreed, hurry up or wow.
landmarks:
  griffith-observatory:
    name: Griffith Observatory
    teaser: In a town full of stars, one man left money to see the real ones.
    story: |
      Griffith J. Griffith looked through a great telescope on Mount Wilson and decided that everyone should have the chance. His bequest built this observatory, which opened in 1935. Six astronomers stand around the monument on the lawn. Nearby is a bust of James Dean, who fought with a knife here in Rebel Without a Cause. Stand before him, and the Hollywood Sign is over his shoulder.
  chinese-theatre:
    name: Grauman's Chinese Theatre
    teaser: See whether your hands are bigger than Marilyn Monroe's.
    story: |
      The showman Sid Grauman opened this cinema in 1927, with stone guardians shipped from China beside its doors. But everyone looks down. He liked to say that the footprints began when someone stepped in wet cement by accident. Find Marilyn Monroe, side by side with Jane Russell. Then hunt for the less usual signatures, including Jimmy Durante's nose and the cigar of Groucho Marx.
  la-brea-tar-pits:
    name: La Brea Tar Pits
    teaser: The Ice Age is still bubbling up beside Wilshire Boulevard.
    story: |
      That smell of fresh road is natural asphalt, which has seeped up here for tens of thousands of years. A few inches could trap a bison. Predators came for the easy meal and stuck too, which is why diggers have found thousands of dire wolves. The mammoths in the lake are models, but the bubbles are real methane. Mind your shoes on the grass.
quiz:
  - ask: Where did Mulholland's aqueduct get its water?
    options: [The Owens Valley, Lake Tahoe, Yosemite, The Rio Grande]
  - ask: From which country did Ted Ngoy come?
    options: [Korea, Thailand, The Philippines, Cambodia]
  - ask: What happened when engineers pulled on the Watts Towers?
    options: [The tallest one fell, The equipment bent, The shells came off, The ground opened]
  - ask: Which animal lived alone in Griffith Park for ten years?
    options: [A black bear, A wolf, A mountain lion, A condor]
  - ask: What are calcos in pachuco slang?
    options: [Coins, Cars, Shoes, Hats]
say:
  órale: oh-rah-leh
  Ngoy: Noy
