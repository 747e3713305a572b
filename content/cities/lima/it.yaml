name: Lima
tagline: Una città nel deserto, avvolta dalla nebbia
chapters:
  origins:
    title: Pizarro arrivò d'estate
    body: |
      Francisco Pizarro scelse la sua capitale a gennaio, e gennaio a Lima è bellissimo. Vide il sole, un buon porto vicino e una valle verde, irrigata da canali che gli Ychsma curavano da molto prima degli Inca. Il diciotto di quel mese, nel 1535, fondò la Città dei Re.

      Poi venne l'inverno. La fredda corrente di Humboldt mette su questa costa, per metà dell'anno, un coperchio di nubi di un colore che qui chiamano pancia d'asino. Non piove quasi mai, eppure niente asciuga. Ai limegni piace dire che i vinti consigliarono il posto per vendetta.

      La città prosperò lo stesso. Per circa due secoli governò quasi tutto il Sudamerica spagnolo, e l'argento di Potosí passava dai suoi registri. Delle grondaie continua a fare a meno.
  food:
    title: Cinque minuti nel lime
    body: |
      La nonna del tuo amico di Lima lasciava il pesce per ore nel succo di lime, finché era bianco fino al cuore. Fallo oggi e chiuderai il ristorante.

      Su questa costa si mangiava pesce marinato molto prima che gli spagnoli portassero agrumi e cipolle. Ma il ceviche di oggi deve molto agli immigrati giapponesi, arrivati dal 1899. I loro discendenti, i nikkei, sapevano tagliare il pesce crudo e quando lasciarlo in pace. L'attesa si ridusse a minuti. Solo pesce, sale, peperoncino, cipolla rossa e piccoli lime aspri, con patata dolce e grossi chicchi di mais per calmare le acque.

      È un piatto da pranzo, e i locali tradizionali chiudono nel pomeriggio. Non lasciare il succo torbido nel piatto. È la leche de tigre, il latte di tigre, e si beve.
  hiddenGems:
    title: Colline che bevono la nebbia
    body: |
      Per metà dell'anno le Lomas de Lúcumo sembrano la Luna. Stanno al margine sud di Lima, a Pachacámac, brulle e marroni. Torna ad agosto e penserai di aver sbagliato indirizzo.

      La nebbia invernale che intristisce la città scivola verso l'interno e si impiglia in questi pendii. Semi e bulbi che aspettavano nella polvere si svegliano, e il deserto diventa verde come l'Irlanda quasi senza pioggia. Sulle rocce siedono le viscacce, simili a conigli dalla coda lunga. A inizio stagione puoi trovare l'amancay giallo, il fiore di Lima, che dura pochi giorni.

      Gli abitanti di Quebrada Verde curano i sentieri e li hanno difesi dalle cave. Mettiti gli scarponi. In questo deserto ci si infanga parecchio.
  legends:
    title: Cane, gatto e topo
    body: |
      Martino de Porres nacque a Lima nel 1579, da un gentiluomo spagnolo e da una donna nera affrancata di Panama. Le regole del tempo lo tennero al grado più umile nel convento di Santo Domingo. Spazzava, tagliava i capelli e curava chiunque arrivasse.

      I racconti superarono presto i fatti. Lo vedevano in due posti insieme. Gli vietarono di fare miracoli senza permesso, così, quando un muratore cadde dall'impalcatura, Martino lo lasciò ad aspettare a mezz'aria e andò a chiederlo. La storia più amata dice che convinse un cane, un gatto e un topo a mangiare dallo stesso piatto.

      Fu fatto santo nel 1962. Cercalo sui cruscotti e nelle cucine di tutta la città, con la scopa in mano e i tre commensali ai piedi.
  language:
    title: Che vergogna, che avocado
    body: |
      Lima prende il nome da un chiacchierone. Un oracolo di questa valle era detto in quechua costiero Limaq, colui che parla, e gli spagnoli lasciarono cadere l'ultimo suono. Il fiume Rímac è la stessa parola con l'accento di montagna.

      La città parla ancora, soprattutto di cibo, anche quando intende altro. Il tuo amico del cuore è il tuo causa, che è pure un piatto freddo di patate. Se qualcosa è imbarazzante dici qué palta, che avocado. Essere sfortunati è essere piña, ananas. Un problema difficile è una yuca, una manioca, e uno facile una papaya. Chi esagera per impressionarti ti sta dando floro, parole fiorite.

      Così a Lima uno può raccontare che l'esame era manioca e lui è stato molto ananas. Gli amici ne saranno sinceramente dispiaciuti.
landmarks:
  cathedral:
    name: Cattedrale di Lima
    teaser: Per quasi un secolo si è reso omaggio al Pizarro sbagliato.
    story: |
      Guarda le volte. Imitano la pietra, ma sono di legno e gesso, lezione imparata dai terremoti. Poi va' alla cappella dei mosaici, subito a destra, dove giace Pizarro. Per decenni fu esposta una mummia come sua. Nel 1977 degli operai trovarono nella cripta una cassetta di piombo con il suo nome e dentro un teschio. I colpi di spada corrispondevano al suo assassinio.
  huaca-pucllana:
    name: Huaca Pucllana
    teaser: Una piramide di mattoni crudi, ordinati come libri.
    story: |
      Avvicinati e guarda come i piccoli mattoni stanno in piedi, un po' inclinati, con degli spazi in mezzo. Gli archeologi la chiamano tecnica della libreria, e permette ai muri di reggere i terremoti. Genti della cultura Lima li modellarono a mano circa millecinquecento anni fa. In una città piovosa si sarebbe sciolto tutto. C'è chi la ricorda come una collina dove si correva in moto.
  larco-museum:
    name: Museo Larco
    teaser: Qui ti lasciano entrare nei depositi.
    story: |
      Sali tra le buganvillee fino a una villa bianca, costruita su un'antica piramide. Rafael Larco Hoyle fondò la collezione nel 1926, a venticinque anni. Cerca i vasi ritratto dei Moche, così personali che riconosceresti quegli uomini per strada. Poi entra nei depositi, dove circa trentamila ceramiche arrivano al soffitto, e parecchie ricambiano il tuo sguardo.
quiz:
  - ask: Come chiamano a Lima il colore del cielo invernale?
    options: [Cemento fresco, Pancia d'asino, Argento vecchio, Ala di piccione]
  - ask: I discendenti di quali immigrati accorciarono la marinatura del ceviche?
    options: [Italiani, Baschi, Giapponesi, Tedeschi]
  - ask: Che cosa rende verdi le Lomas de Lúcumo?
    options: [La nebbia invernale, Il disgelo, I temporali estivi, I canali inca]
  - ask: Che cosa tiene in mano san Martino de Porres nelle immagini?
    options: [Una chiave, Una spada, Una rete, Una scopa]
  - ask: Nel gergo di Lima, come sei se sei un ananas?
    options: [Ricco, Bello, In ritardo, Sfortunato]
say:
  Ychsma: Ìcima
  ceviche: sevìce
  leche: lece
