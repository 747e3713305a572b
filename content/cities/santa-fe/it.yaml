name: Santa Fe
tagline: Muri di terra, aria sottile e fumo di pino
chapters:
  origins:
    title: Un nodo per ogni giorno
    body: |
      La Spagna fece di Santa Fe una capitale intorno al 1610, dieci anni prima che salpasse il Mayflower. Sorgeva in terra tewa, e viveva del lavoro forzato dei Pueblo. I frati bruciavano le loro maschere sacre. Un capo religioso, Po’pay, fu frustato qui in pubblico.

      Nell’agosto 1680 partirono corridori verso decine di villaggi di lingue diverse. Ognuno portava una corda annodata. Bisognava sciogliere un nodo ogni mattina e, all’ultimo, insorgere. I Pueblo assediarono il Palazzo dei Governatori e gli tagliarono l’acqua. Gli spagnoli abbandonarono il Nuovo Messico per dodici anni.

      Tornarono, spargendo sangue, ma anche con più cautela, e le antiche cerimonie sopravvissero. Oggi gli artisti pueblo vendono le loro opere sotto il portico di quello stesso palazzo.
  food:
    title: Rosso o verde?
    body: |
      Il Nuovo Messico ha una domanda ufficiale di Stato, e ogni cameriere di Santa Fe te la farà. Rosso o verde? Si parla del peperoncino che sta per coprire le tue enchiladas.

      Vengono entrambi dalla stessa pianta. Il verde si coglie giovane, e a fine estate rotola sulle fiamme in cilindri di rete davanti ai supermercati. Le famiglie lo comprano a sacchi e passano un fine settimana a spellarlo. Il rosso si lascia maturare e si appende a seccare in lunghe trecce, le ristras. Il più pregiato viene dal villaggio di Chimayó, dove i semi si tramandano da secoli.

      Il colore non dice nulla sul piccante, quindi chiedi. E se non sai scegliere di’ Christmas, Natale, e li avrai tutti e due. Una sopaipilla con il miele spegne l’incendio.
  hiddenGems:
    title: La porta per nessun luogo
    body: |
      A due passi dalla Plaza, al 109 di East Palace Avenue, un cortile di mattoni crudi sonnecchia tra i negozi. Dal 1943 alcune delle menti migliori del mondo si presentarono qui con le valigie e l’aria smarrita. Era l’unico indirizzo che avessero ricevuto.

      Dietro una zanzariera sedeva Dorothy McKibbin, una vedova del posto. Batteva a macchina un lasciapassare, proibiva la parola fisico e li metteva su un autobus per un altopiano che chiamava la Collina. La loro posta sarebbe andata alla casella 1663. I loro bambini ci sarebbero ufficialmente nati.

      La Collina era Los Alamos, e andavano a costruire la bomba atomica. Lo dice solo una piccola targa in fondo. Quasi tutti entrano per i souvenir.
  legends:
    title: La notte in cui bruciano la tristezza
    body: |
      Ogni anno, dicono a Santa Fe, tutte le preoccupazioni si radunano e prendono la forma di un gigante. Si chiama Zozobra, il Vecchio Malumore. Il suo piano è rubare la speranza alla città, e bisogna attirarlo con l’invito a una festa.

      Questa leggenda ha un autore. Il pittore Will Shuster costruì il primo Zozobra in giardino nel 1924, ispirato dai Giuda che si bruciano in Messico. Oggi il fantoccio è alto quindici metri. Lo imbottiscono con i guai consegnati dalla gente, come conti d’ospedale, carte di divorzio e almeno un abito da sposa.

      A fine estate geme e agita le braccia, danza uno spirito del fuoco, e in decine di migliaia gridano, bruciatelo! Funziona sempre. Non dura mai più di un anno.
  language:
    title: Spagnolo con la polvere dei secoli
    body: |
      Per generazioni, Città del Messico fu a sei mesi di carro. Così i villaggi intorno a Santa Fe conservarono parole che il resto del mondo abbandonava. Gli anziani dicono ancora truje per portai, e asina per così, come ai tempi di Cervantes.

      Se una parola mancava, la fabbricavano. Il pipistrello è un ratón volador, un topo volante. Più tardi l’inglese fornì la troca, il furgone. Il dialetto sta svanendo, ma perfino gli anglofoni sanno che un’acequia è un canale d’irrigazione, e che il mayordomo decide a chi tocca l’acqua.

      C’è una parola che fa litigare. La vigilia di Natale, Canyon Road brilla di candele dentro sacchetti di carta. Albuquerque le chiama luminarias. A Santa Fe una luminaria è un falò, e questi sono farolitos.
landmarks:
  loretto-chapel:
    name: Cappella di Loreto
    teaser: I costruttori dimenticarono la scala, e le suore pregarono per averne una.
    story: |
      Quando questa cappellina gotica fu finita, nel 1878, non c’era modo di salire al coro. Le suore pregarono san Giuseppe, dice la leggenda, e arrivò uno sconosciuto con un asino e pochi attrezzi, che ripartì senza paga. La sua scala fa due giri completi senza pilastro centrale. Una storica la attribuisce a un falegname francese. Immaginala senza la ringhiera, aggiunta dopo. Le suore scendevano carponi.
  st-francis-cathedral:
    name: Cattedrale di San Francesco d’Assisi
    teaser: Un francese nostalgico la costruì in una città di fango.
    story: |
      L’arcivescovo Lamy veniva dall’Alvernia, e i mattoni crudi non gli piacevano. Nel 1869 iniziò questa cattedrale di pietra intorno alla vecchia chiesa, che poi fu portata fuori dalla porta. Le torri non ebbero mai le guglie. Cerca sopra l’ingresso il nome di Dio in ebraico, pare in onore di amici ebrei che lo aiutarono. Dentro c’è una piccola Madonna arrivata a Santa Fe quattro secoli fa.
quiz:
  - ask: Come contarono i Pueblo i giorni prima della rivolta?
    options: [Con corde annodate, Con segnali di fumo, Con chicchi di mais, Con i tamburi]
  - ask: Che cosa dici per avere peperoncino rosso e verde?
    options: [Fiesta, Tramonto, Arcobaleno, Natale]
  - ask: Dove mandava i suoi visitatori Dorothy McKibbin?
    options: [A Los Alamos, A Taos, A Roswell, A Chimayó]
  - ask: Di che cosa è imbottito Zozobra?
    options: [Di dolci, Di peperoncini secchi, Dei guai della gente, Di vecchie monete]
  - ask: Come chiama Santa Fe le candele nei sacchetti di carta?
    options: [Luminarias, Farolitos, Ristras, Acequias]
say:
  Chimayó: Cimaiò
  Zozobra: Sosòbra
