geonamesId: 4726206
country: US
lat: 29.42412
lon: -98.49363
aliases: [San Antonio de Béxar]
scene: {terrain: flat, water: river, skyline: colonial, flora: broadleaf, light: golden, motif: church}
chapters:
  origins: {sources: [Wikipedia/San Antonio, "Wikipedia/San Antonio, Texas", general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [nature, architecture], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [Wikipedia/San Antonio, general]}
landmarks:
  alamo: {lat: 29.42560, lon: -98.48625, externalId: "eswiki:Misión_de_Álamo_(Texas)"}
  mission-concepcion: {lat: 29.39032, lon: -98.49180, externalId: "frwiki:Mission_Concepcion"}
answers: [C, D, A, C, B]
