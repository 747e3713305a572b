geonamesId: 2548885
country: MA
lat: 34.03313
lon: -5.00028
aliases: [Fez, Fas]
scene: {terrain: hills, water: none, skyline: medina, flora: cypress, light: golden, motif: minaret}
chapters:
  origins: {topics: [architecture], sources: [general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  bou-inania: {lat: 34.06194, lon: -4.98278, externalId: "frwiki:Medersa_Bou_Inania_de_Fès"}
  dar-batha: {lat: 34.06058, lon: -4.98272, externalId: "wikidata:Q3330322"}
answers: [B, D, C, B, A]
