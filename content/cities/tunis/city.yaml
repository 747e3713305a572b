geonamesId: 2464470
country: TN
lat: 36.81897
lon: 10.16579
aliases: [Tounes]
scene: {terrain: hills, water: lake, skyline: medina, flora: palm, light: day, motif: minaret}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Tunis, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Tunis, general]}
  hiddenGems: {topics: [art], sources: [Wikipedia/Tunis, general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Tunis, general]}
landmarks:
  zitouna-mosque: {lat: 36.79722, lon: 10.17111, externalId: "eswiki:Mezquita_Zitouna"}
  bardo-museum: {lat: 36.80944, lon: 10.13444, externalId: "eswiki:Museo_Nacional_del_Bardo"}
  bab-el-bhar: {lat: 36.79920, lon: 10.17560, externalId: "enwiki:Bab_el_Bhar"}
answers: [D, A, B, B, C]
