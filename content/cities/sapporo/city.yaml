geonamesId: 2128295
country: JP
lat: 43.06667
lon: 141.35
scene: {terrain: snowpeaks, water: river, skyline: towers, flora: pine, light: dusk, motif: iron-tower}
chapters:
  origins: {sources: [Wikipedia/Sapporo, Wikivoyage/Sapporo, general]}
  food: {topics: [nightlife], sources: [Wikivoyage/Sapporo, general]}
  hiddenGems: {topics: [art, nature], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikipedia/Sapporo, general]}
landmarks:
  clock-tower: {lat: 43.06260, lon: 141.35368, externalId: "wikivoyage-fr:Tour de l'horloge"}
  beer-museum: {lat: 43.07167, lon: 141.36884, externalId: "wikivoyage-fr:Musée de la Bière de Sapporo"}
answers: [A, C, D, D, B]
