geonamesId: 1808926
country: CN
lat: 30.29365
lon: 120.16142
aliases: [Hangchow, "Lin'an"]
scene: {terrain: hills, water: lake, skyline: eaves, flora: blossom, light: dawn, motif: pagoda}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Hangzhou, Wikivoyage/Hangzhou, general]}
  food: {topics: [nature], sources: [Wikipedia/Hangzhou, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [Wikivoyage/Hangzhou, Simple Wikipedia/Hangzhou, general]}
  language: {sources: [Wikipedia/Hangzhou, general]}
landmarks:
  six-harmonies-pagoda: {lat: 30.19825, lon: 120.12658, externalId: "frwiki:Pagode_Liuhe"}
  lingyin-temple: {lat: 30.24277, lon: 120.09666, externalId: "frwiki:Temple_de_Lingyin"}
answers: [D, A, C, B, A]
