name: Kyiv
tagline: Cupole d'oro, ippocastani e una volontà tutta sua
chapters:
  origins:
    title: Il suocero d'Europa
    body: |
      L'antica cronaca dice che Kyiv fu fondata da tre fratelli e dalla loro sorella, e prese il nome dal maggiore, Kyi. Ammette che per alcuni era un semplice traghettatore, e lo nega indignata. In ogni caso, tutto dipendeva dal fiume. Il Dnipro portava pellicce e miele a Costantinopoli, e i vichinghi lo discesero per restare come principi.

      Nel 988 il principe Volodymyr vi fece battezzare l'intera città. Sotto suo figlio, Jaroslav il Saggio, Kyiv fu tra le grandi città d'Europa, e le figlie di lui divennero regine di Norvegia, Ungheria e Francia. Anna, in Francia, sapeva firmare, mentre il marito faceva una croce.

      I mongoli la distrussero nel 1240. Da allora è sopravvissuta a zar, nazisti e commissari, e nel 2022 ha respinto un esercito russo alle sue porte.
  food:
    title: La torta che viaggiava in treno
    body: |
      Il pollo alla Kyiv è famoso all'estero, e forse è stato inventato lì. Quello che la gente si portava davvero a casa da questa città era una scatola rotonda di cartone, decorata con foglie d'ippocastano e legata con lo spago.

      Si racconta che una notte del 1956, nella fabbrica dolciaria Karl Marx, gli operai dimenticarono di mettere al fresco degli albumi. Per nascondere l'errore li infornarono lo stesso, con frutta secca, e unirono i dischi croccanti con crema al burro. Nacque così la torta Kyiv. Ancora oggi gli albumi riposano prima di essere montati.

      Negli anni della penuria valeva quanto il denaro, e apriva la porta di quasi ogni funzionario. Interi vagoni ne profumavano. All'inizio si usavano anacardi indiani. Quando rincararono, subentrarono le nocciole.
  hiddenGems:
    title: Il volto della moglie del professore
    body: |
      Lontano dal centro, accanto a un ospedale psichiatrico, sorge la bianca chiesa di San Cirillo. È del XII secolo, e su una parete un angelo arrotola il cielo come una pergamena.

      Nel 1884 il professor Adrian Prachov, che restaurava gli affreschi, ingaggiò uno studente sconosciuto, Michail Vrubel, per colmare le lacune. Vrubel dipinse gli apostoli della Pentecoste, con volti così intensi che si dice abbia ritratto i pazienti dell'ospedale. Inoltre si innamorò perdutamente di Emilia, la moglie del professore.

      Prachov lo mandò a Venezia a studiare, e a calmarsi. Da lì Vrubel consegnò l'icona della Vergine per l'iconostasi di marmo. Ha occhi enormi e inquieti e labbra piene, e tutta Kyiv la riconobbe all'istante. È ancora lì.
  legends:
    title: Il conciatore e il drago
    body: |
      Un drago si prendeva ogni anno un bambino di Kyiv, dice la fiaba, finché toccò alla figlia del principe. Lei gli fece confessare di chi aveva paura, e mandò a casa la risposta con un piccione. Era un conciatore di nome Kyrylo Kozhumiaka.

      I messi del principe lo fecero sobbalzare tanto che strappò dodici pelli, e per la rabbia rifiutò di aiutare. Gli anziani lo pregarono invano. Allora la città mandò i bambini piccoli, e davanti al loro pianto cedette. Si avvolse in canapa e pece, perché il drago strappasse solo bocconi appiccicosi, e lo appiattì a colpi di mazza.

      La conca dove lavoravano i conciatori si chiama ancora Kozhumiaky. I bambini ucraini imparano presto questa fiaba. Insegna che può bastare un lavoratore qualunque.
  language:
    title: Una lettera con due puntini
    body: |
      Per generazioni il mondo ha scritto Kiev, seguendo il russo. Kyiv segue l'ucraino, e contiene una lettera che il russo non ha, una i con due puntini che suona come una doppia i. Nelle città occupate c'è chi ha tracciato con il gesso quella sola lettera sui muri.

      Gli zar vietarono quasi ogni stampa in ucraino nel 1876, e in epoca sovietica il russo era la lingua per fare strada. Qui uno poteva domandare in una lingua e l'altro rispondere nell'altra, senza farci caso. Dall'invasione del 2022, molti cresciuti in russo hanno scelto di cambiare, perfino con la propria madre.

      Passano a una lingua che legge il calendario come un giardino. Aprile è kviten, la fioritura. Luglio è lypen, per i tigli. Novembre è lystopad, la caduta delle foglie.
landmarks:
  saint-sophia:
    name: Cattedrale di Santa Sofia
    teaser: Un cappotto barocco, con sotto l'undicesimo secolo.
    story: |
      Cerca i tratti lasciati senza intonaco bianco, dove affiorano sottili mattoni rosa di mille anni fa. Dentro, una Vergine di mosaico alza le mani su un fondo d'oro. La chiamano il Muro Incrollabile, e si dice che Kyiv resterà in piedi finché ci resterà lei. Le pareti portano anche migliaia di graffiti medievali, tra preghiere, lamentele e disegni di animali.
  golden-gate:
    name: Porta d'Oro
    teaser: La porta vera è nascosta dentro quella che vedi.
    story: |
      Jaroslav il Saggio costruì questo ingresso alla sua capitale, con una chiesa in cima, e gli diede il nome della porta di Costantinopoli. Ne rimasero solo due muri sbrecciati. Nel 1982 furono racchiusi in questa ricostruzione, anche se nessuno sa bene come fosse l'originale. Entra a vedere l'antica muratura. Fuori, cerca il gattino di bronzo. Era Pantiusha, che viveva in un ristorante qui vicino.
quiz:
  - ask: Dove diventò regina Anna, figlia di Jaroslav?
    options: [In Inghilterra, In Spagna, In Francia, In Polonia]
  - ask: Che cosa sarebbe rimasto fuori una notte, dando origine alla torta Kyiv?
    options: [La panna, Il lievito, Le ciliegie, Gli albumi]
  - ask: Quale volto diede Vrubel alla Vergine?
    options: [Quello della moglie del professore, Quello di sua sorella, Quello di una cantante veneziana, Quello di un'infermiera]
  - ask: Che mestiere faceva l'uomo che vinse il drago?
    options: [Il fabbro, Il conciatore, Il traghettatore, L'apicoltore]
  - ask: Da che cosa prende il nome luglio in ucraino?
    options: [Dalle falci, Dai girasoli, Dalle cicogne, Dai tigli]
say:
  Kyiv: Chìiv
  Kozhumiaka: Cogiumiàca
