name: Medellín
tagline: Primavera tutto l'anno, e salite da ogni parte
chapters:
  origins:
    title: Dai muli alla cabinovia
    body: |
      A Medellín ogni cosa ha dovuto scavalcare una montagna. Gli spagnoli fondarono un villaggio nella valle di Aburrá nel 1616, e per secoli l'oro uscì e i pianoforti entrarono a dorso di mulo. I soldi del caffè costruirono le tessiture. Poi arrivarono famiglie in fuga dalla violenza delle campagne, e tirarono su le case sui pendii, mattone dopo mattone.

      La città le dimenticò, il cartello della cocaina no. Nel 1991 qui furono uccise più di seimila persone. Gli abitanti vorrebbero che ricordassi le vittime, e lasciassi stare i souvenir di chi ne fece tante.

      La ripresa ebbe molte cause, e una si vede subito. Nel 2004 alla metropolitana fu collegata una cabinovia, e la lunga salita verso casa diventò un volo di pochi minuti. Dietro sono salite le biblioteche.
  food:
    title: Troppo grande per un piatto
    body: |
      Si chiama bandeja paisa, e bandeja significa vassoio, quindi sei avvisato. Ci trovi fagioli rossi, riso, manzo macinato fine, chorizo, sanguinaccio, platano fritto, avocado, un uovo al tegamino e una piccola arepa bianca. Di traverso c'è un ricciolo di pancetta croccante, inciso in modo che sembri avere le zampe. Ci si vanta di quante sono.

      Discende dal pasto dei mulattieri, che mangiavano come se dopo pranzo ci fosse una cordigliera, perché c'era. La sfilata completa è più recente, e probabilmente la misero insieme i ristoranti nel XX secolo.

      Quando si propose di farne il piatto nazionale della Colombia, le altre regioni insorsero. Medellín non se la prese. Ordinò il dolce di sempre, la mazamorra, una scodella di mais nel latte.
  hiddenGems:
    title: I muri dietro la tenda
    body: |
      Tutti vengono a Medellín per Fernando Botero. Pochi salgono al quartiere Aranjuez, alla casa di un pittore che il giovane Botero ammirava. Pedro Nel Gómez era un ingegnere che imparò l'affresco a Firenze, e tornò deciso a mettere la gente comune sui muri pubblici.

      Negli anni Trenta coprì il municipio di cercatrici d'oro, scioperanti e bambini affamati. Molti erano nudi, e nessuno aveva l'aria riconoscente. Nel 1950 un sindaco conservatore fece nascondere gli affreschi dietro delle tende.

      A casa sua nessuno poteva fermarlo. La progettò lui, con la moglie italiana Giuliana, e ne dipinse le pareti per decenni, fino ai cortili. Oggi è un museo, e spesso lo avrai tutto per te. Anche quel municipio è diventato un museo. Le tende non ci sono più.
  legends:
    title: Il cantante che non ripartì
    body: |
      Il ventiquattro giugno 1935 due aerei si scontrarono sul campo di volo di Medellín. Su uno c'era Carlos Gardel, la più grande voce del tango, che si era fermato solo per fare rifornimento.

      Le storie cominciarono quasi subito. A bordo c'era stata una sparatoria. Oppure lui era sopravvissuto, troppo ustionato per mostrarsi, e cantava mascherato nei paesi, dove lo riconoscevano alla prima nota. La salma impiegò davvero mesi per tornare a Buenos Aires, passando i monti in parte a dorso di mulo, e le voci ebbero tutto il tempo.

      Medellín adottò la sua musica come se gli dovesse qualcosa. Ha una statua nel quartiere Manrique, e al Salón Málaga gli anziani ascoltano ancora i suoi dischi. Dicono quello che dicono gli argentini. Ogni giorno canta meglio.
  language:
    title: Allora, parce
    body: |
      Un paisa, uno di questa regione, lo riconosci in circa tre parole, e una sarà pues. Significa be', oppure allora, oppure proprio niente. La esse è spessa e quasi fischiata, come nel nord della Spagna. Gli amici si danno del vos, e ogni frase finisce con un piccolo dondolio, come un mulo in discesa.

      Lo stupore si dice eh, Ave María. Per sapere come stai chiedono qué más, che altro, come se la conversazione non si fosse mai interrotta.

      Negli anni più duri i ragazzi dei pendii si crearono un gergo, il parlache. Parlava molto di armi e di morte. Ma la parola che ne è scappata, e che i cantanti reggaeton di Medellín hanno portato in tutto il mondo, era la più gentile. È parce, e significa amico.
landmarks:
  metropolitan-cathedral:
    name: Cattedrale metropolitana e parco Bolívar
    teaser: Più di un milione di mattoni, e qualcuno li ha contati.
    story: |
      In una città fatta di mattoni, questa è la pila più solenne di tutte, con oltre un milione di pezzi. L'architetto francese Charles Carré la progettò in stile romanico, e ci vollero circa quarant'anni per finirla. Guarda come archi e cornici nascono solo girando i mattoni. Dentro c'è un grande organo tedesco, che si dovette trascinare oltre le Ande.
  coltejer-building:
    name: Grattacielo Coltejer
    teaser: Un'azienda tessile diede alla sua sede la forma del proprio mestiere.
    story: |
      Guarda la cima appuntita, attraversata da una lunga finestra. Di solito ci si vede un ago, con tanto di cruna, perché questa era la sede di un grande produttore di stoffe. Quando fu finito, nel 1972, era l'edificio più alto della Colombia. Per fargli posto fu abbattuto un teatro amatissimo, il Junín. Passeggiare nella via accanto ha un verbo tutto suo, juniniar.
  barefoot-park:
    name: Parco dei Piedi Scalzi
    teaser: L'unica regola di abbigliamento è niente scarpe.
    story: |
      Togliti le scarpe. Questa piazza nacque alla fine degli anni Novanta, quando la gente aveva imparato a temere i luoghi pubblici, e l'idea era farle abbassare la guardia. Comincia dal boschetto di guadua, il bambù gigante locale. Attraversa l'erba e la sabbia, poi metti i piedi nelle vasche. Potresti ritrovarti accanto a un banchiere con i pantaloni rimboccati.
quiz:
  - ask: Che cosa fu collegato alla metropolitana nel 2004?
    options: [Un traghetto, Una cabinovia, Una monorotaia, Un treno a vapore]
  - ask: Che cosa significa bandeja?
    options: [Bandiera, Vassoio, Sella, Banchetto]
  - ask: Che cosa fece un sindaco agli affreschi di Pedro Nel Gómez?
    options: [Li vendette, Li fece rivestire, Li spedì a Bogotà, Li nascose dietro delle tende]
  - ask: Che musica cantava Carlos Gardel?
    options: [Salsa, Cumbia, Tango, Bolero]
  - ask: Che cosa significa parce?
    options: [Amico, Denaro, Montagna, Festa]
say:
  parce: parse
  Medellín: Medeiìn
  bandeja: bandèha
