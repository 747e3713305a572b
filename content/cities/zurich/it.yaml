name: Zurigo
tagline: Sobria in riva al lago, e in segreto un po’ matta
chapters:
  origins:
    title: La donna che consegnò le chiavi
    body: |
      Zurigo entra nella storia incassando. Il suo nome romano, Turicum, compare per la prima volta su una lapide che il capo della dogana dedicò al figlioletto. La tariffa era del due e mezzo per cento.

      Sorprende di più chi finì per comandare. Nell’853 un nipote di Carlo Magno fondò il convento del Fraumünster per la figlia Ildegarda. Col tempo le sue badesse tennero i mercati, riscossero i pedaggi e batterono moneta. Per secoli il signore ufficiale di Zurigo fu una signora.

      L’ultima fu Katharina von Zimmern. Nel 1524, mentre Zwingli predicava la Riforma sull’altra riva e gli animi si scaldavano, cedette alla città l’abbazia con tutti i suoi beni, per salvare la pace. Poi, passati da un pezzo i quarant’anni, sposò un cavaliere ed ebbe una figlia.
  food:
    title: Solo una pappina
    body: |
      La colazione più seria del mondo nacque come antipasto. Intorno al 1900 il dottor Maximilian Bircher-Benner decise che la frutta cruda era sole immagazzinato, quando i medici credevano nella carne. Nel suo sanatorio sullo Zürichberg i pasti cominciavano con una mela grattugiata, torsolo compreso, con limone, latte condensato, noci e un cucchiaio di avena ammollata.

      Lui lo chiamava piatto dietetico di mele. Gli altri dicevano Müesli, pappina. I pazienti andavano a letto alle nove e lavoravano nell’orto. Thomas Mann, che fu uno di loro, definì il posto un penitenziario igienico.

      Zurigo mangia ancora il Birchermüesli, spesso a cena, e ormai con la panna. Pronuncia bene la e nel mezzo. Senza, nel dialetto locale, stai ordinando un topolino.
  hiddenGems:
    title: Prima i documenti, poi i fiori
    body: |
      Per vedere il soffitto più bello di Zurigo devi costituirti alla polizia. Nel commissariato sulla Limmat si entra dalla cantina di un ex orfanotrofio, e nei primi anni Venti la città decise che era troppo tetra.

      L’incarico andò ad Augusto Giacometti, parente del famoso scultore di gente magra. Era anche un modo per dare lavoro a pittori disoccupati. Insieme coprirono le volte di fiori rossi, arancio e ocra, così accesi che sembra di entrare in una lanterna. Sulle pareti muratori, carpentieri e astronomi badano al loro mestiere.

      Qui la chiamano Blüemlihalle, la sala dei fiorellini. Le visite sono brevi e sorvegliate, quindi porta un documento. Quasi tutti vengono rilasciati.
  legends:
    title: Quaranta passi in salita
    body: |
      L’antico sigillo di Zurigo mostra tre persone con la testa tra le mani, e non per via dei prezzi. Sono Felice, sua sorella Regola e il servo Essuperanzio, cristiani fuggiti da una legione romana arruolata in Egitto.

      Secondo la leggenda, il governatore li fece decapitare su un isolotto della Limmat. I tre allora si alzarono, raccolsero le teste, salirono per quaranta passi e si stesero dove volevano essere sepolti.

      Secoli dopo Carlo Magno inseguì un cervo fin da Aquisgrana, e proprio lì il suo cavallo si inginocchiò. Capì l’antifona e fondò il Grossmünster. La chiesa dell’Acqua segna l’isolotto. Puoi contare tu i passi tra le due, anche se è più facile con la testa sul collo.
  language:
    title: Si parla, ma non ha ortografia
    body: |
      I tedeschi che si trasferiscono qui restano di stucco. Leggono ogni cartello e sul tram non capiscono una parola. Zurigo scrive in tedesco standard ma parla Züritüütsch, il banchiere con lo stesso orgoglio dell’idraulico. Non c’è un’ortografia ufficiale, così ognuno lo digita come vuole.

      Si saluta con grüezi. Si ringrazia con merci vilmal, metà francese e metà tedesco. Quasi tutto diventa più tenero con la desinenza li. E prima o poi ti faranno dire Chuchichäschtli, che significa credenza e suona come una credenza trascinata sul pavimento.

      La parola da ricordare è Uusgang. In Germania un Ausgang è solo un’uscita. Qui andare all’uscita vuol dire far serata, probabilmente sulla Langstrasse e probabilmente fino al primo tram.
landmarks:
  grossmunster:
    name: Grossmünster
    teaser: Una chiesa spoglia, con finestre di pietra a fette.
    story: |
      In alto, sulla torre verso il fiume, siede Carlo Magno con la spada sulle ginocchia. Dentro c’è pochissimo, ed è proprio questo il punto. Zwingli cominciò a predicare qui nel 1519, e presto sparirono statue, altari e perfino l’organo. Poi il colore è tornato. Cerca le finestre di Sigmar Polke, in agata tagliata così sottile da far passare la luce.
  cabaret-voltaire:
    name: Cabaret Voltaire
    teaser: In questo retrobottega l’arte smise apposta di avere senso.
    story: |
      Nel 1916, con l’Europa in guerra, Hugo Ball ed Emmy Hennings aprirono un cabaret in questa casa d’angolo. Ball recitava poesie senza parole, in un costume di cartone così rigido che bisognava portarlo in scena. Lo chiamarono Dada. Ora guarda su per la Spiegelgasse. Al numero quattordici abitava Lenin, e a sembrare pericolosi erano gli artisti.
  polybahn:
    name: Polybahn
    teaser: Un trenino rosso il cui viaggio è tutto in una salita.
    story: |
      Guarda una vettura rossa sbucare dal fianco di un palazzo e scavalcare la strada. Questa funicolare porta gli studenti al Politecnico dal 1889, all’inizio mossa da serbatoi d’acqua. Fai il breve tragitto sulla piattaforma aperta. In cima trovi una terrazza panoramica e la scuola al cui esame di ammissione fu bocciato il giovane Einstein.
quiz:
  - ask: Chi fu per secoli il signore ufficiale della Zurigo medievale?
    options: [Un vescovo, Una badessa, Un doganiere, Un duca di Savoia]
  - ask: Qual era l’ingrediente principale del muesli originale?
    options: [La mela, L’avena, Lo yogurt, Il miele]
  - ask: Dove si trova la Blüemlihalle?
    options: [In una banca, In una stazione, In un commissariato, In un ospedale]
  - ask: Quale animale inseguì Carlo Magno fino a Zurigo?
    options: [Un cinghiale, Un lupo, Un orso, Un cervo]
  - ask: Che cos’è un Chuchichäschtli?
    options: [Una credenza, Una torta al formaggio, Un campanaccio, Un tram notturno]
say:
  Züritüütsch: Zuritùc
  grüezi: gruezi
