name: Miami
tagline: Wo die Karibik das letzte Wort hat
chapters:
  origins:
    title: Frau Tuttle und der Frost
    body: |
      Julia Tuttle, eine Witwe aus Cleveland, wohnte in einem alten Fort am Miami River und erzählte jedem, hier werde einmal eine große Stadt stehen. Es fehle nur eine Eisenbahn. Immer wieder schrieb sie dem Magnaten Henry Flagler, den das nicht interessierte.

      Dann vernichteten im Winter, der 1894 begann, zwei schlimme Fröste die Orangenhaine Floridas. Vor der Biscayne Bay machte die Kälte halt. Sie soll Flagler einen blühenden Zweig geschickt haben. Sicher ist, dass sie ihm die Hälfte ihres Landes anbot.

      1896 kam der Zug, und im Juli stimmten ein paar Hundert Männer für die Gründung Miamis. Viele waren schwarze Arbeiter, die man bald in ein eigenes Viertel verbannte. Die Gründerin selbst hatte als Frau gar keine Stimme.
  food:
    title: Trink eine Colada nie allein
    body: |
      Jeden Tag machen Besucher denselben Fehler. Sie bestellen eine Colada, bekommen einen bescheidenen Becher und einen Stapel Plastikfingerhüte, werfen die Fingerhüte weg und trinken. Das war Kaffee für fünf.

      Exilkubaner brachten ihn in den Sechzigern mit. Die ersten Tropfen Espresso werden mit Zucker zu einer hellen Paste geschlagen, die als süßer Schaum aufsteigt, die Espumita. Als Klimaanlagen die Lokale abdichteten, schnitten die Wirte eine Luke in die Wand, damit das Gespräch auf dem Gehweg weiterging. Das ist die Ventanita, das Fensterchen.

      An der des Versailles in der Calle Ocho stehen Präsidentschaftskandidaten mit Rentnern für Schinkenkroketten und Guaventaschen an. Die richtige Zeit ist fünf nach drei, denn Miamis Vorwahl lautet drei null fünf.
  hiddenGems:
    title: Häuser ohne Grundstück
    body: |
      Schau von der Spitze von Key Biscayne nach Süden, und du glaubst, die Hitze setze dir zu. Weit draußen in der Bucht steht eine Handvoll Holzhäuser auf dem Wasser.

      Das ist Stiltsville. Es begann in den Dreißigern mit einem gewissen Crawfish Eddie, der in einer Hütte über den Untiefen Köder, Bier und Suppe verkaufte. Clubs folgten, in bequemer Entfernung vom Gesetz. Das Quarterdeck bewirtete die Reichen, und im Bikini Club gab es für die passende Kleidung einen Drink gratis. Zur Blütezeit standen hier siebenundzwanzig Gebäude.

      Hurrikane schafften, was der Polizei nie gelang. Die wenigen übrigen gehören zum Biscayne-Nationalpark, und du brauchst ein Boot. Rochen gleiten unter den Veranden hindurch, und die Stammgäste sind alle Kormorane.
  legends:
    title: Dreizehnter Stock, bitte
    body: |
      Das Biltmore Hotel überragt Coral Gables mit einem Turm nach dem Vorbild der Giralda von Sevilla. Es öffnete 1926, mit Gondeln für die Gäste und bald auch einem illegalen Casino weiter oben. Dort wurde 1929 eines Nachts der New Yorker Gangster Fatty Walsh erschossen.

      Es heißt, er sei nie abgereist. Gäste berichten von Zigarrenrauch in leeren Fluren und von Türen, die sich höflich vor Kellnerinnen mit vollem Tablett öffnen. Am liebsten mag er den Aufzug. Der soll hübsche Frauen in den dreizehnten Stock bringen, egal welchen Knopf sie drücken.

      Später war das Hotel ein Lazarett und stand dann jahrelang leer, während Jugendliche einstiegen, um sich zu gruseln. Heute ist es wieder prachtvoll. Fatty ist dem Vernehmen nach mit der Renovierung zufrieden.
  language:
    title: Spanisch in englischen Kleidern
    body: |
      In Miami steigt man nicht aus dem Auto, man steigt herunter, get down from the car. Man steht nicht Schlange, man macht sie, make the line, und am Samstag heißt es make a party. Wenn du etwas Spanisch kannst, siehst du sofort, was passiert ist. Es sind spanische Wendungen, englisch verkleidet.

      Der Linguist Phillip Carter von der Florida International University hat gezeigt, dass das keine Anfängerfehler sind. Hier Geborene reden so, auch solche, die auf Spanisch kaum ein Essen bestellen können. Nach über sechzig Jahren Zuzug aus Kuba, Nicaragua, Kolumbien und Venezuela entsteht ein neuer englischer Dialekt mit schnellem, gleichmäßigem Takt. Er spricht sogar das L in salmon.

      Ein Wort bringt dich durch. Dale heißt los, einverstanden, beeil dich und tschüss. Also, dale.
