name: Granada
tagline: Ein roter Palast, vom Schnee gekühlt
chapters:
  origins:
    title: Zuerst einen Fluss stehlen
    body: |
      Der rote Hügel über Granada hatte eine herrliche Aussicht und kein Wasser. 1238 stieg Ibn al-Ahmar, Gründer der Nasridendynastie, trotzdem hinauf. Bevor er etwas Schönes baute, ließ er den Darro rund sechs Kilometer flussaufwärts anzapfen und in einem sanft fallenden Kanal am Hang entlangführen. Dort beginnt jeder Brunnen der Alhambra.

      Auch sein Reich war ein Balanceakt. Das muslimische Spanien zerfiel, also zahlte er Kastilien Tribut und schickte ihm sogar Reiter für die Eroberung Sevillas. Flüchtlinge strömten herbei und brachten ihr Handwerk mit.

      Das hielt zweieinhalb Jahrhunderte, bis Boabdil im Januar 1492 die Schlüssel übergab. Der Wahlspruch seiner Familie steht noch hundertfach an den Palastwänden. Er besagt, dass es keinen Sieger gibt außer Gott.
  food:
    title: Aus Versehen zu Abend gegessen
    body: |
      Bestell in Granada ein kleines Bier, und es kommt ein Teller dazu. Schick ihn nicht zurück. Du hast ihn nicht verlangt, du musst ihn nicht bezahlen, und höflich ist es, so zu schauen, als hättest du nichts anderes erwartet.

      In weiten Teilen Spaniens ist der Brauch verblasst, doch bei Zehntausenden Studenten würde keine Bar wagen, ihn abzuschaffen. Es gibt ein System. Hör zu, wie der Kellner zwei Erste oder drei Zweite in die Küche ruft. Jede Runde hat ihre Tapa, und meist werden sie besser, von Kartoffeln über frittierten Fisch bis zu dicken Bohnen mit Schinken aus Trevélez.

      In der Calle Navas lautet die Frage also, ob man weiterzieht oder die Vierte abwartet. Viele hier haben noch nie beschlossen, zu Abend zu essen.
  hiddenGems:
    title: Das Häuschen des Komponisten
    body: |
      Auf der stillen Seite des Alhambrahügels steht ein weiß gekalktes Häuschen mit blauen Läden. Manuel de Falla, der berühmteste spanische Komponist seiner Zeit, lebte hier fast zwanzig Jahre mit seiner Schwester, in Zimmern wie für einen Mönch.

      Es ist ein Carmen, so nennt Granada ein Haus mit ummauertem Garten. Federico García Lorca stieg oft herauf, um zu reden und Klavier zu spielen. Gemeinsam veranstalteten sie 1922 einen Wettbewerb, um den alten tiefen Gesang des Flamenco zu retten. Einer der Sieger war um die siebzig und angeblich tagelang zu Fuß angereist.

      Lorca wurde zu Beginn des Bürgerkriegs ermordet, und 1939 ging Falla nach Argentinien. Er kam nie zurück. Seine Hüte und seine vielen Arzneien warten noch auf ihn.
  legends:
    title: Die Hand und der Schlüssel
    body: |
      Über den äußeren Bogen am Tor der Gerechtigkeit der Alhambra hat jemand eine offene Hand gemeißelt. Über dem inneren hängt ein Schlüssel. Gelehrte erzählen dir von den fünf Säulen des Islam und von Herrscherzeichen. Die Nachbarn wussten es besser.

      Sie erklärten es 1829 Washington Irving, als der amerikanische Schriftsteller zwischen Bettlern und Fledermäusen im halb verfallenen Palast wohnte. Der königliche Erbauer sei ein Zauberer gewesen und habe die Festung verhext. Darum überstehe sie Erdbeben, die stärkere Bauten umwarfen. Eines Tages werde die Hand hinabgreifen und den Schlüssel fassen. Dann stürzen die Mauern ein, und alle vergrabenen Schätze kommen ans Licht.

      Irving gibt zu, dass er etwas nervös hindurchging. Prüf lieber den Abstand.
  language:
    title: Die Gabe des schlechten Blasebalgs
    body: |
      Du wünschst dem Kellner einen wunderschönen Morgen, und er sieht dich an, als wolltest du Geld leihen. Sei nicht gekränkt. Das ist die Malafollá, eine trockene, grundlose Brummigkeit, die Granada zu seinem Kulturerbe zählt. Böse gemeint ist sie nicht. Eine Erklärung führt das Wort auf die Schmieden des Sacromonte zurück, wo ein Lehrling, der den Blasebalg schlecht bediente, das Feuer verdarb.

      Der Akzent ist ebenso sparsam. Das S am Ende verschwindet, und der Vokal davor öffnet sich, sodass du die Mehrzahl an der Mundform erkennst. Die Stadt selbst schrumpft zu Graná.

      Und doch hängen dieselben Leute an alles ein zärtliches ico. Das höchste Lob ist bonico, hübsch. Am besten sagt man es ohne das geringste Lächeln.
landmarks:
  generalife:
    name: Generalife
    teaser: Hier erholten sich die Sultane von der Alhambra.
    story: |
      Dies war das königliche Sommerhaus, zwischen Nutzgärten, die noch bestellt werden. Das lange Becken im Hof gehört zu dem Kanal, der den ganzen Hügel bewässert, die Wasserbögen sind allerdings eine viel spätere Idee. Steig weiter bis zur Wassertreppe unter den Lorbeerbäumen. Ihre Handläufe sind hohl, und in jedem läuft ein kalter Bach hinab. Halt die Hand hinein.
  palace-of-charles-v:
    name: Palast Karls V.
    teaser: Außen eckig, innen rund und nie bewohnt.
    story: |
      Der Kaiser kam 1526 auf Hochzeitsreise nach Granada, verliebte sich in die Alhambra und ließ diesen Renaissanceblock mitten hineinsetzen. Tritt ein, und im Quadrat steckt ein vollkommener Kreis aus Säulen. Übernachtet hat er hier nie. Das Geld ging aus, und das Dach kam im 20. Jahrhundert. Stell dich genau in die Mitte und sag etwas.
  royal-chapel:
    name: Königliche Kapelle
    teaser: Zwei Marmorkissen, und eines ist tiefer eingedrückt.
    story: |
      Isabella und Ferdinand wollten in der Stadt begraben sein, die sie erobert hatten. Sieh dir die Marmorköpfe an. Ihrer scheint tiefer ins Kissen zu sinken, und Fremdenführer sagen gern, es sei mehr darin gewesen. Daneben liegen Tochter Johanna und deren Mann Philipp. Geh dann die paar Stufen hinab, wo von all der Pracht schlichte Bleisärge bleiben.
quiz:
  - ask: Welcher Fluss speist die Brunnen der Alhambra?
    options: [Der Darro, Der Guadalquivir, Der Tajo, Der Ebro]
  - ask: Was meint der Kellner, wenn er zwei Erste ruft?
    options: [Tapas zur ersten Runde, Zwei Teller Suppe, Die besten Tische, Zwei kleine Biere]
  - ask: Was ist in Granada ein Carmen?
    options: [Ein Flamencolied, Eine Höhle, Ein Seidentuch, Ein Haus mit ummauertem Garten]
  - ask: Was muss die steinerne Hand der Sage nach ergreifen?
    options: [Ein Schwert, Einen Schlüssel, Einen Granatapfel, Einen Stern]
  - ask: Was ist die Malafollá?
    options: [Ein kalter Wind, Ein Lammeintopf, Eine trockene Brummigkeit, Ein Tanzschritt]
say:
  Falla: Faja
  Malafollá: Malafojah
