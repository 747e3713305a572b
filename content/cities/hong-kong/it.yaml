name: Hong Kong
tagline: Un porto profumato, impilato fino al cielo
chapters:
  origins:
    title: Novantanove anni
    body: |
      Il nome significa porto profumato, forse per l'incenso che si imbarcava in un'insenatura di Aberdeen. Il carico che cambiò tutto fu l'oppio. Quando la Cina cercò di fermarne il commercio, la Gran Bretagna le fece guerra, e nel 1841 prese l'isola.

      Il ministro degli Esteri, lord Palmerston, non ne fu colpito. La definì un'isola sterile, quasi senza una casa, benché ci vivessero migliaia di persone. Nel 1860 si aggiunse Kowloon. Poi, nel 1898, i britannici ottennero i Nuovi Territori, molto più vasti, ma solo in affitto. Novantanove anni sembravano un'eternità.

      Arrivarono i profughi, poi le fabbriche, poi le banche. La città si allargò sulla terra affittata fino a diventarne inseparabile. E così, in una mezzanotte piovosa del 1997, tutto tornò alla Cina.
  food:
    title: Il tè filtrato con la calza
    body: |
      Nel tè al latte della calza di seta non c'entra nessuna calza. Il nome viene dal lungo filtro di stoffa, che con l'uso prende proprio quel colore.

      Dopo la Seconda guerra mondiale, pochi a Hong Kong potevano permettersi un ristorante occidentale. Così le tavole calde, i cha chaan teng, crearono le loro versioni. Il tè del pomeriggio divenne un Ceylon fortissimo, passato più volte nella stoffa e ammorbidito con latte evaporato. I maccheroni finirono in brodo, col prosciutto, a colazione. Oggi la tecnica del tè è patrimonio ufficiale della città.

      Dividi il tavolo, ordina in fretta e aggiungi un panino all'ananas, che non contiene ananas. Se esiti fra tè e caffè, prendili insieme. È lo yuenyeung, dal nome delle anatre mandarine, coppia spaiata e inseparabile.
  hiddenGems:
    title: Il villaggio davanti al bosco
    body: |
      Circa tre quarti di Hong Kong sono campagna, e all'estremo nord-est c'è un villaggio senza strada. A Lai Chi Wo si arriva in barca, o con due ore di cammino.

      Famiglie hakka si stabilirono qui più di trecento anni fa. Costruirono circa duecento case in file strette dietro un muro, e custodirono alle loro spalle un bosco feng shui che nessuno poteva abbattere. Sulla riva, le mangrovie stendono radici come nastri ondulati. Dagli anni intorno al 1960 i giovani partirono, molti per le cucine dei ristoranti britannici, e i campi inselvatichirono.

      Ora alcuni sono tornati, insieme a nuovi contadini. Si è ripiantato il riso. E all'ombra degli alberi cresce qualcosa che gli antenati non avevano mai provato, il caffè di Hong Kong.
  legends:
    title: Il nono drago
    body: |
      Kowloon vuol dire nove draghi. Conta i monti alle sue spalle, dice la leggenda, e scoprirai che ne manca uno.

      Dopo il 1270 gli ultimi Song fuggivano a sud davanti ai mongoli, con due fratellini che furono imperatori uno dopo l'altro. Si rifugiarono davvero presso questo porto. Si racconta che l'imperatore bambino, guardando otto cime, dichiarò che in ognuna doveva abitare un drago. Un cortigiano lo corresse con garbo. Erano nove, perché anche un imperatore è un drago.

      La dinastia finì nel 1279 in una battaglia navale, e il più piccolo annegò. Gli abitanti ne ricordarono il passaggio incidendo su un masso Sung Wong Toi, terrazza dei re Song. Ne resta un pezzo in un giardinetto, e una stazione della metropolitana ne porta il nome.
  language:
    title: Aggiungi olio
    body: |
      Prima di un esame o di una maratona, un amico di Hong Kong ti manderà due misteriose parole inglesi. Add oil, aggiungi olio. È il calco del cantonese ga yau, che significa forza, e nel 2018 è entrato nel dizionario di Oxford.

      Lo scambio va nei due sensi. Il cantonese ha trasformato bus in baa-si. Il taxi è dik-si, e la fragola, strawberry, è si-do-be-lei. Ogni sillaba porta uno di sei toni, un paradiso per i giochi di parole. Otto suona come arricchirsi e quattro come morte, perciò molti grattacieli non hanno il quarto piano.

      Se impari una sola espressione, scegli m-goi. Vale per favore, grazie e permesso, chiama il cameriere e apre la folla. Ma non usarla per un regalo. I regali hanno un grazie tutto loro, do-je.
landmarks:
  clock-tower:
    name: Torre dell'Orologio
    teaser: La stazione se n'è andata, l'orologio aspetta ancora.
    story: |
      Questa torre di mattoni rossi e granito sembra un po' sola, e lo è. Fu completata nel 1915 come parte del capolinea della ferrovia di Canton. Per innumerevoli nuovi arrivati fu la prima immagine di un'altra vita. La stazione fu demolita nel 1978, nonostante le proteste, e si salvò solo la torre. Lo Star Ferry, che imbarcava quei viaggiatori, parte ancora qui accanto.
  statue-square:
    name: Statue Square
    teaser: I reali sono partiti, e la piazza è rimasta a un banchiere.
    story: |
      Qui troneggiava la regina Vittoria tra altri bronzi reali, finché gli occupanti giapponesi non li portarono via per fonderli. Lei sopravvisse e traslocò in un parco. L'uomo che vedi è sir Thomas Jackson, banchiere. Attraversa fino alla sua banca e cerca i due leoni, Stephen e Stitt, segnati dalle schegge nel 1941. La domenica la piazza si riempie di collaboratrici domestiche filippine nel giorno libero.
  tai-kwun:
    name: Tai Kwun
    teaser: Arresto, processo e carcere allo stesso indirizzo.
    story: |
      Il tribunale con le colonne è la tappa intermedia di un sistema molto efficiente. Sotto c'era la centrale di polizia, sopra la prigione Victoria, così un sospettato veniva accusato, giudicato e rinchiuso senza lasciare l'isolato. Lo chiamavano Tai Kwun, la grande caserma. Tra i detenuti ci fu Ho Chi Minh. Dal 2018 è un centro d'arte. Sali a guardare dentro le celle.
quiz:
  - ask: Per quanto tempo la Gran Bretagna affittò i Nuovi Territori?
    options: [Cinquant'anni, Novantanove anni, Centocinquant'anni, Venticinque anni]
  - ask: Che cos'è lo yuenyeung?
    options: [Anatra arrosto, Un panino all'ananas, Tè mescolato a caffè, Maccheroni in brodo]
  - ask: Quale nuova coltura cresce a Lai Chi Wo?
    options: [Il caffè, L'olivo, Il cotone, Il luppolo]
  - ask: Nella leggenda, chi è il nono drago di Kowloon?
    options: [Un generale mongolo, Un pescatore, L'imperatore bambino, Una dea del mare]
  - ask: Che cosa intende un amico con «add oil»?
    options: [Paga il conto, Rallenta, Mangia di più, Forza]
say:
  Kowloon: Kaulùn
  do-je: do ze
