geonamesId: 1253405
country: IN
lat: 25.31668
lon: 83.01041
aliases: [Benares, Banaras, Kashi]
scene: {terrain: flat, water: river, skyline: spires, flora: broadleaf, light: dawn, motif: spires}
chapters:
  origins: {topics: [architecture, nature], sources: [Wikivoyage/Varanasi, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [art], sources: [general]}
landmarks:
  kashi-vishwanath: {lat: 25.31078, lon: 83.01061, externalId: "eswiki:Kashi_Vishwanath"}
  ramnagar-fort: {lat: 25.26972, lon: 83.02472, externalId: "wikidata:Q4492020"}
answers: [B, A, C, D, B]
