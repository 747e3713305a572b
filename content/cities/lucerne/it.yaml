name: Lucerna
tagline: Ponti di legno dove il lago si fa fiume
chapters:
  origins:
    title: Tre modi di vivere degli stranieri
    body: |
      Lucerna era un monastero e qualche pescatore finché, verso il 1220, si aprì una via sul San Gottardo. Le merci dirette in Italia dovevano imbarcarsi qui, e la città ingrassò con i pedaggi. Nel 1332 si alleò con i montanari dell’altra sponda, prima città della futura Svizzera.

      Il suo affare successivo furono i soldati. Le grandi famiglie si arricchirono affittando giovani ai re stranieri. Nel 1792 centinaia di guardie svizzere morirono difendendo le Tuileries a Parigi. Un ufficiale che era a casa in licenza fece scolpire qui, in loro memoria, un leone morente nella roccia.

      I viaggiatori venivano a piangerlo, e restavano per il panorama. La regina Vittoria si fermò un mese nel 1868. Lucerna costruì grandi alberghi, e aveva trovato il suo terzo mestiere.
  food:
    title: Un pasticcio con la cupola
    body: |
      Quasi tutti i piatti svizzeri sono nati in una malga. Quello di Lucerna è nato alla tavola di uomini che avevano servito in Francia, e si vede. La Chügelipastete è una cupola di pasta sfoglia, ornata di stelle e nastri, e arriva in sala come una corona.

      Il pasticciere la costruisce su una palla di carta appallottolata, che sfila dopo la cottura. Dentro va uno spezzatino di vitello, funghi e Chügeli, cioè palline di pasta di salsiccia. Poi viene l’uvetta ammollata nel liquore, che la prima volta sorprende tutti.

      La versione più solenne prende il nome da Fritschi, il vecchio mascherato che guida il carnevale, e la mangia la corporazione dello Zafferano. Per costruirla servono ore. Poi tocca a te demolirla col cucchiaio.
  hiddenGems:
    title: Entra nella neve del 1871
    body: |
      Vicino al famoso leone, un edificio rotondo si nasconde in una scatola di vetro. Sali le scale, e ti ritrovi su un pendio invernale del Giura, con un esercito che si trascina tutto intorno.

      È il Panorama Bourbaki, un dipinto di centododici metri di circonferenza. Nel febbraio 1871 circa ottantasettemila soldati francesi sconfitti passarono in Svizzera, deposero le armi e furono accolti. Il pittore, Edouard Castres, era lì come volontario della Croce Rossa. Altri panorami mostravano vittorie. Lui dipinse paesani che distribuiscono pane.

      In seguito l’edificio diventò un garage, con una piattaforma girevole per le auto, e dal cielo furono tagliate delle strisce. Oggi è restaurato con amore. Prova a trovare la linea dove finisce il vagone vero e comincia la pittura.
  legends:
    title: Non svegliare il governatore
    body: |
      La montagna frastagliata sopra Lucerna si chiama Pilatus, e nel Medioevo sapevano perché. Il corpo di Ponzio Pilato, dicevano, scatenava tempeste ovunque lo seppellissero. Alla fine lo affondarono in un laghetto scuro vicino alla cima. Ogni Venerdì santo riemergeva in toga da giudice. Se qualcuno tirava un sasso nell’acqua, mandava un’alluvione sulla città.

      Il consiglio non volle correre rischi, e vietò di salire. Nel 1387 sei religiosi furono puniti per averci provato.

      Poi, nel 1585, il parroco della città salì al lago con dei testimoni. Gridò insulti. Tirò sassi. Qualcuno entrò in acqua. Il tempo rimase bello. Per sicurezza, qualche anno dopo il lago fu prosciugato.
  language:
    title: Rognosi, e fieri di esserlo
    body: |
      Nel suo dialetto la città è Lozärn, e una parola ne tradisce gli abitanti in tutta la Svizzera. Rüüdig significava rognoso, come un cane malato. Qui significa moltissimo. Un tramonto può essere rüüdig schön, rognosamente bello.

      La sentirai soprattutto a carnevale, la rüüdige Fasnacht. Comincia lo Schmutzige Donschtig, che suona come giovedì sporco, anche se nella vecchia parlata Schmutz è solo il grasso. Alle cinque del mattino arriva l’Urknall, il big bang, un’esplosione sul lago. Sulla folla piovono elenchi telefonici sminuzzati.

      Poi attaccano le Guuggenmusigen. Una Guugge è un cartoccio e, per estensione, qualsiasi tromba ammaccata. Queste bande mascherate suonano un po’ stonate, apposta, fino al Mercoledì delle Ceneri. Chiedi a qualcuno com’è andata, la risposta la sai già.
landmarks:
  chapel-bridge:
    name: Ponte della Cappella
    teaser: Cammina a testa in su, e nota dove finiscono i quadri.
    story: |
      Questo ponte del Trecento faceva parte delle difese, ed ecco perché il parapetto è più alto verso il lago. La torre di pietra è stata prigione e tesoreria. Sotto il tetto pendono dipinti triangolari di storia locale. Una notte d’agosto del 1993 il fuoco distrusse gran parte del ponte e dei dipinti. Riaprì in otto mesi. Alcune tavole carbonizzate furono rimesse, come monito.
  spreuer-bridge:
    name: Ponte della Pula
    teaser: In ogni quadro si nasconde qualcuno, ed è molto magro.
    story: |
      Solo da quest’ultimo ponte i mugnai potevano gettare la pula nel fiume, e da qui viene il nome. Guarda tra le travi. Nel Seicento Kaspar Meglinger e la sua bottega vi dipinsero una danza macabra, e uno scheletro viene a prendere il vescovo come la sposa e il mercante. A metà c’è una minuscola cappella rossa. Poco a monte, aghi di legno regolano ancora il lago a mano.
quiz:
  - ask: Chi ricorda il leone morente di Lucerna?
    options: [Le guardie svizzere uccise a Parigi, Le vittime di una valanga, Un duca medievale, I costruttori del Gottardo]
  - ask: Quale ingrediente sorprende nella Chügelipastete?
    options: [Il cioccolato, L’uvetta, Le acciughe, Il rabarbaro]
  - ask: Che cosa diventò l’edificio del Panorama Bourbaki?
    options: [Una chiesa, Una piscina, Un garage, Un deposito di formaggi]
  - ask: Che cosa accadeva tirando un sasso nel lago di Pilato?
    options: [Si svegliava un drago, Si diventava di pietra, Un’alluvione colpiva la città, Le mucche perdevano il latte]
  - ask: Che cosa significava in origine rüüdig?
    options: [Regale, Salato, Gelato, Rognoso]
say:
  Chügelipastete: Chiùghelipastete
  rüüdig: rùdig
