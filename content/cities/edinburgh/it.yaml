name: Edimburgo
tagline: Due città, un vulcano e una doppia vita
chapters:
  origins:
    title: Progettata da un ghiacciaio
    body: |
      Il primo urbanista di Edimburgo fu una coltre di ghiaccio. Avanzando verso est, urtò il duro tappo di un vecchio vulcano e si divise, lasciandogli dietro una lunga rampa di roccia. Il castello si prese il tappo, e il Royal Mile scese lungo la rampa.

      Con dirupi sui due lati, la città poteva crescere solo in altezza. I caseggiati arrivarono a dieci piani e oltre, e un giudice, una contessa e uno spazzacamino potevano dividere la stessa scala.

      Nel 1766 il consiglio bandì un concorso per uscirne. Lo vinse un giovane architetto, James Craig, con un'ordinata griglia di strade al di là di un lago puzzolente. I ricchi traslocarono nella sua Città Nuova, e il lago fu prosciugato. Oggi nel suo letto ci sono treni e giardini.
  food:
    title: Un confine di tre parole
    body: |
      È tardi, i pub si svuotano, e in friggitoria tocca finalmente a te. La domanda arriva velocissima. Sale e salsa? Chiedi l'aceto, e tutti penseranno che sei di Glasgow.

      La salsa delle friggitorie è salsa bruna, allungata con aceto o acqua finché scorre come un sugo. È aspra e un po' fruttata, e inzuppa la pastella dell'eglefino. Molti locali furono fondati da famiglie italiane, e ognuno ha le sue dosi. Qualsiasi cosa servita con le patatine si chiama cena, anche a mezzogiorno.

      L'usanza si spegne da qualche parte nel West Lothian, ben prima di Glasgow. Gli emigrati comprano la salsa in vecchie bottiglie di gazzosa, e se la portano via in valigia.
  hiddenGems:
    title: Otto anni su un ponteggio
    body: |
      In fondo a Broughton Street c'è una grande chiesa annerita, davanti a cui quasi tutti passano senza uno sguardo. Dentro è coperta di angeli.

      Sono opera di Phoebe Anna Traquair, una dublinese arrivata a Edimburgo con il marito, per i cui articoli scientifici disegnava pesci fossili. Nel 1893 cominciò a dipingere queste pareti per la Chiesa cattolica apostolica, e andò avanti otto anni. Modellò aureole e trombe in gesso e le dorò, perché catturassero la luce del nord.

      I fedeli aspettavano il ritorno di Cristo, e la comunità si estinse. L'edificio fu deposito di mattoni e discoteca, prima che i dipinti venissero salvati. Oggi è il Mansfield Traquair Centre, e sotto i suoi angeli ci si sposa.
  legends:
    title: L'uomo che aveva le chiavi
    body: |
      William Brodie era consigliere comunale e capo della corporazione dei falegnami di Edimburgo. Le migliori famiglie lo chiamavano per montare armadi e riparare serrature. Lui prendeva con la cera l'impronta delle chiavi, e tornava di notte.

      I soldi gli servivano per i combattimenti di galli e per due amanti. Dopo un colpo fallito all'ufficio delle imposte, fu preso ad Amsterdam e impiccato nel 1788. Fin qui i fatti. La città aggiunse presto che la forca l'aveva progettata lui. Altri sussurravano che portasse un collare d'acciaio, che un medico l'avesse rianimato e che fosse stato visto a Parigi.

      Uno dei suoi armadi stava nella camera di un bambino malaticcio, Robert Louis Stevenson. Da grande scrisse la storia di Jekyll e Hyde.
  language:
    title: Attenti là sotto
    body: |
      Le guide chiamano Edimburgo l'Atene del Nord. I suoi abitanti, che dovevano respirarla, dicevano Auld Reekie. In scozzese è la Vecchia Fumosa, per la nube di mille comignoli ammassati.

      Nell'aria c'era dell'altro. Ogni sera alle dieci si aprivano le finestre in cima ai caseggiati, e i vasi da notte si svuotavano in strada. Il grido d'allarme era gardyloo, che verrebbe dal francese per attenti all'acqua. Chi passava sotto rispondeva haud yer haun, ferma la mano.

      Le tubature sono migliorate, ma le parole scozzesi resistono. Un vicolo è un close, e la nebbia fredda che sale dal mare è la haar. Quando inghiotte il castello, il vecchio soprannome lo vedi con i tuoi occhi.
landmarks:
  edinburgh-castle:
    name: Castello di Edimburgo
    teaser: Guarda l'orologio all'una, come fanno gli abitanti.
    story: |
      Guarda le rupi, e pensa che nel 1314 una trentina di scozzesi le scalò al buio e prese il castello. Vicino alla cima c'è la minuscola cappella di Santa Margherita, l'edificio più antico della città. Se senti un botto, è l'una. Il cannone spara dal 1861, in origine per le navi nel Forth, e distingue ancora i visitatori dai residenti.
  st-giles:
    name: Cattedrale di Sant'Egidio
    teaser: Una corona di pietra in cima, e dentro un famoso sgabello volante.
    story: |
      Il campanile è una corona di pietra traforata, che segna l'orizzonte da cinque secoli. Nel 1637, quando qui fu letto il nuovo libro di preghiere del re, si dice che una venditrice, Jenny Geddes, abbia tirato lo sgabello al decano. Seguì una sommossa, e poi una guerra. Nella cappella del Cardo, cerca fra gli intagli un angelo che suona la cornamusa.
  holyroodhouse:
    name: Palazzo di Holyrood
    teaser: Una di queste torri gemelle ha visto un delitto durante la cena.
    story: |
      Le due torri sembrano gemelle, ma quella di sinistra è molto più antica. Maria Stuarda vi stava cenando nel 1566, quando gli alleati del marito strapparono da tavola il suo segretario, Davide Rizzio, e lo uccisero a pugnalate. Dietro il palazzo c'è un'abbazia senza tetto. Mendelssohn la percorse al crepuscolo, e vi trovò l'inizio della sua Sinfonia scozzese.
quiz:
  - ask: Che cosa ha modellato la rampa su cui corre il Royal Mile?
    options: [Un fiume, Un terremoto, Gli ingegneri romani, Una coltre di ghiaccio]
  - ask: Che cosa offrono con il sale le friggitorie di Edimburgo?
    options: [Salsa bruna allungata, Senape, Maionese, Curry in polvere]
  - ask: Che cosa disegnava Phoebe Anna Traquair per il marito?
    options: [Mappe, Macchine a vapore, Pesci fossili, Fiori di campo]
  - ask: Come entrava William Brodie nelle case dei clienti?
    options: [Con chiavi copiate, Dal camino, Da un cunicolo, Vestito da medico]
  - ask: Che cos'è la haar?
    options: [Una viuzza, Una nebbia di mare, Una ciminiera, Un grido d'allarme]
say:
  gardyloo: gardilù
  Reekie: Rìchi
  Phoebe: Fìbi
