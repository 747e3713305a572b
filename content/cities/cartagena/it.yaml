name: Cartagena de Indias
tagline: Mura di corallo, balconi accesi e un tamburo lontano
chapters:
  origins:
    title: Le medaglie arrivarono troppo presto
    body: |
      Pedro de Heredia fondò Cartagena nel 1533, sul sito di un villaggio indigeno chiamato Calamarí. Dalla sua baia partivano tesori e arrivavano africani ridotti in schiavitù. I corsari se ne accorsero presto. Dopo che Francis Drake le ebbe imposto un riscatto, la Spagna passò due secoli ad avvolgerla in pietra corallina.

      La grande prova venne nel 1741, quando l’ammiraglio Vernon comparve con circa centottanta navi britanniche. I difensori avevano sei vascelli e un comandante, Blas de Lezo, che aveva già perso una gamba, un occhio e l’uso di un braccio. Vernon annunciò in patria la vittoria. A Londra coniarono medaglie con Lezo in ginocchio.

      Poi vennero le piogge, la febbre gialla e un assalto disastroso. La flotta se ne andò. Oggi le medaglie sono pezzi da collezione.
  food:
    title: Com’è entrato l’uovo?
    body: |
      L’arepa de huevo è un piccolo gioco di prestigio. È un disco dorato di mais, in apparenza sigillato tutto intorno, con dentro un uovo intero.

      Per scoprire il segreto, fermati a un banco di fritti di Cartagena all’ora di colazione. La cuoca fa scivolare l’impasto nell’olio bollente finché si gonfia. Lo tira fuori, incide il bordo, ci versa un uovo crudo e rattoppa la ferita. Poi lo frigge una seconda volta. Si mangia con il suero, una panna acida e salata. Il vicino paese di Luruaco ne rivendica l’invenzione.

      Intorno alla Candelora, ai primi di febbraio, la città celebra un intero festival del fritto. Le donne gareggiano con le ricette delle nonne, e le vincitrici sono trattate da campionesse.
  hiddenGems:
    title: Un complimento di cuoio consumato
    body: |
      Dietro la grande fortezza, dove pochi visitatori pensano di andare, c’è un paio di enormi scarponi di bronzo. Uno sta in piedi, l’altro si è rovesciato. Sono una lettera d’amore di rara sincerità.

      Rendono omaggio a Luis Carlos López, un poeta che lavorava nel negozio di famiglia e che per lo strabismo chiamavano El Tuerto, il guercio. Ai suoi tempi Cartagena era un angolo sonnolento e scrostato. Altri poeti insistevano sul suo passato eroico. López scrisse un sonetto in cui diceva che le aquile se n’erano andate e restavano solo rondoni.

      Alla fine però ammetteva che la città gli ispirava l’affetto che si prova per le proprie scarpe vecchie. Cartagena ne fu felicissima. I bambini si arrampicano negli scarponi tutto il giorno.
  legends:
    title: Il caprone giù dal dirupo
    body: |
      Dal mare, il colle più alto di Cartagena sembra la poppa di un galeone, e per questo si chiama La Popa. All’inizio del Seicento, dice la leggenda, aveva un inquilino. Si chiamava Buziraco e prendeva la forma di un caprone d’oro. Indigeni e schiavi fuggiti salivano di notte a danzare per lui.

      A un frate, Alonso de la Cruz, la Madonna aveva chiesto in visione una casa lassù. Lui irruppe nella cerimonia e scagliò il caprone nel vuoto. Buziraco rispose con le tempeste, ma il convento sorse lo stesso.

      È la versione dei vincitori, naturalmente, e il loro diavolo era il dio di qualcun altro. Il precipizio si chiama ancora il Salto del Caprone.
  language:
    title: La lingua che evase
    body: |
      Le donne che vendono frutta nella città vecchia, con abiti sgargianti e un catino in testa, si chiamano palenqueras. Alcune condividono una lingua che gli altri ispanofoni non riescono a seguire.

      Intorno al 1600, Benkos Biohó guidò un gruppo di africani fuori dalla schiavitù di Cartagena. Quei fuggiaschi alzarono palizzate sulle colline, e un loro rifugio sopravvive, San Basilio de Palenque. Lì le parole spagnole si adattarono a stampi del Congo. Il plurale si fa mettendo ma davanti. Un bambino è un monasito, e il lamento funebre è il lumbalú.

      Per generazioni, in città chi parlava palenquero veniva deriso. Oggi lo si insegna nella scuola del paese. Di notte puoi sentirlo nella champeta, che rimbomba da casse dipinte a mano, alte come porte.
landmarks:
  san-felipe:
    name: Castello di San Felipe de Barajas
    teaser: Questa fortezza ha inghiottito una collina, e ti sente arrivare.
    story: |
      Nacque nel 1657 come un piccolo forte sulla cima, e crebbe fino a rivestire di pietra tutto il colle, in gran parte con il lavoro degli schiavi. Nota come ogni batteria domina quella sotto, così che conquistarla non serviva a nulla. Nelle gallerie un passo si sente da lontano. Ai piedi c’è Blas de Lezo, con la gamba di legno, che brandisce ancora la spada.
  san-pedro-claver:
    name: Chiesa di San Pedro Claver
    teaser: Quando arrivava una nave negriera, un uomo correva verso l’odore.
    story: |
      Pietro Claver, gesuita catalano, visse qui accanto per quasi quarant’anni. Scendeva nelle stive delle navi negriere con frutta, medicine e interpreti africani, e si definiva schiavo degli africani per sempre. Non fermò la tratta, ma rifiutò di voltarsi dall’altra parte. Cerca in piazza la sua statua di bronzo, immersa in una conversazione. Le sue ossa riposano sotto l’altare maggiore.
quiz:
  - ask: Che cosa fu preparato troppo presto a Londra nel 1741?
    options: [Una nuova mappa, Una divisa da governatore, Le medaglie della vittoria, Una statua di marmo]
  - ask: Come entra l’uovo nell’arepa?
    options: [Da un taglio tra due fritture, Viene rassodato e avvolto, Viene sbattuto nell’impasto, Con una cannuccia dopo la cottura]
  - ask: A che cosa paragonò López il suo amore per la città?
    options: [Al primo bacio, All’affetto per le scarpe vecchie, A una lunga siesta, Alla sete di mezzogiorno]
  - ask: Che forma prendeva Buziraco?
    options: [Un giaguaro, Un gallo nero, Un serpente d’argento, Un caprone d’oro]
  - ask: Come si fa il plurale in palenquero?
    options: [Ripetendo la parola, Aggiungendo una esse, Alzando il tono, Mettendo ma davanti]
say:
  champeta: ciampéta
  palenquero: palenchéro
  Drake: Dreik
