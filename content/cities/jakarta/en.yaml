name: Jakarta
tagline: The Big Durian, prickly outside and sweet within
chapters:
  origins:
    title: Four names for one harbour
    body: |
      Jakarta counts its birthdays from a change of name. It began as Sunda Kelapa, the pepper port of a Hindu kingdom, named for its coconuts. In 1522 its rulers made a treaty with the Portuguese. Five years later the Muslim commander Fatahillah seized the harbour and called it Jayakarta, complete victory.

      The victory lasted until 1619, when the Dutch East India Company burned the town and built Batavia. Enslaved people and migrants from across Asia filled its streets. Their descendants, the Betawi, still carry that name. Under Japanese occupation the older one returned, shortened, and in 1945 Sukarno proclaimed independence here.

      Go down to the old harbour, where porters walk narrow planks onto tall wooden ships. The sign at the gate says Sunda Kelapa.
  food:
    title: The omelette cooked upside down
    body: |
      Halfway through making your supper, the cook turns the pan upside down. Nothing falls out. This is kerak telor, or egg crust, the pride of Jakarta's Betawi people.

      He starts with soaked sticky rice in a small wok, with no oil at all. In goes an egg, preferably a duck's, with spices and dried shrimp. Once the mixture has stuck fast, he flips the wok so that the top toasts directly over the charcoal, fanning all the while. Then he scrapes it free and showers it with fried shallots and serundeng, sweet toasted coconut.

      His whole kitchen hangs from a shoulder pole. Sellers can be scarce for much of the year, but around the city's birthday in June they line up at the Jakarta Fair, all defying gravity together.
  hiddenGems:
    title: A little Portugal behind the docks
    body: |
      Among the container trucks of North Jakarta stands a small church with a red tiled roof. The graves beside it bear surnames like Quiko and Michiels. This is Kampung Tugu, settled in the seventeenth century by freed captives and slaves whom the Dutch had brought from Portuguese Asia.

      They were called Mardijkers, from the same root as merdeka, the Indonesian word for freedom. They spoke a Portuguese creole, and in the evenings they played little homemade guitars. The strumming went crong, crong, which is said to be how their music got its name, keroncong.

      Its gentle, swaying sound spread across Indonesia. The creole has died out as a spoken language. But Tugu's musicians still go from house to house at New Year, and the old words survive in their songs.
  legends:
    title: The bandit that bullets could not touch
    body: |
      Every Jakarta child knows Si Pitung. He came from Rawa Belong, the story goes, studied the Quran and mastered silat, the local martial art. When thieves took the money from his father's goats, he turned against the powerful, robbing landlords and feeding the poor.

      They say he could vanish from a locked cell, and that ordinary bullets bounced off him. The colonial police officer Hinne brought him down only by loading his gun with a bullet of gold.

      There was a real Pitung. Newspapers reported his robberies, his escape from prison and his death in 1893. At Marunda, by the sea, a wooden house on stilts is preserved as the House of Si Pitung. He probably never lived there. By most accounts, he robbed it.
  language:
    title: You and me, in Hokkien
    body: |
      You can study Indonesian for a year and still miss the word for I in Jakarta. The textbook says saya. Friends here say gue, and for you they say lu. Both come from Hokkien, brought by Chinese traders. So does the small change, since gocap is fifty and cepek is a hundred.

      All this passed through Betawi, the city's own Malay, which also borrowed from Arabic, Portuguese and Dutch. Then came prokem, a secret street slang that cut words short and slipped in an extra syllable. Bapak, father, became bokap. Teenagers adopted it, and television took it across the islands.

      One word you will need is macet, meaning stuck in traffic. It serves as a complaint, an apology and a complete explanation of your day.
landmarks:
  national-monument:
    name: National Monument
    teaser: A golden flame, with a date hidden in the measurements.
    story: |
      Everyone calls it Monas. Sukarno began it in 1961, and it rises a hundred and thirty-two metres to a bronze flame covered in gold. The shaft and its cup suggest a pestle and mortar for pounding rice. Look at that broad platform. It stands seventeen metres high and measures forty-five metres a side, recalling the day and year of independence, August 17, 1945.
  istiqlal-mosque:
    name: Istiqlal Mosque
    teaser: A vast national mosque, designed by a Christian.
    story: |
      Istiqlal means independence. The mosque opened in 1978 on the site of a Dutch fort, and its architect, Friedrich Silaban, was a Protestant. Inside, count the twelve steel-clad columns under the dome, and feel the breeze through the open screens. Then look across the road at the cathedral spires. The two neighbours share their parking on feast days, and a Tunnel of Friendship joins them.
quiz:
  - ask: What did the Dutch call the city?
    options: [Jayakarta, Sunda Kelapa, New Holland, Batavia]
  - ask: Which egg is preferred for kerak telor?
    options: [Quail, Goose, Duck, Pigeon]
  - ask: Which music is associated with Kampung Tugu?
    options: [Gamelan, Keroncong, Dangdut, Angklung]
  - ask: In the legend, what was the bullet that killed Si Pitung made of?
    options: [Gold, Silver, Jade, Glass]
  - ask: What does macet mean?
    options: [Very hungry, Out of money, Soaked with rain, Stuck in traffic]
say:
  macet: mah-chet
  keroncong: keron-chong
  gue: goo-eh
