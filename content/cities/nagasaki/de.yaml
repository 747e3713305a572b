name: Nagasaki
tagline: Das Fenster, das Japan offen ließ
chapters:
  origins:
    title: Die Insel in Fächerform
    body: |
      Nagasaki war ein Fischerdorf, bis ein christlicher Fürst 1571 den tiefen Hafen für portugiesische Schiffe öffnete. Einige Jahre gehörte es sogar den Jesuiten. Japans Herrscher wurden unruhig, verboten die Religion und schlossen schließlich das Land ab.

      Einen Spalt ließen sie offen. Im Jahr 1641 mussten die holländischen Händler, denen Kupfer wichtiger war als Seelen, nach Dejima ziehen, auf eine künstliche Insel in Form eines Fächers. Sie hatte eine einzige, bewachte Brücke. Über zwei Jahrhunderte kam darüber fast alles, was Japan von Europa wusste, auch Anatomie, Fernrohre, Kaffee und Billard. Gelehrte reisten wochenlang an, nur um zu lesen.

      Inzwischen ist der Hafen ringsum zugeschüttet. Japans berühmte Insel liegt heute mitten in der Stadt, neben einer Straßenbahnhaltestelle.
  food:
    title: Ein Topf für hungrige Studenten
    body: |
      Chen Pingshun kam als junger Mann aus Fujian und hausierte mit Stoff, bis er 1899 ein Restaurant eröffnen konnte. Er bürgte für chinesische Studenten in Nagasaki und sorgte sich, weil sie so schlecht aßen.

      Also warf er alles Billige in eine Pfanne. Schweinefleisch, Tintenfisch, Garnelen, Kohl und rosa Fischkuchen wurden in Schmalz gebraten und in milchiger Knochenbrühe ertränkt. Dicke Nudeln kamen gleich mit hinein. Das Ergebnis war Champon, und sein Restaurant, das Shikairō, serviert es noch.

      Eine Theorie führt den Namen auf einen Gruß aus Fujian zurück, der fragt, ob man gegessen hat. Auf Japanisch heißt Champon auch jedes Durcheinander, etwa von Getränken, die man besser getrennt hätte. Nagasaki beschreibt damit fröhlich seine eigene Kultur.
  hiddenGems:
    title: Das Tor auf einem Bein
    body: |
      Oben an einer Treppe in Urakami steht zwischen gewöhnlichen Wohnhäusern ein halbes Steintor auf einem Bein. Es gehört zum Sannō-Schrein. Am neunten August 1945 explodierte etwa achthundert Meter entfernt die Atombombe und riss die andere Hälfte fort. Bis zum Ende jenes Jahres starben rund siebzigtausend Menschen.

      Geh ein Stück weiter, zu den beiden Kampferbäumen am Eingang des Schreins. Sie waren etwa fünfhundert Jahre alt, und die Explosion ließ sie gespalten, schwarz und kahl zurück. Alle hielten sie für tot.

      Nach wenigen Monaten trieben sie aus. Heute sind sie gewaltig, und in einem hohlen Stamm stecken noch Steine von jenem Vormittag. Schulkinder ziehen ihre Sämlinge groß und schicken sie in alle Welt.
  legends:
    title: Die Kundin, die nachts kam
    body: |
      Spät an einem Abend klopfte eine blasse junge Frau bei einem Zuckerbäcker in Nagasaki und kaufte für eine Münze Reissirup. Sie kam sechs Nächte hintereinander. In der siebten hatte sie kein Geld und bettelte um ein wenig. Der Händler gab es ihr und folgte ihr zum Friedhof des Kōgen-ji, wo sie verschwand.

      Aus einem frischen Grab schrie ein Säugling. Er war nach dem Begräbnis seiner Mutter geboren, und sie hatte ihn mit den sechs Münzen ernährt, die für ihre Überfahrt ins Jenseits bestimmt waren.

      Das Kind überlebte, sagt die Legende, und zum Dank zeigte der Geist dem Händler, wo er einen nie versiegenden Brunnen graben konnte. Jeden August zeigt der Tempel ihre Statue und verteilt Süßigkeiten.
  language:
    title: Bringt ihn zurück!
    body: |
      Hör einem alten Einwohner von Nagasaki zu, und ab und an spricht ein portugiesischer Matrose. Ein Kürbis ist ein Bōbura. Eine Bank ist ein Banko. Glas heißt Bīdoro, und der Biskuit in jedem Andenkenladen ist Kasutera, das Brot aus Kastilien.

      Die hausgemachten Wörter sind ebenso eigen. Batten heißt aber, und saruku ist zielloses Umherschlendern, wozu die steilen Gassen einladen.

      Lernen musst du eines für den Oktober, wenn das Kunchi-Fest drei Tage und Nächte mit Drachen, Dschunken und holländischen Schiffen auf Rädern füllt. Hat eine Mannschaft ihren Wagen gedreht, bis die Männer kaum noch stehen, und will abziehen, brüllt die Menge motte koi, bringt ihn zurück. Und alles beginnt von vorn.
landmarks:
  oura-church:
    name: Ōura-Kirche
    teaser: Für Ausländer gebaut, lockte sie ein sieben Generationen altes Geheimnis hervor.
    story: |
      Französische Priester bauten diese Kirche für ausländische Kaufleute, als Japanern das Christentum noch verboten war. Im März 1865 trat eine Gruppe Dorfleute ein, und eine Frau flüsterte Pater Petitjean zu, ihr Herz sei dasselbe wie seines. Ihre Familien hatten den Glauben zweihundertfünfzig Jahre lang heimlich bewahrt. Sie fragte, wo die Statue Marias sei. Die steht noch immer da, auf der rechten Seite.
  sofuku-ji:
    name: Sōfuku-ji
    teaser: Ein Stück Ming-China, mit einem Kochtopf für Tausende.
    story: |
      Chinesische Kaufleute aus Fuzhou gründeten diesen Tempel 1629, auch um zu beweisen, dass sie keine Christen waren. Das rote Tor wirkt wie der Eingang zu einem Unterwasserpalast. Das innere Tor weiter oben wurde in China geschnitzt und in Teilen verschifft, also sieh dir das dichte Geflecht der Konsolen unter dem Dach an. Such dann den Riesenkessel, in dem der Abt während einer Hungersnot Brei für Tausende kochte.
quiz:
  - ask: Welche Form hatte die Insel Dejima?
    options: [Die eines Sterns, Die eines Fächers, Die eines Fisches, Die eines Rings]
  - ask: Für wen wurde Champon erfunden?
    options: [Für holländische Matrosen, Für Bergleute, Für chinesische Studenten, Für buddhistische Mönche]
  - ask: Welche Bäume erwachten am Sannō-Schrein wieder zum Leben?
    options: [Kampferbäume, Kirschbäume, Kiefern, Ahornbäume]
  - ask: Was kaufte die Geistermutter jede Nacht?
    options: [Kerzen, Milch, Arznei, Reissirup]
  - ask: Was verlangt die Menge mit dem Ruf motte koi?
    options: [Ruhe, Eine Zugabe, Regen, Einen Schluck]
say:
  Dejima: Dedschima
  Champon: Tschampon
  Fujian: Fudschien
