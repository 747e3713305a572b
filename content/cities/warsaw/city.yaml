geonamesId: 756135
country: PL
lat: 52.22977
lon: 21.01178
aliases: [Warszawa]
scene: {terrain: flat, water: river, skyline: gabled, flora: broadleaf, light: day, motif: skyscraper}
chapters:
  origins: {topics: [architecture, art], sources: [Wikipedia/Warsaw, general]}
  food: {sources: [Wikivoyage/Warsaw, general]}
  hiddenGems: {topics: [nature, architecture], sources: [general]}
  legends: {topics: [art], sources: [Wikipedia/Warsaw, general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  royal-castle: {lat: 52.24780, lon: 21.01420, externalId: "enwiki:Royal_Castle,_Warsaw"}
  holy-cross-church: {lat: 52.23860, lon: 21.01670, externalId: "enwiki:Holy_Cross_Church,_Warsaw"}
  palace-on-the-isle: {lat: 52.21512, lon: 21.03582, externalId: "wikidata:Q345276"}
answers: [B, D, C, A, D]
