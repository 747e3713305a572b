geonamesId: 2174003
country: AU
lat: -27.46794
lon: 153.02809
aliases: [Meanjin]
scene: {terrain: hills, water: river, skyline: towers, flora: blossom, light: day, motif: bridge}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Brisbane, Wikivoyage/Brisbane, general]}
  food: {sources: [general]}
  hiddenGems: {sources: [Wikivoyage/Brisbane, general]}
  legends: {sources: [Wikipedia/Brisbane, general]}
  language: {sources: [Wikipedia/Brisbane, Simple Wikipedia/Brisbane, general]}
landmarks:
  anzac-square: {lat: -27.46639, lon: 153.02667, externalId: "eswiki:Plaza_ANZAC"}
  parliament-house: {lat: -27.47536, lon: 153.02703, externalId: "frwiki:Parliament_House_(Brisbane)"}
answers: [A, B, C, D, D]
