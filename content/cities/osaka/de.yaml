name: Osaka
tagline: Erst essen, dann feilschen, zuletzt lachen
chapters:
  origins:
    title: Reis verkaufen, der noch nicht gewachsen ist
    body: |
      Osaka versuchte es als Hauptstadt, unter dem Namen Naniwa. Es versuchte es als Festung, als Toyotomi Hideyoshi 1583 seine Burg begann. Doch nachdem sich die Shogune in Edo niedergelassen hatten, fand die Stadt ihre wahre Berufung, das Geschäft.

      Die Fürsten trieben ihre Steuern in Reis ein und verschifften ihn zum Verkauf hierher. Ihre Speicher säumten die Kanäle, und Osaka hieß bald die Küche der Nation. Die Kaufleute hatten das Säckeschleppen satt und handelten lieber mit Scheinen. Dann mit Versprechen auf den Preis der nächsten Saison. 1730 wurde die Börse von Dojima zugelassen, die oft als erster organisierter Terminmarkt der Welt gilt.

      Die Kurse flogen mit Flaggen von Hügel zu Hügel. Offiziell standen Kaufleute unter Samurai, Bauern und Handwerkern. Sie ertrugen es, denn die Samurai schuldeten ihnen Geld.
  food:
    title: Die Bemerkung eines Kunden
    body: |
      In den Dreißigerjahren buk der Straßenhändler Tomekichi Endo kleine Teigkugeln mit Rindfleisch. Sie hießen Radio-yaki, weil Radios das Modernste waren, was es gab. Dann, so erzählt man, erwähnte ein Kunde, im nahen Akashi nehme man Oktopus.

      Endo probierte es 1935, und Takoyaki war geboren. Sieh einem Koch an der Eisenplatte mit ihren Mulden zu, wie er Dutzende mit einem Spieß wendet, bis jede kugelrund ist. Die meisten Stände geben braune Soße dazu und Fischflocken, die in der Hitze winken. Im Aizuya, dem Lokal seiner Familie, gibt es sie noch pur.

      Angeblich besitzt jeder Haushalt in Osaka eine Takoyaki-Pfanne. Die Stadt hat ein Wort für ihre Schwäche, Kuidaore, sich in den Ruin essen. Aber warte einen Moment. Innen sind sie wie Lava.
  hiddenGems:
    title: Der Gott im grünen Mantel
    body: |
      Eine Minute vom Neonlicht Dotonboris entfernt hört der Lärm plötzlich auf. Eine Steingasse, kaum breit genug für zwei Schirme, führt an winzigen Bars vorbei zum Tempel Hozenji. Dort steht zwischen Laternen eine Gestalt ohne Gesicht.

      Es ist Fudo Myoo, ein grimmiger Wächter mit Schwert und Reißzähnen. Er überstand die Luftangriffe, bei denen 1945 der Tempel verbrannte. Danach, heißt es, bespritzte ihn eine Betende mit dem Wasser, das als Opfergabe dastand. Andere machten es ihr nach und haben nie wieder aufgehört. Heute ist er von Kopf bis Fuß mit dickem, weichem Moos bedeckt.

      Köche und Wirtinnen besuchen ihn vor der Nachtschicht. Nimm die Kelle, wünsch dir etwas und hilf mit, dass er grün bleibt.
  legends:
    title: Der Colonel im Kanal
    body: |
      1985 spielten die Hanshin Tigers, Osakas geliebtes Baseballteam, die Saison ihres Lebens. Die Fans feierten am Dotonbori-Kanal, riefen die Spieler auf, und für jeden Namen sprang ein Doppelgänger hinein. Nur sah niemand aus wie Randy Bass, der bärtige Schlagmann aus Amerika. Also holten sie vor einem Hähnchenlokal die Figur von Colonel Sanders und warfen die.

      Der Colonel ging unter. Nach dem Titel jenes Jahres taten das auch die Tigers, sie wurden immer wieder Letzter. Man sprach von einem Fluch. Taucher suchten vergeblich.

      2009 fanden Arbeiter ihn endlich im Schlamm, ohne Brille und linke Hand. Er wurde gereinigt und in einem Schrein gesegnet. Mit dem Verzeihen ließ er sich Zeit, doch 2023 wurden die Tigers wieder japanischer Meister.
  language:
    title: Einer muss ja warum fragen
    body: |
      Halb Japan glaubt, in Osaka komme man witzig zur Welt. Das liegt auch am Tonfall, denn sehr viele Komiker des Landes sprechen ihn. Die Firma Yoshimoto füllt hier seit 1912 die Theater, vor allem mit Manzai, einem Duo in Höchstgeschwindigkeit.

      Der eine, der Boke, sagt etwas Blödsinniges. Der andere, der Tsukkomi, muss ihn sofort zurechtweisen, meist mit den Worten nande ya nen. Ungefähr, warum denn bloß? Die Einheimischen verfallen im Alltag in diese Rollen, und einen Unsinn unwidersprochen zu lassen, ist fast unhöflich.

      Der Rest des Dialekts kommt vom Ladentisch. Danke heißt ookini. Der alte Gruß lautet mokarimakka, verdienst du gut? Wie reich du auch bist, die richtige Antwort ist bochi bochi denna. Ach, es geht so.
