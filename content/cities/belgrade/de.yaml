name: Belgrad
tagline: Oft am Boden und trotzdem die ganze Nacht auf
chapters:
  origins:
    title: Europas schlechteste gute Lage
    body: |
      Vom Felsrücken, an dem die Save in die Donau fließt, siehst du kilometerweit über die Ebene. Leider sieht die ganze Ebene auch dich.

      Kelten siedelten hier, und Rom machte ihr Singidunum zum Sitz einer Legion. Slawen sahen den hellen Stein über dem Wasser und sagten Beograd, weiße Stadt. Hunnen, Byzantiner, Bulgaren, Ungarn, Osmanen und Österreicher mussten sie alle haben. Nach der üblichen Zählung wurde sie rund vierzigmal zerstört. Als sie 1456 dem Sultan standhielt, verband man den Sieg mit dem Mittagsläuten der Kirchen.

      Allein im 20. Jahrhundert wurde sie 1914, 1941, 1944 und 1999 bombardiert. Such also nicht nach vielen alten Häusern. Unversehrt erhalten ist das Talent, den heutigen Abend zu genießen.
  food:
    title: Ein Schnitzel aus der Not
    body: |
      Der Gast wollte Hühnchen Kiew, und es gab kein Hühnchen. So war die Lage, erzählte der Koch Mića Stojanović, eines Tages in den Fünfzigern im Belgrader Restaurant Golf.

      Er klopfte Kalbfleisch flach, bestrich es mit Kajmak, einem salzigen dicken Rahm, rollte, panierte und briet es. Es sah kahl aus, also kamen Tatarsoße, Zitrone und Tomate dazu. Die Garnitur erinnerte ihn an einen königlichen Orden, den Stern des Karađorđe, und so hieß im kommunistischen Jugoslawien ein Gericht nach dem Gründer der Dynastie. Später kochte Stojanović für Tito.

      Iss dein Karađorđeva in einer Kafana, einem alten Wirtshaus mit karierten Tischdecken, wo dir die Kapelle direkt ins Ohr spielt. Schneide vorsichtig. Der Kajmak hat schon Nachbartische erreicht.
  hiddenGems:
    title: Die Insel, auf der niemand baute
    body: |
      Genau am Zusammenfluss, auf dem besten Grundstück der Hauptstadt, liegt ein Dschungel. Er heißt Große Kriegsinsel, weil die Heere, die die Festung nehmen wollten, dort ihre Kanonen aufstellten.

      Planer träumten von Brücken und Vergnügungsparks. Doch die Donau überflutet sie, wann sie will, und so blieb sie den Weiden, Pappeln und Vögeln. Reiher und Zwergscharben fischen in ihren Armen. Seeadler brüten in Sichtweite des Verkehrs, und manchmal schwimmt zur allgemeinen Überraschung ein Wildschwein in die Stadt.

      Im Sommer legt die Armee eine Pontonbrücke von Zemun zu einem Sandstrand an der Nordspitze, dem Lido. Nach so vielen Jahrhunderten kommen Soldaten nur noch auf die Insel, um Leuten zum Baden zu verhelfen.
  legends:
    title: Weder römisch noch Brunnen
    body: |
      In der Festung windet sich eine Ziegeltreppe tiefer und tiefer um einen schwarzen Schacht. Das ist der Römische Brunnen. Gebaut haben ihn die Österreicher im 18. Jahrhundert, und eine Quelle erreichte er nie. Da sein Name keine Tatsachen enthält, zieht er Geschichten an.

      Die dunkelste spielt 1494, als hier eine Grube als Verlies gedient haben soll. Rund dreißig Männer wollten die Festung an die Türken verkaufen. Man ließ sie hinab, so die Sage, und gab ihnen nichts zu essen. Als sie vor Hunger wahnsinnig waren, warfen die Wachen Messer hinunter.

      Andere sagen, ein Tunnel führe unter den Fluss, oder dort liege jugoslawisches Gold. 1964 zeigte man den Ort Alfred Hitchcock. Er soll ihn als Hochgenuss empfunden haben.
  language:
    title: Zwei Alphabete und ein Bre
    body: |
      Geh eine Belgrader Straße entlang, und die Schilder wechseln mehrmals das Alphabet. Das Rathaus ist kyrillisch, der Handyladen lateinisch, die Graffiti sind beides. Frag Einheimische, was sie gerade gelesen haben, und oft wissen sie es wirklich nicht.

      Das geht, weil sich beide Buchstabe für Buchstabe entsprechen. Im 19. Jahrhundert warf Vuk Karadžić jedes Zeichen hinaus, das man nicht aussprach, nach dem Grundsatz, schreib, wie du sprichst. Buchstabierwettbewerbe braucht hier keiner. Selbst Ausländer müssen sich fügen, und New York schreibt sich mit J.

      Das nützlichste Wort bedeutet allerdings gar nichts. Bre gibt allem, was es berührt, Gefühl. Mit gde si, bre, wörtlich wo bist du, begrüßt man einen alten Freund, der direkt vor einem steht.
