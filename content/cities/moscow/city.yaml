geonamesId: 524901
country: RU
lat: 55.75222
lon: 37.61556
aliases: [Moskva]
scene: {terrain: flat, water: river, skyline: domes, flora: pine, light: dusk, motif: onion-domes}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Moscow, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  ivan-the-great-bell-tower: {lat: 55.75080, lon: 37.61810, externalId: "enwiki:Ivan_the_Great_Bell_Tower"}
  bolshoi-theatre: {lat: 55.76028, lon: 37.61861, externalId: "eswiki:Teatro_Bolshói"}
answers: [A, B, C, D, C]
