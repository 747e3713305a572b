name: Canton
tagline: Duemila anni di commerci, e prima viene sempre il tè
chapters:
  origins:
    title: Una sola porta per tutta la Cina
    body: |
      Canton fa affari con gli sconosciuti da più di duemila anni. Sotto i Tang, i mercanti arabi e persiani avevano qui il loro quartiere. Così, quando nel 1757 l’imperatore decise che le navi occidentali dovessero usare un solo porto, scelse quello con più esperienza.

      Gli stranieri erano confinati su una striscia di riva, le Tredici Fattorie. Non potevano portare le mogli, ed era vietato insegnare loro il cinese. Compravano il tè da pochi mercanti autorizzati. Uno di questi, Howqua, fu forse l’uomo più ricco del mondo, e investì nelle ferrovie americane.

      Poi i britannici cominciarono a pagare in oppio, e fecero la guerra quando fu sequestrato. Il monopolio finì nel 1842. L’abitudine no, e due volte l’anno il mondo viene ancora alla Fiera di Canton.
  food:
    title: Due dita sul tavolo
    body: |
      A Canton non si esce a mangiare dim sum. Si va a bere il tè, yum cha, e il cibo viene da sé. I pensionati arrivano presto con il giornale, e ordinano come da tradizione una teiera e due pezzi. Il raviolo di gamberi è l’esame della cucina. La sfoglia deve essere quasi trasparente, con una dozzina di pieghine.

      Guarda che succede quando qualcuno versa. Gli altri battono sul tavolo due dita piegate. Si racconta che l’imperatore Qianlong, viaggiando in incognito, riempì la tazza di un servitore. Il poveretto non poteva inginocchiarsi senza tradirlo, così fece inginocchiare le dita.

      Significa grazie, e funziona anche a bocca piena. Quando la teiera è vuota lascia il coperchio socchiuso, e arriverà altra acqua calda.
  hiddenGems:
    title: Il re sotto il cantiere
    body: |
      Nel 1983 alcuni operai che spianavano una collina per dei condomini urtarono lastre di arenaria rossa. Sotto c’era ciò che gli archeologi osano appena sognare, una tomba reale che nessun ladro aveva trovato.

      Il proprietario aveva avuto la cortesia di portare i suoi sigilli. Era Zhao Mo, sovrano del regno meridionale di Nanyue, morto intorno al 122 avanti Cristo. Davanti alla corte Han si diceva semplice re. Il suo sigillo d’oro, con un drago arrotolato, dice imperatore. Giaceva in una veste di oltre duemila tessere di giada unite con seta rossa, e quindici persone erano state uccise per fargli compagnia.

      Puoi scendere nelle camere. Tra i tesori ci sono una scatola d’argento in stile persiano e, trattandosi di Canton, una griglia per il maialino.
  legends:
    title: Gli arieti che rimasero
    body: |
      Tanto tempo fa, dice la leggenda, sul Fiume delle Perle c’era la carestia. Un giorno si udì una musica, e dal cielo scesero cinque immortali, in vesti di cinque colori, a cavallo di cinque arieti. Ogni animale teneva in bocca una spiga di riso. Gli immortali diedero il riso alla gente, e augurarono a questo luogo di non avere mai più fame. Poi volarono via, e gli arieti diventarono pietra.

      Da allora Canton è la Città degli Arieti, e anche la Città delle Spighe. Il giornale della sera e la tessera dei trasporti portano il nome degli animali.

      Li trovi nel parco Yuexiu, in una statua di granito dove un piccolo poppa sotto il grande capo cornuto. Quanto all’augurio, guarda i ristoranti.
  language:
    title: Mai dire vuoto
    body: |
      Il cantonese ha almeno sei toni, e tante parole quasi uguali che ogni frase può portare fortuna o sciagura. In una città di mercanti, nessuno corre rischi.

      Quattro suona come morte, e certi ascensori lo saltano. Otto suona come arricchirsi. La lattuga, saang choi, suona come ricchezza che cresce, e per questo a Capodanno la danno ai leoni danzanti. Le parole infauste vengono semplicemente sostituite. Vuoto somiglia a disgrazia, quindi un appartamento libero è un appartamento fortunato. Lingua suona come perdita, così dal macellaio si chiede un profitto di maiale.

      Ti serviranno anche due modi di ringraziare. Di’ m goi per un servizio, e do je per un regalo. Con entrambi ti guadagnerai una divertita correzione dei toni.
landmarks:
  canton-tower:
    name: Torre di Canton
    teaser: È alta seicento metri, e qui la chiamano Vitino di vespa.
    story: |
      Segui una delle colonne d’acciaio da terra in su. È perfettamente dritta, come tutte e ventiquattro. La curva nasce dalla torsione dell’ovale in cima rispetto a quello alla base. Gli architetti olandesi Mark Hemel e Barbara Kuit ci arrivarono con degli elastici. Ha aperto nel 2010, e piccole cabine di vetro girano lente sul bordo del tetto. Col buio arrossisce di tutti i colori.
  six-banyan-temple:
    name: Tempio dei Sei Baniani
    teaser: Un poeta in disgrazia scrisse due parole, e ribattezzò il luogo.
    story: |
      Il tempio risale al VI secolo. Nel 1100 il poeta Su Dongpo si fermò qui tornando dall’esilio, e gli chiesero un’iscrizione. Guardò il cortile e scrisse solo due caratteri, sei baniani. Cercali sopra il portone. Gli alberi che vide non ci sono più. La Pagoda dei Fiori mostra nove piani, con tetti come petali, ma all’interno ne nasconde diciassette.
quiz:
  - ask: Dove erano confinati i mercanti occidentali?
    options: [Sulle loro navi, In un monastero, Nelle Tredici Fattorie, Sul monte delle Nuvole Bianche]
  - ask: Che cosa significa battere due dita sul tavolo?
    options: [Grazie, Il conto, Scotta, Basta così]
  - ask: In che cosa fu sepolto il re Zhao Mo?
    options: [Un tamburo di bronzo, Una barca laccata, Una veste di giada, Un manto di piume]
  - ask: Che cosa portavano i cinque arieti?
    options: [Foglie di tè, Spighe di riso, Perle, Litchi]
  - ask: Perché in cantonese la lattuga porta fortuna?
    options: [Ha il colore della giada, Piaceva a un imperatore, Ha otto foglie, Suona come ricchezza che cresce]
say:
  Qianlong: Cienlùng
  Zhao: Giao
  choi: cioi
