name: Palermo
tagline: Golden mosaics and frying pans between hills and sea
chapters:
  origins:
    title: A king who hired everyone
    body: |
      One small room in Palermo explains the whole city. Getting to it took nearly two thousand years. Phoenician traders settled the bay, and the Greeks called it Panormos, all harbour. Arab rulers arrived in 831 and made it a capital of mosques and watered gardens. In 1072, it fell to knights from Normandy.

      The newcomers were few, and needed the people they had conquered. Roger the Second, crowned in 1130, issued documents in Greek, Arabic and Latin. His geographer, al-Idrisi, was a Muslim.

      For his palace chapel, Roger had Byzantine craftsmen cover the walls with golden saints. Above them, Muslim artists painted a honeycomb ceiling with musicians, drinkers and chess players. That coexistence was unequal, and it did not last. In the Palatine Chapel, it still shines.
  food:
    title: The day without bread
    body: |
      On the thirteenth of December, Palermo gives up bread and pasta. The story goes that during a famine in 1646, Saint Lucy answered the city's prayers with a ship full of wheat. People were too hungry to mill it, so they boiled the grains whole.

      In her honour they still make cuccìa, boiled wheat, now generously improved with sweet ricotta. And since nobody said anything against rice, they spend the rest of the day eating arancine. These fried balls, round and golden as little oranges, hide either meat sauce or ham, cheese and butter.

      Mind the last letter. In Palermo it is an arancina, feminine, while rival Catania says arancino. On one point the island agrees. As days of self-denial go, this one is remarkably filling.
  hiddenGems:
    title: The church with a sky for a roof
    body: |
      In the Kalsa quarter, a modest entrance opens on a Gothic nave with nothing overhead but clouds. Santa Maria dello Spasimo was begun in the early sixteenth century and never finished. The city needed stronger walls against Ottoman fleets, and a new bastion pushed the monks out.

      They had owned a Raphael. Vasari says the painting survived a shipwreck on its way here, floating to Genoa in its crate. It now hangs in Madrid. The building went on to be a theatre, a plague hospital, a grain store and a poorhouse.

      Cleared of rubble, it reopened in 1995, as Palermo was reclaiming its old centre after years of Mafia violence. Jazz musicians moved in. At their summer concerts, the missing roof became the best thing about it.
  legends:
    title: The little saint and the soap maker
    body: |
      Palermo already had four patron saints when the plague arrived in 1624, and none of them seemed to be helping. That summer, bones were found in a cave on Monte Pellegrino. People said they belonged to Rosalia, a noblewoman of Norman times who had left the court to live as a hermit.

      According to tradition, a soap maker named Vincenzo Bonelli later climbed the mountain in despair, having lost his wife. Rosalia appeared and told him that her remains must be carried through the streets. They were, and the plague retreated.

      Palermo calls her the Santuzza, the little saint. Every July she rides towards the sea on a towering float, while the crowd eats snails with garlic and shouts long life to Palermo and Saint Rosalia.
  language:
    title: Shopping in Arabic
    body: |
      You can cross Palermo on Arabic words without knowing it. Start on the main street, which locals call the Cassaro, from al-qasr, the castle. Walk down to the Kalsa, once al-Khalisa, the chosen one, where the emir lived. The smooth paving slabs under your feet are balate, from the Arabic for flagstone.

      If it is spring, you may smell zagara, orange blossom, another word the Arabs left behind. Sicilian has kept hundreds, along with borrowings from Greek, French and Spanish.

      To hear it at full volume, go to the Ballarò market. The sellers sing their wares in long, wavering cries, an art called the abbanniata. You may not catch a single word. You will probably go home with a slice of swordfish all the same.
landmarks:
  teatro-massimo:
    name: Teatro Massimo
    teaser: Italy's largest opera house, with steps you may have seen on film.
    story: |
      Two bronze lions guard the staircase, one ridden by Tragedy and the other by Opera. The theatre opened in 1897 with Verdi's Falstaff. In 1974 it shut for repairs, and stayed shut for twenty-three years, so its reopening felt like the city's own. If these steps look familiar, the final tragedy of the Godfather films was shot right here.
  quattro-canti:
    name: Quattro Canti
    teaser: A crossroads dressed up as a theatre.
    story: |
      Turn slowly on the spot. Four curved Baroque fronts mark the meeting of the city's four old quarters, and each reads from bottom to top. First comes a fountain with one of the seasons, then a Spanish king, then a female patron saint. People call this the Theatre of the Sun, because through the day the light moves from one corner to another.
quiz:
  - ask: What does the Greek name Panormos mean?
    options: [Golden shell, All harbour, High rock, New city]
  - ask: What is cuccìa made from?
    options: [Rice, Wheat, Chickpeas, Chestnuts]
  - ask: Whose painting once belonged to the Spasimo?
    options: [Caravaggio, Titian, Raphael, Giotto]
  - ask: What was the trade of the man who saw Rosalia?
    options: [Baker, Fisherman, Tailor, Soap maker]
  - ask: What is zagara?
    options: [Orange blossom, A paving slab, A market cry, A sea breeze]
say:
  cuccìa: koo-chee-ah
  arancine: aran-chee-neh
  balate: ba-lah-teh
