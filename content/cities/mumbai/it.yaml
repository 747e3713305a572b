name: Mumbai
tagline: Sette isole cucite in una città che non si ferma
chapters:
  origins:
    title: Vostra per dieci sterline l'anno
    body: |
      Mumbai fu un regalo di nozze. Allora erano sette isole paludose, abitate dai pescatori koli e in mano al Portogallo. Nel 1661 passarono a Carlo II d'Inghilterra con la dote di Caterina di Braganza.

      Al re davano più noie che profitti, e le affittò alla Compagnia delle Indie orientali per dieci sterline l'anno. La Compagnia aveva bisogno di gente e promise libertà di culto. Arrivarono costruttori navali parsi, mercanti del Gujarat e poi ebrei di Baghdad. Si rovesciarono colline nei canali finché, nel 1845, le sette isole furono una.

      Il resto lo fece il cotone. Ma i primi abitanti non se ne sono mai andati. I koli sbarcano ancora il pescato sotto i grattacieli, e la città porta il nome della loro dea, Mumbadevi.
  food:
    title: Cena per una mano sola
    body: |
      Su un treno di pendolari di Mumbai, una mano serve a reggersi. Il pasto preferito della città è pensato per l'altra.

      Il vada pav è una polpetta di patate speziate, fritta in pastella di ceci. Finisce in un panino morbido, con un infuocato chutney secco all'aglio e un peperoncino verde. Il merito va di solito ad Ashok Vaidya, che negli anni 1960 aprì un banco davanti alla stazione di Dadar per gli operai tessili. Quando le fabbriche chiusero, molti di loro ne aprirono uno proprio.

      Ha un sapore che pare poter nascere solo qui. Eppure furono i portoghesi a portare la patata, il peperoncino e il pane, il cui nome è la loro parola pão. Come quasi ogni vero abitante, discende da immigrati.
  hiddenGems:
    title: Acqua ferma a Malabar Hill
    body: |
      Dietro alcuni degli appartamenti più cari dell'India, un vicolo a gradini scende in quello che sembra un borgo di pellegrini sul Gange. Ci sono anatre, guglie di templi e panni stesi. Quasi non si sente un clacson.

      È la vasca di Banganga, un lungo bacino di pietra costruito nel XII secolo, quando su questa costa regnava la dinastia Silhara. La alimenta una sorgente, e l'acqua è dolce benché il mare sia a poche strade. I fedeli spiegano che Rama si fermò qui, assetato, mentre cercava Sita. Una freccia, baan, fu scoccata nel terreno, e ne sgorgò il Gange.

      Le famiglie vengono ancora a celebrare i riti per i morti. Cerca il palo che esce dall'acqua. Segna, dicono, il punto in cui cadde la freccia.
  legends:
    title: La dea nella breccia
    body: |
      Due volte al giorno il mare entrava da un varco a Worli e allagava il centro di Bombay. I britannici lo chiamavano la Grande Breccia. Nel Settecento decisero di chiuderla, e la diga continuava a crollare.

      Allora, si racconta, un impresario di nome Ramji Shivji fece un sogno. La dea Mahalakshmi gli disse che giaceva sul fondo con le sue due sorelle, dove le loro statue erano state nascoste tempo prima. Nessun muro avrebbe retto finché non fossero tornate a riva. Lui fece cercare, le trovò tutte e tre e promise un tempio. Da allora le pietre tennero.

      La diga prese il nome del governatore Hornby, che ormai pochi ricordano. Al tempio c'è la fila ogni giorno. Mahalakshmi è la dea della ricchezza, e aveva appena creato ottimi terreni edificabili.
  language:
    title: Bindaas, capo
    body: |
      Gli insegnanti di hindi soffrono per ciò che Mumbai fa alla loro lingua. Dove marathi, gujarati, urdu e konkani dividono lo stesso vagone, la prima a finire schiacciata è la grammatica.

      Il risultato è il bambaiya. Io si dice apun. Chiunque tu non conosca è boss. Essere spensierati e senza paura è essere bindaas, e ciò che si fa solo per ammazzare un'ora è timepass, come gridano anche i venditori di noccioline sui treni. Mezzo bicchiere di tè, per chi non ha tempo per uno intero, è un cutting.

      Sarebbe rimasto in strada, se qui non ci fossero anche gli studi cinematografici. Gangster e simpatiche canaglie lo parlano sullo schermo da decenni. Così ormai tutta l'India sa sbagliare l'hindi alla maniera di Mumbai.
landmarks:
  mani-bhavan:
    name: Mani Bhavan
    teaser: Un materasso, un arcolaio e il più grosso problema di un impero.
    story: |
      Questa casa tranquilla era di un amico di Gandhi, e fu la sua base a Bombay dal 1917 al 1934. Qui imparò a cardare il cotone e preparò campagne che scossero il dominio britannico. Sali nella sua stanza e guarda quanto poco contiene. Tra le carte esposte c'è una copia della lettera in cui chiedeva a Hitler di evitare la guerra. Nel 1932 fu arrestato sulla terrazza.
  mount-mary:
    name: Basilica di Mount Mary
    teaser: Qualunque cosa desideri, le bancarelle ce l'hanno di cera.
    story: |
      Comincia dalle bancarelle all'ingresso. Vendono braccia, neonati, case e aeroplani di cera, per mostrare alla Vergine esattamente ciò che ti serve. Indù e musulmani fanno la fila accanto ai cattolici. La chiesa a due guglie è del primo Novecento, ma i gesuiti portoghesi portarono il culto molto prima. Ogni settembre la sua natività trasforma la collina in una fiera di una settimana.
  maratha-mandir:
    name: Cinema Maratha Mandir
    teaser: Una storia d'amore uscì qui nel 1995 e non volle più andarsene.
    story: |
      Cerca sui manifesti una giovane coppia, lui che porta lei in spalla. Dilwale Dulhania Le Jayenge uscì nel 1995, e questo cinema ha continuato a proiettarlo ogni giorno per decenni, davanti a fedeli che sapevano ogni battuta. La sala ha sempre amato lo spettacolo. Per la prima di Mughal-e-Azam, nel 1960, si dice che le bobine arrivarono su un elefante.
quiz:
  - ask: Come passarono all'Inghilterra le isole di Bombay?
    options: [Con una battaglia navale, Con una partita a carte, Per saldare un debito, Con una dote]
  - ask: Che cosa c'è nella frittella del vada pav?
    options: [Patate, Agnello, Formaggio, Pesce]
  - ask: Che cosa avrebbe aperto la sorgente di Banganga?
    options: [Una zanna di elefante, Un fulmine, Una freccia, Una lacrima]
  - ask: Nella leggenda, che cosa serviva perché la diga reggesse?
    options: [Aspettare la luna piena, Ripescare tre dee, Affondare una nave, Cacciare il governatore]
  - ask: Che cos'è un cutting a Mumbai?
    options: [Mezzo bicchiere di tè, Una scorciatoia, Una scena di film, Una bustarella]
say:
  timepass: tàimpass
  cutting: càtting
