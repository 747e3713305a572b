geonamesId: 3060972
country: SK
lat: 48.14816
lon: 17.10674
aliases: [Pressburg, Pozsony, Prešporok]
scene: {terrain: hills, water: river, skyline: tiled, flora: broadleaf, light: golden, motif: castle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Bratislava, general]}
  food: {sources: [general]}
  hiddenGems: {sources: [Wikipedia/Bratislava, general]}
  legends: {topics: [art], sources: [general]}
  language: {topics: [nightlife], sources: [Wikipedia/Bratislava, general]}
landmarks:
  bratislava-castle: {lat: 48.14222, lon: 17.10000, externalId: "wikidata:Q593311"}
  blue-church: {lat: 48.14340, lon: 17.11680, externalId: "enwiki:Blue_Church"}
answers: [C, D, B, A, A]
