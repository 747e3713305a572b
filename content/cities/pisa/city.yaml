geonamesId: 3170647
country: IT
lat: 43.70853
lon: 10.4036
scene: {terrain: flat, water: river, skyline: tiled, flora: pine, light: day, motif: bell-tower}
chapters:
  origins: {sources: [Wikipedia/Pisa, Wikivoyage/Pisa, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [general]}
landmarks:
  leaning-tower: {lat: 43.72306, lon: 10.39639, externalId: "frwiki:Tour_de_Pise"}
  santa-maria-della-spina: {lat: 43.71528, lon: 10.39639, externalId: "eswiki:Iglesia_de_Santa_Maria_della_Spina"}
answers: [D, B, C, C, A]
