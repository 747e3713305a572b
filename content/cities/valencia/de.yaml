name: Valencia
tagline: Reis, Feuer und ein Fluss aus Bäumen
chapters:
  origins:
    title: Brücken über nichts
    body: |
      Die Römer gründeten Valentia für ausgediente Soldaten, auf einer Insel im Turia, und benannten es nach deren Tapferkeit. Zweitausend Jahre lang bewässerte der Fluss die Gärten der Stadt, und ab und zu versuchte er, ihre Besitzer zu ertränken.

      Im Oktober 1957 kam er zweimal an einem Tag durch die Straßen, und über achtzig Menschen starben. Francos Regierung grub ihm im Süden einen neuen Lauf. Übrig blieb ein leeres Bett mitten durch die Stadt, und die Planer wussten sofort, was zu tun war. Sie zeichneten eine Autobahn.

      Die Valencianer antworteten, das Flussbett gehöre ihnen und sie wollten es grün. Sie gewannen. Heute überspannen die gotischen Brücken etwa neun Kilometer Pinien, Palmen und Orangenbäume, mit Joggern als Strömung.
  food:
    title: Reis mit Sachen
    body: |
      Für die meiste Paella, die auf der Welt serviert wird, haben die Valencianer einen Namen. Sie nennen sie Reis mit Sachen. Als Jamie Oliver Chorizo in seine tat, kam das in die Nachrichten.

      Die echte war das Mittagessen der Landarbeiter in den Reisfeldern an der Lagune Albufera. Hinein kommt, was greifbar war, also Huhn, Kaninchen, flache grüne Bohnen, eine große weiße Bohne namens Garrofó und vielleicht Schnecken. Paella ist einfach das valencianische Wort für Pfanne. Gekocht wird über Orangenholz, und der Reis darf nur fingerdick liegen.

      Du isst sie mittags, direkt aus der Pfanne, streng in deinem eigenen Abschnitt. Dann wird gekratzt. Die geröstete Kruste am Boden heißt Socarrat, und Familien haben sich schon wegen weniger zerstritten.
  hiddenGems:
    title: Die Davongekommenen
    body: |
      Jeden März gibt Valencia ein Vermögen für Hunderte riesiger satirischer Skulpturen aus, tanzt mehrere Nächte um sie herum und zündet dann alle an. Das sind die Fallas, und am Morgen ist die Arbeit eines Jahres verschwunden.

      Doch seit 1934 stimmt das Publikum darüber ab, eine Figur zu begnadigen, einen Ninot. Die Überlebenden wohnen im Fallas-Museum, einem früheren Kloster und Gefängnis nahe der Stadt der Künste, wo du sie vielleicht für dich allein hast.

      Sie stehen der Reihe nach wie im Familienalbum. Die frühen haben Wachsgesichter und echte Kleider, dann kommen Pappe, Styropor und die ersten Touristen. Politiker brennen fast immer. Was diese lärmende Stadt Jahr um Jahr rettet, sind Großeltern mit einem Kind.
  legends:
    title: Die Fledermaus, die das Heer weckte
    body: |
      Eine Fledermaus sitzt auf Valencias Wappen, auf den Kanaldeckeln und auf den Trikots des Fußballvereins. Die Stadt erklärt das so.

      Im Jahr 1238 lagerte König Jakob I. von Aragon vor den Mauern des muslimischen Balansiya. Eines Nachts weckte eine Trommel die Soldaten. Sie griffen zu den Waffen und entdeckten den Feind, der sich im Dunkeln anschlich. Nach dem Kampf wollte der König den Wachposten sehen, der Alarm geschlagen hatte. Es war eine Fledermaus, die sich gegen das Trommelfell geworfen hatte.

      Wappenkundler haben eine langweiligere Theorie. Die Könige von Aragon trugen einen geflügelten Drachen auf dem Helm, und vom vielen Abmalen ist er geschrumpft. Valencia dankt lieber der Fledermaus.
  language:
    title: Sprechen Sie
    body: |
      Jeden Donnerstag um zwölf setzen sich acht Bauern in schwarzen Kitteln vor dem Apostelportal der Kathedrale in einen Kreis. Sie sind das Wassergericht und schlichten Streit um die Bewässerungskanäle, wie es ihre Vorgänger seit muslimischer Zeit getan haben sollen.

      Verhandelt wird nur mündlich, auf Valencianisch, wie die Stadt die Sprache nennt, die sie mit Katalonien und den Balearen teilt. Es gibt weder Anwälte noch Berufung. Der Vorsitzende erteilt dir das Wort mit parle vosté, sprechen Sie, und entzieht es mit calle vosté, schweigen Sie. Nach altem Brauch zeigt er dabei mit dem Fuß.

      Der Wortschatz ist noch älter. Ein Kanal ist eine Séquia, ein Wehr ein Assut, und beide Wörter sind arabisch.
