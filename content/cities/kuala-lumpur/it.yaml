name: Kuala Lumpur
tagline: Da una riva fangosa a due torri d'argento
chapters:
  origins:
    title: Fin dove arrivavano le barche
    body: |
      Poche capitali sono così franche sui propri inizi. Kuala Lumpur significa confluenza fangosa.

      Nel 1857 un capo malese, Raja Abdullah, mandò ottantasette minatori cinesi su per il fiume Klang a cercare stagno. Scaricarono dove vi entra il Gombak, perché le barche non andavano oltre, e si inoltrarono nella giungla. In un mese la malaria li uccise quasi tutti. Ne mandarono altri. Lo stagno c'era, e l'approdo divenne un borgo di capanne, bische e faide.

      Una guerra civile lo distrusse, e nel 1881 subì un incendio e un'alluvione. Ogni volta il capo dei cinesi, Yap Ah Loy, rifiutò di andarsene e lo ricostruì, alla fine in mattoni. Esattamente un secolo dopo quello sbarco, qui fu proclamato un paese indipendente. I fiumi sono ancora marroni.
  food:
    title: Colazione in una piramide verde
    body: |
      Ogni mattina, sui tavolini di strada di Kuala Lumpur compaiono piccole piramidi di foglia di banano. Aprine una e hai il nasi lemak, riso grasso, cotto nel latte di cocco con una foglia di pandano annodata. Intorno, acciughe fritte, arachidi, cetriolo e uovo. Sopra, il sambal piccante, da cui si giudica chi cucina.

      Nacque come carburante per contadini, e il posto dove mangiarlo è un villaggio. Kampung Baru fu riservato ai coltivatori malesi nel 1900 ed è ancora lì, case di legno su palafitte con le galline sotto, proprio di fronte alle torri Petronas.

      Il terreno vale una fortuna. Ma ogni lotto ha ormai tanti eredi che i costruttori faticano a raccogliere le firme. Nel frattempo, qualcuno deve pur preparare la colazione.
  hiddenGems:
    title: La giungla che dimenticarono di tagliare
    body: |
      Quasi tutti vanno alla torre della televisione per il panorama, e si perdono ciò che le sta ai piedi. La collina è coperta da una foresta pluviale più antica della città.

      Bukit Nanas vuol dire collina degli Ananas. Si racconta che quelle piante spinose circondassero una palizzata, per scoraggiare gli assalitori scalzi. È riserva dal 1906, e ne restano circa dieci ettari. Una passerella su torri d'acciaio ti porta tra le chiome, con le finestre degli uffici che spuntano fra le foglie. Le cicale coprono il traffico, e potresti incontrare un presbite argentato, una scimmia dai piccoli arancioni.

      Quando si costruì la torre, un vecchio albero di jelutong era d'intralcio. Gli ingegneri cambiarono i piani e gli fecero un muro di sostegno.
  legends:
    title: Il capitano dal sangue bianco
    body: |
      In un vicolo vicino al Mercato centrale, un piccolo tempio sta di sbieco rispetto alla strada, come voleva il feng shui. Il suo dio principale lavorava nelle miniere.

      Sheng Meng Li era il capo dei cinesi di Sungai Ujong, più a sud, e morì in una guerra locale intorno al 1860. Quando lo decapitarono, dice la leggenda, il sangue sgorgò bianco, segno di un uomo senza colpa. Poi apparve in sogno a un giovane seguace, Yap Ah Loy, e gli consigliò di tentare la sorte a Kuala Lumpur. Era un buon consiglio. Nel 1864 Yap fondò in suo onore il tempio Sin Sze Si Ya.

      Gli studenti vengono ancora prima degli esami, e i fedeli passano carponi sotto l'altare per scacciare la sfortuna. Oggi lì ha un altarino anche Yap.
  language:
    title: Quattro lingue, una domanda
    body: |
      È l'una di notte in un mamak, un caffè indiano musulmano che non chiude mai, e qualcuno chiede a un amico, macha, you want to makan here or tapau?

      Erano quattro lingue. Macha in tamil è cognato, e quindi compare. Makan in malese è mangiare. Tapau, da asporto, viene dal cantonese, la lingua comune dei cinesi della città. L'inglese regge solo il sacchetto. Il miscuglio si chiama bahasa rojak, da un'insalata di frutta e verdura mescolate in una salsa scura. I funzionari lo disapprovano, poi escono e lo parlano.

      La parola più bella è forse gostan, fare retromarcia. È il vecchio ordine dei marinai inglesi, go astern. Quanto alla città, qui nessuno ha tempo per quattro sillabe. Bastano le iniziali.
landmarks:
  petronas-towers:
    name: Torri Petronas
    teaser: Due squadre rivali fecero a gara fino in cima.
    story: |
      Segui verso l'alto lo spigolo scanalato di una torre. La pianta è una stella islamica a otto punte, con delle curve in mezzo. Una squadra a guida giapponese costruì una torre, una a guida coreana l'altra, e dal 1998 al 2004 furono le più alte del mondo. Ora cerca il ponte sulle sue due gambe sottili. Scorre dentro e fuori dalle torri quando oscillano.
  sultan-abdul-samad:
    name: Palazzo Sultan Abdul Samad
    teaser: Uffici britannici in abito moghul, davanti a un campo da cricket.
    story: |
      Cupole di rame e archi a strisce erano l'Oriente di un architetto britannico, preso soprattutto dall'India. Il palazzo aprì nel 1897 per il governo coloniale, i cui funzionari giocavano a cricket sul prato di fronte. Guarda l'orologio. Alla mezzanotte che apriva il trentuno agosto 1957, una folla su quel prato vide ammainare la bandiera britannica.
  batu-caves:
    name: Grotte di Batu
    teaser: Duecentosettantadue gradini pattugliati dalle scimmie.
    story: |
      Il gigante dorato è Murugan, il dio indù con la lancia. Un mercante tamil fondò qui il suo santuario intorno al 1890, pare perché l'imbocco della grotta ricordava la punta di quell'arma. Sali la scala arcobaleno, nascondendo il cibo ai macachi. In cima il calcare si apre come una cattedrale. Per il Thaipusam salgono folle immense, molti con vasi di latte sulla testa.
quiz:
  - ask: Che cosa cercavano i minatori del 1857?
    options: [Oro, Carbone, Stagno, Giada]
  - ask: In che cosa cuoce il riso del nasi lemak?
    options: [Brodo di pollo, Latte di cocco, Tè, Succo di tamarindo]
  - ask: Che cosa significa Bukit Nanas?
    options: [Rupe delle Scimmie, Valle della Tigre, Porta di Bambù, Collina degli Ananas]
  - ask: Secondo la leggenda, di che colore era il sangue di Sheng Meng Li?
    options: [Bianco, Dorato, Verde, Nero]
  - ask: Che cosa significa gostan?
    options: [Mangiare, Portare via, Spettegolare, Fare retromarcia]
say:
  macha: màcia
  rojak: rògiak
