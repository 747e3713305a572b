geonamesId: 2549263
country: MA
lat: 31.5125
lon: -9.77
aliases: [Mogador, Tassourt]
scene: {terrain: dunes, water: sea, skyline: medina, flora: palm, light: day, motif: fort}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Essaouira, general]}
  food: {topics: [nature], sources: [general]}
  hiddenGems: {sources: [general]}
  legends: {topics: [art], sources: [Wikivoyage/Essaouira, general]}
  language: {topics: [nightlife], sources: [general]}
answers: [B, D, C, D, A]
