geonamesId: 1853909
country: JP
lat: 34.69374
lon: 135.50218
aliases: [Naniwa]
scene: {terrain: flat, water: river, skyline: towers, flora: blossom, light: night, motif: pagoda}
chapters:
  origins: {sources: [Wikipedia/Osaka, general]}
  food: {sources: [Simple Wikipedia/Osaka, general]}
  hiddenGems: {topics: [nightlife], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikivoyage/Osaka, general]}
landmarks:
  osaka-castle: {lat: 34.68722, lon: 135.52583, externalId: "wikidata:Q321242"}
  tsutenkaku: {lat: 34.65222, lon: 135.50611, externalId: "eswiki:Tsūtenkaku"}
  shitennoji: {lat: 34.65390, lon: 135.51645, externalId: "eswiki:Shitennō-ji"}
answers: [C, A, D, A, B]
