name: Split
tagline: Der Alterssitz eines Kaisers, mit Wäscheleinen
chapters:
  origins:
    title: Die Hausbesetzer sind geblieben
    body: |
      Im Jahr 305 tat Diokletian etwas, das römische Kaiser nicht taten. Er ging in Rente. An der Küste seiner Heimat hatte er sich eine befestigte Villa gebaut, und als man ihn bat, an die Macht zurückzukehren, soll er geantwortet haben, man müsse einmal seinen Kohl sehen.

      Drei Jahrhunderte später überrannten Eindringlinge die nahe Großstadt Salona. Die Bewohner flohen, und manche zogen in den halb leeren Palast. Aus Fluren wurden Gassen, Säle wurden zu Häusern zerschnitten. Die Keller dienten als Müllgrube und füllten sich so gründlich, dass sie bestens erhalten blieben.

      Ausgezogen ist nie jemand. Darum hat der Diokletianpalast keine Kasse, und Besucher fragen nach dem Weg dorthin, während sie mittendrin stehen, unter fremder Wäsche.
  food:
    title: Drei Tage für einen Schmorbraten
    body: |
      In Split ist eine Hochzeit ohne Pašticada kaum rechtsgültig. Die Köchin beginnt Tage vorher, sticht ein Stück Rindfleisch rundum ein und spickt es mit Knoblauch, Speck und Nelken. Die Nacht verbringt es in Essig.

      Dann schmort es stundenlang mit Backpflaumen und Prošek, dem Süßwein aus getrockneten Trauben, bis die Soße fast schwarz ist. Dazu gibt es Gnocchi, ein Andenken an fast vier Jahrhunderte unter Venedig. Jede Familie weiß, dass es am nächsten Tag besser schmeckt und dass alle anderen es falsch machen.

      An gewöhnlichen Tagen geht man lieber auf den Fischmarkt. Achte darauf, was fehlt. Es gibt kaum Fliegen, und das schreibt man den Schwefelquellen nebenan zu, deren Geruch sie offenbar nicht ertragen.
  hiddenGems:
    title: Vierzig Jahre Nussbaum
    body: |
      Folge dem Ufer nach Westen, unter den Kiefern des Marjan, bis die Menge aufgibt. Hinter einer schlichten Mauer über dem Meer liegt das Kaštilac, ein befestigtes Sommerhaus aus dem 16. Jahrhundert, das später Quarantänestation und Gerberei war.

      Ivan Meštrović kaufte es 1939. Er war Hirtenjunge in den dalmatinischen Bergen gewesen, dann Steinmetzlehrling in Split, und wurde ein Bildhauer, den Rodin bewunderte. Er suchte ein Zuhause für ein ganz bestimmtes Werk.

      Es kleidet die Kapelle aus. Achtundzwanzig Holztafeln erzählen das Leben Christi, und er schnitzte fast vier Jahrzehnte daran, durch zwei Weltkriege und das Exil. Von einer zur nächsten kannst du ihn altern sehen. Draußen gibt es nur Ölbäume und Zikaden.
  legends:
    title: Bitte hier reiben
    body: |
      Vor dem Nordtor des Palasts steht ein Bischof aus Bronze, über acht Meter hoch, einen Finger erhoben wie ein Zauberer. Er ist überall dunkel, bis auf den linken großen Zeh, der wie Gold glänzt. Reib daran, sagt man, und dein Wunsch geht in Erfüllung.

      Das ist Gregor von Nin. Es wird erzählt, er habe im 10. Jahrhundert auf einer Synode in Split Rom getrotzt und verlangt, dass Kroaten in ihrer eigenen Sprache beten dürfen. Historiker vermuten, es ging eher darum, welcher Bischof das Sagen hatte. So oder so, er verlor.

      Die Statue wurde 1929 enthüllt, und die italienischen Besatzer schafften sie später in Stücken fort. Er kam zurück. Vielleicht hatte jemand am Zeh gerieben.
  language:
    title: Die Kunst des Nichtstuns
    body: |
      Split hat ein Wort für den Zustand, in dem man überhaupt nichts will. Es heißt Fjaka, nach dem italienischen Wort für Mattigkeit, und sie senkt sich an Sommernachmittagen herab. Die Einheimischen betonen, mit Faulheit habe das nichts zu tun. Faulheit ist ein Fehler, Fjaka eine Gabe.

      Das Mittel gegen alles ist pomalo, nach und nach, was auch als Hallo und Tschüss dient. Der Dialekt ist mit Venezianisch gesalzen, eine Gabel ist ein Pirun und ein Handtuch ein Šugaman. Und wo Zagreb für schön lijepo sagt, spart Split Kraft und sagt lipo.

      Erst im Dunkeln kehrt die Energie zurück. Ein paar Freunde stellen sich in einem steinernen Durchgang im Halbkreis auf und singen mehrstimmig. Das ist eine Klapa, was einfach Clique bedeutet.
