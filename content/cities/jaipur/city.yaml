geonamesId: 1269515
country: IN
lat: 26.91962
lon: 75.78781
aliases: [Pink City]
scene: {terrain: hills, water: lake, skyline: domes, flora: broadleaf, light: dawn, motif: palace}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Jaipur, general]}
  food: {sources: [Wikivoyage/Jaipur, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  hawa-mahal: {lat: 26.92390, lon: 75.82670, externalId: "enwiki:Hawa_Mahal"}
  jantar-mantar: {lat: 26.92472, lon: 75.82444, externalId: "itwiki:Jantar_Mantar"}
answers: [D, A, B, C, A]
