geonamesId: 2158177
country: AU
lat: -37.814
lon: 144.96332
aliases: [Naarm]
scene: {terrain: flat, water: river, skyline: towers, flora: broadleaf, light: day, motif: tram}
chapters:
  origins: {sources: [Wikipedia/Melbourne, Wikivoyage/Melbourne, general]}
  food: {sources: [Wikivoyage/Melbourne, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nightlife, art], sources: [general]}
  language: {sources: [Wikipedia/Melbourne, general]}
landmarks:
  royal-exhibition-building: {lat: -37.80611, lon: 144.97028, externalId: "eswiki:Exposición_Universal_de_Melbourne_(1880)"}
  shrine-of-remembrance: {lat: -37.83043, lon: 144.97326, externalId: "frwiki:Shrine_of_Remembrance"}
  cricket-ground: {lat: -37.81996, lon: 144.98321, externalId: "itwiki:Melbourne_Cricket_Ground"}
answers: [C, D, A, B, A]
