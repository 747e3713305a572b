name: San Francisco
tagline: Steep streets, soft fog and second chances
chapters:
  origins:
    title: The fleet beneath the offices
    body: |
      When builders dig downtown, they sometimes hit a ship. Dozens lie under the Financial District, several blocks from the water.

      This was Ohlone land, where Spain planted a fort and a mission in 1776. The village that followed, Yerba Buena, took the name San Francisco and had about a thousand people in 1848. Then came news of gold. By the end of the next year there were twenty-five thousand. Crews ran for the hills along with their passengers, leaving hundreds of vessels empty in the cove.

      A town short of timber found uses for them. One became a jail. The whaler Niantic served as a warehouse and hotel. Sand and rubbish were tipped in around the hulls until the cove was gone, and the city simply walked out over its own fleet.
  food:
    title: The mother in the bucket
    body: |
      One of San Francisco's oldest residents has to be fed every day. She is a lump of fermenting flour and water, the mother dough of the Boudin bakery, which traces her back to the Gold Rush. When the city burned after the earthquake of 1906, the story goes, Louise Boudin carried her to safety in a bucket.

      The local sourdough is so tangy that people long credited the fog. In the seventies, scientists tracked down the real cause, a bacterium, and named it after the city. It has since turned up in bakeries around the world, a fact seldom mentioned here.

      Save the crust for cioppino, the tomato and seafood stew of the Genoese fishermen of North Beach. In winter it comes with Dungeness crab, and often with a bib.
  hiddenGems:
    title: An organ played by the bay
    body: |
      Walk past the yacht clubs in the Marina and follow a thin jetty to its very end. You reach what looks like a small ruined temple, with pipes poking out of the stones. Sit down and put your ear to one.

      This is the Wave Organ, built in 1986 by the artist Peter Richards and the stonemason George Gonzalez for the Exploratorium science museum. Its twenty-five pipes run down into the water, and as the waves push in and out, they gurgle, sigh and thump. The carved granite around you came from a demolished cemetery.

      The music is faint, and best at high tide. You have to be patient and go quiet, with Alcatraz on one side and the Golden Gate on the other. That may be the real trick of the instrument.
  legends:
    title: By order of the Emperor
    body: |
      In 1859 a ruined businessman named Joshua Norton handed a newspaper a short announcement. He was now Emperor of the United States. San Francisco thought it over and decided to go along with it.

      For twenty years he inspected the streets in a plumed hat. He dissolved Congress, which took no notice, and issued his own banknotes, which some locals accepted. Around those facts the legends grew. It is said that he once stopped a mob from attacking Chinese residents by standing in its path and reciting the Lord's Prayer. No report from the time confirms it, but the city wants it to be true.

      One decree did come to pass. He ordered a bridge to Oakland, and in 1936, more than half a century after his death, it opened.
  language:
    title: The man with three dots
    body: |
      Locals call it the City, and wince at San Fran. For nearly sixty years, their guide in such matters was Herb Caen, a newspaper columnist who strung his gossip together with three dots. He even published a book called Don't Call It Frisco, though plenty of people born here proudly do.

      Caen collected his material in bars and nightclubs. In the fifties, North Beach was filling with the poets of the Beat Generation, who read to jazz in cellars and gathered at the City Lights bookshop. In April 1958, six months after the Soviets launched Sputnik, he borrowed the satellite's ending and called them beatniks.

      Jack Kerouac hated the word. It went around the world anyway, and has stayed in orbit far longer than Sputnik did.
landmarks:
  coit-tower:
    name: Coit Tower
    teaser: A gift from a woman who chased fire engines.
    story: |
      Lillie Hitchcock Coit smoked cigars, adored firefighters and left money to beautify her city. The result, in 1933, was this fluted concrete column on Telegraph Hill. Any likeness to a fire hose nozzle is a coincidence. Look inside for the murals of working life, painted during the Depression. In the library scene, a man reaches for a book by Karl Marx.
  lombard-street:
    name: Lombard Street
    teaser: Eight hairpin bends to get down a single block.
    story: |
      This block of Russian Hill was too steep for early cars, so in 1922 it was folded into eight tight bends and paved with red brick. Hydrangeas fill the corners. Take the steps at the side and watch the drivers creep down, one way only. From the top, where the cable car passes, you can look straight across to Coit Tower.
  alcatraz:
    name: Alcatraz
    teaser: The cruellest thing about the Rock was the view.
    story: |
      Turn and see how close the city looks. For the men held in this federal prison, from 1934 to 1963, cold currents put it out of reach. Three did leave on a raft of raincoats, with dummy heads in their beds, and were never found. Look for the red lettering on the water tower. It recalls the Native American activists who occupied the island in 1969.
quiz:
  - ask: What lies buried under the Financial District?
    options: [A gold mine, A Spanish fort, Abandoned ships, A railway station]
  - ask: How is the Boudin mother dough said to have escaped the fire?
    options: [In a hat, In a pram, In a bucket, In a suitcase]
  - ask: Where did the carved stone of the Wave Organ come from?
    options: [A prison, A cemetery, A bank, A mission]
  - ask: What did Emperor Norton order to be built?
    options: [A bridge to Oakland, A royal palace, An opera house, A tunnel to Alcatraz]
  - ask: Which word did Herb Caen coin?
    options: [Hipster, Yuppie, Hobo, Beatnik]
say:
  Caen: Cane
  cioppino: cho-pee-no
  Boudin: Boo-deen
