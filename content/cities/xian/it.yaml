name: Xi’an
tagline: Ovunque scavi, disturbi una dinastia
chapters:
  origins:
    title: Volevano solo acqua
    body: |
      La primavera del 1974 fu secca, e alcuni contadini a est di Xi’an si misero a scavare un pozzo. Invece dell’acqua trovarono una testa d’argilla. Sotto i loro alberi di cachi, circa ottomila soldati custodivano la tomba di Qin Shi Huang, che unificò la Cina nel 221 avanti Cristo. Nessuna cronaca antica ne parlava.

      Qui sono cose che capitano. La valle del Wei aveva terra fertile e valichi per porte, e una dinastia dopo l’altra la scelse come sede. Con il nome di Chang’an, Lunga Pace, fu l’inizio della Via della Seta. Sotto i Tang ebbe forse un milione di abitanti, e Kyoto ne copiò la pianta.

      Le grandi mura che vedi oggi ne racchiudono solo una frazione. I lavori della metropolitana hanno tenuto molto occupati gli archeologi.
  food:
    title: Il cuoco ti corregge i compiti
    body: |
      Ordina lo yangrou paomo a Xi’an, e ti daranno una ciotola vuota e due focacce dure. Non è un errore. La prima parte della ricetta tocca a te.

      Spezzetta il pane in briciole grandi come un seme di soia. Può volerci mezz’ora, fatta apposta per chiacchierare. Poi la ciotola va in cucina con un numero, e le tue briciole cuociono nel brodo di montone con i vermicelli. Pare che i cuochi si impegnino di più se i pezzi sono piccoli e regolari, perché sanno che aspetta un intenditore.

      Il piatto appartiene agli Hui, i musulmani cinesi della città, i cui antenati arrivarono in parte lungo la Via della Seta. Mangia dal bordo senza mescolare, e tra un boccone e l’altro sgranocchia aglio in agrodolce.
  hiddenGems:
    title: Una biblioteca che pesa tonnellate
    body: |
      Appena dentro le mura meridionali, in un antico tempio di Confucio, i libri stanno in piedi e sono più alti di te. È la Foresta di stele, una raccolta di pietre incise iniziata nel 1087. Ci sono anche i classici confuciani, scolpiti per intero perché nessuno studente potesse incolpare il copista.

      Cerca la pietra con una piccola croce in cima, che nasce da un loto. Fu eretta nel 781. In cinese, con qualche riga in siriaco, racconta che un monaco di nome Alopen giunse da occidente e fu accolto dall’imperatore. Chiama la sua fede Religione luminosa. Noi diciamo cristianesimo.

      La stele restò sepolta per secoli. Quando fu dissotterrata, vari dotti europei, e più tardi Voltaire, la giudicarono troppo bella per essere vera.
  legends:
    title: La pagoda che guarì da sola
    body: |
      La Piccola pagoda dell’Oca selvatica sorge a Xi’an dall’inizio dell’VIII secolo. Nel 1487 un terremoto la spaccò da cima a fondo. La crepa era così larga che ci passava la luce del giorno.

      Una generazione dopo venne un altro terremoto. Al mattino la crepa si era chiusa. Un funzionario ospite del tempio lo seppe da un monaco, e lo fece incidere sopra la porta. Si parlò di saldatura divina, e secondo la tradizione la torre si è aperta e richiusa tre volte in tutto.

      Le guide ti diranno che poggia in una scodella di terra battuta, e si raddrizza come un misirizzi. Gli ingegneri sono più prudenti. Negli anni Sessanta le hanno messo cerchi d’acciaio nascosti, nel caso la prossima volta gli dèi fossero occupati.
  language:
    title: La tagliatella che sconfisse la tastiera
    body: |
      Sbatti una striscia di pasta sul banco, e a Xi’an sentiranno biang. Per questo le loro tagliatelle, larghe come cinture, si chiamano biangbiang. La sillaba non esiste nel mandarino standard, e il suo carattere ha quasi sessanta tratti.

      Per ricordarlo, i bambini imparano una filastrocca. Un punto vola in cielo, il Fiume Giallo fa una curva, in mezzo sta un cavallo, sotto c’è un cuore, e tutti se ne vanno su un carro. Per anni nessun computer ha saputo scriverlo, e nei menù lo si aggiungeva a mano. È entrato nello standard Unicode solo nel 2020.

      Il dialetto locale è altrettanto robusto, e la gente ama sostenere che le poesie Tang ci rimino meglio. Se le tagliatelle sono buone, di’ liao za lie. Magnifico.
landmarks:
  giant-wild-goose-pagoda:
    name: Grande pagoda dell’Oca selvatica
    teaser: Nacque come libreria per il più grande viaggiatore della Cina.
    story: |
      Il monaco Xuanzang lasciò la Cina senza permesso, camminò fino in India e tornò circa sedici anni dopo con centinaia di testi buddhisti. Questa torre fu iniziata nel 652 per custodirli. Il suo viaggio diventò poi la storia del Re Scimmia. Guarda da vicino i muri, dove il mattone imita pilastri di legno. Poi allontanati, e forse noterai una lieve pendenza.
  great-mosque:
    name: Grande Moschea
    teaser: Prova a trovare il minareto. Forse ce l’hai davanti.
    story: |
      Qui non c’è una grande cupola, solo cortili, portali e tetti ricurvi. Ma i templi cinesi di solito guardano a sud, e questo corre da est a ovest, verso la Mecca. Il padiglione ottagonale al centro fa da minareto. Cerca l’arabo scritto con il pennello cinese. La sala di preghiera, sotto tegole turchesi, è riservata ai fedeli, e sulle sue pareti di legno è inciso il Corano.
  bell-tower:
    name: Torre della Campana
    teaser: Quando il centro si spostò, la torre gli andò dietro.
    story: |
      Questa torre fu costruita nel 1384, ma non qui. Cresciuta la città, si ritrovò fuori centro, così nel 1582 la smontarono e la portarono circa un chilometro più a est. Ora quattro viali vanno dai suoi piedi alle quattro porte. La sua campana annunciava l’alba, e la vicina Torre del Tamburo rispondeva al tramonto. Guarda le mensole sotto i tetti verdi, incastrate come un rompicapo di legno.
quiz:
  - ask: Che cosa facevano i contadini che trovarono l’esercito d’argilla?
    options: [Aprivano una strada, Piantavano riso, Seppellivano un parente, Scavavano un pozzo]
  - ask: Che cosa devi fare prima che cuociano il tuo paomo?
    options: [Spezzettare il pane, Macinare il pepe, Tirare la pasta, Scegliere una pecora]
  - ask: Quale fede è detta Religione luminosa sulla stele del 781?
    options: [Il buddhismo, L’islam, Il cristianesimo, Il taoismo]
  - ask: Che cosa avrebbe richiuso la crepa della Piccola pagoda?
    options: [La preghiera di un monaco, Un altro terremoto, Un fulmine, Una gelata]
  - ask: Che cosa imita la parola biang?
    options: [Una campana, L’olio che bolle, Uno stomaco vuoto, La pasta sbattuta sul banco]
say:
  Xuanzang: Sciuanzang
  Qin: Cin
