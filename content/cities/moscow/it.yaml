name: Mosca
tagline: Un anello dopo l’altro intorno a una fortezza rossa
chapters:
  origins:
    title: Vieni a pranzo, fratello
    body: |
      Mosca entra nella storia con un invito. Nel 1147 il principe Jurij Dolgorukij mandò a dire a un alleato di raggiungerlo lì, e gli offrì quello che la cronaca chiama un pranzo possente. Il figlio dell’alleato portò un ghepardo, o forse solo la sua pelle.

      Era allora un avamposto di legno nella foresta. I mongoli lo bruciarono, e poi i suoi principi trovarono la loro vocazione, riscuotere dai vicini le tasse del khan. Uno ci riuscì così bene che lo chiamarono Ivan Borsello.

      A fine Quattrocento Mosca non pagava più, e Ivan III volle una fortezza all’altezza. Assunse degli italiani. Ecco perché le mura rosse del Cremlino hanno i merli a coda di rondine dei castelli di Verona. Da allora la città cresce ad anelli, come un albero.
  food:
    title: Che fine ha fatto il francolino
    body: |
      Negli anni Sessanta dell’Ottocento la Mosca ricca andava al ristorante Ermitage, in piazza Trubnaja, per un solo piatto. Si dice che il suo creatore, Lucien Olivier, preparasse la salsa a porte chiuse. L’insalata conteneva francolino di monte, code di gambero e capperi.

      Poi venne la Rivoluzione, e il francolino scarseggiò. I cuochi sovietici si arrangiarono. La selvaggina diventò pollo, e poi mortadella. Le carote fornirono il rosa dei gamberi, i piselli in scatola sostituirono i capperi. Le patate tapparono i buchi e la maionese industriale coprì le prove.

      Il risultato ha fatto il giro del mondo come insalata russa. In patria è ancora l’Olivier, e si scherza che Capodanno non sia valido finché non se n’è tagliata una bacinella. Dà il meglio a colazione, il primo gennaio.
  hiddenGems:
    title: La casa senza angoli
    body: |
      In un vicolo storto vicino all’Arbat ci sono due cilindri bianchi, incastrati l’uno nell’altro e forati da decine di finestre esagonali. Sopra l’ingresso, come su un negozio, c’è scritto Konstantin Melnikov, architetto.

      La finì nel 1929, una casa privata in uno Stato che le stava abolendo, presentandola come esperimento di edilizia economica. I muri sono un alveare di mattoni, con i fori in più riempiti di calcinacci. Tutta la famiglia dormiva in una stanza dorata, su letti fissati al pavimento, perché lui aveva delle teorie sul sonno.

      Presto Stalin volle colonne, e Melnikov, messo sotto accusa, non costruì quasi più. Eppure nessuno gli tolse la casa. Ci visse oltre quarant’anni, dipingendo in uno studio dove la luce arriva da tanti lati che una mano quasi non fa ombra.
  legends:
    title: La biblioteca sotto i tuoi piedi
    body: |
      Dicono che la principessa bizantina Sofia, venuta nel 1472 a sposare il sovrano di Mosca, portò carri di libri salvati da Costantinopoli. C’erano opere greche e latine che non esistono altrove. Diede un’occhiata alla città di legno, pensò al fuoco e li fece chiudere in un sotterraneo.

      Suo nipote, Ivan il Terribile, aggiunse libri di magia e nascose così bene la raccolta che il segreto morì con lui. Chi ci si avvicina, pare, diventa cieco.

      Non ci sono prove certe che sia esistita, il che non ha scoraggiato nessuno. L’archeologo Ignatij Stelleckij dedicò la vita a cercarla, e convinse perfino le autorità sovietiche a lasciarlo scavare sotto il Cremlino. Trovò delle gallerie. A ogni prolungamento della metropolitana, qualcuno spera ancora.
  language:
    title: Maskvà, con la a
    body: |
      Si scrive Moskva, ma se lo dici così sembri un visitatore dell’estremo nord. I moscoviti trasformano in a ogni o non accentata. Il latte, scritto moloko, diventa malakò. L’abitudine si chiama akanie e, siccome questa era la capitale, quello che poteva essere un errore è diventato la norma.

      Il resto della Russia la imita strascicando pigramente le vocali, e sospetta che per i moscoviti la vita finisca al raccordo anulare.

      Il vero duello è con San Pietroburgo, e si combatte su inezie. Il cordolo del marciapiede qui è bordiur e là porebrik. L’ingresso di un palazzo è un podiezd a Mosca, ma una signorile paradnaia a Pietroburgo. Ordina un kebab, e in una parola tutti sapranno con che treno sei arrivato.
landmarks:
  ivan-the-great-bell-tower:
    name: Campanile di Ivan il Grande
    teaser: Ai suoi piedi c’è una campana gigante che non ha mai suonato.
    story: |
      Per secoli questa torre bianca è stata la cosa più alta di Mosca, e le sue campane davano il segnale a tutte le altre. Le truppe di Napoleone provarono a farla saltare andandosene, e restò in piedi. Ora guarda in basso, la Campana dello Zar. Pesa circa duecento tonnellate e si spaccò in un incendio nel 1737, ancora nella fossa. Il solo frammento ne pesa undici.
  bolshoi-theatre:
    name: Teatro Bolscioi
    teaser: Qui debuttò Il lago dei cigni, e fu un fiasco.
    story: |
      Bolscioi significa semplicemente grande. Sopra le otto colonne Apollo guida quattro cavalli di bronzo, immagine che i russi conoscono dalla banconota da cento rubli. In un restauro recente ha guadagnato una foglia di fico. Il lago dei cigni fu danzato qui per la prima volta nel 1877, e alla critica piacque poco. Ciaikovski morì senza sapere di aver scritto il balletto più famoso del mondo.
quiz:
  - ask: In quale occasione Mosca compare per la prima volta nella storia?
    options: [Un pranzo, Un incendio, Un matrimonio, Una battaglia]
  - ask: Quale uccello c’era nell’insalata Olivier originale?
    options: [L’oca, Il francolino, La quaglia, Il fagiano]
  - ask: Che forma hanno le finestre di casa Melnikov?
    options: [Rotonda, Triangolare, Esagonale, A stella]
  - ask: Da dove sarebbero arrivati i libri della principessa Sofia?
    options: [Da Alessandria, Da Novgorod, Da Baghdad, Da Costantinopoli]
  - ask: Che cos’è l’akanie?
    options: [Arrotare la erre, Mangiarsi le finali, Dire a per la o non accentata, Parlare molto in fretta]
say:
  Olivier: Olivié
  Stelleckij: Stellezki
