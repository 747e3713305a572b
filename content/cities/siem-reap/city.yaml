geonamesId: 1822214
country: KH
lat: 13.36179
lon: 103.86056
aliases: [Angkor, Siemreap]
scene: {terrain: flat, water: lake, skyline: spires, flora: palm, light: dawn, motif: spires}
chapters:
  origins: {topics: [architecture], sources: [general]}
  food: {topics: [nature], sources: [general]}
  hiddenGems: {topics: [nature, art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  angkor-wat: {lat: 13.41250, lon: 103.86667, externalId: "eswiki:Angkor_Wat"}
  bayon: {lat: 13.44111, lon: 103.85861, externalId: "eswiki:Bayón"}
  ta-prohm: {lat: 13.43500, lon: 103.88917, externalId: "eswiki:Ta_Prohm"}
answers: [D, B, C, D, A]
