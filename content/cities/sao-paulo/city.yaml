geonamesId: 3448439
country: BR
lat: -23.5475
lon: -46.63611
aliases: [Sampa]
scene: {terrain: flat, water: none, skyline: towers, flora: broadleaf, light: night, motif: skyscraper}
chapters:
  origins: {sources: [Wikipedia/São Paulo, Wikivoyage/São Paulo, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikipedia/São Paulo, general]}
landmarks:
  masp: {lat: -23.56111, lon: -46.65583, externalId: "eswiki:Museo_de_Arte_de_São_Paulo"}
  copan: {lat: -23.54660, lon: -46.64440, externalId: "enwiki:Edifício_Copan"}
answers: [B, A, C, B, D]
