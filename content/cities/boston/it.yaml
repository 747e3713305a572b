name: Boston
tagline: Mattoni rossi, acqua salata e opinioni decise
chapters:
  origins:
    title: La città che si fabbricò il terreno
    body: |
      Il primo abitante inglese di Boston ci andò per stare solo. William Blaxton aveva una capanna, qualche melo e moltissimi libri, su una penisola collinosa che il popolo massachusett chiamava Shawmut. Nel 1630 fece l'errore di parlare della sua sorgente a dei puritani assetati. Pochi anni dopo se n'era andato nel Rhode Island.

      La città che fondarono era quasi un'isola, legata alla terraferma da una strada sottile. Quando lo spazio finì, tagliò la cima alle sue colline e la gettò in mare. Poi i treni portarono ghiaia, giorno e notte per decenni, per colmare la maleodorante Back Bay.

      Lì le case eleganti poggiano ancora su pali d'abete, che marciscono se si asciugano. Così Boston paga qualcuno per controllare che le sue fondamenta siano ben bagnate.
  food:
    title: Il lato oscuro del fagiolo
    body: |
      I puritani non cucinavano nel giorno del Signore, così il sabato, dice la tradizione, una pentola di fagioli con il lardo entrava in forno e ci restava. A renderli bostoniani era la melassa, che nel porto abbondava. Veniva da piantagioni caraibiche lavorate da schiavi, e diventava quasi tutta rum.

      Quel commercio ebbe un epilogo terribile. In una mite giornata di gennaio del 1919, nel North End scoppiò un serbatoio mal costruito. Oltre due milioni di galloni di melassa si riversarono su Commercial Street, piegando la sopraelevata e uccidendo ventuno persone. Il processo contribuì a rendere più severe le norme edilizie.

      Resta il soprannome Beantown, città dei fagioli, anche se il piatto è ormai raro. Per decenni la gente giurò che nei giorni caldi il quartiere sapeva ancora di dolce.
  hiddenGems:
    title: Dentro il mondo del 1935
    body: |
      A Back Bay, nella sede della Scienza cristiana, un ponte di vetro attraversa il centro della Terra. Il Mapparium è un globo alto tre piani, fatto di oltre seicento pannelli di vetro colorato e illuminato da fuori. Da qui ogni paese è alla stessa distanza dall'occhio, e molti si stupiscono di quanto sia grande l'Africa.

      Aprì nel 1935. I pannelli dovevano essere sostituiti al mutare dei confini, ma il mondo cambiava troppo in fretta e si lasciò perdere. Così il Siam, l'Indocina francese e l'Unione Sovietica continuano a brillare.

      Il vetro non assorbe quasi nessun suono. Sussurra a un capo del ponte, e dall'altro ti sentiranno benissimo. In questo mondo non esistono trattative segrete.
  legends:
    title: Ottantasei anni di sfortuna
    body: |
      Nel 1918 i Red Sox erano la squadra più forte del baseball. Poi il proprietario, l'impresario teatrale Harry Frazee, vendette il giovane Babe Ruth agli Yankees di New York. Secondo la leggenda, per pagarsi un musical. Da allora gli Yankees vinsero ventisei campionati, e Boston nessuno.

      I tifosi finirono per chiamarla la maledizione del Bambino, e la combatterono sul serio. Uno lasciò un berretto sull'Everest. Dei sommozzatori cercarono in uno stagno il pianoforte che Ruth ci avrebbe buttato. Un cartello che segnalava una curva fu ridipinto per chiedere la fine del sortilegio.

      Nel 2004 i Sox vinsero finalmente il titolo, in una notte di eclissi totale di luna. Dopo, la gente andò nei cimiteri con i gagliardetti, a dirlo ai propri genitori.
  language:
    title: La città che ha smarrito una lettera
    body: |
      I bostoniani si mangiano la erre di car e di park e poi, da gente parsimoniosa, la riusano altrove, così idea diventa idear. Una cosa ottima è wicked good, perfidamente buona. La fontanella è un bubbler, e il frullato con il gelato è un frappe.

      Ma il regalo più grande della città alla lingua nacque come una sciocchezza. Tra i giovani spiritosi andava di moda scrivere male una frase e poi abbreviarla. Il ventitré marzo 1839 il Boston Morning Post stampò all correct, tutto giusto, come se le iniziali fossero una O e una K.

      Gli altri scherzi morirono. Quello fu raccolto da una campagna presidenziale, poi dal telegrafo, e oggi si capisce quasi ovunque sulla Terra. Per un piccolo giornale, è un risultato OK.
landmarks:
  old-state-house:
    name: Old State House e luogo del massacro
    teaser: Un cerchio di pietre ricorda la sera in cui i moschetti risposero alle palle di neve.
    story: |
      Trova il cerchio nel selciato, sotto il balcone. Qui vicino, nel marzo 1770, i soldati britannici spararono su una folla che li scherniva e uccisero cinque uomini, tra cui Crispus Attucks, marinaio di origine africana e nativa. Sei anni dopo, da quel balcone fu letta la Dichiarazione d'indipendenza. La folla bruciò il leone e l'unicorno del re. Quelli che vedi oggi sono copie.
  uss-constitution:
    name: USS Constitution
    teaser: Una nave da guerra di legno, del 1797, ancora in servizio.
    story: |
      Segui con lo sguardo lo scafo nero dalla fascia bianca. Sotto la vernice ci sono fitti strati di quercia, e nel 1812 si videro le palle di cannone britanniche rimbalzarci contro. Da allora è Old Ironsides, la vecchia dai fianchi di ferro. Quando si sparse la voce che l'avrebbero demolita, la salvò una poesia. I marinai che ti accolgono a bordo sono militari in servizio.
  massachusetts-state-house:
    name: Campidoglio del Massachusetts
    teaser: Sotto la cupola dorata, un pesce sorveglia i legislatori.
    story: |
      Charles Bulfinch finì questo palazzo nel 1798, sul pascolo delle mucche di John Hancock. La cupola di legno perdeva, così la ditta di Paul Revere la rivestì di rame, e l'oro venne dopo. Cerca sulla punta una pigna dorata, omaggio al commercio del legname. Dentro, un pesce intagliato, il Sacro Merluzzo, pende sopra i deputati per ricordare loro da dove venivano i soldi.
quiz:
  - ask: Che cosa regge le vecchie case di Back Bay?
    options: [Archi di granito, Pali di legno, Rotaie di ferro, Navi affondate]
  - ask: Che cosa inondò il North End nel 1919?
    options: [Birra, Melassa, Olio di balena, Tè]
  - ask: Di che cosa è fatto il Mapparium?
    options: [Di rame, Di cartapesta, Di marmo, Di vetro colorato]
  - ask: A quale squadra fu venduto Babe Ruth?
    options: [Ai Dodgers, Ai Cubs, Agli Yankees, Ai Giants]
  - ask: Quale parola comparve per la prima volta su un giornale di Boston nel 1839?
    options: [OK, Hello, Cool, Jazz]
say:
  Babe: Beib
  wicked: uìched
  frappe: frap
