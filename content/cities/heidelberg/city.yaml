geonamesId: 2907911
country: DE
lat: 49.40768
lon: 8.69079
scene: {terrain: hills, water: river, skyline: gabled, flora: broadleaf, light: golden, motif: castle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Heidelberg, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  castle: {lat: 49.41056, lon: 8.71583, externalId: "wikidata:Q327265"}
  palatinate-museum: {lat: 49.41140, lon: 8.70278, externalId: "frwiki:Musée_du_Palatinat_de_la_ville_de_Heidelberg"}
answers: [A, D, A, B, C]
