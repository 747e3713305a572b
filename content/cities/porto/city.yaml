geonamesId: 2735943
country: PT
lat: 41.14961
lon: -8.61099
aliases: [Oporto, Invicta]
scene: {terrain: hills, water: river, skyline: tiled, flora: broadleaf, light: dusk, motif: bridge}
chapters:
  origins: {sources: [Wikivoyage/Porto, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Porto, general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [Wikivoyage/Porto, general]}
  language: {sources: [general]}
landmarks:
  clerigos-tower: {lat: 41.14556, lon: -8.61472, externalId: "eswiki:Torre_de_los_Clérigos"}
  dom-luis-bridge: {lat: 41.13986, lon: -8.60934, externalId: "eswiki:Puente_Don_Luis_I"}
  palacio-da-bolsa: {lat: 41.14137, lon: -8.61569, externalId: "wikidata:Q1371109"}
answers: [A, B, C, D, A]
