geonamesId: 3435910
country: AR
lat: -34.61315
lon: -58.37723
scene: {terrain: flat, water: river, skyline: boulevard, flora: blossom, light: dusk, motif: obelisk}
chapters:
  origins: {sources: [Wikipedia/Buenos Aires, Wikivoyage/Buenos Aires, general]}
  food: {sources: [Wikivoyage/Buenos Aires, general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikipedia/Buenos Aires, general]}
landmarks:
  casa-rosada: {lat: -34.60810, lon: -58.37030, externalId: "enwiki:Casa_Rosada"}
  may-pyramid: {lat: -34.60846, lon: -58.37215, externalId: "eswiki:Pirámide_de_Mayo"}
  teatro-colon: {lat: -34.60167, lon: -58.38528, externalId: "eswiki:Teatro_Colón"}
answers: [D, B, C, D, A]
