name: Heidelberg
tagline: Una rovina rossa sopra una città di studenti
chapters:
  origins:
    title: Il francese che salvò una rovina
    body: |
      Heidelberg deve buona parte della sua fama a un restauro mai finito. Citata per la prima volta nel 1196, divenne la sede degli elettori palatini, che fondarono un’università nel 1386 e costruirono sopra il Neckar palazzi sempre più splendidi.

      Poi arrivarono gli eserciti di Luigi XIV, nel 1689 e di nuovo nel 1693. La città bruciò, e più tardi la corte si trasferì a Mannheim. Nel 1764, in pieno restauro, un fulmine incendiò il castello. La gente cominciò a portarsi via le pietre.

      A salvarlo fu un esule, Charles de Graimberg. Arrivò nel 1810 per disegnare la rovina e rimase tutta la vita a proteggerla. Dei soldati francesi avevano devastato il castello, e un conte francese lo tenne in piedi.
  food:
    title: Un bacio permesso dalla governante
    body: |
      Come si corteggia qualcuno se una governante sorveglia ogni gesto? Era il problema del Café Knösel, aperto nel 1863 vicino alla chiesa dello Spirito Santo. Le signorine dei collegi venivano per le torte. Gli studenti venivano per le signorine. Potevano scambiarsi sguardi, e poco altro.

      Si racconta che il pasticciere, Fridolin Knösel, ebbe pietà di loro. Mise un ripieno pralinato su una cialda sottile, lo ricoprì di cioccolato fondente e lo chiamò Studentenkuss, bacio dello studente. Chi poteva opporsi al dono di un dolcetto?

      Si fa ancora a mano e si vende nella Haspelgasse. Guarda la confezione, dove le sagome di uno studente e di una ragazza stanno faccia a faccia, per sempre sul punto di baciarsi.
  hiddenGems:
    title: La giacca che racconta una vita
    body: |
      In una vecchia aula del quartiere di Bergheim, l’ospedale universitario custodisce una raccolta d’arte straordinaria. Gli autori erano pazienti di istituti psichiatrici, che lavoravano con quello che trovavano.

      Hans Prinzhorn, medico e storico dell’arte, arrivò nel 1919 e contribuì a riunire circa cinquemila pezzi. Il suo libro affascinò Paul Klee, e Max Ernst lo portò ai surrealisti di Parigi. Più tardi i nazisti usarono opere della raccolta per deridere l’arte moderna, e assassinarono diversi dei loro autori.

      Dal 2001 la Collezione Prinzhorn ha un proprio museo, con mostre temporanee. Il tesoro più noto è una piccola giacca di lino. Una sarta, Agnes Richter, la ricamò di parole, dentro e fuori. Una torna di continuo, la parola io.
  legends:
    title: Perkeo e il bicchiere fatale
    body: |
      Nella cantina del castello c’è una botte così grande da reggere una pista da ballo. La Grande Botte fu costruita nel 1751 per contenere circa duecentoventimila litri. Di fronte sta la statua di legno di un omino con una coppa.

      È Perkeo, un bottonaio sudtirolese diventato buffone dell’elettore Carlo Filippo e custode del suo vino. Dicono che, ogni volta che gli offrivano un altro bicchiere, rispondesse in italiano: «Perché no?». E da quella risposta gli venne il nome.

      Secondo la leggenda beveva soltanto vino e arrivò alla vecchiaia in perfetta salute. Poi un giorno si sentì male, e un medico gli prescrisse dell’acqua. Perkeo la assaggiò. La mattina dopo era morto.
  language:
    title: Alla, si parte
    body: |
      Nel 1878 Mark Twain passò mesi a Heidelberg, lottando con il tedesco. Si vendicò con un saggio, La terribile lingua tedesca, dove lamenta che una rapa sia femminile e una signorina neutra. E quello era solo il tedesco dei manuali.

      Per strada si parla il Kurpfälzisch, il dialetto cantilenante dell’antico Palatinato elettorale. Smussa gli spigoli al nome della città, che diventa Heidelberch. La patata è una Grumbeer, alla lettera pera di terra, e il marciapiede è il Trottwar, preso dal francese.

      La parola più utile è alla, spesso ricondotta al francese allez. Può voler dire forza, va bene oppure te l’avevo detto. E quando i bicchieri sono vuoti, due parole fanno alzare tutti. Alla hopp!
landmarks:
  castle:
    name: Castello di Heidelberg
    teaser: Una torre spaccata e una porta che sarebbe sorta in una notte.
    story: |
      Nel cortile cerca l’ala di Ottone Enrico, una facciata rinascimentale piena di statue, con il cielo dietro le finestre più alte. Poi raggiungi la Torre delle Polveri. Gli esplosivi francesi la squarciarono, e un enorme pezzo di muro è ancora adagiato nel fossato. In giardino c’è la Porta di Elisabetta, che Federico V avrebbe fatto erigere in una notte per la moglie inglese.
  palatinate-museum:
    name: Museo del Palatinato
    teaser: Dietro un portale barocco aspettano dodici apostoli di tiglio.
    story: |
      Questa dimora barocca, Palazzo Morass, fu costruita per un professore di diritto mentre Heidelberg rinasceva dalle ceneri. Il museo è nato dalla collezione di Charles de Graimberg, protettore del castello. Dentro, cerca l’altare dei Dodici Apostoli, intagliato nel legno di tiglio da Tilman Riemenschneider. Guarda i volti uno per uno e osserva i riccioli di ogni barba.
quiz:
  - ask: Che cosa incendiò il castello nel 1764?
    options: [Un fulmine, Un fuoco d’artificio, Una cannonata, Un fornello]
  - ask: Che cos’è uno Studentenkuss?
    options: [Un liquore, Una ciambella, Una torta di prugne, Un cioccolatino]
  - ask: Che cosa ricamò di parole Agnes Richter?
    options: [Una giacca, Un cuscino, Una bandiera, Una tovaglia]
  - ask: Secondo la leggenda, che cosa uccise Perkeo?
    options: [La birra, L’acqua, Il latte, Il caffè]
  - ask: Che cos’è una Grumbeer?
    options: [Un marciapiede, Una fragola, Una patata, Una botte]
