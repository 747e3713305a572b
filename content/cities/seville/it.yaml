name: Siviglia
tagline: Fiori d'arancio e argento delle Indie
chapters:
  origins:
    title: Un porto di mare senza mare
    body: |
      Siviglia è a un'ottantina di chilometri dalla costa, e per due secoli fu la porta dell'America. Il Guadalquivir era abbastanza profondo per le navi oceaniche e abbastanza lungo da scoraggiare i pirati.

      I Romani avevano usato il porto, e i califfi almohadi ne avevano fatto una capitale, prima che Ferdinando III la prendesse nel 1248. Nel 1503 la Corona stabilì che tutto il commercio con le Indie passasse di qui. L'argento scavato nelle Ande con il lavoro forzato sbarcava a carrettate, e sui gradini della cattedrale si vendevano schiavi africani. Le cinque navi di Magellano partirono nel 1519. Ne tornò una, dopo il giro del mondo.

      Ma le navi crebbero e il fiume si interrò. Nel 1717 il monopolio passò a Cadice. A Siviglia restarono i palazzi, e il tempo di goderseli.
  food:
    title: Dolci da una mano invisibile
    body: |
      In un androne imbiancato di plaza de San Ildefonso, suoni un campanello e parli con un muro. Una voce dice Ave María Purísima. La risposta attesa è sin pecado concebida, concepita senza peccato. Poi puoi ordinare.

      Nel muro c'è una ruota di legno, che permette alle monache di clausura di vendere senza essere viste. I tuoi soldi girano, e torna una scatola di yemas de San Leandro. Sono piccoli coni di tuorlo, filato nello sciroppo bollente e chiuso in una crosta di zucchero. Le agostiniane li preparano da circa quattro secoli.

      Perché tanti tuorli? Si racconta che i cantinieri chiarificassero lo sherry con gli albumi e regalassero il resto ai conventi. Di rado un'elemosina è stata ripagata così bene.
  hiddenGems:
    title: L'uomo peggiore del mondo
    body: |
      A pochi minuti dalle code della cattedrale, una chiesa ti invita a calpestare il suo fondatore. La lapide dice che lì giacciono le ossa dell'uomo peggiore mai vissuto.

      Miguel Mañara scelse da sé quelle parole. Era un nobile giovane e ricco, poi spesso confuso con don Giovanni, e rimasto vedovo nel 1661 si votò a una confraternita che seppelliva annegati e giustiziati. Costruì l'Ospedale della Carità per i derelitti e ingaggiò i migliori artisti della città.

      Appena dentro, Valdés Leal dipinse uno scheletro che spegne una candela e un vescovo che marcisce nella bara. Murillo, autore delle scene più dolci, avrebbe detto che bisognava turarsi il naso. La casa accoglie ancora anziani che non hanno dove andare.
  legends:
    title: La testa del re
    body: |
      In una stretta via del centro, un re di pietra si affaccia da una nicchia. La via si chiama Cabeza del Rey Don Pedro, testa del re Pietro, e secondo la leggenda è una confessione.

      Una notte del Trecento, Pietro I uscì travestito, litigò con un nobile e lo uccise. Una vecchia si sporse dalla finestra con un lume a olio. Non vide il volto, ma sentì scricchiolare le ginocchia dell'assassino, e tutta Siviglia sapeva di chi fossero. L'indomani la famiglia chiese giustizia. Il re giurò che la testa del colpevole sarebbe stata esposta sul posto.

      Poi la testimone parlò. Pietro mantenne la parola e fece collocare la propria testa, scolpita. Il vicolo accanto si chiama Candilejo, per via di quel lume.
  language:
    title: Un rebus su ogni autobus
    body: |
      È sugli autobus, sui tombini e sulla bandiera. Le lettere enne e o, una specie di otto, poi di e o.

      L'otto è una matassa di lana, madeja. Leggi ad alta voce e ottieni no madeja do, cioè come un sivigliano dice no me ha dejado, non mi ha abbandonato. Secondo la tradizione, Alfonso X concesse il motto quando la città gli restò fedele contro il figlio ribelle. Il gioco riesce meglio con l'accento locale, che considera facoltative le consonanti. La esse finale diventa un soffio, e pescadito, pesciolino, arriva come pescaíto.

      La stessa economia trasforma mi alma, anima mia, in miarma. Ti chiameranno così camerieri e perfetti sconosciuti. Gli altri andalusi lo sentono tanto che chiamano i sivigliani miarmas.
landmarks:
  giralda:
    name: La Giralda
    teaser: Un minareto con un campanile per cappello e rampe al posto delle scale.
    story: |
      Cerca la linea in cui una fede dà il cambio all'altra. Il fusto di mattoni con la rete di rombi è un minareto almohade, finito nel 1198. La cella campanaria fu aggiunta nel Cinquecento. In cima, una donna di bronzo gira con il vento, e da quel girare viene il nome della torre. Dentro si sale per rampe, abbastanza larghe per un cavallo.
  alcazar:
    name: Alcázar reale
    teaser: Il palazzo di un re cristiano che loda Allah sui muri.
    story: |
      Fermati nel cortile principale e studia la facciata. Un'iscrizione gotica nomina Pietro I di Castiglia, e una fascia araba bianca e blu dice che non c'è vincitore se non Dio. Pietro costruì il palazzo dopo il 1360 con artigiani musulmani, alcuni mandati dal suo alleato di Granada. Nel Cortile delle Bambole, scova i minuscoli volti nascosti alla base di un arco.
  plaza-de-espana:
    name: Plaza de España
    teaser: Tutta la Spagna, disposta in una fila di panchine di maiolica.
    story: |
      La grande curva di mattoni vuole essere un abbraccio, aperto verso il fiume e le Americhe. Aníbal González la progettò per l'Esposizione iberoamericana del 1929. I quattro ponti rappresentano gli antichi regni. Cammina lungo il muro, dove ogni provincia ha la sua nicchia di azulejos con una mappa e una scena storica. I visitatori spagnoli vanno dritti alla propria e si siedono per la foto.
quiz:
  - ask: Quale città tolse a Siviglia il monopolio del commercio americano?
    options: [Cadice, Malaga, Barcellona, Huelva]
  - ask: Come consegnano i dolci le monache di San Leandro?
    options: [Da un balcone, Dal campanile, Da una cantina, Con una ruota]
  - ask: Chi seppelliva la confraternita di Miguel Mañara?
    options: [Annegati e giustiziati, Toreri, Sovrani, Vescovi]
  - ask: Nella leggenda, che cosa tradì re Pietro?
    options: [L'anello, Le ginocchia, Il cavallo, Il profumo]
  - ask: Che cos'è l'otto nel motto di Siviglia?
    options: [Una catena, Due arance, Una matassa, Una clessidra]
say:
  madeja: madeca
  dejado: decado
  Mañara: Magnara
