geonamesId: 5506956
country: US
lat: 36.17497
lon: -115.13722
aliases: [Vegas]
scene: {terrain: mesa, water: none, skyline: towers, flora: palm, light: night, motif: pyramid}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Las Vegas, Simple Wikipedia/Las Vegas, general]}
  food: {topics: [nightlife], sources: [Wikipedia/Las Vegas, general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {topics: [nightlife], sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  fremont-street: {lat: 36.17083, lon: -115.14417, externalId: "eswiki:Fremont_Street_Experience"}
  eiffel-tower: {lat: 36.11250, lon: -115.17222, externalId: "frwiki:Répliques_et_imitations_de_la_tour_Eiffel"}
  caesars-palace: {lat: 36.11523, lon: -115.17535, externalId: "eswiki:Caesars_Palace"}
answers: [A, C, C, B, D]
