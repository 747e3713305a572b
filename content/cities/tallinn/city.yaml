geonamesId: 588409
country: EE
lat: 59.43696
lon: 24.75353
aliases: [Reval]
scene: {terrain: hills, water: sea, skyline: gabled, flora: pine, light: dusk, motif: castle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Tallinn, Wikivoyage/Tallinn, general]}
  food: {sources: [Wikipedia/Tallinn, general]}
  hiddenGems: {sources: [Wikipedia/Tallinn, general]}
  legends: {topics: [nature], sources: [Wikipedia/Tallinn, general]}
  language: {topics: [art], sources: [general]}
landmarks:
  town-hall: {lat: 59.43710, lon: 24.74550, externalId: "enwiki:Tallinn_Town_Hall"}
  st-olafs-church: {lat: 59.44140, lon: 24.74780, externalId: "enwiki:St._Olaf's_Church,_Tallinn"}
  kiek-in-de-kok: {lat: 59.43475, lon: 24.74125, externalId: "itwiki:Kiek_in_de_Kök"}
answers: [D, B, C, C, A]
