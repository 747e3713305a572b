name: Giacarta
tagline: Il Grande Durian, spinoso fuori e dolce dentro
chapters:
  origins:
    title: Quattro nomi per un porto
    body: |
      Giacarta conta i compleanni da un cambio di nome. Nacque come Sunda Kelapa, porto del pepe di un regno indù, chiamato così per le noci di cocco. Nel 1522 i suoi sovrani si allearono con i portoghesi. Cinque anni dopo il comandante musulmano Fatahillah lo conquistò e lo chiamò Jayakarta, vittoria completa.

      La vittoria durò fino al 1619, quando la Compagnia olandese delle Indie orientali bruciò la città e costruì Batavia. Schiavi e migranti di tutta l’Asia ne riempirono le strade. I loro discendenti, i betawi, portano ancora quel nome. Con l’occupazione giapponese tornò il precedente, accorciato, e nel 1945 Sukarno proclamò qui l’indipendenza.

      Scendi al vecchio porto, dove i facchini salgono su alte navi di legno per strette passerelle. Il cartello all’ingresso dice Sunda Kelapa.
  food:
    title: La frittata cotta a testa in giù
    body: |
      Mentre prepara la tua cena, il cuoco capovolge la padella. Non cade niente. È il kerak telor, la crosta d’uovo, orgoglio dei betawi di Giacarta.

      Comincia con riso glutinoso ammollato in un piccolo wok, senza un filo d’olio. Aggiunge un uovo, meglio se d’anatra, spezie e gamberetti secchi. Quando il composto si è attaccato bene, rovescia il wok per tostarlo direttamente sulla brace, senza smettere di sventolare. Poi lo stacca e lo copre di scalogno fritto e serundeng, cocco dolce tostato.

      Tutta la sua cucina pende da un bilanciere. Per buona parte dell’anno i venditori sono rari, ma a giugno, per il compleanno della città, si allineano alla Fiera di Giacarta e sfidano insieme la gravità.
  hiddenGems:
    title: Un piccolo Portogallo dietro le banchine
    body: |
      Tra i camion di Giacarta Nord c’è una chiesetta dal tetto di tegole rosse. Sulle tombe accanto si leggono cognomi come Quiko e Michiels. È Kampung Tugu, popolato nel Seicento da prigionieri e schiavi liberati che gli olandesi avevano portato dall’Asia portoghese.

      Li chiamavano mardijker, dalla stessa radice di merdeka, libertà in indonesiano. Parlavano un creolo portoghese, e la sera suonavano chitarrine fatte in casa. Le corde facevano crong, crong, e da lì verrebbe il nome della loro musica, il keroncong.

      Il suo dolce dondolio si diffuse in tutta l’Indonesia. Il creolo non si parla più. Ma a Capodanno i musicisti di Tugu vanno ancora di casa in casa, e le vecchie parole sopravvivono nelle canzoni.
  legends:
    title: Il bandito a prova di pallottola
    body: |
      Ogni bambino di Giacarta conosce Si Pitung. Veniva da Rawa Belong, si racconta, studiò il Corano e padroneggiava il silat, l’arte marziale locale. Quando gli rubarono il ricavato delle capre del padre, si rivoltò contro i potenti, derubando i possidenti per sfamare i poveri.

      Dicono che svanisse dalle celle chiuse e che le pallottole comuni gli rimbalzassero addosso. Il poliziotto coloniale Hinne riuscì ad abbatterlo solo con un proiettile d’oro.

      Un Pitung è esistito davvero. I giornali ne raccontarono le rapine, l’evasione e la morte nel 1893. A Marunda, sul mare, si conserva una palafitta chiamata Casa di Si Pitung. Probabilmente non ci abitò mai. Secondo quasi tutte le versioni, la svaligiò.
  language:
    title: Io e te, in hokkien
    body: |
      Puoi studiare indonesiano per un anno e non riconoscere la parola io a Giacarta. Il manuale dice saya. Qui gli amici dicono gue, e per tu dicono lu. Vengono entrambe dall’hokkien dei mercanti cinesi. Così pure gli spiccioli, perché gocap è cinquanta e cepek cento.

      Tutto è passato dal betawi, il malese della città, che ha attinto anche ad arabo, portoghese e olandese. Poi arrivò il prokem, un gergo segreto che accorciava le parole e ci infilava una sillaba. Bapak, padre, diventò bokap. Gli adolescenti lo adottarono, e la televisione lo portò per le isole.

      Ti servirà la parola macet, che significa ingorgo. Vale come lamentela, come scusa e come spiegazione completa della tua giornata.
landmarks:
  national-monument:
    name: Monumento Nazionale
    teaser: Una fiamma dorata e una data nascosta nelle misure.
    story: |
      Tutti lo chiamano Monas. Sukarno lo avviò nel 1961, e sale per centotrentadue metri fino a una fiamma di bronzo rivestita d’oro. Il fusto e la coppa evocano pestello e mortaio per il riso. Guarda l’ampia piattaforma. È alta diciassette metri e ne misura quarantacinque per lato, in ricordo della data dell’indipendenza, il 17 agosto 1945.
  istiqlal-mosque:
    name: Moschea Istiqlal
    teaser: Un’immensa moschea nazionale, disegnata da un cristiano.
    story: |
      Istiqlal significa indipendenza. La moschea fu inaugurata nel 1978 dove sorgeva un forte olandese, e il suo architetto, Friedrich Silaban, era protestante. Dentro, conta le dodici colonne rivestite d’acciaio sotto la cupola e senti la brezza tra le grate. Poi guarda le guglie della cattedrale, di fronte. Le due vicine condividono il parcheggio nei giorni di festa, e le unisce un Tunnel dell’Amicizia.
quiz:
  - ask: Come chiamarono la città gli olandesi?
    options: [Jayakarta, Sunda Kelapa, Nuova Olanda, Batavia]
  - ask: Quale uovo si preferisce per il kerak telor?
    options: [Di quaglia, D’oca, D’anatra, Di piccione]
  - ask: Quale musica è legata a Kampung Tugu?
    options: [Il gamelan, Il keroncong, Il dangdut, L’angklung]
  - ask: Secondo la leggenda, di che cos’era il proiettile che uccise Si Pitung?
    options: [D’oro, D’argento, Di giada, Di vetro]
  - ask: Che cosa significa macet?
    options: [Fame, Debito, Acquazzone, Ingorgo]
say:
  keroncong: keronciong
  Jayakarta: Giaiakarta
