geonamesId: 1668341
country: TW
lat: 25.04776
lon: 121.53185
aliases: [Taibei, Taihoku, 臺北]
scene: {terrain: mountains, water: river, skyline: towers, flora: broadleaf, light: dusk, motif: skyscraper}
chapters:
  origins: {sources: [Wikipedia/Taipei, Wikivoyage/Taipei, general]}
  food: {sources: [Wikivoyage/Taipei, general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {topics: [nightlife], sources: [general]}
  language: {sources: [Wikipedia/Taipei, general]}
landmarks:
  taipei-101: {lat: 25.03356, lon: 121.56475, externalId: "frwiki:Bourse_de_Taïwan"}
  longshan-temple: {lat: 25.03722, lon: 121.49944, externalId: "eswiki:Templo_Longshan"}
  chiang-kai-shek-memorial-hall: {lat: 25.03444, lon: 121.52167, externalId: "eswiki:Salón_Conmemorativo_de_Chiang_Kai-shek"}
answers: [C, B, B, D, A]
