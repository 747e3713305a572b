name: New York
tagline: Achthundert Sprachen, und alle haben es eilig
chapters:
  origins:
    title: Sechzig Gulden und eine Muskatnuss
    body: |
      Was bei New York einer Geburtsurkunde am nächsten kommt, ist ein Frachtbericht. 1626 schrieb ein niederländischer Amtsträger, die Siedler hätten Manhattan für den Wert von sechzig Gulden gekauft. Dann zählte er die Biberfelle auf. Die Lenape, die hier lebten, glaubten wohl, sie hätten nur zugestimmt, das Land zu teilen.

      Neu-Amsterdam war ein lauter Handelsposten. Am Nordrand baute man eine Palisade, von der die Wall Street ihren Namen hat. Sie half 1664 nichts, als die Engländer übers Meer kamen und Peter Stuyvesant sich kampflos ergab.

      Im folgenden Frieden behielt jeder, was er erobert hatte. Die Niederländer bekamen Suriname und eine winzige Muskatinsel namens Run. Damals sah das nach dem besseren Geschäft aus.
  food:
    title: Die Bruderschaft des Bagels
    body: |
      Lange entschieden im letzten Jahrhundert rund dreihundert Männer, ob New York frühstückte. Sie waren die Ortsgruppe 338 der Bagelbäcker, eine Gewerkschaft, die auf Jiddisch tagte und ihre Plätze vom Vater an den Sohn weitergab.

      Juden aus Polen hatten den Teigring in die Lower East Side gebracht. Er wurde von Hand gerollt, gekocht und erst dann gebacken, in glühend heißen Kellern. Das Kochen gibt ihm Glanz und Biss. Als die Männer 1951 streikten, meldeten die Zeitungen eine Bagel-Hungersnot, und auch Räucherlachs verkaufte sich schlechter.

      In den Sechzigern brach eine Maschine ihre Macht, und die Bagels wurden größer und weicher. Bestell deinen mit einem Schmear Frischkäse. Wenn er noch warm ist, lass ihn bloß nicht toasten.
  hiddenGems:
    title: Ein Zimmer voller Erde
    body: |
      In der Wooster Street in SoHo gibt es zwischen Läden mit sehr teuren Handtaschen eine Klingel, die fast alle übersehen. Drück sie, steig die Treppe hinauf, und du riechst es, bevor du es siehst. Es riecht wie Wald nach dem Regen.

      Ein ganzes weißes Loft ist etwa knietief mit Erde gefüllt, gehalten von einer niedrigen Glasscheibe. Das ist der New York Earth Room, den der Künstler Walter De Maria 1977 einrichtete. Drei Monate sollte er bleiben. Er wiegt weit über hundert Tonnen und ist immer noch da.

      Ein Betreuer gießt und harkt die Erde und entfernt ab und zu einen Pilz. Betreten und fotografieren darfst du sie nicht. In einer Stadt, die alles bebaut, wird hier ein Stück Land völlig in Ruhe gelassen.
  legends:
    title: Da ist etwas im Kanal
    body: |
      Jedes New Yorker Kind kennt die Geschichte. Familien brachten aus Florida kleine Alligatoren mit, wurden sie leid und spülten sie hinunter. In der Kanalisation fraßen sie Ratten und wurden riesig, blind und weiß.

      Biologen sagen, das Wasser sei viel zu kalt und schmutzig. Nur hat die Legende einen Zeitungsausschnitt. Im Februar 1935 schaufelten Jugendliche in East Harlem Schnee in einen Schacht, sahen eine Bewegung und zogen mit einer Wäscheleine einen lebenden Alligator heraus. Die New York Times berichtete. Jahre später behauptete der pensionierte Kanalaufseher Teddy May, er habe eine ganze Kolonie gesehen.

      Bewiesen hat das niemand. Doch in der U-Bahn an der Vierzehnten Straße hebt ein bronzener Alligator von Tom Otterness einen Kanaldeckel und zieht ein Männchen hinab.
  language:
    title: Verzeihung, welcher Stock?
    body: |
      1962 fragte ein junger Mann stundenlang in drei Kaufhäusern Manhattans nach Dingen, von denen er wusste, dass sie im vierten Stock lagen, im fourth floor. Jedes Mal tat er, als hätte er nichts verstanden, und ließ es sich wiederholen. Dann verschwand er und machte eine Notiz.

      Es war der Sprachforscher William Labov, und er zählte das R. Der klassische New Yorker Akzent verschluckt es. Im teuren Saks sprach man es am häufigsten, im billigen Klein kaum, und Macy’s lag dazwischen. Er hatte gezeigt, dass ein Akzent eine Landkarte der Schichten ist.

      Der alte Klang verblasst, doch die Wörter bleiben. Die Haustreppe heißt stoop, aus dem Niederländischen. Schleppen heißt schlep, aus dem Jiddischen. Und der Eckladen ist die Bodega, aus dem Spanischen.
