name: Auckland
tagline: Zwei Buchten und rund fünfzig Vulkane
chapters:
  origins:
    title: Das Land mit den hundert Liebhabern
    body: |
      An der schmalsten Stelle ist Auckland kaum mehr als einen Kilometer breit. Die Māori konnten ein Kanu aus dem Pazifik ziehen und zur Tasmansee hin wieder einsetzen. Nimm zwei fischreiche Buchten hinzu, warmen Boden und Dutzende Vulkankegel, die sich befestigen ließen, und du verstehst den Namen Tāmaki Makaurau, das von hundert Liebhabern begehrte Tāmaki.

      Um 1350 ließen sie sich hier nieder, und oft kämpften sie darum. Im Jahr 1840 bot der Stamm der Ngāti Whātua Gouverneur Hobson Land an, in der Hoffnung auf Handel und Schutz. Der benannte seine neue Hauptstadt nach Lord Auckland, der sie nie sah.

      Gut ein Jahrhundert später besaß der Stamm kaum mehr als einen Friedhof. Etwas Land gewann er zurück, nachdem er Bastion Point 506 Tage besetzt hatte. Diese alten Liebhaber waren nie gegangen.
  food:
    title: Samstags auf dem Parkplatz
    body: |
      Den Pazifik bereist du am besten, indem du samstags früh aufstehst und auf einen Parkplatz in Ōtara gehst. Auckland wird oft die größte polynesische Stadt der Welt genannt. Nach dem Krieg kamen Familien aus Samoa, Tonga, Niue und von den Cookinseln in seine Fabriken, und seit den Siebzigern ist dieser Markt ihre Küche.

      Beginne mit rohem Fisch in Zitrone und Kokoscreme, den die Samoaner Oka nennen. Mach weiter mit Palusami, Kokoscreme, die in jungen Taroblättern gebacken wird. Zum Schluss gibt es Panikeke, runde Krapfen, manchmal mit Banane.

      Such in den Gemüsebergen nach Kūmara. Diese Süßkartoffel erreichte Neuseeland in den Kanus der ersten Māori, stammt aber aus Südamerika. Irgendjemandes Vorfahren sind zum Einkaufen sehr weit gefahren.
  hiddenGems:
    title: Steine, die einen Garten wärmten
    body: |
      Gleich hinter dem Flughafen, an der Bucht von Manukau, liegt eine raue Wiese voller schwarzer Brocken. Schau länger hin, und sie ordnen sich zu Linien und Haufen. Das sind die Steinfelder von Ōtuataua, ein altes Stück Klimatechnik.

      Die ersten polynesischen Siedler brachten tropische Pflanzen in ein Land, das ihnen zu kühl war. Also nutzten sie die Lava. Aufgehäuft schluckten die dunklen Steine tagsüber die Sonne und wärmten nachts den Boden, was den Pflanzen zusätzliche Wochen schenkte. Solche Gärten bedeckten einst Tausende Hektar. Fast alle wurden abgebaut oder überbaut.

      Den Menschen dieses Ortes, Ihumātao, wurde 1863 das Land genommen. Als nebenan Häuser geplant wurden, kampierten ihre Nachkommen hier, bis der Plan fiel. In der Dämmerung sind die Steine noch warm.
  legends:
    title: Der Streit, der einen Berg versetzte
    body: |
      Am Nordufer, nicht weit vom Strand von Takapuna, liegt ein tiefer runder See namens Pupuke. Geradeaus im Meer erhebt sich die Insel Rangitoto. Es sieht ganz so aus, als hätte man die eine aus dem anderen gehoben.

      Eine Erzählung der Māori sagt, so sei es gewesen. Ein Riesenpaar lebte hier auf einem Berg. Eines Tages stritten die beiden, ließen ihr Feuer ausgehen und verfluchten dann Mahuika, die Göttin des Feuers. Sie beschwerte sich bei Mataaho, dem Hüter der Vulkane. Der versenkte den Berg und hob ihn im Meer wieder empor. Hängt Nebel am Rangitoto, weinen sie um ihr Zuhause.

      Geologen sagen, der See sei viel älter. Doch die Insel entstand wirklich erst vor etwa sechshundert Jahren, und Menschen sahen zu. Ihre Fußspuren fand man in der Asche.
  language:
    title: Die Telefonistin, die Kia ora sagte
    body: |
      Wer 1984 in Auckland ein Ferngespräch anmeldete, geriet vielleicht an Naida Glavish. Sie meldete sich mit Kia ora, dem alltäglichen Gruß der Māori, der so viel heißt wie sei gesund. Ihr Vorgesetzter verbot es ihr. Sie weigerte sich und wurde herabgestuft.

      Sie gehörte zu einer Generation, die in der Schule für ihre Sprache bestraft worden war, und sie hatte genug. Die Sache kam in die Zeitung. Anrufer verlangten die Kia-ora-Dame, Piloten übernahmen den Gruß, und der Premierminister ließ schließlich wissen, er habe nichts dagegen. Drei Jahre später wurde Māori Amtssprache.

      Heute teilen Aucklander jeder Herkunft Kai mit ihrer Whānau, Essen mit ihrer Familie. Glavish wurde in den Ritterstand erhoben. Und man kann kaum ein Büro anrufen, ohne ihren Gruß zu hören.
