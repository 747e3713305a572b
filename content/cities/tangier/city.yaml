geonamesId: 2530335
country: MA
lat: 35.76727
lon: -5.79975
aliases: [Tanger, Tanja, Tingis]
scene: {terrain: hills, water: sea, skyline: whitewashed, flora: palm, light: day, motif: minaret}
chapters:
  origins: {sources: [Wikivoyage/Tangier, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {sources: [Wikivoyage/Tangier, general]}
  language: {sources: [general]}
landmarks:
  hotel-continental: {lat: 35.78750, lon: -5.80944, externalId: "enwiki:Hotel_Continental_(Tangier)"}
answers: [B, D, A, C, C]
