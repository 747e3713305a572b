geonamesId: 2063523
country: AU
lat: -31.95224
lon: 115.8614
aliases: [Boorloo]
scene: {terrain: flat, water: river, skyline: towers, flora: broadleaf, light: golden, motif: sailboat}
chapters:
  origins: {sources: [Wikipedia/Perth, general]}
  food: {sources: [Wikivoyage/Perth, general]}
  hiddenGems: {topics: [nature, art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  blue-boat-house: {lat: -31.97350, lon: 115.82700, externalId: "enwiki:Crawley_Edge_Boatshed"}
  st-marys-cathedral: {lat: -31.95556, lon: 115.86694, externalId: "eswiki:Catedral_de_Santa_María_de_Perth"}
answers: [C, A, D, B, B]
