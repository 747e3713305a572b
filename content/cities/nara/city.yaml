geonamesId: 1855612
country: JP
lat: 34.68505
lon: 135.80485
aliases: [Heijō-kyō]
scene: {terrain: hills, water: lake, skyline: eaves, flora: blossom, light: dawn, motif: pagoda}
chapters:
  origins: {topics: [architecture], sources: [general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [art], sources: [general]}
landmarks:
  todai-ji: {lat: 34.68889, lon: 135.83972, externalId: "eswiki:Tōdai-ji"}
  kasuga-taisha: {lat: 34.68139, lon: 135.84833, externalId: "eswiki:Kasuga-taisha"}
answers: [A, D, B, B, C]
