geonamesId: 3191281
country: BA
lat: 43.84864
lon: 18.35644
scene: {terrain: mountains, water: river, skyline: domes, flora: pine, light: dusk, motif: minaret}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Sarajevo, Wikivoyage/Sarajevo, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [general]}
landmarks:
  latin-bridge: {lat: 43.85761, lon: 18.42886, externalId: "itwiki:Ponte_Latino"}
  sebilj: {lat: 43.85970, lon: 18.43120, externalId: "enwiki:Sebilj_in_Sarajevo"}
  tunnel-of-hope: {lat: 43.81972, lon: 18.33722, externalId: "eswiki:Túnel_de_Sarajevo"}
answers: [A, D, C, B, B]
