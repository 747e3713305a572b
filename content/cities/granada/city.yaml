geonamesId: 2517117
country: ES
lat: 37.18817
lon: -3.60667
scene: {terrain: snowpeaks, water: none, skyline: whitewashed, flora: cypress, light: golden, motif: fort}
chapters:
  origins: {topics: [architecture, nature], sources: [Wikipedia/Granada, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  generalife: {lat: 37.17694, lon: -3.58528, externalId: "wikidata:Q525811"}
  palace-of-charles-v: {lat: 37.17694, lon: -3.58944, externalId: "wikidata:Q2046808"}
  royal-chapel: {lat: 37.17583, lon: -3.59889, externalId: "eswiki:Capilla_Real_de_Granada"}
answers: [A, A, D, B, C]