landmarks:
  fortress:
    name: Festung von Belgrad
    teaser: Der nackte Held der Stadt wurde hierher strafversetzt.
    story: |
      Lies die Mauern wie eine Torte, unten heller mittelalterlicher Stein, darüber österreichischer Ziegel. Geh dann zur Säule am Rand. Der Sieger von Ivan Meštrović war für einen Platz im Zentrum bestimmt, bis ehrbare Bürger bemerkten, dass er nichts anhatte. 1928 stellte man ihn stattdessen hier auf, mit dem Rücken zur Stadt, und er bekam die beste Aussicht Serbiens.
  saint-sava:
    name: Dom des heiligen Sava
    teaser: Seine Kuppel wurde am Boden gebaut und dann gehoben.
    story: |
      Die Osmanen verbrannten die Reliquien von Serbiens Schutzheiligem, der Überlieferung nach auf diesem Hügel, also musste die Antwort groß ausfallen. Der Bau begann 1935, Krieg und Kommunismus stoppten ihn. 1989 hob man die viertausend Tonnen schwere Kuppel langsam an ihren Platz. Geh hinein und lass den Augen Zeit. Fast alles über dir ist Mosaik, das meiste golden.
  tesla-museum:
    name: Nikola-Tesla-Museum
    teaser: Der Erfinder selbst ist hier, in einer goldenen Kugel.
    story: |
      Tesla verbrachte nur etwa einen Tag seines Lebens in Belgrad. Doch nach seinem Tod in einem New Yorker Hotel schickte sein Neffe alles in diese Villa, von den Notizbüchern bis zu den Handschuhen. Seine Asche ruht in einer vergoldeten Kugel, seiner Lieblingsform. Bleib zur Vorführung, wenn eine Spule Funken wirft und die Röhre in deiner Hand ganz ohne Kabel aufleuchtet.
quiz:
  - ask: Was bedeutet Beograd?
    options: [Zwei Flüsse, Weiße Stadt, Hoher Turm, Alter Markt]
  - ask: Was steckt im Karađorđeva-Schnitzel?
    options: [Paprika, Kajmak, Pflaumen, Sauerkraut]
  - ask: Wie kommen Badegäste im Sommer zu Fuß auf die Große Kriegsinsel?
    options: [Über eine Pontonbrücke der Armee, Durch einen Tunnel, Über eine Sandbank, Über einen Damm]
  - ask: Wer baute den Römischen Brunnen wirklich?
    options: [Die Kelten, Die Osmanen, Die Österreicher, Die Byzantiner]
  - ask: Wie lautete die Regel von Vuk Karadžić?
    options: [Keine Fremdwörter, Nur Kyrillisch, Kurze Sätze, Schreiben wie man spricht]
say:
  Karađorđeva: Karadschordschewa
  Karađorđe: Karadschordsche
  Karadžić: Karadschitsch
