name: Toledo
tagline: Tre fedi su una rupe sopra il Tago
chapters:
  origins:
    title: La fortuna di restare indietro
    body: |
      Il Tago abbraccia su tre lati una grande rupe, e chiunque l'abbia vista l'ha voluta. I Romani la chiamarono Toletum. I Visigoti ne fecero la capitale, i musulmani la tennero per quasi quattro secoli e Alfonso VI di Castiglia la prese nel 1085.

      Cristiani, musulmani ed ebrei condivisero questi vicoli, a volte con profitto, mai da pari, fino alle persecuzioni e alle espulsioni. Poi, nel 1561, Filippo II portò la corte a Madrid. Toledo si tenne l'arcivescovo e gli spadai, e smise quasi di cambiare.

      Sedici anni dopo arrivò un pittore nato a Creta, che sperava nel favore reale. Al re la sua opera non piacque, e El Greco rimase qui. Attraversa il fiume in una sera di temporale e vedrai ancora la città che dipinse.
  food:
    title: Pane per un anno senza grano
    body: |
      Si racconta che la carestia colpì la Castiglia al tempo della battaglia di Las Navas de Tolosa, nel 1212. Le monache di San Clemente non avevano grano, ma mandorle e zucchero sì. Li pestarono insieme e sfamarono la gente con il marzapane.

      Gli storici sospettano che i pasticcieri arabi le abbiano precedute. In ogni caso Toledo protegge la ricetta, e almeno metà dev'essere mandorla. La pasta si modella in figurine e si dora in forno. A Natale diventa un'anguilla arrotolata, con decori di zucchero e occhi sgranati.

      Alcuni conventi vendono ancora il proprio. Suoni un campanello, parli con una suora che non vedi e posi le monete su una ruota di legno. La ruota gira, e torna una scatola.
  hiddenGems:
    title: Nove piccoli cieli
    body: |
      Vicino alla Puerta del Sol c'è un edificio di mattoni di appena otto metri di lato. Era una moschea di quartiere, e un'iscrizione araba, composta con i mattoni stessi, la data all'anno 999.

      Dentro, quattro colonne dividono la sala in nove campate. Guarda in su, perché ognuna ha la sua piccola volta e non ce ne sono due uguali. Alcuni capitelli vengono da edifici visigoti. Dopo la conquista i cristiani aggiunsero un'abside intonata al resto, e il luogo divenne il Cristo de la Luz.

      In questo secolo gli archeologi hanno trovato lì fuori i lastroni di una strada romana. Sono quattro civiltà in un fazzoletto di terra. Siediti nel giardino sopra le mura, e forse le avrai tutte per te.
  legends:
    title: La moglie del capomastro accende un fuoco
    body: |
      Quando l'arcivescovo Pedro Tenorio fece ricostruire il ponte di San Martín, nel Trecento, contava che durasse. L'arco centrale scavalca il Tago con un salto di circa quaranta metri.

      Ma secondo la leggenda una sera il capomastro rincasò bianco come il gesso. Aveva sbagliato i calcoli. Tolti i sostegni di legno, l'arco sarebbe crollato, e con esso il suo nome. Quella notte la moglie uscì di nascosto e incendiò le impalcature. Tutto precipitò nel fiume, si incolpò la sfortuna e lui ricostruì, stavolta bene.

      Più tardi lei confessò all'arcivescovo, che mantenne il segreto. Sopra l'arco è scolpita una piccola figura. Gli studiosi dicono che è Tenorio. Toledo preferisce pensare che sia lei.
  language:
    title: Due dotti e un libro
    body: |
      Nel XII secolo Gerardo da Cremona viaggiò fino a Toledo per un libro. Era la grande opera astronomica di Tolomeo, e le biblioteche di qui la avevano in arabo. Imparò la lingua, restò per decenni e tradusse una settantina di opere.

      Spesso si lavorava in coppia. Un dotto ebreo o cristiano di lingua araba volgeva il testo a voce nella parlata comune, e un chierico lo scriveva in latino. Sotto Alfonso X, nato a Toledo, ci si fermò spesso al passaggio intermedio, e il castigliano divenne lingua di scienza.

      L'arabo resiste nelle strade. Il ponte di Alcántara significa, con una certa ridondanza, ponte del ponte. E la piazza principale, Zocodover, era il mercato delle bestie. Da allora ci si dà appuntamento lì.
landmarks:
  cathedral:
    name: Cattedrale di Toledo
    teaser: Qualcuno bucò la volta gotica e la riempì di angeli.
    story: |
      I lavori iniziarono nel 1226, al posto della grande moschea, e durarono più di due secoli e mezzo. L'unica alta guglia porta tre corone di punte. Dentro, vai dietro l'altare maggiore e alza gli occhi. Lì Narciso Tomé aprì la volta perché la luce del giorno cadesse su una cascata di angeli di marmo. Lo chiamano il Transparente.
  santa-maria-la-blanca:
    name: Santa María la Blanca
    teaser: Una sinagoga con l'aria da moschea e il nome da chiesa.
    story: |
      Dietro un semplice muro si allineano archi bianchi a ferro di cavallo su pilastri ottagonali. Osserva i capitelli, dove le pigne spuntano fra nastri di gesso. Era una sinagoga, costruita verso il 1200 in stile moresco sotto un re cristiano. Fu confiscata e trasformata in chiesa dopo le violenze antiebraiche del 1391, poi servì da magazzino militare. Oggi custodisce soprattutto luce.
quiz:
  - ask: Dove nacque El Greco?
    options: [A Creta, A Cipro, In Sicilia, A Rodi]
  - ask: Che forma prende a Natale il marzapane di Toledo?
    options: [Di spada, Di anguilla, Di agnello, Di corona]
  - ask: Quante piccole volte ha l'antica moschea?
    options: [Tre, Cinque, Sette, Nove]
  - ask: Come salvò la moglie il nome del capomastro?
    options: [Rifece i calcoli, Corruppe un giudice, Nascose i disegni, Bruciò le impalcature]
  - ask: Stando al nome, che cosa si vendeva a Zocodover?
    options: [Libri, Spade, Animali, Spezie]
