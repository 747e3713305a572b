geonamesId: 2509954
country: ES
lat: 39.46975
lon: -0.37739
aliases: [València, Valentia]
scene: {terrain: flat, water: sea, skyline: tiled, flora: palm, light: day, motif: bell-tower}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Valencia, general]}
  food: {sources: [Wikivoyage/Valencia, general]}
  hiddenGems: {topics: [art, nightlife], sources: [general]}
  legends: {sources: [Wikipedia/Valencia, general]}
  language: {sources: [Wikivoyage/Valencia, general]}
landmarks:
  silk-exchange: {lat: 39.47444, lon: -0.37833, externalId: "itwiki:Lonja_de_la_Seda"}
  san-nicolas: {lat: 39.47610, lon: -0.37882, externalId: "enwiki:Church_of_San_Nicolás_(Valencia)"}
  city-of-arts: {lat: 39.45453, lon: -0.35036, externalId: "frwiki:Cité_des_arts_et_des_sciences"}
answers: [B, A, C, D, B]
