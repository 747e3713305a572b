geonamesId: 1816670
country: CN
lat: 39.9075
lon: 116.39723
aliases: [Peking, Beiping, Khanbaliq]
scene: {terrain: hills, water: lake, skyline: eaves, flora: pine, light: golden, motif: pavilion}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Beijing, Wikivoyage/Beijing, general]}
  food: {sources: [Wikipedia/Beijing, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [Wikipedia/Beijing, Wikivoyage/Beijing, general]}
landmarks:
  supreme-harmony: {lat: 39.91590, lon: 116.39100, externalId: "enwiki:Hall_of_Supreme_Harmony"}
  temple-of-heaven: {lat: 39.88191, lon: 116.40679, externalId: "itwiki:Tempio_del_cielo"}
  lama-temple: {lat: 39.94709, lon: 116.41092, externalId: "wikidata:Q692723"}
answers: [A, C, B, D, B]
