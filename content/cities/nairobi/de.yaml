name: Nairobi
tagline: Kühles Wasser, flinke Zungen, Löwen am Stadtrand
chapters:
  origins:
    title: Verschnaufpause bei Meile 327
    body: |
      Niemand hat Nairobi zur Hauptstadt erwählt. Im Jahr 1899 bauten die Briten eine Bahn von Mombasa zum Victoriasee, so teuer, dass man sie die Wahnsinnslinie nannte. Die Ingenieure erreichten das letzte flache Stück vor dem Anstieg zum Grabenbruch und hielten an, um ihr Material zu ordnen.

      Es war ein Sumpf, an dem die Massai ihr Vieh tränkten, und sie nannten ihn Enkare Nairobi, kühles Wasser. Aus Zelten wurden Blechschuppen. Indische Bahnarbeiter eröffneten einen Basar. Ärzte erklärten den Ort für ungesund und rieten zum Umzug, und während man nachdachte, zog die Regierung ein. Afrikaner brauchten einen Pass, um auf ihrem eigenen Land zu wohnen.

      Mit der Unabhängigkeit 1963 wurde es ihre Stadt. Die Ebene nebenan blieb unbebaut, und noch immer jagen Löwen in Sichtweite der Büros.
  food:
    title: Schieb die Woche
    body: |
      Nairobis Alltagsgemüse trägt den ehrlichsten Namen der Kochkunst. Es heißt Sukuma wiki, auf Swahili schieb die Woche. Der dunkle Blattkohl, von der Mama Mboga am Eckstand geschnitten und mit Zwiebel und Tomate gebraten, bringt dich bis zum Zahltag. Du nimmst ihn mit Ugali auf, festem Maisbrei, den du mit dem Daumen zum Löffel drückst.

      Ist der Zahltag da, gibt es Nyama choma, gegrilltes Fleisch. Auf dem Kenyatta-Markt suchst du dein Stück Ziege roh aus und wartest eine Stunde, während es mit kaum mehr als Salz über Holzkohle gart. Das Warten ist die Hauptsache, und ein guter Teil der kenianischen Politik wird dabei erledigt.

      Es kommt auf einem Brett, wird am Tisch zerteilt, und dazu gibt es Kachumbari, Salat aus Tomaten und Zwiebeln. Am Montag ist wieder Kohl dran.
  hiddenGems:
    title: Der Wald, der nicht zu verkaufen war
    body: |
      Wenige Kilometer nördlich des Staus führt ein Pfad aus roter Erde zu einem Wasserfall. Oben poltern Affen, und in den Höhlen sollen sich Kämpfer der Mau-Mau versteckt haben. Das ist der Karura-Wald, und beinahe wäre er eine Wohnsiedlung geworden.

      In den Neunzigern wurde ein großer Teil still an Freunde der Regierung vergeben. Die Biologin Wangari Maathai antwortete wie immer, sie erschien mit Setzlingen. Im Januar 1999 schlugen angeheuerte Wachleute sie am Tor, als sie einen pflanzen wollte. Ihre Anzeige unterschrieb sie mit dem eigenen Blut. Studenten füllten die Straßen, und die Bauherren zogen ab.

      Fünf Jahre später erhielt sie als erste Afrikanerin den Friedensnobelpreis. Sonntags scheint halb Nairobi durch ihr bestes Argument zu joggen.
  legends:
    title: Die Knöchel des Riesen
    body: |
      Schau von einem hohen Haus nach Südwesten, und du siehst einen blauen Kamm mit einer Reihe runder Buckel. Mach eine Faust und halte sie daneben. Die Ngong-Berge passen genau.

      Den Massai ist das aufgefallen. In einer Geschichte kam ein Riese vom Kilimandscharo heran, den Kopf in den Wolken, und stolperte. Er streckte die Hand aus und krallte sich in den Boden, und die Berge sind die Erde, die zwischen seinen Fingern hervorquoll. In einer anderen hatte Gott die Welt vollendet und schnippte den Schmutz weg, der unter seinen Nägeln geblieben war.

      Geologen sehen darin den abgetragenen Rand eines alten Vulkans. Steig zwischen den Windrädern hinauf, und das Land stürzt vor dir in den Großen Grabenbruch. Hier sollte man wirklich aufpassen, wohin man tritt.
  language:
    title: Am Freitag schon veraltet
    body: |
      Viele in Nairobi haben eine Sprache für die Großmutter, Swahili für den Markt und Englisch fürs Büro. Für die Freunde haben sie Sheng. Es wuchs in den engen Siedlungen von Eastlands heran, mit der Grammatik des Swahili und Wörtern, geklaut aus dem Englischen, dem Kikuyu, dem Luo und sonst woher.

      Niaje heißt hallo, und die Antwort ist poa, cool. Geld ist Chapaa oder Ganji oder etwas Neueres. Weil es darum geht, Eltern und Polizei abzuhängen, fliegt ein Wort hinaus, sobald sie es gelernt haben. Sogar der Name der Stadt wurde umgestülpt, zu Kanairo.

      Neue Wörter reisen im Matatu, jenen dröhnenden Kleinbussen voller aufgesprühter Rapper und Heiliger. Ihr Name kommt vom Wort für drei, nach den Münzen des ersten Fahrpreises. Inzwischen werben Banken auf Sheng, also muss es sich wieder ändern.
landmarks:
  karen-blixen-museum:
    name: Karen-Blixen-Museum
    teaser: Sie hatte eine Farm in Afrika. Für Kaffee lag sie zu hoch.
    story: |
      Die dänische Schriftstellerin lebte von 1917 bis 1931 in diesem Steinbungalow, dann scheiterte ihre Plantage. Daheim machte sie aus dem Verlust Jenseits von Afrika. Kenianische Leser hadern seit Langem mit ihrem Bild der Kikuyu, denen dieses Land gehört hatte. Geh zur Rückseite, wo alte Mühlsteine als Tische dienen, und schau auf die Ngong-Berge. Dort oben liegt ihr Geliebter Denys Finch Hatton begraben.
  national-archives:
    name: Nationalarchiv von Kenia
    teaser: Alle treffen sich davor. Kaum jemand weiß, was drinnen ist.
    story: |
      Sag, wir treffen uns am Archiv, und jeder in Nairobi weiß, wo er stehen muss. Die Säulen gehörten einer Kolonialbank. Geh hinein, und die alte Schalterhalle ist voller Masken, Perlenarbeiten und Schnitzereien aus ganz Afrika. Gesammelt hat sie Joseph Murumbi, Sohn eines Händlers aus Goa und einer Massai, der Vizepräsident wurde und nach Monaten zurücktrat. Die Kunst war ihm lieber.
quiz:
  - ask: Was bedeutet Enkare Nairobi?
    options: [Rote Erde, Kühles Wasser, Löwenrast, Hochebene]
  - ask: Was ist Sukuma wiki?
    options: [Gegrillte Ziege, Gebratener Blattkohl, Maisbrei, Tomatensalat]
  - ask: Wer führte den Kampf um den Karura-Wald an?
    options: [Wangari Maathai, Karen Blixen, Jomo Kenyatta, Richard Leakey]
  - ask: Wonach sollen die Ngong-Berge aussehen?
    options: [Nach einem schlafenden Löwen, Nach einer Reihe Hütten, Nach einem Kamelrücken, Nach Fingerknöcheln]
  - ask: Was ist ein Matatu?
    options: [Ein Gruß, Ein Geldschein, Ein Kleinbus, Eine Großmutter]
say:
  Niaje: Niadsche
  choma: tschoma
  Chapaa: Tschapah
