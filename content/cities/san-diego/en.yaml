name: San Diego
tagline: Where California began, and then relaxed
chapters:
  origins:
    title: Right bay, wrong place
    body: |
      Spanish California started here, in 1769, with a fort and a mission on the land of the Kumeyaay people. A village gathered under the fort, and stayed a village. At one point it was down to about a hundred and fifty inhabitants. It had one of the finest harbours on the Pacific, and had been built several kilometres away from it.

      In 1867 a furniture dealer from San Francisco, Alonzo Horton, stepped off the steamer and noticed this. He bought the scrub by the waterfront for less than thirty cents an acre. Then he laid out very short blocks, because corner lots sold for more.

      Old Town refused to give up the county records, so one night they were carted away. Downtown is still Horton's grid. That is why you are forever waiting at a crossing.
  food:
    title: What the surfers brought back
    body: |
      In 1974 a student named Ralph Rubio drove down to San Felipe, in Baja California, for spring break. At a stand near the beach he ate something that he couldn't forget. It was battered fish in a corn tortilla, with shredded cabbage, white sauce and lime.

      He asked for the recipe, and carried it in his wallet for years. In 1983 he opened a hut in Pacific Beach, where at first people thought that a fish taco sounded disgusting. It is now practically the city's coat of arms.

      That is lunch. At two in the morning, the answer is a drive-through taco shop with a name ending in berto's, after the original Roberto's. Order the California burrito, which has grilled steak and, inside it, the chips. It is the border, wrapped in foil.
  hiddenGems:
    title: The park under the bridge
    body: |
      Barrio Logan had already lost its beach to the navy and been cut in two by a freeway. Then the ramps of the Coronado Bridge were planted on top of it. The Mexican American residents had been promised at least a park underneath. On the twenty-second of April 1970, a student asked the bulldozer drivers what they were building. It was a station for the highway patrol.

      People poured out of their houses and schools and formed a chain round the machines. They stayed twelve days, planting cactus, until the city gave in.

      Then they looked up at all that grey concrete. Today the pillars of Chicano Park carry dozens of towering murals, of Aztec gods, farm workers and Frida Kahlo. It is a National Historic Landmark, with traffic for a ceiling.
  legends:
    title: The man who overdid it
    body: |
      In December 1915, with the reservoirs low, the city council accepted an offer from a sewing machine salesman. Charles Hatfield would fill Lake Morena for ten thousand dollars. No rain, no pay. He built a wooden tower in the hills and began evaporating a secret mixture of chemicals, which reportedly smelled like old cheese.

      In January it started to rain. It rained until the bridges went, and the railway, and the Lower Otay Dam. About twenty people died. Hatfield walked into town and presented his bill.

      The council said that he could have his money if he accepted responsibility for the damage. Otherwise it was an act of God. Meteorologists agree with the second view, but the legend of the rainmaker has never dried out. He took the formula to his grave.
  language:
    title: How to spot a newcomer
    body: |
      San Diego has a simple test for strangers. It hands them a map and lets them read aloud. La Jolla is written with a J and two Ls, and you hear none of them. El Cajon hides another J. Anyone who can manage Jamacha at first sight was probably born here.

      Estate agents will tell you that La Jolla is Spanish for the jewel, although that is spelled differently. It may well come from a Kumeyaay word for a place of holes, after the sea caves. Many names that look Spanish are older. Otay, Jamul and Poway all come from that language, which is still spoken on both sides of the border.

      The border has a speech of its own, as tens of thousands cross it daily. Tijuana is just TJ, the crossing is la línea, and a truck is a troca.
landmarks:
  uss-midway:
    name: USS Midway
    teaser: A small town with an airport on its roof.
    story: |
      This carrier just missed the Second World War and served until 1992, with some four and a half thousand people aboard. Walk the flight deck and think of 1975. A Vietnamese pilot circled overhead in a tiny plane, with his wife and five children, and dropped a note begging to land. The captain had helicopters pushed into the sea to make room. They all got down safely.
  cabrillo-monument:
    name: Cabrillo National Monument
    teaser: An explorer, a view of two countries, and a lighthouse built too high.
    story: |
      The statue is Juan Rodríguez Cabrillo, who sailed into the bay below in 1542, though nobody knows what he looked like. From here you can see Mexico and, in winter, the spouts of grey whales. Walk up to the little lighthouse. The summit seemed the obvious place for it, but the lamp was so often lost in fog that it was replaced by one at the bottom.
quiz:
  - ask: Why did Alonzo Horton make the blocks so short?
    options: [Corner lots sold for more, To slow down horses, To stop fires, To let in the breeze]
  - ask: What goes inside a California burrito?
    options: [Battered fish, Pineapple, Noodles, Chips]
  - ask: What was going to be built where Chicano Park is now?
    options: [A shipyard, A stadium, A highway patrol station, A shopping centre]
  - ask: What did Charles Hatfield promise to do?
    options: [Find gold, Fill a reservoir with rain, Clear the fog, Predict earthquakes]
  - ask: Which language gave the names Otay, Jamul and Poway?
    options: [Kumeyaay, Basque, Navajo, Portuguese]
say:
  Jolla: Hoya
  Jamacha: Hammashaw
  Jamul: Hamool
