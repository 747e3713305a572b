name: Málaga
tagline: Fumo di sardine e quasi tremila estati
chapters:
  origins:
    title: Il teatro sotto il giardino
    body: |
      Nel 1951 alcuni operai stavano sistemando il giardino della nuova Casa della Cultura di Málaga quando urtarono dei gradoni. Avevano trovato un teatro romano, e l'edificio ci stava in parte seduto sopra.

      Qui succede ovunque si scavi. I Fenici fondarono Malaka quasi tremila anni fa. I Romani preparavano salsa di pesce accanto al porto. Nell'XI secolo i sovrani musulmani costruirono l'Alcazaba sul colle, servendosi delle colonne del teatro. I Re Cattolici presero la città nel 1487, dopo un assedio crudele.

      Per quattro decenni Málaga discusse su quale cultura tenere. Negli anni Novanta la Casa della Cultura fu infine abbattuta. Oggi si recita di nuovo, su un palco inaugurato ai tempi di Augusto.
  food:
    title: Barche che non salpano mai
    body: |
      Sulle spiagge di El Palo e Pedregalejo vedrai barchette piene di sabbia e di fuoco. Sono cucine. Il cuoco infila mezza dozzina di sardine su una canna, le sala e la pianta accanto alla legna d'ulivo, attento al vento perché arrostiscano senza affumicarsi.

      Questo è l'espeto. Si racconta che re Alfonso XII si fermò ad assaggiarne uno e prese coltello e forchetta. L'oste, Miguel Martínez Soler, lo corresse subito. Con le dita, maestà.

      Pare che le sardine siano più grasse nei mesi che in spagnolo non hanno la erre, da maggio ad agosto. Per il resto dell'anno ci sono le alici fritte, i boquerones. Gli abitanti ne mangiano tante che sono diventate il loro soprannome.
  hiddenGems:
    title: Un giardino per gli stranieri
    body: |
      A un protestante morto a Málaga toccava un tempo un triste addio. Esclusi dalla terra cattolica, i defunti venivano sepolti di notte sulla spiaggia, in balia delle onde. Il console britannico William Mark non lo sopportava, e nel 1831 aprì un cimitero su un pendio a est.

      Il Cimitero Inglese è diventato un giardino di cipressi, gerani e uccelli. Nell'angolo più antico le tombe sono coperte di conchiglie. Qui riposano il poeta spagnolo Jorge Guillén e lo scrittore Gerald Brenan.

      Hans Christian Andersen venne nel 1862 e si innamorò del posto. Cerca la minuscola tomba di Violette, che visse un mese. Il suo epitaffio, in francese, dice che tanto vivono le violette.
  legends:
    title: Il brigante e la rosa bianca
    body: |
      Aveva le guardie alle calcagna, dice la leggenda, quando il brigante Zamarrilla si infilò in una cappella alle porte di Málaga. C'era un solo nascondiglio. Si rannicchiò sotto il manto della Madonna.

      Cercarono dappertutto e, chissà come, non lo videro. Dopo volle ringraziare, ma aveva soltanto una rosa bianca. Gliela appuntò al petto con il pugnale e, sotto i suoi occhi, i petali diventarono rossi. Smise di rubare e finì i suoi giorni tra i frati.

      La cappella c'è ancora, in fondo a calle Mármoles. Ogni Giovedì santo la sua Madonna attraversa la notte su un trono enorme. Guardale il petto. Porta un pugnale e una rosa rossa.
  language:
    title: Nove modi di chiedere un caffè
    body: |
      A Málaga puoi ordinare una nuvola senza che nessuno batta ciglio. Una nube è un bicchiere di latte con una goccia di caffè. Un po' di più ed è una sombra, un'ombra. Metà e metà è un mitad.

      Il sistema nacque al Café Central, in plaza de la Constitución. Negli anni magri dopo la guerra civile il proprietario, José Prado, si stancò di buttare caffè per i clienti difficili. Così battezzò nove dosi e le mise su un cartello. Per completare il quadro aggiunse un bicchiere vuoto, detto no me lo ponga, lasci stare.

      Il locale ha chiuso nel 2022, ma tutta la città parla la sua lingua. Chiedi anche un pitufo. Vuol dire puffo, e avrai un panino tostato.
landmarks:
  cathedral:
    name: Cattedrale di Málaga
    teaser: Conta le torri e capirai il suo soprannome.
    story: |
      Una torre supera gli ottanta metri. L'altra si ferma a poche colonne nude. Per questo tutti la chiamano la Manquita, la piccola monca. I lavori iniziarono nel 1528 e si fermarono nel 1782, per mancanza di fondi. Qui piace dire che i soldi andarono all'indipendenza americana, ma forse finirono in strade. Dentro, cerca il coro intagliato da Pedro de Mena.
  picasso-museum:
    name: Museo Picasso
    teaser: Il bambino partito a nove anni è tornato in un palazzo.
    story: |
      Picasso nacque a poche strade da qui nel 1881 e lasciò Málaga da bambino. I suoi quadri sono tornati a casa nel 2003, grazie alla nuora Christine e al nipote Bernard. Li accoglie il palazzo di Buenavista, del Cinquecento. Nota la torre quadrata e il cortile tranquillo. Poi scendi nel sotterraneo, dove ti aspettano le mura della città fenicia.
quiz:
  - ask: Che cosa scoprirono alcuni operai nel 1951?
    options: [Un teatro romano, Una nave fenicia, Un bagno arabo, Una tomba reale]
  - ask: Quale pesce va sull'espeto tradizionale?
    options: [Il tonno, La sardina, Il nasello, Il merluzzo]
  - ask: Che cosa copre le tombe più antiche del Cimitero Inglese?
    options: [Piastrelle, Ardesia, Ancore, Conchiglie]
  - ask: Che cosa donò Zamarrilla alla Madonna?
    options: [Un anello, Un cero, Una rosa, Un manto]
  - ask: Che cosa ricevi se ordini una nube?
    options: [Un panino, Un vino dolce, Latte con poco caffè, Una meringa]
say:
  Zamarrilla: Samarriglia
  boquerones: bocherones
