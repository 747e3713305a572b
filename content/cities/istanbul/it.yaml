name: Istanbul
tagline: Dove il traghetto del mattino cambia continente
chapters:
  origins:
    title: Di fronte ai ciechi
    body: |
      Circa ventisette secoli fa, coloni greci di Megara giunsero al Bosforo. Si racconta che un oracolo avesse detto al loro capo, Byzas, di costruire di fronte ai ciechi. Quando vide Calcedonia sulla riva asiatica, capì. I suoi fondatori non si erano accorti del luogo perfetto, proprio dall'altra parte.

      Era un promontorio con il mare su tre lati e il porto profondo del Corno d'Oro. Ogni nave del Mar Nero doveva passarci davanti. Lo vide anche Costantino, che nel 330 vi inaugurò la nuova capitale dell'Impero romano. Gli ottomani la presero nel 1453 e ne fecero la propria.

      E Calcedonia? Oggi è Kadıköy, a pochi minuti di traghetto. I suoi abitanti hanno la vista migliore su ciò che i fondatori si lasciarono sfuggire.
  food:
    title: Una voce nella strada d'inverno
    body: |
      Nelle notti fredde di Istanbul puoi ancora sentire un uomo che per strada allunga una sola parola. Boza. Vende una bevanda di miglio fermentato, dolce, un po' acidula e così densa da volere il cucchiaio. Si serve spolverata di cannella, con ceci tostati sopra.

      Il suo indirizzo più famoso è a Vefa, dove una famiglia di origine albanese la prepara dal 1876. I clienti abituali comprano i ceci di fronte e varcano con il cartoccio la soglia consumata. Alla parete, sotto una campana di vetro, c'è il bicchiere da cui bevve Atatürk.

      Gli ambulanti si fanno rari. Orhan Pamuk ne ha scelto uno come eroe di un romanzo, perché pochi conoscono una città meglio di chi la percorre ogni notte.
  hiddenGems:
    title: Un giardino sopra le botteghe
    body: |
      Nei vicoli affollati accanto al Bazar delle Spezie, tra ceste e utensili da cucina, cerca una scala in penombra. Sale a una terrazza silenziosa e a una moschea che molti passanti non notano mai. Il grande architetto Sinan la costruì sopra botteghe a volta, i cui affitti ne pagavano la manutenzione.

      È dedicata a Rüstem Pascià, gran visir e genero di Solimano il Magnifico. Era ricchissimo e aveva fama di stare molto attento ai soldi. Qui non si direbbe. Piastrelle dei forni di Iznik coprono pareti e pilastri con decine di motivi. Cerca i tulipani, e un rosso pomodoro che i ceramisti avevano appena imparato a ottenere.

      Rüstem morì nel 1561, prima che fosse finita. Non vide mai i suoi fiori.
  legends:
    title: Il cesto d'uva
    body: |
      Davanti alla riva di Üsküdar, una piccola torre sta sola nella corrente. È stata faro e lazzaretto, ma tutti la chiamano Kız Kulesi, la Torre della Fanciulla, e tutti sanno dirti perché.

      A un sovrano, dice la leggenda, fu predetto che la figlia sarebbe morta per il morso di un serpente. Così le costruì una casa in mare, dove nessun serpente potesse strisciare. Per anni fu al sicuro. Poi un giorno una barca le portò in dono un cesto d'uva. Sotto i grappoli c'era qualcosa di arrotolato.

      Gli europei aggiunsero una seconda storia triste e diedero alla torre il nome di Leandro, annegato mentre nuotava verso l'amata. Sbagliarono stretto. Lui appartiene ai Dardanelli, e una tragedia basta per uno scoglio così piccolo.
  language:
    title: La Città e basta
    body: |
      Il più turco dei nomi di città è nato da un pezzetto di greco. Per i greci del Medioevo, Costantinopoli era così grande che la chiamavano semplicemente la Città. A chi chiedeva dove andassero, i viaggiatori rispondevano stin polin, in Città. Dillo in fretta per qualche secolo e otterrai Istanbul.

      Altri popoli rimasero altrettanto colpiti. Per i vichinghi era Miklagard, la grande città. Gli slavi dicevano Tsargrad, la città dell'imperatore. Gli ottomani usavano più nomi insieme, tra cui Kostantiniyye e un devoto gioco di parole, Islambol, piena di islam.

      Solo verso il 1930 la repubblica turca pretese che gli stranieri ne usassero uno soltanto. Se lo scrivi alla turca, ricorda che anche la I maiuscola porta il puntino.
