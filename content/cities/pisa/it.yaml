name: Pisa
tagline: Una potenza marinara in secca, un po’ inclinata
chapters:
  origins:
    title: Il porto che perse il mare
    body: |
      Nel 1998, accanto a una stazione di Pisa, degli operai trovarono una nave. Poi un’altra. Alla fine uscirono dal fango i resti di una trentina di imbarcazioni antiche, alcune con il carico. Oggi il mare è a una decina di chilometri, ma questo era un mondo di lagune e approdi.

      Nel Medioevo Pisa divenne una grande repubblica marinara. Il bottino di un’incursione a Palermo aiutò a pagare il duomo. Fibonacci, figlio di un mercante, imparò le cifre indo-arabe in Nordafrica, e nel 1202 scrisse il libro che contribuì a insegnarle all’Europa.

      La fortuna finì nel 1284, quando Genova distrusse la flotta alla Meloria. Il porto si interrò, e Firenze prese la città. Resta il marmo bianco, come lasciato dalla marea.
  food:
    title: La cena della tempesta
    body: |
      Solo Pisa poteva ricavare uno spuntino dalla sua peggiore sconfitta. Dopo la Meloria, si racconta, le galee genovesi cariche di prigionieri pisani incapparono in una tempesta. Si ruppero orci d’olio, scoppiarono sacchi di ceci, e l’acqua di mare ridusse tutto in poltiglia. Lasciata al sole, si rivelò squisita.

      Ecco la cecina, una sottile torta dorata di farina di ceci, acqua, olio e sale. Le pizzerie la cuociono in enormi teglie rotonde, croccante sopra e cremosa dentro. Si mangia bollente, con il pepe nero, spesso infilata in una focaccina morbida.

      Genova la chiama farinata. Nella vicina Livorno è semplicemente torta, e se lì chiedi una cecina tutti sapranno dove hai pranzato ieri.
  hiddenGems:
    title: Tutto il mondo sul muro di un convento
    body: |
      Vicino alla stazione, chi ha fretta si perde una delle ultime opere pubbliche di Keith Haring. Esiste perché uno studente pisano, Piergiorgio Castellani, riconobbe l’artista in una strada di New York e attaccò discorso.

      Nel giugno 1989 Haring venne a dipingere una parete del convento di Sant’Antonio. Tracciò i contorni neri a mano libera, e aiutanti del posto li riempirono di colori tenui, intonati ai palazzi. Trenta figure danzano incastrate come in un puzzle. Cerca le forbici umane che tagliano un serpente, e i quattro corpi che formano la croce pisana.

      Si chiama Tuttomondo. Haring morì di Aids otto mesi dopo, a trentun anni. Proprio in basso, una figura gialla se ne va di corsa verso il centro.
  legends:
    title: I graffi che non si lasciano contare
    body: |
      Sul fianco nord del duomo, di fronte al camposanto, un pezzo di marmo è segnato da una fila di forellini. I pisani li chiamano le unghiate del diavolo.

      Dice la leggenda che guardava crescere la chiesa e non ne sopportava la bellezza. Così si arrampicò sul muro per abbatterla. Un angelo lo trascinò via, e gli artigli affondarono nella pietra. In realtà il blocco è un frammento romano, uno dei tanti riusati dai costruttori, alcuni con l’iscrizione capovolta.

      Ma il diavolo ebbe una piccola rivincita. Conta i fori, e ne troverai circa centocinquanta. Ricontali, e dicono che il totale non sarà mai lo stesso. C’è chi ci prova prima degli esami.
  language:
    title: L’arte di insultare i vicini
    body: |
      Pisa è forse la città più insultata della lingua italiana. Dante la chiamò vituperio delle genti, e si augurò che due isole tappassero l’Arno per annegare tutti. Un proverbio toscano sentenzia che è meglio un morto in casa che un pisano all’uscio. I pisani hanno la risposta pronta. Che Dio t’accontenti.

      La danno nel loro vernacolo, dove la c dura tra vocali può sparire, e la casa diventa la 'asa. La elle passa spesso a erre, e l’articolo il suona er. Renato Fucini mise questa voce in cento sonetti comici nel 1872, firmati con un anagramma, Neri Tanfucio.

      La parola da portare via è gaò, un’esclamazione buona per tutto. Con vicini così, ce ne vuole una.
landmarks:
  leaning-tower:
    name: Torre pendente
    teaser: Guarda bene, perché oltre a pendere è anche curva.
    story: |
      I lavori cominciarono nel 1173, e il terreno molle cedette presto. Le guerre fermarono il cantiere per quasi un secolo, il che lasciò assestare il suolo e probabilmente salvò la torre. Segui il profilo verso l’alto. I costruttori successivi cercarono di correggere la pendenza, perciò è un po’ curva, come una banana. Gli ingegneri moderni l’hanno stabilizzata togliendo terra sotto il lato più alto.
  santa-maria-della-spina:
    name: Santa Maria della Spina
    teaser: Una minuscola chiesa gotica, scrigno per una sola spina.
    story: |
      Tutte queste guglie e questi santi di marmo si affollano su una chiesa poco più grande di un fienile. Deve il nome a una spina, ritenuta della corona di Cristo, che un tempo custodiva. Guarda come sta appollaiata sulla spalletta. Prima era più in basso, in balia dell’Arno, finché nel 1871 si cominciò a smontarla per ricostruirla più in alto.
quiz:
  - ask: Quale città distrusse la flotta pisana alla Meloria?
    options: [Venezia, Amalfi, Napoli, Genova]
  - ask: Con quale farina si fa la cecina?
    options: [Di castagne, Di ceci, Di mais, Di segale]
  - ask: Chi dipinse Tuttomondo?
    options: [Andy Warhol, Banksy, Keith Haring, Roy Lichtenstein]
  - ask: Secondo la leggenda, che cosa forò il marmo del duomo?
    options: [Le frecce genovesi, Le lacrime di un santo, Le unghie del diavolo, I denti di un drago]
  - ask: Che cosa scrisse Renato Fucini in vernacolo pisano?
    options: [Sonetti, Prediche, Opere liriche, Ricette]
