geonamesId: 2759794
country: NL
lat: 52.37403
lon: 4.88969
aliases: [Mokum]
scene: {terrain: flat, water: river, skyline: gabled, flora: broadleaf, light: dusk, motif: bridge}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Amsterdam, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture, art], sources: [general]}
  legends: {sources: [Wikipedia/Amsterdam, general]}
  language: {sources: [Wikipedia/Amsterdam, general]}
landmarks:
  anne-frank-house: {lat: 52.37528, lon: 4.88417, externalId: "itwiki:Casa_di_Anna_Frank"}
  royal-palace: {lat: 52.37317, lon: 4.89136, externalId: "wikidata:Q1056152"}
  rijksmuseum: {lat: 52.36000, lon: 4.88528, externalId: "eswiki:Rijksmuseum"}
answers: [C, B, D, A, B]
