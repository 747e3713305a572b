name: Agra
tagline: Un fiume di giardini e una tomba famosa
chapters:
  origins:
    title: Il conquistatore che rimpiangeva i meloni
    body: |
      Al primo moghul Agra non piacque affatto. Babur scese da Kabul nel 1526 e prese la città, che il sultano Sikandar Lodi aveva fatto capitale una ventina d'anni prima. Nelle memorie si lamenta del caldo, del vento e della polvere. Niente uva buona, niente ghiaccio, niente acqua corrente. Quando gli portarono un melone da casa, quasi pianse.

      Allora fece un giardino. Sull'altra riva della Yamuna scavò un pozzo e tracciò canali dritti, bordati di rose. I suoi nobili lo imitarono, e la gente del posto soprannominò quella sponda Kabul.

      Con i suoi discendenti le due rive divennero un nastro di giardini cintati, più di quaranta. Quasi tutti sono finiti sotto le case. Il Taj Mahal è semplicemente quello che tutti ricordano.
  food:
    title: Una zucca diventata vetro
    body: |
      Ogni treno che lascia Agra porta scatole di qualcosa di bianco, traslucido e dolcissimo. È il petha, e pochi di quelli che lo mangiano indovinerebbero che è un ortaggio.

      All'inizio è una zucca della cera, grossa e quasi insapore. Nei vicoli di Noori Gate la sbucciano, la tagliano a blocchi e la bucherellano. I pezzi stanno a bagno in acqua di calce, che li mantiene sodi, poi bollono e riposano nello sciroppo finché la luce non li attraversa. I venditori sostengono che fu inventato per dare energia agli operai del Taj.

      Il monumento non ha ricambiato. Per proteggere il marmo dal fumo, ai laboratori è stato ordinato di rinunciare al carbone. Compra quello succoso, detto angoori, con un po' di dalmoth salato per riprenderti.
  hiddenGems:
    title: Il piccolo Taj rosso
    body: |
      Agra ha un secondo monumento a un matrimonio, ed è probabile che lo avrai tutto per te. Sta nel vecchio cimitero cattolico, un Taj Mahal in miniatura di arenaria rossa.

      Qui a piangere era la moglie. John Hessing, olandese di Utrecht, partì soldato per l'Oriente, servì il sovrano maratha Scindia e finì al comando del forte di Agra. Quando morì, nel 1803, la vedova Anne e i figli gli diedero la tomba più bella che sapessero immaginare. Ha la cupola e i grandi archi. Mancano i quattro minareti, e si dice che finirono i soldi.

      Intorno riposano mercanti armeni, gesuiti e avventurieri europei, alcuni dall'inizio del Seicento. Gli epitaffi sono in armeno, persiano e portoghese. Un tempo ad Agra venivano tutti.
  legends:
    title: Il Taj che non ci fu mai
    body: |
      Mettiti dietro il Taj Mahal, guarda oltre il fiume, e qualcuno ti parlerà di quello nero. Shah Jahan, dicono, progettava per sé un gemello di marmo nero, con un ponte tra i due. Ma nel 1658 il figlio Aurangzeb lo rinchiuse.

      Il racconto risale a un gioielliere francese, Jean-Baptiste Tavernier, passato di qui in quegli anni. Certe pietre annerite sull'altra riva sembravano provarlo. E così il cenotafio dell'imperatore, infilato accanto a quello della moglie, l'unica cosa fuori centro dell'edificio.

      Gli archeologi scavarono dopo il 1990 e non trovarono tombe. Quello era il Mehtab Bagh, il Giardino del chiaro di luna, con una grande vasca ottagonale. Di notte l'acqua doveva reggere un riflesso scuro del Taj. Forse quello nero c'era davvero.
  language:
    title: Una poesia per il venditore di cetrioli
    body: |
      Agra si trova nel Braj, la terra di Krishna, e la sua parlata di campagna fu la più dolce dell'India del nord. Per secoli i poeti usarono il braj bhasha per l'amore e la devozione. Ne senti ancora le finali tonde, gayo per andò, dove l'hindi dice gaya.

      La corte preferiva il persiano, e i raffinati poeti urdu scrivevano di rose e usignoli. Un uomo mescolò tutto. Nazir, un maestro morto nel 1830, si firmava Akbarabadi, dal nome moghul della città. Scrisse di pane, povertà, aquiloni e di un orsetto ballerino, con le parole del bazar. Si dice che gli ambulanti lo fermassero per avere versi con cui vendere.

      Lui ne fece per i cetrioli di Agra, sottili come le dita di Laila. I critici lo ignorarono per un secolo. Gli ambulanti la sapevano più lunga.
landmarks:
  taj-mahal:
    name: Taj Mahal
    teaser: Lo conosci da lontano. Ora guardalo da un palmo.
    story: |
      Avvicinati fino al muro. I fiori non sono dipinti, ma tagliati in corniola, giada e lapislazzuli e incastonati nel marmo. Shah Jahan costruì questa tomba per Mumtaz Mahal, morta nel 1631 dando alla luce il quattordicesimo figlio. Segui la scrittura nera intorno al grande arco. Si dice che le lettere crescano salendo, per sembrare tutte uguali dal basso.
  agra-fort:
    name: Forte di Agra
    teaser: La prigione dell'imperatore aveva la vista più bella dell'India.
    story: |
      Nota la svolta brusca dell'ingresso, perché nessun elefante potesse prendere la rincorsa contro le porte. Akbar alzò queste mura rosse dal 1565, e il nipote Shah Jahan aggiunse le sale di marmo bianco. Raggiungi la torre ottagonale sul fiume. Deposto dal figlio, Shah Jahan passò in questo forte gli ultimi otto anni. Guarda a valle, e vedrai ciò che guardava lui.
quiz:
  - ask: Quale frutto di casa fece quasi piangere Babur?
    options: [Una melagrana, Un'albicocca, Un fico, Un melone]
  - ask: Con che cosa si fa il petha?
    options: [Zucca della cera, Cocco, Riso, Ravanello]
  - ask: Da dove veniva John Hessing, quello del Taj rosso?
    options: [Dalla Scozia, Dai Paesi Bassi, Dal Portogallo, Dall'Armenia]
  - ask: Che cosa trovarono gli archeologi sul sito del presunto Taj nero?
    options: [Una cava, Un ponte, Un giardino con vasca, Una stalla per elefanti]
  - ask: Quale umile merce lodò il poeta Nazir?
    options: [Le scope, I sandali, I cetrioli, Le lucerne]
say:
  Jahan: Giaàn
  Scindia: Sìndia
