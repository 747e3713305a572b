name: Salzburg
tagline: Auf Salz gebaut, von Mozart gestimmt
chapters:
  origins:
    title: Der Erzbischof, der es brennen ließ
    body: |
      Salzburg trägt das Salz im Namen, und jahrhundertelang machte jeder Kahn auf der Salzach die regierenden Erzbischöfe reicher. Einer von ihnen, Wolf Dietrich von Raitenau, war in Rom erzogen worden und fand seine mittelalterliche Hauptstadt recht eng.

      Als 1598 der Dom Feuer fing, soll er gesagt haben, man möge ihn nur brennen lassen. Dann riss er den Rest ab, dazu Dutzende Häuser, um Raum für italienische Plätze zu schaffen. Am anderen Ufer baute er ein Schloss, das heutige Mirabell, für Salome Alt, die Mutter seiner fünfzehn Kinder.

      Das Salz wurde sein Verhängnis. Er stritt darum mit Bayern, verlor und wurde vom Nachfolger in die eigene Festung gesperrt. Dort verbrachte er seine letzten fünf Jahre, während unten das Rom des Nordens wuchs.
  food:
    title: Such die silbernen
    body: |
      Mozart hat nie eine Mozartkugel gegessen. Er war fast ein Jahrhundert tot, als der Konditor Paul Fürst 1890 Pistazienmarzipan in Nougat hüllte und überlegte, wie er das Ding vollkommen rund bekäme.

      Er steckte es auf ein Stäbchen, tunkte es in dunkle Schokolade und ließ es aufrecht fest werden. Dann zog er das Stäbchen heraus und schloss das Loch mit einem Tupfer Schokolade. In Paris gab es dafür eine Goldmedaille. Leider hatte Fürst die Idee nicht schützen lassen, und heute liefern Fabriken Millionen Kopien, meist in Rot und Gold.

      Die Originale werden noch von Hand getunkt und am Alten Markt verkauft, in Silberpapier mit blauem Druck. Wickel eine aus und taste nach dem kleinen Höcker. Da saß das Stäbchen.
  hiddenGems:
    title: Ein Bach durch den Berg
    body: |
      Neben der Festungsbahn dreht sich ein hölzernes Mühlrad, und kaum jemand fragt, woher das Wasser kommt. Es kommt durch den Berg.

      Im 12. Jahrhundert ließen die Mönche von Sankt Peter und das Domkapitel einen rund vierhundert Meter langen Stollen durch den Mönchsberg schlagen. Er führt einen Arm des Almkanals, der die Mühlen antrieb, Brände löschte und die Gassen spülte. Jeden September wird das Wasser zur Reinigung abgestellt, und du kannst tief gebückt hindurchgehen, über alte Grabsteine, die als Pflaster dienen.

      Den Rest des Jahres folgst du deiner Nase. Das Rad gehört zur Stiftsbäckerei, wo die Sauerteiglaibe noch aus dem Holzofen kommen. Weiter oben hat derselbe Kanal eine Welle für Surfer.
  legends:
    title: Der letzte Stier
    body: |
      Die Belagerung dauerte schon Monate, erzählt die Sage, und auf der Festung war alles aufgegessen bis auf einen braunen Stier. Unten wartete der Feind darauf, dass der Hunger seine Arbeit tat.

      Da ließ der Kommandant das Tier gut sichtbar über die Mauer führen. Nachts strich man es weiß an und führte es morgens wieder vor. Am dritten Tag war es schwarz. Die Belagerer glaubten an eine ganze Herde, packten ein und zogen heim. Die Bürger brachten den Stier zur Salzach und schrubbten ihn, bis der Seifenschaum nach Oberndorf trieb.

      Eine Belagerung gab es wirklich, 1525 durch aufständische Bauern, beendet hat sie allerdings ein Entsatzheer. Doch den Salzburgern ist die Farbe lieber, und bis heute heißen sie Stierwascher.
  language:
    title: Es regnet Schnürl
    body: |
      In Salzburg regnet es weit mehr als in London, und der hiesige Regen hat einen eigenen Namen. Die Wolken ziehen von Nordwesten heran, stoßen an die Alpen und bleiben. Was fällt, ist fein, gerade und endlos, wie Fäden, die vom Himmel hängen. Das ist der Schnürlregen.

      Mit dem L in der Mitte macht man hier die Dinge klein und erträglich. Aus der Schnur wird ein Schnürl. Eine Tüte ist ein Sackerl, und das berühmte Soufflé, groß genug für drei, heißt bescheiden Nockerl, also Klößchen.

      Am wichtigsten ist das Wort im Sommer. Seit 1920 spielen die Festspiele den Jedermann im Freien vor dem Dom, und Geisterstimmen rufen seinen Namen von den Dächern. Das Publikum will über den Tod nachdenken, beobachtet aber vor allem die Wolken.
landmarks:
  cathedral:
    name: Salzburger Dom
    teaser: Ein Taufbecken aus Bronze und zwei sehr musikalische Babys.
    story: |
      Lies die drei Jahreszahlen an den Gittern: 774, 1628 und 1959. Jede steht für eine Weihe, die letzte, nachdem eine Bombe die Kuppel zum Einsturz gebracht hatte. Gleich links hinter dem Eingang ruht ein bronzenes Becken auf vier Löwen. Darin wurde Mozart am Tag nach seiner Geburt getauft. Und Jahrzehnte später Joseph Mohr, der Stille Nacht dichtete.
  hellbrunn:
    name: Schloss Hellbrunn
    teaser: Überleg es dir gut, bevor du dich setzt.
    story: |
      Such den Steintisch im Garten und prüf die Hocker. Jeder hat ein kleines Loch im Sitz. Erzbischof Markus Sittikus baute dieses Lustschloss vor vier Jahrhunderten, und wurde das Essen langweilig, ließ er das Wasser aufdrehen. Die Gäste durften nicht aufstehen, solange er saß, und sein Platz blieb trocken. Die Düsen funktionieren noch, also pass auf dein Handy auf.
  nonnberg-abbey:
    name: Stift Nonnberg
    teaser: Seit dreizehn Jahrhunderten singen hier Nonnen, und eine Anwärterin ging.
    story: |
      Unter dem roten Zwiebelturm lebt eine Gemeinschaft, die der heilige Rupert gründete, mit seiner Verwandten Erentrudis als erster Äbtissin. Geschlossen wurde sie nie. Eine junge Frau namens Maria wollte hier Nonne werden und wurde als Lehrerin zu einem Kind des Kapitäns von Trapp geschickt. 1927 heirateten die beiden in dieser Kirche. Geh hinein und such im Dunkel die romanischen Heiligen.
quiz:
  - ask: Worum stritt Wolf Dietrich mit Bayern?
    options: [Um Bier, Um Silber, Um Salz, Um Holz]
  - ask: Welche Farben hat das Papier der originalen Mozartkugel?
    options: [Rot und Gold, Silber und Blau, Grün und Weiß, Schwarz und Gold]
  - ask: Wodurch fließt der Almkanal?
    options: [Durch die Domkrypta, Durch ein Salzbergwerk, Durch den Mönchsberg, Durch Schloss Mirabell]
  - ask: Wie lautet der Spitzname der Salzburger?
    options: [Stierwascher, Salzlecker, Glöckner, Wolkenzähler]
  - ask: Was meinen Salzburger, wenn sie Schnürl am Himmel sehen?
    options: [Kondensstreifen, Zugvögel, Seilbahnen, Feinen Dauerregen]
