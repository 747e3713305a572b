name: Bologna
tagline: Mattoni rossi, pasta fresca e niente ombrello
chapters:
  origins:
    title: Posto per un altro studente
    body: |
      Nella Bologna medievale gli studenti potevano multare il professore. Pagava se cominciava in ritardo o se saltava un passo difficile. L'università, che la tradizione data al 1088, nacque da gruppi di giovani che venivano a studiare il diritto romano e ingaggiavano i propri maestri.

      A tutti serviva un letto. La città, già Felsina etrusca e Bononia romana, scoppiava. I proprietari allungarono i piani alti sopra la strada e li puntellarono con pali di legno. Nel 1288 il Comune rese obbligatori i portici per le case nuove. Dovevano lasciar passare un uomo a cavallo.

      Quasi quaranta chilometri di portici percorrono ancora il centro. Gli studenti ci corrono sotto, all'asciutto, e ormai sono loro a prendersi i rimproveri per il ritardo.
  food:
    title: La tagliatella d'oro
    body: |
      La Camera di Commercio di Bologna custodisce un pezzo di pasta d'oro. Depositato nel 1972, fissa in otto millimetri la giusta larghezza della tagliatella cotta. Con assoluta serietà, i promotori la definirono come una frazione dell'altezza della Torre degli Asinelli.

      La larghezza conta per via del ragù. La carne, cotta per ore con sedano, carota, cipolla e poco pomodoro, ha bisogno di un nastro largo e ruvido a cui aggrapparsi. Dagli spaghetti scivola via, ed ecco perché qui si soffre quando un turista chiede gli spaghetti alla bolognese.

      Le vere autorità sono le sfogline, le donne che tirano a mano la pasta all'uovo sul tagliere di legno. La sfoglia è abbastanza sottile, dicono, quando la sollevi e in trasparenza vedi San Luca sul suo colle.
  hiddenGems:
    title: Un urlo d'argilla
    body: |
      A pochi passi da Piazza Maggiore, tra i banchi di pesce e di verdura, c'è la chiesa di Santa Maria della Vita. La gente ci passa davanti tutto il giorno con la spesa. Dentro, in una cappella accanto all'altare, due donne urlano da più di cinquecento anni.

      Fanno parte del Compianto, un gruppo in terracotta a grandezza naturale modellato da Niccolò dell'Arca nel Quattrocento. Sei dolenti circondano il Cristo morto. La Maddalena ha appena saputo e sta ancora correndo, con la veste al vento. San Giovanni si regge il mento e cerca di resistere.

      La chiesa apparteneva a un ospedale, e piace pensare che lo scultore vi abbia osservato i parenti dei malati. Concediti qualche minuto. È il silenzio più assordante della città.
  legends:
    title: Il re che non tornò a casa
    body: |
      Nel 1249, nella battaglia di Fossalta, i bolognesi catturarono il figlio di un imperatore. Enzo, re di Sardegna, era giovane, biondo e poeta. Suo padre, Federico II, lo reclamò. Bologna rifiutò e lo tenne per ventitré anni in un palazzo sulla piazza principale, fino alla morte.

      Fin qui la storia. La leggenda aggiunge che quasi riuscì a fuggire, nascosto nella brenta di un portatore di vino. Una donna alla finestra notò una ciocca dorata e diede l'allarme.

      Un altro racconto gli attribuisce un'innamorata, una contadina di nome Lucia. Lui le ripeteva ben ti voglio, e così il loro figlio fu chiamato Bentivoglio. La famiglia con quel nome governò poi Bologna, ben contenta di avere un re per antenato.
  language:
    title: Mi dai il tiro?
    body: |
      Negli androni di Bologna trovi spesso due pulsanti. Su uno c'è scritto luce. Sull'altro c'è scritto tiro, e gli altri italiani restano perplessi. Apre il portone. Un tempo lo faceva la servitù dai piani alti tirando una corda, e ancora oggi al citofono si chiede di dare il tiro.

      La città è piena di parole tutte sue. La spazzatura è il rusco. Quando il negoziante domanda se serve altro, il cliente risponde altro, e intende dire che non gli serve più nulla.

      Una parola ha conquistato il Paese. Umarell, omino in dialetto, è stata resa celebre dallo scrittore Danilo Masotti per indicare il pensionato che guarda i cantieri con le mani dietro la schiena, dispensando consigli. Trova uno scavo in strada e ne vedrai uno.
landmarks:
  two-towers:
    name: Le Due Torri
    teaser: Pendono entrambe, e una è finita nell'Inferno di Dante.
    story: |
      Le famiglie della Bologna medievale alzarono decine di torri, per difesa e per vanto. Quella alta è l'Asinelli, circa novantasette metri di mattoni. La vicina Garisenda pendeva tanto che nel Trecento fu accorciata. Dante la paragonò a un gigante che si china. Guardala mentre una nuvola le passa dietro, e ti sembrerà che si pieghi verso di te.
  san-petronio:
    name: Basilica di San Petronio
    teaser: Vestita di marmo a metà, con un raggio di sole per calendario.
    story: |
      Guarda dove finisce il marmo. I cittadini iniziarono questa chiesa enorme nel 1390 e non completarono mai la facciata, che in alto è ancora di mattoni nudi. Dentro, cerca la lunga linea che attraversa il pavimento. La tracciò l'astronomo Cassini nel 1655. Al mezzogiorno solare, la luce di un piccolo foro nella volta vi cade sopra e segna la data.
quiz:
  - ask: Chi doveva poter passare sotto i portici di Bologna?
    options: [Un vescovo con la mitra, Un uomo a cavallo, Un soldato con la picca, Un trampoliere]
  - ask: Quanto deve essere larga la tagliatella cotta?
    options: [Otto millimetri, Tre millimetri, Dodici millimetri, Venti millimetri]
  - ask: Di che cosa è fatto il Compianto di Niccolò dell'Arca?
    options: [Marmo, Bronzo, Cera, Terracotta]
  - ask: Nella leggenda, che cosa tradisce re Enzo?
    options: [Uno starnuto, L'anello, I capelli, Il cane]
  - ask: Che cosa fa il pulsante con scritto tiro?
    options: [Chiama l'ascensore, Apre il portone, Accende la luce, Avvisa il portiere]
