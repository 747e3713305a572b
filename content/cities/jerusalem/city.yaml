geonamesId: 281184
country: IL
lat: 31.76904
lon: 35.21633
aliases: [Yerushalayim, Al-Quds]
scene: {terrain: hills, water: none, skyline: domes, flora: cypress, light: golden, motif: dome}
chapters:
  origins: {sources: [Wikipedia/Jerusalem, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  dome-of-the-rock: {lat: 31.77778, lon: 35.23500, externalId: "itwiki:Cupola_della_Roccia"}
  tower-of-david: {lat: 31.77611, lon: 35.22778, externalId: "eswiki:Torre_de_David"}
  damascus-gate: {lat: 31.78164, lon: 35.23050, externalId: "eswiki:Puerta_de_Damasco"}
answers: [C, D, B, A, A]
