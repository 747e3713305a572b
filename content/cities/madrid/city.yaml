geonamesId: 3117735
country: ES
lat: 40.4165
lon: -3.70256
scene: {terrain: flat, water: none, skyline: boulevard, flora: broadleaf, light: dusk, motif: gate}
chapters:
  origins: {sources: [Wikipedia/Madrid, general]}
  food: {sources: [Wikivoyage/Madrid, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  plaza-mayor: {lat: 40.41543, lon: -3.70734, externalId: "frwiki:Plaza_Mayor_de_Madrid"}
  puerta-del-sol: {lat: 40.41694, lon: -3.70361, externalId: "eswiki:Puerta_del_Sol"}
  royal-palace: {lat: 40.41796, lon: -3.71431, externalId: "wikidata:Q171517"}
answers: [C, A, A, B, D]
