name: Casablanca
tagline: Die weiße Stadt, die für den Film keine Zeit hat
chapters:
  origins:
    title: Ein Haus, drei Sprachen
    body: |
      Die erste Stadt hier hieß Anfa. Sie war ein Hafen der Imazighen, der Getreide verkaufte und Piraten beherbergte, bis die Portugiesen die Geduld verloren und ihn 1468 zerstörten. Seeleute erkannten die Stelle später an einem weißen Gebäude am Ufer, der Casa Branca.

      Nach dem Erdbeben von 1755 baute Sultan Mohammed ben Abdallah den Ort wieder auf und übertrug den Namen ins Arabische, Dar el Beida. Spanische Getreidehändler übersetzten ihn noch einmal. Es war noch ein ummauertes Städtchen, als französische Kriegsschiffe es 1907 beschossen. Das folgende Protektorat legte einen riesigen Hafen an und ließ junge Architekten in weißem Beton alles ausprobieren, solange es modern aussah.

      Heute leben hier Millionen, zwischen einigen der schönsten Art-déco-Straßen der Welt. Der berühmte Film wurde übrigens in Kalifornien gedreht.
  food:
    title: Hochzeit der Sardinen
    body: |
      In Casablanca kannst du einkaufen und das Kochen anderen überlassen. Geh durch das gekachelte Tor des Zentralmarkts, erbaut in den ersten Jahren der französischen Herrschaft, und steuere die runde Halle in der Mitte an. Dort gibt es Seespinnen, Schwertfisch und Austern aus der Lagune von Oualidia. Such dir etwas aus, trag es zu einem der kleinen Grills draußen und setz dich.

      Probieren solltest du das Bescheidenste. Marokko ist der große Sardinenexporteur der Welt, und hier werden sie verheiratet. Man klappt zwei auf und drückt sie aneinander, dazwischen Chermoula, eine Paste aus Koriander, Knoblauch, Kreuzkümmel, Paprika und Zitrone. Dann wird das Paar in Mehl gewendet und gebraten.

      Du isst es mit Brot und den Fingern. Wenige Ehen sind so glücklich oder so schnell vorbei.
  hiddenGems:
    title: Eine Villa voller Nachbarn
    body: |
      In einer stillen Straße des Viertels Oasis steht eine weiße Villa, die einmal ein jüdisches Waisenhaus war. Seit 1997 ist sie das Museum des marokkanischen Judentums, viele Jahre das einzige jüdische Museum der arabischen Welt.

      Juden leben seit rund zweitausend Jahren in Marokko. Mitte des vorigen Jahrhunderts waren es etwa eine Viertelmillion, dann gingen die meisten nach Israel, Frankreich und Kanada. Der Gelehrte Simon Lévy reiste durchs Land und sammelte, was blieb. Hier stehen geschnitzte Lesepulte aus Dorfsynagogen, samtene Brautkleider, schwer von Goldfäden, und die ganze Werkstatt eines Juweliers.

      Die Kuratorin, die seine Arbeit fortführte, Zhor Rehihil, ist Muslimin. Schulklassen kommen, und die Kinder staunen oft, dass alles genauso aussieht wie bei ihrer Großmutter.
  legends:
    title: Der Vater der Löwen
    body: |
      Zwischen dem Hafen und den großen Hotels sitzt eine kleine weiße Kuppel mitten im Verkehr. Sie bedeckt das Grab von Sidi Belyout, dem Schutzheiligen Casablancas. Sein Name ist eine abgeschliffene Form von Abu al Luyuth, Vater der Löwen.

      Die Legende sagt, er sei von den Menschen so enttäuscht gewesen, dass er sich selbst blendete und zu den Tieren in den Wald zog. Ein Löwe wurde sein Führer. Als er starb, bewachte das Tier seinen Leichnam, bis man ihn begrub.

      Seltsam, dass ausgerechnet ein Mann, der die Menge floh, auf Marokkos größte Stadt aufpassen soll. Doch er scheint milder geworden zu sein. Wer vom Wasser seines Heiligtums trinkt, heißt es, kehrt ganz sicher nach Casablanca zurück.
  language:
    title: Die Band, die wie die Straße sang
    body: |
      Für vier Silben hat hier niemand Zeit. Die Stadt heißt Casa, ihre Bewohner sind die Bidaoua, und sie sprechen Darija, ein marokkanisches Arabisch, das alles einsteckt, was es findet. Ein Auto ist ein Tomobil, aus dem Französischen. Die Woche heißt Simana und die Küche Kusina, aus dem Spanischen. Darunter läuft der Rhythmus der Berbersprache, der die Vokale herauspresst.

      Lange mussten ernste Lieder nach Kairo klingen. Dann griffen um 1970 ein paar junge Männer aus dem Arbeiterviertel Hay Mohammadi zu Banjo und Trommeln und sangen in den Sprichwörtern ihrer Mütter. Sie hießen Nass El Ghiwane, und in den Jahren der Unterdrückung verstand jeder, was die Sprichwörter meinten.

      Martin Scorsese nannte sie die Rolling Stones Afrikas. Casablanca hat ein kürzeres Lob, mesjan.
