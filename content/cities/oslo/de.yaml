name: Oslo
tagline: Zwischen Fjord und Wald
chapters:
  origins:
    title: Drei Jahrhunderte unter anderem Namen
    body: |
      Dreihundert Jahre lang war Oslo sein eigener Vorort.

      Den Sagas zufolge gründete Harald Hardrada die Stadt in den 1040er Jahren, um 1300 wurde sie Sitz des norwegischen Königs. Sie war aus Holz und brannte immer wieder. Nach dem Feuer von 1624 verlor Christian IV., der von Kopenhagen aus regierte, die Geduld. Er schickte die Bürger über die Bucht, in ein Raster breiter Straßen unter den Kanonen von Akershus, und nannte das Ergebnis Christiania. Der alte Ort blieb dem Vieh und den Armen, die weiter Oslo dazu sagten.

      Im unabhängigen Norwegen störte der Name eines Dänenkönigs, und 1925 holte sich die Stadt ihren eigenen zurück. Christian ist gewissermaßen noch da, als riesiger Bronzehandschuh, der auf den Boden zeigt.
  food:
    title: Ein Frühstück geht um die Welt
    body: |
      Gegen halb zwölf wickeln in einer der reichsten Städte der Erde Direktorinnen wie Busfahrer ein paar Scheiben Brot aus. Das ist die Matpakke, das Pausenbrot, und sie verdankt viel einem Schularzt.

      In den 1920er Jahren hatte Carl Schiøtz Tausende Kinder der Stadt vermessen und hielt wenig von ihrem warmen Schulessen. An dessen Stelle trat das Oslo-Frühstück, mit Milch, Vollkornbrot, Käse und einem Apfel oder einer rohen Möhre. Noch in Australien machten Schulen es nach. Gemeinden ohne Geld baten die Kinder, dasselbe von zu Hause mitzubringen.

      Sie haben nie damit aufgehört. Die Brote sind bis heute offen, oft mit süßem Braunkäse belegt und durch kleine Blättchen getrennt. Natürlich hat dieses Papier ein eigenes Wort, Mellomleggspapir.
  hiddenGems:
    title: Der andere Vigeland
    body: |
      Alle besuchen den Skulpturenpark von Gustav Vigeland. Nur wenige fahren mit der U-Bahn hinauf nach Slemdal zu seinem jüngeren Bruder.

      Emanuel Vigeland baute dort 1926 eine Backsteinhalle, die sein Museum werden sollte. Später mauerte er die Fenster zu und machte sie zu seinem Grab. Rund zwanzig Jahre lang bemalte er Wände und Gewölbe mit einem einzigen riesigen Fresko, Vita, voller nackter Gestalten, die lieben, gebären und sterben. Das Licht ist so schwach, dass du zuerst nichts siehst. Dann tauchen sie langsam auf. Jeder Schritt hallt viele Sekunden nach, und Musiker kommen für Aufnahmen her.

      Seine Asche steht in einer Steinurne über der Tür, und die Tür ist sehr niedrig. So verneigt sich jeder beim Gehen vor Emanuel. Zu Lebzeiten geschah ihm das selten.
  legends:
    title: Der Mühlstein, der schwamm
    body: |
      Schau in Oslo auf einen Kanaldeckel. Da sitzt ein junger Mann mit drei Pfeilen und einem Mühlstein, zu seinen Füßen liegt eine Frau.

      Das ist Hallvard, der Schutzheilige der Stadt. 1043, so die Legende, wollte er gerade über den Drammensfjord rudern, als eine Schwangere um Hilfe flehte. Drei Männer verfolgten sie und nannten sie eine Diebin. Er hielt sie für unschuldig und bot an, den Schaden zu zahlen. Sie erschossen ihn mit Pfeilen und töteten auch die Frau. Dann versenkten sie ihn mit einem Mühlstein am Hals. Doch der Leichnam stieg samt Stein empor.

      Sein Schrein stand im alten Dom, heute eine Ruine. Andere Städte wählten einen Krieger für ihr Siegel. Oslo wählte einen, der zu einer Fremden hielt.
  language:
    title: Ein Buchstabe, zwei Ufer
    body: |
      Bitte jemanden in Oslo, die Straße zu sagen. Hörst du gaten, sprichst du vermutlich mit dem Westen. Hörst du gata, mit dem Osten.

      Die traditionelle Grenze ist die Akerselva, der kleine Fluss, der die Fabriken antrieb. Im Westen wohnten Beamte und Kaufleute, deren Sprache aus dem geschriebenen Dänisch erwuchs. Im Osten wohnten die Arbeiter, mit Endungen auf A und der Gewohnheit, auf die erste Silbe zu hauen, sodass die Banane zur Bannan wird. Dazu kam das dicke L, ein Zungenschlag, den wohlerzogene Kinder zu meiden hatten.

      Der Abstand ist geschrumpft, und der Osten hat Neues zu bieten. Jugendliche beteuern dort mit dem arabischen wolla, dass sie die Wahrheit sagen. Das hörst du inzwischen an beiden Ufern.
