name: Casablanca
tagline: The white city that is too busy for the film
chapters:
  origins:
    title: One house, three languages
    body: |
      The first town here was called Anfa. It was an Amazigh port that sold grain and sheltered pirates, until the Portuguese lost patience and destroyed it in 1468. Sailors came to know the spot by a white building on the shore, Casa Branca.

      After the earthquake of 1755, Sultan Mohammed ben Abdallah rebuilt it and put the name into Arabic, Dar el Beida. Spanish grain merchants translated it once more. It was still a small walled town when French warships bombarded it in 1907. The protectorate that followed dug a huge harbour, and let young architects try anything in white concrete, so long as it looked modern.

      Millions live here now, among some of the world's finest Art Deco streets. As for the famous film, it was shot in California.
  food:
    title: A wedding for sardines
    body: |
      In Casablanca you can do the shopping and let someone else do the cooking. Go through the tiled gateway of the Central Market, built in the first years of French rule, and head for the round hall in the middle. There are spider crabs, swordfish, and oysters from the lagoon at Oualidia. Choose something, carry it to one of the little grills outside, and sit down.

      The thing to try is the humblest. Morocco is the world's great exporter of sardines, and here they get married. Two are opened flat and pressed together around chermoula, a paste of coriander, garlic, cumin, paprika and lemon. Then the couple is floured and fried.

      You eat them with bread and your fingers. Few marriages are so happy, or over so quickly.
  hiddenGems:
    title: A villa full of neighbours
    body: |
      On a quiet street in the Oasis district stands a white villa that used to be a Jewish orphanage. Since 1997 it has been the Museum of Moroccan Judaism, for many years the only Jewish museum in the Arab world.

      Jews have lived in Morocco for some two thousand years. In the middle of the last century there were about a quarter of a million, and then most left, for Israel, France and Canada. The scholar Simon Lévy travelled the country gathering what remained. Here are carved pulpits from village synagogues, velvet wedding dresses heavy with gold thread, and a jeweller's whole workshop.

      The curator who carried on his work, Zhor Rehihil, is a Muslim. School parties come, and children are often surprised to find that everything looks just like their grandmother's.
  legends:
    title: The father of lions
    body: |
      Between the port and the big hotels, a small white dome sits among the traffic. It covers the tomb of Sidi Belyout, the patron saint of Casablanca. His name is a worn-down form of Abou al Louyouth, the father of lions.

      The legend says that he was so disappointed by people that he put out his own eyes and went to live in the forest with the animals. A lion became his guide and led him about. When he died, it stood guard over his body until he was buried.

      It is odd that a man who fled from crowds should be given Morocco's biggest city to look after. But he seems to have softened. Whoever drinks the water of his shrine, they say, is bound to come back to Casablanca.
  language:
    title: The band that sang like the street
    body: |
      Nobody here has time for four syllables. The city is Casa, its people are Bidaoua, and they speak Darija, a Moroccan Arabic that pockets whatever it finds. A car is a tomobil, from French. A week is a simana and a kitchen a kouzina, from Spanish. Underneath runs the rhythm of Amazigh, which squeezes the vowels out.

      For a long time, serious songs were expected to sound like Cairo. Then, around 1970, some young men from the factory district of Hay Mohammadi picked up a banjo and drums, and sang in the proverbs of their mothers. They were Nass El Ghiwane, and in years of repression everybody understood what the proverbs meant.

      Martin Scorsese called them the Rolling Stones of Africa. Casablanca has a shorter word of approval, mezyan.
landmarks:
  hassan-ii-mosque:
    name: Hassan II Mosque
    teaser: A king wanted people to pray above the ocean.
    story: |
      King Hassan II took his idea from a verse of the Quran, which says that God's throne was upon the water. So part of this mosque, finished in 1993, stands out over the Atlantic. The minaret is about two hundred metres tall, and the roof of the prayer hall slides open. Go close to one of the fountains. Every tiny piece of its mosaic was chipped to shape by hand.
  sacre-coeur:
    name: Church of the Sacred Heart
    teaser: Gothic bones, Art Deco clothes and a Moroccan accent.
    story: |
      Everyone calls it the cathedral, though it never had a bishop. Paul Tournon began it in 1930, in concrete, and it grew bay by bay as money allowed. Look at the two square towers, which could almost be minarets. Morocco became independent soon after it was finished, and the congregation drifted away. The tall white nave, speckled with coloured light, has since housed exhibitions and concerts.
  united-nations-square:
    name: United Nations Square
    teaser: The seam where the old town was stitched to the new.
    story: |
      This was once open market ground outside the walls. Turn slowly, and you have the medina on one side and the white boulevards of the French period on the other. Find the clock tower by the old town. The French put up the first one to announce a new kind of punctuality. It was pulled down and later rebuilt. The openwork dome nearby is by the architect Jean-François Zevaco.
quiz:
  - ask: What was the first town on this site called?
    options: [Anfa, Mogador, Volubilis, Mazagan]
  - ask: What goes between two married sardines?
    options: [Honey, Goat's cheese, Couscous, Chermoula]
  - ask: What was the Museum of Moroccan Judaism before?
    options: [An orphanage, A bank, A cinema, A consulate]
  - ask: Which animal guided Sidi Belyout?
    options: [A stork, A lion, A camel, A gazelle]
  - ask: What is a simana in Darija?
    options: [A car, A kitchen, A week, A song]
say:
  Bidaoua: Bee-dah-wa
  Ghiwane: Ghee-wahn
