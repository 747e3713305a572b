geonamesId: 2950159
country: DE
lat: 52.52437
lon: 13.41053
scene: {terrain: flat, water: river, skyline: boulevard, flora: broadleaf, light: dusk, motif: needle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Berlin, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature, art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikipedia/Berlin, general]}
landmarks:
  brandenburg-gate: {lat: 52.51625, lon: 13.37767, externalId: "eswiki:Puerta_de_Brandeburgo"}
  reichstag: {lat: 52.51860, lon: 13.37610, externalId: "enwiki:Reichstag_building"}
  tv-tower: {lat: 52.52083, lon: 13.40944, externalId: "eswiki:Fernsehturm_de_Berlín"}
  neues-museum: {lat: 52.52056, lon: 13.39778, externalId: "eswiki:Neues_Museum"}
  memorial-church: {lat: 52.50500, lon: 13.33500, externalId: "itwiki:Kaiser-Wilhelm-Gedächtniskirche"}
  holocaust-memorial: {lat: 52.51392, lon: 13.37834, externalId: "eswiki:Monumento_a_los_judíos_de_Europa_asesinados"}
answers: [C, C, D, A, B]
