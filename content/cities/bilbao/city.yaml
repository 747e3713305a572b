geonamesId: 3128026
country: ES
lat: 43.26271
lon: -2.92528
aliases: [Bilbo]
scene: {terrain: hills, water: river, skyline: boulevard, flora: broadleaf, light: day, motif: bridge}
chapters:
  origins: {topics: [architecture], sources: [general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  guggenheim: {lat: 43.26861, lon: -2.93429, externalId: "eswiki:Museo_Guggenheim_Bilbao"}
  azkuna-zentroa: {lat: 43.25970, lon: -2.93694, externalId: "enwiki:Azkuna_Zentroa"}
answers: [D, C, B, A, B]
