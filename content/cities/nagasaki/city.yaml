geonamesId: 1856177
country: JP
lat: 32.75
lon: 129.88333
scene: {terrain: hills, water: sea, skyline: eaves, flora: blossom, light: night, motif: church}
chapters:
  origins: {sources: [Wikipedia/Nagasaki, general]}
  food: {sources: [Wikivoyage/Nagasaki, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  oura-church: {lat: 32.73410, lon: 129.87000, externalId: "enwiki:Basilica_of_the_Twenty-Six_Holy_Martyrs_of_Japan_(Nagasaki)"}
  sofuku-ji: {lat: 32.74222, lon: 129.88361, externalId: "eswiki:Sōfuku-ji_(Nagasaki)"}
answers: [B, C, A, D, B]
