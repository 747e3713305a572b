geonamesId: 792680
country: RS
lat: 44.80401
lon: 20.46513
aliases: [Beograd, Singidunum]
scene: {terrain: hills, water: river, skyline: boulevard, flora: broadleaf, light: dusk, motif: dome}
chapters:
  origins: {sources: [Wikipedia/Belgrade, Wikivoyage/Belgrade, general]}
  food: {topics: [nightlife], sources: [Wikipedia/Belgrade, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  fortress: {lat: 44.82360, lon: 20.45030, externalId: "wikidata:Q1409017"}
  saint-sava: {lat: 44.79810, lon: 20.46850, externalId: "enwiki:Church_of_Saint_Sava"}
  tesla-museum: {lat: 44.80506, lon: 20.47071, externalId: "frwiki:Musée_Nikola_Tesla"}
answers: [B, B, A, C, D]
