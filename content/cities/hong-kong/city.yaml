geonamesId: 1819729
country: HK
lat: 22.27832
lon: 114.17469
aliases: [Xianggang, Kowloon]
scene: {terrain: mountains, water: sea, skyline: towers, flora: broadleaf, light: night, motif: sailboat}
chapters:
  origins: {sources: [Wikipedia/Hong Kong, Wikivoyage/Hong Kong, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikivoyage/Hong Kong, general]}
landmarks:
  clock-tower: {lat: 22.29368, lon: 114.16936, externalId: "eswiki:Torre_del_Reloj_(Hong_Kong)"}
  statue-square: {lat: 22.28106, lon: 114.15974, externalId: "eswiki:Plaza_de_las_Estatuas_de_la_Emperatriz"}
  tai-kwun: {lat: 22.28110, lon: 114.15500, externalId: "enwiki:Former_Central_Magistracy"}
answers: [B, C, A, C, D]
