name: Shanghai
tagline: Zwei Jahrhunderte, getrennt durch einen Fluss
chapters:
  origins:
    title: Eine Stadt, drei Regierungen
    body: |
      Shanghai war kein verschlafenes Fischerdorf, als die Fremden kamen. Es war ein reger Baumwollhafen, seit den 1550er Jahren gegen Piraten ummauert. Dann zwang 1842 die Niederlage im Opiumkrieg China, ihn britischen Händlern zu öffnen.

      Bald gab es drei Städte in einer, die Internationale Niederlassung, die Französische Konzession und das chinesische Shanghai. Jede hatte eigene Polizisten und Gesetze, sogar die Stromspannung wechselte. Ein Dieb entkam, indem er die Straße überquerte. Für China war das demütigend, doch durch die Lücken schlüpfte allerlei. 1921 wurde im französischen Viertel die Kommunistische Partei gegründet. Später fanden rund zwanzigtausend europäische Juden in der Stadt Zuflucht.

      Die Konzessionen endeten in den 1940er Jahren. Suchst du heute die französische Grenze, achte auf die Platanen.
  food:
    title: Wie die Suppe hineinkommt
    body: |
      Niemand spritzt sie ein. Die Suppe in einem Xiaolongbao kommt fest hinein, als Gelee aus stundenlang gekochter Schweineschwarte. Der Koch mischt es unter die Füllung und schließt den Teig mit einem Wirbel winziger Falten. Dann lässt der Dampf es schmelzen.

      Als Heimat gilt Nanxiang, heute ein Vorort, wo der Ladenbesitzer Huang Mingxian die Teigtasche in den 1870er Jahren vervollkommnet haben soll. Der Name heißt einfach Körbchenbrötchen. Es gibt auch einen derberen Vetter, Shengjian, der gebraten wird, bis der Boden knuspert.

      Beide können Anfänger verbrühen und Nachbarn bekleckern. Heb deines also am Knoten an, setz es auf den Löffel und knabbere ein Fensterchen hinein. Schlürf die Suppe. Gib schwarzen Essig und Ingwer dazu, und erst dann beiß zu.
  hiddenGems:
    title: Architektur für Rinder
    body: |
      Eines der schönsten Gebäude Shanghais wurde für Kühe entworfen. Es steht an einem Kanal in Hongkou, hinter einem Betongitter aus Kreisen und Quadraten, und heißt nach dem Jahr seiner Fertigstellung, 1933.

      Dies war der städtische Schlachthof. Innen steckt ein runder Turm in einem eckigen Block, und über zwanzig Brücken springen kreuz und quer dazwischen. Jede Eigenheit hatte ihren Zweck. Die Rampen sind rau, damit Hufe nicht rutschten. Die Breite der Brücken regelte den Strom der Tiere. Über enge Wendeltreppen konnten Arbeiter ausweichen, und die Säulen spreizen sich wie Schirme, um ohne Balken auszukommen.

      Später wurden hier Arzneien hergestellt, heute gibt es Ateliers und ein Theater. Sogar Brautpaare kommen für ihre Hochzeitsfotos her.
  legends:
    title: Der Drache unter der Hochstraße
    body: |
      Shanghais Hochstraßen ruhen auf Tausenden nackter Betonpfeiler. Nur einer, dort wo die Yan'an-Straße die Nord-Süd-Achse kreuzt, ist silbrig verkleidet und mit goldenen Drachen bedeckt. Jeder Taxifahrer sagt dir, warum.

      In den 1990er Jahren, so geht die Geschichte, ließ sich dort kein einziger Pfahl in den Boden rammen. Schließlich rief man diskret einen ehrwürdigen Mönch. Er erklärte, darunter schlafe ein Drache, betete, bis das Tier umzog, und nannte die Stunde für den nächsten Versuch. Die Pfähle glitten hinein. Weil er ein Geheimnis des Himmels verraten hatte, starb der Mönch bald darauf.

      Die Ingenieure haben geduldig erklärt, es habe keinen Mönch gegeben, und der Pfeiler sei nur wegen seiner Dicke verziert worden. Ihre Fassung hat sich nie durchgesetzt.
  language:
    title: Der Bach, der zum Akzent wurde
    body: |
      Hört ein Pekinger zwei Shanghaier Großmüttern zu, versteht er so gut wie nichts. Ihre Sprache gehört zur Wu-Familie und ist weit mehr als ein Akzent des Mandarin. Hallo heißt nong ho. Wir heißt ala, ein Wort, das Zuwanderer aus Ningbo mitbrachten.

      Der Hafen sammelte auch englische Wörter. Aus Zement wurde etwa simenting, aus dem Schnappschloss sibiling. An einem Bach namens Yangjingbang, der das britische vom französischen Viertel trennte, handelte man in behelfsmäßigem Englisch. Gereimte Sprachführer lehrten es mit chinesischen Schriftzeichen.

      Der Bach wurde vor über hundert Jahren zugeschüttet und liegt unter der Yan'an-Straße. Sein Name aber fließt weiter. Radebrechst du hier irgendeine Sprache, auch die einheimische, sagt man dir freundlich, du seist sehr yangjingbang.
