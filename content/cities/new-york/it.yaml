name: New York
tagline: Ottocento lingue, tutte di fretta
chapters:
  origins:
    title: Sessanta fiorini e una noce moscata
    body: |
      La cosa più simile a un atto di nascita che New York possieda è un rapporto di carico. Nel 1626 un funzionario olandese scrisse che i coloni avevano comprato Manhattan per un valore di sessanta fiorini. Poi passò a contare le pelli di castoro. I Lenape, che vivevano qui, probabilmente credevano di aver accettato di condividere la terra.

      Nuova Amsterdam era un chiassoso emporio. Alzò a nord una palizzata che diede il nome a Wall Street, la via del muro. Non servì a nulla nel 1664, quando gli inglesi arrivarono dal mare e Peter Stuyvesant si arrese senza combattere.

      Con la pace, ognuno tenne ciò che aveva preso. Agli olandesi restarono il Suriname e Run, un isolotto di noce moscata. All’epoca sembrò l’affare migliore.
  food:
    title: La confraternita del bagel
    body: |
      Per buona parte del secolo scorso, circa trecento uomini decidevano se New York avrebbe fatto colazione. Erano la sezione 338 dei fornai di bagel, un sindacato che si riuniva in yiddish e passava i posti di padre in figlio.

      Gli ebrei polacchi avevano portato la ciambella nel Lower East Side. Si arrotolava a mano, si bolliva e solo dopo si infornava, in cantine soffocanti. La bollitura la rende lucida e tenace. Quando scioperarono, nel 1951, i giornali parlarono di carestia di bagel, e calarono anche le vendite di salmone affumicato.

      Una macchina spezzò il loro potere negli anni Sessanta, e il bagel diventò più grosso e morbido. Chiedilo con uno schmear, una spalmata di formaggio. Se è ancora caldo, guai a farlo tostare.
  hiddenGems:
    title: Una stanza piena di terra
    body: |
      In Wooster Street, a SoHo, tra negozi di borse carissime, c’è un citofono che quasi nessuno nota. Suona, sali le scale e sentirai l’odore prima di vedere qualcosa. Sa di bosco dopo la pioggia.

      Un intero loft bianco è pieno di terra, più o meno fino al ginocchio, trattenuta da una bassa lastra di vetro. È la New York Earth Room, allestita nel 1977 dall’artista Walter De Maria. Doveva restare tre mesi. Pesa ben più di cento tonnellate e non se n’è mai andata.

      Un custode la annaffia, la rastrella e ogni tanto toglie un fungo. Non puoi calpestarla né fotografarla. In una città che costruisce su tutto, ecco un terreno lasciato completamente in pace.
  legends:
    title: C’è qualcosa nelle fogne
    body: |
      Ogni bambino di New York l’ha sentita. Le famiglie tornavano dalla Florida con dei piccoli alligatori, se ne stancavano e tiravano lo sciacquone. Nelle fogne, nutriti di ratti, diventavano enormi, ciechi e bianchi.

      Per i biologi l’acqua è troppo fredda e sporca. Il guaio è che la leggenda ha un ritaglio di giornale. Nel febbraio 1935 alcuni ragazzi che spalavano neve in un tombino di East Harlem videro muoversi qualcosa e tirarono su un alligatore vivo con una corda da bucato. Ne scrisse il New York Times. Anni dopo Teddy May, ex responsabile delle fogne, disse di averne vista un’intera colonia.

      Nessuno l’ha dimostrato. Ma nella metropolitana della Quattordicesima Strada un alligatore di bronzo di Tom Otterness solleva un tombino e trascina giù un omino.
  language:
    title: Scusi, a che piano?
    body: |
      Nel 1962 un giovane passò ore in tre grandi magazzini di Manhattan a chiedere articoli che sapeva essere al quarto piano, fourth floor. Ogni volta fingeva di non aver sentito, e il commesso ripeteva. Poi si nascondeva e prendeva nota.

      Era il linguista William Labov, e stava contando le erre. Il classico accento newyorkese se le mangia. Nel lussuoso Saks si pronunciavano più spesso. Nell’economico Klein quasi mai, e Macy’s stava nel mezzo. Aveva dimostrato che un accento è una mappa delle classi sociali.

      Quel suono sta svanendo, ma il vocabolario resiste. La scaletta di casa è lo stoop, dall’olandese. Trascinare le borse si dice schlep, dallo yiddish. E il negozio all’angolo è la bodega, dallo spagnolo.
