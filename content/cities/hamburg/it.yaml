name: Amburgo
tagline: Un porto di mare molto lontano dal mare
chapters:
  origins:
    title: Buon compleanno a un falso
    body: |
      Ogni maggio Amburgo festeggia il compleanno del suo porto, con grandi velieri e rimorchiatori che ballano il valzer. Conta dal 1189, quando l'imperatore Barbarossa esentò le sue navi dai pedaggi sull'Elba fino al Mare del Nord, a un centinaio di chilometri.

      Il diploma è nell'archivio di Stato, ed è falso. Può darsi che Barbarossa avesse fatto la promessa, ma poi annegò durante la crociata. Verso il 1265, quando ad Amburgo servì una prova, spuntò un documento adatto. Funzionò a meraviglia.

      Con il passaggio libero e un'alleanza con Lubecca, la città si arricchì nella Lega anseatica, e da allora si è quasi sempre governata da sola. È tuttora uno Stato tedesco a sé. Per tradizione, i suoi notabili rifiutano cortesemente le onorificenze.
  food:
    title: Colazione per chi è ancora sveglio
    body: |
      La domenica, prestissimo, due folle si incontrano sulla riva di Altona. Una si è appena alzata. L'altra scende dai locali della Reeperbahn, dove i Beatles suonavano fino all'alba.

      Il Mercato del pesce si tiene dal 1703, e comincia così presto perché bisognava vendere il pescato prima di andare in chiesa. Gli imbonitori urlano insulti ai clienti e ammucchiano anguille affumicate su un foglio di carta. Nella vecchia sala delle aste suona già un gruppo rock.

      Quello che ti serve è un Fischbrötchen, un panino croccante con cipolla cruda e un'aringa sottaceto, di quelle che portano il nome di Bismarck. Oppure prendilo con i gamberetti grigi del Mare del Nord. Tienilo stretto. Neanche i gabbiani hanno dormito.
  hiddenGems:
    title: Un ascensore per cavalli
    body: |
      In fondo ai pontili di Sankt Pauli c'è un edificio a cupola che pare un tempietto. Dentro si apre un profondo pozzo rotondo, dove grandi ascensori dalle porte di legno ti portano sotto il fiume.

      È il vecchio tunnel dell'Elba, aperto nel 1911 per le decine di migliaia di uomini che dovevano raggiungere i cantieri anche con ghiaccio e nebbia. Non c'era spazio per le rampe, così scendevano in ascensore anche cavalli e carri. Le due strette gallerie sono rivestite di piastrelle smaltate. Cerca i rilievi di granchi, anguille e platesse, e quello dei topi intorno a un vecchio stivale.

      A piedi ci vogliono circa sei minuti. Risali dall'altra parte, voltati, ed ecco tutta la città.
  legends:
    title: L'ultima camminata del pirata
    body: |
      Klaus Störtebeker doveva il nome, dicono, alla capacità di vuotare d'un fiato un enorme boccale di birra. I suoi pirati si chiamavano quelli che dividono alla pari, e depredarono le navi di Amburgo finché una flotta lo catturò al largo di Helgoland. Verso il 1400 fu condotto al Grasbrook per essere decapitato.

      Lì, secondo la leggenda, fece un patto. Ogni uomo davanti a cui fosse riuscito a camminare, senza testa, sarebbe stato libero. La spada cadde, e il corpo si alzò. Ne aveva superati undici quando il boia gli fece lo sgambetto. Il borgomastro li fece uccidere tutti lo stesso.

      Gli storici dubitano quasi di tutto, perfino del nome di battesimo. Ma la città dei mercanti ha eretto una statua all'uomo che la derubava.
  language:
    title: Basta una parola
    body: |
      Ad Amburgo si dice Moin. Sembra un buongiorno, ma vale fino a mezzanotte, e forse viene da una parola basso-tedesca che significa buono. Qualcuno dice Moin Moin, e passa per chiacchierone.

      Il basso tedesco, o Platt, era la lingua dei mercanti anseatici, e sopravvive a pezzetti. Una chiacchierata è un Klönschnack. Il tempo da cani è Schietwetter. Il parco del centro è Planten un Blomen, piante e fiori.

      C'è anche una parola d'ordine. Nell'Ottocento i bambini stuzzicavano un acquaiolo scorbutico gridando Hummel, Hummel. Con le mani occupate, lui poteva solo rispondere Mors, Mors, che indica il sedere. Grida la prima metà in qualunque parte del mondo, e qualcuno di Amburgo fornirà la seconda.
landmarks:
  elbphilharmonie:
    name: Elbphilharmonie
    teaser: Un'onda di vetro che si frange su un magazzino di cacao.
    story: |
      La metà di mattoni conteneva cacao, tè e tabacco. La metà di vetro ha aperto nel 2017, con anni di ritardo e a circa dieci volte la prima stima, ed è stata perdonata quasi subito. Cerca le lastre che si gonfiano e si schiudono come branchie. Dentro, la grande sala poggia su molle d'acciaio, perché nemmeno la sirena di una nave entri nella musica.
  st-nikolai:
    name: Memoriale di San Nicola
    teaser: Un tempo l'edificio più alto del mondo, poi guida per i bombardieri.
    story: |
      Per due anni, dal 1874, questa guglia annerita fu l'edificio più alto del mondo. Nel luglio del 1943 gli aviatori alleati la usarono come riferimento per le incursioni la cui tempesta di fuoco uccise circa trentacinquemila persone. La torre resse, la navata restò in rovina. Il museo nella cripta lo racconta, e ricorda che prima erano cadute bombe tedesche su Varsavia e Coventry.
  chilehaus:
    name: Chilehaus
    teaser: Vai all'angolo est, e un palazzo di uffici diventa una nave.
    story: |
      Henry Sloman fece fortuna con il salnitro del deserto cileno, e ne spese una parte in quasi cinque milioni di mattoni scuri. Fritz Höger ne fece questo edificio, finito nel 1924. Mettiti sulla punta e guarda in su. I balconi diventano ponti, e lo spigolo una prua, con un condor per polena. Poi osserva i muri cambiare colore mentre cammini.
quiz:
  - ask: Che cos'ha di strano il diploma di Barbarossa per il porto?
    options: [È in danese, È un falso, Nomina un'altra città, È scritto su una vela]
  - ask: Perché il Mercato del pesce cominciava così presto?
    options: [Per finire prima della funzione, Per evitare una tassa, Per prendere il treno, Per anticipare i gabbiani]
  - ask: Come scendevano cavalli e carri nel vecchio tunnel dell'Elba?
    options: [Da una rampa, In ascensore, In traghetto, Con una gru]
  - ask: Secondo la leggenda, quanti uomini superò Störtebeker senza testa?
    options: [Tre, Cinque, Sette, Undici]
  - ask: Che cosa si risponde a Hummel, Hummel?
    options: [Moin Moin, Platt Platt, Mors Mors, Ahoi Ahoi]
say:
  Schietwetter: Scitvètter
  Reeperbahn: Réperban
