geonamesId: 2519240
country: ES
lat: 37.89155
lon: -4.77275
aliases: [Cordova, Corduba, Qurtuba]
scene: {terrain: hills, water: river, skyline: whitewashed, flora: palm, light: golden, motif: bell-tower}
chapters:
  origins: {sources: ["Wikipedia/Córdoba, Andalusia", general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, nature], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [general]}
landmarks:
  mosque-cathedral: {lat: 37.87919, lon: -4.77972, externalId: "eswiki:Mezquita-catedral_de_Córdoba"}
  roman-bridge: {lat: 37.87667, lon: -4.77806, externalId: "eswiki:Puente_romano_de_Córdoba"}
answers: [A, D, B, D, C]
