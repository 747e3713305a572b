name: New Orleans
tagline: Bande di ottoni su un'ansa del Mississippi
chapters:
  origins:
    title: Perché il Quartiere francese è spagnolo
    body: |
      Bienville fondò New Orleans nel 1718, su una mezzaluna di riva un po' meno bagnata del resto. Le diede il nome del reggente di Francia, e africani ridotti in schiavitù ne alzarono gli argini. Poi la Francia perse una guerra e cedette la colonia alla Spagna.

      Il Venerdì santo del 1788 prese fuoco una casa di Chartres Street. Le campane, si dice, mute per il giorno sacro, non diedero l'allarme. Bruciarono più di ottocento edifici. Sei anni dopo, il fuoco tornò.

      Le autorità spagnole ne ebbero abbastanza del legno. Imposero mattoni, tegole e intonaco, e sorsero case con cortili e balconi di ferro. Quando Napoleone vendette la Louisiana nel 1803, nei muri del Quartiere francese di francese restava ben poco.
  food:
    title: Ecco un altro povero ragazzo
    body: |
      Nell'estate del 1929 i tranvieri di New Orleans entrarono in sciopero. Due ex colleghi, Bennie e Clovis Martin, avevano lasciato i tram per un chiosco di caffè al Mercato francese. Scrissero al sindacato e promisero un pasto gratis a ogni iscritto.

      Il pasto era un panino. Il loro fornaio, John Gendusa, creò un filone lunghissimo con le punte mozze, perché nulla andasse sprecato. Ogni volta che entrava uno scioperante, ricordavano i fratelli, qualcuno annunciava un altro poor boy, un povero ragazzo.

      Lo sciopero fu perso, ma il po-boy rimase. Prendilo con le ostriche fritte, o con l'arrosto che gronda sugo. Ti chiederanno se lo vuoi vestito, cioè con lattuga, pomodoro, cetriolini e maionese.
  hiddenGems:
    title: Il villaggio che si suona
    body: |
      In fondo al quartiere di Bywater, accanto al canale industriale, una recinzione di lamiera arrugginita nasconde un gruppo di casette storte sotto gli alberi. Ognuna è uno strumento musicale.

      È il Music Box Village. Cominciò nel 2011, quando un collettivo di artisti, New Orleans Airlift, prese le travi di una casetta creola crollata e le fece cantare. L'uragano Katrina aveva lasciato la città piena di rottami, e questa era una risposta. Da allora gli inventori hanno aggiunto assi che scricchiolano intonate, campanelli, trombe e altoparlanti rotanti.

      Di giorno i bambini corrono a tirare le corde. Nelle sere di concerto ogni musicista prende una casa, e tu stai in mezzo mentre il vicinato si suona da sé.
  legends:
    title: Tre peperoncini e una regina
    body: |
      Marie Laveau era una donna libera di colore, che andava a messa in cattedrale e curava i malati di febbre gialla. La chiamavano anche la regina del vudù di New Orleans, e dalla sua morte, nel 1881, le storie non sono mai finite.

      Nella più bella, un uomo ricco la supplica di salvare il figlio dal tribunale. Lei prega per ore con tre peperoncini in bocca, poi li nasconde sotto la sedia del giudice. Il ragazzo torna libero, e il compenso è una casetta in Saint Ann Street.

      La gente giurava che non invecchiasse mai, ma forse vedeva una sua figlia. Altri dicono che la sua vera magia fosse fare la parrucchiera. Le signore della città parlavano, e Marie ascoltava.
  language:
    title: Qualcosina in più
    body: |
      Se qui ti chiedono where y'at, dove sei, non dare la tua posizione. Si risponde tutto bene. Il saluto ha dato il nome all'accento locale, lo yat, che somiglia stranamente a quello di Brooklyn. Entrambi i porti si riempirono di scaricatori irlandesi, tedeschi e italiani.

      Sotto c'è il francese. Si esce a fare la spesa, tradotto alla lettera, e lo spartitraffico di un viale è il terreno neutro, da quello di Canal Street che separava creoli e americani. Nessuno dice nord o sud, solo lato lago e lato fiume.

      La parola migliore viene dal quechua delle Ande, attraverso lo spagnolo. Lagniappe è il regalino che aggiunge il negoziante, il tredicesimo panino della dozzina. Per Mark Twain valeva il viaggio a New Orleans.
landmarks:
  st-louis-cathedral:
    name: Cattedrale di San Luigi
    teaser: Tre guglie davanti, e un'ombra gigante dietro.
    story: |
      Qui c'è una chiesa da quando i francesi tracciarono la città, anche se quasi tutto ciò che vedi risale al 1850 circa. L'edificio alla sua sinistra è il Cabildo, dove la Louisiana fu consegnata agli Stati Uniti. Col buio, gira fino al giardino sul retro. Un faro proietta su tutta la parete l'ombra di una statua di Cristo a braccia alzate.
  cafe-du-monde:
    name: Café du Monde
    teaser: Non vestirti di nero, e non inspirare.
    story: |
      In quest'angolo del Mercato francese si serve caffè dal 1862. Sotto la tenda bianca e verde, il menù sta in una frase. I beignet sono frittelle quadrate, servite a tre a tre sotto una nevicata di zucchero a velo. Il caffè è mescolato con cicoria tostata, un risparmio che si diffuse durante il blocco della guerra civile. Abbassa gli occhi, il pavimento è bianco.
  st-augustine-church:
    name: Chiesa di Sant'Agostino
    teaser: Qui una gara per i banchi finì con una vittoria silenziosa.
    story: |
      Prima che questa chiesa aprisse, nel 1842, le persone libere di colore cominciarono a comprare banchi, e le famiglie bianche corsero a superarle. Vinsero le prime, e lasciarono le navate laterali ai fedeli schiavi. Il clarinettista Sidney Bechet fu poi un parrocchiano. Segui il muro esterno fino alla croce di catene arrugginite, da cui pendono dei ceppi. È la Tomba dello schiavo ignoto.
quiz:
  - ask: Chi governava quando il Quartiere francese fu rifatto in mattoni?
    options: [La Gran Bretagna, La Spagna, Gli Stati Uniti, Il Messico]
  - ask: Per quali scioperanti nacque il po-boy?
    options: [I portuali, I tranvieri, I fornai, I musicisti]
  - ask: Che cos'hanno di speciale le case del Music Box Village?
    options: [Sono strumenti, Galleggiano, Sono di vetro, Stanno sottoterra]
  - ask: Nel racconto, che cosa nasconde Marie Laveau sotto la sedia del giudice?
    options: [Una bambola, Un serpente, Una ciocca di capelli, Tre peperoncini]
  - ask: Che cos'è un lagniappe?
    options: [Un canale, Una sfilata, Un regalino in più, Un balcone]
say:
  Lagniappe: Lagnàp
  Laveau: Lavò
