geonamesId: 3181928
country: IT
lat: 44.49381
lon: 11.33875
aliases: [Bononia, Felsina]
scene: {terrain: hills, water: none, skyline: tiled, flora: cypress, light: golden, motif: bell-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Bologna, general]}
  food: {sources: [Wikivoyage/Bologna, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [Wikipedia/Bologna, general]}
  language: {sources: [general]}
landmarks:
  two-towers: {lat: 44.49430, lon: 11.34650, externalId: "eswiki:Torres_de_Bolonia"}
  san-petronio: {lat: 44.49278, lon: 11.34306, externalId: "itwiki:Basilica_di_San_Petronio"}
answers: [B, A, D, C, B]
