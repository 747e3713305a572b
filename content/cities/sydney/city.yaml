geonamesId: 2147714
country: AU
lat: -33.86785
lon: 151.20732
aliases: [Warrane]
scene: {terrain: hills, water: sea, skyline: towers, flora: broadleaf, light: day, motif: shells}
chapters:
  origins: {sources: [Wikipedia/Sydney, Wikivoyage/Sydney, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [nature, art], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [general]}
landmarks:
  opera-house: {lat: -33.85694, lon: 151.21528, externalId: "itwiki:Teatro_dell'opera_di_Sydney"}
  harbour-bridge: {lat: -33.85250, lon: 151.21056, externalId: "frwiki:Bradfield_Highway"}
  hyde-park-barracks: {lat: -33.86959, lon: 151.21275, externalId: "frwiki:Hyde_Park_Barracks_(Sydney)"}
answers: [C, B, A, D, D]
