name: Marseille
tagline: Seit sechsundzwanzig Jahrhunderten geht man hier an Land
chapters:
  origins:
    title: Sie gab den Becher dem Fremden
    body: |
      Um 600 vor Christus ruderten griechische Seeleute aus Phokaia in der heutigen Türkei in eine vollkommene Bucht. Antike Autoren sagen, es sei der Tag gewesen, an dem die Häuptlingstochter Gyptis ihren Mann wählen sollte, indem sie ihm einen Becher reichte. Sie ging an allen Freiern vorbei und gab ihn dem griechischen Kapitän Protis. Die Bucht war das Hochzeitsgeschenk, heute ist sie der Alte Hafen.

      Wahr oder nicht, das Muster stand fest. Italiener, Korsen, Armenier, Algerier und Komorer sind hier an Land gegangen und geblieben.

      Paris fand das Ergebnis immer schwer zu regieren. Als Ludwig XIV. zwei Festungen an die Hafeneinfahrt setzte, fiel auf, dass die Kanonen auch auf die Stadt zielen konnten. Marseille nennt sich bis heute die phokäische Stadt.
  food:
    title: Der hässlichste Fisch auf dem Markt
    body: |
      Die Bouillabaisse begann mit dem, was die Fischer nicht loswurden. Stachlige Drachenköpfe, Knurrhähne und Meeraale kamen am Strand mit Fenchel und Knoblauch in den Kessel. Der Name wird meist als das Rezept erklärt. Wenn es kocht, nimm die Hitze herunter.

      Dann wurde sie berühmt, und Touristen bekamen allerlei gelbe Suppe vorgesetzt. Also verfasste 1980 eine Gruppe Marseiller Wirte eine Charta. Sie zählt die erlaubten Fische auf und verlangt, dass sie vor deinen Augen zerlegt werden.

      Das Essen hat zwei Akte. Zuerst kommt die Safranbrühe, mit Röstbrot und einer feurigen Soße namens Rouille, das heißt Rost. Dann kommen die Fische. Das Abendbrot der Armen ist heute das Teuerste auf der Karte.
  hiddenGems:
    title: Pinguine am Ende des Pfades
    body: |
      Eine Stunde Fußweg von einer Stadtbushaltestelle stürzen in der Bucht von Morgiou weiße Klippen ins grüne Wasser. Es gibt ein paar Fischerhütten, einige Kiefern und ein Geheimnis unter dem Kap.

      Der Taucher Henri Cosquer fand 1985 in siebenunddreißig Metern Tiefe eine Öffnung. Er folgte einem langen gefluteten Tunnel und tauchte in einer Höhle auf. Bei einem späteren Besuch fiel sein Licht auf den Umriss einer Menschenhand. Es waren Dutzende, dazu Pferde, Robben und Riesenalke, die Pinguine des Nordens. Gemalt wurden sie in der Eiszeit, als die Küste kilometerweit entfernt lag.

      Die Höhle ist verschlossen, und das steigende Meer löscht sie langsam aus. In der Stadt gibt es eine Nachbildung. Aber hier draußen kannst du auf ihrem Dach sitzen.
  legends:
    title: Die Sardine, die den Hafen verstopfte
    body: |
      Ganz Frankreich weiß, dass die Leute aus Marseille übertreiben. Der Beweis ist ihre Behauptung, eine Sardine habe einmal die Einfahrt ihres Hafens verstopft.

      Die Stadt hat darauf eine Antwort. Im Jahr 1780 brachte ein Schiff unter Parlamentärflagge französische Gefangene aus Indien heim, als die Briten es versehentlich beschossen. Es schleppte sich nach Marseille und lief in der engen Einfahrt des Alten Hafens auf Grund, und eine Zeit lang kam nichts hinein oder heraus. Benannt war es nach dem Marineminister, Monsieur de Sartine.

      Ein Konsonant verrutschte, so heißt es, und aus der Sartine wurde eine Sardine. Frankreichs berühmteste Flunkerei könnte also fast ganz wahr sein. Übertrieben hat der Rest des Landes.
  language:
    title: Vor niemandem Angst
    body: |
      In Marseille kommt jede Silbe dran. Das stumme E von Paris wird gesungen, und das Wort für Brot endet mit einem kleinen Klingen, wie ein Löffel am Glas. Diese Musik ist ein Rest des Provenzalischen, das die Stadt bis vor wenigen Generationen sprach.

      Die Wörter sind es auch. Ein Kind ist ein Minot. Was klebt, das pègue. Ein Verrückter ist ein Fada, ursprünglich einer, den die Feen berührt haben. Dégun heißt niemand, und im Stadion brüllt man on craint dégun, wir fürchten niemanden.

      Marcel Pagnol brachte diese Stimme ins Kino. Später unterlegte die Band Massilia Sound System das Provenzalische mit Reggae, und Rapper trugen den Slang nach Norden. Pariser Jugendliche borgen heute Wörter bei einem Akzent, über den ihre Großeltern lachten.
landmarks:
  notre-dame-de-la-garde:
    name: Notre-Dame de la Garde
    teaser: Bei der Guten Mutter hängen Schiffe von der Decke.
    story: |
      Alle hier nennen sie die Gute Mutter, gleich welcher Religion. Die goldene Statue ist über elf Meter hoch und hat innen eine Treppe. Geh hinein und schau zu den Schiffsmodellen hinauf, gestiftet von heimgekehrten Seeleuten. Die Wände sind voller gemalter Danksagungen für überstandene Schiffbrüche und Krankheiten. Such draußen die Einschüsse vom August 1944, als algerische Soldaten den Hügel einnahmen.
  chateau-d-if:
    name: Château d'If
    teaser: Seinen berühmtesten Häftling gab es nie, und du kannst seine Zelle besuchen.
    story: |
      Franz I. baute diese Festung, um den Hafen zu bewachen, doch besser war sie darin, Leute drinnen zu halten. Protestanten und Revolutionäre litten hier, und im Hof liest du noch eingeritzte Namen von Gefangenen. Dann sperrte Alexandre Dumas im Grafen von Monte Christo Edmond Dantès ein. So viele Leser wollten seine Zelle sehen, dass man eine bereitstellte, samt Loch.
  cite-radieuse:
    name: Cité Radieuse
    teaser: Ein ganzes Dorf auf Stelzen, mit Laufbahn auf dem Dach.
    story: |
      Le Corbusier vollendete diesen Betondampfer 1952, mit über dreihundert Wohnungen, einer Ladenstraße auf halber Höhe und einem Planschbecken obendrauf. Die Nachbarn nannten ihn das Haus des Verrückten. Geh zwischen den großen Beinen hindurch und sieh dir die Maserung der Bretter im Beton an. Such dann die Figur mit dem erhobenen Arm. Jedes Maß im Haus stammt von ihrem Körper.
quiz:
  - ask: Wie wählte Gyptis ihren Mann?
    options: [Mit einem Apfel, Mit einem Rätsel, Mit einem Bootsrennen, Mit einem Becher]
  - ask: Was bedeutet der Name der Soße Rouille?
    options: [Feuer, Gold, Rost, Schaum]
  - ask: Welche Vögel sind in der Cosquer-Höhle gemalt?
    options: [Flamingos, Adler, Riesenalke, Eulen]
  - ask: Was war die Sardine im Hafen nach Lesart der Stadt?
    options: [Ein Wal, Ein Schiff, Eine Sandbank, Eine Kette]
  - ask: Was bedeutet dégun?
    options: [Niemand, Kind, Klebrig, Verrückt]
say:
  Rouille: Ruj
  Minot: Minoh
  Morgiou: Morschu
