geonamesId: 3176219
country: IT
lat: 44.40478
lon: 8.94439
aliases: [Genova, Zena]
scene: {terrain: mountains, water: sea, skyline: tiled, flora: pine, light: day, motif: lighthouse}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Genoa, general]}
  food: {sources: [Wikipedia/Genoa, general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [art], sources: [Wikipedia/Genoa, general]}
  language: {topics: [nightlife], sources: [Wikipedia/Genoa, general]}
landmarks:
  lanterna: {lat: 44.40457, lon: 8.90472, externalId: "itwiki:Lanterna_di_Genova"}
  palazzo-san-giorgio: {lat: 44.40919, lon: 8.92886, externalId: "wikidata:Q533269"}
answers: [C, B, B, A, D]
