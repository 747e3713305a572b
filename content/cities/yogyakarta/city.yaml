geonamesId: 1621177
country: ID
lat: -7.80139
lon: 110.36472
aliases: [Jogja, Jogjakarta]
scene: {terrain: volcano, water: none, skyline: spires, flora: palm, light: dawn, motif: pavilion}
chapters:
  origins: {sources: [general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  kraton: {lat: -7.80569, lon: 110.36400, externalId: "enwiki:Kraton_Ngayogyakarta_Hadiningrat"}
  taman-sari: {lat: -7.81015, lon: 110.35900, externalId: "enwiki:Taman_Sari_(Yogyakarta)"}
answers: [B, B, C, D, A]
