geonamesId: 3109642
country: ES
lat: 42.88052
lon: -8.54569
aliases: [Compostela]
scene: {terrain: hills, water: none, skyline: tiled, flora: broadleaf, light: dawn, motif: cathedral}
chapters:
  origins: {sources: [Wikipedia/Santiago de Compostela, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nature], sources: [general]}
landmarks:
  cathedral: {lat: 42.88060, lon: -8.54460, externalId: "itwiki:Cattedrale_di_Santiago_di_Compostela"}
  hostal-dos-reis-catolicos: {lat: 42.88140, lon: -8.54580, externalId: "enwiki:Hostal_dos_Reis_Católicos"}
answers: [C, B, D, B, A]
