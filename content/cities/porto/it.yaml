name: Porto
tagline: La città invitta che ha dato il nome a un paese
chapters:
  origins:
    title: Un cuore di re sotto cinque chiavi
    body: |
      I Romani chiamavano Portus Cale questo passaggio sul Douro. Dillo in fretta per mille anni e ottieni Portogallo. La città che ha battezzato il paese non ha mai amato prenderne ordini. Nel Medioevo i suoi mercanti non lasciavano nemmeno abitare i nobili dentro le mura.

      Nel 1832 Pietro IV, già imperatore del Brasile, arrivò con un piccolo esercito liberale per combattere il fratello Michele, assolutista. Porto subì un anno di assedio, tra bombe, fame e colera. Resistette, e da allora è la Invicta, l'invitta.

      Pietro morì poco dopo la vittoria e lasciò alla città il suo cuore. Lo intendeva alla lettera. Riposa in un vaso di vetro nella chiesa di Lapa, dietro serrature che richiedono cinque chiavi.
  food:
    title: La francesina
    body: |
      Francesinha vuol dire francesina, ma di piccolo non ha niente. Tra due fette di pane vanno una bistecca, prosciutto e due tipi di salsiccia. Il tutto è sigillato nel formaggio fuso, spesso coronato da un uovo, e allagato da una salsa calda di birra e pomodoro.

      Di solito la si attribuisce a Daniel da Silva, un emigrante tornato dalla Francia dopo il 1950, che lavorava al ristorante A Regaleira. Ricordava il croque-monsieur, e decise che a Porto serviva di più. Oggi ogni caffè custodisce la propria salsa, e su quale sia la migliore vacillano le amicizie.

      È cibo da giorni di partita e da ore piccole. Le patatine sono obbligatorie. E nella capitale del porto, l'unica cosa da berci insieme è la birra.
  hiddenGems:
    title: La casa tra due chiese
    body: |
      Mettiti davanti alla chiesa del Carmo, quella con la grande parete di azulejos blu, e noterai che ha una gemella, la chiesa dei Carmelitani. Sembrano toccarsi. Guarda meglio. In mezzo sono strette una porta e un paio di finestre con le sbarre, su una facciata di poco più di un metro.

      È la Casa Escondida, la casa nascosta, costruita nel Settecento. Le guide amano dire che separava frati e monache. Più probabilmente chiudeva solo un vuoto sgraziato. Dietro quella fessura si allarga su tre piani, con camera, salotto e cucina.

      Ci abitarono dei cappellani, e anche il sagrestano, fino a dopo il 1980. Pochi hanno avuto il lavoro più vicino, o dei vicini più silenziosi.
  legends:
    title: Perché mangiano la trippa
    body: |
      Gli abitanti di Porto sono detti tripeiros, mangiatrippa, e lo prendono come un complimento.

      Nel 1415 i cantieri sul Douro lavoravano senza sosta a una flotta dalla meta segreta. Al comando c'era un giovane principe nato in città, il futuro Enrico il Navigatore. L'obiettivo era Ceuta, sulla costa africana. Fin qui la storia. La leggenda aggiunge che i cittadini salarono tutta la loro carne per le navi, tenendo per sé solo le interiora. Essendo di Porto, ne fecero un piatto come si deve.

      La trippa alla moda di Porto si stufa ancora, con salsiccia, cumino e fagioli bianchi. I guastafeste fanno notare che i fagioli arrivarono dall'America parecchio dopo. La città risponde passando la pentola.
  language:
    title: Dove il vino comincia per bi
    body: |
      A Porto vinho, vino, diventa binho. Scambiare la vu con la bi è il distintivo del nord, condiviso con la vicina Galizia. Lisbona la prende in giro da secoli, e da secoli Porto non ascolta.

      Le due città non ordinano nemmeno allo stesso modo. Una birra alla spina nella capitale è una imperial, ma qui è un fino. L'espresso era un cimbalino, dalle macchine italiane Cimbali sui banconi, e i clienti anziani lo chiedono ancora così. Le scarpe da ginnastica sono sapatilhas, e la gruccia è una cruzeta.

      Poi ci sono le parolacce, affettuose e più o meno continue. Quella che puoi prendere in prestito senza rischi è carago, versione addolcita di qualcosa di molto peggio. Va alla fine di ogni frase detta sul serio.
landmarks:
  clerigos-tower:
    name: Torre dei Chierici
    teaser: Due acrobati la scalarono da fuori, per vendere biscotti.
    story: |
      Questa torre di granito fu finita nel 1763 da un italiano, Niccolò Nasoni, che si ritiene sepolto nella chiesa. Con i suoi circa settantacinque metri guidava le navi verso il Douro. Segui con gli occhi i cornicioni scolpiti. Nel 1917 due acrobati, padre e figlio, li scalarono senza corde e presero il tè in cima, per reclamizzare dei biscotti. Tu puoi usare le scale.
  dom-luis-bridge:
    name: Ponte Dom Luís
    teaser: Due piani, un arco, e no, non è di Eiffel.
    story: |
      Gustave Eiffel costruì il ponte ferroviario più a monte. Questo, aperto nel 1886, è del suo ex socio Théophile Seyrig, che gli soffiò l'appalto. Guarda come un solo arco di ferro porta un piano sulla schiena e ne tiene un altro appeso ai piedi. Cerca sul lato di Porto due piloni di pietra, resti di un ponte sospeso. I lunghi tetti di fronte custodiscono il vino.
  palacio-da-bolsa:
    name: Palazzo della Borsa
    teaser: Dietro la facciata sobria, i mercanti nascosero un'Alhambra.
    story: |
      La facciata è sobria come un bilancio, e per questo l'interno sorprende. I mercanti iniziarono la loro Borsa nel 1842, sulle rovine di un convento bruciato durante l'assedio. Nel cortile vetrato cerca in alto gli stemmi delle nazioni con cui commerciavano. Poi raggiungi il Salone arabo, diciotto anni di stucchi e foglia d'oro, fatti soprattutto per impressionare i clienti.
quiz:
  - ask: Che cosa lasciò Pietro IV a Porto?
    options: [Il cuore, La corona, La biblioteca, Il cavallo]
  - ask: Quale spuntino francese ispirò la francesinha?
    options: [La quiche, Il croque-monsieur, La crêpe, Il vol-au-vent]
  - ask: Tra che cosa si trova la casa nascosta?
    options: [Due ponti, Due cantine, Due chiese, Due banche]
  - ask: Secondo la leggenda, dove finì la carne di Porto nel 1415?
    options: [A nozze reali, In Inghilterra, Agli assedianti, Sulla flotta per Ceuta]
  - ask: Che cosa ti servono a Porto se chiedi un fino?
    options: [Una birra alla spina, Un espresso, Un bicchiere di porto, Un dolcetto alla crema]
say:
  Francesinha: Fransesigna
  vinho: vigno
  binho: bigno
