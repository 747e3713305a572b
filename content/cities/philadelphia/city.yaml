geonamesId: 4560349
country: US
lat: 39.95238
lon: -75.16362
aliases: [Philly]
scene: {terrain: flat, water: river, skyline: towers, flora: broadleaf, light: dawn, motif: bell-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Philadelphia, "Wikipedia/Philadelphia, Pennsylvania", general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Philadelphia, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikipedia/Philadelphia, general]}
landmarks:
  independence-hall: {lat: 39.94889, lon: -75.15000, externalId: "itwiki:Independence_Hall"}
  rocky-steps: {lat: 39.96490, lon: -75.18020, externalId: "eswiki:Rocky_Steps"}
  rodin-museum: {lat: 39.96194, lon: -75.17393, externalId: "eswiki:Museo_Rodin_(Filadelfia)"}
answers: [A, D, B, C, B]
