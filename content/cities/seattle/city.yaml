geonamesId: 5809844
country: US
lat: 47.60621
lon: -122.33207
scene: {terrain: volcano, water: sea, skyline: towers, flora: pine, light: dawn, motif: needle}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Seattle, Wikivoyage/Seattle, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikipedia/Seattle, general]}
landmarks:
  pike-place-market: {lat: 47.60943, lon: -122.34170, externalId: "frwiki:Marché_de_Pike_Place"}
  central-library: {lat: 47.60611, lon: -122.33278, externalId: "eswiki:Biblioteca_Central_de_Seattle"}
  museum-of-flight: {lat: 47.51900, lon: -122.30000, externalId: "frwiki:Museum_of_Flight"}
answers: [D, B, D, C, A]
