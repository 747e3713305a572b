name: Málaga
tagline: Sardinenrauch und fast dreitausend Sommer
chapters:
  origins:
    title: Das Theater unter dem Garten
    body: |
      Im Jahr 1951 legten Arbeiter den Garten für Málagas neues Kulturhaus an und stießen auf steinerne Stufen. Sie hatten ein römisches Theater gefunden, und der Neubau saß zum Teil darauf.

      Das passiert hier, wo immer man gräbt. Phönizische Händler gründeten Malaka vor fast dreitausend Jahren. Die Römer machten am Hafen Fischsoße. Im 11. Jahrhundert bauten muslimische Herrscher auf dem Hügel die Alcazaba und bedienten sich bei den Säulen des Theaters. Die Katholischen Könige nahmen die Stadt 1487 nach grausamer Belagerung ein.

      Vier Jahrzehnte stritt Málaga darüber, welche Kultur es behalten wollte. In den Neunzigern fiel das Kulturhaus schließlich. Heute wird wieder gespielt, auf einer Bühne aus der Zeit des Augustus.
  food:
    title: Boote, die nie auslaufen
    body: |
      An den Stränden von El Palo und Pedregalejo siehst du kleine Boote voller Sand und Feuer. Es sind Küchen. Der Koch spießt ein halbes Dutzend Sardinen auf ein Rohr, salzt sie und steckt es neben brennendes Olivenholz, immer mit Blick auf den Wind, damit sie nicht verräuchern.

      Das ist der Espeto. Man erzählt, König Alfons XII. habe einen probieren wollen und zu Messer und Gabel gegriffen. Der Wirt, Miguel Martínez Soler, belehrte ihn sofort. Mit den Fingern, Majestät.

      Am fettesten sollen Sardinen in den Monaten ohne R sein, von Mai bis August. Für den Rest des Jahres gibt es frittierte Sardellen, Boquerones. Die Leute hier essen so viele, dass daraus ihr Spitzname wurde.
  hiddenGems:
    title: Ein Garten für die Fremden
    body: |
      Wer als Protestant in Málaga starb, dem stand einst ein trister Abschied bevor. Von katholischer Erde ausgeschlossen, wurden die Toten nachts am Strand begraben, den Wellen ausgeliefert. Der britische Konsul William Mark ertrug das nicht und eröffnete 1831 einen Friedhof an einem Hang im Osten.

      Der Englische Friedhof wuchs zu einem Garten voller Zypressen, Geranien und Vogelstimmen heran. In seiner ältesten Ecke sind die Gräber mit Muscheln bedeckt. Hier ruhen der spanische Dichter Jorge Guillén und der Schriftsteller Gerald Brenan.

      Hans Christian Andersen kam 1862 und verliebte sich in den Ort. Such das winzige Grab von Violette, die einen Monat alt wurde. Ihre französische Grabschrift sagt, so lange lebten eben Veilchen.
  legends:
    title: Der Räuber und die weiße Rose
    body: |
      Die Wachen waren ihm dicht auf den Fersen, sagt die Legende, als der Räuber Zamarrilla in eine Kapelle am Rand von Málaga stürzte. Es gab nur ein Versteck. Er kroch unter den Mantel der Madonna.

      Sie suchten überall und sahen ihn doch nicht. Danach wollte er danken, hatte aber nur eine weiße Rose. Er heftete sie der Figur mit seinem Dolch an die Brust, und vor seinen Augen färbten sich die Blätter rot. Er gab das Rauben auf und beschloss seine Tage unter Mönchen.

      Die Kapelle steht noch, am Ende der Calle Mármoles. An jedem Gründonnerstag wird ihre Madonna auf einem riesigen Thron durch die Nacht getragen. Schau auf ihre Brust. Sie trägt einen Dolch und eine rote Rose.
  language:
    title: Neun Arten, Kaffee zu bestellen
    body: |
      In Málaga kannst du eine Wolke bestellen, und niemand wundert sich. Eine Nube ist ein Glas Milch mit einem Tropfen Kaffee. Etwas mehr macht daraus eine Sombra, einen Schatten. Halb und halb heißt Mitad.

      Das System stammt aus dem Café Central an der Plaza de la Constitución. In den mageren Jahren nach dem Bürgerkrieg hatte der Wirt José Prado es satt, für heikle Gäste kostbaren Kaffee wegzuschütten. Also benannte er neun Stärken und hängte sie aus. Zur Abrundung kam ein leeres Glas dazu, genannt no me lo ponga, lassen Sie es.

      Das Café schloss 2022, doch die ganze Stadt spricht seine Sprache. Bestell auch einen Pitufo. Das heißt Schlumpf, und du bekommst ein kleines geröstetes Brötchen.
landmarks:
  cathedral:
    name: Kathedrale von Málaga
    teaser: Zähl die Türme, und du verstehst ihren Spitznamen.
    story: |
      Ein Turm ragt über achtzig Meter auf. Der andere endet mit ein paar nackten Säulen. Darum nennen alle sie La Manquita, die kleine Einarmige. Der Bau begann 1528 und stockte 1782, als die Mittel ausgingen. Man erzählt gern, das Geld sei in die amerikanische Unabhängigkeit geflossen, vielleicht ging es aber in Straßen. Such drinnen das Chorgestühl von Pedro de Mena.
  picasso-museum:
    name: Picasso-Museum
    teaser: Der Junge, der mit neun fortging, kehrte in einen Palast zurück.
    story: |
      Picasso wurde 1881 wenige Straßen von hier geboren und verließ Málaga als Kind. Seine Bilder kamen 2003 heim, dank seiner Schwiegertochter Christine und seinem Enkel Bernard. Sie hängen im Buenavista-Palast aus dem 16. Jahrhundert. Achte auf den eckigen Turm und den stillen Innenhof. Steig dann in den Keller hinab, wo die Mauern der phönizischen Stadt auf dich warten.
quiz:
  - ask: Was entdeckten Arbeiter 1951?
    options: [Ein römisches Theater, Ein phönizisches Schiff, Ein arabisches Bad, Ein Königsgrab]
  - ask: Welcher Fisch steckt auf dem klassischen Espeto?
    options: [Thunfisch, Sardine, Seehecht, Kabeljau]
  - ask: Was bedeckt die ältesten Gräber des Englischen Friedhofs?
    options: [Kacheln, Schiefer, Anker, Muscheln]
  - ask: Was schenkte Zamarrilla der Madonna?
    options: [Einen Ring, Eine Kerze, Eine Rose, Einen Mantel]
  - ask: Was bekommst du, wenn du eine Nube bestellst?
    options: [Ein Brötchen, Süßwein, Milch mit wenig Kaffee, Ein Baiser]
say:
  Zamarrilla: Samarrija
  Boquerones: Bokerones
