name: Delhi
tagline: Sette città, e poi un'altra ancora
chapters:
  origins:
    title: Chi costruisce qui, perde
    body: |
      Un vecchio detto avverte che chi costruisce una nuova città a Delhi la perderà. Non ha mai scoraggiato nessuno.

      Il posto è troppo buono, un triangolo tra una cresta rocciosa e il fiume Yamuna, alle porte della pianura del Gange. I re Tomar vi eressero Lal Kot. I sultani aggiunsero una capitale dopo l'altra, e la tradizione arrivò a contarne sette. L'ultima fu la città murata di Shah Jahan, la Vecchia Delhi. Dieci anni dopo il trasloco, lo rinchiuse il suo stesso figlio.

      Nel 1911 i britannici annunciarono che avrebbero lasciato Calcutta per costruire qui anche loro. Edwin Lutyens tracciò viali e un palazzo vicereale pensati per i secoli. Nuova Delhi fu inaugurata nel 1931. Se la godettero sedici anni.
  food:
    title: Un cucchiaio d'aria d'inverno
    body: |
      Nelle mattine fredde, nei vicoli di Chandni Chowk compaiono uomini con larghi vassoi coperti di mussola. Sotto c'è qualcosa che pare una nuvola caduta.

      È il daulat ki chaat, lo spuntino della ricchezza. Latte e panna restano al freddo della notte, poi vengono sbattuti a mano per ore prima dell'alba. La schiuma si raccoglie strato su strato, si tinge di zafferano e si serve con pistacchi e briciole di latte addensato. I venditori ti diranno che ci vogliono luna e rugiada. Di certo ci vuole il freddo, perciò arriva verso Diwali e sparisce a Holi.

      Di solito la Vecchia Delhi offre cose più pesanti, kebab e focacce ripiene fritte. Questo svanisce sulla lingua prima che tu sia sicuro di averlo assaggiato. Da qui il nome, dicono alcuni.
  hiddenGems:
    title: Un ospedale per gli uccelli
    body: |
      Di fronte al Forte Rosso, a uno degli incroci più rumorosi dell'India, togliti le scarpe ed entra nel tempio giainista rosso. Dietro, in cima a una scala, sentirai tubare.

      È l'ospedale di carità degli uccelli, che da quasi un secolo cura i feriti più piccoli della città. Per i giainisti non si deve nuocere a nessun vivente, così chiunque può portare un paziente e nessuno paga. Ci sono piccioni con l'insolazione e parrocchetti che hanno incontrato un ventilatore. Il peggio arriva a metà agosto, quando Delhi fa volare aquiloni con fili capaci di tagliare un'ala.

      La dieta è rigorosamente vegetariana, un guaio per i falchi. E c'è una regola ferrea. Un uccello guarito non torna a nessun padrone. Esce dal tetto.
  legends:
    title: Lettere ai jinn
    body: |
      Ogni giovedì la gente porta le sue scartoffie in una fortezza in rovina accanto allo stadio del cricket. Viene a presentare domanda ai jinn.

      Firoz Shah Kotla fu costruita da un sultano nel 1354, ed è coronata da un pilastro dell'imperatore Ashoka, molto più antico. Sotto le sue volte buie, dicono i credenti, vivono spiriti di fuoco senza fumo, capaci di trovarti un lavoro o riportare un figlio scomparso. Fedeli di più religioni accendono candele, lasciano dolci e infilano lettere nei muri. L'usanza è recente. Ha preso piede verso la fine degli anni 1970.

      Trattandosi della capitale, i jinn sarebbero organizzati come un ministero, per uffici. Perciò si indica l'indirizzo completo, e qualcuno allega la foto. I prudenti portano fotocopie, una per ogni nicchia.
  language:
    title: Il poeta di Ballimaran
    body: |
      Chiedi se un bottegaio di Delhi stia parlando hindi o urdu, e forse non c'è risposta. Sono nati entrambi dalla parlata di questa regione, mescolata al persiano dei suoi sovrani. Si separano soprattutto sulla carta, e molte targhe stradali li portano tutti e due, più il punjabi e l'inglese.

      Urdu viene da una parola turca per accampamento militare, la stessa che ha dato orda. I poeti chiamavano la lingua rekhta, la cosa sparsa o mista. Il suo maestro fu Mirza Ghalib, che abitava nel vicolo di Ballimaran, goloso di manghi e sempre indebitato. Morì nel 1869, e lo si cita ancora nei litigi.

      La città ha un suo gioco di parole. Qui la chiamano Dilli, e dil significa cuore. Dilli dilwalon ki, dicono. Delhi è di chi ha cuore.
landmarks:
  red-fort:
    name: Forte Rosso
    teaser: Il Trono del Pavone non c'è più, ma il vanto è rimasto sul muro.
    story: |
      Dietro l'arenaria rossa, l'imperatore viveva nel marmo bianco. Shah Jahan completò questo palazzo nel 1648. Cerca il canaletto che portava acqua fresca di sala in sala. Nel padiglione delle udienze private, un verso persiano proclama che se esiste un paradiso in terra, è questo. Lì stava il Trono del Pavone, finché Nadir Shah non lo portò in Persia nel 1739.
  humayuns-tomb:
    name: Tomba di Humayun
    teaser: La parente anziana del Taj Mahal, voluta da una vedova.
    story: |
      Se la sagoma ti è familiare, sappi che precede il Taj Mahal di una sessantina d'anni. L'imperatore Humayun morì nel 1556 cadendo dalle scale della sua biblioteca, e la vedova, Bega Begum, seguì i lavori. Percorri i canali sottili che dividono il giardino in quattro, come i fiumi del paradiso. Qui l'ultimo imperatore moghul si arrese ai britannici nel 1857.
  iron-pillar:
    name: Colonna di ferro
    teaser: Sedici secoli di monsoni, e quasi niente ruggine.
    story: |
      Tutti alzano gli occhi al Qutb Minar, ma la vera meraviglia è questo fusto scuro nel cortile. Fu forgiato circa milleseicento anni fa, e l'iscrizione in sanscrito è ancora nitida. Il ferro è ricco di fosforo, che lo ha aiutato a formare una sottile pelle protettiva. Il recinto c'è perché i visitatori lo abbracciavano di schiena per fortuna, e quella pelle la consumavano.
quiz:
  - ask: Quale architetto disegnò Nuova Delhi?
    options: [Le Corbusier, Christopher Wren, Edwin Lutyens, Louis Kahn]
  - ask: Di che cosa è fatto il daulat ki chaat?
    options: [Di patate speziate, Di zucchero filato, Di polpa di mango, Di schiuma di latte]
  - ask: Quale comunità gestisce l'ospedale degli uccelli?
    options: [I giainisti, I sikh, I parsi, I buddhisti]
  - ask: Che cosa lasciano i supplicanti ai jinn?
    options: [Lucchetti, Scarpe, Specchi, Lettere]
  - ask: Che cosa indicava la parola da cui viene urdu?
    options: [Un giardino, Un accampamento, Un fiume, Una poesia]
say:
  chaat: ciàt
  Chandni Chowk: Ciàndni Ciòk
  jinn: ginn
