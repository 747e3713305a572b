name: Peking
tagline: Eine Kaiserstadt entlang einer einzigen Linie
chapters:
  origins:
    title: Der Onkel, der die Hauptstadt verlegte
    body: |
      Seinen Rang verdankt Peking einem Familienstreit. Kublai Khan hatte von hier aus geherrscht, doch als die Ming die Mongolen vertrieben, regierten sie in Nanjing und ließen einen Prinzen den Norden bewachen.

      Dieser Prinz erhob sich gegen den eigenen Neffen und nahm ihm den Thron. Als Yongle-Kaiser fühlte er sich im Süden nie wohl, und so nannte er 1403 seine alte Hochburg Beijing, nördliche Hauptstadt. Das Holz kam aus den Wäldern Sichuans, das Getreide über den Kaiserkanal. 1420 war die Verbotene Stadt fertig.

      Alles wurde an einer einzigen Linie von Nord nach Süd ausgerichtet, und auf ihr stand der Thron. Die Stadt hat diese Linie nie aufgegeben. Für die Olympischen Spiele 2008 zog sie sie einfach weiter nach Norden.
  food:
    title: Streit zwischen zwei Öfen
    body: |
      Bei der Pekingente geht es eigentlich um die Haut. Der Koch pumpt Luft darunter, um sie vom Fett zu lösen, überbrüht sie, bestreicht sie mit Malzsirup und lässt sie trocknen. Erst dann beginnt der Streit.

      Die eine Schule, angeführt vom Restaurant Bianyifang, brät im geschlossenen Ofen mit der Hitze der Wände. Die andere folgt dem 1864 eröffneten Quanjude, das die Vögel an ein offenes Feuer aus Obstholz hängt. Die erste verspricht saftigeres Fleisch, die zweite feineres Knuspern. Tranchiert wird am Tisch, dann rollst du alles mit Frühlingszwiebeln und süßer Soße in dünne Fladen.

      Sogar der Diplomatie hat die Ente gedient. 1971 unterbrach Zhou Enlai geheime Gespräche und setzte sie Henry Kissinger vor. Im Jahr darauf kam Nixon.
  hiddenGems:
    title: Melodien, fünf Jahrhunderte weitergereicht
    body: |
      In der Gasse Lumicang steht ein Tempel mit schwarzen Dachziegeln und sehr wenigen Besuchern. Warte ein wenig, vielleicht kommen ein paar Musiker herein und spielen dir das 15. Jahrhundert vor.

      Den Zhihua-Tempel baute in den 1440er Jahren Wang Zhen, ein Palasteunuch von solcher Macht, dass er sich wohl an der Musik des Hofes bediente. Er starb auf einem Feldzug, bei dem die Mongolen seinen Kaiser gefangen nahmen. Seine Mönche aber spielten weiter, auf Schalmeien, Flöten, Mundorgeln und einem Gestell kleiner Gongs.

      Jede Generation lehrte die nächste, mit der Weisung, nichts zu ändern. Im 20. Jahrhundert riss die Kette beinahe, bis man Dorfjungen holte, die bei den letzten alten Mönchen lernten. Sie zählen sich als siebenundzwanzigste Generation.
  legends:
    title: Der Käfig des Grillenhändlers
    body: |
      An jeder Ecke der Verbotenen Stadt steht ein Turm mit so vielen Dächern, dass man sich verzählt. In Peking erzählt man, wie dieser Entwurf überhaupt gelang.

      Der Kaiser, heißt es, verlangte neun Balken, achtzehn Säulen und zweiundsiebzig Firste, sonst koste es die Zimmerleute den Kopf. Wochen vergingen ohne Einfall. Einer lief verzweifelt durch die Straßen, traf einen alten Grillenhändler und kaufte ihm ein Tier ab, wegen des hübschen Käfigs aus Hirsehalmen. Auf der Baustelle zählte er gedankenlos die Teile. Neun, achtzehn, zweiundsiebzig.

      Der Händler wurde nie wieder gesehen, und alle waren sicher, dass es Lu Ban war, der Schutzherr der Zimmerleute. Komm in der Dämmerung, wenn sich der Turm im Graben spiegelt. Dann hast du doppelt so viel zu zählen.
  language:
    title: Der Klang einer gerollten Zunge
    body: |
      Das Hochchinesische beruht auf der Sprache Pekings, also erwartest du, dass die Leute klingen wie dein Lehrbuch. Dann steigst du in ein Taxi.

      Die Pekinger biegen ihre Wortenden zu einem warmen, knurrenden R. Aus der Tür, men, wird mer. Aus spielen, wan, wird war. Die Gewohnheit hat Regeln, die auf keinem Schild stehen. Eine kleine Alltagspforte bekommt das R, das große Tor Tiananmen niemals. Silben mitten im Satz werden gern ganz verschluckt.

      Die Manieren sind trotzdem höfisch. Das höfliche Sie, nin, hörst du hier viel öfter als im Süden. Und ein langer, zielloser Schwatz heißt kan dashan, oft erklärt als auf einen großen Berg einhacken. Dein Fahrer fängt gern damit an.
