name: Algeri
tagline: Una scalinata bianca che scende al mare
chapters:
  origins:
    title: Il caso delle isole scomparse
    body: |
      Algeri significa le isole, e Algeria pure. Affacciati dal lungomare e non ne vedrai nessuna.

      C’erano nel X secolo, quando il principe berbero Buluggin ibn Ziri fondò una città sulle rovine della romana Icosium. C’erano purtroppo nel 1510, quando la Spagna piazzò un forte sulla più grande, con i cannoni puntati sulle porte di casa. Gli abitanti chiesero aiuto a due fratelli corsari. I Barbarossa vennero, assassinarono il signore locale e rimasero.

      Nel 1529 il minore, Khayr al-Din, prese il forte. Ne fece gettare in mare le pietre dai prigionieri cristiani, e un molo legò gli isolotti alla riva. Ebbe così un porto, dal quale Algeri spaventò l’Europa per trecento anni. Le isole ci sono ancora. Ci si cammina sopra.
  food:
    title: Un banchetto in bianco
    body: |
      A buona parte dell’Algeria piacciono i sughi rossi e piccanti. La capitale li trova un po’ scontati. Il suo grande piatto, la rechta, è bianco come la città.

      Si comincia con tagliolini di semola, sottili come nastri e cotti a vapore sopra la pentola, come il cuscus. Nella pentola ci sono pollo, ceci e rape lunghe, in un brodo chiaro con cipolla e un soffio di cannella. Le vecchie famiglie della Casba fanno risalire queste maniere agli antenati della Spagna musulmana. La servono ai matrimoni e per la nascita del Profeta, quando le scalinate crepitano di petardi.

      In tavola ci sarà una bottiglia di Hamoud Boualem, ditta che qui produce gassosa dal 1878. Gli emigrati di Marsiglia e Montréal la comprano a casse, più che altro per nostalgia.
  hiddenGems:
    title: La grotta prima dei mulini
    body: |
      Su un pendio di Belouizdad, stretta tra palazzi e traffico, c’è una piccola grotta con un monumento. Secondo la tradizione, qui la letteratura mondiale se la cavò per un pelo.

      Nel 1575 i corsari catturarono un soldato spagnolo con la mano sinistra rovinata. Portava lettere di gente importante, così fissarono un riscatto troppo alto. Si chiamava Miguel de Cervantes. Due anni dopo nascose circa quattordici compagni nella grotta di un giardino, li sfamò per mesi e fece venire una barca. Furono traditi. Davanti al governatore si dichiarò unico colpevole e, chissà perché, non fu giustiziato.

      Tentò quattro fughe in cinque anni, prima che dei frati lo riscattassero. Molto più tardi scrisse di un uomo che non capisce mai quando è sconfitto.
  legends:
    title: La principessa e lo specchio
    body: |
      Nella Casba bassa c’è un palazzo chiamato Dar Khedaoudj el Amia, la casa di Khedaoudj la cieca. Era figlia di un alto funzionario del dey, e i vicoli non hanno mai smesso di parlarne.

      Era così bella, dicono, che il padre le portò da un viaggio uno specchio meraviglioso. Non riusciva più a staccarsene. Cambiava abito e pettinatura tutto il giorno e si metteva sempre più kajal, finché una mattina guardò e non vide nulla. C’è chi incolpa il kajal, e chi il bagliore del suo stesso viso.

      Il padre le donò il palazzo, perché fosse sempre al sicuro. Oggi è un museo di arti popolari, tutto maioliche e colonne tortili di marmo. Dentro ci sono degli specchi. Non fermarti troppo.
  language:
    title: Quelli che reggono i muri
    body: |
      Prendi la parola araba per muro, hit. Aggiungi la desinenza francese dei mestieri, come in dentiste. Ottieni hittiste, il giovane senza lavoro che sta appoggiato tutto il giorno a un muro, come se altrimenti potesse cadere.

      Ecco la parlata di Algeri in una parola. È arabo con ossa berbere, un po’ di turco e francese a volontà, piegato finché si adatta. Un’auto è un tonobil. Wesh rak significa come stai, e quel wesh ha passato il mare entrando nel gergo francese. Tutti sono kho, fratello.

      Per il lato tenero ascolta lo chaabi, la musica cresciuta nei caffè della Casba, che ai matrimoni si suona ancora fino all’alba. Lì la città porta il suo vezzeggiativo, El Bahdja. Vuol dire la gioiosa.
landmarks:
  notre-dame-d-afrique:
    name: Nostra Signora d’Africa
    teaser: Leggi la frase dietro l’altare.
    story: |
      La basilica sorge su questa rupe dal 1872, con una fascia di maioliche azzurre sui muri e una Madonna di bronzo scuro all’interno. Sopra di lei, una scritta chiede a Nostra Signora d’Africa di pregare per noi e per i musulmani. Molti visitatori lo sono, e la chiamano Madame l’Afrique. Cerca i modellini di barche, lasciati da chi è stato restituito dal mare.
  martyrs-memorial:
    name: Monumento ai Martiri
    teaser: Tre foglie di palma in cemento, visibili da tutta la baia.
    story: |
      Mettiti sotto e guarda in alto, dove le tre fronde si uniscono a circa novanta metri. Ai piedi di ciascuna c’è un soldato. Il monumento fu inaugurato nel 1982, vent’anni dopo l’indipendenza dalla Francia, e onora i morti di una guerra di quasi otto anni che toccò quasi ogni famiglia. Dal bordo della terrazza vedi per che cosa combattevano.
  palace-of-the-dey:
    name: Palazzo del Dey
    teaser: Qui uno scacciamosche cambiò la storia di due paesi.
    story: |
      In questa cittadella in cima alla Casba cerca un piccolo padiglione di legno su una galleria alta. Lì, secondo la tradizione, il dey Hussein ricevette nel 1827 il console francese e gli chiese di un vecchio debito per del grano. La risposta fu insolente, e il dey lo colpì con lo scacciamosche. Tre anni dopo la Francia ne fece il pretesto per invadere. Rimase 132 anni.
quiz:
  - ask: Che cosa significa il nome Algeri?
    options: [La bianca, Le scale, Le isole, La fortezza]
  - ask: Quale ortaggio va nella rechta?
    options: [La rapa, Il pomodoro, La melanzana, Il peperone rosso]
  - ask: Chi nascose dei compagni di prigionia in una grotta di Algeri?
    options: [Daniel Defoe, Miguel de Cervantes, Lope de Vega, Molière]
  - ask: Quale regalo fu la rovina di Khedaoudj?
    options: [Una collana, Uno specchio, Un falcone, Un liuto]
  - ask: Che cos’è un hittiste?
    options: [Un cantante di successo, Un muratore, Un tassista, Un giovane disoccupato]
say:
  rechta: rescta
  chaabi: sciaabi
  Khedaoudj: Kedàug
