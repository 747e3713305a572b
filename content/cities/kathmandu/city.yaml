geonamesId: 1283240
country: NP
lat: 27.70169
lon: 85.3206
aliases: [Kantipur, Katmandu]
scene: {terrain: snowpeaks, water: none, skyline: eaves, flora: pine, light: dawn, motif: stupa}
chapters:
  origins: {topics: [nature, architecture], sources: [Wikipedia/Kathmandu, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Kathmandu, general]}
landmarks:
  swayambhunath: {lat: 27.71500, lon: 85.29000, externalId: "eswiki:Swayambhunath"}
  boudhanath: {lat: 27.72139, lon: 85.36194, externalId: "eswiki:Boudhanath"}
  hanuman-dhoka: {lat: 27.70417, lon: 85.30750, externalId: "wikidata:Q12947124"}
answers: [B, D, A, C, C]