landmarks:
  supreme-harmony:
    name: Halle der Höchsten Harmonie
    teaser: Zähl die Tiere auf dem Dach, und du kennst ihren Rang.
    story: |
      Schau auf die Ecken des gelben Dachs. Hinter einem Männchen auf einem Vogel sitzt eine Reihe Fabeltiere, und je mehr es sind, desto vornehmer der Bau. Neun waren sonst die Grenze. Diese Halle hat zehn. Hier bestiegen die Kaiser den Thron, zuletzt ein weinender Zweijähriger. Die riesigen Bronzekessel enthielten Löschwasser, denn die Halle brannte immer wieder ab.
  temple-of-heaven:
    name: Himmelstempel
    teaser: Ein Kalender aus Holz, in dem Kaiser um die Ernte baten.
    story: |
      Die runde Halle trägt drei Dächer im Blau des Himmels. Nach dem Fasten kam der Kaiser hierher, um für eine gute Ernte zu beten. Schau hinein auf die Säulen. Die vier mittleren stehen für die Jahreszeiten, die nächsten zwölf für die Monate, die äußeren zwölf für die alten Stunden des Tages. 1889 zerstörte ein Blitz die Halle, sie wurde getreu wieder aufgebaut.
  lama-temple:
    name: Lamatempel
    teaser: Ganz hinten wartet ein haushoher Buddha.
    story: |
      Die gelben Ziegel verraten, dass hier ein Kaiser gewohnt hat. Es war das Haus des späteren Yongzheng-Kaisers und wurde 1744 ein tibetisch-buddhistisches Kloster. Achte auf die Namenstafeln in Mandschurisch, Chinesisch, Tibetisch und Mongolisch. Folge dann dem Weihrauch zum hohen Pavillon ganz hinten. Sein Buddha ragt achtzehn Meter auf und soll aus einem einzigen Sandelholzstamm geschnitzt sein.
quiz:
  - ask: Was bedeutet der Name Beijing?
    options: [Nördliche Hauptstadt, Goldenes Tor, Friede der Mitte, Stadt des Khans]
  - ask: Womit feuert das Quanjude seine Entenöfen?
    options: [Mit Kohle, Mit Bambus, Mit Obstholz, Mit Teeblättern]
  - ask: Was wird im Zhihua-Tempel seit Jahrhunderten weitergegeben?
    options: [Eine Kampfkunst, Seine Musik, Ein Teerezept, Ein Schattenspiel]
  - ask: Was war der Sage nach das Vorbild der Ecktürme?
    options: [Eine Laterne, Ein Lotos, Ein Vogelnest, Ein Grillenkäfig]
  - ask: Welchen Laut hängen die Pekinger an ihre Wörter?
    options: [Ein S, Ein R, Ein M, Ein K]
say:
  Quanjude: Tschüändschüdö
  Beijing: Beidsching