landmarks:
  city-hall:
    name: Osloer Rathaus
    teaser: Den Friedensnobelpreis gibt es zwischen zwei Blöcken Braunkäse.
    story: |
      Einheimische vergleichen die beiden Backsteintürme mit Blöcken von braunem Ziegenkäse. Eröffnet wurde das Haus 1950, nachdem der Krieg den Bau unterbrochen hatte. Geh zum Hof auf der Stadtseite, wo bemalte Holzreliefs die nordischen Mythen erzählen. Tritt dann in die große Halle voller Wandbilder. An jedem zehnten Dezember wird hier der Friedensnobelpreis überreicht. Die übrigen gibt es in Stockholm.
  akershus:
    name: Festung Akershus
    teaser: Oft belagert, nie von einem fremden Heer erstürmt.
    story: |
      Folge den Wällen und sieh, wie die Burg den Hafen beherrscht. Sie wurde um 1300 begonnen, und kein fremder Belagerer nahm sie je ein. Christian IV. fügte die Renaissance hinzu, darunter die schlanken Türme. 1940 fiel sie kampflos an die Deutschen, später wurden hier norwegische Widerstandskämpfer erschossen. Ein Mahnmal bezeichnet die Stelle, und ein Museum in der Festung erzählt ihre Geschichte.
  fram:
    name: Polarschiff Fram
    teaser: Gebaut, um vom Eis gequetscht zu werden.
    story: |
      Das spitze Gebäude ist ein Zelt für ein Schiff. Sieh dir drinnen den Rumpf an, rund wie eine Schüssel. Fridtjof Nansen wollte ein Schiff, das vom Eis gehoben statt zerdrückt wird, und ließ es 1893 absichtlich in der Arktis einfrieren. Drei Jahre später kam es heil heraus. Roald Amundsen fuhr damit später nach Süden, dem Pol entgegen. Der Name bedeutet vorwärts.
quiz:
  - ask: Wie hieß Oslo nach dem Brand von 1624?
    options: [Christiania, Haraldsborg, Fredrikstad, Nidaros]
  - ask: Für wen wurde das Oslo-Frühstück erdacht?
    options: [Für Seeleute, Für Skiläufer, Für Schulkinder, Für Soldaten]
  - ask: Warum verneigt man sich beim Verlassen von Emanuel Vigelands Grab?
    options: [Ein Wärter verlangt es, Um ins Gästebuch zu schreiben, Um eine Glocke zu läuten, Die Tür ist sehr niedrig]
  - ask: Was hält der heilige Hallvard außer drei Pfeilen?
    options: [Ein Ruder, Einen Mühlstein, Einen Schlüssel, Einen Fisch]
  - ask: Was trennt traditionell Oslos zwei Sprechweisen?
    options: [Eine Bahnlinie, Der Schlosspark, Die Stadtmauer, Ein Fluss]
say:
  Schiøtz: Schötz
  Vigeland: Wiegelann
