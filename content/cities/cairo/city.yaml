geonamesId: 360630
country: EG
lat: 30.06263
lon: 31.24967
aliases: [Al-Qahira, Fustat]
scene: {terrain: dunes, water: river, skyline: domes, flora: palm, light: golden, motif: pyramid}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Cairo, Wikivoyage/Cairo, general]}
  food: {sources: [Wikivoyage/Cairo, general]}
  hiddenGems: {topics: [nature, architecture], sources: [general]}
  legends: {sources: [Wikivoyage/Cairo, general]}
  language: {topics: [nightlife], sources: [Wikivoyage/Cairo, Wikipedia/Cairo, general]}
landmarks:
  great-sphinx: {lat: 29.97528, lon: 31.13750, externalId: "eswiki:Esfinge_egipcia"}
  ibn-tulun: {lat: 30.02889, lon: 31.24944, externalId: "eswiki:Mezquita_de_Ibn_Tulun"}
  muhammad-ali-mosque: {lat: 30.02861, lon: 31.25972, externalId: "frwiki:Mosquée_Mohammed_Ali"}
answers: [C, D, D, B, A]
