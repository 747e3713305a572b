geonamesId: 4221552
country: US
lat: 32.08354
lon: -81.09983
scene: {terrain: flat, water: river, skyline: colonial, flora: broadleaf, light: golden, motif: church}
chapters:
  origins: {topics: [architecture], sources: ["Wikipedia/Savannah, Georgia", Wikivoyage/Savannah, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  first-african-baptist-church: {lat: 32.08140, lon: -81.09630, externalId: "enwiki:First_African_Baptist_Church_(Savannah,_Georgia)"}
  mickve-israel: {lat: 32.07070, lon: -81.09420, externalId: "frwiki:Synagogue_Mickvé_Israël"}
answers: [A, D, C, C, B]
