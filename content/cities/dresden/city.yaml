geonamesId: 2935022
country: DE
lat: 51.05089
lon: 13.73832
scene: {terrain: hills, water: river, skyline: gabled, flora: broadleaf, light: golden, motif: dome}
chapters:
  origins: {topics: [art], sources: [Wikipedia/Dresden, general]}
  food: {sources: [Wikivoyage/Dresden, general]}
  hiddenGems: {topics: [nature], sources: [Wikivoyage/Dresden, general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  frauenkirche: {lat: 51.05194, lon: 13.74167, externalId: "eswiki:Frauenkirche_(Dresde)"}
  zwinger: {lat: 51.05306, lon: 13.73389, externalId: "wikidata:Q155107"}
answers: [D, C, B, A, A]
