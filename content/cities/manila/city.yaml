geonamesId: 1701668
country: PH
lat: 14.6042
lon: 120.9822
aliases: [Maynila]
scene: {terrain: flat, water: sea, skyline: colonial, flora: palm, light: dusk, motif: fort}
chapters:
  origins: {sources: [Wikipedia/Manila, Wikivoyage/Manila, general]}
  food: {sources: [Wikivoyage/Manila, general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Manila, general]}
landmarks:
  fort-santiago: {lat: 14.59500, lon: 120.96900, externalId: "enwiki:Fort_Santiago"}
  san-agustin: {lat: 14.58889, lon: 120.97472, externalId: "eswiki:Iglesia_de_San_Agustín_de_Manila"}
answers: [D, C, C, A, B]
