geonamesId: 3164527
country: IT
lat: 45.4299
lon: 10.98444
scene: {terrain: hills, water: river, skyline: tiled, flora: cypress, light: dusk, motif: arena}
chapters:
  origins: {topics: [architecture, nightlife], sources: [Wikivoyage/Verona, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  castelvecchio: {lat: 45.43972, lon: 10.98778, externalId: "frwiki:Castel_Vecchio"}
  san-zeno: {lat: 45.44250, lon: 10.97917, externalId: "eswiki:Basílica_de_San_Zenón"}
answers: [D, A, B, C, A]
