name: Vilnius
tagline: Campanili barocchi in una radura
chapters:
  origins:
    title: Cercasi gente di ogni fede
    body: |
      Vilnius entra nella storia come un annuncio. Nel 1323 il granduca Gediminas scrisse alle città mercantili della Germania, chiedendo commercianti, fabbri, calzolai e medici. Offriva libero passaggio, anni senza tasse e il diritto di pregare come volevano.

      Governava l'ultimo grande Stato pagano d'Europa, e i cavalieri crociati lo assalivano quasi ogni anno. Così scrisse anche al papa, lasciando intendere che avrebbe potuto farsi battezzare. Quando arrivarono gli inviati per assistere, spiegò che c'era stato un malinteso, e diede la colpa al suo segretario francescano.

      Ma i coloni vennero. Col tempo ci furono cattolici, ortodossi, ebrei, protestanti e tatari musulmani, tutti a pochi passi. Sette secoli dopo, la città conta ancora i compleanni da quella posta pubblicitaria.
  food:
    title: Rosa shocking
    body: |
      Niente in natura ti prepara allo šaltibarščiai. È una zuppa fredda di barbabietola grattugiata e kefir, con cetriolo, aneto e uovo sodo, e ha il colore della gomma da masticare.

      I nobili del Granducato ne mangiavano una versione più ricca, a volte con i gamberi di fiume, e il poeta Adam Mickiewicz, che studiò a Vilnius, la fa sorbire in silenzio ai suoi eroi. Oggi annuncia l'estate. Arriva sempre con un piattino di patate calde, e si alterna un boccone di quelle a una cucchiaiata di questa.

      Dal 2023 la città le dedica un festival. In migliaia si vestono di rosa, i camerieri corrono con le scodelle piene, e adulti fatti scivolano giù da un pendio dentro un piatto gigante.
  hiddenGems:
    title: Un cane ha il diritto di essere un cane
    body: |
      Attraversa il piccolo fiume Vilnia, accanto a una sirena incassata nell'argine, e sarai uscito dalla Lituania. O almeno così sostengono gli abitanti.

      Užupis significa oltre il fiume. Il quartiere perse i suoi ebrei nella Shoah, e diventò uno degli angoli più malfamati della città. Gli artisti arrivarono per gli affitti bassi. Alla fine degli anni Novanta proclamarono una repubblica, la cui festa nazionale è il primo aprile. Ha un presidente, un angelo di bronzo e un parlamento che si riunisce in un bar.

      La costituzione è affissa in via Paupio, su lastre a specchio in decine di lingue. Tutti hanno il diritto di sbagliare. Il gatto non è obbligato ad amare il padrone, ma deve aiutarlo nel bisogno. Mentre leggi, vedi la tua faccia.
  legends:
    title: Il lupo di ferro
    body: |
      Gediminas aveva cacciato tutto il giorno, dice la cronaca, e aveva abbattuto un grande uro su un colle dove si incontrano due fiumi. Era tardi per tornare a Trakai, così dormì nella valle. Sognò un lupo di ferro, ritto sul colle, che ululava con la voce di cento lupi.

      Portò il sogno al suo sommo sacerdote, Lizdeika, che da neonato era stato trovato in un nido d'aquila. Il lupo era un castello e una città, disse il sacerdote, e l'ululato era la sua fama, che avrebbe fatto il giro del mondo.

      Il duca si mise subito a costruire. La sua statua in piazza della Cattedrale comprende anche il lupo. L'hanno scolpito, con una certa delusione, nel granito.
  language:
    title: La brigata di carta
    body: |
      Questa città si chiama Vilnius in lituano, Wilno in polacco e Vilne in yiddish. Prima della guerra avresti sentito molto di più gli ultimi due. Era detta la Gerusalemme di Lituania, e nel 1925 accolse lo YIVO, un istituto che raccoglieva tutto in yiddish, fino alle barzellette dei bambini.

      I nazisti costrinsero un gruppo del ghetto a smistare quegli archivi, per il saccheggio o per il macero. Il poeta Avrom Sutzkever e i suoi amici portarono fuori quello che potevano, sotto i vestiti. Li soprannominarono la brigata di carta.

      Quasi tutti gli ebrei della città furono assassinati. Poi i funzionari di Stalin ordinarono di distruggere le carte salvate, e un bibliotecario lituano, Antanas Ulpis, le nascose in una chiesa. Nel 2017 venivano ancora alla luce migliaia di pagine.
landmarks:
  gediminas-tower:
    name: Torre di Gediminas
    teaser: Una catena di due milioni di persone partì dai piedi di questo colle.
    story: |
      Questo moncone di mattoni rossi è il pezzo meglio conservato del Castello Superiore. Guarda la bandiera. Il tricolore lituano era proibito sotto i sovietici, e la folla pianse quando fu issato di nuovo qui, nel 1988. L'estate dopo, circa due milioni di persone si presero per mano in una fila che dalla piazza qui sotto, passando per Riga, arrivava fino a Tallinn.
  bernardine-church:
    name: Sant'Anna e la chiesa dei Bernardini
    teaser: La chiesa che Napoleone, si dice, voleva portarsi via.
    story: |
      La chiesa grande, dietro, fu costruita per i frati, e ha delle feritoie perché faceva parte delle difese cittadine. La piccola davanti è Sant'Anna, del 1500 circa. La facciata usa trentatré forme di mattone, e guizza come un fuoco. Napoleone avrebbe desiderato portarla a Parigi sul palmo della mano. In realtà la consegnò alla sua cavalleria.
  st-peter-and-st-paul:
    name: Chiesa dei Santi Pietro e Paolo
    teaser: Duemila figure bianche, e una nave a mezz'aria.
    story: |
      Da fuori non lascia indovinare nulla. Dentro, due scultori italiani coprirono ogni superficie con circa duemila figure di stucco bianco. Trova lo scheletro con la falce vicino alla porta, e il lampadario a forma di barca. Pagò tutto il condottiero Michał Pac, dopo che la città fu liberata dall'occupazione russa. Volle essere sepolto sotto la soglia, con le parole qui giace un peccatore.
quiz:
  - ask: Come attirò coloni a Vilnius Gediminas?
    options: [Con delle lettere, Con un torneo, Con voci di oro, Con nozze tedesche]
  - ask: Che cosa accompagna la zuppa fredda rosa?
    options: [Frittelle, Patate calde, Anguilla affumicata, Formaggio fritto]
  - ask: Che cosa significa Užupis?
    options: [Oltre il fiume, Sotto il colle, Città libera, Riposo dell'angelo]
  - ask: Di che cosa era fatto il lupo nel sogno del duca?
    options: [D'ambra, D'oro, Di ferro, Di ghiaccio]
  - ask: Dove nascose le carte yiddish Antanas Ulpis?
    options: [In un birrificio, In un pozzo, In un teatro, In una chiesa]
say:
  šaltibarščiai: scialtibàrscei
  Gediminas: Ghedimìnas
  Mickiewicz: Mitskièvic
