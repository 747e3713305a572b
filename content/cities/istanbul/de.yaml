name: Istanbul
tagline: Wo die Morgenfähre den Kontinent wechselt
chapters:
  origins:
    title: Gegenüber den Blinden
    body: |
      Vor rund siebenundzwanzig Jahrhunderten erreichten griechische Siedler aus Megara den Bosporus. Ein Orakel, so heißt es, hatte ihrem Anführer Byzas geraten, gegenüber den Blinden zu bauen. Als er am asiatischen Ufer die Stadt Chalkedon sah, verstand er. Ihre Gründer hatten den perfekten Platz auf der anderen Seite übersehen.

      Dort lag eine Landspitze mit Wasser auf drei Seiten und dem tiefen Hafen des Goldenen Horns. Jedes Schiff aus dem Schwarzen Meer musste vorbei. Das sah auch Konstantin, der hier 330 die neue Hauptstadt des Römischen Reiches einweihte. Die Osmanen eroberten sie 1453 und machten sie zu ihrer eigenen.

      Und Chalkedon? Es heißt heute Kadıköy und liegt eine kurze Fährfahrt entfernt. Seine Bewohner haben den besten Blick auf das, was den Gründern entging.
  food:
    title: Eine Stimme in der Winternacht
    body: |
      In kalten Istanbuler Nächten hörst du vielleicht noch einen Mann, der auf der Straße ein einziges Wort in die Länge zieht. Boza. Er verkauft ein Getränk aus vergorener Hirse, süß, leicht säuerlich und so dick, dass man es löffeln kann. Obendrauf kommen Zimt und geröstete Kichererbsen.

      Die berühmteste Adresse liegt in Vefa, wo eine Familie albanischer Herkunft es seit 1876 herstellt. Stammgäste kaufen ihre Kichererbsen gegenüber und tragen sie über die ausgetretene Schwelle. An der Wand steht unter einer Haube das Glas, aus dem Atatürk trank.

      Die Straßenverkäufer werden selten. Orhan Pamuk machte einen von ihnen zum Helden eines Romans, denn kaum jemand kennt eine Stadt besser als einer, der sie jede Nacht durchwandert.
  hiddenGems:
    title: Ein Garten über den Läden
    body: |
      Such in den vollen Gassen beim Gewürzbasar, zwischen Körben und Küchengerät, nach einer dämmrigen Treppe. Sie führt auf eine stille Terrasse und zu einer Moschee, die viele beim Einkaufen nie bemerken. Der große Baumeister Sinan setzte sie auf Ladengewölbe, deren Mieten ihren Unterhalt bezahlten.

      Sie ehrt Rüstem Pascha, den Großwesir und Schwiegersohn Süleymans des Prächtigen. Er war ungeheuer reich und galt als ausgesprochen sparsam. Hier würdest du das nicht vermuten. Fliesen aus den Öfen von Iznik bedecken Wände und Pfeiler in Dutzenden von Mustern. Achte auf die Tulpen und auf ein Tomatenrot, das die Töpfer gerade erst beherrschten.

      Rüstem starb 1561, bevor der Bau fertig war. Seine Blumen hat er nie gesehen.
  legends:
    title: Der Korb mit den Trauben
    body: |
      Vor dem Ufer von Üsküdar steht ein kleiner Turm allein in der Strömung. Er war Leuchtturm und Quarantänestation, doch alle nennen ihn Kız Kulesi, den Mädchenturm, und alle können dir sagen, warum.

      Einem Herrscher, so die Legende, wurde prophezeit, seine Tochter werde an einem Schlangenbiss sterben. Also baute er ihr ein Haus im Meer, wohin keine Schlange kriechen konnte. Jahrelang war sie sicher. Dann ruderte man ihr eines Tages einen Korb Trauben als Geschenk hinüber. Unter den Früchten lag etwas zusammengerollt.

      Die Europäer fügten eine zweite traurige Geschichte hinzu und benannten den Turm nach Leander, der ertrank, als er zu seiner Geliebten schwamm. Sie irrten sich in der Meerenge. Er gehört an die Dardanellen, und eine Tragödie genügt für einen so kleinen Felsen.
  language:
    title: Einfach die Stadt
    body: |
      Der türkischste aller Städtenamen begann als ein Brocken Griechisch. Für die Griechen des Mittelalters war Konstantinopel so groß, dass sie es einfach die Stadt nannten. Fragte man Reisende nach ihrem Ziel, sagten sie stin polin, in die Stadt. Sprich das ein paar Jahrhunderte lang schnell aus, und du erhältst Istanbul.

      Andere Völker waren ebenso beeindruckt. Für die Wikinger war es Miklagard, die große Stadt. Die Slawen sagten Zargrad, die Stadt des Kaisers. Die Osmanen benutzten mehrere Namen zugleich, darunter Kostantiniyye und ein frommes Wortspiel, Islambol, voll des Islams.

      Erst um 1930 bestand die türkische Republik darauf, dass Ausländer nur noch einen verwenden. Wenn du ihn türkisch schreibst, denk daran, dass sogar das große I einen Punkt trägt.
