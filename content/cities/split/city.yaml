geonamesId: 3190261
country: HR
lat: 43.50891
lon: 16.43915
aliases: [Spalato]
scene: {terrain: mountains, water: sea, skyline: tiled, flora: palm, light: golden, motif: bell-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Split, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  st-domnius: {lat: 43.50810, lon: 16.44030, externalId: "enwiki:Cathedral_of_Saint_Domnius"}
  golden-gate: {lat: 43.50914, lon: 16.44039, externalId: "itwiki:Porta_Aurea_(Spalato)"}
  klis-fortress: {lat: 43.56000, lon: 16.52389, externalId: "wikidata:Q2712312"}
answers: [C, D, B, A, C]
