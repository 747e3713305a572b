geonamesId: 4641239
country: US
lat: 35.14953
lon: -90.04898
scene: {terrain: flat, water: river, skyline: lowrise, flora: broadleaf, light: dusk, motif: pyramid}
chapters:
  origins: {topics: [nightlife], sources: ["Wikipedia/Memphis, Tennessee", general]}
  food: {sources: [Wikivoyage/Memphis, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  graceland: {lat: 35.04610, lon: -90.02310, externalId: "frwiki:Graceland"}
  memphis-pyramid: {lat: 35.15584, lon: -90.05208, externalId: "itwiki:Pyramid_Arena"}
answers: [C, A, A, D, B]
