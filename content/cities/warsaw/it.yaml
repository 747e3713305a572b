name: Varsavia
tagline: La città che si è ricostruita dai quadri
chapters:
  origins:
    title: Una copia fatta con amore
    body: |
      Varsavia era un borgo sul fiume che per caso stava fra Cracovia e Vilnius, così nel 1596 il re Sigismondo III vi trasferì la corte. Due secoli dopo, il veneziano Bernardo Bellotto ne dipinse le strade, fino all'ultima grondaia.

      Nel 1943 i tedeschi distrussero il ghetto. Dopo l'insurrezione del 1944, bruciarono e fecero saltare quasi tutto ciò che restava della città. Si parlò di spostare la capitale. Ma la gente tornò a piedi tra le rovine, e cominciò a passarsi i mattoni di mano in mano.

      Per le vie storiche, gli architetti usarono rilievi di studenti e le vedute di Bellotto. Lui aveva abbellito qualche facciata, e alcune sue invenzioni furono costruite. Così oggi certi angoli di Varsavia somigliano ai quadri più che mai.
  food:
    title: Una torta attraversata da una strada
    body: |
      Nel 1949 Varsavia inaugurò la sua prima grande opera del dopoguerra, un'arteria che si tuffa in galleria al margine della città vecchia. Fu chiamata asse Est-Ovest, o W-Z, dalle iniziali polacche. Poco dopo aveva il suo dolce.

      La wuzetka è un cubo preciso. Due strati di pan di Spagna al cioccolato, bagnati di punch e spalmati di marmellata, stringono una spessa fascia di panna. C'è chi ci vede l'asfalto nero con la riga bianca in mezzo. Altri sostengono che le lettere vengano da un laboratorio di pasticceria, e la disputa non si è mai chiusa.

      Negli anni dei negozi spesso vuoti, era lo sfizio di ogni caffè di Varsavia. Ordinala con un tè e attaccala di lato, altrimenti la panna scappa.
  hiddenGems:
    title: Un prato sopra i libri
    body: |
      Giù lungo la Vistola, nel quartiere di Powiśle, c'è un lungo edificio verde la cui facciata sembra una fila di libri giganti aperti. Le pagine di rame portano sanscrito, ebraico, arabo, greco, musica e matematica. È la biblioteca universitaria. Girale intorno e risali il ruscello.

      Ti ritroverai sul tetto, in un giardino di circa un ettaro. Lo ha disegnato Irena Bajerska, e ha aperto nel 2002. Sentieri e passerelle serpeggiano fra aiuole d'oro, d'argento, cremisi e verdi. Dai lucernari puoi guardare gli studenti che fingono di leggere.

      Poi guarda oltre il fiume. Quella riva non è mai stata murata, ed è ancora una striscia di salici e sabbia. Ci vivono i castori, nel mezzo di una capitale.
  legends:
    title: Una sirena armata
    body: |
      Quasi tutte le sirene hanno un pettine. Quella di Varsavia ha spada e scudo.

      Risalì a nuoto dal Baltico, dice la leggenda, e si fermò a riposare sotto la città vecchia. I pescatori notarono che qualcuno liberava i pesci dalle reti, ma appena la sentirono cantare la perdonarono. Poi un ricco mercante la chiuse in una baracca, per esibirla alle fiere. Il figlio di un pescatore la sentì piangere e la liberò. In cambio, lei giurò di difendere la città.

      La sua statua sul fiume fu eretta nell'estate del 1939. La modella era una giovane poetessa, Krystyna Krahelska. Cinque anni dopo fu infermiera nell'insurrezione, e venne colpita il primo giorno. La statua è sopravvissuta.
  language:
    title: Barattoli e furbacchioni
    body: |
      Prima della guerra, un varsaviano si riconosceva in una frase. Il dialetto di strada prendeva in prestito da russo, yiddish e tedesco, ed era roba da cwaniak, il simpatico furbacchione con la coppola. Un cantante da osteria con il banjo, Stanisław Grzesiuk, ne tenne vive le ballate.

      La guerra disperse chi lo parlava. Qualche brandello resiste oltre il fiume, nel quartiere di Praga, dove le orchestrine di cortile suonano ancora le vecchie canzoni nelle sere d'estate.

      La nuova Varsavia si è riempita di forestieri, e ha coniato per loro una parola. Sono i słoiki, i barattoli. Ogni domenica sera rientrano dal paese con borse tintinnanti, piene della cucina della mamma. All'inizio era uno sfottò. Ma quasi ogni famiglia è arrivata qui con un barattolo, e molti oggi lo dicono con orgoglio.
landmarks:
  royal-castle:
    name: Castello Reale
    teaser: L'orologio è ripartito dal minuto in cui si era fermato.
    story: |
      Guarda l'orologio. Si fermò alle undici e un quarto di un mattino di settembre del 1939, quando le granate tedesche incendiarono il castello. I curatori portarono via di nascosto quadri, porte e perfino pezzi di stucco, prima che i muri saltassero. Per decenni qui ci fu un vuoto. Poi i polacchi pagarono di tasca propria la ricostruzione, e nel 1974 le lancette ripartirono da quello stesso minuto.
  holy-cross-church:
    name: Chiesa della Santa Croce
    teaser: Chopin è sepolto a Parigi, tranne una parte.
    story: |
      Chopin lasciò Varsavia a vent'anni e non la rivide più. Quando morì a Parigi, nel 1849, la sorella Ludwika riportò a casa il suo cuore in un vaso di alcol, sotto il naso delle guardie di frontiera russe. Entra e cerca il pilastro a sinistra della navata. Il cuore è lì dentro. L'iscrizione cita san Matteo, dov'è il tuo tesoro, là sarà anche il tuo cuore.
  palace-on-the-isle:
    name: Palazzo sull'Isola
    teaser: L'ultimo re di Polonia mise casa in un padiglione da bagno.
    story: |
      Nacque come padiglione da bagno di un nobile, ed è per questo che tutto il parco si chiama Łazienki, i bagni. Stanislao Augusto, ultimo re di Polonia, ne fece un palazzo estivo, dove il giovedì invitava a pranzo poeti e studiosi. Nel 1944 le truppe tedesche lo incendiarono e praticarono un migliaio di fori per la dinamite, ma non lo fecero saltare. Cerca pavoni e scoiattoli.
quiz:
  - ask: Di chi erano i quadri che aiutarono a ricostruire Varsavia?
    options: [Di Rembrandt, Di Bellotto, Di Goya, Di Turner]
  - ask: Da che cosa prenderebbe il nome la wuzetka?
    options: [Da una regina, Da un teatro, Da un tram, Da una strada]
  - ask: Quale edificio ha un grande giardino sul tetto?
    options: [Il teatro dell'opera, La stazione centrale, La biblioteca universitaria, Il parlamento]
  - ask: Nella leggenda, chi rinchiuse la sirena?
    options: [Un mercante, Un vescovo, Un duca, Un traghettatore]
  - ask: Come sono soprannominati i nuovi arrivati a Varsavia?
    options: [Berretti, Mattoni, Castori, Barattoli]
say:
  wuzetka: vusètka
  słoiki: suoìchi
  Grzesiuk: Gscèsciuk
