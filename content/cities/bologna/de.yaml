name: Bologna
tagline: Roter Backstein, frische Pasta und kein Regenschirm
chapters:
  origins:
    title: Platz für noch einen Studenten
    body: |
      Im mittelalterlichen Bologna konnten Studenten dem Professor Geldstrafen auferlegen. Er zahlte, wenn er zu spät anfing oder eine schwierige Stelle ausließ. Die Universität, der Überlieferung nach 1088 gegründet, entstand aus Gruppen junger Männer, die römisches Recht lernen wollten und ihre Lehrer selbst anstellten.

      Sie alle brauchten ein Bett. Die Stadt, einst das etruskische Felsina und das römische Bononia, platzte aus den Nähten. Hausbesitzer schoben ihre Obergeschosse über die Straße und stützten sie mit Holzpfosten. 1288 machte der Rat solche Arkaden für Neubauten zur Pflicht. Ein Mann zu Pferd musste darunter passen.

      Fast vierzig Kilometer davon durchziehen noch heute das Zentrum. Die Studenten eilen trocken hindurch, und inzwischen sind sie es, die fürs Zuspätkommen Ärger bekommen.
  food:
    title: Die goldene Nudel
    body: |
      Die Handelskammer von Bologna verwahrt eine Nudel aus Gold. Sie wurde 1972 hinterlegt und setzt die richtige Breite gekochter Tagliatelle auf acht Millimeter fest. Ohne eine Miene zu verziehen, definierte man das als Bruchteil der Höhe des Asinelli-Turms.

      Auf die Breite kommt es wegen des Ragù an. Fleisch, das stundenlang mit Sellerie, Karotte, Zwiebel und wenig Tomate geschmort hat, braucht ein breites, raues Band zum Festhalten. Von Spaghetti rutscht es ab, und darum schauen Einheimische gequält, wenn jemand Spaghetti bolognese bestellt.

      Das letzte Wort haben die Sfogline, jene Frauen, die den Eierteig von Hand auf Holzbrettern ausrollen. Dünn genug ist er, sagen sie, wenn man ihn hochhält und dahinter die Kirche San Luca auf ihrem Hügel sieht.
  hiddenGems:
    title: Ein Schrei aus Ton
    body: |
      Wenige Schritte von der Piazza Maggiore, zwischen Ständen mit Fisch und Gemüse, steht die Kirche Santa Maria della Vita. Den ganzen Tag laufen Leute mit ihren Einkäufen vorbei. Drinnen, in einer Kapelle neben dem Altar, schreien zwei Frauen seit mehr als fünfhundert Jahren.

      Sie gehören zur Beweinung, einer lebensgroßen Gruppe aus Terrakotta, die Niccolò dell'Arca im 15. Jahrhundert formte. Sechs Trauernde umgeben den toten Christus. Maria Magdalena hat es eben erst erfahren und rennt noch, mit wehendem Gewand. Johannes hält sich das Kinn und ringt um Fassung.

      Die Kirche gehörte zu einem Spital, und man stellt sich gern vor, der Bildhauer habe dort die Angehörigen beobachtet. Nimm dir ein paar Minuten. Es ist die lauteste Stille der Stadt.
  legends:
    title: Der König, der nie heimkehrte
    body: |
      Im Jahr 1249 nahmen die Bologneser in der Schlacht von Fossalta einen Kaisersohn gefangen. Enzo, König von Sardinien, war jung, blond und ein Dichter. Sein Vater, Friedrich der Zweite, forderte ihn zurück. Bologna lehnte ab und hielt ihn dreiundzwanzig Jahre in einem Palast am Hauptplatz fest, bis zu seinem Tod.

      So weit die Geschichte. Der Sage nach wäre er fast entkommen, versteckt in der Bütte eines Weinträgers. Eine Frau am Fenster entdeckte eine goldene Locke und schlug Alarm.

      Eine andere Erzählung gibt ihm eine Liebste, das Bauernmädchen Lucia. Er sagte zu ihr ben ti voglio, ich hab dich lieb, und so hieß ihr Sohn Bentivoglio. Die Familie dieses Namens regierte später Bologna und freute sich sehr über den königlichen Ahnherrn.
  language:
    title: Gib mir den Zug
    body: |
      In Bolognas Hausfluren findest du oft zwei Knöpfe. Auf dem einen steht luce, Licht. Auf dem anderen steht tiro, Zug, und das verwirrt alle übrigen Italiener. Er öffnet die Haustür. Früher zogen Dienstboten dafür oben an einer Schnur, und Besucher bitten an der Sprechanlage bis heute um den Zug.

      Die Stadt ist voll von solchen eigenen Wörtern. Müll heißt rusco. Fragt der Händler altro, noch etwas, dann antwortet der Kunde altro und meint damit, dass das alles ist.

      Ein Wort hat das ganze Land erobert. Umarell, im Dialekt ein Männlein, machte der Autor Danilo Masotti als Namen für den Rentner bekannt, der mit den Händen auf dem Rücken Baustellen beobachtet und Ratschläge gibt. Such ein Loch in der Straße, dann siehst du einen.
landmarks:
  two-towers:
    name: Die Zwei Türme
    teaser: Beide stehen schief, und einer kam in Dantes Inferno.
    story: |
      Bolognas Familien bauten im Mittelalter Dutzende Türme, zum Schutz und zum Angeben. Der hohe hier ist der Asinelli, rund siebenundneunzig Meter Backstein. Sein Nachbar, die Garisenda, neigte sich so stark, dass man ihn im 14. Jahrhundert kürzte. Dante verglich ihn mit einem Riesen, der sich bückt. Schau hin, wenn dahinter eine Wolke vorbeizieht, dann scheint er auf dich zuzukippen.
  san-petronio:
    name: Basilika San Petronio
    teaser: Halb in Marmor gekleidet, mit einem Sonnenstrahl als Kalender.
    story: |
      Sieh dir an, wo der Marmor aufhört. Die Bürger begannen diese riesige Kirche 1390 und vollendeten die Fassade nie, die obere Hälfte ist noch nackter Backstein. Such drinnen die lange Linie im Boden. Der Astronom Cassini legte sie 1655 an. Wenn die Sonne am höchsten steht, fällt Licht durch ein kleines Loch im Gewölbe darauf und zeigt das Datum.
quiz:
  - ask: Wer musste unter Bolognas Arkaden passen?
    options: [Ein Bischof mit Mitra, Ein Mann zu Pferd, Ein Soldat mit Pike, Ein Stelzenläufer]
  - ask: Wie breit sollen gekochte Tagliatelle sein?
    options: [Acht Millimeter, Drei Millimeter, Zwölf Millimeter, Zwanzig Millimeter]
  - ask: Woraus besteht die Beweinung von Niccolò dell'Arca?
    options: [Marmor, Bronze, Wachs, Terrakotta]
  - ask: Was verrät König Enzo in der Sage?
    options: [Ein Niesen, Sein Ring, Sein Haar, Sein Hund]
  - ask: Was tut der Knopf mit der Aufschrift tiro?
    options: [Er ruft den Aufzug, Er öffnet die Tür, Er macht Licht, Er ruft den Pförtner]
say:
  Sfogline: Sfoljine
  luce: lutsche
  Bentivoglio: Bentiwoljo
