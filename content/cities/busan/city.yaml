geonamesId: 1838524
country: KR
lat: 35.10168
lon: 129.03004
aliases: [Pusan]
scene: {terrain: mountains, water: sea, skyline: towers, flora: pine, light: night, motif: suspension-bridge}
chapters:
  origins: {sources: [Simple Wikipedia/Busan, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikivoyage/Busan, general]}
landmarks:
  cinema-center: {lat: 35.17120, lon: 129.12700, externalId: "enwiki:Busan_Cinema_Center"}
  un-memorial-cemetery: {lat: 35.12790, lon: 129.09588, externalId: "wikivoyage-fr:Cimetière Mémorial des Nations-Unies"}
answers: [D, A, C, B, D]
