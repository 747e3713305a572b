geonamesId: 2996944
country: FR
lat: 45.74846
lon: 4.84671
aliases: [Lyons, Lugdunum]
scene: {terrain: hills, water: river, skyline: tiled, flora: broadleaf, light: dusk, motif: cathedral}
chapters:
  origins: {sources: [Wikipedia/Lyon, Wikivoyage/Lyon, general]}
  food: {sources: [Wikipedia/Lyon, Wikivoyage/Lyon, general]}
  hiddenGems: {topics: [architecture], sources: [Wikipedia/Lyon, Wikivoyage/Lyon, general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [art], sources: [Wikipedia/Lyon, general]}
landmarks:
  fourviere-basilica: {lat: 45.76250, lon: 4.82250, externalId: "eswiki:Basílica_Notre-Dame_de_Fourvière"}
  saint-jean-cathedral: {lat: 45.76056, lon: 4.82750, externalId: "eswiki:Catedral_de_Lyon"}
  institut-lumiere: {lat: 45.74521, lon: 4.87041, externalId: "eswiki:Instituto_Lumière"}
answers: [A, C, B, A, D]
