name: Busan
tagline: Salite, affetto ad alta voce e mare tutto intorno
chapters:
  origins:
    title: Ci vediamo al ponte
    body: |
      Busan significa monte calderone, e per secoli fu il porto da cui la Corea teneva d’occhio il Giappone. Poi, nell’estate del 1950, diventò quasi tutto ciò che restava. L’esercito nordcoreano aveva invaso gran parte del paese. Per circa mille giorni in tutto, la capitale fu qui.

      Arrivarono centinaia di migliaia di profughi, che coprirono di baracche ogni pendio. Molti non avevano mai visto la città, ma tutti avevano sentito parlare del ponte levatoio di Yeongdo. Così le famiglie dicevano, se ci perdiamo, ci vediamo lì.

      Venivano ogni giorno, e riempivano di nomi le ringhiere. Sotto si piazzarono gli indovini, a rispondere sempre alla stessa domanda. Il ponte si alza ancora per i visitatori. I pendii non si sono mai svuotati, e di notte scintillano.
  food:
    title: Nostalgia, servita fredda
    body: |
      Nel nord della Corea adorano gli spaghetti freddi, di grano saraceno o di fecola. Chi fuggì in nave da Hungnam nel dicembre 1950 portò quella voglia a Busan. Gli ingredienti non poté portarli.

      In città c’era farina di frumento, nei sacchi degli aiuti americani. A una famiglia di profughi di Uam-dong, dove si viveva in vecchie stalle, si attribuisce l’idea di mescolarla con l’amido fino alla giusta consistenza. Li chiamarono milmyeon, spaghetti di frumento. Costavano molto meno dell’originale.

      Oggi nessuno li considera un surrogato. Arrivano in una ciotola d’acciaio, in un brodo mezzo ghiacciato, con pasta di peperoncino e mezzo uovo. Le forbici che trovi sul tavolo servono per gli spaghetti.
  hiddenGems:
    title: Gli inquilini del cimitero
    body: |
      La folla va a Gamcheon a fotografare le case colorate. Appena oltre il crinale c’è Ami-dong, dove non si ferma quasi nessuno. Entra nei vicoli e guarda le soglie. Alcune portano scritte in giapponese.

      Questo era il cimitero della colonia giapponese, abbandonato nel 1945. Quando arrivarono i profughi di guerra, non restava altra terra. Il bordo di pietra di una tomba di famiglia bastava appena per una capanna. Le lapidi diventarono gradini, muri e sostegni per le bombole.

      I nuovi arrivati avevano poche ragioni per amare il Giappone. Eppure alcuni bruciavano incenso per i morti lì sotto, e nelle feste mettevano una ciotola di riso in più. In fondo, gli uni e gli altri erano finiti lontano da casa. Passa in silenzio, qui si abita ancora.
  legends:
    title: Il pesce sceso dal cielo
    body: |
      In alto, sulla montagna dietro Busan, c’è un masso con una pozza in cima. Misura pochi passi di giro, e nulla vi si getta. Un’antica geografia della Corea dice che non si prosciuga mai, nemmeno con la siccità, e che la sua acqua splende come oro.

      Il motivo, dice la leggenda, è che un pesce d’oro scese dal cielo di Brahma su una nuvola di cinque colori, e ci giocò. Per questo la cima è Geumjeongsan, il monte del pozzo d’oro. E il tempio che il monaco Uisang fondò più in basso, nel 678, è Beomeosa, il tempio del pesce celeste.

      Puoi salire tra i pini e issarti sulla roccia con una corda. Il pesce non c’è. Ma aspetta che il sole sia basso.
  language:
    title: Una frase intera con una sillaba
    body: |
      Chi viene da Seul a volte crede che a Busan sia scoppiata una lite, quando due amici stanno solo decidendo dove pranzare. La parlata locale è rapida, secca, e va su e giù. Ha conservato i toni alti e bassi che la capitale ha perso secoli fa.

      Questo le permette cose notevoli. Di’ ga cinque volte con la melodia giusta, e avrai chiesto se quel ragazzo è della famiglia Ga. Al motto del mercato del pesce di Jagalchi bastano tre parole, oiso, boiso, saiso. Venite, guardate, comprate.

      Il capolavoro è ma. Può voler dire ehi, smettila, oppure chi ti credi di essere. Allo stadio di baseball di Sajik, quando il lanciatore ospite osa tirare in prima base, ventimila persone lo indicano e glielo urlano.
landmarks:
  cinema-center:
    name: Busan Cinema Center
    teaser: Vai sotto il tetto, poi cerca che cosa lo regge.
    story: |
      Il grande tetto sporge di ottantacinque metri da un unico cono ritorto, e per questo ha ottenuto un primato mondiale. Progettato dallo studio viennese Coop Himmelblau, dal 2011 è la casa del festival del cinema di Busan. Il festival nacque nel 1996, con i registi che bevevano in strada seduti sui giornali. Vieni col buio, quando migliaia di luci colorate ondeggiano là sotto, come uno schermo nel cielo.
  un-memorial-cemetery:
    name: Cimitero memoriale delle Nazioni Unite
    teaser: Un inverno servì un prato verde in tutta fretta.
    story: |
      Qui riposano circa duemilatrecento persone che servirono nella guerra di Corea, molte britanniche e turche. Leggi le età sulle lapidi. Il piccolo canale porta il nome di un australiano di diciassette anni. Nel 1952, si racconta, in pieno inverno il terreno nudo doveva apparire verde per una visita importante. Il fondatore della Hyundai ottenne l’appalto, e ci trapiantò orzo giovane.
quiz:
  - ask: Dove si davano appuntamento le famiglie separate?
    options: [All’orologio della stazione, Al mercato del pesce, Sulla spiaggia di Haeundae, Al ponte di Yeongdo]
  - ask: Di che cosa è fatto soprattutto il milmyeon?
    options: [Farina di frumento, Ghiande, Alghe, Riso]
  - ask: Su che cosa fu costruito Ami-dong?
    options: [Una fortezza, Un cantiere navale, Un cimitero giapponese, Una piantagione di tè]
  - ask: Che cosa avrebbe giocato nella pozza sulla montagna?
    options: [Una tigre bianca, Un pesce d’oro, Un drago azzurro, Una tartaruga di giada]
  - ask: Che cosa significa il motto del mercato di Jagalchi?
    options: ["Fresco, buono, nostro", "Vento, onda, rete", "Mangiate, bevete, cantate", "Venite, guardate, comprate"]
say:
  Jagalchi: Giagàlci
  Geumjeongsan: Cumgiongsàn
  Gamcheon: Gamciòn
