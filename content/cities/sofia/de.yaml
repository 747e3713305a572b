name: Sofia
tagline: Heiße Quellen unten, ein Berg am Ende der Straße
chapters:
  origins:
    title: Flasche bitte mitbringen
    body: |
      Hinter dem alten Stadtbad stehen Leute mit Plastikflaschen an dampfenden Hähnen an. Sie tun das Älteste, was man in Sofia tun kann. Der Stamm der Serden ließ sich an dieser heißen Quelle nieder, und nach ihm nannten die Römer ihre Stadt Serdica. Konstantin der Große mochte sie so, dass er sie sein Rom genannt haben soll.

      Die Bulgaren tauften sie Sredez, die Mitte. Im 14. Jahrhundert benutzten Kaufleute einfach den Namen ihrer großen Backsteinkirche, der heiligen Sofia. Als sie 1879 Hauptstadt wurde, war sie ein schlammiges osmanisches Städtchen, kleiner als mehrere Rivalinnen.

      Gebaut wurde immer am selben Fleck, um dasselbe Wasser. Beim Graben der Metro stieß man darum auf ganze Römerstraßen. Man ließ sie liegen, und auf einer gehst du zum Zug.
  food:
    title: Ein sehr junger uralter Salat
    body: |
      Nichts wirkt zeitloser als ein Schopska-Salat. Tomaten, Gurke, Paprika und Zwiebel liegen unter einer Schneewehe aus geriebenem Salzlakenkäse, im Rot, Grün und Weiß der bulgarischen Fahne. Benannt ist er nach den Schopen, den Bauern rund um Sofia.

      Deren Großmütter hatten nie davon gehört. Das Rezept entwickelte in den Fünfzigern und Sechzigern das staatliche Reiseunternehmen Balkantourist, das etwas Fröhliches für Ausländer brauchte. Man erfand mehrere regionale Salate. Dieser setzte sich durch, so gründlich, dass ihn heute auch die Nachbarländer beanspruchen.

      Wirklich alt ist die Art, ihn zu essen. Er kommt zuerst, mit einem Gläschen feurigem Rakija, und beides muss mindestens eine Stunde reichen. Wer schnell aufisst, gibt zu verstehen, dass ihm die Gesellschaft nicht gefällt.
  hiddenGems:
    title: Bitte läuten
    body: |
      Wo die letzten Wohnblocks an den Fuß des Witoscha stoßen, ragen Betonpfeiler aus einem stillen Park. Ringsum hängen in geschwungenen Mauern etwa hundert Glocken.

      Das ist Kambanite, erbaut 1979, im Internationalen Jahr des Kindes. Die Idee hatte Ljudmila Schiwkowa, Tochter des Parteichefs, die die Kultur des Landes leitete und Moskau mit ihrem Hang zur Mystik beunruhigte. Sie lud Kinder aus aller Welt zu einer Versammlung, und jedes Land schenkte eine Glocke. Manche sind mächtige Bronzen, andere eher Kuhglocken. Lies die Schilder, und du findest Staaten, die es nicht mehr gibt.

      Eigentlich dürfen nur Kinder läuten. Aber es ist selten jemand da, und man hat nicht jeden Tag Gelegenheit, die DDR zu hören.
  legends:
    title: Post für den Bischof
    body: |
      An der Seite der kleinen Russischen Kirche mit ihren goldenen Zwiebeltürmen führt eine Tür hinab in einen Raum, in dem Menschen sitzen und schreiben. Sie decken das Blatt mit dem Arm ab wie Kinder bei einer Prüfung.

      Sie schreiben an Erzbischof Serafim, einen russischen Exilanten, der 1950 in Sofia starb. Am Sterbebett, so erzählt man, fragten seine Getreuen, an wen sie sich nun wenden sollten. Er sagte, sie sollten ihm schreiben wie einem Lebenden und den Brief an sein Grab legen. Wenn Gott es erlaube, werde er antworten.

      Das taten sie, all die atheistischen Jahrzehnte hindurch. Man berichtet von Heilungen, Geburten und unerklärlich bestandenen Examen. 2016 sprach ihn die Kirche heilig. Sofia wusste es längst, aus dem Briefwechsel.
  language:
    title: So ein Tier gibt es nicht
    body: |
      Deine erste Schwierigkeit ist stumm. Bulgaren nicken traditionell für Nein und wiegen den Kopf für Ja. Viele wechseln hilfsbereit zum ausländischen System, sodass niemand mehr weiß, was los ist. Hör auf da und ne.

      Die zweite ist der Akzent. Wo die Hochsprache mljako für Milch sagt, sagt Sofia gern mleko und wird dafür aufgezogen. Das ist die Stimme der Schopen, der berühmt sturen Bauern aus der Ebene ringsum. Ihre Sprüche sind Nationalgut. Nichts ist höher als der Witoscha, erklären sie, und nichts tiefer als der Iskar, ein Fluss, den du oft durchwaten kannst.

      Im bekanntesten Witz geht ein Schope in den Zoo und betrachtet lange die Giraffe. Dann fällt er sein Urteil. So ein Tier gibt es nicht.
landmarks:
  st-george-rotunda:
    name: Rotunde des heiligen Georg
    teaser: Die Kommunisten umbauten sie mit Büros. Es störte sie nicht.
    story: |
      Diese kleine rote Ziegeltrommel stammt aus dem 4. Jahrhundert und steht auf römischem Straßenniveau, weit unter deinem. Ringsum ragen der Präsidentensitz und ein Hotel aus den Fünfzigern auf und verbergen sie völlig. Sie war Kirche, Moschee und wieder Kirche. In der Kuppel scheinen mehrere Schichten von Fresken durcheinander hindurch. Such das Gesicht des Engels.
  boyana-church:
    name: Kirche von Bojana
    teaser: 1259 fing hier jemand an, echte Menschen zu malen.
    story: |
      Du hast drinnen nur wenige Minuten, also geh gleich zu dem Paar in feinen Kleidern. Es sind Kalojan und Dessislawa, die 1259 diese Fresken bezahlten, und ihren Blick würdest du auf der Straße wiedererkennen. Giotto war noch nicht geboren. Such dann das Abendmahl, bei dem die Apostel ganz bulgarisch Rettich und Knoblauch essen.
quiz:
  - ask: Wonach ist die Stadt Sofia benannt?
    options: [Nach einer römischen Kaiserin, Nach einer Kirche, Nach einem Fluss, Nach einem thrakischen Stamm]
  - ask: Wer entwickelte den Schopska-Salat?
    options: [Mönche, Hirten, Das staatliche Reiseunternehmen, Der Koch eines osmanischen Statthalters]
  - ask: Was schenkte jedes Land dem Denkmal Kambanite?
    options: [Eine Glocke, Einen Baum, Einen Stein, Eine Fahne]
  - ask: Was legen die Leute an Erzbischof Serafims Grab?
    options: [Schlüssel, Briefe, Brot, Rote Fäden]
  - ask: An welches Tier will der Schope nicht glauben?
    options: [An den Elefanten, An den Pinguin, An das Zebra, An die Giraffe]
