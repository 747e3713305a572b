geonamesId: 4140963
country: US
lat: 38.89511
lon: -77.03637
aliases: [Washington DC, District of Columbia]
scene: {terrain: flat, water: river, skyline: boulevard, flora: blossom, light: dawn, motif: dome}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/District of Columbia, Wikipedia/Washington D.C., general]}
  food: {topics: [nightlife], sources: [Wikipedia/District of Columbia, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  capitol: {lat: 38.88970, lon: -77.00890, externalId: "enwiki:United_States_Capitol"}
  fords-theatre: {lat: 38.89670, lon: -77.02570, externalId: "enwiki:Ford's_Theatre"}
  library-of-congress: {lat: 38.88870, lon: -77.00460, externalId: "enwiki:Thomas_Jefferson_Building"}
answers: [B, A, D, C, B]
