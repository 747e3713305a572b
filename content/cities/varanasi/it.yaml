name: Varanasi
tagline: Ogni scalinata porta al fiume
chapters:
  origins:
    title: Dove il Gange si volta indietro
    body: |
      Nel suo lungo viaggio verso il mare, qui il Gange fa una cosa strana. Piega a nord, come per un ultimo sguardo all’Himalaya. Così la riva alta resta a ovest, di fronte al sole che sorge, e da lì si saluta l’alba da quasi tremila anni.

      Il luogo fu chiamato Kashi, la splendente. Il nome Varanasi si fa di solito risalire ai due fiumiciattoli che la delimitano, il Varuna e l’Assi. Era già famosa quando Buddha venne a tenere il primo sermone a Sarnath, appena fuori.

      Eppure poco di ciò che vedi è antico. I conquistatori la devastarono più volte, e quasi tutte le grandi scalinate, i ghat, furono costruite da nobili maratha nel Settecento. Di antico, qui, c’è l’abitudine.
  food:
    title: Un cucchiaio di mattino d’inverno
    body: |
      Il malaiyo si mangia solo d’inverno, e solo se ti alzi presto. A tarda mattina il sole l’ha già distrutto.

      I dolciai dei vicoli di Chaukhamba cominciano la sera prima. Bollono il latte in larghi tegami e lo portano sul tetto, a passare la notte sotto il cielo. Ti diranno che l’ingrediente essenziale è la rugiada. Prima dell’alba aggiungono zafferano e cardamomo, e sbattono finché sale una spuma gialla. La servono in coppette di terracotta, con il pistacchio sopra.

      Alzi il cucchiaio, chiudi la bocca e non c’è niente, solo una diceria fresca e dolce. Poi il venditore ti riempie la coppetta con il latte del fondo. In una città che predica che tutto passa, ecco la prova.
  hiddenGems:
    title: Il pozzo del sole tremante
    body: |
      Nei vicoli sopra il Tulsi Ghat il suolo si apre all’improvviso. Tre rampe di gradini, ripide come scale a pioli, precipitano verso un piccolo rettangolo d’acqua verde. È il Lolark Kund, e di solito lo dividerai con qualche piccione.

      Il nome significa sole tremante, e appartiene a un culto più antico di quasi tutti i templi della città. Si racconta che il dio del sole, mandato a Kashi per una commissione, fremette di desiderio nel vederla.

      Una volta l’anno, sul finire del monsone, decine di migliaia di coppie fanno la fila tutta la notte per bagnarsi insieme e chiedere un figlio. Lasciano lì i vestiti bagnati e un ortaggio a cui promettono di rinunciare. Alcune tornano più tardi, a mostrare il bambino al pozzo.
  legends:
    title: Il giorno in cui Shiva mendicò
    body: |
      Shiva fece notare una volta alla moglie Parvati che tutto il mondo materiale è illusione, cibo compreso. Lo disse, lascia intendere la leggenda, a chi cucinava. Benissimo, pensò lei, e scomparve.

      Con lei sparirono i raccolti. Le stagioni si fermarono, i campi seccarono, e dèi e saggi scoprirono che a stomaco vuoto si medita male. Infine corse voce che una cucina funzionava ancora, a Kashi. Shiva prese la ciotola e si mise in fila. La donna con il mestolo d’oro aveva un’aria familiare.

      Lui ammise l’errore e lei gli riempì la ciotola. Come Annapurna, colei che è piena di cibo, ha il tempio a pochi passi dal suo. Ogni giorno vi mangiano i pellegrini, e si dice che a Kashi nessuno vada a letto affamato.
  language:
    title: Qui sono tutti guru
    body: |
      In una città piena di santi maestri ti aspetteresti che la parola guru si usasse con riguardo. Invece si chiamano così il venditore di tè, il barcaiolo e l’amico che ti deve dei soldi. Ka guru, più o meno come va, maestro, è un saluto completo nel bhojpuri locale. Spesso si pronuncia a mento alzato, con la bocca piena di betel.

      Varanasi è sempre stata la fortezza del sanscrito, e i suoi poeti migliori dei disertori. Kabir, un tessitore, avrebbe paragonato il sanscrito all’acqua di pozzo e la lingua quotidiana a un ruscello. Tulsidas scandalizzò i dotti raccontando l’epopea di Rama in awadhi, che la gente capiva.

      Li citano ancora uomini mai andati a scuola. Forse il venditore di tè merita il titolo.
landmarks:
  kashi-vishwanath:
    name: Tempio di Kashi Vishwanath
    teaser: Lo costruì una regina, e l’oro lo donò un sovrano sikh.
    story: |
      Cerca le guglie dorate, dono del maharaja sikh Ranjit Singh. Il santuario, dedicato a Shiva signore dell’universo, fu costruito intorno al 1780 dalla regina Ahilyabai Holkar. Le cupole bianche accanto sono di una moschea eretta dopo che l’imperatore Aurangzeb distrusse un tempio precedente. Il sito è ancora conteso in tribunale, e questo spiega le guardie. I pellegrini aspettano comunque, pazienti.
  ramnagar-fort:
    name: Forte di Ramnagar
    teaser: La casa d’arenaria di un maharaja, con un orologio che conosce la luna.
    story: |
      I sovrani di Benares costruirono questo forte intorno al 1750, con balconi sospesi sul Gange, e la famiglia ci abita ancora. Il polveroso museo conserva portantine, vecchie automobili e un orologio con le fasi lunari. Ogni autunno le strade intorno diventano per un mese il palcoscenico della vita di Rama, a cui il maharaja assiste per tradizione su un elefante.
quiz:
  - ask: In che direzione scorre il Gange a Varanasi?
    options: [Verso sud, Verso nord, Verso ovest, Sottoterra]
  - ask: Qual è, secondo i dolciai, l’ingrediente essenziale del malaiyo?
    options: [La rugiada, Il miele, L’acqua del fiume, I petali di rosa]
  - ask: Che cosa chiedono le coppie al Lolark Kund?
    options: [La pioggia, La ricchezza, Un figlio, Un buon viaggio]
  - ask: Che cosa tiene in mano la dea Annapurna?
    options: [Un tridente, Un liuto, Uno specchio, Un mestolo]
  - ask: Qual era il mestiere del poeta Kabir?
    options: [Barcaiolo, Tessitore, Sacerdote, Vasaio]
say:
  Chaukhamba: Ciaukamba
  bhojpuri: bogipuri
