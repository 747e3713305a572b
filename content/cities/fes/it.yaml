name: Fez
tagline: Migliaia di vicoli e quasi nessuna automobile
chapters:
  origins:
    title: Due rive, due esili
    body: |
      Fez fu fatta da gente cacciata da qualche altra parte. Il fondatore, Idris, era lui stesso un fuggiasco dall'Arabia, che si stabilì presso un fiumicello intorno al 789. Suo figlio costruì una seconda città sull'altra riva.

      All'inizio del IX secolo, famiglie espulse da Cordova dopo una rivolta occuparono un lato. Altre, venute da Kairouan, in Tunisia, presero l'altro. Ogni metà aveva le sue mura e la sua moschea, e litigarono finché gli Almoravidi le unirono, nell'XI secolo. Si chiamano ancora quartiere degli Andalusi e quartiere di Kairouan.

      Secondo la tradizione, due sorelle spesero l'eredità in quelle moschee. Maryam al-Fihri ne costruì una, e nell'859 Fatima iniziò l'altra, la Qarawiyyin. Divenne un'università, che insegna tuttora.
  food:
    title: Piccione sotto lo zucchero a velo
    body: |
      Arriva con l'aria di un dolce, una torta rotonda e dorata, spolverata di zucchero e rigata di cannella. Poi la tagli e trovi il piccione.

      È la pastilla, orgoglio di Fez, che le vecchie famiglie fanno risalire agli antenati andalusi. I volatili stufano con cipolle, zafferano e zenzero. Nel sugo ristretto si rapprendono le uova, e le mandorle fritte si pestano con zucchero e acqua di fiori d'arancio. Ogni cosa ha il suo strato, tra fogli di warqa, che si ottengono picchiettando un impasto umido su una piastra calda. Farli è un mestiere a sé.

      Oggi spesso subentra il pollo, e nessuno te ne farà una colpa. Ma vacci piano se la incontri a un matrimonio. Quel lavoro di un giorno intero è solo l'antipasto.
  hiddenGems:
    title: L'orologio che ha perso il suo segreto
    body: |
      Sulla Talaa Kebira, la via principale che scende nella medina, tutti guardano dove mettono i piedi. Tu guarda in alto, di fronte alla madrasa Bou Inania, e vedrai dodici finestrelle sopra una fila di mensole intagliate.

      È Dar al-Magana, la casa dell'orologio, finita nel 1357 per il sultano Abu Inan. Andava ad acqua. Si pensa che un galleggiante, scendendo in una vasca, tirasse un carrellino dietro il muro. Ogni ora si apriva una finestra e una sfera di metallo cadeva in una ciotola d'ottone, così la strada vedeva e sentiva il tempo.

      Un giorno si fermò, e il meccanismo andò perduto. La facciata è restaurata e gli studiosi hanno le loro teorie. Intanto la via si arrangia con il richiamo alla preghiera.
  legends:
    title: Il piccone d'oro
    body: |
      Il nome arabo della città, Fas, suona quasi come la parola per piccone. Nessun cantastorie poteva lasciarselo sfuggire.

      Un racconto dice che, scavando le prime fondamenta, gli operai urtarono un grande piccone già sepolto. Un altro, che a Mulay Idris ne fu donato uno d'oro e d'argento, con cui tracciò di persona la linea delle mura. Il cronista medievale Ibn Abi Zar, che raccoglieva queste storie, ne offre un terzo. Un vecchio monaco disse a Idris che qui era sorta un'antica città chiamata Saf, e il fondatore si limitò a rovesciare il nome.

      Nessuno dei tre convince gli storici. Idris il giovane riposa in un santuario nel cuore della medina, dove travi messe di traverso nei vicoli tengono ancora i muli a rispettosa distanza.
  language:
    title: La lettera mancante
    body: |
      Ai marocchini basta una frase per riconoscere chi viene da una vecchia famiglia di Fez. A tradirlo è un suono che non c'è.

      L'arabo ha una kappa profonda, la qaf, che nasce in fondo alla gola. In campagna diventa spesso una g dura. Nella parlata tradizionale di Fez si riduce a un piccolo arresto del fiato, e disse, qal, diventa al. La erre, che quasi tutti i marocchini arrotano, si fa morbida e quasi parigina. È un antico accento cittadino, legato alle origini andaluse, e i comici lo usano per fare i ricchi un po' affettati.

      Per sopravvivere conta di più un'altra parola. Se ti gridano balak alle spalle, non fermarti ad ammirare le vocali. Vuol dire attento, e subito dietro c'è un mulo carico.
landmarks:
  bou-inania:
    name: Madrasa Bou Inania
    teaser: Maiolica, stucco, cedro e nemmeno un palmo spoglio.
    story: |
      Leggi il cortile dal basso in alto, prima il mosaico, poi lo stucco intagliato, poi il cedro. Il sultano Abu Inan costruì questa scuola poco dopo il 1350, e gli studenti dormivano nelle stanzette di sopra. Davanti alla sala di preghiera scorre un canale d'acqua del fiume. Si racconta che il sultano gettò i conti nel fiume, perché il bello non è mai caro.
  dar-batha:
    name: Dar Batha
    teaser: Il palazzo estivo di un sultano, quasi tutto giardino.
    story: |
      Dopo tanti vicoli, goditi lo spazio. Il sultano Hassan I iniziò questo palazzo alla fine dell'Ottocento, e ne lasciò più di metà al giardino. Nota che i vialetti piastrellati corrono più in alto delle aiuole, così cammini tra le foglie. È un museo dal 1915. Cerca le ceramiche bianche dipinte con il cobalto, il cosiddetto blu di Fez.
quiz:
  - ask: Da quale città spagnola giunsero esuli nella prima Fez?
    options: [Toledo, Cordova, Valencia, Malaga]
  - ask: Quale carne va nella pastilla tradizionale?
    options: [Agnello, Cammello, Coniglio, Piccione]
  - ask: Che cosa muoveva l'orologio di Dar al-Magana?
    options: [La sabbia, Una molla, L'acqua, Un mulo]
  - ask: Secondo la leggenda, da che cosa prende il nome Fez?
    options: [Da un cappello, Da un piccone, Da un cavallo, Da una fontana]
  - ask: Che cosa significa balak?
    options: [Attento, Benvenuto, Troppo caro, Grazie]
say:
  Qarawiyyin: Carauiìn
  pastilla: pastìia
