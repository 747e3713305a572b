name: Bruges
tagline: Il grande porto abbandonato dal mare
chapters:
  origins:
    title: Il regalo della tempesta
    body: |
      Nel 1134 una tempesta squarciò la costa fiamminga e lasciò un canale profondo, lo Zwin, puntato quasi su Bruges. Una cittadina di tessitori aveva ricevuto in dono un porto.

      Presto fu il mercato dell'Europa del Nord. Qui passavano di mano lana inglese, pellicce del Baltico e spezie genovesi. I mercanti trattavano nella piazza davanti alla locanda della famiglia Van der Beurse, ed è per questo che in molte lingue si dice Borsa.

      Poi lo Zwin si riempì di sabbia, e i commercianti partirono per Anversa. Scese un tale silenzio che un romanzo del 1892 la chiamò Bruges la morta. Gli abitanti si infuriarono. Ma i lettori vennero a vedere il cadavere, e da allora Bruges ci campa benissimo.
  food:
    title: Che cosa scorre sotto il selciato
    body: |
      Da qualche parte sotto i tuoi piedi, la birra attraversa la città. Il birrificio della Mezzaluna è della stessa famiglia dal 1856, in pieno centro storico, ma imbottiglia in periferia. Per anni le autocisterne hanno dovuto infilarsi nei vicoli medievali.

      Poi il proprietario, Xavier Vanneste, vide degli operai posare cavi ed ebbe un'idea. La sua conduttura fu inaugurata nel 2016, ed è lunga poco più di tre chilometri. I cittadini aiutarono a pagarla. Ai più generosi fu promessa una bottiglia al giorno per tutta la vita, e diversi vicini si offrirono gentilmente di ospitare un rubinetto.

      La birra si chiama Brugse Zot, il Matto di Bruges. Provala in una cantina, con manzo stufato in altra birra.
  hiddenGems:
    title: Due passi fino a Gerusalemme
    body: |
      Nel tranquillo quartiere di Sant'Anna, una strana torre con un globo verde spunta sopra le casette. Sembra che l'abbia descritta ai muratori qualcuno appena tornato dall'Oriente.

      Andò più o meno così. Gli Adornes erano mercanti di Genova che fecero fortuna a Bruges, e costruirono la loro cappella privata in ricordo del Santo Sepolcro. Anselmo Adornes fece di persona il pellegrinaggio nel 1470. L'altare è scolpito con teschi e scale, e bisogna chinarsi per entrare in una copia della tomba di Cristo.

      Anselmo giace al centro, in pietra nera, o almeno il suo cuore. Fu assassinato in Scozia, mentre ne serviva il re. La cappella non è mai stata venduta, e i suoi discendenti se ne prendono ancora cura.
  legends:
    title: Condannati ai cigni
    body: |
      Nel 1488 gli abitanti di Bruges fecero un'imprudenza. Stanchi delle sue tasse, rinchiusero il loro signore, Massimiliano d'Austria, in una casa sulla piazza del Mercato. Mentre era prigioniero, decapitarono lì fuori il suo consigliere, Pieter Lanchals.

      Fin qui la storia. La leggenda comincia quando Massimiliano uscì. Lanchals significa collo lungo, e il morto aveva un cigno nello stemma. Così il futuro imperatore avrebbe condannato Bruges a mantenere colli lunghi nei suoi canali fino alla fine dei tempi.

      In verità la città possedeva cigni già prima. Ma non vuole correre rischi. Sono nutriti a spese pubbliche, e ogni primavera fanno il nido presso il Minnewater, con l'aria di non aver perdonato niente.
  language:
    title: Scudo e amico
    body: |
      Un mattino di maggio del 1302, prima dell'alba, dei ribelli percorsero Bruges in cerca dei soldati del re di Francia. Secondo le cronache, facevano dire a tutti schild en vriend, scudo e amico. A un francese non riusciva quel raschio in gola, e gli costava la vita.

      La parlata locale disorienta ancora i forestieri. È il fiammingo occidentale, e la televisione belga lo sottotitola. Dove gli altri parlanti neerlandesi hanno una g ruvida, Bruges ha solo un soffio, e il suo stesso nome pare un sospiro. Coniuga perfino la parola sì, con una forma per io sì e un'altra per noi sì.

      Il poeta Guido Gezelle, figlio di un giardiniere di Bruges, passò la vita a raccoglierne le parole su foglietti.
landmarks:
  belfry:
    name: Torre civica di Bruges
    teaser: Quassù la città custodiva le sue libertà, dietro molte serrature.
    story: |
      Questa torre era dei mercanti, e proteggeva le loro carte di privilegio dietro grate di ferro. Si vede che fu costruita a tappe, due quadrate e una ottagonale. Un tempo aveva una guglia di legno, ma bruciò tante volte che la città si arrese. Fino alle campane ci sono trecentosessantasei gradini. Se ti sembra che penda, è vero, di circa un metro.
  church-of-our-lady:
    name: Chiesa di Nostra Signora
    teaser: Un Michelangelo rubato due volte, e due volte tornato a casa.
    story: |
      Quella torre è una delle più alte mai costruite in mattoni. Il tesoro lì sotto è piccolo e bianco. Due mercanti di stoffe di Bruges comprarono una Madonna col Bambino dal giovane Michelangelo, e la spedirono al nord. La portarono via i rivoluzionari francesi, e poi i nazisti, che la nascosero in una miniera di sale austriaca. Nota il piede del bambino. Sta per scendere.
  beguinage:
    name: Beghinaggio
    teaser: Passa un ponticello ed entra in un borgo governato da donne.
    story: |
      Le beghine erano nubili e vedove che facevano vita religiosa senza voti perpetui. Conservavano i loro beni, si guadagnavano da vivere e potevano andarsene per sposarsi. Questo recinto fu fondato nel 1245, e oltre il portone gli ufficiali della città non avevano potere. Guarda le case bianche intorno al prato, e gli alberi alti tutti inclinati da un lato. In primavera l'erba scompare sotto i narcisi.
quiz:
  - ask: Quale parola si fa risalire a una locanda di Bruges?
    options: [Borsa, Banca, Assegno, Tariffa]
  - ask: Come arriva all'imbottigliamento la birra della Mezzaluna?
    options: [In chiatta, In tram, In una conduttura, Su un carro]
  - ask: Da dove veniva la famiglia Adornes?
    options: [Da Lisbona, Da Genova, Da Lubecca, Da Gerusalemme]
  - ask: Che cosa significa il nome Lanchals?
    options: [Ala bianca, Piede nero, Acqua fonda, Collo lungo]
  - ask: Quale parola si coniuga nella parlata di Bruges?
    options: [Grazie, Ciao, Ponte, Sì]
say:
  vriend: vrint
  Zwin: Svin
