name: Santiago di Compostela
tagline: Granito, pioggia e la fine di un lungo cammino
chapters:
  origins:
    title: Luci sopra il bosco
    body: |
      All'inizio del IX secolo, dice la tradizione, l'eremita Pelagio vide strane luci sopra un bosco galiziano. Il vescovo Teodomiro accorse, trovò un'antica tomba e la dichiarò quella dell'apostolo Giacomo. Nessuno può provare di chi fossero le ossa, ma qui c'era davvero un cimitero romano.

      Sulla tomba sorse una chiesa, poi una città, e da tutta Europa nacquero strade per raggiungerla. Nel 997 Almanzor la incendiò e portò le campane a Cordova, ma risparmiò il sepolcro. La cattedrale attuale fu iniziata nel 1075.

      Intorno al 1980 restavano pochissimi camminatori. Poi un parroco di paese, Elías Valiña, segnò il percorso con vernice stradale avanzata. Oggi in centinaia di migliaia seguono ogni anno le sue frecce gialle.
  food:
    title: Una croce disegnata togliendola
    body: |
      La tarta de Santiago non ha dove nascondersi. È fatta di mandorle macinate, zucchero e uova, con un po' di limone o cannella e senza farina nell'impasto. Le regole esigono almeno un terzo di mandorle.

      Era un lusso nella piovosa Galizia, dove i mandorli quasi non crescono. Un'antenata, la torta real, compare nelle carte dell'università nel 1577. La famosa decorazione è molto più giovane. Nel 1924 la pasticceria Casa Mora posò sul dolce una croce di san Giacomo, spolverò di zucchero e tolse la croce.

      Se ne vuoi una speciale, vai al convento di San Paio de Antealtares. Suona il campanello, e una benedettina di clausura te la passerà attraverso la ruota.
  hiddenGems:
    title: La chiesa che pende
    body: |
      Scendi per un quarto d'ora dal centro storico, finché i negozi di ricordi lasciano il posto ai prati. Accanto al piccolo fiume Sar c'è una chiesa romanica del XII secolo. Entra in Santa María de Sar, e forse sospetterai del vino bevuto a pranzo.

      I pilastri pendono. Si inclinano in fuori da entrambi i lati, come se la navata si aprisse come un libro. Qualcuno ha sostenuto che fosse voluto. Più probabilmente il terreno fradicio cedette sotto la pesante volta. Secoli dopo si aggiunsero enormi archi rampanti, come stampelle.

      Non perdere l'unico lato romanico rimasto del chiostro, legato alla bottega del maestro Mateo, il grande scultore della cattedrale. Potresti averlo tutto per te.
  legends:
    title: L'ombra della Quintana
    body: |
      Quando fa buio, vai in piazza della Quintana, dietro la cattedrale, e guarda l'angolo sotto la torre dell'orologio. C'è un pellegrino, con cappello e bordone. È lì tutte le notti.

      Si racconta che fosse un prete, innamorato di una monaca del convento di fronte. Si vedevano grazie a un passaggio segreto, finché lui la supplicò di fuggire. Arrivò a mezzanotte, travestito da pellegrino. Lei non comparve mai, e lui aspetta ancora. Il posto è adatto, perché la parte bassa della piazza era un cimitero e si chiama Quintana dei Morti.

      Gli scettici ti mostreranno un pilastrino di granito e un lampione che proiettano l'ombra. Ma non sanno dirti perché lei non sia venuta.
  language:
    title: Settanta parole per la pioggia
    body: |
      A Santiago piove ben più di cento giorni all'anno, e il galiziano ha preso nota. Si dice che abbia oltre settanta parole per la pioggia.

      L'orballo è così fine che ti inzuppa prima che te ne accorga. La poalla è come polvere bagnata. Un chuvasco passa in fretta, una treboada porta i tuoni. Quando finalmente spiove, il verbo è escampar. Il galiziano condivide le radici medievali con il portoghese e, dopo secoli di abbandono, una poetessa nata qui lo restituì alla letteratura. Rosalía de Castro pubblicò i Cantares gallegos nel 1863.

      Il suo grande tema fu la morriña, il dolore di essere lontani da casa. I galiziani trasferiti al sole ti diranno che rimpiangono perfino l'orballo.
landmarks:
  cathedral:
    name: Cattedrale di Santiago
    teaser: Dietro una maschera barocca sorride un profeta di pietra.
    story: |
      L'altissima facciata, finita nel 1750, fa da schermo a qualcosa di molto più antico. Subito dietro c'è il Portico della Gloria, datato 1188, dove il profeta Daniele del maestro Mateo sfoggia il suo celebre sorriso. Nella crociera, cerca in alto la carrucola del botafumeiro. Otto uomini tirano le funi per lanciare l'enorme turibolo a quasi settanta chilometri all'ora.
  hostal-dos-reis-catolicos:
    name: Ospedale dei Re Cattolici
    teaser: Un ospedale reale per piedi piagati, che accoglie ancora ospiti.
    story: |
      Isabella e Ferdinando fondarono questo ospedale per i pellegrini che arrivavano malati e sfiniti. Osserva il portale, cesellato come argenteria, con una fila di apostoli sopra l'arco e Adamo ed Eva ai lati. Dietro si aprono quattro cortili con i nomi degli evangelisti. Ha curato pazienti per più di quattro secoli, e nel 1954 è diventato un grande albergo.
quiz:
  - ask: Che cosa portò a Cordova Almanzor?
    options: [Il sepolcro, La biblioteca, Le campane, Il turibolo]
  - ask: Che cosa si mette nella tarta de Santiago?
    options: [Castagne, Mandorle, Noci, Nocciole]
  - ask: Che cos'ha di strano Santa María de Sar?
    options: [Non ha porte, È rotonda, È sotterranea, I pilastri pendono]
  - ask: Chi aspetterebbe l'ombra della Quintana?
    options: [Un re, Una monaca, Un vescovo, Suo fratello]
  - ask: Che cos'è l'orballo?
    options: [Una pioggia fine, Il tuono, La nostalgia, Un vento marino]
