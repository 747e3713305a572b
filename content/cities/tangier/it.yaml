name: Tangeri
tagline: Il balcone dell'Africa, con vista sulla Spagna
chapters:
  origins:
    title: Di tutti e di nessuno
    body: |
      Chi tiene Tangeri sorveglia la porta del Mediterraneo, perciò qualcuno l'ha sempre voluta. Cartaginesi, romani, arabi e portoghesi si diedero il cambio. L'Inghilterra la ebbe come dote reale, rinunciò nel 1684 e andandosene fece saltare il porto.

      Quando Francia e Spagna si spartirono il Marocco, nessuna potenza volle lasciare questa città a un'altra. Così nel 1923 decisero di condividerla. La Zona internazionale era retta da un comitato di consoli stranieri, con più uffici postali, qualsiasi valuta e quasi niente tasse. Contrabbandieri, spie e scrittori si sentirono subito a casa. La maggior parte dei marocchini, con poca voce in capitolo, restò povera.

      Finì con l'indipendenza, nel 1956, e l'oro partì quasi da un giorno all'altro. La vista è rimasta. Nelle sere limpide si vedono fari d'auto muoversi in Spagna.
  food:
    title: Calda, a fette
    body: |
      Segui il suono di un coltello che batte su una teglia. In fondo ci sono un uomo con un disco dorato, largo come una ruota di carro, e un grappolo di scolari.

      Vende la caliente, che in spagnolo vuol dire semplicemente calda. È una pastella di farina di ceci, acqua, olio e spesso uovo, cotta finché sopra fa le bolle e dentro resta morbida come un budino. Ne taglia uno spicchio, ci scuote sopra cumino e peperoncino e te lo porge su un pezzo di carta.

      Ha parenti in tutto quest'angolo di mare. Gibilterra, proprio di fronte, la chiama calentita, e Orano, in Algeria, karantika. Nessuno può dimostrare chi l'abbia avuta per primo. Mangiala in piedi e subito. Il nome è anche l'istruzione per l'uso.
  hiddenGems:
    title: Una chiesa inglese con l'aria da minareto
    body: |
      A un passo dal frastuono del Grand Socco, un cancello si apre su un cimitero ombroso che potrebbe stare nel Sussex. Sopra gli alberi sventola la croce di san Giorgio, da una torre bianca e quadrata molto simile a un minareto.

      Sant'Andrea sorge su un terreno donato dal sultano Hassan I, e fu consacrata nel 1905. Artigiani marocchini ne intagliarono il soffitto. Intorno all'arco a ferro di cavallo davanti all'altare corre una fascia in arabo, ed è il Padre nostro. Quando nel 1912 Matisse si affacciò dal suo albergo, fu questo il tetto verde che dipinse in mezzo a tanto blu.

      Fuori riposano gli eccentrici britannici di Tangeri. Uno è Walter Harris del Times, che fu rapito dal bandito Raisuli e ci andò piuttosto d'accordo.
  legends:
    title: Il lottatore che non si poteva atterrare
    body: |
      I greci dicevano che questa costa apparteneva a un gigante, Anteo, che costringeva ogni viandante a lottare. Vinceva sempre, perché la Terra era sua madre e ogni caduta lo rendeva più forte. Poi passò Ercole, diretto ai pomi d'oro. Capì il trucco, tenne il gigante in aria e strinse.

      L'eroe consolò quindi la vedova, Tinge. Il loro figlio fondò una città e le diede il nome della madre. Plutarco aggiunge che il generale romano Sertorio, che non ci credeva affatto, fece aprire la tomba del gigante, trovò un corpo di sessanta cubiti e la richiuse in fretta.

      A ovest puoi visitare la grotta dove Ercole si sarebbe riposato. La sua apertura sul mare ha la forma di una carta dell'Africa rovesciata.
  language:
    title: Arabo con dispensa spagnola
    body: |
      Uno di Casablanca riconosce un tangerino in pochi secondi. L'accento del nord è più leggero e cantato, e qui un ragazzo è un ayel, parola che fa sorridere il resto del Marocco.

      Poi ci sono i prestiti. Dove il sud prende dal francese le parole moderne, Tangeri allunga la mano oltre lo stretto. Il frigorifero è la nibira, dallo spagnolo nevera, e la spiaggia è la playa. Intere generazioni hanno imparato quella lingua dai vicini, e poi dal calcio alla televisione spagnola. Gli ebrei della città avevano un idioma proprio, la haketia, castigliano antico condito di ebraico e arabo, che ormai pochi parlano.

      Tangeri ha anche prestato una parola. Nell'Ottocento un piccolo agrume dalla buccia lenta partiva da qui per l'Inghilterra, dove prese il nome del mittente. Tangerine, il mandarino.
landmarks:
  hotel-continental:
    name: Hotel Continental
    teaser: Per generazioni di viaggiatori, l'Africa cominciava su questa terrazza.
    story: |
      Questo lungo edificio chiaro sul bordo della medina guarda arrivare le navi dall'Ottocento. Un tempo i passeggeri sbarcavano a remi proprio qui sotto. Entra a vedere i saloni di maioliche e i vetri colorati, dove Bernardo Bertolucci girò Il tè nel deserto, dal romanzo di Paul Bowles, tangerino d'adozione. Poi ordina un tè alla menta in terrazza e cerca la Spagna.
quiz:
  - ask: Chi reggeva Tangeri secondo l'accordo del 1923?
    options: [L'esercito spagnolo, Un comitato di consoli, Una compagnia di navigazione, La marina britannica]
  - ask: Qual è l'ingrediente principale della caliente?
    options: [Semola, Sardine, Mandorle, Farina di ceci]
  - ask: Che cosa c'è scritto in arabo intorno all'arco di Sant'Andrea?
    options: [Il Padre nostro, I titoli del sultano, Una poesia d'amore, Un elenco di donatori]
  - ask: Come sconfisse Ercole il gigante Anteo?
    options: [Con una freccia, Annegandolo, Sollevandolo da terra, Con un indovinello]
  - ask: A Tangeri, che cos'è una nibira?
    options: [Un ragazzo, Una spiaggia, Un frigorifero, Un'arancia]
