name: Tallinn
tagline: Mittelalterliche Türme mit bestem WLAN
chapters:
  origins:
    title: Die da oben, die da unten
    body: |
      Tallinn bedeutet wahrscheinlich Dänenburg. König Waldemar II. eroberte 1219 die estnische Festung auf diesem Kalkhügel, und die Dänen erzählen noch heute, ihre Flagge sei während der Schlacht vom Himmel gefallen.

      Was dann wuchs, waren eigentlich zwei Städte. Auf dem Domberg wohnten die Ritter und der Bischof. Unten wohnten deutsche Hansekaufleute, die den Ort Reval nannten und reich wurden, indem sie Salz nach Osten und Pelze nach Westen brachten. Beide hatten eigenes Recht und so wenig Vertrauen, dass die Kaufleute eine Mauer gegen ihre Nachbarn bauten und nachts die Tore schlossen. Das Schleppen besorgten meist die Esten.

      Zwei steile Gassen verbinden die Hälften bis heute, das Lange Bein und das Kurze Bein. Darum, sagt dir jeder Stadtführer, hinkt Tallinn.
  food:
    title: Der Blick von der Dose
    body: |
      Vom Meer aus ist Tallinn eine lange Reihe von Türmen und Spitzen. Die Esten haben einen Namen für diesen Anblick. Sie nennen ihn die Sprottendosensilhouette, weil er seit Generationen auf den Fischkonserven der Stadt prangt.

      Darin liegen Vürtsikilud, kleine Ostseesprotten, weder geräuchert noch gekocht, sondern in Lake gereift, mit Piment, Nelken, Pfeffer und einem ganzen Schrank weiterer Gewürze. Ein Filet kommt auf gebuttertes Schwarzbrot, dazu eine Scheibe Ei und Lauchzwiebel. Das ist das Kiluvõileib, und ohne es ließe sich der Unabhängigkeitstag so schlecht feiern wie ohne Wodka.

      Das Brot zählt noch mehr als der Fisch. Kinder lernten, es zu küssen, wenn es herunterfiel. Wer bei Tisch sitzt, dem wünscht man jätku leiba, möge dein Brot reichen.
  hiddenGems:
    title: Das Stockwerk, das es nicht gab
    body: |
      Der Aufzug im Hotel Viru fährt bis in den zweiundzwanzigsten Stock. Wer von der Straße aus zählte, kam auf dreiundzwanzig.

      Das Hotel öffnete 1972, von Finnen gebaut, damit die Sowjetunion an ausländischen Gästen verdienen konnte. Ganz oben zog der KGB ein. Rund sechzig Zimmer waren verwanzt, und in den Brottellern des Restaurants steckten Mikrofone. Das Personal prüfte man mit einer liegen gelassenen Geldbörse, die beim Öffnen Farbe verspritzte. Das Haus sei aus Mikrobeton, ging der Witz, halb Beton und halb Mikrofone. Ein Gast soll laut über fehlendes Klopapier geschimpft haben, und sofort kam welches.

      Die Lauscher gingen 1991 in großer Eile. Ihr Funkraum ist heute ein kleines Museum, der Aschenbecher noch voll. An einer Tür steht, hier sei nichts.
  legends:
    title: Ist sie schon fertig?
    body: |
      Neben dem Flughafen, ein gutes Stück über der Unterstadt, liegt der Ülemiste-See. Er liefert Tallinns Trinkwasser, und der Sage nach besteht er aus Tränen. Linda, die Witwe des Helden Kalev, trug Felsen zu seinem Grab, als ihr einer aus der Schürze glitt. Sie setzte sich darauf und weinte.

      In diesem See wohnt ein graues Männchen. Einmal im Jahr, in einer dunklen Herbstnacht, geht es zum Stadttor hinab und stellt dem Wächter eine Frage. Ist Tallinn schon fertig? Sagt jemals einer Ja, lässt es das Wasser los und spült die Stadt ins Meer.

      Darum hatten die Wächter Befehl zu antworten, es sei noch sehr viel zu tun. Sieh dir die Kräne und die Baustellen an. Die Stadt war nie sicherer.
  language:
    title: Kein Er, kein Sie, keine Zukunft
    body: |
      Esten scherzen gern, ihre Sprache habe kein Geschlecht und keine Zukunft. Ein einziges Wörtchen, ta, heißt er und sie, und ein Futur gibt es nicht. Dafür gibt es vierzehn Fälle und Vokale, die gar nicht mehr aufhören. Nacht heißt öö. Arbeit heißt töö. Eine Arbeitsnacht ist beides zusammen, mit viermal demselben Buchstaben hintereinander.

      Die Sprache ist mit dem Finnischen verwandt, und das war nützlich. Zur Sowjetzeit empfingen Tallinns Antennen das Fernsehen aus Helsinki, und die Stadt lernte den Westen aus der Werbung kennen.

      Nur etwa eine Million Menschen spricht Estnisch, und sie haben es singend bewahrt. Im September 1988 füllte eine riesige Menge das Sängerfeld mit verbotenen Liedern. Drei Jahre später waren sie frei. Es gab also doch eine Zukunft.
