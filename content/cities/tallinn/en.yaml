name: Tallinn
tagline: Medieval towers with excellent wifi
chapters:
  origins:
    title: Upstairs, downstairs
    body: |
      Tallinn probably means the Danish castle. King Valdemar II seized the Estonian stronghold on this limestone hill in 1219, and Danes still tell how their flag fell from the sky during the battle.

      What grew up was really two towns. On the hill, Toompea, lived the knights and the bishop. Below lived German merchants of the Hanseatic League, who called the place Reval and grew rich carrying salt east and furs west. The two had different laws and so little trust that the merchants built a wall against their own neighbours, and locked the gates at night. Estonians did most of the lifting.

      Two steep lanes still join the halves, one called Long Leg and the other Short Leg. That, every guide will tell you, is why Tallinn limps.
  food:
    title: The view from a tin
    body: |
      Seen from the sea, Tallinn is a long row of spires and towers. Estonians have a name for that view. They call it the sprat tin skyline, because it has been printed on the city's tins of fish for generations.

      Inside are vürtsikilud, little Baltic sprats, neither smoked nor cooked but ripened in brine with allspice, cloves, pepper and a cupboardful of other spices. A fillet is laid on buttered black bread with a slice of egg and some green onion. That is the kiluvõileib, and it would be hard to celebrate Independence Day without it, or a glass of vodka.

      The bread matters even more than the fish. Children were taught to kiss it if they dropped it. The old greeting to someone at table is jätku leiba, may your bread last.
  hiddenGems:
    title: The floor that wasn't there
    body: |
      The lift in the Hotel Viru goes up to the twenty-second floor. Anyone counting from the street could see that there were twenty-three.

      The hotel opened in 1972, built by Finns so that the Soviet Union could earn money from foreign tourists. The KGB took the top. Some sixty rooms were bugged, and there were microphones in the restaurant's bread plates. Staff were tested with a dropped purse, which sprayed dye if opened. The joke was that the building was made of microconcrete, half concrete and half microphones. One guest, they say, grumbled aloud that there was no toilet paper, and it arrived at once.

      In 1991 the listeners left in a hurry. Their radio room is now a small museum, with the ashtray still full. A sign on one door says that there is nothing here.
  legends:
    title: Is it finished yet?
    body: |
      Beside the airport, and well above the lower town, lies Lake Ülemiste. It supplies Tallinn's drinking water, and legend says that it is made of tears. Linda, widow of the hero Kalev, was carrying boulders for his grave when one slipped from her apron. She sat down on it and wept.

      In that lake lives a little grey old man. Once a year, on a dark autumn night, he walks down to the city gate and asks the guard one question. Is Tallinn finished yet? If anyone ever says yes, he will let the water loose and wash it into the sea.

      So the guards had orders to answer that there was still a great deal to do. Look at the cranes, and the roadworks. The city has never been safer.
  language:
    title: No he, no she and no future
    body: |
      Estonians like to joke that their language has no sex and no future. One small word, ta, means both he and she, and there is no future tense. To make up for it there are fourteen cases, and vowels that go on for ever. Night is öö. Work is töö. A night of work is the two together, with the same letter four times in a row.

      It is a cousin of Finnish, which had its uses. In Soviet times, Tallinn's aerials picked up Helsinki television, and the city learned about the West from its commercials.

      Only about a million people speak Estonian, and they have kept it by singing. In September 1988, a huge crowd filled the Song Festival Grounds with forbidden anthems. Three years later they were free. So there was a future after all.
landmarks:
  town-hall:
    name: Town Hall
    teaser: Two dragons, an iron collar and a small man who never sleeps.
    story: |
      This Gothic hall has looked much the same since 1404. Find the green dragons that spit rain from the roof, and the iron collar on a pillar, for petty offenders. The little soldier on the spire is Old Thomas, on watch since 1530, though this one is a copy. The story says that he was a poor boy who outshot the rich at archery, and was made a guard for life.
  st-olafs-church:
    name: St Olaf's Church
    teaser: An advertisement aimed at passing ships, and at lightning.
    story: |
      The merchants wanted a spire that captains could see from far out at sea. Lightning saw it too, and the church has burned three times. It now reaches about one hundred and twenty-four metres, and the KGB used it as a radio mast. Walk round to the back and find the carved skeleton with a toad on its chest. Legend calls it the builder, who fell from the top.
  kiek-in-de-kok:
    name: Kiek in de Kök
    teaser: A cannon tower named for what its soldiers did all day.
    story: |
      The name is Low German for peep into the kitchen, because the guards were so high that they could see what the town was having for dinner. The walls are about four metres thick, and they needed to be. In 1577 the guns of Ivan the Terrible tore a great hole in them, but the tower held. Look for the cannonballs that the masons set into the repair.
quiz:
  - ask: What are the two lanes up to Toompea called?
    options: [Big Bear and Little Bear, Salt and Pepper, Sun and Moon, Long Leg and Short Leg]
  - ask: Tallinn's skyline is nicknamed after a tin of what?
    options: [Biscuits, Sprats, Marzipan, Tea]
  - ask: Who used the top floor of the Hotel Viru?
    options: [Weather forecasters, Finnish diplomats, The KGB, A jazz club]
  - ask: What does the old man of the lake ask each year?
    options: [Who is king, Where Linda has gone, Whether the city is finished, Whether the sea has frozen]
  - ask: Which tense does Estonian lack?
    options: [The future, The present, The past, The perfect]
say:
  jätku leiba: yet-koo lay-ba
  öö: urr
  töö: turr
