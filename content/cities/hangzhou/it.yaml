name: Hangzhou
tagline: Il lago tenuto in vita dai poeti
chapters:
  origins:
    title: Un poeta alle prese con il fango
    body: |
      Lasciato a sé stesso, il Lago dell’Ovest sarebbe sparito da tempo. Nacque come baia poco profonda, chiusa dai sedimenti, e da allora cerca di diventare palude. Per fortuna Hangzhou fu governata a volte da poeti.

      Bai Juyi costruì una diga nel IX secolo. Quando Su Dongpo prese il comando nel 1089, le erbe soffocavano di nuovo l’acqua. Scrisse al trono che Hangzhou senza il lago sarebbe stata un volto senza occhi né sopracciglia. Poi mise a scavare un esercito di operai.

      Ma dove mettere tutto quel fango? Su ne fece una strada rialzata di quasi tre chilometri, con sei ponti. Oggi è orlata di salici e peschi, e all’alba le coppie passeggiano sul suo mucchio di scarti.
  food:
    title: Diciotto cespugli per un imperatore
    body: |
      Sulle colline dietro il lago crescono diciotto cespugli di tè con un titolo imperiale. Si racconta che l’imperatore Qianlong stesse cogliendo foglie qui quando seppe che la madre era malata. Le infilò nella manica e corse a Pechino, dove il profumo la rianimò.

      È il tè Longjing, o Pozzo del Drago. I germogli più pregiati si raccolgono prima della festa di Qingming, a inizio aprile. Si premono con il palmo in una padella di ferro calda, finché sono piatti come segnalibri e sanno di castagna.

      Hangzhou lo ama troppo per limitarsi a berlo. I cuochi saltano gamberetti di fiume con le foglie e un goccio di infuso. Rosa pallido e verde, ecco la primavera nel piatto.
  hiddenGems:
    title: Il giardino degli incisori di sigilli
    body: |
      Sulla Collina Solitaria, un’isola del Lago dell’Ovest, una porta rotonda in un muro bianco conduce a un circolo di persone che scrivono al contrario. Sono incisori di sigilli, le piccole pietre che firmano in rosso i dipinti cinesi.

      Quattro appassionati fondarono la Società Xiling nel 1904. Impiegarono nove anni a scegliere un presidente, il pittore Wu Changshuo. Il loro giardino sale tra bambù, sorgenti e rocce incise fino a una snella pagoda di pietra.

      Vicino alla cima, cerca una piccola camera di pietra. Protegge una stele della dinastia Han, di quasi duemila anni. Quando stava per essere venduta all’estero, soci e amici raccolsero il denaro per riscattarla. Poi le costruirono una casa tutta sua.
  legends:
    title: Il serpente e l’ombrello prestato
    body: |
      Tutto comincia con la pioggia sul Lago dell’Ovest. Presso il Ponte Spezzato, dice la leggenda, il giovane speziale Xu Xian prestò l’ombrello a una dama vestita di bianco. Si innamorarono e si sposarono. Lei non gli disse di essere un serpente millenario.

      Alla Festa delle Barche Drago bevve vino al realgar e riprese la sua vera forma, e il marito morì di spavento. Lei rubò un’erba magica e lo riportò in vita. Ma il monaco Fahai non tollerava simili nozze e la rinchiuse sotto la pagoda Leifeng.

      Per generazioni la gente staccò mattoni dalla vera pagoda come portafortuna. Nel 1924 crollò. Lo scrittore Lu Xun accolse la notizia con gioia. Come tanti bambini, aveva sempre voluto vedere libera la Dama Bianca.
  language:
    title: L’accento arrivato con la corte
    body: |
      Nella parlata di Hangzhou si sente ancora un esodo. Nel 1127 Kaifeng, capitale dei Song, cadde in mano agli Jurchen. La corte fuggì a sud e si stabilì qui, seguita da funzionari, soldati e cuochi. Chiamarono la città Xingzai, residenza provvisoria. Da lì viene probabilmente il Quinsai di Marco Polo.

      I nuovi arrivati rimasero, e la loro parlata si mescolò alla lingua wu locale. Qui si usano ancora pronomi del nord, e si ama aggiungere alle parole la desinenza er. A Pechino è un rapido brontolio. A Hangzhou occupa una sillaba intera.

      Provala a pranzo ordinando pian er chuan, tagliolini con maiale, germogli di bambù e verdure in salamoia. Quel piccolo suono nel mezzo non è mai tornato a casa.
landmarks:
  six-harmonies-pagoda:
    name: Pagoda delle Sei Armonie
    teaser: Una torre nata per calmare un fiume che scorre all’indietro.
    story: |
      Conta i tetti e arriverai a tredici. Dentro i piani sono solo sette, perché un guscio di legno avvolge un nucleo di mattoni molto più antico. La prima pagoda sorse nel 970 per domare l’onda di marea del Qiantang, che risale il fiume dal mare. Le sue lampade guidavano anche le barche di notte. Sali e guarda il fiume, tuttora indomito.
  lingyin-temple:
    name: Tempio di Lingyin
    teaser: Un monastero davanti a un colle che sarebbe volato qui dall’India.
    story: |
      Secondo la tradizione, il monaco indiano Huili fondò questo tempio nel IV secolo, dopo aver riconosciuto nella rupe di fronte una vetta del suo paese. Doveva essere volata fin qui, concluse. Cerca nel calcare centinaia di figure scolpite, tra cui un Buddha che ride a pancia scoperta. Poi entra nella sala principale, dove ti osserva un enorme Buddha in legno di canfora dorato.
quiz:
  - ask: Che cosa fece Su Dongpo con il fango del lago?
    options: [Una cinta muraria, Un palazzo, Una terrazza per il tè, Una strada rialzata]
  - ask: Che cosa significa Longjing?
    options: [Pozzo del Drago, Fonte della Tigre, Collina di Giada, Picco del Leone]
  - ask: Che cosa incidono i membri della Società Xiling?
    options: [Maschere, Flauti, Sigilli, Pettini]
  - ask: Che cosa prestò Xu Xian alla dama in bianco?
    options: [Un ventaglio, Un ombrello, Una lanterna, Un mantello]
  - ask: Da quale città fuggì la corte dei Song?
    options: [Kaifeng, Pechino, Chengdu, Luoyang]
say:
  Hangzhou: Angiòu
  Qianlong: Cienlung
  Qiantang: Cientang
