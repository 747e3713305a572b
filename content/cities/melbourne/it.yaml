name: Melbourne
tagline: Oro, caffè e quattro stagioni al giorno
chapters:
  origins:
    title: Per poco non si chiamò Batmania
    body: |
      Nel 1835 un allevatore di nome John Batman arrivò dalla Tasmania e annunciò di aver comprato seicentomila acri da otto anziani wurundjeri. Il prezzo erano coperte, coltelli, specchi e farina. Gli anziani probabilmente la intesero come una cerimonia di libero passaggio. Il governatore, da Sydney, annullò l’accordo sostenendo che la terra era della Corona.

      I coloni vennero comunque, e in una generazione malattie ed espropri devastarono i proprietari aborigeni. L’accampamento sullo Yarra fu detto per un po’ Batmania, finché parve più saggio lusingare il primo ministro britannico, lord Melbourne.

      Poi, nel 1851, si trovò l’oro. I marinai abbandonarono le navi, i poliziotti il posto. Trent’anni dopo il villaggio fangoso aveva banche come palazzi, e i visitatori parlavano della meravigliosa Melbourne.
  food:
    title: Chiedi un magic
    body: |
      Qui c’è un caffè che di rado compare sul menù. Chiedi un magic, e il barista annuirà e ti farà un doppio ristretto con latte vellutato, in una tazza un po’ più piccola di quella del flat white. Hai appena superato un esame.

      Fino alla seconda guerra mondiale questa era una città da tè. Poi arrivarono navi piene di italiani, e negli anni Cinquanta le macchine a leva sbuffavano in Lygon Street e da Pellegrini’s, in Bourke Street. I nuovi venuti dovettero perfino litigare con il comune per mettere i tavolini fuori.

      La città dei loro nipoti ha bar nei garage, nelle aree di carico e in vicoli dove c’erano solo bidoni. Quando nel 2008 Starbucks chiuse gran parte dei locali australiani, Melbourne provò a non gongolare, senza riuscirci.
  hiddenGems:
    title: Il turno di notte di Yarra Bend
    body: |
      A pochi chilometri dai grattacieli lo Yarra serpeggia tra gli eucalipti, e dai rami sembrano pendere frutti neri. Poi un frutto si stiracchia, si gratta e attacca briga.

      Sono volpi volanti dalla testa grigia, con il collare rossiccio e un metro di apertura alare. Prima dormivano nei Giardini botanici reali, dove distruggevano le felci. Nel 2003 furono sfrattate a forza di rumore e, dopo aver provato vari indirizzi, si sistemarono a Yarra Bend. D’estate sono decine di migliaia.

      Vieni all’area picnic di Bellbird al tramonto. Nelle sere calde sfiorano il fiume per bagnarsi la pancia, e bevono leccandosi il pelo. Poi l’intera colonia sciama sopra i pendolari, per passare la notte a impollinare le foreste.
  legends:
    title: Il diavolo esce per gli applausi
    body: |
      Alla prima del Faust al Princess Theatre, nel marzo 1888, il diavolo fece un’uscita splendida. Frederick Federici, che cantava Mefistofele, sprofondò in una botola tra il fumo. Mentre scendeva ebbe un infarto, e pochi minuti dopo era morto.

      Quando lo dissero alla compagnia, si racconta, nessuno volle crederci. Era appena stato con loro sul palco, a inchinarsi al pubblico.

      Da allora attori e addetti alle pulizie dicono di vedere un signore in abito da sera, seduto in prima galleria, che segue le prove con occhio critico. Nessuno ha paura. Pare che vederlo annunci un successo, e per anni alle prime gli hanno lasciato una poltrona vuota. È l’unico critico che tutti sperano di veder arrivare.
  language:
    title: E tu per chi tifi?
    body: |
      Prima il nome. Si dice Melbn, mangiandosi la seconda metà. Se ascolti bene, molti dicono quasi Malbn, perché in quest’angolo d’Australia le vocali di celery e salary, sedano e stipendio, si sono fuse. I linguisti vengono apposta a sentirle.

      Poi la domanda. Prima o poi tutti ti chiederanno la tua squadra con il verbo barrack. Significa tifare, e forte, e si diffuse tra il pubblico di Melbourne a fine Ottocento. Il gioco è il football australiano, nato in questi parchi nel 1858. I neonati ricevono la tessera del club, e chi arriva da Atene o da Saigon ha circa una settimana per scegliere.

      Puoi rispondere Carlton, Richmond o perfino Collingwood. L’unica risposta sbagliata è che non lo segui molto.
landmarks:
  royal-exhibition-building:
    name: Royal Exhibition Building
    teaser: Sotto questa cupola si riunì il primo parlamento di una nazione.
    story: |
      Se la cupola ti ricorda Firenze, l’architetto Joseph Reed ne sarebbe contento. La Melbourne dell’oro costruì questo palazzo per la sua esposizione universale del 1880. Nel 1901 vi fu inaugurato il primo Parlamento australiano, perché nessun’altra sala bastava. Poi fu ospedale durante l’influenza, e generazioni di studenti lo ricordano con un brivido come aula d’esame.
  shrine-of-remembrance:
    name: Sacrario della Memoria
    teaser: L’intero edificio punta a un solo minuto dell’anno.
    story: |
      Sali e cerca la lapide incassata nel pavimento, così in basso che devi chinare il capo. Il tetto fu progettato perché un raggio di sole attraversasse la parola amore alle undici dell’undici novembre, quando finì la prima guerra mondiale. Poi il Victoria adottò l’ora legale, e il sole arrivava in ritardo. Oggi l’appuntamento lo rispettano degli specchi.
  cricket-ground:
    name: Melbourne Cricket Ground
    teaser: Centomila persone lo chiamano con una sola lettera.
    story: |
      Qui lo chiamano semplicemente la G. Fanne il giro sotto le sei torri faro e incontrerai atleti di bronzo, fermati a metà del salto. Nel 1877 vi si giocò il primo test match di cricket, e nel 1956 arrivarono le Olimpiadi. Eppure il record di pubblico non si deve allo sport. La folla venne ad ascoltare il predicatore americano Billy Graham.
quiz:
  - ask: Come fu chiamato per un po’ l’accampamento sullo Yarra?
    options: [Goldtown, Nuova Hobart, Batmania, Port Victoria]
  - ask: Che cos’è un magic a Melbourne?
    options: [Un biglietto del tram, Un tortino di carne, Un vento fresco, Un tipo di caffè]
  - ask: Dove dormivano le volpi volanti prima di Yarra Bend?
    options: [Nei Giardini botanici reali, Allo zoo, Al porto, Nello stadio del cricket]
  - ask: Quale ruolo cantava Federici la sera in cui morì?
    options: [Faust, Mefistofele, Don Giovanni, Figaro]
  - ask: Che cosa significa barrack?
    options: [Tifare per una squadra, Dividere una casa, Saltare la fila, Cucinare all’aperto]
