name: Gyeongju
tagline: Wo die Hügel in der Stadt Könige sind
chapters:
  origins:
    title: Die Kinder mit den blauen Perlen
    body: |
      1921 sah ein Polizist in Gyeongju Kinder mit blauen Glasperlen spielen. Die stammten aus dem Hof einer Schenke, deren Wirt einen Hügel angrub, um anzubauen. Ein Stück tiefer lag eine Krone aus Gold.

      Die glatten grünen Kuppen zwischen den Häusern sind die Gräber von Silla. Der Überlieferung nach begann das Reich 57 vor Christus, und fast tausend Jahre lang behielt es diese eine Hauptstadt. Im 7. Jahrhundert besiegte es seine Rivalen und einte den größten Teil Koreas. Dreimal regierte eine Königin. In den Gräbern fand sich Glas aus der römischen Welt.

      935 gab der letzte König auf, und die Stadt schrumpfte zum Marktflecken. Die meisten Hügel wurden nie geöffnet. Die Stadtverwaltung mäht sie nur.
  food:
    title: Achtzig Jahre dasselbe Brötchen
    body: |
      Wer in Gyeongju war, den erkennst du im Zug an der Schachtel auf den Knien. Darin liegen in ordentlichen Reihen kleine braune Küchlein, jedes mit einer Blüte gestempelt.

      Choi Yeong-hwa begann sie 1939 im Viertel Hwangnam zu backen, zwischen den Königsgräbern. Die Kunden sagten einfach Hwangnam-Brot, und dabei blieb es. Das Wort Brot ist großzügig. Etwa sieben Zehntel sind feine rote Bohnenpaste, und der Teig ist so dünn, dass die Füllung durchscheint. Verschlossen werden sie noch von Hand, von Bäckern, die das Gewicht blind schätzen.

      Den Namen hat seine Familie behalten, darum verkaufen Dutzende andere Läden Gyeongju-Brot. Iss eines warm. Es ist ein flacher runder Hügel mit einem Schatz darin, wie alles hier.
  hiddenGems:
    title: Fünf Zentimeter vor dem Fels
    body: |
      Gleich südlich der Stadt liegt der Kiefernrücken Namsan, den die Menschen von Silla jahrhundertelang als einen einzigen riesigen Tempel behandelten. Buddhas sitzen an seinen Wänden und auf seinen Felsen, über hundert insgesamt, viele mit dem Gesicht zufriedener Bauern. Eine Pagode nutzt den ganzen Berg als Sockel.

      Er sorgt noch immer für Überraschungen. 2007 schauten Forscher im Yeoram-Tal unter eine umgestürzte Platte von rund achtzig Tonnen und sahen eine Nase. Ein gemeißelter Buddha war vor Jahrhunderten aufs Gesicht gefallen, vielleicht bei einem Erdbeben. Fünf Zentimeter über dem Fels hatte er gestoppt, ohne einen Kratzer.

      Ingenieure überlegen noch, wie man ihn aufrichtet. Bis dahin musst du hinaufsteigen, dich hinknien und seitwärts schauen.
  legends:
    title: Der Hutmacher des Königs
    body: |
      Als König Gyeongmun den Thron von Silla bestieg, so eine Chronik des 13. Jahrhunderts, wuchsen seine Ohren, bis sie so lang waren wie die eines Esels. Nicht einmal die Königin wusste es. Nur der Mann, der seine Hüte machte.

      Der Hutmacher hütete das Geheimnis sein Leben lang, und es brachte ihn fast um. Als er den Tod nahen fühlte, ging er in den Bambushain des Tempels Dorimsa, sah sich um und schrie es hinaus. Von da an verkündete der Bambus bei jedem Wind, der König habe Eselsohren.

      Die Griechen erzählten fast dasselbe von Midas. Doch in Korea ist die Sage noch im Dienst. Studenten und Angestellte haben anonyme Seiten, auf denen sie sagen, was sie wirklich denken. Man nennt sie Bambushaine.
  language:
    title: Die Regeln des königlichen Trinkspiels
    body: |
      Als Archäologen 1975 den Palastteich leerten, fanden sie einen Eichenwürfel mit vierzehn Seiten. Auf jeder stand eine Strafe. Trink drei Becher auf einmal. Tanz ohne Musik. Lass dir von allen auf die Nase schnipsen. Es sind chinesische Zeichen, und näher kommen wir einem Fest in Silla nicht.

      Dichter bogen diese Zeichen hier auch für koreanische Laute zurecht, in Liedern namens Hyangga. Nur fünfundzwanzig sind erhalten. Viele Forscher leiten das heutige Koreanisch von der Sprache dieser Hauptstadt ab, deren alter Name Seorabeol das Wort Seoul ergeben haben könnte.

      Es ist also ungerecht, dass Seoul den hiesigen Akzent bäurisch findet. Er hat eine Tonhöhe bewahrt, die der Hochsprache verloren ging, sodass mal je nach Melodie Pferd oder Wort heißt.
landmarks:
  wolji-pond:
    name: Donggung-Palast und Wolji-Teich
    teaser: Ein kleiner Teich, so angelegt, dass du ihn nie ganz siehst.
    story: |
      Geh am Rand entlang und such eine Stelle, von der das ganze Ufer zu sehen ist. Es gibt keine. Der Teich wurde 674 gegraben, mit Buchten und Inseln, die ein endloses Meer vortäuschen. Der Kronprinz gab hier Bankette, und seinen Gästen fielen Tausende Dinge ins Wasser, die heute im Museum liegen. Komm in der Dämmerung, wenn die Pavillons kopfüber darin hängen.
  bulguksa:
    name: Tempel Bulguksa
    teaser: Die Treppen heißen Brücken und führen aus dieser Welt hinaus.
    story: |
      Sieh dir die Terrassenmauer an, deren Quader passend um natürliche Felsbrocken gehauen sind. Die Holzhallen brannten ab und wurden erneuert, doch dieses Mauerwerk steht seit dem 8. Jahrhundert. Oben im Hof stehen zwei Pagoden, eine schlicht, eine verziert. Die verzierte ist auf der Zehn-Won-Münze. Die schlichte verbarg einen der ältesten gedruckten Texte der Welt.
quiz:
  - ask: Womit spielten die Kinder 1921?
    options: [Mit Goldmünzen, Mit Jadewürfeln, Mit Tonpferden, Mit Glasperlen]
  - ask: Womit ist Hwangnam-Brot gefüllt?
    options: [Mit Kastaniencreme, Mit roter Bohnenpaste, Mit Sesam und Honig, Mit getrockneter Kaki]
  - ask: Wie wurde der Buddha im Yeoram-Tal gefunden?
    options: [In einem Baum, Unter Wasser, Auf dem Gesicht liegend, In zwei Hälften]
  - ask: Wer wusste von König Gyeongmuns Ohren?
    options: [Sein Hutmacher, Seine Königin, Sein Barbier, Sein Arzt]
  - ask: Wie viele Seiten hat der Würfel aus dem Palastteich?
    options: [Sechs, Acht, Zwölf, Vierzehn]
say:
  Gyeongju: Kjongdschu
  Silla: Schilla
  Choi: Tschwä