landmarks:
  hagia-sophia:
    name: Santa Sofia
    teaser: Costruita in meno di sei anni, in piedi da quasi quindici secoli.
    story: |
      L'imperatore Giustiniano inaugurò questa chiesa nel 537, dopo meno di sei anni di lavori. Guarda l'anello di finestre sotto la cupola, che la fa sembrare sospesa. Gli enormi contrafforti esterni mostrano quanto costi quell'illusione in una terra di terremoti. Diventò moschea nel 1453, museo con la repubblica turca e di nuovo moschea nel 2020.
  blue-mosque:
    name: Moschea Blu
    teaser: Conta i minareti, poi vai a cercare il colore.
    story: |
      Da fuori è grigia. Il blu è dentro, su circa ventimila piastrelle, molte in alto nelle gallerie. Il sultano Ahmed aveva solo diciannove anni quando la iniziò, nel 1609, proprio di fronte a Santa Sofia. Conta i sei minareti, un numero audace. Poi guarda dal cortile come le cupolette salgono verso le semicupole, e queste verso la cupola grande.
  galata-tower:
    name: Torre di Galata
    teaser: Una vedetta genovese, e la pista di decollo di un racconto famoso.
    story: |
      I mercanti di Genova alzarono questa torre nel 1348, in cima alla loro colonia murata. Sotto gli ottomani serviva ad avvistare gli incendi in una città di case di legno. Guarda il balcone sotto il tetto a punta. Il viaggiatore Evliya Çelebi sosteneva che un certo Hezarfen si fosse legato lassù un paio d'ali, planando fino in Asia. Evliya amava le belle storie.
  suleymaniye-mosque:
    name: Moschea di Solimano
    teaser: I conti del sultano sono scritti sui minareti.
    story: |
      Conta quattro minareti e dieci balconi. Secondo la spiegazione corrente, Solimano era il quarto sultano a governare la città e il decimo della dinastia. Il suo architetto, Sinan, circondò la moschea di scuole, un ospedale e una mensa per i poveri. Il sultano e la moglie Hürrem riposano in giardino. Sinan ha una tomba modesta appena fuori dal muro, come una firma in un angolo.
  grand-bazaar:
    name: Gran Bazar
    teaser: Una sessantina di strade sotto un solo tetto. Perdersi fa parte del gioco.
    story: |
      Alza gli occhi dalla merce alle volte dipinte e alle targhe delle vie, che nominano ancora vecchi mestieri, come i fabbricanti di colbacchi. Una sessantina di strade condivide questo tetto. Fatti largo fino al centro e trova il Vecchio Bedesten, un forziere per merci preziose iniziato poco dopo la conquista ottomana. Tutto il resto gli è cresciuto intorno, banco dopo banco.
  valens-aqueduct:
    name: Acquedotto di Valente
    teaser: Gli autobus attraversano le condutture di una capitale romana.
    story: |
      Costantinopoli aveva mare tutto intorno e pochissimo da bere. Questi due ordini di archi, costruiti nel IV secolo, portavano l'acqua tra due dei suoi colli. Erano l'ultimo tratto di canali che si spingevano lontano nei boschi della Tracia. I sultani ottomani ripararono il ponte e continuarono a usarlo. Guarda gli autobus infilarsi in varchi che nessuno aveva pensato per loro.
quiz:
  - ask: Quale antica città si diceva fondata dai ciechi?
    options: [Megara, Troia, Nicea, Calcedonia]
  - ask: Che cosa si mette sulla boza, oltre alla cannella?
    options: [Ceci tostati, Sesamo, Pistacchi, Petali di rosa]
  - ask: Che cosa c'è sotto la moschea di Rüstem Pascià?
    options: [Una cisterna, Un bagno turco, Delle botteghe, Una prigione]
  - ask: Secondo la leggenda, come arrivò il serpente alla torre?
    options: [In un rotolo di seta, In un cesto d'uva, In una brocca, In una rete da pesca]
  - ask: Come chiamavano la città i vichinghi?
    options: [Tsargrad, Islambol, Miklagard, Kostantiniyye]
say:
  Kadıköy: Kadikoi
  Çelebi: Celebi
  Kız: Kis
