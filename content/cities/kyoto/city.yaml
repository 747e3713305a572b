geonamesId: 1857910
country: JP
lat: 35.02107
lon: 135.75385
aliases: [Heian-kyo, Miyako]
scene: {terrain: mountains, water: river, skyline: eaves, flora: blossom, light: dawn, motif: pagoda}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Kyoto, Wikivoyage/Kyoto, general]}
  food: {sources: [Wikivoyage/Kyoto, general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Kyoto, general]}
landmarks:
  golden-pavilion: {lat: 35.03944, lon: 135.72917, externalId: "eswiki:Kinkaku-ji"}
  kiyomizu-dera: {lat: 34.99500, lon: 135.78500, externalId: "itwiki:Kiyomizu-dera"}
  fushimi-inari: {lat: 34.96722, lon: 135.77278, externalId: "eswiki:Fushimi_Inari-taisha"}
  ryoan-ji: {lat: 35.03449, lon: 135.71825, externalId: "eswiki:Ryōan-ji"}
  nijo-castle: {lat: 35.01417, lon: 135.74750, externalId: "wikidata:Q1013399"}
  sanjusangen-do: {lat: 34.98778, lon: 135.77167, externalId: "eswiki:Sanjūsangen-dō"}
answers: [B, A, D, B, C]
