geonamesId: 3941584
country: PE
lat: -13.52264
lon: -71.96734
aliases: [Cuzco, Qosqo]
scene: {terrain: mountains, water: none, skyline: colonial, flora: cactus, light: dawn, motif: cathedral}
chapters:
  origins: {topics: [architecture], sources: [Simple Wikipedia/Cusco, general]}
  food: {sources: [Wikivoyage/Cuzco, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  sacsayhuaman: {lat: -13.50778, lon: -71.98222, externalId: "eswiki:Sacsayhuamán"}
  coricancha: {lat: -13.52013, lon: -71.97573, externalId: "eswiki:Coricancha"}
answers: [B, C, A, D, D]
