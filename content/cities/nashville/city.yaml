geonamesId: 4644585
country: US
lat: 36.16589
lon: -86.78444
aliases: [Music City]
scene: {terrain: hills, water: river, skyline: towers, flora: broadleaf, light: night, motif: columns}
chapters:
  origins: {topics: [nightlife], sources: ["Wikipedia/Nashville, Tennessee", Wikivoyage/Nashville, general]}
  food: {sources: ["Wikipedia/Nashville, Tennessee", general]}
  hiddenGems: {topics: [architecture], sources: ["Wikipedia/Nashville, Tennessee", general]}
  legends: {topics: [art], sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  parthenon: {lat: 36.14960, lon: -86.81350, externalId: "eswiki:Partenón_(Nashville)"}
  country-music-hall-of-fame: {lat: 36.15828, lon: -86.77616, externalId: "eswiki:Museo_y_Salón_de_la_Fama_del_Country"}
answers: [D, A, D, B, C]
