geonamesId: 2253354
country: SN
lat: 14.6937
lon: -17.44406
aliases: [Ndakaaru]
scene: {terrain: flat, water: sea, skyline: lowrise, flora: palm, light: golden, motif: statue}
chapters:
  origins: {sources: [Wikipedia/Dakar, Wikivoyage/Dakar, general]}
  food: {sources: [Wikipedia/Dakar, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  renaissance-monument: {lat: 14.72209, lon: -17.49498, externalId: "itwiki:Monumento_alla_Renaissance_africaine"}
  house-of-slaves: {lat: 14.66771, lon: -17.39727, externalId: "frwiki:Maison_des_Esclaves"}
answers: [A, B, D, C, C]
