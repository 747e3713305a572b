name: Seattle
tagline: Pioggerella, abeti e, certi giorni, una montagna
chapters:
  origins:
    title: La città che salì di un piano
    body: |
      Nel 1852 alcuni coloni scelsero un angolo fangoso della baia di Elliott, nella terra dei Duwamish, e gli diedero il nome del capo Si’ahl. Costruirono sulle secche e riempirono le buche di segatura. Con l’alta marea, i gabinetti funzionavano al contrario.

      Poi, nel giugno 1889, in una falegnameria traboccò un pentolino di colla. Al mattino tutto il quartiere degli affari era bruciato. La città colse l’occasione per alzare le strade di un piano, ma i commercianti non vollero aspettare e ricostruirono al vecchio livello. Per un po’ si attraversò la strada con la scala a pioli.

      Alla fine nuovi marciapiedi coprirono il vuoto, e i pianterreni diventarono cantine. Guarda in basso a Pioneer Square. Quei quadretti di vetro viola sono i lucernari della città vecchia.
  food:
    title: Il vero pranzo di Seattle
    body: |
      Le cartoline mostrano salmone e caffè. Ma chiedi a chi si è trasferito che cosa gli manca, e descriverà una vaschetta presa in un locale accanto a un benzinaio. Dentro ci sono cosce di pollo abbrustolite in salsa dolce e appiccicosa, un monticello di riso e un po’ di lattuga.

      È il teriyaki di Seattle. Nel 1976 Toshi Kasahara, un ex lottatore giapponese, aprì un posticino vicino al Seattle Center. Marinava la carne, la grigliava sulla fiamma e chiedeva pochissimo. Continuò ad aprire locali e a rivenderli.

      Gli immigrati coreani raccolsero il testimone, generosi con aglio e zenzero. Presto quasi ogni quartiere ebbe il suo. Chi viene da Tokyo stenterebbe a riconoscere il piatto, ma in un martedì di pioggia non c’è altro che tenga.
  hiddenGems:
    title: La palude del signor Kubota
    body: |
      Fujitaro Kubota arrivò dall’isola giapponese di Shikoku nel 1907 e imparò da solo a fare il giardiniere. Nel 1927 si procurò due ettari di palude disboscata a Rainier Beach. La legge vietava agli immigrati giapponesi di possedere terra, così servì un prestanome.

      Scavò stagni e mescolò aceri giapponesi agli abeti del Nord-Ovest. Poi venne la guerra. La famiglia fu internata a Minidoka, nel deserto dell’Idaho, dove lui creò un giardino di rocce dietro il filo spinato. Al ritorno trovò quattro anni di erbacce, e ricominciò. Passati gli ottanta, aggiunse un fianco di montagna con le cascate.

      Il comune comprò il Kubota Garden nel 1987, dopo che i vicini ebbero respinto i costruttori. Attraversa piano il ripido ponte rosso della Luna. È difficile apposta, come una vita ben vissuta.
  legends:
    title: Il serpente sotto la baia
    body: |
      I popoli salish del Puget Sound raccontano di uno spirito chiamato a’yahos. Può apparire come un enorme serpente, a volte con due teste e le corna. Dove abita, la terra trema, i pendii franano e l’acqua impazzisce. Quei luoghi non vanno nemmeno guardati. Uno è un masso rossastro sulla riva, vicino al traghetto di Fauntleroy.

      A lungo gli studiosi archiviarono tutto come folclore. Poi, nei primi anni Novanta, i geologi dimostrarono che una faglia passa proprio sotto Seattle. Circa millecento anni fa sollevò la costa di circa sei metri.

      La sismologa Ruth Ludwin segnò su una mappa le dimore di a’yahos. Parecchie si trovavano lungo la faglia, o su antiche frane. L’avvertimento era stato tramandato per tutto quel tempo.
  language:
    title: New York, prima o poi
    body: |
      I primi coloni sulla spiaggia di West Seattle avevano qualche capanna e grandi speranze. Chiamarono il posto New York. Qualcuno aggiunse una parola, Alki, che significa prima o poi. La battuta rimase, e diventò il motto dello Stato di Washington.

      La parola appartiene al gergo chinook, una lingua commerciale fatta di idiomi nativi, francese e inglese. Nella Seattle delle origini serviva a comprare pesce, assumere braccianti e perfino negoziare trattati, compito per cui le sue poche centinaia di parole erano pericolosamente scarse.

      Qualche pezzo è ancora in giro. Una cosa robusta e ben fatta è skookum. Un pezzo grosso è un high muckamuck, dalle parole per tanto cibo. E nelle scuole, il ballo in cui invitano le ragazze è il tolo, dalla parola vincere.
landmarks:
  pike-place-market:
    name: Mercato di Pike Place
    teaser: Tutto cominciò dal prezzo delle cipolle.
    story: |
      Nel 1907 le cipolle erano così care che il comune invitò i contadini a vendere direttamente dai carri. Finirono tutto subito. Più tardi il mercato rischiò la demolizione, finché gli elettori lo salvarono nel 1971. Mettiti sotto l’orologio rosso e guarda i pescivendoli lanciare i salmoni. La scrofa di bronzo è Rachel, un salvadanaio di beneficenza. Poi esplora i piani che scendono lungo il pendio.
  central-library:
    name: Biblioteca centrale di Seattle
    teaser: Puoi costeggiare ogni argomento del mondo senza incontrare un gradino.
    story: |
      Rem Koolhaas e Joshua Prince-Ramus impilarono questa biblioteca come un mucchio disordinato di libri, poi ci gettarono sopra una rete di acciaio e vetro. Aprì nel 2004. I rombi la rinforzano contro i terremoti. Prendi le scale mobili giallo acido fino alla spirale dei libri, dove gli scaffali si susseguono lungo un’unica dolce rampa. Scendendo, visita il piano in cui tutto è rosso.
  museum-of-flight:
    name: Museum of Flight
    teaser: Il jumbo è nato in una rimessa per barche di legno rosso.
    story: |
      In mezzo a tanto vetro, cerca il fienile rosso. Era un cantiere sul fiume Duwamish quando un commerciante di legname, William Boeing, cominciò a costruirci aerei di abete e lino. È arrivato qui su una chiatta. Poi attraversa la strada fino al primissimo 747, che volò nel 1969. È lungo quasi il doppio del primo volo dei fratelli Wright.
quiz:
  - ask: Che cosa scatenò l’incendio del 1889?
    options: [La lanterna di una nave, Un fulmine, Il forno di un panettiere, Un pentolino di colla]
  - ask: Quale piatto rese popolare Toshi Kasahara a Seattle?
    options: [La zuppa di vongole, Il teriyaki, Il ramen, Il salmone affumicato]
  - ask: Che cos’era prima il Kubota Garden?
    options: [Una cava, Un campo di volo, Un gasometro, Una palude disboscata]
  - ask: Lungo che cosa si trovano varie dimore di a’yahos?
    options: [Un’antica pista, Un fiume di salmoni, Una faglia sismica, Un filone di carbone]
  - ask: Che cosa significa Alki?
    options: [Prima o poi, Grande acqua, Benvenuto, Piove sempre]
say:
  Seattle: Siàtol
  skookum: scùcum
