name: Cebu City
tagline: Ein Inselhafen tanzt für ein Kind aus Holz
chapters:
  origins:
    title: Das Geschenk, das blieb
    body: |
      Als Magellan 1521 vor Cebu ankerte, sollte er Hafengebühren zahlen wie alle anderen. Der Ort war längst ein Handelsplatz, vertraut mit chinesischem Porzellan und Schiffen aus Siam. Er weigerte sich, gewann aber den Herrscher Humabon als Verbündeten, der sich taufen ließ. Die Königin bekam ein kleines Jesuskind aus Holz.

      Zwei Wochen später war Magellan tot, gefallen auf dem nahen Mactan gegen die Krieger Lapulapus, der sich nicht unterwarf. Die Überlebenden segelten bald davon.

      Spanien kehrte 1565 unter Miguel López de Legazpi zurück und beschoss den Ort. In den Resten der Häuser fand einer seiner Männer die Figur unversehrt in einer Kiste. Mehr als drei Jahrhunderte Kolonialherrschaft begannen. Heute ehrt Cebu beide, das Kind und den Anführer, der Nein sagte.
  food:
    title: Soße überflüssig
    body: |
      Biete einem Cebuano Soße zum Spanferkel an, und du kränkst ihn womöglich. In Manila gibt es zum Lechon eine süße Lebersoße. Hier kommt die Würze nach innen. Das Schwein wird mit Zitronengras, Frühlingszwiebeln, Knoblauch und Salz gefüllt und stundenlang über Holzkohle gedreht, bis die Haut wie Glas splittert. Etwas Essig ist erlaubt.

      Dazu isst man Pusô, den hängenden Reis. Streifen junger Kokosblätter werden zu einem rautenförmigen Beutel geflochten, teilweise mit Körnern gefüllt und gekocht. Die Päckchen baumeln in Bündeln an den Ständen und werden frisch aufgeschlitzt, einen Teller braucht niemand.

      Wenn Cebuanos zu Verwandten fliegen, reist oft ein ganzes Schwein im Karton mit. So wird man zuverlässig vom Flughafen abgeholt.
  hiddenGems:
    title: Das Haus in der Lagerhalle
    body: |
      Wer eines der ältesten Häuser Cebus sehen will, betritt ein Lager für Eisenwaren. Es steht im Parian, dem alten Viertel der chinesischen Kaufleute. Hinter Stapeln von Baumaterial ragen unter demselben modernen Dach Mauern aus Korallenstein und mächtige Holzpfosten auf. Eine Tafel trägt die Jahreszahl 1730.

      Hier wohnten Jesuiten, bis Spanien sie von den Inseln vertrieb. Das Haus wechselte die Besitzer, und schließlich kaufte es die Familie Sy als Lager. Ihr Sohn Jaime, Student in Manila, schlug ein Buch über alte Jesuitenbauten auf und fand das Foto eines sehr vertrauten Ortes.

      Später machte er ein Museum daraus, mit Keramik, die unter dem Boden lag. Die Lagerhalle blieb. Sie hatte ja die ganze Zeit den Regen abgehalten.
  legends:
    title: Zwei Schritte vor, einer zurück
    body: |
      Baladhay, ein Berater des Herrschers von Cebu, war schwer krank. So beginnt die Legende. Man legte ihn in einen Raum, in dem der Santo Niño, das Heilige Kind, zwischen den älteren Göttern stand. Wenige Tage später fand man ihn auf den Beinen, rufend und tanzend.

      Ein kleiner Junge habe ihn mit der Rippe eines Kokosblatts gekitzelt, erklärte er und zeigte auf die Figur. Er machte zwei Schritte vor und einen zurück, wie fließendes Wasser. Der Tanz heißt Sinulog, von sulog, Strömung.

      Am dritten Sonntag im Januar tanzen ihn riesige Mengen zu Trommeln und rufen Pit Señor. An gewöhnlichen Tagen tanzen ihn die Kerzenverkäuferinnen an der Basilika leise für dich, mit deinem Namen im Gebet.
  language:
    title: Ein Gruß vor der Haustür
    body: |
      Auf Sätze aus deinem Sprachführer für Tagalog antwortet man hier vielleicht höflich auf Englisch. Cebu hat seine eigene Sprache, Cebuano, meist einfach Bisaya genannt, und rund zwanzig Millionen Menschen in der Mitte und im Süden der Philippinen sprechen sie. Die Stadt heißt darin Sugbo.

      Die beiden Sprachen stellen einander Fallen. Langgam ist in Manila eine Ameise und in Cebu ein Vogel. Libog bedeutet hier Verwirrung und dort Wollust, was schon viele noch mehr verwirrt hat. Magellans Chronist Antonio Pigafetta notierte 1521 eine Liste hiesiger Wörter, und viele erkennt man noch.

      Fang mit maayo an, gut. Maayong buntag heißt guten Morgen. Vor einem Haus rufst du ayo. Beim Gehen sagst du es zweimal, ayo-ayo, und das heißt pass auf dich auf.
landmarks:
  santo-nino:
    name: Basilika del Santo Niño
    teaser: Eine lange, geduldige Schlange führt zu einer puppengroßen Figur.
    story: |
      Diese Kirche steht dort, wo der Überlieferung nach 1565 das Heilige Kind gefunden wurde. Frühere Bauten brannten ab, also nahmen die Mönche Korallenstein. Der Glockenturm stürzte beim Erdbeben von 2013 ein und wurde wieder aufgebaut. Folge drinnen der Schlange bis zur winzigen gekrönten Figur hinter Glas. Achte auf die Leute, wenn sie gehen. Viele winken zum Abschied, wie bei jedem Kind.
  fort-san-pedro:
    name: Fort San Pedro
    teaser: Drei Seiten und eine Vergangenheit als Zoo.
    story: |
      Zähl die Ecken. Dieses kleine Fort ist ein Dreieck, mit zwei Seiten zum Meer und einer zur Stadt. Es begann als Palisade für Legazpis Soldaten, und sein steinernes Tor stammt von 1738. Seitdem war es Kaserne, Schule und sogar Zoo. Steig auf die Mauern und sieh, wie weit aufgeschüttetes Land das Wasser zurückgedrängt hat.
quiz:
  - ask: Was bekam Cebus Königin 1521?
    options: [Einen Kompass, Eine Silberglocke, Eine Karte, Ein Jesuskind aus Holz]
  - ask: Worin steckt Pusô?
    options: [In Maisblättern, In Kokosblättern, In Algen, In Reispapier]
  - ask: Was umgibt das Jesuitenhaus von 1730?
    options: [Eine Schule, Ein Fischmarkt, Ein Kino, Eine Lagerhalle]
  - ask: Was bedeutet sulog?
    options: [Kerze, Trommel, Strömung, Kind]
  - ask: Was ist ein Langgam in Cebu?
    options: [Ein Vogel, Eine Ameise, Ein Boot, Eine Mango]
say:
  Cebu: Sebu
  Lechon: Letschon
