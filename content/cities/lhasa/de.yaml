name: Lhasa
tagline: Eine Pilgerstadt auf dem Dach der Welt
chapters:
  origins:
    title: Zwei Bräute, zwei Buddhas
    body: |
      Lhasa wuchs um Hochzeitsgeschenke herum. Im 7. Jahrhundert regierte König Songtsen Gampo von diesem Tal aus ein junges tibetisches Reich. Die Überlieferung nennt zwei fremde Bräute, Bhrikuti aus Nepal und Wencheng aus China, und jede brachte eine Buddhastatue mit. Für diese entstanden zwei Tempel, der Jokhang und der Ramoche.

      Pilger kamen, und ihr Pfad um den Jokhang wurde zur Straße, dem Barkhor. Tausend Jahre später machte der fünfte Dalai Lama Lhasa zu seiner Hauptstadt.

      Chinesische Truppen rückten 1951 ein. Peking spricht von Befreiung, die Exiltibeter von Besetzung. Im Jahr 1959 wurde ein Aufstand niedergeschlagen, und der vierzehnte Dalai Lama floh nach Indien. Vieles wurde seither zerstört oder neu gebaut. Jeden Morgen ziehen die Pilger weiter ihren Kreis, immer im Uhrzeigersinn.
  food:
    title: Das Glas, das nie leer wird
    body: |
      Vom tibetischen Buttertee hat jeder gehört, salzig und fett, gestampft gegen die Kälte. Man verknetet ihn mit Tsampa, Mehl aus gerösteter Gerste, und hat eine Mahlzeit, ohne noch einmal Feuer zu machen.

      Doch Lhasa hat eine zweite Liebe, und die ist süß. Cha Ngamo ist schwarzer Tee, mit Milch und Zucker gekocht, eine Vorliebe, die wohl aus Indien und Nepal über den Himalaja kam. In den alten Teehäusern beim Barkhor holst du dir ein kleines Glas, rückst auf eine Bank und legst Kleingeld auf den Tisch. Eine Bedienung schenkt ein, nimmt sich den Betrag und geht weiter.

      Bestell Nudeln in Yakbrühe und hör dem Klatsch zu. Solange dein Geld dort liegt, kommt die Kanne wieder.
  hiddenGems:
    title: Die Kammer hinter dem Palast
    body: |
      Der Bau des Potala verschlang so viel Erde, dass hinter dem Hügel ein großes Loch blieb. Das Loch wurde zum See, und auf einer Insel steht zwischen Weiden ein kleiner Tempel, den viele übersehen.

      Es ist der Lukhang, das Haus der Lu, der Schlangengeister des Wassers, die nach all dem Graben besänftigt werden mussten. Er ist mit dem sechsten Dalai Lama verbunden, der Liebeslieder und Schenken den Mönchsgelübden vorzog.

      Das oberste Stockwerk war eine private Klause, und seine Wände sind ein gemaltes Handbuch geheimer Meditation. Winzige Yogis springen, verrenken sich und halten zwischen Bergen und Bächen den Atem an. Generationen lang sah sie kaum jemand außer den Dalai Lamas, wenige Schritte von Tibets berühmtestem Bauwerk.
  legends:
    title: Die festgenagelte Dämonin
    body: |
      Was die Bauleute des Jokhang am Tag errichteten, so sagen die Chroniken, stürzte nachts wieder ein. Also befragte Prinzessin Wencheng ihre Orakeltafeln und machte eine beunruhigende Entdeckung. Ganz Tibet war eine riesige Dämonin, die auf dem Rücken lag. Der See mitten in Lhasa war ihr Herzblut.

      Der König bannte sie mit zwölf Tempeln, auf Schultern und Hüften, Ellbogen und Knien, Händen und Füßen. Dann musste der See zugeschüttet werden, und die Erde dafür trug eine weiße Ziege.

      Endlich stand der Jokhang fest, genau über dem Herzen. Darum, erzählt man, hieß die Stadt zuerst Rasa, Ort der Ziege. Erst später wurde daraus Lhasa, der Ort der Götter.
  language:
    title: Deine Hand ist nicht meine Hand
    body: |
      In Lhasa haben du und ich nicht den gleichen Körper. Meine Hand heißt Lakpa, deine aber Chak. Mein Kopf heißt Go, deiner aber U. Die Sprache der Stadt hat einen ganzen zweiten Wortschatz, Zhesa genannt, um Respekt zu zeigen. Verwendest du ihn für dich selbst, wird man schmunzeln.

      Er blühte unter den Adligen und Beamten der alten Hauptstadt. Selbst der Tee, schlicht Cha, wird zu Solja, wenn man ihn einem Gast anbietet. Die Rechtschreibung ist ebenso feierlich. Sie hat sich in tausend Jahren kaum verändert, und so stecken die Wörter voller Buchstaben, die hier niemand mehr spricht.

      Zum Glück braucht eine Höflichkeit nur eine Silbe. Häng la an einen Namen, und du hast dich verbeugt, ohne dich zu rühren.
landmarks:
  potala-palace:
    name: Potala-Palast
    teaser: Dreizehn Stockwerke, die aus dem Fels zu wachsen scheinen.
    story: |
      Lies diesen Palast nach seinen Farben. Der weiße Teil, 1645 unter dem fünften Dalai Lama begonnen, diente zum Wohnen und Regieren. Der rote darüber birgt Kapellen und goldene Gräber. Der Tod des Bauherrn blieb rund fünfzehn Jahre geheim, während weitergebaut wurde. Jeden Herbst bekommen die Mauern frische Tünche, vermischt mit Milch und Zucker. So ist selbst der Anstrich eine Opfergabe.
  sera-monastery:
    name: Kloster Sera
    teaser: Folge dem Klatschen zu einer sehr lauten Philosophiestunde.
    story: |
      Sera wurde 1419 gegründet und ist berühmt fürs Streiten. Such den schattigen Kieshof, in dem die Mönche debattieren. Einer sitzt und verteidigt einen Satz der buddhistischen Philosophie. Ein anderer steht vor ihm, schwingt die Gebetskette, stampft auf und klatscht bei jeder Frage in die Hände. Es sieht nach Zank aus, aber achte auf die Gesichter. Oft lachen beide.
quiz:
  - ask: Was brachten die beiden Bräute des Königs nach Lhasa?
    options: [Teepflanzen, Tempelglocken, Schimmel, Buddhastatuen]
  - ask: Woraus wird Tsampa gemacht?
    options: [Aus Reis, Aus Gerste, Aus Linsen, Aus Mais]
  - ask: Wo steht der Lukhang?
    options: [Auf einer Insel, In einer Höhle, Auf einem Pass, Auf einer Brücke]
  - ask: Welches Tier trug der Sage nach die Erde zum See?
    options: [Ein Yak, Eine Ziege, Ein Elefant, Ein Maultier]
  - ask: Wozu dient Zhesa?
    options: [Zum Zählen, Zum Viehtreiben, Um Respekt zu zeigen, Zum Feilschen]
