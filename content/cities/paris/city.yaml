geonamesId: 2988507
country: FR
lat: 48.85341
lon: 2.3488
aliases: [Lutetia, Paname]
scene: {terrain: flat, water: river, skyline: boulevard, flora: broadleaf, light: dusk, motif: iron-tower}
chapters:
  origins: {topics: [architecture], sources: [Wikipedia/Paris, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [art, nightlife], sources: [general]}
  language: {sources: [Wikipedia/Paris, general]}
landmarks:
  eiffel-tower: {lat: 48.85832, lon: 2.29449, externalId: "eswiki:Torre_Eiffel"}
  notre-dame: {lat: 48.85278, lon: 2.34972, externalId: "itwiki:Cattedrale_di_Notre-Dame"}
  louvre-pyramid: {lat: 48.86103, lon: 2.33582, externalId: "frwiki:Pyramide_du_Louvre"}
  arc-de-triomphe: {lat: 48.87389, lon: 2.29472, externalId: "itwiki:Place_Charles-de-Gaulle"}
  sacre-coeur: {lat: 48.88667, lon: 2.34306, externalId: "eswiki:Basílica_del_Sagrado_Corazón_(París)"}
  pantheon: {lat: 48.84611, lon: 2.34583, externalId: "eswiki:Panteón_de_París"}
answers: [A, B, C, D, A]
