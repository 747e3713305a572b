name: Busan
tagline: Steep streets, loud kindness and the sea all round
chapters:
  origins:
    title: Meet me at the bridge
    body: |
      Busan means cauldron mountain, and for centuries it was the port where Korea kept a wary eye on Japan. Then, in the summer of 1950, it became almost all that was left. The North Korean army had overrun most of the country. For about a thousand days in all, this was the capital.

      Hundreds of thousands of refugees poured in, and built shacks up every hillside. Many had never seen the city, but they had all heard of one thing, the Yeongdo drawbridge. So families said, if we are separated, meet me there.

      They came daily, and covered the railings with names. Fortune tellers set up underneath, answering the same question over and over. The bridge still lifts for visitors. The hillsides never emptied, and at night they glitter.
  food:
    title: Homesickness, served cold
    body: |
      People from the north of Korea love cold noodles, made of buckwheat or potato starch. Those who escaped from Hungnam by ship in December 1950 brought the craving with them to Busan. They could not bring the ingredients.

      What the city had was wheat flour, in sacks sent as American aid. A refugee family in Uam-dong, where people were living in old cattle sheds, is credited with mixing it with starch until it had the proper chew. They called the result milmyeon, wheat noodles. It cost far less than the real thing.

      Now nobody thinks of it as a substitute. It comes in a steel bowl, in broth slushy with ice, with chilli paste and half an egg. The scissors on the table are for the noodles.
  hiddenGems:
    title: The lodgers in the graveyard
    body: |
      Crowds go to Gamcheon to photograph its painted houses. Just over the ridge is Ami-dong, where hardly anyone stops. Walk into its alleys and look at the doorsteps. Some have writing on them, in Japanese.

      This was the cemetery of the Japanese colony, abandoned in 1945. When the war refugees came, there was no other land left. The stone border of a family grave made a floor just big enough for a hut. Headstones became stairs, walls and stands for gas bottles.

      The people who moved in had little reason to love Japan. Yet some of them burned incense for the dead beneath them, and set out an extra bowl of rice at festivals. After all, both had ended up a long way from home. Go quietly, for people still live here.
  legends:
    title: The fish that came down from heaven
    body: |
      High on the mountain behind Busan, there is a boulder with a pool in its top. It is only a few steps around, and nothing flows into it. An old geography of Korea says that it never dries up, even in drought, and that its water shines like gold.

      The reason, says the legend, is that a golden fish once rode down from the heaven of Brahma on a five-coloured cloud, and played there. So the peak is Geumjeongsan, golden well mountain. And the temple that the monk Uisang founded below it, in 678, is Beomeosa, temple of the heavenly fish.

      You can climb up through the pines and haul yourself onto the rock by a rope. There is no fish. But wait until the sun is low.
  language:
    title: A whole sentence in one syllable
    body: |
      Visitors from Seoul sometimes think that a fight has broken out in Busan, when two friends are only deciding on lunch. The local speech is quick and clipped, and it swoops. It has kept the high and low pitches that the capital lost centuries ago.

      That lets it do remarkable things. Say ga five times, with the right tune, and you have asked whether that kid is from the Ga family. The motto of Jagalchi fish market needs only three words, oiso, boiso, saiso. Come, look, buy.

      The masterpiece is ma. It can mean hey, stop that, or who do you think you are? At the Sajik baseball stadium, when a visiting pitcher dares to throw to first base, twenty thousand people point at him and roar it.
landmarks:
  cinema-center:
    name: Busan Cinema Center
    teaser: Walk under the roof, and then look for what is holding it up.
    story: |
      The big roof reaches out eighty-five metres from a single twisted cone, which earned it a world record. The Viennese firm Coop Himmelblau designed it, and it opened in 2011 as the home of Busan's film festival. That festival began in 1996, with directors drinking on newspapers spread in the street. Come after dark, when the underside ripples with thousands of coloured lights, like a screen for the sky.
  un-memorial-cemetery:
    name: United Nations Memorial Cemetery
    teaser: One winter, they needed a green lawn in a hurry.
    story: |
      About two thousand three hundred people who served in the Korean War lie here, many from Britain and Turkey. Read the ages on the markers. The little waterway is named after an Australian who was seventeen. In 1952, the story goes, the bare ground had to look green for important visitors, in midwinter. The founder of Hyundai got the contract, and planted it with young barley.
quiz:
  - ask: Where did separated families agree to meet in Busan?
    options: [At the station clock, At the fish market, On Haeundae beach, At the Yeongdo bridge]
  - ask: What is milmyeon chiefly made from?
    options: [Wheat flour, Acorns, Seaweed, Rice]
  - ask: What was Ami-dong built on?
    options: [A fortress, A shipyard, A Japanese cemetery, A tea plantation]
  - ask: What is said to have played in the mountain pool?
    options: [A white tiger, A golden fish, A blue dragon, A jade turtle]
  - ask: What does the motto of Jagalchi market mean?
    options: ["Fresh, cheap, ours", "Wind, wave, net", "Eat, drink, sing", "Come, look, buy"]
