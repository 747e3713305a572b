name: Washington
tagline: Eine Hauptstadt aus Marmor, dahinter ein Zuhause
chapters:
  origins:
    title: Beim Abendessen erledigt
    body: |
      Glaubt man Thomas Jefferson, war die Hauptstadt der Preis eines Abendessens. Im Jahr 1790 setzte er Alexander Hamilton mit James Madison an einen Tisch. Hamilton wollte, dass die Nation die Kriegsschulden der Staaten übernimmt. Die Virginier wollten die Regierung im Süden. Beide bekamen ihren Willen.

      Der Platz am Potomac war Land der Piscataway gewesen. Eine Raute von zehn Meilen Seitenlänge wurde abgesteckt, mithilfe des freien schwarzen Astronomen Benjamin Banneker. Der gebürtige Franzose Pierre L'Enfant zog Prachtstraßen über die Felder, zerstritt sich mit allen und war binnen eines Jahres entlassen. Einen großen Teil der Bauarbeit leisteten Versklavte.

      Jahrzehntelang führten die Avenuen ins Leere, und Charles Dickens sprach von einer Stadt der großartigen Absichten. L'Enfant starb arm. Heute liegt er in Arlington und sieht von dort gut, dass er recht hatte.
  food:
    title: Das Licht, das anblieb
    body: |
      Washingtons eigenes Gericht ist die Half-Smoke, eine grobe, scharfe Räucherwurst. Was daran halb sein soll, ist umstritten. Wo man sie isst, kaum, nämlich unter Senf, Zwiebeln und Chili in Ben's Chili Bowl.

      Ben Ali aus Trinidad eröffnete das Lokal 1958 mit Virginia, seiner späteren Frau. Die U Street hieß damals Black Broadway, sie war Duke Ellingtons Revier, und nach den Konzerten drängten die Musiker herein. Zehn Jahre später wurde Martin Luther King ermordet, und das Viertel brannte. Das Lokal durfte trotz Ausgangssperre offen bleiben und verpflegte Aktivisten, Polizisten und Feuerwehrleute.

      Es überstand die leeren Jahre danach und den Bau der Metro. Im Jahr 2009 kam Barack Obama zum Mittagessen, Tage vor seinem Amtsantritt. Er musste fragen, was eine Half-Smoke ist.
  hiddenGems:
    title: Die Seerosen des Schreibers
    body: |
      Walter Shaw verlor im Bürgerkrieg einen Arm, lernte mit der anderen Hand schreiben und wurde Schreiber im Finanzministerium. Aus Heimweh nach Maine ließ er ein Dutzend wilder Seerosen kommen und setzte sie in einen alten Eisteich am Anacostia.

      Sie gediehen, also grub er noch einen Teich und dann noch einen. Seine Tochter Helen Fowler übernahm und sammelte Seerosen und Lotos aus aller Welt. Als Ingenieure der Armee den Sumpf ausbaggern wollten, wehrte sie sich, bis der Kongress die Gärten 1938 kaufte.

      Heute sind das die Kenilworth Aquatic Gardens, und nur wenige Touristen haben davon gehört. Geh an einem Julimorgen hin, wenn dir der rosa Lotos über den Kopf wächst. Nebenan fischen Reiher, in einem der letzten Gezeitensümpfe der Hauptstadt.
  legends:
    title: Die Katze im Kapitol
    body: |
      Das Kapitol hielt früher Katzen gegen seine Ratten. Den Nachtwächtern zufolge ist eine nie gegangen. Sie erscheint in den Kellergängen als schwarzes Kätzchen, tappt auf dich zu und schwillt zur Größe eines Tigers an. Dann springt sie und verschwindet.

      Man nennt sie Demon Cat, die Dämonenkatze, mit denselben Initialen wie die Stadt. Sie soll sich vor nationalen Unglücken zeigen und im leeren Grab spuken, das man für George Washington baute, der lieber in Mount Vernon blieb. Historiker merken an, dass die frühen Wächter ihre Posten Beziehungen verdankten und nicht immer nüchtern waren. Für einen Mann, der am Boden liegt, ist jede Katze groß.

      Frag trotzdem bei einer Führung nach der kleinen Senatsrotunde. Dort ist eine Spur von Pfoten in den Boden gedrückt.
  language:
    title: Eine Stadt zum Buchstabieren
    body: |
      Washington ist angelegt wie eine Fibel. Vom Kapitol aus tragen die Straßen, die von Ost nach West laufen, die Buchstaben des Alphabets. Gehen diese aus, beginnt es mit zweisilbigen Namen von vorn, dann mit dreisilbigen. Ganz im Nordwesten folgen Bäume und Blumen. Zähl die Silben einer Adresse, und du weißt ungefähr, wie weit es zum Kongress ist.

      Nur eine J Street gibt es nicht. Gern heißt es, L'Enfant habe den Obersten Richter John Jay nicht leiden können. Wahrscheinlicher ist, dass sich I und J in der damaligen Schrift zu ähnlich sahen.

      Die Einheimischen holen sich ihr J anderswo. In der Sprache des schwarzen Washington kann fast jedes Ding und jeder Ort ein Jont sein. Und Washington sagen sie selten, denn das meint die Regierung. Ihr Zuhause ist der District.
