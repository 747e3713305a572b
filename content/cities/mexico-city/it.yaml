name: Città del Messico
tagline: Un gigante che ricorda ancora di essere stato un lago
chapters:
  origins:
    title: Gli elettricisti e la luna
    body: |
      Una notte di febbraio del 1978, alcuni operai della compagnia elettrica scavavano vicino alla cattedrale e urtarono una pietra. Era un disco scolpito di oltre tre metri, con la dea lunare Coyolxauhqui. Avevano trovato i piedi del grande tempio di Tenochtitlan.

      I Mexica fondarono quella città nel 1325, secondo la tradizione, su un’isola del lago Texcoco. Aveva strade rialzate, un acquedotto e vie d’acqua. Nel 1521 Hernán Cortés e i suoi molti alleati indigeni la presero dopo un assedio terribile. Gli spagnoli costruirono la loro capitale con le macerie, e nei secoli il lago fu prosciugato.

      Ma il fondale molle è ancora lì sotto. Parti del centro sono sprofondate di circa dieci metri. Mentre le chiese pendono e si assestano, la città antica continua a riaffiorare.
  food:
    title: Il pastore veniva dal Libano
    body: |
      Quando fa buio, agli angoli di tutta la capitale si accendono le fiamme. Davanti a ognuna gira un grande cono rosso di maiale, il trompo, la trottola. Da lì nascono i tacos al pastor, che hanno fatto molta strada.

      Gli immigrati del Libano e dei paesi vicini portarono lo spiedo verticale all’inizio del Novecento. A Puebla riempì piadine di grano, chiamate ancora tacos arabi. Nella capitale la carne, un tempo d’agnello, si tinse di peperoncino e annatto, e il pane diventò una piccola tortilla di mais.

      Ora guarda il taquero. Affetta la carne, fa volare dalla cima un pezzo di ananas e lo acchiappa nel taco. Chiedi il tuo con todo, e aggiungerà cipolla e coriandolo.
  hiddenGems:
    title: Un murale fatto per annegare
    body: |
      In un angolo tranquillo di Chapultepec, un gigante giace supino in una vasca, come caduto mentre correva. È Tlaloc, il dio della pioggia, e Diego Rivera lo fece di pietre colorate perché si vedesse dagli aerei.

      Il tempietto alle sue spalle è il Cárcamo de Dolores. Fu terminato nel 1951 per ricevere l’acqua portata dal fiume Lerma. Dentro, Rivera dipinse la cisterna stessa. I microbi brulicano sul fondo, la vita sale lungo le pareti e due mani enormi offrono acqua alla città. Voleva che tutto si vedesse attraverso la corrente.

      Andò così per una quarantina d’anni, mentre l’acqua si mangiava il colore. Alla fine il flusso fu deviato, e il murale fu salvato dal suo stesso soggetto.
  legends:
    title: Il guerriero che non dorme
    body: |
      Nelle giornate limpide, a sud-est, oltre il traffico compaiono due vulcani. Uno ha il profilo di una donna distesa sotto un lenzuolo. È Iztaccíhuatl, la donna bianca. Accanto si alza Popocatépetl, la montagna che fuma.

      Ai bambini si racconta che lei era una principessa, e lui un guerriero mandato in battaglia per meritarne la mano. Un rivale geloso annunciò che era caduto, e lei morì di dolore. Lui tornò vittorioso, portò il suo corpo sui monti e le si inginocchiò accanto con una torcia. La neve coprì entrambi.

      Il Popocatépetl si è risvegliato nel 1994 e a volte spolvera di cenere l’aeroporto. Sulle sue pendici lo chiamano Don Goyo e gli portano regali di compleanno. La torcia, a quanto pare, arde ancora.
  language:
    title: Subito, oppure mai
    body: |
      Gli abitanti della capitale si chiamano chilangos, e la loro parola più pericolosa è ahorita. È lo spagnolo per adesso, con un diminutivo affettuoso. Può voler dire in questo istante, tra un’ora o mai. Se offri una fetta di torta e senti ahorita, forse hai appena ricevuto un cortese rifiuto.

      Sotto lo spagnolo scorre il nahuatl, la lingua dei Mexica. Un mercato di strada è un tianguis. Una cannuccia è un popote. Un caro amico è un cuate, che significava gemello. Lo parla perfino la mappa, perché Chapultepec vuol dire collina della cavalletta, e la sua stazione della metro ha una cavalletta per simbolo.

      La parola da portare a casa è apapachar. Significa coccolare, consolare e viziare, tutto insieme. A nessuno dispiace riceverlo ahorita.
