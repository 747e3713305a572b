geonamesId: 3936456
country: PE
lat: -12.04318
lon: -77.02824
aliases: [Ciudad de los Reyes]
scene: {terrain: mesa, water: sea, skyline: colonial, flora: palm, light: dusk, motif: cathedral}
chapters:
  origins: {sources: [Wikipedia/Lima, general]}
  food: {sources: [Wikipedia/Lima, Wikivoyage/Lima, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Lima, general]}
landmarks:
  cathedral: {lat: -12.04647, lon: -77.03004, externalId: "eswiki:Catedral_de_Lima"}
  huaca-pucllana: {lat: -12.11110, lon: -77.03390, externalId: "frwiki:Huaca_Pucllana"}
  larco-museum: {lat: -12.07231, lon: -77.07081, externalId: "eswiki:Museo_Arqueológico_Rafael_Larco_Herrera"}
answers: [B, C, A, D, D]
