geonamesId: 2800866
country: BE
lat: 50.85045
lon: 4.34878
aliases: [Bruxelles, Brussel]
scene: {terrain: flat, water: none, skyline: gabled, flora: broadleaf, light: dusk, motif: spires}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Brussels, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [architecture], sources: [Wikivoyage/Brussels, Wikipedia/Brussels, general]}
landmarks:
  grand-place: {lat: 50.84670, lon: 4.35250, externalId: "eswiki:Grand_Place_(Bruselas)"}
  atomium: {lat: 50.89470, lon: 4.34111, externalId: "enwiki:Atomium"}
  horta-museum: {lat: 50.82422, lon: 4.35567, externalId: "eswiki:Museo_Horta"}
answers: [A, C, C, B, D]
