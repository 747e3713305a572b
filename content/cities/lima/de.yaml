name: Lima
tagline: Eine Wüstenstadt im Küstennebel
chapters:
  origins:
    title: Pizarro kam im Sommer
    body: |
      Francisco Pizarro wählte seine Hauptstadt im Januar, und der Januar ist in Lima herrlich. Er sah Sonne, einen guten Hafen in der Nähe und ein grünes Tal, bewässert von Kanälen, die das Volk der Ychsma lange vor den Inka pflegte. Am Achtzehnten des Monats, im Jahr 1535, gründete er die Stadt der Könige.

      Dann kam der Winter. Der kalte Humboldtstrom legt ein halbes Jahr lang einen Wolkendeckel über die Küste, in einem Farbton, den man hier Eselsbauch nennt. Es regnet fast nie, und doch trocknet nichts. In Lima erzählt man gern, die Besiegten hätten den Platz aus Rache empfohlen.

      Die Stadt gedieh trotzdem. Rund zwei Jahrhunderte regierte sie fast das ganze spanische Südamerika, und das Silber von Potosí lief durch ihre Bücher. Dachrinnen braucht sie bis heute kaum.
  food:
    title: Fünf Minuten in der Limette
    body: |
      Die Großmutter deiner Freunde in Lima ließ den Fisch stundenlang im Limettensaft, bis er durch und durch weiß war. Mach das heute, und dein Restaurant kann schließen.

      Marinierten Fisch aß man an dieser Küste, lange bevor die Spanier Zitrusfrüchte und Zwiebeln brachten. Das heutige Ceviche aber verdankt viel den japanischen Einwanderern, die ab 1899 kamen. Ihre Nachkommen, die Nikkei, wussten, wie man rohen Fisch schneidet und wann man ihn in Ruhe lässt. Die Wartezeit schrumpfte auf Minuten. Nur Fisch, Salz, Chili, rote Zwiebeln und kleine saure Limetten, dazu Süßkartoffel und dicke Maiskörner zur Beruhigung.

      Es ist ein Mittagessen, traditionelle Lokale schließen am Nachmittag. Lass den trüben Saft nicht im Teller. Das ist Leche de Tigre, Tigermilch, und die trinkt man.
  hiddenGems:
    title: Hügel, die Nebel trinken
    body: |
      Ein halbes Jahr lang sehen die Lomas de Lúcumo aus wie der Mond. Kahl und braun stehen sie am Südrand von Lima, in Pachacámac. Komm im August wieder, und du glaubst, du hättest dich in der Adresse geirrt.

      Der Winternebel, der die Stadt so trübe macht, zieht landeinwärts und bleibt an diesen Hängen hängen. Samen und Zwiebeln erwachen im Staub, und die Wüste wird fast ohne Regen grün wie Irland. Auf den Felsen sitzen Viscachas, wie Kaninchen mit langem Schwanz. Früh in der Saison findest du vielleicht die gelbe Amancay, Limas Blume, die nur wenige Tage blüht.

      Die Nachbarn aus Quebrada Verde pflegen die Wege und haben sie gegen Steinbrüche verteidigt. Zieh Stiefel an. In dieser Wüste wird man sehr schlammig.
  legends:
    title: Hund, Katze und Maus
    body: |
      Martín de Porres wurde 1579 in Lima geboren, als Sohn eines spanischen Edelmanns und einer freigelassenen Schwarzen aus Panama. Die Regeln der Zeit hielten ihn im Kloster Santo Domingo auf dem niedrigsten Rang. Er fegte, schnitt Haare und pflegte jeden, der kam.

      Bald überholten die Geschichten die Tatsachen. Man sah ihn an zwei Orten zugleich. Wunder ohne Erlaubnis wurden ihm verboten, und als ein Maurer vom Gerüst fiel, ließ Martín ihn in der Luft warten und ging fragen. Am liebsten erzählt man, wie er einen Hund, eine Katze und eine Maus dazu brachte, aus einem Napf zu fressen.

      1962 wurde er heiliggesprochen. Du findest ihn überall auf Armaturenbrettern und in Küchen, den Besen in der Hand, die drei Tischgenossen zu Füßen.
  language:
    title: Wie peinlich, was für eine Avocado
    body: |
      Lima ist nach einem Redner benannt. Ein Orakel in diesem Tal hieß im Quechua der Küste Limaq, der Sprechende, und die Spanier ließen den letzten Laut weg. Der Fluss Rímac ist dasselbe Wort mit Hochlandakzent.

      Die Stadt redet noch immer, meist vom Essen, selbst wenn sie etwas anderes meint. Dein guter Freund ist dein causa, was auch ein kaltes Kartoffelgericht ist. Ist etwas peinlich, sagst du qué palta, was für eine Avocado. Wer Pech hat, ist piña, eine Ananas. Eine schwere Aufgabe ist yuca, Maniok, eine leichte Papaya. Und wer dich mit großen Worten einwickelt, liefert floro, Blumiges.

      Man kann in Lima also berichten, die Prüfung sei Maniok gewesen und man selbst sehr Ananas. Die Freunde werden aufrichtig mitfühlen.
