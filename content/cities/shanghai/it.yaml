name: Shanghai
tagline: Due secoli si guardano da una riva all'altra
chapters:
  origins:
    title: Una città, tre governi
    body: |
      Shanghai non era un villaggio addormentato quando arrivarono gli stranieri. Era un vivace porto del cotone, cinto di mura contro i pirati poco dopo il 1550. Poi, nel 1842, la sconfitta nella guerra dell'oppio costrinse la Cina ad aprirlo ai mercanti britannici.

      Presto ci furono tre città in una, la Concessione internazionale, quella francese e la Shanghai cinese. Ognuna aveva polizia e leggi proprie, e cambiava perfino il voltaggio. Un ladro si salvava attraversando la strada. Il sistema umiliava la Cina, ma dalle sue fessure passava di tutto. Il Partito comunista fu fondato nel quartiere francese nel 1921. Più tardi, circa ventimila ebrei europei trovarono rifugio in città.

      Le concessioni finirono dopo il 1940. Per ritrovare oggi il confine francese, tieni d'occhio i platani.
  food:
    title: Come ci entra il brodo
    body: |
      Nessuno lo inietta. Il brodo di uno xiaolongbao entra solido, come gelatina ottenuta bollendo per ore la cotenna. Il cuoco la mescola al ripieno e chiude la pasta con un vortice di pieghe minuscole. Poi il vapore la scioglie.

      La sua patria sarebbe Nanxiang, oggi un sobborgo di Shanghai, dove si dice che il bottegaio Huang Mingxian lo perfezionò poco dopo il 1870. Il nome significa panino del cestello. Ha anche un cugino più rustico, lo shengjian, fritto finché il fondo non diventa croccante.

      Entrambi possono ustionare un principiante e macchiare il vicino. Perciò solleva il tuo dal nodo, posalo sul cucchiaio e rosicchia una finestrella. Sorseggia il brodo. Aggiungi aceto nero e zenzero, e solo allora mordi.
  hiddenGems:
    title: Architettura per bovini
    body: |
      Uno degli edifici più belli di Shanghai fu progettato per le mucche. Sorge lungo un canale di Hongkou, dietro una trina di cemento a cerchi e quadrati, e porta il nome dell'anno in cui fu finito, 1933.

      Era il macello municipale. Dentro, una torre rotonda è incastonata in un blocco quadrato, e più di venti passerelle saltano dall'una all'altro. Ogni stranezza aveva uno scopo. Le rampe sono ruvide perché gli zoccoli non scivolassero. La larghezza delle passerelle regolava il flusso degli animali. Le scale a chiocciola permettevano agli operai di scansarsi, e le colonne si aprono a ombrello per fare a meno delle travi.

      In seguito produsse medicinali, e oggi ospita studi e un teatro. Gli sposi ci vengono perfino per le foto di nozze.
  legends:
    title: Il drago sotto il cavalcavia
    body: |
      Le sopraelevate di Shanghai poggiano su migliaia di piloni di cemento nudo. Uno solo, dove via Yan'an incrocia l'asse nord-sud, è rivestito di metallo argenteo e coperto di draghi dorati. Qualunque tassista ti dirà perché.

      Dopo il 1990, si racconta, in quel punto non si riusciva a piantare nemmeno un palo. Alla fine chiamarono con discrezione un venerabile monaco. Disse che lì sotto dormiva un drago, pregò finché quello accettò di spostarsi e indicò l'ora per riprovare. I pali entrarono da soli. Avendo svelato un segreto del cielo, il monaco morì poco dopo.

      Gli ingegneri hanno spiegato con pazienza che non ci fu nessun monaco, e che il pilone fu decorato perché era massiccio. La loro versione non ha mai attecchito.
  language:
    title: Il ruscello diventato accento
    body: |
      Un pechinese che ascolti due nonne di Shanghai non capisce quasi nulla. Lo shanghainese appartiene alla famiglia wu, ed è molto più di un accento del mandarino. Ciao si dice nong ho. Noi è ala, parola presa dagli immigrati di Ningbo.

      Il porto ha collezionato anche parole inglesi. Il cemento è diventato più o meno simenting, e la serratura a scatto sibiling. Lungo un ruscello chiamato Yangjingbang, che divideva la zona britannica da quella francese, si trattava in un inglese di fortuna. Dei manuali in rima lo insegnavano con i caratteri cinesi.

      Il ruscello fu interrato più di un secolo fa e giace sotto via Yan'an. Ma il suo nome scorre ancora. Mastica male qui una lingua qualsiasi, shanghainese compreso, e ti diranno bonariamente che sei molto yangjingbang.
landmarks:
  the-bund:
    name: Il Bund
    teaser: Un'alzaia fangosa travestita da capitale europea.
    story: |
      Da' le spalle al fiume e cerca la torre dell'orologio. È la Dogana, e accanto c'è una banca con cupola del 1923, i cui mosaici passarono coperti gli anni di Mao. Più a destra, la piramide verde indica il Peace Hotel. Bund significa argine, e la parola viene dall'India. Ora girati. Quasi tutta l'altra riva è cresciuta dopo il 1990.
  yu-garden:
    name: Giardino Yu
    teaser: Il regalo di un figlio ai genitori, drago compreso.
    story: |
      Un funzionario Ming, Pan Yunduan, iniziò questo giardino nel 1559 per far piacere agli anziani genitori. È piccolo, così ogni sentiero si torce per farlo sembrare infinito. Cerca i draghi dal corpo di tegole che ondeggiano sui muri. Poi trova la Roccia di giada squisita, così traforata che il fumo dell'incenso acceso sotto uscirebbe da ogni buco.
  oriental-pearl:
    name: Torre Perla d'Oriente
    teaser: Perle di ogni misura, infilate su un'antenna.
    story: |
      Conta le sfere, grandi e piccole, e dovresti arrivare a undici. La torre fu completata nel 1994, quando questa riva era soprattutto moli, magazzini e cantieri. La sua forma viene spesso collegata a una poesia Tang, in cui le note di un liuto cadono come perle su un piatto di giada. Era la struttura più alta della Cina. Oggi le vicine la guardano dall'alto.
quiz:
  - ask: Quali alberi rivelano l'ex Concessione francese?
    options: [I salici, I platani, I ginkgo, Le palme]
  - ask: Come entra il brodo in uno xiaolongbao?
    options: [Con una siringa, Con una cannuccia, Come gelatina, Per ammollo]
  - ask: Che cos'era in origine l'edificio chiamato 1933?
    options: [Un macello, Un carcere, Una sala da ballo, Un parcheggio]
  - ask: Secondo i tassisti, chi risolse il problema del pilone?
    options: [Un palombaro, Una scolara, Un barcaiolo, Un monaco]
  - ask: Che cos'era in origine lo Yangjingbang?
    options: [Un giornale, Una casa da tè, Una banda di strada, Un ruscello]
say:
  xiaolongbao: sciaolongbào
