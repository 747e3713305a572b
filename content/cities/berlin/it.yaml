name: Berlino
tagline: Lingua tagliente e memoria lunga
chapters:
  origins:
    title: Il castello che nessuno voleva
    body: |
      Berlino era già due città molto prima che qualcuno pensasse a un muro. Su un’isola della Sprea sorgeva Cölln, citata per la prima volta nel 1237. Sull’altra riva, Berlino. Entrambe vivevano di commercio e amavano governarsi da sole.

      Poi arrivò Federico II, detto Dente di Ferro, che nel 1443 cominciò a costruire un castello sui loro terreni. Gli abitanti aprirono una chiusa e allagarono il cantiere. Gli storici la chiamano l’Indignazione berlinese. Fallì, e la sua famiglia, gli Hohenzollern, regnò qui fino al 1918.

      L’edificio non ha mai smesso di far litigare. La Germania Est ne fece saltare i resti bombardati nel 1950 e poi ci mise il suo Palazzo della Repubblica. Demolito anche quello. Oggi le vecchie facciate sono tornate, nuove di zecca, e i berlinesi si indignano daccapo.
  food:
    title: La salsa segreta di Herta
    body: |
      Si racconta che quel giorno di settembre del 1949 al chiosco ci fossero pochi clienti, così Herta Heuwer si mise a sperimentare. Charlottenburg era ancora piena di macerie. Mescolò curry e altre spezie al concentrato di pomodoro e versò il tutto su una salsiccia fritta.

      Presto il currywurst sfamava gli operai che ricostruivano la città. Heuwer registrò la salsa con il nome Chillup, giurò che non conteneva ketchup e si portò la ricetta nella tomba. Una targa segna il suo angolo sulla Kantstrasse. Anche Amburgo rivendica l’invenzione, ma Berlino fa finta di niente.

      Ordinane uno e ti chiederanno senza cerimonie: con la pelle o senza? Il secondo è figlio della penuria, quando il budello non si trovava. In ogni caso arriva a rondelle, con una forchettina.
  hiddenGems:
    title: Una montagna fatta di case
    body: |
      La collina alberata nella foresta di Grunewald sembra lì da sempre. Ma smuovi il sentiero con il piede e può spuntare un pezzo di mattone. Il Teufelsberg, la montagna del Diavolo, è fatto delle macerie di Berlino bombardata, portate qui in camion per più di vent’anni e coperte di alberi.

      Sul fondo giace una facoltà nazista di tecnica militare, mai finita. In cima, americani e britannici costruirono una stazione d’ascolto, con cupole bianche come enormi palline da golf, per spiare il blocco orientale. Intanto i berlinesi dell’Ovest sciavano sul pendio.

      Dopo la guerra fredda se ne sono andate le spie e sono arrivati i graffitari. Oggi i murales coprono quasi ogni parete, e i cinghiali grufolano in quello che un tempo era il salotto di qualcuno.
  legends:
    title: La dama bianca
    body: |
      Le guardie del castello di Berlino temevano una visita più di ogni altra. Vestiva di bianco, non faceva rumore e, quando percorreva i corridoi, si diceva che un Hohenzollern stesse per morire.

      Alcuni le danno il nome di una donna vissuta davvero. Anna Sydow, vedova di un fonditore di cannoni, era l’amante dell’elettore Gioacchino II. Lui fece promettere al figlio di proteggerla. Quando Gioacchino morì, nel 1571, il figlio la rinchiuse nella cittadella di Spandau, dove lei si spense pochi anni dopo.

      Secondo la leggenda tornò a prendere l’uomo che aveva mancato alla parola, apparendogli pochi giorni prima della morte. Un’altra versione la vuole murata viva in una scala del casino di caccia di Grunewald. Comunque sia, gli è sopravvissuta per secoli.
  language:
    title: Tanto muso e un po’ di cuore
    body: |
      Se un autista dell’autobus ti risponde male e tutti ridono, hai conosciuto la Berliner Schnauze, il muso berlinese. È svelto e asciutto, e qui giurano che dietro ci sia un cuore.

      Ha suoni tutti suoi. L’io tedesco, ich, diventa ick, e gut, buono, si ammorbidisce in jut. Ai profughi protestanti francesi si attribuisce spesso la Bulette, la polpetta locale. Un panino è una Schrippe. E il bombolone alla marmellata che mezza Germania chiama Berliner, a Berlino è un Pfannkuchen.

      La sera ti servono solo altre due parole. Il tuo Kiez sono le tue quattro strade. Lo Späti è il negozio all’angolo aperto fino a tardi, dove la notte comincia su una panca traballante, ore prima che qualcuno pensi a mettersi in coda per un club.
