geonamesId: 2886242
country: DE
lat: 50.93333
lon: 6.95
aliases: [Köln, Koeln, Kölle]
scene: {terrain: flat, water: river, skyline: gabled, flora: broadleaf, light: dusk, motif: cathedral}
chapters:
  origins: {sources: [Wikipedia/Cologne, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Cologne, general]}
landmarks:
  cathedral: {lat: 50.94130, lon: 6.95817, externalId: "enwiki:Cologne_Cathedral"}
  hohenzollern-bridge: {lat: 50.94139, lon: 6.96556, externalId: "eswiki:Puente_Hohenzollern"}
  farina-house: {lat: 50.93750, lon: 6.95806, externalId: "frwiki:Farina_gegenüber"}
answers: [C, A, D, B, A]
