name: Luxor
tagline: Templi all'alba, tombe al tramonto
chapters:
  origins:
    title: Il dio di provincia che fece carriera
    body: |
      Quando le piramidi erano nuove, questa era una sonnolenta città di provincia con un dio oscuro. Si chiamava Amon, il nascosto. Poi, circa quattromila anni fa, un principe del posto, Mentuhotep, riunì un Egitto a pezzi, e la città e il suo dio cominciarono a salire insieme.

      Per secoli, ogni faraone che vinceva una guerra mandava ad Amon la sua parte. Ognuno aggiungeva un portale, un cortile o un obelisco alla sua casa di Karnak, e qualcuno usava come pietrisco le cappelle dei predecessori. Una sola sala ha centotrentaquattro colonne.

      La città si ordinò secondo il sole. I vivi stavano per lo più sulla riva est, dove sorge. I morti venivano portati in barca a ovest, dove tramonta. Il traghetto fa ancora quella traversata tutto il giorno.
  food:
    title: Il pane che prende il sole
    body: |
      Attraversa di mattina un villaggio della riva ovest e forse vedrai file di cupole pallide lungo un muro. Sono pagnotte, e stanno prendendo il sole.

      È l'eish shamsi, il pane del sole. L'impasto lievita con un po' di quello della volta prima, posato su dischi cosparsi di crusca. Il caldo dell'Alto Egitto fa il resto. Prima del forno d'argilla, la fornaia passa un ago lungo il bordo e ne ricava delle punte. Le famiglie cristiane spesso ne fanno quattro, per la croce.

      Pani molto simili si ammucchiano sulle tavole delle offerte dipinte nelle tombe, poco più in alto. In Egitto la parola per pane, eish, significa anche vita.
  hiddenGems:
    title: Assente, sta facendo la birra
    body: |
      Qualcuno doveva pur dipingere la Valle dei Re. Abitavano a Deir el-Medina, un villaggio murato di una settantina di case in una piega del deserto, e annotavano tutto.

      Restano migliaia dei loro appunti, su schegge di calcare. Ci sono liste del bucato, poesie d'amore e un registro delle scuse per non andare al lavoro. Uno era stato punto da uno scorpione. Un altro faceva la birra. Sotto Ramses III, quando la paga in grano non arrivò, posarono gli attrezzi e si sedettero dietro un tempio. È il primo sciopero documentato.

      Nei giorni liberi decoravano le proprie tombe. Abbassa la testa ed entra in quella di Sennedjem. Ha immaginato il paradiso come un campo ben irrigato, e lo sta arando con sua moglie.
  legends:
    title: La statua che cantava all'alba
    body: |
      Due giganti malconci siedono nei campi della riva ovest. Sono ritratti di Amenofi III, ma i viaggiatori greci decisero che uno era Memnone, un eroe ucciso da Achille a Troia.

      Un motivo l'avevano. Dopo che un terremoto ebbe incrinato la statua nord, questa cominciò a emettere all'alba un suono, come una corda d'arpa che si spezza. Memnone era figlio dell'Aurora, ed evidentemente salutava sua madre. I turisti romani venivano da lontano, e più di cento iscrizioni gli coprono le gambe. L'imperatore Adriano la prima mattina non sentì nulla, e dovette tornare.

      Probabilmente era la rugiada che si scaldava nella pietra spaccata. Poi qualcuno, forse l'imperatore Settimio Severo, ebbe la gentilezza di far riparare la statua. Da allora non ha più cantato.
  language:
    title: Tre nomi e un mattone in prestito
    body: |
      Chi costruì questa città la chiamava Uaset, da uno scettro degli dèi. I Greci la chiamarono Tebe, e Omero le diede cento porte. Gli arabi guardarono le enormi rovine e dissero al-Uqsur, i palazzi. Da lì gli europei ricavarono Luxor.

      Oggi qui si parla il saidi, l'arabo del sud, in cui sono sepolte parole più antiche. I contadini regolano ancora le semine su mesi come Tut e Hatur, che prendono il nome dalle divinità Thot e Hathor.

      Una parola ha viaggiato molto di più. L'antico termine per il mattone di fango passò al copto, e poi all'arabo come tub. La Spagna lo prese in prestito e lo imbarcò per le Americhe. Ogni volta che dici adobe, parli la lingua dei faraoni.
landmarks:
  luxor-temple:
    name: Tempio di Luxor
    teaser: Manca un obelisco, e c'è una porta sospesa per aria.
    story: |
      L'ingresso sembra zoppo perché il secondo obelisco oggi è in place de la Concorde, a Parigi. Nel primo cortile guarda in alto a sinistra. La moschea di Abu al-Haggag fu costruita quando il tempio era sepolto, e la sua vecchia porta pende molto sopra di te. Alla sua festa si portano ancora barche per le strade, come facevano i sacerdoti di Amon.
  hatshepsut-temple:
    name: Tempio di Hatshepsut
    teaser: La donna che divenne re ha lasciato tre terrazze sotto una rupe.
    story: |
      Hatshepsut regnò da faraone per una ventina d'anni, e si fece scolpire con la barba regale. Dopo la sua morte le immagini furono scalpellate, spesso con tanta cura che ne resta la sagoma. Sulla terrazza di mezzo, vai a sinistra per la spedizione nella terra di Punt. Troverai capanne su palafitte, pesci del Mar Rosso e marinai che imbarcano alberi d'incenso vivi dentro ceste.
  tutankhamun-tomb:
    name: Tomba di Tutankhamon
    teaser: Sedici gradini che i ladri dimenticarono.
    story: |
      È una delle tombe reali più piccole della valle, e si salvò perché detriti e capanne di operai coprirono la porta. La squadra egiziana di Howard Carter trovò il primo gradino nel novembre del 1922. Ci vollero dieci anni per estrarre oltre cinquemila oggetti. L'oro è andato a nord, ma il re è ancora qui. Cerca i dodici babbuini dipinti, uno per ogni ora della notte.
quiz:
  - ask: Quale dio divenne grande insieme alla città?
    options: [Ptah, Osiride, Anubi, Amon]
  - ask: Dove si fa lievitare l'eish shamsi?
    options: [Al sole, In cantina, Sotto la sabbia, In riva al fiume]
  - ask: Perché i costruttori di tombe scioperarono?
    options: [Il grano non arrivava, Una tomba era crollata, La birra era vietata, Gli attrezzi erano stati rubati]
  - ask: Chi avrebbe salutato la statua che cantava?
    options: [Il fratello Nilo, La madre Aurora, Il nemico Achille, La sposa Luna]
  - ask: Quale parola risale al nome egizio del mattone di fango?
    options: [Stucco, Patio, Adobe, Malta]
