name: Parigi
tagline: Sbattuta dalle onde, mai affondata
chapters:
  origins:
    title: La nave che non affonda
    body: |
      Parigi è ben lontana dal mare, eppure il suo emblema è una nave. La troverai sulle scuole, sui ponti e sui lampioni.

      Il motivo è la Senna. Un popolo celtico, i Parisi, commerciava già sul fiume quando arrivarono i Romani, nel 52 avanti Cristo. La città romana, Lutezia, aveva una potente corporazione di battellieri, e i resti di un pilastro che dedicarono a Giove riemersero secoli dopo sotto Notre-Dame. Nel Medioevo i mercanti del fiume governavano di fatto la città, e il loro sigillo ne divenne lo stemma.

      Sotto la nave corre un motto latino, Fluctuat nec mergitur. È sbattuta dalle onde, ma non affonda. Dopo gli attentati del novembre 2015, i parigini lo dipinsero sui loro muri.
  food:
    title: Un pane per il presidente
    body: |
      Una volta all'anno, a Parigi, una giuria si siede davanti a più di cento baguette. Ognuna ha un numero al posto del nome. Prima del primo morso vengono pesate e misurate, e quelle troppo lunghe o troppo leggere sono subito escluse.

      La città organizza questa gara dal 1994. I giudici studiano la crosta, la mollica e il profumo. Chi vince ottiene una medaglia, la fila sul marciapiede e, per consuetudine, un anno da fornitore dell'Eliseo.

      Per mangiare come la giuria, chiedi une tradition. Un decreto del 1993 le concede poco più che farina, acqua, sale e lievito, e vieta di surgelare l'impasto. La punta si chiama quignon. Di rado sopravvive alla strada di casa.
  hiddenGems:
    title: Lo scultore che non traslocò mai
    body: |
      A poche strade dalla torre di Montparnasse, un cavallo di gesso molto più alto di te si erge in una sala silenziosa. Chi corre verso la stazione di solito non ne sa nulla.

      Questa era la casa di Antoine Bourdelle, figlio di un ebanista di Montauban. Prese qui uno studio poco dopo il 1880, fu per anni assistente di Rodin e mantenne l'indirizzo fino alla morte, nel 1929. Insegnava anche. Tra i suoi allievi c'era un giovane svizzero di nome Alberto Giacometti.

      La vedova e la figlia fecero in modo che diventasse un museo. Lo studio ha ancora il pavimento consumato, la stufa e l'alta vetrata. Fuori, i bronzi spuntano tra i cespugli. Cerca il suo Ercole, che punta un piede contro la roccia e tende un arco senza corda.
  legends:
    title: Il lago sotto l'Opéra
    body: |
      Si dice che sotto l'Opéra di Parigi ci sia un lago, e che sull'altra riva vivesse un uomo mascherato. Gaston Leroux lo raccontò nel 1910 nel Fantasma dell'Opera, giurando che il suo fantasma era esistito davvero.

      Il materiale non gli mancava. Quando l'architetto Charles Garnier scavò le fondamenta, l'acqua di falda continuava a entrare, così costruì un'enorme cisterna a volta. È ancora lì, buia e piena, e i pompieri la usano per esercitarsi nelle immersioni. E nel 1896 un contrappeso del grande lampadario sfondò realmente il soffitto durante una recita, uccidendo una spettatrice.

      Nel romanzo, il fantasma pretende che ogni sera gli sia riservato il palco numero cinque. Oggi una targhetta sulla porta dice che è suo.
  language:
    title: Parlare al contrario
    body: |
      Puoi aver studiato francese per anni e non capire niente in metropolitana. I ragazzi accanto a te dicono le parole al contrario.

      Il gioco si chiama verlan, cioè l'envers, il rovescio, a sillabe scambiate. Una donna, femme, diventa meuf. Una festa, fête, diventa teuf. Ciò che è folle non è più fou, ma ouf. È fiorito nelle periferie parigine, e il cantante Renaud lo portò alla radio con Laisse béton. Sembra un consiglio sul cemento, invece è laisse tomber capovolto. Lascia perdere.

      Quando genitori e dizionari ci arrivano, una parola può ribaltarsi di nuovo. Arabe ha dato beur, e beur ha dato rebeu. Anche la città ha un nome in gergo, e quello resiste da più di un secolo. Per chi la ama, Parigi è Paname.
