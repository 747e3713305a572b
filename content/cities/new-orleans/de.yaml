name: New Orleans
tagline: Blaskapellen an einer Biegung des Mississippi
chapters:
  origins:
    title: Warum das French Quarter spanisch ist
    body: |
      Bienville gründete New Orleans 1718 auf einer Ufersichel, die etwas weniger nass war als der Rest. Er benannte es nach dem französischen Regenten, und versklavte Afrikaner schütteten die Deiche auf. Dann verlor Frankreich einen Krieg und überließ die Kolonie Spanien.

      Am Karfreitag 1788 fing ein Haus in der Chartres Street Feuer. Die Glocken, heißt es, schwiegen wegen des Feiertags und schlugen keinen Alarm. Mehr als achthundert Gebäude brannten nieder. Sechs Jahre später kam das Feuer wieder.

      Die spanischen Behörden hatten genug vom Holz. Sie verlangten Backstein, Ziegeldächer und Putz, und es entstanden Häuser mit Innenhöfen und eisernen Balkonen. Als Napoleon Louisiana 1803 verkaufte, steckte in den Mauern des Französischen Viertels kaum noch etwas Französisches.
  food:
    title: Da kommt noch ein armer Junge
    body: |
      Im Sommer 1929 streikten die Straßenbahner von New Orleans. Zwei frühere Kollegen, Bennie und Clovis Martin, führten inzwischen einen Kaffeestand im French Market. Sie schrieben der Gewerkschaft und versprachen jedem Mitglied eine kostenlose Mahlzeit.

      Die Mahlzeit war ein Sandwich. Ihr Bäcker John Gendusa backte ein extralanges Brot mit stumpfen Enden, damit nichts übrig blieb. Sooft ein Streikender hereinkam, erinnerten sich die Brüder später, rief jemand, da komme wieder ein poor boy, ein armer Junge.

      Der Streik ging verloren, doch der Po-Boy blieb. Nimm ihn mit frittierten Austern oder mit Rinderbraten, von dem die Soße tropft. Man wird dich fragen, ob du ihn angezogen willst, also mit Salat, Tomate, Gurken und Mayonnaise.
  hiddenGems:
    title: Das Dorf, auf dem man spielen kann
    body: |
      Ganz am Ende des Viertels Bywater, am Industriekanal, verbirgt ein Zaun aus rostigem Blech eine Gruppe schiefer Häuschen unter Bäumen. Jedes davon ist ein Musikinstrument.

      Das ist das Music Box Village. Es begann 2011, als die Künstlergruppe New Orleans Airlift die Balken eines eingestürzten kreolischen Häuschens zum Singen brachte. Der Hurrikan Katrina hatte die Stadt voller Trümmer hinterlassen, und dies war eine Antwort darauf. Seither haben Tüftler Dielen hinzugefügt, die in der richtigen Tonart knarren, dazu Glockenspiele, Hörner und kreisende Lautsprecher.

      Tagsüber rennen Kinder herum und ziehen an den Seilen. An Konzertabenden übernimmt jeder Musiker ein Haus, und du stehst in der Mitte, während die Nachbarschaft sich selbst spielt.
  legends:
    title: Drei Chilischoten und eine Königin
    body: |
      Marie Laveau war eine freie Kreolin afrikanischer Herkunft, die in der Kathedrale zur Messe ging und Gelbfieberkranke pflegte. Man nannte sie auch die Voodoo-Königin von New Orleans, und seit ihrem Tod 1881 reißen die Geschichten nicht ab.

      In der besten fleht ein reicher Mann sie an, seinen Sohn vor dem Gericht zu retten. Sie betet stundenlang mit drei Chilischoten im Mund und versteckt sie dann unter dem Stuhl des Richters. Der Junge kommt frei, und ihr Lohn ist ein Häuschen in der Saint Ann Street.

      Die Leute schworen, sie altere nie, doch vielleicht sahen sie eine Tochter. Andere sagen, ihr wahrer Zauber sei das Frisieren gewesen. Die Damen der Stadt redeten, und Marie hörte zu.
  language:
    title: Eine Kleinigkeit obendrauf
    body: |
      Wenn dich hier jemand where y'at fragt, wo bist du, nenn nicht deinen Standort. Die Antwort lautet, alles gut. Der Gruß gab dem hiesigen Akzent den Namen Yat, und der klingt erstaunlich nach Brooklyn. Beide Häfen füllten sich mit irischen, deutschen und italienischen Schauerleuten.

      Darunter liegt Französisch. Man geht Lebensmittel machen statt kaufen, und der Mittelstreifen einer Allee ist der neutrale Boden, nach dem der Canal Street, der Kreolen von Amerikanern trennte. Niemand sagt Norden oder Süden, nur Seeseite und Flussseite.

      Das schönste Wort kam über das Spanische aus dem Quechua der Anden. Lagniappe ist die kleine Zugabe des Händlers, das dreizehnte Brötchen im Dutzend. Mark Twain fand, dieses Wort sei die Reise nach New Orleans wert.
