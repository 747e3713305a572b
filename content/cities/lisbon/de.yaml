name: Lissabon
tagline: Sieben Hügel und ein Fluss wie ein Meer
chapters:
  origins:
    title: Der Morgen, an dem der Fluss zurückwich
    body: |
      An Allerheiligen 1755 waren die Kirchen von Lissabon voller Kerzen und Menschen. Dann begann der Boden zu beben. Die Überlebenden liefen zu den Kais und sahen, wie der Tejo zurückwich und als Wand aus Wasser wiederkam. Die Feuer brannten tagelang.

      Ein Hafen, der seit den Phöniziern Handel trieb, hatte sein Herz verloren. König José war so erschüttert, dass er mit seinem Hof in Zelte und hölzerne Pavillons zog. Sein Minister, der spätere Marquis von Pombal, machte sich an die Arbeit.

      Seine Ingenieure zogen gerade Straßen durch den Schutt und versteckten in jedem Haus einen biegsamen Holzkäfig, damit es schwankt, ohne zu fallen. Dieses Viertel ist die Baixa. Hinter ihren ruhigen Fassaden warten viele dieser Käfige noch immer.
  food:
    title: Ein Rezept hinter Schloss und Riegel
    body: |
      Portugals Klöster, so erzählt man, brauchten so viel Eiweiß zum Stärken der Wäsche, dass sie ständig nach Verwendung für die Dotter suchten. Bei den Hieronymiten in Belém war die Antwort ein kleines Puddingtörtchen.

      Im Jahr 1834 schloss der Staat die Klöster. Das Rezept ging an den Laden einer Zuckerraffinerie nebenan, der die Törtchen ab 1837 verkaufte. Er hat nie damit aufgehört. Nur eine Handvoll Meister kennt die Formel, und sie rühren sie in einem Raum an, der Werkstatt des Geheimnisses heißt.

      Überall sonst in der Stadt bestellst du ein Pastel de Nata. Nur hier ist es ein Pastel de Belém. Iss es warm, mit Zimt, und vertrau den schwarzen Blasen. Die gehören so.
  hiddenGems:
    title: Die Stadt vor dem Fall
    body: |
      Das Lissabon, das im Erdbeben unterging, kannst du noch sehen. Es hat in Blau und Weiß überlebt, östlich des Zentrums, wohin sich nur wenige Spaziergänger verirren.

      Königin Leonor gründete 1509 das Kloster Madre de Deus, in das später das Nationale Fliesenmuseum einzog. Sein großer Schatz ist ein etwa dreiundzwanzig Meter langes Panorama, um 1700 auf Fliesen gemalt. Das ganze Ufer zieht vorbei wie von einem Boot aus, mit Klöstern, Marktständen und dem Königspalast am Fluss.

      Der Maler glaubte, er schmücke eine Wand für einen Edelmann. Ein halbes Jahrhundert später war vieles von dem, was er gezeichnet hatte, Staub. Heute beugen sich Historiker über seine Fliesen und lesen sie wie eine Fotografie.
  legends:
    title: Zwei Raben und ein Boot
    body: |
      Schau zu einer alten Lissabonner Laterne hinauf, und du findest vielleicht ein kleines Schiff mit einem Vogel an jedem Ende. Es sind Raben, und sie sind im Dienst.

      Sie bewachen den heiligen Vinzenz, einen Diakon, der zur Römerzeit in Valencia als Märtyrer starb. Der Legende nach warf man seinen Leichnam den wilden Tieren vor, doch ein Rabe verjagte sie. Später wurden seine Gebeine an dem windigen Kap der Algarve versteckt, das heute seinen Namen trägt.

      Im Jahr 1173 ließ Portugals erster König, Afonso Henriques, die Reliquien übers Meer nach Lissabon holen. Zwei Raben sollen die ganze Fahrt gewacht haben, einer am Bug, einer am Heck. Die Stadt setzte sie in ihr Wappen, und sie sind nie an Land gegangen.
  language:
    title: Ruhe für die Salatköpfchen
    body: |
      Wer in Lissabon geboren ist, gehört zu den Alfacinhas, den Salatköpfchen. Niemand weiß so recht, warum. Das Wort für Salat, Alface, stammt aus dem Arabischen, ebenso wie Alfama, das alte Viertel, das nach seinen warmen Quellen heißt.

      Steig nach Einbruch der Dunkelheit in die Alfama hinauf, und du lernst zwei weitere Wörter. Das eine ist Fado, Schicksal. Man singt ihn in kleinen Tavernen, zu einer birnenförmigen Gitarre mit zwölf Saiten. Das andere ist Saudade, das Weh nach jemandem oder etwas in der Ferne, das Amália Rodrigues in die Konzertsäle der Welt trug.

      Tagsüber verschlucken die Lissabonner so viele Vokale, dass Besucher Russisch zu hören glauben. Doch wenn das Licht ausgeht und jemand um Ruhe bittet, hält die Stimme jeden Vokal, solange der Atem reicht.