landmarks:
  osaka-castle:
    name: Burg Osaka
    teaser: Die Mauern sind vom Shogun. Den Turm haben die Nachbarn bezahlt.
    story: |
      Hideyoshis Burg fiel 1615, und die siegreichen Tokugawa begruben sie unter ihrer eigenen. Von ihnen stammen diese gewaltigen Mauern, errichtet von Fürsten, die um den größten Stein wetteiferten. Der Turm ist von 1931, aus Beton und mit Spenden der Bürger bezahlt. Schau zum obersten Stockwerk, wo goldene Tiger auf Schwarz umherstreifen, Hideyoshis Geschmack zu Ehren.
  tsutenkaku:
    name: Tsutenkaku
    teaser: Reib die Füße eines Gottes, der in Missouri erfunden wurde.
    story: |
      Der erste Turm von 1912 sah aus wie der Eiffelturm auf dem Triumphbogen. Im Krieg wurde er verschrottet, und die Ladenbesitzer des Viertels kämpften für diesen, eröffnet 1956. Nachts zeigen die Lichter an der Spitze das Wetter von morgen. Oben sitzt Billiken, ein grinsender Glücksbringer, entworfen von einer amerikanischen Kunstlehrerin. Man rieb seine Sohlen so eifrig, dass er ersetzt werden musste.
  shitennoji:
    name: Shitennoji
    teaser: Seit vierzehn Jahrhunderten kümmert sich dieselbe Baufirma darum.
    story: |
      Der Überlieferung nach gründete Prinz Shotoku diesen Tempel 593, mit Zimmerleuten aus Korea. Ihre Firma, Kongo Gumi, gibt es noch. An Arbeit fehlte es nie, denn Feuer, Taifune und Bomben zerstörten die Hallen immer wieder. Tor, Pagode und Haupthalle stehen in einer geraden Linie, wie von Anfang an. Zur Tagundnachtgleiche sinkt die Sonne durch das steinerne Tor im Westen.
quiz:
  - ask: Womit wurde an der Börse von Dojima gehandelt?
    options: [Mit Seide, Mit Tee, Mit Reis, Mit Kupfer]
  - ask: Was steckte in Radio-yaki, bevor der Oktopus kam?
    options: [Rindfleisch, Aal, Süße Bohnen, Salzpflaume]
  - ask: Warum ist die Statue im Hozenji grün?
    options: [Sie ist aus Jade, Ihre Bronze ist gealtert, Neonlicht bescheint sie, Moos bedeckt sie]
  - ask: Wen sollte die Figur von Colonel Sanders darstellen?
    options: [Einen Baseballspieler, Den Bürgermeister, Einen Sumomeister, Einen Filmstar]
  - ask: Wonach fragt der alte Gruß mokarimakka?
    options: [Ob du gegessen hast, Ob du gut verdienst, Wohin du gehst, Wie es deiner Mutter geht]
say:
  Hozenji: Hosendschi
  Dojima: Dodschima
  bochi: botschi
