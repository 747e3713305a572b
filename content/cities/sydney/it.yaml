name: Sydney
tagline: Arenaria, acqua salata e un traghetto per casa
chapters:
  origins:
    title: La baia sbagliata
    body: |
      Nel gennaio 1788, undici navi britanniche raggiunsero Botany Bay dopo otto mesi di mare. Portavano centinaia di forzati e l’ordine di stabilirsi lì. Ma il suolo era povero e l’acqua dolce scarsa. Così Arthur Phillip risalì la costa con qualche scialuppa, fino a un varco nelle scogliere che Cook aveva oltrepassato.

      Dietro c’era quello che definì il più bel porto del mondo. Scelse un’insenatura con un ruscello e le diede il nome del ministro dell’Interno, lord Sydney.

      Un nome lo aveva già, Warrane. Apparteneva ai Gadigal, le cui donne pescavano su canoe di corteccia con un fuocherello a bordo. L’anno dopo il vaiolo li decimò. I loro discendenti sono ancora qui, e il ruscello scorre ancora, in un condotto sotto i grattacieli.
  food:
    title: Una tigre dopo mezzanotte
    body: |
      Vicino ai moli militari di Woolloomooloo, ammiragli e tassisti mangiano da tempo la stessa cena, in piedi. Esce da un chiosco di tortini dal nome pomposo, Harry’s Café de Wheels.

      Harry Edwards lo aprì alla fine degli anni Trenta, partì per la guerra e ricominciò nel 1945. Si racconta che il comune obbligasse i carretti a spostarsi un po’ ogni giorno, ed ecco le ruote del nome. Arrivarono i marinai, poi musicisti e ballerine di ritorno da Kings Cross. Perfino il colonnello Sanders fu fotografato qui con un tortino.

      Ordina il Tiger, dal soprannome di Harry. È un tortino di manzo coronato di purè di patate e di piselli, con un cratere di sugo in cima. Sporgiti bene in avanti prima di mordere.
  hiddenGems:
    title: Wendy non chiese il permesso
    body: |
      Il pittore Brett Whiteley rese celebre Lavender Bay con grandi tele blu oltremare. Quando morì, nel 1992, l’ex moglie Wendy doveva fare qualcosa del suo dolore. Sotto casa c’era una striscia di terreno delle ferrovie, soffocata da erbacce e rifiuti. Scese e cominciò a strappare.

      Non aveva né permessi né esperienza. Con pochi aiutanti portò via i rottami, tracciò sentieri e piantò felci e palme sotto un enorme fico australiano. Quando nel 2001 morì la figlia Arkie, lavorò ancora di più.

      Nel 2015 lo Stato accordò finalmente una lunga concessione per proteggerlo. Lo chiamano il Giardino segreto di Wendy, anche se può entrare chiunque. Porta un panino, trova una panchina, e tra le foglie comparirà l’Harbour Bridge.
  legends:
    title: Una parola prima dell’alba
    body: |
      Per anni, chi si alzava presto a Sydney trovava sul marciapiede la stessa parola, scritta col gesso. Eternity, eternità. La grafia era bellissima. Nessuno vedeva l’autore, e le voci sullo scrittore fantasma crescevano.

      Nel 1956 un giornale lo svelò. Arthur Stace era un ex soldato e ubriacone che aveva trovato la fede. A suo dire, sapeva a stento scrivere il proprio nome. Eppure dopo un sermone si chinò con un gessetto, e la parola uscì in un corsivo perfetto. Si dice che l’abbia scritta mezzo milione di volte.

      La pioggia le ha cancellate quasi tutte, ma pare che una sopravviva dentro la campana delle vecchie poste. Allo scoccare del 2000, la sua parola si accese sull’Harbour Bridge.
  language:
    title: La maestra dell’astronomo
    body: |
      Se hai mai detto dingo, vombato o wallaby, hai parlato un po’ la lingua di Sydney, spesso chiamata dharug. Viene da qui anche cooee, il richiamo che gli australiani gridano nella boscaglia. Significa vieni qui.

      Molto di ciò che sappiamo lo insegnò un’adolescente. Si chiamava Patyegarang, e intorno al 1790 passò lunghe ore con William Dawes, il giovane astronomo della colonia. Altri ufficiali raccoglievano nomi di cose. I suoi taccuini contengono conversazioni, con scherzi, lamentele e rabbia per i fucili.

      Rimasero quasi dimenticati a Londra fino al 1972. Oggi le famiglie aborigene li usano per far rinascere la lingua. Una delle voci è putuwa. Vuol dire scaldarsi la mano al fuoco e poi stringere piano le dita di qualcun altro.
landmarks:
  opera-house:
    name: Opera di Sydney
    teaser: Dal traghetto le vele sono bianche. Avvicinati.
    story: |
      Il tetto è coperto da oltre un milione di piastrelle svedesi, bianco lucido e crema opaco, posate a spina. Per anni nessuno seppe come costruire le curve di Jørn Utzon, finché lui le ritagliò tutte da una sola sfera, come bucce d’arancia. Se ne andò nel 1966, in lite con il governo. Il teatro aprì nel 1973, e lui non tornò mai a vederlo.
  harbour-bridge:
    name: Harbour Bridge
    teaser: Il nastro fu tagliato due volte, la prima da un uomo a cavallo.
    story: |
      Guarda i rivetti. Sono circa sei milioni, e gli operai se li lanciavano roventi. I piloni di granito non sostengono l’arco, ma gli davano un’aria rassicurante. All’inaugurazione del 1932, un contestatore di nome Francis de Groot arrivò a cavallo e tranciò il nastro con la sciabola. Lo riannodarono, e a quel punto toccò al primo ministro dello Stato.
  hyde-park-barracks:
    name: Hyde Park Barracks
    teaser: Le progettò un falsario, e i topi hanno tenuto l’archivio.
    story: |
      Alza gli occhi all’orologio nel frontone. Regolava la vita dei forzati che dal 1819 dormirono qui, in file di amache. L’architetto, Francis Greenway, era stato lui stesso deportato per falso, e questo edificio gli valse la grazia. Per generazioni i topi hanno trascinato brandelli di stoffa e di carta sotto le assi del pavimento. Gli storici li ringraziano ancora.
quiz:
  - ask: Come chiamavano i Gadigal l’insenatura di Sydney?
    options: [Parramatta, Bondi, Warrane, Coogee]
  - ask: Che cos’è il Tiger di Harry?
    options: [Un gambero alla griglia, Un tortino di manzo con purè, Una torta a strisce, Un cocktail al rum]
  - ask: Che cos’era prima il Giardino segreto di Wendy?
    options: [Un terreno delle ferrovie, Il cortile di un carcere, Un campo da cricket, Un cimitero]
  - ask: Quale parola scriveva Arthur Stace sui marciapiedi?
    options: [Pietà, Domani, Coraggio, Eternità]
  - ask: Che cosa significa cooee?
    options: [Buongiorno, Attenzione, Vai a casa, Vieni qui]
say:
  Woolloomooloo: Uulumulù
  cooee: cuì
  Stace: Steis
