name: Lione
tagline: Due fiumi, due colline e un pranzo lunghissimo
chapters:
  origins:
    title: L'imperatore nella vigna
    body: |
      Nel 1528 un mercante di panni lionese faceva zappare la sua vigna, quando le vanghe urtarono del bronzo. C'era inciso il discorso di un imperatore romano, così fedele da includere perfino le sue divagazioni.

      L'oratore era Claudio, ed era nato qui. La città era stata fondata nel 43 avanti Cristo come Lugdunum, sulla collina di Fourvière, sopra l'incontro del Rodano e della Saona. Divenne presto capitale delle Gallie, con quattro acquedotti e una zecca. Nel discorso Claudio esorta un Senato riluttante ad ammettere i galli. Roma, sostiene, è sempre cresciuta accogliendo chi veniva da fuori.

      La spuntò, e Lione appese le sue parole al muro. Seguì anche il consiglio. Le fortune successive le vennero da banchieri fiorentini, stampatori tedeschi e seta italiana.
  food:
    title: Le madri di Lione
    body: |
      I grandi chef di Lione erano donne. Molte avevano cucinato per ricche famiglie di setaioli, e quando si misero in proprio furono chiamate mères, le madri. Servivano una manciata di piatti, alla perfezione, e non accettavano suggerimenti.

      La più grande fu Eugénie Brazier. Da bambina aveva badato ai maiali e visto appena la scuola, e arrivò in città come ragazza madre. Nel 1921 aprì in rue Royale. La sua specialità era la pollastra in mezzo lutto, con lamelle di tartufo nero che trasparivano dalla pelle bianca. Nel 1933 aveva due ristoranti e sei stelle Michelin, impresa ineguagliata per decenni.

      Dopo la guerra un giovane salì in bicicletta a chiederle lavoro. Lei gli fece mungere le mucche e stirare le tovaglie. Si chiamava Paul Bocuse.
  hiddenGems:
    title: La scala dei voraci
    body: |
      Al numero nove di place Colbert, sui pendii della Croix-Rousse, c'è una porta qualunque. Dietro, sei piani di scala aperta salgono a zigzag come un telaio gigante. È la corte dei Voraci, ed è una traboule, uno delle centinaia di passaggi che attraversano i palazzi di Lione da una via all'altra.

      I tessitori di seta, i canuts, ci portavano a valle le stoffe. Erano pagati così poco che insorsero nel 1831, e di nuovo tre anni dopo. I Voraci erano una società di tessitori, nata, si dice, per protestare contro la caraffa del vino sempre più piccola.

      Un secolo più tardi la Resistenza usò le stesse scorciatoie per seminare la Gestapo. Qui abita gente, quindi passa in silenzio, come facevano loro.
  legends:
    title: La testa nel lago
    body: |
      Il grande parco di Lione ha un lago, uno zoo e migliaia di rose, e porta il nome di una cosa che nessuno ha mai visto. È la Tête d'Or, la testa d'oro.

      Il nome è più vecchio del parco. Qui c'erano le paludi del Rodano, e si diceva che dei crociati, o forse dei barbari, vi avessero sepolto un tesoro, con una testa di Cristo d'oro massiccio. Una volta fu ingaggiata una veggente, senza successo. Quando si tracciò il parco, nel 1856, a scavare il lago furono messi i tessitori disoccupati, che di certo scavarono con attenzione.

      Secondo una versione la trovarono. Cominciarono ad azzuffarsi, e la testa pianse a quella vista, finché le lacrime riempirono la buca e la nascosero di nuovo. Puoi noleggiare una barca e cercarla.
  language:
    title: Il burattino del cavadenti
    body: |
      Laurent Mourguet era un tessitore di seta rimasto senza lavoro con la Rivoluzione, così si mise a cavare denti. Per attirare i clienti, e forse coprire le urla, recitava con i burattini. Verso il 1808 intagliò un tessitore dalla faccia tonda, con il codino, che scansava l'affitto e bastonava i gendarmi. Lo chiamò Guignol.

      Guignol parlava come il suo pubblico, un francese impastato con l'antica lingua della regione, il francoprovenzale. Un bambino è un gone. Una donna è una fenotte. La funicolare è la ficelle, lo spago. Quella parlata è quasi svanita, ma il burattino la tiene in funzione.

      Un'abitudine sopravvive fuori dal teatrino. Dove gli altri francesi dicono je le sais, lo so, un lionese dice j'y sais. I maestri lo correggono da duecento anni, senza risultato.
landmarks:
  fourviere-basilica:
    name: Basilica di Fourvière
    teaser: I lionesi la chiamano l'elefante capovolto. Guarda le torri.
    story: |
      Nel 1870, mentre i prussiani avanzavano, i cattolici di Lione promisero a Maria una grande chiesa se la città fosse stata risparmiata. Lo fu. Le quattro torri tozze sono le zampe dell'elefante, e dentro quasi tutto scintilla di mosaici. Ora cerca la Madonna dorata sulla vecchia cappella accanto. Per la sua inaugurazione la gente mise lumini alle finestre, e da quella sera nacque la Festa delle Luci.
  saint-jean-cathedral:
    name: Cattedrale di Saint-Jean
    teaser: Trecento anni di cantiere, e un fumetto accanto alla porta.
    story: |
      I costruttori partirono dal lato del fiume nel XII secolo e arrivarono a questa facciata trecento anni dopo, usando pietre delle rovine romane. Le grandi statue furono distrutte nelle guerre di religione. Ma avvicinati ai portali e troverai centinaia di piccole formelle, con storie bibliche, mostri e lavori dei campi. Dentro c'è un orologio astronomico, con un gallo meccanico in cima.
  institut-lumiere:
    name: Istituto Lumière
    teaser: La strada si chiama via del Primo Film, e dice sul serio.
    story: |
      Nel marzo 1895 Louis Lumière piazzò una scatola di legno in questa strada e girò la manovella mentre gli operai uscivano dalla fabbrica di famiglia. Il film durava meno di un minuto, e le sue dive erano soprattutto donne dai grandi cappelli. Cerca dietro il vetro il tetto del capannone, proprio quello dell'inquadratura. La grande villa la costruì suo padre, con i guadagni delle lastre fotografiche.
quiz:
  - ask: Di quale imperatore era il discorso trovato in una vigna?
    options: [Claudio, Nerone, Traiano, Adriano]
  - ask: Che cosa mette in mezzo lutto la pollastra di Eugénie Brazier?
    options: [Il nero di seppia, Le olive nere, Il tartufo, Le prugne secche]
  - ask: Che cos'è una traboule?
    options: [Un telaio, Un passaggio tra i palazzi, Una caraffa, Una chiatta]
  - ask: Che cosa sarebbe sepolto nel grande parco di Lione?
    options: [Una testa d'oro, Una campana d'argento, Un carro romano, Una spada di cristallo]
  - ask: Di che cosa visse il creatore di Guignol dopo la seta?
    options: [Puliva camini, Guidava un traghetto, Faceva il pane, Cavava denti]
say:
  Guignol: Ghignòl
  traboule: trabùl
  canuts: canù
