name: Córdoba
tagline: Die Hauptstadt eines Kalifen hinter weißen Mauern
chapters:
  origins:
    title: Der Prinz, der um sein Leben schwamm
    body: |
      Im Jahr 750 erlebte ein junger syrischer Prinz, wie seine Familie, die Umayyaden, gestürzt und gejagt wurde. Abd ar-Rahman entkam schwimmend über den Euphrat. Sechs Jahre später machte er sich am anderen Ende des Mittelmeers zum Herrn von Córdoba.

      Es war schon eine alte Römerstadt, Senecas Geburtsort. Der Verbannte schrieb ein Gedicht an eine Palme, hier fremd wie er, und begann die Große Moschee. Ein Nachfahre rief sich 929 zum Kalifen aus, und die Stadt füllte sich mit Bädern, Werkstätten und Büchern. Im fernen Sachsen nannte Roswitha von Gandersheim sie die Zierde der Welt.

      Ein Bürgerkrieg zerbrach das Kalifat, und 1236 nahm Kastilien die Stadt ein. Da hatte sie der Welt zwei weitere Denker geschenkt, den Muslim Averroes und den Juden Maimonides.
  food:
    title: Eine Suppe mit eigener Gasse
    body: |
      Wenn das Thermometer über vierzig Grad steigt, mag in Córdoba niemand den Herd anmachen. Also gibt es Salmorejo. Er ist kalt, korallenrot und viel dicker als Gazpacho, und du darfst die beiden nie verwechseln.

      Am Anfang stand ein weißer Brei aus altem Brot, Knoblauch und Öl, im Mörser zerstoßen. Dieser Vorfahr lebt als Mazamorra weiter, mit Mandeln. Tomaten kamen viel später. Heute nimmt man ein hiesiges Brot namens Telera und streut gehacktes Ei und Schinken aus Los Pedroches darüber. Trink dazu einen kühlen Montilla.

      Das Gericht hat eine Bruderschaft, die es verteidigt, und sogar eine Gasse, die Calleja del Salmorejo Cordobés. Dort steht das Rezept auf Kacheln an der Wand, damit niemand eine Ausrede hat.
  hiddenGems:
    title: Zwölf Zimmer ohne Decke
    body: |
      Jeden Mai öffnen Córdobas Familien ihre blühenden Höfe für Fremde, und die Schlangen reichen um den Block. Doch im stillen Viertel Santa Marina feiert ein Haus dieses Fest das ganze Jahr.

      Der Palast von Viana wuchs fünf Jahrhunderte lang, indem er seine Nachbarn schluckte, und behielt deren Patios. Es sind zwölf, dazu ein Garten. Der Hof der Katzen gehörte einfachen Mietern, die dort ihre Wäsche wuschen. Der Hof der Gitter hat Fenster zur Straße, damit Passanten den Wohlstand der Besitzer bewundern konnten.

      Spür, wie die Luft beim Eintreten abkühlt. Weiße Wände, feuchte Kiesel und Orangenbäume am Spalier tun das Ihre. Das ist eine Klimaanlage nach römischer und arabischer Art, und sie duftet nach Jasmin.
  legends:
    title: Schnee für eine Geliebte
    body: |
      Kalif Abd ar-Rahman der Dritte, so die Legende, liebte eine Frau namens Azahara. Er baute ihr am Fuß der Berge eine ganze Stadt, mit Marmorsälen und einem Becken voll Quecksilber, das Blitze über die Wände warf.

      Trotzdem weinte sie. Sie kam aus Granada und vermisste den Schnee der Sierra Nevada. Kein Herrscher konnte es in Córdoba schneien lassen. Also bepflanzte er die Hänge mit Mandelbäumen, und am Ende des Winters erwachte sie vor einem weißen Berg.

      Historiker sagen, Medina Azahara, begonnen 936, habe in Wahrheit seine Macht zeigen sollen. Keine achtzig Jahre später wurde die Stadt geplündert und lag dann jahrhundertelang verschüttet. Heute kannst du über ihre Terrassen gehen und selbst wählen, welchen Grund du glaubst.
  language:
    title: Wie man einen Vargas bestellt
    body: |
      Hör in Córdoba auf das Ende der Wörter. Das letzte S verschwindet, und der Vokal davor öffnet sich weit und übernimmt die Arbeit. So unterscheidet man ein Mädchen von mehreren, la niña von las niñas. Andere Andalusier ahmen diese breiten Vokale gern nach.

      Dazu kommt der Wortschatz. Ein Pego ist ein Unsinn. Ein Fartusco ist ein Dummkopf. Ein Perol ist eigentlich ein Kochtopf, doch hier meint man damit einen ganzen Tag mit Freunden im Grünen, samt Streit über den Reis.

      Und was im übrigen Spanien Tinto de Verano heißt, Rotwein mit Limonade, ist ein Vargas. Er soll in einem Landgasthof dieses Namens entstanden sein. Bestell einen, und du bist fast von hier.
landmarks:
  mosque-cathedral:
    name: Moschee-Kathedrale
    teaser: Ein Wald gestreifter Bögen mit einer Kathedrale auf der Lichtung.
    story: |
      Lass deinen Augen Zeit, dann erscheinen rund achthundertfünfzig Säulen. Die ersten stammten aus römischen und westgotischen Bauten und waren zu kurz, also setzte man zwei Bogenreihen darauf, aus rotem Ziegel und hellem Stein. Such den Mihrab, der von Mosaiken aus Byzanz funkelt. Tritt dann ins plötzliche Licht des Kirchenschiffs, das ab 1523 mitten hineingebaut wurde.
  roman-bridge:
    name: Römische Brücke
    teaser: Sechzehn Bögen, zweitausend Jahre und ein Erzengel.
    story: |
      Fast zwanzig Jahrhunderte lang war dies Córdobas einzige Brücke über den Guadalquivir, auch wenn ihre sechzehn Bögen oft erneuert wurden. Auf halbem Weg steht der heilige Raphael, der Beschützer der Stadt, meist mit Kerzen zu Füßen. Such flussabwärts das große hölzerne Schöpfrad der Albolafia. Königin Isabella, heißt es, ließ das Original abbauen, weil sein Knarren ihr den Schlaf raubte.
quiz:
  - ask: An welchen Baum schrieb Abd ar-Rahman ein Gedicht?
    options: [Eine Palme, Einen Ölbaum, Eine Zeder, Einen Feigenbaum]
  - ask: Wie heißt der weiße Vorfahr des Salmorejo?
    options: [Telera, Perol, Montilla, Mazamorra]
  - ask: Wie viele Patios hat der Palast von Viana?
    options: [Fünf, Zwölf, Zwanzig, Dreißig]
  - ask: Was pflanzte der Kalif der Legende nach als Ersatz für Schnee?
    options: [Jasmin, Baumwolle, Lilien, Mandelbäume]
  - ask: Was ist in Córdoba ein Vargas?
    options: [Ein Hut, Ein Dummkopf, Rotwein mit Limonade, Ein Picknick]
