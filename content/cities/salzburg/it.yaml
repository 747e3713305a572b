name: Salisburgo
tagline: Costruita sul sale, accordata da Mozart
chapters:
  origins:
    title: L’arcivescovo che lasciò bruciare
    body: |
      Salisburgo significa castello del sale, e per secoli ogni chiatta sulla Salzach arricchì gli arcivescovi che la governavano. Uno di loro, Wolf Dietrich von Raitenau, aveva studiato a Roma e trovava un po’ angusta la sua capitale medievale.

      Quando il duomo prese fuoco, nel 1598, pare abbia detto di lasciarlo pure bruciare. Poi demolì il resto, con decine di case, per far posto a piazze all’italiana. Oltre il fiume costruì un palazzo, l’attuale Mirabell, per Salome Alt, madre dei suoi quindici figli.

      Il sale fu la sua rovina. Per il sale litigò con la Baviera, perse, e il successore lo rinchiuse nella sua stessa fortezza. Vi passò gli ultimi cinque anni, mentre lì sotto cresceva la Roma del Nord.
  food:
    title: Cerca quelle d’argento
    body: |
      Mozart non ha mai mangiato una palla di Mozart. Era morto da quasi un secolo quando, nel 1890, il pasticciere Paul Fürst avvolse del marzapane al pistacchio nel gianduia e si chiese come renderlo perfettamente tondo.

      La soluzione fu infilzarlo su uno stecco, tuffarlo nel cioccolato fondente e farlo asciugare in piedi. Poi si toglieva lo stecco e si chiudeva il buco con una goccia di cioccolato. Il dolcetto vinse una medaglia d’oro a Parigi. Purtroppo Fürst non aveva tutelato l’idea, e oggi le fabbriche ne sfornano milioni di copie, per lo più in rosso e oro.

      Le originali, ancora fatte a mano, si vendono sull’Alter Markt, in stagnola argentata con scritte blu. Scartane una e cerca la piccola gobba. Lì c’era lo stecco.
  hiddenGems:
    title: Un fiume attraverso la montagna
    body: |
      Accanto alla funicolare della fortezza gira la ruota di un mulino, e pochi si chiedono da dove venga l’acqua. Ha attraversato la montagna.

      Nel XII secolo i monaci di San Pietro e i canonici del duomo fecero scavare nel Mönchsberg una galleria di circa quattrocento metri. Ci scorre un ramo dell’Almkanal, che muoveva i mulini, spegneva gli incendi e lavava le strade. Ogni settembre l’acqua viene chiusa per le pulizie e puoi percorrerla, piegato in due, su vecchie lapidi usate come pavimento.

      Il resto dell’anno segui il naso. La ruota è del forno dell’abbazia, dove le pagnotte a lievitazione naturale cuociono ancora a legna. Più a monte, lo stesso canale ha un’onda per i surfisti.
  legends:
    title: L’ultimo toro
    body: |
      L’assedio durava da mesi, dice il racconto, e nella fortezza avevano mangiato tutto tranne un toro marrone. Il nemico, di sotto, aspettava che la fame facesse il suo lavoro.

      Allora il comandante fece passeggiare l’animale sugli spalti, bene in vista. Di notte lo dipinsero di bianco, e al mattino sfilò di nuovo. Il terzo giorno era nero. Gli assedianti, convinti che lassù ci fosse una mandria, levarono le tende. I cittadini portarono il toro alla Salzach e lo strofinarono finché la schiuma arrivò a Oberndorf.

      Un assedio ci fu davvero, di contadini ribelli nel 1525, anche se a finirlo fu un esercito di soccorso. Ma i salisburghesi preferiscono la vernice, e ancora oggi li chiamano lavatori di tori.
  language:
    title: Piovono spaghi
    body: |
      A Salisburgo piove molto più che a Londra, e la pioggia di qui ha un nome suo. Le nuvole arrivano da nordovest, sbattono contro le Alpi e restano. Quello che cade è fine, dritto e interminabile, come fili appesi al cielo. È lo Schnürlregen, la pioggia a cordicelle.

      Quella elle nel mezzo è il modo locale di rendere le cose piccole e sopportabili. Schnur è una corda, Schnürl una cordicella. Un sacchetto è un Sackerl, e il famoso soufflé, che basta per tre, si chiama modestamente Nockerl, gnocchetti.

      La parola conta soprattutto d’estate. Dal 1920 il festival mette in scena Jedermann all’aperto, davanti al duomo, con voci spettrali che chiamano il protagonista dai tetti. Il pubblico è venuto a meditare sulla morte, ma più che altro sorveglia le nuvole.
landmarks:
  cathedral:
    name: Duomo di Salisburgo
    teaser: Un fonte di bronzo e due neonati molto musicali.
    story: |
      Leggi i tre anni sui cancelli: 774, 1628 e 1959. Ognuno segna una consacrazione, l’ultima dopo che una bomba aveva abbattuto la cupola. Appena dentro, a sinistra, un fonte di bronzo poggia su quattro leoni. Mozart vi fu battezzato il giorno dopo la nascita. E così, qualche decennio più tardi, Joseph Mohr, che scrisse le parole di Stille Nacht.
  hellbrunn:
    name: Castello di Hellbrunn
    teaser: Pensaci due volte prima di sederti.
    story: |
      Trova il tavolo di pietra in giardino ed esamina gli sgabelli. Ognuno ha un forellino nel sedile. L’arcivescovo Markus Sittikus costruì questa villa di delizie quattro secoli fa e, quando la cena languiva, faceva aprire l’acqua. Gli ospiti non potevano alzarsi finché lui restava seduto, e il suo posto era asciutto. Gli zampilli funzionano ancora, quindi attento al telefono.
  nonnberg-abbey:
    name: Abbazia di Nonnberg
    teaser: Qui le monache cantano da tredici secoli, e un’aspirante se ne andò.
    story: |
      Sotto la cupola rossa a cipolla vive una comunità fondata da san Ruperto, con la parente Erentrude come prima badessa. Non ha mai chiuso. Una giovane di nome Maria venne per farsi monaca, e fu mandata a dare lezioni a una figlia del capitano von Trapp. Si sposarono in questa chiesa nel 1927. Entra e cerca nella penombra i santi romanici.
quiz:
  - ask: Per che cosa Wolf Dietrich litigò con la Baviera?
    options: [Per la birra, Per l’argento, Per il sale, Per il legname]
  - ask: Di che colore è l’incarto della palla di Mozart originale?
    options: [Rosso e oro, Argento e blu, Verde e bianco, Nero e oro]
  - ask: Che cosa attraversa l’Almkanal?
    options: [La cripta del duomo, Una miniera di sale, Il Mönchsberg, Il palazzo Mirabell]
  - ask: Qual è il soprannome dei salisburghesi?
    options: [Lavatori di tori, Leccasale, Campanari, Contanuvole]
  - ask: Che cos’è lo Schnürlregen?
    options: [Una minestra, Un ballo popolare, Un corpetto, Una pioggia fine e continua]
say:
  Schnürlregen: Scnurl-reghen
