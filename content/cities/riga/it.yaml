name: Riga
tagline: Galli d’oro, volti di pietra e un milione di canti
chapters:
  origins:
    title: Il monopolio del vescovo
    body: |
      Il vescovo Alberto arrivò da Brema con una flotta di crociati e il fiuto per gli affari. Nel 1201 fondò Riga su un vecchio approdo dei Livoni, vicino alla foce della Daugava. Ottenne anche che il papa vietasse ai mercanti il porto rivale.

      Funzionò. Lungo il fiume scendevano cera, pellicce e lino, e Riga entrò nella Lega anseatica. Polonia, Svezia e Russia la possedettero a turno, ma per quasi sette secoli il municipio continuò a parlare tedesco. I lettoni portavano i sacchi.

      Poi, intorno al 1900, il porto esplose e la gente di campagna arrivò in massa. Sorsero centinaia di palazzi liberty, e per la prima volta molti avevano architetti lettoni. Cerca pigne e motivi popolari tra le dee. È una nazione che firma la sua capitale.
  food:
    title: Una medicina, dicono
    body: |
      Arriva in una bottiglia di terracotta, è nero come la pece, e chi te lo offre ti guarderà in faccia mentre bevi. Il Balsamo Nero di Riga si fa risalire a un farmacista, Abraham Kunze, e all’anno 1752.

      La ricetta è segreta, ma si sa che contiene assenzio, valeriana, genziana e gemme di betulla, ed è più forte della vodka. Si racconta che Caterina la Grande si ammalò mentre era di passaggio, che il suo medico non seppe che fare e che le gocce di Kunze la rimisero subito in piedi. Le nonne lettoni lo prescrivono ancora per raffreddori, stomaco e delusioni.

      Se sei alle prime armi, aspetta una notte gelida, trova una cantina del centro e prendilo nel succo caldo di ribes nero. Il primo sorso è un errore. Al terzo risenti i piedi.
  hiddenGems:
    title: Sotto la legnaia
    body: |
      Sull’isola di Ķīpsala, in fondo a un vicoletto, c’è qualcosa che somiglia a una barca nera capovolta. Lì accanto viveva un portuale di nome Žanis Lipke, che ai suoi tempi aveva fatto un po’ di contrabbando.

      Durante l’occupazione tedesca aveva il compito di prelevare lavoratori ebrei dal ghetto. Cominciò a riportarne meno di quanti ne prendeva. Alcuni amici indossavano la stella gialla per far tornare il conto. Sotto la legnaia scavò un rifugio di tre metri per tre, e la moglie Johanna riusciva a sfamare tutti. Con i loro aiutanti salvarono più di cinquanta persone, in una città dove quasi tutti gli ebrei furono assassinati.

      Nel memoriale sali al buio e guardi le cuccette in fondo a un pozzo. Nessun vicino parlò mai.
  legends:
    title: Mai dire che è finita
    body: |
      Una volta ogni cent’anni, dicono, a mezzanotte qualcosa esce dalla Daugava. Per alcuni è uno spirito, per altri un diavolo. Ferma la prima persona che incontra e le fa una domanda semplice. Riga è finita?

      Qui ogni bambino conosce la risposta. Bisogna dire di no, che si sta ancora costruendo. La creatura sospira e torna sott’acqua per un altro secolo. Ma se mai qualcuno dicesse di sì, il fiume salirebbe e l’intera città sprofonderebbe, con guglie, galli e tutto.

      Se dunque sul lungofiume ti avvicina uno sconosciuto gocciolante, sai che cosa fare. La leggenda è di grande conforto al comune. Quando una strada viene sventrata per la terza estate di fila, la gente alza le spalle e dice che almeno è al sicuro.
  language:
    title: Un armadio pieno di canti
    body: |
      Uno dei maggiori tesori della Lettonia è un mobile da ufficio. Sta nella Biblioteca nazionale, e i suoi cassetti contengono più di un quarto di milione di foglietti. Sopra ci sono le dainas, canti popolari di quattro versi sul sole, le api, le nozze e il lavoro.

      Per secoli il lettone ha avuto quelle al posto dei libri. Krišjānis Barons passò decenni a ordinarle, su foglietti tagliati per stare nelle scatole delle cartine da sigarette. La lingua che conservano è una delle due sole baltiche rimaste. Sole si dice saule, e grazie paldies.

      È una lingua che insiste per adottarti. I nomi stranieri si riscrivono a orecchio e ricevono la loro desinenza, così Shakespeare diventa Viljams Šekspīrs. Se sei un uomo, tornerai a casa con una esse in più.
landmarks:
  freedom-monument:
    name: Monumento alla Libertà
    teaser: Deporre fiori qui poteva costarti l’arresto.
    story: |
      La donna di rame che solleva tre stelle è per tutti Milda. Le stelle sono le regioni storiche della Lettonia, e fu pagata con le offerte nel 1935. Le autorità sovietiche non osarono mai abbatterla, ma controllavano chi si avvicinava. Si scherzava che fosse un’agenzia di viaggi, perché un mazzo di fiori valeva un biglietto per la Siberia. Oggi i fiori ci sono sempre.
  st-peters:
    name: Chiesa di San Pietro
    teaser: I suoi costruttori predicono il futuro lasciando cadere un bicchiere.
    story: |
      Si racconta che nel Settecento, finita una nuova guglia, il costruttore brindò a cavallo del gallo e lasciò cadere il bicchiere. Più cocci, più secoli sarebbe durata. Cadde nella paglia. Le granate incendiarono la torre nel 1941. La guglia di oggi è d’acciaio, con l’ascensore, e stavolta si sono assicurati che il bicchiere andasse in frantumi.
  central-market:
    name: Mercato centrale
    teaser: Questi tetti erano fatti per gli Zeppelin, e ora riparano aringhe.
    story: |
      Guarda le costole d’acciaio. Vengono dagli hangar per dirigibili che l’esercito tedesco lasciò nella Lettonia occidentale dopo la prima guerra mondiale. Riga li comprò, ne usò la parte alta e nel 1930 aprì cinque padiglioni. Arriva a quello del pesce, per l’anguilla affumicata e le lamprede in gelatina. Tra le verdure è normale assaggiare i crauti prima di comprarli.
quiz:
  - ask: Da dove veniva il vescovo Alberto?
    options: [Da Stoccolma, Da Brema, Da Cracovia, Da Novgorod]
  - ask: Con che cosa si mescola il Balsamo Nero nelle notti fredde?
    options: [Succo di ribes nero, Linfa di betulla, Latte tiepido, Birra scura]
  - ask: Dove nascondeva le persone Žanis Lipke?
    options: [In un campanile, Sotto la legnaia, Su una chiatta, In un birrificio]
  - ask: Che cosa succede se qualcuno dice che Riga è finita?
    options: [Le campane si crepano, I galli volano via, Il fiume gela, La città sprofonda]
  - ask: Che cosa sono le dainas?
    options: [Perle d’ambra, Pani di segale, Brevi canti popolari, Muffole decorate]
say:
  Ķīpsala: Kìpsala
  Žanis: Gianis
  Šekspīrs: Scekspirs
