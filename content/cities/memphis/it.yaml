name: Memphis
tagline: Fumo e soul sulla riva del Mississippi
chapters:
  origins:
    title: Quello che salì dal Delta
    body: |
      Il Mississippi allaga quasi tutto, perciò una riva alta valeva molto. Questa fu terra dei chickasaw fino a un anno prima della fondazione di Memphis, nel 1819. Tre speculatori, fra cui il futuro presidente Andrew Jackson, tracciarono una città e le diedero il nome dell'antica capitale sul Nilo.

      Si arricchì con il cotone e la vendita di schiavi. Dopo l'abolizione, famiglie nere salirono dal Delta portando i loro canti in Beale Street, dove il musicista Handy mise il blues per iscritto.

      Nel 1968 Martin Luther King venne a sostenere i netturbini in sciopero e fu assassinato al Lorraine Motel. Oggi è il Museo nazionale dei diritti civili. Ai cartelli degli scioperanti bastavano quattro parole, e Memphis le ricorda ancora. Io sono un uomo.
  food:
    title: Lo scivolo del carbone
    body: |
      Charlie Vergos vendeva panini al prosciutto in uno scantinato del centro quando trovò un vecchio scivolo del carbone. Ne fece un camino e si mise a grigliare costine di maiale. Il suo locale, il Rendezvous, aveva aperto nel 1948, e ci si entra ancora da un vicolo.

      Figlio di immigrati greci, mescolò gli aromi del padre con paprica e spezie cajun, e rinunciò alla salsa. Da allora Memphis pone ai visitatori una domanda seria. Con salsa o asciutte?

      In ogni caso, qui barbecue vuol dire maiale. La spalla sfilacciata va nel panino insieme all'insalata di cavolo. Finisce anche sui nachos, sulla pizza e perfino negli spaghetti. Ogni maggio le squadre si sfidano in un mondiale di barbecue, vegliando il fuoco tutta la notte come genitori in ansia.
  hiddenGems:
    title: L'albero di cemento
    body: |
      Accanto alla trafficata Poplar Avenue, nel cimitero di Memorial Park, c'è un albero cavo che non è mai cresciuto. Tocca la corteccia. Crepe, nodi e buchi di tarlo sono tutti di cemento.

      Sono opera di Dionicio Rodríguez, artista messicano arrivato negli anni Trenta. Modellava il cemento fresco con attrezzi semplici, persino forchette, ed era così geloso dei suoi colori che, si dice, li mescolava nel bagagliaio dell'auto.

      Attraversa il suo ponte di finti tronchi e cerca una porta nel pendio. Dentro c'è la Crystal Shrine Grotto, una grotta fatta a mano e rivestita di tonnellate di quarzo, con scene della vita di Gesù. In una città famosa per il suo suono, è forse la stanza più silenziosa.
  legends:
    title: Whiskey e cinque anatre
    body: |
      A sentire l'hotel Peabody, tutto cominciò negli anni Trenta, con una battuta di caccia in Arkansas e un po' troppo whiskey del Tennessee. Il direttore, Frank Schutt, tornò con le sue anatre da richiamo e trovò divertente lasciarle nella fontana dell'atrio.

      Gli ospiti ne furono incantati, e da allora lì nuotano anatre. Nel 1940 un facchino di nome Edward Pembroke, già addestratore in un circo, si offrì di insegnare loro a marciare. Rimase maestro delle anatre per cinquant'anni.

      Così ogni mattina cinque germani scendono in ascensore dalla loro casa sul tetto e sfilano su un tappeto rosso, al suono di una marcia di Sousa. L'albergo rispetta i loro sentimenti. Nel menù l'anatra non la troverai.
  language:
    title: Basta una sillaba
    body: |
      A Memphis puoi sostenere un'intera conversazione con una parola. È mane, il modo locale di dire man, amico. Detta in fretta è un saluto. Allungata, scuotendo la testa, significa che non credi a quello che i Grizzlies hanno appena combinato sul campo da basket.

      La parola appartiene alla parlata nera della città, e rapper come i Three Six Mafia hanno portato quella cadenza nel mondo. La accompagna junt, che indica quasi ogni cosa o luogo.

      E se la musica è buona, qualcuno si lancerà nel jookin. È la danza di strada di qui, tutta scivolate e giri sulla punta delle scarpe da ginnastica. Lil Buck l'ha ballata con il violoncellista Yo-Yo Ma. C'è un solo commento possibile. Mane.
landmarks:
  graceland:
    name: Graceland
    teaser: La casa che Elvis comprò a ventidue anni.
    story: |
      Comincia dal cancello, con le note musicali e i chitarristi, e leggi i messaggi che i fan hanno scritto lungo tutto il muro. Elvis Presley comprò la casa nel 1957 e tenne il nome che le aveva dato un'altra famiglia. Dietro le colonne bianche c'è un salotto con la moquette verde perfino sul soffitto. Lui riposa in giardino, accanto ai genitori.
  memphis-pyramid:
    name: Piramide di Memphis
    teaser: Dentro non c'è un faraone, ma una palude sì.
    story: |
      Una città con questo nome prima o poi doveva costruirne una. La piramide rivestita d'acciaio, alta quasi cento metri, aprì nel 1991 per il basket e i concerti. Poi le squadre se ne andarono, e restò vuota per anni. Oggi è un negozio di caccia e pesca, con albergo e palude di cipressi. Cerca vicino alla punta le terrazze affacciate sul Mississippi.
quiz:
  - ask: Quale futuro presidente contribuì a fondare Memphis?
    options: [Abraham Lincoln, James Polk, Andrew Jackson, Ulysses Grant]
  - ask: Che cosa trovò Charlie Vergos nel suo scantinato?
    options: [Uno scivolo del carbone, Un ricettario, Un pozzo, Un pianoforte]
  - ask: Di che cosa sono fatti gli alberi di Dionicio Rodríguez?
    options: [Di cemento, Di bronzo, Di vetro, Di argilla]
  - ask: Dove lavorava Edward Pembroke prima del Peabody?
    options: [Su un battello, In una fattoria, In uno studio, In un circo]
  - ask: Che cos'è il jookin?
    options: [Una salsa, Una danza di strada, Un gioco di carte, Uno stile di chitarra]
say:
  mane: mein
  jookin: giùkin
  junt: giant
