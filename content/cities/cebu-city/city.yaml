geonamesId: 1717512
country: PH
lat: 10.31672
lon: 123.89071
aliases: [Cebu, Sugbo]
scene: {terrain: hills, water: sea, skyline: colonial, flora: palm, light: day, motif: church}
chapters:
  origins: {sources: [Wikivoyage/Cebu City, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [architecture], sources: [Wikivoyage/Cebu City, general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [Wikivoyage/Cebu City, general]}
landmarks:
  santo-nino: {lat: 10.29390, lon: 123.90100, externalId: "enwiki:Basilica_del_Santo_Niño"}
  fort-san-pedro: {lat: 10.29253, lon: 123.90586, externalId: "wikidata:Q1472845"}
answers: [D, B, D, C, A]
