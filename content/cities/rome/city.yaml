geonamesId: 3169070
country: IT
lat: 41.89193
lon: 12.51133
aliases: [Roma]
scene: {terrain: hills, water: river, skyline: tiled, flora: cypress, light: golden, motif: arena}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Rome, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Rome, general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [art], sources: [Wikipedia/Rome, general]}
landmarks:
  colosseum: {lat: 41.89017, lon: 12.49227, externalId: "itwiki:Colosseo"}
  pantheon: {lat: 41.89861, lon: 12.47667, externalId: "eswiki:Panteón_de_Agripa"}
  trevi-fountain: {lat: 41.90088, lon: 12.48317, externalId: "eswiki:Fontana_de_Trevi"}
  trajans-column: {lat: 41.89583, lon: 12.48417, externalId: "eswiki:Columna_de_Trajano"}
  spanish-steps: {lat: 41.90595, lon: 12.48206, externalId: "itwiki:Piazza_di_Spagna"}
  santa-maria-in-cosmedin: {lat: 41.88810, lon: 12.48170, externalId: "enwiki:Santa_Maria_in_Cosmedin"}
answers: [B, C, A, D, C]
