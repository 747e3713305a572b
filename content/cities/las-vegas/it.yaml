name: Las Vegas
tagline: Una scommessa nel deserto, vinta
chapters:
  origins:
    title: I prati c'erano davvero
    body: |
      Las Vegas in spagnolo significa i prati, e non era uno scherzo. Qui, in pieno deserto del Mojave, sgorgavano sorgenti così forti da tenere a galla un bagnante. I paiute del sud ne vivevano da secoli quando un giovane esploratore messicano, Rafael Rivera, si sarebbe imbattuto in quell'erba nel 1829.

      Anche le locomotive avevano sete, così nel 1905 una compagnia ferroviaria mise all'asta una città accanto all'acqua. Poteva restare una fermata. Ma nel 1931 il Nevada legalizzò il gioco, proprio mentre migliaia di uomini arrivavano a costruire la diga Hoover. Nel loro campo erano vietati carte e alcol, e la paga era puntuale.

      Nel 1962 le sorgenti erano ormai asciutte. Oggi la città depura quasi tutta l'acqua usata negli edifici e la restituisce al lago Mead. Ha imparato a contare le fiches.
  food:
    title: Come rimetterci con i gamberetti
    body: |
      Una notte degli anni Quaranta, si racconta, a un pubblicitario di nome Herb McDonald venne fame all'hotel El Rancho Vegas. Mise sul bancone formaggio e affettati, e i giocatori si avvicinarono a chiederne. Presto l'albergo ebbe il Buckaroo Buffet, dove mangiare a volontà fino all'alba.

      Era in perdita, e l'idea era quella. Un giocatore sazio non torna a casa. Nel 1959 il Golden Gate, in centro, applicò la stessa logica ai frutti di mare e cominciò a servire per pochi spiccioli un cocktail di gamberetti in coppa da gelato. Ne vendette decine di milioni, lontanissimo da qualunque gambero.

      Oggi i grandi chef fanno rendere i ristoranti. Ma chi abita qui sa dove vanno i cuochi a fine turno, nei locali di noodle di Spring Mountain Road.
  hiddenGems:
    title: Una cattedrale tra i casinò
    body: |
      A un passo dalla Strip, all'ombra degli hotel Wynn, si alza un ripido triangolo bianco. È la cattedrale dell'Angelo Custode, aperta nel 1963 perché i dipendenti dei casinò potessero andare a messa. Il terreno lo donò Moe Dalitz, ex contrabbandiere di alcolici, padrone del Desert Inn, ed ebreo.

      L'architetto era Paul Revere Williams, un afroamericano che progettava ville a Hollywood. Agli inizi aveva imparato a disegnare al contrario, perché i clienti bianchi potevano non volersi sedere accanto a lui.

      Dentro, dodici finestre triangolari versano colore sui banchi. Sono opera di Isabel Piczek, fuggita dall'Ungheria comunista. Cerca nelle vetrate vicino all'altare e troverai i vecchi alberghi della Strip. Capita che qualcuno lasci una fiche nel cestino delle offerte.
  legends:
    title: Bugsy e il deserto vuoto
    body: |
      La leggenda è finita al cinema. Il gangster Bugsy Siegel ferma l'auto nel deserto vuoto, socchiude gli occhi e vede Las Vegas. Costruisce il Flamingo e lo chiama così per le lunghe gambe della fidanzata.

      In realtà su quella strada c'erano già due alberghi, e il Flamingo era il sogno di Billy Wilkerson, fondatore dell'Hollywood Reporter, che si giocò i fondi. Siegel entrò con i soldi della mafia e lo estromise. Aprì subito dopo il Natale 1946, con le camere da finire, e chi vinceva portava i soldi in altri hotel. Sei mesi dopo fu ucciso a Beverly Hills. Il caso è irrisolto.

      Il suo edificio non c'è più, ma gli resta una targa in giardino, vicino ai fenicotteri. Alcuni ospiti dicono che si aggiri lì, in attesa della sua parte.
  language:
    title: Balene, George e l'occhio nel cielo
    body: |
      In un casinò ti descrivono in una lingua che non conosci. Se punti una fortuna sei una whale, una balena, e avrai una suite gratis, cioè un comp. Se lasci buone mance, i croupier ti chiamano George. Altrimenti sei uno stiff, uno stecchito. La mancia è un toke, e le telecamere sono l'occhio nel cielo.

      Anche l'indirizzo è gergo. Pare che a battezzare la Strip sia stato Guy McAfee, ex capitano della buoncostume di Los Angeles, pensando alla Sunset Strip di casa sua. Sta quasi tutta fuori dal comune, in una località chiamata ufficialmente Paradise.

      Una parola conta più delle altre. In mezzo a Nevada, qui, la a deve tendere alla e. Ci sono candidati alla presidenza che sono stati fischiati per averla sbagliata.
landmarks:
  fremont-street:
    name: Fremont Street
    teaser: La prima strada lastricata della città ora ha uno schermo per cielo.
    story: |
      Questa era Las Vegas prima della Strip, così piena di neon che la chiamavano la gola dei lustrini. Quando la folla si spostò a sud, i vecchi casinò si unirono e nel 1995 coprirono di luci quattro isolati. Cerca sotto il bordo della volta Vegas Vic, un cowboy gigante che sta qui dal 1951. Salutava a gran voce, finché gli ospiti insonni protestarono.
  eiffel-tower:
    name: Torre Eiffel del Paris Las Vegas
    teaser: Doveva essere più alta, ma l'aeroporto si oppose.
    story: |
      Questa copia fu inaugurata nel 1999, alta la metà dell'originale, perché l'aeroporto è in fondo alla strada. È saldata, quindi guarda bene i rivetti. Non reggono nulla, e furono aggiunti solo per fare scena. Ora segui le gambe verso il basso. Bucano il tetto e poggiano tra i tavoli da gioco, sotto un cielo dipinto dove è sempre l'ora del tramonto.
  caesars-palace:
    name: Caesars Palace
    teaser: Nel nome manca un apostrofo, ed è voluto.
    story: |
      Jay Sarno aprì questa fantasia romana nel 1966 e mise i Cesari al plurale, perché ogni ospite doveva sentirsi uno di loro. Così la Strip imparò che un albergo può essere un racconto. Guarda le lunghe fontane all'ingresso. L'ultimo giorno del 1967 Evel Knievel provò a saltarle in moto. Cadde, si ruppe un mucchio di ossa e diventò famoso.
quiz:
  - ask: Che cosa significa Las Vegas?
    options: [I prati, Le stelle, Le dune, I pozzi]
  - ask: Che cosa serviva il Golden Gate in una coppa da gelato?
    options: [Chili, Ostriche, Cocktail di gamberetti, Insalata di patate]
  - ask: Quale insolita abilità aveva imparato l'architetto Paul Revere Williams?
    options: [Contare le carte, Soffiare il vetro, Disegnare al contrario, Trovare l'acqua]
  - ask: Di chi era all'inizio il sogno del Flamingo?
    options: [Di Frank Sinatra, Di Billy Wilkerson, Di Howard Hughes, Di Moe Dalitz]
  - ask: Come chiamano i croupier chi lascia buone mance?
    options: [Stiff, Whale, Comp, George]
say:
  whale: uèil
  Bugsy: Bagsi
  toke: touk
