name: Atene
tagline: Una città antichissima che ha dovuto ricominciare
chapters:
  origins:
    title: Capitale per merito delle rovine
    body: |
      Quando Atene divenne capitale della Grecia, nel 1834, era un paesotto devastato di poche migliaia di abitanti. Altri luoghi avevano porti migliori e più tetti. Ma nessuno aveva l'Acropoli.

      Quella roccia offriva rifugio da millenni. Ai suoi piedi, nel V secolo avanti Cristo, i cittadini si governavano per alzata di mano e Socrate li tormentava di domande. Poi il potere andò altrove. Il Partenone diventò chiesa e quindi moschea, e le pecore pascolarono tra le colonne della città bassa.

      Il nuovo re, Ottone, era un adolescente bavarese innamorato dell'antichità. Architetti tedeschi e danesi vennero a costruirgli una città di portici. Così l'università e l'accademia, dall'aria tanto greca, sono uno stile tornato a casa con l'accento del nord.
  food:
    title: Un caffè che dura un pomeriggio
    body: |
      Invita un ateniese a prendere un caffè e avrai prenotato circa tre ore. La bevanda è fatta apposta. Arriva fredda, in un bicchiere alto, con la cannuccia, e nessuno ti metterà fretta.

      Per decenni è stato il frappé, una schiuma di caffè solubile che sarebbe nata per caso a una fiera di Salonicco nel 1957. Poi Atene è passata al freddo, un doppio espresso frullato con il ghiaccio. Il nome è italiano, ma se lo ordini a Roma ti danno un'altra cosa.

      Lo zucchero va dichiarato subito. Sketos è amaro, metrios è medio e glykos è dolce. Accompagnalo con un kuluri, una ciambella al sesamo presa a una bancarella. Anche gli antichi ateniesi passavano la giornata a chiacchierare in piazza, e la chiamavano filosofia.
  hiddenGems:
    title: Un'isola sul pendio
    body: |
      Sali i vicoli più alti della Plaka, e all'improvviso la città diventa un'isola. Le case si riducono a cubi bianchi con le imposte azzurre. Il sentiero si stringe quanto le tue spalle. Un gatto sbarra la strada.

      È Anafiotika, dal nome di Anafi, un puntino delle Cicladi vicino a Santorini. I suoi muratori vennero nel XIX secolo a costruire la nuova capitale e il palazzo del re, senza potersi permettere di abitarci. Così tirarono su le loro case sul pendio proibito dell'Acropoli, di notte, si dice, per avere il tetto pronto al mattino.

      In seguito gli archeologi ne demolirono una parte, e restano solo quarantacinque case circa. Sono ancora abitate, quindi cammina piano. Manca soltanto il mare.
  legends:
    title: Il regalo migliore
    body: |
      Due dèi volevano questa città, dice il mito, e se la giocarono a regali. Poseidone colpì l'Acropoli con il tridente e sgorgò l'acqua. Era magnifica, ed era salata. Atena si inginocchiò e piantò un ulivo, cioè cibo, luce, legno e commercio. Il re Cecrope, serpente dalla vita in giù, sapeva riconoscere una buona offerta.

      Gli ateniesi custodirono i due doni in un solo santuario, dove oggi sorge l'Eretteo. Mostravano ai visitatori i segni del tridente. Ed Erodoto racconta che, il giorno dopo l'incendio dell'Acropoli per mano dei persiani, l'ulivo annerito aveva messo un germoglio lungo un avambraccio.

      Accanto al tempio cresce ancora un ulivo. È stato piantato in epoca moderna, ma la città non si è mai pentita della scelta.
  language:
    title: Metafore su ruote
    body: |
      Ad Atene può investirti una metafora. La parola è dipinta sui furgoni dei traslochi, perché metaforès significa semplicemente trasporti, portare le cose da un posto all'altro. L'uscita della metropolitana è un exodos. E quando il cameriere porta il conto, ti porge un logariasmòs, cugino della logica.

      La città ha esportato anche parole tutte sue. Platone insegnava in un boschetto dedicato all'eroe Academo, e così abbiamo le accademie. Zenone parlava sotto un portico dipinto, una stoà, e i suoi allievi divennero gli stoici. Un duro legislatore di nome Dracone ci ha lasciato draconiano.

      Una volta l'anno i cittadini potevano esiliare un politico graffiandone il nome su un coccio, un ostrakon. Era l'ostracismo. Puoi vedere le schede al museo dell'Agorà, errori di ortografia compresi.
landmarks:
  parthenon:
    name: Partenone
    teaser: Sembra perfettamente dritto. Quasi nulla in lui lo è.
    story: |
      Mettiti a un angolo e guarda lungo i gradini. Al centro salgono dolcemente. Le colonne si gonfiano un poco e pendono verso l'interno, così il marmo sembra vivo. Il tempio di Atena fu finito nel 432 avanti Cristo e restò quasi intero fino al 1687, quando una bomba veneziana colpì la polvere ottomana che conteneva. Le toppe più bianche sono pietra nuova, dello stesso monte.
  tower-of-the-winds:
    name: Torre dei Venti
    teaser: Un orologio e una stazione meteo di duemila anni fa.
    story: |
      Gira intorno agli otto lati e fai conoscenza con i venti. Borea, da nord, è ben coperto e regge una conchiglia. Zefiro, da ovest, porta fiori. Le linee incise sotto di loro sono meridiane, e nei giorni nuvolosi segnava l'ora un orologio ad acqua interno. Progettò tutto l'astronomo Andronico. In epoca ottomana la torre ospitò i dervisci, e questo aiutò a conservarla.
  temple-of-olympian-zeus:
    name: Tempio di Zeus Olimpio
    teaser: Un cantiere consegnato con più di sei secoli di ritardo.
    story: |
      I tiranni di Atene iniziarono questo tempio nel VI secolo avanti Cristo, e a finirlo fu l'imperatore romano Adriano. Aveva centoquattro colonne, alte circa diciassette metri, e quasi tutte furono poi portate via o bruciate per farne calce. Cerca quella distesa a terra come un pane affettato. La buttò giù una tempesta nel 1852.
quiz:
  - ask: Da dove veniva re Ottone?
    options: [Dalla Danimarca, Dalla Baviera, Dalla Russia, Dall'Inghilterra]
  - ask: Come arriva un caffè ordinato sketos?
    options: [Senza zucchero, Molto dolce, Con il latte, Con il brandy]
  - ask: Quale isola ha dato il nome a un minuscolo quartiere sotto l'Acropoli?
    options: [Nasso, Paro, Idra, Anafi]
  - ask: Che difetto aveva l'acqua donata da Poseidone?
    options: [Bolliva, Si prosciugò, Era salata, Era fangosa]
  - ask: Dove si legge ad Atene la parola metaforès?
    options: [Sui furgoni dei traslochi, Sulle panetterie, Sui biglietti dei traghetti, Sulle farmacie]
