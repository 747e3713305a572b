geonamesId: 3530597
country: MX
lat: 19.42847
lon: -99.12766
aliases: [CDMX, Tenochtitlan, México DF]
scene: {terrain: volcano, water: none, skyline: colonial, flora: blossom, light: golden, motif: cathedral}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Mexico City, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikipedia/Mexico City, general]}
landmarks:
  chapultepec-castle: {lat: 19.42056, lon: -99.18167, externalId: "wikidata:Q1072510"}
  national-palace: {lat: 19.43250, lon: -99.13139, externalId: "wikidata:Q1517884"}
  torre-latinoamericana: {lat: 19.43389, lon: -99.14056, externalId: "eswiki:Torre_Latinoamericana"}
  casa-azul: {lat: 19.35519, lon: -99.16231, externalId: "eswiki:Museo_Frida_Kahlo"}
  anthropology-museum: {lat: 19.42609, lon: -99.18630, externalId: "eswiki:Museo_Nacional_de_Antropología_(México)"}
  angel: {lat: 19.42694, lon: -99.16750, externalId: "frwiki:Ángel_de_la_Independencia"}
answers: [B, A, D, B, C]
