name: Athen
tagline: Eine uralte Stadt, die noch einmal anfangen musste
chapters:
  origins:
    title: Hauptstadt der Ruinen wegen
    body: |
      Als Athen 1834 Hauptstadt Griechenlands wurde, war es ein zerstörtes Städtchen mit ein paar Tausend Einwohnern. Andere Orte hatten bessere Häfen und mehr Dächer. Aber keiner hatte die Akropolis.

      Auf diesem Felsen hatten Menschen seit Jahrtausenden Schutz gesucht. Zu seinen Füßen regierten sich die Bürger im 5. Jahrhundert vor Christus per Handzeichen, und Sokrates plagte sie mit Fragen. Dann zog die Macht weiter. Der Parthenon wurde Kirche und später Moschee, und zwischen den Säulen der Unterstadt weideten Schafe.

      Der neue König Otto war ein bayerischer Jüngling, der die Antike liebte. Architekten aus Deutschland und Dänemark bauten ihm eine Stadt voller Säulenhallen. Universität und Akademie, die so griechisch aussehen, sind also ein heimgekehrter Stil mit nordischem Akzent.
  food:
    title: Ein Kaffee für den ganzen Nachmittag
    body: |
      Wer sich in Athen auf einen Kaffee verabredet, hat etwa drei Stunden gebucht. Das Getränk ist dafür gemacht. Es kommt kalt, im hohen Glas, mit Strohhalm, und niemand wird dich drängen.

      Jahrzehntelang war das der Frappé, ein Schaum aus Pulverkaffee, der 1957 auf einer Messe in Thessaloniki durch Zufall erfunden worden sein soll. Inzwischen ist Athen zum Freddo übergegangen, einem doppelten Espresso, mit Eis aufgeschlagen. Der Name ist italienisch, doch in Rom bekämst du etwas anderes.

      Den Zucker musst du gleich am Anfang ansagen. Sketos heißt ohne, metrios mittel und glykos süß. Kauf dir dazu am Straßenstand einen Kuluri, einen Sesamkringel. Auch die alten Athener verbrachten den Tag redend auf dem Marktplatz, und sie nannten es Philosophie.
  hiddenGems:
    title: Eine Insel am Hang
    body: |
      Steig die obersten Gassen der Plaka hinauf, und plötzlich wird die Stadt zur Insel. Die Häuser schrumpfen zu weißen Würfeln mit blauen Läden. Der Weg wird so schmal wie deine Schultern. Eine Katze versperrt ihn.

      Das ist Anafiotika, benannt nach Anafi, einem Fleckchen der Kykladen bei Santorin. Dessen Maurer kamen im 19. Jahrhundert, um die neue Hauptstadt und das Königsschloss zu bauen, und konnten sich selbst keine Wohnung leisten. Also setzten sie ihre Häuser an den verbotenen Hang der Akropolis, nachts, wie es heißt, damit am Morgen das Dach darauf war.

      Archäologen ließen später einen Teil abreißen, und nur etwa fünfundvierzig Häuser sind geblieben. Sie sind noch bewohnt, also geh leise. Es fehlt nichts außer dem Meer.
  legends:
    title: Das bessere Geschenk
    body: |
      Zwei Götter wollten diese Stadt, erzählt der Mythos, und sie trugen es mit Geschenken aus. Poseidon stieß seinen Dreizack in die Akropolis, und Wasser sprudelte hervor. Es war herrlich, und es war salzig. Athene kniete nieder und pflanzte einen Ölbaum, also Nahrung, Licht, Holz und Handel. König Kekrops, von der Hüfte abwärts eine Schlange, erkannte ein gutes Angebot.

      Die Athener hüteten beide Gaben in einem Heiligtum, dort, wo heute das Erechtheion steht. Besuchern zeigten sie die Spuren des Dreizacks. Und Herodot berichtet, einen Tag nachdem die Perser die Akropolis niedergebrannt hatten, habe der verkohlte Baum einen ellenlangen Trieb gehabt.

      Auch heute wächst ein Ölbaum neben dem Tempel. Er wurde in der Neuzeit gepflanzt, doch ihre Wahl hat die Stadt nie bereut.
  language:
    title: Metaphern auf Rädern
    body: |
      In Athen kann dich eine Metapher überfahren. Das Wort steht auf Umzugswagen, denn metafores heißt schlicht Transporte, etwas von hier nach dort tragen. Der Ausgang der Metro ist ein Exodos. Und bringt der Kellner die Rechnung, reicht er dir einen Logariasmos, einen Vetter der Logik.

      Die Stadt hat auch eigene Wörter ausgeführt. Platon lehrte in einem Hain des Helden Akademos, und darum haben wir Akademien. Zenon sprach in einer bemalten Halle, einer Stoa, und seine Schüler wurden die Stoiker. Ein harter Gesetzgeber namens Drakon hinterließ uns drakonisch.

      Einmal im Jahr konnten die Bürger einen Politiker verbannen, indem sie seinen Namen in eine Scherbe ritzten, ein Ostrakon. Das war das Scherbengericht. Die Stimmzettel siehst du im Museum der Agora, samt Schreibfehlern.
