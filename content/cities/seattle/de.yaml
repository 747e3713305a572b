name: Seattle
tagline: Nieselregen, hohe Tannen und an manchen Tagen ein Berg
chapters:
  origins:
    title: Die Stadt, die eine Treppe höher zog
    body: |
      1852 wählten Siedler eine schlammige Stelle an der Elliott Bay, im Land der Duwamish, und benannten sie nach Häuptling Si’ahl. Sie bauten ins Watt und füllten die Löcher mit Sägemehl. Bei Flut liefen die Toiletten rückwärts.

      Dann kochte im Juni 1889 in einer Tischlerei ein Leimtopf über. Am Morgen war das ganze Geschäftsviertel abgebrannt. Die Stadt sah die Gelegenheit, ihre Straßen um ein Stockwerk anzuheben, doch die Kaufleute mochten nicht warten und bauten auf der alten Höhe neu. Eine Zeit lang überquerte man die Straße per Leiter.

      Schließlich legte man neue Gehwege über die Lücke, und aus Erdgeschossen wurden Keller. Schau am Pioneer Square auf den Boden. Die violetten Glassteine sind die Oberlichter der alten Stadt.
  food:
    title: Was Seattle wirklich zu Mittag isst
    body: |
      Die Postkarten zeigen Lachs und Kaffee. Aber frag Weggezogene, was ihnen fehlt, und sie beschreiben eine Styroporschachtel aus einem Laden neben der Tankstelle. Darin liegen dunkel gegrillte Hähnchenschenkel in süßer, klebriger Soße, ein Hügel Reis und etwas Eisbergsalat.

      Das ist Teriyaki nach Art von Seattle. 1976 eröffnete Toshi Kasahara, ein früherer Ringer aus Japan, ein winziges Lokal beim Seattle Center. Er marinierte sein Fleisch, grillte es über der Flamme und verlangte sehr wenig. Immer wieder eröffnete er Läden und verkaufte sie weiter.

      Koreanische Einwanderer übernahmen das Geschäft und sparten nicht an Knoblauch und Ingwer. Bald hatte fast jedes Viertel seinen Laden. Ein Gast aus Tokio würde das Gericht kaum erkennen, doch an einem nassen Dienstag hilft nichts anderes.
  hiddenGems:
    title: Herrn Kubotas Sumpf
    body: |
      Fujitaro Kubota kam 1907 von der japanischen Insel Shikoku und brachte sich das Gärtnern selbst bei. 1927 erwarb er zwei Hektar abgeholzten Sumpf in Rainier Beach. Japanische Einwanderer durften kein Land besitzen, also musste es auf einen anderen Namen laufen.

      Er grub Teiche und mischte japanischen Ahorn unter die Tannen des Nordwestens. Dann kam der Krieg. Die Familie wurde in Minidoka in der Wüste Idahos interniert, wo er hinter dem Stacheldraht einen Steingarten anlegte. Daheim erwarteten ihn vier Jahre Unkraut, und er begann von vorn. Mit über achtzig fügte er einen Berghang mit Wasserfällen hinzu.

      Die Stadt kaufte den Kubota Garden 1987, nachdem Nachbarn die Bauinvestoren abgewehrt hatten. Geh langsam über die steile rote Mondbrücke. Sie ist mit Absicht schwierig, wie ein gutes Leben.
  legends:
    title: Die Schlange unter der Bucht
    body: |
      Die Küsten-Salish am Puget Sound erzählen von einem Geist namens A’yahos. Er kann als riesige Schlange erscheinen, manchmal mit zwei Köpfen und Geweih. Wo er wohnt, bebt der Boden, Hänge rutschen und das Wasser tobt. Solche Orte soll man nicht einmal ansehen. Einer ist ein rötlicher Felsblock am Ufer, nahe der Fähre von Fauntleroy.

      Lange legten Gelehrte das unter Folklore ab. Dann zeigten Geologen Anfang der Neunzigerjahre, dass direkt unter Seattle eine Verwerfung verläuft. Vor etwa elfhundert Jahren hob sie das Ufer um rund sechs Meter.

      Die Seismologin Ruth Ludwin trug die Wohnorte des A’yahos in eine Karte ein. Mehrere lagen entlang der Verwerfung oder auf alten Erdrutschen. Die Warnung war die ganze Zeit weitergegeben worden.
  language:
    title: New York, demnächst
    body: |
      Die ersten Siedler am Strand von West Seattle hatten ein paar Hütten und große Erwartungen. Sie nannten den Ort New York. Jemand fügte ein Wort hinzu, Alki, das heißt demnächst einmal. Der Scherz blieb hängen und wurde zum Motto des Staates Washington.

      Das Wort gehört zum Chinook-Jargon, einer Handelssprache aus indigenen Sprachen, Französisch und Englisch. Im frühen Seattle kaufte man damit Fisch, heuerte Leute an und verhandelte sogar Verträge, wofür seine paar hundert Wörter gefährlich wenig waren.

      Reste davon liegen noch herum. Was stark und gut gemacht ist, ist skookum. Ein hohes Tier ist ein High Muckamuck, nach den Wörtern für viel Essen. Und an den Schulen heißt der Ball mit Damenwahl Tolo, nach dem Wort für gewinnen.
