geonamesId: 5391811
country: US
lat: 32.71571
lon: -117.16472
scene: {terrain: mesa, water: sea, skyline: towers, flora: palm, light: golden, motif: sailboat}
chapters:
  origins: {sources: [Wikipedia/San Diego, "Wikipedia/San Diego, California", general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikivoyage/San Diego, general]}
landmarks:
  uss-midway: {lat: 32.71360, lon: -117.17500, externalId: "frwiki:USS_Midway_(CV-41)"}
  cabrillo-monument: {lat: 32.67306, lon: -117.23861, externalId: "itwiki:Monumento_Nazionale_Cabrillo"}
answers: [A, D, C, B, A]
