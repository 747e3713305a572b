name: Chicago
tagline: Die Stadt, die ihren Fluss umdrehte
chapters:
  origins:
    title: Eine Stadt wird aus dem Schlamm gehoben
    body: |
      Chicago hatte die perfekte Lage und einen furchtbaren Boden. Hier, das wussten die Potawatomi, ließ sich ein Kanu von den Großen Seen zu den Zuflüssen des Mississippi tragen. 1833, als ein Vertrag sie zur Aufgabe ihres Landes zwang, hatte der Ort rund zweihundert Einwohner. Bald hatte er Zehntausende, und die Cholera.

      Das Land lag zu tief zum Entwässern. Also legte man in den 1850er Jahren die Kanäle auf die Straßen und hob dann die Häuser an. Hunderte Männer drehten im Takt an Schraubwinden. Ganze Hotels stiegen samt Gästen empor.

      Das Abwasser lief nun in den Michigansee, aus dem man trank. 1900 löste Chicago auch das und ließ seinen Fluss rückwärts fließen. St. Louis, flussabwärts, zog vor Gericht.
  food:
    title: Wie man einen Braten streckt
    body: |
      In Italien hat niemand je von Italian Beef gehört. Es entstand unter Einwanderern in Chicago, der Stadt der Schlachthöfe, wo sich Arme nur das zäheste Fleisch leisten konnten.

      Angefangen haben soll es vor rund hundert Jahren auf Hochzeiten. Gar das Fleisch langsam mit Knoblauch und Oregano, schneide es papierdünn, tränke es im eigenen Saft, und ein kleiner Braten reicht für alle Gäste. Heute bestellt man in Codewörtern. Sweet heißt mit grüner Paprika. Hot heißt mit Giardiniera, eingelegtem Gemüse in Chiliöl. Beim Combo kommt eine Wurst dazu. Und dipped bedeutet, dass das ganze Sandwich samt Brot baden geht.

      Es gibt eine korrekte Haltung. Am Tresen stehen, Ellbogen aufgestützt, Füße weit nach hinten. Das sieht nach Verhaftung aus, rettet aber die Schuhe.
  hiddenGems:
    title: Die Nische mit Blick auf beide Türen
    body: |
      Fahr mit der Red Line nach Norden bis Uptown und such ein Schild aus grünem Neon. Das Green Mill hat runde Sitznischen, Landschaften in geschwungenen Rahmen und eine Regel. Wenn die Band spielt, ist Ruhe.

      Während der Prohibition war es mit Jack McGurn verbunden, einem Killer von Al Capone. Stammgäste zeigen dir die Nische, in der Capone gesessen haben soll, weil man von dort beide Eingänge sieht. Hinter der Bar führt eine Falltür in Tunnel hinab. Der Jazz geht bis tief in die Nacht.

      Der größte Export des Clubs aber sind Verse. 1986 brachte der frühere Bauarbeiter Marc Smith seinen sonntäglichen Dichterabend hierher, mit einer Jury aus dem Publikum. Er nannte ihn Slam. Die Idee ging um die Welt.
  legends:
    title: Die Kuh war unschuldig
    body: |
      Jedes Kind in Chicago weiß, wer am Großen Brand schuld war. An einem Oktoberabend 1871, so heißt es, war Frau O'Leary beim Melken, als die Kuh eine Laterne umtrat.

      Das Feuer begann tatsächlich in oder bei diesem Stall in der DeKoven Street. Es tötete etwa dreihundert Menschen und machte hunderttausend obdachlos. Doch Catherine O'Leary sagte aus, sie habe im Bett gelegen. Sie war irisch, katholisch und arm, also ein bequemer Sündenbock, und mied fortan die Öffentlichkeit. Jahrzehnte später behauptete ein Reporter, er und seine Freunde hätten die Kuh erfunden.

      1997 sprach der Stadtrat Frau und Tier offiziell frei. Das Grundstück hatte da längst eine passende Verwendung. Chicago bildet dort seine Feuerwehrleute aus.
  language:
    title: Ein Stuhl im Schnee
    body: |
      Der größte Name des Mittleren Westens ist ein Gemüse. Französische Entdecker notierten shikaakwa, in der Sprache der Miami und Illinois der wilde Lauch am Fluss, und daraus wurde Chicago.

      Wer später kam, verbog das Englische ebenso unbekümmert. Im klassischen Akzent dehnt sich das kurze A, bis cat, die Katze, fast wie kjet klingt. Aus the wird da, besonders vor dem Footballteam, da Bears. Turnschuhe sind gym shoes. Die gute Stube zur Straße, der front room, heißt frunchroom.

      Ein kleines Wort hat Gesetzeskraft. Hast du eine Stunde lang einen Parkplatz freigeschaufelt, stellst du einen alten Stuhl darauf und sagst dibs, meins. Keine Vorschrift schützt diesen Stuhl. Kein vernünftiger Mensch rückt ihn weg.
landmarks:
  cloud-gate:
    name: Cloud Gate
    teaser: Versuch, eine einzige Naht zu finden.
    story: |
      Anish Kapoor nannte sie Wolkentor, aber Chicago hatte längst beschlossen, dass sie die Bohne ist. Er dachte an einen Tropfen Quecksilber. Sie besteht aus hundertachtundsechzig Stahlplatten, verschweißt und poliert, bis jede Fuge verschwand. Sieh zu, wie sich die Skyline über ihren Rücken biegt. Geh dann darunter und schau in die Höhlung, wo du dir gleich mehrmals begegnest.
  tribune-tower:
    name: Tribune Tower
    teaser: In seinen Mauern stecken Krümel der Weltwunder.
    story: |
      1922 schrieb die Chicago Tribune einen Wettbewerb für das schönste Bürohaus der Welt aus. Der Sieger trägt eine Krone aus Strebebögen, angeregt von der Kathedrale von Rouen. Der Spaß aber liegt auf Augenhöhe. Korrespondenten der Zeitung brachten Bruchstücke berühmter Orte mit, die sauber beschriftet in den Mauern sitzen. Findest du die Chinesische Mauer und den Parthenon?
  water-tower:
    name: Wasserturm von Chicago
    teaser: Eine Spielzeugburg, die dem Großen Brand standhielt.
    story: |
      All die Türmchen aus gelbem Kalkstein wurden 1869 gebaut, um ein hohes Rohr zu verstecken, das den Wasserdruck ausglich. Zwei Jahre später vernichtete der Große Brand das Viertel, und die Leute orientierten sich am Turm, um die Stelle ihrer Häuser zu finden. Oscar Wilde nannte ihn ein Ungetüm voller Pfefferstreuer. Chicago hat seine feinste Einkaufsstraße um ihn herum gebaut.
quiz:
  - ask: Was tat Chicago 1900 mit seinem Fluss?
    options: [Es überbaute ihn, Es legte ihn trocken, Es benannte ihn um, Es kehrte ihn um]
  - ask: Was bekommst du, wenn du Italian Beef „hot“ bestellst?
    options: [Schmelzkäse, Giardiniera, Geröstetes Brot, Senf]
  - ask: Was ging vom Green Mill aus um die Welt?
    options: [Karaoke, Der Swingtanz, Das Kneipenquiz, Der Poetry Slam]
  - ask: Was steht heute am Ort von O'Learys Stall?
    options: [Eine Feuerwehrschule, Eine Molkerei, Ein Stadion, Ein Gericht]
  - ask: Wonach ist Chicago benannt?
    options: [Nach einem Häuptling, Nach einem Sturmwind, Nach wildem Lauch, Nach einem Fisch]
say:
  Giardiniera: Dschardiniera
  frunchroom: frantschruhm
