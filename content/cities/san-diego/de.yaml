name: San Diego
tagline: Wo Kalifornien anfing und sich dann entspannte
chapters:
  origins:
    title: Richtige Bucht, falscher Platz
    body: |
      Das spanische Kalifornien begann hier, 1769, mit einem Fort und einer Mission auf dem Land der Kumeyaay. Unter dem Fort entstand ein Dorf und blieb eines. Zeitweise hatte es nur noch etwa hundertfünfzig Einwohner. Es besaß einen der besten Häfen am Pazifik und war mehrere Kilometer davon entfernt gebaut.

      1867 stieg Alonzo Horton, ein Möbelhändler aus San Francisco, vom Dampfer und bemerkte das. Er kaufte das Gestrüpp am Ufer für weniger als dreißig Cent den Acre. Dann legte er sehr kurze Blocks an, weil Eckgrundstücke mehr einbrachten.

      Die Altstadt wollte die Bezirksakten nicht hergeben, also karrte man sie nachts davon. Die Innenstadt folgt noch immer Hortons Raster. Darum stehst du ständig an einer Ampel.
  food:
    title: Was die Surfer mitbrachten
    body: |
      1974 fuhr der Student Ralph Rubio in den Frühjahrsferien nach San Felipe in Niederkalifornien. An einem Stand beim Strand aß er etwas, das er nicht vergessen konnte. Es war Backfisch in einer Maistortilla, mit Kohlstreifen, weißer Soße und Limette.

      Er bat um das Rezept und trug es jahrelang in der Brieftasche. 1983 eröffnete er eine Bude in Pacific Beach, wo man einen Fischtaco zunächst für eklig hielt. Heute ist er praktisch das Stadtwappen.

      So viel zum Mittagessen. Um zwei Uhr nachts hilft ein Taco-Imbiss, dessen Name auf berto’s endet, nach dem ursprünglichen Roberto’s. Bestell den California Burrito, mit gegrilltem Rind und den Pommes gleich innen drin. Das ist die Grenze, in Alufolie gewickelt.
  hiddenGems:
    title: Der Park unter der Brücke
    body: |
      Das Barrio Logan hatte seinen Strand schon an die Marine verloren und war von einer Autobahn zerschnitten. Dann setzte man ihm die Rampen der Coronado-Brücke obendrauf. Den mexikanischstämmigen Bewohnern hatte man wenigstens einen Park darunter versprochen. Am zweiundzwanzigsten April 1970 fragte ein Student die Baggerfahrer, was sie da bauten. Es war eine Wache der Autobahnpolizei.

      Die Leute strömten aus Häusern und Schulen und bildeten eine Kette um die Maschinen. Zwölf Tage blieben sie und pflanzten Kakteen, bis die Stadt nachgab.

      Dann schauten sie hinauf zu all dem grauen Beton. Heute tragen die Pfeiler des Chicano Park Dutzende turmhohe Wandbilder mit Aztekengöttern, Landarbeitern und Frida Kahlo. Er ist ein nationales Denkmal, mit dem Verkehr als Zimmerdecke.
  legends:
    title: Der Mann, der es übertrieb
    body: |
      Im Dezember 1915, bei niedrigen Stauseen, nahm der Stadtrat das Angebot eines Nähmaschinenvertreters an. Charles Hatfield wollte für zehntausend Dollar den Lake Morena füllen. Kein Regen, kein Geld. Er baute in den Bergen einen Holzturm und verdampfte eine geheime Mischung, die nach altem Käse gerochen haben soll.

      Im Januar fing es an zu regnen. Es regnete, bis die Brücken fort waren, die Bahn und der Lower-Otay-Damm. Etwa zwanzig Menschen starben. Hatfield kam zu Fuß in die Stadt und legte seine Rechnung vor.

      Der Rat sagte, er bekomme das Geld, wenn er für die Schäden hafte. Andernfalls sei es höhere Gewalt. Meteorologen neigen zu Letzterem, doch die Legende vom Regenmacher ist nie getrocknet. Die Formel nahm er mit ins Grab.
  language:
    title: Woran man Neulinge erkennt
    body: |
      San Diego hat einen einfachen Test für Fremde. Man gibt ihnen eine Karte und lässt sie vorlesen. La Jolla schreibt sich mit J und zwei L, und nichts davon hörst du an seinem Platz. El Cajon versteckt noch ein J. Wer Jamacha auf Anhieb schafft, ist vermutlich hier geboren.

      Makler erzählen dir, La Jolla sei Spanisch für das Juwel, obwohl man das anders schreibt. Es könnte gut von einem Wort der Kumeyaay für Ort der Löcher kommen, wegen der Meereshöhlen. Viele spanisch wirkende Namen sind älter. Otay, Jamul und Poway stammen aus dieser Sprache, die man noch beiderseits der Grenze spricht.

      Die Grenze, die täglich Zehntausende überqueren, hat ihre eigene Sprache. Tijuana schrumpft auf zwei Buchstaben, der Übergang heißt la línea, und ein Truck ist eine troca.
landmarks:
  uss-midway:
    name: USS Midway
    teaser: Eine Kleinstadt mit Flughafen auf dem Dach.
    story: |
      Dieser Flugzeugträger verpasste knapp den Zweiten Weltkrieg und diente bis 1992, mit rund viereinhalbtausend Menschen an Bord. Geh über das Flugdeck und denk an 1975. Ein vietnamesischer Pilot kreiste mit Frau und fünf Kindern in einer winzigen Maschine darüber und warf einen Zettel ab, er wolle landen. Der Kapitän ließ Hubschrauber ins Meer schieben. Alle kamen heil herunter.
  cabrillo-monument:
    name: Cabrillo National Monument
    teaser: Ein Entdecker, der Blick auf zwei Länder und ein zu hoch gebauter Leuchtturm.
    story: |
      Die Statue zeigt Juan Rodríguez Cabrillo, der 1542 in die Bucht dort unten segelte, auch wenn niemand weiß, wie er aussah. Von hier siehst du Mexiko und im Winter die Fontänen der Grauwale. Geh hinauf zum kleinen Leuchtturm. Die Kuppe schien der naheliegende Platz, doch das Licht verschwand so oft im Nebel, dass man unten einen neuen baute.
quiz:
  - ask: Warum machte Alonzo Horton die Blocks so kurz?
    options: [Eckgrundstücke brachten mehr ein, Um Pferde zu bremsen, Um Brände aufzuhalten, Um den Wind hereinzulassen]
  - ask: Was steckt im California Burrito?
    options: [Backfisch, Ananas, Nudeln, Pommes]
  - ask: Was sollte dort entstehen, wo heute der Chicano Park ist?
    options: [Eine Werft, Ein Stadion, Eine Wache der Autobahnpolizei, Ein Einkaufszentrum]
  - ask: Was versprach Charles Hatfield?
    options: [Gold zu finden, Einen Stausee vollregnen zu lassen, Den Nebel zu vertreiben, Erdbeben vorherzusagen]
  - ask: Aus welcher Sprache stammen die Namen Otay, Jamul und Poway?
    options: [Kumeyaay, Baskisch, Navajo, Portugiesisch]
say:
  Jolla: Hoia
  Jamacha: Hämmascha
  Cajon: Kahohn
