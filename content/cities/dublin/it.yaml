name: Dublino
tagline: Una città che va a conversazione
chapters:
  origins:
    title: Lo stagno nero sotto il prato
    body: |
      Dietro il castello di Dublino c'è un prato rotondo dove a volte atterrano gli elicotteri. Più o meno lì ormeggiavano le navi vichinghe. Il piccolo fiume Poddle si allargava in uno scuro bacino di marea prima di unirsi al Liffey. In irlandese si dice Dubh Linn, lo stagno nero.

      I vichinghi vi si accamparono nell'anno 841 e si arricchirono con argento e schiavi. Più a monte c'era un villaggio gaelico, presso un passaggio di rami intrecciati. Da lì viene l'altro nome della città, quello dei cartelli, Baile Átha Cliath, la città del guado di graticci.

      Poi arrivarono i normanni, e nel 1204 re Giovanni ordinò il castello da cui l'Inghilterra avrebbe comandato per sette secoli. Lo stagno fu interrato. Ma il Poddle scorre ancora sotto le strade, più nero che mai.
  food:
    title: Lo stufato che ti aspetta alzato
    body: |
      Il coddle di Dublino non è una bellezza. È fatto di salsicce, pancetta, patate e cipolle, sobbollite insieme senza rosolare, così le salsicce escono pallide come sono entrate. Gli altri irlandesi tendono a fare un passo indietro.

      Ma aveva un compito. Nelle case popolari serviva a finire la carne prima del venerdì, quando i cattolici non ne mangiavano. E il sabato sera la pentola poteva restare per ore sul fuoco, senza danni, finché qualcuno tornava dal pub.

      Quello che aveva bevuto si produceva poco più in là, a St James's Gate, dove nel 1759 Arthur Guinness firmò un affitto per novemila anni. Ancora oggi ogni pinta deve riposare a metà spillatura. A Dublino, niente di buono si offende se deve aspettare.
  hiddenGems:
    title: La biblioteca che rinchiudeva i lettori
    body: |
      Proprio dietro la cattedrale di San Patrizio, un cancelletto e qualche gradino portano nel 1707. Quell'anno una legge fece della raccolta dell'arcivescovo Narcissus Marsh la prima biblioteca pubblica d'Irlanda, e da allora si è mosso ben poco. Gli scaffali di quercia scura sono gli stessi, e quasi tutti i libri stanno dove furono messi.

      Il pubblico si rivelò di mano lesta. Perciò in fondo troverai tre gabbie di rete, dove i lettori venivano chiusi con i volumi più rari. Alcune legature portano fori di proiettile della Rivolta di Pasqua del 1916.

      Qui hanno letto Bram Stoker e James Joyce. Si dice che l'arcivescovo torni di notte a sfogliare i libri, cercando il biglietto d'addio che la nipote vi nascose prima di fuggire per amore.
  legends:
    title: In cerca di Molly Malone
    body: |
      Ogni dublinese sa che Molly Malone spingeva il carretto per le strade, vendendo vongole e cozze, finché una febbre se la portò via. Il suo fantasma, dice la canzone, lo spinge ancora. L'unico guaio è che nessuno riesce a trovarla.

      La ballata compare nel XIX secolo, stampata a Boston e a Londra, e sa molto di varietà. Questo non ha fermato la città. Per il suo millenario, nel 1988, dai registri fu tirata fuori una Mary Malone morta nel 1699, e si dichiarò che era lei. Gli storici fecero notare che Dublino era stata piena di Mary Malone.

      Ebbe comunque la sua statua di bronzo, oggi in Suffolk Street. Stadi interi cantano il suo ritornello. Per una che probabilmente non è mai vissuta, è viva e vegeta come i suoi molluschi.
  language:
    title: Inglese foderato di irlandese
    body: |
      Se un dublinese ti dice, alla lettera, che è dopo aver perso l'autobus, non si è confuso. Vuol dire che l'ha appena perso. La grammatica è irlandese, trasportata parola per parola da generazioni che cambiarono lingua ma non abitudini.

      L'irlandese non ha un semplice sì o no, quindi si tende a rispondere con il verbo. Vieni? Vengo. Give out significa sgridare, altra traduzione letterale. Uno yoke è qualsiasi oggetto di cui ti sfugge il nome. E grand copre tutto, da perfettamente felice ad appena vivo.

      James Joyce partì da giovane e passò il resto della vita a mettere per iscritto questa parlata. Gli sarebbe piaciuto il saluto abituale, che mostra che cosa la città si aspetta da te. Qui si dice what's the story, qual è la storia?
landmarks:
  st-patricks-cathedral:
    name: Cattedrale di San Patrizio
    teaser: Qui comandava l'autore di Gulliver, e non se n'è mai andato.
    story: |
      Jonathan Swift fu decano di questa cattedrale per oltre trent'anni. Cerca nel pavimento la targa d'ottone della sua tomba, vicino all'amata Stella. Poi trova la vecchia porta di legno con un buco. Nel 1492, si racconta, il conte di Kildare ci infilò il braccio per tendere la mano ai nemici. Per questo qui tentare la sorte si dice rischiare il braccio.
  trinity-college:
    name: Trinity College
    teaser: Varchi una porticina di legno e il traffico scompare.
    story: |
      Elisabetta I fondò questa università nel 1592, e Oscar Wilde e Samuel Beckett calcarono da studenti questi ciottoli. La biblioteca custodisce il Libro di Kells, miniato dai monaci circa milleduecento anni fa. Osserva come la gente tratta il campanile davanti a te. Gli studenti ci girano intorno, perché pare che chi passa sotto mentre suona la campana venga bocciato agli esami.
  christ-church-cathedral:
    name: Cattedrale di Christ Church
    teaser: Fondata da un vichingo, salvata dal whiskey, abitata da un gatto e un ratto famosi.
    story: |
      Un re norreno, Sitric Barba di Seta, fondò questa chiesa quasi mille anni fa. Molto di ciò che vedi, compreso il ponte coperto sulla strada, lo pagò un distillatore vittoriano. Dentro, osserva la parete nord, che pende visibilmente in fuori. Nella cripta giacciono un gatto e un ratto mummificati. Rimasero incastrati nell'organo, a quanto pare in pieno inseguimento.
quiz:
  - ask: Che cosa significa Dubh Linn?
    options: [Stagno nero, Collina verde, Ponte lungo, Acqua chiara]
  - ask: Che cosa hanno di insolito le salsicce del coddle?
    options: [Sono affumicate, Sono di pesce, Si servono fredde, Non vengono rosolate]
  - ask: A che cosa servivano le gabbie della biblioteca di Marsh?
    options: [Agli uccelli canori, Ai libri proibiti, Ai lettori, Ai cani da guardia]
  - ask: Che cosa vendeva Molly Malone?
    options: [Rose e violette, Vongole e cozze, Mele e pere, Nastri e pizzi]
  - ask: Che cosa vuol dire give out a Dublino?
    options: [Pagare, Svenire, Sgridare, Cantare]
say:
  Dubh: Duv
  Baile Átha Cliath: Balia Aa Clìa
  Malone: Malòun
