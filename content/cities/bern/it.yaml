name: Berna
tagline: Senza fretta dal 1191
chapters:
  origins:
    title: Per fortuna non era un coniglio
    body: |
      Nel 1191 il duca Bertoldo di Zähringen trovò una lingua di terra con il fiume Aar su tre lati, un bel risparmio di mura. Si racconta che volle dare alla città il nome del primo animale catturato, e fu un orso, Bär. Gli studiosi preferiscono una parola celtica, ma è tardi. Berna alleva orsi da cinquecento anni.

      Nel 1405 la città di legno bruciò. Fu rifatta in arenaria grigioverde, con i piani sporgenti sul marciapiede, e ne vennero sei chilometri di portici. Da lì sotto Berna arrivò a governare la più grande città-stato a nord delle Alpi.

      Quando nel 1848 alla Svizzera servì una sede di governo, nessuno voleva rendere Zurigo ancora più importante. Così Berna diventò città federale. La Costituzione non parla tuttora di capitale.
  food:
    title: La macchina che girò tutto il fine settimana
    body: |
      Fino al 1879 una tavoletta di cioccolato era una cosa sabbiosa e acidula, da masticare. Poi Rodolphe Lindt, giovane figlio di un farmacista, aprì una fabbrichetta sul fiume, nel quartiere della Matte, con macchine usate mosse dall’Aar.

      Un venerdì, dicono, se ne andò dimenticando di fermare il mescolatore. Il lunedì si aspettava una poltiglia bruciata. Invece tre giorni di rimescolamento tiepido avevano tolto l’acidità e avvolto ogni granello nel burro di cacao. Si scioglieva sulla lingua. Il procedimento si chiama concaggio, e oggi ci passa quasi tutto il cioccolato.

      Tenne il segreto vent’anni, poi lo vendette per una fortuna a una ditta di Zurigo. Berna si consolò inventando il Toblerone. Cerca l’orso sulla confezione.
  hiddenGems:
    title: A casa senza biglietto
    body: |
      In un pomeriggio caldo potresti notare gente in costume che risale la riva con sacche impermeabili colorate. Alcuni sono funzionari. Nella sacca c’è il completo.

      Seguili tra gli alberi fino all’Eichholz, un prato ai margini della città. Lì entrano nell’Aar, che viene dai ghiacciai ed è di un turchese inverosimile, e la corrente se li porta via a passo di corsa. Metti le orecchie sott’acqua e sentirai sibilare i ciottoli sul fondo. Dietro un’ansa scivola in vista la cupola verde del parlamento.

      È solo per buoni nuotatori, e l’essenziale è saper uscire. Afferra uno dei corrimano rossi ai bagni del Marzili, perché più a valle c’è uno sbarramento. È l’unica cosa veloce di Berna, e la adorano.
  legends:
    title: Chi mangia i bambini?
    body: |
      Su una colonna della Kornhausplatz un gigante variopinto si infila in bocca un neonato, a testa in giù. Ne ha diversi altri in un sacco, per dopo. Va avanti dal 1546 circa, e nessuno ha scritto perché.

      Così Berna si è inventata le risposte. Una dice che è il fratello maggiore del fondatore, impazzito di gelosia, che radunò i bambini della città e li divorò. Un’altra ne fa Crono, il dio greco che ingoiava i figli. Per via del cappello a punta, alcuni ci vedono una vecchia e brutta calunnia contro gli ebrei, ipotesi che la città ha dovuto prendere sul serio.

      Per la maggior parte degli storici è solo un babau di carnevale, messo lì per far rigare dritto i piccoli. Generazioni di bambini bernesi hanno attraversato questa piazza in gran silenzio.
  language:
    title: Dillo con le vocali
    body: |
      Gli altri svizzeri scherzano su quanto parlino lentamente i bernesi, e i ricercatori, cronometro alla mano, lo hanno confermato. Perché correre, se basta un suono? Äuä può voler dire macché, probabilmente, ma non mi dire, oppure non ci credo. Dipende tutto dalla melodia. Il dialetto scioglie anche la elle in u, e il latte, Milch, diventa Miuch.

      Giù alla Matte, vecchio quartiere di barcaioli e conciatori, perfino questo era troppo pubblico. Avevano una lingua segreta, il Mattenenglisch, che con l’inglese non c’entra. Sposti l’inizio della parola in fondo, e metti una i davanti e una e dietro. Bern diventa Irnbe.

      Era nata per confondere la polizia. Oggi la tiene in vita un circolo rispettabilissimo.
landmarks:
  zytglogge:
    name: Zytglogge
    teaser: Un impiegato dei brevetti passò sotto questo orologio, e il tempo cambiò.
    story: |
      Fatti trovare sul lato est qualche minuto prima dell’ora. Un gallo canta, un giullare suona le campane in anticipo e gli orsi girano in tondo, il tutto mosso da un meccanismo del 1530. Albert Einstein abitava poco più giù. Si racconta che si chiese come sarebbe apparso l’orologio da un tram che si allontanasse alla velocità della luce.
  minster:
    name: Cattedrale di Berna
    teaser: I riformatori spaccarono le statue, ma risparmiarono l’Inferno.
    story: |
      Fermati al portale maggiore, dove più di duecento figure dipinte recitano il Giudizio universale. I salvati sono alla tua sinistra, in bianco. I dannati sono a destra, nudi, e comprendono qualche alto prelato. Quando la Riforma svuotò la chiesa delle immagini, questa scena fu lasciata stare. Il cantiere aprì nel 1421 e la guglia fu finita nel 1893, che per Berna è far presto.
quiz:
  - ask: Qual è il titolo ufficiale di Berna?
    options: [Città federale, Città reale, Capitale eterna, Porto franco]
  - ask: Che cosa avrebbe dimenticato di fare Rodolphe Lindt?
    options: [Fermare il mescolatore, Aggiungere lo zucchero, Chiudere la porta, Pagare il cacao]
  - ask: Perché bisogna uscire dall’Aar al Marzili?
    options: [Ci fanno il bagno gli orsi, L’acqua si raffredda, Passano i battelli, Più a valle c’è uno sbarramento]
  - ask: Che cosa mangia il gigante della Kornhausplatz?
    options: [Un orso, Un formaggio, Un bambino, Una cipolla]
  - ask: Che cos’è il Mattenenglisch?
    options: [Un inglese da albergo, Una lingua segreta, Uno stile di lotta, Un tipo di jodel]
say:
  Äuä: Èua
