geonamesId: 2925533
country: DE
lat: 50.11552
lon: 8.68417
aliases: [Frankfurt am Main, Mainhattan]
scene: {terrain: flat, water: river, skyline: towers, flora: broadleaf, light: dusk, motif: skyscraper}
chapters:
  origins: {sources: [Wikipedia/Frankfurt, Wikivoyage/Frankfurt, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Frankfurt, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [Wikipedia/Frankfurt, general]}
landmarks:
  roemer: {lat: 50.11028, lon: 8.68167, externalId: "eswiki:Römer"}
  old-opera: {lat: 50.11583, lon: 8.67194, externalId: "eswiki:Alte_Oper"}
answers: [A, C, B, D, D]
