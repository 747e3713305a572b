name: Tunisi
tagline: La piccola vicina sopravvissuta a Cartagine
chapters:
  origins:
    title: I vantaggi di un lago fangoso
    body: |
      Per ben più di mille anni Tunisi fu il posto dove ci si accampava per attaccarne un altro. Era un borgo berbero su un crinale, e oltre una laguna poco profonda sorgeva la potente Cartagine.

      Nel 698 il generale arabo Hassan ibn al-Numan prese Cartagine e ne vide il punto debole. Era spalancata davanti alla flotta bizantina. Tunisi aveva un lago troppo basso per le navi nemiche. Fece scavare un canale fino al mare e, dicono i cronisti, chiamò dall’Egitto mille famiglie copte a costruirgli una marina.

      Cartagine diventò la cava. Il suo marmo fu trasportato per secoli, e in tutta la medina vedrai colonne romane che reggono portoni e cantonate. Oggi le due città sono una sola, e il sobborgo è Cartagine.
  food:
    title: Montaggio a cura del cliente
    body: |
      In una bottega di lablabi, la prima cosa che ti danno è del lavoro. Ricevi una ciotola di coccio e un pezzo di pane di ieri, e lo spezzetti da te. I clienti abituali se la prendono comoda e hanno le loro idee sulla misura dei pezzi.

      Poi restituisci la ciotola. Dentro vanno ceci con il brodo bollente, cumino, aglio, olio d’oliva e un uovo appena cotto. Quindi l’harissa, la pasta di peperoncino di Capo Bon, e, siccome siamo in Tunisia, tonno in scatola. Con due cucchiai schiacci tutto finché sembra stucco.

      Era la colazione invernale dei manovali. Oggi le botteghe sono piene anche a notte fonda, quando gli invitati a un matrimonio, con le scarpe buone, spezzano il pane accanto a chi attacca il turno.
  hiddenGems:
    title: La via dei berretti rossi
    body: |
      In cima alla medina, dietro un caffè pieno di fumo, ci sono alcune botteghe dalle facciate intagliate e dipinte. È il suq della chechia, il morbido berretto rosso tunisino, un tempo tra gli indirizzi più ricchi del paese.

      I musulmani cacciati dalla Spagna all’inizio del Seicento fecero del mestiere un’industria, e alcuni termini sono ancora spagnoli. Ogni berretto nasce come un sacco bianco di maglia, enorme per qualsiasi testa. Si bagna e si batte finché si restringe in feltro, poi si tinge, si modella e si spazzola con un cardo.

      Tunisi li esportava in tutto il mondo ottomano. Oggi resta un pugno di maestri, e molti berretti vanno in Libia e in Africa occidentale. Chiedi, e ti mostreranno il cardo.
  legends:
    title: Il crociato che scelse i gelsomini
    body: |
      Su Luigi IX di Francia la storia è chiarissima. Sbarcò a Cartagine con un esercito crociato nel 1270, si ammalò nel caldo d’agosto e morì. Poi lo fecero santo.

      Sulla collina sopra la baia la raccontano diversamente. Nella loro versione il re guardò il mare e i gelsomini e perse interesse per la guerra. Si innamorò di una ragazza del posto, lasciò seppellire un altro al posto suo e se la svignò per farsi musulmano. Visse a lungo e saggiamente, ed è il sant’uomo noto come Sidi Bou Said.

      Il vero Sidi Bou Said era un sufi morto decenni prima. Ma siediti al tramonto nel suo villaggio bianco e azzurro, con un bicchiere di tè, e vedi se hai voglia di ripartire.
  language:
    title: Tre lingue prima del punto
    body: |
      In tutto il mondo arabo un tunisino si riconosce da una sola parola, barsha. Significa molto, e lui la dice barsha.

      La parlata quotidiana, la derja, è un arabo in cui si è sciolta tutta la storia del porto. Dal berbero viene fakrun, tartaruga. Pescatori e muratori siciliani hanno lasciato cugina, che qui è la cucina. Il francese fornisce metà di ogni discorso su automobili o scartoffie. Perfino il nome Tunisi potrebbe essere berbero, da una radice che significa passare la notte. Nei messaggi, i suoni che mancano all’alfabeto latino si scrivono con i numeri.

      A lungo la derja fu ritenuta inadatta alle cose serie. Nel gennaio 2011 il dittatore Ben Ali la usò all’improvviso in televisione, per dire al popolo che lo aveva capito. Il giorno dopo fuggì.
landmarks:
  zitouna-mosque:
    name: Moschea Zitouna
    teaser: Tutta la medina si dispone intorno a questo ulivo.
    story: |
      Zitouna significa ulivo, e i suq se ne allontanano in ordine di pulizia, con profumieri e librai accanto e i mestieri rumorosi lontano. Nota che le vecchie colonne sono spaiate, perché molte vengono da Cartagine. Fu anche una grande università, dove studiò lo storico Ibn Khaldun. Il minareto quadrato sembra antichissimo, ma è della fine dell’Ottocento.
  bardo-museum:
    name: Museo del Bardo
    teaser: Pavimenti romani appesi alle pareti di un palazzo.
    story: |
      Qui vivevano i bey di Tunisi, quindi ricordati di guardare i soffitti. Poi passa ai mosaici, staccati dalle ville dell’Africa romana. Cerca Virgilio, seduto tra due muse con l’Eneide sulle ginocchia. Cerca anche Ulisse, legato all’albero mentre le sirene suonano. Vicino all’ingresso, un memoriale riporta i nomi delle vittime dell’attentato del 2015.
  bab-el-bhar:
    name: Bab el Bhar
    teaser: La Porta del Mare ha perso sia le mura sia il mare.
    story: |
      Mettiti sotto l’arco e guarda dalle due parti. Di qua i vicoli si infilano nella medina. Di là un viale dritto, con caffè e alberi potati, potrebbe essere in Francia. La porta fu rifatta nel 1848, quando fuori c’era poco più che palude fino al lago. Tutta la città europea poggia su quel fango, e ha spinto l’acqua fuori dalla vista.
quiz:
  - ask: Perché Tunisi era più sicura di Cartagine?
    options: [Aveva mura più alte, Sorgeva su un’isola, Aveva pozzi segreti, Il suo lago fermava le flotte]
  - ask: Che cosa devi fare da te in una bottega di lablabi?
    options: [Spezzettare il pane, Macinare il cumino, Cuocere l’uovo, Sbucciare i ceci]
  - ask: Con che cosa si spazzola una chechia?
    options: [Con una piuma, Con un cardo, Con una foglia di palma, Con una lisca]
  - ask: Secondo la leggenda, chi diventò Sidi Bou Said?
    options: [Annibale, Luigi IX, Sant’Agostino, Carlo V]
  - ask: Che cosa significa barsha?
    options: [Benvenuto, Domani, Molto, Piano]
say:
  chechia: scescìa
  derja: dergia
  Bou: Bu