landmarks:
  st-louis-cathedral:
    name: St. Louis Cathedral
    teaser: Vorn drei Türme, hinten ein riesiger Schatten.
    story: |
      Hier steht eine Kirche, seit die Franzosen die Stadt anlegten, auch wenn das meiste, was du siehst, aus der Zeit um 1850 stammt. Links daneben liegt der Cabildo, in dem Louisiana an die Vereinigten Staaten übergeben wurde. Geh nach Einbruch der Dunkelheit zum Garten auf der Rückseite. Ein Scheinwerfer wirft den Schatten einer Christusfigur mit erhobenen Armen über die ganze Wand.
  cafe-du-monde:
    name: Café du Monde
    teaser: Trag kein Schwarz und atme nicht ein.
    story: |
      Seit 1862 gibt es hier im French Market einen Kaffeestand. Unter der grün-weißen Markise passt die Karte in einen Satz. Beignets sind eckige Krapfen, zu dritt serviert unter einer Wehe aus Puderzucker. Der Kaffee ist mit gerösteter Zichorie gemischt, eine Sparsamkeit, die sich während der Blockade im Bürgerkrieg verbreitete. Schau nach unten, der Boden ist weiß.
  st-augustine-church:
    name: St. Augustine Church
    teaser: Hier endete ein Wettstreit um Kirchenbänke mit einem stillen Sieg.
    story: |
      Bevor diese Kirche 1842 öffnete, begannen freie Schwarze, Bänke zu kaufen, und weiße Familien wollten sie übertrumpfen. Die freien Schwarzen gewannen und überließen die Seitenbänke versklavten Gläubigen. Später gehörte der Klarinettist Sidney Bechet zur Gemeinde. Geh an der Außenwand entlang bis zum Kreuz aus rostigen Ketten, an dem Fesseln hängen. Es ist das Grab des unbekannten Sklaven.
quiz:
  - ask: Wer regierte, als das French Quarter aus Backstein neu gebaut wurde?
    options: [Großbritannien, Spanien, Die Vereinigten Staaten, Mexiko]
  - ask: Für welche Streikenden entstand der Po-Boy?
    options: [Hafenarbeiter, Straßenbahner, Bäcker, Musiker]
  - ask: Was ist das Besondere an den Häusern im Music Box Village?
    options: [Sie sind Instrumente, Sie schwimmen, Sie sind aus Glas, Sie liegen unter der Erde]
  - ask: Was versteckt Marie Laveau in der Geschichte unter dem Richterstuhl?
    options: [Eine Puppe, Eine Schlange, Eine Haarlocke, Drei Chilischoten]
  - ask: Was ist ein Lagniappe?
    options: [Ein Kanal, Ein Straßenumzug, Eine kleine Zugabe, Ein Balkon]
say:
  Lagniappe: Lanjapp
  Laveau: Lawoh
  Beignets: Benjehs