landmarks:
  vizcaya:
    name: Villa Vizcaya
    teaser: Eine italienische Villa in den Mangroven, mit einem Schiff, das nie ablegt.
    story: |
      Geh durch bis zur Terrasse, vor der eine steinerne Barke für immer in der Bucht liegt. Eigentlich ist sie ein Wellenbrecher, und früher setzte man Gäste zum Tee dorthin über. James Deering, mit Landmaschinen reich geworden, zog Weihnachten 1916 ein. Das Haus tut, als wäre es Jahrhunderte alt. Sieh dir die Steine im Garten genau an, und du findest fossile Korallen.
  domino-park:
    name: Domino Park
    teaser: Du hörst ihn, bevor du ihn siehst.
    story: |
      Das Klappern sind Dominosteine, die mit Gefühl auf den Tisch geknallt werden. Der Park heißt nach Máximo Gómez, einem General der kubanischen Unabhängigkeitskriege, und seit Jahrzehnten treffen sich Exilanten an dieser Ecke. Schau jemandem über die Schulter. Viele Kubaner spielen bis zur Doppelneun, sodass immer Steine draußen bleiben. Zusehen darfst du, so lange du willst, aber gib keine Ratschläge.
  cape-florida-lighthouse:
    name: Leuchtturm Cape Florida
    teaser: Vor dem Leuchtfeuer war dieser Strand ein Weg in die Freiheit.
    story: |
      Dreh dich zum Ozean, Richtung Bahamas. Von dieser Spitze flohen Menschen nachts in kleinen Booten aus der Sklaverei, bis 1825 ein Leuchtturm den Strand zu hell machte. Elf Jahre später wurde er in den Seminolenkriegen angegriffen und niedergebrannt. Der weiße Ziegelturm, der ihn ersetzte, hat viele Hurrikane überstanden. Seine Wendeltreppe lohnt die Mühe.
quiz:
  - ask: Was lockte Henry Flaglers Eisenbahn schließlich nach Miami?
    options: [Ein Goldfund, Ein Marinestützpunkt, Eine Landverlosung, Ein Frost weiter nördlich]
  - ask: Was ist eine Ventanita?
    options: [Eine Guaventasche, Eine winzige Tasse, Ein Kaffeefenster, Ein süßer Schaum]
  - ask: Mit wem begann Stiltsville?
    options: [Crawfish Eddie, Fatty Walsh, Henry Flagler, Julia Tuttle]
  - ask: Welcher Turm war das Vorbild für den des Biltmore?
    options: [Der Campanile von Venedig, Big Ben, Die Giralda von Sevilla, Der Turm von Belém]
  - ask: Was sagt man in Miami für das Aussteigen aus dem Auto?
    options: [Get off, Get down, Get away, Get up]
say:
  Tuttle: Tattel
  Ocho: Otscho
