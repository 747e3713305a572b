name: Mombasa
tagline: Eine Insel, die vom Monsun lebt und nach Kardamom riecht
chapters:
  origins:
    title: Der Fahrplan des Windes
    body: |
      Einen Teil des Jahres weht der Wind an dieser Küste von Arabien und Indien her. Dann dreht er um. Seeleute, die mit dem einen Monsun kamen, mussten auf den anderen warten, und inzwischen handelten, beteten und heirateten sie. Über diesem Warten wuchsen afrikanische Fischerorte zu Städten der Swahili.

      Mombasa hatte den Vorteil einer Insel mit tiefem Wasser auf beiden Seiten. Die Überlieferung nennt eine Königin als Gründerin, Mwana Mkisi. Der Geograf al-Idrisi kannte es im 12. Jahrhundert, und Ibn Battuta blieb eine Nacht und bewunderte die hölzernen Moscheen.

      1498 kam Vasco da Gama und war nicht willkommen. Die Portugiesen kehrten zurück, um die Stadt niederzubrennen. Es folgten Omaner und Briten. Ihr alter Name Mvita wird oft als Insel des Krieges gedeutet.
  food:
    title: Frühstück mit Tasche
    body: |
      Bevor die Hitze kommt, dringt ein Schaben aus den Küchen der Altstadt. Jemand raspelt eine Kokosnuss und sitzt dabei auf einem Mbuzi, einem niedrigen Klapphocker mit gezahnter Klinge. Der Name bedeutet Ziege.

      Die Raspel werden zweimal ausgepresst. Die erste Milch ist dick, die zweite dünn, und keine Köchin in Mombasa würde sie verwechseln. In der dünnen köcheln Straucherbsen, die dicke kommt zuletzt dazu. Das ist Mbaazi. Weitere Milch geht in einen Teig mit Kardamom, der in Dreiecken frittiert wird, bis er sich bläht. Das sind Mahamri.

      Frauen verkaufen beides vor der Haustür. Beiß eine Ecke ab, das Gebäck ist hohl. Löffle die Erbsen hinein. Dann noch ein Fingerhut bitterer Ingwerkaffee, und der Tag kann kommen.
  hiddenGems:
    title: Ein Wald, von Tausendfüßern gemacht
    body: |
      Nördlich der Insel hatte ein Zementwerk den alten Korallenfels zu einer weißen, glühenden Wüste abgebaut. 1971 machte sich der Schweizer Agronom René Haller daran, dort etwas wachsen zu lassen. Von den vielen Baumarten, die er ausprobierte, überlebten nur drei. Die beste war die Kasuarine, doch ihre abgefallenen Nadeln verrotteten nicht.

      Da bemerkte er einen dicken schwarzen Tausendfüßer mit roten Beinen, der sie fraß. Er sammelte die Tiere zu Hunderten, und ihr Kot wurde zu Erde. Heute ist der Haller Park ein schattiger Wald mit Giraffen.

      Nach dem Tsunami von 2004 brachte man ein verwaistes Flusspferdbaby her. Es rannte zur nächsten runden grauen Gestalt, einer über hundertjährigen Riesenschildkröte. Owen und Mzee waren die nächsten zwei Jahre unzertrennlich.
  legends:
    title: Wer wohnt in der Säule?
    body: |
      Zwischen den Lagerhäusern nahe der Likoni-Fähre neigt sich ein Turm aus Korallenstein neben einer kleinen Moschee. Er ist etwa vierzehn Meter hoch und hohl. Niemand weiß genau, wozu die Mbaraki-Säule diente. Man hielt sie für ein Minarett, ein Seezeichen und das Grab eines Scheichs, und sie soll rund dreihundert Jahre alt sein.

      Die Leute in Mombasa haben seit Langem eine einfachere Erklärung. Dort wohnt ein Geist. An dieser Küste behandelt man solche Wesen wie Nachbarn, die Ruinen, Höhlen und Affenbrotbäume bevorzugen und Parfüm lieben.

      Also kamen Besucher leise mit Weihrauch und Rosenwasser, um ein Kind oder Heilung zu erbitten. Die Religionslehrer missbilligen das. Der Hafen hat ringsum fast alles verschluckt, doch dem Mieter mochte noch niemand kündigen.
  language:
    title: Lies meinen Rock
    body: |
      Mombasas Swahili, Kimvita genannt, ist eine Sprache der Dichter und schätzt die Kunst, nichts direkt zu sagen. Also lassen die Frauen ihre Kleider reden.

      Ein Kanga ist ein buntes Rechteck aus Baumwolle, paarweise verkauft, mit einer Textzeile über dem Saum. Der Händler Kaderdina Hajee Essak aus Mombasa soll die Sprüche im frühen 20. Jahrhundert beliebt gemacht haben. Der Laden seiner Familie liegt in der Biashara Street. Manche sind schlichte Sprichwörter wie haraka haraka haina baraka, Eile bringt keinen Segen. Andere warnen eine Klatschbase oder teilen einer Rivalin mit, dass sie ihre Zeit verschwendet.

      Man muss nur langsam an der Richtigen vorbeigehen. Sie kann sich nicht beschweren, ohne zuzugeben, dass es passt. Kauf also nie einen wegen der Farben, bevor dir jemand sagt, was daraufsteht.
landmarks:
  fort-jesus:
    name: Fort Jesus
    teaser: Der Entsatz kam nach dreiunddreißig Monaten, knapp zu spät.
    story: |
      Die Portugiesen begannen dieses Fort 1593 nach italienischem Entwurf und schlugen den Sockel aus dem Korallenfels. Sieh, wie jede Bastion die Mauern der nächsten deckt. 1696 begann eine omanische Flotte die Belagerung. Hunger und Seuchen ließen nur eine Handvoll Verteidiger übrig, und nach fast drei Jahren fiel es. Such drinnen die Wand, auf die gelangweilte Soldaten oder Matrosen Schiffe und Fische zeichneten.
  tusks:
    name: Stoßzähne von Mombasa
    teaser: Kein Elefant kam zu Schaden, und sie waren nur als Provisorium gedacht.
    story: |
      Die ersten Stoßzähne über dieser Allee bestanden aus Leinwand und Holz und begrüßten in den Fünfzigerjahren königlichen Besuch aus Großbritannien. Die Stadt gewann sie lieb und ließ sie aus Aluminium neu bauen. Schau vorsichtig von der Straßenmitte her, dann bilden die beiden Paare ein M. Sie erinnern auch an das echte Elfenbein, das auf Menschenschultern zu diesem Hafen kam.
quiz:
  - ask: Wer gründete Mombasa der Überlieferung nach?
    options: [Eine Königin, Ein persischer Seemann, Ein portugiesischer Kapitän, Ein Perlentaucher]
  - ask: Was ist ein Mbuzi in Mombasas Küchen?
    options: [Ein Lehmofen, Eine Kaffeekanne, Eine Kokosraspel, Eine Gewürzdose]
  - ask: Welche Tiere machten den Boden des Haller Park?
    options: [Termiten, Tausendfüßer, Krabben, Flughunde]
  - ask: Wer soll in der Mbaraki-Säule wohnen?
    options: [Ein Python, Ein Einsiedler, Eine weiße Eule, Ein Geist]
  - ask: Was steht über dem Saum eines Kanga?
    options: [Der Name der Besitzerin, Eine Landkarte, Ein Spruch, Ein Rezept]
say:
  Mbuzi: Mbusi
  Mbaazi: Mbahsi
  Mzee: Mseh
