name: Matera
tagline: Una città costruita togliendo pietra
chapters:
  origins:
    title: La città che dovette andarsene
    body: |
      A Matera la strada che calpesti può essere il tetto di qualcuno. Fin dalla preistoria ci si ripara lungo questa gola, scavando stanze nel calcare tenero e alzando facciate con la pietra estratta. Così sono cresciuti due ripidi rioni, i Sassi.

      Nel Novecento erano sovraffollati. Le famiglie dividevano la grotta con il mulo, e la malaria era diffusa. Dopo che Carlo Levi li descrisse in Cristo si è fermato a Eboli, furono definiti vergogna nazionale. Una legge del 1952 avviò il trasferimento di circa quindicimila persone.

      Per decenni le soglie rimasero vuote. Poi, piano piano, le luci si riaccesero. Nel 1993 i Sassi diventarono patrimonio mondiale. Oggi c’è chi attraversa oceani per dormire in stanze che i nonni di Matera si vergognavano di nominare.
  food:
    title: Una pagnotta con la firma
    body: |
      Il pane di Matera sembra un pezzo di paesaggio, alto, bruno e gibboso. È fatto con semola di grano duro e lievito madre, ha la crosta dura e la mollica giallo paglia. Secondo la tradizione, i tre tagli onorano la Trinità.

      Le donne impastavano per una settimana e mandavano tutto al forno del rione. Ma come riconoscere la propria pagnotta tra decine? Ogni famiglia vi imprimeva le iniziali con un timbro di legno. I pastori intagliavano nel manico galline, cani e figurine, e un giovane poteva offrirlo alla ragazza che sperava di sposare.

      Non si buttava niente. Le ultime fette dure, bagnate e condite con pomodoro, cipolla e olio, diventavano cialledda. Puoi ancora ordinarla, e senza aspettare una settimana.
  hiddenGems:
    title: Il pittore dei fiori
    body: |
      I pastori la chiamavano Grotta dei Cento Santi e ci ricoveravano le greggi. Nel maggio 1963 alcuni giovani del circolo culturale La Scaletta entrarono in questa cavità di una gravina fuori Matera. C’erano dei volti che li guardavano.

      La Cripta del Peccato Originale fu dipinta intorno al IX secolo, circa cinquecento anni prima di Giotto. Dio crea la luce e le tenebre. Gli arcangeli occupano una nicchia, e la Vergine è vestita da imperatrice. Eva prende il frutto proibito, che qui è un fico.

      Nessuno conosce il nome dell’artista. Ma attorno alle figure sparse corolle rosse, come quelle che crescono spontanee sulle colline. Perciò lo chiamano il Pittore dei fiori di Matera. Il suo prato non è mai appassito.
  legends:
    title: La signora sul carretto
    body: |
      Una sera, dice la leggenda, un contadino che tornava a Matera diede un passaggio a una giovane sconosciuta. Alle porte della città lei scese e gli chiese di portare un messaggio al vescovo. Quando il vescovo accorse, trovò una statua della Vergine.

      È la Madonna della Bruna, festeggiata ogni due luglio dal 1389. La sua giornata comincia prima dell’alba con la processione dei pastori. La sera percorre le strade su un imponente carro di cartapesta, tirato da muli e scortato da cavalieri.

      Appena lei è al sicuro in cattedrale, la folla fa a pezzi il carro. Mesi di lavoro spariscono in pochi minuti, e i frammenti d’angelo si portano a casa come benedizioni. Poi tutti se ne augurano uno più bello per l’anno dopo.
  language:
    title: Dove un sasso è un quartiere
    body: |
      Nel resto d’Italia un sasso è quello che ti togli dalla scarpa. A Matera è un indirizzo, Sasso Barisano o Sasso Caveoso. Perfino il nome della città è levigato dal dialetto, che si mangia le vocali finali e ne fa Matàr.

      Chi vive nella roccia ha bisogno di parole sue. La gravina è la gola. Il lamione è una stanza a volta costruita davanti a una grotta. Il palombaro è una grande cisterna, come quella sotto la piazza principale, così vasta che è stata esplorata in gommone.

      La parola più rimpianta è vicinato, il cortile condiviso da poche case, con la sua acqua, il bucato e le chiacchiere. Gli alloggi nuovi avevano i rubinetti. Ma nessuno trovò il modo di traslocare il vicinato.
landmarks:
  cathedral:
    name: Cattedrale di Matera
    teaser: Un arcangelo, una ruota della fortuna e un affaccio sui Sassi.
    story: |
      Finita nel 1270, la cattedrale sorge sullo sperone tra i due Sassi. Guarda il rosone, spesso letto come una ruota della fortuna, con l’arcangelo Michele in cima. Dentro, oltre le dorature, cerca il Giudizio universale medievale e un presepe di pietra pieno di pastori e pecore. Poi esci fino al parapetto e guarda il Sasso Barisano precipitare sotto di te.
quiz:
  - ask: Quale scrittore fece conoscere la vita nei Sassi?
    options: [Italo Calvino, Carlo Levi, Cesare Pavese, Umberto Eco]
  - ask: Da che cosa le famiglie riconoscevano il proprio pane?
    options: [Da un timbro, Da un nastro, Dai semi, Dal colore]
  - ask: Qual è il frutto proibito nella cripta dipinta?
    options: [Una mela, Una pera, Un fico, Una prugna]
  - ask: Che fine fa il carro della Madonna?
    options: [Viene bruciato, Va all’asta, Viene sepolto, Viene fatto a pezzi]
  - ask: Che cos’è un palombaro a Matera?
    options: [Un forno, Una cisterna, Una stalla, Una scala]
