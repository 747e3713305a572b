geonamesId: 2193733
country: NZ
lat: -36.84853
lon: 174.76349
aliases: [Tāmaki Makaurau]
scene: {terrain: volcano, water: sea, skyline: towers, flora: palm, light: day, motif: needle}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Auckland, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nature], sources: [Wikivoyage/Auckland, general]}
  language: {sources: [general]}
landmarks:
  sky-tower: {lat: -36.84846, lon: 174.76218, externalId: "eswiki:Sky_Tower"}
  civic-theatre: {lat: -36.85107, lon: 174.76392, externalId: "eswiki:Teatro_Civic_(Auckland)"}
  war-memorial-museum: {lat: -36.86030, lon: 174.77783, externalId: "frwiki:Musée_du_mémorial_de_guerre_d'Auckland"}
answers: [B, C, A, D, D]
