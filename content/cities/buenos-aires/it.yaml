name: Buenos Aires
tagline: Il porto che va a letto tardi
chapters:
  origins:
    title: Buona la seconda
    body: |
      La prima Buenos Aires durò cinque anni. Pedro de Mendoza la fondò nel 1536 intitolandola a Nostra Signora di Bonaria, una Madonna sarda cara ai marinai. I suoi uomini pretesero cibo dai Querandí, finché questi li assediarono. I coloni mangiarono i topi, poi le scarpe. I superstiti partirono per il Paraguay.

      Si lasciarono dietro alcuni cavalli, che trovarono la pampa di loro pieno gradimento.

      Nel 1580 Juan de Garay scese il Paraná da Asunción per riprovarci, e stavolta funzionò. La Spagna voleva che ogni commercio passasse dalla lontana Lima, così la città si diede al contrabbando e prosperò. I suoi abitanti si chiamano ancora porteños, gente del porto, un porto che per anni ebbero a malapena il permesso di usare.
  food:
    title: Paste con un programma politico
    body: |
      Se chiedi una dozzina di facturas in panetteria, forse stai ripetendo insulti molto antichi. Sui vassoi dei dolci ci sono cannoncini, bombe, una pasta sottile chiamata il vigile e una palla zuccherata nota, per educazione, come sospiro di monaca.

      Si racconta che i nomi li abbiano dati gli anarchici. I fornai fondarono davvero un sindacato battagliero nel 1887, con uno statuto scritto da Errico Malatesta, rivoluzionario italiano in fuga. Quando non scioperavano, si dice, prendevano in giro esercito, polizia e Chiesa con l’impasto.

      La rivoluzione non è arrivata, ma l’assortimento è rimasto. Ogni domenica famiglie rispettabilissime portano a casa un pacchetto, scaldano l’acqua per il mate e litigano per l’ultimo cannoncino al dulce de leche.
  hiddenGems:
    title: Un ufficio in Purgatorio
    body: |
      Sull’Avenida de Mayo, commercialisti e avvocati attraversano ogni mattina l’Inferno per raggiungere l’ascensore. Lavorano a Palazzo Barolo, finito nel 1923 dall’architetto Mario Palanti per un magnate italiano del tessile.

      L’edificio si legge per tradizione come un modello della Divina Commedia di Dante. È alto cento metri, e il poema ha cento canti. La galleria d’ingresso, con i draghi e le scritte latine, è l’Inferno. Gli uffici sono il Purgatorio, cosa che non stupisce nessun inquilino. Una scaletta stretta sale attraverso il Paradiso fino a un faro funzionante.

      Palanti costruì una torre sorella a Montevideo e sognava che le due si salutassero sopra il fiume. La Terra è troppo curva per questo. Certe sere il faro lo accendono lo stesso.
  legends:
    title: La ragazza alla porta
    body: |
      Nel cimitero della Recoleta una ragazza di pietra sta davanti alla propria tomba, con una mano sulla porta. È Rufina Cambaceres, figlia di un romanziere, che si accasciò nel 1902, il giorno dei suoi diciannove anni. Fin qui i fatti.

      Il resto lo racconta la città. Si stava vestendo per il teatro. I medici la dichiararono morta e fu deposta nella cappella di famiglia. Giorni dopo un custode notò che la bara si era spostata. Quando la aprirono, il coperchio era graffiato. Rufina era solo in catalessi, e si era svegliata da sola.

      Nessun documento lo conferma, eppure qui ogni guida abbassa la voce. Guarda di nuovo quella mano. Nessuno sa dire se stia entrando o se sia finalmente uscita.
  language:
    title: Parlare a rovescio
    body: |
      Se senti dei porteños attraverso un muro, potresti credere che litighino in italiano. I ricercatori hanno scoperto che la melodia del loro spagnolo è vicinissima al napoletano. Gli immigrati portarono anche le parole. In lunfardo, il gergo delle case popolari, il lavoro è il laburo, e la fiaca è la profonda voglia di non farlo.

      Poi cominciarono a girare le sillabe, un gioco chiamato vesre, cioè revés, rovescio, a rovescio. Il café diventò feca, e il tango gotán.

      I testi dei tanghi ne erano così pieni che nel 1943 un governo militare ne impose il divieto alla radio, e canzoni famose furono riscritte in spagnolo corretto. Non servì. Vai in una milonga alle tre del mattino, e i ballerini mormorano le parole originali.
landmarks:
  casa-rosada:
    name: Casa Rosada
    teaser: Il palazzo presidenziale è fatto di due edifici che si tengono per mano.
    story: |
      Confronta la metà sinistra con la destra. Non combaciano, perché una era sede del governo e l’altra delle poste, finché un grande arco le unì. Si ama dire che il rosa nacque mescolando calce e sangue di bue. Ora guarda i balconi. Da qui Evita parlava alla folla, e nel 1986 Maradona le mostrò la Coppa del Mondo.
  may-pyramid:
    name: Piramide di Maggio
    teaser: Guarda in basso, i fazzoletti bianchi dipinti per terra.
    story: |
      Questo obelisco bianco fu eretto nel 1811, per il primo anniversario della rivoluzione contro la Spagna. Il cerchio di fazzoletti racconta una storia più recente. Nel 1977 alcune madri, i cui figli erano stati portati via dalla dittatura, vennero qui a chiedere dove fossero. La polizia ordinò di circolare. Così camminarono intorno al monumento, e tornarono ogni giovedì.
  teatro-colon:
    name: Teatro Colón
    teaser: I cantanti lo temono, perché si sente tutto.
    story: |
      Ci vollero una ventina d’anni e tre architetti per finire questo teatro d’opera. Il primo morì e il secondo fu assassinato. Aprì finalmente nel 1908, con l’Aida. La sala a ferro di cavallo è così ben fatta che Pavarotti, si dice, le trovò un solo difetto: si sente ogni errore. Sopra il lampadario c’è una galleria nascosta per i cori celesti.
quiz:
  - ask: Da dove partì Juan de Garay per rifondare la città?
    options: [Da Lima, Da Siviglia, Da Cagliari, Da Asunción]
  - ask: Chi avrebbe dato il nome alle paste della città?
    options: [Le monache di clausura, I fornai anarchici, I cantanti di tango, I cuochi dell’esercito]
  - ask: Che cosa c’è in cima a Palazzo Barolo?
    options: [Una cappella, Un osservatorio, Un faro, Una sala da ballo]
  - ask: Che cosa tocca la statua di Rufina Cambaceres?
    options: [Un cane, Un’arpa, Uno specchio, Una porta]
  - ask: Che cos’è un feca?
    options: [Un caffè, Un impiego, Un ballo, Una giornata pigra]
say:
  porteños: portegnos
