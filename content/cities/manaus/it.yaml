name: Manaus
tagline: Un teatro d'opera in mezzo alla foresta
chapters:
  origins:
    title: Settantamila semi
    body: |
      Per qualche decennio vertiginoso, le gomme del mondo nacquero in Amazzonia. Manaus era sorta nel 1669 come piccolo forte portoghese sul Rio Negro. Poi tutti vollero il caucciù, e la cittadina ebbe tram elettrici, un porto galleggiante e un teatro d'opera.

      I baroni, si diceva, mandavano a lavare le camicie in Europa. A monte, i raccoglitori che li arricchivano vivevano prigionieri dei debiti, e molti indigeni furono ridotti in schiavitù.

      Ma nel 1876 un inglese, Henry Wickham, aveva spedito settantamila semi ai giardini di Kew. I loro discendenti crebbero in file ordinate in Asia, e prima della Grande Guerra i prezzi crollarono. Manaus aspettò mezzo secolo la seconda occasione, una zona franca. Oggi fabbrica moto e televisori.
  food:
    title: Il pesce che non ti lascia partire
    body: |
      A Manaus le costine sulla griglia sono di pesce. Il tambaqui entra nella foresta allagata e sgranocchia frutti e noci con denti piuttosto simili ai tuoi. Diventa così grosso che le sue costole si mangiano con le mani.

      Lo accompagna la farina di Uarini, croccanti palline gialle di manioca. Nel tardo pomeriggio arriva il tacacá, una zuppa calda servita in una zucca, con gamberi secchi e foglie di jambu che fanno formicolare le labbra e le addormentano.

      Attento però all'umile jaraqui, un pesce pieno di lische che si incide col coltello e si frigge per bene. Ha una rima tutta sua. Quem come jaraqui não sai mais daqui. Chi mangia jaraqui non se ne va più da qui.
  hiddenGems:
    title: Dove finiscono le strade
    body: |
      Nelle foto satellitari il margine nord di Manaus sembra tracciato con il righello. I tetti arrivano fino a una linea retta, poi è tutto verde. È la riserva Adolpho Ducke, cento chilometri quadrati di foresta intitolati a un botanico.

      In un angolo c'è il Museo dell'Amazzonia, detto Musa, dove i pezzi principali sono vivi. I sentieri passano accanto a ninfee giganti e portano a una torre d'acciaio di quarantadue metri.

      Sali di buon mattino. Lasci l'ombra umida, superi i tronchi e sbuchi sopra le chiome, dove are e tucani possono passarti all'altezza degli occhi. Da una parte vivono due milioni di persone. Dall'altra la foresta continua a perdita d'occhio.
  legends:
    title: Lo sconosciuto che teneva il cappello
    body: |
      Lungo i fiumi intorno a Manaus ti mettono in guardia da un certo ospite delle feste di giugno. Arriva col buio, vestito di bianco. Balla meglio di tutti e non si toglie mai il cappello.

      Secondo la leggenda, il cappello nasconde uno sfiatatoio. È il boto, il delfino rosa, in forma umana per una notte. Incanta una ragazza, la porta sulla riva e all'alba è già tornato in acqua. Un bambino di padre ignoto è chiamato ancora, a volte, figlio del boto.

      L'animale vero è quasi altrettanto strano. Può girare la testa per destreggiarsi fra gli alberi sommersi, e i maschi diventano più rosa con l'età e le cicatrici. Forse hanno litigato per un ballo.
  language:
    title: Una mappa di parole d'acqua
    body: |
      Resta un'ora a Manaus e avrai una famiglia. Tutti sono mano o mana, fratello o sorella. Un bambino è un curumim e una bambina una cunhantã, e nessuna delle due parole viene dal Portogallo.

      Vengono dal nheengatu, la lingua buona, discendente del tupi diffusa da missionari e mercanti. Fino a Ottocento inoltrato, su questi fiumi si parlava più del portoghese. Il nome della città ricorda un'altra voce, quella del popolo manao.

      Ascolta soprattutto le parole dell'acqua. Un igapó è una foresta allagata. E i ruscelli che attraversano i quartieri, sotto i ponti e gli ingorghi, sono igarapés. Significa sentieri delle canoe. Erano le strade di qui prima che ci fossero le strade.
landmarks:
  amazon-theatre:
    name: Teatro Amazonas
    teaser: Il caucciù pagò un teatro rosa con una bandiera per tetto.
    story: |
      Comincia dalla cupola, coperta da circa trentaseimila piastrelle con i colori della bandiera brasiliana. Il teatro fu inaugurato nel 1896, e in buona parte attraversò l'oceano, compresi i marmi italiani e gli arredi francesi. Ora guarda il selciato della piazza. Si dice che le onde bianche e nere raffigurino l'incontro fra lo scuro Rio Negro e il chiaro Solimões.
  adolpho-lisboa-market:
    name: Mercato Adolpho Lisboa
    teaser: Ferro europeo, pieno di tutto ciò che porta il fiume.
    story: |
      Questo mercato ha due facce, muratura verso la strada e padiglioni di ferro verso il fiume. Aprì negli anni dopo il 1880 ed è spesso paragonato alle vecchie Halles di Parigi. Guarda i merletti di metallo e i vetri colorati, poi curiosa fra guaranà, cortecce e rimedi della foresta. Cerca una squama di pirarucu, tanto grande e ruvida da limarci le unghie.
quiz:
  - ask: Dove spedì i suoi semi Henry Wickham?
    options: [A Lisbona, A Versailles, A New York, A Kew]
  - ask: Secondo la rima, quale pesce ti trattiene a Manaus?
    options: [Il tambaqui, Il piranha, Il pirarucu, Il jaraqui]
  - ask: Chi era Adolpho Ducke?
    options: [Un barone del caucciù, Un botanico, Un tenore, Un capitano]
  - ask: Che cosa nasconde il boto sotto il cappello?
    options: [Uno sfiatatoio, Una perla, Le corna, I capelli verdi]
  - ask: Che cosa significa igarapé?
    options: [Acqua nera, Fratellino, Sentiero delle canoe, Albero alto]
say:
  jaraqui: giarachì
  tambaqui: tambachì
  nheengatu: gnengatù
