name: Neapel
tagline: Laut und lebendig im Schatten des Vesuvs
chapters:
  origins:
    title: Aus dem eigenen Keller gegraben
    body: |
      Der Name bedeutet neue Stadt und ist seit fünfundzwanzig Jahrhunderten überholt. Griechen aus Cumae legten Neapolis neben einer älteren Siedlung an, mit drei langen, geraden Straßen. Eine davon teilt das Zentrum noch so sauber, dass sie Spaccanapoli heißt, der Neapelspalter.

      Für Bausteine grub man einfach nach unten. Der Boden ist gelber Tuff, Vulkanasche, so weich, dass man sie sägen kann. Jedes Haus, das emporwuchs, hinterließ darunter ein Loch. Die Römer verbanden die Löcher zu Zisternen, und bis zur Cholera von 1884 schöpfte man daraus Wasser.

      Im Zweiten Weltkrieg suchten dort unten Tausende Schutz vor den Bomben. Es gibt also zwei Neapel übereinander, und das untere ist die Gussform des oberen.
  food:
    title: Heute essen, nächste Woche zahlen
    body: |
      Jeder kennt die Geschichte von Königin Margherita, der man 1889 eine Pizza in den Farben Italiens serviert haben soll. Historiker zweifeln an ihrem Dankesbrief. Die Pizza, die Neapel wirklich am Leben hielt, war bescheidener.

      Nach dem Krieg konnten sich wenige Ofenholz oder Mozzarella leisten. Also stellten Frauen Pfannen mit heißem Fett vor ihre Einzimmerwohnungen und frittierten den Teig, gefüllt mit Ricotta und Grieben. Er blähte sich gewaltig auf und sah nach mehr aus. Verkauft wurde a oggi a otto, man aß heute und zahlte in acht Tagen.

      Sophia Loren spielt eine solche Verkäuferin in Das Gold von Neapel. Pizza fritta bekommst du noch immer, nur will man heute das Geld zuerst.
  hiddenGems:
    title: Adoptiere einen Schädel
    body: |
      Oben im Viertel Sanità öffnet sich im Hang ein alter Steinbruch, hoch wie eine Kathedrale. Das ist der Friedhof Fontanelle. Hier liegen Zehntausende namenloser Toter, viele aus der Pest von 1656, die die halbe Stadt dahinraffte.

      Die Neapolitaner ertrugen es nicht, dass niemand für sie betete. Also wählte eine Frau einen Schädel, polierte ihn und bettete ihn auf ein Kissen. Dafür besuchte die Seele sie im Traum, nannte ihren Namen und verschaffte ihr vielleicht einen Mann oder eine Lottozahl. Man nannte sie anime pezzentelle, die kleinen Bettelseelen.

      Der Erzbischof verbot den Brauch 1969. Schau trotzdem genau hin. Die Münzen und Busfahrkarten zwischen den Knochen sind deutlich jünger.
  legends:
    title: Alles hängt an einem Ei
    body: |
      Für den Rest der Welt ist Vergil ein Dichter. Für das mittelalterliche Neapel, wo er begraben lag, war er ein Zauberer und eine Art Bauamt. Er soll eine Fliege aus Bronze gemacht haben, die alle anderen Fliegen fernhielt, und in einer einzigen Nacht einen Tunnel durch den Posillipo gebohrt haben.

      Sein Meisterstück war ein Ei. Er legte es in eine Glaskaraffe, stellte sie in einen Eisenkäfig und versteckte ihn unter der Festung auf dem Inselchen Megaride. Solange das Ei heil bliebe, würde die Stadt bestehen.

      Der Ort heißt noch heute Castel dell'Ovo. Als ein Sturm einen Teil davon einriss, so erzählt man, musste Königin Johanna schwören, sie habe das Ei ersetzt.
  language:
    title: Lieder, die du längst kennst
    body: |
      Das berühmteste italienische Lied der Welt ist nicht auf Italienisch. O sole mio, geschrieben 1898, ist neapolitanisch, und das erste O ist schlicht der Artikel. Die Melodie soll dem Komponisten in Odessa eingefallen sein, weit weg von der besungenen Sonne.

      Das Neapolitanische hat eine eigene Grammatik und eine jahrhundertealte Literatur. Es lässt die Endvokale zu einem Murmeln verklingen, aus Napoli wird Napule. Fremde Herrscher ließen Wörter zurück. Eine Dose ist eine Buatta, vom französischen boîte, und fröhlicher Tumult heißt Ammuina, wohl aus Spanien.

      Jeden September wetteiferten neue Lieder beim nächtlichen Fest von Piedigrotta. Ein Schlager von 1880 feierte die Standseilbahn auf den Vesuv. Die Bahn hat der Vulkan inzwischen zerstört, Funiculì, Funiculà nicht.
landmarks:
  san-carlo:
    name: Teatro San Carlo
    teaser: In diesem Opernhaus dienten Spiegel dazu, den König zu beobachten.
    story: |
      Karl von Bourbon eröffnete dieses Theater 1737, vier Jahrzehnte vor der Scala, und verband es mit seinem Palast, um nicht auf die Straße zu müssen. Nach dem Brand von 1816 stand es in weniger als einem Jahr wieder. Wenn du hineingehst, such die Spiegel in den Logen. Sie zeigen zur Königsloge, angeblich damit niemand vor dem König klatschte.
  castel-nuovo:
    name: Castel Nuovo
    teaser: Ein Festzug aus weißem Marmor, eingeklemmt zwischen dunklen Türmen.
    story: |
      Die Neue Burg heißt schon seit dem 13. Jahrhundert so. Schau zwischen die beiden Türme am Eingang, wo Alfons von Aragon einen Triumphbogen einzwängte. Das Relief zeigt ihn 1443 beim Einzug in Neapel, auf einem Wagen wie ein römischer Kaiser. Beug dich nicht zu weit über den Graben. Die Sage hält dort ein Krokodil, das erklärte, warum Gefangene aus dem Verlies verschwanden.
  gesu-nuovo:
    name: Gesù Nuovo
    teaser: Eine Kirche im Stachelpanzer eines Palasts.
    story: |
      Diese Reihen dunkler Steinpyramiden entstanden 1470 für den Palast eines Fürsten. Als die Jesuiten ihn kauften, behielten sie die Front und bauten eine Kirche dahinter. Geh nah heran und such kleine Zeichen auf den Spitzen. Wahrscheinlich sind es Steinmetzzeichen, auch wenn ein Forscher sie als Noten gelesen hat. Dann tritt ein, drinnen ist alles bunter Marmor.
quiz:
  - ask: Welchen Stein grub man unter Neapel aus, um es zu bauen?
    options: [Weißen Marmor, Gelben Tuff, Roten Sandstein, Grauen Granit]
  - ask: Was hieß es, eine Pizza a oggi a otto zu kaufen?
    options: [Sie um acht zu essen, Sie zu achteln, Die achte gratis zu bekommen, In acht Tagen zu zahlen]
  - ask: Was adoptierte man in den Fontanelle?
    options: [Schädel, Katzen, Brunnen, Statuen]
  - ask: Wer soll ein Ei unter der Burg versteckt haben?
    options: [Der heilige Januarius, Vergil, Odysseus, Nero]
  - ask: Was ist das O in O sole mio?
    options: [Ein Ausruf, Ein Name, Ein Artikel, Eine Zahl]
say:
  oggi: oddschi
  boîte: boatt
