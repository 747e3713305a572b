geonamesId: 2995469
country: FR
lat: 43.29695
lon: 5.38107
aliases: [Massalia, Marseilles]
scene: {terrain: hills, water: sea, skyline: tiled, flora: pine, light: day, motif: sailboat}
chapters:
  origins: {sources: [Wikipedia/Marseille, general]}
  food: {sources: [Wikipedia/Marseille, Wikivoyage/Marseille, general]}
  hiddenGems: {topics: [nature, art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [general]}
landmarks:
  notre-dame-de-la-garde: {lat: 43.28389, lon: 5.37083, externalId: "eswiki:Notre-Dame_de_la_Garde"}
  chateau-d-if: {lat: 43.27986, lon: 5.32514, externalId: "wikidata:Q622500"}
  cite-radieuse: {lat: 43.26132, lon: 5.39626, externalId: "eswiki:Unité_d'Habitation"}
answers: [D, C, C, B, A]
