name: Prag
tagline: Hundert Türme und ein gut gezapftes Bier
chapters:
  origins:
    title: Der König, der in eine Ruine heimkam
    body: |
      1333 kehrte ein siebzehnjähriger Prinz nach zehn Jahren in der Fremde nach Prag zurück. Sein Tschechisch hatte er vergessen, und die Burg aus dem 9. Jahrhundert war so verfallen, dass er in der Stadt wohnen musste.

      Er wurde Kaiser Karl IV. und baute, als hätte er eine Rechnung offen. Er begann den Dom, gründete die erste Universität Mitteleuropas und legte 1357 den Grundstein der Brücke, die seinen Namen trägt. Neben der engen Altstadt steckte er eine Neustadt ab, mit so breiten Straßen, dass heute Trams hindurchfahren.

      Die meisten Pläne des Mittelalters waren bald zu klein. Seiner reichte fünfhundert Jahre. Als die Tschechen 1989 den Wenzelsplatz füllten, um die kommunistische Herrschaft zu beenden, standen sie auf seinem Rossmarkt.
  food:
    title: Ein Glas Schaum, bitte
    body: |
      In einer Prager Kneipe sind drei Finger Schaum kein Betrug. Der Zapfer hat gelernt, so einzuschenken, mit einem Hahn, der sich zur Seite dreht und den Schaum nass und sahnig macht.

      Das normale Glas heißt Hladinka. Ein Šnyt ist ein kleineres Bier mit mehr Schaum, für Leute, die angeblich gleich gehen. Und ein Mlíko, also Milch, besteht fast nur aus Schaum, süß und weiß, und wird in einem Zug geleert. Dazu kommt eine eingelegte Wurst namens Utopenec, der Ertrunkene. Der Kellner zählt mit Strichen auf einem Zettel mit.

      Rang gilt an diesen Tischen wenig. 1994 nahm Präsident Havel Bill Clinton mit in den Goldenen Tiger, das Stammlokal des Schriftstellers Bohumil Hrabal. Drei berühmte Männer, ein gemeinsamer Tisch.
  hiddenGems:
    title: Eine Laterne frei nach Picasso
    body: |
      In einer Ecke des Jungmann-Platzes, neben einem gotischen Tor, steht eine Straßenlaterne, die aussieht wie aus Papier gefaltet. Den ganzen Tag laufen Leute daran vorbei. Sie gilt als die einzige kubistische Laterne der Welt.

      In Paris war der Kubismus eine Sache der Maler. In Prag beschlossen junge Architekten kurz vor dem Ersten Weltkrieg, dass man darin auch wohnen kann. Sie schliffen Fassaden wie Kristalle und entwarfen kubistische Stühle, Vasen und Kaffeeservice. Emil Králíček zeichnete die Laterne um 1913, als Stapel kantiger Blöcke mit einem kleinen Sitz am Fuß.

      Zehn Minuten weiter hat das Haus zur Schwarzen Muttergottes im ersten Stock ein kubistisches Café. Selbst das Cremekränzchen, sonst ein Ring, ist dort viereckig.
  legends:
    title: Da liegt etwas auf dem Dachboden
    body: |
      An der Rückwand der Altneusynagoge führen eiserne Sprossen zu einer kleinen Tür unter dem Dach. Sie enden weit über dem Boden. Der Sage nach hat das seinen Grund.

      Rabbi Löw war ein wirklicher Gelehrter, der zur Zeit Kaiser Rudolfs II. hier lebte. Es heißt, er habe aus Moldaulehm einen Riesen geformt, der das jüdische Viertel schützen sollte, und ihn geweckt, indem er ihm den Namen Gottes in den Mund legte. Jeden Freitag nahm er ihn heraus, damit der Golem ruhte. Einmal vergaß er es. Der Golem tobte, und der Rabbi musste den Gottesdienst verlassen, um ihn aufzuhalten.

      Den Lehm trug man auf den Dachboden. Der Reporter Egon Erwin Kisch kletterte später hinauf und fand keinen Golem. Prag hat höflich darüber hinweggehört.
  language:
    title: Wer braucht schon Vokale?
    body: |
      Früher oder später bittet dich in Prag jemand, strč prst skrz krk zu sagen. Das heißt steck den Finger durch den Hals und enthält keinen einzigen Vokal. Im Tschechischen trägt ein R ganz allein eine Silbe.

      Noch schwerer ist das R mit dem Häkchen, das zugleich rollt und summt. Es steckt im Namen Dvořák, und selbst hiesige Kinder brauchen dafür oft eine Logopädin. Die Zeichen gehen auf eine mittelalterliche Schrift zur Rechtschreibung zurück, die meist dem Prager Prediger Jan Hus zugeschrieben wird.

      Ein tschechisches Wort aber kennst du schon. Der Schriftsteller Karel Čapek suchte einen Namen für die künstlichen Arbeiter in seinem Stück von 1920. Sein Bruder Josef, gerade beim Malen, bildete einen aus robota, Fronarbeit. Roboter.
