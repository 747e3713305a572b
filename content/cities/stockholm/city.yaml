geonamesId: 2673730
country: SE
lat: 59.32938
lon: 18.06871
scene: {terrain: flat, water: sea, skyline: gabled, flora: pine, light: dusk, motif: bell-tower}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Stockholm, Wikivoyage/Stockholm, general]}
  food: {sources: [Wikivoyage/Stockholm, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [art], sources: [general]}
  language: {sources: [general]}
landmarks:
  vasa-museum: {lat: 59.32794, lon: 18.09139, externalId: "eswiki:Museo_Vasa"}
  city-hall: {lat: 59.32750, lon: 18.05500, externalId: "eswiki:Ayuntamiento_de_Estocolmo"}
  royal-palace: {lat: 59.32690, lon: 18.07170, externalId: "enwiki:Stockholm_Palace"}
answers: [B, D, C, C, A]
