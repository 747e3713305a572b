geonamesId: 5391959
country: US
lat: 37.77493
lon: -122.41942
aliases: [SF, Yerba Buena]
scene: {terrain: hills, water: sea, skyline: towers, flora: cypress, light: golden, motif: suspension-bridge}
chapters:
  origins: {sources: [Wikipedia/San Francisco, "Wikipedia/San Francisco, California", general]}
  food: {sources: [Wikipedia/San Francisco, general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife, art], sources: [Wikivoyage/San Francisco, general]}
landmarks:
  coit-tower: {lat: 37.80241, lon: -122.40587, externalId: "eswiki:Telegraph_Hill_(San_Francisco)"}
  lombard-street: {lat: 37.80200, lon: -122.41900, externalId: "frwiki:Lombard_Street_(San_Francisco)"}
  alcatraz: {lat: 37.82667, lon: -122.42333, externalId: "eswiki:Isla_de_Alcatraz"}
answers: [C, C, B, A, D]
