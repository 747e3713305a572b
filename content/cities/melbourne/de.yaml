name: Melbourne
tagline: Gold, Kaffee und vier Jahreszeiten am Tag
chapters:
  origins:
    title: Beinahe Batmania
    body: |
      1835 segelte ein Viehzüchter namens John Batman von Tasmanien herüber und verkündete, er habe acht Ältesten der Wurundjeri sechshunderttausend Acres abgekauft. Der Preis waren Decken, Messer, Spiegel und Mehl. Die Ältesten verstanden es wohl als Zeremonie für freies Geleit. Der Gouverneur in Sydney erklärte den Handel für nichtig, weil das Land der Krone gehöre.

      Die Siedler kamen trotzdem, und binnen einer Generation hatten Krankheit und Vertreibung die Ureinwohner verheert. Das Lager am Yarra hieß kurz Batmania, bis man es klüger fand, dem britischen Premier Lord Melbourne zu schmeicheln.

      Dann fand man 1851 Gold. Matrosen verließen ihre Schiffe, Polizisten ihre Posten. Dreißig Jahre später hatte das schlammige Dorf Banken wie Paläste, und Besucher sprachen vom wunderbaren Melbourne.
  food:
    title: Bestell einen Magic
    body: |
      Es gibt hier einen Kaffee, der selten auf der Karte steht. Verlang einen Magic, und der Barista nickt und macht einen doppelten Ristretto mit seidiger Milch, etwas kleiner als ein Flat White. Du hast gerade eine Prüfung bestanden.

      Bis zum Zweiten Weltkrieg war dies eine Teestadt. Dann kamen ganze Schiffe voller Italiener, und in den Fünfzigern zischten Hebelmaschinen in der Lygon Street und bei Pellegrini’s in der Bourke Street. Selbst um Tische auf dem Gehweg mussten die Neuen mit der Verwaltung streiten.

      Die Stadt ihrer Enkel hat Cafés in Garagen, auf Laderampen und in Gassen, wo früher nur Mülltonnen standen. Als Starbucks 2008 die meisten australischen Filialen schloss, bemühte sich Melbourne sehr, nicht selbstzufrieden zu wirken. Vergeblich.
  hiddenGems:
    title: Die Nachtschicht von Yarra Bend
    body: |
      Wenige Kilometer von den Wolkenkratzern windet sich der Yarra durch Eukalyptusbäume, an deren Ästen schwarze Früchte zu hängen scheinen. Dann streckt sich eine Frucht, kratzt sich und fängt Streit an.

      Es sind Graukopf-Flughunde, mit rostrotem Kragen und einem Meter Spannweite. Früher schliefen sie im Königlichen Botanischen Garten und ruinierten dort die Farne. 2003 vertrieb man sie mit purem Lärm, und nach mehreren Adressen ließen sie sich in Yarra Bend nieder. Im Sommer sind es Zehntausende.

      Komm bei Sonnenuntergang zum Picknickplatz Bellbird. An heißen Abenden streifen sie den Fluss, um sich den Bauch zu nässen, und trinken aus dem Fell. Dann strömt die ganze Kolonie über die Pendler hinweg, um nachts Wälder zu bestäuben.
  legends:
    title: Der Teufel verbeugt sich
    body: |
      Bei der Premiere von Faust im Princess Theatre hatte der Teufel im März 1888 einen prächtigen Abgang. Frederick Federici, der den Mephisto sang, versank in einer Rauchwolke durch die Falltür. Auf dem Weg nach unten erlitt er einen Herzanfall, und Minuten später war er tot.

      Als man es dem Ensemble sagte, so die Geschichte, wollte es niemand glauben. Er hatte sich doch eben noch mit ihnen auf der Bühne verbeugt.

      Seither berichten Schauspieler und Putzleute von einem Herrn im Frack, der im ersten Rang sitzt und kritisch die Proben verfolgt. Angst hat keiner. Sein Erscheinen soll einen Erfolg ankündigen, und jahrelang hielt man ihm bei Premieren einen Platz frei. Er ist der einzige Kritiker, auf den alle hoffen.
  language:
    title: Und für wen bist du?
    body: |
      Zuerst der Name. Man sagt Melbn und verschluckt die zweite Hälfte. Bei vielen klingt es eher wie Mälbn, denn in dieser Ecke Australiens sind die Vokale von celery und salary, Sellerie und Gehalt, verschmolzen. Sprachforscher reisen eigens dafür an.

      Dann die Frage. Früher oder später will jeder wissen, für wen du bist, und das Verb dafür heißt barrack. Es bedeutet, ein Team lautstark anzufeuern, und kam im späten 19. Jahrhundert in Melbournes Publikum auf. Gespielt wird Australian Football, der 1858 hier im Park begann. Neugeborene werden Vereinsmitglieder, und wer aus Athen oder Saigon kommt, hat etwa eine Woche Bedenkzeit.

      Du darfst Carlton sagen, Richmond oder sogar Collingwood. Falsch ist nur die Antwort, dass dich das nicht so interessiert.
landmarks:
  royal-exhibition-building:
    name: Royal Exhibition Building
    teaser: Unter dieser Kuppel trat das erste Parlament eines Landes zusammen.
    story: |
      Wenn dich die Kuppel an Florenz erinnert, würde das den Architekten Joseph Reed freuen. Das goldreiche Melbourne baute die Halle für seine Weltausstellung 1880. Im Jahr 1901 wurde hier das erste Parlament Australiens eröffnet, weil kein anderer Saal groß genug war. Später diente sie als Grippelazarett, und Generationen von Studenten denken mit Schaudern an ihre Prüfungen darin.
  shrine-of-remembrance:
    name: Shrine of Remembrance
    teaser: Der ganze Bau zielt auf eine einzige Minute im Jahr.
    story: |
      Steig hinauf und such den Stein im Boden, so tief eingelassen, dass du den Kopf neigen musst. Das Dach lässt am elften November um elf Uhr, als der Erste Weltkrieg endete, einen Sonnenstrahl über das Wort Liebe wandern. Dann führte Victoria die Sommerzeit ein, und die Sonne kam eine Stunde zu spät. Heute halten Spiegel den Termin ein.
  cricket-ground:
    name: Melbourne Cricket Ground
    teaser: Hunderttausend Menschen kennen ihn unter einem Buchstaben.
    story: |
      Hier sagt man einfach das G. Geh unter den sechs Flutlichtmasten einmal herum, und du triffst Sportler aus Bronze, mitten im Sprung erstarrt. 1877 fand hier das erste Test Match im Cricket statt, 1956 kamen die Olympischen Spiele. Den Besucherrekord hält aber gar kein Sport. Die Menge wollte den amerikanischen Prediger Billy Graham hören.
quiz:
  - ask: Wie hieß das Lager am Yarra für kurze Zeit?
    options: [Goldtown, New Hobart, Batmania, Port Victoria]
  - ask: Was ist in Melbourne ein Magic?
    options: [Ein Tramticket, Eine Fleischpastete, Ein kühler Wind, Ein Kaffee]
  - ask: Wo schliefen die Flughunde vor Yarra Bend?
    options: [Im Botanischen Garten, Im Zoo, Im Hafen, Im Cricketstadion]
  - ask: Welche Rolle sang Federici am Abend seines Todes?
    options: [Faust, Mephisto, Don Giovanni, Figaro]
  - ask: Was bedeutet barrack?
    options: [Ein Team anfeuern, Ein Haus teilen, Sich vordrängeln, Im Freien kochen]
say:
  Federici: Federitschi
  Magic: Mädschik
