geonamesId: 1581130
country: VN
lat: 21.0245
lon: 105.84117
aliases: [Hà Nội, Thang Long]
scene: {terrain: flat, water: lake, skyline: eaves, flora: broadleaf, light: dawn, motif: pavilion}
chapters:
  origins: {sources: [Wikipedia/Hanoi, general]}
  food: {sources: [general]}
  hiddenGems: {sources: [Wikivoyage/Hanoi, general]}
  legends: {topics: [nature], sources: [Wikivoyage/Hanoi, general]}
  language: {sources: [general]}
landmarks:
  temple-of-literature: {lat: 21.02861, lon: 105.83556, externalId: "eswiki:Templo_de_la_literatura"}
  one-pillar-pagoda: {lat: 21.03586, lon: 105.83332, externalId: "frwiki:Chua_Môt_Côt"}
  opera-house: {lat: 21.02420, lon: 105.85800, externalId: "enwiki:Hanoi_Opera_House"}
answers: [A, B, D, C, B]
