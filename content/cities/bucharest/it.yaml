name: Bucarest
tagline: Un po’ Parigi, un po’ bazar, e i tigli a giugno
chapters:
  origins:
    title: Firmato Dracula
    body: |
      A Bucarest piacerebbe essere stata fondata da un pastore. Si chiamava Bucur, dice la tradizione, suonava il flauto in riva alla Dâmbovița, e il suo nome è parente della parola gioia.

      Le carte sono meno bucoliche. La prima menzione certa è un documento del settembre 1459, emesso da Vlad l’Impalatore. Non ha nulla di sinistro. Conferma alcune terre ai proprietari. Vlad teneva qui un forte per sorvegliare la strada del Danubio, da cui sarebbero arrivati gli ottomani.

      Intorno alla corte si raccolsero gli artigiani, e le vie portano ancora i nomi dei loro mestieri. A Lipscani si vendevano le merci di Lipsia. Nonostante incendi, peste e terremoti, il borgo superò i rivali e nel 1862 divenne capitale della Romania.
  food:
    title: La sera in cui finì il budello
    body: |
      Una sera affollata dell’Ottocento, si racconta, la locanda di Iordache in via Covaci rimase senza budello per le salsicce. Il cuoco arrotolò il ripieno tra le mani e lo mise così sulla griglia. Un giornalista, cliente fisso, battezzò il risultato mititei, i piccolini. Oggi quasi tutti dicono mici.

      Sono fatti di carne macinata, aglio, santoreggia e brodo, con un segreto, il bicarbonato, che li rende soffici. Nel 2013 si scoprì che le norme europee non lo prevedevano. Il paese insorse, e Bruxelles fece un’eccezione.

      La fila va fatta al mercato di Obor, dove il fumo si vede dal tram. Ti danno un vassoietto di cartone, senape, pane e uno stuzzicadenti. A nessuno è mai servito altro.
  hiddenGems:
    title: La chiesa che andò a fare un giro
    body: |
      Dietro un muro di condomini, vicino al fiume, si nasconde una chiesetta del Cinquecento. Si chiama Mihai Vodă, e un tempo stava su una collina, a quasi trecento metri da lì.

      Negli anni Ottanta Nicolae Ceaușescu spianava buona parte della città vecchia per il suo nuovo centro. Un ingegnere, Eugeniu Iordăchescu, non poteva sopportarlo. Guardando un cameriere portare i bicchieri su un vassoio, ebbe un’idea. Avrebbe scavato sotto una chiesa, gettato un vassoio di cemento, e l’avrebbe fatta scorrere su rotaie lontano dagli occhi del dittatore.

      Mihai Vodă fece il viaggio nel 1985, a pochi metri l’ora. Il monastero che la circondava fu distrutto. Ma diverse chiese si salvarono così, e sono ancora dove lui le ha parcheggiate.
  legends:
    title: Chi era Zaraza?
    body: |
      Tra le due guerre Bucarest faceva tardi nei suoi ristoranti con giardino, e la voce che amava era quella di Cristian Vasile. Il suo tango più grande si intitolava Zaraza.

      Ti diranno che era una bella donna rom, e la sua amante. Un cantante rivale, pazzo d’invidia, la fece uccidere. Vasile rubò le sue ceneri e le mangiò, un cucchiaio ogni sera, e non cantò mai più. La storia è così nota che molti la credono vera. In questa forma si deve soprattutto a un racconto di Mircea Cărtărescu, e nulla prova che lei sia esistita, né che il rivale abbia fatto del male a qualcuno.

      La melodia veniva dal Sudamerica, con parole ben diverse. Nell’originale un carrettiere canta a Zaraza, e Zaraza è il suo bue.
  language:
    title: Latino con souvenir
    body: |
      Il romeno è un latino lasciato a crescere in oriente. Riconoscerai subito bună seara, buonasera. Ma sì si dice da, alla slava, e Bucarest non ha mai smesso di raccogliere parole dai suoi visitatori.

      Dei lunghi secoli ottomani ha tenuto ciorbă, la zuppa acida, e l’onnipresente hai, andiamo. Poi i figli della nobiltà studiarono in Francia, e tornarono a costruire una Piccola Parigi. Passeggiavano sul trotuar e leggevano sotto un abajur. Il commediografo Caragiale fece carriera deridendo il loro francese mal digerito. Ancora oggi si dice mersi molto prima del corretto mulțumesc.

      Il complimento preferito della città è un prestito dei vicini rom. Un bel film, una bella giacca o un’intera serata possono essere mișto.
landmarks:
  palace-of-parliament:
    name: Palazzo del Parlamento
    teaser: È più lontano di quanto sembri. Continua a camminare.
    story: |
      Ceaușescu iniziò questo colosso nel 1984, mentre il suo popolo faceva la fila per il cibo. Circa quarantamila abitanti furono sfrattati per sgomberare il quartiere. L’architetta capo, Anca Petrescu, non aveva trent’anni quando vinse l’incarico. Le stanze sono un migliaio. Guarda il balcone centrale, rivolto al viale. Lui non ci tenne mai un discorso, perché nel 1989 fu rovesciato e fucilato.
  athenaeum:
    name: Ateneo Romeno
    teaser: È rotondo per via di un circo, ed esiste grazie agli spiccioli.
    story: |
      Quando i soldi finirono, i fondatori chiesero a tutti una moneta. Date un leu per l’Ateneo, diceva lo slogan, e i romeni lo citano ancora. La sala aprì nel 1888, su fondamenta circolari gettate per un circo equestre. Dietro le colonne, cerca cinque ritratti di sovrani a mosaico. Dentro, scale a chiocciola di marmo rosa salgono verso il palco dove suonò George Enescu.
quiz:
  - ask: Chi emise il primo documento che nomina Bucarest?
    options: [L’imperatore Traiano, Vlad l’Impalatore, Solimano il Magnifico, Il pastore Bucur]
  - ask: Che cosa rende soffici i mici?
    options: [L’albume, La grappa di prugne, Il bicarbonato, La farina di mais]
  - ask: Che cosa diede a Iordăchescu l’idea di spostare le chiese?
    options: [Il vassoio di un cameriere, Il guscio di una chiocciola, Un trenino, Una partita a scacchi]
  - ask: Chi è Zaraza nella canzone originale?
    options: [Una ballerina, Una nave, Una nonna, Un bue]
  - ask: Da quale lingua viene mișto?
    options: [Dal francese, Dal turco, Dal latino, Dal romaní]
say:
  mulțumesc: mulzumèsc
  Ceaușescu: Ciauscescu
