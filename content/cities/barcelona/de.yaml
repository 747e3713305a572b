name: Barcelona
tagline: Drachen auf den Dächern, das Meer am Ende der Straße
chapters:
  origins:
    title: Der Mann, der die Ecken abschnitt
    body: |
      Die längste Zeit bekam Barcelona kaum Luft. Aus dem römischen Barcino war eine Stadt der Baumwollfabriken geworden, doch sie steckte noch immer in ihren Mauern. Die Armee hielt die Felder davor frei. Die Cholera kam wieder und wieder.

      1854 traf endlich die Erlaubnis zum Abriss ein. Der Ingenieur Ildefons Cerdà untersuchte, wie die Arbeiter lebten und wie jung sie starben. Dann zeichnete er ein riesiges Raster, das Eixample, mit Sonne und Gärten für Arm und Reich. Jedem Häuserblock schnitt er die Ecken ab, damit der Verkehr abbiegen konnte.

      Der Stadtrat wollte einen anderen Plan, aber Madrid setzte seinen durch. Spekulanten bauten die meisten Gärten zu. Die Ecken blieben, und sie machen aus jeder Kreuzung einen kleinen Platz.
  food:
    title: Was ein Pate schuldig ist
    body: |
      Am Ostermontag tragen Menschen Schachteln durch Barcelona, so behutsam wie Neugeborene. Es sind Paten, und in jeder Schachtel steckt eine Mona, der Kuchen, den sie ihrem Patenkind schulden.

      Anfangs war das ein schlichter süßer Kranz mit gekochten Eiern, der Lohn für die überstandene Fastenzeit. Dann fiel er den Konditoren der Stadt in die Hände. Aus den Eiern wurde Schokolade, und aus der Schokolade wurden Burgen, Schiffe und Fußballer. Einer von ihnen, Antoni Escribà, trieb es so weit, dass man ihn den Zauberer der Schokolade nannte.

      Jedes Frühjahr werden die Schaufenster zu Galerien, und Kinder drücken sich die Nasen platt. Das Schokoladenmuseum in einem früheren Kloster zeigt solche Skulpturen das ganze Jahr. Zu Hause überleben sie selten das Mittagessen.
  hiddenGems:
    title: Die Liebe in der Mitte des Irrgartens
    body: |
      Wo die Stadt an den Hügeln von Collserola endet, kannst du dich mit Absicht verlaufen. Das Labyrinth von Horta ist der älteste erhaltene Garten Barcelonas, und die meisten Besucher kommen nie so weit hinaus.

      Ein Marquis namens Joan Antoni Desvalls begann ihn 1791 mit dem italienischen Architekten Domenico Bagutti. Sie pflanzten Wände aus Zypressen, zu hoch zum Hinüberschauen. Am Eingang ließen sie Ariadne mit Theseus meißeln, dem sie den berühmten Faden gab. In die Mitte, wo du einen Minotaurus erwarten würdest, stellten sie Eros, den Gott der Liebe.

      Die Familie behielt den Garten über Generationen, 1971 wurde er für alle geöffnet. Von der Terrasse darüber kannst du zusehen, wie die anderen falsch abbiegen.
  legends:
    title: Was aus dem Drachen wuchs
    body: |
      Die Katalanen erzählen von einem Drachen, den man mit ausgelosten Menschen füttern musste. Eines Tages fiel das Los auf die Königstochter. Ein Ritter namens Jordi ritt heran und durchbohrte das Untier. Aus dem Blut, so die Legende, wuchs ein Strauch roter Rosen, und er pflückte eine für die Prinzessin.

      Darum füllt sich Barcelona am dreiundzwanzigsten April mit Rosenverkäufern. Im letzten Jahrhundert kamen die Buchhändler dazu, und heute schenkt man einander beides.

      Ganz verschwunden ist der Drache nie. Schau an der Casa Batlló hinauf, die Gaudí am Passeig de Gràcia umbaute. Viele sehen im Dach einen Schuppenrücken, in den Säulen die Knochen der Opfer und im Türmchen mit dem Kreuz die Lanze des Ritters, die noch darin steckt.
  language:
    title: Sechzehn Richter und etwas Übermut
    body: |
      Barcelona lebt in zwei Sprachen, und ein einziges Gespräch kann beide benutzen. Katalanisch ging direkt aus dem Latein hervor, als Schwester des Spanischen. Guten Morgen heißt hier bon dia, und bitte heißt si us plau.

      Unter Franco wurde es aus Schulen und Ämtern verdrängt. 1961 gaben sich einige Sänger in Barcelona den Namen Els Setze Jutges, die sechzehn Richter. Er stammt aus einem Zungenbrecher, der Fremden so schwerfällt, dass er als Losung taugt. Sie bestanden darauf, neue Lieder auf Katalanisch zu singen, und holten unter anderem Joan Manuel Serrat und Lluís Llach dazu.

      Für so viel Sturheit bieten die Katalanen zwei Wörter an. Seny ist die ruhige Vernunft. Rauxa ist ein plötzlicher Anfall von Wagemut. Ein volles Leben, heißt es, braucht beides.
