name: Brisbane
tagline: Un fiume lento e bruno, e case in punta di piedi
chapters:
  origins:
    title: Tre uomini nella direzione sbagliata
    body: |
      Nel 1823 alcuni taglialegna lasciarono Sydney su una barca e furono spinti al largo. Dopo settimane alla deriva, tre superstiti naufragarono su un'isola. Sicuri di trovarsi a sud di Sydney, si incamminarono verso nord. Erano già circa settecento chilometri più a nord.

      Gli aborigeni li nutrirono e li ospitarono per mesi. Lungo la strada li fermò un fiume largo e tortuoso. Quando arrivò il topografo John Oxley, in cerca di un posto per i peggiori detenuti di Sydney, glielo mostrarono. Lui gli diede il nome del governatore, sir Thomas Brisbane, e si prese il merito.

      La colonia penale sorse nel 1825, sulla terra dei turrbal e degli jagera, la cui gentilezza fu ripagata con l'esproprio. Il fiume fa ancora perdere l'orientamento.
  food:
    title: I dolcetti lanosi di sua eccellenza
    body: |
      Lord Lamington governò il Queensland dal 1896, e sperava di essere ricordato come statista. È ricordato come un cubetto di pan di Spagna, tuffato nel cioccolato e rotolato nel cocco.

      Si racconta che alla residenza di Brisbane arrivarono ospiti inattesi, e il cuoco francese, Armand Galland, aveva solo la torta del giorno prima. La glassa la teneva morbida nel caldo subtropicale, e il cocco salvava i guanti delle signore. Nel 1900 una ricetta era già stampata nel Queensland. La città di Toowoomba sostiene che accadde tutto lì, e ci ha provato anche la Nuova Zelanda.

      Da allora le vendite di lamington hanno pagato innumerevoli biblioteche scolastiche e sedi scout, con volontari che li inzuppano a migliaia. La residenza è ancora accanto all'orto botanico. Pare che al governatore non piacessero.
  hiddenGems:
    title: Lo spettacolo più lento del mondo
    body: |
      In un corridoio dell'Università del Queensland, sotto una campana di vetro, c'è un imbuto pieno di roba nera. Non succede niente. Vengono da tutto il mondo a vederlo.

      Nel 1927 il professore di fisica Thomas Parnell volle dimostrare che la pece, che sotto il martello va in frantumi, è in realtà un liquido. La versò nell'imbuto, la lasciò assestare tre anni e tagliò il gambo. È gocciolata nove volte. Ha il primato di esperimento di laboratorio più lungo, e nessuno ha mai visto cadere una goccia.

      John Mainstone lo custodì per cinquantadue anni. Perse una goccia perché era andato a casa, un'altra perché era andato a bere qualcosa. Per la successiva montò una telecamera, che si guastò. Prendi il traghetto per St Lucia e dai un'occhiata. Potrebbe essere oggi.
  legends:
    title: Il capitano sull'altra riva
    body: |
      Il capitano Patrick Logan comandava la colonia penale, ed era un ottimo esploratore e un pessimo padrone. Ordinava frustate a centinaia, e i detenuti macinavano il mais su una ruota accanto al mulino che sorge ancora in Wickham Terrace.

      Un giorno di ottobre del 1830, dice la leggenda, alcuni forzati lo videro sull'altra riva del fiume, a cavallo, in attesa del traghetto. Nessuno faceva aspettare Logan. Attraversarono subito e non trovarono nessuno. In quella stessa ora giaceva morto nella boscaglia, molto più a monte, ucciso nella sua ultima spedizione, probabilmente dalla gente di cui mappava il paese.

      Si dice che i prigionieri esultarono tutta la notte. Ebbero anche l'ultima parola, in una ballata intitolata Moreton Bay, che gli australiani cantano ancora.
  language:
    title: Troppo caldo per le parole lunghe
    body: |
      Brisbane non può vedere una parola lunga senza volerle tagliare i capelli. La città stessa è Brissie. Il campo da cricket di Woolloongabba è il Gabba. La grande esposizione agricola di agosto è la Ekka, e i venti freddi che la accompagnano sono i venti della Ekka.

      Certe parole tradiscono chi viene dal Queensland in tutta l'Australia. Il costume da bagno è togs. La cartella è un port, da portmanteau, e si lascia su uno scaffale fuori dall'aula. Si dice anche Brisvegas, in origine una battuta su quanto presto la città andasse a dormire.

      Un nome più antico sta tornando. Meanjin, o Magandjin, viene spesso spiegato come il luogo a forma di punta, la lingua di terra dove oggi sorgono i grattacieli. Quanto a quello ufficiale, non allungarlo. Il finale suona bin.
landmarks:
  anzac-square:
    name: Anzac Square
    teaser: Conta le colonne, poi conta i gradini.
    story: |
      Il tempietto rotondo, inaugurato nel 1930, ha diciotto colonne per l'anno in cui finì la Prima guerra mondiale. La scala ripete la data, con diciannove gradini e poi diciotto. Al centro arde una fiamma, e ogni aprile la folla si raduna qui prima dell'alba. Guarda i tronchi panciuti sul prato. Sono alberi bottiglia del Queensland, piantati per i cavalleggeri che servirono in Sudafrica.
  parliament-house:
    name: Parlamento del Queensland
    teaser: Un castello francese ai subtropici, con una sala di troppo.
    story: |
      La giovane colonia iniziò questo palazzo di arenaria quando a stento pagava i conti, e i deputati vi entrarono nel 1868. Guarda le profonde arcate, che riparano dal sole, e i tetti di rame sopra le palme. Dentro ci sono due aule, e serve solo quella verde. La camera alta sparì nel 1922, dopo che nuovi membri, detti la squadra suicida, ne avevano votato l'abolizione.
quiz:
  - ask: Chi mostrò il fiume Brisbane a John Oxley?
    options: [Dei naufraghi, Dei balenieri, Dei missionari, Dei cercatori d'oro]
  - ask: In che cosa si rotola un lamington?
    options: [Nelle noci macadamia, Nel cocco, Nello zucchero, Nell'avena]
  - ask: Quante gocce sono cadute nell'esperimento della pece?
    options: [Due, Quaranta, Nove, Nessuna]
  - ask: Che cosa aspettava il fantasma del capitano Logan?
    options: [Una lettera, La cena, L'alba, Il traghetto]
  - ask: Che cos'è un port per uno scolaro di Brisbane?
    options: [La ricreazione, Il costume, La fermata, La cartella]
say:
  Brisbane: Brìsbin
  Meanjin: Miàngin
  Woolloongabba: Ulungàbba