landmarks:
  pike-place-market:
    name: Pike Place Market
    teaser: Alles begann mit dem Zwiebelpreis.
    story: |
      1907 waren Zwiebeln so teuer, dass die Stadt die Bauern einlud, direkt vom Wagen zu verkaufen. Sofort war alles weg. Später wäre der Markt fast abgerissen worden, doch die Wähler retteten ihn 1971. Stell dich unter die rote Uhr und sieh die Fischhändler Lachse werfen. Das Bronzeschwein ist Rachel, eine Spardose für gute Zwecke. Erkunde dann die Stockwerke, die den Hang hinabpurzeln.
  central-library:
    name: Zentralbibliothek Seattle
    teaser: Hier gehst du an allen Themen der Welt vorbei, ohne eine Stufe.
    story: |
      Rem Koolhaas und Joshua Prince-Ramus stapelten diese Bibliothek wie einen nachlässigen Bücherstoß und warfen ein Netz aus Stahl und Glas darüber. Sie öffnete 2004. Die Rauten versteifen sie gegen Erdbeben. Fahr mit den grellgelben Rolltreppen zur Bücherspirale, wo die Regale der Reihe nach an einer einzigen sanften Rampe stehen. Besuch auf dem Rückweg die Etage, in der alles rot ist.
  museum-of-flight:
    name: Museum of Flight
    teaser: Der Jumbojet stammt aus einem roten Bootsschuppen.
    story: |
      Such zwischen all dem Glas die rote Scheune. Sie war eine Werft am Duwamish River, als der Holzhändler William Boeing dort anfing, Flugzeuge aus Fichte und Leinen zu bauen. Hierher kam sie auf einem Lastkahn. Geh dann über die Straße zur allerersten 747, die 1969 flog. Sie ist fast doppelt so lang wie der erste Flug der Brüder Wright.
quiz:
  - ask: Was löste den Brand von 1889 aus?
    options: [Eine Schiffslaterne, Ein Blitz, Ein Backofen, Ein Leimtopf]
  - ask: Welches Gericht machte Toshi Kasahara in Seattle heimisch?
    options: [Muschelsuppe, Teriyaki, Ramen, Räucherlachs]
  - ask: Was war der Kubota Garden früher?
    options: [Ein Steinbruch, Ein Flugplatz, Ein Gaswerk, Ein abgeholzter Sumpf]
  - ask: Woran liegen mehrere Wohnorte des A’yahos?
    options: [An einem Handelspfad, An einem Lachsfluss, An einer Erdbebenverwerfung, An einem Kohleflöz]
  - ask: Was bedeutet Alki?
    options: [Demnächst einmal, Großes Wasser, Willkommen, Immer Regen]
say:
  skookum: skukum
