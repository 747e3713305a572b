name: Sofia
tagline: Sorgenti calde sotto, una montagna in fondo alla via
chapters:
  origins:
    title: Portati la bottiglia
    body: |
      Dietro i vecchi bagni pubblici la gente fa la fila con le bottiglie davanti a rubinetti fumanti. È il gesto più antico di Sofia. La tribù dei Serdi si stabilì accanto a questa sorgente, e da loro i Romani chiamarono la città Serdica. A Costantino il Grande piaceva tanto che, si dice, la chiamava la sua Roma.

      I bulgari la ribattezzarono Sredets, il centro. Nel Trecento i mercanti usavano ormai il nome della sua grande chiesa di mattoni, Santa Sofia. Quando diventò capitale, nel 1879, era una fangosa cittadina ottomana, più piccola di diverse rivali.

      Si è sempre ricostruita nello stesso punto, intorno alla stessa acqua. Così, scavando la metropolitana, sono saltate fuori intere strade romane. Le hanno lasciate lì, e puoi percorrerne una fino al treno.
  food:
    title: Un’insalata antica molto giovane
    body: |
      Niente sembra più eterno di un’insalata shopska. Pomodori, cetriolo, peperoni e cipolla stanno sotto una nevicata di formaggio bianco grattugiato, nel rosso, verde e bianco della bandiera bulgara. Prende il nome dagli shopi, i contadini dei dintorni di Sofia.

      Le loro nonne non l’avevano mai sentita nominare. La ricetta fu messa a punto negli anni Cinquanta e Sessanta dall’ente turistico di Stato, Balkantourist, che cercava qualcosa di allegro per gli stranieri. Si inventarono varie insalate regionali. Questa attecchì, tanto che oggi la rivendicano anche i paesi vicini.

      Il modo di mangiarla, però, è antico davvero. Arriva per prima, con un bicchierino di rakia infuocata, e i due devono durare almeno un’ora. Finirla in fretta fa pensare che la compagnia non ti piaccia.
  hiddenGems:
    title: Si prega di suonare
    body: |
      Dove gli ultimi palazzi toccano i piedi del monte Vitosha, dei piloni di cemento spuntano da un parco silenzioso. Intorno, in muri ricurvi, sono appese un centinaio di campane.

      È Kambanite, costruito nel 1979, Anno internazionale del bambino. L’idea fu di Ljudmila Živkova, figlia del leader comunista, che dirigeva la cultura del paese e allarmava Mosca con la sua passione per il misticismo. Invitò a un’assemblea bambini di tutto il mondo, e ogni paese donò una campana. Alcune sono grandi bronzi, altre sembrano campanacci. Leggi le targhe e troverai Stati che non esistono più.

      In teoria possono suonarle solo i bambini. Ma di rado c’è qualcuno, e non capita tutti i giorni di sentire la Germania Est.
  legends:
    title: La posta del vescovo
    body: |
      Sul fianco della piccola Chiesa russa, con le sue cupole dorate, una porta scende in una stanza dove la gente scrive. Coprono il foglio con il braccio, come bambini a un esame.

      Scrivono all’arcivescovo Serafim, un esule russo morto a Sofia nel 1950. Si racconta che, mentre moriva, i fedeli in lacrime gli chiesero a chi si sarebbero rivolti. Rispose di scrivergli una lettera, come a un vivo, e di lasciarla sulla tomba. Se Dio lo avesse permesso, avrebbe risposto.

      E così fecero, per tutti i decenni dell’ateismo. Si parla di malattie guarite, di bambini nati e di esami inspiegabilmente superati. La Chiesa lo ha fatto santo nel 2016. Sofia lo sapeva da anni, per corrispondenza.
  language:
    title: Un animale così non esiste
    body: |
      La tua prima difficoltà è muta. Per tradizione i bulgari annuiscono per dire no e dondolano la testa per dire sì. Molti passano al sistema straniero per aiutarti, così nessuno capisce più niente. Ascolta il da e il ne.

      La seconda è l’accento. Dove il bulgaro standard dice mljako, latte, Sofia tende a dire mleko, e viene presa in giro. È la voce degli shopi, i contadini notoriamente testardi della pianura intorno. I loro detti sono un tesoro nazionale. Niente è più alto del Vitosha, dichiarano, e niente è più profondo dell’Iskar, un fiume che spesso si guada.

      Nella barzelletta più famosa uno di loro va allo zoo e studia a lungo la giraffa. Poi emette il verdetto. Un animale così non esiste.
landmarks:
  st-george-rotunda:
    name: Rotonda di San Giorgio
    teaser: I comunisti l’hanno circondata di uffici. Lei non ci ha fatto caso.
    story: |
      Questo piccolo tamburo di mattoni rossi risale al IV secolo e sta al livello della strada romana, ben sotto il tuo. Intorno si alzano la presidenza e un albergo, costruiti negli anni Cinquanta, che lo nascondono del tutto. È stato chiesa, moschea e di nuovo chiesa. Nella cupola gli strati di affreschi traspaiono l’uno dall’altro. Cerca il volto dell’angelo.
  boyana-church:
    name: Chiesa di Bojana
    teaser: Nel 1259 qualcuno qui cominciò a dipingere persone vere.
    story: |
      Dentro avrai solo pochi minuti, quindi vai dritto alla coppia ben vestita. Sono Kalojan e Desislava, che pagarono questi affreschi nel 1259, e lei ha uno sguardo che riconosceresti per strada. Giotto non era ancora nato. Poi cerca l’Ultima Cena, dove gli apostoli fanno un pasto bulgaro a base di ravanelli e aglio.
quiz:
  - ask: Da che cosa prende il nome la città di Sofia?
    options: [Da un’imperatrice romana, Da una chiesa, Da un fiume, Da una tribù tracia]
  - ask: Chi ideò l’insalata shopska?
    options: [Dei monaci, Dei pastori, L’ente turistico di Stato, Il cuoco di un governatore ottomano]
  - ask: Che cosa donò ogni paese al monumento di Kambanite?
    options: [Una campana, Un albero, Una pietra, Una bandiera]
  - ask: Che cosa si lascia sulla tomba dell’arcivescovo Serafim?
    options: [Chiavi, Lettere, Pane, Fili rossi]
  - ask: A quale animale si rifiuta di credere il contadino della barzelletta?
    options: [All’elefante, Al pinguino, Alla zebra, Alla giraffa]
say:
  Živkova: Gìvkova
