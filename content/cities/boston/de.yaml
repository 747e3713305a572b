name: Boston
tagline: Roter Backstein, Salzwasser und feste Meinungen
chapters:
  origins:
    title: Die Stadt, die sich ihren Boden machte
    body: |
      Bostons erster englischer Bewohner zog dorthin, um allein zu sein. William Blaxton hatte eine Hütte, ein paar Apfelbäume und sehr viele Bücher, auf einer hügeligen Halbinsel, die das Volk der Massachusett Shawmut nannte. Im Jahr 1630 beging er den Fehler, durstigen Puritanern von seiner Quelle zu erzählen. Wenige Jahre später war er nach Rhode Island verzogen.

      Ihre Stadt war fast eine Insel, nur ein schmaler Weg band sie ans Festland. Als der Platz ausging, kappte sie ihre Hügel und kippte sie ins Meer. Dann brachten Züge jahrzehntelang Tag und Nacht Kies, um die stinkende Back Bay aufzufüllen.

      Die eleganten Häuser dort stehen noch auf Fichtenpfählen, die faulen, wenn sie trocken werden. Also bezahlt Boston Leute, die prüfen, ob seine Fundamente auch schön nass sind.
  food:
    title: Die dunkle Seite der Bohne
    body: |
      Puritaner kochten nicht am Tag des Herrn. Also kam, so die Überlieferung, am Samstag ein Topf Bohnen mit Speck in den Ofen und blieb dort. Zu Bostoner Bohnen machte sie die Melasse, und davon hatte der Hafen reichlich. Sie stammte von karibischen Plantagen, auf denen Versklavte schufteten, und wurde meist zu Rum.

      Der Handel hatte ein schreckliches Nachspiel. An einem milden Januartag 1919 barst im North End ein schlecht gebauter Tank. Über zwei Millionen Gallonen Melasse schossen die Commercial Street hinab, knickten die Hochbahn und töteten einundzwanzig Menschen. Der Prozess trug zu strengeren Bauvorschriften bei.

      Der Spitzname Beantown, Bohnenstadt, ist geblieben, auch wenn das Gericht selten geworden ist. Jahrzehntelang schworen die Leute, an heißen Tagen rieche das Viertel noch süß.
  hiddenGems:
    title: Im Inneren der Welt von 1935
    body: |
      In der Back Bay, im Hauptsitz der Christlichen Wissenschaft, führt eine gläserne Brücke mitten durch die Erde. Das Mapparium ist ein drei Stockwerke hoher Globus aus über sechshundert Buntglastafeln, von außen beleuchtet. Von hier ist jedes Land gleich weit von deinem Auge entfernt, und viele staunen, wie groß Afrika ist.

      Eröffnet wurde es 1935. Die Tafeln sollten getauscht werden, wenn sich Grenzen ändern, doch die Welt änderte sich zu schnell, und man ließ es sein. So leuchten hier Siam, Französisch-Indochina und die Sowjetunion einfach weiter.

      Glas schluckt fast keinen Schall. Flüstere an einem Ende der Brücke, und am anderen versteht man dich bestens. In dieser Welt gibt es keine Geheimverhandlungen.
  legends:
    title: Sechsundachtzig Jahre Pech
    body: |
      Im Jahr 1918 waren die Red Sox die beste Mannschaft im Baseball. Dann verkaufte ihr Besitzer, der Theaterproduzent Harry Frazee, den jungen Babe Ruth an die New York Yankees. Der Legende nach tat er es, um ein Musical zu bezahlen. Die Yankees gewannen danach sechsundzwanzig Meisterschaften und Boston keine.

      Die Fans nannten es schließlich den Fluch des Bambino und bekämpften ihn mit Ernst. Einer legte eine Kappe auf den Mount Everest. Taucher suchten in einem Teich nach einem Klavier, das Ruth hineingeworfen haben soll. Ein Kurvenschild wurde so übermalt, dass es das Ende des Fluchs forderte.

      Erst 2004 holten die Sox den Titel, in der Nacht einer totalen Mondfinsternis. Danach gingen die Leute mit Wimpeln auf die Friedhöfe, um es ihren Eltern zu sagen.
  language:
    title: Die Stadt, die einen Buchstaben verlegte
    body: |
      Die Bostoner lassen in car und park das R weg und brauchen es, sparsam wie sie sind, anderswo auf, sodass aus idea ein idear wird. Was sehr gut ist, ist wicked good, böse gut. Ein Trinkbrunnen heißt Bubbler und ein Milchshake mit Eiscreme Frappe.

      Doch das größte Geschenk der Stadt an die Sprache begann als Albernheit. Unter jungen Witzbolden war es Mode, Wendungen falsch zu schreiben und dann abzukürzen. Am dreiundzwanzigsten März 1839 druckte die Boston Morning Post all correct, alles richtig, als begänne es mit einem O und einem K.

      Die anderen Scherze starben aus. Diesen griff ein Präsidentschaftswahlkampf auf, dann der Telegraf, und heute versteht man ihn fast überall auf der Erde. Für eine kleine Zeitung ist das ganz okay.
