name: Lhasa
tagline: Una città di pellegrini sul tetto del mondo
chapters:
  origins:
    title: Due spose, due Buddha
    body: |
      Lhasa è cresciuta intorno a dei regali di nozze. Nel VII secolo il re Songtsen Gampo governava da questa valle un giovane impero tibetano. La tradizione gli attribuisce due spose straniere, Bhrikuti del Nepal e Wencheng della Cina, e ognuna portò una statua del Buddha. Per accoglierle sorsero il Jokhang e il Ramoche.

      Arrivarono i pellegrini, e il loro sentiero intorno al Jokhang diventò una via, il Barkhor. Mille anni dopo, il quinto Dalai Lama fece della città la sua capitale.

      Le truppe cinesi entrarono nel 1951. Pechino parla di liberazione, gli esuli tibetani di occupazione. Nel 1959 una rivolta fu schiacciata, e il quattordicesimo Dalai Lama fuggì in India. Da allora molto è stato distrutto o rifatto. A ogni alba i pellegrini compiono ancora il loro giro, sempre in senso orario.
  food:
    title: Il bicchiere che non si svuota mai
    body: |
      Tutti hanno sentito parlare del tè tibetano al burro, salato e denso, sbattuto per scacciare il freddo. Lo si impasta con la tsampa, farina d'orzo tostato, e il pasto è pronto senza riaccendere il fuoco.

      Ma Lhasa ha un secondo amore, ed è dolce. Il cha ngamo è tè nero bollito con latte e zucchero, un gusto arrivato probabilmente dall'India e dal Nepal. Nelle vecchie case da tè vicino al Barkhor prendi un bicchierino, ti stringi su una panca e lasci qualche spicciolo sul tavolo. Una cameriera passa, versa, prende il dovuto e prosegue.

      Ordina tagliolini in brodo di yak e ascolta le chiacchiere. Finché i tuoi soldi restano lì, il bollitore tornerà.
  hiddenGems:
    title: La stanza dietro il palazzo
    body: |
      Per costruire il Potala servì tanta terra che dietro la collina rimase una grande buca. La buca diventò un lago, e su un'isola, tra i salici, c'è un tempietto che sfugge a molti.

      È il Lukhang, la casa dei lu, spiriti serpente delle acque, che andavano placati dopo tanti scavi. È legato al sesto Dalai Lama, quello che ai voti monastici preferiva i canti d'amore e le taverne.

      L'ultimo piano era un ritiro privato, e le sue pareti sono un manuale dipinto di meditazione segreta. Minuscoli yogi saltano, si torcono e trattengono il respiro tra monti e ruscelli. Per generazioni li videro quasi solo i Dalai Lama, a pochi passi dall'edificio più famoso del Tibet.
  legends:
    title: La demonessa inchiodata
    body: |
      Ciò che i costruttori del Jokhang alzavano di giorno, dicono le cronache, crollava di notte. La principessa Wencheng consultò le sue tavole divinatorie e fece una scoperta allarmante. Tutto il Tibet era una gigantesca demonessa, distesa sulla schiena. Il lago al centro di Lhasa era il sangue del suo cuore.

      Il re la immobilizzò con dodici templi, su spalle e fianchi, gomiti e ginocchia, mani e piedi. Poi bisognò colmare il lago, e a portare la terra fu una capra bianca.

      Finalmente il Jokhang restò in piedi, proprio sopra il cuore. Per questo, si racconta, la città si chiamò dapprima Rasa, il luogo della capra. Solo più tardi diventò Lhasa, il luogo degli dèi.
  language:
    title: La tua mano non è la mia
    body: |
      A Lhasa io e te non abbiamo lo stesso corpo. La mia mano è lakpa, ma la tua è chak. La mia testa è go, ma la tua è u. La parlata della città ha un intero secondo vocabolario, lo zhesa, per mostrare rispetto. Usalo parlando di te e farai sorridere.

      Fiorì tra i nobili e i funzionari della vecchia capitale. Perfino il tè, il semplice cha, diventa solja quando lo si offre a un ospite. L'ortografia è altrettanto cerimoniosa. In mille anni è cambiata poco, e le parole sono piene di lettere che qui nessuno pronuncia più.

      Per fortuna c'è una cortesia di una sola sillaba. Aggiungi la dopo il nome di qualcuno e avrai fatto un inchino senza muoverti.
landmarks:
  potala-palace:
    name: Palazzo del Potala
    teaser: Tredici piani che sembrano nascere dalla roccia.
    story: |
      Leggi questo palazzo dai suoi colori. La parte bianca, iniziata nel 1645 sotto il quinto Dalai Lama, serviva per abitare e governare. Quella rossa, in alto, custodisce cappelle e tombe dorate. La morte del sovrano fu nascosta per circa quindici anni, mentre i lavori proseguivano. Ogni autunno i muri ricevono calce fresca, mescolata a latte e zucchero. Perfino la tinta è un'offerta.
  sera-monastery:
    name: Monastero di Sera
    teaser: Segui i battimani fino a una rumorosa lezione di filosofia.
    story: |
      Sera fu fondato nel 1419 ed è famoso per le sue dispute. Cerca l'ombroso cortile di ghiaia dove discutono i monaci. Uno, seduto, difende una tesi di filosofia buddhista. Un altro, in piedi, agita il rosario, pesta il piede e batte le mani a ogni domanda. Sembra un litigio, ma guarda le facce. Molto spesso stanno ridendo tutti e due.
quiz:
  - ask: Che cosa portarono a Lhasa le due spose del re?
    options: [Piante di tè, Campane, Cavalli bianchi, Statue del Buddha]
  - ask: Con che cosa si fa la tsampa?
    options: [Riso, Orzo, Lenticchie, Mais]
  - ask: Dove sorge il Lukhang?
    options: [Su un'isola, In una grotta, Su un valico, Su un ponte]
  - ask: Nella leggenda, quale animale portò la terra per colmare il lago?
    options: [Uno yak, Una capra, Un elefante, Un mulo]
  - ask: A che cosa serve lo zhesa?
    options: [A contare, A guidare le greggi, A mostrare rispetto, A contrattare]
