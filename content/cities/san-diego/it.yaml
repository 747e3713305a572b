name: San Diego
tagline: Dove la California è cominciata, e poi si è rilassata
chapters:
  origins:
    title: Baia giusta, posto sbagliato
    body: |
      La California spagnola cominciò qui, nel 1769, con un forte e una missione sulle terre dei Kumeyaay. Sotto il forte si formò un villaggio, e villaggio rimase. A un certo punto scese a circa centocinquanta abitanti. Aveva uno dei porti migliori del Pacifico, ed era stato costruito a diversi chilometri di distanza.

      Nel 1867 un mobiliere di San Francisco, Alonzo Horton, scese dal piroscafo e se ne accorse. Comprò la sterpaglia sulla riva a meno di trenta centesimi l’acro. Poi tracciò isolati cortissimi, perché i lotti d’angolo si vendevano meglio.

      La città vecchia rifiutò di cedere gli archivi della contea, così una notte glieli portarono via. Il centro segue ancora la griglia di Horton. Ecco perché sei sempre fermo a un semaforo.
  food:
    title: Il souvenir dei surfisti
    body: |
      Nel 1974 uno studente di nome Ralph Rubio andò in vacanza a San Felipe, in Bassa California. A un chiosco vicino alla spiaggia mangiò una cosa che non riuscì a dimenticare. Era pesce in pastella dentro una tortilla di mais, con cavolo, salsa bianca e lime.

      Chiese la ricetta e la tenne per anni nel portafoglio. Nel 1983 aprì un baracchino a Pacific Beach, dove all’inizio un taco di pesce pareva una cosa disgustosa. Oggi è praticamente lo stemma della città.

      Questo per pranzo. Alle due di notte la risposta è una taqueria con il nome che finisce in berto’s, dall’originale Roberto’s. Ordina il burrito California, che ha la carne alla griglia e, dentro, le patatine fritte. È la frontiera avvolta nella stagnola.
  hiddenGems:
    title: Il parco sotto il ponte
    body: |
      Il Barrio Logan aveva già perso la spiaggia a favore della marina, e un’autostrada lo aveva tagliato in due. Poi gli piantarono sopra le rampe del ponte di Coronado. Agli abitanti, di origine messicana, era stato promesso almeno un parco lì sotto. Il ventidue aprile 1970 uno studente chiese ai ruspisti che cosa stessero costruendo. Era una caserma della polizia stradale.

      La gente uscì da case e scuole e circondò le macchine. Rimase dodici giorni, piantando cactus, finché il comune cedette.

      Poi alzò gli occhi su tutto quel cemento grigio. Oggi i piloni del Chicano Park portano decine di murales altissimi, con dèi aztechi, braccianti e Frida Kahlo. È un monumento storico nazionale, con il traffico per soffitto.
  legends:
    title: L’uomo che esagerò
    body: |
      Nel dicembre 1915, con i bacini bassi, il consiglio comunale accettò l’offerta di un venditore di macchine da cucire. Charles Hatfield avrebbe riempito il lago Morena per diecimila dollari. Niente pioggia, niente paga. Costruì una torre di legno sulle colline e fece evaporare una miscela segreta, che pare puzzasse di formaggio vecchio.

      A gennaio cominciò a piovere. Piovve finché se ne andarono i ponti, la ferrovia e la diga di Lower Otay. Morirono una ventina di persone. Hatfield arrivò in città a piedi e presentò il conto.

      Gli dissero che avrebbe avuto i soldi se si fosse accollato i danni. Altrimenti era opera di Dio. I meteorologi propendono per la seconda tesi, ma la leggenda del mago della pioggia non si è mai asciugata. La formula se la portò nella tomba.
  language:
    title: Come si riconosce un nuovo arrivato
    body: |
      San Diego ha un test semplice per i forestieri. Mette loro in mano una mappa e li lascia leggere ad alta voce. La Jolla si scrive con la i lunga e due elle, e non ne senti nessuna. El Cajon nasconde un’altra trappola. Chi azzecca Jamacha al primo colpo probabilmente è nato qui.

      Gli agenti immobiliari ti diranno che La Jolla in spagnolo è il gioiello, anche se si scrive diversamente. Potrebbe venire da una parola kumeyaay per luogo dei buchi, dalle grotte marine. Molti nomi dall’aria spagnola sono più antichi. Otay, Jamul e Poway vengono da quella lingua, ancora parlata sui due lati del confine.

      Il confine, che decine di migliaia di persone passano ogni giorno, ha una parlata sua. Tijuana si riduce a due lettere, il valico è la línea e un camioncino è una troca.
landmarks:
  uss-midway:
    name: USS Midway
    teaser: Una cittadina con un aeroporto sul tetto.
    story: |
      Questa portaerei mancò di poco la seconda guerra mondiale e servì fino al 1992, con circa quattromilacinquecento persone a bordo. Percorri il ponte e pensa al 1975. Un pilota vietnamita ci girava sopra in un aeroplanino, con la moglie e cinque figli, e lanciò un biglietto implorando di atterrare. Il comandante fece spingere in mare degli elicotteri per fargli posto. Scesero tutti salvi.
  cabrillo-monument:
    name: Monumento nazionale Cabrillo
    teaser: Un esploratore, la vista su due paesi e un faro messo troppo in alto.
    story: |
      La statua è di Juan Rodríguez Cabrillo, entrato nella baia qui sotto nel 1542, anche se nessuno sa che faccia avesse. Da qui vedi il Messico e, d’inverno, gli sbuffi delle balene grigie. Sali al piccolo faro. La cima sembrava il posto più ovvio, ma la luce si perdeva così spesso nella nebbia che lo sostituirono con un altro in basso.
quiz:
  - ask: Perché Alonzo Horton fece gli isolati così corti?
    options: [I lotti d’angolo rendevano di più, Per rallentare i cavalli, Per fermare gli incendi, Per far entrare la brezza]
  - ask: Che cosa c’è dentro il burrito California?
    options: [Pesce in pastella, Ananas, Spaghetti, Patatine fritte]
  - ask: Che cosa doveva sorgere dove oggi c’è il Chicano Park?
    options: [Un cantiere navale, Uno stadio, Una caserma della stradale, Un centro commerciale]
  - ask: Che cosa promise Charles Hatfield?
    options: [Di trovare l’oro, Di riempire di pioggia un bacino, Di scacciare la nebbia, Di prevedere i terremoti]
  - ask: Da quale lingua vengono i nomi Otay, Jamul e Poway?
    options: [Dal kumeyaay, Dal basco, Dal navajo, Dal portoghese]
say:
  Jolla: Oia
  Jamacha: Amascià
  Cajon: Caòn
