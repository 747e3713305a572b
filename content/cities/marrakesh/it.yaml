name: Marrakech
tagline: Mura rosse, giardini verdi e neve all’orizzonte
chapters:
  origins:
    title: I fiumi sotto la polvere
    body: |
      I fondatori di Marrakech erano uomini velati del Sahara, e scelsero un posto dove si sentivano a casa. Nell’XI secolo gli Almoravidi piantarono le tende in una pianura nuda ai piedi dell’Alto Atlante. Vedevano la neve sulle cime. Bere era un’altra faccenda.

      La risposta fu la khettara. Si scavava una fila di pozzi verso le montagne, uniti sottoterra da una galleria in lieve pendenza. L’acqua vi scivolava al buio, al riparo dal sole, e sbucava in città.

      Presto ci furono fontane, bagni e frutteti. Ali ibn Yusuf li circondò di mura fatte con la terra che aveva sotto i piedi. Il caso volle che quella terra fosse rossa, e da allora Marrakech ne porta il colore.
  food:
    title: La cena è ai bagni
    body: |
      Il piatto di cui Marrakech va più fiera non ha bisogno di cucina. Si chiama tanjia, come l’alta giara di terracotta che lo contiene, e per tradizione lo preparano gli uomini.

      Un artigiano dei suk porta la sua giara dal macellaio. Dentro vanno manzo o agnello, aglio, cumino, zafferano, limone sotto sale e smen, un burro stagionato. La bocca si chiude con la carta. Poi la porta sul retro di un hammam, dove il fuochista la seppellisce nella cenere calda. Lì resta molte ore, mentre accanto il quartiere fa il bagno.

      Nel giorno di riposo, gli amici ritiravano la giara e andavano in un giardino. Portavano il pane, ma il coltello non serviva. La carne si disfa appena la versi.
  hiddenGems:
    title: La cupola sotto la strada
    body: |
      Vicino alla moschea Ben Youssef, una delle cose più belle di Marrakech ti costringe a guardare in basso. La Qubba almoravide sorge diversi metri sotto la strada, sul suolo dei primi abitanti.

      Fu costruita all’inizio del XII secolo, sopra una vasca per lavarsi prima della preghiera. Quando gli Almohadi presero la città nel 1147, distrussero quasi tutte le opere dei rivali. Questo piccolo padiglione sopravvisse, e secoli di polvere e macerie gli crebbero intorno. Fu dissotterrato solo a metà del Novecento.

      Mettiti sotto e rovescia la testa. Gli archi si incrociano in una stella a otto punte, fitta di conchiglie, palme e pigne scolpite. Se questo era il lavatoio, come doveva essere la moschea?
  legends:
    title: Sette uomini, sette giorni
    body: |
      I marocchini a volte dicono che vanno dai Sette Uomini, quando intendono Marrakech. I sette sono santi sepolti nella città vecchia e nei dintorni, e secondo la tradizione dormono soltanto. Un giorno si sveglieranno e riprenderanno le loro opere buone.

      Nel Seicento fu istituito un pellegrinaggio che ne collega le tombe, una per ogni giorno della settimana. Il più amato è Sidi Bel Abbes. Si dice che visse per anni sulla collina di Gueliz prima di entrare in città, dove tormentava i ricchi perché donassero i loro beni.

      Il suo santuario sfama da secoli ciechi e poveri. Per antica usanza, il venditore di frittelle regala le prime del mattino in nome del santo.
  language:
    title: Il seguito a domani
    body: |
      In arabo marocchino, una halqa è un cerchio. In piazza Jemaa el-Fna, al tramonto, è anche un teatro. Un uomo comincia a parlare, qualcuno si ferma, e presto ha intorno un muro di ascoltatori. È un hlayqi, e si interrompe sul più bello per raccogliere le monete.

      La sua lingua è la darija, la parlata quotidiana del Marocco, che mescola l’arabo con il berbero e briciole di francese. Marrakech è famosa perché la parla con il sorriso. La chiamano al-Bahja, la gioiosa.

      Quando l’edilizia minacciò la piazza, lo scrittore spagnolo Juan Goytisolo si batté per salvarne le voci. Nel 2001 l’Unesco la proclamò capolavoro del patrimonio orale. Restano pochi vecchi maestri, ma giovani allievi, anche donne, stanno imparando dove fare la pausa.
