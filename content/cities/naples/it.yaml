name: Napoli
tagline: Rumorosa e viva all'ombra del Vesuvio
chapters:
  origins:
    title: Cavata dalla propria cantina
    body: |
      Il nome significa città nuova, ed è superato da venticinque secoli. I Greci di Cuma tracciarono Neapolis accanto a un abitato più antico, con tre strade lunghe e dritte. Una taglia ancora il centro così di netto che la chiamano Spaccanapoli.

      Per avere la pietra bastava scavare. Il suolo è tufo giallo, cenere vulcanica tanto tenera che si può segare. Ogni casa che saliva lasciava un vuoto sotto di sé. I Romani unirono quei vuoti in cisterne, e da lì si attinse l'acqua fino al colera del 1884.

      Nella seconda guerra mondiale, migliaia di persone si ripararono laggiù dalle bombe. Ci sono dunque due Napoli, una sopra l'altra, e quella di sotto è lo stampo di quella di sopra.
  food:
    title: Mangi oggi, paghi fra otto giorni
    body: |
      Tutti conoscono la storia della regina Margherita, a cui nel 1889 sarebbe stata servita una pizza con i colori dell'Italia. Gli storici dubitano della sua lettera di ringraziamento. La pizza che tenne davvero in vita Napoli era più umile.

      Dopo la guerra, pochi potevano permettersi la legna per il forno, o la mozzarella. Così le donne mettevano una padella di grasso bollente fuori dal basso e friggevano l'impasto, ripieno di ricotta e cicoli. Si gonfiava moltissimo, e sembrava di più. Si vendeva a oggi a otto, cioè mangiavi oggi e pagavi dopo otto giorni.

      Sophia Loren è una di quelle venditrici ne L'oro di Napoli. La pizza fritta si trova ancora, ma adesso i soldi li vogliono prima.
  hiddenGems:
    title: Adotta un teschio
    body: |
      In cima al rione Sanità si apre nella collina una vecchia cava, alta come una cattedrale. È il cimitero delle Fontanelle. Qui giacciono decine di migliaia di morti senza nome, molti della peste del 1656, che uccise mezza città.

      I napoletani non sopportavano che nessuno pregasse per loro. Così una donna sceglieva un teschio, lo lucidava e lo posava su un cuscino. In cambio l'anima le appariva in sogno, le diceva il suo nome e magari le trovava un marito o un numero del lotto. Erano le anime pezzentelle, le piccole anime mendicanti.

      L'arcivescovo vietò l'usanza nel 1969. Guarda bene lo stesso. Le monete e i biglietti dell'autobus tra le ossa sono molto più recenti.
  legends:
    title: Tutto dipende da un uovo
    body: |
      Per il resto del mondo, Virgilio è un poeta. Per la Napoli medievale, dove era sepolto, era un mago e una specie di assessorato ai lavori pubblici. Si diceva che avesse fatto una mosca di bronzo che teneva lontane tutte le altre, e che avesse forato la collina di Posillipo in una sola notte.

      Il suo capolavoro fu un uovo. Lo mise in una caraffa di vetro, mise la caraffa in una gabbia di ferro e la nascose sotto la fortezza dell'isolotto di Megaride. Finché l'uovo fosse rimasto intero, la città sarebbe rimasta in piedi.

      Il posto si chiama ancora Castel dell'Ovo. Quando una tempesta ne abbatté una parte, si racconta, la regina Giovanna dovette giurare di aver sostituito l'uovo.
  language:
    title: Le canzoni che sai già
    body: |
      La canzone italiana più famosa del mondo non è in italiano. O sole mio, scritta nel 1898, è in napoletano, e quella prima O è semplicemente l'articolo il. La melodia sarebbe venuta al compositore a Odessa, ben lontano dal sole in questione.

      Il napoletano ha una grammatica sua e secoli di letteratura. Lascia spegnere le vocali finali in un mormorio, e Napoli diventa Napule. I sovrani stranieri gli hanno lasciato parole. Un barattolo è una buatta, dal francese boîte, e l'allegra confusione è ammuina, probabilmente dalla Spagna.

      Ogni settembre le canzoni nuove gareggiavano alla festa notturna di Piedigrotta. Un successo del 1880 celebrava la funicolare del Vesuvio. Il vulcano ha poi distrutto la linea, ma non Funiculì, Funiculà.
landmarks:
  san-carlo:
    name: Teatro di San Carlo
    teaser: In questo teatro gli specchi servivano a guardare il re.
    story: |
      Carlo di Borbone inaugurò questo teatro nel 1737, quattro decenni prima della Scala, e lo unì al suo palazzo per non dover uscire in strada. Quando bruciò, nel 1816, fu ricostruito in meno di un anno. Se entri, cerca gli specchi nei palchi. Sono inclinati verso il palco reale, si dice perché nessuno applaudisse prima del re.
  castel-nuovo:
    name: Maschio Angioino
    teaser: Un corteo di marmo bianco, stretto fra due torri scure.
    story: |
      Si chiama Castel Nuovo fin dal Duecento. Guarda tra le due torri dell'ingresso, dove Alfonso d'Aragona incastrò un arco di trionfo. Il rilievo lo mostra mentre entra a Napoli nel 1443, su un carro, come un imperatore romano. Non sporgerti troppo sul fossato. La leggenda ci tiene un coccodrillo, che spiegava perché dalle segrete sparissero i prigionieri.
  gesu-nuovo:
    name: Gesù Nuovo
    teaser: Una chiesa che indossa l'armatura a punte di un palazzo.
    story: |
      Quelle file di piramidi scure furono scolpite per il palazzo di un principe, nel 1470. Quando i gesuiti lo comprarono, tennero la facciata e dietro costruirono una chiesa. Avvicinati e cerca i piccoli segni incisi sulle punte. Probabilmente sono marchi dei tagliapietre, anche se uno studioso li ha letti come uno spartito. Poi entra, dentro è tutto marmo colorato.
quiz:
  - ask: Quale pietra fu cavata da sotto Napoli per costruirla?
    options: [Marmo bianco, Tufo giallo, Arenaria rossa, Granito grigio]
  - ask: Che cosa significava comprare una pizza a oggi a otto?
    options: [Mangiarla alle otto, Tagliarla in otto, Avere l'ottava gratis, Pagare dopo otto giorni]
  - ask: Che cosa si adottava alle Fontanelle?
    options: [Teschi, Gatti, Fontane, Statue]
  - ask: Chi avrebbe nascosto un uovo sotto il castello?
    options: [San Gennaro, Virgilio, Ulisse, Nerone]
  - ask: Che cosa significa la O di O sole mio?
    options: [Oh, Oppure, Il, Mio]
say:
  Napule: Nàpule
  boîte: buàt
