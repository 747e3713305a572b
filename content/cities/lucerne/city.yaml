geonamesId: 2659811
country: CH
lat: 47.05048
lon: 8.30635
aliases: [Luzern, Lozärn]
scene: {terrain: snowpeaks, water: lake, skyline: gabled, flora: pine, light: dawn, motif: bridge}
chapters:
  origins: {topics: [art], sources: [general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [nightlife], sources: [Wikivoyage/Lucerne, general]}
landmarks:
  chapel-bridge: {lat: 47.05111, lon: 8.30722, externalId: "eswiki:Kapellbrücke"}
  spreuer-bridge: {lat: 47.05190, lon: 8.30174, externalId: "zhwiki:斯普洛耶桥"}
answers: [A, B, C, C, D]
