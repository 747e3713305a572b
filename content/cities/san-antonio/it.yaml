name: San Antonio
tagline: Cinque missioni e un fiume tortuoso
chapters:
  origins:
    title: Quattrocento famiglie, più o meno
    body: |
      I Payaya chiamavano Yanaguana questo luogo di sorgenti. Una spedizione spagnola lo raggiunse nel 1691, il giorno di sant’Antonio, e lo ribattezzò seguendo il calendario. Nel 1718 arrivarono una missione e un forte, per tenere lontani i francesi.

      Alla frontiera mancavano i coloni. Al re fu consigliato di mandare quattrocento famiglie. Dopo l’oceano e una lunga marcia attraverso il Messico, nel marzo 1731 giunsero dalle Canarie poco più di cinquanta persone. In premio, i capifamiglia ebbero il rango di hidalgos, piccoli nobili.

      I nuovi aristocratici si misero subito ad arare e a litigare con i frati per l’acqua. Formarono anche un consiglio comunale e cominciarono una chiesa. San Fernando oggi è cattedrale, e guarda ancora la loro piazza.
  food:
    title: Le regine della piazza
    body: |
      Molto prima di finire in scatola, a San Antonio il chili usciva al tramonto. Donne di origine messicana montavano i tavoli in Military Plaza, accendevano le lanterne e servivano manzo stufato con peperoncini secchi. C’erano tamales, caffè e chitarristi ambulanti. I cowboy sedevano gomito a gomito con i banchieri.

      Le chiamarono Regine del chili, e la loro fama viaggiò. Stephen Crane scrisse che quel cibo sapeva di mattone pestato degli inferi. O. Henry mise i banchi in un racconto.

      Le autorità le spinsero di piazza in piazza, e verso la seconda guerra mondiale le norme igieniche le fecero chiudere. Alla ricetta andò meglio. Nel 1977 il Texas ne fece il piatto ufficiale, una generazione dopo aver mandato a casa le donne che l’avevano resa famosa.
  hiddenGems:
    title: Il fosso mai andato in pensione
    body: |
      A sud del centro, l’acqua scavalca l’acqua su un ponticello di pietra. L’acquedotto di Espada si nota appena tra gli alberi. Ha due archi e lavora dal 1745 circa.

      Lo progettarono i francescani, con tecniche che la Spagna aveva in parte appreso dagli arabi. I nativi della missione scavarono i canali e posarono le pietre. Una diga deviava il fiume in un fosso d’irrigazione, l’acequia, con la pendenza appena sufficiente a far scorrere l’acqua. Dove il torrente Piedras sbarrava la strada, gli passarono sopra.

      Nel 2015 è entrato nel patrimonio mondiale insieme alle missioni. Buttaci una foglia e guardala andare. Non c’è nessuna pompa, e più a valle i campi aspettano ancora.
  legends:
    title: La finestra di Rosa
    body: |
      Su un muro della missione San José c’è una finestra così riccamente scolpita che le serviva una storia d’amore. Foglie e volute di pietra la avvolgono tutta. La chiamano Rose Window, anche se non è un rosone da cattedrale.

      Dice la leggenda che lo scultore, Pedro Huizar, fece venire dalla Spagna la sua amata, Rosa. La nave si perse in mare. Lui riversò il dolore nel calcare e diede alla finestra il nome di lei.

      Huizar è esistito, e lavorò qui come falegname e agrimensore. Ma era nato in Messico, e aveva moglie e figli. Nessuno sa con certezza chi scolpì la finestra, verso il 1775, né da dove venga il nome. San Antonio lo sa bene, e resta fedele a Rosa.
  language:
    title: Come perdere una lettera
    body: |
      C’è un test rapido per i nuovi arrivati a San Antonio. Fagli leggere il nome della contea, Bexar, con la ics. Qui lo pronunciano come orso in inglese, bear. Onora la famiglia dei duchi di Béjar, e la ics indicava un tempo un suono aspirato, come in Texas e Mexico.

      Lo spagnolo si parlava qui molto prima dell’inglese, e oggi i due si dividono volentieri le frasi. Un furgone è una troca. Nei pomeriggi caldi ci vuole una raspa, un bicchiere di ghiaccio tritato. E alamo significa semplicemente pioppo.

      Il complimento più alto è puro. Barbacoa la domenica mattina, con una bottiglia di Big Red e la bandiera degli Spurs al vento? Questo è puro San Antonio.
landmarks:
  alamo:
    name: Alamo
    teaser: I suoi difensori non videro mai il suo celebre profilo.
    story: |
      Guarda il frontone curvo sopra la porta. Lo aggiunse l’esercito statunitense verso il 1850. Nel 1836 questa era una chiesa senza tetto, dove i ribelli texani resistettero tredici giorni a Santa Anna e morirono quasi tutti. Volevano l’autogoverno e, alcuni, mantenere la schiavitù. Ora cerca le nicchie vuote e le colonne tortili, di quando qui vivevano i nativi convertiti.
  mission-concepcion:
    name: Missione Concepción
    teaser: Queste sobrie torri grigie erano un tempo piene di colore.
    story: |
      Consacrata nel 1755, questa chiesa conserva la cupola originale ed entrambe le torri. Immagina la facciata intonacata e dipinta a motivi rossi, blu e gialli. Dentro restano tracce di affreschi, quindi cerca il piccolo sole con il volto sul soffitto della biblioteca. A metà agosto la luce della sera entra da una finestra a ovest e cade sulla Vergine sopra l’altare.
quiz:
  - ask: Da dove venivano i coloni del 1731?
    options: [Dalla Sicilia, Dalla Louisiana, Dalle Canarie, Dalle Azzorre]
  - ask: Come erano chiamate le cuoche delle piazze?
    options: [Sorelle del pepe, Dame delle lanterne, Zie dei tamales, Regine del chili]
  - ask: Che cos’è un’acequia?
    options: [Un fosso d’irrigazione, Un campanile, Un granaio, Un sentiero]
  - ask: Secondo la leggenda, che ne fu di Rosa?
    options: [Si fece suora, Sposò un soldato, Scomparve in mare, Rimase in Spagna]
  - ask: Che cosa significa alamo?
    options: [Fortezza, Pioppo, Sorgente, Coraggio]
say:
  bear: bèr
