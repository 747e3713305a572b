geonamesId: 2911298
country: DE
lat: 53.55073
lon: 9.99302
aliases: [Hamborg]
scene: {terrain: flat, water: river, skyline: gabled, flora: broadleaf, light: dawn, motif: spires}
chapters:
  origins: {sources: [Wikipedia/Hamburg, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Hamburg, general]}
landmarks:
  elbphilharmonie: {lat: 53.54140, lon: 9.98419, externalId: "frwiki:Philharmonie_de_l'Elbe"}
  st-nikolai: {lat: 53.54750, lon: 9.99056, externalId: "eswiki:Iglesia_de_San_Nicolás_(Hamburgo)"}
  chilehaus: {lat: 53.54806, lon: 10.00167, externalId: "eswiki:Chilehaus"}
answers: [B, A, B, D, C]
