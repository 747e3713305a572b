name: Toledo
tagline: Drei Religionen auf einem Felsen über dem Tajo
chapters:
  origins:
    title: Vom Glück, verlassen zu werden
    body: |
      Der Tajo umschlingt einen großen Felsen von drei Seiten, und wer ihn sah, wollte ihn haben. Die Römer nannten ihn Toletum. Die Westgoten machten ihn zur Hauptstadt, Muslime herrschten fast vier Jahrhunderte, und 1085 nahm ihn Alfons VI. von Kastilien ein.

      Christen, Muslime und Juden teilten diese Gassen, manchmal fruchtbar, nie als Gleiche, bis Verfolgung und Vertreibung dem ein Ende setzten. Dann verlegte Philipp II. 1561 den Hof nach Madrid. Toledo behielt seinen Erzbischof und seine Schwertschmiede und veränderte sich kaum noch.

      Sechzehn Jahre später kam ein auf Kreta geborener Maler, der auf königliche Gunst hoffte. Dem König gefiel sein Werk nicht, also blieb El Greco hier. Geh an einem Gewitterabend über den Fluss, und du siehst noch die Stadt, die er malte.
  food:
    title: Brot für ein Jahr ohne Weizen
    body: |
      Man erzählt, um die Zeit der Schlacht bei Las Navas de Tolosa, 1212, habe in Kastilien Hunger geherrscht. Die Nonnen von San Clemente hatten keinen Weizen, wohl aber Mandeln und Zucker. Sie zerstießen beides und speisten die Hungernden mit Marzipan.

      Historiker vermuten, dass arabische Zuckerbäcker schneller waren. Jedenfalls hütet Toledo das Rezept, und mindestens die Hälfte muss Mandel sein. Die Masse wird zu Figürchen geformt und im Ofen gebräunt. Zu Weihnachten wird daraus ein geringelter Aal mit Zuckerschmuck und starren Augen.

      Manche Klöster verkaufen noch ihr eigenes. Du läutest, sprichst mit einer Nonne, die du nicht siehst, und legst deine Münzen auf eine hölzerne Drehlade. Sie dreht sich, und zurück kommt eine Schachtel.
  hiddenGems:
    title: Neun kleine Himmel
    body: |
      Nahe der Puerta del Sol steht ein Ziegelbau von nur etwa acht Metern im Quadrat. Er war die Moschee eines Viertels, und eine arabische Inschrift, aus den Ziegeln selbst gelegt, datiert ihn auf das Jahr 999.

      Drinnen teilen vier Säulen den Raum in neun Felder. Schau hinauf, denn jedes hat sein eigenes kleines Gewölbe, und keines gleicht dem anderen. Einige Kapitelle stammen aus westgotischen Bauten. Nach der Eroberung fügten Christen eine passende Apsis an, und der Ort wurde zum Cristo de la Luz.

      In unserem Jahrhundert fanden Archäologen davor die großen Platten einer Römerstraße. Das sind vier Kulturen auf einem kleinen Grundstück. Setz dich in den Garten über der Stadtmauer, und vielleicht hast du sie alle für dich.
  legends:
    title: Die Frau des Baumeisters legt Feuer
    body: |
      Als Erzbischof Pedro Tenorio im 14. Jahrhundert die Brücke San Martín erneuern ließ, sollte sie lange halten. Ihr mittlerer Bogen springt rund vierzig Meter weit über den Tajo.

      Doch der Legende nach kam der Baumeister eines Abends kreidebleich nach Hause. Er hatte sich verrechnet. Sobald man die Holzstützen entfernte, würde der Bogen fallen und sein Name mit ihm. In jener Nacht schlich seine Frau hinaus und zündete das Gerüst an. Alles stürzte in den Fluss, man sprach von Pech, und er baute noch einmal, diesmal richtig.

      Später beichtete sie es dem Erzbischof, der ihr Geheimnis wahrte. Über dem Bogen ist eine kleine Figur eingemeißelt. Gelehrte sagen, es sei Tenorio. Toledo glaubt lieber, dass sie es ist.
  language:
    title: Zwei Gelehrte und ein Buch
    body: |
      Im 12. Jahrhundert reiste Gerhard von Cremona für ein Buch bis nach Toledo. Es war die große Sternkunde des Ptolemäus, und die hiesigen Bibliotheken besaßen sie auf Arabisch. Er lernte die Sprache, blieb Jahrzehnte und übersetzte rund siebzig Werke.

      Oft arbeitete man zu zweit. Ein Jude oder ein Arabisch sprechender Christ übertrug den Text mündlich in die Alltagssprache, und ein Geistlicher schrieb ihn lateinisch nieder. Unter Alfons X., in Toledo geboren, blieb es häufig beim Zwischenschritt, und Kastilisch wurde zur Sprache der Wissenschaft.

      In den Straßen lebt das Arabische fort. Die Alcántara-Brücke heißt, etwas doppelt gemoppelt, Brückenbrücke. Und der Hauptplatz, Zocodover, war der Markt der Lasttiere. Seit damals verabredet man sich dort.
landmarks:
  cathedral:
    name: Kathedrale von Toledo
    teaser: Jemand schnitt ein Loch ins gotische Dach und füllte es mit Engeln.
    story: |
      Der Bau begann 1226 an der Stelle der großen Moschee und dauerte mehr als zweieinhalb Jahrhunderte. Die einzige hohe Turmspitze trägt drei Kronen aus Stacheln. Geh drinnen hinter den Hochaltar und schau nach oben. Dort öffnete Narciso Tomé das Gewölbe, damit Tageslicht auf ein Gewimmel von Marmorengeln fällt. Man nennt dieses Werk den Transparente.
  santa-maria-la-blanca:
    name: Santa María la Blanca
    teaser: Eine Synagoge, die wie eine Moschee aussieht und wie eine Kirche heißt.
    story: |
      Hinter einer schlichten Mauer reihen sich weiße Hufeisenbögen auf achteckigen Pfeilern. Sieh dir die Kapitelle an, wo Pinienzapfen zwischen Gipsbändern hervorschauen. Dies war eine Synagoge, um 1200 im maurischen Stil unter einem christlichen König erbaut. Nach der judenfeindlichen Gewalt von 1391 wurde sie enteignet und zur Kirche gemacht, später diente sie als Militärdepot. Heute birgt sie vor allem Licht.
quiz:
  - ask: Wo wurde El Greco geboren?
    options: [Auf Kreta, Auf Zypern, Auf Sizilien, Auf Rhodos]
  - ask: Welche Form hat Toledos Marzipan zu Weihnachten?
    options: [Schwert, Aal, Lamm, Krone]
  - ask: Wie viele kleine Gewölbe hat die alte Moschee?
    options: [Drei, Fünf, Sieben, Neun]
  - ask: Wie rettete die Frau den Ruf des Baumeisters?
    options: [Sie rechnete nach, Sie bestach einen Richter, Sie versteckte die Pläne, Sie verbrannte das Gerüst]
  - ask: Was wurde dem Namen nach auf dem Zocodover verkauft?
    options: [Bücher, Schwerter, Tiere, Gewürze]
say:
  Tajo: Tacho
  Zocodover: Sokodower
