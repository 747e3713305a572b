geonamesId: 3663517
country: BR
lat: -3.10194
lon: -60.025
aliases: [Manaos]
scene: {terrain: flat, water: river, skyline: colonial, flora: palm, light: golden, motif: dome}
chapters:
  origins: {sources: ["Simple Wikipedia/Manaus", Wikivoyage/Manaus, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  amazon-theatre: {lat: -3.13028, lon: -60.02333, externalId: "eswiki:Teatro_Amazonas"}
  adolpho-lisboa-market: {lat: -3.13996, lon: -60.02300, externalId: "enwiki:Mercado_Adolpho_Lisboa"}
answers: [D, D, B, A, C]
