name: Sansibar
tagline: Korallenmauern, geschnitzte Türen und Nelkenduft
chapters:
  origins:
    title: Der Sultan zieht um
    body: |
      Um 1840 tat der Herrscher von Oman etwas Erstaunliches. Er verlegte seine Hauptstadt von Maskat auf eine Insel vor Afrika. Sayyid Said folgte dem Monsun, der seit Jahrhunderten Daus an diese Swahiliküste trug.

      Er ließ Gewürznelken pflanzen. Kaufleute aus Arabien und Indien bauten hohe Häuser aus Korallenstein, deren geschnitzte Türen ihren Reichtum zeigten, und Stone Town nahm Gestalt an. Dieser Reichtum beruhte auf Elfenbein und auf versklavten Menschen, die Nelken pflückten oder nach Übersee verkauft wurden.

      Dann übernahmen die Briten die Macht. Als ihnen 1896 ein Sultan trotzte, dauerte der Krieg etwa achtunddreißig Minuten. Der letzte Sultan floh 1964 vor einer blutigen Revolution, und Sansibar schloss sich mit Tanganjika zusammen. Im Namen Tansania hörst du beide.
  food:
    title: Eine Pizza, die kein Italiener kennt
    body: |
      Wenn die Sonne ins Meer sinkt, bauen Köche in den Gärten von Forodhani ihre Tische auf. Der Name bedeutet beim Zoll, und alles, was je durch diesen Hafen ging, scheint auf dem Grill gelandet zu sein.

      Bestell eine Sansibar-Pizza. Der Koch zieht den Teig hauchdünn aus, füllt ihn mit Hackfleisch, Zwiebeln, Ei und Mayonnaise, faltet ihn und brät ihn. Probier danach Urojo, eine säuerliche gelbe Suppe mit Mango, voller Kartoffeln und frittierter Bällchen nach indischer Art. Man nennt sie auch Zanzibar Mix.

      Zu trinken gibt es Zuckerrohr, vor deinen Augen mit Ingwer und Limette gepresst. Nimm dein Glas mit zur Ufermauer. Die halbe Stadt sitzt schon dort, und niemand hat es eilig.
  hiddenGems:
    title: Der Palast der entflohenen Prinzessin
    body: |
      Nördlich der Stadt stehen am Meer die dachlosen Mauern des Palastes von Mtoni. Den Hof und die Bäder kannst du noch erkennen. Rund tausend Menschen lebten einst hier, zwischen Pfauen und Gazellen.

      Das wissen wir von einem Mädchen, das hier 1844 zur Welt kam. Prinzessin Salme, eine Tochter des Sultans, brachte sich heimlich das Schreiben bei, mit dem Schulterblatt eines Kamels als Tafel. Später verliebte sie sich in einen deutschen Kaufmann, floh auf einem britischen Kriegsschiff und wurde Emily Ruete aus Hamburg.

      Früh verwitwet, schrieb sie ihre Memoiren einer arabischen Prinzessin, die diese leeren Räume mit Leben füllen. Sie starb 1924 in Deutschland. Mit ins Grab kam ein Säckchen Sand aus Sansibar.
  legends:
    title: Die Leoparden der Hexer
    body: |
      Sansibar hatte einst einen eigenen kleinen Leoparden. Nach dem Glauben der Insel hatte er auch Besitzer.

      Manche Hexer, sagten die Dorfleute, hielten Leoparden im Busch versteckt. Sie fütterten sie, züchteten sie und schickten sie nachts los, um einen Nachbarn zu erschrecken oder seine Ziegen zu reißen. Ein Leopard nahe beim Haus hatte also gewiss einen Auftrag. Nach der Revolution von 1964 führte ein berühmter Hexenjäger namens Kitanzi einen Feldzug gegen die Tiere und ihre angeblichen Halter.

      Die Geschichte half, ihren Helden auszurotten. Die meisten Forscher halten ihn für ausgestorben, und dem Museum der Stadt blieb ein verblichenes Präparat. Doch am Wald von Jozani will man ihn noch immer sehen. Findest du keinen, sagen manche, dann versteckt sein Halter ihn gut.
  language:
    title: Lies mein Kleid
    body: |
      Als man um 1930 das Standardswahili festlegte, war Kiunguja das Vorbild, die Mundart dieser Stadt. Es ist eine Bantusprache mit dem Gepäck eines Seemanns. Kitabu, das Buch, kam aus dem Arabischen. Meza, der Tisch, kam aus dem Portugiesischen.

      Hier trägt man die Sprache auch am Leib. Auf die Kanga, ein buntes Baumwolltuch, ist am Rand ein Spruch gedruckt. Eine Frau kann damit einer Freundin danken oder eine Rivalin warnen, ohne den Mund zu öffnen. Ein beliebtes Sprichwort lautet haraka haraka haina baraka. Auf Eile liegt kein Segen.

      Befolgen kannst du es auf einer Baraza, der Steinbank vor dem Haus. Das Wort bedeutet auch Ratsversammlung. In Stone Town sind Hinsetzen und Beraten ein und dasselbe.
landmarks:
  old-fort:
    name: Altes Fort
    teaser: Diese Zinnen hüteten Soldaten, Gefangene und einen Tennisclub.
    story: |
      Sieh dir die rauen braunen Mauern genau an, sie sind aus Korallenstein. Die Omaner errichteten das Fort um 1700, nach der Vertreibung der Portugiesen, an der Stelle einer portugiesischen Kirche. Später diente es als Gefängnis, als Bahndepot und sogar als Tennisclub für Damen. Geh hinein zum Freilichttheater, wo an Festivalabenden heute die Musiker die Stellung halten.
  christ-church:
    name: Christuskathedrale
    teaser: Eine Kathedrale auf dem Boden, auf dem Menschen verkauft wurden.
    story: |
      Hier lag Sansibars Sklavenmarkt, bis er 1873 geschlossen wurde. Anglikanische Missionare bauten an dieser Stelle ihre Kathedrale, und der Altar soll dort stehen, wo der Peitschenpfahl war. Such drinnen ein kleines Kreuz aus dem Baum, unter dem David Livingstones Herz begraben wurde. Halte dann draußen am Mahnmal inne, wo fünf Gestalten mit Ketten am Hals in einer Grube stehen.
quiz:
  - ask: Aus welcher Stadt verlegte Sayyid Said seinen Sitz?
    options: [Aden, Kairo, Mombasa, Maskat]
  - ask: Was ist Urojo?
    options: [Ein Fladenbrot, Ein Kaffee, Eine Suppe, Eine Süßigkeit]
  - ask: Was kam mit Prinzessin Salme ins Grab?
    options: [Ein Schlüssel, Ein Säckchen Sand, Eine Pfauenfeder, Eine Nelkenkette]
  - ask: Welche Tiere sollen die Hexer gehalten haben?
    options: [Leoparden, Krokodile, Adler, Pythons]
  - ask: Was ist in Stone Town eine Baraza?
    options: [Ein Segel, Eine Steinbank, Eine Trommel, Ein Baumwolltuch]
