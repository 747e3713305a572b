geonamesId: 2179537
country: NZ
lat: -41.28664
lon: 174.77557
aliases: [Pōneke, Te Whanganui-a-Tara]
scene: {terrain: hills, water: sea, skyline: timber, flora: broadleaf, light: day, motif: tram}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Wellington, Wikivoyage/Wellington, general]}
  food: {topics: [nightlife], sources: [general]}
  hiddenGems: {topics: [art], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [general]}
landmarks:
  te-papa: {lat: -41.29059, lon: 174.78215, externalId: "frwiki:Te_Papa_Tongarewa"}
  bucket-fountain: {lat: -41.29222, lon: 174.77611, externalId: "eswiki:Fuente_The_Bucket"}
  parliamentary-library: {lat: -41.27720, lon: 174.77700, externalId: "enwiki:New_Zealand_Parliamentary_Library"}
answers: [B, B, A, D, C]
