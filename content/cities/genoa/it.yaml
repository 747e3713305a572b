name: Genova
tagline: Palazzi superbi in fondo ai vicoli
chapters:
  origins:
    title: Ospiti estratti a sorte
    body: |
      Con i monti alle spalle e quasi nessun campo da arare, Genova aveva solo il mare. Le sue galee batterono Pisa alla Meloria nel 1284, e i suoi mercanti aprirono bottega perfino in Crimea. Poi trovarono di meglio delle merci. Prestarono denaro, soprattutto ai re di Spagna.

      I guadagni diventarono palazzi, come quelli dell'attuale via Garibaldi. Ma una repubblica non ha una corte, e allora dove sistemare un principe in visita?

      Dal 1576 le case più belle furono iscritte in elenchi, i Rolli, secondo il loro splendore. Quando arrivava un ospite di Stato si tirava a sorte, e il vincitore pagava tutto. Quarantadue di quei palazzi sono oggi patrimonio dell'umanità. Non per niente la chiamano la Superba.
  food:
    title: Sette cose in un mortaio
    body: |
      Genova ospita un campionato mondiale in cui il frullatore è vietato. Cento concorrenti si mettono davanti a mortai di marmo con pestelli di legno, e tutti fanno il pesto. Il nome vuol dire semplicemente pestato.

      Gli ingredienti sono sette, basilico, pinoli, aglio, sale, olio d'oliva, parmigiano e pecorino. Il basilico dev'essere giovane e a foglia piccola, meglio se di Pra, nel ponente cittadino. La salsa non si cuoce mai. Condisce trofie o trenette, spesso con patate e fagiolini bolliti nella stessa pentola.

      Quanto conta? L'aeroporto ha fatto un'eccezione alla regola sui liquidi nel bagaglio a mano, perché i vasetti potessero volare. Ai controlli ne sequestravano a centinaia, e certe cose sono davvero troppo tristi.
  hiddenGems:
    title: Il castello del capitano
    body: |
      Vicino alla stazione Principe sali su una piccola cabina che si infila nella collina, si ferma, ci pensa un attimo e poi parte in verticale. L'ascensore di Montegalletto è il modo giusto per far visita al capitano Enrico D'Albertis.

      Fece tre volte il giro del mondo e disegnò un centinaio di meridiane. Nel 1893 rifece la rotta di Colombo con copie degli antichi strumenti. In patria si costruì un finto castello medievale su un bastione delle mura, con tanto di salotto turco e cabina di nave.

      Lasciò tutto a Genova, e oggi è il Museo delle culture del mondo. Esci sulla terrazza. Anche a terra, il capitano fece in modo di veder entrare ogni nave.
  legends:
    title: Lo smeraldo che si ruppe
    body: |
      Nel 1101 i crociati genovesi di Guglielmo Embriaco presero parte al sacco di Cesarea. Nel bottino, dice la tradizione, c'era un piatto esagonale di un verde luminoso. Di certo era stato ricavato da un unico smeraldo.

      La leggenda crebbe. La regina di Saba lo aveva donato a Salomone. Gesù vi aveva mangiato nell'Ultima Cena. Era, insomma, il Santo Graal, e per secoli il Sacro Catino restò sotto chiave, lontano da chiunque potesse esaminarlo.

      Poi Napoleone lo fece portare a Parigi, dove gli esperti gli diedero un'occhiata. Era vetro. Peggio ancora, tornò a casa in pezzi. I genovesi lo ripararono e lo rimisero nel tesoro di San Lorenzo, dove risplende proprio come prima.
  language:
    title: Nostalgia in zeneize
    body: |
      Ascolta due anziani sul molo e potresti scambiarli per brasiliani. Parlano zeneize, la lingua cantilenante di Zena, come Genova chiama se stessa. I vicoli sono caruggi, e il brontolio, un'arte locale, è il mugugno.

      Gli emigranti portarono questi suoni a Buenos Aires, dove i tifosi del Boca Juniors si chiamano ancora Xeneizes. La canzone più amata della città, Ma se ghe penso, parla di uno di loro, a cui basta pensare a casa per vedere il mare.

      Nel 1984 Fabrizio De André incise un intero album in genovese, Creuza de mä, dal nome dei viottoli fra i muri che scendono alla riva. Pochi italiani lo capivano, e diventò un classico. Di notte esce ancora dai bar del centro storico.
landmarks:
  lanterna:
    name: La Lanterna
    teaser: La prima cosa di casa che vedeva un marinaio genovese.
    story: |
      Due snelle torri quadrate, una sopra l'altra, si alzano per circa settantasette metri sulla roccia. Il faro prese questa forma nel 1543, dopo che le cannonate avevano rovinato il precedente. Cerca la croce rossa della città dipinta sul fianco. Nel 1449 uno dei custodi era Antonio Colombo, il cui nipote Cristoforo l'avrebbe perso di vista di parecchio.
  palazzo-san-giorgio:
    name: Palazzo San Giorgio
    teaser: Un palazzo dipinto che fu prigione e banca.
    story: |
      Sul lato del porto cerca san Giorgio e il drago, fra ornamenti quasi tutti dipinti. Poi passa sul retro, fra i mattoni e la pietra del 1260. La tradizione vuole che Marco Polo, prigioniero di guerra, abbia dettato qui i suoi viaggi. Più tardi ospitò il Banco di San Giorgio, fondato nel 1407, così potente da governare per un periodo la Corsica.
quiz:
  - ask: Che cos'erano i Rolli?
    options: [Galee da guerra, Monete d'oro, Elenchi di palazzi, Porte della città]
  - ask: Dove cresce il basilico ideale per il pesto?
    options: [A Nervi, A Pra, A Portofino, A Boccadasse]
  - ask: Che cosa disegnò a decine il capitano D'Albertis?
    options: [Fari, Meridiane, Velieri, Fontane]
  - ask: Di che cosa è fatto davvero il Sacro Catino?
    options: [Di vetro, Di giada, Di smeraldo, Di marmo]
  - ask: Che cos'è il mugugno?
    options: [Un vicolo, Un vento, Una zuppa, Il brontolio]
