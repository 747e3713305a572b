name: Dresden
tagline: Barock an der Elbe, Stein für Stein zurückgeholt
chapters:
  origins:
    title: Das falsche Gold
    body: |
      Dresden begann als slawisches Dorf, dessen Name Leute vom Auwald bedeutete. Das Silber des nahen Gebirges machte es zur Residenz. Doch die Stadt, die alle Welt bewundert, ist das Werk eines Mannes, der nie genug bekam, Augusts des Starken.

      1697 kaufte er sich die polnische Krone und füllte Dresden mit Baumeistern und Juwelieren. Um das zu bezahlen, sperrte er den jungen Alchemisten Johann Friedrich Böttger ein, der geprahlt hatte, er könne Gold machen. Konnte er nicht. Aber 1708 gelang ihm mit dem Gelehrten Tschirnhaus in den Gewölben der Festung Porzellan, bis dahin ein Geheimnis Ostasiens.

      August gab zu, Porzellan sei seine Krankheit. Einmal überließ er dem König von Preußen sechshundert Soldaten im Tausch gegen chinesische Vasen.
  food:
    title: Ein Brief vom Papst, betreffend Butter
    body: |
      Der erste Dresdner Stollen war eine traurige Sache. Der Advent war Fastenzeit, also bestand das Weihnachtsbrot aus Mehl, Hefe, Wasser und Rüböl. Sachsens Fürsten beschwerten sich in Rom. Es dauerte Jahrzehnte und mehrere Päpste, doch 1491 kam die Antwort. Butter war erlaubt, gegen eine Spende für den Kirchenbau.

      Seitdem holt Sachsen das Versäumte nach. Ein echter Dresdner Stollen muss mindestens halb so viel Butter wie Mehl enthalten und noch mehr Rosinen. Seine weiße, eingeschlagene Form soll das gewickelte Christkind sein. Man nennt ihn hier auch Striezel, und der Weihnachtsmarkt heißt nach ihm.

      Der Stollen jeder Bäckerei wird geprüft, bevor er das goldene Siegel bekommt. Dann muss er wochenlang ruhen, und das ist das Schwerste.
  hiddenGems:
    title: Der Baum mit dem Haus auf Schienen
    body: |
      Fahr mit dem Raddampfer elbaufwärts nach Pillnitz, zum Sommerschloss des sächsischen Hofes, und geh in den Park. Zwischen den Wiesen steht ein hoher Glasturm. Im Sommer ist er leer, und daneben wächst ein einziger, gewaltiger Busch.

      Es ist eine japanische Kamelie, 1801 an diese Stelle gepflanzt und eine der ältesten Europas. Sie ist fast neun Meter hoch. Generationen von Gärtnern bauten ihr jeden Herbst ein Holzhaus. 1905 geriet es bei strengem Frost in Brand. Das Löschwasser gefror zu einem Eispanzer, der den Baum schützte, und im Frühjahr trieb er wieder aus.

      Seit 1992 hat sie das Glashaus, das auf Schienen über sie rollt. Komm im März, wenn sie sich mit Zehntausenden roter Blüten bedankt.
  legends:
    title: Der Daumen des Königs
    body: |
      Im Eisengeländer der Brühlschen Terrasse, hoch über dem Fluss, ist eine kleine ovale Delle, blank von unzähligen Fingern. Jedes Dresdner Kind kann sie erklären. August der Starke lehnte hier eines Tages, genoss die Aussicht und drückte gedankenverloren mit dem Daumen.

      Kräftig war er wirklich, und die Kunstsammlungen bewahren ein Hufeisen, das er laut Urkunde mit den Händen zerbrach. Den Rest besorgte der Klatsch. Eine preußische Prinzessin dichtete ihm dreihundertvierundfünfzig Kinder an, anerkannt hat er nur neun. Sein Leib liegt in Krakau, doch sein Herz kam in einer Silberkapsel heim nach Dresden. Es soll zu schlagen beginnen, wenn eine hübsche Frau vorbeigeht.

      Das Geländer übrigens wurde erst Jahre nach seinem Tod aufgestellt. Leg deinen Daumen trotzdem hinein.
  language:
    title: Wenn nu ja heißt
    body: |
      Frag einen Dresdner, ob das die Bahn zum Hauptbahnhof ist, und du hörst vielleicht etwas, das wie nö klingt. Steig ein. Das Wort lautet nu und bedeutet ja. Oft führt man es auf die slawischen Nachbarn zurück, die Tschechen sagen ano. Ein doppeltes nu nu ist herzliche Zustimmung.

      Über keinen Tonfall lachen die übrigen Deutschen lieber als über den sächsischen. Er weicht jeden harten Konsonanten auf, aus K wird G und aus P wird B. Dabei nahm Luther die sächsische Kanzleisprache zum Vorbild seiner Bibel, und eine Zeit lang galt sie als das beste Deutsch.

      Beim Thema Kaffee bleibt Sächsisch unschlagbar. Bliemchengaffee ist so dünn, dass du das gemalte Blümchen auf dem Grund der Tasse siehst.
landmarks:
  frauenkirche:
    name: Frauenkirche
    teaser: Die dunklen Steine erinnern sich. Die hellen sind neu.
    story: |
      Im Februar 1945 brannten britische und amerikanische Bomber Dresden nieder, bis zu fünfundzwanzigtausend Menschen starben. Diese Kuppel hielt länger als einen Tag, dann fiel sie. Fast fünfzig Jahre lag hier der Trümmerberg. Beim Wiederaufbau, vollendet 2005, setzte man die geschwärzten Steine zwischen die neuen. Schau zum goldenen Kreuz. Es kam aus Großbritannien, von einem Schmied, dessen Vater beim Angriff mitflog.
  zwinger:
    name: Zwinger
    teaser: Er sieht aus wie ein Schloss, war aber für Orangenbäume und Feste da.
    story: |
      Gewohnt hat hier nie jemand. August der Starke wollte eine Orangerie und einen Festplatz und nutzte ihn 1719 zur Hochzeit seines Sohnes. Such das Tor mit der polnischen Krone und den vier goldenen Adlern. Horch auf die Uhr, deren Glocken aus Meissener Porzellan sind. Finde dann die Treppe hinter dem Wallpavillon, die in eine versteckte Grotte voller badender Nymphen führt.
quiz:
  - ask: Was gelang Böttger statt Gold?
    options: [Schießpulver, Rubinglas, Blaue Farbe, Porzellan]
  - ask: Was erlaubte der Papst den Sachsen 1491?
    options: [Zucker, Rum, Butter, Eier]
  - ask: Was rettete 1905 die Pillnitzer Kamelie?
    options: [Ein Wolkenbruch, Ein Eispanzer, Eine Steinmauer, Nasse Decken]
  - ask: Was soll August auf der Brühlschen Terrasse hinterlassen haben?
    options: [Einen Daumenabdruck, Ein Hufeisen, Einen Degen, Einen Liebesbrief]
  - ask: Was bedeutet nu in Dresden?
    options: [Ja, Nein, Vielleicht, Schnell]
