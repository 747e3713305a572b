name: Savannah
tagline: Eine Stadt, die alle zwei Blocks Schatten sucht
chapters:
  origins:
    title: Utopie mit Plätzen
    body: |
      James Oglethorpe hatte einen Freund im Londoner Schuldgefängnis sterben sehen und wollte einen Ort, an dem Arme neu anfangen konnten. Er landete 1733 an einem Steilufer des Savannah River, wo ihn Tomochichi, das Oberhaupt der Yamacraw, bleiben ließ. Seine Kolonie verbot bald Rum und Sklaverei und kam ohne Anwälte aus.

      Er legte die Stadt in gleichen Vierteln an, jedes mit vierzig Grundstücken um einen offenen Platz. Kamen mehr Leute, fügte man einfach eines hinzu.

      Die Ideale hielten nicht. Schon 1751 war Sklaverei erlaubt, und Savannah wurde reich mit Reis und Baumwolle, die Menschen in Ketten anbauten. Doch das Muster wurde über ein Jahrhundert wiederholt, und zweiundzwanzig Plätze liegen noch unter den Eichen. Selbst General Sherman ließ die Stadt stehen. Er überreichte sie Lincoln als Weihnachtsgeschenk.
  food:
    title: Bitte nach links weiterreichen
    body: |
      An jedem Werktagmorgen bildet sich in der Jones Street eine Schlange vor einem Souterrain fast ohne Schild. Sema Wilkes übernahm hier 1943 den Speiseraum einer Eisenbahnerpension, und ihre Familie sah nie einen Grund, die Regeln zu ändern.

      Du sitzt mit Fremden, zu zehnt am Tisch. Eine Karte gibt es nicht, denn alles steht schon da, Brathähnchen und rund zwanzig Schüsseln mit Okra, Blattkohl, Bohnen und kandierten Süßkartoffeln. Such den roten Reis, gekocht mit Tomaten und Räucherfleisch. Er ist ein naher Verwandter des westafrikanischen Jollof und kam mit den Menschen, die man für die Reisfelder dieser Küste versklavte.

      Bist du fertig, trägst du deinen Teller selbst in die Küche. Präsident Obama kam 2010 und saß bei Fremden wie alle anderen.
  hiddenGems:
    title: Die Austernfabrik am Moon River
    body: |
      Zwanzig Minuten südlich der Plätze endet die Straße in der Salzmarsch, in einem Dorf namens Pin Point. Befreite Sklaven von den Inseln kauften dieses Land Ende des 19. Jahrhunderts, als es niemand wollte. Ihre Nachkommen knüpften Netze, bauten flache Boote und lebten mit den Gezeiten.

      Fast sechzig Jahre arbeiteten beinahe alle in der Konservenfabrik Varn, wo Frauen Krabben pulten und Austern öffneten und dabei im Takt sangen. Sie schloss 1985. Die niedrigen weißen Gebäude sind heute ein Museum, und wer dich führt, ist vielleicht nebenan aufgewachsen. So wie Clarence Thomas vom Obersten Gerichtshof.

      Geh auf den Steg und schau über das Gras, grün oder golden, je nach Jahreszeit. Der Priel ist der Moon River, umbenannt nach Johnny Mercers Lied. Eine Meile breit ist er bei Weitem nicht.
  legends:
    title: Die Frau, die winkte
    body: |
      Florence Martus lebte mit ihrem Bruder, der die Leuchtfeuer der Fahrrinne versorgte, auf einer Insel flussabwärts von Savannah. An einem Tag im Jahr 1887, sie war etwa neunzehn, winkte sie einem Schiff mit einem Tuch. Das Schiff ließ die Pfeife ertönen. Sie winkte auch dem nächsten, und nachts nahm sie eine Laterne.

      Vierundvierzig Jahre machte sie weiter, und nie soll sie eines verpasst haben. Seeleute in aller Welt kannten das winkende Mädchen, und sie wussten auch, warum. Sie hatte einen Matrosen geliebt, der wiederkommen wollte, und grüßte jedes Schiff, falls er an Bord war.

      Florence selbst hat das nie bestätigt. Sie sagte, es sei einsam auf der Insel. Ihre Statue steht am Fluss, samt Collie, und die Kapitäne tuten noch immer.
  language:
    title: Komm hier vorbei
    body: |
      Ein Wort aus der Sprache dieser Küste kennst du fast sicher. Kumbaya, an allen Lagerfeuern gesungen, gilt als come by here, komm hier vorbei. Eine der frühesten Aufnahmen entstand 1926, etwas südlich von Savannah.

      Die Sprache heißt Gullah, in Georgia oft Geechee. Afrikaner vieler Völker schufen sie auf den Reisplantagen, und die Abgeschiedenheit der Inseln bewahrte sie. Du heißt hunnuh. Eine Schildkröte ist ein Cooter. Die Morgendämmerung ist Dayclean, der saubere Tag.

      Lehrer nannten das schlechtes Englisch und bestraften die Kinder dafür. Dann schleppte der schwarze Linguist Lorenzo Dow Turner ein riesiges Aufnahmegerät durch die Marschen und fand Tausende afrikanischer Namen und Wörter. Eine Frau sang ihm ein Lied vor, das sie selbst nicht verstand. Jahrzehnte später erkannte ein Dorf in Sierra Leone es wieder.
landmarks:
  first-african-baptist-church:
    name: First African Baptist Church
    teaser: Nachts gebaut, von Menschen, die schon den ganzen Tag gearbeitet hatten.
    story: |
      Diese Gemeinde ist älter als die Verfassung. Ihre Mitglieder, viele davon versklavt, vollendeten die Kirche 1859 und formten und vermauerten die Ziegel bei Nacht. Manche gaben das Geld, das sie für ihren Freikauf gespart hatten. Such unten im Boden kleine, in Rauten gebohrte Löcher. Nach der Überlieferung der Kirche ließen sie Luft zu Flüchtenden, die darunter versteckt waren.
  mickve-israel:
    name: Synagoge Mickve Israel
    teaser: Sie sieht genau aus wie eine gotische Kirche. Schau noch einmal hin.
    story: |
      Spitzbögen, Fialen und Buntglas waren 1878 Mode, und diese Synagoge machte mit. Such den Davidstern, wo du ein Kreuz erwarten würdest. Die Gemeinde begann mit etwa vierzig Juden meist portugiesischer Herkunft, die fünf Monate nach der Stadtgründung an Land gingen. Einer war Arzt, kam mitten in einer Seuche und war sehr willkommen. Ihre Tora auf Hirschleder ist noch immer hier.
quiz:
  - ask: Welches Getränk war in Oglethorpes Kolonie verboten?
    options: [Rum, Bier, Kaffee, Tee]
  - ask: Mit welchem Gericht ist Savannahs roter Reis verwandt?
    options: [Paella, Risotto, Biryani, Jollof]
  - ask: Was war das Museum von Pin Point früher?
    options: [Ein Leuchtturm, Eine Spinnerei, Eine Konservenfabrik, Eine Schule]
  - ask: Wie viele Jahre winkte Florence Martus den Schiffen?
    options: [Sieben, Zwanzig, Vierundvierzig, Sechsundsechzig]
  - ask: Was ist Dayclean auf Gullah?
    options: [Der Waschtag, Die Morgendämmerung, Die Ebbe, Der Sonntag]
say:
  Gullah: Galla
  Geechee: Gitschi
  Jollof: Dschollof
