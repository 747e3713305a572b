name: Il Cairo
tagline: Mille minareti sull'orlo del deserto
chapters:
  origins:
    title: Vietato alla gente comune
    body: |
      Una delle città più affollate del mondo nacque come un luogo dove non era permesso abitare. Nel 969 arrivò dalla Tunisia un esercito della dinastia fatimide. Il suo generale, Jawhar, tracciò un recinto di mura per il califfo, la corte e le truppe. Tutti gli altri restarono poco più in là, nella vecchia Fustat.

      La chiamarono al-Qahira, la Vittoriosa, pare perché stava sorgendo Marte, l'astro vincitore. Due palazzi immensi si fronteggiavano su una piazza d'armi, e lì vicino sorse la moschea di al-Azhar.

      Due secoli dopo, Saladino mise fine alla dinastia e aprì le porte a tutti. Botteghe e scuole inghiottirono i palazzi. Ma quel tratto di strada si chiama ancora Bayn al-Qasrayn, tra i due palazzi.
  food:
    title: Tutto in una ciotola
    body: |
      Un locale di koshari si sente prima di vederlo. Il cuoco batte il mestolo sulle ciotole di metallo mentre ci lancia dentro riso, maccheroni, lenticchie scure e ceci. Sopra vanno la salsa di pomodoro e un pugno di cipolle fritte.

      La ciotola è una mappa di chi è passato dal Cairo. Il nome viene probabilmente dal khichri, il riso e lenticchie dell'India, e la pasta è spesso attribuita alla comunità italiana, un tempo numerosa. I carretti ne fecero il pranzo degli operai. Quello di un uomo noto come Abu Tarek è diventato un ristorante di più piani.

      Su ogni tavolo aspettano due bottiglie. Abbonda con la daqqa, che è aglio e aceto. L'altra è peperoncino, e merita rispetto.
  hiddenGems:
    title: Il pozzo che decideva le tasse
    body: |
      Sulla punta sud dell'isola di Roda, sotto un tetto aguzzo, una scala scende in un pozzo di pietra. Al centro c'è una colonna ottagonale di marmo. Per mille anni, tutto l'Egitto ha aspettato sue notizie.

      È il Nilometro, costruito nell'anno 861. Tre gallerie facevano entrare il fiume, e ogni estate, quando scendevano le piogge d'Etiopia, un custode leggeva il livello in cubiti. I banditori portavano la cifra per le strade. Sedici cubiti volevano dire buon raccolto, tasse piene e festa. Molti di meno, fame.

      Le dighe di Assuan hanno fermato la piena, e le gallerie sono murate. Nota gli archi a sesto acuto nelle pareti. Erano qui quasi tre secoli prima delle cattedrali gotiche d'Europa.
  legends:
    title: Non disturbare la colomba
    body: |
      Il generale Amr ibn al-As aveva appena preso la fortezza romana di Babilonia, sul Nilo. Era il 641, e aveva fretta di marciare su Alessandria. Ordinò di levare il campo.

      Allora, dicono i cronisti arabi, i suoi uomini scoprirono che una colomba aveva deposto le uova in cima alla sua tenda. Amr dichiarò che era sotto la sua protezione, come ogni ospite. L'esercito partì, e la tenda rimase in piedi. Al ritorno i soldati si stabilirono tutt'intorno, e il luogo divenne Fustat, che di solito si traduce la tenda.

      Fu la prima capitale musulmana d'Egitto, e il seme del Cairo. La moschea di Amr, ricostruita molte volte, sorgerebbe proprio dove covava la colomba.
  language:
    title: Un mattino di gelsomino
    body: |
      Augura a qualcuno del Cairo un mattino di bene, e avrai aperto una gara. Ti risponderà con un mattino di luce. Puoi rilanciare con un mattino di gelsomino, sabah el-full, e forse riceverai un mattino di panna.

      L'arabo del Cairo è svelto e giocoso. Trasforma la g dolce in g dura, e così il cammello è un gamal. Si mangia del tutto la q gutturale, e qahwa diventa ahwa, che è sia il tuo caffè sia il locale dove passi metà della notte.

      Tutto il mondo arabo lo capisce, grazie ai film egiziani e a Umm Kulthum. Il primo giovedì del mese cantava in diretta alla radio, e le strade si svuotavano da Casablanca a Baghdad.
landmarks:
  great-sphinx:
    name: Grande Sfinge di Giza
    teaser: Tra le sue zampe c'è il resoconto di un sogno.
    story: |
      La Sfinge fu scolpita nella roccia viva, e per questo strisce di pietra più tenera le corrono lungo il corpo. A lungo è rimasta sepolta fino alle spalle. La stele tra le zampe racconta che un principe si assopì qui e sognò che lei gli prometteva il trono se avesse tolto la sabbia. Divenne Thutmose IV. Napoleone, tra l'altro, è innocente. Il naso sparì secoli prima.
  ibn-tulun:
    name: Moschea di Ibn Tulun
    teaser: Un minareto che porta la scala all'esterno.
    story: |
      Un cortile esterno vuoto tiene il rumore della città lontano da questa moschea, finita nell'anno 879. Il fondatore era cresciuto a Samarra, in Iraq, e ne riportò il gusto per i pilastri di mattoni e i minareti a spirale. Guarda in cima ai muri, dove i merli sembrano omini di carta che si tengono per mano. Poi confronta le grate di stucco, e prova a trovarne due uguali.
  muhammad-ali-mosque:
    name: Moschea di Muhammad Ali
    teaser: L'Egitto diede alla Francia un obelisco, e ricevette questo orologio.
    story: |
      Con le cupole ammucchiate e i minareti a matita potrebbe essere Istanbul, ed era questo lo scopo. Muhammad Ali governava l'Egitto per il sultano, e costruiva da rivale. Tocca la parte bassa dei muri, rivestita di alabastro. L'orologio del cortile fu mandato dal re Luigi Filippo, secondo la tradizione per ringraziare dell'obelisco di Parigi. È diventato famoso perché non funzionava.
quiz:
  - ask: Quale pianeta avrebbe dato il nome al Cairo?
    options: [Venere, Giove, Marte, Saturno]
  - ask: Che cosa c'è nella daqqa che si versa sul koshari?
    options: [Miele e sesamo, Yogurt e menta, Datteri e burro, Aglio e aceto]
  - ask: Quale livello del Nilometro prometteva un buon raccolto?
    options: [Quattro cubiti, Otto cubiti, Dodici cubiti, Sedici cubiti]
  - ask: Secondo la leggenda, perché Amr lasciò in piedi la tenda?
    options: [Nascondeva un tesoro, Una colomba vi aveva fatto il nido, Ospitava un soldato malato, Segnava un pozzo]
  - ask: Che cos'è un ahwa al Cairo?
    options: [Un caffè, Un cammello, Un traghetto, Una canzone]
say:
  Jawhar: Giàuar
  Qahira: Càira
