name: Londra
tagline: Un ponte romano che non ha più smesso di crescere
chapters:
  origins:
    title: Le strade che non vollero bruciare
    body: |
      Una notte di settembre del 1666 prese fuoco un forno di Pudding Lane. Il sindaco diede un'occhiata e tornò a letto. Quattro giorni dopo erano sparite circa tredicimila case, e con loro quasi tutta la città chiusa nelle mura della Londinium romana. Samuel Pepys aveva sepolto in giardino il suo parmigiano per salvarlo.

      In pochi giorni Christopher Wren consegnò al re il progetto di una nuova Londra, tutta viali e grandi piazze. Ma i bottegai non aspettarono. Tornarono ai loro terreni e ricostruirono, in mattoni.

      Wren dovette accontentarsi di una cinquantina di chiese e della cattedrale di San Paolo. Ecco perché le torri di vetro di oggi sorgono ad angoli così strani, su vicoli medievali.
  food:
    title: Liquore per i bambini
    body: |
      Nelle botteghe di pasticci dell'East End servono il liquore anche ai bambini. Non contiene alcol. È una salsa al prezzemolo di un verde acceso, fatta per tradizione con l'acqua di cottura delle anguille.

      L'anguilla era la carne dei londinesi poveri. Barche olandesi la portavano viva lungo il Tamigi, e gli ambulanti la vendevano in pasticci caldi. In età vittoriana il commercio si spostò in locali con piastrelle, tavoli di marmo e segatura sul pavimento. Il manzo macinato conquistò il ripieno, e le anguille finirono accanto, calde o nella loro gelatina.

      I Manze, arrivati da Ravello, fondarono una delle grandi dinastie. I clienti fissi ordinano ancora con i numeri. Due e uno significa due pasticci e un purè.
  hiddenGems:
    title: Un muro per gli eroi comuni
    body: |
      A pochi minuti da San Paolo c'è un giardinetto dove pranzavano gli impiegati della posta centrale. Si chiama Postman's Park, e può farti piangere.

      Il pittore George Frederic Watts pensava che Londra avesse abbastanza statue di generali. Nel 1900 fece costruire qui una semplice tettoia di legno, per targhe smaltate in onore di chi era morto salvando altri. Sono cinquantaquattro, incorniciate di fiori.

      Una ricorda Alice Ayres, che salvò tre bambine da una casa in fiamme. Un'altra è per Sarah Smith, artista di pantomima, che prese fuoco mentre spegneva il vestito di una compagna. A ogni vita tocca una sola frase. Watts lasciò spazio per molte altre, e gran parte del muro è ancora nuda.
  legends:
    title: Il ragazzo, le campane e la gatta
    body: |
      Dick Whittington, dice la vecchia fiaba, andò a piedi a Londra perché aveva sentito che le strade erano lastricate d'oro. Finì a strofinare pentole. Possedeva solo una gatta, e perfino lei partì sulla nave del padrone.

      Così scappò. Ma sulla collina di Highgate sentì le campane di Bow che gli dicevano di tornare indietro, e tornò. La nave era rientrata. Un re straniero, tormentato dai topi, aveva pagato una fortuna per la gatta.

      Richard Whittington è esistito davvero. Commerciava in stoffe pregiate, prestava denaro ai re e divenne sindaco per la prima volta nel 1397. Non fu mai povero, e nulla prova che avesse una gatta. Londra le ha dedicato lo stesso una statua sulla collina.
  language:
    title: Usa la pagnotta
    body: |
      Se un londinese ti invita a dare un butcher's, un macellaio, la carne non c'entra. Butcher's hook, il gancio del macellaio, fa rima con look, occhiata. Togli la parola che rima e avrai un codice impenetrabile.

      È il gergo rimato dei cockney, nato nelle strade vittoriane, forse tra venditori che amavano parlare senza farsi capire dai clienti. Le scale sono apples and pears, mele e pere. Le bugie sono porkies, dai pasticci di maiale. La tua loaf, la pagnotta, è la testa.

      Per tradizione, un vero cockney nasce dove si sentono le campane di Saint Mary-le-Bow. Il traffico le ha coperte, ma il gioco continua. Un curry è un Ruby, da Ruby Murray, una cantante che quasi nessun commensale ha mai ascoltato.
