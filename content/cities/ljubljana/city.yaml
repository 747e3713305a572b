geonamesId: 3196359
country: SI
lat: 46.05108
lon: 14.50513
aliases: [Laibach, Emona]
scene: {terrain: snowpeaks, water: river, skyline: tiled, flora: broadleaf, light: golden, motif: castle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Ljubljana, Wikivoyage/Ljubljana, general]}
  food: {topics: [nature], sources: [general]}
  hiddenGems: {topics: [nightlife, art], sources: [Wikivoyage/Ljubljana, general]}
  legends: {sources: [Wikipedia/Ljubljana, general]}
  language: {sources: [Wikipedia/Ljubljana, general]}
landmarks:
  castle: {lat: 46.04871, lon: 14.50863, externalId: "wikidata:Q2075156"}
  dragon-bridge: {lat: 46.05190, lon: 14.51020, externalId: "frwiki:Pont_des_Dragons"}
  cathedral: {lat: 46.05056, lon: 14.50778, externalId: "frwiki:Cathédrale_Saint-Nicolas_de_Ljubljana"}
answers: [A, D, C, B, B]
