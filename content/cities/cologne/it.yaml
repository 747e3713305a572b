name: Colonia
tagline: Due guglie, birre piccole e nessun rancore
chapters:
  origins:
    title: Un favore della madre di Nerone
    body: |
      Colonia deve il nome a una delle donne più temute di Roma. Agrippina nacque qui, in una città di frontiera degli Ubi, sul Reno. Nell'anno 50 convinse il marito, l'imperatore Claudio, a farne una colonia con pieni diritti. Si pensa che lo abbia avvelenato quattro anni dopo. Del lungo titolo ufficiale è rimasta solo la prima parola.

      Il secondo colpo di fortuna fu un bottino. Nel 1164 un arcivescovo portò a casa le ossa dei Re Magi, sottratte a Milano, e i pellegrini arricchirono la città. Presto poté fare a meno degli arcivescovi, e sconfisse il proprio in battaglia nel 1288.

      Le bombe della Seconda guerra mondiale spianarono il centro. Le ruspe continuano a urtare Roma, e lo stemma porta ancora tre corone.
  food:
    title: Mezzo gallo, niente pollo
    body: |
      In una birreria di Colonia non serve ordinare. Un uomo col grembiule blu ti mette davanti una birra, e la sostituisce appena è vuota. È il Köbes, e una certa ruvidezza fa parte del servizio. Chiedi dell'acqua e forse ti offrirà sapone e asciugamano.

      La birra è la Kölsch, chiara e leggera, che si può produrre solo in città e nei dintorni. Arriva in bicchieri sottili da un quinto di litro, così non ha mai il tempo di sgasarsi. Ognuno è un segno di matita sul sottobicchiere. Per farlo smettere, posalo sopra il bicchiere.

      Se hai fame, il menù propone un halve Hahn, mezzo gallo. È un panino di segale con il gouda. Il Köbes si gode sempre quel momento.
  hiddenGems:
    title: La stanza che scrive con le ossa
    body: |
      A due passi dalla stazione centrale, la chiesa di Sant'Orsola ha una sala detta Camera d'oro. Prima vedi busti dorati e fogliami intagliati. Poi guardi più in alto, e capisci di che cosa sono fatti gli zigzag e le lettere latine sulle pareti.

      Orsola, dice la leggenda, era una principessa britanna, uccisa a Colonia dagli Unni con undici compagne. A un certo punto, forse per un'abbreviazione letta male, le undici diventarono undicimila. E quando nel 1106 si scavarono nuove difese, saltò fuori un cimitero romano, ed eccole tutte. Colonia esportò reliquie per secoli, e ne avanzarono abbastanza per decorare questa sala nel 1643.

      I busti, dai volti tondi e soddisfatti, contengono teschi. Le undici fiamme nere dello stemma ricorderebbero la comitiva originaria.
  legends:
    title: Piselli sulle scale
    body: |
      Ci fu un tempo, dicono, in cui a Colonia nessuno doveva lavorare. Si andava a letto e arrivavano gli Heinzelmännchen. Questi folletti segavano le travi del carpentiere, cuocevano il pane del fornaio e insaccavano le salsicce del macellaio. Chiedevano soltanto di non essere visti.

      Una notte stavano finendo la giubba del borgomastro, e la moglie del sarto non resistette più. Sparse piselli secchi sulle scale. Gli ometti scivolarono e ruzzolarono, lei accorse con un lume, e sparirono per sempre. Da allora tocca fare tutto da soli.

      August Kopisch mise in versi la storia nel 1836, e i bambini tedeschi la imparano ancora. Su una fontana vicino al duomo c'è la moglie del sarto con la lanterna. Altre città danno la colpa all'economia.
  language:
    title: L'unica lingua che si beve
    body: |
      Kölsch è il nome sia della birra sia del dialetto, e qui si vantano di avere l'unica lingua che si può bere. È morbida e cantilenante. La g iniziale si scioglie in una i, e la città chiama sé stessa Kölle.

      Altrove i dialetti urbani sono appassiti. Questo ha il carnevale, che pretende ogni anno canzoni nuove, e gruppi come i Bläck Fööss, i piedi nudi, per scriverle. Ha perfino una specie di costituzione, una lista di detti chiamata Legge fondamentale di Colonia. Et kütt wie et kütt, sarà quel che sarà. Et hätt noch immer jot jejange, finora è sempre andata bene.

      Il migliore è Jede Jeck es anders. Ogni matto è diverso. È così che Colonia dice vivi e lascia vivere.
landmarks:
  cathedral:
    name: Duomo di Colonia
    teaser: Per quattrocento anni ebbe una gru al posto della guglia.
    story: |
      La facciata sembra di un solo getto, ma il cantiere durò dal 1248 al 1880. Restò fermo per secoli, con una gru di legno sulla torre sud, e ripartì dopo il ritrovamento del disegno medievale. Dentro, cerca dietro l'altare l'arca d'oro dei Re Magi. Poi guarda nel transetto sud la vetrata di Gerhard Richter, circa undicimila quadrati di puro colore.
  hohenzollern-bridge:
    name: Ponte Hohenzollern
    teaser: Più di mille treni al giorno e tonnellate di promesse.
    story: |
      Fermati sulla passerella e segui i binari con lo sguardo. Puntano dritti al duomo, come volle un re di Prussia. Quattro membri della sua dinastia sorvegliano a cavallo le estremità. Aperto nel 1911, il ponte fu fatto saltare dalle truppe tedesche nel 1945 e rifatto per treni e pedoni. La rete è sparita sotto i lucchetti degli innamorati. Le chiavi sono in fondo al Reno.
  farina-house:
    name: Casa Farina
    teaser: Un italiano nostalgico profumò la città di bergamotto.
    story: |
      Cerca il tulipano rosso, marchio di una ditta fondata nel 1709. Giovanni Maria Farina veniva dal Piemonte, e scrisse che il suo profumo gli ricordava un mattino italiano di primavera dopo la pioggia. Gli diede il nome della nuova patria, acqua di Colonia. Tanti rivali copiarono il cognome che la famiglia aggiunse l'indirizzo, di fronte a piazza Jülich. La città allora, a detta dei viaggiatori, puzzava terribilmente.
quiz:
  - ask: Chi fece elevare Colonia a colonia romana?
    options: [Livia, Elena, Agrippina, Cleopatra]
  - ask: Che cos'è un halve Hahn?
    options: [Un panino al formaggio, Un pollo arrosto, Una birra piccola, Un sanguinaccio]
  - ask: Che cosa decora la parte alta della Camera d'oro?
    options: [Conchiglie, Monete, Specchi, Ossa]
  - ask: Che cosa sparse sulle scale la moglie del sarto?
    options: [Farina, Piselli, Spilli, Sale]
  - ask: Che cosa significa Jede Jeck es anders?
    options: [Ogni matto è diverso, Ogni giorno è festa, Ogni bicchiere è l'ultimo, Ogni strada porta a casa]
say:
  Jede Jeck: Iede Iek
  jot jejange: iot ieianghe
