name: Osaka
tagline: Prima si mangia, poi si contratta, alla fine si ride
chapters:
  origins:
    title: Vendere riso non ancora cresciuto
    body: |
      Osaka provò a fare la capitale, con il nome di Naniwa. Provò a fare la fortezza, quando Toyotomi Hideyoshi iniziò il suo castello nel 1583. Ma dopo che gli shogun si stabilirono a Edo, trovò la sua vera vocazione, gli affari.

      I signori riscuotevano le tasse in riso e lo spedivano qui per venderlo. I loro magazzini costeggiavano i canali, e Osaka divenne la cucina della nazione. Stanchi di spostare sacchi, i mercanti si scambiarono ricevute. Poi promesse sul prezzo della stagione successiva. Nel 1730 fu autorizzata la borsa di Dojima, spesso definita il primo mercato a termine organizzato del mondo.

      I prezzi volavano di collina in collina con le bandiere. Ufficialmente i mercanti venivano dopo samurai, contadini e artigiani. Lo sopportavano, perché i samurai erano loro debitori.
  food:
    title: L’osservazione di un cliente
    body: |
      Negli anni Trenta, un ambulante di nome Tomekichi Endo cuoceva palline di pastella ripiene di manzo. Si chiamavano radio-yaki, perché la radio era la cosa più moderna in circolazione. Poi, si racconta, un cliente gli disse che nella vicina Akashi ci mettevano il polpo.

      Endo provò nel 1935, e nacque il takoyaki. Guarda il cuoco davanti alla piastra a fossette, mentre ne gira decine con uno stecco finché sono sfere perfette. Quasi tutti i banchi aggiungono salsa scura e scaglie di pesce che ondeggiano al calore. Aizuya, il locale della sua famiglia, le serve ancora senza niente.

      Si dice che ogni casa di Osaka abbia la sua piastra. La città ha una parola per il suo debole, kuidaore, rovinarsi mangiando. Però aspetta un attimo. Dentro sono lava.
  hiddenGems:
    title: Il dio dal cappotto verde
    body: |
      A un minuto dai neon di Dotonbori, il rumore cessa di colpo. Un vicolo lastricato, largo appena per due ombrelli, porta tra bar minuscoli al tempio Hozenji. Lì, tra le lanterne, c’è una figura senza volto.

      È Fudo Myoo, un feroce guardiano con spada e zanne. Sopravvisse ai bombardamenti che bruciarono il tempio nel 1945. In seguito, si dice, una donna venuta a pregare lo spruzzò con l’acqua delle offerte. Altri la imitarono, e non hanno più smesso. Oggi è coperto dalla testa ai piedi di muschio folto e morbido.

      Cuochi e baristi passano a trovarlo prima del lavoro serale. Prendi il mestolo, esprimi un desiderio e aiutalo a restare verde.
  legends:
    title: Il colonnello nel canale
    body: |
      Nel 1985 gli Hanshin Tigers, la squadra di baseball amata da Osaka, vivevano la stagione della vita. I tifosi festeggiarono al canale di Dotonbori scandendo i giocatori, e a ogni nome si tuffava un sosia. Ma nessuno somigliava a Randy Bass, il barbuto battitore americano. Così presero la statua del colonnello Sanders da un ristorante di pollo, e buttarono quella.

      Il colonnello affondò. Dopo il titolo di quell’anno affondarono anche i Tigers, ultimi più e più volte. Si parlò di maledizione. I sommozzatori cercarono invano.

      Nel 2009 alcuni operai lo ritrovarono nel fango, senza occhiali né mano sinistra. Fu ripulito e benedetto in un santuario. Ci mise un po’ a perdonare, ma nel 2023 i Tigers tornarono campioni del Giappone.
  language:
    title: Qualcuno deve pur chiedere perché
    body: |
      Mezzo Giappone crede che a Osaka si nasca spiritosi. In parte è l’accento, lo stesso di moltissimi comici del paese. La compagnia Yoshimoto riempie qui i teatri dal 1912, soprattutto con il manzai, un duo a tutta velocità.

      Uno, il boke, dice un’idiozia. L’altro, lo tsukkomi, deve correggerlo all’istante, di solito con le parole nande ya nen. Più o meno, ma perché mai? La gente assume questi ruoli nelle chiacchiere di ogni giorno, e lasciar passare una sciocchezza senza ribattere è quasi maleducato.

      Il resto del dialetto viene dalla bottega. Grazie si dice ookini. Il vecchio saluto è mokarimakka, stai guadagnando? Per quanto ricco tu sia, la risposta giusta è bochi bochi denna. Mah, si tira avanti.
landmarks:
  osaka-castle:
    name: Castello di Osaka
    teaser: Le mura sono dello shogun. La torre l’hanno pagata i vicini.
    story: |
      Il castello di Hideyoshi cadde nel 1615, e i Tokugawa vincitori lo seppellirono sotto il proprio. Sono loro queste mura enormi, alzate da signori in gara per portare la pietra più grande. La torre è del 1931, in cemento, pagata con le offerte dei cittadini. Guarda l’ultimo piano, dove tigri d’oro si aggirano sul nero, in omaggio al gusto di Hideyoshi.
  tsutenkaku:
    name: Tsutenkaku
    teaser: Strofina i piedi di un dio inventato nel Missouri.
    story: |
      La prima torre, del 1912, sembrava la Torre Eiffel in piedi sull’Arco di Trionfo. Fu rottamata durante la guerra, e i negozianti del quartiere si batterono per questa, aperta nel 1956. Di notte le luci in cima annunciano il tempo di domani. Lassù siede Billiken, un portafortuna sorridente creato da un’insegnante d’arte americana. Gli hanno strofinato tanto i piedi che è stato necessario sostituirlo.
  shitennoji:
    name: Shitennoji
    teaser: La stessa impresa edile se ne occupa da quattordici secoli.
    story: |
      Secondo la tradizione, il principe Shotoku fondò questo tempio nel 593, con carpentieri venuti dalla Corea. La loro ditta, Kongo Gumi, è ancora attiva. Il lavoro non è mancato, perché incendi, tifoni e bombe hanno distrutto più volte i padiglioni. Nota come porta, pagoda e sala principale stiano in linea retta, da sempre. All’equinozio il sole tramonta dentro il portale di pietra a ovest.
quiz:
  - ask: Che cosa si trattava alla borsa di Dojima?
    options: [Seta, Tè, Riso, Rame]
  - ask: Che cosa conteneva il radio-yaki prima del polpo?
    options: [Manzo, Anguilla, Fagioli dolci, Prugna salata]
  - ask: Perché la statua dell’Hozenji è verde?
    options: [È di giada, Il bronzo è invecchiato, La illumina un neon, È coperta di muschio]
  - ask: Chi doveva rappresentare la statua del colonnello Sanders?
    options: [Un giocatore di baseball, Il sindaco, Un campione di sumo, Un attore]
  - ask: Che cosa chiede il vecchio saluto mokarimakka?
    options: [Se hai mangiato, Se stai guadagnando, Dove vai, Come sta tua madre]
say:
  bochi: boci
  Hozenji: Ozèngi
  Dojima: Dògima
