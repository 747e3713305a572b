name: Tokyo
tagline: Il villaggio di pescatori che non smise di crescere
chapters:
  origins:
    title: I pendolari dello shogun
    body: |
      Quando il condottiero Tokugawa Ieyasu arrivò, nel 1590, Edo era un castello malandato accanto a una palude. Fece spianare una collina per colmare la baia e nel 1603, da shogun, cominciò a governare il Giappone da qui.

      I suoi eredi trovarono un modo astuto di mantenere la pace. I signori dovevano passare a Edo un anno su due, e lasciarvi per sempre moglie ed erede. Andare e venire con centinaia di vassalli lasciava pochi soldi per ribellarsi. Attirò anche carpentieri, cuochi e attori, e nel Settecento la città contava un milione di abitanti.

      Nel 1868 Edo divenne Tokyo, la capitale orientale. Ma le antiche strade si incontrano ancora al ponte di Nihonbashi, dove una targa segna il chilometro zero.
  food:
    title: Sushi per chi ha fretta
    body: |
      Il pasto più silenzioso e cerimonioso di Tokyo all'inizio si mangiava in piedi, per strada. I sushi più antichi fermentavano per giorni o mesi. Edo, piena di lavoratori scapoli, non poteva aspettare.

      Intorno al 1820 i venditori cominciarono a stringere in mano riso all'aceto e a posarci sopra il pesce. Il merito va spesso al cuoco Hanaya Yohei. I pezzi erano due o tre volte più grandi di oggi, e lo stile si chiamava Edomae, davanti a Edo, dalla baia che lo riforniva. Senza ghiaccio, il pesce veniva salato, cotto o marinato nella soia.

      Il tonno era considerato scadente, e la ventresca grassa, la prima a guastarsi, spesso si buttava. Quel taglio è il toro. Oggi, quando arriva, si abbassa la voce.
  hiddenGems:
    title: Giù per le scale, a Todoroki
    body: |
      In un quartiere tranquillo di Setagaya, a pochi minuti da una stazioncina, una scala scende accanto a un ponte rosso. Prendila, e il traffico si spegne e l'aria rinfresca.

      È la valle di Todoroki, l'unica gola naturale nei ventitré distretti di Tokyo. È lunga circa un chilometro, scavata dal piccolo fiume Yazawa e coperta da zelkove e querce. Dalle rive stillano sorgenti. Circa tredici secoli fa nel pendio furono ricavate camere funerarie. Verso il fondo, sotto un tempio, l'acqua sgorga da due teste di drago, e il suo fragore avrebbe dato il nome al luogo.

      E il ponte rosso? Si chiama ponte del Golf, per via di un campo scomparso da tempo. La forra è sopravvissuta anche a quello.
  legends:
    title: La testa che non si sposta
    body: |
      Tra i grattacieli delle banche di Otemachi, su uno dei terreni più cari del Giappone, un piccolo lotto ospita solo una lapide. Nessuno ha voglia di costruirci.

      È di Taira no Masakado, un guerriero che si proclamò nuovo imperatore e fu ucciso nel 940. La sua testa fu esposta a Kyoto. Lì, dice la leggenda, rifiutò di marcire, reclamò urlando il proprio corpo e infine volò verso casa, cadendo qui. Dopo il terremoto del 1923, il Ministero delle finanze ci mise degli uffici. Il ministro morì, e si incolpò Masakado. Più tardi, raccontano, si ribaltò una ruspa americana.

      Gli impiegati portano ancora fiori. Chi viene trasferito lontano prega qui per tornare sano e salvo, visto che lui fece il viaggio perfino senza corpo.
  language:
    title: Figli di Edo
    body: |
      Chiedi a un vecchio artigiano di Tokyo la strada per Hibiya e forse ti manderà in un posto che suona come Shibuya. Nell'accento popolare, hi scivola in shi. L'est, higashi, diventa shigashi.

      È la parlata di Shitamachi, la città bassa sul fiume Sumida, patria di artigiani e pescivendoli. Rapida e brusca, appiattisce le vocali, così sugoi, fantastico, diventa sugee. Chi la parla davvero è un edokko, un figlio di Edo, cosa che per tradizione richiede tre generazioni. Il giapponese standard è nato invece a Yamanote, sulle colline dei samurai.

      L'accento sta sparendo, ma lo senti dai narratori di rakugo ad Asakusa. I loro eroi sono irascibili, generosi e al verde. Un edokko, dice il proverbio, non tiene mai i soldi fino al mattino.
landmarks:
  tokyo-tower:
    name: Torre di Tokyo
    teaser: Veste di bianco e arancione per riguardo ai piloti.
    story: |
      La forma viene da Parigi, ma i colori vengono dalla legge sull'aviazione, che imponeva fasce bianche e arancioni. Finita nel 1958 per portare la televisione in tutta la regione, la torre misura trecentotrentatré metri, poco più della cugina francese. Guarda verso la cima. L'acciaio scarseggiava, e parte di quello lassù è rottame di carri armati americani della guerra di Corea.
  meiji-shrine:
    name: Santuario Meiji
    teaser: Questa foresta dall'aria millenaria è stata piantata a mano.
    story: |
      Prima del santuario, guarda il bosco. Qui era quasi tutto terreno aperto, finché da tutto il Giappone non arrivarono circa centomila alberi, in memoria dell'imperatore Meiji e dell'imperatrice. Il santuario aprì nel 1920, e il bosco fu progettato per rinnovarsi da solo. Nel cortile cerca due canfori uniti da una corda sacra. Li chiamano marito e moglie.
  hachiko:
    name: Statua di Hachiko
    teaser: Tutta Shibuya aspetta accanto al cane che aspettò di più.
    story: |
      Nota l'orecchio sinistro piegato. Hachiko, un akita, veniva a prendere in questa stazione il padrone, il professor Ueno. Nel 1925 il professore morì al lavoro, e il cane continuò a venire per quasi dieci anni. Assistette perfino all'inaugurazione della propria statua. Quella fu fusa durante la guerra, questa è del 1948. Guardati intorno. Qui tutti aspettano qualcuno.
quiz:
  - ask: Che cosa imponevano gli shogun ai signori del Giappone?
    options: [Costruire una nave all'anno, Imparare l'olandese, Passare a Edo un anno su due, Consegnare le spade]
  - ask: Quale taglio si buttava spesso nella vecchia Edo?
    options: [La ventresca di tonno, Il filetto di anguilla, La coda di gambero, La guancia di orata]
  - ask: Da che cosa prende il nome il ponte rosso di Todoroki?
    options: [Da un drago, Da una principessa, Da un birrificio, Da un campo da golf]
  - ask: Secondo la leggenda, come arrivò a Tokyo la testa di Masakado?
    options: [Galleggiando, Nel becco di un corvo, Volando, Nel sacco di un monaco]
  - ask: Per tradizione, quante generazioni servono per essere un edokko?
    options: [Due, Tre, Cinque, Sette]
say:
  sugee: sughé
  Hachiko: Acìco
