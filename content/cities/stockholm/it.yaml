name: Stoccolma
tagline: Quattordici isole che ancora emergono dal mare
chapters:
  origins:
    title: Il suolo si è alzato
    body: |
      Stoccolma deve la sua esistenza a ghiacci sciolti diecimila anni fa. Liberata da quel peso, la Svezia ha cominciato a sollevarsi, e non ha più smesso.

      Al tempo dei vichinghi il Mälaren era una baia del Baltico, e le navi ci entravano dritte. Anche i predoni, che bruciarono Sigtuna nel 1187. Ma l’imbocco si fece sempre più basso, finché la baia divenne un lago, con rapide ai due lati di un’isoletta. Lì bisognava scaricare. Chi teneva l’isola teneva il commercio del ferro e la porta del regno.

      Birger Jarl lo capì e la fortificò. Il nome di Stoccolma compare per la prima volta nel 1252. Oggi in quella stessa corrente si pescano salmoni, davanti al palazzo, da un suolo che guadagna circa quattro millimetri l’anno.
  food:
    title: Il dolce che si prese la colpa
    body: |
      Nelle settimane buie dopo Natale, le vetrine di Stoccolma si riempiono di semlor. Un semla è un panino al cardamomo, svuotato e farcito di pasta di mandorle e panna. Il coperchio torna sopra come un cappellino. Era destinato al martedì grasso, ma la Svezia ha abbandonato il digiuno e si è tenuta il dolce.

      Ha anche dei precedenti. Nel febbraio 1771 re Adolfo Federico pranzò a palazzo con aragosta, caviale e champagne, e chiuse con i suoi dolci preferiti nel latte caldo. Quella sera morì. La tradizione popolare dice che ne mangiò quattordici, anche se probabilmente fu un ictus.

      Nessuno si è scoraggiato. Ogni inverno i giornali nominano giurie di assaggiatori, e i lettori attraversano la città nella fanghiglia per raggiungere il vincitore.
  hiddenGems:
    title: Il bambino che guarda la luna
    body: |
      Stoccolma è piena di re di bronzo a cavallo, ma la sua statua più amata è alta quindici centimetri. Per trovarla vai dietro la chiesa finlandese della città vecchia, a pochi passi dal palazzo, in un cortile tranquillo.

      È un bambino seduto su un lettino di ferro, che si abbraccia le ginocchia. Lo scultore Liss Eriksson ricordava di essere stato così da piccolo, a guardare la luna nelle notti insonni. Fu collocato qui nel 1967, e tutti lo chiamano Järnpojke, il bambino di ferro. In tanti gli hanno accarezzato la testa per avere fortuna che ormai brilla.

      Gli lasciano monete, caramelle e ogni tanto un frutto. E quando arriva il freddo, spunta sempre qualcuno con berretto e sciarpa di lana, fatti su misura.
  legends:
    title: Troppi soli
    body: |
      Una mattina d’aprile del 1535, gli abitanti di Stoccolma videro il cielo pieno di anelli bianchi, su cui brillavano falsi soli. Noi parleremmo di cristalli di ghiaccio. Loro dissero che Dio era in collera.

      Restava da capire con chi. Re Gustavo Vasa stava spogliando le chiese dei loro argenti. Secondo la tradizione, il predicatore Olaus Petri fece dipingere il prodigio e lo mostrò ai fedeli come monito. Il re fiutò un complotto, e avrebbe osservato che i soli falsi erano svaniti mentre quello vero restava.

      Il predicatore fu poi condannato a morte e graziato. Una copia seicentesca del quadro è appesa nella Storkyrkan, la cattedrale. Sotto il presagio c’è la più antica veduta nota di Stoccolma, perfettamente calma.
  language:
    title: Bastano due lettere
    body: |
      A Stoccolma accorciano una parola, le attaccano in fondo una i e una esse, e la fanno propria. Un compagno diventa un kompis. Una celebrità è un kändis. La grande piazza Medborgarplatsen è semplicemente Medis. L’abitudine è fiorita nel gergo cittadino e si è diffusa in tutta la Svezia.

      La sua roccaforte era Södermalm, un tempo isola di portuali e operai. La loro parlata attingeva dagli ambulanti e dal romaní, che ha dato allo svedese la parola comune per ragazza, tjej. Per loro la città era Eken, la quercia, un nome che non c’entra con gli alberi e viene dalla lingua segreta degli ambulanti.

      Il resto del paese si vendica con i numeri. Chiama chi è di Stoccolma nollåtta, zero otto, dal prefisso telefonico.
landmarks:
  vasa-museum:
    name: Museo Vasa
    teaser: Il suo primo viaggio durò più o meno quanto la tua passeggiata fin qui.
    story: |
      Gli alberi sul tetto mostrano quanto era alto. Nel 1628 il vascello da guerra Vasa navigò per circa milletrecento metri, prese una raffica e affondò davanti a tutta la città. L’acqua salmastra tenne lontane le teredini, e nel 1961 riemerse quasi intero. Dentro, guarda i leoni scolpiti sui portelli dei cannoni. Erano aperti, ed è da lì che entrò l’acqua.
  city-hall:
    name: Municipio di Stoccolma
    teaser: Il banchetto dei Nobel si tiene in una Sala Blu tutta rossa.
    story: |
      Ci vollero circa otto milioni di mattoni per questo edificio, inaugurato nel 1923. L’architetto Ragnar Östberg voleva dipingere di blu il salone, ma il mattone nudo gli piacque troppo. Il nome è rimasto, e ogni dicembre ci cenano i premi Nobel. Guarda in alto le tre corone d’oro della Svezia. Ai piedi della torre giace un Birger Jarl dorato, su una tomba vuota.
  royal-palace:
    name: Palazzo Reale
    teaser: Dopo l’incendio, l’architetto ebbe i progetti pronti con rapidità sospetta.
    story: |
      Il castello medievale delle Tre Corone bruciò qui nel 1697, mentre dentro un re morto attendeva la sepoltura. In poche settimane Nicodemus Tessin presentò i disegni di questo blocco dall’aria romana. Le guerre svuotarono le casse, e la famiglia reale traslocò solo nel 1754. Le stanze sono più di seicento. Sul lato nord, cerca i due leoni di bronzo a guardia delle rampe.
quiz:
  - ask: Perché il Mälaren da baia è diventato lago?
    options: [Un re lo sbarrò, La terra si sollevò, Lo chiuse una frana, Lo ostruirono dei relitti]
  - ask: Che cosa c’è dentro un semla?
    options: [Confettura di mirtilli, Mela e cannella, Crema allo zafferano, Pasta di mandorle e panna]
  - ask: Che cosa portano d’inverno al bambino di ferro?
    options: [Una candela, Dei pattini, Berretto e sciarpa, Un ombrello]
  - ask: Che cosa apparve sopra Stoccolma nel 1535?
    options: [Una cometa, Una pioggia di cenere, Anelli e falsi soli, Una luna rossa]
  - ask: Da dove viene il soprannome nollåtta?
    options: [Dal prefisso telefonico, Da una linea del tram, Da un risultato di calcio, Dall’orario di lavoro]
say:
  Järnpojke: Iernpòike
  tjej: scei
  nollåtta: nollòtta