landmarks:
  old-state-house:
    name: Old State House und Ort des Massakers
    teaser: Ein Steinkreis erinnert an den Abend, als Musketen auf Schneebälle antworteten.
    story: |
      Such den Kreis im Pflaster unter dem Balkon. Ganz in der Nähe schossen britische Soldaten im März 1770 in eine johlende Menge und töteten fünf Männer, darunter Crispus Attucks, einen Seemann afrikanischer und indigener Herkunft. Sechs Jahre später verlas man von diesem Balkon die Unabhängigkeitserklärung. Die Menge verbrannte Löwe und Einhorn des Königs. Die beiden am Giebel sind Ersatz.
  uss-constitution:
    name: USS Constitution
    teaser: Ein hölzernes Kriegsschiff von 1797, das noch immer zur Marine gehört.
    story: |
      Blick am schwarzen Rumpf mit dem weißen Streifen entlang. Hinter der Farbe liegen dichte Schichten aus Eiche, und 1812 sah man britische Kanonenkugeln daran abprallen. Seitdem heißt das Schiff Old Ironsides, die Alte mit den Eisenflanken. Als es hieß, es solle abgewrackt werden, rettete es ein Gedicht. Die Matrosen, die dich an Bord begrüßen, sind im aktiven Dienst.
  massachusetts-state-house:
    name: Massachusetts State House
    teaser: Unter der goldenen Kuppel wacht ein Fisch über die Abgeordneten.
    story: |
      Charles Bulfinch vollendete diesen Bau 1798 auf John Hancocks Kuhweide. Die Holzkuppel war undicht, also deckte Paul Reveres Firma sie mit Kupfer, und das Gold kam später. Such ganz oben einen vergoldeten Kiefernzapfen, eine Verbeugung vor dem Holzhandel. Drinnen hängt ein geschnitzter Fisch, der Heilige Kabeljau, über den Abgeordneten und erinnert sie daran, woher das Geld kam.
quiz:
  - ask: Was trägt die alten Häuser der Back Bay?
    options: [Granitbögen, Holzpfähle, Eisenschienen, Versenkte Schiffe]
  - ask: Was überschwemmte 1919 das North End?
    options: [Bier, Melasse, Waltran, Tee]
  - ask: Woraus besteht das Mapparium?
    options: [Aus Kupfer, Aus Pappmaschee, Aus Marmor, Aus Buntglas]
  - ask: An welche Mannschaft wurde Babe Ruth verkauft?
    options: [An die Dodgers, An die Cubs, An die Yankees, An die Giants]
  - ask: Welches Wort stand 1839 erstmals in einer Bostoner Zeitung?
    options: [OK, Hello, Cool, Jazz]
say:
  Babe: Bejb
  Frappe: Fräpp
