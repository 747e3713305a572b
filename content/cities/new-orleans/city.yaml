geonamesId: 4335045
country: US
lat: 29.95465
lon: -90.07507
aliases: [NOLA, The Big Easy]
scene: {terrain: flat, water: river, skyline: colonial, flora: broadleaf, light: night, motif: tram}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/New Orleans, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nightlife, art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: ["Wikipedia/New Orleans, Louisiana", general]}
landmarks:
  st-louis-cathedral: {lat: 29.95800, lon: -90.06380, externalId: "enwiki:St._Louis_Cathedral_(New_Orleans)"}
  cafe-du-monde: {lat: 29.95752, lon: -90.06182, externalId: "frwiki:Café_du_Monde"}
  st-augustine-church: {lat: 29.96520, lon: -90.06620, externalId: "enwiki:St._Augustine_Church_(New_Orleans)"}
answers: [B, B, A, D, C]
