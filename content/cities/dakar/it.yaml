name: Dakar
tagline: Tamburi e piroghe sulla punta occidentale dell'Africa
chapters:
  origins:
    title: La repubblica dei pescatori
    body: |
      Prima di essere una capitale, Dakar fu una repubblica di pescatori. I lebu vivevano sulla penisola di Capo Verde, estremo occidentale dell'Africa continentale, quando nel 1444 arrivarono i portoghesi. Gli europei presero l'isoletta di Gorée e vi praticarono la tratta degli schiavi. Di fronte c'era il villaggio lebu di Ndakaaru.

      Dopo il 1790 i lebu si staccarono dal regno del Cayor. Scelsero un capo, il Serigne di Ndakaaru, e si governarono attraverso consigli. La Francia si impose nel 1857, costruì porto e ferrovia e in seguito diresse da qui l'Africa Occidentale Francese.

      Nel 1960 Dakar divenne capitale del Senegal indipendente, con un poeta per presidente, Léopold Sédar Senghor. I lebu hanno ancora i loro dignitari, e spingono ancora le piroghe tra le onde.
  food:
    title: Ognuno dal suo lato del piatto
    body: |
      Il pranzo a Dakar ha un solo piatto e molte mani. Ceebu jën significa semplicemente riso e pesce, ma richiede tutta la mattina. Il pesce, farcito di prezzemolo, aglio e peperoncino, cuoce nel pomodoro con manioca, cavolo e carote. Il riso va per ultimo e si beve il brodo.

      La tradizione lo attribuisce a Penda Mbaye, cuoca di Saint-Louis, nel nord. Il riso spezzato era un'importazione coloniale a buon mercato dall'Indocina, e il Senegal finì per preferirlo. Nel 2021 l'Unesco ha dichiarato il piatto patrimonio.

      Siediti attorno al vassoio comune, usa la mano destra e resta nello spicchio davanti a te. Non serve allungarsi verso il pesce. Chi ti ospita ne staccherà i bocconi migliori e li poserà con discrezione dalla tua parte.
  hiddenGems:
    title: Quel che lasciarono gli operai
    body: |
      Quando gli operai cinesi finirono il grande stadio di Dakar, dopo il 1980, lasciarono il loro accampamento. Le baracche lunghe e basse rimasero tra gli alberi, lungo la strada per Yoff. Gli artisti della città, sfrattati dai loro studi in centro, colsero l'occasione.

      Dal 1998 il campo è ufficialmente il Village des Arts. Ospita una cinquantina di atelier e una galleria. Pittori, ceramisti e fotografi lavorano a porte aperte, e sculture di rottami saldati aspettano nella sabbia come vicini in attesa di notizie.

      Ogni due anni circa, la biennale Dak'Art richiama collezionisti da tutto il mondo. Tu vieni in un pomeriggio qualunque. Saluta come si deve, chiedi a che cosa lavorano, e forse sarai ancora lì al terzo bicchiere di tè.
  legends:
    title: Il padrone delle isole
    body: |
      Davanti all'affollata costa occidentale di Dakar ci sono isole dove non vive nessuno. I lebu ti diranno che le isole della Madeleine sono già occupate. Appartengono a Leuk Daour, lo spirito protettore della città, che si dice percorra di notte le strade in forma di cavallo.

      Non ama gli inquilini. Si racconta che un francese di nome Lacombe volle costruirvi una casa, e che lo spirito continuava a disfargli il lavoro. Le guide mostrano ancora il rudere.

      Alla fauna è andata bene. Le nere scogliere vulcaniche sono oggi un parco nazionale dove nidificano i fetonti dal becco rosso, con la lunga coda bianca. Perfino i baobab crescono bassi e chini. I botanici danno la colpa al vento, ma sembra proprio rispetto.
  language:
    title: Sono qui
    body: |
      I documenti sono in francese, ma Dakar vive in wolof, e il wolof non ha fretta. Ti chiedono na nga def, come va? Rispondi maa ngi fi, sono qui. Poi tocca alla famiglia, alla salute, alla mattinata. Comunque stiano le cose, la risposta è jàmm rekk, solo pace.

      Ringrazia con jërëjëf e sentirai ñoo ko bokk, lo condividiamo. È lo spirito della teranga, l'ospitalità tanto cara al Senegal che i suoi calciatori sono i Leoni della Teranga.

      Dopo mezzanotte la lingua sale sul palco. Il mbalax, la musica che Youssou N'Dour ha portato dai locali di Dakar al mondo, prende il nome wolof di un ritmo di tamburo. Chiedi a chiunque come va alle quattro del mattino. È ancora qui.
landmarks:
  renaissance-monument:
    name: Monumento al Rinascimento africano
    teaser: Una famiglia alta una cinquantina di metri e una polemica altrettanto grande.
    story: |
      Un uomo, una donna e un bambino erompono da un'antica collina vulcanica. Il monumento fu inaugurato nel 2010, per i cinquant'anni dell'indipendenza, e costruito da uno studio statale nordcoreano. Dakar discusse aspramente del costo e dell'abito succinto della donna. Sali la lunga scalinata e segui il dito del bambino verso l'Atlantico. Il berretto dell'uomo nasconde un belvedere.
  house-of-slaves:
    name: Casa degli Schiavi
    teaser: Tra due scale ricurve, una piccola porta si apre sul mare.
    story: |
      Dal cortile, guarda tra le due scale. Un corridoio buio finisce in un rettangolo di oceano, la Porta del non ritorno. Gli storici discutono su quanti prigionieri passarono proprio da questa casa di Gorée. Boubacar Joseph Ndiaye, a lungo suo conservatore, ne fece un memoriale per i milioni di persone strappate all'Africa. Qui i visitatori di solito tacciono. Prenditi il tuo tempo.
quiz:
  - ask: Quale popolo fondò una repubblica sulla penisola di Dakar?
    options: [I lebu, I fulani, I diola, I soninke]
  - ask: Che cosa significa ceebu jën?
    options: [Pollo e cipolle, Riso e pesce, Miglio e latte, Agnello e arachidi]
  - ask: Che cos'era prima il Village des Arts?
    options: [Un carcere, Un deposito ferroviario, Un mercato del pesce, Un campo di operai]
  - ask: In quale forma si aggirerebbe Leuk Daour?
    options: [Leone, Serpente, Cavallo, Pellicano]
  - ask: Che cos'è la teranga?
    options: [Un tamburo, Una piroga, L'ospitalità, Il coraggio]
say:
  jën: gen
  jërëjëf: geregèf
