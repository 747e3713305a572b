name: Torino
tagline: Portici e cioccolato ai piedi delle Alpi
chapters:
  origins:
    title: Testa di Ferro cambia casa
    body: |
      Lo chiamavano Testa di Ferro, e non cambiava idea facilmente. Nel 1563 il duca Emanuele Filiberto di Savoia decise che la sua capitale, Chambéry, era troppo vicina all'esercito francese. La portò oltre le Alpi, in una modesta città sul Po.

      I Romani l'avevano chiamata Augusta Taurinorum, e la loro scacchiera di strade era ancora lì. Gli eredi del duca si limitarono a prolungare le linee, aggiungendo palazzi e chilometri di portici, perché un re potesse passeggiare fino al fiume senza bagnarsi.

      Nel 1861 la famiglia salì sul trono d'Italia, e Torino ne fu la prima capitale. Quattro anni dopo il governo partì per Firenze. La città pianse, poi si cercò un altro lavoro. Nel 1899 fondò la Fiat.
  food:
    title: Quando mancò il cacao
    body: |
      Si racconta che Torino debba la sua idea migliore a Napoleone. Il suo blocco rese raro il cacao, e i confettieri lo allungarono con ciò che cresceva ovunque sulle colline delle Langhe, le nocciole.

      Quella pasta vellutata prese poi il nome di Gianduja, la maschera cittadina, un tipo allegro con il tricorno. A forma di barca rovesciata e avvolta in carta dorata, diventò il gianduiotto. Poco lontano, ad Alba, la famiglia Ferrero avrebbe ricavato dalla stessa coppia la Nutella.

      In una mattina di nebbia, però, il cioccolato lo vuoi caldo. Di fronte alla Consolata c'è un minuscolo caffè aperto dal 1763. Ordina un bicerin, con caffè, cioccolata e crema di latte a strati nel bicchiere. E lascia stare il cucchiaino. Qui nessuno mescola.
  hiddenGems:
    title: Una fetta di polenta
    body: |
      Percorri via Giulia di Barolo, in Vanchiglia, e passerai davanti a una normale casa gialla. Ora guardala di taglio. Sembra che ne manchi la maggior parte. Nel punto più sottile misura appena cinquantaquattro centimetri.

      Il terreno era di Alessandro Antonelli, l'architetto dell'altissima Mole. Non riuscendo a comprare il lotto accanto, costruì sulla striscia che aveva, un piano dopo l'altro. Ufficialmente è Casa Scaccabarozzi, dal cognome della moglie. Per tutti è la Fetta di Polenta.

      La scala era così stretta che i mobili entravano dalle finestre. La gente si aspettava di vederla cadere, così i coniugi ci abitarono per un po'. Da allora è sopravvissuta allo scoppio di una polveriera, a un terremoto e a tutti gli scettici.
  legends:
    title: Il toro che bevve vino rosso
    body: |
      Tanto tempo fa, dice un racconto locale, nei boschi fuori Torino viveva un drago che mangiava ciò che voleva. Gli abitanti scelsero il loro toro più forte per combatterlo. Da buoni piemontesi, prima gli diedero parecchio vino rosso.

      Il toro caricò, uccise il mostro e morì per le ferite. Per gratitudine lo misero nello stemma. Gli studiosi ricordano che la città deve il nome ai Taurini, un popolo antico. Ma Torino suona come piccolo toro, e tanto bastò.

      Oggi è dappertutto. Versa acqua dalla bocca in centinaia di fontanelle verdi. E in piazza San Carlo se ne sta nel selciato, fuso nel metallo, mentre i passanti gli pestano le parti più delicate perché porta fortuna.
  language:
    title: Quelli che non si muovono
    body: |
      Gli altri italiani prendono in giro i torinesi chiamandoli bogia nen. In piemontese vuol dire non muoverti, e fa pensare a una persona prudente, lenta, affezionata alle sue abitudini. Qui lo prendono per un complimento.

      La tradizione lo fa risalire al 1747, quando i piemontesi affrontarono un esercito francese molto più numeroso sul crinale dell'Assietta. All'ordine di ripiegare, il comandante avrebbe risposto che da lì non si muovevano. Rimasero, e vinsero.

      La lingua resiste con meno rumore. Puoi ancora sentire un anziano salutare una signora con un cerea, madamin. I giovani attaccano un piccolo neh alle frasi italiane. E se qualcuno si lascia trasportare, Torino ha pronto il suo consiglio preferito. Esageroma nen. Non esageriamo.
landmarks:
  mole-antonelliana:
    name: Mole Antonelliana
    teaser: Doveva essere una sinagoga, ma l'architetto non seppe fermarsi.
    story: |
      Segui con lo sguardo la cupola quadrata fino alla guglia, a circa 167 metri. Nel 1863 qui si cominciò una sinagoga, ma Antonelli continuava ad alzarla, finché la comunità ebraica la cedette alla città. Oggi ospita il Museo nazionale del cinema, dove un ascensore di vetro sale nel vuoto. La ritrovi anche sulla moneta italiana da due centesimi.
  palazzo-madama:
    name: Palazzo Madama
    teaser: Palazzo davanti, castello dietro.
    story: |
      Giragli tutto intorno. La facciata, pietra chiara e finestre enormi, fu disegnata da Filippo Juvarra per una duchessa vedova, la Madama Reale. Alle sue spalle c'è poco più di un magnifico scalone. Il retro è un castello medievale di mattoni, e nel mezzo si nascondono le torri di una porta romana. Sono duemila anni in quattro passi.
quiz:
  - ask: Qual era il soprannome del duca Emanuele Filiberto?
    options: [Barbarossa, Testa di Ferro, Piccolo Toro, Spadalunga]
  - ask: Che cosa unirono al cacao i confettieri torinesi?
    options: [Castagne, Mandorle, Riso, Nocciole]
  - ask: Quale cibo dà il soprannome a una casa sottilissima?
    options: [La lasagna, Il salame, La polenta, La focaccia]
  - ask: Che cosa diedero al toro prima della lotta?
    options: [Vino rosso, Tartufi, Miele, Cioccolato]
  - ask: Che cosa significa bogia nen?
    options: [Buonasera, Sbrigati, Non muoverti, Non importa]
say:
  bogia: bùgia
  Esageroma: Esagerùma
