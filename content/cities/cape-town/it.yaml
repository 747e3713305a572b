name: Città del Capo
tagline: Montagna piatta, vento teso e memoria lunga
chapters:
  origins:
    title: In principio era un orto
    body: |
      La Compagnia olandese delle Indie orientali non voleva una città. Voleva cavoli. I suoi marinai morivano di scorbuto sulla rotta per l'Asia, così nel 1652 mandò Jan van Riebeeck a piantare un orto presso i ruscelli della Montagna della Tavola.

      Quella terra era già in uso. I pastori khoikhoi vi portavano le mandrie da secoli e, con l'avanzare delle fattorie, persero i pascoli, combatterono e furono scacciati. Come manodopera, la Compagnia fece arrivare schiavi dal Madagascar, dall'India, dall'Indonesia e dalle coste africane. I loro discendenti sono oggi il cuore della città.

      Una parte dell'orto sopravvive come Giardino della Compagnia, accanto al Parlamento. Tra i suoi alberi c'è un vecchio pero puntellato, che si ritiene risalga a quei primi anni.
  food:
    title: Un panino dal nome letterario
    body: |
      Nessuno dovrebbe ordinare un Gatsby intero da solo. È un filone lungo come un braccio, imbottito di patatine morbide, salsa piccante e magari manzo al masala, e tagliato in quattro per dividerlo.

      Si racconta che sia nato nel 1976, in una friggitoria di Athlone. Il proprietario, Rashaad Pandy, doveva sfamare alcuni operai e il pesce era finito. Ammucchiò in un pane patatine, mortadella fritta e sottaceti piccanti. Uno degli uomini lo definì un successone alla Gatsby, pensando al film con Robert Redford.

      Athlone si trova nei Cape Flats, la piana sabbiosa dove l'apartheid confinò le famiglie che classificava come meticce. Lì i soldi erano pochi e un pasto doveva bastare. Così il nome del milionario rimase a un pranzo che ci si poteva permettere in quattro.
  hiddenGems:
    title: La siepe che cresce ancora
    body: |
      Nel giardino botanico di Kirstenbosch quasi tutti puntano alle protee reali e alla passerella tra le chiome. Pochi si fermano davanti a un groviglio di rami bassi e pesanti, avvinghiati come lottatori. Sono mandorli selvatici, e un tempo segnavano un confine.

      Van Riebeeck li fece piantare nel 1660, come parte di una barriera per tenere i khoikhoi lontani dalle terre e dal bestiame dei coloni. Molti sudafricani vedono in quella siepe il primo abbozzo delle divisioni future.

      L'albero è originario del Capo. È cugino della protea, e i suoi frutti vellutati sono velenosi se non vengono ammollati e tostati, come i khoikhoi sapevano bene. Come frontiera fu presto superata. Oggi i bambini ci si arrampicano da entrambi i lati.
  legends:
    title: Chi ha steso la tovaglia
    body: |
      Nei pomeriggi d'estate un lenzuolo di nuvole si stende sulla Montagna della Tavola e trabocca senza mai raggiungere la città. Gli abitanti lo chiamano la tovaglia, e danno la colpa a un pirata in pensione.

      Secondo la leggenda si chiamava Van Hunks, e amava salire sul pendio a godersi la pipa. Un giorno uno sconosciuto dal cappello scuro lo sfidò a chi fumava di più. Sbuffarono per giorni, finché la montagna sparì. Alla fine lo straniero crollò, il cappello cadde e spuntarono le corna. Ecco perché la cima accanto è il Picco del Diavolo.

      Gli scienziati preferiscono indicare il vento di sud-est, detto il Dottore del Capo, che spinge aria umida su per le pareti. Ma il diavolo non sa perdere, e ogni estate pretende la rivincita.
  language:
    title: L'afrikaans da destra a sinistra
    body: |
      Alcuni dei primi testi in afrikaans si leggono da destra a sinistra. La lingua crebbe nelle cucine e sui moli del Capo, dove schiavi, khoikhoi e marinai rimodellavano l'olandese a modo loro. Nel XIX secolo i maestri musulmani del quartiere di Bo-Kaap la scrivevano per gli allievi in lettere arabe.

      Ci si sente ancora l'Asia. Baie, cioè molto, viene dal malese, come piesang, la banana. Più tardi l'apartheid rivendicò l'afrikaans come lingua dei bianchi e guardò dall'alto in basso la varietà svelta e giocosa del Capo, chiamata kaaps.

      Il kaaps ha tirato dritto, e oggi ha rapper, poeti e un progetto di dizionario. La sua parola più comoda è awe. Significa ciao, arrivederci e sono proprio d'accordo.
