name: Mexiko-Stadt
tagline: Eine Riesin, die nicht vergisst, dass sie ein See war
chapters:
  origins:
    title: Die Elektriker und der Mond
    body: |
      In einer Februarnacht 1978 gruben Arbeiter der Stromwerke nahe der Kathedrale und stießen auf Stein. Es war eine gemeißelte Scheibe von über drei Metern mit der Mondgöttin Coyolxauhqui. Sie hatten den Fuß des großen Tempels von Tenochtitlan gefunden.

      Die Mexica gründeten diese Stadt der Überlieferung nach 1325 auf einer Insel im Texcoco-See. Sie hatte Dämme, einen Aquädukt und Straßen aus Wasser. 1521 nahmen Hernán Cortés und seine vielen indigenen Verbündeten sie nach furchtbarer Belagerung ein. Aus den Trümmern bauten die Spanier ihre Hauptstadt, und über Jahrhunderte legte man den See trocken.

      Doch der weiche Seegrund ist noch da. Teile des Zentrums sind um etwa zehn Meter gesunken. Während die Kirchen sich neigen und setzen, taucht die ältere Stadt immer wieder auf.
  food:
    title: Der Hirte kam aus dem Libanon
    body: |
      Nach Einbruch der Dunkelheit lodern überall in der Hauptstadt Flammen an den Straßenecken. Vor jeder dreht sich ein großer roter Kegel aus Schweinefleisch, der Trompo, der Kreisel. Von ihm stammen die Tacos al Pastor, und sie sind weit gereist.

      Einwanderer aus dem Libanon und seinen Nachbarländern brachten den senkrechten Spieß im frühen 20. Jahrhundert mit. In Puebla füllte er Weizenfladen, die noch heute arabische Tacos heißen. In Mexiko-Stadt färbte man das Fleisch, einst Lamm, mit Chili und Annatto, und aus dem Brot wurde eine kleine Maistortilla.

      Jetzt schau dem Taquero zu. Er säbelt das Fleisch ab, schnippt oben ein Stück Ananas los und fängt es im Taco auf. Bestell deinen con todo, dann kommen Zwiebel und Koriander dazu.
  hiddenGems:
    title: Ein Wandbild zum Ertrinken
    body: |
      In einem stillen Teil von Chapultepec liegt ein Riese rücklings in einem flachen Becken, als wäre er im Lauf gestürzt. Es ist der Regengott Tlaloc, und Diego Rivera schuf ihn aus bunten Steinen, damit man ihn vom Flugzeug aus sieht.

      Der kleine Tempel dahinter ist der Cárcamo de Dolores. Er wurde 1951 fertig, um Wasser aus dem Fluss Lerma aufzunehmen. Drinnen bemalte Rivera das Becken selbst. Am Boden wimmeln Mikroben, das Leben klettert die Wände hoch, und zwei gewaltige Hände reichen der Stadt Wasser. All das sollte man durch die Strömung hindurch sehen.

      Rund vierzig Jahre lang tat man das, während das Wasser die Farbe fraß. Schließlich leitete man es um und rettete das Bild vor seinem eigenen Thema.
  legends:
    title: Der Krieger, der nicht schläft
    body: |
      An klaren Tagen erscheinen im Südosten hinter dem Verkehr zwei Vulkane. Einer hat den Umriss einer Frau unter einem Laken. Sie heißt Iztaccíhuatl, die weiße Frau. Neben ihr steht Popocatépetl, der rauchende Berg.

      Jedem Kind erzählt man, sie sei eine Prinzessin gewesen und er ein Krieger, der sich ihre Hand in der Schlacht verdienen sollte. Ein eifersüchtiger Rivale meldete seinen Tod, und sie starb vor Kummer. Er kehrte siegreich heim, trug sie in die Berge und kniete mit einer Fackel neben ihr nieder. Schnee deckte beide zu.

      1994 regte sich der Popocatépetl wieder, und manchmal bestäubt er den Flughafen mit Asche. Die Dörfler an seinen Hängen nennen ihn Don Goyo und bringen ihm Geburtstagsgeschenke. Die Fackel brennt offenbar noch.
  language:
    title: Gleich oder nie
    body: |
      Die Hauptstädter heißen Chilangos, und ihr gefährlichstes Wort ist ahorita. Es ist das spanische Jetzt mit einer zärtlichen kleinen Endung. Es kann sofort bedeuten, in einer Stunde oder nie. Wenn du jemandem Kuchen anbietest und ahorita hörst, hat man dir vielleicht gerade höflich abgesagt.

      Unter dem Spanischen fließt das Nahuatl, die Sprache der Mexica. Ein Straßenmarkt ist ein Tianguis. Ein Strohhalm ist ein Popote. Ein enger Freund ist ein Cuate, was einmal Zwilling hieß. Sogar der Stadtplan spricht es, denn Chapultepec bedeutet Heuschreckenhügel, und die Metrostation trägt eine Heuschrecke als Zeichen.

      Das Wort zum Mitnehmen ist apapachar. Es heißt, jemanden zu drücken, zu trösten und zu verwöhnen, alles zugleich. Das nimmt jeder gern ahorita.
