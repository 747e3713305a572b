name: Cordova
tagline: La capitale di un califfo dietro muri di calce
chapters:
  origins:
    title: Il principe che si salvò a nuoto
    body: |
      Nel 750 un giovane principe siriano vide la sua famiglia, gli Omayyadi, rovesciata e braccata. Abd al-Rahman fuggì attraversando a nuoto l'Eufrate. Sei anni dopo, all'altro capo del Mediterraneo, si impadronì di Cordova.

      Era già un'antica città romana, patria di Seneca. L'esule dedicò una poesia a una palma, straniera come lui, e iniziò la Grande Moschea. Nel 929 un discendente si proclamò califfo, e la città si riempì di bagni, botteghe e libri. Lontano, in Sassonia, la monaca Rosvita la chiamò ornamento del mondo.

      La guerra civile spezzò il califfato, e la Castiglia prese la città nel 1236. Nel frattempo aveva dato al mondo altri due pensatori, il musulmano Averroè e l'ebreo Maimonide.
  food:
    title: Una zuppa con la sua via
    body: |
      Quando il termometro supera i quaranta gradi, a Cordova nessuno vuole accendere i fornelli. Così si fa il salmorejo. È freddo, color corallo e molto più denso del gazpacho, e non devi confonderli mai.

      All'inizio era una crema bianca di pane raffermo, aglio e olio, pestata nel mortaio. Quell'antenata sopravvive nella mazamorra, con le mandorle. Il pomodoro arrivò molto dopo. Oggi si usa un pane locale, la telera, e si completa la ciotola con uovo sodo e prosciutto di Los Pedroches. Bevici insieme un Montilla fresco.

      Il piatto ha una confraternita che lo difende e perfino un vicolo, la Calleja del Salmorejo Cordobés. Lì la ricetta è sul muro, in piastrelle, così nessuno ha scuse.
  hiddenGems:
    title: Dodici stanze senza soffitto
    body: |
      Ogni maggio le famiglie di Cordova aprono agli sconosciuti i loro cortili fioriti, e le code girano l'isolato. Ma nel tranquillo quartiere di Santa Marina c'è una casa dove la festa dura tutto l'anno.

      Il palazzo di Viana è cresciuto per cinque secoli inghiottendo i vicini, e ne ha conservato i patii. Sono dodici, più un giardino. Quello dei Gatti era di semplici inquilini, che ci facevano il bucato. Quello delle Grate ha finestre sulla strada, perché i passanti ammirassero la fortuna dei padroni.

      Senti come rinfresca appena entri. Muri bianchi, ciottoli umidi e aranci a spalliera fanno la loro parte. È aria condizionata alla romana e all'araba, e profuma di gelsomino.
  legends:
    title: Neve per una favorita
    body: |
      Il califfo Abd al-Rahman III, dice la leggenda, amava una donna di nome Azahara. Le costruì un'intera città ai piedi dei monti, con sale di marmo e una vasca di mercurio che gettava lampi sulle pareti.

      Eppure lei piangeva. Veniva da Granada e le mancava la neve della Sierra Nevada. Nessun sovrano poteva far nevicare a Cordova. Allora lui coprì i pendii di mandorli, e alla fine dell'inverno lei si svegliò davanti a una montagna bianca.

      Per gli storici Medina Azahara, iniziata nel 936, serviva in realtà a esibire il potere. Fu saccheggiata meno di ottant'anni dopo e restò sepolta per secoli. Oggi puoi percorrerne le terrazze e scegliere a quale motivo credere.
  language:
    title: Come ordinare un vargas
    body: |
      Ascolta la fine delle parole, a Cordova. La esse finale scompare, e la vocale che la precede si spalanca per farne le veci. Così si distingue una bambina da tante, la niña da las niñas. Gli altri andalusi adorano imitare quelle vocali larghe.

      Poi c'è il vocabolario. Un pego è una sciocchezza. Un fartusco è un tonto. Il perol sarebbe un paiolo, ma qui andare de perol vuol dire passare la giornata in campagna con gli amici, litigando sul riso.

      E quello che il resto della Spagna chiama tinto de verano, vino rosso e gassosa, è un vargas. Si racconta che sia nato in una locanda con quel nome. Chiedine uno e sarai quasi del posto.
landmarks:
  mosque-cathedral:
    name: Moschea-cattedrale
    teaser: Un bosco di archi a strisce con una cattedrale nella radura.
    story: |
      Lascia che gli occhi si abituino, e appariranno circa ottocentocinquanta colonne. Le prime venivano da edifici romani e visigoti ed erano troppo corte, così sopra si impilarono due ordini di archi, in mattone rosso e pietra chiara. Cerca il mihrab, scintillante di mosaici mandati da Bisanzio. Poi entra nella luce improvvisa della navata, piantata nel mezzo a partire dal 1523.
  roman-bridge:
    name: Ponte romano
    teaser: Sedici arcate, duemila anni e un arcangelo.
    story: |
      Per quasi venti secoli fu l'unico ponte di Cordova sul Guadalquivir, anche se le sue sedici arcate sono state rifatte molte volte. A metà strada c'è san Raffaele, custode della città, di solito con dei ceri ai piedi. Cerca a valle la grande ruota di legno dell'Albolafia. La regina Isabella, dicono, fece smontare l'originale perché il cigolio non la lasciava dormire.
quiz:
  - ask: A quale albero Abd al-Rahman dedicò una poesia?
    options: [Una palma, Un ulivo, Un cedro, Un fico]
  - ask: Come si chiama l'antenata bianca del salmorejo?
    options: [Telera, Perol, Montilla, Mazamorra]
  - ask: Quanti patii ha il palazzo di Viana?
    options: [Cinque, Dodici, Venti, Trenta]
  - ask: Nella leggenda, che cosa piantò il califfo per imitare la neve?
    options: [Gelsomini, Cotone, Gigli, Mandorli]
  - ask: Che cos'è un vargas a Cordova?
    options: [Un cappello, Un tonto, Vino rosso e gassosa, Una scampagnata]
