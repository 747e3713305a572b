geonamesId: 2163355
country: AU
lat: -42.87936
lon: 147.32941
aliases: [nipaluna, Hobart Town]
scene: {terrain: mountains, water: sea, skyline: lowrise, flora: broadleaf, light: dawn, motif: sailboat}
chapters:
  origins: {sources: [Wikipedia/Hobart, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [art, nightlife], sources: [Wikipedia/Hobart, general]}
  language: {sources: [general]}
landmarks:
  parliament-house: {lat: -42.88540, lon: 147.33000, externalId: "enwiki:Parliament_House,_Hobart"}
  shot-tower: {lat: -42.95800, lon: 147.33700, externalId: "enwiki:Shot_Tower,_Taroona"}
answers: [C, B, C, A, D]
