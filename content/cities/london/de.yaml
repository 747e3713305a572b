name: London
tagline: Ein römischer Flussübergang, der immer weiter wuchs
chapters:
  origins:
    title: Die Straßen, die nicht brennen wollten
    body: |
      In einer Septembernacht 1666 fing eine Bäckerei in der Pudding Lane Feuer. Der Bürgermeister sah es sich an und ging wieder ins Bett. Vier Tage später waren rund dreizehntausend Häuser verschwunden, und mit ihnen fast die ganze Stadt in den Mauern des römischen Londinium. Samuel Pepys hatte seinen Parmesankäse im Garten vergraben, um ihn zu retten.

      Binnen Tagen legte Christopher Wren dem König den Plan für ein neues London vor, lauter breite Alleen und große Plätze. Doch die Krämer warteten nicht. Sie kehrten auf ihre Grundstücke zurück und bauten neu, aus Backstein.

      Wren musste sich mit etwa fünfzig Kirchen und der Sankt-Pauls-Kathedrale begnügen. Darum stehen die Glastürme von heute so schief zueinander, an mittelalterlichen Gassen.
  food:
    title: Liquor für die Kinder
    body: |
      In den Pastetenläden des East End bekommen schon Kleinkinder Liquor. Das klingt nach Schnaps, ist aber eine leuchtend grüne Petersiliensoße, traditionell aus dem Sud gekochter Aale.

      Aal war einst das Fleisch der armen Londoner. Holländische Boote brachten ihn lebend die Themse herauf, und Straßenhändler boten ihn in heißen Pasteten an. In viktorianischer Zeit zog das Geschäft in Läden mit Kacheln, Marmortischen und Sägemehl auf dem Boden. Rinderhack eroberte die Pastete, und den Aal gab es dazu, heiß oder im eigenen Gelee.

      Die Familie Manze aus Ravello in Italien gründete eine der großen Dynastien. Stammgäste bestellen noch immer in Zahlen. Zwei und eins heißt zwei Pasteten, einmal Kartoffelbrei.
  hiddenGems:
    title: Eine Wand für gewöhnliche Helden
    body: |
      Wenige Minuten von der Kathedrale liegt ein kleiner Garten, in dem die Leute von der Hauptpost zu Mittag aßen. Er heißt Postman's Park, und er kann dich zum Weinen bringen.

      Der Maler George Frederic Watts fand, London habe genug Statuen von Generälen. Im Jahr 1900 ließ er hier ein schlichtes Holzdach errichten, für glasierte Tafeln zu Ehren von Menschen, die starben, als sie andere retteten. Es sind vierundfünfzig, von Blumen umrankt.

      Eine erinnert an Alice Ayres, die drei Kinder aus einem brennenden Haus rettete. Eine andere gilt der Bühnenkünstlerin Sarah Smith, die Feuer fing, als sie das Kleid einer Kollegin löschte. Jedes Leben bekommt einen einzigen Satz. Watts ließ Platz für viele mehr, und der größte Teil der Wand ist noch leer.
  legends:
    title: Der Junge, die Glocken und die Katze
    body: |
      Dick Whittington, so geht das alte Märchen, wanderte nach London, weil die Straßen dort mit Gold gepflastert sein sollten. Am Ende schrubbte er Töpfe. Er besaß nur eine Katze, und selbst die fuhr mit dem Schiff seines Herrn davon.

      Also lief er weg. Doch auf dem Hügel von Highgate hörte er die Glocken von Bow rufen, er solle umkehren, und er tat es. Das Schiff war zurück. Ein fremder König, von Ratten geplagt, hatte ein Vermögen für die Katze bezahlt.

      Richard Whittington gab es wirklich. Er handelte mit feinem Tuch, lieh Königen Geld und wurde 1397 erstmals Bürgermeister. Arm war er nie, und von einer Katze ist nichts belegt. London hat ihr auf dem Hügel trotzdem ein Denkmal gesetzt.
  language:
    title: Benutz deinen Laib
    body: |
      Wenn dich ein Londoner zu einem Butcher's einlädt, geht es nicht um Fleisch. Butcher's hook, der Fleischerhaken, reimt sich auf look, den Blick. Lass das Reimwort weg, und du hast einen Code, den kein Fremder knackt.

      Das ist der Reimslang der Cockneys, entstanden in den viktorianischen Straßen, vielleicht unter Markthändlern, die gern über die Köpfe der Kunden hinweg redeten. Die Treppe heißt apples and pears, Äpfel und Birnen. Lügen sind Porkies, nach den Schweinepasteten. Dein Loaf, dein Brotlaib, ist dein Kopf.

      Ein echter Cockney wird traditionell in Hörweite der Kirche Saint Mary-le-Bow geboren. Der Verkehr hat ihre Glocken übertönt, doch das Spiel geht weiter. Ein Curry ist ein Ruby, nach Ruby Murray, einer Sängerin, die kaum ein Gast je gehört hat.
