name: Tallinn
tagline: Torri medievali e un ottimo wifi
chapters:
  origins:
    title: Quelli di sopra e quelli di sotto
    body: |
      Tallinn significa probabilmente castello danese. Re Valdemaro II prese nel 1219 la rocca estone su questa collina di calcare, e i danesi raccontano ancora che la loro bandiera cadde dal cielo durante la battaglia.

      A crescere furono in realtà due città. Sulla collina, Toompea, vivevano i cavalieri e il vescovo. Sotto vivevano i mercanti tedeschi della Lega anseatica, che la chiamavano Reval e si arricchivano portando sale a est e pellicce a ovest. Avevano leggi diverse e così poca fiducia che i mercanti alzarono un muro contro i propri vicini, chiudendo le porte di notte. La fatica toccava quasi tutta agli estoni.

      Due salite uniscono ancora le metà, la Gamba Lunga e la Gamba Corta. Ecco perché, ti dirà ogni guida, Tallinn zoppica.
  food:
    title: Il panorama sulla scatoletta
    body: |
      Vista dal mare, Tallinn è una lunga fila di guglie e di torri. Gli estoni hanno un nome per quella veduta. La chiamano il profilo della scatola di spratti, perché da generazioni è stampata sulle conserve della città.

      Dentro ci sono i vürtsikilud, pesciolini del Baltico né affumicati né cotti, ma maturati in salamoia con pimento, chiodi di garofano, pepe e un'intera credenza di spezie. Se ne stende un filetto sul pane nero imburrato, con una fetta d'uovo e del cipollotto. È il kiluvõileib, e sarebbe difficile festeggiare l'indipendenza senza di lui, o senza vodka.

      Il pane conta ancora più del pesce. Ai bambini si insegnava a baciarlo se cadeva. Il vecchio augurio a chi è a tavola è jätku leiba, che il pane ti basti.
  hiddenGems:
    title: Il piano che non c'era
    body: |
      L'ascensore dell'hotel Viru sale fino al ventiduesimo piano. Chiunque contasse dalla strada ne vedeva ventitré.

      L'albergo aprì nel 1972, costruito dai finlandesi perché l'Unione Sovietica guadagnasse con i turisti stranieri. Il KGB si prese la cima. Una sessantina di camere era sotto ascolto, e c'erano microfoni nei piattini del pane. Il personale veniva messo alla prova con un borsellino dimenticato, che spruzzava tinta se aperto. L'edificio, diceva la battuta, era di microcemento, metà cemento e metà microfoni. Un ospite, dicono, brontolò ad alta voce perché mancava la carta igienica, che arrivò all'istante.

      Nel 1991 gli ascoltatori se ne andarono in fretta. La loro sala radio è oggi un piccolo museo, con il posacenere ancora pieno. Su una porta, un cartello dice che qui non c'è niente.
  legends:
    title: È finita?
    body: |
      Accanto all'aeroporto, ben più in alto della città bassa, c'è il lago Ülemiste. Dà da bere a Tallinn, e la leggenda lo vuole fatto di lacrime. Linda, vedova dell'eroe Kalev, portava massi per la sua tomba quando uno le scivolò dal grembiule. Ci si sedette sopra e pianse.

      In quel lago vive un vecchietto grigio. Una volta l'anno, in una buia notte d'autunno, scende alla porta della città e fa una domanda alla guardia. Tallinn è finita? Se mai qualcuno dirà di sì, libererà le acque e la spazzerà in mare.

      Perciò le guardie avevano l'ordine di rispondere che c'era ancora moltissimo da fare. Guarda le gru e i lavori stradali. La città non è mai stata così al sicuro.
  language:
    title: Né lui, né lei, né futuro
    body: |
      Gli estoni scherzano dicendo che la loro lingua non ha né sesso né futuro. Una sola paroletta, ta, significa lui e lei, e il tempo futuro non esiste. In compenso ci sono quattordici casi, e vocali che non finiscono più. Notte si dice öö. Lavoro si dice töö. Una notte di lavoro le unisce, con la stessa lettera quattro volte di fila.

      È cugina del finlandese, il che tornò utile. In epoca sovietica le antenne di Tallinn prendevano la televisione di Helsinki, e la città conobbe l'Occidente dalla pubblicità.

      Solo un milione di persone parla estone, e lo ha conservato cantando. Nel settembre 1988 una folla enorme riempì di inni proibiti l'arena del Festival della canzone. Tre anni dopo erano liberi. Dunque un futuro c'era.
landmarks:
  town-hall:
    name: Municipio
    teaser: Due draghi, un collare di ferro e un ometto che non dorme mai.
    story: |
      Questo palazzo gotico è quasi uguale dal 1404. Cerca i draghi verdi che sputano la pioggia dal tetto e, su un pilastro, il collare di ferro per i piccoli malfattori. Il soldatino sulla guglia è il Vecchio Tommaso, di guardia dal 1530, anche se questo è una copia. Si racconta che fosse un ragazzo povero che batté i ricchi al tiro, e fu fatto guardia a vita.
  st-olafs-church:
    name: Chiesa di Sant'Olaf
    teaser: Una pubblicità rivolta alle navi di passaggio, e ai fulmini.
    story: |
      I mercanti volevano una guglia che i capitani vedessero dal largo. La videro anche i fulmini, e la chiesa è bruciata tre volte. Oggi arriva a circa centoventiquattro metri, e il KGB la usò come antenna radio. Gira sul retro e cerca lo scheletro scolpito con un rospo sul petto. Per la leggenda è il costruttore, caduto dalla cima.
  kiek-in-de-kok:
    name: Kiek in de Kök
    teaser: Una torre d'artiglieria che prende il nome dal passatempo dei suoi soldati.
    story: |
      Il nome, in basso tedesco, significa sbircia in cucina, perché le guardie stavano così in alto da vedere che cosa preparava la città per cena. I muri sono spessi circa quattro metri, e ce n'era bisogno. Nel 1577 i cannoni di Ivan il Terribile vi aprirono un grande squarcio, ma la torre resse. Cerca le palle che i muratori incastonarono nella riparazione.
quiz:
  - ask: Come si chiamano le due salite per Toompea?
    options: [Orsa Maggiore e Orsa Minore, Sale e Pepe, Sole e Luna, Gamba Lunga e Gamba Corta]
  - ask: Da una scatola di che cosa prende il nome il profilo di Tallinn?
    options: [Di biscotti, Di spratti, Di marzapane, Di tè]
  - ask: Chi usava l'ultimo piano dell'hotel Viru?
    options: [I meteorologi, I diplomatici finlandesi, Il KGB, Un jazz club]
  - ask: Che cosa chiede ogni anno il vecchietto del lago?
    options: [Chi è il re, Dov'è andata Linda, Se la città è finita, Se il mare è ghiacciato]
  - ask: Quale tempo verbale manca all'estone?
    options: [Il futuro, Il presente, Il passato, Il perfetto]
say:
  jätku leiba: iètcu lèiba
  kiluvõileib: chiluvoilèib