landmarks:
  hassan-ii-mosque:
    name: Hassan-II.-Moschee
    teaser: Ein König wollte, dass man über dem Ozean betet.
    story: |
      König Hassan II. nahm die Idee aus einem Koranvers, nach dem Gottes Thron auf dem Wasser stand. Darum ragt ein Teil dieser 1993 vollendeten Moschee über den Atlantik. Das Minarett ist etwa zweihundert Meter hoch, und das Dach des Gebetssaals lässt sich aufschieben. Geh nah an einen der Brunnen. Jedes winzige Stück seines Mosaiks wurde von Hand zurechtgeschlagen.
  sacre-coeur:
    name: Kirche Sacré-Cœur
    teaser: Gotische Knochen, ein Kleid im Art déco und ein marokkanischer Akzent.
    story: |
      Alle nennen sie die Kathedrale, obwohl sie nie einen Bischof hatte. Paul Tournon begann sie 1930 in Beton, und sie wuchs Joch um Joch, wie das Geld reichte. Sieh dir die beiden eckigen Türme an, die fast Minarette sein könnten. Bald nach der Fertigstellung wurde Marokko unabhängig, und die Gemeinde zog fort. Das hohe weiße Schiff voller bunter Lichtflecken hat seither Ausstellungen und Konzerte beherbergt.
  united-nations-square:
    name: Platz der Vereinten Nationen
    teaser: Die Naht zwischen der alten Stadt und der neuen.
    story: |
      Dies war einmal offenes Marktgelände vor den Mauern. Dreh dich langsam, und du hast auf einer Seite die Medina, auf der anderen die weißen Boulevards der Franzosenzeit. Such den Uhrturm an der Altstadt. Den ersten bauten die Franzosen, um eine neue Pünktlichkeit zu verkünden. Er wurde abgerissen und später neu errichtet. Die durchbrochene Kuppel in der Nähe stammt vom Architekten Jean-François Zevaco.
quiz:
  - ask: Wie hieß die erste Stadt an dieser Stelle?
    options: [Anfa, Mogador, Volubilis, Mazagan]
  - ask: Was kommt zwischen zwei verheiratete Sardinen?
    options: [Honig, Ziegenkäse, Couscous, Chermoula]
  - ask: Was war das Museum des marokkanischen Judentums früher?
    options: [Ein Waisenhaus, Eine Bank, Ein Kino, Ein Konsulat]
  - ask: Welches Tier führte Sidi Belyout?
    options: [Ein Storch, Ein Löwe, Ein Kamel, Eine Gazelle]
  - ask: Was ist eine Simana auf Darija?
    options: [Ein Auto, Eine Küche, Eine Woche, Ein Lied]
say:
  Chermoula: Schermula
  Darija: Darischa
  Belyout: Beljut
