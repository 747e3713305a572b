name: Dublin
tagline: Eine Stadt, die vom Reden lebt
chapters:
  origins:
    title: Der schwarze Teich unter dem Rasen
    body: |
      Hinter dem Dublin Castle liegt ein runder Rasen, auf dem manchmal Hubschrauber landen. Ungefähr dort machten einst Langschiffe fest. Das Flüsschen Poddle weitete sich hier zu einem dunklen Gezeitenbecken, bevor es in die Liffey mündete. Auf Irisch heißt das Dubh Linn, der schwarze Teich.

      Wikinger schlugen daneben 841 ihr Lager auf und wurden mit Silber und Sklaven reich. Flussaufwärts lag eine gälische Siedlung an einem Übergang aus geflochtenen Zweigen. Von ihr hat die Stadt den anderen Namen, den auf den Schildern, Baile Átha Cliath, Ort an der Hürdenfurt.

      Dann kamen die Normannen, und 1204 befahl König Johann die Burg, von der aus England sieben Jahrhunderte herrschen sollte. Der Teich wurde zugeschüttet. Doch der Poddle fließt noch immer unter den Straßen, schwärzer denn je.
  food:
    title: Der Eintopf, der aufbleibt
    body: |
      Dublin Coddle ist keine Schönheit. Er besteht aus Würstchen, Speck, Kartoffeln und Zwiebeln, die ohne Anbraten zusammen köcheln, sodass die Würstchen so blass herauskommen, wie sie hineingingen. Leute aus dem übrigen Irland weichen meist einen Schritt zurück.

      Aber er hatte eine Aufgabe. In den Mietshäusern brauchte er das letzte Fleisch vor dem Freitag auf, an dem Katholiken keines aßen. Und samstagabends konnte der Topf stundenlang unbeschadet auf dem Herd stehen, bis jemand aus dem Pub heimkam.

      Was der getrunken hatte, wurde die Straße hinauf gebraut, am St James's Gate, wo Arthur Guinness 1759 einen Pachtvertrag über neuntausend Jahre unterschrieb. Noch heute muss jedes Pint mitten im Zapfen ruhen. Nichts Gutem in Dublin macht das Warten etwas aus.
  hiddenGems:
    title: Die Bibliothek, die ihre Leser einschloss
    body: |
      Gleich hinter der St.-Patricks-Kathedrale führen ein Törchen und ein paar Stufen ins Jahr 1707. Damals wurde die Sammlung des Erzbischofs Narcissus Marsh per Gesetz zur ersten öffentlichen Bibliothek Irlands, und seither hat sich wenig bewegt. Die dunklen Eichenregale sind dieselben, und die meisten Bücher stehen noch an ihrem ersten Platz.

      Die Öffentlichkeit hatte leider lange Finger. Darum findest du ganz hinten drei Drahtkäfige, in die man Leser mit den selteneren Bänden einschloss. Manche Einbände tragen Einschusslöcher vom Osteraufstand 1916.

      Bram Stoker hat hier gelesen und James Joyce auch. Der Erzbischof soll nachts wiederkehren und die Bücher nach dem Abschiedsbrief durchblättern, den seine Nichte in einem versteckte, bevor sie mit ihrem Liebsten durchbrannte.
  legends:
    title: Auf der Suche nach Molly Malone
    body: |
      Jeder in Dublin weiß, dass Molly Malone ihren Karren durch die Straßen schob und Herzmuscheln und Miesmuscheln verkaufte, bis ein Fieber sie holte. Ihr Geist, sagt das Lied, schiebt ihn noch immer. Nur kann niemand sie finden.

      Die Ballade taucht erst im 19. Jahrhundert auf, gedruckt in Boston und London, und klingt sehr nach Varieté. Das hielt die Stadt nicht auf. Zur Tausendjahrfeier 1988 zog man eine 1699 verstorbene Mary Malone aus den Akten und erklärte sie zur Richtigen. Historiker wandten ein, dass Dublin voller Mary Malones gewesen war.

      Eine Bronzestatue bekam sie trotzdem, die heute in der Suffolk Street steht. Ganze Stadien singen ihren Refrain. Für jemanden, der wohl nie gelebt hat, ist sie so quicklebendig wie ihre Ware.
  language:
    title: Englisch mit irischem Unterfutter
    body: |
      Wenn dir ein Dubliner wörtlich sagt, er sei nach dem Verpassen des Busses, läuft er niemandem nach. Er hat ihn bloß gerade verpasst. Die Grammatik ist irisch, Wort für Wort übertragen von Generationen, die ihre Sprache wechselten und ihre Gewohnheiten behielten.

      Das Irische kennt kein einfaches Ja oder Nein, also antwortet man gern mit dem Verb. Kommst du? Ich komme. Give out heißt schimpfen, auch das wörtlich übersetzt. Ein Yoke ist jedes Ding, dessen Name dir nicht einfällt. Und grand reicht von rundum glücklich bis gerade noch am Leben.

      James Joyce ging als junger Mann fort und schrieb für den Rest seines Lebens dieses Gerede auf. Der übliche Gruß hätte ihm gefallen, denn er zeigt, was die Stadt von dir erwartet. Man sagt what's the story, was ist die Geschichte?