landmarks:
  castle-of-good-hope:
    name: Castello di Buona Speranza
    teaser: Una fortezza sul mare che ha perso il suo mare.
    story: |
      Un tempo le onde si rompevano vicino a queste mura, prima che la città allontanasse la riva. Soldati e schiavi costruirono il forte a cinque punte tra il 1666 e il 1679. Ogni bastione porta un titolo del principe d'Orange. Guarda il portale con il piccolo campanile e cerca le lettere intrecciate della Compagnia delle Indie orientali, uno dei primi marchi mondiali.
  st-georges-cathedral:
    name: Cattedrale di San Giorgio
    teaser: La chiamano la cattedrale del popolo, e il nome se l'è guadagnato.
    story: |
      Herbert Baker progettò questa chiesa in un'arenaria come quella della montagna alle sue spalle. Durante l'apartheid le porte restarono aperte a tutti, e i manifestanti vi si riparavano dalla polizia. Nel settembre 1989 l'arcivescovo Desmond Tutu guidò da qui una marcia pacifica di circa trentamila persone. Cammina verso l'altare maggiore. Lì davanti riposano le sue ceneri.
  groote-kerk:
    name: Groote Kerk
    teaser: Dietro una facciata sobria, due leoni reggono il predicatore.
    story: |
      Questa è la chiesa madre dei riformati olandesi in Sudafrica. L'aula attuale è del 1841, ma la torre dell'orologio appartiene a un edificio precedente. Dentro, cerca l'enorme pulpito di legno, posato su leoni scolpiti da Anton Anreith. Poi passa in Church Square, dove blocchi di granito nero ricordano gli schiavi comprati e venduti lì vicino.
  green-point-lighthouse:
    name: Faro di Green Point
    teaser: A righe come una caramella, con una voce che i vicini non hanno mai amato.
    story: |
      Questa torre quadrata, a strisce oblique bianche e rosse, si accese nel 1824. È il più antico faro in funzione del Sudafrica. Col bel tempo la baia sembra mite, ma le burrasche invernali vi hanno fatto arenare molte navi. Fu aggiunta una sirena da nebbia, che gli insonni soprannominarono Minnie la Lagnosa. Cerca al largo il profilo basso di Robben Island.
  mutual-building:
    name: Mutual Building
    teaser: Il sogno newyorkese di una compagnia di assicurazioni, con elefanti.
    story: |
      Attraversa la strada e piega indietro la testa. Questa torre a gradoni fu inaugurata nel 1940 come sede di un'assicurazione, e portò in Darling Street un art déco degno di Manhattan. Cerca nella pietra teste di elefante e di babbuino. Un lungo fregio racconta la storia del paese come la vedevano allora i governanti bianchi. Gli uffici sono diventati appartamenti.
  groote-schuur-hospital:
    name: Ospedale Groote Schuur
    teaser: Una notte di dicembre, qui un cuore si fermò e ripartì in un altro petto.
    story: |
      Trova il vecchio edificio principale, sotto il Picco del Diavolo. Qui, nel dicembre 1967, l'équipe di Christiaan Barnard eseguì il primo trapianto di cuore tra esseri umani. Louis Washkansky visse diciotto giorni. Il cuore era di Denise Darvall, una giovane investita da un'auto, il cui padre acconsentì nello stesso giorno in cui perse la moglie. Le sale operatorie sono oggi un museo.
quiz:
  - ask: Perché la compagnia olandese si stabilì al Capo?
    options: [Per estrarre oro, Per coltivare cibo fresco, Per cacciare balene, Per costruire navi]
  - ask: Che cos'è un Gatsby?
    options: [Un cocktail, Un curry, Una frittella, Un panino enorme]
  - ask: Quali alberi formano la vecchia siepe di Kirstenbosch?
    options: [Querce, Peri, Pini domestici, Mandorli selvatici]
  - ask: In quale gara Van Hunks sfidò il diavolo?
    options: [Di voga, Di dadi, Di fumo, Di arrampicata]
  - ask: Con quale scrittura i maestri di Bo-Kaap annotavano l'afrikaans?
    options: [Araba, Greca, Tamil, Giavanese]
say:
  Riebeeck: Rìbek
  piesang: pìsang
  awe: auè
