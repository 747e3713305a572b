name: Bruxelles
tagline: Una capitale che rifiuta di prendersi sul serio
chapters:
  origins:
    title: Dov'è finito il fiume?
    body: |
      Parigi ha la Senna e Londra il Tamigi. Bruxelles ha la Senne, ma potresti vivere qui per anni senza vederla.

      La città nacque su un'isola di quel fiume, dove san Gaugerico avrebbe costruito una cappella. Il suo nome significa casa nella palude. Per secoli la Senne fece girare mulini e servì conciatori, tintori e birrai, fino a ridursi a poco più di una fogna. Nel 1866 il colera uccise più di tremila persone.

      Il borgomastro Jules Anspach fece seppellire il fiume sotto volte di mattoni, demolì i vicoli lungo le rive e ci stese sopra dei viali. Place Saint-Géry segna ancora l'isola. Oggi è circondata da locali, e tutto ciò che vi scorre esce da una spina.
  food:
    title: La birra fatta dall'aria della notte
    body: |
      Quasi tutti i birrai hanno il terrore dei microbi di passaggio. Da Cantillon, birrificio di famiglia fondato ad Anderlecht nel 1900, aprono le imposte e li invitano a entrare.

      Nelle notti fredde il mosto bollente viene pompato in una bassa vasca di rame in soffitta, dove vi si posano i lieviti selvaggi. Poi dorme fino a tre anni in vecchie botti. Il risultato è il lambic, piatto e acido. Unisci giovane e vecchio, e in bottiglia frizza come gueuze. Aggiungi ciliegie, e hai la kriek. Nessuno disturba i ragni, che tengono a bada le mosche.

      Ordina una gueuze, una sera, in un vecchio caffè, con pane, formaggio fresco e ravanelli. Il primo sorso è una scossa. Al terzo stai assaggiando l'aria di Bruxelles.
  hiddenGems:
    title: Il pittore che fece un affare
    body: |
      Proprio dietro il Parlamento europeo c'è un museo che quasi nessuno visita, e che lo Stato belga ha promesso di conservare per sempre.

      Antoine Wiertz si credeva pari a Rubens. Parigi rise di lui, così venne a Bruxelles e nel 1850 fece un'offerta al governo. Se gli avesse costruito uno studio enorme, la nazione avrebbe avuto i suoi quadri, purché restassero su quelle pareti. Il governo accettò.

      Ed eccoli qui, alcuni alti come una casa. Ci sono angeli in guerra, Napoleone all'inferno e un uomo sepolto troppo presto che solleva il coperchio della bara. Wiertz inventò per loro una sua pittura opaca, che è invecchiata male. Ma i patti sono patti.
  legends:
    title: Un bambino con una buona mira
    body: |
      Davanti al Manneken Pis, tutti dicono per prima cosa che è piccolissimo. Il bambino di bronzo supera di poco il mezzo metro, e fu modellato nel 1619 per una fontana pubblica. Nessuno ricorda perché faccia quello che fa, e allora Bruxelles ha fornito i motivi.

      Nel racconto preferito, i nemici avevano messo polvere da sparo sotto le mura. Un bambino di nome Julien trovò la miccia accesa, e usò l'unico mezzo che aveva. In un altro è un duca in fasce, appeso con la culla a un albero, che innaffiò l'esercito avversario.

      È stato rapito più volte, e possiede oltre mille costumi. Quando dei soldati francesi lo maltrattarono, Luigi XV si scusò con un abito di broccato.
  language:
    title: Il peggiore degli insulti
    body: |
      Nelle Marolles, il vecchio quartiere operaio, esiste un insulto grave. È skieven architek, architetto storto. Per tradizione è rivolto a Joseph Poelaert, il cui colossale Palazzo di giustizia spianò parte del quartiere e incombe sul resto dal 1883.

      Le parole sono in brusseleir, un dialetto neerlandese che si è imbevuto di francese mentre la città cambiava lingua. Uno sbruffone è un dikkenek, un collo grosso. Un cane meticcio è uno zinneke, dal fiume in cui si annegavano i randagi, e oggi chi ha radici miste porta quel nome con orgoglio.

      Pochi lo parlano ancora bene, ma milioni lo hanno letto. Hergé, che lo sentiva dalla nonna, lo usò per le lingue straniere di Tintin. I sildavi parlano il dialetto di Bruxelles.
landmarks:
  grand-place:
    name: Grand-Place
    teaser: Gli artiglieri mirarono alla guglia, e colpirono tutto il resto.
    story: |
      Nel 1695 i cannoni di Luigi XIV presero come bersaglio la guglia del municipio. Lei sopravvisse, e la piazza le bruciò intorno. Le corporazioni ricostruirono in pochi anni, ognuna decisa a oscurare la vicina. Cerca la casa dei battellieri, con il frontone a poppa di nave. Poi trova il cigno sopra una porta. Lì dentro Karl Marx incontrava gli operai tedeschi.
  atomium:
    name: Atomium
    teaser: Un cristallo di ferro, ingrandito centosessantacinque miliardi di volte.
    story: |
      Queste nove sfere mostrano come stanno gli atomi in un cristallo di ferro. L'ingegnere André Waterkeyn le progettò per l'Esposizione universale del 1958, e poi dovevano essere smontate. Bruxelles non riuscì a separarsene. Nota le tre paia di gambe. Tutto doveva reggersi su una sola palla, finché le prove mostrarono che il vento l'avrebbe rovesciato.
  horta-museum:
    name: Museo Horta
    teaser: Una casa dove perfino le maniglie sembrano crescere.
    story: |
      Victor Horta si costruì questa casa con studio a partire dal 1898. Guarda i balconi, dove il ferro, materia da stazioni, si arriccia come una pianta e si apre come ali di libellula. Le case di Bruxelles erano buie al centro, così lui svuotò la sua. Dentro, una scala sale verso un tetto di vetro dorato, e anche una giornata grigia scende calda.
quiz:
  - ask: Che cosa fece Jules Anspach del fiume Senne?
    options: [Lo seppellì, Lo allargò, Lo sbarrò, Lo imbottigliò]
  - ask: Da dove viene il lievito del lambic?
    options: [Da un monastero, Dal pane di segale, Dall'aria, Da un laboratorio]
  - ask: Che cosa ottenne Antoine Wiertz in cambio dei suoi quadri?
    options: [Un titolo, Un seggio in parlamento, Uno studio enorme, Un viaggio a Roma]
  - ask: Nel racconto preferito, che cosa spense il piccolo Julien?
    options: [Un forno in fiamme, Una miccia accesa, Un cero, Una lanterna]
  - ask: Quale mestiere è diventato un insulto nelle Marolles?
    options: [Avvocato, Birraio, Banchiere, Architetto]
say:
  gueuze: ghes
  Poelaert: Pùlart
