geonamesId: 3031582
country: FR
lat: 44.84044
lon: -0.5805
aliases: [Burdigala, Bordèu]
scene: {terrain: flat, water: river, skyline: boulevard, flora: broadleaf, light: golden, motif: bridge}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Bordeaux, Wikivoyage/Bordeaux, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  grand-theatre: {lat: 44.84250, lon: -0.57361, externalId: "eswiki:Gran_Teatro_de_Burdeos"}
  place-de-la-bourse: {lat: 44.84146, lon: -0.57005, externalId: "wikivoyage-fr:Place de La Bourse"}
  aquitaine-museum: {lat: 44.83570, lon: -0.57470, externalId: "wikivoyage-fr:Musée D'Aquitaine"}
answers: [A, B, C, A, D]
