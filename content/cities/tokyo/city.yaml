geonamesId: 1850147
country: JP
lat: 35.6895
lon: 139.69171
aliases: [Edo]
scene: {terrain: volcano, water: river, skyline: towers, flora: blossom, light: night, motif: iron-tower}
chapters:
  origins: {sources: [Wikipedia/Tokyo, general]}
  food: {sources: [Wikivoyage/Tokyo, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  tokyo-tower: {lat: 35.65861, lon: 139.74556, externalId: "itwiki:Tokyo_Tower"}
  meiji-shrine: {lat: 35.67611, lon: 139.69917, externalId: "eswiki:Santuario_Meiji"}
  hachiko: {lat: 35.65906, lon: 139.70058, externalId: "frwiki:Hachikō"}
answers: [C, A, D, C, B]
