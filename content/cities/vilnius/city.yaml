geonamesId: 593116
country: LT
lat: 54.68916
lon: 25.2798
aliases: [Wilno, Vilna, Vilne]
scene: {terrain: hills, water: river, skyline: tiled, flora: broadleaf, light: golden, motif: balloon}
chapters:
  origins: {sources: [Wikipedia/Vilnius, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art, nightlife], sources: [general]}
  legends: {sources: [Wikipedia/Vilnius, general]}
  language: {sources: [Wikipedia/Vilnius, general]}
landmarks:
  gediminas-tower: {lat: 54.68667, lon: 25.29083, externalId: "wikidata:Q6598101"}
  bernardine-church: {lat: 54.68314, lon: 25.29390, externalId: "frwiki:Église_Saint-François-d'Assise_(Vilnius)"}
  st-peter-and-st-paul: {lat: 54.69400, lon: 25.30600, externalId: "eswiki:Iglesia_de_San_Pedro_y_San_Pablo_(Vilna)"}
answers: [A, B, A, C, D]