landmarks:
  tower-of-london:
    name: Torre di Londra
    teaser: Palazzo, prigione e, per sei secoli, zoo.
    story: |
      Il pallido mastio al centro fu iniziato da Guglielmo il Conquistatore, tanto per spaventare Londra quanto per difenderla. I prigionieri arrivavano in barca dall'arco basso sul fiume, oggi detto Porta dei Traditori. Non tutti i reclusi erano umani. I re tenevano qui dei leoni e un orso polare norvegese, che andava a pescare nel Tamigi legato a una corda.
  big-ben:
    name: Big Ben
    teaser: Una campana incrinata e un orologio regolato con i penny.
    story: |
      A rigore, il Big Ben non puoi vederlo. È la grande campana dentro la Elizabeth Tower, e si incrinò nel 1859, pochi mesi dopo il primo rintocco. La girarono, le diedero un martello più leggero, e da allora suona un po' roca. Dietro quei quadranti, gli orologiai regolano ancora il meccanismo posando vecchi penny sul pendolo.
  trafalgar-square:
    name: Trafalgar Square
    teaser: Un ammiraglio, quattro leoni e un piedistallo rimasto senza soldi.
    story: |
      L'ammiraglio Nelson sta sulla sua colonna, sopra rilievi di bronzo fusi con cannoni presi ai francesi. I quattro leoni sono di Edwin Landseer, un pittore, che usò come modello un leone morto dello zoo. Ora cerca il piedistallo nell'angolo nordovest. Era destinato a un re a cavallo, ma i soldi finirono. Oggi lo occupano a turno artisti viventi.
  buckingham-palace:
    name: Buckingham Palace
    teaser: La bandiera sul tetto ti dice chi è in casa.
    story: |
      Guarda prima il pennone. Lo stendardo reale rosso, oro e blu significa che il sovrano c'è, la bandiera britannica che è fuori. Era la casa di un duca, finché Giorgio III la comprò per la moglie. Vittoria fu la prima regnante a trasferirsi qui, nel 1837. L'ala del famoso balcone fu aggiunta perché alla sua famiglia in crescita serviva spazio.
  natural-history-museum:
    name: Museo di storia naturale
    teaser: Una cattedrale della natura, con bestie che scalano i muri.
    story: |
      La mostra comincia da fuori. Alfred Waterhouse rivestì l'edificio di terracotta, capace di resistere alla fuliggine vittoriana, e lo coprì di animali. Le specie viventi decorano l'ala ovest e quelle estinte l'ala est, quindi cerca uno pterodattilo alla tua destra. Nel grande atrio, piccole scimmie si arrampicano sugli archi sopra lo scheletro di una balenottera azzurra.
  temple-church:
    name: Chiesa del Tempio
    teaser: Un pezzo rotondo di Gerusalemme, nascosto fra gli avvocati.
    story: |
      I Templari fecero rotonda questa chiesa, a imitazione del Santo Sepolcro, e il patriarca di Gerusalemme in persona la consacrò nel 1185. Sul pavimento giacciono cavalieri di pietra, segnati da un bombardamento del 1941. Uno è per tradizione Guglielmo il Maresciallo, che aiutò a negoziare la Magna Carta. Com'è giusto, i vicoli intorno appartengono oggi agli avvocati.
quiz:
  - ask: Che cosa seppellì Samuel Pepys per salvarlo dal grande incendio?
    options: [Un violino, Una parrucca, Un formaggio, Un orologio]
  - ask: Che cosa rende verde il liquore delle botteghe di pasticci?
    options: [Il prezzemolo, La menta, I piselli, Gli spinaci]
  - ask: Chi è onorato sul muro di Postman's Park?
    options: [I postini, Generali dimenticati, Pittori vittoriani, Chi morì salvando altri]
  - ask: Nella fiaba, che cosa fa la fortuna di Dick Whittington?
    options: [Una campana, Una pentola, Un cavallo, Una gatta]
  - ask: Che cosa sono le mele e pere nel gergo rimato?
    options: [Le sedie, Le scale, Le preghiere, I pensieri]
say:
  Pepys: Pips
  Highgate: Àigheit
  Wren: Ren
