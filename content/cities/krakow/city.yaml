geonamesId: 3094802
country: PL
lat: 50.06143
lon: 19.93658
aliases: [Krakow, Cracow]
scene: {terrain: hills, water: river, skyline: gabled, flora: broadleaf, light: golden, motif: castle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Kraków, Wikivoyage/Kraków, general]}
  food: {sources: [Wikivoyage/Kraków, general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {sources: [Wikipedia/Kraków, general]}
  language: {sources: [general]}
landmarks:
  st-marys-basilica: {lat: 50.06170, lon: 19.93920, externalId: "enwiki:St._Mary's_Basilica,_Kraków"}
  wawel-castle: {lat: 50.05440, lon: 19.93660, externalId: "wikidata:Q18820"}
  izaak-synagogue: {lat: 50.05167, lon: 19.94667, externalId: "frwiki:Synagogue_Isaac_Jakubowicz"}
answers: [B, A, B, D, C]