landmarks:
  tower-of-london:
    name: Tower of London
    teaser: Palast, Gefängnis und sechs Jahrhunderte lang ein Zoo.
    story: |
      Den hellen Bergfried in der Mitte begann Wilhelm der Eroberer, ebenso sehr, um London einzuschüchtern, wie um es zu schützen. Gefangene kamen im Boot durch den niedrigen Bogen am Fluss, der heute Verrätertor heißt. Nicht alle Insassen waren Menschen. Die Könige hielten hier Löwen und einen Eisbären aus Norwegen, der an einem Seil in der Themse fischen durfte.
  big-ben:
    name: Big Ben
    teaser: Eine gesprungene Glocke und eine Uhr, die mit Pennys gestellt wird.
    story: |
      Streng genommen kannst du Big Ben gar nicht sehen. So heißt die große Glocke im Elizabeth Tower, und sie sprang 1859, nur Monate nach ihrem ersten Schlag. Man drehte sie, gab ihr einen leichteren Hammer, und seither klingt sie etwas rau. Hinter den Zifferblättern regulieren die Uhrmacher das Werk noch immer, indem sie alte Pennys auf das Pendel legen.
  trafalgar-square:
    name: Trafalgar Square
    teaser: Ein Admiral, vier Löwen und ein Sockel, dem das Geld ausging.
    story: |
      Admiral Nelson steht auf seiner Säule, über Bronzereliefs aus erbeuteten französischen Kanonen. Die vier Löwen stammen von Edwin Landseer, einem Maler, dem ein toter Löwe aus dem Zoo als Modell diente. Such nun den Sockel in der Nordwestecke. Er war für einen König zu Pferd gedacht, doch das Geld ging aus. Heute bespielen ihn abwechselnd lebende Künstler.
  buckingham-palace:
    name: Buckingham Palace
    teaser: Die Flagge auf dem Dach verrät, wer zu Hause ist.
    story: |
      Schau zuerst zum Fahnenmast. Die königliche Standarte in Rot, Gold und Blau heißt, dass der Monarch da ist, der Union Jack, dass er fort ist. Dies war das Stadthaus eines Herzogs, bis Georg III. es für seine Frau kaufte. Victoria zog 1837 als erstes Staatsoberhaupt ein. Der Flügel mit dem berühmten Balkon kam hinzu, weil ihre wachsende Familie Platz brauchte.
  natural-history-museum:
    name: Natural History Museum
    teaser: Eine Kathedrale der Natur, an der Tiere die Wände hochklettern.
    story: |
      Die Ausstellung beginnt schon draußen. Alfred Waterhouse verkleidete den Bau mit Terrakotta, die dem viktorianischen Ruß standhielt, und überzog ihn mit Tieren. Lebende Arten schmücken den Westflügel, ausgestorbene den Ostflügel, also such rechts nach einem Flugsaurier. In der großen Halle klettern kleine Affen die Bögen hinauf, hoch über dem Skelett eines Blauwals.
  temple-church:
    name: Temple Church
    teaser: Ein rundes Stück Jerusalem, versteckt zwischen Anwälten.
    story: |
      Die Tempelritter bauten diese Kirche rund, nach dem Vorbild der Grabeskirche, und der Patriarch von Jerusalem weihte sie 1185 persönlich. Auf dem Boden liegen steinerne Ritter, gezeichnet von einem Luftangriff im Jahr 1941. Einer gilt als William Marshal, der die Magna Carta mit aushandelte. Da passt es, dass die Gassen um ihn herum heute den Anwälten gehören.
quiz:
  - ask: Was vergrub Samuel Pepys, um es vor dem großen Brand zu retten?
    options: [Eine Geige, Eine Perücke, Einen Käse, Eine Uhr]
  - ask: Was macht den Liquor der Pastetenläden grün?
    options: [Petersilie, Minze, Erbsen, Spinat]
  - ask: Wen ehrt die Wand im Postman's Park?
    options: [Postboten, Vergessene Generäle, Viktorianische Maler, Verunglückte Lebensretter]
  - ask: Was macht Dick Whittington im Märchen reich?
    options: [Eine Glocke, Ein Kochtopf, Ein Pferd, Eine Katze]
  - ask: Was sind Äpfel und Birnen im Reimslang?
    options: [Die Stühle, Die Treppe, Die Gebete, Die Sorgen]
say:
  Pepys: Pieps
  Wren: Renn
