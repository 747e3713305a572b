geonamesId: 3451190
country: BR
lat: -22.90642
lon: -43.18223
aliases: [Rio]
scene: {terrain: karst, water: sea, skyline: towers, flora: palm, light: golden, motif: statue}
chapters:
  origins: {sources: [Wikipedia/Rio de Janeiro, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Rio de Janeiro, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  christ-the-redeemer: {lat: -22.95167, lon: -43.21083, externalId: "eswiki:Cristo_Redentor"}
  sugarloaf: {lat: -22.94861, lon: -43.15722, externalId: "eswiki:Pan_de_Azúcar_(Brasil)"}
  paco-imperial: {lat: -22.90350, lon: -43.17420, externalId: "enwiki:Paço_Imperial"}
answers: [D, B, B, A, C]
