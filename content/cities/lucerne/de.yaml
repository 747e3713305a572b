name: Luzern
tagline: Holzbrücken, wo der See zum Fluss wird
chapters:
  origins:
    title: Drei Arten, von Fremden zu leben
    body: |
      Luzern bestand aus einem Kloster und ein paar Fischern, bis um 1220 ein Weg über den Gotthard geöffnet wurde. Waren für Italien mussten nun hier aufs Schiff, und die Stadt wurde fett von Zöllen. 1332 verbündete sie sich mit den Bergbauern jenseits des Sees, als erste Stadt der späteren Schweiz.

      Ihr nächstes Geschäft waren Soldaten. Führende Familien wurden reich, indem sie junge Männer an fremde Könige vermieteten. 1792 starben Hunderte Schweizergardisten bei der Verteidigung der Tuilerien in Paris. Ein Offizier, der gerade auf Urlaub gewesen war, ließ ihnen hier einen sterbenden Löwen in den Fels hauen.

      Reisende kamen, um davor zu weinen, und blieben wegen der Aussicht. Königin Victoria verbrachte 1868 einen Monat hier. Luzern baute Grandhotels und hatte sein drittes Gewerbe.
  food:
    title: Eine Pastete mit Kuppel
    body: |
      Die meisten Schweizer Gerichte stammen aus der Alphütte. Das Luzerner stammt aus den Speisezimmern von Männern, die in Frankreich gedient hatten, und das sieht man. Die Chügelipastete ist eine Kuppel aus Blätterteig, verziert mit Sternen und Bändern, und wird hereingetragen wie eine Krone.

      Der Bäcker baut sie über einer Kugel aus zerknülltem Papier, das er nach dem Backen herauszieht. Hinein kommt ein Ragout aus Kalbfleisch, Pilzen und den Chügeli selbst, kleinen Brätkugeln. Dazu gehören in Schnaps eingelegte Rosinen, die beim ersten Mal jeden überraschen.

      Die prächtigste Fassung heißt nach Fritschi, dem maskierten Alten, der die Fasnacht anführt, und wird von der Zunft zu Safran verspeist. Ihr Bau dauert Stunden. Danach sollst du sie mit dem Löffel einreißen.
  hiddenGems:
    title: Tritt in den Schnee von 1871
    body: |
      Nahe dem berühmten Löwen versteckt sich ein Rundbau in einem Glaskasten. Steig die Treppe hinauf, und du stehst an einem winterlichen Hang im Jura, während ringsum eine Armee vorbeischlurft.

      Das ist das Bourbaki Panorama, ein Gemälde von hundertzwölf Metern Umfang. Im Februar 1871 kamen rund siebenundachtzigtausend geschlagene französische Soldaten in die Schweiz, legten die Waffen nieder und wurden aufgenommen. Der Maler Edouard Castres war als Freiwilliger des Roten Kreuzes dabei. Andere Panoramen zeigten Siege. Er malte Dorfleute, die Brot verteilen.

      Später wurde der Bau zur Garage mit Drehscheibe für Autos, und vom Himmel schnitt man Streifen ab. Inzwischen ist alles liebevoll restauriert. Such die Linie, wo der echte Eisenbahnwagen endet und die Farbe beginnt.
  legends:
    title: Weck den Statthalter nicht
    body: |
      Der gezackte Berg über Luzern heißt Pilatus, und im Mittelalter wusste man, warum. Der Leichnam des Pontius Pilatus, hieß es, habe überall Unwetter ausgelöst, wo man ihn begrub. Zuletzt versenkte man ihn in einem dunklen kleinen See nahe dem Gipfel. Jeden Karfreitag stieg er in seiner Richterrobe herauf. Warf jemand einen Stein ins Wasser, schickte er eine Flut über die Stadt.

      Der Rat ging kein Risiko ein und verbot den Aufstieg. 1387 wurden sechs Geistliche für den Versuch bestraft.

      Dann stieg 1585 der Stadtpfarrer mit Zeugen zum See. Er rief Beleidigungen. Er warf Steine. Jemand watete hinein. Das Wetter blieb schön. Sicherheitshalber legte man den See ein paar Jahre später trocken.
  language:
    title: Räudig und stolz darauf
    body: |
      In der eigenen Mundart heißt die Stadt Lozärn, und ein Wort verrät ihre Leute in der ganzen Schweiz. Rüüdig bedeutete einmal räudig, wie ein kranker Hund. Hier bedeutet es ungemein. Ein Sonnenuntergang kann rüüdig schön sein.

      Am häufigsten hörst du es an der rüüdigen Fasnacht. Sie beginnt am Schmutzige Donschtig, was nach Dreck klingt, doch Schmutz ist in der alten Sprache einfach Fett. Um fünf Uhr früh kommt der Urknall, eine Explosion über dem See. Zerschnipselte Telefonbücher regnen auf die Menge.

      Dann legen die Guuggenmusigen los. Eine Guugge ist eine Papiertüte und im weiteren Sinn jede verbeulte Trompete. Diese maskierten Kapellen spielen mit Absicht leicht daneben, bis zum Aschermittwoch. Frag jemanden, wie es war, die Antwort kennst du schon.
landmarks:
  chapel-bridge:
    name: Kapellbrücke
    teaser: Geh mit erhobenem Kopf und achte darauf, wo die Bilder aufhören.
    story: |
      Diese Brücke aus dem 14. Jahrhundert gehörte zur Stadtbefestigung, darum ist ihre Brüstung zum See hin höher. Der Wasserturm war Kerker und Schatzkammer. Unter dem Dach hängen dreieckige Bilder zur Stadtgeschichte. In einer Augustnacht 1993 zerstörte ein Feuer den größten Teil der Brücke und der Bilder. Nach acht Monaten war sie wieder offen. Einige verkohlte Tafeln hängte man zur Mahnung zurück.
  spreuer-bridge:
    name: Spreuerbrücke
    teaser: In jedem Bild versteckt sich einer, und er ist sehr dünn.
    story: |
      Nur von dieser untersten Brücke durften die Müller ihre Spreu in den Fluss kippen, daher der Name. Schau ins Gebälk. Im 17. Jahrhundert malte Kaspar Meglinger mit seiner Werkstatt hier einen Totentanz, und ein Gerippe holt den Bischof wie die Braut und den Kaufmann. Auf halbem Weg sitzt eine winzige rote Kapelle. Flussaufwärts regelt man den See noch von Hand mit hölzernen Nadeln.
quiz:
  - ask: Woran erinnert Luzerns sterbender Löwe?
    options: [An gefallene Schweizergardisten, An die Opfer einer Lawine, An einen Herzog, An die Erbauer des Gotthardwegs]
  - ask: Welche Zutat überrascht in der Chügelipastete?
    options: [Schokolade, Rosinen, Sardellen, Rhabarber]
  - ask: Was wurde später aus dem Bau des Bourbaki Panoramas?
    options: [Eine Kirche, Ein Schwimmbad, Eine Garage, Ein Käselager]
  - ask: Was geschah angeblich nach einem Steinwurf in den Pilatussee?
    options: [Ein Drache erwachte, Man wurde zu Stein, Eine Flut traf die Stadt, Die Kühe gaben keine Milch]
  - ask: Was bedeutete rüüdig ursprünglich?
    options: [Königlich, Salzig, Gefroren, Räudig]