landmarks:
  brandenburg-gate:
    name: Porta di Brandeburgo
    teaser: La dea lassù ha passato diversi anni a Parigi.
    story: |
      Guarda la dea e i suoi quattro cavalli. A Napoleone piacquero tanto che, presa Berlino nel 1806, li fece imballare e spedire a Parigi. Tornarono a casa nel 1814. Ora cerca la doppia fila di cubetti di pietra nella strada, sul lato ovest. Lì correva il Muro, che ha tenuto isolata la porta per ventotto anni.
  reichstag:
    name: Reichstag
    teaser: Qui il pubblico cammina sopra la testa dei suoi politici.
    story: |
      Le figurine che salgono a spirale nella cupola di vetro sono visitatori. Norman Foster li ha voluti sopra l’aula, mentre un cono di specchi manda la luce del giorno ai deputati. L’edificio bruciò nel 1933 e fu espugnato nel 1945. Dentro, alcune pareti portano ancora i nomi scarabocchiati dai soldati sovietici, che il parlamento ha scelto di conservare.
  tv-tower:
    name: Torre della televisione
    teaser: L’ha costruita uno Stato ateo, e il sole ci ha aggiunto una croce.
    story: |
      La Germania Est inaugurò questa torre nel 1969 per mostrare di che cosa fosse capace il socialismo, e con 368 metri è difficile non vederla. Allontanati e osserva la sfera d’acciaio. Quando il sole ne colpisce le sfaccettature, il riflesso disegna una croce. Un bell’imbarazzo per un governo ostile alla religione, e i berlinesi, felici, la chiamarono la vendetta del papa.
  neues-museum:
    name: Neues Museum
    teaser: Nefertiti abita in una casa che mostra le sue cicatrici.
    story: |
      Cerca i punti in cui il mattone chiaro e nudo incontra la vecchia facciata. Devastato dalle bombe, il museo rimase in rovina per decenni. L’architetto David Chipperfield ha colmato i vuoti senza mascherarli, e nel 2009 ha riaperto. Dentro, il busto di Nefertiti ha una sala a cupola tutta per sé. Ha un solo occhio intarsiato, e l’altro non è mai stato trovato.
  memorial-church:
    name: Chiesa commemorativa dell’imperatore Guglielmo
    teaser: I berlinesi non hanno lasciato abbattere questa torre spezzata.
    story: |
      Un bombardamento devastò questa chiesa nel 1943. Quando l’architetto Egon Eiermann propose di sgomberare il rudere, i berlinesi protestarono finché il moncone poté restare. Lo chiamano il dente cariato. Il nuovo ottagono lì accanto dalla strada sembra grigio, quindi entra. Le pareti sono un alveare di vetro di Chartres, e tutto splende di un blu profondo.
  holocaust-memorial:
    name: Memoriale per gli ebrei assassinati d’Europa
    teaser: Entra, e la città a poco a poco tace.
    story: |
      Sul bordo i blocchi di cemento ti arrivano appena al ginocchio. Prosegui. Il suolo scende, i blocchi ti superano e i passaggi sono troppo stretti per camminare in due. Il campo di circa 2700 stele di Peter Eisenman, aperto nel 2005, non porta nomi. Quelli sono sottoterra, nel centro informazioni, dove vengono letti uno per uno.
quiz:
  - ask: Come si opposero gli abitanti al castello di Dente di Ferro?
    options: [Bruciarono i ponteggi, Nascosero le pietre, Allagarono il cantiere, Rapirono l’architetto]
  - ask: Come chiamò Herta Heuwer la sua salsa?
    options: [Currix, Spreefeuer, Chillup, Tomatina]
  - ask: Di che cosa è fatto il Teufelsberg?
    options: [Di sabbia glaciale, Di scorie di carbone, Di terra della metropolitana, Di macerie di guerra]
  - ask: Dove fu rinchiusa Anna Sydow?
    options: [Nella cittadella di Spandau, Nel castello di Köpenick, Nel castello di Charlottenburg, Sull’isola dei Pavoni]
  - ask: Che cos’è uno Späti?
    options: [Un autobus notturno, Un negozio aperto fino a tardi, Un panino, Una polpetta]
say:
  Heuwer: Oiver
  Kiez: Kiz
