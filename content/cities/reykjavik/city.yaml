geonamesId: 3413829
country: IS
lat: 64.13548
lon: -21.89541
aliases: [Reykjavík]
scene: {terrain: snowpeaks, water: sea, skyline: timber, flora: none, light: night, motif: church}
chapters:
  origins: {topics: [nature], sources: [Wikipedia/Reykjavík, Wikivoyage/Reykjavík, general]}
  food: {sources: [general]}
  hiddenGems: {topics: [nightlife], sources: [Wikivoyage/Reykjavík, general]}
  legends: {sources: [general]}
  language: {sources: [general]}
landmarks:
  hallgrimskirkja: {lat: 64.14194, lon: -21.92750, externalId: "eswiki:Hallgrímskirkja"}
  harpa: {lat: 64.15030, lon: -21.93250, externalId: "enwiki:Harpa_(concert_hall)"}
  sun-voyager: {lat: 64.14760, lon: -21.92231, externalId: "frwiki:Le_Voyageur_du_Soleil"}
answers: [B, B, C, A, D]
