geonamesId: 1862415
country: JP
lat: 34.4
lon: 132.45
scene: {terrain: hills, water: river, skyline: eaves, flora: blossom, light: dawn, motif: dome}
chapters:
  origins: {sources: [Wikipedia/Hiroshima, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Hiroshima, general]}
  hiddenGems: {topics: [nature, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  atomic-bomb-dome: {lat: 34.39548, lon: 132.45363, externalId: "wikivoyage-fr:Dôme de Genbaku"}
  hiroshima-castle: {lat: 34.40275, lon: 132.45903, externalId: "wikidata:Q41977"}
  shukkeien: {lat: 34.39942, lon: 132.46724, externalId: "frwiki:Shukkei-en"}
answers: [C, D, A, A, B]
