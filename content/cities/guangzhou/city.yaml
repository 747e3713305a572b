geonamesId: 1809858
country: CN
lat: 23.11667
lon: 113.25
aliases: [Canton]
scene: {terrain: flat, water: river, skyline: towers, flora: blossom, light: night, motif: needle}
chapters:
  origins: {sources: [Wikivoyage/Guangzhou, Wikipedia/Guangzhou, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [art], sources: [Wikipedia/Guangzhou, Wikivoyage/Guangzhou, general]}
  language: {sources: [general]}
landmarks:
  canton-tower: {lat: 23.10903, lon: 113.31906, externalId: "frwiki:Tour_de_télévision_et_de_tourisme_de_Canton"}
  six-banyan-temple: {lat: 23.13088, lon: 113.25479, externalId: "jawiki:六榕寺"}
answers: [C, A, C, B, D]
