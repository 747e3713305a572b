name: Rom
tagline: Jedes Jahrhundert hat hier etwas liegen lassen
chapters:
  origins:
    title: Von der Hütte zum Palast
    body: |
      Die alten Römer herrschten von Britannien bis Ägypten, und ihr besonderer Stolz war eine Strohhütte. Sie stand auf dem Palatin, und man glaubte, Romulus habe darin gewohnt. Nahm sie Schaden, flickte man sie genau so, wie sie gewesen war.

      Der Überlieferung nach gründete er die Stadt 753 vor Christus, nachdem ihn eine Wölfin gesäugt hatte. Für die Wölfin können die Archäologen nicht bürgen. Doch auf eben diesem Hügel fanden sie Pfostenlöcher im Fels, Spuren eisenzeitlicher Hütten über einer Furt des Tibers.

      Augustus zog ganz in die Nähe, und spätere Kaiser bauten, bis ihre Residenz fast die ganze Kuppe bedeckte. Der Name des Hügels ging auf das Haus über. Daher stammt unser Wort Palast.
  food:
    title: Das fünfte Viertel
    body: |
      Ein Rind hat vier Viertel, doch römische Köche zählen fünf. Das Quinto Quarto ist alles, was bleibt, wenn die feinen Stücke weg sind. Zu Hause ist es in Testaccio, wo bis 1975 der große Schlachthof der Stadt arbeitete.

      Die Männer dort bekamen ihren Lohn oft zum Teil in Schwänzen und Kutteln, und die Küchen ringsum machten das Beste daraus. Ochsenschwanz, stundenlang mit Tomaten und viel Sellerie geschmort, wurde zur Coda alla vaccinara. Kutteln würzte man mit Minze und Pecorino und aß sie samstags.

      Sogar der Hügel nebenan besteht aus Resten. Der Monte Testaccio ist ein Haufen aus Millionen zerbrochener antiker Ölamphoren. In seine kühlen Flanken grub man Weinkeller, in denen heute Restaurants und Nachtclubs zu Hause sind.
  hiddenGems:
    title: Eine Treppe durch zweitausend Jahre
    body: |
      Nicht weit vom Kolosseum wirkt San Clemente wie eine schöne Kirche unter vielen. Sie stammt aus dem 12. Jahrhundert, und ein goldenes Mosaik voller Ranken füllt ihre Apsis. Doch 1857 begann ihr irischer Prior Joseph Mullooly, unter dem Boden zu graben.

      Er fand eine ganze ältere Basilika aus dem 4. Jahrhundert. Auf einem ihrer mittelalterlichen Fresken brüllt ein Adliger seine Diener an, die eine Säule schleppen. Seine Worte gehören zu den frühesten, die in italienischer Alltagssprache geschrieben wurden, und sie sind sehr derb.

      Dann führt die Treppe noch tiefer, in Räume der Kaiserzeit. Hier liegen eine enge Gasse und ein Heiligtum, in dem die Anhänger des Mithras auf Steinbänken speisten. Bleib stehen, und du hörst im Dunkeln Wasser rauschen.
  legends:
    title: Der Engel, der sein Schwert wegsteckte
    body: |
      Im Jahr 590 entvölkerte die Pest Rom. Den Papst hatte sie schon getötet, und sein Nachfolger Gregor rief die Überlebenden auf, betend durch die Straßen zu ziehen. So weit die Geschichte.

      Der Rest ist eine Legende aus dem Mittelalter. Als sich die Prozession dem Tiber näherte, blickte Gregor zum riesigen runden Grabmal des Kaisers Hadrian hinauf. Oben stand der Erzengel Michael, wischte ein blutiges Schwert ab und schob es in die Scheide. Die Pest war vorbei.

      Das Grabmal war seither Festung und Gefängnis, doch die Römer nennen es Castel Sant'Angelo, die Engelsburg. Ein Michael aus Bronze steht auf der Spitze. Auf den ersten Blick scheint er die Waffe zu ziehen. Jetzt weißt du, wohin die Klinge gleitet.
  language:
    title: Die Statue, die Widerworte gibt
    body: |
      Römer sprechen ein Verb selten zu Ende. In ihrem Dialekt, dem Romanesco, schrumpft andare, gehen, zu annà. Das Wörtchen daje kann los, beeil dich oder gut gemacht heißen. Es ist eine Sprache für schnelle Antworten, in einer Stadt, in der selbst der Marmor eine Meinung hat.

      Im Jahr 1501 stellte man nahe der Piazza Navona eine ramponierte antike Statue auf. Die Leute tauften sie Pasquino und hängten ihr anonyme Spottverse über Päpste und Kardinäle um, auf Latein, Italienisch und später im Dialekt. Eine solche Schmähschrift heißt auf Deutsch noch immer Pasquill.

      Ihren Dichter fand die spitze Zunge in Giuseppe Gioachino Belli, der über zweitausend Sonette auf Romanesco schrieb. Später wurde er päpstlicher Zensor und wollte sie verbrennen lassen. Zum Glück hörte man nicht auf ihn.
