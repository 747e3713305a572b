geonamesId: 1821274
country: MO
lat: 22.20056
lon: 113.54611
aliases: [Macao, Aomen, Ou Mun]
scene: {terrain: hills, water: sea, skyline: towers, flora: broadleaf, light: night, motif: church}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Macau, general]}
  food: {sources: [Wikivoyage/Macau, general]}
  hiddenGems: {sources: [general]}
  legends: {sources: [general]}
  language: {topics: [art], sources: [Wikivoyage/Macau, general]}
landmarks:
  monte-fort: {lat: 22.19694, lon: 113.54222, externalId: "wikidata:Q838085"}
  guia-fortress: {lat: 22.19650, lon: 113.55000, externalId: "wikidata:Q3078465"}
answers: [C, C, B, D, A]