landmarks:
  statue-of-liberty:
    name: Statua della Libertà
    teaser: Sta camminando, e la sua pelle è spessa come due monete.
    story: |
      Girale intorno e cerca il tallone destro. È sollevato, perché la Libertà avanza, con le catene spezzate ai piedi. Arrivò dalla Francia in casse e fu inaugurata nel 1886, bruna come un centesimo. L’aria di mare l’ha resa verde. La sottile pelle di rame è appesa a un telaio di ferro progettato da Gustave Eiffel, prima della sua torre.
  grand-central:
    name: Grand Central
    teaser: Il cielo sul soffitto è al contrario.
    story: |
      Mettiti accanto all’orologio d’ottone e guarda in alto. Poco dopo l’apertura, nel 1913, un pendolare notò che le costellazioni erano invertite. Lo sono ancora. Vicino al Granchio cerca una macchietta scura, lasciata dai restauratori per mostrare quanto fosse sporco il soffitto. Poi scendi agli archi davanti all’Oyster Bar e sussurra qualcosa in un angolo.
  chrysler-building:
    name: Chrysler Building
    teaser: La sua guglia fu un’arma segreta.
    story: |
      Nel 1929 due torri gareggiavano per essere la più alta del mondo, e la rivale di Wall Street sembrava aver vinto. Ma l’architetto William Van Alen aveva nascosto una guglia dentro questa corona, e la issò in circa novanta minuti. Più in basso cerca i coprimozzi tra i mattoni e, agli angoli, gli enormi tappi di radiatore alati.
  empire-state:
    name: Empire State Building
    teaser: Il pennone fu annunciato come parcheggio per dirigibili.
    story: |
      Attraversa la strada per vedere il pennone. I costruttori dicevano che lì avrebbero ormeggiato i dirigibili, con i passeggeri a scendere da una passerella sopra Manhattan. Il vento non era d’accordo. La torre sorse in poco più di un anno e aprì nel 1931, in piena Depressione. Gli inquilini erano così pochi che la chiamarono Empty State, lo stato vuoto.
  public-library:
    name: Biblioteca pubblica di New York
    teaser: Due leoni che si chiamano come ciò che serve per vivere qui.
    story: |
      Il leone di marmo a sud della scalinata è Pazienza, quello a nord Fortezza. Il sindaco La Guardia diede loro il nome delle virtù che servivano ai newyorkesi durante la Depressione. La biblioteca aprì nel 1911 al posto di un serbatoio d’acqua. Tra i suoi tesori c’è un orsetto di pezza consumato, il vero Winnie the Pooh.
  guggenheim:
    name: Museo Guggenheim
    teaser: Una lunga rampa arrotolata in una città di angoli retti.
    story: |
      Nota come il nastro bianco si allarga salendo. Frank Lloyd Wright voleva che tu prendessi l’ascensore fino in cima e scendessi davanti ai quadri lungo un’unica rampa. Un gruppo di artisti protestò, perché le pareti curve non erano posto per la pittura. Wright ci lavorò sedici anni e morì sei mesi prima dell’apertura, nel 1959.
quiz:
  - ask: Quale spezia cresceva a Run, l’isola rimasta agli olandesi?
    options: [Il pepe, La cannella, La vaniglia, La noce moscata]
  - ask: In che lingua si riuniva il sindacato del bagel?
    options: [In polacco, In yiddish, In olandese, In italiano]
  - ask: Di che cosa è pieno il loft di Walter De Maria a SoHo?
    options: [Di terra, Di sale, D’acqua, Di piume]
  - ask: Dove fu estratto un alligatore da un tombino nel 1935?
    options: [A Coney Island, A Wall Street, A East Harlem, A Chinatown]
  - ask: Quale suono contava William Labov nei grandi magazzini?
    options: [La ti, La erre, L’acca, La elle]
say:
  bagel: beighel
  stoop: stup
