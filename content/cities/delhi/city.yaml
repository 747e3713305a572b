geonamesId: 1273294
country: IN
lat: 28.65195
lon: 77.23149
aliases: [New Delhi, Dilli, Shahjahanabad]
scene: {terrain: flat, water: river, skyline: domes, flora: broadleaf, light: golden, motif: fort}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Delhi, Wikipedia/New Delhi, general]}
  food: {sources: [Wikipedia/Delhi, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [art], sources: [general]}
landmarks:
  red-fort: {lat: 28.65583, lon: 77.24028, externalId: "wikidata:Q45957"}
  humayuns-tomb: {lat: 28.59333, lon: 77.25056, externalId: "eswiki:Tumba_de_Humayun"}
  iron-pillar: {lat: 28.52466, lon: 77.18507, externalId: "eswiki:Pilar_de_hierro_de_Delhi"}
answers: [C, D, A, D, B]
