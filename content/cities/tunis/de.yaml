name: Tunis
tagline: Die kleine Nachbarin, die Karthago überlebte
chapters:
  origins:
    title: Vom Nutzen eines schlammigen Sees
    body: |
      Weit über tausend Jahre lang war Tunis der Ort, an dem man lagerte, um einen anderen anzugreifen. Es war ein Berberstädtchen auf einem Höhenrücken, und jenseits einer flachen Lagune stand das mächtige Karthago.

      698 nahm der arabische Feldherr Hassan ibn an-Numan Karthago ein und erkannte dessen Schwäche. Es lag offen vor der byzantinischen Flotte. Tunis hatte einen See, der für feindliche Schiffe zu seicht war. Er ließ eine Rinne zum Meer graben und holte, so die Chronisten, tausend koptische Familien aus Ägypten, die ihm Schiffe bauten.

      Karthago wurde zum Steinbruch. Jahrhundertelang karrte man seinen Marmor herüber, und überall in der Medina stützen römische Säulen Tore und Straßenecken. Heute sind beide Städte eins, und Karthago ist der Vorort.
  food:
    title: Zum Selberbauen
    body: |
      Im Lablabi-Laden bekommst du zuerst Arbeit. Man reicht dir eine Tonschüssel und ein Stück Brot von gestern, und du zerpflückst es selbst. Stammgäste lassen sich dabei Zeit und haben Ansichten über die Größe der Brocken.

      Dann gibst du die Schüssel zurück. Hinein kommen Kichererbsen mit kochend heißer Brühe, Kreuzkümmel, Knoblauch, Olivenöl und ein kaum gegartes Ei. Dazu Harissa, die Chilipaste vom Kap Bon, und, wir sind in Tunesien, Dosenthunfisch. Mit zwei Löffeln zerdrückst du alles, bis es aussieht wie Spachtelmasse.

      Angefangen hat es als Winterfrühstück der Arbeiter. Heute sind die Läden auch lange nach Mitternacht voll, wenn Hochzeitsgäste in guten Schuhen ihr Brot neben den Männern der Frühschicht zerpflücken.
  hiddenGems:
    title: Die Gasse der roten Kappen
    body: |
      Oben in der Medina, hinter einem verrauchten Café, liegen ein paar Läden mit geschnitzten, bemalten Fronten. Das ist der Suk der Chechia, der weichen roten Kappe Tunesiens, einst eine der reichsten Adressen des Landes.

      Muslime, im frühen 17. Jahrhundert aus Spanien vertrieben, machten aus dem Handwerk eine Industrie, und manche Fachwörter sind noch spanisch. Jede Kappe beginnt als weißer Stricksack, viel zu groß für jeden Kopf. Er wird gewässert und geschlagen, bis er zu Filz schrumpft, dann gefärbt, geformt und mit einer Distel gebürstet.

      Früher belieferte Tunis die ganze osmanische Welt. Heute gibt es nur noch eine Handvoll Meister, und viele Kappen gehen nach Libyen und Westafrika. Frag nach, und man zeigt dir die Distel.
  legends:
    title: Der König, der nicht heimfuhr
    body: |
      Über Ludwig IX. von Frankreich ist sich die Geschichte ganz sicher. Er landete 1270 mit einem Kreuzfahrerheer in Karthago, erkrankte in der Augusthitze und starb. Später wurde er heiliggesprochen.

      Auf dem Hügel über der Bucht erzählt man es anders. Dort sah der König das Meer und den Jasmin und verlor die Lust am Krieg. Er verliebte sich in ein Mädchen von hier, ließ einen anderen an seiner Stelle begraben und stahl sich davon, um Muslim zu werden. Er lebte lang und weise und ist der Heilige, den man Sidi Bou Said nennt.

      Der echte Sidi Bou Said war ein Sufi und da schon Jahrzehnte tot. Aber setz dich bei Sonnenuntergang mit einem Glas Tee in sein blau-weißes Dorf und schau, ob du abreisen magst.
  language:
    title: Drei Sprachen bis zum Punkt
    body: |
      Einen Tunesier erkennst du überall in der arabischen Welt an einem einzigen Wort, barscha. Es heißt viel, und er sagt es barscha.

      Die Alltagssprache Derja ist Arabisch, in dem sich die ganze Geschichte des Hafens aufgelöst hat. Aus dem Berberischen kommt fakrun, die Schildkröte. Sizilianische Fischer und Maurer hinterließen kuschina, die Küche. Französisch liefert die Hälfte jedes Gesprächs über Autos oder Formulare. Selbst der Name Tunis könnte berberisch sein, von einer Wurzel für übernachten. In Textnachrichten tippt man Laute, die dem lateinischen Alphabet fehlen, als Ziffern.

      Lange galt Derja als ungeeignet für Ernstes. Im Januar 2011 sprach der Diktator Ben Ali es plötzlich im Fernsehen, um dem Volk zu sagen, er habe verstanden. Am nächsten Tag floh er.
landmarks:
  zitouna-mosque:
    name: Ez-Zitouna-Moschee
    teaser: Die ganze Medina ordnet sich um diesen Ölbaum.
    story: |
      Zitouna heißt Ölbaum, und die Suks breiten sich nach Sauberkeit geordnet um sie aus, Parfümeure und Buchhändler ganz nah, laute Gewerbe weit weg. Die alten Säulen passen nicht zueinander, denn viele stammen aus Karthago. Dies war auch eine große Universität, an der der Historiker Ibn Chaldun lernte. Das eckige Minarett wirkt uralt, stammt aber vom Ende des 19. Jahrhunderts.
  bardo-museum:
    name: Bardo-Museum
    teaser: Römische Fußböden an den Wänden eines Palasts.
    story: |
      Hier wohnten die Beys von Tunis, vergiss also die Decken nicht. Dann wende dich den Mosaiken aus den Villen des römischen Afrika zu. Such Vergil, der mit der Aeneis auf den Knien zwischen zwei Musen sitzt. Such auch Odysseus, an den Mast gebunden, während die Sirenen spielen. Eine Gedenktafel beim Eingang nennt die Opfer des Anschlags von 2015.
  bab-el-bhar:
    name: Bab el Bhar
    teaser: Das Meerestor hat seine Mauer und sein Meer verloren.
    story: |
      Stell dich unter den Bogen und schau in beide Richtungen. Hier graben sich Gassen in die Medina. Dort könnte eine gerade Allee mit Cafés und gestutzten Bäumen in Frankreich liegen. Das Tor wurde 1848 neu gebaut, als davor fast nur Sumpf bis zum See lag. Die ganze europäische Stadt steht auf diesem Schlamm und hat das Wasser außer Sicht geschoben.
quiz:
  - ask: Warum war Tunis sicherer als Karthago?
    options: [Es hatte höhere Mauern, Es lag auf einer Insel, Es hatte geheime Brunnen, Sein See hielt Flotten fern]
  - ask: Was musst du im Lablabi-Laden selbst tun?
    options: [Das Brot zerpflücken, Den Kreuzkümmel mahlen, Das Ei kochen, Die Kichererbsen schälen]
  - ask: Womit wird eine Chechia gebürstet?
    options: [Mit einer Feder, Mit einer Distel, Mit einem Palmblatt, Mit einer Gräte]
  - ask: Wer wurde der Legende nach zu Sidi Bou Said?
    options: [Hannibal, Ludwig IX., Augustinus, Karl V.]
  - ask: Was bedeutet barscha?
    options: [Willkommen, Morgen, Viel, Langsam]
say:
  Chechia: Scheschia
  Derja: Derscha
  Said: Sa-id
