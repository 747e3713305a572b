name: Lubiana
tagline: Una piccola capitale con un drago tutto suo
chapters:
  origins:
    title: Un terremoto e un architetto
    body: |
      Da moltissimo tempo si passa per questo varco tra le colline. La palude fuori città ha restituito una ruota di legno di oltre cinquemila anni, con il suo asse. I Romani si fermarono e costruirono Emona. Sotto gli Asburgo sonnecchiò, cittadina di provincia chiamata Laibach.

      La svegliò un terremoto, la notte di Pasqua del 1895. Il sindaco Ivan Hribar ne approfittò per rifarla come capitale degli sloveni, che non avevano ancora un paese.

      Poi Jože Plečnik tornò da Vienna e da Praga e passò più di trent’anni a farne la sua Atene personale. Disegnò il mercato, la biblioteca, le rive e i lampioni. Quando un ponte diventò troppo affollato, lo tenne e ne aggiunse altri due. L’indipendenza, nel 1991, trovò la capitale già pronta.
  food:
    title: Le signore della lattuga
    body: |
      A dieci minuti dal parlamento, su un terreno per cui ogni costruttore ucciderebbe, qualcuno zappa. Gli orti di Krakovo nutrono Lubiana da secoli e sono protetti come monumento.

      Le donne di Krakovo e della vicina Trnovo erano dette solatarice, le insalataie. Ogni mattina spingevano il raccolto al mercato su un carretto di legno a due ruote, la ciza. Conservavano i propri semi e, di generazione in generazione, ottennero una lattuga così croccante da chiamarsi ghiacciola di Lubiana. Le foglie ricce hanno l’orlo rossastro.

      Qualche carretto si vede ancora al mercato centrale, accanto ai barili di crauti e rape acide. Condiscila alla slovena, con l’olio verde scuro di semi di zucca. Attento alla camicia, perché non va più via.
  hiddenGems:
    title: La caserma che non volle andarsene
    body: |
      Quando l’esercito jugoslavo lasciò la caserma di via Metelkova, ad artisti e pacifisti si fecero sperare le chiavi. Invece, una notte di settembre del 1993, arrivarono le ruspe. Circa duecento persone accorsero e si insediarono tra i muri sventrati.

      Il comune tagliò acqua e luce. Rimasero lo stesso, e ripararono tutto con quel che capitava. Oggi i vecchi edifici asburgici sono incrostati di mosaici, rottami e creature ghignanti. Il carcere militare è un ostello, dove ogni cella è opera di un artista diverso e si paga per dormire dietro le sbarre.

      Di giorno sembra abbandonata. Vieni dopo le undici, quando mezza dozzina di locali suona insieme punk, jazz e techno. Probabilmente l’esercito non ha mai fatto tanto rumore.
  legends:
    title: Giasone sbaglia strada
    body: |
      Rubato il vello d’oro, Giasone doveva tornare in Grecia senza incontrare il proprietario. Così, dice la leggenda, gli Argonauti risalirono il Danubio, poi la Sava, poi la piccola Ljubljanica, finché il fiume finì.

      Decisero di smontare la nave e portarla oltre i monti fino all’Adriatico. Ma arrivava l’inverno, e si accamparono presso una grande palude. Nella palude viveva un drago. Giasone, che aveva esperienza, lo affrontò e vinse, diventando il primo cittadino di Lubiana.

      Gli storici pensano che la bestia sia in realtà quella di san Giorgio, patrono della cappella del castello. In ogni caso guarda la bandiera, i tombini, le maglie da calcio. Di Giasone non c’è traccia. La città si è schierata con il drago.
  language:
    title: Una grammatica per due
    body: |
      Quasi tutte le lingue contano uno e molti. Lo sloveno conta uno, due e molti. Ha conservato il duale, una serie di desinenze per le coppie che quasi tutti i suoi parenti hanno perso da secoli. Gremo significa andiamo, tutti quanti. Greva significa andiamo, solo io e te. Difficile corteggiare per sbaglio.

      Il nome della città somiglia a ljubljena, amata. Gli studiosi dubitano del legame, e gli abitanti, che si mangiano le vocali, dicono comunque Lublana.

      Resta il posto giusto per France Prešeren, che dimostrò che lo sloveno reggeva la grande poesia. Scrisse una corona di sonetti le cui iniziali formavano il nome di Julija Primic. Lei sposò un altro. Nella piazza principale la statua del poeta fissa un piccolo rilievo di lei, a una finestra di fronte. Il duale non lo usarono mai.
landmarks:
  castle:
    name: Castello di Lubiana
    teaser: La città lo comprò usato, e ci sistemò i suoi poveri.
    story: |
      Nonostante le torri, questo castello ha avuto pochi inquilini illustri. È stato arsenale e prigione e, dopo che la città lo comprò nel 1905, ospitò per decenni famiglie povere. Cerca la cappella di San Giorgio, con gli stemmi dei governatori sul soffitto al posto degli angeli. Poi sali sulla torre per la doppia scala a chiocciola e cerca le Alpi a nord.
  dragon-bridge:
    name: Ponte dei Draghi
    teaser: Costruito per un imperatore, se lo sono preso quattro rettili.
    story: |
      Le date sul parapetto celebrano i quarant’anni di regno di Francesco Giuseppe, ma nessuno ha mai guardato altro che i draghi di rame. Il ponte aprì nel 1901, precoce esperimento di cemento armato. Oltre alle quattro bestie grandi, conta le piccole sui lampioni. Dicono che muovano la coda quando passa una vergine, e che nessuno l’abbia ancora visto.
  cathedral:
    name: Cattedrale di San Nicola
    teaser: La storia di un’intera nazione, con la maniglia.
    story: |
      Comincia dalle porte di bronzo, fatte per la visita di Giovanni Paolo II nel 1996. Su quella principale turbinano secoli di storia slovena, e in cima il papa si affaccia a una finestra. Da quella laterale si sporgono verso di te sei vescovi. Dentro è tutto marmo rosa e oro. La cupola oggi è vera, ma per oltre un secolo fu solo dipinta.
quiz:
  - ask: Quale oggetto antichissimo è stato trovato nella palude?
    options: [Una ruota di legno, Una maschera d’oro, Una campana di bronzo, Un flauto di pietra]
  - ask: Che cos’è una ciza?
    options: [Un condimento, Una zappa, Una rapa acida, Un carretto da mercato]
  - ask: Che cos’è diventato il carcere militare di Metelkova?
    options: [Una biblioteca, Un birrificio, Un ostello, Una scuola]
  - ask: Chi combatte il drago nella leggenda di fondazione?
    options: [Ercole, Giasone, Attila, Ulisse]
  - ask: In quanti se ne vanno se qualcuno dice greva?
    options: [In uno, In due, In tre, Tutti]
say:
  Plečnik: Plecnik
  Prešeren: Presceren
  ciza: zisa
