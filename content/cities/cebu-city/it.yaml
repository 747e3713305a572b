name: Cebu
tagline: Un porto tra le isole che danza per un bimbo di legno
chapters:
  origins:
    title: Il dono che rimase
    body: |
      Quando Magellano gettò l'ancora a Cebu nel 1521, gli chiesero di pagare i diritti portuali come tutti. Era già uno scalo commerciale, abituato alla porcellana cinese e alle navi del Siam. Lui rifiutò, ma si alleò con il sovrano, Humabon, che accettò il battesimo. La regina ricevette un piccolo Gesù Bambino di legno.

      Due settimane dopo Magellano era morto, ucciso nella vicina Mactan dai guerrieri di Lapulapu, che non volle sottomettersi. I superstiti ripartirono presto.

      La Spagna tornò nel 1565, con Miguel López de Legazpi, e cannoneggiò l'abitato. Tra i resti delle case, uno dei suoi uomini trovò la statuetta intatta in una cassa. Cominciavano oltre tre secoli di dominio coloniale. Oggi Cebu onora sia il Bambino sia il capo che disse di no.
  food:
    title: La salsa non serve
    body: |
      Offri a un cebuano della salsa per il suo maiale arrosto e rischi di offenderlo. A Manila il lechon si serve con una salsa dolce di fegato. Qui il condimento va dentro. Il maiale, riempito di citronella, cipollotti, aglio e sale, gira per ore sulla brace finché la cotenna si spezza come vetro. Un po' di aceto è ammesso.

      Lo accompagna il pusô, il riso appeso. Strisce di giovani foglie di cocco vengono intrecciate in un sacchetto a rombo, riempito in parte di chicchi e bollito. I pacchetti pendono a grappoli dalle bancarelle e si aprono al momento, senza bisogno di piatti.

      Quando i cebuani volano dai parenti, spesso imbarcano un maiale intero. È un modo sicuro per trovare qualcuno ad aspettarti all'aeroporto.
  hiddenGems:
    title: La casa dentro il magazzino
    body: |
      Per visitare una delle case più antiche di Cebu si entra in un magazzino di ferramenta. Si trova nel Parian, il vecchio quartiere dei mercanti cinesi. Oltre le pile di materiali, sotto lo stesso tetto moderno, si alzano muri di pietra corallina e grandi pilastri di legno. Una targa porta la data 1730.

      Fu residenza dei gesuiti, finché la Spagna li espulse dalle isole. Passò di mano in mano, e la famiglia Sy finì per comprarla come deposito. Il figlio Jaime, studente a Manila, aprì un libro sugli edifici gesuiti e vi trovò la foto di un posto che conosceva benissimo.

      Più tardi ne fece un museo, con le ceramiche scavate sotto il pavimento. Il magazzino è rimasto. In fondo, l'aveva sempre riparata dalla pioggia.
  legends:
    title: Due passi avanti, uno indietro
    body: |
      Baladhay, consigliere del sovrano di Cebu, era molto malato. Così comincia la leggenda. Lo coricarono in una stanza dove l'immagine del Santo Niño, il Santo Bambino, stava tra gli antichi dei. Pochi giorni dopo lo trovarono in piedi, che gridava e ballava.

      Spiegò che un bimbo gli aveva fatto il solletico con la nervatura di una foglia di cocco, e indicò la statua. Faceva due passi avanti e uno indietro, come l'acqua che scorre. La danza si chiama Sinulog, da sulog, la corrente.

      La terza domenica di gennaio, folle enormi la ballano al suono dei tamburi gridando Pit Señor. Nei giorni normali, le venditrici di candele della basilica la danzano piano per te, con il tuo nome nella preghiera.
  language:
    title: Un saluto davanti alla porta
    body: |
      Se qui usi il frasario di tagalog, forse ti risponderanno cortesemente in inglese. Cebu ha la sua lingua, il cebuano, detto di solito bisaya, parlato da circa venti milioni di persone nel centro e nel sud delle Filippine. In questa lingua la città è Sugbo.

      I due idiomi si tendono trappole. Langgam è una formica a Manila e un uccello a Cebu. Libog qui significa confusione e là lussuria, il che ha confuso molti ancora di più. Il cronista di Magellano, Antonio Pigafetta, annotò un elenco di parole locali nel 1521, e molte si riconoscono ancora.

      Comincia da maayo, buono. Maayong buntag è buongiorno. Arrivando a una casa, da fuori chiami ayo. Andando via lo dici due volte, ayo-ayo, e significa abbi cura di te.
landmarks:
  santo-nino:
    name: Basilica del Santo Niño
    teaser: Una fila lunga e paziente porta a una figura grande come una bambola.
    story: |
      Questa chiesa sorge dove, secondo la tradizione, fu ritrovato il Santo Bambino nel 1565. Le precedenti bruciarono, e i frati ricostruirono in pietra corallina. Il campanile, crollato nel terremoto del 2013, è stato rialzato. Dentro, segui la fila fino alla piccola figura incoronata dietro il vetro. Osserva chi se ne va. Molti fanno ciao con la mano, come a un bambino qualsiasi.
  fort-san-pedro:
    name: Forte San Pedro
    teaser: Tre lati e un passato che comprende uno zoo.
    story: |
      Conta gli angoli. Questo piccolo forte è un triangolo, con due lati verso il mare e uno verso la città. Nacque come palizzata per i soldati di Legazpi, e la sua porta di pietra risale al 1738. Poi è stato caserma, scuola e perfino zoo. Sali sui bastioni e guarda quanto i nuovi terreni hanno allontanato l'acqua.
quiz:
  - ask: Che cosa ricevette la regina di Cebu nel 1521?
    options: [Una bussola, Una campana d'argento, Una mappa, Un Gesù Bambino di legno]
  - ask: In che cosa è avvolto il pusô?
    options: [Foglie di mais, Foglie di cocco, Alghe, Carta di riso]
  - ask: Che cosa circonda la casa dei gesuiti del 1730?
    options: [Una scuola, Un mercato del pesce, Un cinema, Un magazzino]
  - ask: Che cosa significa sulog?
    options: [Candela, Tamburo, Corrente, Bambino]
  - ask: Che cos'è un langgam a Cebu?
    options: [Un uccello, Una formica, Una barca, Un mango]
say:
  Cebu: Sebù
  lechon: leciòn
