geonamesId: 3172394
country: IT
lat: 40.85216
lon: 14.26811
aliases: [Napoli, Napule, Neapolis]
scene: {terrain: volcano, water: sea, skyline: tiled, flora: pine, light: golden, motif: castle}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Naples, Wikipedia/Naples, general]}
  food: {sources: [general]}
  hiddenGems: {sources: [Wikivoyage/Naples, general]}
  legends: {sources: [Wikivoyage/Naples, general]}
  language: {topics: [nightlife], sources: [Wikivoyage/Naples, general]}
landmarks:
  san-carlo: {lat: 40.83750, lon: 14.24944, externalId: "eswiki:Teatro_de_San_Carlos"}
  castel-nuovo: {lat: 40.83838, lon: 14.25381, externalId: "wikidata:Q781219"}
  gesu-nuovo: {lat: 40.84730, lon: 14.25180, externalId: "enwiki:Gesù_Nuovo"}
answers: [B, D, A, B, C]
