name: Casablanca
tagline: La città bianca che non ha tempo per il film
chapters:
  origins:
    title: Una casa, tre lingue
    body: |
      La prima città si chiamava Anfa. Era un porto berbero che vendeva grano e ospitava pirati, finché i portoghesi persero la pazienza e lo distrussero nel 1468. I marinai presero a riconoscere il luogo da un edificio bianco sulla riva, Casa Branca.

      Dopo il terremoto del 1755, il sultano Mohammed ben Abdallah la ricostruì e ne volse il nome in arabo, Dar el Beida. I mercanti di grano spagnoli lo tradussero di nuovo. Era ancora una cittadina murata quando le navi francesi la bombardarono, nel 1907. Il protettorato che seguì scavò un porto enorme e lasciò che giovani architetti provassero di tutto in cemento bianco, purché sembrasse moderno.

      Oggi ci vivono milioni di persone, tra alcune delle più belle strade art déco del mondo. Quanto al famoso film, fu girato in California.
  food:
    title: Un matrimonio di sardine
    body: |
      A Casablanca puoi fare la spesa e lasciare che cucini un altro. Varca il portale piastrellato del Mercato centrale, costruito nei primi anni del dominio francese, e punta alla rotonda nel mezzo. Ci sono granseole, pesce spada e ostriche della laguna di Oualidia. Scegli qualcosa, portalo a una delle piccole griglie lì fuori e siediti.

      La cosa da provare è la più umile. Il Marocco è il grande esportatore mondiale di sardine, e qui le sposano. Se ne aprono due e si uniscono con in mezzo la chermoula, una pasta di coriandolo, aglio, cumino, paprica e limone. Poi la coppia viene infarinata e fritta.

      Si mangiano con il pane e con le dita. Pochi matrimoni sono così felici, o finiscono così presto.
  hiddenGems:
    title: Una villa piena di vicini
    body: |
      In una via tranquilla del quartiere Oasis c'è una villa bianca che fu un orfanotrofio ebraico. Dal 1997 è il Museo dell'ebraismo marocchino, per molti anni l'unico museo ebraico del mondo arabo.

      Gli ebrei vivono in Marocco da circa duemila anni. A metà del secolo scorso erano un quarto di milione, poi quasi tutti partirono per Israele, la Francia e il Canada. Lo studioso Simon Lévy girò il paese raccogliendo ciò che restava. Ecco pulpiti intagliati di sinagoghe di villaggio, abiti da sposa di velluto carichi di filo d'oro e l'intera bottega di un gioielliere.

      La curatrice che ne ha proseguito l'opera, Zhor Rehihil, è musulmana. Arrivano le scolaresche, e spesso i bambini si stupiscono che tutto somigli tanto alle cose della nonna.
  legends:
    title: Il padre dei leoni
    body: |
      Tra il porto e i grandi alberghi, una piccola cupola bianca resiste in mezzo al traffico. Copre la tomba di Sidi Belyout, il santo patrono di Casablanca. Il suo nome è una forma consumata di Abu al Luyuth, il padre dei leoni.

      La leggenda dice che gli uomini lo delusero tanto che si cavò gli occhi e andò a vivere nel bosco con gli animali. Un leone gli fece da guida. Quando morì, la belva ne vegliò il corpo finché fu sepolto.

      È strano che a un uomo in fuga dalla folla sia stata affidata la più grande città del Marocco. Ma sembra essersi addolcito. Chi beve l'acqua del suo santuario, dicono, tornerà di sicuro a Casablanca.
  language:
    title: Il gruppo che cantava come la strada
    body: |
      Qui nessuno ha tempo per quattro sillabe. La città è Casa, gli abitanti sono i bidaoua e parlano la darija, un arabo marocchino che intasca tutto ciò che trova. L'auto è la tomobil, dal francese. La settimana è la simana e la cucina è la kuzina, dallo spagnolo. Sotto scorre il ritmo del berbero, che spreme via le vocali.

      Per molto tempo le canzoni serie dovevano suonare come al Cairo. Poi, verso il 1970, alcuni ragazzi del quartiere operaio di Hay Mohammadi presero un banjo e dei tamburi e cantarono con i proverbi delle loro madri. Erano i Nass El Ghiwane, e in anni di repressione tutti capivano che cosa volessero dire quei proverbi.

      Martin Scorsese li ha definiti i Rolling Stones dell'Africa. Casablanca ha un complimento più breve, mezyan.
landmarks:
  hassan-ii-mosque:
    name: Moschea di Hassan II
    teaser: Un re voleva che si pregasse sopra l'oceano.
    story: |
      Hassan II prese l'idea da un versetto del Corano, secondo cui il trono di Dio era sull'acqua. Così una parte di questa moschea, finita nel 1993, si protende sull'Atlantico. Il minareto è alto circa duecento metri, e il tetto della sala di preghiera si apre scorrendo. Avvicinati a una delle fontane. Ogni minuscola tessera del suo mosaico è stata tagliata a mano.
  sacre-coeur:
    name: Chiesa del Sacro Cuore
    teaser: Ossa gotiche, abito art déco e accento marocchino.
    story: |
      Tutti la chiamano la cattedrale, anche se non ha mai avuto un vescovo. Paul Tournon la iniziò nel 1930, in cemento, e crebbe una campata alla volta, secondo i fondi. Guarda le due torri quadrate, che potrebbero quasi essere minareti. Poco dopo la fine dei lavori il Marocco divenne indipendente, e i fedeli se ne andarono. L'alta navata bianca, punteggiata di colori, ha poi ospitato mostre e concerti.
  united-nations-square:
    name: Piazza delle Nazioni Unite
    teaser: La cucitura tra la città vecchia e quella nuova.
    story: |
      Questo era uno spiazzo di mercato fuori dalle mura. Gira lentamente su te stesso, e avrai da un lato la medina e dall'altro i viali bianchi dell'epoca francese. Cerca la torre dell'orologio, accanto alla città vecchia. I francesi alzarono la prima per annunciare una nuova puntualità. Fu abbattuta e poi ricostruita. La cupola traforata lì vicino è dell'architetto Jean-François Zevaco.
quiz:
  - ask: Come si chiamava la prima città sorta qui?
    options: [Anfa, Mogador, Volubilis, Mazagan]
  - ask: Che cosa si mette tra due sardine sposate?
    options: [Miele, Formaggio di capra, Cuscus, Chermoula]
  - ask: Che cos'era prima il Museo dell'ebraismo marocchino?
    options: [Un orfanotrofio, Una banca, Un cinema, Un consolato]
  - ask: Quale animale guidava Sidi Belyout?
    options: [Una cicogna, Un leone, Un cammello, Una gazzella]
  - ask: Che cos'è una simana in darija?
    options: [Un'auto, Una cucina, Una settimana, Una canzone]
say:
  chermoula: scermùla
  darija: dàrigia
  Belyout: Beliùt
