geonamesId: 3173721
country: IT
lat: 40.66599
lon: 16.60463
scene: {terrain: hills, water: none, skyline: tiled, flora: cypress, light: dusk, motif: bell-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Matera, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {topics: [nightlife], sources: [Wikipedia/Matera, general]}
  language: {sources: [Wikipedia/Matera, general]}
landmarks:
  cathedral: {lat: 40.66678, lon: 16.61125, externalId: "itwiki:Cattedrale_di_Matera"}
answers: [B, A, C, D, B]
