geonamesId: 1642911
country: ID
lat: -6.21462
lon: 106.84513
aliases: [Batavia, Djakarta]
scene: {terrain: flat, water: sea, skyline: towers, flora: palm, light: dusk, motif: obelisk}
chapters:
  origins: {sources: [Wikipedia/Jakarta, Wikivoyage/Jakarta, general]}
  food: {sources: [Wikipedia/Jakarta, general]}
  hiddenGems: {topics: [nightlife, art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Jakarta, Wikivoyage/Jakarta, general]}
landmarks:
  national-monument: {lat: -6.17528, lon: 106.82694, externalId: "eswiki:Monumento_nacional_(Indonesia)"}
  istiqlal-mosque: {lat: -6.16983, lon: 106.83094, externalId: "wikivoyage-fr:Mosquée Istiqlal"}
answers: [D, C, B, A, D]
