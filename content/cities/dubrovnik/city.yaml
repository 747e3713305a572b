geonamesId: 3201047
country: HR
lat: 42.64125
lon: 18.10909
aliases: [Ragusa]
scene: {terrain: mountains, water: sea, skyline: tiled, flora: cypress, light: day, motif: fort}
chapters:
  origins: {sources: [Wikipedia/Dubrovnik, general]}
  food: {topics: [nature], sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [nature], sources: [Wikipedia/Dubrovnik, general]}
  language: {topics: [art], sources: [Wikipedia/Dubrovnik, general]}
landmarks:
  lovrijenac: {lat: 42.64073, lon: 18.10441, externalId: "wikidata:Q3396134"}
  sponza-palace: {lat: 42.64111, lon: 18.11056, externalId: "wikidata:Q2986276"}
answers: [A, B, C, B, D]
