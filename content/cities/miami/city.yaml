geonamesId: 4164138
country: US
lat: 25.77427
lon: -80.19366
scene: {terrain: flat, water: sea, skyline: towers, flora: palm, light: dusk, motif: lighthouse}
chapters:
  origins: {sources: [Wikipedia/Miami, general]}
  food: {sources: [Wikipedia/Miami, general]}
  hiddenGems: {topics: [nature, nightlife], sources: [general]}
  legends: {topics: [architecture], sources: [general]}
  language: {sources: [Wikipedia/Miami, general]}
landmarks:
  vizcaya: {lat: 25.74361, lon: -80.21028, externalId: "frwiki:Villa_Vizcaya"}
  domino-park: {lat: 25.76550, lon: -80.21942, externalId: "eswiki:Parque_Máximo_Gómez"}
  cape-florida-lighthouse: {lat: 25.66659, lon: -80.15596, externalId: "frwiki:Phare_de_Cape_Florida"}
answers: [D, C, A, C, B]
