name: Guilin
tagline: Dove i monti si alzano come spilloni di giada
chapters:
  origins:
    title: Un fondale e un canale
    body: |
      Le colline di Guilin erano il fondo di un mare. Il loro calcare si sollevò, e la pioggia tiepida impiegò milioni di anni a scioglierlo, finché rimasero solo queste torri verdi.

      Anche la città nasce da una faccenda d'acqua. Nel 214 avanti Cristo il primo imperatore della Cina doveva sfamare un esercito nel Sud. I suoi ingegneri scavarono, a nord di qui, il canale Lingqu, che unisce il fiume Xiang al Li. Le barche potevano ora passare dal bacino dello Yangtze al Mar Cinese Meridionale, e lungo la rotta crebbe una città.

      Il nome promette qualcosa di più gentile degli eserciti. Guilin significa foresta di osmanti. Vieni in autunno, quando si aprono i minuscoli fiori, e intere strade profumano di albicocca.
  food:
    title: Prima gli spaghetti, poi il brodo
    body: |
      A Guilin la colazione si ordina a peso. Chiedi due liang, circa un etto, e il cuoco tuffa nell'acqua calda una matassa di spaghetti di riso. Sopra vanno fettine di manzo, maiale croccante e un cucchiaio di lushui, un fondo scuro cotto con le spezie. Ogni bottega custodisce la sua ricetta.

      Si racconta che a inventare il piatto furono soldati del Nord malati di nostalgia. Spediti a sud dal primo imperatore, non trovarono grano e macinarono riso.

      Il resto tocca a te. Aggiungi fagiolini in salamoia, germogli acidi di bambù e la famosa pasta di peperoncino locale. Poi resisti al pentolone nell'angolo. La gente del posto mescola gli spaghetti, li mangia asciutti e solo alla fine si versa un po' di brodo.
  hiddenGems:
    title: La lista nera sulla rupe
    body: |
      Ai margini del parco delle Sette Stelle c'è una grotta quasi senza un palmo di parete libero. È Guihai Beilin, una foresta di iscrizioni. Per oltre mille anni i visitatori vi fecero incidere le loro poesie, e restano più di duecento testi.

      Uno è una lista nera. Sotto i Song, il primo ministro Cai Jing fece scolpire in tutto l'impero i nomi di 309 nemici politici. C'erano lo storico Sima Guang e il poeta Su Dongpo. Presto la corte cambiò idea, e le stele furono distrutte.

      Ma nel 1198 un discendente di uno di quegli uomini fece incidere di nuovo la lista, qui. Ormai avere un antenato in quell'elenco era un vanto.
  legends:
    title: L'elefante che rimase
    body: |
      Dove il fiume dei Fiori di Pesco incontra il Li, un elefante di pietra sta bevendo. L'apertura tra la proboscide e le zampe si chiama grotta della Luna nell'Acqua, perché il suo riflesso galleggia come una luna piena.

      Si dice che portasse i bagagli dell'Imperatore del Cielo. A Guilin si ammalò e fu abbandonato, e i contadini lo curarono. Per gratitudine restò ad aiutarli nei campi. L'imperatore, furioso, mandò i suoi guerrieri, che non riuscirono a batterlo, finché uno lo sorprese mentre beveva e gli piantò una spada nel dorso.

      L'elefante diventò pietra. Cerca la piccola pagoda Ming in cima alla collina. Quella, dicono, è l'elsa della spada.
  language:
    title: Uno slogan lungo otto secoli
    body: |
      Di' Guilin in qualsiasi angolo della Cina e qualcuno finirà la frase. Guilin shanshui jia tianxia. Il paesaggio di Guilin è il più bello sotto il cielo. Si impara a scuola.

      La parola per paesaggio, shanshui, è solo montagna più acqua, e indica anche la pittura cinese di paesaggio. Jia è il primo segno di un antico ciclo, quindi vuol dire primo della classe. Ma di chi è la frase? A lungo nessuno lo seppe.

      Poi, dopo il 1980, pulendo la roccia del picco della Bellezza Solitaria, venne alla luce una poesia. Il funzionario Wang Zhenggong l'aveva composta nel 1201, a un banchetto per i candidati agli esami imperiali. Voleva solo incoraggiarli, e da allora la città vive del suo brindisi.
quiz:
  - ask: Quale pianta dà il nome a Guilin?
    options: [Il bambù, L'osmanto, Il loto, Il gelsomino]
  - ask: Come si ordinano qui gli spaghetti di riso?
    options: [A lunghezza, A colore, A spessore, A peso]
  - ask: Che cosa fu inciso di nuovo a Guihai Beilin nel 1198?
    options: [Una lista nera, Una mappa, Una ricetta, Un calendario]
  - ask: Nella leggenda, che cos'è la pagoda sull'elefante?
    options: [Una corona, Una sella, L'elsa di una spada, Una campana]
  - ask: Quali due cose formano la parola shanshui?
    options: [Sole e luna, Montagna e acqua, Vento e pioggia, Terra e cielo]
say:
  Guilin: Gueilin
  Lingqu: Lingciù
