name: Reykjavík
tagline: Una piccola capitale con l'acqua calda sotto i piedi
chapters:
  origins:
    title: Un indirizzo scelto da due legni
    body: |
      Quando il norvegese Ingólfur Arnarson avvistò l'Islanda, dice il Libro degli insediamenti, gettò in mare i pilastri del suo seggio. Avrebbe abitato dove gli dèi li avessero portati a riva. Due schiavi li cercarono per tre anni lungo la costa, e uno brontolò che avevano attraversato buone terre per finire su questo capo sperduto.

      La tradizione indica l'anno 874, e un muro scavato in pieno centro ha più o meno quell'età. Lì vicino fumavano sorgenti calde, e il posto divenne Reykjavík, baia dei fumi. Per nove secoli fu poco più di una fattoria.

      Gli dèi sapevano il fatto loro. Nel 1930 la città cominciò a portare quell'acqua negli edifici. Oggi scalda quasi ogni casa e sghiaccia perfino i marciapiedi.
  food:
    title: Uno con tutto
    body: |
      Ai visitatori l'Islanda offre squalo fermentato e testa di pecora bruciacchiata. Ma gli islandesi fanno la fila, sotto il nevischio orizzontale, per un hot dog.

      La fila si forma a un chiosco vicino al porto, Bæjarins Beztu, i migliori della città, un'attività nata nel 1937. Il würstel contiene agnello islandese, oltre a maiale e manzo, e schiocca sotto i denti. Chiedi eina með öllu, uno con tutto. Cioè cipolla cruda e fritta sotto, ketchup, senape scura dolce e una remoulade gialla. I tavoli hanno supporti di legno dove posarlo mentre cerchi i guanti.

      Nel 2004 Bill Clinton passava di lì e la venditrice lo chiamò. Lo prese solo con la senape. Da allora quell'ordinazione si chiama un Clinton.
  hiddenGems:
    title: Il punk nei gabinetti
    body: |
      In Bankastræti, a pochi passi dall'ufficio del primo ministro, una scala scende sotto il marciapiede. Una volta portava a un bagno pubblico. Lo sembra ancora, perché il Museo del punk islandese ha tenuto i sanitari.

      Lo inaugurò Johnny Rotten in persona nel 2016. La storia è incollata nelle cabine, e dal soffitto pendono le cuffie. Il punk arrivò tardi a Reykjavík, intorno al 1980, quando c'era un solo canale televisivo, spento il giovedì, e la birra era ancora vietata. I ragazzi, annoiati, fondarono gruppi a dozzine.

      Un documentario, Rock a Reykjavík, li riprese nel 1982. Sul manifesto c'è una ragazza con il vestito giallo e le guance dipinte, cantante dei Tappi Tíkarrass. Si chiamava Björk, e poi è passata a sale più grandi.
  legends:
    title: L'ambasciatore e la Dama bianca
    body: |
      Sulla riva sorge, tutta sola, una casa di legno bianco che avrebbe avuto la meglio sulla diplomazia britannica.

      Höfði arrivò a pezzi dalla Norvegia nel 1909, per un console francese. Poi ci abitò il poeta Einar Benediktsson, e si racconta che portò con sé un fantasma, una giovane che si era avvelenata durante un caso su cui lui indagava. Più tardi divenne la residenza britannica. Intorno al 1950 l'inviato John Greenway si lamentò tanto dei rumori notturni che Londra accettò di vendere.

      Alla fine la comprò il comune, e nel 1986 Ronald Reagan e Michail Gorbaciov vi si incontrarono per parlare di armi nucleari. Sulla Dama bianca, le autorità islandesi hanno usato una formula molto diplomatica. Non confermano e non smentiscono.
  language:
    title: La profetessa dei numeri
    body: |
      Quando l'Università d'Islanda ricevette un computer, nel 1964, ebbe un problema. Mancava la parola, e agli islandesi non piacciono i prestiti. Così uno studioso prese tala, numero, e völva, la profetessa degli antichi poemi, e ne fece tölva.

      Qui si fa così. Il telefono è sími, parola dimenticata per filo. Lo schermo è skjár, un tempo una finestra di membrana animale. Grazie a questo riciclo, gli scolari di Reykjavík se la cavano con saghe scritte nel Duecento. I manoscritti sono custoditi in città, e quando i primi tornarono dalla Danimarca, nel 1971, la folla riempì il porto.

      Per la vita di ogni giorno, impara þetta reddast. Significa che in qualche modo si sistemerà. Su un'isola vulcanica, vale come programmazione.
landmarks:
  hallgrimskirkja:
    name: Hallgrímskirkja
    teaser: Una chiesa a forma di lava raffreddata.
    story: |
      Guarda come il cemento sale a gradini stretti ai due lati della torre. L'architetto, Guðjón Samúelsson, richiamava le colonne di basalto delle scogliere islandesi. I lavori durarono quarantun anni e finirono nel 1986. La chiesa porta il nome di un poeta, Hallgrímur Pétursson. L'uomo con l'ascia lì davanti è Leif Erikson, dono degli Stati Uniti, ed è arrivato prima lui.
  harpa:
    name: Harpa
    teaser: Le banche crollarono, e l'Islanda finì lo stesso il suo auditorium.
    story: |
      Passa piano e guarda singoli vetri accendersi di verde, oro e viola. L'artista Olafur Eliasson ha composto la facciata con celle di vetro impilate. Harpa era a metà quando le banche islandesi crollarono, nel 2008, e molti volevano abbandonarla. Stato e comune andarono avanti, e aprì nel 2011. Entra e alza gli occhi. La sala grande, nascosta nel nucleo scuro, è rosso vulcano.
  sun-voyager:
    name: Il Viaggiatore del sole
    teaser: Tutti ci vedono una nave vichinga. Lo scultore pensava ad altro.
    story: |
      Mettiti dietro la poppa e guarda lungo le costole d'acciaio, verso i monti oltre la baia. Jón Gunnar Árnason la immaginò come una barca di sogno, un'ode al sole e alle terre da scoprire. Vinse un concorso per i duecento anni della città. Malato di leucemia mentre ci lavorava, morì un anno prima dell'inaugurazione, avvenuta nel 1990.
quiz:
  - ask: Che cosa significa Reykjavík?
    options: [Porto delle balene, Baia dei fumi, Fiume di ghiaccio, Punta del corvo]
  - ask: Che cosa c'è nell'hot dog chiamato Clinton?
    options: [Solo ketchup, Solo senape, Solo cipolla, Tutto]
  - ask: Che cos'era prima la sede del Museo del punk?
    options: [Un caveau, Un deposito di pesce, Un bagno pubblico, Una cella]
  - ask: Di quale paese era l'inviato che si lamentò del fantasma di Höfði?
    options: [Regno Unito, Danimarca, Unione Sovietica, Norvegia]
  - ask: Che cos'è una tölva?
    options: [Un telefono, Un vulcano, Una finestra, Un computer]
say:
  Bæjarins Beztu: Bàiarins Bestu
  eina með öllu: eina med etlu
  þetta reddast: tetta rèddast