landmarks:
  the-bund:
    name: Der Bund
    teaser: Ein Treidelpfad, verkleidet als europäische Hauptstadt.
    story: |
      Kehr dem Fluss den Rücken und such den Uhrturm. Das ist das Zollhaus, daneben steht eine Bank mit Kuppel von 1923, deren Mosaiken die Mao-Jahre verdeckt überstanden. Weiter rechts markiert die grüne Pyramide das Peace Hotel. Bund bedeutet Damm, das Wort kam aus Indien. Jetzt dreh dich um. Fast alles am anderen Ufer ist seit 1990 entstanden.
  yu-garden:
    name: Yu-Garten
    teaser: Das Geschenk eines Sohnes an die Eltern, samt Drachen.
    story: |
      Der Ming-Beamte Pan Yunduan begann diesen Garten 1559, um seine alten Eltern zu erfreuen. Er ist klein, darum windet sich jeder Weg, bis er endlos wirkt. Such die Drachen, deren Ziegelleiber sich über die Mauern schlängeln. Dann finde den Kostbaren Jadefelsen. Er ist so durchlöchert, dass darunter entzündeter Weihrauch aus jeder Öffnung quellen soll.
  oriental-pearl:
    name: Oriental Pearl Tower
    teaser: Perlen aller Größen, auf einen Sendemast gefädelt.
    story: |
      Zähl die großen und kleinen Kugeln, du solltest auf elf kommen. Der Turm wurde 1994 fertig, als dieses Ufer vor allem aus Kais, Lagerhäusern und Baustellen bestand. Seine Form wird oft mit einem Tang-Gedicht verbunden, in dem Lautentöne wie Perlen auf einen Jadeteller fallen. Er war einmal Chinas höchstes Bauwerk. Heute schauen die Nachbarn auf ihn herab.
quiz:
  - ask: Welche Bäume verraten die frühere Französische Konzession?
    options: [Weiden, Platanen, Ginkgos, Palmen]
  - ask: Wie kommt die Suppe in ein Xiaolongbao?
    options: [Mit einer Spritze, Durch einen Halm, Als Gelee, Durch Einweichen]
  - ask: Als was wurde das Gebäude namens 1933 errichtet?
    options: [Als Schlachthof, Als Gefängnis, Als Ballhaus, Als Parkhaus]
  - ask: Wer löste laut den Taxifahrern das Problem mit dem Pfeiler?
    options: [Ein Taucher, Eine Schülerin, Ein Schiffer, Ein Mönch]
  - ask: Was war der Yangjingbang ursprünglich?
    options: [Eine Zeitung, Ein Teehaus, Eine Straßenbande, Ein Bach]
say:
  Xiaolongbao: Schjaulongbau
  Yangjingbang: Jangdschingbang
