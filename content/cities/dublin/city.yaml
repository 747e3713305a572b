geonamesId: 2964574
country: IE
lat: 53.33306
lon: -6.24889
aliases: [Baile Átha Cliath]
scene: {terrain: hills, water: river, skyline: gabled, flora: broadleaf, light: day, motif: bridge}
chapters:
  origins: {sources: [Wikipedia/Dublin, Wikivoyage/Dublin, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [architecture], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [general]}
landmarks:
  st-patricks-cathedral: {lat: 53.33944, lon: -6.27139, externalId: "itwiki:Cattedrale_di_San_Patrizio_(Dublino)"}
  trinity-college: {lat: 53.34444, lon: -6.25833, externalId: "eswiki:Trinity_College_(Dublín)"}
  christ-church-cathedral: {lat: 53.34310, lon: -6.27139, externalId: "enwiki:Christ_Church_Cathedral,_Dublin"}
answers: [A, D, C, B, C]
