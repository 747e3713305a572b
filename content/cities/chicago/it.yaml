name: Chicago
tagline: La città che ha girato il suo fiume
chapters:
  origins:
    title: Sollevare una città dal fango
    body: |
      Chicago aveva una posizione perfetta e un terreno pessimo. Qui, come sapevano i Potawatomi, si poteva portare una canoa dai Grandi Laghi agli affluenti del Mississippi. Nel 1833, quando un trattato li costrinse a cedere le loro terre, il borgo aveva circa duecento abitanti. Presto ne ebbe decine di migliaia, e il colera.

      Il suolo era troppo basso per drenare. Così, dopo il 1850, si posarono le fogne sopra le strade e poi si alzarono gli edifici. Centinaia di uomini giravano i martinetti a tempo. Interi alberghi salirono con gli ospiti dentro.

      I liquami finivano ora nel lago Michigan, da cui si beveva. Nel 1900 Chicago risolse anche questo, facendo scorrere il fiume al contrario. Saint Louis, a valle, andò in tribunale.
  food:
    title: Come allungare un arrosto
    body: |
      In Italia nessuno ha mai sentito parlare dell'Italian beef. È nato tra gli immigrati di Chicago, la città dei macelli, dove i poveri potevano permettersi solo i tagli più duri.

      Si racconta che cominciò ai matrimoni, un secolo fa. Arrostisci piano la carne con aglio e origano, affettala come carta, inzuppala nel suo sugo, e un pezzo modesto sfamerà tutti gli invitati. Oggi si ordina in codice. Sweet vuol dire con peperoni verdi. Hot, con giardiniera in olio piccante. Il combo aggiunge una salsiccia. E dipped significa che tutto il panino, pane compreso, fa il bagno.

      Esiste una postura corretta. In piedi al banco, gomiti appoggiati, piedi ben indietro. Sembra un arresto, ma salva le scarpe.
  hiddenGems:
    title: Il divanetto che vede le due porte
    body: |
      Prendi la linea rossa verso nord fino a Uptown e cerca un'insegna al neon verde. Il Green Mill ha divanetti curvi, paesaggi in cornici ondulate e una regola. Quando suona la band, si tace.

      Negli anni del proibizionismo era legato a Jack McGurn, un sicario di Al Capone. I clienti fissi ti mostreranno il posto dove si dice sedesse Capone, perché da lì si vedono entrambi gli ingressi. Dietro il bancone, una botola scende a dei cunicoli. Il jazz va avanti fino a notte fonda.

      Ma il locale ha esportato soprattutto versi. Nel 1986 un ex muratore, Marc Smith, portò qui la sua serata domenicale di poesia, con giudici scelti tra il pubblico. La chiamò slam. L'idea ha fatto il giro del mondo.
  legends:
    title: La mucca era innocente
    body: |
      Ogni bambino di Chicago sa chi provocò il grande incendio. Una sera d'ottobre del 1871, si racconta, la signora O'Leary mungeva nella stalla quando la mucca rovesciò una lanterna.

      Il fuoco partì davvero da quella stalla di DeKoven Street, o da lì accanto. Uccise circa trecento persone e ne lasciò centomila senza casa. Ma Catherine O'Leary testimoniò che era a letto. Era irlandese, cattolica e povera, una colpevole comoda, ed evitò la gente per il resto della vita. Decenni dopo, un cronista sostenne di essersi inventato la mucca con alcuni amici.

      Nel 1997 il consiglio comunale scagionò ufficialmente la donna e l'animale. Il terreno aveva già trovato un uso adatto. È lì che Chicago addestra i suoi pompieri.
  language:
    title: Una sedia nella neve
    body: |
      Il nome più illustre del Midwest è un ortaggio. Gli esploratori francesi annotarono shikaakwa, che in lingua miami-illinois indicava l'aglio selvatico delle rive, e ne venne fuori Chicago.

      Chi arrivò dopo piegò l'inglese con la stessa libertà. Nell'accento classico la a si allunga, finché cat, gatto, suona quasi kiet. L'articolo the diventa da, soprattutto davanti alla squadra di football, da Bears. Le scarpe da ginnastica sono gym shoes. Il salotto buono sulla strada, la front room, si pronuncia frunchroom.

      Una parolina, poi, ha forza di legge. Se hai passato un'ora a spalare la neve da un parcheggio, ci pianti una vecchia sedia e dici dibs, è mio. Nessuna norma protegge quella sedia. Nessuna persona sensata la sposta.
landmarks:
  cloud-gate:
    name: Cloud Gate
    teaser: Prova a trovare una sola saldatura.
    story: |
      Anish Kapoor l'ha chiamata Porta delle nuvole, ma Chicago aveva già deciso che era il Fagiolo. Lui pensava a una goccia di mercurio. Sono centosessantotto lastre d'acciaio, saldate e lucidate fino a cancellare ogni giuntura. Guarda i grattacieli curvarsi sul suo dorso. Poi passaci sotto e alza gli occhi verso l'incavo, dove ti incontrerai più volte.
  tribune-tower:
    name: Tribune Tower
    teaser: Nei suoi muri ci sono briciole delle meraviglie del mondo.
    story: |
      Nel 1922 il Chicago Tribune bandì un concorso per il palazzo per uffici più bello del mondo. Il vincitore ha una corona di archi rampanti ispirata alla cattedrale di Rouen. Ma il bello è all'altezza degli occhi. I corrispondenti del giornale riportarono frammenti di luoghi celebri, ora murati con tanto di etichetta. Vedi se trovi la Grande Muraglia e il Partenone.
  water-tower:
    name: Torre dell'acqua
    teaser: Un castello giocattolo che resistette al grande incendio.
    story: |
      Tutte quelle torrette di calcare giallo furono costruite nel 1869 per nascondere un alto tubo che regolava la pressione dell'acqua. Due anni dopo l'incendio rase al suolo il quartiere, e la gente si orientava con la torre per capire dov'era stata casa sua. Oscar Wilde la definì una mostruosità coperta di pepiere. Chicago le ha costruito intorno la sua via più elegante.
quiz:
  - ask: Che cosa fece Chicago al suo fiume nel 1900?
    options: [Lo coprì, Lo prosciugò, Gli cambiò nome, Ne invertì il corso]
  - ask: Che cosa c'è in un Italian beef ordinato «hot»?
    options: [Formaggio fuso, Giardiniera, Pane tostato, Senape]
  - ask: Che cosa si è diffuso nel mondo dal Green Mill?
    options: [Il karaoke, Il ballo swing, Il quiz da pub, Il poetry slam]
  - ask: Che cosa c'è oggi al posto della stalla degli O'Leary?
    options: [Una scuola per pompieri, Una latteria, Uno stadio, Un tribunale]
  - ask: Da che cosa prende il nome Chicago?
    options: [Da un capo indigeno, Da un vento forte, Dall'aglio selvatico, Da un pesce del lago]
say:
  O'Leary: Olìri
