geonamesId: 3173435
country: IT
lat: 45.46427
lon: 9.18951
aliases: [Milano, Mediolanum]
scene: {terrain: flat, water: none, skyline: boulevard, flora: broadleaf, light: dusk, motif: spires}
chapters:
  origins: {topics: [architecture, nightlife], sources: [Wikipedia/Milan, general]}
  food: {sources: [Wikipedia/Milan, general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikivoyage/Milan, general]}
landmarks:
  duomo: {lat: 45.46420, lon: 9.19139, externalId: "enwiki:Milan_Cathedral"}
  sforza-castle: {lat: 45.47000, lon: 9.17861, externalId: "eswiki:Castillo_Sforzesco"}
  last-supper: {lat: 45.46589, lon: 9.17050, externalId: "eswiki:La_última_cena_(Leonardo_da_Vinci)"}
answers: [A, C, B, B, D]
