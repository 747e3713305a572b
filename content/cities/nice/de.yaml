name: Nizza
tagline: Blaue Stühle, graue Kiesel, geliehene Winter
chapters:
  origins:
    title: Der Frost, der eine Promenade baute
    body: |
      Griechen aus Marseille gründeten Nizza um 350 vor Christus und nannten es Nikaia, nach dem Sieg. Die meiste Zeit seiner Geschichte kehrte es Frankreich den Rücken. Seit 1388 gehörte es dem Haus Savoyen und lebte von Olivenöl und Orangen.

      Dann entdeckten kränkelnde Briten seine Winter. Sie kamen, um in der Sonne zu husten, und klagten, man könne nirgends spazieren. Im Winter 1821 vernichtete ein Frost die Orangenernte und füllte die Straßen mit Arbeitslosen. Der englische Geistliche Lewis Way sammelte Geld und bezahlte sie dafür, einen Pfad am Ufer anzulegen. Er war zwei Meter breit, und die Einheimischen nannten ihn den Weg der Engländer.

      Französisch wurde Nizza erst 1860. Da war der Pfad schon dabei, zur Promenade des Anglais zu werden.
  food:
    title: Bitte keine Kartoffeln
    body: |
      Willst du jemanden aus Nizza kränken, schwärme von einem Nizzasalat mit Kartoffeln und grünen Bohnen. Jacques Médecin, fast ein Vierteljahrhundert Bürgermeister, flehte die Welt in einem Kochbuch an, niemals gekochtes Gemüse hineinzutun. Später floh er nach Uruguay und kam wegen Korruption ins Gefängnis, doch in Salatfragen gilt er weiter als untadelig.

      Das Original ist ein roher Garten. Hinein gehören Tomaten, Frühlingszwiebeln, junge Saubohnen oder Artischocken, kleine schwarze Oliven, Ei und Sardellen oder Thunfisch. Steck das in ein rundes, ölgetränktes Brot, und du hast Pan bagnat, gebadetes Brot.

      Für etwas Warmes stellst du dich nach Socca an, einem Kichererbsenfladen, groß wie ein Wagenrad und im Holzofen gebräunt. Er braucht nur Pfeffer. Im Ausland ist noch niemand auf die Idee gekommen, ihn zu verbessern.
  hiddenGems:
    title: Die Ersten mit Meerblick
    body: |
      Im Jahr 1966 hoben Arbeiter über dem Hafen die Baugrube für ein Wohnhaus aus und schnitten einen uralten Strand an. Der Prähistoriker Henry de Lumley bekam ein paar Monate Zeit. Er fand einen Lagerplatz, rund vierhunderttausend Jahre alt.

      Das Meer stand damals viel höher, und dieser Hang des Mont Boron war eine Bucht mit einer Quelle. Jäger kamen her, schlugen Werkzeuge aus Strandkieseln und aßen Hirsch und jungen Elefanten. Sie hinterließen auch Feuerstellen, die zu den ältesten Spuren gezähmten Feuers in Europa gehören.

      Das Haus wurde trotzdem gebaut, und so liegt das Museum Terra Amata im Erdgeschoss, genau an der Stelle. Frag nach dem Abguss eines Fußabdrucks. Hier ist jemand ein wenig ausgerutscht, auf dem Rückweg vom Strand.
  legends:
    title: Die Wäscherin auf der Mauer
    body: |
      Im August 1543 belagerte ein ungleiches Paar Nizza, der König von Frankreich und der osmanische Admiral Barbarossa. Ihre Kanonen schossen eine Bresche, und ein Fähnrich kletterte hinein, um seine Fahne aufzupflanzen.

      Dort, sagt die Legende, traf er auf Catherine Ségurane. Sie war Wäscherin und hatte das Holz dabei, mit dem sie die Wäsche schlug. Sie streckte ihn nieder, zerriss die Fahne und sammelte die Verteidiger. In der Fassung, die Kinder am liebsten mögen, drehte sie sich dann um, hob die Röcke und zeigte dem Feind, was sie von ihm hielt.

      Kein Augenzeuge erwähnt sie, und die Unterstadt fiel, auch wenn die Burg standhielt. Nizza stört das nicht. Sie hat eine Straße, ein Denkmal und eine jährliche Feier. Eine Kanonenkugel der Belagerung hängt noch an einer Mauer der Altstadt.
  language:
    title: Lies das zweite Schild
    body: |
      In der Altstadt hat jede Straße zwei Schilder, und das zweite ist nicht italienisch. Es ist Nissart, eine Spielart des Okzitanischen, der Sprache der Troubadoure. Eine Straße ist eine Carriera, und die Stadt heißt Nissa. Giuseppe Garibaldi, am Hafen geboren, wuchs damit auf und verzieh nie den Handel, der ihn in seiner Heimatstadt zum Ausländer machte.

      Die Schule tat ihr Bestes, es auszutreiben. Doch vor jedem Heimspiel erhebt sich das Stadion, singt Nissa la Bella vom Dichter Menica Rondelly und brüllt dann Issa Nissa, hau ruck, Nizza.

      Auch auf Speisekarten lebt die Sprache, und dort zeigt sie ihre derbe Seite. Die köstlichen kleinen Gnocchi, grün vom Mangold, heißen nach ihrer Form. Man nennt sie Merda de can, und ein Can ist ein Hund.
