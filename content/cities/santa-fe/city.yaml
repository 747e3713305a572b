geonamesId: 5490263
country: US
lat: 35.68698
lon: -105.9378
scene: {terrain: mesa, water: none, skyline: lowrise, flora: pine, light: golden, motif: church}
chapters:
  origins: {sources: ["Wikivoyage/Santa Fe (New Mexico)", general]}
  food: {sources: ["Wikivoyage/Santa Fe (New Mexico)", general]}
  hiddenGems: {sources: [general]}
  legends: {topics: [art, nightlife], sources: [general]}
  language: {sources: [general]}
landmarks:
  loretto-chapel: {lat: 35.68556, lon: -105.93778, externalId: "eswiki:Capilla_de_Loreto"}
  st-francis-cathedral: {lat: 35.68650, lon: -105.93600, externalId: "enwiki:Cathedral_Basilica_of_St._Francis_of_Assisi_(Santa_Fe)"}
answers: [A, D, A, C, B]
