name: Dubai
tagline: Un porto di perle che ha sempre alzato la posta
chapters:
  origins:
    title: Una scommessa sul fango
    body: |
      Nel 1833 circa ottocento persone lasciarono Abu Dhabi con Maktum bin Butti e si stabilirono lungo un'insenatura salata. Pescavano perle e, abolendo i dazi, attirarono mercanti dalla Persia. Poi arrivarono la Grande Depressione e le perle coltivate giapponesi, e Dubai fece la fame.

      A metà del Novecento perfino il Creek si stava insabbiando. Le navi dovevano scaricare al largo. Lo sceicco Rashid voleva dragarlo, a un costo ben oltre le sue entrate, così chiese un prestito al Kuwait e vendette i terreni creati con il fango.

      Funzionò. Le merci affluirono anni prima che si trovasse il petrolio, nel 1966. Quel petrolio fu sempre poca cosa accanto a quello di Abu Dhabi, ma Dubai aveva imparato il suo metodo, prima costruire e poi aspettare ospiti.
  food:
    title: Suona il clacson e arriva il tè
    body: |
      A notte fonda, a Satwa o lungo la strada di Jumeirah, le auto si fermano davanti a un bugigattolo al neon e suonano. Un uomo esce di corsa con un bicchiere di carta. È la cafeteria, dove il manovale e il proprietario di una Lamborghini ordinano la stessa cosa.

      La bevanda è il karak, tè nero bollito a lungo con latte evaporato, zucchero e cardamomo. Il nome viene da una parola hindi che significa forte. Molti di quelli che lo preparano sono del Kerala, oltre il Mar Arabico.

      Insieme chiedi un paratha sfogliato, spalmato di formaggio e arrotolato intorno a Chips Oman piccanti, sbriciolate. Pane indiano e patatine omanite, mangiati in un parcheggio. Chi è cresciuto a Dubai, da lontano, ne ha nostalgia.
  hiddenGems:
    title: Rosa in fondo al Creek
    body: |
      Risali il Creek oltre gli ultimi sambuchi di legno, e lo vedrai allargarsi in distese di fango e mangrovie. Le autostrade rombano da ogni lato. In mezzo, centinaia di fenicotteri se ne stanno con la testa capovolta.

      È Ras Al Khor, che significa la testa dell'insenatura. È protetta dal 1985, su uno dei terreni edificabili più appetibili d'Arabia. Si trova su una rotta migratoria tra Asia e Africa, e ogni inverno porta piovanelli, spatole e aquile anatraie maggiori, alcuni fin dalla Russia.

      Si osserva da un capanno, in fondo a una passerella schermata. Allinea un fenicottero con il Burj Khalifa sullo sfondo. Se la cavano entrambi benissimo su una sola gamba sottile.
  legends:
    title: Non rispondere alla voce
    body: |
      Ogni estate le barche delle perle lasciavano Dubai per circa quattro mesi. I tuffatori scendevano con una pinza sul naso e una pietra al piede, decine di volte al giorno, e di notte dormivano in fila sul ponte.

      Quella era l'ora di Bu Darya, il padre del mare. I marinai lo descrivevano enorme e scuro, metà uomo e metà pesce. Tra la preghiera della sera e l'alba, si arrampicava a bordo e rapiva un dormiente. Oppure gridava dall'acqua come uno che annega, e affondava la barca accorsa in aiuto.

      Gli equipaggi dicevano che i versetti del Corano lo scacciavano. Al capitano conveniva tenere viva la storia. Nessuna vedetta che ci credesse si è mai appisolata.
  language:
    title: Parole arrivate in barca
    body: |
      L'arabo della vecchia Dubai è una polizza di carico. Una finestra è una drisha, dal persiano. Sempre dritto si dice sida, dall'hindi. Un'auto è un motar, e indovini da te chi l'ha lasciata.

      L'importazione più bella sta sui tetti. È il barjil, la torre del vento, portata da famiglie di mercanti della Persia meridionale. Aperta sui quattro lati, cattura ogni brezza e la fa cadere nella stanza di sotto. Il loro quartiere sul Creek si chiamava Bastakiya, dalla loro città, Bastak, e oggi è Al Fahidi.

      Ormai quasi tutti gli abitanti vengono da fuori, e il prestito va al contrario. In un mese ogni nuovo arrivato sa aprire una conversazione con yalla, andiamo, e chiuderla con khalas, basta.
landmarks:
  burj-khalifa:
    name: Burj Khalifa
    teaser: Una torre disegnata per confondere il vento.
    story: |
      Segui uno spigolo verso l'alto e guarda le terrazze arretrare a spirale. Poiché la forma cambia di continuo, le raffiche non trovano mai un ritmo capace di farla dondolare. La torre fu inaugurata nel 2010 ed è alta ottocentoventotto metri. In cima il sole tramonta più tardi, così nel Ramadan chi sta agli ultimi piani aspetta qualche minuto in più per rompere il digiuno.
  burj-al-arab:
    name: Burj Al Arab
    teaser: Serviva un edificio che chiunque sapesse disegnare con pochi tratti.
    story: |
      Dubai voleva un simbolo, e l'architetto britannico Tom Wright le diede la vela di una barca. L'albergo aprì nel 1999, su un'isola creata apposta. Il lato bianco rivolto alla riva è davvero tela, tessuta in fibra di vetro. Ora cerca il disco vicino alla cima. È un eliporto, e una volta ci hanno giocato a tennis Roger Federer e Andre Agassi.
  dubai-fountain:
    name: Fontana di Dubai
    teaser: In una terra quasi senza pioggia, l'acqua balla.
    story: |
      Questo lago è artificiale, e la fontana è opera del gruppo californiano che progettò quella del Bellagio di Las Vegas. Dal 2009 balla su canzoni arabe, opera e pop. Osserva i getti che ondeggiano come braccia, ognuno guidato da un piccolo robot sommerso. Il colpo sordo che senti è aria compressa, che spara l'acqua in alto quanto un grattacielo.
quiz:
  - ask: Perché lo sceicco Rashid chiese un prestito al Kuwait?
    options: [Per cercare petrolio, Per dragare il Creek, Per comprare una flotta, Per costruire un palazzo]
  - ask: Che cos'è il karak?
    options: [Una focaccia, Uno sciroppo di datteri, Un tè forte al latte, Una zuppa di pesce]
  - ask: Quali uccelli si radunano a centinaia a Ras Al Khor?
    options: [Falchi, Pellicani, Pavoni, Fenicotteri]
  - ask: Come si diceva che Bu Darya attirasse le barche?
    options: [Gridando come chi annega, Accendendo una lampada, Spargendo perle, Battendo un tamburo]
  - ask: Che cos'è un barjil?
    options: [Una barca da carico, Una finestra, Una torre del vento, Una giara]
say:
  Creek: Crik
  barjil: bargìl
  Jumeirah: Giumèira
