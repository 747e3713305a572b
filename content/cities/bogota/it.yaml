name: Bogotá
tagline: In cima alle Ande, e con ottime maniere
chapters:
  origins:
    title: Tre conquistatori, un altopiano
    body: |
      Gonzalo Jiménez de Quesada lasciò la costa caraibica nel 1536 con ottocento soldati. Ne restavano meno di duecento quando sbucò su una pianura verde e fresca, a duemilaseicento metri. Era dei Muisca, agricoltori che scambiavano sale e smeraldi con l'oro. Rovesciò il loro sovrano, prese quel che poté e nel 1538 fondò un borgo di dodici capanne.

      Mesi dopo arrivò barcollando da est una seconda spedizione, guidata da un tedesco, Nikolaus Federmann. Poi una terza da Quito, con Sebastián de Belalcázar e un branco di maiali. Ognuno si era creduto solo.

      La battaglia pareva certa. Ma Quesada era avvocato, e i tre salparono per discuterne in Spagna. Nessuno ottenne quel governatorato. Da allora Bogotá è piena di avvocati.
  food:
    title: Perché servono tre patate
    body: |
      Bogotá è vicina all'equatore, e alle quattro del pomeriggio avrai voglia di zuppa. La risposta della città alla propria pioggerella è l'ajiaco.

      Ci vogliono tre tipi di patata, ognuno con un compito. La sabanera, soda, tiene la forma. La pastusa, farinosa, si ammorbidisce ai bordi. La piccola criolla gialla si scioglie del tutto e addensa. Entrano il pollo, un pezzo di pannocchia e poi ciò che lo rende ajiaco, una manciata di guascas. L'erba sa vagamente di carciofo. In Europa la si strappa come infestante, e gli inglesi la chiamano soldato galante.

      La scodella è di terra nera, e panna, capperi e avocado li aggiungi tu. I colombiani all'estero implorano che qualcuno porti guascas secche, mentre crescono sul marciapiede sotto casa.
  hiddenGems:
    title: Oro per chi non poteva uscire
    body: |
      Vicino al palazzo presidenziale c'è un muro di pietra che non promette nulla. Varca la porta e sei dentro uno scrigno. La volta è coperta di fiori dorati, e ogni tratto di parete di santi e arcangeli.

      Era la chiesa del convento di Santa Clara, finita nel 1647. Le monache entravano per la vita, spesso bambine, con una dote di famiglia. Sentivano messa dietro le grate di legno in fondo, e si muovevano in corridoi dentro i muri, così la città ne conosceva soltanto le voci.

      Quando moriva una sorella illustre, un pittore la ritraeva distesa e coronata di fiori, finalmente vestita per le nozze. L'ordine fu espulso dopo il 1860, e oggi la chiesa è un museo. Fermati un minuto dietro la grata.
  legends:
    title: Il vecchio che tolse il tappo
    body: |
      I Muisca raccontavano che il dio Chibchacum una volta si adirò con loro, e deviò i fiumi sulla piana di Bogotá fino a farne un lago. La gente fuggì sui monti e invocò Bochica, il vecchio maestro barbuto che le aveva insegnato a tessere.

      Lui apparve su un arcobaleno e scagliò il suo bastone d'oro contro le rocce sull'orlo dell'altopiano. Si spaccarono, e il diluvio uscì con un solo balzo, la cascata del Tequendama. Per castigo, Chibchacum dovette reggere il mondo. Quando lo passa da una spalla all'altra, la terra trema.

      I geologi sono d'accordo più di quanto pensi. La piana è davvero il fondo di un antico lago. In un aprile piovoso, certe strade provano a tornare indietro.
  language:
    title: Mi regala un caffè, vostra grazia?
    body: |
      A Bogotá nessuno compra e basta. Si dice me regala, me lo regala, e poi si paga. Spesso si chiede un tinto, che in Spagna sarebbe vino rosso e qui è un piccolo caffè nero.

      È una città dalla cortesia minuziosa. Ci si dà del lei tra fratelli, tra innamorati, e lo si dà perfino al cane. Più in alto c'è sumercé, forma consumata di su merced, vostra grazia. In epoca coloniale i servi chiamavano così i padroni. Oggi lo dice la venditrice al cliente, e il figlio alla madre, con pura tenerezza.

      Se qualcuno deve disturbarti appena, comincerà con qué pena con usted, che pena provo davanti a lei. Magari vuole soltanto scendere dall'autobus.
landmarks:
  plaza-de-bolivar:
    name: Plaza de Bolívar
    teaser: Quattro lati, quattro poteri e una casa con un vaso rotto.
    story: |
      Gira piano e hai la cattedrale, il Congresso, il municipio e i tribunali. Il Palazzo di giustizia è nuovo perché il vecchio bruciò nel 1985, occupato dalla guerriglia e assaltato dall'esercito. Morirono circa cento persone. Ora cerca sull'angolo la casa bianca con i balconi verdi. Nel 1810 una lite inscenata lì per un vaso da fiori accese la lotta per l'indipendenza.
  monserrate:
    name: Monserrate
    teaser: Tutta la città è sotto di te, se ti resta fiato per guardarla.
    story: |
      Sei a più di tremilacento metri, perciò muoviti piano. I pellegrini salgono dal Seicento, alcuni in ginocchio. Dietro l'altare giace il Signore Caduto, un Cristo scolpito a cui, dicono i fedeli, crescono ancora i capelli. Poi va' al parapetto. Davanti hai una città di circa otto milioni di abitanti. Alle spalle, nient'altro che foresta.
  san-carlos-palace:
    name: Palazzo di San Carlos
    teaser: Trova la finestra da cui saltò il Liberatore.
    story: |
      Cerca sul muro una finestra con una lapide in latino. Una notte di settembre del 1828, dei congiurati entrarono per uccidere Simón Bolívar. La sua compagna, Manuela Sáenz, lo dissuase dal battersi, lo fece saltare da qui e li affrontò da sola. Lui tremò per ore sotto un ponte. Poi la chiamò la liberatrice del Liberatore. Oggi il palazzo è il Ministero degli esteri.
quiz:
  - ask: Quante spedizioni si incontrarono sull'altopiano di Bogotá?
    options: [Due, Tre, Cinque, Sette]
  - ask: Quale erba dà sapore all'ajiaco?
    options: [Le guascas, Il basilico, L'aneto, La coca]
  - ask: Da dove sentivano messa le monache di Santa Clara?
    options: [Dal tetto, Dall'orto, Da dietro le grate, Dal primo banco]
  - ask: Nella leggenda, che cosa creò Bochica per far defluire il diluvio?
    options: [Un canale, Un vulcano, Una galleria, Una cascata]
  - ask: Che cos'è un tinto a Bogotá?
    options: [Un vino rosso, Un taxi, Un caffè nero, Un acquazzone]
say:
  Chibchacum: Cibciacùm
  Bochica: Bocìca
  ajiaco: achiàco
