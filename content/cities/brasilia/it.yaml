name: Brasilia
tagline: Curve bianche, terra rossa e un cielo immenso
chapters:
  origins:
    title: Una domanda dalla folla
    body: |
      A un comizio del 1955, un giovane chiese a Juscelino Kubitschek se intendeva davvero rispettare la costituzione. Tutta? Dal 1891 le costituzioni del Brasile promettevano una capitale nell'interno, e il governo restava vicino alla spiaggia, a Rio. Kubitschek disse di sì. Poi vinse.

      Lúcio Costa si aggiudicò il concorso con poco più di qualche schizzo e una relazione. Incrociò due linee e ne curvò una come un paio d'ali. Oscar Niemeyer disegnò i palazzi. Decine di migliaia di operai, molti del Nordest, lavorarono giorno e notte nella polvere rossa. Li chiamavano candangos.

      Brasilia fu inaugurata il ventuno aprile 1960. I suoi costruttori avrebbero dovuto tornare a casa. Rimasero, per lo più in città satellite, oggi molto più popolose delle ali.
  food:
    title: Un solo gusto, niente sedie
    body: |
      Come fa una città nuova di zecca ad avere un piatto tradizionale? Brasilia non aveva nonne sue. I pionieri portarono il pane al formaggio dal Minas Gerais, la carne essiccata dal Nordest e, dal Goiás, il riso con il pequi, un frutto giallo che riserva spine sottili a chi lo morde.

      Intanto, nell'Ala Sud, un piccolo banco chiamato Dom Bosco cominciò a vendere pizza dopo il 1960. Ne offriva una sola, pomodoro e mozzarella, e non ha mai visto motivo di ripensarci. Si mangia in piedi, tra studenti e impiegati statali.

      Chiedi una dupla. Avrai due fette, una sopra l'altra, in un pezzo di carta. Aggiungi un mate freddo. In una città dove tutto fu pianificato, questo è il monumento nato per caso.
  hiddenGems:
    title: Il palazzo di assi
    body: |
      Il primo palazzo presidenziale di Brasilia fu costruito in dieci giorni, e di legno. Nel 1956 Kubitschek non sapeva dove dormire quando visitava il cantiere, così gli amici trovarono i soldi e Niemeyer disegnò una lunga baracca su pilastri. La chiamarono Catetinho, dal grande palazzo del Catete, a Rio.

      È ancora in piedi a sud della città, con le sue camerette spoglie, accanto a un bosco e a una sorgente. Tom Jobim e Vinicius de Moraes vi alloggiarono mentre componevano una sinfonia per la nuova capitale.

      Si racconta che una sera sentirono la sorgente e chiesero a un guardiano che cosa fosse. Água de beber, rispose, acqua da bere. Oggi pochi sanno canticchiare la sinfonia. La canzone nata da quella risposta ha fatto il giro del mondo.
  legends:
    title: Tra due paralleli
    body: |
      Nel 1883 un prete dell'Italia del nord sognò di attraversare il Sudamerica in treno. Don Bosco non mise mai piede in quel continente. Eppure descrisse un luogo tra il quindicesimo e il ventesimo grado dove si formava un lago, e una voce che prometteva una terra di latte e miele.

      Di capitali non parlò. Ma Brasilia si trova tra quei paralleli, ed ebbe un lago appena fu sbarrato il fiume Paranoá. I suoi sostenitori dichiararono il sogno una profezia e dedicarono al santo una cappellina a piramide prima ancora di finire la città.

      Il grande santuario venne dopo. Dalla strada sembra sobrio. Dentro ti circondano alte finestre ogivali in dodici toni di blu, ed è facile credere di esserti addormentato anche tu.
  language:
    title: In cammello tra le forbici
    body: |
      Nel centro di Brasilia un indirizzo sembra una parola d'ordine. Tre lettere e tre cifre indicano l'ala, la fila e l'isolato, e chi ci abita arriva senza sentire un solo nome di via. Forse per questo tutto il resto ha un soprannome.

      Gli anelli degli svincoli sono tesourinhas, forbicine. L'autobus è un baú, un baule. La bicicletta è un camelo, un cammello, come tutto il Brasile sa grazie a Eduardo e Mônica, canzone d'amore del gruppo locale Legião Urbana. Un amico di qualsiasi età è véi, vecchio.

      I pionieri portarono tutti gli accenti del Paese, e i figli ne smussarono gli spigoli. Chi è nato qui ti assicurerà di non averne nessuno. Poi ti chiamerà véi.
landmarks:
  cathedral:
    name: Cattedrale di Brasilia
    teaser: Per arrivare agli angeli si scende nel buio.
    story: |
      Sedici colonne ricurve di cemento si stringono come una corona o due mani alzate. Niemeyer, che era ateo, studiò con cura l'ingresso. Passa tra i quattro evangelisti di bronzo e scendi la rampa in penombra. Allora il tetto si apre nelle onde di vetro blu, verde e bianco di Marianne Peretti, e tre angeli fluttuano nella luce, appesi a cavi d'acciaio.
  three-powers-square:
    name: Piazza dei Tre Poteri
    teaser: Un'intera costituzione da attraversare a piedi.
    story: |
      Da un lato c'è la presidenza, di fronte la Corte suprema, e in mezzo il Congresso alza le sue torri gemelle. Nel gennaio 2023 una folla li devastò tutti e tre, e tutti e tre tornarono al lavoro. Ora cerca le due sottili figure di bronzo con le aste. Bruno Giorgi le chiamò guerrieri, ma per tutti sono i Candangos, come gli operai che costruirono ciò che vedi.
quiz:
  - ask: Chi tracciò la pianta di Brasilia?
    options: [Tom Jobim, Bruno Giorgi, Lúcio Costa, Le Corbusier]
  - ask: Che cos'è una dupla da Dom Bosco?
    options: [Un caffè doppio, Due panini al formaggio, Un tavolo per due, Due fette di pizza]
  - ask: In quanto tempo fu costruito il Catetinho?
    options: [Due giorni, Dieci giorni, Dieci settimane, Un anno]
  - ask: Come viaggiava Don Bosco nel sogno?
    options: [In mongolfiera, A dorso di mulo, In treno, In canoa]
  - ask: Che cos'è un camelo a Brasilia?
    options: [Una bicicletta, Un autobus, Uno svincolo, Un amico]
say:
  Kubitschek: Cùbicek
  Catetinho: Catecigno
  pequi: pechì
