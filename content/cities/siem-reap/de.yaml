name: Siem Reap
tagline: Ein Flussstädtchen mit einem Weltreich im Garten
chapters:
  origins:
    title: Die Stadt zwischen den Tempeln
    body: |
      Siem Reap ist eine junge Stadt, die neben einem riesigen Gespenst wohnt. Im Jahr 802, so die Überlieferung, rief sich Jayavarman II. in den nahen Bergen zum Weltherrscher aus. Sechs Jahrhunderte lang baute das Khmer-Reich in dieser Ebene. Doch Stein war für die Götter. Menschen, selbst Könige, wohnten in Holz, und ihre Stadt verrottete.

      2012 überflogen Archäologen den Wald mit Lasern, und sie kam zurück. Da waren Straßen, Haushügel und Tausende Teiche. Angkor hatte vielleicht eine Dreiviertelmillion Einwohner und lebte von Kanälen und Staubecken. Lange Dürren und heftige Fluten halfen, das System zu zerbrechen, und der Hof zog nach Süden.

      Angkor Wat war nie verloren, denn Mönche blieben dort. Als die ersten Touristen kamen, begannen die Dörfer am Fluss, Betten zu beziehen.
  food:
    title: Wenn der Fluss rückwärts fließt
    body: |
      In jedem Monsun steigt der Mekong so hoch, dass er einen Nebenfluss zur Umkehr zwingt. Das Wasser strömt in den Tonle Sap, den See südlich von Siem Reap, der auf ein Mehrfaches anschwillt. Zwischen überfluteten Bäumen laichen die Fische. Läuft die Flut ab, ziehen sie in solchen Mengen fort, dass niemand sie alle essen könnte.

      Also machen die Kambodschaner Prahok. Kleine Fische werden zerstampft, gesalzen und monatelang in Krügen gelagert. Wegen des Geruchs heißt er auch kambodschanischer Käse, und ein Löffel gibt fast allem Tiefe.

      Lerne ihn behutsam kennen, zum Frühstück, in Num Banh Chok. Das sind frische Reisnudeln in einer Soße aus Fisch und Zitronengras, überhäuft mit Kräutern und Blüten. Das Dorf Preah Dak zwischen den Tempeln ist berühmt dafür. Jede Schale beginnt mit jener Flut.
  hiddenGems:
    title: Sie meißelten den Fluss selbst
    body: |
      Weit nördlich der großen Tempel steigt ein Pfad zwischen Wurzeln und Felsen in die Kulen-Berge. Nach etwa einer Dreiviertelstunde erreichst du einen Bach. Schau durch das Wasser. Sein Bett ist behauen.

      Das ist Kbal Spean, der Brückenkopf, benannt nach einem natürlichen Sandsteinbogen. Im 11. und 12. Jahrhundert bedeckten Einsiedler den Fels mit Hunderten kleiner runder Lingas, Symbolen Shivas, ordentlich gereiht wie auf einem Backblech. Vishnu ruht auf seiner Schlange, und die Strömung läuft über ihn hinweg. So sollte das Wasser auf dem Weg zu den Reisfeldern gesegnet werden.

      1969 zeigte man den Ort einem französischen Ethnologen, kurz bevor der Krieg die Berge verschloss. Der Bach segnete weiter, ohne dass jemand zusah.
  legends:
    title: Der Gurkenkönig
    body: |
      Kambodschas Königschroniken erklären auf eigene Weise, wie das alte Herrscherhaus von Angkor endete. Es war einmal ein Gärtner, der wunderbar süße Gurken zog. Der König mochte sie so sehr, dass er die ganze Ernte beanspruchte und dem Mann einen Speer gab, mit dem Befehl, jeden Dieb zu töten.

      Eines Nachts bekam der König Appetit, oder er wollte ihn prüfen. Er schlich allein in den Garten. Der Gärtner befolgte den Befehl.

      So viel Treue konnte der Hof schlecht bestrafen, und in einer Fassung entschied ein königlicher Elefant die Sache, indem er vor ihm niederkniete. Er regierte als Ta Trasak Paem, Großvater Süße Gurke. Historiker bezweifeln, dass es ihn gab. Doch die Sage macht ihn zum Ahnen späterer Könige, und zum Kronschatz zählt ein heiliger Speer.
  language:
    title: Hast du schon Reis gegessen?
    body: |
      Den Namen Siem Reap übersetzt man meist mit Siam besiegt, eine Prahlerei nach einer Schlacht mit den Nachbarn. Später regierte Siam die Provinz über ein Jahrhundert lang und nannte sie taktvoll anders. Angkor ist bescheidener. Es kommt vom Sanskritwort Nagara und heißt einfach die Stadt.

      In einem Punkt ist Khmer freundlich zu Anfängern, denn anders als Thai oder Vietnamesisch hat es keine Töne. Gezählt wird händeweise. Fünf ist pram, eins ist muoy, also ist sechs pram muoy. Die verschnörkelte Schrift stammt von der an den Tempeltüren ab und lässt keine Lücken zwischen den Wörtern.

      Zwei Wendungen genügen dir. Sok sabay fragt, ob jemand gesund und froh ist, und ist zugleich die Antwort. Und nyam bai, essen, heißt wörtlich Reis essen.
