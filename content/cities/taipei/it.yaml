name: Taipei
tagline: Una ciotola di colline verdi che fuma giorno e notte
chapters:
  origins:
    title: Gli sconfitti che trovarono il tè
    body: |
      Taipei sorge sul fondo di un antico lago, un tempo terra del popolo ketagalan. Nel XVIII secolo arrivarono coloni dal Fujian, con i loro dèi e le loro faide. Nel 1853 due fazioni si contesero il porto fluviale di Bangka, e gli sconfitti fuggirono a valle portando la statua del loro Dio della Città.

      Si fermarono a Dadaocheng, un'aia per seccare il riso, e la fortuna girò. Il porto di Bangka si insabbiò. Un mercante britannico, John Dodd, assaggiò l'oolong delle colline e lo spedì a New York, dove fece furore. Presto le strade si riempirono di donne che selezionavano il tè.

      Quando il governo Qing volle una città murata, scelse con tatto le risaie tra le due rivali. Fu finita nel 1884 e chiamata Taipei, il nord di Taiwan.
  food:
    title: Diciotto pieghe
    body: |
      Il ristorante più famoso di Taipei esiste perché un negozio andava male. Yang Bing-yi era arrivato dalla Cina continentale nel 1948, come oltre un milione di persone che in quegli anni passarono lo stretto con le cucine di ogni provincia. Lui e la moglie vendevano olio sfuso. Poi arrivò l'olio in lattina.

      Nel 1972 dedicarono metà bottega agli xiaolongbao, i ravioli ripieni di brodo della regione di Shanghai. Il nome sull'insegna restò quello, Din Tai Fung. Oggi ogni raviolo pesa ventuno grammi e si chiude con diciotto pieghe.

      Il brodo entra sotto forma di gelatina e si scioglie al vapore. Posane uno sul cucchiaio, incidi la pasta, sorseggia e aggiungi un filo di zenzero. Tutti saltano un passaggio, una volta sola.
  hiddenGems:
    title: Il villaggio mai autorizzato
    body: |
      Dietro il quartiere studentesco di Gongguan, oltre un vecchio tempio, un mucchio di casette grigie si aggrappa alla riva del fiume Xindian. È la Collina del Tesoro, e niente qui ha mai avuto un permesso.

      All'inizio era una postazione antiaerea. Vecchi soldati del continente, convinti ogni anno di tornare a casa, si costruirono stanze con ciottoli di fiume e mattoni avanzati, una sopra l'altra. Sotto coltivavano ortaggi. Quando la città decise di sgomberare il pendio per farne un parco, studenti e studiosi si mobilitarono, e nel 2010 riaprì come villaggio di artisti.

      Molti abitanti se n'erano già andati, ma alcune famiglie sono rimaste. Così una porta si apre su un atelier, e la successiva sul pranzo di qualcuno. Controlla, prima di ammirare la composizione.
  legends:
    title: La spada nel fiume
    body: |
      Ogni sera la folla scende dalla metropolitana a Jiantan, diretta al mercato notturno di Shilin. Pochi pensano al nome della stazione, che significa Stagno della Spada.

      La leggenda è quella di Koxinga, il fedele dei Ming che nel 1662 cacciò gli olandesi da Taiwan. Quando il suo esercito giunse al fiume Keelung, un mostruoso spirito pesce sollevò le onde per sbarrargli il passo. Koxinga scagliò la spada in acqua, e il fiume si placò. Nelle notti di tempesta, si diceva, la lama brillava sul fondo.

      Gli storici obiettano che non arrivò mai così a nord. Un racconto più antico dice che la spada era olandese, e conficcata in un albero. La folla prosegue verso le frittate di ostriche. Qualunque cosa ci fosse nel fiume, non blocca più il traffico.
  language:
    title: Da canoa a diecimila splendori
    body: |
      Il nome del quartiere più antico di Taipei ha attraversato quattro lingue. I ketagalan ci venivano a commerciare su piroghe che chiamavano più o meno bangka. I coloni, che parlavano hokkien, trascrissero quel suono e lo diedero al luogo.

      Nel 1920 i governanti giapponesi scelsero caratteri più graziosi, che leggevano Manka, cioè diecimila splendori. Dopo la guerra arrivò il mandarino, che legge quegli stessi caratteri Wanhua. Così la canoa affondò senza lasciare traccia, tranne che tra i vecchi, che non hanno mai smesso di dire Bangka.

      Per decenni i bambini furono multati se a scuola non parlavano mandarino. Ora ascolta in metropolitana, dove le stazioni sono annunciate in mandarino, hokkien, hakka e inglese. Tra due fermate vicine, la voce fa appena in tempo a essere giusta con tutti.
landmarks:
  taipei-101:
    name: Taipei 101
    teaser: Una canna di bambù di mezzo chilometro, con una palla dorata per l'equilibrio.
    story: |
      Conta le sezioni svasate. Sono otto, di otto piani ciascuna, perché quel numero suona come arricchirsi. I dischi alla loro base sono monete antiche. All'inaugurazione, nel 2004, era l'edificio più alto del mondo, in una terra di tifoni e terremoti. Vicino alla cima pende una sfera d'acciaio di seicentosessanta tonnellate, che si muove contro le oscillazioni.
  longshan-temple:
    name: Tempio di Longshan
    teaser: Ascolta il ticchettio delle domande rivolte agli dèi.
    story: |
      Coloni del Fujian fondarono questo tempio nel 1738. Guarda le colonne di bronzo con i draghi all'ingresso, poi ascolta. Quel ticchettio viene da coppie di mezzelune di legno rosso gettate a terra. Una in su e una in giù vuol dire sì. Un bombardamento americano distrusse la sala principale nel 1945, ma la statua di Guanyin, dea della misericordia, era ancora seduta tra le ceneri.
  chiang-kai-shek-memorial-hall:
    name: Memoriale di Chiang Kai-shek
    teaser: Costruito per un uomo forte, preso in prestito da una democrazia.
    story: |
      I gradini sono ottantanove, come gli anni di Chiang secondo il conto cinese. Governò Taiwan con la legge marziale, e migliaia di persone furono incarcerate o giustiziate, perciò il futuro del monumento è molto discusso. In cima, voltati. Nel 1990 gli studenti riempirono quella piazza per chiedere libere elezioni, e le ottennero. Sulla grande porta in fondo oggi si legge Piazza della Libertà.
quiz:
  - ask: Quale esportazione arricchì Dadaocheng?
    options: [La seta, La giada, Il tè, Le perle]
  - ask: Che cosa vendeva all'inizio Din Tai Fung?
    options: [Biciclette, Olio da cucina, Medicine, Ombrelli]
  - ask: Chi costruì le case della Collina del Tesoro?
    options: [Mercanti di tè, Vecchi soldati, Monache buddhiste, Ingegneri giapponesi]
  - ask: Che cosa gettò Koxinga nel fiume?
    options: [L'elmo, Una palla di cannone, Un sigillo d'oro, La spada]
  - ask: Che cosa indicava in origine la parola bangka?
    options: [Una canoa, Un mercato, Una sorgente calda, Un cervo]
say:
  xiaolongbao: sciaolongbao
  Jiantan: Gientàn
  Qing: Cing
