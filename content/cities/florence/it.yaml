name: Firenze
tagline: Una città di mercanti che scommise sul genio
chapters:
  origins:
    title: Un buco nel tetto
    body: |
      Firenze nacque come Florentia, un’ordinata scacchiera di strade per veterani romani. La lana e le banche la resero ricca, e nel 1252 coniava già la sua moneta d’oro, il fiorino. Poi i soldi le diedero alla testa. Progettò una cattedrale con una cupola così larga che nessuno sapeva costruirla.

      I muri li tirarono su lo stesso, confidando che qualcuno sarebbe arrivato. Per anni ci piovve dentro.

      Quel qualcuno fu Filippo Brunelleschi, un orafo dal brutto carattere. Nel 1420 cominciò ad alzare due calotte, una dentro l’altra, con mattoni a spina di pesce che si reggevano da soli. Inventò un argano mosso da buoi, con la retromarcia. Sedici anni dopo il buco era chiuso. Da allora nessuna cupola in muratura l’ha superata in larghezza.
  food:
    title: No, il sale non l’hanno dimenticato
    body: |
      Il primo morso di pane fiorentino può deluderti. Non sa quasi di niente. Si racconta che Pisa, la vecchia nemica sulla costa, bloccò il sale, e Firenze preferì farne a meno piuttosto che supplicare. Altri danno la colpa a una tassa. Dante, in esilio, si lamentava di come sa di sale il pane altrui.

      Poi incontra il prosciutto pepato o i fegatini, e capisci. La sua vera carriera comincia quando diventa raffermo. D’estate si bagna e si condisce con cipolla e pomodoro nella panzanella. D’inverno addensa cavolo nero e fagioli nella ribollita, che si chiama così perché bolle di nuovo.

      Una città di banchieri ha fatto i suoi piatti migliori con gli avanzi. I fiorentini non ci vedono contraddizione. Come credi che siano diventati banchieri?
  hiddenGems:
    title: Una cena solo per le monache
    body: |
      A poche strade dalla coda per il David di Michelangelo, una porta anonima conduce nell’antico convento di Sant’Apollonia. Spesso dentro non c’è nessuno, tranne il custode e tredici uomini a tavola.

      Andrea del Castagno dipinse quest’Ultima Cena intorno al 1447, mezzo secolo prima di Leonardo. Occupa la parete di fondo del refettorio, così che le benedettine mangiavano in sua compagnia. Poiché vivevano in stretta clausura, fuori non se ne seppe quasi nulla per quattrocento anni. Nemmeno Vasari, che ha scritto di tutto, la nomina.

      Giuda siede da solo, dal tuo lato della tavola. Ora guarda i sei riquadri di marmo dipinto dietro i commensali. Cinque sono abbastanza tranquilli. In quello sopra la sua testa, nella pietra è scoppiato un temporale.
  legends:
    title: La sposa che bussava
    body: |
      Ginevra degli Amieri amava Antonio Rondinelli, e così, naturalmente, il padre la diede in moglie a un altro. Si consumò, si ammalò e un giorno la trovarono fredda. La deposero nella tomba di famiglia, accanto al Duomo. Nella notte, dice la vecchia storia fiorentina, si svegliò.

      Spostò la lastra e tornò a casa nel sudario. Il marito la prese per un fantasma, le promise delle messe e chiuse la finestra. La madre fece lo stesso. Alla fine provò alla porta di Antonio, che corse giù e la coprì.

      Quando fu guarita, il marito la rivolle. Il tribunale ecclesiastico stabilì che il matrimonio dura fino alla morte, e che lei era stata sepolta in piena regola. Ginevra era libera di risposarsi.
  language:
    title: Risciacquare i panni in Arno
    body: |
      Nel 1827 Alessandro Manzoni arrivò da Milano con un romanzo già pubblicato e si mise a correggerlo parola per parola. Diceva di risciacquare i suoi lenzuoli in Arno. Gli italiani parlavano decine di dialetti, e lui voleva la lingua di Dante, Petrarca e Boccaccio come la usavano i fiorentini vivi. Il romanzo diventò un libro di scuola, e il fiorentino diventò l’italiano.

      Ma la città si è tenuta qualcosa. Tra due vocali la ci dura si scioglie in un soffio, e la casa diventa la hasa. I linguisti la chiamano gorgia, la gola toscana.

      Gli altri italiani la trovano irresistibile, e implorano i fiorentini di ordinare una Coca-Cola con la cannuccia corta corta. Di solito ottengono un’occhiata gelida. Dopotutto, di chi è la lingua?
landmarks:
  ponte-vecchio:
    name: Ponte Vecchio
    teaser: Deve i suoi gioiellieri al naso di un granduca.
    story: |
      Cerca sopra le botteghe una fila di finestrelle. È il corridoio che Vasari costruì nel 1565 perché i Medici attraversassero la città senza incontrare nessuno. Il ponte allora era dei macellai, e l’odore saliva. Al loro posto furono chiamati gli orafi. Nel 1944 l’esercito tedesco in ritirata fece saltare tutti gli altri ponti della città, e lasciò questo.
  palazzo-vecchio:
    name: Palazzo Vecchio
    teaser: Trova il volto inciso sul muro del municipio.
    story: |
      La torre è fuori centro perché sorge sul moncone di una più antica. Sotto, una copia del David occupa il posto in cui l’originale rimase per oltre tre secoli. Ora vai all’angolo verso gli Uffizi e cerca un profilo graffiato nella pietra. Secondo la tradizione Michelangelo lo scolpì con le mani dietro la schiena, mentre un seccatore gli parlava.
  baptistery:
    name: Battistero di San Giovanni
    teaser: Qui fu battezzato Dante, e le porte richiesero una vita.
    story: |
      Comincia dalla porta dorata di fronte al Duomo. Lorenzo Ghiberti ci lavorò ventisette anni, e si dice che Michelangelo la giudicasse degna del Paradiso. Questa è una copia, l’originale è nel museo qui vicino. Tra le testine che sporgono dalla cornice cerca un uomo calvo con le sopracciglia alzate. È Ghiberti, che controlla se sei rimasto colpito.
quiz:
  - ask: Qual era il mestiere di Brunelleschi?
    options: [Mercante di lana, Notaio, Orafo, Costruttore di navi]
  - ask: Perché la ribollita si chiama così?
    options: [Perché è senza sale, Perché bolle di nuovo, Perché è il pasto dei poveri, Per il cavolo nero]
  - ask: Chi dipinse l’Ultima Cena di Sant’Apollonia?
    options: [Andrea del Castagno, Leonardo da Vinci, Giorgio Vasari, Botticelli]
  - ask: Chi aprì a Ginevra la notte del risveglio?
    options: [Il marito, Antonio, La madre, Il vescovo]
  - ask: Che cos’è la gorgia?
    options: [Un tipo di poesia, Un grido del mercato, Un dizionario, La ci aspirata]
