name: Dubrovnik
tagline: Una minuscola repubblica, libera a forza di parole
chapters:
  origins:
    title: Capo di Stato per un mese
    body: |
      Secondo la tradizione, Dubrovnik cominciò con dei profughi su uno scoglio. Nel 1358 si era liberata di Venezia, e come Repubblica di Ragusa restò libera per quattro secoli e mezzo, quasi senza esercito.

      Ci riuscì non fidandosi di nessuno, men che meno dei propri capi. Il rettore era eletto per un mese. Viveva nel palazzo senza la famiglia, e poteva uscire solo per affari ufficiali. All'estero, la repubblica pagava al sultano un tributo annuo in oro, mentre i suoi ambasciatori, addestrati a piangere miseria, passavano con discrezione notizie al papa.

      La sua bandiera bianca portava una sola parola, Libertas. Solo Napoleone chiuse il gioco, nel 1808. Le sue truppe avevano chiesto di entrare per riposarsi un po'.
  food:
    title: Ostriche in fondo alle mura
    body: |
      A un'ora di strada lungo la costa, circa cinque chilometri di mura scavalcano una collina a Ston. Dubrovnik le costruì per proteggere le saline, che davano alla repubblica gran parte delle sue entrate. Il sale si raccoglie ancora a mano.

      Dall'altro lato della collina c'è un secondo tesoro. Nella baia di Mali Ston sgorgano sorgenti d'acqua dolce sotto il mare, e l'ostrica piatta vi prospera dopo essere sparita da molte coste d'Europa. Resta appesa alle corde per circa tre anni.

      È più carnosa a marzo, intorno a San Giuseppe. Mangiala con il solo limone, e chiudi come si fa a Dubrovnik, con la rožata, una crema al caramello profumata di liquore alla rosa.
  hiddenGems:
    title: Le sale d'attesa
    body: |
      Appena fuori dalla porta di Ploče, sopra il mare, corre una fila di basse sale e cortili di pietra. Quasi tutti tirano dritto verso la spiaggia. Un tempo non avresti avuto altra scelta che fermarti.

      Nel 1377 Dubrovnik prese una decisione che il mondo avrebbe copiato. Non potendo chiudersi al commercio, stabilì che chi veniva da luoghi appestati aspettasse prima un mese, su un isolotto o a Cavtat. È la più antica legge di quarantena conosciuta. Poi l'attesa salì a quaranta giorni.

      Questi edifici, i Lazareti, sorsero nel Seicento per le carovane dalle terre ottomane. I mercanti sedevano qui mentre la loro lana prendeva aria. Oggi le stesse sale ospitano mostre e danze, e la gente ci viene volentieri.
  legends:
    title: Candele capovolte
    body: |
      Lokrum è a dieci minuti di barca, un'isola verde di pini, conigli e pavoni. Quasi nessuno ci passa la notte.

      I benedettini vi abitarono per circa ottocento anni, finché furono cacciati. L'ultima notte, dice la leggenda, alzarono il cappuccio e fecero tre volte il giro dell'isola con le candele capovolte, perché la cera colasse sul sentiero. Maledissero chiunque avesse preso Lokrum per il proprio piacere.

      L'arciduca Massimiliano la comprò nel 1859, e vi piantò un bel giardino. Fu fucilato in Messico, e sua moglie perse la ragione. L'isola passò al principe ereditario Rodolfo, che morì a Mayerling. La maledizione finirà, dicono, quando qualcuno avrà raccolto ogni goccia di cera.
  language:
    title: La Città, con la maiuscola
    body: |
      Per secoli questo luogo ha avuto due nomi. Ragusa era quello latino, e i suoi nobili parlavano una lingua romanza tutta loro, una forma del dalmatico. Dubrovnik era quello slavo, da una parola che significa querceto.

      Il Senato provò a vietare lo slavo nei suoi dibattiti. Troppo tardi, perché i senatori l'avevano imparato da madri e balie. La vecchia lingua morì e al suo posto fiorì il croato, nelle commedie di Marin Držić, che ogni estate vanno ancora in scena nelle piazze.

      Ma la sconfitta ha lasciato dei ricordi. Il pomodoro è la pomadora, la finestra è la funjestra, e un signore all'antica è un gospar. Quanto ai due nomi, gli abitanti li usano appena. Dicono semplicemente Grad, la Città.
landmarks:
  lovrijenac:
    name: Forte Lovrijenac
    teaser: Dodici metri di spessore da un lato, e una sottigliezza sospetta dall'altro.
    story: |
      I muri verso il mare sono spessi fino a dodici metri. Quello verso la città supera appena il mezzo metro, perché i cannoni di Dubrovnik potessero abbatterlo se un comandante si fosse ribellato. Sali fino alla porta e leggi il latino che la sovrasta. Dice che la libertà non si vende per tutto l'oro del mondo. D'estate, su questi spalti cammina Amleto.
  sponza-palace:
    name: Palazzo Sponza
    teaser: Una dogana con un avviso per chi fosse tentato di barare.
    story: |
      Era la dogana e la zecca della repubblica, uno dei pochi palazzi scampati al terremoto del 1667. Le sue finestre gotiche mostrano com'era un tempo tutta la via principale. Nel cortile cerca l'iscrizione latina, dove pendeva la bilancia. Dice che, mentre io peso le merci, Dio pesa me. Una saletta ricorda i difensori uccisi nell'assedio cominciato nel 1991.
quiz:
  - ask: Quanto restava in carica un rettore di Ragusa?
    options: [Un mese, Un anno, Dieci anni, A vita]
  - ask: Che cosa proteggevano le mura di Ston?
    options: [Una miniera d'argento, Le saline, Un cantiere navale, I vigneti]
  - ask: Che cosa introdusse Dubrovnik nel 1377?
    options: [Il passaporto, I lampioni, La quarantena, La cartamoneta]
  - ask: Che cosa tenevano capovolto i monaci di Lokrum?
    options: [Le croci, Le candele, I libri, Le campane]
  - ask: Quale albero sta dietro il nome Dubrovnik?
    options: [L'ulivo, Il cipresso, Il fico, La quercia]
say:
  Držić: Dérgic
  Ploče: Plòce
  Cavtat: Zàvtat
