geonamesId: 1880252
country: SG
lat: 1.28967
lon: 103.85007
aliases: [Singapura, Temasek]
scene: {terrain: flat, water: sea, skyline: towers, flora: palm, light: dusk, motif: skyscraper}
chapters:
  origins: {sources: [Wikipedia/Singapore, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikivoyage/Singapore, general]}
landmarks:
  merlion: {lat: 1.28681, lon: 103.85442, externalId: "frwiki:Merlion"}
  marina-bay-sands: {lat: 1.28265, lon: 103.85842, externalId: "eswiki:Marina_Bay_Sands"}
  st-andrews: {lat: 1.29208, lon: 103.85200, externalId: "enwiki:St_Andrew's_Cathedral,_Singapore"}
answers: [A, C, B, D, C]
