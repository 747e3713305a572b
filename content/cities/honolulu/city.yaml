geonamesId: 5856195
country: US
lat: 21.30694
lon: -157.85833
aliases: [Waikiki]
scene: {terrain: volcano, water: sea, skyline: towers, flora: palm, light: golden, motif: mountain}
chapters:
  origins: {sources: [Wikipedia/Honolulu, Wikivoyage/Honolulu, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikipedia/Honolulu, general]}
landmarks:
  uss-arizona-memorial: {lat: 21.36478, lon: -157.95011, externalId: "eswiki:USS_Arizona_(BB-39)"}
  bishop-museum: {lat: 21.33306, lon: -157.87083, externalId: "eswiki:Bishop_Museum"}
  foster-botanical-garden: {lat: 21.31611, lon: -157.85778, externalId: "eswiki:Jardín_Botánico_Foster"}
answers: [C, B, A, C, D]
