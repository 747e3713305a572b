geonamesId: 658225
country: FI
lat: 60.16952
lon: 24.93545
aliases: [Helsingfors, Stadi]
scene: {terrain: flat, water: sea, skyline: boulevard, flora: pine, light: dawn, motif: dome}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Helsinki, general]}
  food: {sources: [Wikivoyage/Helsinki, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [Wikipedia/Helsinki, general]}
landmarks:
  cathedral: {lat: 60.17028, lon: 24.95222, externalId: "eswiki:Catedral_de_Helsinki"}
  rock-church: {lat: 60.17310, lon: 24.92530, externalId: "enwiki:Temppeliaukio_Church"}
  havis-amanda: {lat: 60.16750, lon: 24.95139, externalId: "eswiki:Havis_Amanda"}
answers: [A, A, B, C, D]
