name: Madrid
tagline: Alta, luminosa e senza fretta di andare a letto
chapters:
  origins:
    title: Costruita sull'acqua
    body: |
      Il fiume di Madrid è così piccolo che i poeti lo prendono in giro da secoli. Eppure l'antico motto della città la dice costruita sull'acqua, con mura di fuoco. Sono vere entrambe le cose.

      Nel IX secolo l'emiro Muhammad I di Cordova eresse qui una fortezza a guardia della strada per Toledo. Si chiamava Mayrit, probabilmente per le acque sotterranee, e canali nascosti la rifornirono per mille anni. Le mura erano di selce, e si dice che le frecce ne traessero scintille.

      Rimase un luogo modesto fino al 1561, quando arrivò Filippo II con la corte. Madrid non aveva né porto né cattedrale, ma buona caccia e nessun arcivescovo con cui litigare. Un tratto delle mura dell'emiro è ancora in piedi, sotto la cattedrale che alla fine è arrivata.
  food:
    title: Una pentola versata tre volte
    body: |
      Un vero cocido madrileño si cuoce una volta e si serve tre. Ogni portata è un vuelco, un rovesciamento della pentola. Prima viene il brodo, con la pastina. Poi i ceci e il cavolo. Infine, quando pensavi fosse finita, arrivano manzo, gallina, chorizo e lardo.

      Molti lo fanno discendere dall'adafina, lo stufato che le famiglie ebree lasciavano sulla brace il venerdì per non cucinare di sabato. Ai tempi dell'Inquisizione, aggiungere il maiale era un modo per mostrare ai vicini che ci si era convertiti.

      Nel XIX secolo lo mangiavano tutti. L'elegante Lhardy lo serviva nell'argento, mentre la taverna La Bola lo cuoceva in brocche di coccio sul carbone di leccio. Lo fanno ancora entrambi. Non prendere impegni per il pomeriggio.
  hiddenGems:
    title: La folla di Goya sul soffitto
    body: |
      In riva al Manzanares ci sono due cappelle identiche. Una fu costruita come copia, perché il fumo delle candele andasse lì e lasciasse in pace l'altra. Alza gli occhi nell'originale, San Antonio de la Florida, e capirai perché.

      Goya ne dipinse la cupola in pochi mesi del 1798, in parte con le spugne. Il soggetto è sant'Antonio che risuscita un assassinato perché scagioni un innocente. Ma il pittore circondò la scena con una ringhiera e la riempì del popolo di Madrid. Le donne chiacchierano, i bambini si arrampicano sulle sbarre, e molti si stanno perdendo il miracolo.

      Goya morì a Bordeaux e oggi riposa sotto il suo affresco. Quasi tutto, almeno. Quando aprirono la tomba francese mancava il cranio, e non è mai stato ritrovato.
  legends:
    title: Il santo che arrivava in ritardo
    body: |
      Altre capitali hanno per patrono un guerriero o un vescovo. Madrid ha scelto un bracciante. Isidoro lavorava i campi lungo il fiume circa novecento anni fa, e i compagni si lamentavano che si fermasse a pregare e arrivasse sempre tardi.

      Il padrone, dice la leggenda, andò per coglierlo in fallo. Trovò Isidoro in ginocchio, e gli angeli che guidavano i buoi. Un'altra volta il figlioletto del santo cadde in un pozzo profondo. Isidoro e la moglie María pregarono, e l'acqua salì fino all'orlo con il bambino a galla, illeso.

      Su quel pozzo, secondo la tradizione, puoi affacciarti in un museo della Latina. E ogni quindici maggio la città mette berretti e garofani e fa merenda sul suo prato. Com'è giusto, nessuno va a lavorare.
  language:
    title: Come diventare un gatto
    body: |
      Il vero madrileno è un gato, un gatto. Si racconta che, quando Alfonso VI attaccò la città, un soldato scalò le mura con un pugnale, così agile che il soprannome passò ai discendenti. I puristi pretendono genitori e nonni nati qui, e in una città di nuovi arrivati i gatti sono rari.

      Puoi comunque imparare a parlare come loro. Ammorbidisci l'ultima lettera e di' Madriz. Se una cosa ti piace, mola. Se ti piace molto, mola mazo. I soldi sono la pasta e il lavoro è il curro.

      Questo gergo si diffuse in Spagna con la Movida, l'esplosione di pop e notti in bianco a Malasaña che seguì la morte di Franco e lanciò Pedro Almodóvar. E diede al soprannome una ragione migliore. I gatti escono di notte.
landmarks:
  plaza-mayor:
    name: Plaza Mayor
    teaser: Un teatro di balconi, e un cavallo di bronzo con un triste segreto.
    story: |
      Questi balconi si affittavano per le corride e le cerimonie dell'Inquisizione. La piazza è bruciata tre volte, e la casa dipinta sul lato nord era il panificio cittadino. Ora guarda la bocca del cavallo di Filippo III. Quando la statua fu danneggiata, nel 1931, ne uscirono ossicini. I passeri ci si infilavano da secoli. L'apertura è stata sigillata.
  puerta-del-sol:
    name: Puerta del Sol
    teaser: Qui cominciano le strade della Spagna, e anche il suo anno.
    story: |
      Cerca sul marciapiede, davanti all'edificio di mattoni rossi, la targa del chilometro zero, da cui si misurano le grandi strade spagnole. Ora alza gli occhi. A Capodanno tutto il paese mangia dodici chicchi d'uva al ritmo di quell'orologio. Dall'altra parte della piazza un orso di bronzo si allunga verso un corbezzolo, proprio come nello stemma della città.
  royal-palace:
    name: Palazzo Reale
    teaser: Più di tremila stanze, e in nessuna dorme un re.
    story: |
      La vigilia di Natale del 1734 bruciò il vecchio castello su quest'altura. I quadri furono gettati dalle finestre, e Las Meninas di Velázquez fu tra quelli salvati. Filippo V volle il nuovo palazzo in pietra e con volte di mattoni, perché non bruciasse. I re della piazza accanto furono scolpiti per il cornicione, e sono finiti con i piedi per terra.
quiz:
  - ask: Di che cosa erano fatte le prime mura di Madrid?
    options: [Di marmo, Di mattoni crudi, Di selce, Di quercia]
  - ask: Che cosa si serve per primo nel cocido madrileño?
    options: [Il brodo, I ceci, La carne, Il cavolo]
  - ask: Chi dipinse la cupola di San Antonio de la Florida?
    options: [Goya, Velázquez, El Greco, Murillo]
  - ask: Secondo la leggenda, chi guidava i buoi mentre Isidoro pregava?
    options: [La moglie, Gli angeli, Il padrone, Il figlio]
  - ask: Come viene chiamato un vero madrileno?
    options: [Orso, Passero, Toro, Gatto]
say:
  cocido: cossìdo
  mazo: masso
