name: Santa Fe
tagline: Lehmmauern, dünne Luft und der Duft von Kiefernrauch
chapters:
  origins:
    title: Ein Knoten für jeden Tag
    body: |
      Spanien machte Santa Fe um 1610 zur Hauptstadt, ein Jahrzehnt bevor die Mayflower auslief. Es stand auf dem Land der Tewa und lebte von der Zwangsarbeit der Pueblo-Völker. Mönche verbrannten deren heilige Masken. Ein religiöser Führer, Po’pay, wurde hier öffentlich ausgepeitscht.

      Im August 1680 brachen Läufer zu Dutzenden Dörfern auf, die verschiedene Sprachen hatten. Jeder trug eine Knotenschnur. Löst jeden Morgen einen Knoten, sagten sie, und beim letzten erhebt euch. Die Pueblos belagerten den Gouverneurspalast und schnitten ihm das Wasser ab. Die Spanier gaben New Mexico für zwölf Jahre auf.

      Sie kamen zurück, mit Blutvergießen, aber auch vorsichtiger, und die alten Zeremonien überlebten. Heute verkaufen Pueblo-Künstler ihre Arbeiten unter dem Vordach eben dieses Palastes.
  food:
    title: Rot oder grün?
    body: |
      New Mexico hat eine offizielle Staatsfrage, und jeder Kellner in Santa Fe wird sie dir stellen. Rot oder grün? Gemeint ist der Chili, der gleich deine Enchiladas bedeckt.

      Beide stammen von derselben Pflanze. Der grüne wird jung gepflückt und kreist im Spätsommer vor den Supermärkten in Drahttrommeln über der Flamme. Familien kaufen ihn sackweise und schälen ein Wochenende lang. Der rote darf reifen und trocknet dann an langen Schnüren, den Ristras. Der begehrteste kommt aus dem Dorf Chimayó, wo das Saatgut seit Jahrhunderten vererbt wird.

      Über die Schärfe sagt die Farbe nichts, also frag nach. Und wenn du dich nicht entscheiden kannst, sag Christmas, Weihnachten, dann bekommst du beide. Eine Sopaipilla mit Honig löscht das Feuer.
  hiddenGems:
    title: Die Tür ins Nirgendwo
    body: |
      Wenige Schritte von der Plaza, in der East Palace Avenue 109, döst zwischen Läden ein Hof aus Lehmziegeln. Ab 1943 standen hier einige der klügsten Menschen der Welt ratlos mit ihren Koffern. Eine andere Adresse hatte man ihnen nicht gegeben.

      Hinter einer Fliegentür saß Dorothy McKibbin, eine Witwe aus dem Ort. Sie tippte jedem einen Passierschein, verbot das Wort Physiker und setzte sie in einen Bus zu einem Tafelberg, den sie den Hügel nannte. Ihre Post ging an das Postfach 1663. Ihre Babys wurden offiziell darin geboren.

      Der Hügel war Los Alamos, und sie sollten die Atombombe bauen. Das verrät nur eine kleine Tafel ganz hinten. Die meisten kommen wegen der Souvenirs herein.
  legends:
    title: Die Nacht, in der der Trübsinn brennt
    body: |
      Jedes Jahr, sagen die Leute in Santa Fe, ballen sich all ihre Sorgen zu einem Riesen. Er heißt Zozobra, der alte Trübsinn. Er will der Stadt die Hoffnung rauben, und man muss ihn mit der Einladung zu einem Fest anlocken.

      Diese Legende hat einen Verfasser. Der Maler Will Shuster baute 1924 in seinem Garten den ersten Zozobra, angeregt von den Judasfiguren, die man in Mexiko verbrennt. Heute ist die Puppe fünfzehn Meter hoch. Gestopft wird sie mit dem Kummer, den die Leute abgeben, mit Arztrechnungen, Scheidungspapieren und mindestens einem Brautkleid.

      Am Ende des Sommers stöhnt er und fuchtelt mit den Armen, ein Feuergeist tanzt, und Zehntausende rufen, verbrennt ihn! Es wirkt immer. Es hält nie länger als ein Jahr.
  language:
    title: Spanisch mit dem Staub der Jahrhunderte
    body: |
      Generationenlang lag Mexiko-Stadt sechs Monate Wagenfahrt entfernt. So behielten die Dörfer um Santa Fe Wörter, die der Rest der Welt ablegte. Alte Leute sagen noch truje für ich brachte und asina für so, wie zu Zeiten von Cervantes.

      Fehlte ein Wort, machte man eines. Die Fledermaus ist ein Ratón volador, eine fliegende Maus. Später lieferte das Englische die Troca, den Pick-up. Der Dialekt verblasst, doch selbst Englischsprachige wissen, dass eine Acequia ein Bewässerungsgraben ist und der Mayordomo entscheidet, wer Wasser bekommt.

      Ein Wort kann Streit auslösen. An Heiligabend leuchtet die Canyon Road von Kerzen in Papiertüten. Albuquerque nennt sie Luminarias. In Santa Fe ist eine Luminaria ein Holzfeuer, und das hier sind Farolitos.
landmarks:
  loretto-chapel:
    name: Loretto-Kapelle
    teaser: Die Bauleute vergaßen die Treppe, also beteten die Nonnen um eine.
    story: |
      Als diese kleine gotische Kapelle 1878 fertig war, führte kein Weg zur Empore. Die Schwestern beteten zum heiligen Josef, sagt die Legende, und ein Fremder kam mit Esel und Werkzeug und ging ohne Lohn. Seine Treppe macht zwei volle Drehungen ohne Mittelpfosten. Eine Historikerin schreibt sie einem französischen Zimmermann zu. Denk dir das später angefügte Geländer weg. Die Nonnen kamen auf allen vieren herunter.
  st-francis-cathedral:
    name: Kathedrale St. Franziskus
    teaser: Ein Franzose mit Heimweh baute dies in eine Stadt aus Lehm.
    story: |
      Erzbischof Lamy kam aus der Auvergne und hielt nichts von Lehmziegeln. 1869 begann er diese steinerne Kathedrale rund um die alte Kirche, die man dann zur Tür hinaustrug. Die Türme bekamen nie ihre Spitzen. Über dem Eingang steht der Name Gottes auf Hebräisch, angeblich zu Ehren jüdischer Freunde, die halfen. Drinnen steht eine kleine Madonna, die vor vier Jahrhunderten nach Santa Fe kam.
quiz:
  - ask: Wie zählten die Pueblos die Tage bis zum Aufstand?
    options: [Mit Knotenschnüren, Mit Rauchzeichen, Mit Maiskörnern, Mit Trommelschlägen]
  - ask: Was sagst du, um roten und grünen Chili zu bekommen?
    options: [Fiesta, Abendrot, Regenbogen, Weihnachten]
  - ask: Wohin schickte Dorothy McKibbin ihre Besucher?
    options: [Nach Los Alamos, Nach Taos, Nach Roswell, Nach Chimayó]
  - ask: Womit wird Zozobra gestopft?
    options: [Mit Süßigkeiten, Mit Chilischoten, Mit dem Kummer der Leute, Mit alten Münzen]
  - ask: Wie nennt Santa Fe Kerzen in Papiertüten?
    options: [Luminarias, Farolitos, Ristras, Acequias]
say:
  truje: truche
  Acequia: Assekia
  Zozobra: Sossobra
