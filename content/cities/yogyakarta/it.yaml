name: Yogyakarta
tagline: La città del sultano, tra vulcano e oceano
chapters:
  origins:
    title: Il sultano che ospitò una repubblica
    body: |
      L’Indonesia è una repubblica, ma il governatore di Yogyakarta è un sultano. La città ne ha uno dal 1755, quando il trattato di Giyanti divise il regno di Mataram e il principe Mangkubumi costruì il suo palazzo in una foresta.

      Se la famiglia ha conservato il posto, il motivo è più recente. Nel 1945 il sultano Hamengkubuwono IX, che aveva studiato nei Paesi Bassi, si schierò per l’indipendenza. L’anno dopo, con Giacarta troppo pericolosa, invitò qui il nuovo governo. Gli prestò edifici e pagò i funzionari con il proprio tesoro. Non cambiò campo nemmeno con le truppe olandesi per strada.

      La repubblica se ne ricordò. Yogyakarta divenne Regione speciale, trono compreso. L’università Gadjah Mada tenne le prime lezioni nei padiglioni del palazzo, e gli studenti non hanno più smesso di arrivare.
  food:
    title: Giaca a mezzanotte
    body: |
      Il piatto preferito di Yogyakarta non ammette fretta. Il gudeg è giaca acerba, il grosso frutto tropicale, cotta per ore con latte di cocco e zucchero di palma finché è tenera e dolcissima. Le foglie di teak la tingono di bruno rossiccio.

      Si racconta che gli operai che disboscavano per una capitale reale lo cuocessero in pentole così grandi da mescolare con una specie di remo. Oggi arriva con riso, uovo, pollo e krecek, uno stufato piccante di cotenna bovina. Un’intera fila di cucine lo vende in via Wijilan, vicino al palazzo.

      Ma certe cuoche aprono solo a notte fonda. Ti togli le scarpe e ti siedi su una stuoia sul marciapiede, un modo di mangiare detto lesehan. Prima o poi spunta qualcuno con la chitarra.
  hiddenGems:
    title: Una casa a forma di foglia di banano
    body: |
      Per Affandi i pennelli erano troppo lenti. Spremeva il tubetto direttamente sulla tela e lavorava con le dita, dipingendo soli vorticosi, galli da combattimento e, di continuo, la propria faccia. Divenne così uno dei pittori più celebri dell’Indonesia.

      Con lo stesso spirito si costruì la casa lungo il fiume Gajah Wong, sulla strada per Solo. I tetti si curvano come foglie di banano, pare in ricordo di una che lo riparò dalla pioggia. Per la moglie Maryati trasformò un carro da buoi in una stanza.

      Oggi il complesso è un museo, con la sua auto parcheggiata tra i quadri. Morì nel 1990 e in fondo non ha mai traslocato. Lui e Maryati riposano in giardino, tra le gallerie.
  legends:
    title: La regina del mare del sud
    body: |
      Non vestirti di verde sulla spiaggia di Parangtritis. Ti diranno che quel colore appartiene a Ratu Kidul, la Regina del Mare del Sud, che potrebbe prenderti al suo servizio.

      Secondo la leggenda Senopati, fondatore di Mataram, meditò su questa riva con tale intensità che l’oceano bollì. La regina emerse per pregarlo di smettere, e si innamorò. Dopo tre giorni nel palazzo sottomarino, lui tornò con una promessa. Lei avrebbe protetto il regno e sarebbe stata la sposa spirituale di tutti i suoi eredi.

      Il palazzo del sultano sta tra le sue onde e il vulcano Merapi, e si tiene buoni entrambi. Ogni anno i cortigiani portano offerte sui pendii e nella risacca. Per lei ci sono anche dei vestiti.
  language:
    title: Tre modi di mangiare
    body: |
      Prima di chiedere a qualcuno di Yogyakarta se ha mangiato, devi decidere chi è. Il giavanese ha dei livelli. Con un amico, mangiare si dice mangan. Nel parlare cortese è nedha. Per tua nonna o per il sultano è dhahar, parola che non devi mai usare per te.

      Il livello familiare si chiama ngoko, quello raffinato krama, e questa città di corte è famosa per come li padroneggia. Per paura di sbagliare, i giovani spesso si rifugiano nell’indonesiano. L’antica scrittura giavanese, hanacaraka, si arriccia ancora sulle targhe delle vie.

      Per fortuna una sola parola ti porterà lontano. Monggo significa prego, avanti, dopo di lei. Dilla con un lieve inchino e indica la strada con il pollice. L’indice sarebbe scortese.
landmarks:
  kraton:
    name: Palazzo del Sultano
    teaser: Una reggia di padiglioni aperti, dove il sovrano abita ancora.
    story: |
      Il Kraton è una successione di cortili sabbiosi e padiglioni quasi senza pareti. Trova il Padiglione d’Oro e guarda i pilastri intagliati e l’alto tetto. Poi osserva i servitori, scalzi, in batik e copricapo impeccabile, molti con un pugnale infilato dietro la cintura. Servono per onore e per una paga minima. Se senti dei gong di bronzo, seguili fino al gamelan.
  taman-sari:
    name: Taman Sari
    teaser: Vasche reali, quel che resta di un mondo d’acqua.
    story: |
      Il primo sultano creò questo giardino di delizie nel Settecento, con laghi, isole e passaggi sott’acqua. Un terremoto lo rovinò, e sui laghi prosciugati crebbe un quartiere. Accanto alle vasche cerca la torre da cui, si dice, guardava le donne di corte fare il bagno. Sopra i portali, volti dagli occhi sporgenti tengono lontano il male.
quiz:
  - ask: Che cosa offrì il sultano al nuovo governo indonesiano?
    options: [Una flotta, Una sede nella sua città, Una corona, Un’isola]
  - ask: Qual è l’ingrediente principale del gudeg?
    options: [Il mango, La giaca, La manioca, La papaia]
  - ask: A che cosa somigliano i tetti della casa di Affandi?
    options: [A conchiglie, A corna di bufalo, A foglie di banano, A vele]
  - ask: Quale colore appartiene a Ratu Kidul?
    options: [Il rosso, Il bianco, Il giallo, Il verde]
  - ask: Con che cosa devi indicare a Yogyakarta?
    options: [Con il pollice, Con il mento, Con il gomito, Con l’indice]
say:
  Yogyakarta: Gioggiakarta
