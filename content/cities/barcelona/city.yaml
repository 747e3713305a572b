geonamesId: 3128760
country: ES
lat: 41.38879
lon: 2.15899
aliases: [Barcino, Barna]
scene: {terrain: hills, water: sea, skyline: tiled, flora: palm, light: golden, motif: spires}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Barcelona, general]}
  food: {topics: [art], sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [Wikivoyage/Barcelona, general]}
landmarks:
  sagrada-familia: {lat: 41.40383, lon: 2.17444, externalId: "eswiki:Templo_Expiatorio_de_la_Sagrada_Familia"}
  casa-mila: {lat: 41.39530, lon: 2.16167, externalId: "enwiki:Casa_Milà"}
  palau-de-la-musica: {lat: 41.38750, lon: 2.17500, externalId: "itwiki:Palau_de_la_Música_Catalana"}
  santa-maria-del-mar: {lat: 41.38360, lon: 2.18194, externalId: "enwiki:Santa_Maria_del_Mar,_Barcelona"}
  cathedral: {lat: 41.38389, lon: 2.17639, externalId: "eswiki:Catedral_de_Santa_Eulalia_de_Barcelona"}
  mies-pavilion: {lat: 41.37056, lon: 2.15000, externalId: "eswiki:Pabellón_alemán_(Barcelona)"}
answers: [C, D, A, B, C]
