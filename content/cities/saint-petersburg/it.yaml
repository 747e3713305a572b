name: San Pietroburgo
tagline: Palazzi su una palude, e un sole che non tramonta
chapters:
  origins:
    title: Portarsi le pietre da casa
    body: |
      Nel maggio del 1703 Pietro il Grande cominciò una fortezza sull'isola delle Lepri, nelle paludi della Neva. Il terreno si allagava, l'inverno durava metà dell'anno, e sulla carta era ancora Svezia. Nove anni dopo ne fece la sua capitale.

      Contadini e prigionieri furono condotti qui a decine di migliaia, e nessuno sa quanti morirono. Mancava la pietra, così Pietro vietò di usarla nel resto della Russia, e ogni carro e ogni nave in arrivo doveva portarne un po'. Ai nobili fu ordinato di trasferirsi, e fu detto come dovevano essere le loro case.

      Più tardi nulla poté superare il Palazzo d'Inverno, tranne chiese e guglie. Ecco perché la città è fatta soprattutto di cielo. Dostoevskij la definì la più premeditata del mondo.
  food:
    title: La primavera sa di cetriolo
    body: |
      Verso la fine di aprile le strade cominciano a profumare di cetriolo fresco, e nessuno ne vende. L'odore viene da un pesciolino d'argento. La koriushka, lo sperlano, è arrivata dal golfo di Finlandia per deporre le uova nella Neva.

      Si vende a cassette agli angoli, e la ricetta è una sola. Infarinala, friggila e mangiane un mucchio con le dita. I visitatori di Mosca spesso non ne capiscono il senso.

      Il senso è in parte memoria. I muratori di Pietro ci campavano. E nella primavera del 1942, dopo il peggior inverno dell'assedio tedesco, quando la razione di pane era scesa a centoventicinque grammi, lo sperlano risalì il fiume come sempre. La gente non ha mai smesso di essergli grata.
  hiddenGems:
    title: L'uomo che si portò a casa i cactus
    body: |
      Sull'isola dei Farmacisti, dove Pietro faceva coltivare erbe medicinali, c'è una catena di vecchie, alte serre. Dentro, mentre sul tetto nevica, puoi camminare per circa un chilometro ai tropici.

      Nel novembre del 1941 una bomba mandò in frantumi i vetri, e le grandi palme gelarono in una notte. Il giardiniere Nikolaj Kurnakov si portò in casa tutti i cactus che poté. Moriva di fame, come tutti, ma per l'intero assedio tenne accesa per loro una stufa. Cerca le piante segnate con un nastrino, come veterani.

      Uno dei cactus del giardino, la regina della notte, apre ogni fiore per una notte sola, all'inizio dell'estate. Il personale tiene aperto fino a tardi, e la gente fa la fila per vederla.
  legends:
    title: Lasciatemi dove sono
    body: |
      Pietro il Grande impenna il suo cavallo di bronzo accanto alla Neva, su un masso trascinato dalla foresta sopra sfere di metallo. Nel 1812, con Napoleone in Russia, lo zar Alessandro ordinò di mettere in salvo la statua.

      Allora, si racconta, un certo maggiore Baturin fece un sogno. Vide il cavaliere scendere dalla roccia e attraversare rimbombando le strade fino al palazzo dello zar. Lì Pietro disse al giovane che, finché lui fosse rimasto al suo posto, la sua città non aveva nulla da temere. L'ordine fu revocato.

      Puškin fece poi galoppare lo stesso cavaliere in un grande poema. E durante l'assedio la statua fu coperta di sacchi di sabbia, ma mai spostata. Nessun esercito nemico ha mai preso la città.
  language:
    title: Attenti al cordolo
    body: |
      Questa città è stata Pietroburgo, Pietrogrado e Leningrado, e nel 1991 ha votato per tornare Pietroburgo. Gli abitanti non ci hanno fatto gran caso. L'hanno sempre chiamata Piter.

      Sono noti per un russo accurato e libresco, e per un breve elenco di parole che Mosca trova esilaranti. Il cordolo del marciapiede qui è porebrik, e là bordiur. Il pane bianco è bulka, perché solo quello nero merita di chiamarsi pane. Cambia perfino il kebab, shaverma contro shaurma.

      La più bella indica l'ingresso di un condominio. A Mosca è solo un podiezd, un posto dove accostare. Qui è una paradnaia, un ingresso di gala, anche quando la lampadina è fulminata e c'è odore di gatto.
landmarks:
  winter-palace:
    name: Palazzo d'Inverno
    teaser: Più di mille stanze, e gatti in organico.
    story: |
      Rastrelli costruì questo palazzo per l'imperatrice Elisabetta, che morì poco prima di traslocarvi. Caterina la Grande aggiunse un ritiro privato per i suoi quadri, e lo chiamò il suo Ermitage. Il verde è recente, e nel 1917 i muri erano rosso scuro. Cerca alle finestre del seminterrato i gatti del museo. Elisabetta fece arrivare cacciatori di topi da Kazan, e a decine ricoprono ancora l'incarico.
  spilled-blood:
    name: Chiesa del Salvatore sul Sangue Versato
    teaser: Sporge nel canale, perché doveva coprire un punto preciso.
    story: |
      Alessandro II, che aveva liberato i servi della gleba, fu ferito a morte qui dalla bomba di un rivoluzionario nel 1881. Il figlio volle racchiudere proprio quel selciato, e così la chiesa avanza nel canale. Volle anche che ricordasse la vecchia Mosca, da cui le cupole a cipolla. Dentro, ciò che pare pittura è tutto mosaico. In epoca sovietica fu deposito di verdure, e la soprannominarono il Salvatore sulle Patate.
quiz:
  - ask: Che cosa doveva portare ogni carro che entrava nella nuova città?
    options: [Legna, Pietre, Sale, Chiodi]
  - ask: Di che cosa profuma lo sperlano fresco?
    options: [Di limone, Di pino, Di cetriolo, Di fumo]
  - ask: Che cosa tenne in vita Nikolaj Kurnakov durante l'assedio?
    options: [Le api, Le orchidee, I cactus, I pesci rossi]
  - ask: Secondo la leggenda, che cosa protegge la città?
    options: [Un'icona sepolta, I gatti del palazzo, Una chiave d'oro, La statua di Pietro al suo posto]
  - ask: Che cos'è un porebrik?
    options: [Un cordolo, Una pagnotta, Un portone, Un kebab]
say:
  Puškin: Pùshkin
  Piter: Pìter
