name: Mombasa
tagline: Un’isola che vive di monsone e sa di cardamomo
chapters:
  origins:
    title: L’orario del vento
    body: |
      Per una parte dell’anno, su questa costa il vento soffia dall’Arabia e dall’India. Poi si gira e torna indietro. I marinai arrivati con un monsone dovevano aspettare l’altro, e intanto commerciavano, pregavano e si sposavano. In quell’attesa, i borghi di pescatori africani diventarono città swahili.

      Mombasa aveva il vantaggio di essere un’isola, con acque profonde su entrambi i lati. La tradizione le dà come fondatrice una regina, Mwana Mkisi. Il geografo al-Idrisi la conosceva nel XII secolo, e Ibn Battuta ci passò una notte, ammirando le moschee di legno.

      Nel 1498 arrivò Vasco da Gama, e non fu ben accolto. I portoghesi tornarono per bruciarla. Seguirono omaniti e britannici. Il suo antico nome, Mvita, viene spesso spiegato come l’isola della guerra.
  food:
    title: Una colazione con la tasca
    body: |
      Prima che cominci il caldo, dalle cucine della città vecchia arriva un raschiare. Qualcuno grattugia un cocco seduto su un mbuzi, uno sgabello pieghevole con una lama dentata in punta. Il nome significa capra.

      La polpa si strizza due volte. Il primo latte è denso, il secondo leggero, e nessuna cuoca di Mombasa li confonderebbe. Nel leggero sobbollono i piselli d’Angola, e il denso si aggiunge alla fine. Questo è il mbaazi. Altro latte va in un impasto al cardamomo, tagliato a triangoli e fritto finché si gonfia. Questi sono i mahamri.

      Le donne li vendono sulla porta di casa. Mordi un angolo, e scoprirai che dentro è vuoto. Riempilo di piselli. Poi bevi un ditale di caffè amaro allo zenzero, e affronta la giornata.
  hiddenGems:
    title: Una foresta fatta dai millepiedi
    body: |
      A nord dell’isola, un cementificio aveva scavato l’antico corallo fino a lasciare un deserto bianco e rovente. Nel 1971 l’agronomo svizzero René Haller decise di farci crescere qualcosa. Delle molte specie di alberi che provò, ne sopravvissero solo tre. La migliore era la casuarina, ma i suoi aghi caduti non marcivano.

      Poi notò un grosso millepiedi nero dalle zampe rosse che li mangiava. Ne raccolse a centinaia, e i loro escrementi diventarono terra. Oggi l’Haller Park è una foresta ombrosa con le giraffe.

      Dopo lo tsunami del 2004 portarono qui un cucciolo orfano di ippopotamo. Corse verso la sagoma grigia e tonda più vicina, una tartaruga gigante ultracentenaria. Owen e Mzee furono inseparabili per i due anni successivi.
  legends:
    title: Chi abita nel pilastro?
    body: |
      Tra i magazzini vicino al traghetto di Likoni, una torre di pietra corallina pende accanto a una piccola moschea. È alta circa quattordici metri, ed è cava. Nessuno sa bene a che cosa servisse il pilastro di Mbaraki. L’hanno definito minareto, segnale per le navi e tomba di uno sceicco, e avrebbe circa trecento anni.

      La gente di Mombasa ha da tempo una spiegazione più semplice. Ci abita uno spirito. Su questa costa tali esseri sono trattati da vicini di casa, che preferiscono rovine, grotte e baobab, e adorano il profumo.

      Così c’è chi è venuto in silenzio, con incenso e acqua di rose, a chiedere un figlio o una guarigione. I maestri religiosi disapprovano. Il porto ha inghiottito quasi tutto intorno, ma nessuno se l’è sentita di sfrattare l’inquilino.
  language:
    title: Leggimi la gonna
    body: |
      Lo swahili di Mombasa, detto kimvita, è una lingua di poeti, e apprezza l’arte di non dire le cose in faccia. Così le donne fanno parlare i vestiti.

      Un kanga è un vivace rettangolo di cotone, venduto a coppie, con una frase sopra l’orlo. A un mercante di Mombasa, Kaderdina Hajee Essak, si attribuisce la fortuna di questi motti all’inizio del Novecento. Il negozio di famiglia è in Biashara Street. Alcuni sono semplici proverbi, come haraka haraka haina baraka, la fretta non è benedetta. Altri avvertono una pettegola, o informano una rivale che perde il suo tempo.

      Basta passare lentamente davanti alla persona giusta. Non può protestare senza ammettere di sentirsi chiamata in causa. Perciò non comprarne mai uno per i colori, prima che qualcuno te l’abbia tradotto.
landmarks:
  fort-jesus:
    name: Forte Jesus
    teaser: I soccorsi arrivarono dopo trentatré mesi, appena troppo tardi.
    story: |
      I portoghesi iniziarono questo forte nel 1593, su progetto italiano, tagliandone la base nel corallo. Nota come ogni bastione copre le mura del vicino. Nel 1696 una flotta omanita lo assediò. Fame e malattie ridussero i difensori a un pugno, e cadde dopo quasi tre anni. Dentro, cerca la parete dove soldati o marinai annoiati disegnarono navi e pesci in nero e rosso.
  tusks:
    name: Zanne di Mombasa
    teaser: Nessun elefante ha sofferto, e dovevano essere provvisorie.
    story: |
      Le prime zanne su questo viale erano di tela e legno, per accogliere una visita reale britannica negli anni Cinquanta. La città si affezionò, e le fece rifare in alluminio. Mettiti con prudenza in asse con la strada, e le due coppie formano una emme. Ricordano anche l’avorio vero che partiva da questo porto, portato fino alla costa a spalla d’uomo.
quiz:
  - ask: Chi fondò Mombasa secondo la tradizione?
    options: [Una regina, Un marinaio persiano, Un capitano portoghese, Un pescatore di perle]
  - ask: Che cos’è un mbuzi in una cucina di Mombasa?
    options: [Un forno d’argilla, Una caffettiera, Una grattugia per il cocco, Un portaspezie]
  - ask: Quali animali crearono il suolo dell’Haller Park?
    options: [Le termiti, I millepiedi, I granchi, I pipistrelli]
  - ask: Chi abiterebbe nel pilastro di Mbaraki?
    options: [Un pitone, Un eremita, Un gufo bianco, Uno spirito]
  - ask: Che cosa è stampato sopra l’orlo di un kanga?
    options: [Il nome della proprietaria, Una mappa, Un motto, Una ricetta]
say:
  mbuzi: mbùsi
  mbaazi: mbàsi
