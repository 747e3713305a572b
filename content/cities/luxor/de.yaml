name: Luxor
tagline: Tempel im Morgenlicht, Gräber im Abendrot
chapters:
  origins:
    title: Ein Dorfgott macht Karriere
    body: |
      Als die Pyramiden neu waren, lag hier ein verschlafenes Provinznest mit einem unbekannten Gott. Er hieß Amun, der Verborgene. Dann, vor etwa viertausend Jahren, einte ein hiesiger Fürst namens Mentuhotep das zerfallene Ägypten, und die Stadt und ihr Gott stiegen gemeinsam auf.

      Jahrhundertelang schickte jeder siegreiche Pharao Amun seinen Anteil. Jeder fügte dessen Haus in Karnak ein Tor, einen Hof oder einen Obelisken hinzu, und manche nahmen die Kapellen ihrer Vorgänger als Füllschutt. Ein einziger Saal hat hundertvierunddreißig Säulen.

      Die Stadt ordnete sich nach der Sonne. Die Lebenden blieben meist am Ostufer, wo sie aufgeht. Die Toten ruderte man nach Westen, wo sie untergeht. Die Fähre macht diese Überfahrt noch immer, den ganzen Tag.
  food:
    title: Brot beim Sonnenbad
    body: |
      Geh morgens durch ein Dorf am Westufer, und du siehst vielleicht Reihen blasser Kuppeln auf einer Mauer. Es sind Brotlaibe, und sie sonnen sich.

      Das ist Eisch Schamsi, das Sonnenbrot. Der Teig wird mit einem Rest vom letzten Backtag angesetzt und auf Scheiben gelegt, die mit Kleie bestreut sind. Die Hitze Oberägyptens erledigt das Übrige. Bevor er in den Lehmofen kommt, fährt die Bäckerin mit einer Nadel um den Rand und ritzt Zipfel hinein. Christliche Familien machen oft vier, für das Kreuz.

      Ganz ähnliche Laibe türmen sich auf den gemalten Opfertischen in den Gräbern oben am Hang. In Ägypten bedeutet das Wort für Brot, Eisch, zugleich Leben.
  hiddenGems:
    title: Fehlt wegen Bierbrauens
    body: |
      Irgendwer musste das Tal der Könige ausmalen. Diese Leute wohnten in Deir el-Medina, einem ummauerten Dorf mit rund siebzig Häusern in einer Falte der Wüste, und sie schrieben alles auf.

      Tausende ihrer Notizen sind auf Kalksteinscherben erhalten. Es gibt Wäschelisten, Liebesgedichte und ein Verzeichnis der Gründe, nicht zur Arbeit zu kommen. Einen hatte ein Skorpion gestochen. Ein anderer braute Bier. Als unter Ramses III. ihr Getreidelohn ausblieb, legten sie das Werkzeug nieder und setzten sich hinter einen Tempel. Es ist der früheste überlieferte Streik.

      An freien Tagen schmückten sie ihre eigenen Gräber. Duck dich in das des Sennedjem. Er hat sich das Paradies als gut bewässertes Feld vorgestellt, und er pflügt es mit seiner Frau.
  legends:
    title: Die Statue, die im Morgengrauen sang
    body: |
      Zwei ramponierte Riesen sitzen in den Feldern des Westufers. Sie stellen Amenophis III. dar, doch griechische Reisende beschlossen, einer von ihnen sei Memnon, ein Held, den Achill vor Troja tötete.

      Sie hatten einen Grund. Seit ein Erdbeben die nördliche Statue gespalten hatte, gab sie bei Sonnenaufgang einen Ton von sich wie eine reißende Harfensaite. Memnon war der Sohn der Morgenröte, und offenbar grüßte er seine Mutter. Römische Touristen kamen von weit her, und über hundert Inschriften bedecken seine Beine. Kaiser Hadrian hörte am ersten Morgen nichts und musste wiederkommen.

      Vermutlich war es Tau, der sich im rissigen Stein erwärmte. Dann ließ jemand, vielleicht Kaiser Septimius Severus, die Statue freundlicherweise reparieren. Seitdem hat sie nie mehr gesungen.
  language:
    title: Drei Namen und ein geliehener Ziegel
    body: |
      Ihre Erbauer nannten diese Stadt Waset, nach einem Zepter der Götter. Die Griechen sagten Theben, und Homer gab ihr hundert Tore. Die Araber sahen die gewaltigen Ruinen und sagten al-Uqsur, die Paläste. Daraus machten die Europäer Luxor.

      Heute spricht man hier Saidi, das Arabisch des Südens, und darin liegen ältere Wörter begraben. Die Bauern richten die Aussaat noch immer nach Monaten wie Tut und Hatur, benannt nach den Gottheiten Thot und Hathor.

      Ein Wort ist viel weiter gereist. Der alte Ausdruck für den Lehmziegel wanderte ins Koptische und dann als Tub ins Arabische. Spanien lieh ihn aus und verschiffte ihn nach Amerika. Wann immer du Adobe sagst, sprichst du die Sprache der Pharaonen.
