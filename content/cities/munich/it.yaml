name: Monaco di Baviera
tagline: Ombra di ippocastani e le Alpi in fondo alla strada
chapters:
  origins:
    title: Una deviazione molto redditizia
    body: |
      Monaco nacque come un modo per prendersi i soldi altrui. Nel XII secolo i carri di sale delle Alpi passavano l’Isar a Föhring e pagavano il pedaggio al vescovo di Frisinga. A Enrico il Leone, duca di Baviera, sembrava un peccato.

      Costruì un ponte tutto suo più a monte, vicino a un insediamento di monaci. Secondo la tradizione, fece anche distruggere quello del vescovo. Questi protestò con l’imperatore Federico Barbarossa, che era suo nipote, ma anche cugino di Enrico. Nel 1158 la famiglia trovò un compromesso. Enrico tenne il passaggio, e Frisinga ebbe un terzo degli incassi.

      Quel documento è il primo a nominare Munichen, presso i monaci. Ne resta ancora uno sullo stemma.
  food:
    title: La cena la porti tu
    body: |
      La birreria all’aperto fu inventata per caso, come coperchio di un frigorifero. I birrai bavaresi non potevano produrre d’estate, così tenevano la birra di primavera in cantine scavate nelle rive dell’Isar. Per mantenere fresco il terreno spargevano ghiaia e piantavano ippocastani, dalle foglie larghe e dalle radici poco profonde.

      Naturalmente la gente si sedette all’ombra. Gli osti protestarono per i clienti perduti, e nel 1812 re Massimiliano I decise. I birrai potevano vendere birra, ma nessun cibo tranne il pane.

      Così le famiglie se lo portavano da casa, e in un Biergarten tradizionale si può ancora. Nelle sere calde spuntano tovaglie a quadri, rafani tagliati a spirale e Obatzda, formaggio maturo schiacciato con burro e paprica. Solo la birra va comprata.
  hiddenGems:
    title: La chiesa e la gemella che affonda
    body: |
      I tifosi diretti allo stadio notano di rado la chiesetta oltre l’autostrada. Santa Croce è la più antica di Monaco, con pitture romaniche stese direttamente sul mattone. È tutto ciò che resta del villaggio di Fröttmaning.

      Le fattorie sparirono nel dopoguerra, per far posto a uno svincolo e alla discarica comunale. Anche la chiesa stava per essere sepolta, ma i cittadini la difesero. Oggi la discarica è una collina verde con una pala eolica in cima.

      Cammina un po’ ai suoi piedi e ritroverai la stessa chiesa, mezza inghiottita dal pendio. L’artista Timm Ulrichs costruì questa copia a grandezza naturale nel 2006 e la chiamò Villaggio sommerso. Non ci si può entrare. Mostra esattamente quello che stava per succedere.
  legends:
    title: Dove il diavolo pestò il piede
    body: |
      Appena dentro la Frauenkirche c’è un’impronta scura nel pavimento. Gli abitanti di Monaco ti diranno di chi è.

      La grande chiesa di mattoni fu iniziata nel 1468 e sorse in soli vent’anni, cosa che a qualcuno parve sospetta. In una versione della leggenda, il diavolo si intrufolò prima della consacrazione. Da dove stava, i pilastri nascondevano tutte le finestre laterali. Una chiesa senza luce, pensò, chi mai ci verrà? Saltò di gioia, e il piede affondò nella pietra.

      Poi fece un altro passo e vide le finestre. Per la rabbia si trasformò in bufera e cercò di buttare giù tutto. Ci prova ancora. Tieniti il cappello quando giri intorno alle torri.
  language:
    title: L’angelo che non voleva cantare con garbo
    body: |
      In bavarese Monaco è Minga, ci si saluta con Servus, e il Grant è uno stile di vita. Il Grant è un malumore basso e costante, che non ha bisogno di motivi e non vuol fare del male.

      Il suo patrono è Alois Hingerl, un facchino inventato dallo scrittore Ludwig Thoma nel 1911. Alois muore di colpo, va in cielo e riceve un’arpa. Saputo che avrà manna invece di birra, ruggisce dalla sua nuvola: «Luja, sog i!» Alleluia, ho detto! È così insopportabile che Dio lo rimanda a casa, con i consigli divini per il governo bavarese.

      Nella versione che tutti conoscono, si ferma alla Hofbräuhaus per una Maß, un litro di birra, e poi un’altra. È ancora seduto lì. E il governo aspetta ancora i consigli.
landmarks:
  new-town-hall:
    name: Nuovo Municipio
    teaser: Lo stesso cavaliere perde questa giostra da più di un secolo.
    story: |
      Sembra medievale, ma questo municipio fu finito all’inizio del Novecento. Cerca i due palchi verdi nella torre. In quello alto le figure ripetono un matrimonio ducale del 1568, e vince sempre il cavaliere bavarese. Sotto ballano i bottai, come avrebbero fatto per far uscire la gente dopo una pestilenza. Poi cerca, sull’angolo ovest, il drago che si arrampica sul muro.
  residenz:
    name: Residenza di Monaco
    teaser: Guarda i passanti toccare un leone senza rallentare.
    story: |
      I Wittelsbach ampliarono questo palazzo per secoli, fino ad avere dieci cortili. Sulla Residenzstrasse, leoni di bronzo reggono scudi con un piccolo muso in fondo, dorato dalle mani in cerca di fortuna. Dentro, vai all’Antiquarium, una lunga volta dipinta piena di busti antichi. Gran parte del palazzo fu bombardata nella Seconda guerra mondiale, e poi ricomposta con pazienza.
  nymphenburg:
    name: Castello di Nymphenburg
    teaser: Cominciò come regalo di ringraziamento per un neonato.
    story: |
      Guarda l’alto cubo al centro. L’elettore Ferdinando Maria lo donò alla moglie, Enrichetta Adelaide, che nel 1662 gli aveva dato il sospirato erede. Il neonato crebbe e aggiunse le ali, e i successori continuarono finché la facciata superò il mezzo chilometro. Qui nacque Ludovico II. Negli inverni rigidi si gioca al curling bavarese sul canale ghiacciato.
quiz:
  - ask: Quale commercio deviò Enrico il Leone sul suo ponte?
    options: [La lana, Il sale, L’ambra, Il vino]
  - ask: Perché i birrai piantavano ippocastani?
    options: [Per aromatizzare la birra, Per fare le botti, Per nutrire i cavalli, Per tenere fresche le cantine]
  - ask: Che cos’è l’opera Villaggio sommerso?
    options: [La copia semisepolta di una chiesa, Una fattoria allagata, Una stazione della metro, Un plastico in uno stagno]
  - ask: Che cosa mancava alla Frauenkirche, secondo il diavolo?
    options: [Le campane, Le porte, Il tetto, Le finestre]
  - ask: Che cos’è il Grant in bavarese?
    options: [Una sbornia, Un vento caldo, Un malumore innocuo, Una buona mancia]
say:
  Maß: Mass
  Hofbräuhaus: Ofbroiaus
