name: Copenaghen
tagline: Guglie di rame, aria salata e campanelli di bici
chapters:
  origins:
    title: L'argento dello stretto
    body: |
      Secondo il cronista medievale Saxo, nello stretto dell'Øresund le aringhe erano così fitte che a stento si riusciva a remare. L'Europa cattolica aveva bisogno di pesce per i giorni di magro, e un villaggio sulla riva danese era pronto a venderlo. Si chiamava semplicemente Havn, porto. Presto fu il porto dei mercanti, København.

      Un posto così attirava i pirati. Perciò nel 1167 il vescovo Absalon, abile con l'ascia quanto con il breviario, costruì un castello su un isolotto. Le rovine sono sotto Christiansborg, dove oggi siede il parlamento danese. Il potere non si è spostato di un passo.

      Il vecchio nome ha avuto un'altra avventura. Nel 1923 due scienziati dell'istituto di Niels Bohr annunciarono un nuovo elemento e lo chiamarono afnio. Quel porticciolo di aringhe è nella tavola periodica.
  food:
    title: Le regole del pranzo
    body: |
      Smørrebrød significa soltanto pane e burro, e all'inizio era il pranzo al sacco degli operai. Poi se ne impadronirono i ristoranti di Copenaghen. La famiglia Davidsen, che aprì nel 1888, finì con un menù lungo quanto è alto un bambino.

      Il pane di segale deve sparire sotto il suo carico, e c'è un ordine da rispettare. Prima l'aringa, poi gli altri pesci, quindi la carne e infine il formaggio. Si usano coltello e forchetta. Con l'aringa arriva l'acquavite gelata perché, spiegano i danesi, il pesce deve nuotare.

      Certi abbinamenti hanno un nome. La stella cadente è platessa fritta con gamberetti. Paté di fegato, manzo salato, gelatina e cipolla cruda sono lo spuntino notturno del veterinario. E se dopo vuoi un dolce danese, chiedi un wienerbrød. Qui il merito lo danno a Vienna.
  hiddenGems:
    title: La grotta sotto il parco
    body: |
      Su un prato del parco di Søndermarken, di fronte al palazzo di Frederiksberg, ci sono due piccole piramidi di vetro. Una è una porta. Portati un maglione, anche a luglio.

      Sotto si aprono le Cisterne, tre enormi sale a colonne che contenevano sedici milioni di litri d'acqua potabile. Il bacino fu scavato su questa collina subito dopo il colera del 1853, che uccise migliaia di persone nella città sovraffollata. Poi fu coperto, infine dismesso e svuotato. Nel buio gocciolante, dal cemento cominciarono a crescere stalattiti, e la piatta Copenaghen ebbe qualcosa di molto simile a una grotta.

      Oggi l'intero luogo è affidato a un artista per volta. C'è chi lo ha allagato e chi lo ha riempito di luce o di voci. L'eco dura così a lungo che potresti duettare con te stesso.
  legends:
    title: Una notte di aratura
    body: |
      Il suolo di Copenaghen fu sottratto alla Svezia, se credi all'islandese Snorri Sturluson. Racconta che il re svedese Gylfi fu intrattenuto così bene da una viandante che le offrì tanta terra quanta quattro buoi potevano ararne in un giorno e una notte.

      Era la dea Gefion, e aveva avuto quattro figli da un gigante. Li trasformò in buoi. L'aratro affondò tanto che la terra si staccò, e loro la trascinarono in mare. È la Selandia, l'isola su cui sorge la città. Il buco si riempì d'acqua e diventò un lago svedese. Ai danesi piace indicare il Vänern, che ha più o meno la forma giusta.

      Puoi vederla in una grande fontana vicino al porto, con la frusta alzata, mentre i figli sbuffano spruzzi dalle narici.
  language:
    title: Dillo con un dolce
    body: |
      Prima o poi un danese sorridente ti chiederà di dire rødgrød med fløde. Significa budino di frutti rossi con panna, ed è una trappola. La erre nasce in fondo alla gola, e la di dolce sembra agli stranieri una elle che si è arresa.

      Il danese ha una ventina di suoni vocalici o più, e un piccolo inciampo della voce chiamato stød. Solo quel singhiozzo separa hun, lei, da hund, cane. I ricercatori hanno scoperto che perfino i bimbi danesi imparano le parole più lentamente di quelli norvegesi. I numeri non offrono riparo. Cinquanta è halvtreds, abbreviazione di due volte e mezzo venti.

      Per fortuna Copenaghen chiede poco ai principianti. Per salutare quando arrivi, di' hej. Quando te ne vai, dillo due volte.
landmarks:
  little-mermaid:
    name: La Sirenetta
    teaser: Più piccola di quanto ti aspetti, e molto più tosta di quanto sembri.
    story: |
      Il birraio Carl Jacobsen vide un balletto tratto dalla fiaba di Andersen e ordinò questa statua, inaugurata nel 1913. Lo scultore, Edvard Eriksen, prese a modello la moglie. Guarda le gambe, che finiscono in pinne. È sospesa tra due vite. Da allora è stata decapitata due volte, imbrattata di vernice e fatta saltare dal suo scoglio, e ci è sempre tornata.
  church-of-our-saviour:
    name: Chiesa del Nostro Redentore
    teaser: Gli ultimi gradini di questa guglia sono all'esterno.
    story: |
      Segui la ringhiera dorata che si avvolge alla guglia nera fino a un globo d'oro. I gradini sono quattrocento, e gli ultimi centocinquanta sono all'aria aperta. Ti diranno che l'architetto si buttò giù perché la spirale girava al contrario. In realtà morì nel suo letto, anni dopo. All'interno, due elefanti sembrano reggere l'organo.
  round-tower:
    name: Torre Rotonda e chiesa della Trinità
    teaser: Una torre su cui potresti salire a cavallo. Uno zar lo ha fatto.
    story: |
      Cristiano IV voleva una chiesa, una biblioteca e un osservatorio per la sua università, e li costruì tutti in uno. Guarda il rebus dorato sulla torre, una preghiera del re datata 1642. Dentro, al posto delle scale, una larga rampa di mattoni compie sette giri e mezzo. Pietro il Grande di Russia la salì a cavallo nel 1716.
quiz:
  - ask: Quale elemento chimico prende il nome da Copenaghen?
    options: [L'olmio, L'afnio, Il cobalto, Il rame]
  - ask: Da che cosa comincia un pranzo di smørrebrød?
    options: [Dall'aringa, Dal formaggio, Dal roast beef, Dal paté]
  - ask: Che cosa contenevano le sale sotto Søndermarken?
    options: [Birra, Polvere da sparo, Grano, Acqua potabile]
  - ask: In che cosa Gefion trasformò i suoi figli?
    options: [In buoi, In cigni, In cavalli, In balene]
  - ask: Che cos'è il rødgrød med fløde?
    options: [Una danza popolare, Una zuppa di pesce, Un dolce ai frutti rossi, Un gioco di carte]
say:
  Smørrebrød: Smorrebrod
  rødgrød med fløde: rodgrod med flode
  hej: ai
