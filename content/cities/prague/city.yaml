geonamesId: 3067696
country: CZ
lat: 50.08804
lon: 14.42076
aliases: [Praha]
scene: {terrain: hills, water: river, skyline: gabled, flora: broadleaf, light: golden, motif: spires}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Prague, Wikivoyage/Prague, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  astronomical-clock: {lat: 50.08701, lon: 14.42092, externalId: "eswiki:Reloj_Astronómico_de_Praga"}
  st-vitus: {lat: 50.09080, lon: 14.40060, externalId: "enwiki:St._Vitus_Cathedral"}
  dancing-house: {lat: 50.07560, lon: 14.41420, externalId: "enwiki:Dancing_House"}
answers: [A, D, B, C, C]
