geonamesId: 498817
country: RU
lat: 59.93863
lon: 30.31413
aliases: [St Petersburg, Leningrad, Petrograd, Piter]
scene: {terrain: flat, water: river, skyline: boulevard, flora: broadleaf, light: dusk, motif: onion-domes}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Saint Petersburg, Wikipedia/St. Petersburg, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [Wikipedia/Saint Petersburg, general]}
landmarks:
  winter-palace: {lat: 59.94028, lon: 30.31389, externalId: "wikidata:Q182147"}
  spilled-blood: {lat: 59.94000, lon: 30.32861, externalId: "eswiki:Iglesia_del_Salvador_sobre_la_sangre_derramada"}
answers: [B, C, C, D, A]
