name: Nizza
tagline: Sedie blu, ciottoli grigi e inverni in prestito
chapters:
  origins:
    title: La gelata che fece una passeggiata
    body: |
      I greci di Marsiglia fondarono Nizza verso il 350 avanti Cristo e la chiamarono Nikaia, in onore della vittoria. Per quasi tutta la sua storia diede le spalle alla Francia. Dal 1388 appartenne ai Savoia, e visse di olio e di arance.

      Poi i malati britannici scoprirono i suoi inverni. Venivano a tossire al sole e si lamentavano di non avere dove passeggiare. Nell'inverno del 1821 una gelata rovinò le arance e riempì le strade di disoccupati. Un pastore inglese, Lewis Way, fece una colletta e li pagò per aprire un sentiero lungo la riva. Era largo due metri, e la gente lo chiamò la strada degli inglesi.

      Nizza divenne francese solo nel 1860. Il sentiero stava già diventando la Promenade des Anglais.
  food:
    title: Niente patate, per favore
    body: |
      Per far arrabbiare un nizzardo, parlagli dell'ottima insalata nizzarda che hai mangiato con patate e fagiolini. Jacques Médecin, sindaco per quasi un quarto di secolo, scrisse un ricettario supplicando il mondo di non metterci mai verdure lesse. Poi fuggì in Uruguay e finì in carcere per corruzione, ma in fatto di insalate è ancora ritenuto integerrimo.

      Quella vera è un orto crudo. Ci vanno pomodori, cipollotti, favette o carciofini, piccole olive nere, uovo, acciughe o tonno. Mettila in un pane tondo inzuppato d'olio e avrai il pan bagnat, il pane bagnato.

      Se vuoi qualcosa di caldo, fai la fila per la socca, una farinata di ceci larga come una ruota di carro, abbrustolita nel forno a legna. Chiede solo pepe. All'estero nessuno ha ancora pensato di migliorarla.
  hiddenGems:
    title: I primi a volere la vista mare
    body: |
      Nel 1966 si scavavano le fondamenta di un condominio sopra il porto, quando le ruspe intaccarono un'antica spiaggia. Lo studioso di preistoria Henry de Lumley ebbe pochi mesi per esplorarla. Trovò un accampamento di circa quattrocentomila anni fa.

      Allora il mare era molto più alto, e questo pendio del monte Boron era una cala con una sorgente. I cacciatori ci venivano, scheggiavano utensili dai ciottoli e cenavano con cervo e giovane elefante. Lasciarono anche dei focolari, tra le più antiche tracce di fuoco addomesticato in Europa.

      Il condominio fu costruito lo stesso, e così il museo di Terra Amata ne occupa il pianterreno, nel punto esatto. Chiedi del calco di un'impronta. Qualcuno qui è scivolato un po', tornando dalla spiaggia.
  legends:
    title: La lavandaia sulle mura
    body: |
      Nell'agosto del 1543 Nizza era assediata da una strana coppia di alleati, il re di Francia e l'ammiraglio ottomano Barbarossa. I cannoni aprirono una breccia, e un alfiere vi salì a piantare la bandiera.

      Lì, dice la leggenda, incontrò Caterina Segurana. Faceva la lavandaia, e aveva con sé la mestola di legno con cui batteva i panni. Lo stese, strappò la bandiera e rianimò i difensori. Nella versione preferita dai bambini, poi si voltò, alzò le sottane e mostrò al nemico che cosa pensava di lui.

      Nessun testimone la nomina, e la città bassa cadde, anche se il castello resistette. A Nizza non importa. Caterina ha una via, un monumento e una cerimonia annuale. Una palla di cannone dell'assedio è ancora fissata a un muro della città vecchia.
  language:
    title: Leggi la seconda targa
    body: |
      Nella città vecchia ogni strada ha due targhe, e la seconda non è in italiano. È in nizzardo, una varietà dell'occitano, la lingua dei trovatori. Una via è una carriera, e la città è Nissa. Giuseppe Garibaldi, nato vicino al porto, crebbe sentendolo parlare, e non perdonò mai l'accordo che lo rese straniero in patria.

      La scuola fece del suo meglio per cancellarlo. Eppure, prima di ogni partita in casa, lo stadio si alza a cantare Nissa la Bella, del poeta Menica Rondelly, e poi ruggisce Issa Nissa, oh issa, Nizza.

      La lingua vive anche nei menù, dove mostra il suo lato terra terra. I deliziosi gnocchetti verdi alle bietole devono il nome alla forma. Si chiamano merda de can, e non ti serve la traduzione.
landmarks:
  russian-cathedral:
    name: Cattedrale di San Nicola
    teaser: Un pezzo della vecchia Mosca tra le palme.
    story: |
      I nobili russi svernavano a Nizza, e nel 1865 l'erede al trono morì qui in una villa, a ventun anni. Una cappellina dietro la chiesa segna il punto. Suo nipote, l'ultimo zar, contribuì a pagare questa cattedrale, inaugurata nel 1912. Guarda le cupole a cipolla e le loro tegole smaltate. Cinque anni dopo, molti fedeli erano qui per sempre, da profughi.
  cimiez-monastery:
    name: Monastero di Cimiez
    teaser: Rose, frati e l'ultimo indirizzo di Henri Matisse.
    story: |
      I francescani vivono su questa collina dal XVI secolo. Dietro la facciata merlettata, la loro chiesa conserva dipinti di Ludovico Brea, il grande maestro della Nizza medievale. Attraversa il roseto, un tempo orto dei frati, per la vista fino al mare. Poi segui le frecce nel cimitero fino a un semplice blocco di pietra. Lì riposa Matisse, che a Nizza era venuto per la luce.
  fine-arts-museum:
    name: Museo di Belle Arti
    teaser: Lo cominciò una principessa, che poi perse la pazienza.
    story: |
      Una principessa ucraina, Elisabeth Kotchoubey, iniziò questa villa color ocra nel 1878 e la vendette incompiuta a un americano. Sali lo scalone immaginando di arrivare a un ballo d'inverno. Il museo è intitolato a Jules Chéret, morto a Nizza, le cui ballerine fecero del manifesto un'arte. Cerca anche Raoul Dufy, che dipinse la baia di un blu che ti sembrerà esagerato, finché non esci.
quiz:
  - ask: Che cosa lasciò la gente senza lavoro e diede origine alla Promenade?
    options: [Un'alluvione, Un blocco navale, Una gelata, Un terremoto]
  - ask: Con che cosa si fa la socca?
    options: [Con i ceci, Con le castagne, Con il mais, Con le patate]
  - ask: Che cosa c'è sopra il museo di Terra Amata?
    options: [Un faro, Un condominio, Un casinò, Una stazione]
  - ask: Quale fu l'arma di Caterina Segurana?
    options: [Una padella, Un remo, Un forcone, Una mestola da bucato]
  - ask: Di quale lingua è una varietà il nizzardo?
    options: [Del catalano, Dell'occitano, Del corso, Del greco]
