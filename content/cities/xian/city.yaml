geonamesId: 1790630
country: CN
lat: 34.25833
lon: 108.92861
aliases: [Xian, "Chang'an"]
scene: {terrain: flat, water: none, skyline: eaves, flora: broadleaf, light: dusk, motif: pagoda}
chapters:
  origins: {topics: [art], sources: [Wikivoyage/Xi_an, general]}
  food: {sources: [Wikivoyage/Xi_an, general]}
  hiddenGems: {topics: [art], sources: [Wikivoyage/Xi_an, general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [Wikivoyage/Xi_an, general]}
landmarks:
  giant-wild-goose-pagoda: {lat: 34.22013, lon: 108.95933, externalId: "eswiki:Gran_pagoda_del_ganso_salvaje"}
  great-mosque: {lat: 34.26333, lon: 108.93639, externalId: "eswiki:Gran_mezquita_de_Xi'an"}
  bell-tower: {lat: 34.26100, lon: 108.94200, externalId: "eswiki:Campanario_de_Xi'an"}
answers: [D, A, C, B, D]
