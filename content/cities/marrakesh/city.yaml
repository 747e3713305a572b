geonamesId: 2542997
country: MA
lat: 31.63416
lon: -7.99994
aliases: [Marrakech, Murakush]
scene: {terrain: snowpeaks, water: none, skyline: medina, flora: palm, light: dusk, motif: minaret}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Marrakesh, general]}
  food: {sources: [Wikipedia/Marrakesh, general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [Wikipedia/Marrakesh, general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  koutoubia: {lat: 31.62383, lon: -7.99367, externalId: "eswiki:Mezquita_Kutubía"}
  jemaa-el-fna: {lat: 31.62583, lon: -7.98944, externalId: "eswiki:Plaza_de_Yamaa_el_Fna"}
  bahia-palace: {lat: 31.62159, lon: -7.98223, externalId: "wikidata:Q2465115"}
  el-badi: {lat: 31.61833, lon: -7.98583, externalId: "wikidata:Q1277747"}
  ben-youssef: {lat: 31.63200, lon: -7.98600, externalId: "frwiki:Medersa_Ben_Youssef"}
  majorelle: {lat: 31.64150, lon: -8.00290, externalId: "wikivoyage-de:Jardin Majorelle"}
answers: [C, A, A, B, D]