landmarks:
  sagrada-familia:
    name: Sagrada Família
    teaser: Zwei Schildkröten tragen einen Teil der geduldigsten Baustelle Europas.
    story: |
      Beginne an der Geburtsfassade, der Seite, die zu schmelzen scheint. Diesen Teil sah Gaudí noch wachsen, nachdem er 1883 den Bau übernommen hatte. Such die Schildkröten unter den Säulen, eine aus dem Meer und eine vom Land. Vergleiche dann die kahle, knochige Passionsfassade. Gaudí, 1926 von einer Straßenbahn erfasst, ruht unter alldem in der Krypta.
  casa-mila:
    name: Casa Milà
    teaser: Die Nachbarn lachten und nannten sie den Steinbruch.
    story: |
      Versuch, in dieser Wand eine gerade Linie zu finden. Gaudí vollendete das Haus 1912 für Pere Milà und Roser Segimon, und die Karikaturisten spotteten sofort. Der Spitzname La Pedrera, der Steinbruch, ist geblieben. Der gewellte Stein trägt keine Stockwerke, sie ruhen auf Pfeilern. An den Balkonen verknäult sich Eisen wie Seetang, und die Schornsteine auf dem Dach tragen Kriegerhelme.
  palau-de-la-musica:
    name: Palau de la Música Catalana
    teaser: Ein Laienchor baute sich einen Saal mit einer Sonne aus Glas.
    story: |
      Dieser Palast wurde für einen Chor gebaut, den Orfeó Català, und 1908 eröffnet. Sein Architekt Lluís Domènech i Montaner kleidete die Säulen in Blumen aus Mosaik. An der Ecke verkörpert eine junge Frau aus Stein das katalanische Volkslied, über ihr steht der heilige Georg. Drinnen hängt ein buntes Oberlicht von der Decke wie ein großer Honigtropfen kurz vor dem Fallen.
  santa-maria-del-mar:
    name: Santa Maria del Mar
    teaser: Hafenarbeiter trugen diese Kirche auf dem Rücken hierher.
    story: |
      Such am Hauptportal zwei kleine Figuren, die sich unter ihrer Last beugen. Es sind Bastaixos, die Träger des Hafens, die für ihre eigene Pfarrkirche Steine vom Montjuïc heranschleppten. Der Bau begann 1329 und dauerte kaum mehr als fünfzig Jahre. Ein Brand vernichtete 1936 den Schmuck und ließ die schlanken achteckigen Säulen mit dem Licht allein.
  cathedral:
    name: Kathedrale von Barcelona
    teaser: Horch, im Kreuzgang schnattert es.
    story: |
      Die Front wirkt mittelalterlich, kam aber erst im späten 19. Jahrhundert an eine Kirche, die rund vierhundert Jahre auf ihr Gesicht gewartet hatte. Geh herum zum Kreuzgang, wo weiße Gänse zwischen Palmen leben. Nach der Überlieferung müssen es dreizehn sein, eine für jedes Lebensjahr der Eulalia, der jungen Märtyrerin, deren Grab in der Krypta liegt.
  mies-pavilion:
    name: Barcelona-Pavillon
    teaser: Er stand kein Jahr und wurde ein halbes Jahrhundert vermisst.
    story: |
      Mies van der Rohe und Lilly Reich entwarfen diesen Pavillon für Deutschland zur Ausstellung von 1929. Im Jahr darauf wurde er abgebaut, doch die Fotos wurden so berühmt, dass Barcelona ihn 1986 neu errichtete. Sieh, wie das flache Dach auf acht dünnen Stahlstützen schwebt. Folge den Marmorwänden zum kleinen Becken, wo sich eine Frau aus Bronze gegen die Morgensonne schützt.
quiz:
  - ask: Was machte Cerdà mit den Häuserblocks des Eixample?
    options: [Er verband sie mit Brücken, Er machte sie rund, Er schnitt ihre Ecken ab, Er stellte sie auf Arkaden]
  - ask: Wer schenkt einem Kind traditionell die Mona?
    options: [Der Lehrer, Der Pfarrer, Der Nachbar, Der Pate]
  - ask: Wer steht in der Mitte des Labyrinths von Horta?
    options: [Eros, Der Minotaurus, Neptun, Herkules]
  - ask: Was entsprang der Legende nach dem Drachenblut?
    options: [Ein Weinstock, Ein Rosenstrauch, Ein Ölbaum, Eine Quelle]
  - ask: Was bedeutet das katalanische Wort Seny?
    options: [Heimweh, Wagemut, Vernunft, Glück]
say:
  Eixample: Eschample
  Jordi: Dschordi
  Rauxa: Rauscha
