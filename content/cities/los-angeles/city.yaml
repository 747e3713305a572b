geonamesId: 5368361
country: US
lat: 34.05223
lon: -118.24368
aliases: [LA, Hollywood]
scene: {terrain: mountains, water: sea, skyline: towers, flora: palm, light: dusk, motif: dome}
chapters:
  origins: {sources: [Wikipedia/Los Angeles, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  griffith-observatory: {lat: 34.11856, lon: -118.30037, externalId: "frwiki:Observatoire_Griffith"}
  chinese-theatre: {lat: 34.10194, lon: -118.34097, externalId: "eswiki:Grauman's_Chinese_Theatre"}
  la-brea-tar-pits: {lat: 34.06291, lon: -118.35630, externalId: "frwiki:La_Brea_Tar_Pits"}
answers: [A, D, B, C, C]
