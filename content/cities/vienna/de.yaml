name: Wien
tagline: Eine Kaiserstadt mit Zeit für einen Kaffee
chapters:
  origins:
    title: Die Mauer, die zur Promenade wurde
    body: |
      Die längste Zeit seines Lebens war Wien auf einen Angriff gefasst. Es begann als Vindobona, ein römisches Lager an der Donau. Seine mittelalterlichen Mauern wurden zum Teil mit dem Lösegeld für Richard Löwenherz bezahlt. Osmanische Heere belagerten es 1529 und 1683, und beide Male hielt es stand.

      Im 19. Jahrhundert waren die Basteien nur noch ein Korsett. Also befahl der junge Kaiser Franz Joseph kurz vor Weihnachten 1857, sie abzureißen. An ihre Stelle trat die Ringstraße, an der jedes Gebäude ein Kostüm trägt. Das Parlament ist griechisch, für die Demokratie. Das Rathaus ist gotisch, für den Bürgerstolz. Die Universität trägt Renaissance, für die Gelehrsamkeit.

      Es war die Bühne eines Reiches mit fünfzig Millionen Menschen. Das Reich trat 1918 ab, und die Wiener behielten die Kulissen.
  food:
    title: Der Fall der zweiten Schicht
    body: |
      Wien zog einmal wegen Marmelade vor Gericht. Die Geschichte beginnt 1832, als ein sechzehnjähriger Lehrling namens Franz Sacher für den kranken Koch des Fürsten Metternich eingesprungen sein soll. Er buk eine Schokoladentorte mit Marillenmarmelade unter glatter, dunkler Glasur.

      Sein Sohn Eduard verfeinerte sie in der Lehre beim Hofzuckerbäcker Demel und gründete dann das Hotel Sacher. So beanspruchten am Ende beide Häuser das Original. Ihre Anwälte stritten jahrelang, und Zeugen sagten darüber aus, ob man die Torte für eine zweite Marmeladenschicht in der Mitte durchschneiden müsse.

      Der Friede kam 1963. Das Hotel gewann das Wort Original und ein rundes Schokoladensiegel, Demel bekam ein dreieckiges. Zwischen beiden liegt ein kurzer Spaziergang, und ein gerechter Richter hört beide Seiten.
  hiddenGems:
    title: Flieder für ein namenloses Grab
    body: |
      Neben einer Autobahn im dritten Bezirk führt ein Ziegeltor in einen Garten, den man der Zeit überlassen hat. Es ist der Sankt Marxer Friedhof, der 1874 geschlossen wurde. Efeu klettert an steinernen Engeln empor, und im Frühling verschwinden die Wege unter Flieder.

      Im Dezember 1791 brachte man Mozart hierher. Er bekam ein gewöhnliches Begräbnis nach dem sparsamen Brauch der Zeit, ohne Grabstein, und als seine Witwe ihn suchte, konnte ihr niemand die Stelle zeigen. Später setzte man ein Denkmal an den vermuteten Ort und verlegte es dann auf den Zentralfriedhof.

      Also baute ein Friedhofswärter aus Resten anderer Gräber ein neues. Er fand eine gebrochene Säule und einen trauernden Engel. Der Engel fasst sich an den Kopf, als versuche er sich zu erinnern.
  legends:
    title: Eine Nacht in der Pestgrube
    body: |
      Im Pestjahr 1679, so die Sage, verließ ein Dudelsackpfeifer namens Augustin sturzbetrunken das Wirtshaus und schlief in der Gosse ein. Die Knechte, die die Toten einsammelten, hielten ihn für einen weiteren. Sie karrten ihn vor die Mauern und kippten ihn samt Dudelsack in eine Grube.

      Er erwachte zwischen Leichen und kam nicht heraus. Also tat er das Einzige, was er konnte, und spielte, bis jemand kam. Er wurde nicht einmal krank, was die Wiener dem Wein zuschreiben.

      Das alte Griechenbeisl zählt ihn zu seinen Stammgästen, und am Eingang sitzt seine Figur unter einem Gitter. Sein Lied, O du lieber Augustin, singen Kinder zu einer fröhlichen Melodie. Im Refrain heißt es, alles sei hin. Wien sieht darin keinen Widerspruch.
  language:
    title: Dreiundzwanzig geschützte Wörter
    body: |
      Als Österreich 1995 der Europäischen Union beitrat, brachte es einen Einkaufszettel mit. Ein Protokoll zum Vertrag schützt dreiundzwanzig österreichische Wörter, und in allen geht es ums Essen. So darf die Kartoffel ein Erdapfel bleiben und die Tomate ein Paradeiser, eine Frucht aus dem Paradies.

      Das Wienerische ist die Speisekammer eines verlorenen Reiches. Der Powidl, das Pflaumenmus, kam mit den böhmischen Köchinnen. Die Marille, anderswo Aprikose, hat italienische Wurzeln. Der dünne Pfannkuchen namens Palatschinke reiste aus Rumänien über Ungarn an und enthält, zur Überraschung deutscher Gäste, überhaupt keinen Schinken.

      Die Küche liefert sogar eine Philosophie. Wenn die Wiener etwas kaltlässt, sagen sie, das ist mir Powidl. Anderen ist so etwas bloß wurst.
