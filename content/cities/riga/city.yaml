geonamesId: 456172
country: LV
lat: 56.946
lon: 24.10589
aliases: [Rīga]
scene: {terrain: flat, water: river, skyline: gabled, flora: pine, light: dusk, motif: church}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Riga, Wikivoyage/Riga, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Riga, general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [art], sources: [general]}
landmarks:
  freedom-monument: {lat: 56.95139, lon: 24.11306, externalId: "eswiki:Monumento_a_la_Libertad_(Riga)"}
  st-peters: {lat: 56.94750, lon: 24.10940, externalId: "enwiki:St._Peter's_Church,_Riga"}
  central-market: {lat: 56.94361, lon: 24.11472, externalId: "eswiki:Mercado_central_de_Riga"}
answers: [B, A, B, D, C]
