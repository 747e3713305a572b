geonamesId: 1735161
country: MY
lat: 3.1412
lon: 101.68653
aliases: [KL]
scene: {terrain: hills, water: river, skyline: towers, flora: palm, light: night, motif: skyscraper}
chapters:
  origins: {sources: [Wikipedia/Kuala Lumpur, Wikivoyage/Kuala Lumpur, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [Wikipedia/Kuala Lumpur, general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikivoyage/Kuala Lumpur, general]}
landmarks:
  petronas-towers: {lat: 3.15785, lon: 101.71165, externalId: "itwiki:Petronas_Twin_Towers"}
  sultan-abdul-samad: {lat: 3.14861, lon: 101.69444, externalId: "frwiki:Édifice_Sultan_Abdul_Samad"}
  batu-caves: {lat: 3.23740, lon: 101.68391, externalId: "frwiki:Grottes_de_Batu"}
answers: [C, B, D, A, D]
