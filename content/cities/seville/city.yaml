geonamesId: 2510911
country: ES
lat: 37.38283
lon: -5.97317
aliases: [Sevilla, Hispalis]
scene: {terrain: flat, water: river, skyline: whitewashed, flora: palm, light: golden, motif: bell-tower}
chapters:
  origins: {sources: [Wikipedia/Seville, general]}
  food: {sources: [Wikipedia/Seville, general]}
  hiddenGems: {topics: [art], sources: [Wikipedia/Seville, general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Seville, general]}
landmarks:
  giralda: {lat: 37.38619, lon: -5.99242, externalId: "itwiki:Giralda"}
  alcazar: {lat: 37.38383, lon: -5.99156, externalId: "eswiki:Reales_Alcázares_de_Sevilla"}
  plaza-de-espana: {lat: 37.37690, lon: -5.98694, externalId: "enwiki:Plaza_de_España,_Seville"}
answers: [A, D, A, B, C]
