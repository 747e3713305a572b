name: Manila
tagline: Dove i galeoni legavano l'Asia all'America
chapters:
  origins:
    title: Parte la seta, arriva l'argento
    body: |
      Per oltre due secoli la fortuna di Manila dipese da una o due navi all'anno. Gli spagnoli erano qui dal 1571, quando Miguel López de Legazpi prese un porto musulmano alla foce del Pasig. Lo cinsero di mura e lo chiamarono Intramuros.

      Le giunche cinesi portavano seta e porcellana. I galeoni le trasportavano ad Acapulco, una traversata che poteva durare sei mesi, e tornavano carichi d'argento. Arrivarono anche cacao e peperoncino. L'ultimo galeone navigò nel 1815.

      Alla Spagna subentrarono gli Stati Uniti, poi venne l'occupazione giapponese. Nel 1945 un mese di massacri e bombardamenti uccise circa centomila civili e rase al suolo la città vecchia. Le mura furono riparate, e oggi gli studenti ci pranzano sopra.
  food:
    title: Colazione per abbreviazioni
    body: |
      A Manila il menù della colazione sembra un codice segreto. Tapsilog, longsilog, tosilog. Ecco la chiave. Si sta per sinangag, il riso della sera prima saltato con molto aglio. Log è la fine di itlog, uovo. La prima sillaba dice che altro c'è nel piatto.

      Tap è la tapa, manzo marinato, capostipite della famiglia. Long è la longganisa, una salsiccia paffuta. To è il tocino, maiale rosso e dolce. Il sistema accetta tutto, così esistono il bangsilog, con il pesce latte, e l'inevitabile spamsilog.

      Cerca un tapsihan, uno dei localini dedicati a questi piatti, versa un po' di aceto piccante e mangia con cucchiaio e forchetta. Non importa se ti svegli tardi. In una città di turni di notte, è sempre mattina per qualcuno.
  hiddenGems:
    title: La chiesa arrivata per nave
    body: |
      Tra le stradine di Quiapo si alzano due guglie gotiche verde chiaro. Entra in San Sebastian e batti piano su un pilastro. Sembra marmo, ma è acciaio dipinto. Lo sono anche le pareti e le volte.

      I terremoti avevano distrutto le chiese precedenti, e i frati ne avevano abbastanza. L'ingegnere spagnolo Genaro Palacios ne progettò una che non cadesse. I pezzi furono fabbricati in Belgio, spediti attraverso il mondo e rivettati, e nel 1891 era finita. Le vetrate vennero dalla Germania. Forse sentirai dire che ci lavorò Gustave Eiffel, ma mancano prove serie.

      Il piano ha funzionato. San Sebastian ha superato terremoti, tifoni e la guerra. Oggi la sua grande nemica è silenziosa, la ruggine.
  legends:
    title: La passeggera di Balete Drive
    body: |
      Chiedi a un tassista di Manila di passare per Balete Drive dopo mezzanotte, e forse proporrà un altro percorso. La via, nella vicina Quezon City, prende il nome da un fico strangolatore, e i filippini dicono da sempre che in quegli alberi abitano gli spiriti.

      Dalla metà del secolo scorso gli autisti raccontano di una donna in bianco, dai lunghi capelli neri, che aspetta sul ciglio. Sale e parla poco. Quando l'autista guarda lo specchietto, il sedile è vuoto. Per alcuni morì lì, investita da un'auto. Per altri la inventò un cronista in un giorno senza notizie.

      Comunque sia, la Dama Bianca è finita al cinema, e il consiglio circola ancora. Tira dritto, e lascia stare lo specchietto.
  language:
    title: Una città che parla al contrario
    body: |
      Il tagalog di Manila è la base della lingua nazionale, ma la città non lo lascia mai in pace. Ci mescola l'inglese, e nasce il taglish. Dice l'ora in spagnolo. E per divertimento rovescia le parole.

      Inverti le sillabe di father e mother e ottieni erpat ed ermat. Tigas, duro, diventa astig, cioè forte. Un idolo è un lodi. Il gioco è antico. Nell'Ottocento il riformatore Marcelo del Pilar rimescolò il proprio cognome per firmarsi Plaridel.

      Una parolina resta esattamente com'è. Po non ha traduzione, aggiunge soltanto rispetto. Quando vuoi scendere da un jeepney, grida para po. È un alt spagnolo seguito da un inchino in tagalog.
landmarks:
  fort-santiago:
    name: Forte Santiago
    teaser: Segui gli ultimi passi di un poeta, fissati nel selciato.
    story: |
      Sopra la porta, san Giacomo cavalca in battaglia. Questa cittadella sorvegliava la foce per la Spagna, e le sue segrete furono un luogo di orrore sotto l'occupazione giapponese. Cerca a terra una fila di impronte di metallo. Seguono l'ultimo cammino di José Rizal, l'eroe nazionale, fucilato nel 1896. Lasciò la sua poesia d'addio nascosta in un fornelletto ad alcol.
  san-agustin:
    name: Chiesa di Sant'Agostino
    teaser: La grande superstite di Intramuros ha un soffitto che mente.
    story: |
      Completata nel 1607, fu l'unica delle sette grandi chiese di Intramuros a restare in piedi dopo la guerra. Nota la facciata asimmetrica. Un campanile fu rimosso dopo che un terremoto lo aveva lesionato. Leoni cinesi di pietra sorvegliano l'ingresso. Dentro, osserva i rilievi del soffitto, poi guarda meglio. Sono piatti, un'illusione dipinta da due scenografi italiani.
quiz:
  - ask: Verso quale porto navigavano i galeoni di Manila?
    options: [L'Avana, Lisbona, Valparaíso, Acapulco]
  - ask: Che cosa indica la sillaba log in tapsilog?
    options: [Il riso, Il manzo, L'uovo, L'aceto]
  - ask: Di che cosa è fatta la chiesa di San Sebastian?
    options: [Corallo, Bambù, Acciaio, Marmo]
  - ask: Da che cosa prende il nome Balete Drive?
    options: [Da un albero, Da un generale, Da un fiume, Da un ballo]
  - ask: Che cosa aggiunge a una frase la parola po?
    options: [Dubbio, Rispetto, Urgenza, Ironia]