landmarks:
  st-patricks-cathedral:
    name: St.-Patricks-Kathedrale
    teaser: Hier hatte der Autor des Gulliver das Sagen, und er ist nie gegangen.
    story: |
      Jonathan Swift war über dreißig Jahre Dekan dieser Kathedrale. Such im Boden die Messingplatte über seinem Grab, nahe bei seiner geliebten Stella. Finde dann die alte Holztür mit dem Loch. Im Jahr 1492 soll der Graf von Kildare den Arm hindurchgestreckt haben, um seinen Feinden die Hand zu reichen. Wer in Dublin etwas wagt, riskiert darum seinen Arm.
  trinity-college:
    name: Trinity College
    teaser: Ein Schritt durch eine kleine Holztür, und der Verkehr ist fort.
    story: |
      Elisabeth I. gründete dieses College 1592, und Oscar Wilde wie Samuel Beckett liefen als Studenten über dieses Pflaster. Die Bibliothek hütet das Book of Kells, das Mönche vor rund zwölfhundert Jahren malten. Beobachte, wie die Leute mit dem Glockenturm vor dir umgehen. Studenten machen einen Bogen darum, denn wer beim Läuten hindurchgeht, fällt angeblich durch die Prüfung.
  christ-church-cathedral:
    name: Christ-Church-Kathedrale
    teaser: Von einem Wikinger gegründet, vom Whiskey gerettet, bewohnt von Katze und Ratte.
    story: |
      Ein nordischer König, Sitric Seidenbart, gründete diese Kirche vor fast tausend Jahren. Vieles, was du siehst, auch die gedeckte Brücke über die Straße, bezahlte ein viktorianischer Whiskeybrenner. Blick drinnen die Nordwand entlang, die sich merklich nach außen neigt. In der Krypta liegen eine Katze und eine Ratte, beide mumifiziert. Sie blieben in der Orgel stecken, offenbar mitten in der Jagd.
quiz:
  - ask: Was bedeutet Dubh Linn?
    options: [Schwarzer Teich, Grüner Hügel, Lange Brücke, Klares Wasser]
  - ask: Was ist ungewöhnlich an den Würstchen im Coddle?
    options: [Sie sind geräuchert, Sie sind aus Fisch, Sie werden kalt serviert, Sie werden nicht angebraten]
  - ask: Wofür waren die Käfige in Marshs Bibliothek?
    options: [Für Singvögel, Für verbotene Bücher, Für die Leser, Für Wachhunde]
  - ask: Was verkaufte Molly Malone?
    options: [Rosen und Veilchen, Herzmuscheln und Miesmuscheln, Äpfel und Birnen, Bänder und Spitze]
  - ask: Was heißt give out in Dublin?
    options: [Bezahlen, Ohnmächtig werden, Schimpfen, Singen]
say:
  Dubh: Duw
  Baile Átha Cliath: Balja Aha Klia
  Malone: Maloun
