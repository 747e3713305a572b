geonamesId: 361058
country: EG
lat: 31.20176
lon: 29.91582
aliases: [Iskandariya, Eskendereya]
scene: {terrain: flat, water: sea, skyline: domes, flora: palm, light: golden, motif: fort}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Alexandria, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [Wikivoyage/Alexandria, general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  qaitbay: {lat: 31.21371, lon: 29.88549, externalId: "wikivoyage-de:Qāitbāy-Zitadelle"}
  bibliotheca: {lat: 31.20889, lon: 29.90917, externalId: "eswiki:Biblioteca_de_Alejandría"}
  pompeys-pillar: {lat: 31.18250, lon: 29.89639, externalId: "itwiki:Colonna_di_Pompeo"}
answers: [D, A, B, D, C]
