name: La Valletta
tagline: Una fortezza color miele, con balconi
chapters:
  origins:
    title: Costruita per lo spavento
    body: |
      Nell’estate del 1565 un esercito ottomano piazzò i cannoni su un crinale spoglio chiamato Sciberras, e per poco non tolse Malta ai cavalieri di San Giovanni. Quando ripartì, i cavalieri avevano un solo pensiero. Nessuno doveva più salire su quel crinale, tranne loro.

      I re, riconoscenti, mandarono denaro, e il papa il suo ingegnere, Francesco Laparelli. Il ventotto marzo 1566 il gran maestro Jean de Valette posò la prima pietra. Le strade furono tracciate dritte, perché ci passasse la brezza. Ogni casa doveva avere una cisterna. La roccia del grande fossato finì nelle mura.

      Mancò il tempo di spianare la collina, ed ecco perché tante vie sono scale. De Valette morì prima che fosse pronta, e gli ottomani non la assediarono mai.
  food:
    title: Ricotta o piselli
    body: |
      In una pastizzeria le risposte serie sono solo due, ricotta o piselli. Si distinguono dalla piega. In ogni caso ricevi un rombo caldo di sfoglia in un sacchetto, e un attimo dopo ce l’hai quasi tutto addosso.

      I pastizzi si fanno tirando la pasta finché è quasi trasparente, ungendola e arrotolandola in decine di strati. Gli operai dell’arsenale li mangiavano all’alba con il tè al latte nel bicchiere, e gli avvocati di via della Repubblica fanno lo stesso. Quando qualcosa va a ruba, i maltesi dicono che si vende come i pastizzi.

      Da bere prova il Kinnie, fatto dal 1952 con arance amare e assenzio. Fu la risposta di Malta alla cola. La prima bottiglia non piace a nessuno.
  hiddenGems:
    title: Il Budello
    body: |
      In Strait Street ci si può quasi stringere la mano da un balcone all’altro. Si dice che i cavalieri duellassero qui, perché in un vicolo così stretto potevano sostenere di essere stati urtati.

      Poi arrivò la marina britannica, che la chiamò the Gut, il Budello. Quando la flotta era in porto, migliaia di marinai ci si pigiavano, tra locali chiamati Egyptian Queen e New Life. Qui i musicisti maltesi impararono il jazz, gli artisti en travesti erano le stelle, e alle ragazze perbene era vietato perfino attraversarla.

      La base britannica chiuse nel 1979, e la via restò sbarrata per una generazione. Oggi ci sono di nuovo tavolini sui gradini e qualcuno suona il sassofono. Sopra i nuovi bar cerca le vecchie insegne dipinte, che promettono ancora balli.
  legends:
    title: L’ultimo morso della vipera
    body: |
      Ogni febbraio un’enorme statua dorata attraversa La Valletta in una bufera di carta. La città festeggia un naufragio. San Paolo approdò a Malta, dice la Bibbia, e mentre alimentava un fuoco una vipera gli si attaccò alla mano. Se la scrollò di dosso, illeso.

      Da qui prosegue la leggenda. Paolo tolse il veleno a tutti i serpenti dell’isola, ed è vero che oggi nessuno è pericoloso. Ne trasformò anche le lingue in pietra. La gente le trovava nella roccia, e i cavalieri le mandavano alle corti d’Europa, dove i principi le immergevano nel vino contro gli avvelenatori. Sono denti di squalo fossili.

      E dove finì tutto quel veleno? I maltesi te lo diranno allegramente. Nella lingua dei loro vicini.
  language:
    title: Arabo con il cappotto siciliano
    body: |
      Entra in una chiesa della Valletta e sentirai cattolici devoti pregare Alla. La Quaresima è Randan, cugina del Ramadan. Il maltese discende dall’arabo che si parlava in Sicilia, ed è l’unica lingua semitica ufficiale nell’Unione europea.

      Chiunque abbia comandato qui ha aggiunto qualcosa. Buongiorno è bonġu, e grazie è grazzi. L’inglese ha fornito il bollitore, la kitla. Tutto si scrive in caratteri latini, con una ics che suona come in scena e una cu che è solo un colpetto in gola. Così triq, la parola di ogni targa stradale, finisce in un minuscolo silenzio.

      Di rado sentirai dire La Valletta. Per i maltesi è il-Belt, la Città. Su un’isola di queste dimensioni non serve precisare.
landmarks:
  st-johns:
    name: Concattedrale di San Giovanni
    teaser: Caserma fuori, scrigno dentro, e la firma di un omicida.
    story: |
      Non farti scoraggiare dalla facciata. Dentro le pareti sono tutte intagliate e dorate, e cammini su circa quattrocento cavalieri, sepolti sotto scheletri di marmo. Nell’oratorio c’è la Decollazione di san Giovanni di Caravaggio. Arrivò a Malta in fuga dopo un omicidio, e questo è l’unico suo quadro firmato che si conosca. Cerca il nome nel sangue.
  fort-st-elmo:
    name: Forte Sant’Elmo
    teaser: Doveva cadere in pochi giorni. Ci volle un mese.
    story: |
      Questo forte a stella è più antico della città che ha alle spalle. Nel 1565 i difensori resistettero circa un mese, morirono quasi tutti e guadagnarono il tempo che salvò Malta. Nel 1940 caddero qui le prime bombe di un altro assedio. Il museo conserva la George Cross, conferita all’intera popolazione per il suo coraggio. L’hai già vista, nell’angolo della bandiera.
quiz:
  - ask: Perché tante vie della Valletta sono scale?
    options: [Mancò il tempo di spianare la collina, Per fermare la cavalleria, Per raccogliere la pioggia, Le ruppe un terremoto]
  - ask: Quali sono i due ripieni classici dei pastizzi?
    options: [Tonno o olive, Datteri o miele, Coniglio o spinaci, Ricotta o piselli]
  - ask: Come chiamavano Strait Street i marinai britannici?
    options: [Lo Scolo, La Passerella, Il Budello, L’Imbuto]
  - ask: Che cosa sono in realtà le lingue di pietra di san Paolo?
    options: [Punte di freccia, Stalattiti, Pezzi di corallo, Denti di squalo fossili]
  - ask: Come chiamano La Valletta i maltesi?
    options: [La Roccia, La Città, Il Porto, La Superba]
say:
  bonġu: bongiu
  triq: trì