landmarks:
  hagia-sophia:
    name: Hagia Sophia
    teaser: In nicht einmal sechs Jahren gebaut, und seit fast fünfzehn Jahrhunderten auf den Beinen.
    story: |
      Kaiser Justinian weihte diese Kirche 537 ein, nach weniger als sechs Jahren Bauzeit. Sieh dir den Fensterkranz unter der Kuppel an, der sie schweben lässt. Die gewaltigen Strebepfeiler draußen zeigen, was diese Täuschung in einem Erdbebenland kostet. Der Bau wurde 1453 zur Moschee, in der türkischen Republik zum Museum und 2020 wieder zur Moschee.
  blue-mosque:
    name: Blaue Moschee
    teaser: Zähl die Minarette, und dann such die Farbe.
    story: |
      Von außen ist sie grau. Das Blau steckt innen, auf rund zwanzigtausend Fliesen, viele davon hoch oben auf den Emporen. Sultan Ahmed war erst neunzehn, als er sie 1609 begann, genau gegenüber der Hagia Sophia. Zähl die sechs Minarette, eine kühne Zahl. Sieh dann vom Hof aus, wie kleine Kuppeln zu Halbkuppeln aufsteigen und diese zur großen.
  galata-tower:
    name: Galataturm
    teaser: Ein genuesischer Ausguck und der Startplatz einer berühmten Geschichte.
    story: |
      Kaufleute aus Genua errichteten diesen Turm 1348 am höchsten Punkt ihrer ummauerten Kolonie. Unter den Osmanen hielten Wächter hier Ausschau nach Bränden in der hölzernen Stadt. Schau zum Balkon unter der spitzen Haube hinauf. Der Reisende Evliya Çelebi behauptete, ein gewisser Hezarfen habe sich dort Flügel angeschnallt und sei bis nach Asien gesegelt. Evliya liebte gute Geschichten.
  suleymaniye-mosque:
    name: Süleymaniye-Moschee
    teaser: Die Rechnung des Sultans steht an den Minaretten.
    story: |
      Zähl vier Minarette und zehn Balkone. Nach gängiger Deutung war Süleyman der vierte Sultan in dieser Stadt und der zehnte seiner Dynastie. Sein Baumeister Sinan umgab die Moschee mit Schulen, einem Spital und einer Armenküche. Der Sultan und seine Frau Hürrem ruhen im Garten. Sinan hat ein bescheidenes Grab gleich außerhalb der Mauer, wie eine Signatur in der Ecke.
  grand-bazaar:
    name: Großer Basar
    teaser: Rund sechzig Straßen unter einem Dach. Verlaufen gehört dazu.
    story: |
      Heb den Blick von den Waren zu den bemalten Gewölben und den Straßenschildern, die noch alte Gewerbe nennen, etwa die Pelzmützenmacher. Rund sechzig Straßen teilen sich dieses Dach. Arbeite dich zur Mitte vor und such den Alten Bedesten, eine Schatzkammer für kostbare Güter, begonnen bald nach der osmanischen Eroberung. Alles andere wuchs um ihn herum, Stand für Stand.
  valens-aqueduct:
    name: Valens-Aquädukt
    teaser: Stadtbusse fahren durch die Wasserleitung einer römischen Hauptstadt.
    story: |
      Konstantinopel hatte ringsum Meer und sehr wenig zu trinken. Diese zwei Bogenreihen aus dem 4. Jahrhundert trugen Wasser von einem Hügel zum nächsten. Sie waren das letzte Stück von Kanälen, die weit in die Wälder Thrakiens reichten. Osmanische Sultane besserten die Brücke aus und nutzten sie weiter. Sieh zu, wie Busse durch Öffnungen schlüpfen, die nie für sie gedacht waren.
quiz:
  - ask: Welche antike Stadt sollen Blinde gegründet haben?
    options: [Megara, Troja, Nikaia, Chalkedon]
  - ask: Was kommt außer Zimt auf die Boza?
    options: [Geröstete Kichererbsen, Sesam, Pistazien, Rosenblätter]
  - ask: Was liegt unter der Moschee des Rüstem Pascha?
    options: [Eine Zisterne, Ein Badehaus, Läden, Ein Gefängnis]
  - ask: Wie kam die Schlange der Legende nach in den Mädchenturm?
    options: [In einem Seidenballen, In einem Korb Trauben, In einem Wasserkrug, In einem Fischernetz]
  - ask: Wie nannten die Wikinger die Stadt?
    options: [Zargrad, Islambol, Miklagard, Kostantiniyye]
say:
  Boza: Bosa
  Çelebi: Tschelebi
  Kız: Kis