landmarks:
  koutoubia:
    name: Moschea della Koutoubia
    teaser: La grande torre della città deve il nome ai librai.
    story: |
      Qui tenevano i banchi i venditori di manoscritti, che diedero il nome alla moschea. Gli Almohadi alzarono questo minareto nel XII secolo, e la Giralda di Siviglia è sua sorella minore. Giragli intorno e nota come gli archi scolpiti cambiano da una faccia all’altra. Le file di pilastri mozzi sono i resti di una sala di preghiera costruita poco prima di questa.
  jemaa-el-fna:
    name: Piazza Jemaa el-Fna
    teaser: Ogni sera arriva su ruote un intero quartiere di ristoranti.
    story: |
      Qui i monumenti quasi mancano, quindi guarda la gente. Di giorno la piazza è dei venditori di spremute e degli acquaioli dal cappello a nappe. Verso sera arrivano carretti che si aprono in cucine, e il fumo sale tra le lampade. Ascolta quel galoppo metallico. Sono le nacchere di ferro degli Gnawa, musicisti i cui antenati attraversarono il Sahara da schiavi.
  bahia-palace:
    name: Palazzo della Bahia
    teaser: La casa di un servitore diventato più forte del suo sultano.
    story: |
      Ba Ahmed, gran visir alla fine dell’Ottocento, governò il Marocco in nome di un ragazzo. Ingrandì la casa del padre inghiottendo quelle vicine, ed ecco perché la pianta ha così poco senso. Alza gli occhi ai soffitti di cedro dipinti a fiori. Quando morì, nel 1900, il giovane sultano fece svuotare le stanze. I soffitti erano troppo difficili da portare via.
  el-badi:
    name: Palazzo El Badi
    teaser: Le cicogne regnano sul palazzo che chiamavano l’Incomparabile.
    story: |
      Immagina questi muri nudi coperti d’oro e di maioliche. Il sultano Ahmad al-Mansur iniziò il palazzo nel 1578, e si dice che pagò il marmo italiano a peso di zucchero. Un secolo dopo, Mulay Ismail cominciò a portare tutto a Meknès. Affacciati sugli aranceti infossati, poi guarda le mura, dove le cicogne battono il becco sopra nidi enormi.
  ben-youssef:
    name: Madrasa Ben Youssef
    teaser: Gli studenti avevano stanze minuscole e una vista magnifica.
    story: |
      La dinastia saadiana costruì questa scuola nel Cinquecento. Mettiti accanto alla vasca e leggi i muri dal basso in alto. Prima viene il fresco mosaico, poi lo stucco traforato come pizzo, poi il cedro scuro dell’Atlante. Le finestrelle di sopra sono delle celle degli studenti. Entra in una, e immagina di imparare le leggi a memoria in una stanza poco più lunga di un letto.
  majorelle:
    name: Giardino Majorelle
    teaser: Un pittore è ricordato per un colore, e lo trovi sui muri.
    story: |
      Il pittore francese Jacques Majorelle passò circa quarant’anni a raccogliere qui cactus, palme e bambù. Dipinse il suo studio di un blu così intenso che oggi porta il suo nome. Dopo la sua morte il giardino inselvatichì, finché Yves Saint Laurent e Pierre Bergé lo comprarono nel 1980. Cerca la colonna romana tra gli alberi. Ricorda lo stilista nel luogo che amava di più.
quiz:
  - ask: Che cos’è una khettara?
    options: [Una torre di guardia, Una tenda del deserto, Un canale sotterraneo, Un mercato di cammelli]
  - ask: Dove cuoce per tradizione la tanjia?
    options: [Nella cenere di un hammam, Su un tetto al sole, Nel forno di un vasaio, Nella sabbia del deserto]
  - ask: A che cosa serviva la Qubba almoravide?
    options: [A lavarsi prima di pregare, A coniare monete, A osservare le stelle, A seppellire un sultano]
  - ask: Che cosa dice la tradizione dei sette santi?
    options: [Costruirono le mura, Dormono soltanto, Diventarono cicogne, Erano fratelli]
  - ask: Che cosa significa il soprannome al-Bahja?
    options: [La rossa, L’assetata, L’antica, La gioiosa]
say:
  tanjia: tangìa
  darija: dàrigia
