geonamesId: 1841603
country: KR
lat: 35.84278
lon: 129.21167
aliases: [Kyongju, Seorabeol]
scene: {terrain: hills, water: lake, skyline: eaves, flora: blossom, light: dawn, motif: pagoda}
chapters:
  origins: {topics: [art], sources: [Simple Wikipedia/Gyeongju, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature, art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  wolji-pond: {lat: 35.83460, lon: 129.22700, externalId: "enwiki:Donggung_Palace_and_Wolji_Pond"}
  bulguksa: {lat: 35.79000, lon: 129.33222, externalId: "wikivoyage-fr:Temple Bulguksa"}
answers: [D, B, C, A, D]