landmarks:
  chapultepec-castle:
    name: Schloss Chapultepec
    teaser: Ein Kaiser wollte einen geraden Weg ins Büro und bekam ihn.
    story: |
      Dieses Haus war eine Militärschule, als amerikanische Truppen es 1847 stürmten. Sechs Kadetten, die hier starben, werden als Heldenkinder geehrt. Später zogen Kaiser Maximilian und Charlotte ein. Tritt auf die Terrasse mit dem Schachbrettboden und schau den Paseo de la Reforma hinunter. Er ließ ihn anlegen, um ins Zentrum zu kommen, und wurde erschossen, bevor er viel davon hatte.
  national-palace:
    name: Nationalpalast
    teaser: Such die kleine Glocke, mit der ein Unabhängigkeitskrieg begann.
    story: |
      Hier hatte Moctezuma einen Palast, dann Cortés, dann die spanischen Vizekönige. Schau über den mittleren Balkon. Die Glocke stammt aus Dolores, wo sie 1810 läutete, als der Priester Miguel Hidalgo zum Aufstand rief. An jedem fünfzehnten September läutet das Staatsoberhaupt sie wieder. Hinter diesen Mauern brachte Diego Rivera die ganze Geschichte Mexikos rund um eine einzige Treppe unter.
  torre-latinoamericana:
    name: Torre Latinoamericana
    teaser: Ein Wolkenkratzer auf Schlamm, im Erdbebenland. Und er steht.
    story: |
      Dieser Turm wurde 1956 auf denkbar schlechtem Grund eröffnet. Die Ingenieure trieben Hunderte Pfähle durch den alten Seeschlamm und setzten einen hohlen Betonkasten darauf, ähnlich einem Schiffsrumpf. Schon im Jahr darauf überstand er ein starkes Beben ohne Schaden. Auch durch die Katastrophe von 1985 kam er heil. Folge dem Glas hinauf bis zur Uhr, einer alten Freundin der Hauptstädter.
  casa-azul:
    name: Frida Kahlos Blaues Haus
    teaser: Sie begann mit einem Bett, einem Spiegel und sehr viel Zeit.
    story: |
      Hinter diesen kobaltblauen Mauern wuchs Frida Kahlo auf, und hier starb sie 1954. Nach einem Busunfall mit achtzehn malte sie im Liegen, einen Spiegel über dem Bett. Such den Rollstuhl vor ihrer Staffelei und die kleine Stufenpyramide im Garten. Leo Trotzki wohnte hier im Exil. Ihre Kleider und Korsetts blieben fünfzig Jahre lang in einem Badezimmer eingeschlossen.
  anthropology-museum:
    name: Nationalmuseum für Anthropologie
    teaser: Als der steinerne Gott in die Stadt kam, öffnete sich der Himmel.
    story: |
      Die riesige Figur an der Allee, bekannt als Tlaloc, wurde 1964 aus Coatlinchán hergeschafft, gegen den Willen des Dorfes. Sie kam in einem Wolkenbruch an, außerhalb der Regenzeit. Stell dich im Hof unter das gewaltige Dach, das auf einer einzigen, von Wasser umrauschten Säule ruht. Geh dann geradeaus zum Sonnenstein, der 1790 auf dem Hauptplatz ausgegraben wurde.
  angel:
    name: Engel der Unabhängigkeit
    teaser: Einmal ist er schon gestürzt, und seine Treppe wird immer länger.
    story: |
      Die goldene Figur ist eigentlich eine Siegesgöttin mit Lorbeerkranz und gesprengter Kette. Sie kam 1910 hinauf, hundert Jahre nach dem Aufstand gegen Spanien, und stürzte beim Beben von 1957 herab. Achte auf die Stufen. Die Säule steht auf tiefen Pfählen, während die Stadt ringsum sinkt, also musste man weitere anfügen. Die Fußballfans wissen sie zu nutzen.
quiz:
  - ask: Was fanden Arbeiter der Stromwerke 1978?
    options: [Eine Goldmaske, Eine Steinscheibe der Mondgöttin, Eine spanische Kanone, Ein königliches Kanu]
  - ask: Welche Frucht krönt einen Taco al Pastor?
    options: [Ananas, Mango, Papaya, Guave]
  - ask: Wie sollte man Riveras Bild im Cárcamo sehen?
    options: [Bei Kerzenlicht, Im Spiegel, Vom Zug aus, Durch Wasser]
  - ask: Wie nennen die Dörfler den Popocatépetl?
    options: [Don Pepe, Don Goyo, Don Fuego, Don Chucho]
  - ask: Was bedeutet Chapultepec?
    options: [Adlerfels, Ort der Blumen, Heuschreckenhügel, Rauchender See]
say:
  Coyolxauhqui: Kojolschauki
  Chapultepec: Tschapultepek
  apapachar: apapatschar
