name: Spalato
tagline: Il buen retiro di un imperatore, con i panni stesi
chapters:
  origins:
    title: Gli abusivi che sono rimasti
    body: |
      Nel 305 Diocleziano fece una cosa che gli imperatori romani non facevano. Andò in pensione. Si era costruito una villa fortificata sulla costa dov'era nato, e quando lo pregarono di tornare al potere, avrebbe risposto che dovevano vedere i suoi cavoli.

      Tre secoli dopo, gli invasori travolsero la vicina grande città di Salona. Gli abitanti fuggirono, e alcuni si sistemarono nel palazzo mezzo vuoto. I corridoi divennero strade, e le sale furono affettate in case. I sotterranei fecero da discarica, e si riempirono così bene da conservarsi perfettamente.

      Nessuno se n'è mai andato. Per questo il palazzo di Diocleziano non ha biglietteria, e i visitatori chiedono come arrivarci mentre ci sono dentro, sotto il bucato di qualcuno.
  food:
    title: Tre giorni per uno stufato
    body: |
      A Spalato, un matrimonio senza pašticada è a malapena valido. La cuoca comincia giorni prima, bucando dappertutto un pezzo di manzo e tappando i fori con aglio, pancetta e chiodi di garofano. La carne passa la notte nell'aceto.

      Poi brasa per ore con prugne secche e prošek, il vino dolce di uve appassite, finché il sugo è quasi nero. Si serve con gli gnocchi, ricordo di quasi quattro secoli sotto Venezia. Ogni famiglia sa che è più buona il giorno dopo, e che tutte le altre la sbagliano.

      Nei giorni normali si va invece in pescheria. Nota che cosa manca. Non ci sono quasi mosche, e il merito si dà alle sorgenti sulfuree lì accanto, di cui pare non sopportino l'odore.
  hiddenGems:
    title: Quarant'anni di noce
    body: |
      Segui la riva verso ovest, sotto i pini del monte Marjan, finché la folla si arrende. Dietro un muro spoglio sopra il mare c'è il Kaštilac, una residenza estiva fortificata del Cinquecento, poi lazzaretto e conceria.

      Ivan Meštrović lo comprò nel 1939. Era stato pastorello sui monti dalmati e apprendista scalpellino a Spalato, ed era diventato uno scultore ammirato da Rodin. Cercava casa per un'opera in particolare.

      L'opera riveste la cappella. Ventotto pannelli di legno raccontano la vita di Cristo, e lui li intagliò in quasi quattro decenni, attraverso due guerre mondiali e l'esilio. Puoi vederlo invecchiare dall'uno all'altro. Fuori ci sono soltanto ulivi e cicale.
  legends:
    title: Strofinare qui
    body: |
      Davanti alla porta nord del palazzo c'è un vescovo di bronzo alto più di otto metri, con un dito alzato come un mago. È tutto scuro, tranne l'alluce sinistro, che brilla come oro. Strofinalo, dicono, e il tuo desiderio si avvererà.

      È Gregorio di Nona. Si racconta che nel decimo secolo, a un concilio tenuto a Spalato, si alzò a sfidare Roma, chiedendo che i croati potessero pregare nella loro lingua. Gli storici sospettano che si litigasse piuttosto su quale vescovo dovesse comandare. In ogni caso, perse.

      La statua fu inaugurata nel 1929, e più tardi gli occupanti italiani la portarono via a pezzi. È tornato. Forse qualcuno gli aveva strofinato l'alluce.
  language:
    title: L'arte di non fare niente
    body: |
      Spalato ha una parola per lo stato in cui non si desidera proprio nulla. È fjaka, dall'italiano fiacca, e cala nei pomeriggi d'estate. Gli abitanti assicurano che con la pigrizia non c'entra. La pigrizia è un difetto, la fjaka è un dono.

      Il rimedio a tutto è pomalo, poco a poco, che vale anche come buongiorno e arrivederci. Il dialetto è insaporito di veneziano, così la forchetta è il pirun e l'asciugamano è lo šugaman. E dove Zagabria per bello dice lijepo, Spalato risparmia fatica e dice lipo.

      L'energia torna solo col buio. Qualche amico si mette a semicerchio in un passaggio di pietra e canta a più voci. Quella è una klapa, che vuol dire semplicemente combriccola.
landmarks:
  st-domnius:
    name: Cattedrale di San Doimo
    teaser: La tomba del persecutore oggi appartiene alla sua vittima.
    story: |
      Diocleziano costruì questa sala ottagonale come proprio mausoleo. Scatenò anche la più feroce persecuzione romana dei cristiani, in cui fu decapitato Doimo, vescovo di Salona. Oggi dentro ci sono le ossa del vescovo, e nessuno sa dove siano finite quelle dell'imperatore. Cerca sotto la cupola un ritratto ritenuto suo. La sfinge nera, fuori, venne dall'Egitto, ed era già antica quando lui la ordinò.
  golden-gate:
    name: Porta Aurea
    teaser: Il portone dell'imperatore nasconde una chiesa nel suo spessore.
    story: |
      Era l'ingresso principale del palazzo, rivolto alla strada di Salona. Le nicchie vuote ospitavano statue. Entra e guarda in su, e sei in trappola, in un cortiletto dove gli assalitori restavano chiusi fra due porte. Il camminamento delle sentinelle divenne poi la chiesa di San Martino. È larga meno di due metri, e la curano ancora le suore.
  klis-fortress:
    name: Fortezza di Clissa
    teaser: Chi teneva questa roccia teneva l'unica via facile per il mare.
    story: |
      È difficile capire dove finisca la rupe e comincino le mura. Clissa sbarra il varco fra due montagne, e Petar Kružić la difese dagli ottomani per una quindicina d'anni, finché fu ucciso nel 1537. Sali alla chiesetta quadrata con la cupola. Fu costruita come moschea. Dalla cima hai sotto di te tutta Spalato, scomodamente vicina all'antica frontiera.
quiz:
  - ask: Che cosa avrebbe preferito Diocleziano al potere?
    options: [I suoi cavalli, La sua biblioteca, I suoi cavoli, La sua barca]
  - ask: Che cosa terrebbe lontane le mosche dalla pescheria?
    options: [La lavanda, La bora, Le rondini, Le sorgenti sulfuree]
  - ask: Che cosa riveste la cappella del Kaštilac?
    options: [Mosaici romani, Pannelli di legno intagliato, Modellini di navi, Piastrelle dipinte]
  - ask: Che cosa si strofina a Gregorio di Nona per avere fortuna?
    options: [L'alluce, Il naso, La barba, Il libro]
  - ask: Che cos'è la fjaka?
    options: [Una forchetta, Un gruppo di cantori, Uno stato senza desideri, Un vino dolce]
say:
  pašticada: pastizzàda
  Meštrović: Mèstrovic
  Kaštilac: Càstilaz
