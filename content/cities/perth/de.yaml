name: Perth
tagline: Schwarze Schwäne zwischen Wüste und Ozean
chapters:
  origins:
    title: Eine Axt als Grundstein
    body: |
      Die meisten Städte beginnen mit einem Grundstein. Perth begann mit einem gefällten Baum. Am 12. August 1829 schwang Helen Dance, die Frau eines Kapitäns, die Axt, und die Kolonie am Swan River hatte eine Hauptstadt. Der Name sollte Sir George Murray gefallen, einem Minister aus Schottland.

      Der Ort hieß längst Boorloo und gehörte den Whadjuk Noongar, die ihre Jagdgründe bald hinter Zäunen sahen. Die Siedler mühten sich mit dem Sandboden ab, bis Gold aus dem Landesinneren die Stadt reich machte.

      Weit weg von allem blieb sie trotzdem. Als 1962 der Astronaut John Glenn nachts über sie hinwegflog, schalteten die Einwohner zum Gruß ihre Lampen ein. Er sah sie, und Perth wurde zur Stadt des Lichts.
  food:
    title: Muscheln mit sizilianischem Akzent
    body: |
      Zieh zum Abendessen in Fremantle kein weißes Hemd an. Das Leibgericht im Hafen von Perth sind Chilimuscheln, ein Berg schwarzer Schalen in scharfer Soße aus Tomaten und Knoblauch, dazu Brot zum Auftunken.

      Der Geschmack verdankt italienischen Familien viel. Fischer kamen aus Capo d'Orlando auf Sizilien und aus Molfetta in Apulien, und viele lebten von der Languste, die hier alle Crayfish nennen. Seit 1948 tragen sie in jedem Frühling zur Segnung der Flotte die Madonna durch die Straßen.

      Auch den Kaffee im Freien hat die Stadt nicht zuletzt von ihnen gelernt. So viele Cafés stellten Tische an die South Terrace, dass man die Straße heute eher als Cappuccino Strip kennt.
  hiddenGems:
    title: Kängurus neben dem Berufsverkehr
    body: |
      Jeden Morgen überqueren Tausende Autofahrer Heirisson Island, ohne hinzusehen. Der Causeway bringt sie im Nu über den Swan River. Gleich neben dem Verkehr, hinter einem Zaun, beenden ein paar graue Kängurus ihr Frühstück.

      Früher lag hier eine Kette schlammiger Inselchen, wo die Noongar durch den Fluss wateten. Sie nannten die Stelle Matagarup, also beintief. Der andere Name erinnert an einen französischen Seemann, der 1801 flussaufwärts fuhr.

      Folge dem Pfad bis zur Südspitze, und du triffst einen Mann aus Bronze mit einem Speer. Es ist Yagan, ein Widerstandskämpfer der Noongar, der 1833 erschossen wurde. Sein Kopf wurde nach England gebracht und kehrte erst 1997 heim, nach langem Drängen seines Volkes. Hier steht er unversehrt an seinem Fluss.
  legends:
    title: Die Schlange, die den Fluss schuf
    body: |
      Warum macht der Swan River so viele Bögen? Die Noongar, die ihn Derbarl Yerrigan nennen, antworten mit der Geschichte vom Wagyl, einer großen Schlange aus der Schöpfungszeit.

      Als sie über das Land glitt, so erzählen sie, grub sie Täler und Flussbetten. Wo sie ruhte, blieben Buchten und Seen zurück. Die Darling Scarp, der lange Höhenzug im Osten der Stadt, soll ihr Körper sein. Noch immer hütet der Wagyl das Süßwasser, besonders die Quelle am Fuß des Kings Park.

      Dieser Glaube ist lebendig, und zu ihm gehören gute Manieren. Wenn sie an einen Fluss oder einen Teich kommen, werfen viele Noongar eine Handvoll Sand hinein. So weiß die Schlange, wer zu Besuch ist.
  language:
    title: Warum alles auf up endet
    body: |
      Lies die Wegweiser rund um Perth, und du glaubst, jemand wolle dich aufmuntern. Joondalup, Karrinyup, Gwelup. Mit dem Englischen hat die Endung nichts zu tun. In der Sprache der Noongar bedeutet sie Ort von.

      Die Leute sprechen mehr Noongar, als sie ahnen. Die Bäume Jarrah und Marri haben ihre alten Namen behalten, ebenso das Quokka, das kleine Beuteltier von Rottnest Island. Sogar der Kalender kehrt zurück, mit sechs Jahreszeiten statt vier. Die heißeste ist Bunuru, im Februar und März.

      Gegen diese Hitze kennt das hiesige Englisch ein eigenes Mittel. An Sommernachmittagen weht ein kühler Wind vom Ozean herein, und der ganzen Stadt geht es besser. Er heißt Fremantle Doctor, und er macht Hausbesuche.
landmarks:
  blue-boat-house:
    name: Blaues Bootshaus
    teaser: Ein schlichter Schuppen, für dessen Foto Menschen Ozeane überqueren.
    story: |
      Schau den schmalen Steg entlang zu dem blauen Schuppen auf Pfählen. Etwa seit den Dreißigerjahren steht hier ein Bootshaus, und jahrzehntelang war es nur ein Platz für ein Boot. Dann wurde es erneuert, und das Internet entdeckte es. Heute stehen Reisende und Brautpaare für dasselbe Bild Schlange. Achte beim Warten auf das Wasser, denn in diesem Fluss leben Delfine.
  st-marys-cathedral:
    name: Marienkathedrale
    teaser: Drei Generationen haben gebaut, und man sieht jede Naht.
    story: |
      Geh um diese Kathedrale herum und zähle die Kirchen darin. Die erste, eine bescheidene, wurde 1865 fertig. Ein großer gotischer Bau sollte sie ersetzen, doch das Geld ging aus, und 1930 öffnete er halb fertig, an das alte Schiff gefügt. So blieb es fast achtzig Jahre. Such in der Mitte den geschwungenen modernen Teil, der das Ganze 2009 endlich vollendete.
quiz:
  - ask: Womit wurde die Gründung von Perth begangen?
    options: [Man goss eine Glocke, Man grub einen Brunnen, Man fällte einen Baum, Man verbrannte ein Schiff]
  - ask: Welchen Spitznamen trägt die South Terrace in Fremantle?
    options: [Cappuccino Strip, Mussel Mile, Lobster Lane, Little Sicily]
  - ask: Welche Tiere leben hinter einem Zaun auf Heirisson Island?
    options: [Koalas, Emus, Wombats, Kängurus]
  - ask: Was werfen die Noongar ins Wasser, um den Wagyl zu grüßen?
    options: [Muscheln, Sand, Blätter, Federn]
  - ask: Was ist der Fremantle Doctor?
    options: [Eine Fähre, Ein Wind, Ein Bier, Ein Vogel]