landmarks:
  sky-tower:
    name: Sky Tower
    teaser: Wenn du jemanden herunterfallen siehst, hat er dafür bezahlt.
    story: |
      Stell dich an den Fuß und schau senkrecht hinauf. Der Turm ist dreihundertachtundzwanzig Meter hoch und seit 1997 die Kompassnadel der Stadt. Acht Betonbeine stemmen ihn gegen Stürme und Erdbeben. Siehst du die dünnen Seile an einer Seite? Sie führen Leute, die zum Spaß hinunterspringen. Versuch von oben, die grünen Buckel zwischen den Häusern zu zählen. Jeder ist ein Vulkan.
  civic-theatre:
    name: Civic Theatre
    teaser: Ein indischer Tempel, ein maurischer Garten und ein Nachthimmel hinter einer einzigen Tür.
    story: |
      Thomas O'Brien eröffnete diesen Kinopalast 1929, gerade rechtzeitig, um von der Wirtschaftskrise ruiniert zu werden. Späh ins Foyer, in dem sich Elefanten und sitzende Buddhas drängen. Im Saal bewachen zwei Raubkatzen mit glühenden Augen die Bühne, und an der Decke funkeln die Sterne des Südens. Bei Peter Jackson spielte es das New Yorker Theater, in dem King Kong sich losreißt.
  war-memorial-museum:
    name: Auckland War Memorial Museum
    teaser: Ein griechischer Tempel am Rand eines Vulkans, mit einem Kriegskanu darin.
    story: |
      Du stehst auf dem Pukekawa, einem der ältesten Vulkane der Stadt. Das Museum öffnete 1929, großenteils bezahlt von Bürgern, die um die Toten des Ersten Weltkriegs trauerten. Lies die Namen der Schlachtfelder über den Fenstern. Für viele Familien war dies das einzige Grab, das sie besuchen konnten. Drinnen liegt ein rund fünfundzwanzig Meter langes Kriegskanu der Māori, mit Platz für hundert Mann.
quiz:
  - ask: Was sagt der Name Tāmaki Makaurau über das Land?
    options: [Es ist voller Feuer, Viele begehren es, Es liegt zwischen den Winden, Es hat die Form eines Fisches]
  - ask: Woher stammt die Kūmara ursprünglich?
    options: [Aus Japan, Aus Australien, Aus Südamerika, Aus Madagaskar]
  - ask: Wozu häuften die Gärtner in Ōtuataua Steine auf?
    options: [Um den Boden zu wärmen, Um Vögel zu fangen, Um Gräber zu markieren, Um die Flut abzuhalten]
  - ask: Wen verfluchte das streitende Paar?
    options: [Den Gott des Meeres, Den Gott des Waldes, Die Göttin der Nacht, Die Göttin des Feuers]
  - ask: Als was arbeitete Naida Glavish 1984?
    options: [Als Nachrichtensprecherin, Als Pilotin, Als Busfahrerin, Als Telefonistin]
say:
  Whānau: Fahnau
  Whātua: Fahtua
