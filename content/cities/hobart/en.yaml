name: Hobart
tagline: The last harbour before the ice
chapters:
  origins:
    title: Before the French could get there
    body: |
      Hobart exists because the British were nervous. French explorers were charting Tasmania, so in 1803 a small party hurried south from Sydney and camped at Risdon Cove. The next year David Collins moved the settlement across the Derwent, to a stream running off the mountain.

      This was the country of the Muwinina people. Within a few decades, violence and disease had devastated the island's Aboriginal nations, though their descendants are still here. Convicts built the town, and whale oil made it rich. Settlers complained that the whales in the river kept them awake.

      Being at the end of the world has its uses. In 1912 Roald Amundsen came ashore to telegraph that he had reached the South Pole. Icebreakers still leave from these wharves.
  food:
    title: Count the scallops
    body: |
      Most Australians expect beef inside a pie. Bite into one in Hobart and you may meet a whole scallop, orange roe and all, in a bright yellow curry sauce.

      Scallops were once dredged in great numbers from the Derwent and the nearby D'Entrecasteaux Channel, until the beds were fished out. Today many come from Bass Strait. The curry has local roots too. In the 19th century Joseph Keen blended his powder at Kingston, just south of town. Later his son-in-law spelled out the brand in huge white stones on a hillside above South Hobart.

      Take your pie down to Constitution Dock, where the yachts from Sydney tie up after their great race. Then do as Tasmanians do, and count the scallops. A bakery's good name depends on it.
  hiddenGems:
    title: The greenhouse that keeps out the warmth
    body: |
      Most greenhouses make you take off your coat. In Hobart's botanical gardens there is a small one, shaped like a teardrop, where you will want to button it up. Fans blow a cold wind, and fog drifts over the path.

      This is the Subantarctic Plant House, a copy of Macquarie Island. The real island lies roughly halfway to Antarctica and belongs to Tasmania. Not a single tree grows on it. Scientists brought back its tussock grasses, its cushion plants and the Macquarie Island cabbage, which sealers ate against scurvy.

      Recordings of penguins and elephant seals complete the illusion. Very few people will ever make that rough voyage south. After five shivering minutes in here, you may feel that you are one of them.
  legends:
    title: Fred brings down the curtain
    body: |
      When the Theatre Royal opened in 1837, its neighbours were whalers and brothels, and there was a tavern underneath called the Shades. Australia's oldest working theatre has had plenty of time to acquire a ghost. His name is Fred.

      The story goes that he was an actor, killed in a fight below the stage, who never got around to leaving. Performers tell of footsteps and of a figure in the empty house.

      In 1984 a fire destroyed the stage. But the safety curtain came down, and the lovely old auditorium survived. Nobody, they say, had been there to lower it. Laurence Olivier once spoke up to save this theatre from demolition, but ask backstage who its greatest defender is, and they will tell you Fred.
  language:
    title: A voice on a wax cylinder
    body: |
      In 1899, in Hobart, a woman named Fanny Cochrane Smith leaned towards a brass horn and sang. Her wax cylinders preserve the only recorded songs and speech of someone who grew up with Tasmania's original languages.

      Colonisation silenced those languages. But since the nineties, Aboriginal Tasmanians have been piecing one together from old word lists and from what families remembered. It is called palawa kani, and it is usually written without capital letters. Children learn it today. To say hello, you say ya.

      In palawa kani the island is lutruwita, and Hobart is nipaluna. The peak above the city has officially been kunyanyi, as well as Mount Wellington, since 2013. Look up and say it. The word has been away, but the mountain has not moved.
landmarks:
  parliament-house:
    name: Parliament House
    teaser: Built to collect duties, and now home to Tasmania's laws.
    story: |
      If this looks modest for a parliament, that is because it was designed as a customs house. John Lee Archer drew the plans, and convicts cut and laid the honey-coloured sandstone in the 1830s. The lawmakers moved in soon afterwards, and for decades shared it with the customs officers. Stand under the trees on the lawn and notice how close the docks still are.
  shot-tower:
    name: Taroona Shot Tower
    teaser: A sandstone tower built to make lead fall like rain.
    story: |
      Look at how neatly each sandstone block is curved. Joseph Moir, a Scottish settler, built this tower in 1870 to make shot for guns. Molten lead was poured through a sieve at the top, formed tiny spheres as it fell, and landed in a tub of water. Climb the wooden stairs inside, and your reward is the whole wide mouth of the Derwent.
quiz:
  - ask: Who telegraphed news of the South Pole from Hobart?
    options: [Robert Scott, Ernest Shackleton, Roald Amundsen, Douglas Mawson]
  - ask: What flavours the sauce in a scallop pie?
    options: [Mint, Curry, Tomato, Beer]
  - ask: Which island does the cold greenhouse copy?
    options: [Bruny, Flinders, Macquarie, Norfolk]
  - ask: What is the Theatre Royal's ghost called?
    options: [Fred, Jack, Albert, Ned]
  - ask: What is Hobart's name in palawa kani?
    options: [kunyanyi, lutruwita, ya, nipaluna]