landmarks:
  eiffel-tower:
    name: Torre Eiffel
    teaser: Le avevano dato vent'anni, poi la radio la salvò.
    story: |
      Cerca sotto il primo piano una fascia di nomi dorati, omaggio a scienziati e ingegneri francesi. Gustave Eiffel aveva buoni motivi per lusingare la scienza. La sua torre, costruita per l'Esposizione universale del 1889, aveva un permesso di soli vent'anni. Così la prestò agli esperimenti, e si rivelò troppo utile alla radio per essere abbattuta. Le antenne sono ancora lassù.
  notre-dame:
    name: Notre-Dame
    teaser: Qui ventotto re persero la testa per sbaglio.
    story: |
      Trova la fila di figure incoronate sopra i tre portali. Sono i re biblici di Giuda, ma i rivoluzionari li scambiarono per re di Francia e li decapitarono. Questi sono i sostituti. Molte teste originali riemersero in un cortile parigino nel 1977. La cattedrale, iniziata nel 1163, è abituata alle seconde occasioni. È bruciata nel 2019 e ha riaperto cinque anni dopo.
  louvre-pyramid:
    name: Piramide del Louvre
    teaser: L'ingresso che Parigi prima odiò e poi adottò.
    story: |
      Guarda il palazzo attraverso la piramide. La pietra conserva il suo vero colore, perché l'architetto Pei pretese un vetro speciale, senza sfumature verdi. Il suo progetto scatenò una lite furibonda prima dell'apertura, nel 1989. In realtà è il lucernario dell'atrio del museo. Là sotto puoi anche girare intorno alle fondamenta della fortezza medievale.
  arc-de-triomphe:
    name: Arco di Trionfo
    teaser: Napoleone lo ordinò e ci passò sotto nella bara.
    story: |
      Qui si incontrano dodici viali, perciò prendi il sottopassaggio. Napoleone ordinò quest'arco nel 1806, ma i lavori durarono trent'anni, e attraversò il monumento finito soltanto nella bara. Sulle pareti interne cerca i nomi sottolineati. Quegli ufficiali morirono in battaglia. Ai tuoi piedi riposa un milite ignoto della Grande Guerra, la cui fiamma viene ravvivata ogni sera.
  sacre-coeur:
    name: Sacré-Cœur
    teaser: È la pioggia a tenere bianca questa basilica.
    story: |
      Nota quanto sono bianche le cupole. Con la pioggia la pietra rilascia calcite, così la basilica si lava la faccia da sola. I lavori iniziarono nel 1875, dopo la sconfitta contro la Prussia e la repressione della Comune, nata proprio su questa collina. Alcuni parigini ancora non glielo perdonano. Ora voltati, e avrai sotto di te un mare di tetti di zinco.
  pantheon:
    name: Pantheon
    teaser: Sotto questa cupola i parigini videro girare la Terra.
    story: |
      Leggi l'iscrizione sopra le colonne. Ringrazia i grandi uomini della patria, anche se oggi qui riposa pure Marie Curie, con Voltaire e Victor Hugo. L'edificio nacque come chiesa, e la Rivoluzione ne fece un sepolcro. Nel 1851 Léon Foucault appese un pendolo alla cupola. L'oscillazione si spostava di ora in ora, e la folla poté vedere che la Terra gira.
quiz:
  - ask: Che cosa compare sullo stemma di Parigi?
    options: [Una nave, Un gallo, Un lupo, Un ponte]
  - ask: Chi vince la gara delle baguette, che cosa rifornisce per un anno?
    options: [Il Louvre, L'Eliseo, L'Opéra, La Sorbona]
  - ask: Di quale scultore fu assistente Bourdelle?
    options: [Maillol, Bartholdi, Rodin, Carpeaux]
  - ask: Chi si allena nell'acqua sotto l'Opéra?
    options: [I ballerini, I canottieri, Gli astronauti, I pompieri]
  - ask: In verlan, che cos'è una teuf?
    options: [Una festa, Una donna, Un treno, Una moneta]
say:
  quignon: chignòn
  Bourdelle: Burdèl
  Paname: Panàm
