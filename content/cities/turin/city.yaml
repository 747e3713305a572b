geonamesId: 3165524
country: IT
lat: 45.07049
lon: 7.68682
aliases: [Torino]
scene: {terrain: snowpeaks, water: river, skyline: tiled, flora: broadleaf, light: dawn, motif: dome}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Turin, Wikivoyage/Turin, general]}
  food: {sources: [Wikivoyage/Turin, general]}
  hiddenGems: {topics: [architecture], sources: [Wikivoyage/Turin, general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  mole-antonelliana: {lat: 45.06890, lon: 7.69306, externalId: "enwiki:Mole_Antonelliana"}
  palazzo-madama: {lat: 45.07094, lon: 7.68578, externalId: "wikidata:Q19826"}
answers: [B, D, C, A, C]
