name: Roma
tagline: Ogni secolo ha lasciato qualcosa in tavola
chapters:
  origins:
    title: Dalla capanna al palazzo
    body: |
      Gli antichi romani comandavano dalla Britannia all'Egitto, e uno dei loro vanti era una capanna di paglia. Stava sul Palatino, e credevano che ci avesse abitato Romolo. Ogni volta che si rovinava, la riparavano tale e quale a prima.

      Secondo la tradizione, lui fondò la città nel 753 avanti Cristo, dopo essere stato allattato da una lupa. Sulla lupa gli archeologi non garantiscono. Ma proprio su quel colle hanno trovato buchi di palo scavati nella roccia, tracce di capanne dell'età del ferro sopra un guado del Tevere.

      Augusto scelse di vivere lì accanto, e i suoi successori costruirono fino a coprire quasi tutta la cima. Il nome del colle passò a indicare la casa. È da lì che viene la parola palazzo.
  food:
    title: Il quinto quarto
    body: |
      Una bestia ha quattro quarti, ma i cuochi romani ne contano cinque. Il quinto quarto è ciò che resta tolti i tagli pregiati, e la sua patria è Testaccio, dove il grande mattatoio della città lavorò fino al 1975.

      Gli operai erano spesso pagati in parte con code e trippa, e le cucine del rione impararono a ricavarne il meglio. La coda di bue, cotta per ore con pomodoro e tanto sedano, diventò la coda alla vaccinara. La trippa si ravvivava con menta e pecorino, e si serviva di sabato.

      Perfino la collina accanto è fatta di avanzi. Monte Testaccio è un cumulo di milioni di antiche anfore da olio in cocci. Nei suoi fianchi freschi furono scavate cantine, che oggi ospitano ristoranti e locali notturni.
  hiddenGems:
    title: Una scala lunga duemila anni
    body: |
      A due passi dal Colosseo, San Clemente sembra una bella chiesa fra le tante. È del XII secolo, e un mosaico d'oro a girali di foglie ne riempie l'abside. Ma nel 1857 il priore irlandese, Joseph Mullooly, cominciò a scavare sotto il pavimento.

      Trovò un'intera basilica più antica, del IV secolo. In uno dei suoi affreschi medievali, un nobile infuriato urla ai servi che trascinano una colonna. Le sue parole sono tra le prime scritte in volgare italiano, e sono volgari in tutti i sensi.

      Poi la scala scende ancora, fino alle stanze della Roma imperiale. Ecco un vicolo stretto, e un santuario dove i fedeli di Mitra cenavano su banconi di pietra. Fermati, e sentirai l'acqua scorrere nel buio.
  legends:
    title: L'angelo che ripose la spada
    body: |
      Nell'anno 590 la peste stava svuotando Roma. Aveva già ucciso il papa, e il suo successore, Gregorio, chiamò i superstiti a percorrere le strade in preghiera. Fin qui, la storia.

      Il resto è una leggenda medievale. Mentre la processione si avvicinava al Tevere, Gregorio alzò gli occhi verso l'enorme tomba rotonda dell'imperatore Adriano. In cima c'era l'arcangelo Michele, che puliva una spada insanguinata e la infilava nel fodero. La peste era finita.

      Da allora la tomba è stata fortezza e prigione, ma per i romani è Castel Sant'Angelo, in ricordo di quella visione. Sulla sommità sta un Michele di bronzo. A prima vista sembra che stia sguainando l'arma. Ora sai da che parte va la lama.
  language:
    title: La statua che risponde a tono
    body: |
      I romani finiscono di rado un verbo. Nel loro dialetto, il romanesco, andare si accorcia in annà. La paroletta daje può voler dire forza, sbrigati oppure bravo. È una parlata fatta per la battuta pronta, in una città dove anche il marmo dice la sua.

      Nel 1501 una malconcia statua antica fu collocata vicino a piazza Navona. La gente la chiamò Pasquino e le appese addosso versi anonimi, in latino, in italiano e poi in dialetto, per deridere papi e cardinali. Una satira così si chiama ancora pasquinata.

      Quella lingua tagliente trovò il suo poeta in Giuseppe Gioachino Belli, che scrisse più di duemila sonetti in romanesco. Più tardi fece il censore pontificio e chiese che fossero bruciati. Per fortuna non gli diedero retta.
