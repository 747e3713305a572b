name: Kairo
tagline: Tausend Minarette am Rand der Wüste
chapters:
  origins:
    title: Für gewöhnliche Leute verboten
    body: |
      Eine der vollsten Städte der Erde begann als Ort, an dem man nicht wohnen durfte. Im Jahr 969 rückte aus Tunesien ein Heer der Fatimiden an. Sein General Dschauhar steckte einen ummauerten Bezirk für den Kalifen, dessen Hof und dessen Truppen ab. Alle anderen blieben nebenan, im älteren Fustat.

      Man nannte ihn al-Qahira, die Siegreiche, angeblich weil gerade der Mars aufging, der siegreiche Stern. Zwei riesige Paläste standen sich an einem Paradeplatz gegenüber, und in der Nähe wuchs die Azhar-Moschee empor.

      Zwei Jahrhunderte später stürzte Saladin die Dynastie und ließ das Volk hinein. Läden und Schulen verschluckten die Paläste. Doch dieses Stück Straße heißt noch immer Bain al-Qasrain, zwischen den beiden Palästen.
  food:
    title: Alles in einer Schüssel
    body: |
      Einen Koschari-Laden hörst du, bevor du ihn siehst. Der Koch schlägt mit der Kelle gegen die Blechschüsseln und schleudert Reis hinein, dann Makkaroni, dann braune Linsen und Kichererbsen. Darauf kommen Tomatensoße und eine Handvoll Röstzwiebeln.

      Die Schüssel ist eine Landkarte all derer, die durch Kairo gekommen sind. Der Name stammt wohl von Khichri, dem indischen Linsenreis, und die Nudeln schreibt man oft der einst großen italienischen Gemeinde zu. Straßenkarren machten daraus das Mittagessen der Arbeiter. Aus dem Karren eines Mannes namens Abu Tarek wurde ein Restaurant mit mehreren Stockwerken.

      Auf jedem Tisch warten zwei Flaschen. Sei großzügig mit der Daqqa aus Knoblauch und Essig. In der anderen ist Chili, und das verdient Respekt.
  hiddenGems:
    title: Der Brunnen, der die Steuern festsetzte
    body: |
      An der Südspitze der Insel Roda windet sich unter einem spitzen Dach eine Treppe in einen steinernen Schacht. In der Mitte steht eine achteckige Marmorsäule. Tausend Jahre lang wartete ganz Ägypten auf Nachricht von ihr.

      Das ist das Nilometer, erbaut 861. Drei Tunnel ließen den Fluss herein, und jeden Sommer, wenn der Regen Äthiopiens den Nil herabkam, las ein Wächter den Pegel in Ellen ab. Ausrufer trugen die Zahl durch die Straßen. Sechzehn Ellen bedeuteten gute Ernte, volle Steuern und ein Fest. Viel weniger bedeutete Hunger.

      Die Dämme von Assuan haben die Flut beendet, und die Tunnel sind verschlossen. Achte auf die Spitzbögen in den Wänden. Sie standen hier fast drei Jahrhunderte vor Europas gotischen Kathedralen.
  legends:
    title: Bitte die Taube nicht stören
    body: |
      Der Feldherr Amr ibn al-As hatte gerade die römische Festung Babylon am Nil eingenommen. Es war das Jahr 641, und er wollte rasch gegen Alexandria ziehen. Er befahl, das Lager abzubrechen.

      Da, so erzählen die arabischen Chronisten, entdeckten seine Männer, dass eine Taube oben auf seinem Zelt ihre Eier gelegt hatte. Amr erklärte, sie stehe unter seinem Schutz wie jeder Gast. Das Heer zog ab, und das Zelt blieb stehen. Als die Soldaten zurückkamen, siedelten sie ringsum, und der Ort hieß Fustat, was man meist als das Zelt deutet.

      Es war Ägyptens erste muslimische Hauptstadt und der Keim von Kairo. Die oft umgebaute Amr-Moschee soll dort stehen, wo der Vogel brütete.
  language:
    title: Ein Morgen voller Jasmin
    body: |
      Wünsch jemandem in Kairo einen Morgen der Güte, und du hast einen Wettstreit eröffnet. Die Antwort ist ein Morgen des Lichts. Du kannst auf einen Morgen des Jasmins erhöhen, sabah el-full, und bekommst vielleicht einen Morgen der Sahne zurück.

      Kairos Arabisch ist schnell und verspielt. Aus dem weichen Dsch macht es ein hartes G, ein Kamel ist also ein Gamal. Das kehlige Q verschluckt es ganz, und aus Qahwa wird Ahwa, dein Kaffee und zugleich das Café, in dem du die halbe Nacht sitzt.

      Die ganze arabische Welt versteht es, dank ägyptischer Filme und dank Umm Kulthum. Am ersten Donnerstag im Monat sang sie live im Radio, und von Casablanca bis Bagdad leerten sich die Straßen.
