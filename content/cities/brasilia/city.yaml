geonamesId: 3469058
country: BR
lat: -15.77972
lon: -47.92972
scene: {terrain: flat, water: lake, skyline: towers, flora: blossom, light: dusk, motif: dome}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Brasília, Wikivoyage/Brasilia, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, nature], sources: [general]}
  legends: {topics: [art], sources: [Wikipedia/Brasília, general]}
  language: {sources: [general]}
landmarks:
  cathedral: {lat: -15.79833, lon: -47.87556, externalId: "eswiki:Catedral_de_Brasilia"}
  three-powers-square: {lat: -15.80083, lon: -47.86139, externalId: "eswiki:Plaza_de_los_Tres_Poderes"}
answers: [C, D, B, C, A]
