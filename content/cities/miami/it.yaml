name: Miami
tagline: Dove i Caraibi hanno l’ultima parola
chapters:
  origins:
    title: La signora Tuttle e la gelata
    body: |
      Julia Tuttle, una vedova di Cleveland, viveva in un vecchio forte sul fiume Miami e diceva a tutti che lì sarebbe sorta una grande città. Mancava solo una ferrovia. Scrisse più e più volte al magnate Henry Flagler, che non era interessato.

      Poi, nell’inverno cominciato nel 1894, due gelate terribili uccisero gli aranceti della Florida. Il freddo risparmiò la baia di Biscayne. Si racconta che lei mandò a Flagler un rametto vivo e fiorito. Di certo gli offrì metà delle sue terre.

      Il treno arrivò nel 1896, e quel luglio poche centinaia di uomini votarono la nascita di Miami. Molti erano operai neri, presto confinati in un quartiere a parte. La fondatrice, essendo donna, non poté nemmeno votare.
  food:
    title: Mai bere una colada da soli
    body: |
      I visitatori fanno ogni giorno lo stesso errore. Ordinano una colada, ricevono un bicchiere modesto e una pila di ditali di plastica, buttano i ditali e bevono. Hanno appena preso il caffè per cinque.

      Lo portarono gli esuli cubani negli anni Sessanta. Le prime gocce si sbattono con lo zucchero in una pasta chiara, che risale come schiuma dolce, l’espumita. Quando l’aria condizionata sigillò i ristoranti, i proprietari aprirono uno sportello nel muro perché le chiacchiere sul marciapiede continuassero. È la ventanita, la finestrella.

      A quella del Versailles, in Calle Ocho, i candidati alla presidenza fanno la fila con i pensionati per crocchette al prosciutto e sfoglie alla guava. L’ora giusta è le tre e cinque, perché il prefisso di Miami è tre zero cinque.
  hiddenGems:
    title: Case senza terreno
    body: |
      Guarda a sud dalla punta di Key Biscayne e penserai a un colpo di sole. Al largo, nella baia, una manciata di case di legno sta in piedi sull’acqua.

      È Stiltsville. Cominciò negli anni Trenta con un certo Crawfish Eddie, che vendeva esche, birra e zuppa in una baracca sulle secche. Seguirono i club, a comoda distanza dalla legge. Il Quarterdeck ospitava i ricchi, e al Bikini Club l’abito giusto valeva da bere gratis. Si arrivò a ventisette costruzioni.

      Gli uragani sono riusciti dove la polizia aveva fallito. Le poche superstiti appartengono al parco nazionale di Biscayne, e per avvicinarle serve una barca. Sotto le verande scivolano le razze, e i clienti fissi sono tutti cormorani.
  legends:
    title: Tredicesimo piano, prego
    body: |
      L’hotel Biltmore domina Coral Gables con una torre ispirata alla Giralda di Siviglia. Aprì nel 1926, con gondole per gli ospiti e, ben presto, una bisca ai piani alti. Lì, una notte del 1929, fu ucciso a colpi di pistola Fatty Walsh, un gangster di New York.

      Dicono che non abbia mai lasciato la stanza. Gli ospiti sentono fumo di sigaro nei corridoi vuoti, e le porte si aprono educate davanti alle cameriere col vassoio. Soprattutto gli piace l’ascensore. Pare che porti le belle donne al tredicesimo piano, qualunque tasto premano.

      L’albergo fu poi ospedale militare e restò vuoto per anni, mentre i ragazzi ci entravano per spaventarsi. Oggi è di nuovo sontuoso. Fatty, a quanto pare, approva il restauro.
  language:
    title: Spagnolo in abiti inglesi
    body: |
      Nel resto d’America dall’auto si esce, get out. A Miami si scende, get down. In fila non si aspetta, la si fa, make the line, e il sabato si fa una festa, make a party. Se sai un po’ di spagnolo hai già capito. Sono frasi spagnole vestite da inglesi.

      Il linguista Phillip Carter, della Florida International University, ha dimostrato che non sono errori da principianti. Le usa chi è nato qui, anche chi in spagnolo sa appena ordinare il pranzo. Dopo oltre sessant’anni di arrivi cubani, nicaraguensi, colombiani e venezuelani, si sta formando un nuovo dialetto inglese, dal ritmo svelto e regolare. Pronuncia perfino la elle di salmon.

      Ti basterà una parola. Dale significa forza, va bene, sbrigati e arrivederci. Quindi, dale.
landmarks:
  vizcaya:
    name: Villa Vizcaya
    teaser: Una villa italiana tra le mangrovie, con una nave che non salpa.
    story: |
      Esci sulla terrazza, dove una chiatta di pietra è ormeggiata per sempre nella baia. In realtà è un frangiflutti, e un tempo ci portavano gli ospiti a prendere il tè. James Deering, arricchitosi con le macchine agricole, si trasferì qui nel Natale 1916. La casa finge di avere secoli. Osserva le pietre del giardino e troverai coralli fossili.
  domino-park:
    name: Parco del Domino
    teaser: Lo sentirai prima di vederlo.
    story: |
      Quel ticchettio sono tessere del domino, sbattute con sentimento. Il parco è intitolato a Máximo Gómez, generale delle guerre d’indipendenza cubane, e gli esuli si ritrovano a quest’angolo da decenni. Sbircia sopra una spalla. Molti cubani giocano fino al doppio nove, così qualche tessera resta sempre fuori. Guarda quanto vuoi, ma non dare consigli.
  cape-florida-lighthouse:
    name: Faro di Cape Florida
    teaser: Prima del faro, questa spiaggia era una via verso la libertà.
    story: |
      Voltati verso l’oceano e le Bahamas. Da questa punta chi fuggiva dalla schiavitù partiva di notte su piccole barche, finché nel 1825 un faro illuminò troppo la spiaggia. Undici anni dopo, nelle guerre seminole, fu attaccato e incendiato. La torre di mattoni bianchi che lo sostituì ha resistito a molti uragani. La scala a chiocciola ripaga la fatica.
quiz:
  - ask: Che cosa attirò infine a Miami la ferrovia di Henry Flagler?
    options: [Un filone d’oro, Una base navale, Una lotteria di terreni, Una gelata più a nord]
  - ask: Che cos’è una ventanita?
    options: [Una sfoglia alla guava, Una tazzina, Uno sportello per il caffè, Una schiuma dolce]
  - ask: Con chi cominciò Stiltsville?
    options: [Crawfish Eddie, Fatty Walsh, Henry Flagler, Julia Tuttle]
  - ask: Quale torre ispirò quella del Biltmore?
    options: [Il campanile di Venezia, Il Big Ben, La Giralda di Siviglia, La torre di Belém]
  - ask: Che cosa si dice a Miami per uscire dall’auto?
    options: [Get off, Get down, Get away, Get up]
say:
  Tuttle: Tattel
  Ocho: Ocio
