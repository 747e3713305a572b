name: Savannah
tagline: Una città che ogni due isolati si ferma all'ombra
chapters:
  origins:
    title: Un'utopia con le piazze
    body: |
      James Oglethorpe aveva visto morire un amico in una prigione per debitori di Londra, e voleva un luogo dove i poveri potessero ricominciare. Nel 1733 sbarcò su un'altura sopra il fiume Savannah, dove il capo yamacraw Tomochichi gli permise di restare. La sua colonia vietò presto il rum e la schiavitù, e faceva a meno degli avvocati.

      Disegnò la città in rioni identici, ciascuno con quaranta lotti intorno a una piazza. Se arrivava altra gente, se ne aggiungeva uno.

      Gli ideali non durarono. Nel 1751 la schiavitù era legale, e Savannah si arricchì con riso e cotone coltivati da persone in catene. Ma lo schema fu ripetuto per oltre un secolo, e sotto le querce restano ventidue piazze. Perfino il generale Sherman la lasciò in piedi. La offrì a Lincoln come regalo di Natale.
  food:
    title: Passa a sinistra
    body: |
      Ogni mattina feriale in Jones Street si forma una fila, davanti a un seminterrato quasi senza insegna. Sema Wilkes rilevò qui nel 1943 la sala da pranzo di una pensione per ferrovieri, e la famiglia non ha mai visto motivo di cambiare le regole.

      Ti siedi con degli sconosciuti, dieci per tavolo. Il menù non c'è, perché è già tutto lì, pollo fritto e una ventina di ciotole di gombo, cavolo, fagioli e patate dolci caramellate. Cerca il riso rosso, cotto con pomodoro e maiale affumicato. È cugino stretto del jollof dell'Africa occidentale, e arrivò con chi fu ridotto in schiavitù nelle risaie di questa costa.

      Alla fine porti tu il piatto in cucina. Il presidente Obama venne nel 2010, e sedette tra sconosciuti come tutti.
  hiddenGems:
    title: La fabbrica di ostriche sul Moon River
    body: |
      Venti minuti a sud delle piazze, la strada finisce tra le barene, in un villaggio chiamato Pin Point. Ex schiavi delle isole comprarono questa terra alla fine del XIX secolo, quando nessuno la voleva. I loro discendenti intrecciavano reti, costruivano barche piatte e vivevano secondo le maree.

      Per quasi sessant'anni lavorarono quasi tutti al conservificio Varn, dove le donne pulivano granchi e aprivano ostriche, cantando per tenere il ritmo. Chiuse nel 1985. I suoi bassi edifici bianchi sono oggi un museo, e forse la tua guida è cresciuta lì accanto. Come Clarence Thomas, della Corte suprema.

      Esci sul pontile e guarda l'erba, verde o dorata secondo la stagione. Quel canale è il Moon River, ribattezzato per la canzone di Johnny Mercer. Non è largo un miglio neanche lontanamente.
  legends:
    title: La donna che salutava
    body: |
      Florence Martus viveva con il fratello, guardiano dei fanali, su un'isola a valle di Savannah. Un giorno del 1887, a circa diciannove anni, sventolò un panno verso una nave di passaggio. La nave fischiò. Salutò anche la successiva, e di notte usava una lanterna.

      Continuò per quarantaquattro anni, e si dice che non ne abbia mai persa una. I marinai di tutto il mondo conoscevano la ragazza che saluta, e sapevano perché lo faceva. Aveva amato un marinaio che aveva promesso di tornare, e salutava ogni nave nel caso fosse a bordo.

      Florence non lo confermò mai. Diceva che sull'isola ci si sentiva soli. La sua statua è in riva al fiume, con il suo collie, e i capitani suonano ancora la sirena.
  language:
    title: Vieni da queste parti
    body: |
      Quasi certamente conosci una parola della parlata di questa costa. Kumbaya, cantata intorno a ogni falò, deriverebbe dall'inglese come by here, vieni da queste parti. Una delle prime registrazioni fu fatta nel 1926, poco a sud di Savannah.

      La lingua è il gullah, che in Georgia spesso chiamano geechee. La crearono africani di molte nazioni nelle risaie, e l'isolamento delle isole la protesse. Tu si dice hunnuh. Una tartaruga è un cooter. L'alba è dayclean, giorno pulito.

      I maestri lo chiamavano cattivo inglese e punivano i bambini. Poi un linguista nero, Lorenzo Dow Turner, trascinò un enorme registratore tra le paludi e trovò migliaia di nomi e parole africane. Una donna gli cantò una canzone che lei stessa non capiva. Decenni dopo, un villaggio della Sierra Leone la riconobbe.
landmarks:
  first-african-baptist-church:
    name: Prima chiesa battista africana
    teaser: Costruita di notte, da chi aveva già lavorato tutto il giorno.
    story: |
      Questa comunità è più antica della Costituzione. I suoi membri, molti dei quali schiavi, finirono la chiesa nel 1859, facendo i mattoni e posandoli di notte. Alcuni donarono i soldi risparmiati per comprarsi la libertà. Di sotto, cerca nel pavimento dei piccoli fori disposti a rombo. Secondo la tradizione della chiesa, davano aria ai fuggiaschi nascosti lì sotto.
  mickve-israel:
    name: Sinagoga Mickve Israel
    teaser: Sembra in tutto una chiesa gotica. Guarda meglio.
    story: |
      Archi acuti, pinnacoli e vetrate erano di moda nel 1878, e questa sinagoga si adeguò. Trova la stella di David dove ti aspetteresti una croce. La comunità nacque da una quarantina di ebrei, per lo più di origine portoghese, sbarcati cinque mesi dopo la fondazione della città. Uno era medico, arrivò in piena epidemia e fu molto ben accolto. La loro Torah su pelle di cervo è ancora qui.
quiz:
  - ask: Quale bevanda fu vietata nella colonia di Oglethorpe?
    options: [Il rum, La birra, Il caffè, Il tè]
  - ask: Di quale piatto è cugino il riso rosso di Savannah?
    options: [Della paella, Del risotto, Del biryani, Del jollof]
  - ask: Che cos'era prima il museo di Pin Point?
    options: [Un faro, Un cotonificio, Un conservificio, Una scuola]
  - ask: Per quanti anni Florence Martus salutò le navi?
    options: [Sette, Venti, Quarantaquattro, Sessantasei]
  - ask: Che cos'è dayclean in gullah?
    options: [Il giorno del bucato, L'alba, La bassa marea, La domenica]
say:
  geechee: ghìci
  dayclean: deiclìn
  come by here: cam bai ìar
