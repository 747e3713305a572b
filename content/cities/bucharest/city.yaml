geonamesId: 683506
country: RO
lat: 44.43225
lon: 26.10626
aliases: [București]
scene: {terrain: flat, water: river, skyline: boulevard, flora: broadleaf, light: golden, motif: palace}
chapters:
  origins: {sources: [Wikipedia/Bucharest, Wikivoyage/Bucharest, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [nightlife], sources: [general]}
  language: {sources: [Wikipedia/Bucharest, Wikivoyage/Bucharest, general]}
landmarks:
  palace-of-parliament: {lat: 44.42751, lon: 26.08745, externalId: "itwiki:Palazzo_del_Parlamento"}
  athenaeum: {lat: 44.44140, lon: 26.09710, externalId: "eswiki:Ateneo_Rumano"}
answers: [B, C, A, D, D]