landmarks:
  russian-cathedral:
    name: Nikolauskathedrale
    teaser: Ein Stück altes Moskau unter Palmen.
    story: |
      Russische Adlige überwinterten in Nizza, und 1865 starb hier in einer Villa der Thronfolger, mit einundzwanzig Jahren. Eine kleine Kapelle hinter der Kirche bezeichnet die Stelle. Sein Neffe, der letzte Zar, half diese Kathedrale zu bezahlen, die 1912 eingeweiht wurde. Sieh dir die Zwiebeltürme mit ihren glasierten Ziegeln an. Fünf Jahre später waren viele aus der Gemeinde für immer hier, als Flüchtlinge.
  cimiez-monastery:
    name: Kloster Cimiez
    teaser: Rosen, Mönche und die letzte Adresse von Henri Matisse.
    story: |
      Seit dem 16. Jahrhundert leben Franziskaner auf diesem Hügel. Hinter der verspielten Fassade hütet ihre Kirche Gemälde von Louis Bréa, dem großen Meister des mittelalterlichen Nizza. Geh durch den Rosengarten, einst das Gemüsebeet der Brüder, und blick hinunter aufs Meer. Folge dann auf dem Friedhof den Schildern zu einem schlichten Steinblock. Dort liegt Matisse, der des Lichts wegen nach Nizza kam.
  fine-arts-museum:
    name: Museum der Schönen Künste
    teaser: Eine Fürstin fing es an und verlor die Geduld.
    story: |
      Die ukrainische Fürstin Elisabeth Kotschubei begann diese ockerfarbene Villa 1878 und verkaufte sie unfertig an einen Amerikaner. Steig die große Treppe hinauf, als kämst du zu einem Winterball. Benannt ist das Museum nach Jules Chéret, dessen wirbelnde Tänzerinnen das Plakat zur Kunst machten und der in Nizza starb. Such auch Raoul Dufy. Sein Blau der Bucht hältst du für übertrieben, bis du wieder hinausgehst.
quiz:
  - ask: Was machte die Leute arbeitslos und führte zum Bau der Promenade?
    options: [Ein Hochwasser, Eine Blockade, Ein Frost, Ein Erdbeben]
  - ask: Woraus wird Socca gemacht?
    options: [Aus Kichererbsen, Aus Kastanien, Aus Mais, Aus Kartoffeln]
  - ask: Was steht über dem Museum Terra Amata?
    options: [Ein Leuchtturm, Ein Wohnhaus, Ein Casino, Ein Bahnhof]
  - ask: Was war die Waffe der Catherine Ségurane?
    options: [Eine Bratpfanne, Ein Ruder, Eine Heugabel, Ein Waschholz]
  - ask: Von welcher Sprache ist Nissart eine Spielart?
    options: [Vom Katalanischen, Vom Okzitanischen, Vom Korsischen, Vom Griechischen]
say:
  bagnat: banja
  Ségurane: Segürahn
