geonamesId: 2523920
country: IT
lat: 38.1166
lon: 13.3636
aliases: [Palermu, Panormos]
scene: {terrain: mountains, water: sea, skyline: domes, flora: palm, light: golden, motif: cathedral}
chapters:
  origins: {topics: [architecture, art], sources: [Wikipedia/Palermo, general]}
  food: {sources: [Wikipedia/Palermo, general]}
  hiddenGems: {topics: [architecture, nightlife], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Palermo, general]}
landmarks:
  teatro-massimo: {lat: 38.12030, lon: 13.35720, externalId: "enwiki:Teatro_Massimo"}
  quattro-canti: {lat: 38.11583, lon: 13.36139, externalId: "eswiki:Quattro_Canti"}
answers: [B, B, C, D, A]