landmarks:
  town-hall:
    name: Rathaus
    teaser: Zwei Drachen, ein Halseisen und ein kleiner Mann, der nie schläft.
    story: |
      Dieser gotische Bau sieht seit 1404 fast unverändert aus. Such die grünen Drachen, die den Regen vom Dach speien, und an einem Pfeiler das Halseisen für kleine Sünder. Der Soldat auf der Turmspitze ist der Alte Thomas, seit 1530 auf Wache, wenn auch heute als Kopie. Er soll ein armer Junge gewesen sein, der besser schoss als die Reichen und dafür auf Lebenszeit Stadtwächter wurde.
  st-olafs-church:
    name: Olaikirche
    teaser: Eine Reklame für vorbeifahrende Schiffe, und für Blitze.
    story: |
      Die Kaufleute wollten einen Turm, den Kapitäne von weit draußen sehen konnten. Der Blitz sah ihn auch, und dreimal brannte die Kirche. Heute ist sie etwa hundertvierundzwanzig Meter hoch, und der KGB nutzte sie als Funkmast. Geh zur Rückseite und such das gemeißelte Skelett mit der Kröte auf der Brust. Der Sage nach ist es der Baumeister, der von der Spitze stürzte.
  kiek-in-de-kok:
    name: Kiek in de Kök
    teaser: Ein Kanonenturm, benannt nach dem, was seine Soldaten den ganzen Tag taten.
    story: |
      Der Name ist Niederdeutsch und heißt guck in die Küche, denn die Wachen saßen so hoch, dass sie sahen, was die Stadt zu Abend kochte. Die Mauern sind rund vier Meter dick, und das war nötig. Die Kanonen Iwans des Schrecklichen rissen 1577 ein großes Loch hinein, doch der Turm hielt. Such die Kugeln, die die Maurer beim Ausbessern einsetzten.
quiz:
  - ask: Wie heißen die beiden Gassen zum Domberg?
    options: [Großer Bär und Kleiner Bär, Salz und Pfeffer, Sonne und Mond, Langes Bein und Kurzes Bein]
  - ask: Nach was für einer Dose ist Tallinns Silhouette benannt?
    options: [Keksdose, Sprottendose, Marzipandose, Teedose]
  - ask: Wer nutzte das oberste Stockwerk des Hotels Viru?
    options: [Der Wetterdienst, Finnische Diplomaten, Der KGB, Ein Jazzclub]
  - ask: Was fragt das Männchen aus dem See jedes Jahr?
    options: [Wer König ist, Wohin Linda ging, Ob die Stadt fertig ist, Ob das Meer zugefroren ist]
  - ask: Welche Zeitform fehlt dem Estnischen?
    options: [Das Futur, Das Präsens, Das Präteritum, Das Perfekt]
say:
  leiba: lejba
  Kiluvõileib: Kiluwöilejb
