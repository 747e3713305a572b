name: Auckland
tagline: Due baie e una cinquantina di vulcani
chapters:
  origins:
    title: La terra dai cento amanti
    body: |
      Nel punto più stretto, Auckland misura poco più di un chilometro. I maori potevano tirare una canoa fuori dal Pacifico e rimetterla in acqua verso il Mar di Tasman. Aggiungi due baie pescose, un suolo caldo e decine di coni vulcanici facili da fortificare, e capirai il nome Tāmaki Makaurau, Tāmaki desiderata da cento amanti.

      Vi si stabilirono verso il 1350, e se la contesero spesso. Nel 1840 la tribù Ngāti Whātua offrì terre al governatore Hobson, sperando in commerci e sicurezza. Lui intitolò la nuova capitale a lord Auckland, che non la vide mai.

      In poco più di un secolo alla tribù rimase quasi solo un cimitero. Riebbe alcune terre dopo aver occupato Bastion Point per 506 giorni. Quei vecchi amanti non se n'erano mai andati.
  food:
    title: Il sabato nel parcheggio
    body: |
      Il modo migliore per girare il Pacifico è alzarsi presto di sabato e andare in un parcheggio di Ōtara. Auckland è spesso definita la più grande città polinesiana del mondo. Dopo la guerra arrivarono famiglie da Samoa, Tonga, Niue e dalle isole Cook per lavorare in fabbrica, e dagli anni Settanta questo mercato è la loro cucina.

      Comincia dal pesce crudo con limone e crema di cocco, che i samoani chiamano oka. Passa al palusami, crema di cocco cotta in tenere foglie di taro. Finisci con i panikeke, frittelle rotonde a volte alla banana.

      Tra i mucchi di verdura cerca la kūmara. Questa patata dolce arrivò in Nuova Zelanda sulle canoe dei primi maori, eppure viene dal Sudamerica. Gli antenati di qualcuno andarono molto lontano a fare la spesa.
  hiddenGems:
    title: Pietre per scaldare un orto
    body: |
      Appena oltre l'aeroporto, sulla baia di Manukau, c'è un prato ruvido cosparso di rocce nere. Guarda meglio, e le rocce formano linee e cumuli. Sono i campi di pietre di Ōtuataua, un'antica opera di ingegneria climatica.

      I primi coloni polinesiani portarono piante tropicali in una terra troppo fresca. Così usarono la lava. Ammucchiate, le pietre scure assorbivano il sole di giorno e scaldavano il suolo di notte, regalando settimane alle colture. Orti come questi coprivano migliaia di ettari. Quasi tutti sono finiti in cave o sotto le case.

      Alla gente di questo luogo, Ihumātao, la terra fu confiscata nel 1863. Quando si progettò di costruire lì accanto, i discendenti si accamparono finché il piano fu ritirato. Al crepuscolo le pietre sono ancora tiepide.
  legends:
    title: Il litigio che spostò una montagna
    body: |
      Sulla sponda nord, a due passi dalla spiaggia di Takapuna, c'è un lago tondo e profondo, il Pupuke. Proprio di fronte, in mare, si alza l'isola di Rangitoto. Sembra davvero che l'una sia stata cavata dall'altro.

      Un racconto maori dice che andò così. Una coppia di giganti viveva qui su una montagna. Un giorno litigarono, lasciarono spegnere il focolare e poi maledissero Mahuika, dea del fuoco. Lei si lamentò con Mataaho, custode dei vulcani, che affondò la montagna e la fece risorgere in mare. Quando la nebbia avvolge Rangitoto, sono loro che piangono la casa perduta.

      Per i geologi il lago è molto più antico. Ma l'isola è emersa davvero solo seicento anni fa circa, e c'era gente a guardare. Le loro impronte sono state trovate nella cenere.
  language:
    title: La centralinista che diceva kia ora
    body: |
      Nel 1984, chiamando il centralino di Auckland per un'interurbana, poteva risponderti Naida Glavish. Diceva kia ora, il saluto maori di tutti i giorni, che significa stai bene. Il superiore le ordinò di smettere. Lei rifiutò, e fu retrocessa.

      Apparteneva a una generazione punita a scuola perché parlava maori, e ne aveva abbastanza. La storia finì sui giornali. La gente chiedeva della signora del kia ora, i piloti di linea cominciarono a dirlo, e alla fine il primo ministro fece sapere che a lui non dava fastidio. Tre anni dopo il maori diventò lingua ufficiale.

      Oggi abitanti di ogni origine dividono il kai con la whānau, il cibo con la famiglia. Glavish è stata nominata dama. Ed è difficile telefonare a un ufficio senza sentire il suo saluto.
landmarks:
  sky-tower:
    name: Sky Tower
    teaser: Se vedi qualcuno cadere da lassù, ha pagato per farlo.
    story: |
      Mettiti alla base e guarda dritto in alto. La torre misura trecentoventotto metri, e dal 1997 è l'ago della bussola cittadina. Otto gambe di cemento la puntellano contro burrasche e terremoti. Vedi i cavi sottili che scendono da un lato? Guidano chi si butta per divertimento. Dalla cima, prova a contare le gobbe verdi tra le case. Ognuna è un vulcano.
  civic-theatre:
    name: Teatro Civic
    teaser: Un tempio indiano, un giardino moresco e un cielo notturno dietro una sola porta.
    story: |
      Thomas O'Brien aprì questo palazzo del cinema nel 1929, giusto in tempo per farsi rovinare dalla crisi. Sbircia nel foyer, affollato di elefanti e di Buddha seduti. In sala due grandi felini dagli occhi accesi custodiscono il palco, e sul soffitto brillano le stelle australi. Peter Jackson ne ha fatto il teatro di New York in cui King Kong spezza le catene.
  war-memorial-museum:
    name: Museo memoriale di guerra
    teaser: Un tempio greco sull'orlo di un vulcano, con dentro una canoa da guerra.
    story: |
      Sei sul Pukekawa, uno dei vulcani più antichi della città. Il museo aprì nel 1929, pagato in gran parte dai cittadini in lutto per la Prima guerra mondiale. Leggi i nomi delle battaglie incisi sopra le finestre. Per molte famiglie era l'unica tomba che potessero visitare. Dentro c'è una canoa da guerra maori di circa venticinque metri, con posto per cento uomini.
quiz:
  - ask: Che cosa dice di questa terra il nome Tāmaki Makaurau?
    options: [Che è piena di fuoco, Che molti la desiderano, Che sta tra i venti, Che ha forma di pesce]
  - ask: Di dove è originaria la kūmara?
    options: [Del Giappone, Dell'Australia, Del Sudamerica, Del Madagascar]
  - ask: Perché a Ōtuataua si ammucchiavano le pietre?
    options: [Per scaldare il suolo, Per catturare uccelli, Per segnare le tombe, Per fermare la marea]
  - ask: Chi fu maledetto dalla coppia litigiosa?
    options: [Il dio del mare, Il dio della foresta, La dea della notte, La dea del fuoco]
  - ask: Che lavoro faceva Naida Glavish nel 1984?
    options: [L'annunciatrice, La pilota, L'autista di autobus, La centralinista]
say:
  whānau: fànau
  Whātua: Fàtua
  Auckland: Òcland
