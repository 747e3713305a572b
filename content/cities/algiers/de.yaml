name: Algier
tagline: Eine weiße Treppe hinunter zum Meer
chapters:
  origins:
    title: Der Fall der verschwundenen Inseln
    body: |
      Algier bedeutet die Inseln, und Algerien auch. Schau von der Uferstraße hinaus, und du siehst keine einzige.

      Sie waren da, als der Berberfürst Buluggin ibn Ziri im 10. Jahrhundert auf den Ruinen des römischen Icosium eine Stadt gründete. Sie waren leider auch 1510 da, als Spanien auf die größte ein Fort setzte, die Kanonen auf die Haustüren gerichtet. Die Bürger riefen zwei Korsarenbrüder zu Hilfe. Die Barbarossas kamen, ermordeten den örtlichen Herrscher und blieben.

      1529 nahm der jüngere, Chaireddin, das Fort ein. Christliche Gefangene mussten dessen Steine ins Meer kippen, bis ein Damm die Inselchen mit dem Ufer verband. So bekam er einen Hafen, von dem aus Algier Europa dreihundert Jahre lang erschreckte. Die Inseln sind noch da. Man läuft darauf.
  food:
    title: Ein Festmahl in Weiß
    body: |
      Ein großer Teil Algeriens mag seine Soßen rot und scharf. Die Hauptstadt findet das etwas plump. Ihr großes Gericht, die Rechta, ist so weiß wie die Stadt selbst.

      Am Anfang stehen Grießnudeln, fein wie Bändchen geschnitten und wie Couscous über dem Topf gedämpft. Im Topf liegen Huhn, Kichererbsen und lange weiße Rüben in heller Brühe mit Zwiebel und einem Hauch Zimt. Alte Familien der Kasbah führen solche Manieren auf Vorfahren aus dem muslimischen Spanien zurück. Es gibt sie zu Hochzeiten und zum Geburtstag des Propheten, wenn auf den Treppen die Böller knallen.

      Auf dem Tisch steht eine Flasche Hamoud Boualem, von einer Firma, die hier seit 1878 Limonade macht. Auswanderer in Marseille und Montreal kaufen sie kistenweise, vor allem gegen das Heimweh.
  hiddenGems:
    title: Die Höhle vor den Windmühlen
    body: |
      An einem Hang in Belouizdad liegt zwischen Wohnblocks und Verkehr eine flache Höhle mit einem kleinen Denkmal. Der Überlieferung nach kam die Weltliteratur hier sehr knapp davon.

      1575 fingen Korsaren einen spanischen Soldaten mit verkrüppelter linker Hand. Er trug Briefe wichtiger Leute bei sich, also setzten sie das Lösegeld viel zu hoch an. Er hieß Miguel de Cervantes. Zwei Jahre später versteckte er etwa vierzehn Mitgefangene in einer Gartenhöhle, ernährte sie monatelang und bestellte ein Boot. Sie wurden verraten. Vor dem Statthalter nahm er alle Schuld auf sich und wurde aus irgendeinem Grund nicht hingerichtet.

      Viermal in fünf Jahren versuchte er zu fliehen, bis Mönche ihn freikauften. Viel später schrieb er über einen Mann, der nie merkt, wann er geschlagen ist.
  legends:
    title: Die Prinzessin und der Spiegel
    body: |
      In der unteren Kasbah steht ein Palast namens Dar Khedaoudj el Amia, das Haus der blinden Khedaoudj. Sie war die Tochter eines hohen Beamten des Dey, und die Gassen reden bis heute über sie.

      Sie war so schön, heißt es, dass ihr Vater ihr von einer Reise einen wunderbaren Spiegel mitbrachte. Sie kam nicht mehr davon los. Den ganzen Tag wechselte sie Kleid und Frisur und trug immer mehr Kajal auf, bis sie eines Morgens hineinsah und nichts erblickte. Die einen geben dem Kajal die Schuld, die anderen dem Glanz ihres Gesichts.

      Ihr Vater schenkte ihr den Palast, damit sie immer versorgt sei. Heute ist er ein Volkskunstmuseum voller Fliesen und gedrehter Marmorsäulen. Es hängen Spiegel darin. Bleib nicht zu lange stehen.
  language:
    title: Die Männer, die die Mauern stützen
    body: |
      Nimm das arabische Wort für Mauer, hit. Häng die französische Endung für Berufe an, wie in dentiste. Heraus kommt der Hittiste, ein junger Mann ohne Arbeit, der den ganzen Tag an einer Wand lehnt, als fiele sie sonst um.

      Das ist Algiers Sprache in einem Wort. Sie ist Arabisch mit berberischen Knochen, etwas Türkisch und beliebig viel Französisch, zurechtgebogen, bis es passt. Ein Auto ist ein Tonobil. Wesch rak heißt wie geht’s, und das wesch ist übers Meer in den französischen Slang gewandert. Jeder ist kho, Bruder.

      Die zärtliche Seite hörst du im Chaabi, der Musik aus den Cafés der Kasbah, die auf Hochzeiten noch bis zum Morgen gespielt wird. Dort trägt die Stadt ihren Kosenamen, El Bahdja. Das heißt die Fröhliche.
