name: Köln
tagline: Zwei Türme, kleine Biere und ein großes Herz
chapters:
  origins:
    title: Ein Gefallen von Neros Mutter
    body: |
      Köln verdankt seinen Namen einer der gefürchtetsten Frauen Roms. Agrippina kam hier zur Welt, in einer Grenzstadt der Ubier am Rhein. Im Jahr 50 überredete sie ihren Mann, Kaiser Claudius, daraus eine Kolonie mit vollem römischem Recht zu machen. Vier Jahre später soll sie ihn vergiftet haben. Vom langen Amtstitel blieb nur das erste Wort. Colonia.

      Der zweite Glücksfall war Beutegut. 1164 brachte ein Erzbischof die Gebeine der Heiligen Drei Könige aus Mailand mit, und die Pilger machten die Stadt reich. Bald kam sie ohne Erzbischöfe aus und schlug den eigenen 1288 in der Schlacht.

      Im Zweiten Weltkrieg legten Bomben die Innenstadt in Trümmer. Die Bagger stoßen noch immer auf Rom, und das Wappen trägt noch immer drei Kronen.
  food:
    title: Ein halber Hahn ohne Huhn
    body: |
      In einem Kölner Brauhaus musst du nicht bestellen. Ein Mann mit blauer Schürze stellt dir ein Bier hin und ersetzt es, sobald es leer ist. Das ist der Köbes, und eine gewisse Grobheit gehört zum Service. Bitte um Wasser, und er bietet dir womöglich Seife und Handtuch an.

      Das Bier ist Kölsch, hell und leicht, und darf nur in der Stadt und ihrer Umgebung gebraut werden. Es kommt in dünnen Stangen von einem Fünftelliter und hat so nie Zeit, schal zu werden. Jede ist ein Bleistiftstrich auf deinem Deckel. Soll es aufhören, leg ihn aufs Glas.

      Hast du Hunger, bietet die Karte einen halven Hahn. Das ist ein Roggenbrötchen mit Gouda. Der Köbes genießt diesen Augenblick.
  hiddenGems:
    title: Die Kammer, die mit Knochen schreibt
    body: |
      Ein paar Schritte hinter dem Hauptbahnhof hat die Kirche Sankt Ursula einen Nebenraum, die Goldene Kammer. Zuerst siehst du vergoldete Büsten und geschnitztes Laub. Dann schaust du höher und begreifst, woraus die Zickzackmuster und lateinischen Buchstaben an den Wänden bestehen.

      Ursula, so die Legende, war eine britannische Prinzessin, die mit elf Gefährtinnen vor Köln von den Hunnen getötet wurde. Irgendwann, vielleicht durch eine falsch gelesene Abkürzung, wurden daraus elftausend. Und als die Stadt 1106 neue Wälle aushob, stieß sie auf ein römisches Gräberfeld, und da lagen sie alle. Köln exportierte jahrhundertelang Reliquien und hatte 1643 noch genug für diesen Raum.

      Die Büsten mit den runden, zufriedenen Gesichtern bergen Schädel. Elf schwarze Flammen im Stadtwappen sollen an die ursprüngliche Reisegruppe erinnern.
  legends:
    title: Erbsen auf der Treppe
    body: |
      Es gab eine Zeit, heißt es, da musste in Köln niemand arbeiten. Man legte sich hin, und die Heinzelmännchen kamen. Die kleinen Hausgeister sägten dem Zimmermann die Balken, buken dem Bäcker das Brot und stopften dem Fleischer die Würste. Sie wollten nur nicht gesehen werden.

      Eines Nachts nähten sie am Rock des Bürgermeisters, und die Frau des Schneiders hielt es nicht mehr aus. Sie streute Erbsen auf die Treppe. Die Männchen rutschten und purzelten, sie lief mit dem Licht herbei, und fort waren sie für immer. Seitdem muss man alles selber tun.

      August Kopisch brachte die Sage 1836 in Verse, und Kinder lernen sie bis heute. Auf einem Brunnen nahe dem Dom steht die Schneidersfrau mit ihrer Laterne. Andere Städte schieben es auf die Konjunktur.
  language:
    title: Die einzige Sprache, die man trinken kann
    body: |
      Kölsch heißt das Bier und auch die Mundart, weshalb man sich hier der einzigen Sprache rühmt, die man trinken kann. Sie ist weich und singt. Das G am Wortanfang schmilzt zum J, und die Stadt nennt sich selbst Kölle.

      Anderswo sind die Stadtdialekte verkümmert. Dieser hat den Karneval, der jedes Jahr neue Lieder verlangt, und Bands wie die Bläck Fööss, die nackten Füße, die sie schreiben. Er hat sogar eine Art Verfassung, eine Spruchsammlung namens Kölsches Grundgesetz. Et kütt wie et kütt, es kommt, wie es kommt. Et hätt noch immer jot jejange, bisher ist es noch immer gut gegangen.

      Der beste Spruch lautet Jede Jeck es anders. Jeder Narr ist anders. So sagt Köln leben und leben lassen.
