name: Hiroshima
tagline: Sei fiumi, vecchi tram e la voglia di vivere
chapters:
  origins:
    title: Tre giorni dopo, un tram
    body: |
      Hiroshima significa isola larga. Nel 1589 il signore della guerra Mōri Terumoto scese dai monti e cominciò un castello sui banchi di sabbia del delta dell'Ōta. Ne nacque una città di ponti, scuole e caserme, e un porto da cui gli eserciti giapponesi salpavano per la Cina.

      Il sei agosto 1945, alle otto e un quarto del mattino, un aereo americano vi sganciò una bomba atomica. Entro fine anno erano morte circa centoquarantamila persone. Si diceva che per settantacinque anni non sarebbe cresciuto nulla.

      Tre giorni dopo la bomba, un tram tornò a correre su un breve tratto. La bigliettaia era una studentessa. Gli oleandri fiorirono l'estate seguente, e oggi sono l'emblema della città.
  food:
    title: Quello che vuoi, a strati
    body: |
      Prima della guerra, qui i bambini compravano con una monetina una frittella sottile al cipollotto. Dopo, diventò la cena. C'era la farina degli aiuti americani, c'era il cavolo, e una lastra di ferro bastava come fornello. Molte vedove aprirono un banco in casa, ed è per questo che tanti locali portano ancora un nome di donna.

      Con i tempi migliori, la frittella crebbe. Okonomiyaki significa alla piastra, come piace a te. Osaka mescola tutto, ma Hiroshima costruisce a strati, con pastella, una collina di cavolo, germogli, maiale, spaghetti e uovo, sotto una salsa scura e dolce.

      Vacci tardi, dopo il baseball, e siediti alla piastra fra i tifosi in rosso. Si mangia direttamente dal ferro, con una spatolina.
  hiddenGems:
    title: Il tempio delle tre cascate
    body: |
      A poche fermate dalla stazione centrale, una stradina sale in una gola boscosa. L'aria si rinfresca, e tra le felci compaiono centinaia di Buddha di pietra coperti di muschio, molti con un berretto rosso di lana. È il Mitaki-dera, che prende il nome dalle sue tre cascate.

      La piega del monte lo riparò dall'esplosione, e i feriti salirono fin qui. La piccola pagoda rossa all'ingresso arrivò dopo. Costruita a Wakayama nel Cinquecento, fu trasferita nel 1951 per consolare le anime dei morti.

      In tanti morirono implorando acqua che ogni agosto, alla cerimonia nel Parco della Pace, viene offerta loro quella delle sorgenti più pure della città. Una parte si attinge qui, sotto gli aceri.
  legends:
    title: Un corteo molto convincente
    body: |
      A Eba, un vecchio quartiere di pescatori al capolinea di un tram, viveva una volpe di nome Osan. Aveva ottant'anni, dicono, comandava cinquecento volpi e sapeva trasformarsi in qualunque cosa. Non faceva male a nessuno, ma adorava prendere in giro la gente.

      Una notte un artigiano la catturò. Lei implorò di aver salva la vita, e promise di mostrargli la sua illusione più bella, il corteo di un signore feudale. La sera dopo lui aspettò sulla strada, e il corteo arrivò, con stendardi, lance e cavalli. Ne fu così entusiasta che si fece avanti a gridare i suoi complimenti.

      Era un signore vero, e per l'artigiano la storia finisce male. Osan ha una statua di bronzo a Eba, ritta sulle zampe posteriori.
  language:
    title: Meno duro di quanto sembri
    body: |
      Chi è di Hiroshima ha un problema quando si trasferisce a Tokyo. Dice una cosa gentile, e tutti impallidiscono. La colpa è di un film di gangster del 1973, Lotta senza codice d'onore, ambientato qui e nella vicina Kure, che insegnò a tutto il Giappone che i malavitosi parlano così.

      A casa, così parlano le nonne. Le frasi finiscono in jaken, cioè quindi, o perché. Buchi significa molto. Taigii copre tutto ciò che stanca, annoia o costa fatica, e si può sospirare a lunghezza variabile.

      Il dialetto ha anche una parola che sembra troppo utile per essere locale. Tau vuol dire arrivare a toccare qualcosa. La gente di qui resta di stucco quando a Tokyo chiede aiuto per uno scaffale alto, e nessuno capisce.
landmarks:
  atomic-bomb-dome:
    name: Cupola della bomba atomica
    teaser: È in piedi perché l'onda d'urto arrivò quasi a picco.
    story: |
      L'architetto ceco Jan Letzel progettò questo palazzo per esporre i prodotti locali. La bomba esplose a circa seicento metri d'altezza, quasi a picco, uccidendo tutti all'interno ma lasciando ritti alcuni muri. Molti superstiti volevano abbatterlo. Il diario di Hiroko Kajiyama, morta di leucemia a sedici anni, spinse gli scolari a difenderlo. Guarda le macerie ai suoi piedi, conservate come caddero.
  hiroshima-castle:
    name: Castello di Hiroshima
    teaser: Il mastio è una copia, ma alcuni alberi sono testimoni.
    story: |
      Il mastio di legno crollò nell'esplosione, e questo fu eretto nel 1958. Il soprannome, castello della Carpa, ha dato il nome alla squadra di baseball. Vicino alla porta principale c'è un bunker seminterrato, da cui una studentessa di quattordici anni telefonò una delle prime notizie della distruzione. Lungo il fossato cerca l'eucalipto contorto. Era qui quella mattina, e cresce ancora.
  shukkeien:
    name: Shukkei-en
    teaser: Monti, valli e isole, rimpiccioliti per stare in un pomeriggio.
    story: |
      Il nome significa giardino dei paesaggi rimpiccioliti. Ueda Sōko, un samurai diventato maestro del tè, lo disegnò nel 1620 per il signore di Hiroshima. Segui il sentiero intorno al laghetto, e ogni pochi passi trovi un nuovo paesaggio in miniatura. Il ponte dell'Arcobaleno, a schiena d'asino, resistette alla bomba, e molti feriti gli morirono accanto. Cerca il vecchio ginkgo ancora piegato dall'esplosione.
quiz:
  - ask: Che cosa funzionava di nuovo tre giorni dopo la bomba?
    options: [Un traghetto, Un cinema, Un tram, Una scuola]
  - ask: Come si prepara l'okonomiyaki a Hiroshima?
    options: [Tutto mescolato, Al vapore, Arrotolato, A strati]
  - ask: Che cosa fornisce il Mitaki-dera alla cerimonia di agosto?
    options: [Acqua, Incenso, Lanterne, Colombe]
  - ask: Che cosa promise di mostrare all'artigiano la volpe Osan?
    options: [Il corteo di un signore, Un castello d'oro, Una nave fantasma, Un banchetto di nozze]
  - ask: Perché il dialetto di Hiroshima allarma la gente di Tokyo?
    options: [Lo usano i giudici, Lo conosce dai film di gangster, Non ha forme di cortesia, Si urla sempre]
say:
  jaken: giàken
  Buchi: Bùci
  Taigii: Taighìi
