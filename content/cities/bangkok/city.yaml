geonamesId: 1609350
country: TH
lat: 13.75398
lon: 100.50144
aliases: [Krung Thep]
scene: {terrain: flat, water: river, skyline: spires, flora: palm, light: golden, motif: stupa}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Bangkok, Wikivoyage/Bangkok, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Bangkok, Wikivoyage/Bangkok, general]}
landmarks:
  wat-arun: {lat: 13.74389, lon: 100.48861, externalId: "eswiki:Wat_Arun"}
  wat-pho: {lat: 13.74639, lon: 100.49361, externalId: "frwiki:Wat_Pho"}
  golden-buddha: {lat: 13.73807, lon: 100.51392, externalId: "eswiki:Buda_de_oro"}
answers: [D, C, B, A, A]
