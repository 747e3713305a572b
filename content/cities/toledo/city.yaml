geonamesId: 2510409
country: ES
lat: 39.8581
lon: -4.02263
aliases: [Toletum, Tulaytula]
scene: {terrain: hills, water: river, skyline: tiled, flora: cypress, light: golden, motif: castle}
chapters:
  origins: {topics: [art], sources: ["Wikipedia/Toledo, Spain", general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [general]}
landmarks:
  cathedral: {lat: 39.85710, lon: -4.02389, externalId: "enwiki:Toledo_Cathedral"}
  santa-maria-la-blanca: {lat: 39.85698, lon: -4.03038, externalId: "zhwiki:白色圣玛利亚教堂"}
answers: [A, B, D, D, C]
