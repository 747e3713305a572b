geonamesId: 5128581
country: US
lat: 40.71427
lon: -74.00597
aliases: [New York City, NYC, New Amsterdam, Manhattan]
scene: {terrain: flat, water: sea, skyline: towers, flora: broadleaf, light: dusk, motif: skyscraper}
chapters:
  origins: {sources: [Wikipedia/Manhattan, Wikipedia/New York City, general]}
  food: {sources: [Wikivoyage/New York City, general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/New York City, general]}
landmarks:
  statue-of-liberty: {lat: 40.68917, lon: -74.04444, externalId: "eswiki:Estatua_de_la_Libertad"}
  grand-central: {lat: 40.75280, lon: -73.97650, externalId: "eswiki:Grand_Central_Terminal"}
  chrysler-building: {lat: 40.75161, lon: -73.97531, externalId: "eswiki:Edificio_Chrysler"}
  empire-state: {lat: 40.74842, lon: -73.98583, externalId: "eswiki:Edificio_Empire_State"}
  public-library: {lat: 40.75270, lon: -73.98180, externalId: "itwiki:New_York_Public_Library"}
  guggenheim: {lat: 40.78298, lon: -73.95899, externalId: "itwiki:Museo_Guggenheim_(New_York)"}
answers: [D, B, A, C, B]
