geonamesId: 184745
country: KE
lat: -1.28333
lon: 36.81667
scene: {terrain: hills, water: none, skyline: towers, flora: broadleaf, light: golden, motif: skyscraper}
chapters:
  origins: {sources: [Wikipedia/Nairobi, Wikivoyage/Nairobi, general]}
  food: {sources: [Wikivoyage/Nairobi, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [art], sources: [general]}
landmarks:
  karen-blixen-museum: {lat: -1.35194, lon: 36.71250, externalId: "enwiki:Karen_Blixen_Museum_(Kenya)"}
  national-archives: {lat: -1.28490, lon: 36.82590, externalId: "enwiki:Kenya_National_Archives"}
answers: [B, B, A, D, C]
