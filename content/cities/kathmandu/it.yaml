name: Kathmandu
tagline: Una valle dove gli dèi abitano alla porta accanto
chapters:
  origins:
    title: Il mito che aveva ragione
    body: |
      Le antiche scritture dicono che questa valle era un lago pieno di serpenti, su cui galleggiava un loto splendente. Il saggio Manjushri voleva raggiungere il fiore, così tagliò le colline con la spada e fece uscire l'acqua.

      Sul lago i geologi sono d'accordo. Si svuotò dalla gola di Chobhar, proprio dove sarebbe caduta la spada, e lasciò una terra nera e profonda. Vi prosperarono i contadini, e anche i mercanti, che aspettavano qui il disgelo sui passi per il Tibet.

      Per quei viaggiatori c'era un grande ricovero, Kasthamandap, il padiglione di legno. La città ne prese il nome. Quando il terremoto del 2015 lo abbatté, gli abitanti pretesero di ricostruirlo a mano.
  food:
    title: Un raviolo passa le montagne
    body: |
      Per secoli i mercanti newar di Kathmandu camminarono settimane fino a Lhasa, dove spesso restavano anni. Tornavano con oro, muschio e, si racconta, un debole per i ravioli tibetani.

      Nella valle non c'erano yak, così il ripieno diventò di bufalo. Entrarono zenzero, aglio, cumino e coriandolo. La sfoglia si assottigliò e fu pieghettata in un borsellino rotondo. E il momo, sobrio pasto di montagna, guadagnò una salsa di pomodoro arrostito, sesamo e timur, un pepe selvatico che fa vibrare le labbra.

      Oggi, da metà pomeriggio, torri di vaporiere sbuffano in ogni strada. Un piatto di solito ne conta dieci. Mettili in bocca interi, perché un morso educato ti manda il sugo giù per la manica.
  hiddenGems:
    title: La cena dell'orco
    body: |
      Pochi minuti a nord di piazza Durbar, un basso passaggio ti toglie dalla folla e ti porta in un lungo cortile tranquillo. I bambini giocano fra tempietti di pietra, e il grano secca al sole. È Itum Bahal, uno dei vecchi monasteri buddisti della città, i cui monaci tanto tempo fa si sposarono e divennero i vicini di casa.

      Nella corte interna cerca le placche di metallo con un essere zannuto. È Gurumapa, che aveva il permesso di mangiare i bambini cattivi e cominciò a prendere in parola i genitori. Alla fine accettò di traslocare sulla spianata di Tundikhel, in cambio di un buon pasto all'anno.

      La gente del cortile rispetta ancora il patto. La notte di Holi attraversa la città per portargli una montagna di riso e carne di bufalo.
  legends:
    title: A dadi con una dea
    body: |
      L'ultimo re Malla di Kathmandu, si dice, aveva una visitatrice segreta. Ogni notte la dea Taleju veniva a giocare a dadi e a consigliarlo. Poi una sera lui la guardò come nessun uomo deve guardare una dea, e lei scomparve.

      La supplicò di tornare. Lei rispose in sogno che sarebbe tornata solo come bambina, del clan buddista degli Shakya. E così un re indù si inchinò a una piccola buddista, e nel 1757 le costruì accanto al palazzo una casa dalle finestre intagliate.

      Oggi ci vive una Kumari. Veste di rosso, ha un terzo occhio dipinto in fronte e si ritira alla pubertà. Il Nepal ha abolito la monarchia nel 2008. Adesso, a chiederle la benedizione, viene il presidente.
  language:
    title: Hai mangiato?
    body: |
      A Kathmandu nessuno resta a lungo un estraneo, perché la lingua non lo permette. In nepalese il tassista è dai, fratello maggiore, e la venditrice di arance è didi, sorella maggiore. Invece di chiederti come stai, ti chiedono se hai mangiato.

      Ma il nepalese è un nuovo arrivato. Divenne la lingua del potere quando i re di Gorkha conquistarono la valle, nel 1768. La lingua propria della città è il nepal bhasa, o newari, lontano parente del tibetano, in cui Kathmandu è Yen e salve si dice jwajalapa.

      Sotto i Rana, i suoi scrittori finivano in carcere. Il poeta Chittadhar Hridaya compose in cella un poema sulla vita del Buddha, su foglietti che la sorella portava fuori di nascosto. Oggi le scuole della città insegnano la sua lingua.
landmarks:
  swayambhunath:
    name: Swayambhunath
    teaser: Sali tra le scimmie, e lasciati guardare.
    story: |
      Su questa collina si sarebbe posato il loto quando il lago fu svuotato, e il nome significa sorto da sé. I pellegrini salgono all'alba la ripida scalinata orientale. Guarda gli occhi sulla torre dorata, rivolti alle quattro direzioni. Il ricciolo che sembra un naso è il numero uno nepalese, per l'unità. Cammina in senso orario, e tieni nascosto il cibo.
  boudhanath:
    name: Stupa di Boudhanath
    teaser: Un'allevatrice di polli chiese la terra che poteva coprire una pelle.
    story: |
      La leggenda dice che una donna povera chiese al re tanto terreno quanto ne copriva una pelle di bufalo, e poi la tagliò in una lunga striscia. Lo stupa sta sull'antica via del Tibet, e dopo il 1959 migliaia di profughi si stabilirono intorno. Cerca gli archi di acqua allo zafferano lanciati sulla cupola bianca, come petali di loto. Al tramonto, unisciti alla folla che gira.
  hanuman-dhoka:
    name: Palazzo di Hanuman Dhoka
    teaser: Il guardiano della porta è stato amato fino a perdere la faccia.
    story: |
      La sagoma rossa sotto l'ombrello è Hanuman, il dio scimmia, collocato qui dal re Pratap Malla nel 1672. I fedeli gli hanno spalmato tanta pasta vermiglia che i lineamenti sono spariti. Lo stesso re si piccava di sapere le lingue. Sul muro esterno lasciò un'iscrizione in quindici idiomi, con un po' di francese. Ne sgorgherà latte, dicono, per chi saprà leggerla tutta.
quiz:
  - ask: Che cos'era la valle di Kathmandu prima di essere abitata?
    options: [Un deserto, Un lago, Un ghiacciaio, Un vulcano]
  - ask: Quale carne ha sostituito lo yak nei momo di Kathmandu?
    options: [Anatra, Capra, Maiale, Bufalo]
  - ask: Che cosa riceve Gurumapa per risparmiare i bambini?
    options: [Un banchetto all'anno, Un tetto d'oro, Una sposa, Un tamburo nuovo]
  - ask: A che cosa giocava la dea Taleju con il re?
    options: [A scacchi, A carte, A dadi, A polo]
  - ask: Che cosa ti chiedono a Kathmandu invece di come stai?
    options: [Se hai dormito, Se hai pregato, Se hai mangiato, Se sei sposato]
say:
  Manjushri: Mangiùsri
  Taleju: Talègiu
  jwajalapa: giuagialapà
