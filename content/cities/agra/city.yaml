geonamesId: 1279259
country: IN
lat: 27.18333
lon: 78.01667
aliases: [Akbarabad]
scene: {terrain: flat, water: river, skyline: domes, flora: cypress, light: dawn, motif: mosque}
chapters:
  origins: {topics: [nature], sources: [Simple Wikipedia/Agra, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [architecture], sources: [Simple Wikipedia/Agra, general]}
  language: {topics: [art], sources: [general]}
landmarks:
  taj-mahal: {lat: 27.17500, lon: 78.04222, externalId: "itwiki:Taj_Mahal"}
  agra-fort: {lat: 27.17958, lon: 78.02130, externalId: "wikidata:Q171857"}
answers: [D, A, B, C, C]
