geonamesId: 2267057
country: PT
lat: 38.71667
lon: -9.13333
aliases: [Lisboa, Olisipo]
scene: {terrain: hills, water: river, skyline: tiled, flora: cypress, light: golden, motif: tram}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Lisbon, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikipedia/Lisbon, general]}
landmarks:
  belem-tower: {lat: 38.69139, lon: -9.21583, externalId: "wikidata:Q215003"}
  st-george-castle: {lat: 38.71389, lon: -9.13333, externalId: "wikidata:Q636780"}
  jeronimos: {lat: 38.69750, lon: -9.20667, externalId: "itwiki:Monastero_dos_Jerónimos"}
  commerce-square: {lat: 38.70750, lon: -9.13639, externalId: "eswiki:Praça_do_Comércio"}
  carmo-convent: {lat: 38.71220, lon: -9.14000, externalId: "enwiki:Carmo_Convent"}
  national-pantheon: {lat: 38.71500, lon: -9.12500, externalId: "eswiki:Panteão_Nacional"}
answers: [B, C, D, C, A]
