geonamesId: 2990440
country: FR
lat: 43.70313
lon: 7.26608
aliases: [Nissa, Nizza]
scene: {terrain: mountains, water: sea, skyline: tiled, flora: palm, light: day, motif: dome}
chapters:
  origins: {sources: [Wikipedia/Nice, Wikivoyage/Nice, general]}
  food: {sources: [Wikipedia/Nice, Wikivoyage/Nice, general]}
  hiddenGems: {topics: [nature], sources: [Wikipedia/Nice, general]}
  legends: {sources: [Wikipedia/Nice, general]}
  language: {sources: [Wikipedia/Nice, Wikivoyage/Nice, general]}
landmarks:
  russian-cathedral: {lat: 43.70389, lon: 7.25389, externalId: "eswiki:Catedral_San_Nicolás"}
  cimiez-monastery: {lat: 43.71991, lon: 7.27908, externalId: "frwiki:Monastère_de_Cimiez"}
  fine-arts-museum: {lat: 43.69458, lon: 7.24889, externalId: "frwiki:Musée_des_beaux-arts_de_Nice"}
answers: [C, A, B, D, B]
