name: Essaouira
tagline: Muri bianchi, barche blu e un vento senza riposo
chapters:
  origins:
    title: Un porto tracciato con il righello
    body: |
      Quasi tutte le medine marocchine sono un groviglio. A Essaouira la via principale si vede quasi da un capo all'altro, perché la città fu disegnata prima di essere costruita.

      I fenici avevano commerciato sulle isole della baia, e in epoca romana vi si ricavava la porpora dai molluschi. Ma la città è opera del sultano Mohammed ben Abdallah. Nel 1764 volle un porto vicino a Marrakech, dove tenere d'occhio il commercio estero. Un ingegnere francese, Théodore Cornut, tracciò bastioni all'europea, e un inglese convertito all'islam costruì la porta del porto.

      Le carovane portavano oro e piume di struzzo, e la chiamarono il porto di Timbuctù. Poi i piroscafi scelsero Casablanca. L'oblio ha conservato il disegno come lo lasciò il sultano.
  food:
    title: La colazione di un albero spinoso
    body: |
      Le colline dietro Essaouira sono punteggiate da un albero nodoso e spinoso che allo stato selvatico non cresce quasi da nessun'altra parte. L'argan ha radici capaci di reggere anni di siccità, e frutti così invitanti che le capre salgono sui rami. Quelle in posa lungo la strada, però, di solito ce le hanno messe.

      Nel frutto c'è una noce molto più dura di una nocciola. Le donne berbere le rompono a una a una tra due pietre, tostano i semi e li macinano a mano. Per un litro d'olio servono circa trenta chili di frutti.

      Il resto del mondo se lo mette nei capelli. Qui si mescola con mandorle tostate e miele per fare l'amlou, da raccogliere con il pane caldo. Dopo un boccone, lo shampoo sembra uno spreco terribile.
  hiddenGems:
    title: La casa della memoria
    body: |
      In un vicolo della casba, una porta pesante si apre sulla casa di un mercante, con dentro una sinagoga. È Bayt Dakira, la casa della memoria, e il saluto all'ingresso mescola ebraico e arabo in un solo augurio di pace.

      Fondando il porto, il sultano invitò famiglie ebree a guidarne i traffici, con il titolo di mercanti del re. Avevano cugini a Londra e a Manchester, e si dice che abbiano aiutato a diffondere il tè in Marocco. In certi periodi gli ebrei erano circa metà della città. Quasi tutti partirono nel XX secolo.

      Un figlio di Essaouira, André Azoulay, diventato consigliere di due re, ha fatto restaurare la casa. Ha aperto nel 2020. Ci vengono anche i giovani musulmani, e scoprono che questa storia è la loro.
  legends:
    title: Castelli di sabbia
    body: |
      Cammina sulla spiaggia verso sud, fino al villaggio di Diabat, e passerai accanto a un forte in rovina, accasciato tra le onde. Qualcuno ti dirà che Jimi Hendrix scrisse qui la sua canzone sui castelli di sabbia. Sentirai che visse per anni nel villaggio, e che voleva comprarlo. Quasi ogni caffè ha la sua sedia.

      Hendrix venne davvero, per pochi giorni nell'estate del 1969, a quanto pare senza chitarra. La canzone era uscita due anni prima.

      Le storie vere sono migliori. Orson Welles girava qui Otello quando i soldi finirono e i costumi non arrivarono. Così spostò un omicidio in un bagno turco, dove agli attori bastavano gli asciugamani. A lui è intitolata una piazza, ma Hendrix si è preso tutti i caffè.
  language:
    title: Parole che hanno passato il deserto
    body: |
      Quando fa buio, a Essaouira puoi sentire un liuto cupo e uno scalpitio come di cavalli al galoppo. Il liuto è un guembri, e lo scalpitio viene da nacchere di ferro chiamate qraqeb. I musicisti sono gnawa, discendenti di africani dell'ovest portati a nord come schiavi.

      Cantano in arabo marocchino, ma nei canti sono sparse parole nate a sud del Sahara, di cui perfino loro hanno perso il senso. Altre sono nomi di popoli, come bambara e fulani, ripetuti come un vecchio indirizzo. Il capo è un maalem, un maestro. La cerimonia, che serve a guarire e dura fino all'alba, è semplicemente una lila, una notte.

      Un tempo si faceva a porte chiuse. Dal 1998 un festival richiama qui ogni anno folle enormi, che cantano in coro le parole perdute.
quiz:
  - ask: Che cosa si produceva sulle isole della baia in epoca romana?
    options: [Vetro, Porpora, Profumo, Monete d'argento]
  - ask: Che cosa si mescola a olio di argan e miele per fare l'amlou?
    options: [Datteri, Sesamo, Fichi, Mandorle]
  - ask: Che cosa significa Bayt Dakira?
    options: [Porta del mare, Giardino della pace, Casa della memoria, Via dei mercanti]
  - ask: Dove girò una scena Orson Welles, non avendo i costumi?
    options: [In una grotta, Su una barca, Tra le dune, In un bagno turco]
  - ask: Che cos'è un guembri?
    options: [Un liuto, Un tamburo, Una tunica, Una danza]
say:
  Essaouira: Essauìra
  guembri: ghèmbri
  qraqeb: cràcheb