landmarks:
  cathedral:
    name: Kölner Dom
    teaser: Vierhundert Jahre lang war sein Wahrzeichen ein Kran.
    story: |
      Die Front wirkt wie aus einem Guss, doch der Bau dauerte von 1248 bis 1880. Jahrhundertelang ruhte er, mit einem Holzkran auf dem Südturm, und ging weiter, nachdem der mittelalterliche Fassadenplan wieder aufgetaucht war. Such drinnen hinter dem Altar den goldenen Dreikönigenschrein. Schau dann im südlichen Querhaus auf Gerhard Richters Fenster, rund elftausend Quadrate reiner Farbe.
  hohenzollern-bridge:
    name: Hohenzollernbrücke
    teaser: Über tausend Züge am Tag und tonnenweise Versprechen.
    story: |
      Stell dich auf den Fußweg und peile die Gleise entlang. Sie zielen genau auf den Dom, wie ein Preußenkönig es wollte. Vier aus seinem Haus bewachen zu Pferd die Enden. Die Brücke wurde 1911 eröffnet, 1945 von deutschen Truppen gesprengt und für Züge und Fußgänger wieder aufgebaut. Das Gitter ist unter Liebesschlössern verschwunden. Die Schlüssel liegen im Rhein.
  farina-house:
    name: Farina-Haus
    teaser: Ein Italiener mit Heimweh ließ die Stadt nach Bergamotte duften.
    story: |
      Such die rote Tulpe, das Zeichen einer 1709 gegründeten Firma. Johann Maria Farina kam aus dem Piemont und schrieb, sein Duft erinnere ihn an einen italienischen Frühlingsmorgen nach dem Regen. Er nannte ihn nach der neuen Heimat Eau de Cologne. So viele Konkurrenten borgten seinen Namen, dass die Familie die Adresse anfügte, gegenüber dem Jülichs-Platz. Die Stadt selbst, fanden Reisende, stank damals entsetzlich.
quiz:
  - ask: Wer ließ Köln zur römischen Kolonie erheben?
    options: [Livia, Helena, Agrippina, Kleopatra]
  - ask: Was ist ein halver Hahn?
    options: [Ein Roggenbrötchen mit Käse, Ein Brathähnchen, Ein kleines Bier, Eine Blutwurst]
  - ask: Was schmückt die oberen Wände der Goldenen Kammer?
    options: [Muscheln, Münzen, Spiegel, Knochen]
  - ask: Was streute die Schneidersfrau auf die Treppe?
    options: [Mehl, Erbsen, Stecknadeln, Salz]
  - ask: Was bedeutet Jede Jeck es anders?
    options: [Jeder Narr ist anders, Jeder Tag ist ein Fest, Jedes Glas ist das letzte, Jeder Weg führt heim]
