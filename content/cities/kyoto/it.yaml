name: Kyoto
tagline: Mille anni di imperatori e buone maniere
chapters:
  origins:
    title: Solo due templi ammessi
    body: |
      La città dei templi fu fondata per sfuggire ai templi. Nella vecchia capitale, Nara, il clero buddhista era diventato così potente che l'imperatore Kanmu decise di traslocare. La prima sede gli portò un omicidio e alluvioni, e durò dieci anni.

      Nel 794 ci riprovò, in una valle chiusa dai monti su tre lati. La chiamò Heian-kyo, capitale della pace e della tranquillità, e la disegnò a scacchiera, come Chang'an in Cina. Furono ammessi solo due templi ufficiali, ai due lati della porta sud. Quello orientale, il To-ji, c'è ancora.

      Gli imperatori rimasero fino al 1869, quando la corte si stabilì a Tokyo. Quanto alla regola sui templi, non ha retto. Oggi Kyoto ne conta circa milleseicento.
  food:
    title: Il pesce che sopravviveva al viaggio
    body: |
      Tendi l'orecchio a luglio, al banco di un ristorante di Kyoto, e forse sentirai uno scricchiolio regolare. Il cuoco sta tagliando lische.

      Il pesce è l'hamo, parente del grongo, lungo, feroce e così pieno di spine che altrove spesso lo snobbavano. Ma Kyoto è nell'entroterra e, senza frigoriferi, d'estate quasi tutto il pesce si guastava per strada. L'hamo arrivava vivo. Così i cuochi trovarono il modo di mangiarlo. Con un coltello lungo e pesante lo incidono quasi a ogni millimetro, attraverso carne e lische, mai attraverso la pelle.

      Nell'acqua bollente ogni pezzo si apre come un fiore bianco. Si serve freddo, con pasta di prugne aspre. Durante la festa di Gion se ne mangia tanto che la chiamano anche festa dell'hamo.
  hiddenGems:
    title: Milleduecento volti nel muschio
    body: |
      Supera il bosco di bambù di Arashiyama e sali finché la folla non si esaurisce. All'Otagi Nenbutsu-ji ti aspetta un'altra folla, e questa è di pietra.

      Il piccolo tempio era stato allagato, spostato e devastato da un tifone quando lo prese in cura Kocho Nishimura, scultore e monaco. Nel 1981 invitò la gente comune a scolpire un discepolo del Buddha. Insegnò come fare e lasciò che ognuno trovasse il volto che voleva. Dieci anni dopo erano milleduecento.

      Alcuni pregano, altri ridono di gusto. Due si dividono il sakè. Uno ha una racchetta da tennis. Il pendio umido li ha vestiti di muschio, e sembrano vecchi di secoli. Percorri le file con calma. I visitatori amano dire che uno di loro ti somiglia.
  legends:
    title: Turno di notte nell'oltretomba
    body: |
      Ono no Takamura è esistito davvero. Era un poeta e cortigiano del IX secolo, così schietto che una volta fu esiliato alle isole Oki. Secondo la leggenda di Kyoto, aveva anche un secondo lavoro.

      Ogni sera andava al tempio Rokudo Chinno-ji, vicino agli antichi cimiteri, e si calava in un pozzo. Laggiù faceva l'assistente di Enma, il giudice dei morti. Un racconto parla di un ministro che morì, fu condotto in tribunale e ci trovò seduto il collega d'ufficio. Takamura mise una buona parola, e il ministro si risvegliò nel suo letto.

      Il pozzo è ancora nel giardino del tempio. Ogni agosto si fa la fila per suonare una campana che, si dice, arriva fino all'altro mondo e richiama a casa gli antenati.
  language:
    title: Gradisce un po' di riso?
    body: |
      Se a Kyoto il padrone di casa ti offre il bubuzuke, una semplice ciotola di riso con il tè, cerca le scarpe. La battuta gira in tutto il Giappone. L'offerta vorrebbe dire che è ora di andare.

      È soprattutto un numero da cantastorie comici, ma resiste perché la parlata locale, il kyo-kotoba, è dolce e indiretta. Per secoli fu la lingua della capitale e il modello del paese. Grazie si dice okini, con una o lunga e lenta. Il negoziante ti accoglie con oideyasu. Perfino il fagiolo ha un titolo, omame-san, più o meno l'onorevole signor Fagiolo.

      Anche gli indirizzi hanno parole proprie. Andare a nord è agaru, salire, verso il palazzo. Andare a sud è sagaru. L'imperatore è partito da un pezzo, ma le indicazioni si inchinano ancora.
