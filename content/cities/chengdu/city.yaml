geonamesId: 1815286
country: CN
lat: 30.66667
lon: 104.06667
aliases: [Chengtu]
scene: {terrain: snowpeaks, water: river, skyline: eaves, flora: blossom, light: dawn, motif: pavilion}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Chengdu, general]}
  food: {sources: [Wikipedia/Chengdu, general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Chengdu, general]}
landmarks:
  wuhou-shrine: {lat: 30.64459, lon: 104.04937, externalId: "jawiki:成都武侯祠"}
  jinsha: {lat: 30.68344, lon: 104.01091, externalId: "eswiki:Jinsha_(yacimiento_arqueológico)"}
answers: [D, A, B, C, C]
