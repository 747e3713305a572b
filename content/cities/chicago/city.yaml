geonamesId: 4887398
country: US
lat: 41.85003
lon: -87.65005
aliases: [Windy City]
scene: {terrain: flat, water: lake, skyline: towers, flora: broadleaf, light: day, motif: skyscraper}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Chicago, general]}
  food: {sources: [Wikipedia/Chicago, general]}
  hiddenGems: {topics: [nightlife], sources: [general]}
  legends: {sources: [Wikipedia/Chicago, general]}
  language: {sources: [Wikipedia/Chicago, general]}
landmarks:
  cloud-gate: {lat: 41.88269, lon: -87.62333, externalId: "eswiki:Cloud_Gate"}
  tribune-tower: {lat: 41.89043, lon: -87.62367, externalId: "eswiki:Tribune_Tower"}
  water-tower: {lat: 41.89722, lon: -87.62389, externalId: "frwiki:Old_Chicago_Water_Tower_District"}
answers: [D, B, D, A, C]
