name: Madrid
tagline: Hoch, hell und nie in Eile, ins Bett zu kommen
chapters:
  origins:
    title: Auf Wasser gebaut
    body: |
      Madrids Fluss ist so klein, dass Dichter seit Jahrhunderten über ihn spotten. Und doch verkündet der alte Wahlspruch der Stadt, sie sei auf Wasser gebaut und habe Mauern aus Feuer. Beides stimmt.

      Im 9. Jahrhundert errichtete Emir Muhammad I. von Córdoba hier eine Festung, um den Weg nach Toledo zu sichern. Sie hieß Mayrit, wohl nach den unterirdischen Wasserläufen, und verborgene Kanäle versorgten den Ort tausend Jahre lang. Die Mauern waren aus Feuerstein und sollen Funken gesprüht haben, wenn Pfeile sie trafen.

      Der Ort blieb bescheiden, bis 1561 Philipp II. mit seinem Hof kam. Madrid hatte weder Hafen noch Kathedrale, aber gute Jagdgründe und keinen Erzbischof zum Streiten. Ein Stück der Mauer des Emirs steht noch, unterhalb der Kathedrale, die schließlich doch kam.
  food:
    title: Ein Topf, dreimal gekippt
    body: |
      Ein richtiger Cocido madrileño wird einmal gekocht und dreimal serviert. Jeder Gang ist ein Vuelco, ein Kippen des Topfes. Zuerst kommt die Brühe mit feinen Nudeln. Dann folgen Kichererbsen und Kohl. Und wenn du denkst, es sei vorbei, erscheinen Rind, Huhn, Chorizo und Speck.

      Viele führen ihn auf die Adafina zurück, den Eintopf, den jüdische Familien freitags in die Glut stellten, um am Sabbat nicht kochen zu müssen. Zur Zeit der Inquisition zeigte man den Nachbarn mit Schweinefleisch darin, dass man konvertiert war.

      Im 19. Jahrhundert aßen ihn alle. Das vornehme Lhardy servierte ihn auf Silber, die Taverne La Bola ließ ihn in Tonkrügen über Eichenkohle ziehen. Beide tun das bis heute. Nimm dir für den Nachmittag nichts vor.
  hiddenGems:
    title: Goyas Gedränge an der Decke
    body: |
      Unten am Manzanares stehen zwei gleiche Kapellen. Die eine wurde als Kopie gebaut, damit der Kerzenrauch dorthin zieht und die andere in Ruhe lässt. Schau im Original, San Antonio de la Florida, nach oben, und du verstehst, warum.

      Goya malte die Kuppel 1798 in wenigen Monaten aus, zum Teil mit Schwämmen. Der heilige Antonius erweckt einen Ermordeten, damit er einen Unschuldigen entlastet. Doch der Maler zog ein Geländer um die Szene und füllte sie mit dem Volk von Madrid. Frauen tratschen, Kinder klettern auf die Stäbe, und viele verpassen das Wunder völlig.

      Goya starb in Bordeaux und liegt heute unter seinem eigenen Fresko. Jedenfalls größtenteils. Als man sein französisches Grab öffnete, fehlte der Schädel, und er wurde nie gefunden.
  legends:
    title: Der Heilige, der zu spät kam
    body: |
      Andere Hauptstädte haben Krieger oder Bischöfe als Schutzpatrone. Madrid wählte einen Knecht. Isidor bestellte vor rund neunhundert Jahren die Felder am Fluss, und die anderen Arbeiter klagten, er halte zum Beten an und komme immer zu spät.

      Sein Herr, sagt die Legende, wollte ihn ertappen. Er fand Isidor auf den Knien, und Engel führten die Ochsen. Ein andermal fiel der kleine Sohn des Heiligen in einen tiefen Brunnen. Isidor und seine Frau María beteten, und das Wasser stieg bis zum Rand, mit dem unversehrten Jungen obenauf.

      In diesen Brunnen kannst du der Überlieferung nach in einem Museum in La Latina blicken. Und an jedem fünfzehnten Mai trägt die Stadt Mützen und Nelken und picknickt auf seiner Wiese. Passenderweise geht niemand zur Arbeit.
  language:
    title: Wie man eine Katze wird
    body: |
      Ein echter Madrilene ist ein Gato, eine Katze. Als Alfons VI. die Stadt angriff, soll ein Soldat mit einem Dolch so flink die Mauer erklettert haben, dass der Spitzname auf seine Nachkommen überging. Puristen verlangen hier geborene Eltern und Großeltern, und so sind Katzen in dieser Stadt der Zugezogenen selten.

      Klingen kannst du trotzdem wie eine. Lisple den letzten Buchstaben und sag Madriz. Gefällt dir etwas, heißt das mola. Gefällt es dir sehr, mola mazo. Geld ist Pasta, und ein Job ist ein Curro.

      Dieser Slang verbreitete sich mit der Movida über Spanien, jenem Ausbruch von Pop und durchfeierten Nächten in Malasaña, der auf Francos Tod folgte und Pedro Almodóvar bekannt machte. Er lieferte auch einen besseren Grund für den Spitznamen. Katzen kommen nachts heraus.
