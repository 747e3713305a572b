name: Norimberga
tagline: Una rupe imperiale su una città dalle mani d'oro
chapters:
  origins:
    title: Terra magra, ingegno fino
    body: |
      Norimberga entra nella storia con la libertà di una donna. Nel 1050 un imperatore affrancò una serva di nome Sigena, e il documento dice dove. Il luogo aveva una rupe di arenaria, terra magra e un fiume troppo piccolo per le navi. Bisognava vivere d'ingegno.

      Gli abitanti producevano filo di ferro, armature e bussole, e li vendevano in tutta Europa. Martin Behaim ideò qui il più antico globo terrestre conservato, ancora senza l'America. Dal 1356 ogni nuovo re tedesco doveva tenere in città la sua prima dieta imperiale.

      I nazisti sfruttarono quel prestigio per i loro raduni e proclamarono qui le leggi razziali. Nel 1945 i loro capi finirono alla sbarra in una Norimberga in macerie. Oggi la città assegna un premio internazionale per i diritti umani.
  food:
    title: Tre in un panino
    body: |
      A Norimberga nessuno ordina una sola salsiccia. Quella locale è lunga quanto un dito, dai sette ai nove centimetri, e la legge europea ne tutela il nome. Va prodotta in città, con carne di maiale insaporita dalla maggiorana.

      Perché così piccola? Si racconta che gli osti la passassero dal buco della serratura ai viaggiatori arrivati dopo la chiusura. Secondo una spiegazione più prosaica, la carne rincarò e i macellai preferirono rimpicciolire la salsiccia piuttosto che guastare la ricetta.

      Nelle vecchie osterie le cuociono su legna di faggio e le servono a mezze dozzine su un piatto di peltro, con crauti e rafano. Per strada chiedi Drei im Weggla, tre in un panino. Ti resterà una mano libera per pulirti dalla senape.
  hiddenGems:
    title: Capolavori in cantina
    body: |
      Un portone qualunque sotto il castello spiega perché Norimberga ha ancora i suoi tesori. Per secoli i birrai scavarono cantine nell'arenaria per tenere in fresco la birra. All'inizio della Seconda guerra mondiale, alcuni funzionari comunali trovarono con discrezione un altro uso per una di esse.

      Installarono porte d'acciaio, riscaldamento e ventilazione, fino a ventiquattro metri sotto terra. Laggiù scesero pale d'altare, dipinti e vetrate medievali. E anche la Salutazione angelica, la grande scultura in tiglio di Veit Stoss, dalla chiesa di San Lorenzo. Vi fu nascosto pure del bottino nazista.

      Nel gennaio 1945 le bombe distrussero quasi tutto il centro storico in una sola sera. L'arte si salvò. Oggi il Bunker dell'arte si visita con una guida, e l'angelo intagliato è di nuovo sospeso nella sua chiesa.
  legends:
    title: L'ultimo desiderio del brigante
    body: |
      Eppelein von Gailingen fu un vero cavaliere del XIV secolo, che viveva derubando i mercanti di Norimberga. Secondo la leggenda, la città riuscì infine a catturarlo e preparò la forca. Lui chiese un ultimo favore. Poteva montare ancora una volta il suo cavallo?

      Le guardie non ci videro nulla di male, con le mura del castello tutto intorno. Eppelein girò per il cortile, prese la rincorsa e saltò il muro e il fossato. Ancora oggi si mostrano le impronte degli zoccoli sul parapetto di pietra.

      Il vero Eppelein ebbe meno fortuna e fu giustiziato a Neumarkt nel 1381. Ma da allora un proverbio prende in giro la città. A Norimberga non impiccano nessuno, dice, se prima non lo hanno in mano.
  language:
    title: Consonanti che si sciolgono
    body: |
      Se detti il tuo nome a Norimberga, forse ti chiederanno se si scrive con la B dura o morbida. La B dura è quella che gli altri tedeschi chiamano P. Nella parlata francone suonano quasi uguali, e lo stesso vale per T e D. Perfino il nome della città si scioglie in Nämberch.

      Le cose, oltre ad ammorbidirsi, rimpiccioliscono. La desinenza la fa di un panino un Weggla, e di una spalla di maiale che riempie il piatto uno Schäufela, una paletta. Per le sorprese, belle o brutte, c'è l'esclamazione Allmächd, abbreviazione di onnipotente.

      L'entusiasmo è razionato. Se cucini tutto il giorno per un francone e ti senti dire bassd scho, cioè può andare, vanne fiero. Non esiste lode più alta.
landmarks:
  imperial-castle:
    name: Castello imperiale
    teaser: Una casa per sovrani sempre di passaggio.
    story: |
      Guarda come le mura nascono dall'arenaria. Gli imperatori medievali governavano viaggiando, e questa era una delle loro tappe preferite. Cerca la torre Sinwell, il cui nome è un'antica parola per dire rotondo. Lì vicino, una casetta a graticcio copre un pozzo di quasi cinquanta metri, scavato nella roccia perché nessun assedio lasciasse il castello senz'acqua.
  st-sebald:
    name: Chiesa di San Sebaldo
    teaser: Dentro, la tomba di un santo poggia su delle chiocciole.
    story: |
      Sotto queste torri gemelle riposa Sebaldo, l'eremita diventato patrono di Norimberga. La città si fece luterana, ma si tenne il suo santo. Entra e cerca l'alto sepolcro di metallo che Peter Vischer e i figli terminarono nel 1519. Vischer vi si ritrasse, con barba e grembiule. Poi guarda la base. Tutto il pesante monumento è sorretto da chiocciole.
quiz:
  - ask: Che cosa ideò Martin Behaim a Norimberga?
    options: [Un globo, Un cannone, Un organo, Un ponte]
  - ask: Quale erba insaporisce la salsiccia di Norimberga?
    options: [Salvia, Aneto, Rosmarino, Maggiorana]
  - ask: Che cosa conservava in origine la cantina del Bunker dell'arte?
    options: [Birra, Sale, Polvere da sparo, Formaggio]
  - ask: Nella leggenda, come fugge Eppelein?
    options: [In una botte, Vestito da monaco, A cavallo, Da un pozzo]
  - ask: Qual è la lode più alta di un francone?
    options: [Allmächd, Bassd scho, Weggla, Nämberch]
say:
  Schäufela: Sciòifela
  scho: sciò
