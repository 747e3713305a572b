name: Washington
tagline: Una capitale di marmo, con dietro una città vera
chapters:
  origins:
    title: Decisa a cena
    body: |
      A sentire Thomas Jefferson, la capitale fu il prezzo di una cena. Nel 1790 mise a tavola Alexander Hamilton con James Madison. Hamilton voleva che la nazione si accollasse i debiti di guerra degli stati. I virginiani volevano il governo al Sud. Furono accontentati tutti.

      Il luogo, sul Potomac, era stato terra dei piscataway. Si segnò con cippi un rombo di dieci miglia di lato, con l'aiuto dell'astronomo nero libero Benjamin Banneker. Il francese Pierre L'Enfant tracciò grandi viali tra i campi, litigò con tutti e fu licenziato entro un anno. Buona parte dei lavori toccò agli schiavi.

      Per decenni i viali non portarono da nessuna parte, e Charles Dickens la definì una città di magnifiche intenzioni. L'Enfant morì povero. Oggi riposa ad Arlington, da dove vede benissimo che aveva ragione.
  food:
    title: La luce rimasta accesa
    body: |
      Il piatto di Washington è l'half-smoke, una salsiccia a grana grossa, piccante e affumicata. Nessuno sa bene perché lo sia solo a metà. Quasi tutti sanno dove mangiarla, sotto senape, cipolla e chili, da Ben's Chili Bowl.

      Ben Ali, di Trinidad, aprì il locale nel 1958 con Virginia, sua futura moglie. U Street era allora la Broadway nera, il regno di Duke Ellington, e i musicisti arrivavano dopo i concerti. Dieci anni più tardi Martin Luther King fu assassinato, e il quartiere bruciò. Il locale poté restare aperto durante il coprifuoco, e sfamò attivisti, poliziotti e pompieri.

      Sopravvisse agli anni vuoti che seguirono e agli scavi della metropolitana. Nel 2009 venne a pranzo Barack Obama, pochi giorni prima dell'insediamento. Dovette chiedere che cosa fosse un half-smoke.
  hiddenGems:
    title: Le ninfee dell'impiegato
    body: |
      Walter Shaw perse un braccio nella guerra di secessione, imparò a scrivere con l'altro e diventò impiegato del Tesoro. Per nostalgia del Maine si fece mandare una dozzina di ninfee selvatiche, e le piantò in un vecchio stagno per il ghiaccio lungo il fiume Anacostia.

      Prosperarono, così scavò un altro stagno, e poi un altro. La figlia Helen Fowler prese il suo posto, raccogliendo ninfee e fiori di loto da tutto il mondo. Quando il genio militare venne a dragare la palude, resistette finché il Congresso comprò i giardini, nel 1938.

      Oggi sono i Giardini acquatici di Kenilworth, e pochi turisti li conoscono. Vacci una mattina di luglio, quando i loti rosa ti superano in altezza. Lì accanto pescano gli aironi, in una delle ultime paludi di marea rimaste alla capitale.
  legends:
    title: Il gatto del Campidoglio
    body: |
      Un tempo il Campidoglio teneva dei gatti contro i topi. Secondo le guardie notturne, uno non se n'è mai andato. Compare nei corridoi sotterranei come un micetto nero, ti viene incontro e si gonfia fino a diventare grande come una tigre. Poi spicca un balzo e svanisce.

      Lo chiamano Demon Cat, il gatto demonio, con le stesse iniziali della città. Si mostrerebbe prima delle sciagure nazionali e infesterebbe la tomba vuota costruita per George Washington, che preferì restare a Mount Vernon. Gli storici ricordano che le prime guardie erano raccomandati politici, non sempre sobri. A un uomo steso per terra, ogni gatto sembra grande.

      Comunque, chiedi a una guida della piccola rotonda del Senato. Lì, impressa nel pavimento, c'è una fila di impronte di zampe.
  language:
    title: Una città da sillabare
    body: |
      Washington è disegnata come un abbecedario. Partendo dal Campidoglio, le strade che corrono da est a ovest prendono le lettere dell'alfabeto. Finite quelle, si ricomincia con nomi di due sillabe, e poi di tre. In fondo al nord-ovest arrivano alberi e fiori. Conta le sillabe di un indirizzo e saprai più o meno quanto dista il Congresso.

      Ma la strada J non esiste. Piace raccontare che L'Enfant ce l'avesse con il giudice John Jay. Più probabilmente, la I e la J si somigliavano troppo nella grafia dell'epoca.

      Gli abitanti usano quella lettera altrove. Nella parlata afroamericana locale, quasi ogni cosa o posto può essere un jont. E dicono di rado Washington, che significa il governo. Casa loro è il Distretto.
landmarks:
  capitol:
    name: Campidoglio
    teaser: La grande cupola di pietra non è affatto di pietra.
    story: |
      La cupola è di ghisa, dipinta come i muri, e continuò a salire durante la guerra di secessione. Guarda la figura di bronzo in cima. È la Libertà, e uno degli artigiani che la fusero, Philip Reid, era allora uno schiavo. Era ormai libero quando la issarono, nel 1863. Una bandiera sopra un'ala indica che quella camera è in seduta.
  fords-theatre:
    name: Teatro Ford
    teaser: L'assassino conosceva la commedia, e aspettò la risata più forte.
    story: |
      Il quattordici aprile 1865, a guerra quasi vinta, Abraham Lincoln venne qui a vedere una commedia. L'attore John Wilkes Booth gli sparò coperto dalle risate. Dentro, il palco è ornato di bandiere come quella sera. Ora guarda la stretta pensione di mattoni dall'altra parte della strada. Lincoln vi morì il mattino dopo, disteso di traverso su un letto troppo corto.
  library-of-congress:
    name: Biblioteca del Congresso
    teaser: Rinacque dalle ceneri grazie agli scaffali di un solo uomo.
    story: |
      Le truppe britanniche bruciarono la prima biblioteca del Congresso nel 1814, e Thomas Jefferson vendette alla nazione circa seimilacinquecento libri suoi per sostituirla. Questo palazzo aprì nel 1897. Comincia dal marciapiede, dove Nettuno siede tra ninfe e tartarughe che sputano acqua. Poi guarda la punta della cupola. Quella fiamma dorata è la fiaccola del sapere.
quiz:
  - ask: Chi disegnò i viali di Washington?
    options: [Thomas Jefferson, Pierre L'Enfant, James Madison, Charles Dickens]
  - ask: Che cos'è un half-smoke?
    options: [Una salsiccia, Un cocktail, Un sigaro, Un pesce]
  - ask: Che cosa si fece mandare dal Maine Walter Shaw?
    options: [Mirtilli, Piantine di pino, Astici, Ninfee]
  - ask: Quale animale fantasma infesterebbe il Campidoglio?
    options: [Un cane, Un'aquila, Un gatto, Un cavallo]
  - ask: Quale lettera manca tra le strade di Washington?
    options: [K, J, Q, U]
say:
  L'Enfant: Lanfàn
  jont: giont
