geonamesId: 3166548
country: IT
lat: 43.31822
lon: 11.33064
scene: {terrain: hills, water: none, skyline: tiled, flora: cypress, light: golden, motif: bell-tower}
chapters:
  origins: {topics: [architecture], sources: [Simple Wikipedia/Sienna, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Simple Wikipedia/Sienna, general]}
landmarks:
  cathedral: {lat: 43.31770, lon: 11.32900, externalId: "enwiki:Siena_Cathedral"}
  cappella-di-piazza: {lat: 43.31831, lon: 11.33214, externalId: "itwiki:Cappella_di_Piazza"}
answers: [D, A, B, A, C]
