name: Manila
tagline: Wo Galeonen Asien mit Amerika verbanden
chapters:
  origins:
    title: Seide hinaus, Silber herein
    body: |
      Über zwei Jahrhunderte hing Manilas Glück an ein oder zwei Schiffen im Jahr. Die Spanier waren seit 1571 hier, als Miguel López de Legazpi einen muslimischen Handelshafen an der Mündung des Pasig eroberte. Sie ummauerten ihn und nannten ihn Intramuros.

      Chinesische Dschunken brachten Seide und Porzellan. Galeonen trugen beides nach Acapulco, was sechs Monate dauern konnte, und kehrten schwer von Silber zurück. Auch Kakao und Chili kamen mit. Die letzte Galeone segelte 1815.

      Auf Spanien folgten die Vereinigten Staaten, dann die japanische Besatzung. Im Jahr 1945 tötete ein Monat voller Massaker und Beschuss rund hunderttausend Zivilisten und zerstörte die Altstadt. Ihre Mauern wurden geflickt, und heute essen Studenten darauf zu Mittag.
  food:
    title: Frühstück in Abkürzungen
    body: |
      Eine Frühstückskarte in Manila liest sich wie ein Geheimcode. Tapsilog, Longsilog, Tosilog. Hier ist der Schlüssel. Si steht für Sinangag, den Reis von gestern, mit viel Knoblauch gebraten. Log ist das Ende von Itlog, dem Ei. Die erste Silbe verrät, was sonst auf dem Teller liegt.

      Tap ist Tapa, gepökeltes Rind, mit dem alles anfing. Long ist Longganisa, eine pralle Wurst. To ist Tocino, süßes rotes Schweinefleisch. Das System verträgt alles, also gibt es auch Bangsilog mit Milchfisch und, unvermeidlich, Spamsilog.

      Such dir ein Tapsihan, eines der kleinen Lokale für diese Gerichte, gib scharfen Essig darüber und iss mit Löffel und Gabel. Verschlafen darfst du ruhig. In einer Stadt der Nachtschichten ist immer für irgendwen Morgen.
  hiddenGems:
    title: Die Kirche, die per Schiff kam
    body: |
      In den Seitenstraßen von Quiapo ragen zwei blassgrüne gotische Türme auf. Geh in San Sebastian hinein und klopf sacht an einen Pfeiler. Er sieht aus wie Marmor, ist aber bemalter Stahl. Die Wände auch, und die Gewölbe.

      Erdbeben hatten die früheren Kirchen zerstört, und die Ordensbrüder hatten genug. Der spanische Ingenieur Genaro Palacios entwarf ihnen eine, die nicht umfallen würde. Die Teile wurden in Belgien gefertigt, um die halbe Welt verschifft und vernietet, und 1891 war sie fertig. Die Glasfenster kamen aus Deutschland. Vielleicht hörst du, Gustave Eiffel sei beteiligt gewesen, doch dafür fehlen Belege.

      Der Plan ging auf. San Sebastian hat Erdbeben, Taifune und den Krieg überstanden. Ihr großer Feind ist heute ein leiser, der Rost.
  legends:
    title: Der Fahrgast vom Balete Drive
    body: |
      Bitte einen Taxifahrer in Manila, nach Mitternacht den Balete Drive zu nehmen, und er schlägt vielleicht einen Umweg vor. Die Straße im benachbarten Quezon City heißt nach einer Würgefeige, und in solchen Bäumen, sagt man hier seit jeher, wohnen Geister.

      Etwa seit der Mitte des letzten Jahrhunderts erzählen Fahrer von einer Frau in Weiß, mit langem schwarzem Haar, die am Straßenrand wartet. Sie steigt ein und spricht kaum. Blickt der Fahrer in den Spiegel, ist der Sitz leer. Manche sagen, sie sei dort überfahren worden. Andere meinen, ein Reporter habe sie an einem ereignislosen Tag erfunden.

      Jedenfalls hat es die Weiße Frau ins Kino geschafft, und der Rat gilt noch immer. Fahr weiter, und lass den Spiegel in Ruhe.
  language:
    title: Eine Stadt spricht rückwärts
    body: |
      Manilas Tagalog ist die Grundlage der Landessprache, doch die Stadt lässt es nie in Frieden. Sie mischt Englisch hinein, das ergibt Taglish. Sie nennt die Uhrzeit auf Spanisch. Und zum Spaß dreht sie Wörter um.

      Vertausch die Silben von Father und Mother, und du bekommst Erpat und Ermat. Aus tigas, hart, wird astig, also cool. Ein Idol ist ein Lodi. Das Spiel ist alt. Im 19. Jahrhundert schüttelte der Reformer Marcelo del Pilar seinen Nachnamen zum Pseudonym Plaridel.

      Ein Wörtchen bleibt, wie es ist. Po lässt sich nicht übersetzen, es fügt einfach Respekt hinzu. Willst du aus einem Jeepney aussteigen, ruf para po. Das ist ein spanisches Halt mit einer Verbeugung auf Tagalog.
landmarks:
  fort-santiago:
    name: Fort Santiago
    teaser: Folge den letzten Schritten eines Dichters, eingelassen ins Pflaster.
    story: |
      Über dem Tor reitet der heilige Jakobus in die Schlacht. Diese Zitadelle bewachte für Spanien die Flussmündung, und unter japanischer Besatzung waren ihre Kerker ein Ort des Grauens. Such am Boden die Fußspuren aus Metall. Sie zeigen den letzten Gang des Nationalhelden José Rizal, der 1896 hingerichtet wurde. Sein Abschiedsgedicht hatte er in einem kleinen Spirituskocher versteckt.
  san-agustin:
    name: Kirche San Agustin
    teaser: Die große Überlebende von Intramuros hat eine Decke, die lügt.
    story: |
      Sie wurde 1607 vollendet und stand nach dem Krieg als einzige der sieben großen Kirchen von Intramuros noch. Achte auf die ungleiche Front. Ein Glockenturm wurde nach einem Erdbeben abgetragen. Chinesische Steinlöwen bewachen den Eingang. Betrachte drinnen die Reliefs an der Decke, und dann sieh noch einmal hin. Sie sind flach, eine Täuschung zweier italienischer Bühnenmaler.
quiz:
  - ask: Zu welchem Hafen segelten die Manila-Galeonen?
    options: [Havanna, Lissabon, Valparaíso, Acapulco]
  - ask: Wofür steht die Silbe log in Tapsilog?
    options: [Reis, Rind, Ei, Essig]
  - ask: Woraus ist die Kirche San Sebastian gebaut?
    options: [Aus Korallen, Aus Bambus, Aus Stahl, Aus Marmor]
  - ask: Wonach ist der Balete Drive benannt?
    options: [Nach einem Baum, Nach einem General, Nach einem Fluss, Nach einem Tanz]
  - ask: Was fügt das Wort po einem Satz hinzu?
    options: [Zweifel, Respekt, Eile, Ironie]
