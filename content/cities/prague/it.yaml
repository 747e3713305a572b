name: Praga
tagline: Cento guglie e una birra spillata a dovere
chapters:
  origins:
    title: Il re che tornò a una rovina
    body: |
      Nel 1333 un principe di diciassette anni tornò a Praga dopo dieci passati all'estero. Aveva dimenticato il ceco, e il castello, fondato nel IX secolo, era ridotto così male che dovette alloggiare in città.

      Divenne l'imperatore Carlo IV, e ricostruì tutto come chi si prende una rivincita. Iniziò la cattedrale, fondò la prima università dell'Europa centrale e nel 1357 posò la prima pietra del ponte che porta il suo nome. Accanto all'angusta Città Vecchia tracciò una Città Nuova, con strade così larghe che oggi ci passano i tram.

      Quasi tutti i piani medievali diventavano presto stretti. Il suo durò cinquecento anni. Quando nel 1989 i cechi riempirono piazza Venceslao per mettere fine al regime comunista, erano nel suo mercato dei cavalli.
  food:
    title: Un bicchiere di schiuma, grazie
    body: |
      In una birreria di Praga, tre dita di schiuma non sono una truffa. Lo spillatore ha imparato a servirla così, con un rubinetto che ruota di lato e rende la schiuma umida e cremosa.

      La spillata classica è la hladinka. Lo šnyt è una birra più corta e più schiumosa, per chi sostiene di stare andando via. E il mlíko, cioè latte, è quasi tutta schiuma, dolce e bianca, da bere d'un fiato. Accanto arriva una salsiccia sottaceto chiamata utopenec, l'annegato. Il cameriere tiene il conto con dei trattini su un foglietto.

      A questi tavoli il rango conta poco. Nel 1994 il presidente Havel portò Bill Clinton alla Tigre d'oro, dove era di casa lo scrittore Bohumil Hrabal. Tre uomini famosi e un tavolo solo.
  hiddenGems:
    title: Un lampione alla Picasso
    body: |
      In un angolo di piazza Jungmann, accanto a un portale gotico, c'è un lampione che sembra di carta piegata. La gente ci passa davanti tutto il giorno. Spesso viene definito l'unico lampione cubista al mondo.

      A Parigi il cubismo era roba da pittori. A Praga, poco prima della Grande Guerra, alcuni giovani architetti decisero che ci si poteva abitare. Sfaccettarono le facciate come cristalli, poi disegnarono sedie, vasi e servizi da caffè cubisti. Emil Králíček progettò questo lampione intorno al 1913, una pila di blocchi spigolosi con un piccolo sedile alla base.

      A dieci minuti, la Casa della Madonna Nera ha un caffè cubista al primo piano. Perfino il suo dolce alla crema, di solito una ciambella, è quadrato.
  legends:
    title: C'è qualcosa in soffitta
    body: |
      Sul retro della sinagoga Vecchia-Nuova, dei pioli di ferro salgono a una porticina sotto il tetto. Si fermano ben lontano da terra. Secondo la leggenda, un motivo c'è.

      Rabbi Löw fu uno studioso in carne e ossa, vissuto qui ai tempi dell'imperatore Rodolfo II. Si racconta che plasmò un gigante con l'argilla della Moldava per proteggere il quartiere ebraico, e lo svegliò mettendogli in bocca il nome di Dio. Ogni venerdì glielo toglieva, perché il Golem riposasse. Un venerdì se ne dimenticò. La creatura si scatenò, e lui dovette lasciare la funzione per fermarla.

      L'argilla fu portata in soffitta. Il cronista Egon Erwin Kisch più tardi salì a controllare e non trovò nessun Golem. Praga ha avuto la cortesia di ignorarlo.
  language:
    title: A che servono le vocali?
    body: |
      Prima o poi, a Praga, qualcuno ti chiederà di dire strč prst skrz krk. Significa infila un dito nella gola, e non contiene nemmeno una vocale. In ceco una erre regge da sola un'intera sillaba.

      Ancora più difficile è la erre con il gancetto sopra, che vibra e ronza insieme. La trovi nel nome Dvořák, e i bambini di qui hanno spesso bisogno del logopedista per impararla. Quei segni vengono da un trattato medievale di ortografia, di solito attribuito al predicatore praghese Jan Hus.

      Una parola ceca, però, la conosci già. Lo scrittore Karel Čapek cercava un nome per gli operai artificiali del suo dramma del 1920. Il fratello Josef, intento a dipingere, ne ricavò uno da robota, lavoro forzato. Robot.
landmarks:
  astronomical-clock:
    name: Orologio astronomico
    teaser: Qui è la Morte a suonare le ore.
    story: |
      Cerca lo scheletro a destra del quadrante superiore. Allo scoccare dell'ora tira la corda, e gli apostoli sfilano alle finestre. L'orologio è qui dal 1410 e mette ancora la Terra al centro di tutto. Segui il piccolo sole dorato. Sul blu a Praga è giorno, sull'arancione è il crepuscolo e sul nero è notte.
  st-vitus:
    name: Cattedrale di San Vito
    teaser: Cerca i signori in giacca su una facciata gotica.
    story: |
      Osserva la facciata ovest, sotto il rosone, e troverai scolpiti degli uomini in abiti moderni. Sono i costruttori che finirono il lavoro. La cattedrale fu iniziata nel 1344 e completata solo nel 1929. Dentro, a sinistra, brilla una vetrata di Alfons Mucha. E dietro una porta della cappella di San Venceslao stanno i gioielli della corona, con sette serrature e sette custodi.
  dancing-house:
    name: Casa danzante
    teaser: Due torri sorprese nel mezzo di un ballo.
    story: |
      La torre di vetro è la donna, con la vita stretta e la gonna che ondeggia. Quella piena è il cavaliere, con un groviglio di metallo per capelli. Vlado Milunić e Frank Gehry finirono la coppia nel 1996, e fu soprannominata Fred e Ginger. Il lotto era vuoto da decenni, dopo un bombardamento americano del 1945. Václav Havel, che abitava accanto, appoggiò l'idea.
quiz:
  - ask: Che cos'era piazza Venceslao ai tempi di Carlo IV?
    options: [Un mercato di cavalli, Un fossato, Una vigna, Un cimitero]
  - ask: Che cosa ti portano se a Praga ordini un mlíko?
    options: [Una birra scura, Una salsiccia sottaceto, Un'acquavite di prugne, Un bicchiere di schiuma]
  - ask: Quale oggetto cubista si trova in piazza Jungmann?
    options: [Una fontana, Un lampione, Un orologio, Una buca delle lettere]
  - ask: Dove si dice che riposi il Golem?
    options: [Sotto il ponte Carlo, Nel fossato del castello, Nella soffitta di una sinagoga, Nella cantina di un birrificio]
  - ask: Quale parola hanno dato al mondo i fratelli Čapek?
    options: [Pistola, Dollaro, Robot, Polka]
say:
  Čapek: Ciàpek
  utopenec: ùtopenez
