name: Barcellona
tagline: Draghi sui tetti e il mare in fondo alla strada
chapters:
  origins:
    title: L’uomo che tagliò gli angoli
    body: |
      Per quasi tutta la sua vita, Barcellona ha respirato a fatica. La Barcino romana era diventata una città di cotonifici, ma restava chiusa nelle sue mura. L’esercito teneva vuoti i campi intorno. Il colera tornava di continuo.

      Nel 1854 arrivò finalmente il permesso di abbatterle. Un ingegnere, Ildefons Cerdà, studiò come vivevano gli operai e quanto morivano giovani. Poi disegnò un’enorme scacchiera, l’Eixample, con sole e giardini per ricchi e poveri. Tagliò gli angoli di ogni isolato perché i veicoli potessero svoltare.

      Il comune preferiva un altro piano, ma Madrid impose il suo. Gli speculatori costruirono su quasi tutti i giardini. Gli angoli smussati sono rimasti, e fanno di ogni incrocio una piccola piazza.
  food:
    title: Il debito del padrino
    body: |
      Il lunedì di Pasqua, c’è chi attraversa Barcellona reggendo una scatola come fosse un neonato. Sono i padrini, e in ogni scatola c’è la mona, il dolce che devono al figlioccio.

      All’inizio era una semplice ciambella con le uova sode, il premio per aver superato la Quaresima. Poi finì in mano ai pasticcieri della città. Le uova diventarono di cioccolato, e il cioccolato diventò castelli, navi e calciatori. Uno di loro, Antoni Escribà, si spinse tanto in là che lo chiamavano il mago del cioccolato.

      Ogni primavera le vetrine si trasformano in gallerie, con i bambini incollati al vetro. Il Museo del Cioccolato, in un ex convento, conserva sculture simili tutto l’anno. A casa, di rado sopravvivono al pranzo.
  hiddenGems:
    title: L’amore al centro del labirinto
    body: |
      Dove la città finisce contro le colline di Collserola, c’è un posto per perdersi apposta. Il Labirinto di Horta è il più antico giardino rimasto a Barcellona, e pochi visitatori arrivano fin qui.

      Lo iniziò nel 1791 un marchese, Joan Antoni Desvalls, con l’aiuto dell’architetto italiano Domenico Bagutti. Piantarono muri di cipresso troppo alti per guardare oltre. Vicino all’ingresso fecero scolpire Arianna con Teseo, a cui lei diede il famoso filo. Al centro, dove ti aspetteresti un Minotauro, misero Eros, il dio dell’amore.

      La famiglia tenne il giardino per generazioni, e nel 1971 fu aperto al pubblico. Dalla terrazza in alto puoi guardare tutti gli altri che sbagliano strada.
  legends:
    title: Quel che nacque dal drago
    body: |
      I catalani raccontano di un drago che andava nutrito con persone estratte a sorte. Un giorno toccò alla figlia del re. Un cavaliere di nome Jordi arrivò al galoppo e trafisse la bestia. Dal suo sangue, dice la leggenda, spuntò un cespuglio di rose rosse, e lui ne colse una per la principessa.

      Per questo, il ventitré aprile, Barcellona si riempie di venditori di rose. Nel secolo scorso si sono aggiunti i librai, e oggi si regalano entrambe le cose.

      Il drago non se n’è mai andato del tutto. Guarda Casa Batlló, che Gaudí ristrutturò sul Passeig de Gràcia. Molti vedono un dorso squamoso nel tetto, le ossa delle vittime nelle colonne e, nella torretta con la croce, la lancia conficcata dal cavaliere.
  language:
    title: Sedici giudici e un po’ di follia
    body: |
      Barcellona vive in due lingue, e una sola conversazione può usarle entrambe. Il catalano è nato direttamente dal latino, fratello dello spagnolo. Qui buongiorno si dice bon dia, e per favore si us plau.

      Sotto Franco fu cacciato da scuole e uffici. Nel 1961 alcuni cantanti di Barcellona si diedero un nome, Els Setze Jutges, i sedici giudici. Veniva da uno scioglilingua così difficile per i forestieri da servire come parola d’ordine. Si ostinarono a cantare canzoni nuove in catalano, e tra le loro reclute ci furono Joan Manuel Serrat e Lluís Llach.

      Per capire tanta testardaggine, i catalani offrono due parole. Il seny è il tranquillo buon senso. La rauxa è uno scatto di audacia. Una vita piena, si dice, li vuole tutti e due.
