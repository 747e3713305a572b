name: Charleston
tagline: Campanili, paludi salmastre e una lunga memoria
chapters:
  origins:
    title: Quanto costò il riso
    body: |
      Le belle case di Charleston sono nate da una palude. Coloni inglesi, alcuni giunti da Barbados, fondarono Charles Town nel 1670. Dieci anni dopo la spostarono su questa penisola tra l’Ashley e il Cooper. Poi scoprirono che cosa potevano dare gli acquitrini.

      Il riso rese ricchissimi i piantatori. Il lavoro, e molto del sapere, venivano da africani schiavizzati, che abbatterono cipressi e alzarono argini a mano. Circa quattro prigionieri su dieci deportati negli attuali Stati Uniti passarono da questo porto.

      Nel 1862 un pilota schiavo, Robert Smalls, prese lo stesso canale per uscire. Con il cappello del capitano e la famiglia a bordo, portò un piroscafo confederato oltre i forti e lo consegnò all’Unione. Più tardi sedette al Congresso.
  food:
    title: Una zuppa vestita per un presidente
    body: |
      A Charleston conta perfino il sesso del granchio. Il piatto simbolo è la she-crab soup, fatta con granchio blu dei canali, panna e un po’ di macis. A distinguerla sono le uova arancioni della femmina.

      Si racconta che il sindaco Goodwyn Rhett, ospitando il presidente Taft nella sua casa di Broad Street, trovò troppo pallida la solita zuppa. Il maggiordomo, William Deas, vi aggiunse le uova di granchio. La zuppa arrossì, e Deas la preparò poi per anni in un ristorante della città.

      Oggi la legge protegge le femmine con le uova in vista, e alcuni cuochi danno colore con tuorlo sbriciolato. L’ultimo tocco spesso spetta a te, un cucchiaio di sherry subito prima di cominciare.
  hiddenGems:
    title: Il fabbro di Blake Street
    body: |
      Quando le auto sostituirono i cavalli, un giovane fabbro dovette trovare altro da fare. Philip Simmons era arrivato bambino da Daniel Island e aveva imparato il mestiere da Peter Simmons, un omonimo nato schiavo. I carri da riparare scarseggiavano. Così passò ai cancelli.

      Nella sua lunga vita creò oltre cinquecento pezzi ornamentali, noti per le volute strette. In un cancello mise un airone, in un altro un serpente a sonagli. Lo Smithsonian acquistò sue opere, e lui morì nel 2009, a novantasette anni.

      La sua casetta e l’officina di lamiera sono ancora in Blake Street, nell’East Side. Dopo le ville, la loro modestia stupisce. Eppure alcuni degli ingressi più belli della città sono usciti da questa baracca.
  legends:
    title: Un tè alla locanda delle sei miglia
    body: |
      Se Lavinia Fisher ti offre un tè, rifiuta. Secondo la storia di fantasmi preferita di Charleston, gestiva con il marito John una locanda a sei miglia dalla città. Lei drogava gli ospiti, lui tirava una leva e il letto sprofondava. Un viaggiatore si salvò solo perché non amava il tè.

      La leggenda la manda alla forca in abito da sposa, pronta a portare messaggi al diavolo. Si dice che infesti la vecchia prigione di Magazine Street, dove fu rinchiusa.

      Gli archivi sono meno teatrali. I Fisher esistettero e furono impiccati nel 1820, ma per rapina sulla strada. Nessuno dei due fu condannato per omicidio. Due secoli dopo, le guide processano ancora Lavinia ogni sera per delitti mai provati.
  language:
    title: Sei un binyah o un comeyah?
    body: |
      Su questa costa ci sono due tipi di persone. Il binyah è qui da sempre. Il comeyah è venuto da fuori. Sono parole del gullah, la lingua creola creata dagli africani schiavizzati nelle risaie e sulle isole costiere.

      Per anni i forestieri lo liquidarono come cattivo inglese. Poi, dopo il 1930, arrivò il linguista nero Lorenzo Dow Turner con un pesante registratore. Trovò migliaia di nomi e parole di radice africana, come cooter, tartaruga, e nyam, mangiare. Più a sud, una donna gli cantò una canzone in mende, una lingua della Sierra Leone.

      Forse ne sentirai la musica tra le cestaie del City Market. Se qualcuno ti aiuta, la parola giusta è tenki. Grazie.
landmarks:
  fort-sumter:
    name: Fort Sumter
    teaser: L’isolotto dove cominciò la guerra di secessione.
    story: |
      Sei su un’isola artificiale, fatta di granito del New England. Il 12 aprile 1861, prima dell’alba, i cannoni confederati aprirono il fuoco. La guarnigione si arrese il giorno dopo, senza un solo morto nel bombardamento. Nota quanto sono basse le mura. Avevano tre piani, finché l’artiglieria dell’Unione non le abbatté. Cerca i proiettili ancora conficcati nei mattoni.
  old-exchange:
    name: Vecchia Borsa e prigione
    teaser: Sopra una sala da ballo, sotto un carcere.
    story: |
      Finita nel 1771, questa dogana chiude Broad Street. Guarda i finestroni del piano alto. Lì dietro la Carolina del Sud ratificò la Costituzione e fu festeggiato George Washington. Sotto le volte di mattoni, i britannici rinchiusero i patrioti americani. E appena fuori, per generazioni, persone schiavizzate furono vendute all’asta. Pochi edifici tengono così vicini tanti significati della parola libertà.
quiz:
  - ask: Quale coltura delle paludi arricchì i piantatori?
    options: [Il caffè, Il grano, Il riso, Il cacao]
  - ask: Che cosa distingue la she-crab soup?
    options: [Lo zafferano, Le uova di granchio, Il pomodoro, La zucca]
  - ask: Per quali opere è noto Philip Simmons?
    options: [Campane, Cancelli di ferro, Barche da pesca, Giare]
  - ask: Per quale reato furono davvero condannati i Fisher?
    options: [Rapina, Avvelenamento, Pirateria, Falsificazione]
  - ask: Che cos’è un comeyah?
    options: [Una tartaruga, Un cesto, Una canzone, Un nuovo arrivato]
say:
  comeyah: càmia
