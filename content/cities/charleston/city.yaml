geonamesId: 4574324
country: US
lat: 32.77657
lon: -79.93092
aliases: [Charles Town]
scene: {terrain: flat, water: sea, skyline: colonial, flora: palm, light: golden, motif: church}
chapters:
  origins: {sources: ["Wikipedia/Charleston, South Carolina", general]}
  food: {sources: ["Wikipedia/Charleston, South Carolina", general]}
  hiddenGems: {topics: [art, architecture], sources: [general]}
  legends: {sources: [general]}
  language: {sources: ["Wikipedia/Charleston, South Carolina", "Wikivoyage/Charleston (South Carolina)", general]}
landmarks:
  fort-sumter: {lat: 32.75250, lon: -79.87444, externalId: "wikidata:Q737517"}
  old-exchange: {lat: 32.77683, lon: -79.92684, externalId: "wikivoyage-de:The Old Exchange & Provost Dungeon (Charleston"}
answers: [C, B, B, A, D]
