geonamesId: 344979
country: ET
lat: 9.02497
lon: 38.74689
aliases: [Addis Abeba, Finfinne]
scene: {terrain: mountains, water: none, skyline: towers, flora: broadleaf, light: day, motif: dome}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Addis Ababa, general]}
  food: {sources: [Wikivoyage/Addis Ababa, general]}
  hiddenGems: {topics: [nightlife, art], sources: [general]}
  legends: {topics: [art], sources: [Wikivoyage/Addis Ababa, general]}
  language: {sources: [Wikipedia/Addis Ababa, Wikivoyage/Addis Ababa, general]}
landmarks:
  holy-trinity-cathedral: {lat: 9.03080, lon: 38.76656, externalId: "eswiki:Catedral_de_la_Santísima_Trinidad_(Adís_Abeba)"}
  national-museum: {lat: 9.03833, lon: 38.76194, externalId: "hewiki:המוזיאון_הלאומי_של_אתיופיה"}
answers: [D, C, A, B, B]
