name: Palermo
tagline: Mosaici d'oro e friggitorie tra i monti e il mare
chapters:
  origins:
    title: Un re che assumeva tutti
    body: |
      Una piccola sala di Palermo spiega l'intera città. Per arrivarci servirono quasi duemila anni. I mercanti fenici si stabilirono nel golfo, e i greci lo chiamarono Panormos, tutto porto. Gli arabi giunsero nell'831 e ne fecero una capitale di moschee e giardini irrigati. Nel 1072 cadde in mano a cavalieri normanni.

      I nuovi arrivati erano pochi e avevano bisogno dei vinti. Ruggero II, incoronato nel 1130, emanava documenti in greco, arabo e latino. Il suo geografo, al-Idrisi, era musulmano.

      Nella cappella del suo palazzo, maestranze bizantine coprirono le pareti di santi dorati. Più in alto, artisti musulmani dipinsero un soffitto ad alveoli con suonatori, bevitori e giocatori di scacchi. Quella convivenza era diseguale e non durò. Nella Cappella Palatina splende ancora.
  food:
    title: Il giorno senza pane
    body: |
      Il tredici dicembre Palermo rinuncia a pane e pasta. Si racconta che nella carestia del 1646 santa Lucia rispose alle preghiere con una nave carica di grano. La fame era troppa per macinarlo, e così i chicchi furono bolliti interi.

      In suo onore si prepara ancora la cuccìa, grano bollito, oggi generosamente migliorato con la crema di ricotta. E siccome del riso nessuno ha detto niente, per il resto del giorno si mangiano arancine. Fritte, tonde e dorate come piccole arance, nascondono ragù oppure prosciutto, formaggio e burro.

      Attento all'ultima lettera. A Palermo è arancina, femmina, mentre la rivale Catania dice arancino. Su un punto l'isola è d'accordo. Per essere un giorno di rinuncia, sazia parecchio.
  hiddenGems:
    title: La chiesa con il cielo per tetto
    body: |
      Alla Kalsa, un ingresso modesto si apre su una navata gotica coperta soltanto dalle nuvole. Santa Maria dello Spasimo fu iniziata nel primo Cinquecento e mai finita. Alla città servivano mura più forti contro le flotte ottomane, e un nuovo bastione sfrattò i monaci.

      Avevano posseduto un Raffaello. Vasari racconta che il dipinto scampò a un naufragio, galleggiando fino a Genova nella sua cassa. Oggi è a Madrid. L'edificio fu poi teatro, lazzaretto, granaio e ospizio per i poveri.

      Liberato dalle macerie, riaprì nel 1995, mentre Palermo si riprendeva il centro storico dopo anni di violenza mafiosa. Arrivarono i musicisti jazz. Nei loro concerti estivi, il tetto che manca si rivelò la cosa più bella.
  legends:
    title: La Santuzza e il saponaro
    body: |
      Palermo aveva già quattro patrone quando nel 1624 arrivò la peste, e nessuna sembrava d'aiuto. Quell'estate furono trovate delle ossa in una grotta di Monte Pellegrino. Si disse che fossero di Rosalia, una nobile dei tempi normanni che aveva lasciato la corte per farsi eremita.

      Secondo la tradizione, un saponaro di nome Vincenzo Bonelli salì poi sul monte, disperato per la morte della moglie. Rosalia gli apparve e gli disse che i suoi resti dovevano essere portati per le strade. Così fu fatto, e la peste arretrò.

      Palermo la chiama la Santuzza, la piccola santa. Ogni luglio scende verso il mare su un carro altissimo, mentre la folla mangia lumache all'aglio e grida viva Palermo e santa Rosalia.
  language:
    title: Fare la spesa in arabo
    body: |
      Puoi attraversare Palermo camminando su parole arabe senza saperlo. Parti dalla via principale, che qui chiamano il Cassaro, da al-qasr, il castello. Scendi alla Kalsa, un tempo al-Khalisa, l'eletta, dove abitava l'emiro. Le pietre lisce sotto i tuoi piedi sono le balate, dalla parola araba per lastra.

      Se è primavera, forse sentirai la zagara, il fiore d'arancio, altra parola lasciata dagli arabi. Il siciliano ne conserva centinaia, insieme a prestiti dal greco, dal francese e dallo spagnolo.

      Per ascoltarlo a tutto volume, vai al mercato di Ballarò. I venditori cantano la merce con richiami lunghi e ondeggianti, un'arte detta abbanniata. Magari non capirai una sola parola. Probabilmente tornerai a casa lo stesso con una fetta di pesce spada.
landmarks:
  teatro-massimo:
    name: Teatro Massimo
    teaser: Il più grande teatro lirico d'Italia, con una scalinata da film.
    story: |
      Due leoni di bronzo sorvegliano la scalinata, cavalcati dalla Tragedia e dalla Lirica. Il teatro aprì nel 1897 con il Falstaff di Verdi. Nel 1974 chiuse per lavori e restò chiuso ventitré anni, tanto che con lui sembrò riaprire tutta la città. Se questi gradini ti sono familiari, qui fu girato il tragico finale della saga del Padrino.
  quattro-canti:
    name: Quattro Canti
    teaser: Un incrocio travestito da teatro.
    story: |
      Gira lentamente su te stesso. Quattro facciate barocche ricurve segnano l'incontro dei quattro antichi quartieri, e ognuna si legge dal basso in alto. Prima una fontana con una stagione, poi un re spagnolo, infine una santa patrona. Lo chiamano Teatro del Sole, perché nel corso della giornata la luce passa da un angolo all'altro.
quiz:
  - ask: Che cosa significa il nome greco Panormos?
    options: [Conca d'oro, Tutto porto, Alta rupe, Città nuova]
  - ask: Con che cosa si fa la cuccìa?
    options: [Riso, Grano, Ceci, Castagne]
  - ask: Di chi era il dipinto che appartenne allo Spasimo?
    options: [Caravaggio, Tiziano, Raffaello, Giotto]
  - ask: Che mestiere faceva l'uomo che vide Rosalia?
    options: [Fornaio, Pescatore, Sarto, Saponaro]
  - ask: Che cos'è la zagara?
    options: [Il fiore d'arancio, Una lastra, Un richiamo, Una brezza]
say:
  Cassaro: Càssaro
