name: Jaipur
tagline: Die Stadt eines Astronomen, rosa gestrichen
chapters:
  origins:
    title: Neun Quadrate und ein Anstrich
    body: |
      Jai Singh II. war ein Herrscher, der zum Vergnügen astronomische Tafeln nachrechnete. Seine alte Hauptstadt Amber lag beengt in den Hügeln und hatte zu wenig Wasser, also zog er 1727 in die Ebene und begann eine neue, mit dem Lineal.

      Sein Planer war ein bengalischer Gelehrter, Vidyadhar Bhattacharya. Nach alten hinduistischen Lehrbüchern teilten sie das Gelände in neun Quadrate, zwei davon für den Palast. Einem stand ein Hügel im Weg, also rückten sie es in die Gegenecke. Die Basare wurden breit und gerade, mit einheitlichen Läden, und man lud Juweliere und Bankiers ein, sie zu füllen.

      Die berühmte Farbe kam später. Für den Besuch des Prinzen von Wales 1876 tünchte man die Straßen terrakottarosa. Er blieb ein paar Tage. Die Farbe ist heute Vorschrift.
  food:
    title: Eine Wabe für den Monsun
    body: |
      Wenn sich über Jaipur die ersten Wolken sammeln, stapeln die Zuckerbäcker im Johari-Basar etwas, das aussieht wie goldene Räder voller Löcher.

      Das ist Ghevar. Der Teig besteht nur aus Mehl, Ghee und Eiswasser und ist dünn wie Milch. Der Koch gießt ihn nach und nach von hoch oben in eine tiefe Form mit rauchendem Ghee. Jeder Guss schäumt auf und erstarrt, bis sich um ein Loch in der Mitte eine Wabe gebaut hat. Dann wird sie in Sirup getränkt und manchmal mit eingedickter Milch und Pistazien bestrichen.

      Ghevar gehört zu zwei Festen der Göttin Parvati, Gangaur im Frühling und Teej in der Regenzeit. Zu Teej schicken Eltern es ihren verheirateten Töchtern. Es ist zerbrechlich, klebrig und schwer zu tragen, und daran merkt man die Mühe.
  hiddenGems:
    title: Der Klang eines Musters
    body: |
      Während die Menge die Rampe zum Fort von Amber erklimmt, nimm unten die Pflastergassen bis ans Ende des alten Orts. In einem restaurierten Herrenhaus hörst du vielleicht ein leises, gleichmäßiges Klopfen.

      Das ist das Anokhi-Museum für Handdruck, und das Klopfen ist die Faust eines Druckers. Er taucht einen geschnitzten Holzstempel in Farbe, setzt ihn nach Augenmaß auf die Baumwolle und schlägt einmal zu. Jede Farbe braucht ihren Stempel, eine Tagesdecke Hunderte Abdrücke. Zwei Dörfer machten das Handwerk berühmt, Sanganer mit feinen Blumen auf Weiß und Bagru mit erdigem Rot und Indigo, wo Schlamm die Farbe fernhält.

      Oft arbeitet daneben ein Schnitzer und klopft Blüten ins Teakholz. Danach siehst du Stoffe anders. Der winzige Versatz zwischen zwei Abdrücken ist die Unterschrift.
  legends:
    title: Der Schatz von Jaigarh
    body: |
      Raja Man Singh von Amber führte die Heere Kaiser Akbars bis nach Afghanistan, und er soll nicht alles angegeben haben, was er mitbrachte. Der Hort liegt der Sage nach unter den Zisternen der Festung Jaigarh.

      Bewacht wurde er von Männern der Mina, die vor den Rajputen über diese Hügel herrschten. Einmal im Leben wurde jeder Maharadscha mit verbundenen Augen hingeführt und durfte ein einziges Stück wählen.

      Die Geschichte war gut genug, um eine Regierung zu überzeugen. 1976, während Indira Gandhis Ausnahmezustand, durchsuchten Beamte und Soldaten monatelang die Festung. Sogar Pakistan soll einen Anteil verlangt haben. Offiziell fand sich kein Schatz. Doch in Jaipur erzählt man dir, die Straße nach Delhi sei einen Tag gesperrt gewesen, und fragt, was wohl in den Lastwagen war.
  language:
    title: Eineinviertel Mann
    body: |
      Hindi hat ein eigenes Wort für eineinviertel, sawa, und in Jaipur ist es königlich. Der junge Jai Singh soll Kaiser Aurangzeb mit einer schlagfertigen Antwort so beeindruckt haben, dass der ihn für ein Viertel besser als andere erklärte. Er wurde Sawai Jai Singh, und seine Erben behielten den Titel. Über ihrem Palast weht eine Fahne und darüber eine zweite, ein Viertel so groß.

      Auch die Alltagssprache mag eine Zugabe. Die Mundart heißt Dhundhari, nach der alten Landschaft Dhundhar, und du erkennst sie am chhai, wo Hindi hai sagt, ist. Respekt zeigt man, indem man an fast alles sa anhängt, der ältere Bruder ist also bhai sa.

      Für einen feierlichen Gruß sag khamma ghani. Die Antwort dreht ihn einfach um, ghani khamma.
landmarks:
  hawa-mahal:
    name: Hawa Mahal
    teaser: Fünf Stockwerke Fenster und kaum Palast dahinter.
    story: |
      Eigentlich ist dies die Rückseite, und die oberen Stockwerke sind nur einen Raum tief. Gebaut wurde sie 1799, damit die Frauen des Hofes ungesehen den Umzügen zuschauen konnten. Gewöhnlich zählt man neunhundertdreiundfünfzig kleine Fenster. Ihre Steingitter ziehen die Brise herein, daher der Name Palast der Winde. Der Umriss soll die Krone des Gottes Krishna nachahmen.
  jantar-mantar:
    name: Jantar Mantar
    teaser: Hier kannst du einem Schatten beim Wandern zusehen.
    story: |
      Diese Treppen ins Nichts sind wissenschaftliche Instrumente. Jai Singh misstraute kleinen Messinggeräten und ließ seine mauern. Geh zum größten, einer siebenundzwanzig Meter hohen Sonnenuhr, deren Rampe auf den Himmelspol zeigt. Such den Schattenrand auf der gebogenen Marmorskala und halt still. Er wandert jede Minute ein paar Fingerbreit und zeigt die Zeit von Jaipur, nicht die indische.
quiz:
  - ask: In wie viele Quadrate wurde Jaipurs Plan geteilt?
    options: [Vier, Sechs, Zwölf, Neun]
  - ask: Wem schicken Eltern zu Teej Ghevar?
    options: [Verheirateten Töchtern, Lehrern, Soldaten, Vermietern]
  - ask: Womit halten die Drucker von Bagru die Farbe fern?
    options: [Mit Reispapier, Mit Schlamm, Mit Honig, Mit Schnur]
  - ask: Wie viel durfte jeder Maharadscha der Sage nach mitnehmen?
    options: [Ein Zehntel, Sein eigenes Gewicht, Ein einziges Stück, Eine Kamellast]
  - ask: Was bedeutet der Titel Sawai?
    options: [Eineinviertel, Sohn der Sonne, Herr der Sterne, Nie besiegt]
say:
  Jai: Dschai
  Teej: Tiedsch
  chhai: tschä