landmarks:
  angkor-wat:
    name: Angkor Wat
    teaser: Du hast gerade den Ozean überquert, und das sind die Berge der Götter.
    story: |
      Suryavarman II. baute dieses Modell des Weltalls im 12. Jahrhundert. Der Graben ist der Ozean, die fünf Türme sind die Gipfel des Berges Meru. Ungewöhnlich ist, dass es nach Westen blickt. Geh zur östlichen Galerie, wo Götter und Dämonen an einer Riesenschlange ziehen, um das Milchmeer zu quirlen. Such dann unter den Tänzerinnen an den Wänden zwei mit derselben Frisur.
  bayon:
    name: Bayon
    teaser: Von fern ist er ein Steinhaufen. Dann beginnt er zu lächeln.
    story: |
      Lass deinen Augen Zeit und zähl die Gesichter. Es waren rund zweihundert, die von den Türmen Jayavarmans VII. in vier Richtungen blickten. Sie zeigen vielleicht einen buddhistischen Erlöser, den König selbst oder beide. Folge vor dem Aufstieg den Reliefs der Außenmauer. Unter den Schlachten wetten einfache Leute beim Hahnenkampf, verkaufen Fisch und lausen einander.
  ta-prohm:
    name: Ta Prohm
    teaser: Die Bäume reißen ihn ein und halten ihn aufrecht.
    story: |
      Dieses Kloster wurde 1186 zu Ehren der Königsmutter geweiht. Eine Inschrift zählt mehr als zwölftausend Menschen in seinem Dienst, darunter über sechshundert Tänzerinnen. Französische Konservatoren überließen es dem Wald und schnitten nur unauffällig zurück. Folge einer der bleichen Wurzeln vom Dach bis zum Boden. Jeder Riese begann als Samen in einer Ritze, und mancher hält heute allein eine Mauer zusammen.
quiz:
  - ask: Was machte 2012 die Straßen von Angkor sichtbar?
    options: [Ein Waldbrand, Eine alte chinesische Karte, Eine große Dürre, Laser aus der Luft]
  - ask: Was ist Prahok?
    options: [Palmwein, Fermentierte Fischpaste, Klebreis, Grüner Pfeffer]
  - ask: Wo befinden sich die Reliefs von Kbal Spean?
    options: [In einer Höhle, An Baumstämmen, In einem Flussbett, Auf einer Klippe]
  - ask: Was zog der Gärtner, der König wurde?
    options: [Mangos, Lotos, Kürbisse, Gurken]
  - ask: Was bedeutet Angkor?
    options: [Die Stadt, Der Wald, Der Berg, Der See]
say:
  Jayavarman: Dschajawarman
