name: Cracovia
tagline: Una tromba ogni ora e un drago in cantina
chapters:
  origins:
    title: Un foglio bianco, con una piega
    body: |
      Nel 1241 i Mongoli bruciarono Cracovia quasi del tutto. Sedici anni dopo, il duca Boleslao il Casto decise di vedere nella cenere un'occasione. Offrì ai coloni sgravi fiscali e le leggi di Magdeburgo, e i suoi agrimensori picchettarono una scacchiera di strade.

      Al centro lasciarono un mercato di duecento metri per lato, assurdamente grande per la città di allora. Cracovia crebbe fino a riempirlo, grazie al sale, ai panni e al rame ungherese, e fu sede dei re di Polonia finché non se ne andarono a Varsavia.

      La pianta è cambiata appena. Ma fermati in piazza, e noterai che Santa Maria sta di sbieco. La chiesa c'era prima degli agrimensori, e dovettero girarle intorno.
  food:
    title: Un anello da regina
    body: |
      Quasi a ogni angolo c'è un carretto azzurro a vetri, pieno di ciambelle di pane ritorte. È l'obwarzanek. Il nome viene dal verbo sbollentare, perché l'impasto fa un bagno in acqua calda prima di entrare in forno.

      Compare nei conti della corte della regina Edvige nel 1394. Un secolo dopo il re diede ai fornai della città il diritto esclusivo di produrlo, e oggi torna a proteggerlo la legge europea. Due o tre cordoni si attorcigliano a mano e si cospargono di sale, papavero o sesamo. Il bagel, che gli ebrei di Cracovia citavano già nel 1610, è un cugino stretto.

      Compralo la mattina. Resta fresco solo poche ore, ed è per questo che non è mai emigrato.
  hiddenGems:
    title: L'arca nel paradiso operaio
    body: |
      Prendi un tram verso est fino a Nowa Huta, la città modello che i comunisti costruirono accanto a un'acciaieria. Aveva viali, teatri e scuole, e nessuna chiesa. Gli abitanti piantarono una croce, e nel 1960 affrontarono la polizia per difenderla.

      Alla fine ottennero un permesso, ma nessuna macchina dello Stato. I volontari impastarono il cemento a mano, e portarono circa due milioni di ciottoli di fiume per rivestire i muri. L'Arca del Signore fu consacrata nel 1977 da Karol Wojtyła, un anno prima che diventasse papa.

      Sembra una barca approdata, con una croce per albero. Dentro, un enorme Cristo di bronzo si tende come una vela. E nel tabernacolo è incastonato un cristallo che verrebbe dalla Luna.
  legends:
    title: Una pecora indigesta
    body: |
      Ai tempi del re Krak, si racconta qui ai bambini, un drago viveva nella grotta sotto la collina del Wawel. Mangiava il bestiame, e a volte i proprietari. Un cavaliere dopo l'altro scese a combatterlo, e nessuno tornò.

      Allora un calzolaio di nome Skuba chiese una pelle di pecora. La riempì di zolfo, la ricucì per bene e la lasciò davanti alla grotta. Il drago la inghiottì intera. Con la pancia in fiamme, strisciò fino alla Vistola e bevve, e bevve, finché scoppiò.

      La versione più antica, scritta verso il 1200, dà il merito ai figli del re. La grotta però esiste, e accanto alla porta della cattedrale pendono in catene ossa enormi. Forse sono di balena o di mammut. Quando cadranno, finirà il mondo.
  language:
    title: Uscire nel campo
    body: |
      C'è un modo sicuro per far litigare Cracovia e Varsavia. Di' che stai uscendo. A Varsavia si esce na dwór, in cortile, o alla villa padronale. A Cracovia si esce na pole, nel campo, anche se si abita al decimo piano.

      Per Varsavia è la prova che i cracoviani sono contadini. Cracovia ribatte che solo i servi devono uscire per andare alla villa, perché i signori ci sono già dentro.

      Le due città passarono l'Ottocento in imperi diversi, e qui ha lasciato il segno l'Austria. Il mirtillo a Cracovia ha un altro nome, e così le pantofole. Gli abitanti, poi, vengono presi in giro come centusie, dalla più piccola moneta austriaca, che a quanto pare odiavano spendere.
landmarks:
  st-marys-basilica:
    name: Basilica di Santa Maria
    teaser: Aspetta l'ora esatta, e una melodia che non finisce mai.
    story: |
      Guarda la cima della torre più alta. Ogni ora, giorno e notte, un pompiere apre una finestra e suona la tromba quattro volte. Il motivo si spezza sempre di colpo. La storia della sentinella colpita da una freccia tartara è sorprendentemente recente, ma la raccontano tutti. Dentro c'è l'altare di tiglio che Veit Stoss intagliò per dodici anni, fino alle vene sulle gambe degli apostoli.
  wawel-castle:
    name: Castello del Wawel
    teaser: Un cortile italiano, fatto per gli inverni polacchi.
    story: |
      Il re Sigismondo il Vecchio chiamò architetti da Firenze, che gli fecero tre ordini di logge. Guarda l'ultimo, dove le colonne si allungano del doppio per reggere un ripido tetto nordico. In una sala, teste scolpite ti spiano dal soffitto. Gli arazzi reali sfuggirono ai nazisti su una chiatta nel 1939, e passarono la guerra in Canada.
  izaak-synagogue:
    name: Sinagoga di Isacco
    teaser: Il fondatore andò lontano a cercare ciò che aveva sotto la stufa.
    story: |
      Questa sinagoga alta e sobria fu finita nel 1644, dono del banchiere Izaak Jakubowicz. Un racconto chassidico dice che sognò un tesoro sotto un ponte di Praga. Lì una guardia rise, e gli raccontò il proprio sogno sciocco, dell'oro sotto la stufa di un ebreo di Cracovia. Izaak tornò a casa e scavò. I nazisti spogliarono l'edificio, ma sui muri sono riaffiorate preghiere dipinte.
quiz:
  - ask: Perché Santa Maria sta di sbieco rispetto alla piazza?
    options: [Il terreno è franato, È più antica della pianta, Guarda verso Roma, I muratori sbagliarono]
  - ask: Che cosa succede all'obwarzanek prima del forno?
    options: [Viene sbollentato, Viene affumicato, Viene congelato, Viene bagnato nella birra]
  - ask: Che cosa riveste i muri dell'Arca del Signore?
    options: [Lastre d'acciaio, Ciottoli di fiume, Blocchi di sale, Scandole di quercia]
  - ask: Che cosa mise il calzolaio nella pelle di pecora?
    options: [Chiodi, Sale, Pepe, Zolfo]
  - ask: Dove dicono di andare i cracoviani quando escono?
    options: [Alla villa, Al fiume, Nel campo, Al mercato]
say:
  Wawel: Vàvel
  Wojtyła: Voitìua
  centusie: zentùsce
