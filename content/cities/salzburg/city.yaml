geonamesId: 2766824
country: AT
lat: 47.79941
lon: 13.04399
aliases: [Juvavum]
scene: {terrain: snowpeaks, water: river, skyline: domes, flora: pine, light: day, motif: castle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Salzburg, Wikivoyage/Salzburg, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, nature], sources: [general]}
  legends: {sources: [Wikipedia/Salzburg, general]}
  language: {topics: [art], sources: [Wikipedia/Salzburg, general]}
landmarks:
  cathedral: {lat: 47.79780, lon: 13.04690, externalId: "enwiki:Salzburg_Cathedral"}
  hellbrunn: {lat: 47.76222, lon: 13.06083, externalId: "wikidata:Q115593"}
  nonnberg-abbey: {lat: 47.79611, lon: 13.05167, externalId: "eswiki:Abadía_de_Nonnberg"}
answers: [C, B, C, A, D]