landmarks:
  capitol:
    name: Kapitol
    teaser: Die große steinerne Kuppel ist gar nicht aus Stein.
    story: |
      Die Kuppel besteht aus Gusseisen, passend zu den Mauern gestrichen, und sie wuchs auch während des Bürgerkriegs weiter. Sieh dir die Bronzefigur auf der Spitze an. Sie ist die Freiheit, und einer ihrer Gießer, Philip Reid, war damals versklavt. Als man sie 1863 aufstellte, war er frei. Eine Flagge über einem Flügel zeigt, dass dessen Kammer tagt.
  fords-theatre:
    name: Ford's Theatre
    teaser: Der Attentäter kannte das Stück und wartete auf den größten Lacher.
    story: |
      Am vierzehnten April 1865, der Krieg war fast gewonnen, sah sich Abraham Lincoln hier eine Komödie an. Der Schauspieler John Wilkes Booth schoss im Schutz des Gelächters auf ihn. Drinnen ist die Loge mit Flaggen geschmückt wie an jenem Abend. Schau nun zur schmalen Backsteinpension gegenüber. Dort starb Lincoln am nächsten Morgen, quer auf einem zu kurzen Bett.
  library-of-congress:
    name: Kongressbibliothek
    teaser: Sie stieg aus der Asche, dank der Bücherregale eines einzigen Mannes.
    story: |
      Britische Truppen verbrannten 1814 die erste Bibliothek des Kongresses, und Thomas Jefferson verkaufte der Nation als Ersatz rund sechseinhalbtausend eigene Bücher. Dieser Palast öffnete 1897. Beginne am Gehweg, wo Neptun zwischen Nymphen und Wasser speienden Schildkröten sitzt. Schau dann ganz hinauf zur Spitze der Kuppel. Die vergoldete Flamme dort ist die Fackel des Wissens.
quiz:
  - ask: Wer entwarf Washingtons Avenuen?
    options: [Thomas Jefferson, Pierre L'Enfant, James Madison, Charles Dickens]
  - ask: Was ist eine Half-Smoke?
    options: [Eine Wurst, Ein Cocktail, Eine Zigarre, Ein Fisch]
  - ask: Was ließ Walter Shaw aus Maine kommen?
    options: [Blaubeeren, Kiefernsetzlinge, Hummer, Seerosen]
  - ask: Welches Geistertier soll im Kapitol umgehen?
    options: [Ein Hund, Ein Adler, Eine Katze, Ein Pferd]
  - ask: Welcher Buchstabe fehlt zwischen Washingtons Straßen?
    options: [K, J, Q, U]
say:
  Jont: Dschont
  L'Enfant: Langfang