landmarks:
  parthenon:
    name: Parthenon
    teaser: Er wirkt vollkommen gerade. Fast nichts an ihm ist es.
    story: |
      Stell dich an eine Ecke und blick die Stufen entlang. Zur Mitte hin steigen sie sanft an. Die Säulen schwellen leicht und neigen sich nach innen, sodass der Marmor lebendig wirkt. Athenes Tempel wurde 432 vor Christus vollendet und blieb weitgehend heil, bis 1687 eine venezianische Granate das osmanische Pulver darin traf. Die weißeren Flicken sind neuer Stein aus demselben Berg.
  tower-of-the-winds:
    name: Turm der Winde
    teaser: Uhr und Wetterstation, zweitausend Jahre alt.
    story: |
      Geh um alle acht Seiten und lerne die Winde kennen. Boreas aus dem Norden ist warm eingepackt und hält eine Muschel. Zephyr aus dem Westen trägt Blumen. Die Linien darunter sind Sonnenuhren, und an trüben Tagen maß drinnen eine Wasseruhr die Zeit. Entworfen hat das alles der Astronom Andronikos. In osmanischer Zeit nutzten Derwische den Turm, was ihn zu erhalten half.
  temple-of-olympian-zeus:
    name: Tempel des Olympischen Zeus
    teaser: Ein Bauprojekt mit über sechs Jahrhunderten Verspätung.
    story: |
      Die Tyrannen von Athen begannen diesen Tempel im 6. Jahrhundert vor Christus, und der römische Kaiser Hadrian brachte ihn endlich zu Ende. Er hatte hundertvier Säulen, jede etwa siebzehn Meter hoch, und die meisten wurden später fortgeschafft oder zu Kalk gebrannt. Such die eine, die wie ein aufgeschnittenes Brot am Boden liegt. Ein Sturm warf sie 1852 um.
quiz:
  - ask: Woher kam König Otto?
    options: [Aus Dänemark, Aus Bayern, Aus Russland, Aus England]
  - ask: Wie kommt ein Kaffee, den du sketos bestellst?
    options: [Ohne Zucker, Sehr süß, Mit Milch, Mit Weinbrand]
  - ask: Welche Insel gab einem winzigen Viertel unter der Akropolis den Namen?
    options: [Naxos, Paros, Hydra, Anafi]
  - ask: Was stimmte nicht mit Poseidons Wasser?
    options: [Es kochte, Es versiegte, Es war salzig, Es war schlammig]
  - ask: Wo liest man in Athen das Wort metafores?
    options: [Auf Umzugswagen, An Bäckereien, Auf Fährtickets, An Apotheken]
