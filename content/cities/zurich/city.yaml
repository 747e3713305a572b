geonamesId: 2657896
country: CH
lat: 47.36667
lon: 8.55
aliases: [Züri, Turicum]
scene: {terrain: snowpeaks, water: lake, skyline: gabled, flora: broadleaf, light: day, motif: clock-tower}
chapters:
  origins: {sources: [Wikipedia/Zurich, Wikipedia/Zürich, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [nightlife], sources: [Wikipedia/Zurich, general]}
landmarks:
  grossmunster: {lat: 47.37013, lon: 8.54396, externalId: "wikivoyage-fr-2016"}
  cabaret-voltaire: {lat: 47.37161, lon: 8.54399, externalId: "frwiki:Cabaret_Voltaire"}
  polybahn: {lat: 47.37647, lon: 8.54397, externalId: "frwiki:Polybahn"}
answers: [B, A, C, D, A]
