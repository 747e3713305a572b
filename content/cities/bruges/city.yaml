geonamesId: 2800931
country: BE
lat: 51.20892
lon: 3.22424
aliases: [Brugge]
scene: {terrain: flat, water: river, skyline: gabled, flora: broadleaf, light: dawn, motif: bell-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Bruges, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  belfry: {lat: 51.20839, lon: 3.22461, externalId: "eswiki:Campanario_de_Brujas"}
  church-of-our-lady: {lat: 51.20470, lon: 3.22444, externalId: "enwiki:Church_of_Our_Lady,_Bruges"}
  beguinage: {lat: 51.20124, lon: 3.22264, externalId: "wikivoyage-fr:Le Béguinage"}
answers: [A, C, B, D, D]
