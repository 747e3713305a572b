name: Alessandria d’Egitto
tagline: Una città costruita sulla sua memoria, davanti al mare
chapters:
  origins:
    title: Una pianta mangiata dagli uccelli
    body: |
      Nel 331 avanti Cristo, Alessandro Magno si fermò su una striscia di costa egiziana tra il mare e un lago. Volle subito una città. Plutarco racconta che, mancando il gesso, le strade furono tracciate con farina d’orzo. Calarono nuvole di uccelli e si mangiarono tutta la pianta.

      Il re si allarmò. I suoi indovini pensarono in fretta e dichiararono che la città avrebbe nutrito genti di ogni nazione. Lui riprese la marcia e non la vide mai costruita.

      Però avevano ragione. Sotto i Tolomei, qui Euclide insegnò geometria ed Eratostene misurò la Terra. Pare che le navi in porto venissero perquisite in cerca di libri da copiare. La Biblioteca teneva gli originali, e i proprietari salpavano con le copie.
  food:
    title: Fegato, e alla svelta
    body: |
      Ad Alessandria si viene per il pesce, da scegliere sul ghiaccio vicino al porto, ad Anfushi. Ma in tutto l’Egitto il piatto che porta il nome della città è un panino. La kebda eskandarani è il fegato all’alessandrina, e lo senti a una strada di distanza.

      Il cuoco taglia a striscioline il fegato di manzo e lo getta in una padella rovente con aglio, cumino e peperoncini verdi. Bastano un paio di minuti. Di più, e diventa cuoio. Finisce in un panino morbido e stretto chiamato fino, con lime e magari un po’ di tahina. Nessuno ne ordina uno solo.

      Portalo sulla Corniche e siediti sul muretto. Quando il peperoncino morde, tendi l’orecchio al venditore di fresca, cialde sottili incollate col miele.
  hiddenGems:
    title: La scoperta dell’asino
    body: |
      Nel 1900, si racconta, un asino tirava il suo carico a Kom el-Shoqafa quando la terra lo inghiottì. Il nome significa collina dei cocci. Sotto c’erano tre piani di tombe, scavate nella roccia in epoca romana.

      Si scende per una scala a chiocciola, intorno al pozzo da cui calavano i morti. C’è una sala da pranzo con letti di pietra, dove le famiglie banchettavano con gli antenati. Il livello più basso ha passato anni sott’acqua.

      Poi arrivi alla tomba principale, e scopri che gli scultori non seppero scegliere una religione. Serpenti barbuti portano corone da faraone, sotto scudi con la testa di Medusa. E accanto alla porta c’è Anubi, il dio sciacallo, impeccabile in divisa da soldato romano. Solo un alessandrino poteva trovarlo normale.
  legends:
    title: Qualcuno ha visto Alessandro?
    body: |
      Alessandro morì a Babilonia, e il suo corpo viaggiava verso la Macedonia quando il generale Tolomeo lo dirottò. Finì esposto ad Alessandria. Gli imperatori venivano a vederlo. Augusto, dice uno storico, gli toccò il viso e gli ruppe un pezzo di naso.

      Poi, chissà come, la tomba più famosa del mondo andò smarrita. La leggenda locale la colloca sotto la moschea di Nabi Daniel. Verso il 1850 un interprete sostenne di aver sbirciato lì dal buco di una porta sotterranea, e di aver visto una figura incoronata in una teca di vetro. Nessuno l’ha più rivista.

      Il cercatore più fedele fu un cameriere greco, Stelios Komoutsos. Per decenni spese le mance a bucare i marciapiedi della città. Non trovò nulla, e non dubitò un istante.
  language:
    title: La città che dice noi
    body: |
      Gli egiziani si vantano di riconoscere un alessandrino da una frase. Nella vecchia parlata del porto, una persona sola coniuga al plurale. Chi esce da solo annuncia che usciamo. Al Cairo ridono di quel tono regale, ma la stessa forma è normale dalla Libia al Marocco. Probabilmente arrivò lungo la costa con mercanti e pellegrini.

      Ci sono altri indizi. La polpetta di fave che al Cairo è taameya qui si chiama falafel. La sorpresa esce come un lungo aiiù. E generazioni di italiani hanno lasciato parole, tanto che il rigattiere grida bikya, da roba vecchia.

      Negli anni Sessanta, quasi tutti gli italiani e i greci se n’erano andati. Per una città che è stata tanti popoli, forse dire noi è semplice precisione.
landmarks:
  qaitbay:
    name: Cittadella di Qaitbay
    teaser: Una delle Sette Meraviglie è ancora qui, rimontata diversamente.
    story: |
      Sei dove sorgeva il Faro, che guidò le navi per circa quindici secoli finché i terremoti lo abbatterono. Il sultano Qaitbay costruì questo forte sulle rovine alla fine del Quattrocento, usando quello che trovò in giro. Cerca gli enormi blocchi di granito rosso intorno alla porta del mastio. I sommozzatori hanno trovato sfingi e colossi appena oltre la diga.
  bibliotheca:
    name: Bibliotheca Alexandrina
    teaser: Trova una lettera del tuo alfabeto sul grande muro grigio.
    story: |
      L’antica Biblioteca si spense a poco a poco, tra incendi, guerre e incuria. La sua erede ha aperto nel 2002, un disco inclinato come un sole che sorge dal mare. Segui il muro curvo in granito di Assuan, inciso con i segni di circa centoventi scritture. Non vogliono dire nulla. Dentro, la sala di lettura scende a terrazze, sotto lucernari a forma di palpebra.
  pompeys-pillar:
    name: Colonna di Pompeo
    teaser: Con Pompeo non c’entra, e in cima dei marinai bevvero il punch.
    story: |
      I viaggiatori medievali immaginavano lassù le ceneri di Pompeo. In realtà la colonna onora l’imperatore Diocleziano. Il fusto è un solo pezzo di granito rosso di una ventina di metri, sceso lungo il Nilo da Assuan. Intorno a te c’era il grande tempio di Serapide, distrutto nel 391. Molto dopo, dei marinai britannici ci fecero volare sopra un aquilone, issarono una corda e fecero festa in cima.
quiz:
  - ask: Secondo Plutarco, con che cosa furono tracciate le strade?
    options: [Sale, Conchiglie, Cenere, Farina d’orzo]
  - ask: Qual è l’ingrediente principale della kebda eskandarani?
    options: [Il fegato, Le sardine, Le fave, La melanzana]
  - ask: Com’è vestito Anubi a Kom el-Shoqafa?
    options: [Da filosofo greco, Da soldato romano, Da pescatore, Da re persiano]
  - ask: Che mestiere faceva Stelios Komoutsos?
    options: [Il tranviere, Il dentista, Il sarto, Il cameriere]
  - ask: Che cosa distingue la vecchia parlata di Alessandria?
    options: [I saluti fischiati, Il gergo in rima, Dire noi invece di io, Le parole al contrario]