landmarks:
  colosseum:
    name: Colosseo
    teaser: Perché il muro più famoso di Roma è così pieno di buchi?
    story: |
      Guarda i buchi che crivellano la pietra. Un tempo questi blocchi erano uniti da grappe di ferro, strappate via nel Medioevo. L'arena fu inaugurata nell'anno 80, dove c'era il lago privato di Nerone, e conteneva circa cinquantamila persone. Sopra gli archi esterni superstiti puoi ancora trovare dei numeri romani. Indicavano agli spettatori da quale ingresso passare.
  pantheon:
    name: Pantheon
    teaser: Un tempio con un buco nel tetto e il nome di un altro sopra la porta.
    story: |
      L'iscrizione nomina Agrippa, ma il suo tempio bruciò, e questo fu completato sotto Adriano. Le colonne di granito del pronao arrivarono per nave dall'Egitto. Dentro, la cupola sale dal pavimento tanto quanto è larga, circa quarantatré metri. L'apertura in cima non ha vetro, quindi abbassa lo sguardo e cerca i piccoli fori che fanno defluire la pioggia.
  trevi-fountain:
    name: Fontana di Trevi
    teaser: Due cavalli, due umori del mare e un acquedotto che funziona ancora.
    story: |
      Qui termina un acquedotto inaugurato nel 19 avanti Cristo, che scorre ancora. Nicola Salvi progettò la fontana e morì prima che fosse finita, nel 1762. Il gigante al centro è Oceano. Confronta i suoi due cavalli. Uno è agitato e l'altro placido, come il mare. Le monete nella vasca vengono raccolte e date in beneficenza.
  trajans-column:
    name: Colonna Traiana
    teaser: Due guerre avvolte come un nastro intorno a una colonna.
    story: |
      Parti dal basso e segui la spirale. Fa ventitré giri e racconta le due guerre di Traiano in Dacia, nell'attuale Romania. Nota quante volte i soldati costruiscono invece di combattere. La colonna fu completata nell'anno 113, e al suo interno sale una scala. In cima c'era l'imperatore, ma un papa diede il suo posto a san Pietro.
  spanish-steps:
    name: Scalinata di piazza di Spagna
    teaser: Una barca che affonda, l'ultima finestra di un poeta e una scala pagata da un francese.
    story: |
      La piazza deve il nome all'ambasciata spagnola, ma il denaro per la scalinata lo lasciò un diplomatico francese. Ai suoi piedi c'è la fontana di Pietro Bernini, a forma di barca che affonda. La fece bassa perché l'acqua aveva poca pressione. Rivolto ai gradini, guarda la casa a destra. Lì morì nel 1821 il poeta John Keats, a venticinque anni.
  santa-maria-in-cosmedin:
    name: Santa Maria in Cosmedin
    teaser: Un volto di marmo aspetta nel portico. I bugiardi tengano le mani in tasca.
    story: |
      Il grande volto di marmo nel portico è la Bocca della Verità, che secondo la leggenda mozza la mano ai bugiardi. Forse in origine era un antico tombino. Gregory Peck finse di perderci la mano nel film Vacanze romane. Entra anche in chiesa, dove il pavimento medievale è tutto un vortice di tessere di pietra colorata.
quiz:
  - ask: Quale parola deriva dal nome di un colle romano?
    options: [Tempio, Palazzo, Villa, Castello]
  - ask: Di che cosa è fatto Monte Testaccio?
    options: [Di cenere vulcanica, Di gusci di ostrica, Di anfore rotte, Di schegge di marmo]
  - ask: Quale dio aveva un santuario sotto San Clemente?
    options: [Mitra, Nettuno, Giano, Bacco]
  - ask: Secondo la leggenda, che cosa finì quando l'angelo ripose la spada?
    options: [Un assedio, Una piena, Un incendio, La peste]
  - ask: Chi è Pasquino?
    options: [Un burattino, Un cuoco del papa, Una statua, Un traghettatore]
