name: Gerusalemme
tagline: Pietra chiara, tre fedi e una lunga memoria
chapters:
  origins:
    title: In principio, una sorgente
    body: |
      Gerusalemme non ha porto né fiume. Esiste grazie a una sorgente, il Ghihon, presso cui si viveva già più di cinquemila anni fa.

      I cananei la fortificarono. I re di Giuda ne portarono l'acqua dentro le mura attraverso mezzo chilometro di roccia, e costruirono il Tempio sul colle. I Romani distrussero il Secondo Tempio nell'anno 70, una generazione dopo la crocifissione di Gesù. I musulmani arrivarono nel VII secolo, onorando il luogo del viaggio notturno di Maometto. Le mura che vedi sono di Solimano il Magnifico.

      Divisa dalla guerra nel 1948, la città è tutta sotto controllo israeliano dal 1967. Israele la dichiara sua capitale, i palestinesi rivendicano l'est come la loro, e la maggior parte dei paesi considera l'est occupato. Sotto, la sorgente scorre ancora.
  food:
    title: Due forni accesi nella notte
    body: |
      All'alba escono dalla Città Vecchia carretti di legno carichi di lunghi anelli di pane. È il ka'ak al-Quds, coperto di sesamo e cotto in forni che alcune famiglie palestinesi curano da generazioni. Arriva con un cartoccio di zaatar in cui intingerlo. Lo si porta ai parenti in altre città, perché tutti concordano che altrove non viene mai uguale.

      A pochi passi, a Mea Shearim, altri forni restano caldi dal venerdì sera al mattino. Gli ebrei osservanti non cucinano di sabato, così il kugel di Gerusalemme si inforna prima. È un tortino scuro di tagliolini, zucchero bruciato e una quantità sorprendente di pepe nero, da mangiare con un cetriolino.

      Di rado stanno sulla stessa tavola. Ma se ti alzi presto, senti il profumo di entrambi.
  hiddenGems:
    title: Il ricordo che non si perde mai
    body: |
      In un vicolo appena dentro la porta di Giaffa, preti e nonne aspettano il turno per farsi tatuare.

      I Razzouk sono cristiani copti, e dicono di praticare il mestiere da settecento anni, prima in Egitto e poi qui. I copti portano una piccola croce sul polso, e da secoli pellegrini di molte chiese lasciano Gerusalemme con un segno che prova il viaggio. Il futuro Edoardo VII d'Inghilterra se ne fece fare uno in città nel 1862.

      Chiedi di vedere i timbri. Sono blocchetti di legno d'ulivo, alcuni secolari, intagliati con san Giorgio o la croce di Gerusalemme. Il disegno si inchiostra, si preme sulla pelle e si ripassa con l'ago. Chi ritorna spesso aggiunge solo l'anno. Certi avambracci si leggono come un calendario.
  legends:
    title: Il campo dei due fratelli
    body: |
      Prima che sul colle ci fosse un santuario, si racconta, c'era un campo di grano. Lo coltivavano due fratelli, che dividevano il raccolto a metà. Uno aveva una famiglia numerosa, l'altro viveva solo.

      Una notte lo scapolo pensò, ha tante bocche da sfamare, e portò dei covoni sul mucchio dell'altro. La stessa notte lo sposato pensò, non ha nessuno che lo accudisca, e fece altrettanto. Ogni mattina i mucchi erano uguali. Alla fine si scontrarono nel buio, a braccia piene, e capirono. Quello fu il luogo scelto per il Tempio.

      Il poeta francese Lamartine annotò il racconto dopo il 1830 come leggenda araba. I maestri ebrei lo narrano come proprio. In una città dove tanto è conteso, appartiene a entrambi.
  language:
    title: Il bambino che non aveva con chi parlare
    body: |
      Nel 1882 nacque a Gerusalemme un bambino a cui il padre lasciava sentire solo l'ebraico. Per molti secoli era stata la lingua della preghiera, dei libri e talvolta del commercio, ma la lingua madre di nessuno.

      Il padre era Eliezer Ben Yehuda. Il piccolo parlò tardi e non aveva compagni, e quando gli serviva una parola bisognava inventarla. Nacquero così buba, bambola, e glida, gelato. Per molti termini Ben Yehuda guardò all'arabo, cugino stretto dell'ebraico e lingua di molti vicini. Gli ebrei devoti inorridivano all'idea di chiedere il sale nella lingua santa.

      Oggi le due lingue riempiono lo stesso tram. Una chiama la città Yerushalayim, l'altra al-Quds, la santa. I loro saluti, shalom e salam, sono la stessa parola, e significa pace.
landmarks:
  dome-of-the-rock:
    name: Cupola della Roccia
    teaser: Tutto quest'oro ripara un pezzo nudo di collina.
    story: |
      Gira intorno agli otto lati seguendo la fascia di scrittura sopra le maioliche blu. Il califfo Abd al-Malik completò il santuario intorno al 691, su uno spuntone di roccia. I musulmani lo legano all'ascesa di Maometto al cielo. Gli ebrei vi venerano il sito del Tempio, il loro luogo più sacro. La doratura attuale si deve a re Hussein di Giordania. Possono entrare solo i musulmani.
  tower-of-david:
    name: Torre di Davide
    teaser: L'unico che non c'entra niente è Davide.
    story: |
      Comincia dalla base della grande torre quadrata, dove i blocchi enormi hanno i bordi levigati. Furono posati per re Erode, duemila anni fa. Crociati, mamelucchi e ottomani ci costruirono sopra. I bizantini scambiarono la rovina per il palazzo di re Davide, e il nome passò poi alla torre snella delle cartoline. Quella è un minareto ottomano.
  damascus-gate:
    name: Porta di Damasco
    teaser: Il suo nome arabo ricorda una colonna scomparsa da secoli.
    story: |
      Siediti sulla gradinata e ammira la corona di merli, costruita per Solimano dopo il 1530. Poi guarda in basso, a sinistra del ponte. Quel piccolo arco è romano, del tempo di Adriano, e mostra quanto si è alzata la strada. Appena dentro sorgeva un'alta colonna. Non c'è più, ma i palestinesi dicono ancora Bab al-Amud, la porta della colonna.
quiz:
  - ask: Che cos'è il Ghihon?
    options: [Una porta, Un colle, Una sorgente, Un mercato]
  - ask: Quale spezia distingue il kugel di Gerusalemme?
    options: [Lo zafferano, Il cardamomo, Il cumino, Il pepe nero]
  - ask: Di che cosa sono fatti i vecchi timbri dei Razzouk?
    options: [Osso di cammello, Legno d'ulivo, Bronzo, Argilla]
  - ask: Che cosa si portavano di nascosto i due fratelli?
    options: [Covoni di grano, Giare d'olio, Pietre, Agnelli]
  - ask: Che cosa significa la parola ebraica glida?
    options: [Gelato, Bambola, Bicicletta, Giornale]
say:
  kugel: kùghel
  glida: ghlìda
  Razzouk: Rasùk
