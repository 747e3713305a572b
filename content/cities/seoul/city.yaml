geonamesId: 1835848
country: KR
lat: 37.566
lon: 126.9784
aliases: [Hanyang, Hanseong]
scene: {terrain: mountains, water: river, skyline: eaves, flora: pine, light: dusk, motif: gate}
chapters:
  origins: {topics: [architecture, nature], sources: [Wikivoyage/Seoul, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Seoul, general]}
landmarks:
  gyeongbokgung: {lat: 37.57860, lon: 126.97700, externalId: "enwiki:Gyeongbokgung"}
  namdaemun: {lat: 37.56000, lon: 126.97500, externalId: "enwiki:Namdaemun"}
  deoksugung: {lat: 37.56620, lon: 126.97500, externalId: "enwiki:Deoksugung"}
answers: [C, B, D, A, C]
