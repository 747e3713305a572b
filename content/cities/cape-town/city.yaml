geonamesId: 3369157
country: ZA
lat: -33.92584
lon: 18.42322
aliases: [Kaapstad, iKapa]
scene: {terrain: mesa, water: sea, skyline: colonial, flora: pine, light: day, motif: cable-car}
chapters:
  origins: {sources: [Wikipedia/Cape Town, Wikivoyage/Cape Town, general]}
  food: {sources: [Wikivoyage/Cape Town, general]}
  hiddenGems: {topics: [nature], sources: [general]}
  legends: {topics: [nature], sources: [general]}
  language: {sources: [Wikivoyage/Cape Town, general]}
landmarks:
  castle-of-good-hope: {lat: -33.92591, lon: 18.42772, externalId: "wikidata:Q1049562"}
  st-georges-cathedral: {lat: -33.92500, lon: 18.41940, externalId: "enwiki:St._George's_Cathedral,_Cape_Town"}
  groote-kerk: {lat: -33.92480, lon: 18.42090, externalId: "enwiki:Groote_Kerk,_Cape_Town"}
  green-point-lighthouse: {lat: -33.90167, lon: 18.40000, externalId: "eswiki:Faro_de_Green_Point_(Ciudad_del_Cabo)"}
  mutual-building: {lat: -33.92420, lon: 18.42220, externalId: "enwiki:Mutual_Building"}
  groote-schuur-hospital: {lat: -33.94100, lon: 18.46300, externalId: "itwiki:Ospedale_Groote_Schuur"}
answers: [B, D, D, C, A]
