name: Xi’an
tagline: Wo du auch gräbst, du störst eine Dynastie
chapters:
  origins:
    title: Sie wollten nur Wasser
    body: |
      Das Frühjahr 1974 war trocken, also gruben Bauern östlich von Xi’an einen Brunnen. Statt Wasser fanden sie einen Kopf aus Ton. Unter ihren Kakibäumen standen rund achttausend Soldaten und bewachten das Grab von Qin Shi Huang, der China 221 vor Christus geeint hatte. Keine alte Chronik hatte sie erwähnt.

      So etwas kommt hier vor. Das Tal des Wei hatte fetten Boden und Bergpässe als Türen, und eine Dynastie nach der anderen ließ sich nieder. Als Chang’an, Langer Friede, war die Stadt der Anfang der Seidenstraße. Unter den Tang hatte sie wohl eine Million Einwohner, und Kyoto kopierte ihren Grundriss.

      Die große Stadtmauer von heute umschließt nur einen Bruchteil davon. Der Bau der U-Bahn hielt die Archäologen gut beschäftigt.
  food:
    title: Der Koch prüft deine Hausaufgaben
    body: |
      Bestell in Xi’an Yangrou Paomo, und du bekommst eine leere Schale und zwei harte Fladen. Das ist kein Versehen. Den ersten Teil des Kochens übernimmst du.

      Zupf das Brot in Stückchen, so groß wie Sojabohnen. Das kann eine halbe Stunde dauern, und die ist zum Reden da. Dann geht die Schale mit einer Nummer in die Küche, und deine Krümel köcheln mit Glasnudeln in Hammelbrühe. Die Köche geben sich angeblich mehr Mühe, wenn die Stücke klein und gleichmäßig sind, denn dann wartet ein Kenner.

      Das Gericht gehört den Hui, den chinesischen Muslimen der Stadt, deren Vorfahren zum Teil über die Seidenstraße kamen. Iss vom Rand her, ohne umzurühren, und knabbere zwischendurch süß eingelegten Knoblauch.
  hiddenGems:
    title: Eine Bibliothek, die Tonnen wiegt
    body: |
      Gleich hinter der Südmauer, in einem alten Konfuziustempel, stehen die Bücher aufrecht und sind größer als du. Das ist der Stelenwald, eine 1087 begonnene Sammlung beschrifteter Steine. Darunter sind die konfuzianischen Klassiker, vollständig eingemeißelt, damit sich kein Student auf Abschreibfehler herausreden konnte.

      Such den Stein mit dem kleinen Kreuz an der Spitze, das aus einem Lotos wächst. Er wurde 781 aufgestellt. Auf Chinesisch, mit einigen syrischen Zeilen, erzählt er, wie ein Mönch namens Alopen aus dem Westen kam und vom Kaiser empfangen wurde. Seinen Glauben nennt er die Leuchtende Religion. Wir sagen Christentum.

      Jahrhundertelang lag der Stein vergraben. Als er ans Licht kam, fanden ihn Gelehrte in Europa, später auch Voltaire, zu schön, um wahr zu sein.
  legends:
    title: Die Pagode, die von selbst heilte
    body: |
      Die Kleine Wildganspagode steht seit dem frühen 8. Jahrhundert in Xi’an. 1487 spaltete ein Erdbeben sie von oben bis unten. Der Riss war so breit, dass man das Tageslicht hindurch sah.

      Eine Generation später bebte die Erde wieder. Am Morgen hatte sich der Riss geschlossen. Ein Beamter, der im Tempel übernachtete, hörte das von einem Mönch und ließ es über der Tür einmeißeln. Man sprach von der göttlichen Fügung, und der Überlieferung nach hat sich der Turm insgesamt dreimal geöffnet und geschlossen.

      Fremdenführer erzählen dir, er sitze in einer Schale aus gestampfter Erde und richte sich auf wie ein Stehaufmännchen. Ingenieure sind vorsichtiger. In den Sechzigerjahren legten sie ihm verborgene Stahlbänder an, falls die Götter nächstes Mal beschäftigt sind.
  language:
    title: Die Nudel, an der die Tastatur scheiterte
    body: |
      Klatsch einen Teigstreifen auf den Tisch, und in Xi’an hört man biang. Darum heißen die gürtelbreiten Nudeln hier Biangbiang-Nudeln. Im Hochchinesischen gibt es die Silbe nicht, und ihr Schriftzeichen hat fast sechzig Striche.

      Um es sich zu merken, lernen Kinder einen Reim. Ein Punkt fliegt zum Himmel, der Gelbe Fluss macht einen Bogen, in der Mitte steht ein Pferd, darunter liegt ein Herz, und alle fahren im Wagen davon. Jahrelang konnte kein Computer es schreiben, und auf Speisekarten trug man es von Hand ein. Erst 2020 kam es in den Unicode-Standard.

      Der Dialekt ist ebenso deftig, und man behauptet gern, die Gedichte der Tang reimten sich darin besser. Wenn die Nudeln gut sind, sag liao za lie. Großartig.