landmarks:
  astronomical-clock:
    name: Astronomische Uhr
    teaser: Hier läutet der Tod die Stunde ein.
    story: |
      Such das Skelett rechts vom oberen Zifferblatt. Zur vollen Stunde zieht es an seiner Schnur, und oben ziehen die Apostel an den Fenstern vorbei. Die Uhr ist seit 1410 hier und setzt noch immer die Erde in die Mitte. Folge der kleinen goldenen Sonne. Über dem Blau ist in Prag Tag, über dem Orange Dämmerung und über dem Schwarz Nacht.
  st-vitus:
    name: Veitsdom
    teaser: Such die Herren im Anzug an einer gotischen Fassade.
    story: |
      Sieh dir die Westfassade unter der Rosette an, dort sind Männer in modernen Anzügen gemeißelt. Es sind die Baumeister, die das Werk zu Ende brachten. Der Dom wurde 1344 begonnen und erst 1929 vollendet. Innen links leuchtet ein Fenster von Alfons Mucha. Und hinter einer Tür der Wenzelskapelle liegen die Kronjuwelen, gesichert durch sieben Schlösser mit sieben verschiedenen Schlüsselträgern.
  dancing-house:
    name: Tanzendes Haus
    teaser: Zwei Türme, mitten im Tanz ertappt.
    story: |
      Der gläserne Turm ist die Frau, mit schmaler Taille und schwingendem Rock. Der massive ist ihr Partner, mit einem Metallknäuel als Frisur. Vlado Milunić und Frank Gehry vollendeten das Paar 1996, man nennt es Fred und Ginger. Nach einem amerikanischen Luftangriff 1945 lag das Grundstück jahrzehntelang brach. Václav Havel, der nebenan wohnte, unterstützte die Idee.
quiz:
  - ask: Was war der Wenzelsplatz zur Zeit Karls IV.?
    options: [Ein Rossmarkt, Ein Stadtgraben, Ein Weinberg, Ein Friedhof]
  - ask: Was bekommst du, wenn du in Prag ein Mlíko bestellst?
    options: [Ein Dunkelbier, Eine eingelegte Wurst, Einen Pflaumenschnaps, Ein Glas Schaum]
  - ask: Welches kubistische Objekt steht am Jungmann-Platz?
    options: [Ein Brunnen, Eine Laterne, Eine Uhr, Ein Briefkasten]
  - ask: Wo soll der Golem liegen?
    options: [Unter der Karlsbrücke, Im Burggraben, Auf dem Dachboden einer Synagoge, In einem Brauereikeller]
  - ask: Welches Wort schenkten die Brüder Čapek der Welt?
    options: [Pistole, Dollar, Roboter, Polka]
say:
  Šnyt: Schnitt
  Čapek: Tschapek
  Utopenec: Utopenetz
