name: Sapporo
tagline: Strade larghe, neve alta e vetri appannati
chapters:
  origins:
    title: Tre parole dalla sella
    body: |
      Sapporo ha una strana aria americana, e c’è un motivo. Nel 1869 il nuovo governo giapponese, preoccupato dalla Russia, si mise a colonizzare Hokkaido. Tracciò una scacchiera su una pianura dove gli ainu pescavano da sempre il salmone, e presto tolse loro quel diritto. Per imparare a coltivare al freddo, si rivolse al Massachusetts.

      William Clark arrivò nel 1876 per fondare una scuola di agraria. Rimase circa otto mesi. Sostituì il regolamento con una sola regola, sii un gentiluomo, e portava gli studenti a erborizzare nella neve.

      Quando partì, lo scortarono per chilometri. Strinse ogni mano, montò a cavallo e, nel loro ricordo, gridò: «Ragazzi, siate ambiziosi!» In patria perse tutto in un affare di miniere. In Giappone ogni scolaro conosce il suo nome.
  food:
    title: Un’idea presa da una rivista
    body: |
      Nel dopoguerra un cuoco di nome Morito Omiya aveva a Sapporo un piccolo locale, Aji no Sanpei. Un giorno, si racconta, lesse sul Reader’s Digest che per il capo di una ditta svizzera di minestre i giapponesi trascuravano il loro miso. Omiya la prese sul personale.

      Provò sui clienti fissi paste di tutto il paese. A metà degli anni Cinquanta aveva il ramen al miso. Le verdure saltano in un wok fiammeggiante, gli spaghetti sono gialli e arricciati, e un velo di strutto trattiene il calore. In una città dove cadono cinque metri di neve, non è poco.

      Mangialo dopo mezzanotte nel vicolo del Ramen, a Susukino, con gli occhiali appannati. Poi fai come la gente del posto, e chiudi la notte con una coppa di gelato.
  hiddenGems:
    title: Lo scultore che scelse la discarica
    body: |
      Nel marzo 1988 Sapporo mostrò allo scultore Isamu Noguchi alcuni luoghi possibili per un’opera. Uno era la discarica comunale, in un’ansa paludosa ai margini della città. Lui aveva ottantatré anni. Infilò gli stivali, camminò tra i rifiuti che volavano e disse che quello era il lavoro per lui.

      Da più di cinquant’anni sognava di modellare la terra stessa in un campo da gioco. New York gli aveva detto di no più volte. Finì il plastico a novembre, e morì a dicembre.

      La città lo realizzò lo stesso, in diciassette anni. Il parco Moerenuma ha una piramide di vetro, rinfrescata d’estate con la neve messa da parte, e una montagna perfettamente liscia. D’inverno i bambini scendono strillando in slitta da una delle sculture più grandi che esistano.
  legends:
    title: Il popolo sotto le foglie
    body: |
      D’estate, lungo i ruscelli intorno a Sapporo, il farfaraccio mette foglie grandi come ombrelli. Gli ainu dicono che lì sotto viveva un tempo un piccolo popolo. Erano i korpokkur, e il loro nome significa proprio questo.

      Erano buoni vicini, ma timidi. Venivano di notte e passavano dalla finestra doni di pesce e selvaggina, così che si vedeva solo una mano. Un giovane non resse alla curiosità. Aspettò al buio, afferrò la mano e tirò dentro una donna minuscola, bella e tatuata. Lei pianse. I suoi si offesero tanto che lasciarono il paese per sempre.

      A fine Ottocento gli studiosi giapponesi avviarono una lunga e seria disputa sulla loro esistenza. I narratori ainu parlavano d’altro, di buone maniere.
  language:
    title: Si è premuto da solo
    body: |
      Il nome Sapporo in giapponese non significa nulla. È ainu, e di solito lo si fa risalire a sat poro pet, il grande fiume secco. Ormai pochissimi parlano bene quella lingua, ma qui tutti ne pronunciano i nomi di luogo.

      I coloni vennero da tutto il Giappone, perciò la città crede di non avere un dialetto. Poi i suoi figli si trasferiscono a Tokyo, e vengono presi in giro. Si infilano i guanti con il verbo dei pantaloni. Dicono namara per molto, e shibareru per il freddo che fa male.

      La cosa migliore è una piccola desinenza che cancella ogni colpa. Se sbagli pulsante in ascensore, puoi dire osasatta. Significa che il pulsante si è trovato premuto, senza che tu lo volessi. Il resto del Giappone non ha niente di così utile.
landmarks:
  clock-tower:
    name: Torre dell’Orologio di Sapporo
    teaser: La delusione preferita del Giappone merita una seconda occhiata.
    story: |
      I visitatori scherzano che è più piccola che in foto, ma sono gli uffici a essere cresciuti. Questa sala di legno bianco fu costruita nel 1878 per le esercitazioni degli studenti di agraria. L’orologio arrivò da Boston e non entrava nella torretta, così rifecero la torretta. Va ancora a pesi, che sono casse di sassi di fiume. Cerca le stelle rosse, la Stella Polare dei pionieri.
  beer-museum:
    name: Museo della Birra di Sapporo
    teaser: Un ragazzo scappò per mare, e tornò che sapeva fare la birra.
    story: |
      Seibei Nakagawa lasciò il Giappone a diciassette anni, quando era ancora un reato, e finì per imparare il mestiere in Germania. Nel 1876 diventò il primo mastro birraio di Sapporo, dove il luppolo cresceva selvatico e il ghiaccio era gratis. Questi capannoni di mattoni nacquero come zuccherificio. Cerca la stella rossa sulla ciminiera, ed entra a vedere una caldaia di rame grande come una casetta.
quiz:
  - ask: Che cosa gridò William Clark partendo?
    options: ["Ragazzi, siate ambiziosi", "Vai a nord, giovanotto", Ricordate la neve, Tenete acceso il fuoco]
  - ask: Che cosa tiene caldo il ramen al miso?
    options: [Una ciotola di pietra, Un coperchio di legno, Un velo di strutto, Una candela]
  - ask: Che cos’era prima il parco Moerenuma?
    options: [Una miniera di carbone, Un campo di volo, Una fattoria, Una discarica]
  - ask: Perché i korpokkur se ne andarono?
    options: [Sparì il salmone, L’inverno era troppo lungo, Tagliarono le loro foglie, Un uomo afferrò una di loro]
  - ask: Da quale lingua viene il nome Sapporo?
    options: [Dal russo, Dall’ainu, Dal coreano, Dal cinese]
say:
  Noguchi: Nogùci
  Aji: Agi
