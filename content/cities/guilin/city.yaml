geonamesId: 1809498
country: CN
lat: 25.28022
lon: 110.29639
aliases: [Kweilin]
scene: {terrain: karst, water: river, skyline: eaves, flora: broadleaf, light: dawn, motif: pagoda}
chapters:
  origins: {topics: [nature], sources: [Simple Wikipedia/Guilin, general]}
  food: {sources: [Wikivoyage/Guilin, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [art], sources: [general]}
answers: [B, D, A, C, B]
