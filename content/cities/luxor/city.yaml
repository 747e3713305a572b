geonamesId: 360502
country: EG
lat: 25.69893
lon: 32.6421
aliases: [Thebes, Al-Uqsur, Waset]
scene: {terrain: mesa, water: river, skyline: medina, flora: palm, light: dawn, motif: columns}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Luxor, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  luxor-temple: {lat: 25.70000, lon: 32.63917, externalId: "itwiki:Tempio_di_Luxor"}
  hatshepsut-temple: {lat: 25.73833, lon: 32.60778, externalId: "itwiki:Deir_el-Bahari"}
  tutankhamun-tomb: {lat: 25.74036, lon: 32.60144, externalId: "zhwiki:KV62"}
answers: [D, A, A, B, C]
