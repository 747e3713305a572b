name: Nagasaki
tagline: La finestra che il Giappone lasciò aperta
chapters:
  origins:
    title: L'isola a forma di ventaglio
    body: |
      Nagasaki fu un villaggio di pescatori fino al 1571, quando un signore cristiano aprì il suo porto profondo alle navi portoghesi. Per qualche anno appartenne addirittura ai gesuiti. I governanti del Giappone si allarmarono, vietarono la religione e infine chiusero il paese.

      Lasciarono uno spiraglio. Nel 1641 i mercanti olandesi, più interessati al rame che alle anime, furono trasferiti a Dejima, un'isola artificiale a ventaglio. Aveva un solo ponte, sorvegliato. Per oltre due secoli passò di lì quasi tutto ciò che il Giappone seppe dell'Europa, compresi l'anatomia, il cannocchiale, il caffè e il biliardo. Gli studiosi viaggiavano settimane soltanto per leggere.

      Poi il porto le è stato interrato intorno. La famosa isola oggi sta in mezzo alla città, accanto a una fermata del tram.
  food:
    title: Una pentola per studenti affamati
    body: |
      Chen Pingshun arrivò giovane dal Fujian, e vendette stoffe per strada finché poté aprire un ristorante, nel 1899. Faceva da garante agli studenti cinesi di Nagasaki, e si preoccupava di quanto mangiassero male.

      Così buttò in padella tutto ciò che costava poco. Maiale, calamari, gamberi, cavolo e pasta di pesce rosa venivano saltati nello strutto e annegati in un brodo d'ossa lattiginoso. Gli spaghettoni cuocevano direttamente lì dentro. Ne uscì il champon, e il suo ristorante, lo Shikairō, lo serve ancora.

      Una teoria fa risalire il nome a un saluto del Fujian, che chiede se hai mangiato. In giapponese champon è anche qualsiasi miscuglio, come quello di alcolici che era meglio non unire. Nagasaki lo usa volentieri per descrivere la propria cultura.
  hiddenGems:
    title: Il portale su una gamba sola
    body: |
      In cima a una scalinata di Urakami, fra condomini qualunque, mezzo portale di pietra sta su una gamba sola. Appartiene al santuario Sannō. Il nove agosto 1945 la bomba atomica esplose a circa ottocento metri, e strappò via l'altra metà. Entro fine anno erano morte circa settantamila persone.

      Cammina ancora un po', fino ai due alberi di canfora all'ingresso del santuario. Avevano circa cinquecento anni, e l'esplosione li lasciò spaccati, neri e senza foglie. Tutti li diedero per morti.

      In pochi mesi misero germogli. Oggi sono immensi, e in un tronco cavo sono ancora incastrate pietre di quella mattina. Gli scolari ne allevano le piantine e le mandano in tutto il mondo.
  legends:
    title: La cliente che veniva di notte
    body: |
      Una sera tardi, una giovane pallida bussò a una bottega di dolci di Nagasaki e comprò una moneta di sciroppo di riso. Venne per sei notti di fila. La settima non aveva denaro, e ne chiese un po' in elemosina. Il bottegaio glielo diede, e la seguì fino al cimitero del Kōgen-ji, dove lei scomparve.

      Da una tomba fresca veniva il pianto di un neonato. Era nato dopo la sepoltura della madre, che lo aveva nutrito con le sei monete destinate al suo passaggio nell'aldilà.

      Il bambino visse, dice la leggenda, e per gratitudine il fantasma mostrò al bottegaio dove scavare un pozzo che non si seccava mai. Ogni agosto il tempio espone la sua statua e distribuisce dolci.
  language:
    title: Riportatelo qui!
    body: |
      Ascolta un vecchio di Nagasaki, e ogni tanto parlerà un marinaio portoghese. Una zucca è una bōbura. Una panca è un banko. Il vetro è bīdoro, e il dolce soffice di ogni negozio di souvenir è il kasutera, il pane di Castiglia.

      Le parole fatte in casa sono altrettanto tipiche. Batten significa ma, e saruku è gironzolare senza meta, cosa a cui invitano i vicoli ripidi.

      Quella da imparare serve a ottobre, quando la festa del Kunchi riempie tre giorni e tre notti di draghi, giunche cinesi e navi olandesi su ruote. Quando una squadra ha fatto roteare il carro fino a non reggersi in piedi e fa per andarsene, la folla ruggisce motte koi, riportatelo qui. E tocca rifare tutto.
landmarks:
  oura-church:
    name: Chiesa di Ōura
    teaser: Costruita per gli stranieri, svelò un segreto custodito per sette generazioni.
    story: |
      Dei preti francesi costruirono questa chiesa per i mercanti stranieri, quando ai giapponesi il cristianesimo era ancora proibito. Nel marzo del 1865 entrò un gruppo di contadini, e una donna sussurrò a padre Petitjean che il loro cuore era uguale al suo. Le loro famiglie avevano conservato la fede di nascosto per duecentocinquant'anni. Chiese dove fosse la statua di Maria. È ancora lì, sulla destra.
  sofuku-ji:
    name: Sōfuku-ji
    teaser: Un pezzo di Cina dei Ming, con un pentolone per migliaia di bocche.
    story: |
      Mercanti cinesi di Fuzhou fondarono questo tempio nel 1629, anche per dimostrare di non essere cristiani. Il portale rosso sembra l'ingresso di un palazzo sottomarino. Più in alto, il portale interno fu intagliato in Cina e spedito a pezzi, quindi guarda sotto la gronda il fitto intreccio di mensole. Poi trova il calderone gigante, in cui l'abate cucinò farinata per migliaia di persone durante una carestia.
quiz:
  - ask: Che forma aveva l'isola di Dejima?
    options: [Di stella, Di ventaglio, Di pesce, Di anello]
  - ask: Per chi fu inventato il champon?
    options: [Marinai olandesi, Minatori, Studenti cinesi, Monaci buddisti]
  - ask: Quali alberi tornarono in vita al santuario Sannō?
    options: [Canfori, Ciliegi, Pini, Aceri]
  - ask: Che cosa comprava ogni notte la madre fantasma?
    options: [Candele, Latte, Medicine, Sciroppo di riso]
  - ask: Che cosa chiede la folla gridando motte koi?
    options: [Silenzio, Un bis, La pioggia, Da bere]
say:
  Dejima: Dègima
  champon: ciàmpon
  Kunchi: Cùnci
