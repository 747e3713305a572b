name: Filadelfia
tagline: Amore fraterno, espresso con molta franchezza
chapters:
  origins:
    title: Il debito del re e la griglia del quacchero
    body: |
      Carlo II doveva una fortuna a un ammiraglio defunto e non aveva contanti. Così nel 1681 pagò il figlio in foreste americane. William Penn era un quacchero finito in carcere per la sua fede, e decise di fondare un luogo dove non capitasse a nessuno. Ricomprò la terra dai lenape, che ci vivevano davvero, e chiamò la città amore fraterno, in greco.

      Penn ricordava la peste e il grande incendio di Londra. Tracciò strade larghe e dritte tra due fiumi, con cinque piazze e un giardino per ogni casa. I coloni spezzettarono subito i giardini e si ammassarono sui moli. I suoi figli truffarono i lenape.

      Ma la tolleranza mise radici. Nel 1776 era il posto naturale perché persone in disaccordo su tutto si riunissero a proclamare un paese.
  food:
    title: Tre parole allo sportello
    body: |
      Verso il 1930, si racconta, un venditore di hot dog di nome Pat Olivieri si stancò della propria merce. Rosolò dei ritagli di manzo con la cipolla e li mise in un panino. Un tassista sentì il profumo e ne volle uno. Il formaggio venne dopo, e con lui il cheesesteak.

      Pat's è ancora su Passyunk Avenue, a guardare in cagnesco il rivale di fronte, Geno's. Alle due di notte, quando chiudono i bar, la fila è lunga e non c'è tempo per le frasi. Di' il numero, il formaggio e se vuoi la cipolla. One Whiz wit significa uno, al formaggio fuso, con. Poi piegati bene in avanti, per salvare le scarpe.

      Quando un candidato alla presidenza chiese l'emmental, ne parlò tutto il paese. La gente del posto ti confiderà che comunque il panino con l'arrosto di maiale è più buono.
  hiddenGems:
    title: L'albero che vive solo nei giardini
    body: |
      Prendi il tram verso sud-ovest, oltre i binari, e ti ritrovi davanti a una fattoria di pietra, in un prato sul fiume Schuylkill. John Bartram, contadino quacchero con pochi studi, comprò questa terra nel 1728. È il più antico orto botanico rimasto nel paese.

      Girava le colonie raccogliendo semi e li spediva a casse in Inghilterra, dove i suoi aceri e le sue magnolie cambiarono il colore dell'autunno e della primavera. In Georgia lui e il figlio William trovarono un alberello con fiori da camelia. Fu chiamato franklinia, per l'amico Benjamin Franklin, e William ne portò a casa i semi.

      In pochi decenni sparì in natura. Si ritiene che ogni franklinia vivente discenda da quei semi. Vieni a fine estate, e potrai annusarne una.
  legends:
    title: La scatola dell'eremita
    body: |
      Nel 1694 quaranta dotti venuti dalla Germania si stabilirono nella gola boscosa del Wissahickon ad aspettare la fine del mondo. Li guidava Johannes Kelpius, un giovane mistico della Transilvania. Componevano inni, istruivano i figli dei vicini e scrutavano il cielo con un telescopio. Il mondo andò avanti.

      In punto di morte, dice la leggenda, Kelpius diede a un discepolo una scatola sigillata da gettare nel fiume. L'uomo la nascose e disse di averlo fatto. Kelpius gli indicò esattamente dov'era. Atterrito, obbedì, e appena la scatola toccò l'acqua vennero tuoni e fulmini. C'è chi dice che contenesse la pietra filosofale.

      Oggi la gola è un parco. Presso Hermit Lane c'è una camera di pietra detta la sua grotta. I guastafeste pensano che servisse a tenere in fresco il latte.
  language:
    title: Un sostantivo basta
    body: |
      Filadelfia ha una parola capace di sostituire qualunque sostantivo. È jawn. Passami quel jawn. Vai al jawn stasera? Può essere una cosa, un posto, una festa o una persona. È nata dalla parola joint nei quartieri neri della città, e ormai è arrivata nel dizionario.

      L'accento è altrettanto suo. L'acqua è wooder invece di water, gli Eagles sono gli Iggles e un panino lungo è un hoagie. Gli attori che interpretano gente di qui quasi sempre si arrendono e imitano New York.

      Eppure pochi accenti sono meglio documentati. Per decenni il linguista William Labov mandò gli studenti dell'Università della Pennsylvania a bussare alle porte e far parlare la gente. Scoprì che qui le vocali non stanno mai ferme, e che a guidare il cambiamento erano di solito le donne più inserite nel quartiere.
landmarks:
  independence-hall:
    name: Independence Hall
    teaser: Due documenti, una stanza e le finestre chiuse per tutta l'estate.
    story: |
      Nella sala a sinistra dell'ingresso fu approvata nel 1776 la Dichiarazione d'indipendenza, e undici anni dopo fu scritta la Costituzione, a finestre chiuse contro i curiosi. Dentro c'è la sedia di Washington, con mezzo sole intagliato. Benjamin Franklin disse di essersi chiesto a lungo se sorgesse o tramontasse. Guarda anche la torre. Lì era appesa la Campana della Libertà.
  rocky-steps:
    name: Scalinata di Rocky
    teaser: Settantadue gradini. Ammetti che ne hai voglia.
    story: |
      In cima c'è un grande museo d'arte, ma guarda che cosa fa la gente per arrivarci. Corre, si volta e alza le braccia, come Sylvester Stallone nel 1976. Fu una delle prime scene girate con la Steadicam, che l'inventore aveva provato qui inseguendo la fidanzata. Dall'alto, segui il viale fino al municipio. La figura sulla sua torre è William Penn.
  rodin-museum:
    name: Museo Rodin
    teaser: Il dono di un magnate del cinema, con la porta dell'inferno all'ingresso.
    story: |
      Jules Mastbaum fece fortuna con le sale cinematografiche e passò tre anni a comprare opere di Rodin a tutta velocità. Morì prima che questo tempietto aprisse, nel 1929. Supera il Pensatore e attraversa il giardino fino alla Porta dell'Inferno, che lo scultore non vide mai in bronzo. Guarda sopra i battenti, tra i corpi che precipitano. Riecco il Pensatore, piccolo, nel posto per cui era nato.
quiz:
  - ask: Perché Carlo II diede delle terre a William Penn?
    options: [Per saldare un debito, Come regalo di nozze, Per pagare una nave, Come premio per un libro]
  - ask: Che cosa aggiunge la parola wit a un cheesesteak?
    options: [I peperoni, La senape, I funghi, La cipolla]
  - ask: Da chi prende il nome il raro albero dei Bartram?
    options: [George Washington, Benjamin Franklin, William Penn, Thomas Jefferson]
  - ask: Che cosa aspettavano Kelpius e i suoi?
    options: [Una nave per tornare, La grazia del re, La fine del mondo, Una cometa]
  - ask: Che cosa può sostituire la parola jawn?
    options: [Qualunque colore, Qualunque sostantivo, Qualunque numero, Qualunque saluto]
say:
  jawn: giòn
  Schuylkill: Scùchil
  wooder: uùder
