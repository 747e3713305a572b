name: Cusco
tagline: Balconi spagnoli su spalle inca
chapters:
  origins:
    title: I muri rimasti in piedi
    body: |
      Gli inca chiamavano il loro impero Tawantinsuyu, le quattro parti insieme, e le quattro strade si incontravano a Cusco. Nel Quattrocento il sovrano Pachacútec ricostruì la città all’altezza del suo rango. I suoi scalpellini non avevano ferro e facevano a meno della malta. Battevano ogni blocco con pietre più dure, finché combaciava con i vicini.

      I soldati spagnoli arrivarono nel 1533. Fusero l’oro, abbatterono le parti alte e posarono palazzi e chiese su ciò che restava.

      Da allora il suolo ha detto la sua due volte. Nel 1650 e di nuovo nel 1950, i terremoti fecero crollare torri e archi coloniali. I muri inca, appena inclinati, per lo più tremarono e tornarono a posto. In via Hatun Rumiyoc una pietra ha dodici angoli, e combaciano ancora tutti.
  food:
    title: Tutto l’impero in un piatto freddo
    body: |
      Al Corpus Domini, quindici santi e madonne fanno il giro della piazza di Cusco, su portantine così pesanti che i portatori barcollano. Qui gli inca facevano sfilare le mummie dei loro re. Allora come oggi, la cosa metteva fame.

      Il piatto del giorno è il chiriuchu, che in quechua significa peperoncino freddo. Le venditrici lo ammucchiano in piazza San Francisco. Ci sono porcellino d’India arrosto, gallina, carne secca, salsiccia, formaggio, mais tostato e una frittella. In cima vanno alghe e uova di pesce, a più di tremila metri sul mare.

      La gente spiega che riunisce in un piatto tutte le regioni, dalla costa agli alti pascoli. Mangialo con le dita, e tratta con rispetto la fetta di peperoncino rocoto.
  hiddenGems:
    title: Santi dal collo di lama
    body: |
      Sali alla piazzetta di San Blas, aspetta che torni il fiato e cerca la bottega della famiglia Mendívil. Dentro c’è un piccolo museo, dove la Madonna sembra sbirciare oltre un muro.

      Ha un collo lunghissimo. Lo stesso vale per gli arcangeli e i Re Magi. Hilario Mendívil li modellava con la moglie, Georgina Dueñas, usando legno d’agave, pasta e tela incollata. Raccontava che da bambino vedeva passare nel quartiere le carovane di lama, a testa alta. Non riusciva a immaginare niente di più dignitoso.

      All’inizio qualcuno si scandalizzò. Poi arrivarono i collezionisti, e le statuine girarono il mondo. Hilario è morto nel 1977, ma i discendenti continuano, e i colli non si sono accorciati.
  legends:
    title: Dove affondò la verga d’oro
    body: |
      Il Sole, dice la leggenda, ebbe pietà degli uomini, che vivevano come bestie. Depose sul lago Titicaca due suoi figli, Manco Cápac e Mama Ocllo, e diede loro una verga d’oro. A ogni sosta dovevano piantarla nel terreno. Dove fosse affondata con un solo colpo, sarebbero rimasti.

      Camminarono verso nord, e giorno dopo giorno la terra li respinse. Infine, sul colle di Huanacaure, la verga scivolò dentro e sparì. Lui insegnò agli uomini a coltivare, lei alle donne a tessere, e così nacque Cusco.

      Dobbiamo questa versione a Garcilaso de la Vega, figlio di un conquistador e di una nobile inca. La sentì da un vecchio zio. Qualsiasi contadino ci riconoscerà un modo di saggiare la terra buona.
  language:
    title: E tu come lo sai?
    body: |
      In quechua è difficile spargere un pettegolezzo per sbaglio. La lingua degli inca, ancora parlata in tutti i mercati di Cusco, segnala la fonte di ogni affermazione. Aggiungi la desinenza mi, e garantisci di persona. Aggiungi si, e l’hai solo sentito dire. Una terza desinenza ammette che stai tirando a indovinare.

      La città si chiama Qosqo, con consonanti che vengono dal fondo della gola. Per salutare chiedi allillanchu, stai bene? Si risponde allillanmi, sto bene, ed ecco quel piccolo mi, perché chi può saperlo meglio.

      Qualche parola la conosci già. Puma, condor e quinoa vengono dal quechua. Anche l’inglese jerky, da charki, la carne secca che nutriva i viandanti sulle strade inca.
landmarks:
  sacsayhuaman:
    name: Sacsayhuamán
    teaser: Vedi solo quello che era troppo pesante da rubare.
    story: |
      Tre muraglie corrono a zigzag sul colle, e c’è chi ci vede i denti di un puma il cui corpo è la città. Mettiti accanto a una pietra d’angolo. Le più grandi superano le cento tonnellate e furono trascinate con le funi. L’esercito di Manco Inca tenne quest’altura nel 1536. Poi gli spagnoli presero i blocchi piccoli per le loro case, e lasciarono quelli che nessuno poteva spostare.
  coricancha:
    name: Coricancha
    teaser: Il Tempio del Sole spunta ancora sotto la chiesa che gli si è seduta sopra.
    story: |
      Cerca il muro scuro e curvo sotto la chiesa di Santo Domingo. Apparteneva al tempio più sacro degli inca, il cui nome significa recinto d’oro. I cronisti descrivono qui un giardino con mais d’oro e d’argento. Le pareti furono spogliate per il riscatto di Atahualpa, che fu ucciso lo stesso. Nel chiostro, trova il punto in cui tre finestre a trapezio si allineano perfettamente.
quiz:
  - ask: Quanti angoli ha la famosa pietra di via Hatun Rumiyoc?
    options: [Sette, Dodici, Sedici, Venti]
  - ask: Quale ingrediente inatteso corona il chiriuchu?
    options: [Il cioccolato, I petali di rosa, Le alghe, Il cocco]
  - ask: Che cosa ispirò i lunghi colli di Mendívil?
    options: [I lama, I cigni, I campanili, Le piante di mais]
  - ask: Secondo la leggenda, che cosa indicò dove fondare Cusco?
    options: [Un condor, Un arcobaleno, Una stella cadente, Una verga d’oro]
  - ask: Che cosa indica la desinenza quechua si?
    options: [Una domanda, Un ordine, Un passato lontano, Un sentito dire]
say:
  chiriuchu: ciriùciu
  allillanchu: agliglianciu
  quechua: chèciua
