geonamesId: 3143244
country: NO
lat: 59.91273
lon: 10.74609
aliases: [Christiania, Kristiania]
scene: {terrain: hills, water: sea, skyline: gabled, flora: pine, light: day, motif: fort}
chapters:
  origins: {sources: [Wikipedia/Oslo, Wikivoyage/Oslo, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  city-hall: {lat: 59.91176, lon: 10.73358, externalId: "eswiki:Ayuntamiento_de_Oslo"}
  akershus: {lat: 59.90661, lon: 10.73625, externalId: "wikidata:Q644464"}
  fram: {lat: 59.90333, lon: 10.69944, externalId: "eswiki:Fram_(buque)"}
answers: [A, C, D, B, D]
