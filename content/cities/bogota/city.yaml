geonamesId: 3688689
country: CO
lat: 4.60971
lon: -74.08175
aliases: [Santa Fe de Bogotá, Bacatá]
scene: {terrain: mountains, water: none, skyline: colonial, flora: broadleaf, light: day, motif: cable-car}
chapters:
  origins: {sources: [Wikipedia/Bogotá, general]}
  food: {sources: [Wikipedia/Bogotá, Wikivoyage/Bogotá, general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikivoyage/Bogotá, general]}
landmarks:
  plaza-de-bolivar: {lat: 4.59806, lon: -74.07583, externalId: "eswiki:Plaza_de_Bolívar"}
  monserrate: {lat: 4.60583, lon: -74.05640, externalId: "enwiki:Monserrate"}
  san-carlos-palace: {lat: 4.59639, lon: -74.07472, externalId: "eswiki:Palacio_de_San_Carlos_(Bogotá)"}
answers: [B, A, C, D, C]