landmarks:
  st-stephens-cathedral:
    name: Stephansdom
    teaser: Ein Turm greift nach dem Himmel. Der andere hat aufgegeben.
    story: |
      Der Südturm, liebevoll Steffl genannt, steigt rund hundertsechsunddreißig Meter empor. Sein nördlicher Zwilling wurde nie fertig und trägt stattdessen eine kleine Haube. Dazwischen läuft das Zickzack der glasierten Dachziegel, erneuert nach dem Brand von 1945. Such rechts vom Haupttor ein O und eine Fünf im Stein. Das war ein Zeichen des österreichischen Widerstands.
  secession:
    name: Secession
    teaser: Die Wiener sahen einmal hin und nannten sie das goldene Krauthappel.
    story: |
      Gustav Klimt und seine Freunde verließen die offizielle Künstlervereinigung und eröffneten 1898 dieses eigene Haus. Joseph Maria Olbrich krönte es mit einer Kugel aus vergoldeten Lorbeerblättern. Über der Tür steht der Leitspruch, der Zeit ihre Kunst, der Kunst ihre Freiheit. Schau nun hinunter zu den großen Pflanzschalen neben der Treppe. Sie reiten auf Schildkröten.
  schonbrunn-palace:
    name: Schloss Schönbrunn
    teaser: Ein Sommerhaus mit mehr als vierzehnhundert Zimmern.
    story: |
      Der Name erinnert an eine schöne Quelle, die man im kaiserlichen Jagdrevier fand. Maria Theresia, Mutter von sechzehn Kindern, verbrachte hier ihre Sommer, und der sechsjährige Mozart spielte ihr vor. Das Gelb der Mauern wurde auf Bahnhöfen und Ämtern im ganzen Reich kopiert. Geh zur Gartenseite und blick den Hügel hinauf. Die Bogenreihe dort oben ist die Gloriette.
quiz:
  - ask: Für wen floss das Lösegeld, das Wiens Mauern mitbezahlte?
    options: [Marco Polo, Richard Löwenherz, Ludwig den Heiligen, Friedrich Barbarossa]
  - ask: Welche Marmelade gehört in die Sachertorte?
    options: [Kirsche, Zwetschke, Marille, Himbeere]
  - ask: Welcher Komponist wurde auf dem Sankt Marxer Friedhof begraben?
    options: [Mozart, Haydn, Schubert, Mahler]
  - ask: Was spielte Augustin in der Pestgrube?
    options: [Geige, Zither, Trompete, Dudelsack]
  - ask: Was ist ein Paradeiser?
    options: [Eine Kartoffel, Ein Pfannkuchen, Eine Tomate, Eine Aprikose]
