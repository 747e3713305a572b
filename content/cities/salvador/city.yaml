geonamesId: 3450554
country: BR
lat: -12.97563
lon: -38.49096
aliases: [Salvador da Bahia, Bahia]
scene: {terrain: hills, water: sea, skyline: colonial, flora: palm, light: golden, motif: lighthouse}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Salvador, general]}
  food: {sources: [Wikivoyage/Salvador, general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  lacerda-elevator: {lat: -12.97390, lon: -38.51320, externalId: "wikivoyage-ru:Подъёмник Ласерда"}
  barra-lighthouse: {lat: -13.01030, lon: -38.53290, externalId: "wikivoyage-ru:Форт Санту-Антониу-да-Барра"}
answers: [B, D, A, C, D]
