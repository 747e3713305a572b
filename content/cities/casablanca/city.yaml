geonamesId: 2553604
country: MA
lat: 33.58831
lon: -7.61138
aliases: [Dar el Beida, Casa, Anfa]
scene: {terrain: flat, water: sea, skyline: whitewashed, flora: palm, light: day, motif: minaret}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Casablanca, Wikivoyage/Casablanca, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [art], sources: [Wikipedia/Casablanca, general]}
landmarks:
  hassan-ii-mosque: {lat: 33.60733, lon: -7.63256, externalId: "itwiki:Moschea_di_Hassan_II"}
  sacre-coeur: {lat: 33.59111, lon: -7.62444, externalId: "eswiki:Antigua_Catedral_del_Sagrado_Corazón_de_Casablanca"}
  united-nations-square: {lat: 33.59632, lon: -7.61769, externalId: "wikivoyage-ru:Площадь Объединенных Наций"}
answers: [A, D, A, B, C]
