name: München
tagline: Kastanienschatten und die Alpen am Ende der Straße
chapters:
  origins:
    title: Ein sehr einträglicher Umweg
    body: |
      München begann als Methode, an fremdes Geld zu kommen. Im 12. Jahrhundert überquerten die Salzfuhren aus den Alpen bei Föhring die Isar und zahlten Zoll an den Bischof von Freising. Heinrich der Löwe, Herzog von Bayern, fand das schade.

      Er baute flussaufwärts eine eigene Brücke, bei einer Siedlung von Mönchen. Der Überlieferung nach ließ er außerdem die des Bischofs zerstören. Der beschwerte sich bei Kaiser Friedrich Barbarossa, der sein Neffe war, aber eben auch Heinrichs Vetter. 1158 einigte sich die Familie. Heinrich behielt den Übergang, und Freising bekam ein Drittel der Einnahmen.

      Diese Urkunde nennt zum ersten Mal Munichen, bei den Mönchen. Einer von ihnen steht noch heute im Wappen.
  food:
    title: Die Brotzeit bringst du mit
    body: |
      Der Biergarten wurde aus Versehen erfunden, als Deckel eines Kühlschranks. Bayerische Brauer durften im Sommer nicht brauen, also lagerten sie ihr Märzenbier in Kellern, die sie in die Isarhänge gruben. Damit der Boden kühl blieb, streuten sie Kies und pflanzten Kastanien, die breite Blätter und flache Wurzeln haben.

      Natürlich setzten sich die Leute in den Schatten. Die Wirte klagten über verlorene Gäste, und 1812 sprach König Max I. ein Machtwort. Die Brauer durften Bier ausschenken, aber außer Brot kein Essen verkaufen.

      Also brachten die Familien ihres mit, und im traditionellen Biergarten dürfen sie das bis heute. An warmen Abenden erscheinen karierte Tischdecken, Radi in Spiralen und Obatzda, reifer Käse mit Butter und Paprika. Nur das Bier musst du kaufen.
  hiddenGems:
    title: Die Kirche und ihr versinkender Zwilling
    body: |
      Die Fans auf dem Weg zur Arena bemerken selten die kleine Kirche jenseits der Autobahn. Heilig Kreuz ist die älteste in München, mit romanischen Malereien direkt auf dem Ziegel. Mehr ist vom Dorf Fröttmaning nicht übrig.

      Die Höfe wichen nach dem Krieg einem Autobahnkreuz und der städtischen Mülldeponie. Fast wäre auch die Kirche verschüttet worden, doch Bürger kämpften für sie. Heute ist die Deponie ein grüner Berg mit einem Windrad obendrauf.

      Geh ein Stück an seinem Fuß entlang, und du triffst dieselbe Kirche noch einmal, halb vom Hang verschluckt. Der Künstler Timm Ulrichs baute die Kopie 2006 in Originalgröße und nannte sie Versunkenes Dorf. Hinein kommt man nicht. Sie zeigt genau das, was beinahe geschehen wäre.
  legends:
    title: Wo der Teufel aufstampfte
    body: |
      Gleich hinter dem Eingang der Frauenkirche ist ein dunkler Fußabdruck im Boden. Die Münchner sagen dir gern, von wem er stammt.

      Die große Backsteinkirche wurde 1468 begonnen und stand nach nur zwanzig Jahren, was manchen verdächtig vorkam. In einer Fassung der Sage schlich sich der Teufel vor der Weihe hinein. Von seinem Platz aus verdeckten die Pfeiler alle Seitenfenster. Eine Kirche ohne Licht, dachte er, wer soll da kommen? Er sprang vor Freude, und sein Fuß sank in den Stein.

      Dann tat er noch einen Schritt und sah die Fenster. Vor Wut verwandelte er sich in einen Sturm, um alles umzublasen. Er versucht es noch immer. Halt deinen Hut fest, wenn du um die Türme biegst.
  language:
    title: Der Engel, der nicht frohlocken wollte
    body: |
      Auf Bairisch heißt München Minga, man grüßt mit Servus, und der Grant ist eine Lebensform. Der Grant ist eine leise, gleichmäßige Übellaunigkeit, die keinen Anlass braucht und es nicht böse meint.

      Sein Schutzpatron ist Alois Hingerl, ein Dienstmann, den Ludwig Thoma 1911 erfand. Alois fällt tot um, kommt in den Himmel und erhält eine Harfe. Als er hört, dass es Manna statt Bier gibt, brüllt er von seiner Wolke: „Luja, sog i!“ Halleluja, sage ich! Das ist so unerträglich, dass Gott ihn heimschickt, mit göttlichen Ratschlägen für die bayerische Regierung.

      In der Fassung, die jeder kennt, kehrt er im Hofbräuhaus auf eine Maß ein, einen Liter Bier, und dann auf noch eine. Dort sitzt er heute noch. Und die Regierung wartet bis heute auf die Ratschläge.
