geonamesId: 2867714
country: DE
lat: 48.13743
lon: 11.57549
aliases: [München, Minga]
scene: {terrain: snowpeaks, water: river, skyline: gabled, flora: broadleaf, light: day, motif: cathedral}
chapters:
  origins: {sources: [Wikipedia/Munich, general]}
  food: {topics: [nightlife, nature], sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [Wikipedia/Munich, general]}
  legends: {topics: [architecture], sources: [Wikipedia/Munich, general]}
  language: {sources: [general]}
landmarks:
  new-town-hall: {lat: 48.13766, lon: 11.57575, externalId: "itwiki:Neues_Rathaus"}
  residenz: {lat: 48.14105, lon: 11.57871, externalId: "wikidata:Q686548"}
  nymphenburg: {lat: 48.15806, lon: 11.50361, externalId: "wikidata:Q131631"}
answers: [B, D, A, D, C]
