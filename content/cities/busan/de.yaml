name: Busan
tagline: Steile Gassen, laute Herzlichkeit und ringsum Meer
chapters:
  origins:
    title: Wir treffen uns an der Brücke
    body: |
      Busan bedeutet Kesselberg, und jahrhundertelang war es der Hafen, von dem aus Korea Japan im Auge behielt. Im Sommer 1950 war es plötzlich fast alles, was übrig war. Die nordkoreanische Armee hatte den größten Teil des Landes überrannt. Insgesamt rund tausend Tage lang war hier die Hauptstadt.

      Hunderttausende Flüchtlinge strömten herein und bauten Hütten an jeden Hang. Viele hatten die Stadt nie gesehen, doch alle hatten von der Klappbrücke nach Yeongdo gehört. Also sagten die Familien, wenn wir getrennt werden, treffen wir uns dort.

      Sie kamen täglich und bedeckten die Geländer mit Namen. Darunter ließen sich Wahrsager nieder und beantworteten immer dieselbe Frage. Für Besucher hebt sich die Brücke noch heute. Die Hänge leerten sich nie, und nachts glitzern sie.
  food:
    title: Heimweh, kalt serviert
    body: |
      Im Norden Koreas liebt man kalte Nudeln aus Buchweizen oder Kartoffelstärke. Wer im Dezember 1950 per Schiff aus Hungnam entkam, brachte den Appetit darauf mit nach Busan. Die Zutaten konnte er nicht mitbringen.

      Was die Stadt hatte, war Weizenmehl, in Säcken der amerikanischen Hilfe. Eine Flüchtlingsfamilie in Uam-dong, wo man in alten Viehställen wohnte, soll es mit Stärke gemischt haben, bis der Biss stimmte. Das Ergebnis hieß Milmyeon, Weizennudeln. Es kostete viel weniger als das Original.

      Heute hält es niemand mehr für einen Ersatz. Es kommt in einer Stahlschüssel, in halb gefrorener Brühe, mit Chilipaste und einem halben Ei. Die Schere auf dem Tisch ist für die Nudeln.
  hiddenGems:
    title: Die Untermieter auf dem Friedhof
    body: |
      Die Menge fährt nach Gamcheon, um die bunten Häuser zu fotografieren. Gleich hinter dem Kamm liegt Ami-dong, wo kaum jemand hält. Geh in die Gassen und schau auf die Türschwellen. Manche tragen japanische Inschriften.

      Hier lag der Friedhof der japanischen Kolonie, aufgegeben 1945. Als die Kriegsflüchtlinge kamen, war kein anderes Land mehr frei. Die steinerne Einfassung eines Familiengrabs reichte gerade für eine Hütte. Grabsteine wurden zu Stufen, Mauern und Sockeln für Gasflaschen.

      Die neuen Bewohner hatten wenig Grund, Japan zu lieben. Dennoch verbrannten manche Weihrauch für die Toten unter sich und stellten ihnen an Festtagen eine Schale Reis hin. Schließlich waren beide weit weg von zu Hause gestrandet. Geh leise, hier wohnen noch Menschen.
  legends:
    title: Der Fisch, der vom Himmel kam
    body: |
      Hoch auf dem Berg hinter Busan steht ein Felsblock mit einem Becken obenauf. Es misst nur wenige Schritte im Umfang, und nichts fließt hinein. Eine alte Landeskunde Koreas sagt, es trockne nie aus, auch nicht bei Dürre, und sein Wasser glänze wie Gold.

      Der Grund, so die Legende, ist ein goldener Fisch, der einst auf einer fünffarbigen Wolke aus Brahmas Himmel herabfuhr und darin spielte. Darum heißt der Gipfel Geumjeongsan, Berg des goldenen Brunnens. Und der Tempel, den der Mönch Uisang 678 weiter unten gründete, heißt Beomeosa, Tempel des himmlischen Fisches.

      Du kannst durch die Kiefern hinaufsteigen und dich an einem Seil auf den Felsen ziehen. Ein Fisch ist nicht da. Aber warte, bis die Sonne tief steht.
  language:
    title: Ein ganzer Satz aus einer Silbe
    body: |
      Besucher aus Seoul glauben in Busan manchmal, es gebe Streit, dabei einigen sich nur zwei Freunde aufs Mittagessen. Die Mundart ist schnell und knapp, und sie fährt Achterbahn. Sie hat die hohen und tiefen Töne bewahrt, die der Hauptstadt vor Jahrhunderten verloren gingen.

      Damit gelingt ihr Erstaunliches. Sag fünfmal ga in der richtigen Melodie, und du hast gefragt, ob das Kind da aus der Familie Ga stammt. Das Motto des Fischmarkts Jagalchi braucht nur drei Wörter, oiso, boiso, saiso. Kommt, schaut, kauft.

      Das Meisterwerk ist ma. Es kann he bedeuten, lass das oder was bildest du dir ein. Wagt im Baseballstadion Sajik der gegnerische Werfer einen Wurf zur ersten Base, zeigen zwanzigtausend Menschen auf ihn und brüllen es.
landmarks:
  cinema-center:
    name: Busan Cinema Center
    teaser: Geh unter das Dach und such, was es hält.
    story: |
      Das große Dach ragt von einem einzigen verdrehten Kegel fünfundachtzig Meter weit hinaus, was ihm einen Weltrekord eintrug. Das Wiener Büro Coop Himmelblau entwarf es, seit 2011 ist es die Heimat des Filmfestivals von Busan. Das begann 1996 mit Regisseuren, die auf Zeitungen auf der Straße saßen und tranken. Komm im Dunkeln, wenn Tausende bunter Lichter über die Unterseite wogen.
  un-memorial-cemetery:
    name: Gedenkfriedhof der Vereinten Nationen
    teaser: In einem Winter brauchte man hier sehr schnell grünen Rasen.
    story: |
      Rund zweitausenddreihundert Teilnehmer des Koreakriegs liegen hier, viele aus Großbritannien und der Türkei. Lies das Alter auf den Tafeln. Der kleine Wasserlauf ist nach einem Australier benannt, der siebzehn war. 1952, so erzählt man, sollte der kahle Boden mitten im Winter für hohen Besuch grün aussehen. Der Gründer von Hyundai bekam den Auftrag und pflanzte junge Gerste.
quiz:
  - ask: Wo wollten sich getrennte Familien in Busan treffen?
    options: [An der Bahnhofsuhr, Auf dem Fischmarkt, Am Strand von Haeundae, An der Yeongdo-Brücke]
  - ask: Woraus besteht Milmyeon hauptsächlich?
    options: [Aus Weizenmehl, Aus Eicheln, Aus Algen, Aus Reis]
  - ask: Worauf wurde Ami-dong gebaut?
    options: [Auf einer Festung, Auf einer Werft, Auf einem japanischen Friedhof, Auf einer Teeplantage]
  - ask: Was soll im Becken auf dem Berg gespielt haben?
    options: [Ein weißer Tiger, Ein goldener Fisch, Ein blauer Drache, Eine Jadeschildkröte]
  - ask: Was bedeutet das Motto des Jagalchi-Markts?
    options: ["Frisch, billig, unser", "Wind, Welle, Netz", "Esst, trinkt, singt", "Kommt, schaut, kauft"]
say:
  Jagalchi: Dschagaltschi
  Geumjeongsan: Kümdschongsan
  Beomeosa: Pomosa
