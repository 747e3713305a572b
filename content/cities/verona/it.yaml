name: Verona
tagline: Pietra rosa, opera sotto le stelle e lettere a Giulietta
chapters:
  origins:
    title: Duemila anni di tutto esaurito
    body: |
      Verona ha sempre saputo che farsene del suo anfiteatro. I romani lo costruirono nel primo secolo, appena fuori da una città raccolta in un'ansa dell'Adige, dove la strada delle Alpi incontrava la pianura. Prima vennero i gladiatori. Poi le giostre, le cacce ai tori e perfino Buffalo Bill.

      L'Arena è più piccola di un tempo. L'anello esterno andò perduto tra spoliazioni e terremoto del 1117, e ne resta un frammento largo quattro arcate che tutti chiamano l'Ala.

      Poi, nel 1913, il tenore veronese Giovanni Zenatello contribuì ad allestirvi l'Aida per il centenario della nascita di Verdi. Le voci correvano a meraviglia. Da allora l'opera riempie le notti d'estate, e il pubblico siede ancora su gradinate tiepide di sole.
  food:
    title: Un re con la forchetta
    body: |
      Ogni inverno Verona vota un monarca. Ha la barba bianca e una pancia enorme, e il suo scettro è un forchettone dorato con uno gnocco in punta. È il Papà del Gnoco, il padre degli gnocchi, e viene dal quartiere di San Zeno.

      Si racconta che nella carestia del 1531 la folla affamata stesse per assaltare i forni. Un medico, Tomaso Da Vico, pagò i viveri e dispose che ogni anno si distribuissero gnocchi ai poveri. Allora dovevano essere di farina. Le patate arrivarono molto più tardi.

      L'ultimo venerdì di carnevale il re sfila per la città a dorso di mulo. Le famiglie mangiano gnocchi al pomodoro, e perfino gli elettori sono già stati ripagati con un bel piatto.
  hiddenGems:
    title: Il giardino dietro il portone
    body: |
      Attraversa l'Adige verso Veronetta e la folla si dirada. Dietro la facciata sobria di un palazzo, un viale di cipressi punta all'improvviso dritto verso una rupe. È il Giardino Giusti, disegnato nel Cinquecento dove una famiglia toscana un tempo tingeva la lana.

      Ci sono statue, grotte e un labirinto di bosso. Su tutto ghigna un mascherone di pietra, pensato, si dice, per sputare fuoco. Ci venne Mozart. E anche Goethe, che ammirò tanto i cipressi da lasciare il nome a uno di essi. Rimase in piedi finché una tempesta lo abbatté nel 2020.

      Sali tra gli alberi fino alla terrazza, sulla testa del mostro. Lassù ti aspettano tutte le torri di Verona, e si sentono quasi solo gli uccelli.
  legends:
    title: Cara Giulietta
    body: |
      Nulla prova che Giulietta sia esistita, eppure riceve moltissima posta. Luigi Da Porto ne ambientò la storia a Verona decenni prima che la riprendesse Shakespeare. Prese le famiglie, Montecchi e Cappelletti, da un verso di Dante, e narrò le nozze segrete e il sonnifero.

      Verona fece il resto. Una casa medievale appartenuta alla famiglia Cappello diventò la sua. Mancava il balcone, e nel Novecento fu aggiunto. Un sarcofago vuoto in un ex convento diventò la sua tomba.

      La gente cominciò a lasciarvi biglietti, e dopo il 1930 il custode, Ettore Solimani, si mise a rispondere. Oggi delle volontarie, le segretarie di Giulietta, rispondono a migliaia di lettere l'anno. La ragazza è inventata, ma i consigli sono veri.
  language:
    title: Un indovinello a margine
    body: |
      Circa milleduecento anni fa, a Verona, qualcuno provò la penna in cima alla pagina di un libro di preghiere. Se pareba boves, comincia lo scarabocchio. Spingeva avanti i buoi, arava bianchi prati, teneva un bianco aratro e seminava un nero seme. Chi era?

      Gli studiosi notarono quelle righe nel 1924, nella Biblioteca Capitolare, e da allora discutono. Le parole hanno perso alcune desinenze latine. Nero è negro, dove un romano avrebbe scritto nigrum. Per alcuni è il primo italiano scritto, per altri soltanto un latino molto stanco.

      E la soluzione? I buoi sono le dita, il prato è la pagina, l'aratro è la penna d'oca e il seme è l'inchiostro. Lo scrivano descriveva proprio quello che stava facendo.
landmarks:
  castelvecchio:
    name: Castelvecchio
    teaser: Un castello con la sua via di fuga sul fiume.
    story: |
      Gli Scaligeri costruirono questa fortezza di mattoni dopo il 1350, temendo i propri sudditi quanto i nemici. Segui i merli a coda di rondine fino al ponte, la loro uscita privata verso nord. Le truppe tedesche in ritirata lo fecero saltare nel 1945. I veronesi ripescarono dall'Adige quello che poterono e rifecero le tre arcate com'erano.
  san-zeno:
    name: Basilica di San Zeno
    teaser: Vieni a conoscere il vescovo che ride sempre.
    story: |
      Alza gli occhi al rosone, detto Ruota della Fortuna. Piccole figure salgono da un lato e precipitano dall'altro. Dentro, formelle medievali di bronzo coprono le porte come un libro illustrato, e in fondo splende la pala del Mantegna. Lì vicino sorride la statua di Zeno, il vescovo africano di Verona. Si dice che pescasse nell'Adige, quindi cerca il suo pesce.
quiz:
  - ask: Quale opera fu allestita in Arena nel 1913?
    options: [Carmen, Tosca, Norma, Aida]
  - ask: Che cosa impugna il re del carnevale veronese?
    options: [Una forchetta, Un mestolo, Una spada, Un mattarello]
  - ask: Chi diede il nome a un cipresso del Giardino Giusti?
    options: [Mozart, Goethe, Dante, Verdi]
  - ask: Chi cominciò a rispondere alle lettere a Giulietta?
    options: [Una suora, Un postino, Un custode, Un sindaco]
  - ask: Nell'indovinello veronese, che cos'è il nero seme?
    options: [L'inchiostro, Il pepe, Il carbone, La notte]
