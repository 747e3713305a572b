geonamesId: 703448
country: UA
lat: 50.45466
lon: 30.5238
aliases: [Kiev, Kiew, Київ]
scene: {terrain: hills, water: river, skyline: boulevard, flora: broadleaf, light: dawn, motif: onion-domes}
chapters:
  origins: {sources: [Wikipedia/Kiev, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Kiev, general]}
landmarks:
  saint-sophia: {lat: 50.45278, lon: 30.51444, externalId: "eswiki:Catedral_de_Santa_Sofía_de_Kiev"}
  golden-gate: {lat: 50.44889, lon: 30.51333, externalId: "frwiki:Porte_dorée_(Kiev)"}
answers: [C, D, A, B, D]