landmarks:
  plaza-mayor:
    name: Plaza Mayor
    teaser: Ein Theater mit Balkonen und ein Bronzepferd mit einem traurigen Geheimnis.
    story: |
      Diese Balkone wurden einst für Stierkämpfe und die Zeremonien der Inquisition vermietet. Dreimal hat der Platz gebrannt, und das bemalte Haus im Norden war die städtische Bäckerei. Sieh nun dem Pferd Philipps III. aufs Maul. Als die Statue 1931 beschädigt wurde, rieselten winzige Knochen heraus. Jahrhundertelang waren Spatzen hineingeflogen. Die Öffnung ist inzwischen verschlossen.
  puerta-del-sol:
    name: Puerta del Sol
    teaser: Hier beginnen Spaniens Straßen, und auch sein Jahr.
    story: |
      Such im Pflaster vor dem roten Backsteinbau die Platte des Kilometers null, von dem aus Spaniens große Straßen gemessen werden. Schau dann nach oben. An Silvester isst das ganze Land im Takt dieser Uhr zwölf Trauben. Auf der anderen Seite des Platzes reckt sich ein Bär aus Bronze in einen Erdbeerbaum, genau wie im Wappen der Stadt.
  royal-palace:
    name: Königspalast
    teaser: Über dreitausend Zimmer, und in keinem schläft ein König.
    story: |
      An Heiligabend 1734 brannte die alte Burg auf dieser Anhöhe nieder. Man warf Gemälde aus den Fenstern, und Las Meninas von Velázquez gehörte zu den geretteten. Philipp V. ließ den neuen Palast aus Stein und Ziegelgewölben bauen, damit er nicht brennen konnte. Die Könige auf dem Platz nebenan wurden für seine Dachkante gemeißelt und blieben am Ende auf dem Boden.
quiz:
  - ask: Woraus bestanden Madrids erste Mauern?
    options: [Aus Marmor, Aus Lehmziegeln, Aus Feuerstein, Aus Eichenholz]
  - ask: Was wird beim Cocido madrileño zuerst serviert?
    options: [Die Brühe, Die Kichererbsen, Das Fleisch, Der Kohl]
  - ask: Wer malte die Kuppel von San Antonio de la Florida aus?
    options: [Goya, Velázquez, El Greco, Murillo]
  - ask: Wer führte der Legende nach die Ochsen, während Isidor betete?
    options: [Seine Frau, Engel, Sein Herr, Sein Sohn]
  - ask: Wie nennt man einen echten Madrilenen?
    options: [Bär, Spatz, Stier, Katze]
say:
  Vuelco: Buelko
  mazo: masso
  Madriz: Madriss
