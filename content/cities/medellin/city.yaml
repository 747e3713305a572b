geonamesId: 3674962
country: CO
lat: 6.25184
lon: -75.56359
scene: {terrain: mountains, water: river, skyline: towers, flora: blossom, light: day, motif: cable-car}
chapters:
  origins: {topics: [architecture], sources: [Simple Wikipedia/Medellín, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [nightlife], sources: [general]}
  language: {sources: [general]}
landmarks:
  metropolitan-cathedral: {lat: 6.25389, lon: -75.56399, externalId: "eswiki:Parque_de_Bolívar_(Medellín)"}
  coltejer-building: {lat: 6.25000, lon: -75.56620, externalId: "frwiki:Tour_Coltejer"}
  barefoot-park: {lat: 6.24472, lon: -75.57722, externalId: "eswiki:Parque_de_los_Pies_Descalzos"}
answers: [B, B, D, C, A]