landmarks:
  belem-tower:
    name: Turm von Belém
    teaser: Eine Festung mit steinernen Tauen und einem versteckten Nashorn.
    story: |
      König Manuel ließ diesen Turm bauen, um den Fluss zu bewachen, und seine Steinmetze konnten das Verzieren nicht lassen. Folge den steinernen Tauen um die Mauern und den Kreuzen auf den Zinnen. Unter einem Türmchen sitzt der verwitterte Kopf eines Nashorns. Ein lebendes kam 1515 aus Indien nach Lissabon, und Dürer zeichnete es, ohne es je gesehen zu haben.
  st-george-castle:
    name: Castelo de São Jorge
    teaser: Der Hügel, auf dem Lissabon begann, heute von Pfauen bewacht.
    story: |
      Auf diesem Hügel leben seit der Eisenzeit Menschen. Muslimische Herrscher machten ihn zu ihrer Zitadelle, bis Afonso Henriques sie 1147 mit der Hilfe durchreisender Kreuzfahrer einnahm. Ein großer Teil der Mauern, die du siehst, wurde im 20. Jahrhundert restauriert. Geh auf die Terrasse und schau auf die geraden Straßen der Baixa hinab, eingezwängt zwischen verwinkelten Hügeln.
  jeronimos:
    name: Hieronymitenkloster
    teaser: Pfeffer hat all diese Spitze aus Stein bezahlt.
    story: |
      Eine Steuer auf den Gewürzhandel bezahlte dieses Kloster, und gebaut wurde ein Jahrhundert lang. Die Mönche sollten für den König beten und den Seeleuten beistehen. In der Kirche fächern sich schlanke Säulen wie Palmen ins Gewölbe auf. Nahe dem Eingang liegt Vasco da Gama, gegenüber dem Ehrengrab von Camões, dem Dichter, der seine Reise besang.
  commerce-square:
    name: Praça do Comércio
    teaser: Die Haustür der Stadt, mit Marmorstufen bis in den Fluss.
    story: |
      Die Einheimischen sagen noch immer Palastplatz, obwohl der Palast im Erdbeben von 1755 verschwand. Der neue Platz wurde mit Bedacht dem Handel gewidmet. In der Mitte reitet König José ein Bronzepferd, das Schlangen zertritt. Geh nun zu den beiden Säulen am Wasser. Hier gingen Könige und Ehrengäste an Land und stiegen über diese Stufen geradewegs in die Stadt.
  carmo-convent:
    name: Convento do Carmo
    teaser: Eine gotische Kirche mit dem Himmel als Decke.
    story: |
      Das Dach stürzte beim großen Erdbeben ein, und der Wiederaufbau wurde nie vollendet. So stehen die Bögen nackt wie Rippen vor dem Himmel. Der Platz davor sah noch einen Einsturz. Im April 1974 floh der Regierungschef der Diktatur in die Kaserne nebenan und ergab sich dort, während die Menschen den Soldaten Nelken in die Gewehrläufe steckten.
  national-pantheon:
    name: Nationales Pantheon
    teaser: Eine Baustelle, so langsam, dass sie zum Sprichwort wurde.
    story: |
      Wenn sich etwas ewig hinzieht, sprechen die Portugiesen von den Bauarbeiten an Santa Engrácia. Gemeint ist diese Kirche. Sie wurde im 17. Jahrhundert begonnen, und die weiße Kuppel war erst 1966 fertig. Achte darauf, wie die Mauern vor und zurück schwingen. Drinnen ruhen Präsidenten und Schriftsteller, dazu die Sängerin Amália Rodrigues und der Fußballer Eusébio.
quiz:
  - ask: Was versteckten die Ingenieure in den neuen Häusern der Baixa?
    options: [Eine Zisterne, Einen Holzkäfig, Eine Eisenkette, Einen Fluchttunnel]
  - ask: Was stand neben dem Kloster, aus dem die Puddingtörtchen stammen?
    options: [Eine Molkerei, Eine Getreidemühle, Eine Zuckerraffinerie, Eine Brauerei]
  - ask: Was zeigt das lange Fliesenpanorama von Madre de Deus?
    options: [Die Fahrt nach Indien, Eine Königshochzeit, Die Belagerung der Burg, Lissabon vor dem Erdbeben]
  - ask: Welche Vögel sollen die Reliquien des heiligen Vinzenz bewacht haben?
    options: [Möwen, Störche, Raben, Tauben]
  - ask: Was bedeutet der Spitzname Alfacinhas?
    options: [Salatköpfchen, Kleine Sardinen, Kleine Matrosen, Kleine Fliesen]
say:
  Tejo: Teschu
  Baixa: Baischa
  Alfacinhas: Alfassinjasch
