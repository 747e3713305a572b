name: Venedig
tagline: Die Stadt, der das Meer als Mauer diente
chapters:
  origins:
    title: Der Graben muss nass bleiben
    body: |
      Venedig brauchte nie eine Stadtmauer. Seine Gründer waren Flüchtlinge, die sich auf Schlickbänke retteten, als Hunnen und später Langobarden das Festland überrannten. Die Lagune war zu tief für Heere und zu seicht für fremde Schiffe. Kam ein Feind, zogen die Venezianer die Pfähle heraus, die die Fahrrinnen markierten.

      Ihre große Angst war also trockenes Land. Die Flüsse spülten Schlamm in die Lagune, und andere Häfen dieser Küste waren schon zu Äckern geworden. Die Republik schuf 1501 eine Wasserbehörde, und die verlegte über Generationen die Flüsse. Brenta und Sile wurden außen herum ins Meer geleitet.

      Diese wilde Weite aus Reihern und Salzwiesen ist so sorgfältig gemacht wie jeder Palast am Canal Grande.
  food:
    title: Ein Schiffbruch auf dem Brot
    body: |
      Im Jahr 1432 strandete der venezianische Kaufmann Pietro Querini im falschen Meer. Stürme hatten seine Ladung kretischen Weins vernichtet, und sein Rettungsboot trieb bis Røst im arktischen Norwegen. Fischer beherbergten die Überlebenden bis zum Frühling. Er sah, wie sie Kabeljau im Wind trockneten, bis er hart wie Holz war, und trat mit sechzig Stück die Heimreise an.

      Venedig ehrt ihn als Vater des Baccalà mantecato. Der Fisch wird tagelang gewässert, dann mit Öl zu einer weißen Wolke geschlagen und auf Brot oder Polenta gestrichen.

      Du isst ihn abends im Stehen, in einer kleinen Kneipe namens Bacaro, mit einem Gläschen Wein, das Ombra heißt, Schatten. Dann ziehst du in die nächste Kneipe.
  hiddenGems:
    title: Der kleine weiße Hund
    body: |
      Die Seeleute und Händler aus Dalmatien hatten ihr Bruderschaftshaus in Castello, an einem stillen Kanal. Es heißt Scuola di San Giorgio degli Schiavoni, und sein Erdgeschoss ist kaum größer als ein Wohnzimmer.

      Ab 1502 füllte Vittore Carpaccio es mit Geschichten. Der heilige Georg sprengt auf einen Drachen zu, über einen Boden voller Essensreste. Der heilige Hieronymus bringt einen Löwen mit ins Kloster, und die Mönche stieben auseinander wie Tauben.

      Heb dir die Szene in der Studierstube bis zuletzt auf. Augustinus schreibt gerade an Hieronymus, als ihm ein Licht am Fenster sagt, dass sein Freund eben gestorben ist. Die Feder stockt in der Luft. Auf dem kahlen Boden sitzt ein wuscheliger weißer Hund, und auch er hat etwas gehört.
  legends:
    title: Ein Heiliger unter Kohlblättern
    body: |
      Jede große Stadt brauchte einen großen Heiligen, und Venedig hatte nur Theodor. Also gingen im Jahr 828, so wird erzählt, zwei Kaufleute namens Buono und Rustico in Alexandria einkaufen.

      Sie überredeten die Hüter des Markusgrabes, ihnen den Leichnam zu überlassen, legten ihn in einen Korb und bedeckten ihn mit Schweinefleisch und Kohl. Die muslimischen Zöllner warfen einen Blick darauf und winkten ihn durch. Auf der Heimfahrt weckte der Heilige selbst die Mannschaft und rettete das Schiff vor den Klippen.

      Diebstahl sei das nicht, fügten die Venezianer hinzu, denn ein Engel habe Markus versprochen, er werde in ihrer Lagune ruhen. Sie waren so zufrieden, dass sie alles als Mosaik an die Fassade der Basilika setzten. Such die Beamten, die angewidert zurückweichen.
  language:
    title: Ich bin dein Sklave
    body: |
      Ein bisschen Venezianisch sprichst du schon. Ein höflicher Bürger der Republik grüßte mit s'ciavo vostro, ich bin dein Sklave. Jahrhunderte des Gebrauchs schliffen das zu ciao ab. Die Stadt gab der Welt auch den Lido, die Regatta und das Ghetto, das nach einer alten Gießerei heißt.

      Daheim hat das Venezianische für alles ein eigenes Wort. Eine Straße ist eine Calle, ein Platz ein Campo, ein Feld. Nur der Markusplatz darf Piazza sein. Die Namen stehen auf weißen Rechtecken, den Nizioleti, den kleinen Bettlaken.

      Sogar Heilige müssen zusammenrücken. Johannes und Paulus sind zu einem einzigen Mann verschmolzen, Zanipolo. Und wenn du die Heiligen Hermagoras und Fortunatus suchst, steig bei San Marcuola aus dem Boot.