landmarks:
  luxor-temple:
    name: Luxor-Tempel
    teaser: Ein Obelisk fehlt, und eine Tür hängt hoch in der Luft.
    story: |
      Der Eingang wirkt schief, weil der zweite Obelisk heute auf der Place de la Concorde in Paris steht. Schau im ersten Hof nach links oben. Die Moschee des Abu el-Haggag entstand, als der Tempel verschüttet war, darum hängt ihre alte Tür weit über dir. An seinem Fest zieht man noch Boote durch die Straßen, ähnlich wie einst die Priester des Amun.
  hatshepsut-temple:
    name: Tempel der Hatschepsut
    teaser: Die Frau, die König wurde, hinterließ drei Terrassen unter einer Felswand.
    story: |
      Hatschepsut herrschte rund zwanzig Jahre als Pharao und ließ sich mit dem Königsbart darstellen. Nach ihrem Tod wurden ihre Bilder ausgemeißelt, oft so sauber, dass der Umriss blieb. Geh auf der mittleren Terrasse nach links zu ihrer Expedition ins Land Punt. Du findest Pfahlhütten, Fische aus dem Roten Meer und Matrosen, die lebende Weihrauchbäume in Körben an Bord tragen.
  tutankhamun-tomb:
    name: Grab des Tutanchamun
    teaser: Sechzehn Stufen, die die Räuber vergaßen.
    story: |
      Es ist eines der kleinsten Königsgräber im Tal und blieb erhalten, weil Schutt und Arbeiterhütten die Tür bedeckten. Howard Carters ägyptische Mannschaft fand im November 1922 die oberste Stufe. Zehn Jahre dauerte es, über fünftausend Objekte zu bergen. Das Gold ging nach Norden, doch der König ist noch hier. Such die zwölf gemalten Paviane, einen für jede Stunde der Nacht.
quiz:
  - ask: Welcher Gott wurde zusammen mit der Stadt groß?
    options: [Ptah, Osiris, Anubis, Amun]
  - ask: Wo lässt man Eisch Schamsi aufgehen?
    options: [In der Sonne, Im Keller, Unter dem Sand, Am Fluss]
  - ask: Warum streikten die Grabarbeiter?
    options: [Ihr Getreide blieb aus, Ein Grab war eingestürzt, Bier wurde verboten, Ihr Werkzeug war gestohlen]
  - ask: Wen soll die singende Statue gegrüßt haben?
    options: [Den Nil, Die Morgenröte, Achill, Den Mond]
  - ask: Welches Wort geht auf den altägyptischen Lehmziegel zurück?
    options: [Stuck, Patio, Adobe, Mörtel]
say:
  Eisch: Ehsch
  Saidi: Sa-idi
