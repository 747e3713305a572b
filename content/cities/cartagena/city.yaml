geonamesId: 3687238
country: CO
lat: 10.39972
lon: -75.51444
aliases: [Cartagena de Indias]
scene: {terrain: flat, water: sea, skyline: colonial, flora: palm, light: golden, motif: clock-tower}
chapters:
  origins: {topics: [architecture], sources: [Simple Wikipedia/Cartagena de Indias, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: ["Wikivoyage/Cartagena (Colombia)", general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  san-felipe: {lat: 10.42222, lon: -75.53806, externalId: "wikidata:Q91110"}
  san-pedro-claver: {lat: 10.42221, lon: -75.55103, externalId: "eswiki:Iglesia_de_San_Pedro_Claver"}
answers: [C, A, B, D, D]