landmarks:
  doges-palace:
    name: Dogenpalast
    teaser: Ein Regierungssitz, der auf dem Kopf zu stehen scheint.
    story: |
      Die schwere Mauer ist oben, die Spitzenborte unten. Andere Herrscher lebten in Festungen, doch Venedig wollte zeigen, dass es nichts zu fürchten hatte. Stell dich auf die Seite zur Bibliothek und schau die obere Galerie entlang. Zwei Säulen sind röter als die übrigen. Der Überlieferung nach wurden zwischen ihnen Todesurteile verlesen, du hattest also vielleicht doch etwas zu fürchten.
  rialto-bridge:
    name: Rialtobrücke
    teaser: Palladio wollte den Auftrag. Er ging an einen Mann namens Brücke.
    story: |
      Eine Holzbrücke brannte hier bei einem Aufstand, eine andere brach unter den Zuschauern eines Hochzeitszugs zusammen. Berühmte Architekten entwarfen sie in Stein, doch es siegte Antonio da Ponte, dessen Name Brücke bedeutet. Sein einziger Bogen war 1591 fertig, und Zweifler sagten den Einsturz voraus. Achte auf die zwei Ladenzeilen. Ihre Mieten halfen, den Unterhalt zu bezahlen.
  salute:
    name: Santa Maria della Salute
    teaser: Ein Dank für das Ende der Pest, geformt wie eine Krone.
    story: |
      Während einer Pest, die fast ein Drittel der Stadt tötete, versprach der Senat 1630 der Jungfrau eine Kirche. Der junge Baldassare Longhena entwarf sie als ihre Krone und baute den Rest seines Lebens daran. Schau zu den riesigen Steinschnecken hinauf, die hier große Ohren heißen. Jeden November kommen die Venezianer über eine Behelfsbrücke, um Kerzen für ihre Gesundheit anzuzünden.
quiz:
  - ask: Was verlegte Venedig, um seine Lagune zu schützen?
    options: [Inseln, Wälder, Flüsse, Dörfer]
  - ask: Wo lernte Pietro Querini den Stockfisch kennen?
    options: [In Island, In Norwegen, In Portugal, In Schottland]
  - ask: Welches Tier sitzt bei Carpaccio in der Studierstube des Augustinus?
    options: [Eine Katze, Ein Löwe, Ein Hund, Ein Papagei]
  - ask: Was soll den Leichnam des Markus vor den Zöllnern verborgen haben?
    options: [Schweinefleisch und Kohl, Seide und Wolle, Pfeffer und Nelken, Salz und Fisch]
  - ask: Aus welcher Wendung entstand ciao?
    options: [Geh mit Gott, Wir sehen uns auf See, Friede sei mit dir, Ich bin dein Sklave]
say:
  s'ciavo: stschawo
  Schiavoni: Skiawoni
