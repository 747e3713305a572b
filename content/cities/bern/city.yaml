geonamesId: 2661552
country: CH
lat: 46.94809
lon: 7.44744
aliases: [Bärn]
scene: {terrain: snowpeaks, water: river, skyline: gabled, flora: broadleaf, light: golden, motif: clock-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Bern, Wikipedia/Berne, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [Wikipedia/Bern, general]}
landmarks:
  zytglogge: {lat: 46.94806, lon: 7.44778, externalId: "eswiki:Zytgloggeturm"}
  minster: {lat: 46.94720, lon: 7.45139, externalId: "enwiki:Bern_Minster"}
answers: [A, A, D, C, B]
