geonamesId: 1275339
country: IN
lat: 19.07283
lon: 72.88261
aliases: [Bombay]
scene: {terrain: flat, water: sea, skyline: towers, flora: palm, light: dusk, motif: gate}
chapters:
  origins: {sources: [Wikipedia/Bombay, general]}
  food: {sources: [Wikivoyage/Mumbai, general]}
  hiddenGems: {topics: [architecture], sources: [Wikipedia/Bombay, general]}
  legends: {sources: [Wikipedia/Bombay, general]}
  language: {sources: [Wikipedia/Bombay, general]}
landmarks:
  mani-bhavan: {lat: 18.95993, lon: 72.81137, externalId: "eswiki:Mani_Bhavan"}
  mount-mary: {lat: 19.04670, lon: 72.82250, externalId: "enwiki:Basilica_of_Our_Lady_of_the_Mount,_Bandra"}
  maratha-mandir: {lat: 18.97120, lon: 72.82210, externalId: "enwiki:Maratha_Mandir"}
answers: [D, A, C, B, A]
