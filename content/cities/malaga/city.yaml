geonamesId: 2514256
country: ES
lat: 36.72016
lon: -4.42034
scene: {terrain: hills, water: sea, skyline: whitewashed, flora: palm, light: day, motif: fort}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Málaga, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  cathedral: {lat: 36.72000, lon: -4.42012, externalId: "enwiki:Málaga_Cathedral"}
  picasso-museum: {lat: 36.72111, lon: -4.41778, externalId: "eswiki:Museo_Picasso_Málaga"}
answers: [A, B, D, C, C]
