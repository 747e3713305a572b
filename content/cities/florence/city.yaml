geonamesId: 3176959
country: IT
lat: 43.77925
lon: 11.24626
aliases: [Firenze, Florentia]
scene: {terrain: hills, water: river, skyline: tiled, flora: cypress, light: golden, motif: dome}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Florence, general]}
  food: {sources: [Wikipedia/Florence, general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [Wikipedia/Florence, Wikivoyage/Florence, general]}
landmarks:
  ponte-vecchio: {lat: 43.76799, lon: 11.25319, externalId: "eswiki:Puente_Viejo"}
  palazzo-vecchio: {lat: 43.76944, lon: 11.25611, externalId: "wikidata:Q271928"}
  baptistery: {lat: 43.77322, lon: 11.25460, externalId: "eswiki:Baptisterio_de_San_Juan_(Florencia)"}
answers: [C, B, A, B, D]