landmarks:
  silk-exchange:
    name: Seidenbörse
    teaser: Ein Tempel des ehrlichen Handels, mit sehr unanständigen Figuren.
    story: |
      Valencias Kaufleute begannen diese Halle 1483, als die Seide sie reich gemacht hatte. Die Säulen drehen sich wie Garnstränge und öffnen sich oben wie Palmen. Eine lateinische Inschrift ringsum verspricht dem Händler, der nicht betrügt, Reichtum und ewiges Leben. Bankrotteure sperrte man in den Turm. Studier draußen die Wasserspeier und Portale, an denen sich die Steinmetze danebenbenehmen durften.
  san-nicolas:
    name: Kirche San Nicolás
    teaser: Hinter einer bescheidenen Tür ist kein Fleck der Decke frei geblieben.
    story: |
      Das ist eine schlichte gotische Kirche im barocken Mantel. Ende des 17. Jahrhunderts entwarf Antonio Palomino Fresken für das ganze Gewölbe, und sein Schüler Dionís Vidal malte sie. Eine Seite erzählt vom heiligen Nikolaus, die andere von Petrus dem Märtyrer. Kerzenruß verbarg sie bis zu einer Reinigung, die 2016 endete. Montags kommen noch immer Menschen schweigend zu Fuß, um etwas zu erbitten.
  city-of-arts:
    name: Stadt der Künste und Wissenschaften
    teaser: Such das Auge. Zur Hälfte besteht es aus Wasser.
    story: |
      Santiago Calatrava, in Valencia geboren, setzte diese weißen Skelette ins alte Flussbett. Betrachte das flache, ovale Hemisfèric samt Spiegelbild, und du siehst ein offenes Auge. Geh nun nah an eine Wand. Viel von dem Glanz sind Fliesenscherben, ein altes hiesiges Handwerk. Das Projekt kostete ein Mehrfaches des Budgets, und die Valencianer streiten noch darüber, meist während sie es Gästen zeigen.
quiz:
  - ask: Was wollten die Planer zuerst ins leere Flussbett bauen?
    options: [Einen Flughafen, Eine Autobahn, Einen Hafen, Eine Rennbahn]
  - ask: Was ist der Socarrat?
    options: [Die geröstete Reiskruste, Eine weiße Bohne, Ein Holzlöffel, Eine Schneckenart]
  - ask: Wie kommt eine Figur ins Fallas-Museum?
    options: [Sie ist die größte, Der Bürgermeister kauft sie, Das Publikum begnadigt sie, Sie fängt kein Feuer]
  - ask: Wie weckte die Fledermaus der Legende nach das Heer?
    options: [Sie läutete eine Glocke, Sie biss den König, Sie warf eine Lampe um, Sie schlug eine Trommel]
  - ask: Worüber urteilt das Gericht am Portal der Kathedrale?
    options: [Fischerei, Bewässerung, Seidenpreise, Feuerwerk]
say:
  Fallas: Fajas
  calle: kalje
  Séquia: Sekia
