name: Hanoi
tagline: Un drago che si leva, seduto su uno sgabello
chapters:
  origins:
    title: Il drago degradato
    body: |
      Nel 1010 il re Ly Thai To decise che la sua capitale, incastrata tra rupi calcaree, non aveva futuro. Emanò un editto che lodava un sito ampio ed elevato sul Fiume Rosso, e partì in barca. Al suo arrivo, dicono le cronache, un drago d'oro salì in cielo. Chiamò la città Thang Long, drago che si leva.

      Guidò il paese per quasi otto secoli, con la cittadella reale da un lato e un intrico di corporazioni dall'altro. Poi una nuova dinastia portò il trono a Hue. Un'ex capitale non poteva tenersi l'animale imperiale, e nel 1831 ricevette un'etichetta semplice, Ha Noi, dentro il fiume.

      I francesi la rifecero capitale. E così Ho Chi Minh, nel 1945. Il nome modesto è rimasto.
  food:
    title: Quando finì il latte
    body: |
      Nel 1946, con la guerra alle porte, a Hanoi il latte fresco era introvabile. Era un problema professionale per Nguyen Van Giang, che aveva fatto il barista al grande hotel Metropole e sapeva che aspetto deve avere un cappuccino.

      Secondo la famiglia, prese un uovo. Sbatté il tuorlo con lo zucchero finché fu chiaro e denso, e lo fece galleggiare su un caffè robusta amaro. Il risultato, ca phe trung, sa di tiramisù caldo. La tazza arriva in una ciotola d'acqua calda, perché la crema non si raffreddi, e si comincia con il cucchiaino.

      I figli hanno continuato l'attività. Il Caffè Giang è in fondo a un corridoio poco più largo delle tue spalle, in via Nguyen Huu Huan. Oggi a Hanoi il latte abbonda, ma la fila si fa ancora per l'uovo.
  hiddenGems:
    title: Ciò che cadde sul villaggio dei fiori
    body: |
      Ngoc Ha era un villaggio di floricoltori. La città lo ha inghiottito, lasciando un labirinto di vicoli troppo stretti per un'auto. Seguili fino a un piccolo stagno verde accanto a una scuola, e vedrai nell'acqua un mucchio di metallo contorto.

      È un pezzo di un B-52 americano. Nel dicembre 1972 gli Stati Uniti bombardarono Hanoi per dodici giorni e dodici notti, uccidendo più di mille civili. Il ventisette un missile colpì questo aereo, e un frammento cadde nel lago Huu Tiep. Parte dell'equipaggio morì. Un mese dopo furono firmati gli accordi di pace.

      Il relitto è conservato dove è caduto. Sopra si stende il bucato, accanto si beve tè freddo. I bambini passano andando a scuola senza girare la testa.
  legends:
    title: La tartaruga rivuole la spada
    body: |
      Il lago al centro di Hanoi deve il nome a un prestito restituito. Nel Quattrocento, dice la leggenda, il Re Drago prestò a Le Loi una spada magica. La lama finì nella rete di un pescatore, l'elsa fu trovata su un albero. Con quella cacciò gli eserciti dei Ming.

      Qualche tempo dopo la vittoria del 1428, era qui in barca quando emerse una tartaruga d'oro e gliela chiese con garbo. Lui la consegnò, e il lago divenne Hoan Kiem, della Spada restituita.

      Lo strano è che ci vivevano davvero tartarughe giganti, dal guscio molle e pesanti come due uomini. Quando una saliva a respirare, la folla bloccava il traffico. L'ultima conosciuta, detta il Bisnonno, è morta nel 2016. La gente dà ancora un'occhiata all'acqua.
  language:
    title: Una mappa per fare la spesa
    body: |
      Impara una parola e il quartiere vecchio diventa una lista della spesa. Hang significa merce, e decine di vie cominciano così, ognuna col nome della sua corporazione. Hang Bac è l'argento, Hang Duong lo zucchero, Hang Chieu le stuoie. Alcune hanno cambiato mestiere, ma in Hang Thiec martellano ancora i lattonieri.

      Puoi leggere le targhe perché il vietnamita usa lettere latine, adattate dai missionari nel Seicento. Pronunciarle è un'altra faccenda. Hanoi ha sei toni, uno più di Saigon, e due si spezzano in gola. La sillaba ma può essere fantasma, guancia, tomba, cavallo o piantina di riso.

      Attenzione quindi in Hang Ma, che vende offerte di carta per i defunti. Con il tono sbagliato chiedi della via dei Fantasmi, il che non è del tutto falso.
landmarks:
  temple-of-literature:
    name: Tempio della Letteratura
    teaser: Esiti d'esame incisi nella pietra, a dorso di tartaruga.
    story: |
      Prosegui fino al terzo cortile, quello con la vasca quadrata. Ai due lati, file di tartarughe di pietra reggono ottantadue stele con i nomi di chi superò gli esami reali. Il tempio fu dedicato a Confucio nel 1070 e divenne presto l'accademia del paese. Nota come sono lisce le teste. Generazioni di studenti ansiosi le hanno strofinate, finché non è comparsa una barriera.
  one-pillar-pagoda:
    name: Pagoda a una colonna
    teaser: Il sogno di un re, costruito a forma di loto.
    story: |
      Guarda la colonna come uno stelo e il tetto ricurvo come petali, ed ecco un loto che esce dallo stagno. Si dice che il re Ly Thai Tong sognò la dea della misericordia seduta su quel fiore, e le costruì questo santuario nel 1049. Fu fatto saltare nel 1954, durante il ritiro francese, e ricostruito l'anno dopo. Le coppie vengono a chiedere figli.
  opera-house:
    name: Opera di Hanoi
    teaser: Costruita per coloni nostalgici, occupata da una rivoluzione.
    story: |
      I tetti d'ardesia e le alte colonne dovevano far sentire i funzionari francesi vicini a Parigi. Aprì nel 1911, su uno stagno interrato e migliaia di pali di bambù. Ora guarda il balcone. Nell'agosto 1945, durante un comizio, vi fu srotolata un'enorme bandiera rossa con la stella d'oro. Due giorni dopo una folla partì da questa piazza e prese la città.
quiz:
  - ask: Che cosa significa Thang Long, l'antico nome di Hanoi?
    options: [Drago che si leva, Fiume rosso, Porta del nord, Loto d'oro]
  - ask: Quale penuria portò al caffè all'uovo?
    options: [Di zucchero, Di latte, Di tè, Di ghiaccio]
  - ask: Che cosa c'è nel lago Huu Tiep?
    options: [Una campana, Una cannoniera francese, Un tram, Un pezzo di bombardiere]
  - ask: Chi chiese a Le Loi di restituire la spada?
    options: [Un pescatore, Un monaco, Una tartaruga, Una gru]
  - ask: Che cosa significa Hang nei nomi delle vie?
    options: [Porta, Merce, Ponte, Villaggio]
say:
  ca phe trung: ca fe ciung
  Hue: Ué
