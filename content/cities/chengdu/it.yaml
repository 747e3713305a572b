name: Chengdu
tagline: Pepe che pizzica, tè senza fretta
chapters:
  origins:
    title: L’uomo che inventò il pomeriggio libero
    body: |
      Chengdu ha lo stesso nome e lo stesso indirizzo da circa ventitré secoli. All’inizio era un indirizzo rischioso. Ogni primavera il fiume Min irrompeva dalle montagne e annegava la pianura.

      Intorno al 256 avanti Cristo il governatore Li Bing risolse la cosa senza dighe. A Dujiangyan divise il fiume con un’isola di pietre chiuse in ceste di bambù. Poi aprì un canale in una rupe, scaldando la roccia col fuoco e spaccandola con l’acqua fredda. Le piene andavano da una parte, e dall’altra ai campi arrivava la dose giusta. Il sistema funziona ancora.

      Abolita più o meno la carestia, la pianura fu detta Terra dell’abbondanza, e la gente scoprì di avere tempo. Da allora le case da tè sono piene.
  food:
    title: La carnagione della signora Chen
    body: |
      Negli anni Sessanta dell’Ottocento i facchini che portavano olio a Chengdu sostavano in una trattoria presso il ponte Wanfu. Compravano tofu e un po’ di carne, prendevano un mestolo dal carico e chiedevano alla moglie dell’oste di cucinarli. La signora Chen aveva il viso segnato dal vaiolo. Il piatto è il mapo tofu, il tofu della butterata.

      Il rosso viene dalla pasta di fave di Pixian, fermentata un anno o più in giare aperte. Ma il vero evento è la polvere bruna in cima. È pepe del Sichuan, che non brucia affatto. Fa ronzare le labbra, a circa cinquanta vibrazioni al secondo, hanno misurato gli scienziati.

      Intorpidito e piccante, insieme, si dice mala. L’anestesia serve a farti continuare.
  hiddenGems:
    title: La carta rosa della poetessa
    body: |
      Mentre la folla è dai panda, scendi lungo il fiume fino al parco della torre Wangjiang, dove tutto è verde, in penombra, e scricchiola. Qui crescono ben più di cento tipi di bambù, in onore di una donna che lo amava.

      Xue Tao visse in epoca Tang. Orfana di padre, intratteneva ai banchetti del governatore, ed era tanto più brillante degli ospiti che si parlò di darle una carica. Poi visse sola, in veste taoista, e si mise in affari. La carta era troppo grande per le sue brevi poesie, così si fece la sua, in foglietti di un rosa intenso. I poeti la cercarono per mille anni.

      Di lei restano circa novanta poesie. Ordina un tè vicino al suo pozzo e rimani finché fa buio.
  legends:
    title: L’ereditiera dietro il bancone
    body: |
      Sima Xiangru, di Chengdu, era balbuziente, senza un soldo e bravissimo con la cetra. Invitato a cena da un magnate del ferro, sapeva che la figlia vedova, Zhuo Wenjun, ascoltava dietro un paravento. Suonò quindi la canzone della fenice che cerca la compagna. Lei fuggì con lui quella notte.

      La casa di lui, si scoprì, conteneva quattro pareti. Il padre non diede loro una moneta. Allora, si racconta, aprirono un’osteria nel paese del vecchio, dove lei serviva e il poeta lavava i piatti in mutande. Morto di vergogna, il padre pagò una fortuna perché smettessero.

      Da duemila anni sono i fuggiaschi preferiti della Cina. Via Qintai, della Terrazza della cetra, prende il nome da loro ed è giustamente piena di gioiellerie.
  language:
    title: Orecchie molli
    body: |
      Altrove in Cina un uomo potrebbe offendersi se gli dici che comanda sua moglie. A Chengdu ammetterà raggiante di essere un pa erduo, un orecchio molle, ammorbidito da anni di tirate. Si chiamava così anche una bicicletta con il sedile laterale, su cui i mariti portavano le mogli al mercato.

      La parlata locale è un mandarino con i toni rimescolati e gli spigoli smussati. Enne ed elle si confondono allegramente. Chiacchierare è bai longmenzhen, schierare la formazione della porta del drago, come se il pettegolezzo fosse una campagna militare. Servono una sedia di bambù e circa quattro ore.

      Quando il tè è giusto e il mahjong gira bene, c’è una parola per tutto questo. Bashi. Meglio di così non si sta.
landmarks:
  wuhou-shrine:
    name: Tempio Wuhou
    teaser: È la tomba di un imperatore, ma tutti vengono per il suo consigliere.
    story: |
      L’insegna sul portone nomina l’imperatore Liu Bei, sepolto qui. Nessuno ci bada. La gente chiama il luogo con il titolo del suo ministro Zhuge Liang, il grande stratega dei Tre Regni, il cui nome in Cina vuol dire genio. Cerca la sua statua, con il ventaglio di piume. Poi segui il sentiero curvo tra i muri rossi, sotto i bambù, fino al quieto tumulo imperiale.
  jinsha:
    name: Museo del sito di Jinsha
    teaser: Dei muratori trovarono un regno perduto, e oro sottile come carta.
    story: |
      Nel 2001 una ruspa qui tirò su dell’avorio. Sotto c’era un centro del popolo Shu, vecchio di tremila anni, che ha lasciato tonnellate di zanne e nemmeno una parola scritta. Cerca l’anello di lamina d’oro, poco più largo del tuo palmo, in cui quattro uccelli volano intorno al sole. Poi comincerai a vederlo in tutta la città. Chengdu ne ha fatto il suo emblema.
quiz:
  - ask: Come aprì la rupe Li Bing?
    options: [Con la polvere da sparo, Con trivelle di ferro, Con gli elefanti, Con fuoco e acqua]
  - ask: Che cosa fa il pepe del Sichuan?
    options: [Fa ronzare le labbra, Colora la salsa, Addensa la salsa, Profuma l’alito]
  - ask: Che cosa produceva la poetessa Xue Tao?
    options: [Ventagli di seta, Carta rosa, Flauti di bambù, Tè al gelsomino]
  - ask: Come fecero vergognare il padre i due amanti?
    options: [Mendicando alla sua porta, Entrando nell’opera, Aprendo un’osteria, Pubblicando le sue lettere]
  - ask: Chi è detto orecchio molle a Chengdu?
    options: [Un pettegolo, Un melomane, Un marito obbediente, Un cucciolo di panda]
say:
  Chengdu: Cengdù
  Chen: Cen
  Xue: Sciuè
