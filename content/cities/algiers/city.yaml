geonamesId: 2507480
country: DZ
lat: 36.73225
lon: 3.08746
aliases: [Al-Jazair, Dzayer, El Bahdja, Icosium]
scene: {terrain: hills, water: sea, skyline: whitewashed, flora: palm, light: day, motif: mosque}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Algiers, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikipedia/Algiers, general]}
landmarks:
  notre-dame-d-afrique: {lat: 36.80100, lon: 3.04258, externalId: "itwiki:Basilica_di_Notre-Dame_d'Afrique"}
  martyrs-memorial: {lat: 36.74583, lon: 3.06972, externalId: "eswiki:Monumento_de_los_Mártires"}
  palace-of-the-dey: {lat: 36.78444, lon: 3.05500, externalId: "wikidata-unesco:Palace of the Dey"}
answers: [C, A, B, B, D]
