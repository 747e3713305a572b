name: Brügge
tagline: Der große Hafen, den das Meer verließ
chapters:
  origins:
    title: Das Geschenk der Sturmflut
    body: |
      Im Jahr 1134 riss ein Sturm die flämische Küste auf und hinterließ eine tiefe Rinne, das Zwin, die fast auf Brügge zeigte. Eine kleine Tuchstadt hatte einen Hafen geschenkt bekommen.

      Bald war sie der Markt Nordeuropas. Englische Wolle, Pelze von der Ostsee und Genueser Gewürze wechselten hier den Besitzer. Die Kaufleute handelten auf dem Platz vor dem Gasthaus der Familie Van der Beurse, und darum heißt die Börse in vielen Sprachen so.

      Dann versandete das Zwin, und die Händler zogen nach Antwerpen. Es wurde so still, dass ein Roman von 1892 die Stadt das tote Brügge nannte. Die Bürger waren empört. Doch die Leser kamen, um die Leiche zu sehen, und seither lebt Brügge gut von ihnen.
  food:
    title: Was unter dem Pflaster fließt
    body: |
      Irgendwo unter deinen Füßen durchquert Bier die Stadt. Die Brauerei zum Halben Mond wird seit 1856 von einer Familie geführt, mitten in der Altstadt, doch abgefüllt wird am Stadtrand. Jahrelang mussten sich Tanklaster durch die mittelalterlichen Gassen zwängen.

      Dann sah der Besitzer Xavier Vanneste Arbeiter beim Kabellegen und hatte eine Idee. Seine Pipeline ging 2016 in Betrieb und ist gut drei Kilometer lang. Die Bürger halfen, sie zu bezahlen. Den Großzügigsten wurde lebenslang eine Flasche pro Tag versprochen, und mehrere Anwohner boten freundlich an, einen Zapfhahn bei sich aufzunehmen.

      Das Bier heißt Brugse Zot, der Narr von Brügge. Probier es in einer Kellerkneipe, zu Rindfleisch, das in noch mehr Bier geschmort wurde.
  hiddenGems:
    title: Zu Fuß nach Jerusalem
    body: |
      Im stillen Sankt-Anna-Viertel ragt ein seltsamer Turm mit einer grünen Kugel über die Häuschen. Er sieht aus, als hätte ihn jemand den Maurern beschrieben, der gerade aus dem Orient zurück war.

      Ungefähr so war es auch. Die Adornes waren Kaufleute aus Genua, die in Brügge reich wurden, und ihre Privatkapelle sollte an die Grabeskirche erinnern. Anselm Adornes pilgerte 1470 selbst dorthin. In den Altar sind Schädel und Leitern gemeißelt, und du musst dich bücken, um eine Nachbildung des Grabes Christi zu betreten.

      Anselm liegt in schwarzem Stein in der Mitte, oder doch sein Herz. Er wurde in Schottland ermordet, dessen König er diente. Die Kapelle wurde nie verkauft, und seine Nachfahren pflegen sie bis heute.
  legends:
    title: Zu Schwänen verurteilt
    body: |
      Im Jahr 1488 taten die Brügger etwas Unbesonnenes. Seiner Steuern müde, sperrten sie ihren Landesherrn, Maximilian von Österreich, in ein Haus am Markt. Während er gefangen saß, enthaupteten sie draußen auf dem Platz seinen Berater Pieter Lanchals.

      So weit die Geschichte. Die Sage beginnt, als Maximilian freikam. Lanchals bedeutet Langhals, und der Tote führte einen Schwan im Wappen. Also soll der spätere Kaiser Brügge dazu verurteilt haben, bis ans Ende der Zeit Langhälse auf seinen Kanälen zu halten.

      In Wahrheit besaß die Stadt schon vorher Schwäne. Aber sie geht kein Risiko ein. Die Tiere werden auf öffentliche Kosten gefüttert und nisten jedes Frühjahr am Minnewater, mit einem Blick, der nichts verziehen hat.
  language:
    title: Schild und Freund
    body: |
      An einem Maimorgen 1302 schlichen vor Tagesanbruch Aufständische durch Brügge und suchten die Soldaten des französischen Königs. Den Chroniken zufolge musste jeder schild en vriend sagen, Schild und Freund. Ein Franzose brachte das Kratzen im Hals nicht zustande, und das kostete ihn das Leben.

      Die hiesige Mundart verblüfft Fremde noch immer. Es ist Westflämisch, und das belgische Fernsehen untertitelt es. Wo andere im Niederländischen ein raues G haben, hat Brügge nur einen Hauch, und so nennt sich die Stadt ungefähr Brühe. Man konjugiert hier sogar das Wort ja, mit einer Form für ja, ich, und einer anderen für ja, wir.

      Der Dichter Guido Gezelle, Sohn eines Brügger Gärtners, sammelte diese Wörter sein Leben lang auf Zetteln.
landmarks:
  belfry:
    name: Belfried von Brügge
    teaser: Hier oben verwahrte die Stadt ihre Freiheiten, hinter vielen Schlössern.
    story: |
      Dieser Turm gehörte den Kaufleuten und hütete ihre Freiheitsbriefe hinter Eisengittern. Du siehst, dass er in Etappen gebaut wurde, zwei viereckigen und einer achteckigen. Einst trug er eine hölzerne Spitze, doch die brannte so oft ab, dass die Stadt aufgab. Dreihundertsechsundsechzig Stufen führen zu den Glocken. Wenn er dir schief vorkommt, hast du recht, um etwa einen Meter.
  church-of-our-lady:
    name: Liebfrauenkirche
    teaser: Ein Michelangelo, zweimal geraubt und zweimal heimgekehrt.
    story: |
      Dieser Turm gehört zum Höchsten, was je aus Backstein gebaut wurde. Der Schatz darunter ist klein und weiß. Zwei Brügger Tuchhändler kauften dem jungen Michelangelo eine Madonna mit Kind ab und verschifften sie nach Norden. Französische Revolutionäre verschleppten sie, später die Nazis, die sie in einem österreichischen Salzbergwerk versteckten. Achte auf den Fuß des Kindes. Gleich steigt es herab.
  beguinage:
    name: Beginenhof
    teaser: Über eine kleine Brücke geht es in ein Städtchen, das Frauen führten.
    story: |
      Die Beginen waren Ledige und Witwen, die ohne ewige Gelübde ein frommes Leben führten. Sie behielten ihren Besitz, verdienten ihr Brot und durften gehen, um zu heiraten. Dieser Hof wurde 1245 gegründet, und hinter dem Tor hatte die Stadt nichts zu sagen. Sieh dir die weißen Häuser um die Wiese an und die hohen, schräg stehenden Bäume. Im Frühling verschwindet das Gras unter Osterglocken.
quiz:
  - ask: Welches Wort wird auf ein Brügger Gasthaus zurückgeführt?
    options: [Börse, Bank, Scheck, Tarif]
  - ask: Wie schickt die Brauerei zum Halben Mond ihr Bier zur Abfüllung?
    options: [Per Kahn, Per Straßenbahn, Per Pipeline, Per Pferdewagen]
  - ask: Woher kam die Familie Adornes?
    options: [Aus Lissabon, Aus Genua, Aus Lübeck, Aus Jerusalem]
  - ask: Was bedeutet der Name Lanchals?
    options: [Weißflügel, Schwarzfuß, Tiefwasser, Langhals]
  - ask: Welches Wort wird in Brügge konjugiert?
    options: [Bitte, Hallo, Brücke, Ja]
say:
  Lanchals: Lankhals
  Zwin: Swinn
  Beurse: Börse