landmarks:
  sagrada-familia:
    name: Sagrada Família
    teaser: Due tartarughe reggono una parte del cantiere più paziente d’Europa.
    story: |
      Comincia dalla facciata della Natività, quella che sembra sciogliersi. È la parte che Gaudí vide salire, dopo aver preso in mano il progetto nel 1883. Cerca le tartarughe sotto le colonne, una di mare e una di terra. Poi confronta la facciata della Passione, nuda e ossuta. Gaudí, investito da un tram nel 1926, riposa nella cripta, sotto tutto questo.
  casa-mila:
    name: Casa Milà
    teaser: I vicini risero e la chiamarono la cava.
    story: |
      Prova a trovare una linea retta in questo muro. Gaudí finì il palazzo nel 1912 per Pere Milà e Roser Segimon, e i vignettisti lo derisero subito. Il soprannome La Pedrera, la cava, è rimasto. La pietra ondulata non regge i piani, che poggiano su pilastri. Il ferro si aggroviglia sui balconi come alghe, e i comignoli sul tetto portano elmi da guerriero.
  palau-de-la-musica:
    name: Palau de la Música Catalana
    teaser: Un coro di dilettanti si costruì una sala illuminata da un sole di vetro.
    story: |
      Questo palazzo fu costruito per un coro, l’Orfeó Català, e aprì nel 1908. Il suo architetto, Lluís Domènech i Montaner, vestì le colonne di fiori a mosaico. Sull’angolo, una giovane di pietra rappresenta la canzone popolare catalana, con san Giorgio sopra di lei. Dentro, un lucernario colorato pende dal soffitto come una grande goccia di miele sul punto di cadere.
  santa-maria-del-mar:
    name: Santa Maria del Mar
    teaser: Gli scaricatori portarono qui questa chiesa sulla schiena.
    story: |
      Cerca sul portone due figurine piegate sotto il carico. Sono i bastaixos, i facchini del porto, che trasportarono la pietra dalle cave di Montjuïc per la propria parrocchia. I lavori iniziarono nel 1329 e durarono poco più di cinquant’anni. Nel 1936 un incendio distrusse gli ornamenti, lasciando le snelle colonne ottagonali sole con la luce.
  cathedral:
    name: Cattedrale di Barcellona
    teaser: Tendi l’orecchio, nel chiostro qualcuno starnazza.
    story: |
      La facciata sembra medievale, ma fu aggiunta alla fine dell’Ottocento a una chiesa che aspettava un volto da circa quattrocento anni. Fai il giro fino al chiostro, dove oche bianche vivono tra le palme. Per tradizione devono essere tredici, una per ogni anno di vita di Eulalia, la giovane martire il cui sepolcro si trova nella cripta.
  mies-pavilion:
    name: Padiglione Mies van der Rohe
    teaser: Durò meno di un anno e fu rimpianto per mezzo secolo.
    story: |
      Mies van der Rohe e Lilly Reich progettarono questo padiglione per la Germania all’esposizione del 1929. Fu smontato l’anno dopo, ma le sue fotografie divennero così famose che Barcellona lo ricostruì nel 1986. Guarda il tetto piano galleggiare su otto sottili pilastri d’acciaio. Segui i muri di marmo fino alla vasca piccola, dove una donna di bronzo si ripara dal sole del mattino.
quiz:
  - ask: Che cosa fece Cerdà agli isolati dell’Eixample?
    options: [Li unì con ponti, Li fece rotondi, Ne tagliò gli angoli, Li alzò su portici]
  - ask: Chi regala la mona secondo la tradizione?
    options: [Il maestro, Il parroco, Il vicino, Il padrino]
  - ask: Chi sta al centro del Labirinto di Horta?
    options: [Eros, Il Minotauro, Nettuno, Ercole]
  - ask: Secondo la leggenda, che cosa spuntò dal sangue del drago?
    options: [Una vite, Un cespuglio di rose, Un ulivo, Una fonte]
  - ask: Che cosa significa la parola catalana seny?
    options: [Nostalgia, Audacia, Buon senso, Fortuna]
say:
  Jordi: Giordi
  rauxa: rauscia