landmarks:
  st-domnius:
    name: Kathedrale des heiligen Domnius
    teaser: Das Grab des Verfolgers gehört heute seinem Opfer.
    story: |
      Diokletian baute diese achteckige Halle als sein Mausoleum. Er begann auch Roms härteste Christenverfolgung, in der Domnius, der Bischof von Salona, enthauptet wurde. Heute liegen die Gebeine des Bischofs darin, und niemand weiß, wo die des Kaisers blieben. Such hoch unter der Kuppel ein Porträt, das als seines gilt. Die schwarze Sphinx draußen kam aus Ägypten und war schon bei der Lieferung uralt.
  golden-gate:
    name: Goldenes Tor
    teaser: In der Haustür des Kaisers steckt eine Kirche.
    story: |
      Dies war der Haupteingang des Palasts, zur Straße nach Salona hin. In den leeren Nischen standen einst Statuen. Tritt ein und schau hoch, und du stehst in einer Falle, einem kleinen Hof, in dem Angreifer zwischen zwei Toren festsaßen. Der Wehrgang darüber wurde später zur Martinskirche. Sie ist keine zwei Meter breit, und noch immer kümmern sich Nonnen um sie.
  klis-fortress:
    name: Festung Klis
    teaser: Wer diesen Fels hielt, hielt den einzigen bequemen Weg zum Meer.
    story: |
      Man sieht kaum, wo der Fels aufhört und die Mauer beginnt. Klis sperrt die Lücke zwischen zwei Bergen, und Petar Kružić verteidigte es etwa fünfzehn Jahre gegen die Osmanen, bis er 1537 fiel. Steig zu der kleinen quadratischen Kirche mit der Kuppel. Sie wurde als Moschee gebaut. Von oben liegt ganz Split unter dir, unangenehm nah an der alten Grenze.
quiz:
  - ask: Was soll Diokletian der Macht vorgezogen haben?
    options: [Seine Pferde, Seine Bibliothek, Seinen Kohl, Sein Fischerboot]
  - ask: Was soll die Fliegen vom Fischmarkt fernhalten?
    options: [Lavendel, Der Nordwind, Schwalben, Schwefelquellen]
  - ask: Womit ist die Kapelle des Kaštilac ausgekleidet?
    options: [Mit römischen Mosaiken, Mit geschnitzten Holztafeln, Mit Schiffsmodellen, Mit bemalten Fliesen]
  - ask: Woran reibt man bei Gregor von Nin, um Glück zu haben?
    options: [Am Zeh, An der Nase, Am Bart, Am Buch]
  - ask: Was ist Fjaka?
    options: [Eine Gabel, Eine Sängergruppe, Ein wunschloser Zustand, Ein Süßwein]
say:
  Pašticada: Paschtizada
  Meštrović: Meschtrowitsch
  Kaštilac: Kaschtilatz
