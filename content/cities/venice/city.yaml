geonamesId: 3164603
country: IT
lat: 45.43713
lon: 12.33265
aliases: [Venezia, La Serenissima]
scene: {terrain: flat, water: sea, skyline: tiled, flora: none, light: dawn, motif: gondola}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Venice, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Venice, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [Wikipedia/Venice, general]}
landmarks:
  doges-palace: {lat: 45.43390, lon: 12.34000, externalId: "eswiki:Palacio_Ducal_de_Venecia"}
  rialto-bridge: {lat: 45.43778, lon: 12.33583, externalId: "eswiki:Puente_de_Rialto"}
  salute: {lat: 45.43045, lon: 12.33464, externalId: "itwiki:Basilica_di_Santa_Maria_della_Salute"}
answers: [C, B, C, A, D]
