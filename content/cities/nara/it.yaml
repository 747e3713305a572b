name: Nara
tagline: Un'antica capitale dove i cervi hanno la precedenza
chapters:
  origins:
    title: La capitale che scappò dai suoi monaci
    body: |
      I primi sovrani del Giappone traslocavano di continuo. Poi, nel 710, l'imperatrice Genmei si stabilì in una città copiata da Chang'an, la capitale cinese. Aveva strade a scacchiera, un viale centrale largo una settantina di metri e forse centomila abitanti. Fin qui arrivarono vetri persiani e monaci indiani.

      I templi buddisti divennero enormi, e così le loro ambizioni. Un monaco, Dōkyō, fu il favorito di un'imperatrice e per poco non ottenne il trono. Nel 784 l'imperatore Kanmu portò la corte altrove, e badò bene a lasciare indietro i templi.

      Il palazzo tornò risaia. I templi, sul margine orientale, andarono avanti, e alle loro porte si raccolse un borgo. La Nara di oggi è in realtà il sobborgo che è sopravvissuto.
  food:
    title: La conserva più lenta
    body: |
      Tra i rifiuti di un principe dell'ottavo secolo, gli archeologi di Nara hanno trovato migliaia di etichette di consegna in legno. Una accompagnava delle zucche conservate nella feccia del sakè. Oggi puoi comprare la stessa cosa, a pochi passi da lì.

      Si chiama narazuke. Le zucche bianche vengono salate e sepolte nella feccia, poi dissepolte e sepolte in feccia fresca, più e più volte, talora per anni. Escono ambrate o quasi nere, croccanti, e così forti che si scherza sull'ubriacarsi con una fetta.

      A Nara la feccia non mancava, perché i suoi monaci erano grandi produttori. Il tempio Shōryaku-ji, sulle colline, si proclama culla del sakè limpido. Ogni gennaio i suoi sacerdoti pregano ancora davanti a un tino di riso fumante.
  hiddenGems:
    title: Guarda il tetto
    body: |
      Nei vicoli di Naramachi, fra le case dei mercanti, c'è un tempio modesto, il Gangō-ji. Un tempo tutto il quartiere stava dentro il suo recinto. Gira sul retro del padiglione principale, e alza gli occhi.

      Quasi tutte le tegole sono di un grigio uniforme. Ma un tratto è chiazzato di ruggine, nero e bruno chiaro. Quelle furono fatte per il primo grande tempio buddista del Giappone, fondato ad Asuka nel 588, da artigiani mandati dal regno coreano di Baekje. Quando la capitale passò a Nara, traslocò anche il tempio, con le sue tegole.

      Non stanno in nessuna teca. Dopo quattordici secoli, tengono ancora fuori la pioggia. In giardino, prova a trovare i piccoli orchi di pietra nascosti tra le piante.
  legends:
    title: Perché Nara si alza presto
    body: |
      Nel 768, secondo la tradizione del santuario di Kasuga, il dio del tuono Takemikazuchi arrivò a proteggere la capitale in groppa a un cervo bianco. Da allora ogni cervo di Nara fu un messaggero degli dèi, e ucciderne uno significava la morte.

      Un racconto triste parla del piccolo Sansaku, che tirò il fermacarte a un cervo che gli mangiava la calligrafia, e fu sepolto vivo. Uno comico spiega perché gli abitanti fossero tanto mattinieri. Se di notte un cervo moriva davanti alla tua porta, ti serviva tempo per trascinarlo dal vicino.

      Più di mille vagano ancora nel parco, selvatici e protetti dalla legge. Hanno imparato a inchinarsi per un biscotto, e alcuni aspettano alle strisce pedonali.
  language:
    title: Un cuscino per una città
    body: |
      Nell'antica poesia giapponese, un luogo famoso non viaggia mai da solo. Lo annuncia una formula fissa, detta parola cuscino. Quella di Nara è aoniyoshi. Forse allude a un'argilla verdeazzurra che si cavava qui, ma a molti piace vederci le finestre verdi e i pilastri rossi della capitale.

      Verso il 730 un funzionario nostalgico, nel lontano Kyushu, la usò per dire che Nara doveva essere allora al culmine, come un fiore sbocciato. La sua è una delle circa quattromilacinquecento poesie del Man'yōshū, la grande antologia dell'epoca.

      Il giapponese non aveva ancora una scrittura propria, così i poeti prendevano in prestito i caratteri cinesi per il loro suono. Levigati dall'uso, sono diventati i kana che oggi impara ogni bambino.
landmarks:
  todai-ji:
    name: Tōdai-ji
    teaser: Un Buddha così grande che un bambino gli passerebbe per la narice.
    story: |
      Dopo che il vaiolo ebbe devastato il Giappone, l'imperatore Shōmu ordinò un Buddha di bronzo alto una quindicina di metri. Un monaco venuto dall'India gli dipinse gli occhi nel 752. Il padiglione è bruciato due volte, e questo, per quanto immenso, è di un terzo più stretto del primo. Dietro la statua cerca il pilastro con un foro. Dicono che sia grande come la sua narice.
  kasuga-taisha:
    name: Kasuga Taisha
    teaser: Tremila lanterne, ai margini di una foresta intatta da secoli.
    story: |
      Era il santuario dei Fujiwara, la famiglia che dava le figlie in sposa agli imperatori. Il loro nome significa campo di glicini, quindi cerca quel fiore tra i capelli delle ancelle del santuario. Circa duemila lanterne di pietra fiancheggiano i sentieri, e mille di bronzo pendono dalle gronde, ognuna donata con una preghiera. Sul monte lì dietro, caccia e taglio sono vietati dall'anno 841.
quiz:
  - ask: Quale città fece da modello a Nara?
    options: [Chang'an, Seul, Pechino, Kyoto]
  - ask: In che cosa si conserva il narazuke?
    options: [Nella salsa di soia, Nell'aceto di prugne, Nella crusca di riso, Nella feccia del sakè]
  - ask: Che cosa è in uso da quattordici secoli al Gangō-ji?
    options: [Una campana, Delle tegole, Un pozzo, Una lampada]
  - ask: Su che cosa arrivò a Nara il dio del tuono?
    options: [Un bue nero, Un cervo bianco, Una nuvola, Una gru]
  - ask: Che cos'è una parola cuscino?
    options: [Una ninnananna, Un nome segreto, Una formula poetica fissa, Una preghiera della sera]
say:
  Genmei: Ghenmei
  Gangō-ji: Gangògi
  Naramachi: Naramàci
