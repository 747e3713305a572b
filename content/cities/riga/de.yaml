name: Riga
tagline: Goldene Hähne, Steingesichter und eine Million Lieder
chapters:
  origins:
    title: Das Monopol des Bischofs
    body: |
      Bischof Albert kam aus Bremen, mit einer Flotte von Kreuzfahrern und viel Geschäftssinn. 1201 gründete er Riga an einem alten Hafen der Liven, nahe der Mündung der Düna. Außerdem brachte er den Papst dazu, Kaufleuten den Konkurrenzhafen zu verbieten.

      Es funktionierte. Wachs, Pelze und Flachs kamen den Fluss herab, und Riga trat der Hanse bei. Polen, Schweden und Russland besaßen es abwechselnd, doch fast sieben Jahrhunderte lang sprach das Rathaus Deutsch. Die Letten trugen die Säcke.

      Um 1900 boomte dann der Hafen, und die Landleute strömten herein. Hunderte Jugendstilhäuser entstanden, und erstmals hatten viele lettische Architekten. Such zwischen den Göttinnen nach Kiefernzapfen und Volksmustern. Da signiert eine Nation ihre Hauptstadt.
  food:
    title: Angeblich Medizin
    body: |
      Er kommt in einer Tonflasche, ist schwarz wie Teer, und dein Gastgeber wird beim Trinken dein Gesicht beobachten. Der Rigaer Schwarze Balsam wird auf den Apotheker Abraham Kunze und das Jahr 1752 zurückgeführt.

      Das Rezept ist geheim, doch man weiß von Wermut, Baldrian, Enzian und Birkenknospen, und er ist stärker als Wodka. Katharina die Große, so erzählt man, erkrankte auf der Durchreise, ihr Leibarzt war ratlos, und Kunzes Tropfen brachten sie sofort auf die Beine. Lettische Großmütter verordnen ihn noch gegen Schnupfen, Magenweh und Enttäuschung.

      Als Anfänger wartest du auf eine eisige Nacht, suchst eine Kellerbar in der Altstadt und trinkst ihn in heißem Johannisbeersaft. Der erste Schluck ist ein Fehler. Beim dritten spürst du deine Füße wieder.
  hiddenGems:
    title: Unter dem Holzschuppen
    body: |
      Auf der Insel Ķīpsala steht am Ende eines Gässchens etwas wie ein schwarzes, umgedrehtes Boot. Daneben wohnte der Hafenarbeiter Žanis Lipke, der früher ein wenig geschmuggelt hatte.

      Unter der deutschen Besatzung musste er jüdische Arbeiter aus dem Ghetto abholen. Er begann, weniger zurückzubringen, als er mitnahm. Freunde steckten sich gelbe Sterne an, damit die Zahl stimmte. Unter seinem Schuppen grub er einen Bunker, drei mal drei Meter, und seine Frau Johanna ernährte irgendwie alle darin. Mit ihren Helfern retteten sie über fünfzig Menschen, in einer Stadt, in der fast alle Juden ermordet wurden.

      In der Gedenkstätte steigst du durchs Dunkel und blickst durch einen Schacht auf die Pritschen. Kein Nachbar hat je etwas verraten.
  legends:
    title: Sag nie, sie sei fertig
    body: |
      Alle hundert Jahre, heißt es, steigt um Mitternacht etwas aus der Düna. Die einen nennen es einen Geist, die anderen einen Teufel. Es hält den ersten Menschen an, den es trifft, und stellt eine einfache Frage. Ist Riga schon fertig?

      Jedes Kind hier kennt die Antwort. Du musst sagen, nein, es wird noch gebaut. Dann seufzt das Wesen und gleitet für ein weiteres Jahrhundert ins Wasser. Sagt aber jemals einer ja, steigt der Fluss, und die ganze Stadt versinkt, samt Türmen und Hähnen.

      Spricht dich am Ufer also ein tropfender Fremder an, weißt du Bescheid. Dem Stadtrat ist die Sage ein großer Trost. Wird eine Straße den dritten Sommer in Folge aufgerissen, zucken die Leute die Achseln und sagen, immerhin seien sie sicher.
  language:
    title: Ein Schrank voller Lieder
    body: |
      Einer der größten Schätze Lettlands ist ein Büromöbel. Es steht in der Nationalbibliothek, und seine flachen Schubladen enthalten über eine Viertelmillion Zettel. Darauf stehen Dainas, vierzeilige Volkslieder über die Sonne, die Bienen, Hochzeiten und Arbeit.

      Jahrhundertelang hatte das Lettische sie anstelle von Büchern. Krišjānis Barons ordnete sie jahrzehntelang, auf Zetteln, die in Schachteln für Zigarettenpapier passten. Die Sprache, die sie bewahren, ist eine von nur zwei verbliebenen baltischen. Sonne heißt saule, und danke heißt paldies.

      Es ist eine Sprache, die dich unbedingt adoptieren will. Fremde Namen werden nach Gehör geschrieben und bekommen ordentliche Endungen, sodass aus Shakespeare Viljams Šekspīrs wird. Als Mann fährst du wohl mit einem zusätzlichen S nach Hause.