landmarks:
  golden-pavilion:
    name: Padiglione d'oro
    teaser: Il buen retiro di uno shogun, più giovane di quanto sembri.
    story: |
      Guarda il padiglione due volte, sulla riva e nello stagno. Fu costruito per lo shogun a riposo Ashikaga Yoshimitsu, e ciascuno dei tre piani segue uno stile diverso. Solo i due superiori sono coperti di foglia d'oro. Nel 1950 un giovane novizio lo incendiò, e quello che vedi fu ricostruito nel 1955. L'uccello sul tetto è, giustamente, una fenice.
  kiyomizu-dera:
    name: Kiyomizu-dera
    teaser: La terrazza che in Giappone vuol dire fare il grande passo.
    story: |
      La grande terrazza di legno sporge a tredici metri sul pendio, sopra pilastri incastrati senza chiodi. Quando un giapponese prende una decisione audace, parla ancora di saltare dalla terrazza del Kiyomizu. Scendi a vedere gli incastri da sotto. Lì troverai anche tre sottili getti che cadono affiancati, l'acqua pura che dà il nome al tempio.
  fushimi-inari:
    name: Santuario Fushimi Inari
    teaser: Migliaia di portali rossi, ognuno con un nome sulla schiena.
    story: |
      Comincia dalle volpi di pietra. Sono le messaggere di Inari, divinità del riso, e una stringe in bocca la chiave del granaio. Inari protegge anche gli affari, il che spiega le gallerie di portali vermigli su per la montagna. Attraversane qualcuno, poi voltati. Le scritte nere sul retro indicano la data e la persona o l'azienda che ha pagato.
  ryoan-ji:
    name: Ryoan-ji
    teaser: Quindici pietre. Prova a vederle tutte insieme.
    story: |
      Siediti sulla veranda e conta le pietre nella ghiaia rastrellata. Sono quindici, ma quasi da ogni posto almeno una si nasconde. Nessuno sa con certezza chi abbia creato questo giardino zen, né che cosa significhi. C'è chi vede isole e chi una tigre che guida i cuccioli nell'acqua. Osserva anche il muro. Le macchie verrebbero dall'olio mescolato all'argilla.
  nijo-castle:
    name: Castello di Nijo
    teaser: I pavimenti cantano dove gli shogun uscirono di scena.
    story: |
      Entra nel palazzo e ascolta i tuoi passi. I corridoi cinguettano perché sotto le assi delle graffe sfregano contro i chiodi. Li chiamano pavimenti dell'usignolo. Il primo shogun Tokugawa completò la residenza nel 1603, e poi vi si dipinsero tigri e pini per impressionare gli ospiti. In queste stesse sale, nel 1867, l'ultimo shogun annunciò che restituiva il potere all'imperatore.
  sanjusangen-do:
    name: Sanjusangen-do
    teaser: Mille e una figura dorata aspettano in una sola sala.
    story: |
      Questa sala di legno è lunga circa centoventi metri, e servono tutti. Mille statue a grandezza naturale di Kannon, bodhisattva della compassione, sono schierate ai lati di un gigante seduto. Confronta i volti, perché li scolpirono molte mani. Poi costeggia la veranda ovest, dove gli arcieri samurai gareggiavano tirando da un capo all'altro per un giorno e una notte.
quiz:
  - ask: A quale influenza voleva sottrarsi l'imperatore Kanmu lasciando Nara?
    options: [Ai samurai, Al clero buddhista, Ai mercanti di riso, Agli inviati cinesi]
  - ask: Perché l'hamo è diventato il pesce estivo di Kyoto?
    options: [Sopravviveva al viaggio, Non ha lische, Vive nel fossato del palazzo, Lo decretò un imperatore]
  - ask: Chi scolpì le figure dell'Otagi Nenbutsu-ji?
    options: [Monaci medievali, Prigionieri, Scultori di corte, Gente comune]
  - ask: Nella leggenda, come raggiunge Takamura l'oltretomba?
    options: [In barca, Da un pozzo, Attraverso uno specchio, Su un ponte]
  - ask: Secondo la battuta, che cosa significa l'offerta del bubuzuke?
    options: [Resta a dormire, Sembri stanco, È ora di andare, Sei di famiglia]
say:
  Gion: Ghion
  To-ji: Togi