landmarks:
  chapultepec-castle:
    name: Castello di Chapultepec
    teaser: Un imperatore voleva una strada dritta per l’ufficio, e la ebbe.
    story: |
      Questa dimora era un collegio militare quando le truppe americane la assaltarono nel 1847. Sei cadetti morti qui sono onorati come i Bambini eroi. Più tardi ci abitarono l’imperatore Massimiliano e Carlotta. Esci sulla terrazza a scacchi e guarda il Paseo de la Reforma. Lui lo fece tracciare per raggiungere il centro, e fu fucilato prima di poterselo godere molto.
  national-palace:
    name: Palazzo Nazionale
    teaser: Cerca la piccola campana che diede inizio a una guerra d’indipendenza.
    story: |
      Qui ebbe un palazzo Montezuma, poi Cortés, poi i viceré di Spagna. Guarda sopra il balcone centrale. Quella campana viene da Dolores, dove suonò nel 1810 quando il prete Miguel Hidalgo chiamò alla rivolta. Ogni quindici settembre il capo dello Stato la suona di nuovo. Dietro questi muri, Diego Rivera fece stare tutta la storia del Messico intorno a una scala.
  torre-latinoamericana:
    name: Torre Latinoamericana
    teaser: Un grattacielo sul fango, in terra di terremoti. Eppure.
    story: |
      Questa torre aprì nel 1956 su uno dei peggiori terreni immaginabili. Gli ingegneri piantarono centinaia di pali nel fango del lago e vi posarono sopra un cassone vuoto di cemento, come lo scafo di una nave. Già l’anno dopo, un forte terremoto la lasciò intatta. Superò anche il disastro del 1985. Segui il vetro fino all’orologio, un vecchio amico degli abitanti.
  casa-azul:
    name: Casa Azul di Frida Kahlo
    teaser: Cominciò con un letto, uno specchio e moltissimo tempo.
    story: |
      Dietro questi muri color cobalto crebbe Frida Kahlo, e qui morì nel 1954. Dopo un incidente d’autobus a diciotto anni dipinse da sdraiata, con uno specchio sopra il letto. Cerca la sedia a rotelle davanti al cavalletto e la piccola piramide in giardino. Lev Trockij alloggiò qui in esilio. Gli abiti e i busti di Frida rimasero chiusi in un bagno per cinquant’anni.
  anthropology-museum:
    name: Museo Nazionale di Antropologia
    teaser: Quando il dio di pietra arrivò in città, si aprì il cielo.
    story: |
      L’enorme figura lungo il viale, nota come Tlaloc, fu portata da Coatlinchán nel 1964, contro il volere del villaggio. Arrivò sotto un diluvio fuori stagione. Nel cortile, mettiti sotto l’immenso tetto che poggia su una sola colonna, con l’acqua che le cade intorno. Poi vai dritto fino alla Pietra del Sole, dissotterrata nella piazza principale nel 1790.
  angel:
    name: Angelo dell’Indipendenza
    teaser: È già caduto una volta, e la sua scalinata continua ad allungarsi.
    story: |
      La figura dorata è in realtà una Vittoria alata, con una corona d’alloro e una catena spezzata. Salì nel 1910, per il centenario della rivolta contro la Spagna, e precipitò nel terremoto del 1957. Guarda i gradini. La colonna poggia su pali profondi mentre la città sprofonda, così se ne sono dovuti aggiungere altri. I tifosi di calcio ne fanno buon uso.
quiz:
  - ask: Che cosa trovarono alcuni elettricisti nel 1978?
    options: [Una maschera d’oro, Un disco della dea lunare, Un cannone spagnolo, Una canoa reale]
  - ask: Quale frutto corona il taco al pastor?
    options: [L’ananas, Il mango, La papaya, La guava]
  - ask: Come voleva Rivera che si vedesse il murale del Cárcamo?
    options: [A lume di candela, In uno specchio, Da un treno, Attraverso l’acqua]
  - ask: Come chiamano il Popocatépetl sulle sue pendici?
    options: [Don Pepe, Don Goyo, Don Fuego, Don Chucho]
  - ask: Che cosa significa Chapultepec?
    options: [Roccia dell’aquila, Luogo dei fiori, Collina della cavalletta, Lago che fuma]
say:
  Chapultepec: Ciapultepèc
  apapachar: apapaciàr
  chilangos: cilàngos