landmarks:
  notre-dame-d-afrique:
    name: Notre-Dame d’Afrique
    teaser: Lies den Satz hinter dem Altar.
    story: |
      Seit 1872 steht die Basilika auf dieser Klippe, mit einem Band blauer Fliesen an den Mauern und einer dunklen Bronzemadonna im Innern. Über ihr bittet eine Inschrift Unsere Liebe Frau von Afrika, für uns und für die Muslime zu beten. Viele Besucher sind Muslime und nennen sie Madame l’Afrique. Such die Schiffsmodelle, gestiftet von Menschen, die das Meer zurückgab.
  martyrs-memorial:
    name: Denkmal der Märtyrer
    teaser: Drei Palmblätter aus Beton, sichtbar in der ganzen Bucht.
    story: |
      Stell dich darunter und schau hinauf, wo sich die drei Wedel in rund neunzig Metern Höhe treffen. Am Fuß jedes Blatts steht ein Soldat. Das Denkmal wurde 1982 eingeweiht, zwanzig Jahre nach der Unabhängigkeit von Frankreich, und ehrt die Toten eines fast achtjährigen Kriegs, der beinahe jede Familie traf. Vom Rand der Terrasse siehst du, wofür sie kämpften.
  palace-of-the-dey:
    name: Palast des Dey
    teaser: Hier veränderte ein Fliegenwedel die Geschichte zweier Länder.
    story: |
      Such in dieser Zitadelle über der Kasbah einen kleinen Holzpavillon auf einer oberen Galerie. Dort soll Hussein Dey 1827 den französischen Konsul empfangen und nach einer alten Schuld für Weizen gefragt haben. Die Antwort war frech, und der Dey schlug ihn mit dem Fliegenwedel. Drei Jahre später nahm Frankreich das zum Vorwand für den Einmarsch. Es blieb 132 Jahre.
quiz:
  - ask: Was bedeutet der Name Algier?
    options: [Die Weiße, Die Treppen, Die Inseln, Die Festung]
  - ask: Welches Gemüse gehört in die Rechta?
    options: [Weiße Rübe, Tomate, Aubergine, Rote Paprika]
  - ask: Wer versteckte in Algier Mitgefangene in einer Höhle?
    options: [Daniel Defoe, Miguel de Cervantes, Lope de Vega, Molière]
  - ask: Welches Geschenk wurde Khedaoudj zum Verhängnis?
    options: [Eine Halskette, Ein Spiegel, Ein Falke, Eine Laute]
  - ask: Was ist ein Hittiste?
    options: [Ein Schlagersänger, Ein Maurer, Ein Taxifahrer, Ein junger Arbeitsloser]
say:
  Rechta: Reschta
  Khedaoudj: Chedaudsch
  Chaabi: Schaabi
