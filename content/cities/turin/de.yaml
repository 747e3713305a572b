name: Turin
tagline: Arkaden und Schokolade am Fuß der Alpen
chapters:
  origins:
    title: Eisenkopf zieht um
    body: |
      Man nannte ihn Eisenkopf, und er änderte seine Meinung nicht leicht. Im Jahr 1563 fand Herzog Emanuel Philibert von Savoyen, seine Hauptstadt Chambéry liege zu nah an der französischen Armee. Er verlegte sie über die Alpen, in ein bescheidenes Städtchen am Po.

      Die Römer hatten den Ort Augusta Taurinorum genannt, und ihr Schachbrett aus Straßen war noch da. Die Erben des Herzogs verlängerten einfach die Linien und bauten Paläste und kilometerlange Arkaden, damit ein König trocken bis zum Fluss spazieren konnte.

      Im Jahr 1861 bestieg die Familie den Thron Italiens, und Turin wurde dessen erste Hauptstadt. Vier Jahre später zog die Regierung nach Florenz. Die Stadt trauerte und suchte sich dann andere Arbeit. Sie gründete 1899 Fiat.
  food:
    title: Als der Kakao knapp wurde
    body: |
      Man erzählt, Turin verdanke seine beste Idee Napoleon. Dessen Blockade machte den Kakao knapp, also streckten ihn die Konditoren mit etwas, das überall auf den nahen Hügeln der Langhe wuchs, mit Haselnüssen.

      Die zarte Masse wurde später nach Gianduja benannt, der Karnevalsfigur der Stadt, einem fröhlichen Kerl mit Dreispitz. Geformt wie ein umgedrehtes Boot und in Goldfolie gewickelt, wurde sie zum Gianduiotto. Im nahen Alba machte die Familie Ferrero aus demselben Paar Nutella.

      An einem Nebelmorgen aber willst du die Schokolade heiß. Gegenüber der Kirche der Consolata gibt es seit 1763 ein winziges Café. Bestell einen Bicerin, Kaffee, Schokolade und kühle Sahne, im Glas geschichtet. Und lass den Löffel liegen. Hier rührt niemand um.
  hiddenGems:
    title: Eine Scheibe Polenta
    body: |
      Geh durch die Via Giulia di Barolo im Viertel Vanchiglia, und du kommst an einem gewöhnlichen gelben Haus vorbei. Nun sieh es dir von der Seite an. Das meiste scheint zu fehlen. An der dünnsten Stelle misst es nur vierundfünfzig Zentimeter.

      Das Grundstück gehörte Alessandro Antonelli, dem Architekten der gewaltigen Mole. Weil er das Nachbarland nicht kaufen konnte, baute er auf seinem Streifen, Stockwerk um Stockwerk. Offiziell heißt es Casa Scaccabarozzi, nach seiner Frau. Alle nennen es Fetta di Polenta.

      Die Treppe war so eng, dass die Möbel durch die Fenster mussten. Man erwartete, das Haus werde umkippen, also wohnte das Paar eine Weile selbst darin. Seither hat es eine Pulverexplosion, ein Erdbeben und alle Zweifler überstanden.
  legends:
    title: Der Stier, der Rotwein trank
    body: |
      Vor langer Zeit, so eine hiesige Sage, hauste in den Wäldern vor Turin ein Drache und fraß, was ihm gefiel. Die Bewohner wählten ihren stärksten Stier für den Kampf aus. Als echte Piemontesen gaben sie ihm vorher reichlich Rotwein.

      Der Stier stürmte los, tötete das Ungeheuer und erlag seinen Wunden. Zum Dank kam er ins Wappen. Gelehrte wenden ein, die Stadt heiße nach den Taurinern, einem antiken Volk. Aber Torino klingt wie kleiner Stier, und damit war die Sache entschieden.

      Heute ist er überall. An Hunderten grüner Straßenbrunnen läuft ihm Wasser aus dem Maul. Und auf der Piazza San Carlo liegt er in Metall gegossen im Pflaster, wo ihm Passanten auf die empfindlichste Stelle treten, weil das Glück bringen soll.
  language:
    title: Die sich nicht vom Fleck rühren
    body: |
      Andere Italiener necken die Turiner als bogia nen. Auf Piemontesisch heißt das beweg dich nicht, und gemeint ist jemand, der vorsichtig und langsam ist und an seinen Gewohnheiten hängt. Hier nimmt man es als Kompliment.

      Die Überlieferung führt es auf 1747 zurück, als Piemontesen auf dem Kamm der Assietta einem viel größeren französischen Heer gegenüberstanden. Zum Rückzug aufgefordert, soll ihr Kommandant geantwortet haben, man rühre sich hier nicht weg. Sie blieben und siegten.

      Die Sprache hält ihre Stellung leiser. Noch kannst du hören, wie ein alter Herr eine Dame mit cerea, madamin grüßt. Jüngere hängen ein kleines neh an ihre italienischen Sätze. Und gerät jemand ins Schwärmen, hat Turin seinen liebsten Rat parat. Esageroma nen. Übertreiben wir nicht.
landmarks:
  mole-antonelliana:
    name: Mole Antonelliana
    teaser: Es sollte eine Synagoge werden, doch der Architekt fand kein Ende.
    story: |
      Folge der eckigen Kuppel mit den Augen bis zur Spitze, rund 167 Meter über dir. Im Jahr 1863 begann hier der Bau einer Synagoge, doch Antonelli plante immer höher, bis die jüdische Gemeinde ihn der Stadt überließ. Heute beherbergt er das Nationale Filmmuseum, in dem ein gläserner Aufzug frei emporschwebt. Du findest ihn auch auf Italiens Zwei-Cent-Münze.
  palazzo-madama:
    name: Palazzo Madama
    teaser: Vorne Palast, hinten Burg.
    story: |
      Geh einmal ganz herum. Die Front aus hellem Stein und riesigen Fenstern entwarf Filippo Juvarra für eine verwitwete Herzogin, die königliche Madame. Dahinter liegt kaum mehr als eine prächtige Treppe. Die Rückseite ist eine mittelalterliche Backsteinburg, und in der Mitte stecken die Türme eines römischen Tors. Das macht zweitausend Jahre auf einem kurzen Spaziergang.
quiz:
  - ask: Welchen Beinamen trug Herzog Emanuel Philibert?
    options: [Rotbart, Eisenkopf, Kleiner Stier, Langschwert]
  - ask: Womit streckten Turins Konditoren den Kakao?
    options: [Mit Kastanien, Mit Mandeln, Mit Reis, Mit Haselnüssen]
  - ask: Welche Speise gibt einem sehr schmalen Haus seinen Spitznamen?
    options: [Lasagne, Salami, Polenta, Focaccia]
  - ask: Was bekam der Stier vor dem Kampf?
    options: [Rotwein, Trüffel, Honig, Schokolade]
  - ask: Was bedeutet bogia nen?
    options: [Guten Abend, Beeil dich, Beweg dich nicht, Macht nichts]
say:
  Bicerin: Bitscherien
  bogia: budscha
  cerea: tscherea
