name: Francoforte
tagline: Imperatori, banchieri e una brocca di sidro
chapters:
  origins:
    title: Troppe monete nella borsa
    body: |
      Tutto cominciò in un punto dove il Meno si attraversava a piedi. Era il guado dei Franchi, e nel 794 Carlo Magno vi tenne un grande concilio. Dove le strade incontrano un fiume, la gente si mette a vendere.

      Nel 1240 l'imperatore Federico II prese sotto la sua protezione chi viaggiava verso la fiera di Francoforte. Arrivavano con stoffe, vino e più tardi libri, e con monete di decine di zecche diverse. Nessuno sapeva bene quanto valessero, e gli imbroglioni prosperavano.

      Così nel 1585 i mercanti si riunirono e fissarono i tassi di cambio. La Borsa di Francoforte considera quell'incontro la propria nascita. Quattro secoli dopo è arrivata in città la Banca centrale europea, con una risposta più drastica allo stesso problema, l'euro.
  food:
    title: Sette erbe e una brocca grigia
    body: |
      Francoforte ha dedicato un monumento a una salsa. Sta nei campi di Oberrad, sette piccole serre, una per ogni erba. Prezzemolo, erba cipollina, cerfoglio, crescione, acetosa, borragine e pimpinella si vendono insieme in un rotolo di carta bianca.

      Tritati fini e mescolati alla panna acida diventano la salsa verde, servita fredda con patate e uova sode. Si ama raccontare che l'abbia inventata la madre di Goethe, ma non c'è alcuna prova.

      Assaggiala una sera a Sachsenhausen, stretto fra sconosciuti sulla panca di un'osteria. Il sidro, bello aspro, arriva in una brocca grigia e blu chiamata Bembel. Puoi allungarlo con acqua frizzante. Se chiedi la gassosa, al cameriere servirà forse un momento per riprendersi.
  hiddenGems:
    title: La pista lasciata alle rane
    body: |
      Francoforte ha un altro aeroporto, dove a fare più rumore sono le rane. Si trova lungo il piccolo fiume Nidda, a Bonames, al margine nord della città. Per decenni vi decollarono gli elicotteri dell'esercito americano, finché i soldati partirono nei primi anni Novanta.

      La città avrebbe potuto portare via tutto il cemento. Invece i paesaggisti ne fecero spaccare buona parte e la lasciarono lì, in lastre e in briciole. La pioggia riempì le conche. Nelle crepe spuntarono i salici, e arrivarono rospi e libellule.

      La torre di controllo è ancora in piedi, e un tratto di pista è stato risparmiato. Nei fine settimana di sole si riempie di pattinatori e di bambini che traballano sulla prima bicicletta, autorizzati al decollo.
  legends:
    title: Nove buchi in una banderuola
    body: |
      Fra i palazzi di uffici si alza una torre medievale dal tetto a punta, l'Eschenheimer Turm. Fu terminata nel 1428 e sopravvisse quando quasi tutte le mura vennero abbattute. La sua banderuola è bucata.

      La leggenda racconta che un bracconiere, Hans Winkelsee, vi passò nove notti in attesa della forca. La banderuola cigolava e non lo lasciava dormire. Lui si vantò di poter disegnare con nove pallottole un nove in quel maledetto arnese, un buco per ogni notte.

      I consiglieri gli promisero salva la vita se ci fosse riuscito. Hans puntò il fucile e non sbagliò un colpo. Fai qualche passo indietro, guarda in alto e conta tu stesso. È una bella vendetta per il sonno perduto.
  language:
    title: Dov'è la musica?
    body: |
      Ordina un Handkäs mit Musik a Francoforte e non comparirà nessuna orchestra. Ti portano un formaggino di latte acido con cipolla cruda, aceto e olio. Se chiedi della musica, ti spiegano allegramente che arriva dopo.

      Il dialetto ammorbidisce tutto ciò che tocca. Apfelwein, il sidro, si scioglie in Ebbelwoi. Una pentola è una Dippe, e per questo il luna park, un tempo mercato di terraglie, è la Dippemess. E una sola parola, Gude, fa da saluto a ogni ora.

      Nemmeno Goethe, nato qui nel 1749, perse del tutto l'accento. Nel Faust fa rimare neige con Schmerzenreiche, e molti tedeschi storcono il naso. Dillo dolcemente, alla francofortese, e la rima è perfetta. Il massimo poeta della nazione aveva solo casa sua nell'orecchio.
landmarks:
  roemer:
    name: Il Römer
    teaser: Tre frontoni a gradoni e un balcone per i campioni.
    story: |
      Cerca i tre frontoni a gradoni. La casa centrale ha dato il nome al municipio, e il consiglio la comprò da una famiglia di mercanti nel 1405. Di sopra banchettavano gli imperatori appena incoronati, mentre fuori scorreva vino per la folla. Molto fu ricostruito dopo le bombe del 1944. Oggi il balcone spetta ai calciatori che hanno una coppa da mostrare.
  old-opera:
    name: Vecchia Opera
    teaser: Per decenni fu la più bella rovina della Germania.
    story: |
      Trova Pegaso sul tetto e, più sotto, l'iscrizione dedicata al vero, al bello e al buono. Il teatro aprì nel 1880 e bruciò nel 1944. Un politico propose di far saltare la rovina, e da allora fu per tutti Rudi Dinamite. I cittadini preferirono raccogliere fondi, e nel 1981 l'edificio tornò a vivere come sala da concerti.
quiz:
  - ask: Che cosa fissarono i mercanti di Francoforte nel 1585?
    options: [I tassi di cambio, I pedaggi, I prezzi dei libri, I salari]
  - ask: Quante erbe vanno nella salsa verde?
    options: [Tre, Cinque, Sette, Dodici]
  - ask: Che cosa decollava a Bonames?
    options: [Dirigibili, Elicotteri, Alianti, Mongolfiere]
  - ask: Che cosa teneva sveglio Hans Winkelsee?
    options: [Una campana, Un gufo, Una guardia, Una banderuola]
  - ask: Che cos'è una Dippe?
    options: [Un formaggio, Una panca, Una moneta, Una pentola]
say:
  neige: nàisce
  Schmerzenreiche: scmèrzenràisce
