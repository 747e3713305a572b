name: Wellington
tagline: Una piccola capitale piegata contro il vento
chapters:
  origins:
    title: Una banchina senz’acqua
    body: |
      Lambton Quay si chiama banchina, ma è una via di negozi a diversi isolati dal mare. Alcune targhe sul marciapiede segnano la riva del 1840, quando arrivarono i coloni britannici. Avevano pagato i lotti a Londra, a una compagnia il cui acquisto dai maori era assai dubbio. Trovarono colline ripide e quasi niente di piano.

      Poi, una notte di gennaio del 1855, venne il terremoto più forte mai registrato in Nuova Zelanda. Tutto il porto si alzò di oltre un metro. I pontili rimasero all’asciutto, e la città si mise a colmare le nuove secche.

      Gli urbanisti volevano fare di una laguna un bacino per le navi. Ormai era una palude, e la prosciugarono i detenuti. Si chiama ancora Basin, il bacino, e ci si gioca a cricket.
  food:
    title: Mi spiace, è un flat white
    body: |
      La gente di Wellington è mite, finché non le dici che il flat white è australiano. Sydney ha in effetti buone ragioni, e più antiche. Ma la capitale ha la sua storia, che comincia con un fallimento.

      Nel 1989 un barista di nome Fraser McInnes preparava un cappuccino al Café Bodega, in Willis Street. Quel giorno, dice, il latte era troppo magro per montare. Porse la tazza scusandosi, e la chiamò flat white, bianco piatto.

      La città era pronta. Negli anni Cinquanta, quando i pub chiudevano alle sei, i profughi europei avevano aperto caffè notturni. Poi arrivarono le torrefazioni intorno a Cuba Street. Oggi è un doppio espresso sotto un velo di latte setoso. Chiedi il coperchio, o se lo berrà il vento.
  hiddenGems:
    title: Il carpentiere riavrà il suo gatto
    body: |
      Sui pendii boscosi del cimitero di Karori, un soriano di bronzo se ne sta disteso su una tomba. È la signora Chippy, che in realtà era un maschio.

      Salpò per l’Antartide nel 1914 con Harry McNish, il carpentiere scozzese dell’Endurance di Shackleton. Quando il ghiaccio stritolò la nave, Shackleton fece abbattere il gatto. McNish non glielo perdonò mai. Adattò comunque la scialuppa che andò a cercare soccorsi, ma aveva risposto male, e gli fu negata la Medaglia polare.

      Finì sui moli di Wellington, troppo malato per lavorare, mantenuto dalle collette dei portuali. Morì nel 1930. Un visitatore ricordava di avergli sentito dire soltanto che Shackleton gli aveva ucciso il gatto. Nel 2004 la Società antartica neozelandese ha rimediato come poteva.
  legends:
    title: Due mostri in un lago
    body: |
      Tanto tempo fa, dice la tradizione maori, il porto era un lago in cui vivevano due taniwha. Questi grandi esseri d’acqua si chiamavano Ngake e Whātaitai. Ngake era irrequieto, perché sentiva l’oceano oltre le rupi. Un giorno arrotolò la coda, attraversò il lago come una freccia e sfondò la roccia. Quella è l’imboccatura del porto.

      Whātaitai era più pacioso. Lo seguì tardi, quando l’acqua già calava, e si arenò. Restò lì a lungo, finché un terremoto lo sollevò all’asciutto e lui diventò pietra. Il suo spirito volò sulla collina in forma d’uccello, e pianse.

      Il quartiere di Hataitai è costruito sul suo dorso. I geologi confermano che il terreno vicino è davvero emerso dal mare. È lì che atterri quando arrivi in aereo.
  language:
    title: Trentamila firme
    body: |
      Wellington ha più di un nome in maori. Te Whanganui-a-Tara è il grande porto di Tara, un antico antenato. Il più breve Pōneke si spiega di solito con Port Nick, come i marinai chiamavano Port Nicholson.

      Non molto tempo fa li avresti sentiti di rado. Generazioni di bambini erano state punite per aver parlato maori a scuola. Nel settembre 1972, giovani attivisti e anziani salirono i gradini del Parlamento con oltre trentamila firme, per chiedere che fosse insegnato. Dieci anni dopo a Wainuiomata, oltre la baia, alcune nonne cominciarono a parlarlo tutto il giorno ai più piccoli. Lo chiamarono kōhanga reo, nido della lingua.

      Il maori è ufficiale dal 1987. Oggi i funzionari si salutano con mōrena, vanno al loro mahi, il lavoro, e fanno pausa per il kai, il cibo.
landmarks:
  te-papa:
    name: Museo Te Papa
    teaser: I tesori della nazione sono seduti sulla gomma.
    story: |
      Il nome completo, Te Papa Tongarewa, significa scrigno di tesori. Aprì nel 1998 vicino a una grande faglia, perciò l’edificio poggia su blocchi di gomma e piombo, un’invenzione neozelandese. Per liberare il terreno, un albergo di cinque piani fu messo su rotaie e spinto oltre la strada. Dentro, cerca la casa delle riunioni intagliata in sorprendenti tinte pastello, e il calamaro colossale.
  bucket-fountain:
    name: Fontana dei secchi
    teaser: Stai un po’ più indietro di quanto sembri necessario.
    story: |
      L’idea è semplice. Ogni secchio colorato si riempie, si ribalta e versa in quello sotto. In pratica, buona parte dell’acqua finisce su Cuba Street, e il vento consegna il resto alle tue scarpe. Quando comparve, nel 1969, la gente ne rise, e oggi la difenderebbe con la vita. Aspetta il secchio grande in basso, e guarda chi sa scansarsi.
  parliamentary-library:
    name: Biblioteca del Parlamento
    teaser: L’architetto si arrabbiò tanto da voler togliere il proprio nome.
    story: |
      Accanto al rotondo Alveare e al grigio Parlamento sorge questa torta gotica, finita nel 1899. Se sembra un po’ bassa, è perché il governo tagliò un piano per risparmiare. L’architetto, Thomas Turnbull, chiese di togliere il suo nome dalla prima pietra. Però l’aveva voluta a prova di fuoco. Quando nel 1907 bruciò il resto del Parlamento, i libri si salvarono.
quiz:
  - ask: Che cosa è diventata la laguna destinata alle navi?
    options: [Uno scalo ferroviario, Un campo da cricket, Un ippodromo, Un roseto]
  - ask: Secondo Wellington, che cos’era il primo flat white?
    options: [Una bevanda per bambini, Un cappuccino mal riuscito, Una colazione da marinai, Un surrogato di guerra]
  - ask: Chi era la signora Chippy?
    options: [Il gatto di una nave, Un cane da slitta, La cuoca di bordo, Un pinguino]
  - ask: Secondo la leggenda, che cosa creò Ngake?
    options: [Il vento del sud, La collina più alta, Un’isola, L’imboccatura del porto]
  - ask: Che cos’è un kōhanga reo?
    options: [Una canoa intagliata, Un canto di benvenuto, Un nido della lingua, Una petizione]
say:
  taniwha: tànifa
  Whātaitai: Fataitai
  Chippy: Cippi
