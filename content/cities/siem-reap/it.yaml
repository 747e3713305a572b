name: Siem Reap
tagline: Un paese sul fiume con un impero in giardino
chapters:
  origins:
    title: La città tra i templi
    body: |
      Siem Reap è una città giovane che abita accanto a un enorme fantasma. Nell’anno 802, secondo la tradizione, Jayavarman II si proclamò sovrano universale sulle colline vicine. Per sei secoli l’impero khmer costruì in questa pianura. Ma la pietra era per gli dèi. Gli uomini, perfino i re, vivevano nel legno, e la loro città è marcita.

      Nel 2012 gli archeologi sorvolarono la foresta con i laser, e lei ricomparve. C’erano strade, terrapieni di case e migliaia di stagni. Angkor ebbe forse settecentocinquantamila abitanti, e viveva di canali e bacini. Lunghe siccità e piene violente contribuirono a rompere il sistema, e la corte si spostò a sud.

      Angkor Wat non andò mai perduto, perché i monaci rimasero. Quando arrivarono i primi turisti, i villaggi sul fiume cominciarono a preparare i letti.
  food:
    title: Quando il fiume scorre all’indietro
    body: |
      A ogni monsone il Mekong sale tanto da costringere un affluente a fare marcia indietro. L’acqua si riversa nel Tonlé Sap, il lago a sud di Siem Reap, che si moltiplica di varie volte. I pesci si riproducono tra gli alberi sommersi. Quando la piena cala, ne escono così tanti che nessuno potrebbe mangiarli tutti.

      Perciò i cambogiani fanno il prahok. I pesciolini vengono pestati, salati e lasciati per mesi nelle giare. L’odore gli è valso il soprannome di formaggio cambogiano, e un cucchiaio dà corpo a quasi tutto.

      Avvicinalo con garbo, a colazione, nel num banh chok. Sono spaghetti freschi di riso in un sugo di pesce e citronella, coperti di erbe e fiori. Il villaggio di Preah Dak, tra i templi, ne ha fatto la sua fama. Ogni ciotola comincia da quella piena.
  hiddenGems:
    title: Scolpirono il fiume stesso
    body: |
      Molto a nord dei grandi templi, un sentiero sale tra radici e massi sui monti Kulen. Dopo circa tre quarti d’ora arrivi a un torrente. Guarda attraverso l’acqua. Il letto è scolpito.

      È Kbal Spean, testa di ponte, dal nome di un arco naturale di arenaria. Nell’XI e nel XII secolo gli eremiti coprirono la roccia di centinaia di piccoli linga rotondi, simboli di Shiva, in file ordinate come su una teglia. Vishnu è sdraiato sul suo serpente, con la corrente che gli passa sopra. L’idea era benedire l’acqua diretta alle risaie.

      Il luogo fu mostrato a un etnologo francese nel 1969, poco prima che la guerra chiudesse le colline. Il torrente continuò a benedire, senza che nessuno guardasse.
  legends:
    title: Il re dei cetrioli
    body: |
      Le cronache reali della Cambogia spiegano a modo loro la fine dell’antica dinastia di Angkor. C’era una volta un ortolano che coltivava cetrioli meravigliosamente dolci. Al re piacevano tanto che si riservò l’intero raccolto e gli diede una lancia, con l’ordine di uccidere qualunque ladro.

      Una notte al re venne voglia di cetrioli, o forse volle metterlo alla prova. Si infilò da solo nell’orto. L’ortolano eseguì gli ordini.

      La corte non poteva certo punire tanta lealtà, e in una versione un elefante reale chiuse la questione inginocchiandosi davanti a lui. Regnò come Ta Trasak Paem, Nonno Cetriolo Dolce. Gli storici dubitano che sia esistito. Ma il racconto ne fa l’antenato dei re successivi, e tra i tesori della corona si conta una lancia sacra.
  language:
    title: Hai già mangiato riso?
    body: |
      Il nome Siem Reap si traduce di solito con Siam sconfitto, un vanto per una battaglia contro i vicini. In seguito il Siam governò la provincia per oltre un secolo e, con tatto, la chiamò diversamente. Angkor è più modesto. Viene dal sanscrito nagara e significa semplicemente la città.

      In una cosa il khmer è gentile con i principianti, perché a differenza del thai o del vietnamita non ha toni. Si conta a manciate. Cinque è pram, uno è muoy, quindi sei è pram muoy. La sua scrittura a riccioli discende da quella delle porte dei templi, e non separa le parole.

      Ti bastano due frasi. Sok sabay chiede se uno è sano e contento, ed è anche la risposta. E nyam bai, mangiare, alla lettera significa mangiare riso.
landmarks:
  angkor-wat:
    name: Angkor Wat
    teaser: Hai appena attraversato l’oceano, e quelle sono le montagne degli dèi.
    story: |
      Suryavarman II costruì questo modello dell’universo nel XII secolo. Il fossato è l’oceano, e le cinque torri sono le cime del monte Meru. Cosa insolita, guarda a ovest. Raggiungi la galleria orientale, dove dèi e demoni tirano un serpente gigante per frullare il mare di latte. Poi osserva le danzatrici sui muri, e prova a trovarne due con la stessa acconciatura.
  bayon:
    name: Bayon
    teaser: Da lontano è un mucchio di sassi. Poi comincia a sorridere.
    story: |
      Lascia che gli occhi si abituino, e conta i volti. Erano circa duecento, rivolti nelle quattro direzioni dalle torri di Jayavarman VII. Forse sono un salvatore buddhista, forse il re stesso, forse entrambi. Prima di salire, segui i rilievi del muro esterno. Sotto le battaglie, la gente comune scommette su un combattimento di galli, vende pesce e si spidocchia.
  ta-prohm:
    name: Ta Prohm
    teaser: Gli alberi lo demoliscono e lo tengono in piedi.
    story: |
      Questo monastero fu consacrato nel 1186, in onore della madre del re. Un’iscrizione elenca più di dodicimila persone al suo servizio, tra cui oltre seicento danzatrici. I conservatori francesi scelsero di lasciarlo alla foresta, con potature discrete. Segui una delle radici pallide dal tetto fino a terra. Ogni gigante nacque da un seme in una crepa, e alcuni ormai reggono da soli un muro.
quiz:
  - ask: Che cosa rivelò le strade di Angkor nel 2012?
    options: [Un incendio, Una vecchia mappa cinese, Una grande siccità, I laser dal cielo]
  - ask: Che cos’è il prahok?
    options: [Vino di palma, Pasta di pesce fermentato, Riso glutinoso, Pepe verde]
  - ask: Dove si trovano le sculture di Kbal Spean?
    options: [In una grotta, Sui tronchi, Nel letto di un fiume, In cima a una rupe]
  - ask: Che cosa coltivava l’ortolano diventato re?
    options: [Manghi, Fiori di loto, Zucche, Cetrioli]
  - ask: Che cosa significa Angkor?
    options: [La città, La foresta, La montagna, Il lago]
say:
  Jayavarman: Giaiavàrman
