name: Sarajevo
tagline: Minareti, campane e il tempo per un altro caffè
chapters:
  origins:
    title: Una città in regalo
    body: |
      Sarajevo prende il nome da un saray, la residenza che un governatore ottomano costruì sulla Miljacka nel Quattrocento. Ma il suo vero artefice arrivò poco dopo. Gazi Husrev-beg, nipote di un sultano, aveva una fortuna e nessun erede in vita. La spese per la città.

      Le diede una moschea, una scuola, una biblioteca, i bagni e una mensa per i poveri. Poi aggiunse botteghe, i cui affitti avrebbero pagato tutto per sempre. Arrivarono mercanti ortodossi e cattolici, ed ebrei di famiglie cacciate dalla Spagna. Pregavano a poche centinaia di passi gli uni dagli altri.

      La sua fondazione funziona ancora, dopo imperi, incendi e un assedio. Guarda la torre dell’orologio accanto alla sua moschea. Sembra sbagliare, ma è regolata perché le dodici cadano al tramonto.
  food:
    title: Il terzo caffè vuol dire arrivederci
    body: |
      A Sarajevo un caffè può durare tutto il pomeriggio. Arriva su un vassoio battuto nella via dei ramai, in un bricco dal manico lungo chiamato džezva. Accanto ci sono una tazzina senza manico, qualche zolletta e un lokum. Chiamalo caffè bosniaco, per favore.

      Metti un po’ di schiuma nella tazzina e versa. Non buttarci lo zucchero. Bagnane un angolo, mordi e sorseggia. Indugiare così nel proprio piccolo rito si chiama ćejf, e nessuno ha il diritto di disturbare.

      In casa, i giri hanno un nome. Il primo è dočekuša, quello di benvenuto. Il secondo è razgovoruša, per chiacchierare. Il terzo, decisamente più leggero, è sikteruša. Tradotto con garbo, è il caffè che ti accompagna alla porta.
  hiddenGems:
    title: Il libro che tutti salvarono
    body: |
      In una saletta sorvegliata del Museo nazionale c’è un libro con macchie di vino sulle pagine. L’Haggadah di Sarajevo fu dipinta nel nord della Spagna verso il 1350, per la Pasqua di una famiglia ebrea. Partì con gli esuli, superò un censore italiano e fu venduta al museo nel 1894.

      Nella Seconda guerra mondiale un ufficiale tedesco venne a prenderla. Il bibliotecario musulmano, Derviš Korkut, gli avrebbe detto che l’aveva già ritirata un altro ufficiale. La portò di nascosto in un villaggio di montagna. Con la moglie nascose anche una giovane ebrea.

      Nel 1992 fu salvata di nuovo, sotto le granate, e chiusa nel caveau di una banca. Decenni dopo il gesto di Korkut, sua figlia dovette fuggire dal Kosovo. Israele la accolse.
  legends:
    title: Mattone per mattone, per dispetto
    body: |
      A fine Ottocento le autorità austroungariche volevano un magnifico municipio sul fiume. Avevano il progetto, tutto strisce e archi moreschi. Avevano i soldi. Avevano anche un vecchio di nome Benderija, la cui casa era d’intralcio.

      Lui non vendeva. Si racconta che dopo lunghe trattative dettò le sue condizioni. Voleva un sacchetto di ducati d’oro, e che la casa fosse portata oltre il fiume, mattone per mattone, e rimontata tale e quale. L’impero cedette. Pare che lui sia rimasto seduto sul ponte a fumare, controllando ogni carico.

      I bosniaci chiamano questa qualità inat, una testardaggine di sfida, e in fondo la ammirano. La Casa del Dispetto oggi è un ristorante. Guarda in faccia il municipio, senza battere ciglio.
  language:
    title: Sei della raja?
    body: |
      Sotto gli ottomani, raja voleva dire il gregge, la gente comune che pagava le tasse. A Sarajevo è diventato il complimento più alto. Essere raja è essere dei nostri, qualunque siano la religione e il reddito. Offri il tuo giro, non ti dai arie e sai ridere di te. Il contrario è un papak, uno zoccolo.

      Tra loro si chiamano jarane, amico, e infilano ovunque un piccolo ba che non significa niente. Scambiano anche le sillabe, in un gergo detto šatrovački, così che zdravo, ciao, diventa vozdra.

      Quell’umorismo ha retto a quasi quattro anni di assedio. Si racconta ancora che qualcuno scrisse sulla posta centrale, questa è Serbia. Sotto, un’altra mano rispose, questa è la posta, cretino.
landmarks:
  latin-bridge:
    name: Ponte Latino
    teaser: A questo angolo il Novecento sbagliò strada.
    story: |
      Mettiti all’estremità nord di questo ponticello ottomano e guarda l’angolo di fronte. Il ventotto giugno 1914 l’arciduca Francesco Ferdinando era già scampato a una bomba. Il percorso fu cambiato, ma l’autista svoltò qui per errore, e si fermò. Sul marciapiede c’era Gavrilo Princip, diciannove anni. Due colpi uccisero l’arciduca e la moglie Sofia. Poche settimane dopo, l’Europa era in guerra.
  sebilj:
    name: Fontana Sebilj
    teaser: Chi beve qui, dicono, dovrà tornare.
    story: |
      Un sebilj era un chiosco dove un addetto offriva acqua ai passanti, per carità. Sarajevo ne aveva molti. Un pascià ne donò uno a questa piazza nel 1753, ma il traliccio di legno che vedi è il suo successore, di epoca austriaca. Cerca le cannelle nella base di pietra, se i piccioni te lo permettono. Poi segui il picchiettio fino alla via dei ramai.
  tunnel-of-hope:
    name: Tunnel della speranza
    teaser: Per anni, in una capitale europea si entrò dalla casa di questa famiglia.
    story: |
      Nel 1993, con la città accerchiata, dei volontari scavarono con pale e picconi dai due lati della pista dell’aeroporto. Si incontrarono dopo quattro mesi. Cibo, armi e feriti percorrevano circa ottocento metri di fango e sbucavano qui, a casa dei Kolar. Guarda i muri crivellati, poi percorri il breve tratto aperto. Dovrai chinarti, come facevano tutti.
quiz:
  - ask: Quando segna le dodici la vecchia torre dell’orologio?
    options: [Al tramonto, All’alba, Quando apre il bazar, Quando sorge la luna]
  - ask: Che cosa dice all’ospite il caffè chiamato sikteruša?
    options: [Fermati a dormire, La cena è pronta, Raccontaci le novità, È ora di andare]
  - ask: Dove fu realizzata l’Haggadah di Sarajevo?
    options: [A Gerusalemme, A Istanbul, In Spagna, A Vienna]
  - ask: Che cosa pretese Benderija oltre all’oro?
    options: [Un titolo nobiliare, La casa sull’altra riva, Una stanza in municipio, Un ponte nuovo]
  - ask: Che cosa significa vozdra?
    options: [Salute, Ciao, Grazie, Cretino]
say:
  raja: raia
  ćejf: ceif
  džezva: gèsva
