name: Agra
tagline: Ein Fluss voller Gärten und ein berühmtes Grab
chapters:
  origins:
    title: Der Eroberer, dem die Melonen fehlten
    body: |
      Dem ersten Mogul gefiel Agra überhaupt nicht. Babur kam 1526 aus Kabul herab und nahm die Stadt ein, die Sultan Sikandar Lodi rund zwanzig Jahre zuvor zur Residenz gemacht hatte. In seinen Erinnerungen klagt er über Hitze, Wind und Staub. Es gab keine guten Trauben, kein Eis, kein fließendes Wasser. Als man ihm eine Melone aus der Heimat brachte, weinte er fast.

      Also legte er einen Garten an. Am anderen Ufer der Yamuna grub er einen Brunnen und zog gerade, von Rosen gesäumte Kanäle. Seine Adligen taten es ihm nach, und die Einheimischen nannten dieses Ufer Kabul.

      Unter seinen Nachkommen wurden beide Ufer ein Band ummauerter Gärten, über vierzig insgesamt. Die meisten sind überbaut. Der Taj Mahal ist einfach der, an den sich alle erinnern.
  food:
    title: Ein Kürbis aus Glas
    body: |
      Jeder Zug, der Agra verlässt, befördert Schachteln mit etwas Weißem, Durchscheinendem und ungeheuer Süßem. Das ist Petha, und kaum jemand käme beim Essen darauf, dass es Gemüse ist.

      Am Anfang steht der Wachskürbis, groß und fast geschmacklos. In den Gassen am Noori Gate wird er geschält, in Blöcke geschnitten und rundum eingestochen. Die Stücke liegen in Kalkwasser, das sie knackig hält, werden dann gekocht und ziehen in Sirup, bis das Licht hindurchscheint. Die Händler behaupten gern, man habe es zur Stärkung der Arbeiter am Taj erfunden.

      Das Denkmal hat sich nicht revanchiert. Um den Marmor vor Rauch zu schützen, befahl man den Werkstätten, ihre Kohlefeuer aufzugeben. Kauf die saftige Sorte, Angoori, und zur Erholung etwas salziges Dalmoth.
  hiddenGems:
    title: Der kleine rote Taj
    body: |
      Agra hat ein zweites Denkmal für eine Ehe, und du hast es vermutlich für dich allein. Es steht auf dem alten katholischen Friedhof, ein Taj Mahal im Kleinen aus rotem Sandstein.

      Hier trauerte die Frau. John Hessing, ein Niederländer aus Utrecht, ging als Soldat nach Osten, diente dem Marathenfürsten Scindia und befehligte zuletzt das Fort von Agra. Als er 1803 starb, gaben ihm seine Witwe Anne und die Kinder das beste Grab, das sie sich denken konnten. Es hat die Kuppel und die großen Bögen. Die vier Minarette fehlen, angeblich ging das Geld aus.

      Ringsum liegen armenische Kaufleute, Jesuiten und europäische Abenteurer, manche seit dem frühen 17. Jahrhundert. Ihre Inschriften sind armenisch, persisch und portugiesisch. Einst kam alle Welt nach Agra.
  legends:
    title: Der Taj, den es nie gab
    body: |
      Stell dich hinter den Taj Mahal, schau über den Fluss, und jemand wird dir vom schwarzen erzählen. Shah Jahan, heißt es, plante für sich einen Zwilling aus schwarzem Marmor, mit einer Brücke dazwischen. Doch 1658 sperrte ihn sein Sohn Aurangzeb ein.

      Die Geschichte geht auf den französischen Juwelier Jean-Baptiste Tavernier zurück, der damals zu Besuch war. Geschwärzte Steine am anderen Ufer schienen sie zu beweisen. Ebenso das Scheingrab des Kaisers, neben das seiner Frau gezwängt, das Einzige im Bau, was nicht mittig steht.

      Archäologen gruben in den 1990er Jahren und fanden kein Grabmal. Dort lag Mehtab Bagh, der Mondscheingarten, mit einem großen achteckigen Becken. Nachts muss darin ein dunkles Spiegelbild des Taj gelegen haben. Vielleicht gab es den schwarzen also doch.
  language:
    title: Ein Gedicht für den Gurkenhändler
    body: |
      Agra liegt in Braj, dem Land Krishnas, und seine Dorfsprache war einst das Süßeste in Nordindien. Jahrhundertelang dichtete man auf Braj Bhasha von Liebe und Andacht. Die runden Endungen hörst du noch, gayo für ging, wo Hindi gaya sagt.

      Der Hof zog Persisch vor, und feine Urdu-Dichter schrieben von Rosen und Nachtigallen. Einer mischte alles. Nazir, ein 1830 gestorbener Lehrer, nannte sich Akbarabadi, nach dem Mogulnamen der Stadt. Er schrieb über Brot, Armut, Papierdrachen und einen kleinen Tanzbären, in den Worten des Basars. Straßenhändler sollen ihn angehalten und um Verse für ihre Ware gebeten haben.

      Er lieferte ein Lob auf Agras Gurken, schlank wie Lailas Finger. Die Kritiker übersahen ihn ein Jahrhundert lang. Die Händler wussten es besser.
landmarks:
  taj-mahal:
    name: Taj Mahal
    teaser: Von Weitem kennst du ihn. Sieh ihn dir jetzt ganz nah an.
    story: |
      Tritt dicht an die Wand. Die Blumen sind nicht gemalt, sondern aus Karneol, Jade und Lapislazuli geschnitten und in den Marmor eingelegt. Shah Jahan baute das Grabmal für Mumtaz Mahal, die 1631 bei der Geburt des vierzehnten Kindes starb. Folge der schwarzen Schrift um den großen Bogen. Die Buchstaben sollen nach oben wachsen, damit sie von unten gleich groß wirken.
  agra-fort:
    name: Rotes Fort von Agra
    teaser: Das Gefängnis des Kaisers hatte Indiens schönste Aussicht.
    story: |
      Achte auf den scharfen Knick im Eingang, der keinem Elefanten Anlauf gegen die Tore ließ. Akbar errichtete die roten Mauern ab 1565, sein Enkel Shah Jahan fügte die weißen Marmorräume hinzu. Geh zum achteckigen Turm über dem Fluss. Vom Sohn abgesetzt, verbrachte Shah Jahan seine letzten acht Jahre in dieser Festung. Schau flussabwärts, und du siehst, was er sah.
quiz:
  - ask: Welche Frucht aus der Heimat brachte Babur fast zum Weinen?
    options: [Ein Granatapfel, Eine Aprikose, Eine Feige, Eine Melone]
  - ask: Woraus wird Petha gemacht?
    options: [Aus Wachskürbis, Aus Kokosnuss, Aus Reis, Aus Rettich]
  - ask: Woher stammte John Hessing, dem der rote Taj gilt?
    options: [Aus Schottland, Aus den Niederlanden, Aus Portugal, Aus Armenien]
  - ask: Was fanden Archäologen am Ort des angeblichen schwarzen Taj?
    options: [Einen Steinbruch, Eine Brücke, Einen Garten mit Becken, Einen Elefantenstall]
  - ask: Welche schlichte Ware besang der Dichter Nazir?
    options: [Besen, Sandalen, Gurken, Tonlampen]
say:
  Taj: Tadsch
  Braj: Bradsch
  Jahan: Dschahan
