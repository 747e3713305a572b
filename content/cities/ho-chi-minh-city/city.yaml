geonamesId: 1566083
country: VN
lat: 10.82302
lon: 106.62965
aliases: [Saigon, Sài Gòn, Thành phố Hồ Chí Minh]
scene: {terrain: flat, water: river, skyline: towers, flora: palm, light: dusk, motif: cathedral}
chapters:
  origins: {sources: [Wikipedia/Ho Chi Minh City, Wikivoyage/Ho Chi Minh City, general]}
  food: {sources: [general]}
  hiddenGems: {sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {topics: [nightlife], sources: [Wikivoyage/Ho Chi Minh City, general]}
landmarks:
  independence-palace: {lat: 10.77705, lon: 106.69537, externalId: "wikidata:Q933384"}
  notre-dame: {lat: 10.77972, lon: 106.69917, externalId: "eswiki:Basílica_de_Notre-Dame_de_Saigón"}
  jade-emperor-pagoda: {lat: 10.79170, lon: 106.69800, externalId: "enwiki:Jade_Emperor_Pagoda"}
answers: [B, C, D, A, D]
