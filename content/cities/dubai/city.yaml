geonamesId: 292223
country: AE
lat: 25.07725
lon: 55.30927
aliases: [Dubayy]
scene: {terrain: dunes, water: sea, skyline: towers, flora: palm, light: dusk, motif: skyscraper}
chapters:
  origins: {sources: [Wikivoyage/Dubai, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {sources: [general]}
  language: {topics: [architecture], sources: [general]}
landmarks:
  burj-khalifa: {lat: 25.19714, lon: 55.27411, externalId: "eswiki:Burj_Khalifa"}
  burj-al-arab: {lat: 25.14111, lon: 55.18556, externalId: "eswiki:Burj_Al_Arab"}
  dubai-fountain: {lat: 25.19518, lon: 55.27506, externalId: "frwiki:Fontaine_de_Dubaï"}
answers: [B, C, D, A, C]
