name: Pechino
tagline: Una città imperiale tracciata su una sola linea
chapters:
  origins:
    title: Lo zio che spostò la capitale
    body: |
      Pechino deve il suo rango a una lite di famiglia. Kublai Khan aveva regnato da qui, ma quando i Ming cacciarono i mongoli governarono da Nanchino, lasciando un principe a guardia del nord.

      Quel principe si ribellò al nipote e gli prese il trono. Divenuto l'imperatore Yongle, al sud non si sentì mai a suo agio, e nel 1403 ribattezzò la sua vecchia roccaforte Beijing, capitale del nord. Il legname arrivò dalle foreste del Sichuan, il grano lungo il Gran Canale. Nel 1420 la Città Proibita era pronta.

      Tutto fu disposto su un'unica linea da nord a sud, con sopra il trono. La città non l'ha mai abbandonata. Per le Olimpiadi del 2008 l'ha semplicemente prolungata verso nord.
  food:
    title: La disputa dei due forni
    body: |
      L'anatra alla pechinese è in realtà un piatto di pelle. Il cuoco la gonfia d'aria per staccarla dal grasso, la scotta, la spennella di sciroppo di malto e la lascia asciugare. Solo allora comincia la discussione.

      Una scuola, quella del ristorante Bianyifang, arrostisce a forno chiuso, con il calore delle pareti. L'altra segue Quanjude, aperto nel 1864, che appende le anatre accanto a un fuoco di legno da frutto. La prima promette carne più succosa, la seconda più croccantezza. In ogni caso si affetta al tavolo e si arrotola in crespelle sottili, con cipollotto e salsa dolce.

      È servita perfino alla diplomazia. Nel 1971, durante colloqui segreti, Zhou Enlai la fece scoprire a pranzo a Henry Kissinger. L'anno dopo arrivò Nixon.
  hiddenGems:
    title: Melodie tramandate per cinque secoli
    body: |
      In un vicolo chiamato Lumicang c'è un tempio con le tegole nere e pochissimi visitatori. Aspetta un po', e forse entreranno dei musicisti a suonarti il Quattrocento.

      Il tempio Zhihua fu costruito poco dopo il 1440 da Wang Zhen, un eunuco così potente che, si pensa, si appropriò della musica di corte. Finì male, ucciso in una campagna in cui i mongoli catturarono il suo imperatore. Ma i suoi monaci continuarono a suonare oboi, flauti, organi a bocca e un telaio di piccoli gong.

      Ogni generazione istruì la successiva, con l'ordine di non cambiare nulla. Nel Novecento la catena quasi si spezzò, finché dei ragazzi di campagna vennero a imparare dagli ultimi vecchi monaci. Si considerano la ventisettesima generazione.
  legends:
    title: La gabbia del venditore di grilli
    body: |
      A ogni angolo della Città Proibita c'è una torre con tanti tetti che si perde il conto. Pechino ha una storia su come si riuscì a progettarla.

      L'imperatore, dicono, pretese nove travi, diciotto pilastri e settantadue colmi, pena la testa dei carpentieri. Passarono settimane senza un'idea. Uno di loro, vagando disperato, incontrò un vecchio che vendeva grilli, e ne comprò uno per la graziosa gabbietta di steli di sorgo. Tornato al cantiere, ne contò distrattamente i pezzi. Nove, diciotto, settantadue.

      Il venditore non si rivide più, e tutti conclusero che era Lu Ban, patrono dei carpentieri. Vacci al tramonto, quando la torre si specchia nel fossato. Avrai il doppio da contare.
  language:
    title: Il suono di una lingua arricciata
    body: |
      Il mandarino standard si basa sulla parlata di Pechino, quindi ti aspetti che qui parlino come il tuo manuale. Poi sali su un taxi.

      I pechinesi arricciano la fine delle parole in una erre calda e ringhiosa. La porta, men, diventa mer. Giocare, wan, diventa war. L'abitudine ha regole che nessun cartello riporta. Una porticina qualunque prende la erre, ma la grande porta Tienanmen mai. Le sillabe a metà frase possono essere inghiottite intere.

      Eppure i modi sono di corte. Il lei di cortesia, nin, qui si sente molto più che al sud. E una lunga chiacchierata senza meta è kan dashan, spesso spiegato come prendere a colpi d'ascia una grande montagna. Il tuo tassista comincerà volentieri.
landmarks:
  supreme-harmony:
    name: Sala della Suprema Armonia
    teaser: Conta gli animali sul tetto e saprai il suo rango.
    story: |
      Guarda gli angoli del tetto giallo. Dietro un omino in groppa a un uccello siede una fila di bestie, e più sono, più nobile è l'edificio. Di norma il limite era nove. Questa sala ne ha dieci. Qui salivano al trono gli imperatori, l'ultimo a due anni, in lacrime. Gli enormi vasi di bronzo contenevano acqua, perché la sala aveva il vizio di bruciare.
  temple-of-heaven:
    name: Tempio del Cielo
    teaser: Un calendario di legno dove l'imperatore pregava per il raccolto.
    story: |
      La sala rotonda ha tre tetti blu, il colore del cielo. L'imperatore veniva qui, dopo il digiuno, a chiedere un buon raccolto. Affacciati a guardare le colonne. Le quattro centrali sono le stagioni, le dodici successive i mesi, le dodici esterne le antiche ore del giorno. Un fulmine la distrusse nel 1889, e fu ricostruita fedelmente.
  lama-temple:
    name: Tempio dei Lama
    teaser: In fondo ti aspetta un Buddha alto come un palazzo.
    story: |
      Le tegole gialle dicono che qui visse un imperatore. Era la casa del futuro imperatore Yongzheng, e nel 1744 divenne un monastero buddhista tibetano. Nota le insegne, scritte in mancese, cinese, tibetano e mongolo. Poi segui l'incenso fino all'alto padiglione in fondo. Il suo Buddha si alza per diciotto metri, e si dice sia scolpito in un solo tronco di sandalo.
quiz:
  - ask: Che cosa significa il nome Beijing?
    options: [Capitale del nord, Porta d'oro, Pace centrale, Città del khan]
  - ask: Che cosa brucia Quanjude per arrostire le anatre?
    options: [Carbone, Bambù, Legno da frutto, Foglie di tè]
  - ask: Che cosa si tramanda da secoli nel tempio Zhihua?
    options: [Un'arte marziale, La sua musica, Una ricetta di tè, Il teatro d'ombre]
  - ask: Secondo la leggenda, che cosa ispirò le torri d'angolo?
    options: [Una lanterna, Un loto, Un nido, Una gabbia per grilli]
  - ask: Quale suono aggiungono i pechinesi alla fine delle parole?
    options: [Una esse, Una erre, Una emme, Una kappa]
say:
  Quanjude: Ciuengiudé
  Beijing: Beigìng
