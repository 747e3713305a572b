geonamesId: 1153671
country: TH
lat: 18.79038
lon: 98.98468
aliases: [Chiangmai]
scene: {terrain: mountains, water: river, skyline: spires, flora: palm, light: dusk, motif: stupa}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Chiang Mai, general]}
  food: {sources: [Wikivoyage/Chiang Mai, general]}
  hiddenGems: {topics: [nature, art], sources: [general]}
  legends: {topics: [nature], sources: [Wikivoyage/Chiang Mai, general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  wat-phra-singh: {lat: 18.78875, lon: 98.98121, externalId: "frwiki:Wat_Phra_Sing"}
  doi-suthep: {lat: 18.80500, lon: 98.92167, externalId: "wikivoyage-de:International Buddhism Center Wat Phrathat Doi Suthep"}
  wat-suan-dok: {lat: 18.78822, lon: 98.96770, externalId: "wikivoyage-de:Wat Suan Dok"}
answers: [A, D, D, C, B]
