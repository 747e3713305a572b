geonamesId: 745044
country: TR
lat: 41.01384
lon: 28.94966
aliases: [İstanbul, Constantinople, Byzantium]
scene: {terrain: hills, water: sea, skyline: domes, flora: cypress, light: dusk, motif: mosque}
chapters:
  origins: {sources: [Wikipedia/Constantinople, Wikipedia/Istanbul, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Constantinople, Wikipedia/Istanbul, general]}
landmarks:
  hagia-sophia: {lat: 41.00861, lon: 28.98000, externalId: "eswiki:Santa_Sofía"}
  blue-mosque: {lat: 41.00528, lon: 28.97667, externalId: "itwiki:Moschea_Blu"}
  galata-tower: {lat: 41.02556, lon: 28.97417, externalId: "eswiki:Torre_de_Gálata"}
  suleymaniye-mosque: {lat: 41.01611, lon: 28.96389, externalId: "eswiki:Mezquita_de_Süleymaniye"}
  grand-bazaar: {lat: 41.01058, lon: 28.96793, externalId: "eswiki:Gran_Bazar_(Estambul)"}
  valens-aqueduct: {lat: 41.01594, lon: 28.95556, externalId: "eswiki:Acueducto_de_Valente"}
answers: [D, A, C, B, C]
