name: Salvador da Bahia
tagline: Trommeln über der Allerheiligenbucht
chapters:
  origins:
    title: Eine Hauptstadt mit zwei Etagen
    body: |
      Tomé de Sousa segelte 1549 in die Allerheiligenbucht, mit rund tausend Menschen und dem Befehl, eine Hauptstadt für Brasilien zu bauen. Er wählte den Rand einer Klippe. Oben sollten der Gouverneur und die Priester wohnen, unten am Wasser die Kaufleute.

      Der Zucker bezahlte die Paläste und die vergoldeten Kirchen, die Arbeit taten versklavte Afrikaner. Hunderttausende wurden in diesem Hafen an Land gebracht. Das alte Viertel, der Pelourinho, ist nach dem Pranger benannt, an dem man sie öffentlich auspeitschte.

      Im Jahr 1763 zog die Regierung nach Rio de Janeiro. Die Nachkommen der Verschleppten blieben, mit ihren Göttern, ihrer Küche und ihren Rhythmen. Heute füllen die Trommler von Olodum genau den Platz, der den Namen des Prangers trägt.
  food:
    title: Ein Krapfen für die Sturmgöttin
    body: |
      Acarajé riechst du, bevor du es siehst. Folge dem Duft des roten Palmöls, Dendê genannt, und du findest eine Frau in weißen Röcken und Perlenketten, die über einen brodelnden Topf wacht. Sie ist eine Baiana, und ihr Handwerk gehört offiziell zum Kulturerbe Brasiliens.

      Sie schlägt einen Teig aus Augenbohnen und Zwiebeln, frittiert ihn, schneidet ihn auf und füllt ihn mit getrockneten Garnelen und cremigem Vatapá. Das Rezept kam aus Westafrika. Im Candomblé opfert man die Speise Iansã, der Göttin der Winde und Stürme, und manche versklavte Frau kaufte sich mit dem Erlös frei.

      Bevor sie dir den Krapfen reicht, fragt sie vielleicht, ob du ihn heiß oder kalt willst. Überleg es dir gut. Sie meint den Chili.
  hiddenGems:
    title: Eine Treppe wie vom Wagner
    body: |
      Unterhalb der Küstenstraße, fast mit den Füßen in der Bucht, liegt ein altes Anwesen, das Autofahrer kaum bemerken. Der Solar do Unhão hat ein Herrenhaus, eine Kapelle und einen eigenen Kai. Einst wurde hier Zucker umgeschlagen, später Schnupftabak hergestellt.

      Anfang der Sechziger restaurierte ihn die in Italien geborene Architektin Lina Bo Bardi, um das Handwerk des brasilianischen Nordostens zu zeigen. Drinnen baute sie eine breite Holztreppe, die sich um einen Pfosten windet. Die Stufen halten durch Steckverbindungen, wie man sie von Ochsenkarren kennt.

      Heute ist hier Bahias Museum für moderne Kunst. Steig die Treppe hinauf und geh am späten Nachmittag in den Skulpturengarten, wenn die Sonne zur Insel Itaparica sinkt und alle der Kunst den Rücken kehren.
  legends:
    title: Der Schuss des Schiffbrüchigen
    body: |
      Etwa vierzig Jahre vor der Gründung der Stadt zerschellte ein portugiesisches Schiff an dieser Küste. Ein junger Mann namens Diogo Álvares rettete sich zu den Tupinambá an Land, die ihn Caramuru nannten.

      Der Legende nach hatte er eine Muskete aus den Wellen geborgen. Er schoss einen Vogel vom Himmel, und die verblüfften Zuschauer feierten ihn als Sohn des Donners. Wahrscheinlich bedeutet der Name eher Muräne, was zu einem Mann passt, den man triefend zwischen Felsen fand.

      Tatsächlich heiratete er Paraguaçu, die Tochter eines Häuptlings, und nahm sie mit nach Frankreich, wo sie Catarina getauft wurde. Ein Epos fügt hinzu, eine andere Frau, Moema, sei dem Schiff nachgeschwommen, bis sie ertrank. Catarina kehrte heim und ruht in Salvadors Kirche von Graça.
  language:
    title: Wie ein Spottwort tanzen lernte
    body: |
      In Salvador kann dich ein Wildfremder mit meu rei anreden, mein König. Wenn du ihn überraschst, ruft er oxente oder einfach oxe. Und zum Abschied wünscht er dir vielleicht Axé.

      Dieses letzte Wort kam mit den Yoruba über den Atlantik. In den Tempeln des Candomblé bezeichnet es die heilige Kraft, die alles Lebendige durchströmt. In den Achtzigern verspottete ein hiesiger Kritiker damit den neuen Karnevalspop und hängte ein englisches Wort an, damit es großspurig klang. Er nannte ihn Axé Music.

      Die Musiker behielten das Etikett. Stimmen wie Daniela Mercury trugen es durch ganz Brasilien, und in jedem Karneval dröhnt die Musik nachts von den Trios Elétricos, Lastwagen voller Lautsprecher. Aus dem Spott ist wieder ein Segen geworden.
landmarks:
  lacerda-elevator:
    name: Lacerda-Aufzug
    teaser: Nahverkehr, der senkrecht nach oben führt.
    story: |
      Dieser helle Turm hat eine einfache Aufgabe, er erspart den Leuten die Klippe. Der Aufzug wurde 1873 eröffnet und bekam 1930 sein Gesicht im Art déco. Er schafft rund siebzig Meter in etwa einer halben Minute. Schau vom oberen Platz hinab auf den Mercado Modelo, das frühere Zollhaus, und dann zum runden Fort São Marcelo, das allein im Wasser liegt.
  barra-lighthouse:
    name: Leuchtturm von Barra
    teaser: Ein gestreifter Turm, wo der Ozean zur Bucht wird.
    story: |
      Der schwarz-weiße Turm ragt aus dem Fort Santo Antônio, das die Einfahrt zur Bucht bewacht. Ein Leuchtfeuer entstand hier, nachdem im 17. Jahrhundert in der Nähe eine Galeone gesunken war. Der heutige Turm stammt von 1839, und das Fort beherbergt ein Schifffahrtsmuseum. Geh um die Mauern herum zur Wiese, wo die Leute zusammenkommen, um dem Sonnenuntergang zu applaudieren.
quiz:
  - ask: Wonach ist der Pelourinho benannt?
    options: [Nach einem Brunnen, Nach einem Pranger, Nach einem Gouverneur, Nach einem Schiff]
  - ask: Woraus besteht der Teig für Acarajé?
    options: [Aus Mais, Aus Maniok, Aus Kochbananen, Aus Augenbohnen]
  - ask: Was war das Vorbild für die Verbindungen in Lina Bo Bardis Treppe?
    options: [Ochsenkarren, Fischerboote, Trommeln, Altäre]
  - ask: Was bedeutet Caramuru wahrscheinlich?
    options: [Möwe, Rotbart, Muräne, Schildkröte]
  - ask: Wer brachte das Wort Axé mit?
    options: [Die Portugiesen, Die Niederländer, Die Tupinambá, Die Yoruba]
say:
  Axé: Aschee
  oxente: oschentschi
  Acarajé: Akaraschee
