name: Chiang Mai
tagline: Un quadrato di templi sotto una montagna sacra
chapters:
  origins:
    title: Tre re e una planimetria
    body: |
      La precedente capitale del re Mangrai si allagava di continuo, così con la successiva fece attenzione. Le cronache dicono che trovò, fra la montagna e il fiume Ping, un luogo dove dei cervi bianchi tenevano testa ai cani da caccia. Invitò due amici, i re di Sukhothai e di Phayao, a controllare i progetti, e loro lo convinsero a farla più piccola.

      Nel 1296 tracciò un quadrato quasi perfetto, con mura e fossato. Lo chiamò Chiang Mai, la città nuova. Era pensata come un corpo vivo, con la testa alla porta nord e l'ombelico al centro.

      Il suo regno era il Lanna, la terra di un milione di risaie. Da tempo fa parte della Thailandia, ma il fossato è ancora pieno.
  food:
    title: Tagliolini due volte
    body: |
      Il khao soi non sa decidersi fra tagliolini morbidi e croccanti, e allora li ha entrambi. Quelli lessi riposano in un curry dorato al cocco, con una coscia di pollo. Quelli fritti stanno sopra, come un nido.

      Il piatto arrivò probabilmente a dorso di mulo. Per secoli i mercanti musulmani dello Yunnan scesero in carovana attraverso la Birmania fino a Chiang Mai, e molti si stabilirono intorno alla moschea di Ban Ho, vicino all'attuale bazar notturno. Per questo i vecchi locali lo servono con pollo o manzo. Strada facendo raccolse spezie birmane e latte di cocco thailandese.

      Arriva incompiuto, con un piattino di scalogno crudo, senape in salamoia e lime, e l'equilibrio spetta a te. Vacci a pranzo. Le pentole migliori alle due sono vuote.
  hiddenGems:
    title: Gallerie per un monaco vagabondo
    body: |
      A ovest della città, vicino all'università, la strada finisce tra gli alberi, e il traffico lascia il posto alle cicale e a polli mezzo selvatici. È il Wat Umong, il tempio delle gallerie.

      Circa sei secoli fa, si racconta, un re si affidava a un monaco geniale, che aveva il vizio di sparire per giorni nella foresta. Così fece costruire corridoi di mattoni sotto un tumulo, dipinti con uccelli e fiori, per dargli una foresta in cui non potesse perdersi. Della pittura restano deboli tracce.

      Il luogo fu abbandonato, e rinacque negli anni Quaranta. In una radura muschiosa si sono radunate teste di Buddha spezzate, venute da templi in rovina. Perfino gli alberi insegnano, perché i monaci hanno appeso proverbi ai tronchi.
  legends:
    title: Che decida l'elefante
    body: |
      Un monaco di nome Sumana portò un giorno al re di Chiang Mai una reliquia del Buddha, un frammento d'osso. Mentre stavano per deporla, dice la leggenda, si divise in due. Un pezzo rimase nel giardino reale. Nessuno sapeva dove dovesse andare l'altro.

      Allora il re Kuena lo fece legare sul dorso di un elefante bianco, e aprì la porta nord. L'animale girò a ovest e cominciò a salire il Doi Suthep, tra boschi e cascate, con la corte che ansimava dietro. In alto barrì, girò tre volte su se stesso, si inginocchiò e morì.

      In quel punto costruirono il santuario d'oro. Ogni anno le matricole dell'università salgono insieme la montagna a piedi, con lo stesso fiatone.
  language:
    title: Piano piano
    body: |
      Se a Bangkok hai imparato a dire aroi, delizioso, devi ricominciare da capo. Qui si dice lam. Le donne chiudono le frasi con un jao morbido e allungato, e il motto locale è ton ton yon, più o meno prendersela comoda.

      È il kham mueang, la lingua del nord. Ha un alfabeto suo, tondo come una fila di bolle, che i monaci incidevano su foglie di palma. Quando Bangkok prese il controllo, le scuole insegnarono solo il thai centrale, e la parlata del nord finì per sembrare rustica.

      Poi, negli anni Settanta, un giovane di nome Jaran Manopetch prese la chitarra e ci cantò canzoni folk, e tutto il paese canticchiò con lui. Le senti quasi ogni sera nei bar sul fiume.
landmarks:
  wat-phra-singh:
    name: Wat Phra Singh
    teaser: Salta la sala grande. Il tesoro è quella piccola, dietro.
    story: |
      Gira fino alla saletta di legno chiamata Lai Kham, i cui tetti scendono come le ali di un uccello che cova. I suoi dipinti sono pieni di cittadini dell'Ottocento che amoreggiano, fumano e sfoggiano gambe tatuate. Il Buddha all'interno è il più amato della città. Ogni aprile, al Capodanno thailandese, viene portato per le strade perché tutti possano spruzzarlo di acqua profumata.
  doi-suthep:
    name: Wat Phra That Doi Suthep
    teaser: Due serpenti ti accompagnano per circa trecento gradini.
    story: |
      I corrimano della scalinata sono due naga, con la testa in basso e la coda in cima. Un tempo ai pellegrini servivano ore per salire la montagna. Poi, nel 1934, il monaco Khruba Siwichai chiese volontari, e in migliaia vennero con le zappe e aprirono la strada in meno di sei mesi. Togliti le scarpe, e gira tre volte intorno alla guglia d'oro.
  wat-suan-dok:
    name: Wat Suan Dok
    teaser: Un giardino reale di fiori, oggi piantato a torri bianche.
    story: |
      Il nome significa giardino fiorito, e questo era finché un re lo donò a un monaco ospite, nel Trecento. La grande campana dorata segue lo stile dello Sri Lanka. I tempietti bianchi lì accanto custodiscono le ceneri della famiglia reale di Chiang Mai. Le riunì qui la principessa Dara Rasami, dopo anni da consorte a Bangkok, dove si era ostinata a vestire come al nord.
quiz:
  - ask: Che cosa significa il nome Chiang Mai?
    options: [Città nuova, Cervo bianco, Collina d'oro, Risaia]
  - ask: Chi portò probabilmente il khao soi in città?
    options: [Marinai portoghesi, Monaci dello Sri Lanka, Forestali britannici, Mercanti dello Yunnan]
  - ask: Per che cosa è noto il Wat Umong?
    options: [Il tetto d'argento, La sala galleggiante, La campana gigante, Le gallerie]
  - ask: Nella leggenda, chi scelse il luogo del santuario sul Doi Suthep?
    options: [Un eremita, Una principessa, Un elefante bianco, Una tigre]
  - ask: Che cosa significa lam nella lingua del nord?
    options: [Lento, Delizioso, Salve, Caro]
say:
  Chiang: Ciang
  jao: giào
  Phayao: Paiào
