geonamesId: 186301
country: KE
lat: -4.05466
lon: 39.66359
aliases: [Mvita]
scene: {terrain: flat, water: sea, skyline: whitewashed, flora: palm, light: dawn, motif: fort}
chapters:
  origins: {sources: [Wikivoyage/Mombasa, general]}
  food: {sources: [Wikivoyage/Mombasa, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {topics: [art], sources: [general]}
landmarks:
  fort-jesus: {lat: -4.06278, lon: 39.67972, externalId: "eswiki:Fuerte_Jesús"}
  tusks: {lat: -4.06158, lon: 39.66609, externalId: "wikivoyage-fr:Les ''tusks'' de l'avenue Moi"}
answers: [A, C, B, D, C]
