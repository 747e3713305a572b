geonamesId: 264371
country: GR
lat: 37.98376
lon: 23.72784
aliases: [Athína, Αθήνα]
scene: {terrain: hills, water: none, skyline: whitewashed, flora: cypress, light: golden, motif: columns}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Athens, Wikivoyage/Athens, general]}
  food: {sources: [Wikivoyage/Athens, general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [nature], sources: [Wikipedia/Athens, general]}
  language: {sources: [Wikivoyage/Athens, general]}
landmarks:
  parthenon: {lat: 37.97150, lon: 23.72658, externalId: "eswiki:Partenón"}
  tower-of-the-winds: {lat: 37.97418, lon: 23.72700, externalId: "eswiki:Torre_de_los_Vientos"}
  temple-of-olympian-zeus: {lat: 37.96937, lon: 23.73308, externalId: "eswiki:Templo_de_Zeus_Olímpico_(Atenas)"}
answers: [B, A, D, C, A]
