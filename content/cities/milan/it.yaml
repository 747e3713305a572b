name: Milano
tagline: Le cose più belle le tiene in cortile
chapters:
  origins:
    title: Un porto in mezzo alla pianura
    body: |
      Milano non ha mare, né lago, né un grande fiume. I fondatori celti furono sinceri, e il nome che le diedero, in latino Mediolanum, significa probabilmente in mezzo alla pianura. Il mezzo si rivelò un buon indirizzo. Qui si incontravano le strade dei valichi alpini, e per oltre un secolo gli imperatori romani ne fecero la capitale d'Occidente.

      Quello che la natura aveva dimenticato, i milanesi lo scavarono. Dal XII secolo il Naviglio Grande portò l'acqua del Ticino per cinquanta chilometri. I barconi trasportarono il marmo del Duomo, e Leonardo da Vinci disegnò le chiuse. Ancora negli anni Cinquanta la Darsena era tra i porti più attivi d'Italia.

      Oggi quasi tutti i canali sono sotto l'asfalto. Lungo quelli rimasti i locali si riempiono ogni sera, e il carico principale è il Campari.
  food:
    title: Il giallo del vetraio
    body: |
      Si racconta che il risotto alla milanese sia nato per scherzo. Nel 1574 un maestro fiammingo, Valerio, lavorava alle vetrate del Duomo. Un suo aiutante metteva così spesso lo zafferano nei colori che ne prese il soprannome, e gli dissero che avrebbe finito per metterlo nel riso. Alle nozze della figlia del maestro, lo fece.

      La ricetta compare nei libri molto più tardi, ma gli ingredienti sono pura Lombardia. Il riso cresce nei campi allagati a sud della città. Si mescola con brodo, burro e midollo finché fa l'onda, e si serve accanto all'ossobuco di vitello, cotto lentamente.

      Il giorno dopo gli avanzi diventano in padella un disco dorato e croccante, il riso al salto. Una città di banchieri non butta via l'oro.
  hiddenGems:
    title: Novantasette centimetri di infinito
    body: |
      La folla scorre per via Torino senza notare una chiesa arretrata tra due palazzi. Entra in Santa Maria presso San Satiro e fermati sulla porta. Oltre l'altare, un coro profondo si allunga sotto una volta dorata.

      Ora avvicinati. Le colonne cominciano a scivolare l'una sull'altra, e quando arrivi di fianco all'altare crolla tutto. La profondità è meno di un metro.

      Verso il 1480 i costruttori si erano accorti che una strada passava proprio dove doveva andare il coro, e spostarla non si poteva. Donato Bramante, che si era formato come pittore, creò lo spazio mancante con stucco, colore e prospettiva. Più tardi andò a Roma e progettò la nuova San Pietro, dove per una volta ebbe tutto il posto che voleva.
  legends:
    title: Il drago sul cofano
    body: |
      In tutta Milano incontrerai un serpente coronato con una persona che gli spunta dalla bocca. È sul castello, sulla Stazione Centrale e sul muso di ogni Alfa Romeo. I milanesi lo chiamano semplicemente il biscione.

      Una leggenda dice che era un drago di nome Tarantasio, e viveva nel lago Gerundo, a sud-est della città. Mangiava i bambini, e il suo fiato portava le febbri. Un antenato dei Visconti lo uccise e se lo mise sullo scudo, ultimo pasto compreso. I Visconti diventarono poi signori di Milano, e la storia piaceva loro moltissimo.

      Quel lago è esistito davvero, una vasta palude prosciugata a poco a poco. E il fiato pestilenziale? Nel XX secolo, trivellando in quella stessa campagna, si trovò il gas naturale.
  language:
    title: Un dialetto che va a lavorare
    body: |
      Il vecchio milanese suona come un italiano che abbia passato un inverno in Francia. Perde le finali e stringe le labbra. Il cuore è il coeur, e il carciofo è l'articiocch. Ormai pochi lo parlano bene, ma le sue parole timbrano ancora il cartellino.

      Il vigile è il ghisa, pare per un vecchio cappello che ricordava il tubo di una stufa. Una signora elegante di una certa età è una sciura. Il pranzo che ti porti in ufficio è la schiscetta, dal verbo schiacciare, perché così gli operai facevano stare il cibo nella gavetta.

      Il lavoro è il grande tema. L'inno della città, rivolto alla Madonnina d'oro del Duomo, si vanta che qui non si sta mai con le mani in mano. E a chi parla troppo si dice va a lavorà. Vai a lavorare.
landmarks:
  duomo:
    name: Duomo di Milano
    teaser: Quasi sei secoli di cantiere, e gli operai non se ne sono ancora andati.
    story: |
      I lavori cominciarono nel 1386, e l'ultima porta di bronzo fu montata nel 1965. Per i milanesi ogni impresa infinita è ancora la fabbrica del Duomo. Cerca i blocchi più chiari nel marmo rosato, sostituito di continuo dalla stessa cava presso il Lago Maggiore. Qui abitano oltre tremila statue. La più alta è la Madonnina dorata. I grattacieli che la superano ne mettono una piccola copia sul tetto.
  sforza-castle:
    name: Castello Sforzesco
    teaser: La grande torre saltò in aria. Quella che vedi è un'ottima ipotesi.
    story: |
      Francesco Sforza, un capitano di ventura fattosi duca, cominciò a ricostruire questa fortezza nel 1450. La torre d'ingresso fu distrutta dallo scoppio delle sue polveri, e rifatta su antiche immagini quasi quattro secoli dopo. Le file di buchi nei mattoni reggevano i ponteggi. Dentro ci sono una volta che Leonardo dipinse come un pergolato di gelsi, e la Pietà che Michelangelo lasciò incompiuta morendo.
  last-supper:
    name: Santa Maria delle Grazie
    teaser: L'edificio semplice accanto alla chiesa era una sala da pranzo. Di una parete si occupò Leonardo.
    story: |
      Davanti alla chiesa, guarda a sinistra l'antico refettorio dei frati. Leonardo vi dipinse l'Ultima Cena sull'intonaco asciutto, per lavorare con calma, e cominciò a sfaldarsi quando lui era ancora vivo. Più tardi i frati aprirono una porta attraverso i piedi di Cristo. Nel 1943 una bomba fece crollare il tetto. La parete dipinta, protetta da sacchi di sabbia, rimase in piedi.
quiz:
  - ask: Che cosa significa probabilmente l'antico nome di Milano?
    options: [In mezzo alla pianura, Porta delle Alpi, Città della nebbia, Incontro di fiumi]
  - ask: Che mestiere faceva chi avrebbe messo lo zafferano nel risotto?
    options: [Il setaiolo, L'orafo, Il vetraio, Il barcaiolo]
  - ask: Perché Bramante finse il coro di San Satiro?
    options: [Erano finiti i soldi, C'era di mezzo una strada, Il terreno era troppo umido, Il duca aveva fretta]
  - ask: Che cos'è il biscione?
    options: [Un biscotto, Un serpente, Una campana, Un barcone]
  - ask: Che cos'è la schiscetta?
    options: [Una vigilessa, Una signora elegante, Un carciofo, Il pranzo portato da casa]
