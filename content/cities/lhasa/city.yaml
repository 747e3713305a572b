geonamesId: 1280737
country: CN
lat: 29.65
lon: 91.1
aliases: [Lasa, Rasa]
scene: {terrain: snowpeaks, water: river, skyline: whitewashed, flora: none, light: day, motif: palace}
chapters:
  origins: {topics: [architecture], sources: [Wikivoyage/Lhasa, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  potala-palace: {lat: 29.65778, lon: 91.11694, externalId: "wikidata:Q71229"}
  sera-monastery: {lat: 29.69806, lon: 91.13333, externalId: "frwiki:Monastère_de_Séra"}
answers: [D, B, A, B, C]