landmarks:
  great-sphinx:
    name: Große Sphinx von Gizeh
    teaser: Zwischen ihren Pranken steht der Bericht über einen Traum.
    story: |
      Die Sphinx wurde aus dem gewachsenen Fels gehauen, darum ziehen sich Streifen weicheren Steins über ihren Leib. Lange lag sie bis zu den Schultern begraben. Die Stele zwischen ihren Pranken erzählt, wie ein Prinz hier einschlief und träumte, sie verspreche ihm den Thron, wenn er den Sand entferne. Er wurde Thutmosis IV. Napoleon ist übrigens unschuldig. Die Nase fehlte schon Jahrhunderte vorher.
  ibn-tulun:
    name: Ibn-Tulun-Moschee
    teaser: Ein Minarett, das seine Treppe außen trägt.
    story: |
      Ein leerer Vorhof hält den Lärm der Stadt von dieser Moschee fern, die 879 vollendet wurde. Ihr Stifter wuchs in Samarra im Irak auf und brachte die Vorliebe für Ziegelpfeiler und Spiralminarette mit. Schau zur Mauerkrone, wo die Zinnen wie Papiermännchen aussehen, die sich an den Händen halten. Vergleich dann die Fenstergitter aus Stuck und versuch, zwei gleiche zu finden.
  muhammad-ali-mosque:
    name: Muhammad-Ali-Moschee
    teaser: Ägypten gab Frankreich einen Obelisken und bekam diese Uhr.
    story: |
      Mit den gestapelten Kuppeln und Bleistiftminaretten könnte dies Istanbul sein, und genau darum ging es. Muhammad Ali regierte Ägypten für den Sultan und baute wie dessen Rivale. Berühr die unteren Wände, sie sind mit Alabaster verkleidet. Den Uhrturm im Hof schickte König Louis-Philippe, der Überlieferung nach als Dank für den Obelisken in Paris. Berühmt wurde die Uhr dafür, dass sie nicht ging.
quiz:
  - ask: Welcher Planet soll Kairo den Namen gegeben haben?
    options: [Venus, Jupiter, Mars, Saturn]
  - ask: Woraus besteht die Daqqa zum Koschari?
    options: [Honig und Sesam, Joghurt und Minze, Datteln und Butter, Knoblauch und Essig]
  - ask: Welcher Pegel am Nilometer versprach eine gute Ernte?
    options: [Vier Ellen, Acht Ellen, Zwölf Ellen, Sechzehn Ellen]
  - ask: Warum ließ Amr der Legende nach sein Zelt stehen?
    options: [Es barg einen Schatz, Eine Taube nistete darauf, Ein kranker Soldat lag darin, Es markierte einen Brunnen]
  - ask: Was ist ein Ahwa in Kairo?
    options: [Ein Café, Ein Kamel, Eine Fähre, Ein Lied]
say:
  Qahira: Kahira
  Qahwa: Kachwa
