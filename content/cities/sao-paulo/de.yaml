name: São Paulo
tagline: Die ganze Welt im selben Stau
chapters:
  origins:
    title: Eine Schule läuft aus dem Ruder
    body: |
      Die größte Stadt Südamerikas begann als Lehmhütte mit einer Schulklasse darin. Jesuiten stiegen von der Küste herauf und eröffneten mit Hilfe des Häuptlings Tibiriçá am fünfundzwanzigsten Januar 1554 eine Missionsschule, am Fest der Bekehrung des Paulus.

      Der Ort hatte eine Eigenheit. Sein Fluss, der Tietê, entspringt nahe am Meer, fließt aber landeinwärts. Also blickte das Städtchen ins Innere und lebte über Generationen von Expeditionen, die Gold suchten und Indigene versklavten. Es blieb arm. Noch 1872 hatte es rund dreißigtausend Einwohner.

      Dann kamen der Kaffee, eine Bahn nach Santos und Züge voller Italiener, Japaner, Syrer und Libanesen. Sechzig Jahre später war es eine Million. Die Schule wurde nachgebaut und ist ziemlich schwer zu finden.
  food:
    title: Frittierte Luft und Zuckerrohr
    body: |
      Fast jeden Morgen ist irgendwo in São Paulo eine Straße für den Markt gesperrt. Geh an den Papayas vorbei bis ganz ans Ende, wo das Öl ist. Dort gibt es Pastel, einen blasigen Teigumschlag, groß wie ein Taschenbuch, in dem Käse oder Palmherzen herumrutschen.

      Sehr oft frittiert ihn eine japanischstämmige Familie. Das erste Schiff, die Kasato Maru, kam 1908, und heute lebt hier eine der größten japanischen Gemeinden außerhalb Japans. Meist wird erzählt, sie hätten die chinesische Frühlingsrolle abgewandelt und im Zweiten Weltkrieg Läden eröffnet, als es sicherer war, für Chinesen gehalten zu werden.

      Trink frisch gepressten Zuckerrohrsaft dazu. Und beiß zuerst eine Ecke ab. Der Dampf darin hat schon vielen wehgetan.
  hiddenGems:
    title: Spaziergang auf dem Riesenwurm
    body: |
      1971 eröffnete ein von der Diktatur eingesetzter Bürgermeister mitten im Zentrum eine über drei Kilometer lange Hochstraße. Stellenweise führt sie fünf Meter an Schlafzimmerfenstern vorbei. Sie ruinierte eine schöne Allee und hieß sofort Minhocão, der Riesenwurm.

      Damit die Anwohner schlafen konnten, sperrte man sie nachts und später auch am Wochenende. Was dann geschah, hatte niemand geplant. Die Leute kamen mit Hunden, Skateboards, Liegestühlen und Grills die Rampen herauf. Künstler bemalten die kahlen Giebelwände zehn Stockwerke hoch. Eine Theatergruppe spielte aus ihren Fenstern, für ein Publikum auf der Überholspur.

      Seit Jahren streitet die Stadt über den Abriss. Bis dahin gilt, dass São Paulo keinen Strand hat, und sonntags tut es auch das hier.
  legends:
    title: Dreimal klopfen für Chaguinhas
    body: |
      Liberdade kennt jeder für seine roten Laternen und Nudelküchen. Vorher stand hier der Galgen. 1821 brachte man einen schwarzen Korporal her, Francisco José das Chagas, der nach Jahren ohne Sold eine Meuterei angeführt hatte.

      Der Strick riss. Man hängte ihn erneut, und er riss wieder. Die Menge sah die Hand Gottes und rief liberdade, Freiheit. Die Obrigkeit tötete ihn trotzdem. Dieser Ruf, so die Legende, gab dem Viertel den Namen, und weder Wind noch Regen konnten die Kerzen jener Nacht löschen.

      Die Kirche hat Chaguinhas nie heiliggesprochen, die Stadt schon. Am Ende einer Sackgasse, in der winzigen Kapelle der Betrübten, ist die Holztür, hinter der er gewartet haben soll. Man steckt einen Zettel hinein und klopft dreimal.
  language:
    title: Die Kunst, falsch zu sprechen
    body: |
      Vor hundert Jahren hörte man in diesen Straßen so viel Italienisch wie Portugiesisch, und ganz herausgewaschen hat es sich nie. Die Paulistanos singen ihre Sätze, rollen das R und nennen jeden meu, meiner. Andere Brasilianer behaupten, sie bestellten ein Biere und zwei Pastete, mit der Mehrzahl an der falschen Stelle.

      Diese Stimme hatte ihren Dichter. Adoniran Barbosa, Sohn venetischer Einwanderer, trug Fliege und schrieb Sambas in der kaputten Grammatik der Maurer. Nóis fumo, sang er, etwa wir sind gegeht. Falsch sprechen, sagte er, müsse man können.

      Geh in eine Sambabar in Bixiga und warte auf Trem das Onze. Darin kann ein Mann nicht über Nacht bleiben, weil er den Elfuhrzug verpassen würde und seine Mutter nicht einschläft. Alle singen mit, und keiner geht.
landmarks:
  masp:
    name: Kunstmuseum von São Paulo
    teaser: Das Museum hängt in der Luft, um eine Aussicht nicht zu stören.
    story: |
      Das Grundstück kam mit der Auflage, die Aussicht nie zu verbauen. Also hob Lina Bo Bardi die ganze Galerie auf vier heute rote Beine und ließ eine Lücke von über siebzig Metern. Die Stadt nutzt sie für Märkte und Proteste. Oben stehen die Gemälde auf Glasscheiben, die Schilder auf der Rückseite. Du musst dir eine Meinung bilden, bevor du den Maler kennst.
  copan:
    name: Edifício Copan
    teaser: Eine Betonwelle mit eigener Postleitzahl.
    story: |
      Tritt zurück, bis du die Kurve siehst, wie die Welle über dem A in São Paulo. Oscar Niemeyer zeichnete sie in den Fünfzigern. Hinter den langen Sonnenblenden liegen über elfhundert Wohnungen, von der Kammer bis fast zum Palast, mit rund fünftausend Menschen. Geh unten durch die Ladenpassage, deren Boden dem Hang folgt, und trink einen Kaffee mit den Nachbarn.
quiz:
  - ask: Was gründeten die Jesuiten 1554?
    options: [Ein Fort, Eine Schule, Eine Zuckermühle, Eine Goldmine]
  - ask: Was trinkt man zum Pastel?
    options: [Zuckerrohrsaft, Grünen Tee, Kokoswasser, Schwarzen Kaffee]
  - ask: Was ist der Minhocão?
    options: [Eine Metrolinie, Ein überbauter Fluss, Eine Hochstraße, Ein Karnevalswagen]
  - ask: Was geschah bei der Hinrichtung von Chaguinhas?
    options: [Der Henker floh, Der Strick riss, Eine Begnadigung kam, Die Sonne verfinsterte sich]
  - ask: Warum kann der Mann in Adoniran Barbosas Lied nicht bleiben?
    options: [Er arbeitet früh, Er hat kein Geld, Ein Gewitter zieht auf, Er würde den Zug verpassen]
say:
  Minhocão: Minjokaung
  Chaguinhas: Schaginjas
  Bixiga: Bischiga
