geonamesId: 4930956
country: US
lat: 42.35843
lon: -71.05977
aliases: [Beantown]
scene: {terrain: flat, water: sea, skyline: towers, flora: broadleaf, light: golden, motif: sailboat}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Boston, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikivoyage/Boston, general]}
landmarks:
  old-state-house: {lat: 42.35880, lon: -71.05705, externalId: "eswiki:Masacre_de_Boston"}
  uss-constitution: {lat: 42.37208, lon: -71.05558, externalId: "eswiki:USS_Constitution"}
  massachusetts-state-house: {lat: 42.35771, lon: -71.06356, externalId: "frwiki:Massachusetts_State_House"}
answers: [B, B, D, C, A]
