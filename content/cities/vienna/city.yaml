geonamesId: 2761369
country: AT
lat: 48.20849
lon: 16.37208
aliases: [Wien, Vindobona]
scene: {terrain: hills, water: river, skyline: boulevard, flora: broadleaf, light: golden, motif: cathedral}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Vienna, Wikivoyage/Vienna, general]}
  food: {sources: [Wikipedia/Vienna, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nightlife], sources: [general]}
  language: {sources: [Wikipedia/Vienna, general]}
landmarks:
  st-stephens-cathedral: {lat: 48.20850, lon: 16.37300, externalId: "enwiki:St._Stephen's_Cathedral,_Vienna"}
  secession: {lat: 48.20036, lon: 16.36551, externalId: "itwiki:Palazzo_della_Secessione"}
  schonbrunn-palace: {lat: 48.18452, lon: 16.31187, externalId: "eswiki:Palacio_de_Schönbrunn"}
answers: [B, C, A, D, C]
