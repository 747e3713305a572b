name: Nashville
tagline: Dove il cameriere ha scritto una canzone migliore
chapters:
  origins:
    title: Offerto da un'assicurazione sulla vita
    body: |
      Nashville fu fondata nel 1779 da coloni che avrebbero attraversato il fiume Cumberland ghiacciato il giorno di Natale. Diventò un posto rispettabile di università, banche e stampatori di bibbie, che amava farsi chiamare l'Atene del Sud. I violini di campagna non erano previsti.

      Ma nel 1925 una compagnia di assicurazioni aprì una radio per vendere polizze. Si chiamava WSM, sigla inglese di proteggiamo milioni di persone. Un sabato sera lasciò suonare il violino a un vecchio contadino, e piovvero lettere. Il programma veniva dopo la musica classica, così l'annunciatore scherzò che dopo la grande opera arrivava il Grand Ole Opry.

      La buona società morì di vergogna. Ma i cantanti vennero per andare in onda, e gli studi per registrarli. La trasmissione non si è mai fermata.
  food:
    title: Vendetta con cetriolini
    body: |
      Thornton Prince era un bell'uomo che rincasò tardi una volta di troppo. La famiglia la racconta così. Una domenica mattina degli anni Trenta, la fidanzata gli preparò il solito pollo fritto e ci mise tutto il peperoncino che riuscì a trovare. Poi aspettò.

      A lui piacque moltissimo. Ricostruì la ricetta e aprì un chiosco. Il nome di lei, ingiustamente, è stato dimenticato.

      L'hot chicken si spennella di cayenna e grasso di frittura finché è rosso scuro, e si posa sul pane bianco con i cetriolini. Per una settantina d'anni si mangiò soprattutto nei quartieri neri, anche se i divi dell'Opry ci si infilavano dopo lo spettacolo. Oggi è copiato ovunque, e Prince's è ancora della famiglia grazie alla pronipote André Prince Jeffries. Ordina quello delicato. Non lo è.
  hiddenGems:
    title: La stella sulla collina
    body: |
      A sud del centro, su una collina circondata da autostrade, bassi muri di calcare corrono a zigzag nell'erba alta. È Fort Negley, il più grande forte in pietra dell'entroterra nella guerra di secessione, e potresti non trovarci nessuno.

      Nashville cadde in mano all'Unione nel 1862, e si riempì di gente in fuga dalla schiavitù. L'esercito mise più di duemilasettecento operai neri a costruire il forte. Alcuni erano volontari, altri furono presi con la forza, perfino in chiesa. Ne morirono centinaia, e pochi furono pagati. I superstiti fondarono un quartiere ai suoi piedi.

      Quando dei costruttori vollero edificare sui pendii, discendenti e storici li respinsero. Gli elenchi degli operai si erano conservati, e da allora i loro nomi sono stati letti qui ad alta voce. Ci vuole molto tempo.
  legends:
    title: Che cosa disse la regina
    body: |
      Chiedi perché questa è la Città della Musica, e ti parleranno della regina Vittoria. I cappelli da cowboy non c'entrano niente.

      La Fisk University fu fondata dopo la guerra di secessione per gli schiavi liberati, e nel 1871 era quasi fallita. Nove studenti partirono in tournée. Respinti dagli alberghi, guadagnarono poco finché non cantarono gli spiritual dei loro genitori, che quasi nessun estraneo aveva sentito. Nel 1873 i Jubilee Singers si esibirono per la regina. Lei si commosse tanto, si dice, da dichiarare che dovevano venire da una città di musica.

      Della frase non c'è traccia, e il soprannome lo diffuse molto più tardi un annunciatore radiofonico. Ma i cantanti sono esistiti, ed esiste la Jubilee Hall, costruita dalle loro voci.
  language:
    title: Una città che parla in numeri
    body: |
      Ascolta due musicisti prima di una serata sulla Broadway, e forse uno dirà quindici undici, quarantaquattro undici. L'altro annuisce. Ha appena imparato una canzone.

      È il sistema numerico di Nashville. Alla fine degli anni Cinquanta i turnisti dovevano incidere diversi brani in tre ore, e molti non leggevano la musica. Neal Matthews, corista di Elvis con i Jordanaires, cominciò a scrivere gli accordi come numeri. L'uno è casa, il quattro e il cinque sono i vicini. Se il cantante cambia tonalità, non c'è nulla da riscrivere. Un accordo lasciato risuonare è un diamante.

      Lo si segnala perfino con le dita, così degli sconosciuti suonano insieme tutta la notte. I nomi delle strade sono più difficili. Demonbreun, da un mercante di pellicce francocanadese, sconfigge i forestieri da due secoli.
landmarks:
  parthenon:
    name: Partenone
    teaser: L'Atene del Sud ha preso il soprannome alla lettera.
    story: |
      Questa copia a grandezza naturale fu costruita in gesso e legno per un'esposizione, nel 1897. Nessuno ebbe il cuore di abbatterla, così fu rifatta in cemento. Guarda i frontoni, dove tutti gli dèi hanno ancora la testa. Dentro c'è un'Atena dorata di quasi tredici metri, dello scultore locale Alan LeQuire. La piccola Vittoria che tiene in mano è grande quanto un uomo alto.
  country-music-hall-of-fame:
    name: Country Music Hall of Fame
    teaser: Tutto l'edificio è un rebus musicale. Comincia dalle finestre.
    story: |
      Fai un passo indietro e leggi la facciata. Le alte finestre scure sono disposte come i tasti neri di un pianoforte. L'estremità del tetto si impenna come la pinna di una Cadillac. La rotonda è coronata da dischi di vari formati e dalla copia di un'antenna radio. Dall'alto, l'edificio è una chiave di basso. Dentro puoi vedere la limousine dorata di Elvis Presley.
quiz:
  - ask: Che tipo di azienda aprì la radio WSM?
    options: [Una ferrovia, Un mulino, Una stamperia di bibbie, Un'assicurazione]
  - ask: Secondo la famiglia, perché nacque l'hot chicken?
    options: [Per vendetta, Per un matrimonio, Contro il raffreddore, Per scommessa]
  - ask: Di che cosa è fatto Fort Negley?
    options: [Di tronchi, Di mattoni, Di balle di cotone, Di calcare]
  - ask: Per chi cantarono i Jubilee Singers nel 1873?
    options: [Per il papa, Per la regina Vittoria, Per Abraham Lincoln, Per lo zar]
  - ask: Che cosa indicano i numeri nel sistema di Nashville?
    options: [Le strofe, I compensi, Gli accordi, Gli studi]
say:
  Nashville: Nèshvil
  Demonbreun: Demònbrian
