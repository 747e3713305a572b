name: Tanger
tagline: Afrikas Balkon mit Blick auf Spanien
chapters:
  origins:
    title: Allen und niemandem
    body: |
      Wer Tanger hat, bewacht die Tür zum Mittelmeer, also wollte es immer irgendjemand haben. Karthager, Römer, Araber und Portugiesen wechselten sich ab. England bekam es als königliche Mitgift, gab 1684 auf und sprengte zum Abschied den Hafen.

      Als Frankreich und Spanien Marokko aufteilten, gönnte keine Macht diese Stadt der anderen. So beschloss man 1923, sie gemeinsam zu verwalten. Die Internationale Zone führte ein Komitee ausländischer Konsuln, mit mehreren Postämtern, jeder beliebigen Währung und kaum Steuern. Schmuggler, Spione und Schriftsteller fühlten sich sofort zu Hause. Die meisten Marokkaner hatten wenig zu sagen und blieben arm.

      Mit der Unabhängigkeit 1956 war Schluss, und das Gold verschwand fast über Nacht. Die Aussicht blieb. An klaren Abenden siehst du in Spanien Scheinwerfer fahren.
  food:
    title: Heiß und stückweise
    body: |
      Folge dem Klang eines Messers, das auf ein Blech klopft. Am Ende stehen ein Mann mit einer goldenen Scheibe, groß wie ein Wagenrad, und eine Traube Schulkinder.

      Er verkauft Caliente, was auf Spanisch einfach heiß bedeutet. Es ist ein Teig aus Kichererbsenmehl, Wasser, Öl und oft Ei, gebacken, bis er oben Blasen wirft und innen weich wie Pudding bleibt. Er schneidet ein Stück ab, streut Kreuzkümmel und scharfen Paprika darüber und reicht es dir auf einem Fetzen Papier.

      Verwandte hat es überall an diesem Ende des Meeres. Gibraltar gleich gegenüber sagt Calentita, Oran in Algerien Karantika. Wer es zuerst hatte, kann niemand beweisen. Iss es im Stehen und sofort. Der Name ist zugleich die Gebrauchsanweisung.
  hiddenGems:
    title: Eine englische Kirche im Minarettgewand
    body: |
      Gleich neben dem Lärm des Grand Socco öffnet sich ein Tor auf einen schattigen Friedhof, der in Sussex liegen könnte. Über den Bäumen weht das Georgskreuz, auf einem eckigen weißen Turm, der einem Minarett sehr ähnlich sieht.

      Saint Andrew steht auf Land, das Sultan Hassan I. schenkte, und wurde 1905 geweiht. Marokkanische Handwerker schnitzten die Decke. Um den Hufeisenbogen vor dem Altar läuft ein arabisches Schriftband, und es ist das Vaterunser. Als Matisse 1912 nebenan aus seinem Hotelfenster sah, malte er inmitten von lauter Blau dieses grüne Dach.

      Draußen liegen Tangers britische Exzentriker. Einer ist Walter Harris von der Times, den der Räuber Raisuli entführte und der sich recht gut mit ihm verstand.
  legends:
    title: Der Ringer, den keiner werfen konnte
    body: |
      Die Griechen erzählten, diese Küste gehöre dem Riesen Antaios, der jeden Reisenden zum Ringkampf zwang. Er gewann immer, denn die Erde war seine Mutter, und jeder Sturz machte ihn stärker. Dann kam Herkules vorbei, unterwegs zu den goldenen Äpfeln. Er durchschaute den Trick, hielt den Riesen in die Luft und drückte zu.

      Danach tröstete der Held die Witwe, Tinge. Ihr gemeinsamer Sohn gründete eine Stadt und benannte sie nach ihr. Plutarch ergänzt, der römische Feldherr Sertorius habe kein Wort geglaubt, das Grab öffnen lassen, einen sechzig Ellen langen Leichnam gefunden und es eilig wieder geschlossen.

      Westlich der Stadt kannst du die Höhle besuchen, in der Herkules geruht haben soll. Ihre Öffnung zum Meer gleicht einer seitenverkehrten Afrikakarte.
  language:
    title: Arabisch mit spanischer Speisekammer
    body: |
      Wer aus Casablanca kommt, erkennt Leute aus Tanger in Sekunden. Der Akzent des Nordens ist leichter und singender, und ein Junge heißt hier ayel, worüber das übrige Marokko lächelt.

      Dann die Lehnwörter. Wo der Süden seine modernen Begriffe aus dem Französischen holt, greift Tanger über die Meerenge. Der Kühlschrank ist die nibira, vom spanischen nevera, und der Strand die playa. Generationen lernten die Sprache von den Nachbarn und später beim Fußball im spanischen Fernsehen. Die Juden der Stadt hatten ihre eigene, Haketia, altes Kastilisch, gewürzt mit Hebräisch und Arabisch, das kaum noch jemand spricht.

      Tanger hat auch ein Wort verliehen. Im 19. Jahrhundert ging von diesem Hafen eine kleine Orange mit loser Schale nach England, wo man sie nach dem Absender nannte. Die Tangerine.
landmarks:
  hotel-continental:
    name: Hotel Continental
    teaser: Für Generationen von Reisenden begann Afrika auf dieser Terrasse.
    story: |
      Dieser lange, helle Bau am Rand der Medina sieht seit dem 19. Jahrhundert den Schiffen zu. Früher wurden die Passagiere gleich unterhalb an Land gerudert. Geh hinein zu den gekachelten Salons und bunten Scheiben, wo Bernardo Bertolucci Himmel über der Wüste drehte, nach dem Roman von Paul Bowles, der in Tanger lebte. Bestell dann auf der Terrasse einen Minztee und such Spanien.
quiz:
  - ask: Wer führte Tanger nach dem Abkommen von 1923?
    options: [Die spanische Armee, Ein Komitee von Konsuln, Eine Reederei, Die britische Marine]
  - ask: Was ist die Hauptzutat von Caliente?
    options: [Grieß, Sardinen, Mandeln, Kichererbsenmehl]
  - ask: Was steht auf Arabisch um den Bogen von Saint Andrew?
    options: [Das Vaterunser, Die Titel des Sultans, Ein Liebesgedicht, Eine Stifterliste]
  - ask: Wie besiegte Herkules den Antaios?
    options: [Mit einem Pfeil, Er ertränkte ihn, Er hob ihn vom Boden, Mit einem Rätsel]
  - ask: Was ist in Tanger eine nibira?
    options: [Ein Junge, Ein Strand, Ein Kühlschrank, Eine Orange]
