geonamesId: 2973783
country: FR
lat: 48.58392
lon: 7.74553
aliases: [Strossburi, Strassburg, Argentoratum]
scene: {terrain: flat, water: river, skyline: timber, flora: broadleaf, light: golden, motif: cathedral}
chapters:
  origins: {topics: [art], sources: [Wikipedia/Strasbourg, general]}
  food: {sources: [Wikivoyage/Strasbourg, general]}
  hiddenGems: {sources: [general]}
  legends: {topics: [architecture], sources: [Wikivoyage/Strasbourg, general]}
  language: {sources: [Wikipedia/Strasbourg, Wikivoyage/Strasbourg, general]}
landmarks:
  astronomical-clock: {lat: 48.58201, lon: 7.75144, externalId: "frwiki:Horloge_astronomique_de_Strasbourg"}
  saint-thomas: {lat: 48.57944, lon: 7.74528, externalId: "itwiki:Chiesa_di_Saint-Thomas"}
  european-parliament: {lat: 48.59751, lon: 7.76909, externalId: "itwiki:Parlamento_europeo"}
answers: [D, A, C, B, A]
