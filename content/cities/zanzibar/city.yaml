geonamesId: 148730
country: TZ
lat: -6.16394
lon: 39.19793
aliases: [Stone Town, Zanzibar City, Mji Mkongwe, Unguja]
scene: {terrain: flat, water: sea, skyline: medina, flora: palm, light: golden, motif: sailboat}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Zanzibar, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [art], sources: [general]}
landmarks:
  old-fort: {lat: -6.16137, lon: 39.18902, externalId: "wikivoyage-fr:Vieux fort (Zanzibar"}
  christ-church: {lat: -6.16292, lon: 39.19251, externalId: "wikivoyage-fr:Cathédrale du Christ (Zanzibar"}
answers: [D, C, B, A, B]
