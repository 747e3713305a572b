geonamesId: 727011
country: BG
lat: 42.69751
lon: 23.32415
aliases: [Serdica, Sredets, Sofiya]
scene: {terrain: mountains, water: none, skyline: domes, flora: broadleaf, light: golden, motif: dome}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Sofia, Wikivoyage/Sofia, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  st-george-rotunda: {lat: 42.69688, lon: 23.32288, externalId: "eswiki:Iglesia_de_Sveti_Georgi"}
  boyana-church: {lat: 42.64417, lon: 23.26556, externalId: "itwiki:Chiesa_di_Bojana"}
answers: [B, C, A, B, D]
