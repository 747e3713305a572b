name: Gyeongju
tagline: Dove le colline del centro sono re
chapters:
  origins:
    title: I bambini con le perline blu
    body: |
      Nel 1921 un poliziotto di Gyeongju notò dei bambini che giocavano con perline di vetro blu. Venivano dal cortile di un’osteria, il cui padrone scavava in una collinetta per ampliare il locale. Poco più in dentro c’era una corona d’oro.

      Quelle morbide alture verdi tra le case sono le tombe di Silla. Secondo la tradizione il regno nacque nel 57 avanti Cristo, e tenne questa capitale per quasi mille anni. Nel VII secolo sconfisse i rivali e unì gran parte della Corea. Ebbe tre regine sul trono. Nelle sue sepolture è comparso vetro del mondo romano.

      L’ultimo re si arrese nel 935, e la città si ridusse a un borgo. La maggior parte dei tumuli non è mai stata aperta. Il comune si limita a falciarli.
  food:
    title: Ottant’anni dello stesso panino
    body: |
      In treno si capisce chi torna da Gyeongju dalla scatola che tiene sulle ginocchia. Dentro, in file ordinate, ci sono panini bruni, ciascuno con un fiore impresso.

      Choi Yeong-hwa cominciò a sfornarli nel 1939 nel quartiere di Hwangnam, tra le tombe reali. I clienti li chiamavano semplicemente pane di Hwangnam, e il nome è rimasto. La parola pane è generosa. Circa sette decimi sono pasta liscia di fagioli rossi, e l’involucro è così sottile che il ripieno traspare. Li chiudono ancora a mano fornai capaci di indovinare il peso senza guardare.

      Il nome è rimasto alla famiglia, così le decine di altri negozi vendono pane di Gyeongju. Mangialo tiepido. È una collinetta tonda con un tesoro dentro, come tutto da queste parti.
  hiddenGems:
    title: A cinque centimetri dalla roccia
    body: |
      A sud della città c’è una dorsale coperta di pini, il Namsan, che per secoli la gente di Silla trattò come un unico enorme tempio. Ci sono Buddha sulle pareti e sui massi, più di cento, e molti hanno la faccia di contadini soddisfatti. Una pagoda usa come base l’intera montagna.

      Riserva ancora sorprese. Nel 2007, nella valle di Yeoram, dei ricercatori guardarono sotto una lastra caduta di circa ottanta tonnellate e videro un naso. Un Buddha scolpito era crollato a faccia in giù secoli prima, forse in un terremoto. Si era fermato a cinque centimetri dalla roccia, senza un graffio.

      Gli ingegneri studiano ancora come rialzarlo. Nel frattempo devi salire il sentiero, inginocchiarti e guardare di sbieco.
  legends:
    title: Il cappellaio del re
    body: |
      Quando re Gyeongmun salì al trono di Silla, dice una cronaca del Duecento, le orecchie gli crebbero fino a diventare come quelle di un asino. Non lo sapeva nemmeno la regina. L’unico al corrente era l’uomo che gli faceva i copricapi.

      Il cappellaio tenne il segreto per tutta la vita, e quasi ne morì. Infine, sentendo vicina la fine, entrò nel bosco di bambù del tempio di Dorimsa, controllò di essere solo e lo gridò. Da allora, a ogni soffio di vento, i bambù annunciavano che il re aveva le orecchie d’asino.

      I Greci dicevano quasi lo stesso di Mida. Ma in Corea la storia è ancora in servizio. Studenti e impiegati hanno pagine anonime dove scrivono ciò che pensano davvero. Si chiamano boschi di bambù.
  language:
    title: Le regole della bevuta reale
    body: |
      Svuotando lo stagno del palazzo, nel 1975, gli archeologi trovarono un dado di quercia a quattordici facce. Su ognuna c’era una penitenza. Bevi tre coppe d’un fiato. Balla senza musica. Fatti dare colpetti sul naso. È scritto in caratteri cinesi, ed è quasi come origliare a una festa di Silla.

      I poeti di qui piegavano quei caratteri anche ai suoni coreani, in canti detti hyangga. Ne restano solo venticinque. Per molti studiosi il coreano moderno discende dalla parlata di questa capitale, il cui antico nome, Seorabeol, avrebbe dato la parola Seul.

      È ingiusto, quindi, che oggi Seul trovi rustico l’accento locale. Ha conservato un tono musicale che la lingua standard ha perso, per cui mal può essere cavallo o parola, secondo la melodia.
landmarks:
  wolji-pond:
    name: Palazzo Donggung e stagno Wolji
    teaser: Un piccolo stagno, pensato perché tu non lo veda mai tutto.
    story: |
      Segui il bordo e cerca un punto da cui si veda l’intera riva. Non c’è. Fu scavato nel 674, con insenature e isole disposte per suggerire un mare senza fine. Il principe ereditario dava qui i suoi banchetti, e agli ospiti caddero in acqua migliaia di oggetti, oggi al museo. Vieni al crepuscolo, quando i padiglioni ci pendono dentro a testa in giù.
  bulguksa:
    name: Tempio Bulguksa
    teaser: Le sue scale si chiamano ponti, e portano fuori da questo mondo.
    story: |
      Guarda il muro della terrazza, con i conci sagomati per abbracciare massi naturali. I padiglioni di legno sono bruciati e stati rifatti, ma questa muratura regge dall’VIII secolo. Nel cortile di sopra ci sono due pagode, una sobria e una ornata. Quella ornata è sulla moneta da dieci won. Quella sobria nascondeva uno dei più antichi testi a stampa del mondo.
quiz:
  - ask: Con che cosa giocavano i bambini nel 1921?
    options: [Monete d’oro, Dadi di giada, Cavalli d’argilla, Perline di vetro]
  - ask: Di che cosa è ripieno il pane di Hwangnam?
    options: [Crema di castagne, Pasta di fagioli rossi, Sesamo e miele, Cachi secchi]
  - ask: Come fu trovato il Buddha della valle di Yeoram?
    options: [Dentro un albero, Sott’acqua, A faccia in giù, In due metà]
  - ask: Chi sapeva delle orecchie di re Gyeongmun?
    options: [Il cappellaio, La regina, Il barbiere, Il medico]
  - ask: Quante facce ha il dado dello stagno?
    options: [Sei, Otto, Dodici, Quattordici]
say:
  Gyeongju: Chiongiu
  Silla: Scilla
  Choi: Ciuè