landmarks:
  cathedral:
    name: Kathedrale von Lima
    teaser: Fast ein Jahrhundert lang besuchte man den falschen Pizarro.
    story: |
      Schau zu den Gewölben. Sie ahmen Stein nach, sind aber aus Holz und Gips, eine Lehre aus den Erdbeben. Geh dann zur Mosaikkapelle gleich rechts, in der Pizarro liegt. Jahrzehntelang zeigte man eine Mumie als die seine. 1977 fanden Arbeiter in der Krypta einen Bleikasten mit seinem Namen und einem Schädel darin. Die Schwerthiebe passten zu seiner Ermordung.
  huaca-pucllana:
    name: Huaca Pucllana
    teaser: Eine Pyramide aus Lehmziegeln, eingeräumt wie ein Bücherregal.
    story: |
      Geh nah heran und sieh, wie die kleinen Ziegel aufrecht stehen, leicht geneigt, mit Lücken dazwischen. Archäologen nennen das die Bücherregaltechnik, sie lässt die Mauern Erdbeben überstehen. Menschen der Lima-Kultur formten sie vor etwa fünfzehnhundert Jahren von Hand. In einer regnerischen Stadt wäre alles zerflossen. Ältere kennen den Ort noch als Hügel, auf dem man Motorrad fuhr.
  larco-museum:
    name: Larco-Museum
    teaser: Hier darfst du ins Depot.
    story: |
      Geh zwischen Bougainvilleen hinauf zu einem weißen Herrenhaus, das auf einer alten Pyramide steht. Rafael Larco Hoyle gründete die Sammlung 1926, mit fünfundzwanzig Jahren. Such die Porträtgefäße der Moche, so eigen, dass du diese Männer auf der Straße erkennen würdest. Betritt dann das Depot, wo rund dreißigtausend Gefäße bis zur Decke stehen und viele deinen Blick erwidern.
quiz:
  - ask: Wie nennt man in Lima die Farbe des Winterhimmels?
    options: [Nasser Zement, Eselsbauch, Altes Silber, Taubenflügel]
  - ask: Wessen Nachkommen verkürzten das Marinieren des Ceviche?
    options: [Die der Italiener, Die der Basken, Die der Japaner, Die der Deutschen]
  - ask: Was lässt die Lomas de Lúcumo ergrünen?
    options: [Winternebel, Schmelzwasser, Sommergewitter, Inkakanäle]
  - ask: Was hält der heilige Martín de Porres auf seinen Bildern?
    options: [Einen Schlüssel, Ein Schwert, Ein Fischernetz, Einen Besen]
  - ask: Was bist du in Limas Slang, wenn du eine Ananas bist?
    options: [Reich, Hübsch, Unpünktlich, Ein Pechvogel]
say:
  Ychsma: Itschma
  Ceviche: Sewitsche
  Leche: Letsche
