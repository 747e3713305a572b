geonamesId: 2562305
country: MT
lat: 35.89968
lon: 14.5148
aliases: [Il-Belt]
scene: {terrain: hills, water: sea, skyline: domes, flora: none, light: golden, motif: fort}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Valletta, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nightlife], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  st-johns: {lat: 35.89780, lon: 14.51280, externalId: "enwiki:Saint_John's_Co-Cathedral"}
  fort-st-elmo: {lat: 35.90194, lon: 14.51861, externalId: "wikidata:Q1438745"}
answers: [A, D, C, D, B]
