geonamesId: 2861650
country: DE
lat: 49.45421
lon: 11.07752
aliases: [Nürnberg]
scene: {terrain: hills, water: river, skyline: gabled, flora: broadleaf, light: dusk, motif: castle}
chapters:
  origins: {sources: [Wikipedia/Nuremberg, Wikivoyage/Nuremberg, general]}
  food: {sources: [Wikivoyage/Nuremberg, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  imperial-castle: {lat: 49.45790, lon: 11.07590, externalId: "wikidata:Q707396"}
  st-sebald: {lat: 49.45530, lon: 11.07640, externalId: "enwiki:St._Sebaldus_Church,_Nuremberg"}
answers: [A, D, A, C, B]
