name: San Francisco
tagline: Strade ripide, nebbia morbida e seconde occasioni
chapters:
  origins:
    title: La flotta sotto gli uffici
    body: |
      Chi scava in centro, ogni tanto, trova una nave. Ce ne sono decine sotto il quartiere finanziario, a diversi isolati dall'acqua.

      Questa era terra degli ohlone, dove la Spagna piantò un forte e una missione nel 1776. Il villaggio che seguì, Yerba Buena, prese il nome di San Francisco e nel 1848 aveva un migliaio di abitanti. Poi arrivò la notizia dell'oro. Alla fine dell'anno dopo erano venticinquemila. Gli equipaggi correvano verso i monti insieme ai passeggeri, lasciando centinaia di navi vuote nella cala.

      Una città a corto di legname seppe usarle. Una diventò prigione. La baleniera Niantic fece da magazzino e da albergo. Tra gli scafi si gettarono sabbia e rifiuti finché la cala sparì, e la città si incamminò sopra la propria flotta.
  food:
    title: La madre nel secchio
    body: |
      Una delle abitanti più anziane di San Francisco va nutrita ogni giorno. È un impasto di acqua e farina, la pasta madre del forno Boudin, che la fa risalire alla corsa all'oro. Quando la città bruciò dopo il terremoto del 1906, si racconta, Louise Boudin la portò in salvo in un secchio.

      Il pane locale è così acidulo che a lungo se ne diede il merito alla nebbia. Negli anni Settanta gli scienziati trovarono la vera causa, un batterio, e gli diedero il nome della città. Da allora è saltato fuori nei forni di tutto il mondo, cosa che qui si ricorda di rado.

      Tieni la crosta per il cioppino, la zuppa di pomodoro e frutti di mare dei pescatori genovesi di North Beach. D'inverno arriva con il granchio Dungeness, e spesso con il bavaglino.
  hiddenGems:
    title: Un organo suonato dalla baia
    body: |
      Supera i circoli nautici della Marina e segui un molo sottile fino in fondo. Arrivi a una specie di tempietto in rovina, con dei tubi che spuntano dalle pietre. Siediti e accosta l'orecchio a uno di essi.

      È l'Organo delle Onde, costruito nel 1986 dall'artista Peter Richards e dallo scalpellino George Gonzalez per il museo scientifico Exploratorium. Le sue venticinque canne scendono in acqua e, con il viavai delle onde, gorgogliano, sospirano e rimbombano. Il granito scolpito che hai intorno viene da un cimitero demolito.

      La musica è lieve, e rende meglio con l'alta marea. Bisogna avere pazienza e fare silenzio, con Alcatraz da una parte e il Golden Gate dall'altra. Forse è questo il vero trucco dello strumento.
  legends:
    title: Per ordine dell'imperatore
    body: |
      Nel 1859 un commerciante in rovina di nome Joshua Norton consegnò a un giornale un breve annuncio. Da quel momento era imperatore degli Stati Uniti. San Francisco ci pensò su e decise di stare al gioco.

      Per vent'anni ispezionò le strade con un cappello piumato. Sciolse il Congresso, che non se ne accorse, ed emise banconote proprie, che qualcuno accettava. Intorno a questi fatti crebbero le leggende. Si dice che una volta fermò una folla decisa ad aggredire gli abitanti cinesi, sbarrandole la strada e recitando il Padre nostro. Nessuna cronaca dell'epoca lo conferma, ma la città vuole che sia vero.

      Un decreto però si avverò. Aveva ordinato un ponte per Oakland, che aprì nel 1936, più di mezzo secolo dopo la sua morte.
  language:
    title: L'uomo dei tre puntini
    body: |
      Chi ci abita la chiama the City, e storce il naso davanti a San Fran. Per quasi sessant'anni la guida in materia fu Herb Caen, un giornalista che cuciva i suoi pettegolezzi con i puntini di sospensione. Pubblicò perfino un libro contro il nomignolo Frisco, che pure molti nativi usano con orgoglio.

      Caen raccoglieva il materiale nei bar e nei locali notturni. Negli anni Cinquanta North Beach si riempiva dei poeti della Beat Generation, che leggevano a ritmo di jazz nelle cantine e si ritrovavano alla libreria City Lights. Nell'aprile 1958, sei mesi dopo il lancio dello Sputnik sovietico, ne prese in prestito la desinenza e li chiamò beatnik.

      Jack Kerouac odiava quella parola. Fece lo stesso il giro del mondo, ed è rimasta in orbita molto più dello Sputnik.
landmarks:
  coit-tower:
    name: Coit Tower
    teaser: Il regalo di una donna che rincorreva i pompieri.
    story: |
      Lillie Hitchcock Coit fumava sigari, adorava i pompieri e lasciò del denaro per abbellire la sua città. Il risultato, nel 1933, fu questa colonna scanalata di cemento su Telegraph Hill. Ogni somiglianza con una lancia antincendio è casuale. Cerca all'interno i murali sul lavoro, dipinti durante la Grande depressione. Nella scena della biblioteca, un uomo allunga la mano verso un libro di Karl Marx.
  lombard-street:
    name: Lombard Street
    teaser: Otto tornanti per scendere un solo isolato.
    story: |
      Questo isolato di Russian Hill era troppo ripido per le prime automobili, così nel 1922 fu ripiegato in otto curve strette e lastricato di mattoni rossi. Le ortensie riempiono gli angoli. Prendi la scala laterale e guarda le auto scendere a passo d'uomo, a senso unico. Dalla cima, dove passa il tram a fune, lo sguardo corre dritto alla Coit Tower.
  alcatraz:
    name: Alcatraz
    teaser: La cosa più crudele della Roccia era il panorama.
    story: |
      Voltati e guarda quanto sembra vicina la città. Per i detenuti di questo carcere federale, dal 1934 al 1963, le correnti gelide la rendevano irraggiungibile. Tre partirono su una zattera di impermeabili, lasciando teste finte nei letti, e non furono mai trovati. Cerca le scritte rosse sul serbatoio dell'acqua. Ricordano gli attivisti nativi americani che occuparono l'isola nel 1969.
quiz:
  - ask: Che cosa è sepolto sotto il quartiere finanziario?
    options: [Una miniera d'oro, Un forte spagnolo, Navi abbandonate, Una stazione]
  - ask: Come sarebbe scampata all'incendio la pasta madre di Boudin?
    options: [In un cappello, In una carrozzina, In un secchio, In una valigia]
  - ask: Da dove viene la pietra scolpita dell'Organo delle Onde?
    options: [Da una prigione, Da un cimitero, Da una banca, Da una missione]
  - ask: Che cosa ordinò di costruire l'imperatore Norton?
    options: [Un ponte per Oakland, Una reggia, Un teatro d'opera, Un tunnel per Alcatraz]
  - ask: Quale parola coniò Herb Caen?
    options: [Hipster, Yuppie, Hobo, Beatnik]
say:
  Caen: Chèin
