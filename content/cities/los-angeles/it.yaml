name: Los Angeles
tagline: Dove la luce è vera e il resto è invenzione
chapters:
  origins:
    title: Eccola, prendetela
    body: |
      Los Angeles nacque nel 1781 con quarantaquattro coloni venuti dal Messico, molti di origine africana e indigena. Si fermarono accanto a un fiumiciattolo, vicino al villaggio tongva di Yaanga. Per oltre un secolo, quel fiume decise quanto potesse crescere il paese.

      Poi arrivò William Mulholland, un irlandese che aveva cominciato pulendo i canali. Costruì un acquedotto nel deserto dalla valle dell’Owens, a più di trecento chilometri, e la gravità fece tutto il lavoro. Gli agenti della città avevano comprato in silenzio i diritti sull’acqua.

      Quando nel 1913 si aprirono le chiuse, disse alla folla: «Eccola. Prendetela». La presero. Il lago Owens diventò polvere, allevatori rovinati fecero saltare la condotta, e Los Angeles non smise più di crescere.
  food:
    title: Perché le scatole sono rosa
    body: |
      Quando in un film qualcuno entra con una scatola rosa di ciambelle, puoi scommettere che la scena è stata girata a Los Angeles. Il motivo porta in Cambogia.

      Nel 1975 Ted Ngoy arrivò in California in fuga dai khmer rossi. Imparò il mestiere nella catena Winchell’s, comprò un negozio suo e poi decine. Fece da garante ad altre famiglie cambogiane e le mise dietro i banconi. Presto gestivano la maggior parte dei negozi di ciambelle indipendenti della regione. Il cartone rosa, si racconta, costava qualche centesimo meno del bianco e somigliava abbastanza al rosso portafortuna.

      Ngoy diventò milionario e perse tutto a Las Vegas. Ma le famiglie hanno tenuto i negozi, e alle tre sono ancora in piedi a friggere.
  hiddenGems:
    title: Trentatré anni di sere
    body: |
      Sabato Rodia era un manovale italiano, alto appena un metro e mezzo, che voleva fare qualcosa di grande. Nel 1921 comprò un terreno triangolare a Watts, e dopo il lavoro si mise a costruire.

      Non aveva ponteggi, né saldatrice, né progetti. Piegava l’acciaio sotto i binari del treno, lo avvolgeva di rete e malta e ci premeva dentro conchiglie, piatti rotti e bottiglie verdi. La sua torre più alta arrivò a una trentina di metri. Dopo trentatré anni regalò tutto a un vicino e se ne andò per sempre.

      Il comune dichiarò pericolanti le Watts Towers. I loro difensori chiesero una prova, e nel 1959 gli ingegneri attaccarono un cavo e tirarono con forza tremenda. A piegarsi fu l’attrezzatura. Le torri sono ancora lì.
  legends:
    title: La maledizione e il puma
    body: |
      Si dice che Griffith Park sia maledetto. Nel 1863, secondo il racconto, un allevatore morente di nome Antonio Feliz fu indotto con l’inganno a cedere queste terre. La nipote Petronilla augurò la rovina a chiunque le possedesse. Gli storici sospettano che l’invettiva sia opera di Horace Bell, pittoresco scrittore locale.

      Ci furono comunque alluvioni e incendi. Un proprietario successivo, Griffith J. Griffith, donò le colline alla città, poi ferì la moglie con uno sparo e finì in prigione.

      Un abitante ebbe più fortuna. Un giovane puma attraversò due autostrade per arrivare qui, e fu scoperto nel 2012. Visse dieci anni da solo, quasi invisibile, fotografato una volta sotto la scritta Hollywood. Quando morì, in migliaia andarono a ricordarlo. Lui non c’era stato bisogno di inventarlo.
  language:
    title: Parole su misura
    body: |
      Negli anni Quaranta, i giovani di origine messicana di Los Angeles andavano a ballare con giacche lunghe e pantaloni a sbuffo. Erano i pachucos, e la loro parlata era ben tagliata come i loro completi. Si chiamava caló, un gergo di frontiera le cui radici risalgono ai gitani di Spagna.

      Un tizio era un vato. Un amico stretto, un carnal. Le scarpe erano calcos, e sì si diceva simón. Nel 1943 gruppi di militari girarono per le strade picchiando questi ragazzi e strappando loro i vestiti, mentre la polizia arrestava soprattutto le vittime.

      Le parole non si potevano strappare. Lalo Guerrero le mise a tempo di swing e boogie, e i nipoti le usano ancora a East Los Angeles. Comincia da órale. Secondo il tono, significa ciao, d’accordo, sbrigati o accidenti.
landmarks:
  griffith-observatory:
    name: Osservatorio Griffith
    teaser: In una città piena di stelle, un uomo lasciò i soldi per vedere quelle vere.
    story: |
      Griffith J. Griffith guardò in un grande telescopio sul monte Wilson e decise che tutti dovevano poterlo fare. Il suo lascito pagò questo osservatorio, aperto nel 1935. Sei astronomi circondano il monumento sul prato. Lì vicino c’è un busto di James Dean, che qui duellò col coltello in Gioventù bruciata. Mettiti di fronte a lui, e avrai la scritta Hollywood sopra la sua spalla.
  chinese-theatre:
    name: Grauman’s Chinese Theatre
    teaser: Scopri se hai le mani più grandi di Marilyn Monroe.
    story: |
      L’impresario Sid Grauman aprì questo cinema nel 1927, con guardiani di pietra arrivati dalla Cina accanto alle porte. Ma tutti guardano per terra. Gli piaceva raccontare che le impronte erano nate da un piede messo per sbaglio nel cemento fresco. Trova Marilyn Monroe, accanto a Jane Russell. Poi cerca le firme più insolite, come il naso di Jimmy Durante e il sigaro di Groucho Marx.
  la-brea-tar-pits:
    name: Pozze di La Brea
    teaser: L’era glaciale ribolle ancora accanto a Wilshire Boulevard.
    story: |
      Questo odore di strada nuova è asfalto naturale, che affiora qui da decine di migliaia di anni. Pochi centimetri bastavano a intrappolare un bisonte. I predatori accorrevano al pasto facile e restavano invischiati, ed ecco perché sono emersi migliaia di lupi preistorici. I mammut nel lago sono modelli, ma le bolle sono vero metano. Attenzione alle scarpe sul prato.
quiz:
  - ask: Da dove prendeva l’acqua l’acquedotto di Mulholland?
    options: [Dalla valle dell’Owens, Dal lago Tahoe, Da Yosemite, Dal Rio Grande]
  - ask: Da quale paese veniva Ted Ngoy?
    options: [Corea, Thailandia, Filippine, Cambogia]
  - ask: Che cosa accadde quando gli ingegneri tirarono le Watts Towers?
    options: [Cadde la più alta, Si piegò l’attrezzatura, Saltarono le conchiglie, Si aprì il terreno]
  - ask: Quale animale visse dieci anni da solo a Griffith Park?
    options: [Un orso nero, Un lupo, Un puma, Un condor]
  - ask: Che cosa sono i calcos nel gergo dei pachucos?
    options: [Monete, Automobili, Scarpe, Cappelli]
say:
  pachucos: paciùcos
  Ngoy: Noi
