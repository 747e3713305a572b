geonamesId: 2618425
country: DK
lat: 55.67594
lon: 12.56553
aliases: [København, Hafnia]
scene: {terrain: flat, water: sea, skyline: gabled, flora: broadleaf, light: day, motif: spires}
chapters:
  origins: {sources: [Wikipedia/Copenhagen, Wikivoyage/Copenhagen, general]}
  food: {sources: [Wikivoyage/Copenhagen, general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  little-mermaid: {lat: 55.69278, lon: 12.59917, externalId: "itwiki:Statua_della_Sirenetta"}
  church-of-our-saviour: {lat: 55.67280, lon: 12.59390, externalId: "enwiki:Church_of_Our_Saviour,_Copenhagen"}
  round-tower: {lat: 55.68170, lon: 12.57610, externalId: "enwiki:Trinitatis_Church"}
answers: [B, A, D, A, C]
