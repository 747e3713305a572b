name: Perth
tagline: Cigni neri tra il deserto e l'oceano
chapters:
  origins:
    title: Un'ascia come prima pietra
    body: |
      Quasi tutte le città cominciano posando una pietra. Perth cominciò abbattendo un albero. Il 12 agosto 1829 Helen Dance, moglie di un capitano di marina, vibrò il colpo d'ascia, e la colonia del fiume Swan ebbe una capitale. Il nome fu scelto per compiacere sir George Murray, un ministro scozzese.

      Il luogo si chiamava già Boorloo e apparteneva ai Noongar whadjuk, che presto videro recintare le loro terre di caccia. I coloni lottarono con il suolo sabbioso finché l'oro, trovato nell'interno, arricchì la città.

      Restava lontana da tutto. Nel 1962, quando l'astronauta John Glenn la sorvolò di notte, gli abitanti accesero le lampade per salutarlo. Lui le vide, e Perth diventò la Città della luce.
  food:
    title: Cozze dall'accento siciliano
    body: |
      Non andare a cena a Fremantle con la camicia bianca. Il piatto preferito del porto di Perth sono le cozze al peperoncino, un mucchio di gusci neri in un sugo di pomodoro e aglio, con il pane per la scarpetta.

      Il sapore deve molto alle famiglie italiane. Arrivarono pescatori da Capo d'Orlando, in Sicilia, e da Molfetta, in Puglia, e molti vissero dell'aragosta, che qui tutti chiamano crayfish. Dal 1948, ogni primavera, portano la Madonna per le strade per la benedizione della flotta.

      Hanno anche contribuito a insegnare alla città il caffè all'aperto. Così tanti bar hanno messo i tavolini lungo South Terrace che oggi la via è più nota come Cappuccino Strip.
  hiddenGems:
    title: Canguri all'ora di punta
    body: |
      Ogni mattina migliaia di automobilisti attraversano l'isola Heirisson senza guardarla. Il Causeway li porta oltre il fiume Swan in un attimo. Poco più in là, dietro un recinto, alcuni canguri grigi finiscono di fare colazione.

      Un tempo era una catena di isolotti fangosi dove i Noongar passavano a guado. La chiamavano Matagarup, perché l'acqua copriva solo la gamba. L'altro nome ricorda un marinaio francese che risalì il fiume nel 1801.

      Segui il sentiero fino alla punta sud e incontrerai un uomo di bronzo con una lancia. È Yagan, combattente della resistenza noongar, ucciso nel 1833. La sua testa fu portata in Inghilterra e tornò solo nel 1997, dopo una lunga campagna del suo popolo. Qui è intero, accanto al suo fiume.
  legends:
    title: Il serpente che fece il fiume
    body: |
      Perché il fiume Swan fa tante curve? I Noongar, che lo chiamano Derbarl Yerrigan, rispondono con la storia del Wagyl, un grande serpente del tempo della creazione.

      Strisciando sulla terra, raccontano, scavò le valli e gli alvei. Dove si riposò, lasciò baie e laghi. Si dice che la scarpata di Darling, la lunga dorsale a est della città, sia il suo corpo. Il Wagyl custodisce ancora l'acqua dolce, soprattutto la sorgente ai piedi di Kings Park.

      È una credenza viva, e ha le sue buone maniere. Quando arrivano a un fiume o a uno stagno, molti Noongar vi gettano una manciata di sabbia. Così il serpente sa chi è venuto a trovarlo.
  language:
    title: Perché tutto finisce in up
    body: |
      Leggi i cartelli intorno a Perth e penserai che qualcuno voglia tirarti su. Joondalup, Karrinyup, Gwelup. La desinenza non ha nulla a che fare con l'inglese. Nella lingua noongar significa luogo di.

      Gli abitanti parlano più noongar di quanto credano. Gli alberi jarrah e marri hanno conservato i vecchi nomi, come il quokka, il piccolo marsupiale dell'isola di Rottnest. Sta tornando perfino il calendario, con sei stagioni invece di quattro. La più calda è Bunuru, a febbraio e marzo.

      Per quel caldo l'inglese locale ha il suo rimedio. Nei pomeriggi d'estate arriva un vento fresco dall'oceano, e tutta la città si sente meglio. Lo chiamano il Dottore di Fremantle, e fa visite a domicilio.
landmarks:
  blue-boat-house:
    name: Rimessa blu di Crawley
    teaser: Un semplice capanno che si viene a fotografare da oltreoceano.
    story: |
      Guarda il capanno blu su palafitte, in fondo alla stretta passerella. Qui c'è una rimessa più o meno dagli anni Trenta, e per decenni è servita solo a tenere una barca. Poi è stata ricostruita, e internet l'ha scoperta. Oggi viaggiatori e sposi fanno la fila per la stessa foto. Mentre aspetti tieni d'occhio l'acqua, perché in questo fiume vivono i delfini.
  st-marys-cathedral:
    name: Cattedrale di Santa Maria
    teaser: Tre generazioni di costruttori, e si vede ogni cucitura.
    story: |
      Gira intorno a questa cattedrale e conta le chiese che contiene. La prima, modesta, fu finita nel 1865. Per sostituirla se ne iniziò una gotica e grandiosa, ma mancarono i soldi, e nel 1930 aprì a metà, attaccata alla vecchia navata. Rimase così quasi ottant'anni. Cerca al centro la parte moderna e curva, che nel 2009 ha finalmente completato l'edificio.
quiz:
  - ask: Come fu celebrata la fondazione di Perth?
    options: [Fondendo una campana, Scavando un pozzo, Abbattendo un albero, Bruciando una nave]
  - ask: Qual è il soprannome di South Terrace, a Fremantle?
    options: [Cappuccino Strip, Mussel Mile, Lobster Lane, Little Sicily]
  - ask: Quali animali vivono in un recinto sull'isola Heirisson?
    options: [Koala, Emù, Vombati, Canguri]
  - ask: Che cosa gettano in acqua i Noongar per salutare il Wagyl?
    options: [Conchiglie, Sabbia, Foglie, Piume]
  - ask: Che cos'è il Dottore di Fremantle?
    options: [Un traghetto, Un vento, Una birra, Un uccello]
