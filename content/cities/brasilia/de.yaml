name: Brasília
tagline: Weiße Kurven, rote Erde und ein riesiger Himmel
chapters:
  origins:
    title: Eine Frage aus der Menge
    body: |
      Im Wahlkampf 1955 fragte ein junger Mann Juscelino Kubitschek, ob er die Verfassung wirklich einhalten wolle. Die ganze? Seit 1891 versprachen Brasiliens Verfassungen eine Hauptstadt im Landesinneren, und die Regierung blieb in Rio am Strand. Kubitschek sagte Ja. Dann gewann er.

      Lúcio Costa siegte im Wettbewerb mit kaum mehr als Skizzen und einem Aufsatz. Er kreuzte zwei Linien und bog eine zu Flügeln. Oscar Niemeyer entwarf die Paläste. Zehntausende Arbeiter, viele aus dem Nordosten, schufteten Tag und Nacht im roten Staub. Man nannte sie Candangos.

      Am einundzwanzigsten April 1960 wurde Brasília eingeweiht. Die Erbauer sollten danach heimkehren. Sie blieben, meist in Satellitenstädten, wo heute weit mehr Menschen leben als in den Flügeln.
  food:
    title: Ein Belag, keine Stühle
    body: |
      Wie kommt eine nagelneue Stadt zu einem Traditionsgericht? Brasília hatte keine eigenen Großmütter. Die Siedler brachten Käsebrötchen aus Minas Gerais mit, Dörrfleisch aus dem Nordosten und aus Goiás Reis mit Pequi, einer gelben Frucht, die für jeden, der hineinbeißt, feine Stacheln bereithält.

      Derweil begann im Südflügel in den 1960er Jahren ein winziger Tresen namens Dom Bosco, Pizza zu verkaufen. Es gab eine Sorte, Tomatensoße und Mozzarella, und bis heute sah man keinen Grund, das zu ändern. Du isst im Stehen, zwischen Studenten und Beamten.

      Bestell eine Dupla. Du bekommst zwei Stücke übereinander, in einem Fetzen Papier. Nimm einen eiskalten Mate dazu. In einer Stadt, in der alles geplant wurde, ist dies das Denkmal, das aus Versehen entstand.
  hiddenGems:
    title: Der Bretterpalast
    body: |
      Brasílias erster Präsidentenpalast entstand in zehn Tagen, aus Holz. Kubitschek hatte 1956 bei seinen Besuchen auf der Baustelle keinen Schlafplatz, also besorgten Freunde das Geld, und Niemeyer zeichnete eine lange Hütte auf Stelzen. Sie nannten sie Catetinho, nach dem prächtigen Catete-Palast in Rio.

      Sie steht noch südlich der Stadt, mit ihren schlichten Schlafzimmern, neben einem Wäldchen und einer Quelle. Tom Jobim und Vinicius de Moraes wohnten hier, als sie eine Sinfonie für die neue Hauptstadt schrieben.

      Eines Nachts, so erzählt man, hörten sie die Quelle und fragten einen Wächter danach. Água de beber, sagte er, Wasser zum Trinken. Die Sinfonie kann heute kaum jemand summen. Das Lied, das sie aus seiner Antwort machten, ging um die Welt.
  legends:
    title: Zwischen zwei Breitengraden
    body: |
      Im Jahr 1883 träumte ein Priester in Norditalien, er fahre mit dem Zug durch Südamerika. Don Bosco hat den Kontinent nie betreten. Und doch beschrieb er einen Ort zwischen dem fünfzehnten und zwanzigsten Grad, an dem sich ein See bildete, und eine Stimme, die ein Land voll Milch und Honig verhieß.

      Von einer Hauptstadt sagte er nichts. Aber Brasília liegt zwischen diesen Breitengraden und bekam einen See, sobald der Paranoá gestaut war. Die Befürworter erklärten den Traum zur Prophezeiung und bauten ihm eine kleine Pyramidenkapelle, noch ehe die Stadt fertig war.

      Seine große Kirche kam später. Von der Straße wirkt sie nüchtern. Drinnen umgeben dich hohe Spitzbogenfenster in zwölf Blautönen, und du könntest glauben, auch du seist eingeschlafen.
  language:
    title: Mit dem Kamel durch die Schere
    body: |
      Im Zentrum von Brasília klingt eine Adresse wie ein Passwort. Drei Buchstaben und drei Ziffern nennen Flügel, Reihe und Wohnblock, und Einheimische finden hin, ohne einen Straßennamen zu hören. Vielleicht hat deshalb alles andere einen Spitznamen bekommen.

      Die Schleifen der Auffahrten heißen Tesourinhas, kleine Scheren. Ein Bus ist ein Baú, eine Truhe. Ein Fahrrad ist ein Camelo, ein Kamel, wie ganz Brasilien aus Eduardo e Mônica weiß, einem Liebeslied der hiesigen Band Legião Urbana. Ein Freund jeden Alters heißt véi, Alter.

      Die ersten Siedler brachten alle Akzente des Landes mit, und ihre Kinder schliffen die Kanten ab. Wer hier geboren ist, versichert dir, überhaupt keinen Akzent zu haben. Und nennt dich dann véi.
landmarks:
  cathedral:
    name: Kathedrale von Brasília
    teaser: Zu den Engeln geht es erst hinab ins Dunkel.
    story: |
      Sechzehn geschwungene Betonpfeiler neigen sich zueinander wie eine Krone oder erhobene Hände. Niemeyer, ein Atheist, plante den Weg hinein genau. Geh zwischen den vier bronzenen Evangelisten hindurch und die dunkle Rampe hinab. Dann öffnet sich über dir das Dach in Marianne Perettis Wellen aus blauem, grünem und weißem Glas, und drei Engel schweben an Stahlseilen im Licht.
  three-powers-square:
    name: Platz der Drei Gewalten
    teaser: Eine ganze Verfassung, zu Fuß zu überqueren.
    story: |
      Auf einer Seite liegt das Präsidialamt, gegenüber das Oberste Gericht, und dazwischen erhebt der Kongress seine Zwillingstürme. Randalierer verwüsteten im Januar 2023 alle drei, und alle drei nahmen die Arbeit wieder auf. Such nun die zwei schmalen Bronzefiguren mit Stäben. Bruno Giorgi nannte sie Krieger, doch jeder kennt sie als Candangos, nach den Arbeitern, die hier alles gebaut haben.
quiz:
  - ask: Wer zeichnete den Stadtplan von Brasília?
    options: [Tom Jobim, Bruno Giorgi, Lúcio Costa, Le Corbusier]
  - ask: Was ist bei Dom Bosco eine Dupla?
    options: [Ein doppelter Kaffee, Zwei Käsebrötchen, Ein Zweiertisch, Zwei Stücke Pizza]
  - ask: Wie lange dauerte der Bau des Catetinho?
    options: [Zwei Tage, Zehn Tage, Zehn Wochen, Ein Jahr]
  - ask: Wie reiste Don Bosco in seinem Traum?
    options: [Im Ballon, Auf einem Maultier, Mit dem Zug, Im Kanu]
  - ask: Was ist in Brasília ein Camelo?
    options: [Ein Fahrrad, Ein Bus, Eine Auffahrt, Ein Freund]
say:
  Juscelino: Schusselinu
  Catetinho: Katetschinju
  Pequi: Pekie
