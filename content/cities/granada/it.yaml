name: Granada
tagline: Un palazzo rosso rinfrescato dalla neve
chapters:
  origins:
    title: Per prima cosa, rubare un fiume
    body: |
      La collina rossa sopra Granada aveva una vista splendida e niente acqua. Nel 1238 Ibn al-Ahmar, fondatore della dinastia nasride, ci salì lo stesso. Prima di costruire qualcosa di bello, fece deviare il Darro circa sei chilometri a monte e lo condusse lungo il pendio in un canale dalla lieve pendenza. Ogni fontana dell’Alhambra comincia lì.

      Anche il suo regno era un gioco d’equilibrio. La Spagna musulmana crollava, così pagò tributo alla Castiglia e le mandò perfino cavalieri per prendere Siviglia. I profughi arrivarono in massa, con i loro mestieri.

      L’accordo durò due secoli e mezzo, finché Boabdil consegnò le chiavi nel gennaio 1492. Il motto della sua famiglia è ancora scritto centinaia di volte sui muri del palazzo. Dice che non c’è vincitore se non Dio.
  food:
    title: Cenare per sbaglio
    body: |
      Ordina una birra piccola a Granada e arriverà con un piatto. Non rimandarlo indietro. Non l’hai chiesto, non lo pagherai, e l’educazione vuole che tu faccia la faccia di chi non si aspettava di meno.

      In buona parte della Spagna l’usanza si è persa, ma con decine di migliaia di studenti nessun bar oserebbe abbandonarla. C’è un sistema. Ascolta il cameriere che grida in cucina due prime o tre seconde. Ogni giro ha la sua tapa, e di solito migliorano, dalle patate al pesce fritto alle fave con prosciutto di Trevélez.

      In calle Navas il dilemma è quindi se cambiare bar o aspettare la quarta. Qui molta gente non ha mai deciso di cenare.
  hiddenGems:
    title: La casetta del compositore
    body: |
      Sul lato tranquillo della collina dell’Alhambra c’è una casetta imbiancata con le imposte azzurre. Manuel de Falla, il più celebre compositore spagnolo del suo tempo, ci visse quasi vent’anni con la sorella, in stanze degne di un monaco.

      È un carmen, come Granada chiama una casa con giardino cinto da mura. Federico García Lorca saliva a chiacchierare e a suonare il pianoforte. Insieme, nel 1922, organizzarono un concorso per salvare l’antico canto profondo del flamenco. Uno dei vincitori aveva una settantina d’anni e, si diceva, aveva camminato giorni per arrivare.

      Lorca fu assassinato all’inizio della guerra civile, e nel 1939 Falla partì per l’Argentina. Non tornò più. I suoi cappelli e le sue molte medicine lo aspettano ancora.
  legends:
    title: La mano e la chiave
    body: |
      Sull’arco esterno della Porta della Giustizia, all’Alhambra, qualcuno ha scolpito una mano aperta. Su quello interno c’è una chiave. Gli studiosi ti parleranno dei cinque pilastri dell’islam e di emblemi reali. I vicini avevano una spiegazione migliore.

      La diedero a Washington Irving nel 1829, quando lo scrittore americano alloggiava nel palazzo mezzo in rovina, tra mendicanti e pipistrelli. Il re che lo costruì, dicevano, era un mago e aveva stregato la fortezza. Per questo resisteva a terremoti che abbattevano edifici più solidi. Un giorno la mano scenderà ad afferrare la chiave. Allora le mura crolleranno e appariranno tutti i tesori sepolti.

      Irving ammette di esserci passato sotto un po’ inquieto. Tu controlla la distanza.
  language:
    title: Il dono del cattivo mantice
    body: |
      Auguri una splendida mattinata al cameriere, e lui ti guarda come se gli avessi chiesto un prestito. Non offenderti. È la malafollá, un malumore secco e gratuito che Granada considera patrimonio cittadino. Non c’è cattiveria. Una spiegazione fa risalire la parola alle fucine del Sacromonte, dove l’apprendista che usava male il mantice rovinava il fuoco.

      L’accento è altrettanto parsimonioso. La esse finale sparisce e la vocale prima si spalanca, così il plurale si riconosce dalla forma della bocca. La città stessa si riduce a Graná.

      Eppure la stessa gente non smette di aggiungere a tutto un tenero ico. La lode più alta è bonico, carino. Va pronunciata senza il minimo sorriso.
landmarks:
  generalife:
    name: Generalife
    teaser: Dove i sultani andavano a riposarsi dall’Alhambra.
    story: |
      Era la residenza estiva reale, tra orti ancora coltivati. La lunga vasca del cortile fa parte del canale che irriga tutta la collina, anche se gli zampilli ad arco sono un’idea molto più tarda. Sali fino alla Scala dell’Acqua, sotto gli allori. I corrimano sono cavi, e in ciascuno scende un ruscello freddo. Mettici dentro la mano.
  palace-of-charles-v:
    name: Palazzo di Carlo V
    teaser: Quadrato fuori, rotondo dentro e mai abitato.
    story: |
      L’imperatore venne a Granada in luna di miele nel 1526, si innamorò dell’Alhambra e ci fece piantare questo blocco rinascimentale. Entra, e scoprirai che il quadrato contiene un cerchio perfetto di colonne. Non ci dormì nemmeno una notte. I soldi finirono, e il tetto arrivò nel Novecento. Mettiti proprio al centro e di’ qualcosa.
  royal-chapel:
    name: Cappella Reale
    teaser: Due cuscini di marmo, uno più infossato dell’altro.
    story: |
      Isabella e Ferdinando vollero essere sepolti nella città che avevano conquistato. Guarda le loro teste di marmo. Quella di lei sembra affondare di più nel cuscino, e le guide amano dire che fosse più piena. Accanto giacciono la figlia Giovanna e suo marito Filippo. Poi scendi i pochi gradini, dove tanto splendore si riduce a semplici bare di piombo.
quiz:
  - ask: Quale fiume alimenta le fontane dell’Alhambra?
    options: [Il Darro, Il Guadalquivir, Il Tago, L’Ebro]
  - ask: Che cosa chiede il cameriere quando grida due prime?
    options: [Le tapas del primo giro, Due minestre, I tavoli migliori, Due birre piccole]
  - ask: Che cos’è un carmen a Granada?
    options: [Un canto flamenco, Una grotta, Uno scialle di seta, Una casa con giardino murato]
  - ask: Secondo la leggenda, che cosa deve afferrare la mano scolpita?
    options: [Una spada, Una chiave, Una melagrana, Una stella]
  - ask: Che cos’è la malafollá?
    options: [Un vento freddo, Uno stufato d’agnello, Un malumore secco, Un passo di danza]
say:
  Falla: Faia
  malafollá: malafoià
