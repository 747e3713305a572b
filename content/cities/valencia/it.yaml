name: Valencia
tagline: Riso, fuoco e un fiume di alberi
chapters:
  origins:
    title: Ponti sul nulla
    body: |
      I Romani fondarono Valentia per dei veterani, su un'isola del fiume Turia, e la chiamarono così per il loro valore. Per duemila anni il fiume irrigò gli orti della città, e ogni tanto provò ad annegarne i proprietari.

      Nell'ottobre del 1957 invase le strade due volte in un giorno, e morirono più di ottanta persone. Il governo di Franco gli scavò un nuovo corso a sud. Restava un letto vuoto che serpeggiava in mezzo alla città, e gli urbanisti seppero subito che farne. Disegnarono un'autostrada.

      I valenciani risposero che quel letto era loro, e lo volevano verde. Vinsero. Oggi i ponti gotici scavalcano circa nove chilometri di pini, palme e aranci, con i podisti a fare da corrente.
  food:
    title: Riso con cose
    body: |
      I valenciani hanno un nome per quasi tutta la paella servita nel mondo. La chiamano riso con cose. Quando Jamie Oliver mise il chorizo nella sua, finì al telegiornale.

      Quella vera era il pranzo dei braccianti, nelle risaie intorno alla laguna dell'Albufera. Contiene ciò che era a portata di mano, cioè pollo, coniglio, fagiolini piatti, un grosso fagiolo bianco detto garrofó e magari lumache. Paella è semplicemente la padella, in valenciano. Si cuoce su legna d'arancio, e il riso non deve superare un dito di spessore.

      Si mangia a mezzogiorno, direttamente dalla padella, senza uscire dal proprio spicchio. Poi si gratta. La crosta tostata sul fondo è il socarrat, e ci sono famiglie che hanno litigato per meno.
  hiddenGems:
    title: Quelli che l'hanno scampata
    body: |
      Ogni marzo Valencia spende una fortuna in centinaia di gigantesche sculture satiriche, ci balla intorno per varie notti e poi dà fuoco a tutto. Sono le Fallas, e al mattino il lavoro di un anno è sparito.

      Ma dal 1934 il pubblico vota per graziare una figura, un ninot. I superstiti abitano nel Museo delle Fallas, un ex convento e carcere vicino alla Città delle arti, dove potresti averli tutti per te.

      Sono in ordine, come in un album di famiglia. I primi hanno volti di cera e abiti veri, poi arrivano il cartone, il polistirolo e i primi turisti. I politici bruciano quasi sempre. Anno dopo anno, ciò che questa città chiassosa sceglie di salvare è un nonno con un bambino.
  legends:
    title: Il pipistrello che svegliò l'esercito
    body: |
      C'è un pipistrello sullo stemma di Valencia, sui suoi tombini e sulle maglie della sua squadra di calcio. Ecco come lo spiega la città.

      Nel 1238 il re Giacomo I d'Aragona era accampato sotto le mura della Balansiya musulmana. Una notte, un tamburo svegliò i soldati. Corsero alle armi, e scoprirono il nemico che avanzava nel buio. Dopo lo scontro, il re volle conoscere la sentinella che aveva dato l'allarme. Era un pipistrello, che si era buttato più volte contro la pelle del tamburo.

      Gli esperti di araldica hanno una teoria più noiosa. I re d'Aragona portavano sull'elmo un drago alato, che a forza di essere copiato si è ristretto. Valencia preferisce ringraziare il pipistrello.
  language:
    title: Parli lei
    body: |
      Ogni giovedì a mezzogiorno, otto contadini in camiciotto nero si siedono in cerchio davanti alla porta degli Apostoli della cattedrale. Sono il Tribunale delle acque, e risolvono le liti sui canali d'irrigazione, come si dice avvenga dai tempi dei musulmani.

      Il processo è tutto orale, e in valenciano, il nome che la città dà alla lingua che condivide con Catalogna e Baleari. Non ci sono avvocati né appello. Il presidente ti dà la parola con parle vosté, parli lei, e te la toglie con calle vosté, taccia. Per consuetudine, indica con il piede.

      Il vocabolario è ancora più antico. Un canale è una séquia e una chiusa è un assut, ed entrambe le parole sono arabe.
landmarks:
  silk-exchange:
    name: Loggia della Seta
    teaser: Un tempio del commercio onesto, con sculture molto sconce.
    story: |
      I mercanti di Valencia cominciarono questa sala nel 1483, arricchiti dalla seta. Le colonne si torcono come matasse, e in alto si aprono come palme. Un'iscrizione latina corre sui muri e promette ricchezza e vita eterna al commerciante che non imbroglia. I falliti venivano chiusi nella torre. Fuori, studia i doccioni e i portali, dove agli scalpellini fu permesso di comportarsi male.
  san-nicolas:
    name: Chiesa di San Nicola
    teaser: Dietro una porta modesta, non un palmo di soffitto è rimasto nudo.
    story: |
      È una sobria chiesa gotica con un cappotto barocco. Alla fine del Seicento Antonio Palomino progettò affreschi per tutta la volta, e il suo allievo Dionís Vidal li dipinse. Un lato racconta la vita di san Nicola, l'altro quella di san Pietro Martire. Il fumo delle candele li nascose fino a una pulitura finita nel 2016. Il lunedì si viene ancora a piedi, in silenzio, a chiedere una grazia.
  city-of-arts:
    name: Città delle arti e delle scienze
    teaser: Cerca l'occhio. Per metà è fatto d'acqua.
    story: |
      Santiago Calatrava, nato a Valencia, ha posato questi scheletri bianchi nel vecchio letto del fiume. Guarda l'Hemisfèric, basso e ovale, insieme al suo riflesso, e vedrai un occhio aperto. Ora avvicinati a un muro. Molto di quel bagliore è piastrella rotta, un vecchio mestiere locale. Il progetto è costato varie volte il preventivo, e i valenciani ne discutono ancora, di solito mentre lo mostrano agli ospiti.
quiz:
  - ask: Che cosa volevano mettere gli urbanisti nel letto vuoto del fiume?
    options: [Un aeroporto, Un'autostrada, Un porto, Un ippodromo]
  - ask: Che cos'è il socarrat?
    options: [La crosta tostata del riso, Un fagiolo bianco, Un cucchiaio di legno, Un tipo di lumaca]
  - ask: Come entra una figura nel Museo delle Fallas?
    options: [È la più alta, La compra il sindaco, La grazia il pubblico, Non prende fuoco]
  - ask: Nella leggenda, come svegliò l'esercito il pipistrello?
    options: [Suonò una campana, Morse il re, Rovesciò una lampada, Batté un tamburo]
  - ask: Su che cosa giudica il tribunale alla porta della cattedrale?
    options: [La pesca, L'irrigazione, Il prezzo della seta, I fuochi d'artificio]
say:
  Fallas: Fàglias
  calle: càglie
  séquia: sèchia
