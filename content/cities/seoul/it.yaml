name: Seul
tagline: Cime di granito, porte antiche e notti in bianco
chapters:
  origins:
    title: Novantotto giorni, quattro montagne
    body: |
      Quando il fondatore della dinastia Joseon volle una nuova capitale, i suoi consiglieri cercarono montagne alle spalle e acqua davanti. Le trovarono sul fiume Han. La corte traslocò nel 1394, e due anni dopo arrivarono le mura.

      Furono chiamati quasi duecentomila uomini, d’inverno e a fine estate, quando i campi potevano farne a meno. In soli novantotto giorni stesero circa diciotto chilometri di bastioni sui crinali di quattro montagne. Le grandi porte presero il nome di virtù confuciane, con la benevolenza a est e il decoro a sud.

      Puoi ancora percorrerle quasi tutte, tra pini e gazze. Fai caso alle pietre scritte. Ogni squadra firmava il suo tratto, così, se crollava, il re sapeva chi richiamare.
  food:
    title: La zuppa del turno di notte
    body: |
      Il piatto di Seul è bianco, semplice e arriva del tutto scondito. Il seolleongtang è fatto di ossa di bue bollite per quasi un giorno, finché il brodo sembra latte. Sale e cipollotto li aggiungi tu, e se vuoi sembrare del posto versaci il succo del kimchi di ravanello.

      Si racconta che sia nato all’altare di Seonnongdan, dove ogni primavera il re arava un solco e si cucinava un bue per la folla. Negli anni Venti i fattorini lo portavano già in bicicletta in tutta la città, anche a signori troppo fieri per farsi vedere a mangiarlo.

      I pentoloni non si fermano facilmente, perciò molti locali non chiudono mai. Alle cinque del mattino i tassisti siedono accanto ai reduci del karaoke, tutti in lenta riparazione.
  hiddenGems:
    title: Meno di un solo verso
    body: |
      I padiglioni di Gilsangsa, su un pendio boscoso di Seongbuk, non sembrano proprio un tempio. Erano infatti uno dei ristoranti più esclusivi di Seul, dove i politici stringevano accordi mentre le intrattenitrici versavano da bere.

      La proprietaria, Kim Yeong-han, era stata una di loro. Da giovane, raccontava, aveva amato il poeta Baek Seok. La famiglia si oppose, lui andò a nord e la divisione della Corea fece il resto. Da anziana lesse i saggi di un monaco sul non possedere nulla e gli offrì l’intera tenuta. Lui rifiutò per anni. Il tempio aprì finalmente nel 1997.

      A chi le chiedeva se rimpiangesse quella fortuna, pare abbia risposto che non valeva un solo verso del suo poeta. Le sue ceneri furono sparse qui, in un giorno di neve.
  legends:
    title: Ancora dieci li
    body: |
      Il monaco Muhak, mandato a cercare un luogo per la nuova capitale, era piuttosto soddisfatto della pianura che aveva raggiunto. Lì vicino un vecchio contadino sgridava il suo bue. La bestia, diceva, era stupida come Muhak, sempre fuori dalla strada giusta.

      Il monaco, secondo la leggenda, ingoiò l’orgoglio, si inchinò e chiese quale fosse la strada giusta. Il contadino indicò il nordovest e gli disse di fare altri dieci li, circa un’ora di cammino. Muhak arrivò così ai piedi del monte Bugak, dove oggi sorge il palazzo reale.

      Da allora il luogo del suo errore si chiama Wangsimni, cioè fai dieci li. Oggi è un grande nodo della metropolitana, pieno di gente che non è ancora arrivata.
  language:
    title: Un alfabeto prima di pranzo
    body: |
      Quasi tutti gli alfabeti sono cresciuti da soli. Questo fu annunciato, in un palazzo di Seul, nel 1446. Si scriveva in caratteri cinesi, che richiedevano anni di studio, e al re Sejong dispiaceva che la gente comune non potesse mettere per iscritto i suoi guai.

      Le sue consonanti sono piccoli schemi della bocca. La enne mostra la lingua dietro i denti, la emme le labbra. Le vocali combinano un punto per il cielo, una linea piatta per la terra e una verticale per l’uomo. Il manuale prometteva che un saggio l’avrebbe imparato in una mattina, e uno sciocco in dieci giorni.

      I dotti lo derisero, ma l’hangul vinse e oggi ha la sua festa nazionale. Il nome della città gli si addice. Seul è una parola indigena e significa semplicemente la capitale.
landmarks:
  gyeongbokgung:
    name: Palazzo Gyeongbokgung
    teaser: Quel lastricato grezzo è più furbo di quanto sembri.
    story: |
      Fermati davanti alla sala del trono, con la montagna alle sue spalle. I cippi nel cortile indicavano a ogni funzionario il suo posto, secondo il rango. Il granito irregolare smorza il riverbero e fa scorrere la pioggia. Costruito nel 1395, il palazzo fu bruciato, rifatto e poi in gran parte smantellato sotto il dominio giapponese. Lo stanno rimontando, un padiglione alla volta.
  namdaemun:
    name: Porta Namdaemun
    teaser: La sua insegna è appesa nell’altro verso, apposta.
    story: |
      Il nome della grande porta meridionale è scritto dall’alto in basso. Secondo la tradizione, l’insegna verticale doveva respingere l’energia infuocata di una montagna oltre il fiume. Nel 2008 un piromane bruciò il padiglione mentre il paese guardava in lacrime. I pompieri salvarono l’insegna. I carpentieri impiegarono cinque anni a rifare la porta, e la riappesero.
  deoksugung:
    name: Palazzo Deoksugung
    teaser: Colonne greche in una reggia coreana, e un muro che le coppie evitano.
    story: |
      Oltre i tetti ricurvi ti imbatti in una dimora di pietra con colonne classiche. La commissionò l’imperatore Gojong mentre lottava per una Corea moderna e indipendente. Amava anche il caffè. Poi segui il bel viale lungo il muro esterno, ma forse non con la tua metà. Si dice che le coppie che lo percorrono si lascino, perché lì vicino c’era il tribunale dei divorzi.
quiz:
  - ask: Perché i costruttori delle mura firmavano le pietre?
    options: [Per essere pagati, Per onorare gli antenati, Per essere richiamati in caso di crollo, Per scacciare gli spiriti]
  - ask: Che cosa rende bianco il seolleongtang?
    options: [Il latte di soia, Le ossa di bue bollite a lungo, La farina di riso, I pinoli macinati]
  - ask: Che cos’era Gilsangsa prima di diventare un tempio?
    options: [Una prigione, Una scuola, Un’ambasciata, Un ristorante]
  - ask: Chi disse al monaco Muhak di camminare ancora?
    options: [Un contadino, Un traghettatore, Un bambino, Una tigre]
  - ask: A che cosa si ispirano le consonanti dell’hangul?
    options: [Alle costellazioni, A impronte di animali, Alla bocca, A telai di finestre]
say:
  seolleongtang: sollongtang
  Joseon: Gioson
  Gilsangsa: Ghilsangsa
