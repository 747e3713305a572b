geonamesId: 3054643
country: HU
lat: 47.49835
lon: 19.04045
aliases: [Buda, Pest, Aquincum]
scene: {terrain: hills, water: river, skyline: boulevard, flora: broadleaf, light: night, motif: suspension-bridge}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Budapest, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, nature], sources: [Wikipedia/Budapest, general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  parliament: {lat: 47.50694, lon: 19.04556, externalId: "eswiki:Parlamento_de_Budapest"}
  fishermans-bastion: {lat: 47.50167, lon: 19.03500, externalId: "eswiki:Bastión_de_los_Pescadores"}
  szechenyi-baths: {lat: 47.51840, lon: 19.08220, externalId: "eswiki:Baños_Széchenyi"}
answers: [B, A, C, D, A]
