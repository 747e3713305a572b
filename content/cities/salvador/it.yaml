name: Salvador
tagline: Tamburi sulla baia di Tutti i Santi
chapters:
  origins:
    title: Una capitale su due piani
    body: |
      Tomé de Sousa entrò nella baia di Tutti i Santi nel 1549, con un migliaio di persone e l'ordine di costruire una capitale per il Brasile. Scelse la cima di una scarpata. Lassù avrebbero vissuto il governatore e i preti, in riva all'acqua i mercanti.

      Lo zucchero pagò i palazzi e le chiese dorate, e il lavoro lo fecero gli africani ridotti in schiavitù. In questo porto ne sbarcarono centinaia di migliaia. Il quartiere antico, il Pelourinho, prende il nome dalla gogna dove venivano frustati in pubblico.

      Nel 1763 il governo si trasferì a Rio de Janeiro. I discendenti di quei prigionieri rimasero, con i loro dèi, la loro cucina e i loro ritmi. Oggi i tamburi degli Olodum riempiono proprio la piazza che porta il nome della gogna.
  food:
    title: Una frittella per la dea delle tempeste
    body: |
      L'acarajé si sente prima di vederlo. Segui il profumo dell'olio rosso di palma, il dendê, e troverai una donna con gonne bianche e collane di perline che sorveglia una pentola. È una baiana, e il suo mestiere è patrimonio ufficiale del Brasile.

      Sbatte un impasto di fagioli dall'occhio e cipolla, lo frigge, lo apre e lo riempie di gamberi secchi e cremoso vatapá. La ricetta viene dall'Africa occidentale. Nel candomblé si offre a Iansã, dea dei venti e delle tempeste, e alcune schiave si comprarono la libertà vendendo queste frittelle.

      Prima di porgertelo, forse ti chiederà se lo vuoi caldo o freddo. Pensaci bene. Sta parlando del peperoncino.
  hiddenGems:
    title: Una scala fatta come un carro
    body: |
      Sotto il viale costiero, quasi con i piedi nella baia, c'è una vecchia tenuta che gli automobilisti notano appena. Il Solar do Unhão ha una villa, una cappella e un molo tutto suo. Di qui passava lo zucchero, poi vi si produsse tabacco da fiuto.

      Nei primi anni Sessanta lo restaurò Lina Bo Bardi, architetta nata in Italia, per esporre l'artigianato del Nordest brasiliano. Dentro costruì un'ampia scala di legno che gira intorno a un palo. I gradini si reggono con incastri presi dai carri da buoi.

      Oggi è il Museo d'arte moderna di Bahia. Sali quella scala, poi esci nel giardino delle sculture nel tardo pomeriggio, quando il sole cala verso l'isola di Itaparica e tutti voltano le spalle all'arte.
  legends:
    title: Lo sparo del naufrago
    body: |
      Una quarantina d'anni prima che nascesse la città, una nave portoghese naufragò su questa costa. Un giovane di nome Diogo Álvares raggiunse la riva fra i tupinambá, che lo chiamarono Caramuru.

      Secondo la leggenda aveva salvato un moschetto dalle onde. Abbatté un uccello in volo, e i presenti, sbalorditi, lo acclamarono figlio del tuono. Più probabilmente il nome significa murena, e si addice a un uomo trovato grondante fra gli scogli.

      Sposò davvero Paraguaçu, figlia di un capo, e la portò in Francia, dove fu battezzata Catarina. Un poema epico aggiunge che un'altra donna, Moema, seguì la nave a nuoto fino ad annegare. Catarina tornò a casa e riposa a Salvador, nella chiesa di Graça.
  language:
    title: L'insulto che imparò a ballare
    body: |
      A Salvador un perfetto sconosciuto può chiamarti meu rei, mio re. Se lo sorprendi esclamerà oxente, o semplicemente oxe. E al momento dei saluti forse ti augurerà axé.

      Quest'ultima parola attraversò l'Atlantico con gli yoruba. Nei templi del candomblé indica la forza sacra che scorre in tutto ciò che vive. Negli anni Ottanta un critico locale la usò per deridere il nuovo pop del carnevale, aggiungendo una parola inglese perché suonasse pretenzioso. Lo chiamò axé music.

      I musicisti si tennero l'etichetta. Voci come Daniela Mercury la portarono in tutto il Brasile, e a ogni carnevale rimbomba nella notte dai trios elétricos, camion carichi di altoparlanti. L'insulto è tornato a essere una benedizione.
landmarks:
  lacerda-elevator:
    name: Ascensore Lacerda
    teaser: Un mezzo pubblico che va dritto in su.
    story: |
      Questa torre chiara ha un compito semplice, risparmiare alla gente la salita. L'ascensore aprì nel 1873 e prese il suo aspetto art déco nel 1930. Sale una settantina di metri in circa mezzo minuto. Dalla piazza in alto guarda il Mercado Modelo, l'antica dogana, e poi il forte rotondo di São Marcelo, tutto solo in mezzo all'acqua.
  barra-lighthouse:
    name: Faro di Barra
    teaser: Una torre a strisce dove l'oceano diventa baia.
    story: |
      La torre bianca e nera si alza dentro il forte di Santo Antônio, che sorveglia l'ingresso della baia. Qui si accese una luce dopo il naufragio di un galeone nel Seicento. La torre attuale è del 1839, e il forte ospita un museo nautico. Gira intorno alle mura fino al prato, dove la gente si ritrova per applaudire il tramonto.
quiz:
  - ask: Da che cosa prende il nome il Pelourinho?
    options: [Da una fontana, Da una gogna, Da un governatore, Da una nave]
  - ask: Di che cosa è fatto l'impasto dell'acarajé?
    options: [Di mais, Di manioca, Di platano, Di fagioli dall'occhio]
  - ask: Che cosa ispirò gli incastri della scala di Lina Bo Bardi?
    options: [I carri da buoi, Le barche da pesca, I tamburi, Gli altari]
  - ask: Che cosa significa probabilmente Caramuru?
    options: [Gabbiano, Barba rossa, Murena, Tartaruga]
  - ask: Quale popolo portò la parola axé?
    options: [I portoghesi, Gli olandesi, I tupinambá, Gli yoruba]
say:
  axé: ascè
  oxente: oscènci