landmarks:
  statue-of-liberty:
    name: Freiheitsstatue
    teaser: Sie geht, und ihre Haut ist etwa so dünn wie zwei Münzen.
    story: |
      Geh um sie herum und such ihre rechte Ferse. Sie ist angehoben, denn die Freiheit schreitet voran, zerbrochene Ketten zu ihren Füßen. Sie kam in Kisten aus Frankreich und wurde 1886 enthüllt, braun wie ein Cent. Die Seeluft färbte sie grün. Ihre dünne Kupferhaut hängt an einem Eisengerüst, das Gustave Eiffel noch vor seinem Turm entwarf.
  grand-central:
    name: Grand Central Terminal
    teaser: Der Himmel an der Decke ist seitenverkehrt.
    story: |
      Stell dich an die Messinguhr und schau nach oben. Kurz nach der Eröffnung 1913 bemerkte ein Pendler, dass die Sternbilder verkehrt herum gemalt waren. Sie sind es noch. Such beim Krebs einen kleinen dunklen Fleck, mit dem die Restauratoren zeigen, wie schmutzig die Decke war. Geh dann hinunter zu den Bögen vor der Oyster Bar und flüstere in eine Ecke.
  chrysler-building:
    name: Chrysler Building
    teaser: Seine Spitze war eine Geheimwaffe.
    story: |
      1929 wollten zwei Türme der höchste der Welt werden, und der Rivale an der Wall Street schien gewonnen zu haben. Doch der Architekt William Van Alen hatte in dieser Krone eine Spitze versteckt und zog sie in etwa neunzig Minuten hoch. Such weiter unten die Radkappen im Mauerwerk und die riesigen geflügelten Kühlerdeckel an den Ecken.
  empire-state:
    name: Empire State Building
    teaser: Der Mast wurde als Parkplatz für Luftschiffe angepriesen.
    story: |
      Geh über die Straße, um den Mast zu sehen. Dort sollten Luftschiffe festmachen, versprachen die Bauherren, und die Passagiere hoch über Manhattan über einen Steg aussteigen. Der Wind sah das anders. Der Turm entstand in gut einem Jahr und öffnete 1931, mitten in der Wirtschaftskrise. Es kamen so wenige Mieter, dass man ihn Empty State Building nannte, das leere Haus.
  public-library:
    name: New York Public Library
    teaser: Zwei Löwen, benannt nach dem, was man hier zum Leben braucht.
    story: |
      Der Marmorlöwe südlich der Treppe heißt Geduld, der im Norden Standhaftigkeit. Bürgermeister La Guardia benannte sie nach den Tugenden, die die New Yorker in der Wirtschaftskrise brauchten. Die Bibliothek öffnete 1911 an der Stelle eines Wasserspeichers. Zu ihren Schätzen gehört ein kleiner, abgewetzter Teddy, und zwar das Original von Pu dem Bären.
  guggenheim:
    name: Guggenheim-Museum
    teaser: Eine lange Rampe, aufgerollt in einer Stadt der rechten Winkel.
    story: |
      Achte darauf, wie das weiße Band nach oben breiter wird. Frank Lloyd Wright wollte, dass du mit dem Aufzug hinauffährst und auf einer einzigen Rampe an den Bildern vorbei hinabschlenderst. Eine Gruppe von Künstlern protestierte, krumme Wände seien nichts für Gemälde. Wright arbeitete sechzehn Jahre daran und starb sechs Monate vor der Eröffnung 1959.
quiz:
  - ask: Welches Gewürz wuchs auf Run, der Insel, die die Niederländer behielten?
    options: [Pfeffer, Zimt, Vanille, Muskat]
  - ask: In welcher Sprache tagte die Gewerkschaft der Bagelbäcker?
    options: [Polnisch, Jiddisch, Niederländisch, Italienisch]
  - ask: Womit ist Walter De Marias Loft in SoHo gefüllt?
    options: [Mit Erde, Mit Salz, Mit Wasser, Mit Federn]
  - ask: Wo wurde 1935 ein Alligator aus einem Schacht gezogen?
    options: [Auf Coney Island, In der Wall Street, In East Harlem, In Chinatown]
  - ask: Welchen Laut zählte William Labov in den Kaufhäusern?
    options: [Das T, Das R, Das H, Das L]
say:
  stoop: Stuhp
