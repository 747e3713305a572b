geonamesId: 1796236
country: CN
lat: 31.22222
lon: 121.45806
scene: {terrain: flat, water: river, skyline: towers, flora: broadleaf, light: night, motif: needle}
chapters:
  origins: {sources: [Wikipedia/Shanghai, Wikivoyage/Shanghai, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikivoyage/Shanghai, general]}
landmarks:
  the-bund: {lat: 31.23886, lon: 121.48716, externalId: "eswiki:Bund"}
  yu-garden: {lat: 31.22917, lon: 121.48750, externalId: "eswiki:Jardín_Yuyuan"}
  oriental-pearl: {lat: 31.24200, lon: 121.49500, externalId: "eswiki:Torre_Perla_Oriental"}
answers: [B, C, A, D, D]