landmarks:
  giant-wild-goose-pagoda:
    name: Große Wildganspagode
    teaser: Sie entstand als Bücherschrank für Chinas größten Reisenden.
    story: |
      Der Mönch Xuanzang verließ China ohne Erlaubnis, wanderte nach Indien und kam rund sechzehn Jahre später mit Hunderten buddhistischer Schriften heim. Um sie zu verwahren, begann man 652 diesen Turm. Aus seiner Reise wurde später die Geschichte vom Affenkönig. Sieh dir die Wände an, wo Ziegel hölzerne Pfeiler nachahmen. Tritt dann zurück, vielleicht bemerkst du eine leichte Neigung.
  great-mosque:
    name: Große Moschee
    teaser: Such das Minarett. Vielleicht stehst du schon davor.
    story: |
      Hier gibt es keine große Kuppel, nur Höfe, Tore und geschwungene Dächer. Doch chinesische Tempel blicken meist nach Süden, und diese Anlage verläuft von Ost nach West, Richtung Mekka. Der achteckige Pavillon in der Mitte dient als Minarett. Achte auf Arabisch, mit chinesischem Pinsel geschrieben. Die Gebetshalle unter türkisen Ziegeln ist den Gläubigen vorbehalten, in ihre Holzwände ist der Koran geschnitzt.
  bell-tower:
    name: Glockenturm
    teaser: Als die Stadtmitte umzog, zog der Turm hinterher.
    story: |
      Dieser Turm wurde 1384 gebaut, aber nicht hier. Als die Stadt wuchs, stand er nicht mehr mittig, also zerlegte man ihn 1582 und trug ihn etwa einen Kilometer nach Osten. Nun führen vier Alleen von ihm zu den vier Toren. Seine Glocke verkündete den Morgen, der nahe Trommelturm antwortete am Abend. Schau zu den Konsolen unter den grünen Dächern, verschachtelt wie ein Holzpuzzle.
quiz:
  - ask: Was taten die Bauern, als sie die Tonarmee fanden?
    options: [Sie bauten eine Straße, Sie pflanzten Reis, Sie begruben einen Verwandten, Sie gruben einen Brunnen]
  - ask: Was musst du tun, bevor dein Paomo gekocht wird?
    options: [Das Brot zerzupfen, Den Pfeffer mahlen, Die Nudeln ziehen, Ein Schaf aussuchen]
  - ask: Welchen Glauben nennt die Stele von 781 die Leuchtende Religion?
    options: [Den Buddhismus, Den Islam, Das Christentum, Den Daoismus]
  - ask: Was soll den Riss in der Kleinen Wildganspagode geschlossen haben?
    options: [Das Gebet eines Mönchs, Ein weiteres Erdbeben, Ein Blitz, Strenger Frost]
  - ask: Was ahmt das Wort biang nach?
    options: [Eine Tempelglocke, Siedendes Öl, Einen leeren Magen, Aufklatschenden Teig]
say:
  Xuanzang: Schüen-dsang
  Qin: Tschin