landmarks:
  colosseum:
    name: Kolosseum
    teaser: Warum ist die berühmteste Mauer Roms so voller Löcher?
    story: |
      Sieh dir die Löcher im Stein an. Einst hielten Eisenklammern diese Blöcke zusammen, bis man sie im Mittelalter herausbrach. Die Arena wurde im Jahr 80 eröffnet, an der Stelle von Neros privatem See, und fasste rund fünfzigtausend Menschen. Über den erhaltenen äußeren Bögen findest du noch römische Zahlen. Sie zeigten den Zuschauern, welchen Eingang sie nehmen mussten.
  pantheon:
    name: Pantheon
    teaser: Ein Tempel mit einem Loch im Dach und einem fremden Namen über der Tür.
    story: |
      Die Inschrift nennt Agrippa, doch sein Tempel brannte ab, und dieser hier wurde unter Hadrian vollendet. Die Granitsäulen der Vorhalle kamen per Schiff aus Ägypten. Innen ist der Kuppelraum so hoch wie breit, etwa dreiundvierzig Meter. Die Öffnung ganz oben hat kein Glas. Schau also nach unten und such die kleinen Löcher, durch die der Regen abfließt.
  trevi-fountain:
    name: Trevibrunnen
    teaser: Zwei Pferde, zwei Launen des Meeres und ein Aquädukt, der noch läuft.
    story: |
      Hier endet eine Wasserleitung, die 19 vor Christus eröffnet wurde und noch immer fließt. Nicola Salvi entwarf den Brunnen und starb, bevor er 1762 fertig wurde. Der Riese in der Mitte ist Oceanus. Vergleiche seine beiden Pferde. Eines ist wild und eines ruhig, wie das Meer selbst. Die Münzen im Becken werden für wohltätige Zwecke eingesammelt.
  trajans-column:
    name: Trajanssäule
    teaser: Zwei Kriege, wie ein Band um eine Säule gewickelt.
    story: |
      Beginne unten und folge der Spirale. In dreiundzwanzig Windungen erzählt sie von Trajans zwei Kriegen in Dakien, im heutigen Rumänien. Achte darauf, wie oft die Soldaten bauen, statt zu kämpfen. Die Säule wurde im Jahr 113 vollendet, und in ihrem Inneren steigt eine Treppe empor. Oben stand einst der Kaiser, doch ein Papst gab seinen Platz dem heiligen Petrus.
  spanish-steps:
    name: Spanische Treppe
    teaser: Ein sinkender Kahn, das letzte Fenster eines Dichters und Stufen, die ein Franzose bezahlte.
    story: |
      Spanisch heißt die Treppe nach der nahen Botschaft, doch das Geld für den Bau hinterließ ein französischer Diplomat. Zu ihren Füßen liegt Pietro Berninis Brunnen in Form eines sinkenden Kahns. Er setzte ihn tief, weil der Wasserdruck schwach war. Stell dich vor die Stufen und sieh zum Haus rechts. Dort starb 1821 der Dichter John Keats, mit fünfundzwanzig Jahren.
  santa-maria-in-cosmedin:
    name: Santa Maria in Cosmedin
    teaser: In der Vorhalle wartet ein Marmorgesicht. Lügner lassen die Hände besser in der Tasche.
    story: |
      Das große Marmorgesicht in der Vorhalle ist der Mund der Wahrheit, der Lügnern die Hand abbeißen soll. Vielleicht war es ursprünglich ein antiker Kanaldeckel. Im Film Ein Herz und eine Krone tat Gregory Peck so, als verlöre er darin seine Hand. Geh auch in die Kirche hinein, wo bunte Steinstücke über den mittelalterlichen Boden wirbeln.
quiz:
  - ask: Welches Wort geht auf einen römischen Hügel zurück?
    options: [Tempel, Palast, Villa, Kastell]
  - ask: Woraus besteht der Monte Testaccio?
    options: [Aus Vulkanasche, Aus Austernschalen, Aus zerbrochenen Amphoren, Aus Marmorsplittern]
  - ask: Welcher Gott hatte ein Heiligtum unter San Clemente?
    options: [Mithras, Neptun, Janus, Bacchus]
  - ask: Was endete der Legende nach, als der Engel sein Schwert wegsteckte?
    options: [Eine Belagerung, Ein Hochwasser, Ein Brand, Die Pest]
  - ask: Wer ist Pasquino?
    options: [Eine Handpuppe, Ein Koch des Papstes, Eine Statue, Ein Fährmann]
say:
  Testaccio: Testatscho
