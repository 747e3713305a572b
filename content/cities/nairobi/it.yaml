name: Nairobi
tagline: Acqua fresca, lingua svelta e leoni in periferia
chapters:
  origins:
    title: Una sosta al miglio 327
    body: |
      Nessuno scelse Nairobi come capitale. Nel 1899 i britannici posavano una ferrovia da Mombasa al lago Vittoria, così costosa che la chiamarono la linea dei pazzi. Gli ingegneri arrivarono all'ultima pianura prima della salita verso la Rift Valley, e si fermarono a riordinare i materiali.

      Era una palude dove i masai abbeveravano il bestiame, e la chiamavano Enkare Nairobi, acqua fresca. Le tende diventarono baracche di lamiera. Gli operai indiani della linea aprirono un bazar. I medici avvertirono che il posto era malsano e bisognava spostarsi, e mentre ci si pensava arrivò il governo. Agli africani serviva un permesso per abitare sulla propria terra.

      Con l'indipendenza, nel 1963, la città fu loro. La piana accanto non fu mai edificata, e i leoni cacciano ancora in vista degli uffici.
  food:
    title: Spingere la settimana
    body: |
      La verdura quotidiana di Nairobi ha il nome più onesto della cucina. È il sukuma wiki, in swahili spingi la settimana. Questo cavolo scuro, affettato dalla mama mboga del banco all'angolo e saltato con cipolla e pomodoro, ti porta fino allo stipendio. Si raccoglie con l'ugali, una polenta soda di mais che incavi con il pollice.

      Quando lo stipendio arriva, c'è il nyama choma, la carne arrosto. Al mercato Kenyatta scegli da crudo il tuo pezzo di capra, poi aspetti un'ora che cuocia sulla brace, con poco più che sale. L'attesa è la cosa principale, e vi si decide buona parte della politica keniota.

      Arriva su un tagliere, si taglia a tavola e si accompagna con il kachumbari, insalata di pomodoro e cipolla. Lunedì, di nuovo cavolo.
  hiddenGems:
    title: La foresta che non era in vendita
    body: |
      Pochi chilometri a nord del traffico, un sentiero di terra rossa porta a una cascata. In alto schiamazzano le scimmie, e ci sono grotte dove si sarebbero nascosti i combattenti Mau Mau. È la foresta di Karura, e per poco non diventò un quartiere residenziale.

      Negli anni Novanta una buona parte fu ceduta in silenzio ad amici del governo. La biologa Wangari Maathai rispose come sempre, presentandosi con delle piantine. Nel gennaio 1999 guardie assoldate la picchiarono al cancello mentre cercava di piantarne una. Firmò la denuncia con il proprio sangue. Gli studenti riempirono le strade, e i costruttori si ritirarono.

      Cinque anni dopo vinse il Nobel per la pace, prima donna africana. La domenica mezza Nairobi sembra fare jogging dentro il suo migliore argomento.
  legends:
    title: Le nocche del gigante
    body: |
      Guarda a sud-ovest da un palazzo alto, e vedrai un crinale azzurro con una fila di gobbe tonde. Chiudi il pugno e mettilo accanto. Le colline Ngong sono identiche.

      I masai se ne sono accorti. In un racconto, un gigante veniva dal Kilimangiaro con la testa tra le nuvole, e inciampò. Allungò una mano e si aggrappò al suolo, e le colline sono la terra che gli uscì tra le dita. In un altro, Dio aveva finito il mondo e scosse via il fango che gli era rimasto sotto le unghie.

      Per i geologi è l'orlo consumato di un vecchio vulcano. Sali tra le pale eoliche, e vedrai il terreno precipitare nella grande Rift Valley. È senz'altro un posto dove guardare dove si mettono i piedi.
  language:
    title: Già vecchio entro venerdì
    body: |
      Molti a Nairobi hanno una lingua per la nonna, lo swahili per il mercato e l'inglese per l'ufficio. Per gli amici hanno lo sheng. È cresciuto nei quartieri affollati di Eastlands, con grammatica swahili e parole sgraffignate all'inglese, al kikuyu, al luo e a chiunque altro.

      Niaje è ciao, e si risponde poa, tutto bene. I soldi sono chapaa, o ganji, o qualcosa di più nuovo. Siccome lo scopo è seminare genitori e polizia, una parola si butta appena loro la imparano. Perfino il nome della città è stato rivoltato, in Kanairo.

      Le novità viaggiano in matatu, i minibus che passano rombando coperti di rapper e di santi. Il nome viene dalla parola tre, per le monete della prima tariffa. Ormai le banche fanno pubblicità in sheng, quindi dovrà cambiare di nuovo.
landmarks:
  karen-blixen-museum:
    name: Museo Karen Blixen
    teaser: Aveva una fattoria in Africa. Era troppo in alto per il caffè.
    story: |
      La scrittrice danese visse in questo bungalow di pietra dal 1917 al 1931, quando la piantagione fallì. Tornata a casa, trasformò la perdita nel libro La mia Africa. I lettori kenioti contestano da tempo il suo ritratto dei kikuyu, a cui questa terra era appartenuta. Gira sul retro, dove vecchie macine fanno da tavoli, e guarda le colline Ngong. Lassù è sepolto il suo amante, Denys Finch Hatton.
  national-archives:
    name: Archivio nazionale del Kenya
    teaser: Tutti si danno appuntamento qui fuori. Quasi nessuno sa che cosa c'è dentro.
    story: |
      Di' ci vediamo all'Archivio, e chiunque a Nairobi saprà dove aspettare. Le colonne sono quelle di una banca coloniale. Entra, e il vecchio salone degli sportelli è pieno di maschere, perline e sculture di tutta l'Africa. Le raccolse Joseph Murumbi, figlio di un mercante di Goa e di madre masai, che diventò vicepresidente e si dimise in pochi mesi. Preferiva l'arte.
quiz:
  - ask: Che cosa significa Enkare Nairobi?
    options: [Terra rossa, Acqua fresca, Riposo del leone, Altopiano]
  - ask: Che cos'è il sukuma wiki?
    options: [Capra arrosto, Cavolo saltato, Polenta di mais, Insalata di pomodori]
  - ask: Chi guidò la lotta per la foresta di Karura?
    options: [Wangari Maathai, Karen Blixen, Jomo Kenyatta, Richard Leakey]
  - ask: A che cosa somiglierebbero le colline Ngong?
    options: [A un leone addormentato, A una fila di capanne, Al dorso di un cammello, A delle nocche]
  - ask: Che cos'è un matatu?
    options: [Un saluto, Una banconota, Un minibus, Una nonna]
say:
  Niaje: Niàge
  choma: ciòma
  chapaa: ciapà
