name: Zürich
tagline: Nüchtern am See und heimlich ziemlich schräg
chapters:
  origins:
    title: Die Frau, die die Schlüssel übergab
    body: |
      Zürich betritt die Geschichte beim Kassieren. Sein römischer Name Turicum steht zuerst auf einem Grabstein, den der Vorsteher der Zollstation seinem kleinen Sohn setzte. Der Tarif lag bei zweieinhalb Prozent.

      Überraschender ist, wer später das Sagen hatte. 853 gründete ein Enkel Karls des Großen das Kloster Fraumünster für seine Tochter Hildegard. Dessen Äbtissinnen hielten mit der Zeit die Märkte ab, nahmen die Zölle ein und prägten die Münzen. Jahrhundertelang war Zürichs offizieller Stadtherr eine Dame.

      Die letzte hieß Katharina von Zimmern. 1524, als Zwingli am anderen Ufer die Reformation predigte und die Stimmung kochte, übergab sie die Abtei samt Vermögen der Stadt, um den Frieden zu wahren. Dann heiratete sie mit weit über vierzig einen Ritter und bekam eine Tochter.
  food:
    title: Nur ein kleines Mus
    body: |
      Das ernsthafteste Frühstück der Welt war als Vorspeise gedacht. Um 1900 befand Doktor Maximilian Bircher-Benner, rohes Obst sei gespeichertes Sonnenlicht, während die Ärzte noch an Fleisch glaubten. In seinem Sanatorium am Zürichberg begann das Essen mit einem geriebenen Apfel samt Gehäuse, dazu Zitronensaft, Kondensmilch, Nüsse und ein Löffel eingeweichte Haferflocken.

      Er nannte es Apfeldiätspeise. Alle anderen sagten Müesli, kleines Mus. Die Patienten gingen um neun ins Bett und arbeiteten im Garten. Thomas Mann, einer von ihnen, sprach von einem hygienischen Zuchthaus.

      Zürich isst sein Birchermüesli noch immer, oft am Abend und inzwischen mit Rahm. Sprich unbedingt das E in der Mitte mit. Ohne es bestellst du im hiesigen Dialekt eine kleine Maus.
  hiddenGems:
    title: Ausweis abgeben, Blumen ansehen
    body: |
      Um die schönste Decke Zürichs zu sehen, musst du dich der Polizei stellen. In ihre Wache an der Limmat gelangt man durch den Keller eines früheren Waisenhauses, und Anfang der Zwanzigerjahre fand die Stadt ihn zu düster.

      Den Auftrag bekam Augusto Giacometti, ein Verwandter des berühmten Bildhauers der dünnen Menschen. Zugleich sollten arbeitslose Maler etwas verdienen. Gemeinsam überzogen sie die Gewölbe mit Blüten in glühendem Rot, Orange und Ocker, sodass du dich fühlst wie in einer Laterne. An den Wänden gehen Maurer, Zimmerleute und Astronomen ihrer Arbeit nach.

      Die Zürcher sagen Blüemlihalle dazu, Halle der Blümchen. Die Besuche sind kurz und beaufsichtigt, also nimm einen Ausweis mit. Fast alle werden wieder freigelassen.
  legends:
    title: Vierzig Schritte bergauf
    body: |
      Das alte Zürcher Siegel zeigt drei Leute, die sich den Kopf halten, und das liegt nicht an den Preisen. Es sind Felix, seine Schwester Regula und ihr Diener Exuperantius, Christen, geflohen aus einer römischen Legion aus Ägypten.

      Der Legende nach ließ der Statthalter sie auf einer kleinen Limmatinsel enthaupten. Darauf standen die drei auf, nahmen ihre Köpfe, gingen vierzig Schritte den Hügel hinauf und legten sich dort nieder, wo sie begraben sein wollten.

      Jahrhunderte später jagte Karl der Große einen Hirsch von Aachen bis hierher, und genau an der Stelle ging sein Pferd in die Knie. Er verstand den Wink und gründete das Grossmünster. Die Wasserkirche markiert die Insel. Du kannst die Strecke selbst abschreiten, mit aufgesetztem Kopf geht es leichter.
  language:
    title: Gesprochen ja, buchstabiert nein
    body: |
      Deutsche, die herziehen, erleben einen Schock. Sie können jedes Schild lesen und verstehen im Tram kein Wort. Zürich schreibt Hochdeutsch, spricht aber Züritüütsch, der Banker so stolz wie der Klempner. Eine amtliche Rechtschreibung gibt es nicht, also tippt jeder, wie er mag.

      Man grüßt mit Grüezi. Man dankt mit merci vilmal, halb französisch, halb deutsch. Fast alles wird mit der Endung li gemütlicher. Und früher oder später sollst du Chuchichäschtli sagen, was Küchenschrank heißt und klingt, als schleife man einen über den Boden.

      Merken musst du dir den Uusgang. In Deutschland ist ein Ausgang bloß eine Tür. Wer hier in den Ausgang geht, macht die Nacht durch, vermutlich an der Langstrasse und vermutlich bis zum ersten Tram.
landmarks:
  grossmunster:
    name: Grossmünster
    teaser: Eine leergeräumte Kirche mit Fenstern aus Steinscheiben.
    story: |
      Hoch am Turm zum Fluss hin sitzt Karl der Große, das Schwert auf den Knien. Drinnen gibt es sehr wenig, und genau darum geht es. Zwingli begann hier 1519 zu predigen, und bald waren Statuen, Altäre und sogar die Orgel fort. Seither kehrt die Farbe zurück. Such Sigmar Polkes Fenster aus Achat, so dünn geschnitten, dass das Licht hindurchscheint.
  cabaret-voltaire:
    name: Cabaret Voltaire
    teaser: In diesem Hinterzimmer verlor die Kunst absichtlich den Verstand.
    story: |
      1916, mitten im Krieg, eröffneten Hugo Ball und Emmy Hennings in diesem Eckhaus ein Kabarett. Ball trug Gedichte ohne Wörter vor, in einem so steifen Pappkostüm, dass man ihn auf die Bühne tragen musste. Sie nannten es Dada. Schau nun die Spiegelgasse hinauf. In Nummer vierzehn wohnte Lenin, und gefährlich wirkten damals die Künstler.
  polybahn:
    name: Polybahn
    teaser: Eine kleine rote Bahn, deren ganze Reise ein Hang ist.
    story: |
      Sieh zu, wie ein roter Wagen seitlich aus einem Haus gleitet und die Straße überquert. Seit 1889 zieht diese Standseilbahn Studenten zum Polytechnikum hinauf, anfangs mit Wassertanks als Antrieb. Stell dich für die kurze Fahrt auf die offene Plattform. Oben warten eine Terrasse mit Aussicht und die Hochschule, bei deren Aufnahmeprüfung der junge Einstein durchfiel.
quiz:
  - ask: Wer war jahrhundertelang offiziell Stadtherr von Zürich?
    options: [Ein Bischof, Eine Äbtissin, Ein Zöllner, Ein Herzog von Savoyen]
  - ask: Was war die Hauptzutat des ursprünglichen Müesli?
    options: [Apfel, Hafer, Joghurt, Honig]
  - ask: Wo liegt die Blüemlihalle?
    options: [In einer Bank, In einem Bahnhof, In einer Polizeiwache, In einem Spital]
  - ask: Welches Tier jagte Karl der Große bis nach Zürich?
    options: [Einen Eber, Einen Wolf, Einen Bären, Einen Hirsch]
  - ask: Was ist ein Chuchichäschtli?
    options: [Ein Küchenschrank, Ein Käsekuchen, Eine Kuhglocke, Ein Nachttram]
