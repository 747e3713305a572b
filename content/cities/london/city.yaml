geonamesId: 2643743
country: GB
lat: 51.50853
lon: -0.12574
aliases: [Londinium]
scene: {terrain: flat, water: river, skyline: boulevard, flora: broadleaf, light: dusk, motif: clock-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/London, general]}
  food: {sources: [Wikivoyage/London, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikivoyage/London, general]}
landmarks:
  tower-of-london: {lat: 51.50820, lon: -0.07620, externalId: "wikidata:Q62378"}
  big-ben: {lat: 51.50083, lon: -0.12444, externalId: "itwiki:Big_Ben"}
  trafalgar-square: {lat: 51.50806, lon: -0.12806, externalId: "eswiki:Trafalgar_Square"}
  buckingham-palace: {lat: 51.50100, lon: -0.14200, externalId: "wikidata:Q42182"}
  natural-history-museum: {lat: 51.49598, lon: -0.17637, externalId: "eswiki:Museo_de_Historia_Natural_de_Londres"}
  temple-church: {lat: 51.51333, lon: -0.11028, externalId: "itwiki:Chiesa_del_Tempio"}
answers: [C, A, D, D, B]