landmarks:
  freedom-monument:
    name: Freiheitsdenkmal
    teaser: Wer hier Blumen niederlegte, konnte einst verhaftet werden.
    story: |
      Die kupferne Frau mit den drei Sternen nennen alle Milda. Die Sterne sind Lettlands historische Regionen, und bezahlt wurde sie 1935 aus Spenden. Die Sowjets wagten nie, sie abzureißen, beobachteten aber, wer sich näherte. Man witzelte, sie sei ein Reisebüro, denn für einen Strauß gab es eine Fahrkarte nach Sibirien. Heute liegen hier immer Blumen.
  st-peters:
    name: Petrikirche
    teaser: Ihre Baumeister sagen mit einem Glas die Zukunft voraus.
    story: |
      Als im 18. Jahrhundert ein neuer Turmhelm fertig war, soll der Baumeister rittlings auf dem Hahn getrunken und sein Glas fallen gelassen haben. Je mehr Scherben, desto mehr Jahrhunderte. Es landete im Stroh. 1941 setzten Granaten den Turm in Brand. Der heutige ist aus Stahl und hat einen Aufzug, und diesmal sorgte man dafür, dass das Glas zersprang.
  central-market:
    name: Zentralmarkt
    teaser: Diese Dächer waren für Zeppeline gedacht und schützen nun Heringe.
    story: |
      Schau hinauf zu den Stahlrippen. Sie stammen aus Luftschiffhallen, die das deutsche Heer nach dem Ersten Weltkrieg in Westlettland zurückließ. Riga kaufte sie, nutzte die oberen Teile und eröffnete 1930 fünf Pavillons. Geh durch bis zur Fischhalle, zu Räucheraal und Neunaugen in Gelee. Beim Gemüse ist es ganz normal, das Sauerkraut vor dem Kauf zu kosten.
quiz:
  - ask: Woher kam Bischof Albert?
    options: [Aus Stockholm, Aus Bremen, Aus Krakau, Aus Nowgorod]
  - ask: Womit trinkt man den Schwarzen Balsam in kalten Nächten?
    options: [Mit Johannisbeersaft, Mit Birkensaft, Mit warmer Milch, Mit dunklem Bier]
  - ask: Wo versteckte Žanis Lipke Menschen?
    options: [In einem Kirchturm, Unter seinem Holzschuppen, Auf einem Kahn, In einer Brauerei]
  - ask: Was geschieht, wenn jemand sagt, Riga sei fertig?
    options: [Die Glocken springen, Die Hähne fliegen fort, Der Fluss gefriert, Die Stadt versinkt]
  - ask: Was sind Dainas?
    options: [Bernsteinperlen, Roggenbrote, Kurze Volkslieder, Gemusterte Fäustlinge]
say:
  Ķīpsala: Kiepsala
  Žanis: Schanis
  Šekspīrs: Schekspiers
