geonamesId: 2660646
country: CH
lat: 46.20222
lon: 6.14569
aliases: [Genève]
scene: {terrain: snowpeaks, water: lake, skyline: boulevard, flora: broadleaf, light: day, motif: sailboat}
chapters:
  origins: {sources: [Wikivoyage/Geneva, Wikipedia/Geneva, general]}
  food: {sources: [Wikipedia/Geneva, Simple Wikipedia/Geneva, general]}
  hiddenGems: {topics: [nature], sources: [Wikipedia/Geneva, general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  jet-deau: {lat: 46.20722, lon: 6.15611, externalId: "eswiki:Jet_d'Eau"}
  st-pierre-cathedral: {lat: 46.20110, lon: 6.14861, externalId: "enwiki:St._Pierre_Cathedral"}
answers: [C, B, D, A, A]
