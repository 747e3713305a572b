geonamesId: 2650225
country: GB
lat: 55.95206
lon: -3.19648
aliases: [Auld Reekie, Dùn Èideann]
scene: {terrain: hills, water: none, skyline: gabled, flora: broadleaf, light: dusk, motif: castle}
chapters:
  origins: {topics: [architecture, nature], sources: [Wikivoyage/Edinburgh, Wikipedia/Edinburgh, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [Wikipedia/Edinburgh, general]}
  language: {sources: [Wikipedia/Edinburgh, general]}
landmarks:
  edinburgh-castle: {lat: 55.94870, lon: -3.20073, externalId: "wikidata:Q212065"}
  st-giles: {lat: 55.94940, lon: -3.19083, externalId: "enwiki:St_Giles'_Cathedral"}
  holyroodhouse: {lat: 55.95250, lon: -3.17250, externalId: "eswiki:Palacio_de_Holyrood"}
answers: [D, A, C, A, B]
