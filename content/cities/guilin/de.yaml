name: Guilin
tagline: Wo die Berge aufragen wie Haarnadeln aus Jade
chapters:
  origins:
    title: Ein Meeresboden und ein Kanal
    body: |
      Die Berge von Guilin waren einmal der Boden eines Meeres. Ihr Kalk wurde emporgehoben, und warmer Regen löste ihn über Jahrmillionen auf, bis nur diese grünen Türme blieben.

      Auch die Stadt verdankt sich dem Wasser. Im Jahr 214 vor Christus musste Chinas erster Kaiser ein Heer im Süden versorgen. Seine Baumeister gruben nördlich von hier den Kanal Lingqu, der den Xiang mit dem Li verbindet. Nun kamen Boote vom Becken des Jangtse bis zum Südchinesischen Meer, und an der Route wuchs eine Stadt.

      Ihr Name verspricht Sanfteres als Armeen. Guilin bedeutet Wald der Duftblüten. Komm im Herbst, wenn sich die winzigen Blüten öffnen, dann riechen ganze Straßen nach Aprikosen.
  food:
    title: Erst die Nudeln, dann die Brühe
    body: |
      In Guilin bestellst du das Frühstück nach Gewicht. Verlang zwei Liang, etwa hundert Gramm, und der Koch taucht ein Knäuel runder weißer Reisnudeln in heißes Wasser. Darauf kommen Rindfleisch, knuspriges Schwein und ein Löffel Lushui, ein dunkler, mit Gewürzen gekochter Sud. Jeder Laden hütet sein Rezept.

      Man erzählt, heimwehkranke Soldaten aus dem Norden hätten das Gericht erfunden. Vom ersten Kaiser nach Süden geschickt, fanden sie keinen Weizen und mahlten eben Reis.

      Der Rest liegt bei dir. Nimm eingelegte Bohnen, saure Bambussprossen und die berühmte Chilipaste der Stadt. Dann widersteh dem Suppentopf in der Ecke. Die Einheimischen mischen ihre Nudeln, essen sie trocken und schöpfen sich erst zum Schluss etwas Brühe in die Schale.
  hiddenGems:
    title: Die schwarze Liste im Fels
    body: |
      Am Rand des Parks der Sieben Sterne liegt eine Grotte, an deren Wänden kaum ein Fleck frei ist. Das ist Guihai Beilin, ein Wald aus Inschriften. Über tausend Jahre lang ließen Besucher hier Gedichte einmeißeln, und mehr als zweihundert Texte sind erhalten.

      Einer ist eine schwarze Liste. Unter den Song ließ der Kanzler Cai Jing im ganzen Reich die Namen von 309 politischen Gegnern in Stein hauen. Der Historiker Sima Guang stand darauf, ebenso der Dichter Su Dongpo. Bald besann sich der Hof, und die Steine wurden zerschlagen.

      Doch 1198 ließ ein Nachfahre eines dieser Männer die Liste hier erneut einmeißeln. Inzwischen konnte man mit einem Ahnen darauf prahlen.
  legends:
    title: Der Elefant, der blieb
    body: |
      Wo der Pfirsichblütenfluss in den Li mündet, steht ein steinerner Elefant und trinkt. Die runde Öffnung zwischen Rüssel und Beinen heißt Wassermondhöhle, weil ihr Spiegelbild wie ein Vollmond auf dem Fluss treibt.

      Das Tier soll einst das Gepäck des Himmelskaisers getragen haben. In Guilin wurde es krank und blieb zurück, und Bauern pflegten es gesund. Zum Dank half es ihnen auf den Feldern. Der zornige Kaiser schickte seine Krieger, die es nicht besiegen konnten, bis sich einer beim Trinken anschlich und ihm ein Schwert in den Rücken stieß.

      Der Elefant wurde zu Stein. Such oben auf dem Hügel die kleine Pagode aus der Mingzeit. Das, so heißt es, ist der Griff des Schwertes.
  language:
    title: Ein Werbespruch für acht Jahrhunderte
    body: |
      Sag irgendwo in China Guilin, und jemand vollendet den Satz. Guilin shanshui jia tianxia. Guilins Landschaft ist die schönste unter dem Himmel. Das lernen Kinder in der Schule.

      Das Wort für Landschaft, Shanshui, ist einfach Berg plus Wasser, und so heißt auch die chinesische Landschaftsmalerei. Jia ist das erste Zeichen einer alten Zählreihe und bedeutet daher Klassenbester. Doch von wem stammt der Spruch? Lange wusste das niemand genau.

      In den 1980er Jahren kam beim Reinigen des Felsens am Gipfel der Einsamen Schönheit ein Gedicht zum Vorschein. Der Beamte Wang Zhenggong hatte es 1201 bei einem Bankett für Kandidaten der kaiserlichen Prüfungen verfasst. Er wollte ihnen nur Mut machen, und die Stadt lebt bis heute von seinem Trinkspruch.
quiz:
  - ask: Welche Pflanze gab Guilin den Namen?
    options: [Bambus, Duftblüte, Lotos, Jasmin]
  - ask: Wie bestellen die Einheimischen ihre Reisnudeln?
    options: [Nach Länge, Nach Farbe, Nach Dicke, Nach Gewicht]
  - ask: Was wurde 1198 in Guihai Beilin erneut eingemeißelt?
    options: [Eine schwarze Liste, Eine Landkarte, Ein Rezept, Ein Kalender]
  - ask: Was ist der Sage nach die Pagode auf dem Elefanten?
    options: [Eine Krone, Ein Sattel, Ein Schwertgriff, Eine Glocke]
  - ask: Woraus besteht das Wort Shanshui?
    options: [Sonne und Mond, Berg und Wasser, Wind und Regen, Erde und Himmel]
say:
  Guilin: Gweilin
  Lingqu: Lingtschü