landmarks:
  new-town-hall:
    name: Neues Rathaus
    teaser: Seit über hundert Jahren verliert hier derselbe Ritter.
    story: |
      Es sieht mittelalterlich aus, doch dieses Rathaus wurde erst im frühen 20. Jahrhundert fertig. Such die zwei grünen Bühnen im Turm. Oben spielen Figuren eine Herzogshochzeit von 1568 nach, und immer siegt der bayerische Ritter. Unten tanzen die Schäffler, wie angeblich einst, um die Leute nach der Pest aus den Häusern zu locken. An der westlichen Ecke klettert ein Drache die Wand hoch.
  residenz:
    name: Münchner Residenz
    teaser: Sieh zu, wie Passanten im Vorbeigehen einen Löwen anfassen.
    story: |
      Die Wittelsbacher erweiterten dieses Schloss jahrhundertelang, bis es zehn Höfe hatte. An der Residenzstraße halten Bronzelöwen Schilde mit einer kleinen Schnauze am unteren Ende, goldblank von Händen, die auf Glück hoffen. Geh drinnen ins Antiquarium, ein langes bemaltes Gewölbe voller antiker Büsten. Ein Großteil des Schlosses wurde im Zweiten Weltkrieg zerbombt und geduldig wieder zusammengesetzt.
  nymphenburg:
    name: Schloss Nymphenburg
    teaser: Am Anfang war es ein Dankeschön für ein Baby.
    story: |
      Schau auf den hohen Würfel in der Mitte. Kurfürst Ferdinand Maria schenkte ihn seiner Frau Henriette Adelaide, die 1662 den ersehnten Erben geboren hatte. Das Baby wurde groß und baute Flügel an, und seine Nachfolger machten weiter, bis die Front über einen halben Kilometer maß. Ludwig II. kam hier zur Welt. In strengen Wintern gleiten Eisstöcke über den gefrorenen Kanal.
quiz:
  - ask: Welchen Handel lenkte Heinrich der Löwe auf seine Brücke um?
    options: [Wolle, Salz, Bernstein, Wein]
  - ask: Warum pflanzten die Brauer Kastanien?
    options: [Um das Bier zu würzen, Um Fässer zu bauen, Um die Pferde zu füttern, Um die Keller zu kühlen]
  - ask: Was ist das Kunstwerk Versunkenes Dorf?
    options: [Die halb verschüttete Kopie einer Kirche, Ein gefluteter Bauernhof, Ein U-Bahnhof, Ein Modell im Teich]
  - ask: Was fehlte der Frauenkirche, wie der Teufel glaubte?
    options: [Glocken, Türen, Ein Dach, Fenster]
  - ask: Was ist der Grant?
    options: [Ein Kater, Ein warmer Wind, Harmlose Übellaunigkeit, Ein gutes Trinkgeld]
