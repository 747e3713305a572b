name: Honolulu
tagline: Una capitale reale tra la pioggia e la barriera
chapters:
  origins:
    title: Il palazzo con le luci accese
    body: |
      Il palazzo di Honolulu ebbe la luce elettrica prima della Casa Bianca. Vale la pena ricordare che questa fu la capitale di un paese.

      Il nome significa baia riparata. I capi hawaiani preferivano le onde di Waikiki, ma alle navi straniere serviva questo varco nella barriera, così nel 1809 Kamehameha il Grande vi trasferì la corte per tenerle d'occhio. Seguirono il sandalo, i balenieri e lo zucchero, e malattie che uccisero la maggior parte dei nativi. Il regno aveva legazioni all'estero e una delle popolazioni più alfabetizzate del mondo.

      Nel 1893 alcuni uomini d'affari, appoggiati dai marines americani, rovesciarono la regina Liliuokalani. Più tardi fu rinchiusa in una stanza del suo palazzo, dove cucì la propria storia in una trapunta. Il Congresso si scusò un secolo dopo il golpe. La trapunta è ancora lì.
  food:
    title: Due palline di riso
    body: |
      A mezzogiorno, nelle piantagioni di canna, braccianti di Giappone, Cina, Corea, Portogallo e Filippine sedevano alla stessa ombra. Ognuno aveva una gavetta con il riso sotto e qualcosa di casa sopra. Si racconta che tenessero il riso e facessero girare il resto.

      Quel pasto diventò il plate lunch, venduto dai carretti sul porto di Honolulu. Le regole sono rigide. Ci vanno due palline di riso e una di insalata di maccheroni. Accanto possono esserci manzo teriyaki, costine coreane o maiale kalua hawaiano, e spesso tutti e tre.

      La guerra aggiunse un ingrediente. Vietata la pesca d'altura, le isole adottarono lo Spam, la carne in scatola, e non smisero più. Una fetta fritta, legata al riso con l'alga, è un musubi. Lo trovi accanto alla cassa, dove altre città tengono le gomme da masticare.
  hiddenGems:
    title: La luna di miele infinita
    body: |
      Nel 1935 l'ereditiera del tabacco Doris Duke, detta la ragazza più ricca del mondo, fece il giro del globo in viaggio di nozze. Si innamorò due volte, del Taj Mahal e delle Hawaii. Il marito non durò.

      Dietro Diamond Head, su una cornice sopra le onde, costruì una casa bassa e bianca chiamata Shangri La. Dalla strada non si vede quasi nulla. Dentro ci sono una camera di marmo fatta in India, soffitti del Marocco, un'intera sala di Damasco e una scintillante nicchia di preghiera iraniana del XIII secolo. Una parete di vetro sprofonda nel pavimento per far entrare il Pacifico.

      Passò quasi sessant'anni a risistemarla, a volte di persona sulla scala, e intanto faceva surf con i fratelli Kahanamoku. Il suo testamento ne ha fatto un museo di arte islamica.
  legends:
    title: L'arcobaleno di Manoa
    body: |
      Sulla valle di Manoa c'è così spesso un arcobaleno che l'università ne ha dato il nome alle sue squadre. Gli hawaiani sanno di chi è.

      Kahalaopuna, dice il racconto, era figlia del vento e della pioggia della valle, e così bella che un arcobaleno la seguiva ovunque. Due sfaccendati si vantarono di essere stati suoi amanti. Il capo che doveva sposarla ci credette, la portò nel bosco e la uccise. Ma il custode della famiglia, un gufo, la dissotterrò e la rianimò. Accadde più volte, finché lui tornò a prenderla sotto forma di squalo.

      I due bugiardi furono mutati in crinali spogli. I genitori tornarono a essere maltempo, e li incontrerai quasi ogni pomeriggio, in una folata e una pioggerella. Allora alza gli occhi. Stanno ancora mostrando a tutti la figlia.
  language:
    title: Gira verso la montagna
    body: |
      Chiedi la strada a Honolulu e nessuno ti dirà nord. Si va mauka, verso i monti, o makai, verso il mare. Di lato, si va verso Ewa oppure verso Diamond Head.

      Le prime due parole sono hawaiane, una lingua a cui bastano tredici lettere, una delle quali è un arresto del fiato. Fu cacciata dalle scuole nel 1896, e negli anni Ottanta la parlavano solo poche decine di bambini. Allora dei genitori aprirono asili dove non era ammesso altro. Oggi ci si può prendere un dottorato.

      Intanto le piantagioni avevano prodotto il pidgin, che ormai anche il censimento conta come lingua. Finito si dice pau. Un cibo squisito broke da mout, rompe la bocca. E quando ti sfugge una parola, una qualunque, di' da kine. Capiranno tutti.
landmarks:
  uss-arizona-memorial:
    name: Memoriale della USS Arizona
    teaser: Il ponte bianco non tocca mai la nave che ha sotto.
    story: |
      Il sette dicembre 1941 una bomba raggiunse la santabarbara di questa corazzata, e morirono oltre millecento uomini. Quasi tutti sono ancora a bordo. Il memoriale cede al centro e si rialza alle estremità, per la sconfitta e la ripresa. Il suo architetto, Alfred Preis, era un profugo austriaco, internato lui stesso dopo l'attacco. Guarda l'acqua. Dal relitto salgono ancora gocce di nafta.
  bishop-museum:
    name: Museo Bishop
    teaser: L'omaggio di un vedovo a una principessa che rifiutò il trono.
    story: |
      Bernice Pauahi, pronipote di Kamehameha, rifiutò la corona e lasciò le sue terre per istruire i bambini hawaiani. Il marito fondò questo museo nel 1889 per custodirne i cimeli. I muri scuri sono di lava e le gallerie di legno di koa, con una balena appesa in alto. Cerca i mantelli di piume gialle. Uno solo poteva richiedere le piume di decine di migliaia di uccelli.
  foster-botanical-garden:
    name: Orto botanico Foster
    teaser: Alberi giganti ai margini di Chinatown. Attenzione alle palle di cannone.
    story: |
      Un medico tedesco, William Hillebrand, affittò questo terreno dalla regina nel 1853, e alcuni dei giganti sopra di te li piantò lui. Una proprietaria successiva, Mary Foster, fu una grande mecenate del buddhismo. Trova il suo fico sacro, discendente dell'albero sotto cui si sarebbe seduto il Buddha. Poi cerca l'albero delle palle di cannone, e dai retta al cartello. Il frutto merita il nome.
quiz:
  - ask: Che cosa realizzò la regina Liliuokalani durante la prigionia?
    options: [Una mappa, Un mantello di piume, Una trapunta, Un ukulele]
  - ask: Che cosa accompagna le due palline di riso del plate lunch?
    options: [Fette di ananas, Insalata di maccheroni, Fagioli, Banane fritte]
  - ask: Quale arte riempie Shangri La?
    options: [Islamica, Giapponese, Polinesiana, Messicana]
  - ask: Quale custode riportava in vita Kahalaopuna?
    options: [Una tartaruga, Una lucertola, Un gufo, Un delfino]
  - ask: Da che parte è mauka?
    options: [Verso il mare, Verso l'alba, Verso il porto, Verso i monti]
say:
  plate lunch: pleit lanc
  da kine: da càin
