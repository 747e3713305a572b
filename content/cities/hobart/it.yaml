name: Hobart
tagline: L'ultimo porto prima dei ghiacci
chapters:
  origins:
    title: Prima che arrivino i francesi
    body: |
      Hobart esiste perché i britannici erano nervosi. Esploratori francesi stavano mappando la Tasmania, così nel 1803 un piccolo gruppo scese in fretta da Sydney e si accampò a Risdon Cove. L'anno dopo David Collins spostò l'insediamento oltre il Derwent, presso un torrente di montagna.

      Era la terra del popolo muwinina. In pochi decenni violenze e malattie devastarono le nazioni aborigene dell'isola, i cui discendenti però sono ancora qui. I deportati costruirono la città, l'olio di balena la arricchì. I coloni si lamentavano che le balene non li lasciassero dormire.

      Stare in capo al mondo ha i suoi vantaggi. Nel 1912 Roald Amundsen sbarcò per telegrafare di aver raggiunto il Polo Sud. Da questi moli partono ancora le navi rompighiaccio.
  food:
    title: Conta le capesante
    body: |
      Quasi tutti gli australiani in un tortino si aspettano il manzo. Addentane uno a Hobart e potresti trovare una capasanta intera, corallo compreso, in una salsa al curry giallo vivo.

      Un tempo si pescavano in quantità nel Derwent e nel vicino canale D'Entrecasteaux, finché i banchi si esaurirono. Oggi molte vengono dallo stretto di Bass. Anche il curry è di qui. Nell'Ottocento Joseph Keen preparava la sua miscela a Kingston, a sud della città. Più tardi il genero scrisse il marchio con enormi pietre bianche su un pendio sopra South Hobart.

      Porta il tuo tortino a Constitution Dock, dove ormeggiano le barche di Sydney dopo la grande regata. Poi fai come i tasmaniani e conta le capesante. Ne va del buon nome del fornaio.
  hiddenGems:
    title: La serra che tiene fuori il caldo
    body: |
      In quasi tutte le serre ti togli il cappotto. Nel giardino botanico di Hobart ce n'è una piccola, a forma di goccia, dove vorrai abbottonarlo. I ventilatori soffiano un vento freddo, e la nebbia attraversa il sentiero.

      È la serra subantartica, una copia dell'isola Macquarie. L'isola vera sta circa a metà strada verso l'Antartide e appartiene alla Tasmania. Non vi cresce un solo albero. Gli scienziati ne hanno riportato i ciuffi d'erba, le piante a cuscino e il cavolo di Macquarie, che i cacciatori di foche mangiavano contro lo scorbuto.

      Versi registrati di pinguini ed elefanti marini completano l'illusione. Pochissimi faranno mai quella dura traversata. Dopo cinque minuti di brividi qui dentro, ti sembrerà di essere uno di loro.
  legends:
    title: Fred cala il sipario
    body: |
      Quando il Theatre Royal aprì, nel 1837, aveva per vicini balenieri e bordelli, e di sotto una taverna chiamata The Shades. Il più antico teatro in attività d'Australia ha avuto tutto il tempo di procurarsi un fantasma. Si chiama Fred.

      Si racconta che fosse un attore, ucciso in una rissa sotto il palco, che non si è mai deciso ad andarsene. Gli artisti parlano di passi e di una figura nella sala vuota.

      Nel 1984 un incendio distrusse il palcoscenico. Ma il sipario tagliafuoco scese, e la bella sala antica si salvò. Nessuno, dicono, era lì per calarlo. Laurence Olivier intervenne una volta contro la demolizione del teatro, ma chiedi dietro le quinte chi sia il suo più grande difensore e ti diranno Fred.
  language:
    title: Una voce su un cilindro di cera
    body: |
      Nel 1899, a Hobart, una donna di nome Fanny Cochrane Smith si chinò verso una tromba d'ottone e cantò. I suoi cilindri di cera sono le sole registrazioni di una persona cresciuta con le lingue originarie della Tasmania.

      La colonizzazione le fece tacere. Ma dagli anni Novanta gli aborigeni tasmaniani ne ricompongono una, con vecchi elenchi di parole e ricordi di famiglia. Si chiama palawa kani e di solito si scrive senza maiuscole. Oggi la imparano i bambini. Per salutare si dice ya.

      In palawa kani l'isola è lutruwita e Hobart è nipaluna. La cima sopra la città si chiama ufficialmente kunyanyi, oltre che monte Wellington, dal 2013. Guarda in alto e dillo. La parola è stata via a lungo, ma la montagna non si è mossa.
landmarks:
  parliament-house:
    name: Parlamento della Tasmania
    teaser: Nato per riscuotere dazi, oggi fa le leggi.
    story: |
      Se ti sembra modesto per un parlamento, è perché fu progettato come dogana. John Lee Archer fece i disegni, e i deportati tagliarono e posarono l'arenaria color miele negli anni dopo il 1830. I legislatori arrivarono poco dopo e per decenni lo divisero con i doganieri. Mettiti sotto gli alberi del prato e nota quanto sono ancora vicini i moli.
  shot-tower:
    name: Torre dei pallini di Taroona
    teaser: Una torre di arenaria costruita per far piovere piombo.
    story: |
      Guarda con quanta cura è incurvato ogni blocco di arenaria. Joseph Moir, un colono scozzese, costruì questa torre nel 1870 per fabbricare pallini da caccia. Il piombo fuso veniva versato in un setaccio in cima, cadendo formava piccole sfere e finiva in una vasca d'acqua. Sali la scala di legno, e il premio sarà tutta l'ampia foce del Derwent.
quiz:
  - ask: Chi telegrafò da Hobart di aver raggiunto il Polo Sud?
    options: [Robert Scott, Ernest Shackleton, Roald Amundsen, Douglas Mawson]
  - ask: Di che cosa sa la salsa del tortino di capesante?
    options: [Di menta, Di curry, Di pomodoro, Di birra]
  - ask: Quale isola imita la serra fredda?
    options: [Bruny, Flinders, Macquarie, Norfolk]
  - ask: Come si chiama il fantasma del Theatre Royal?
    options: [Fred, Jack, Albert, Ned]
  - ask: Come si dice Hobart in palawa kani?
    options: [kunyanyi, lutruwita, ya, nipaluna]
