name: Kathmandu
tagline: Ein Tal, in dem die Götter nebenan wohnen
chapters:
  origins:
    title: Der Mythos, der recht hatte
    body: |
      Die alten Schriften sagen, dieses Tal sei einst ein See voller Schlangen gewesen, auf dem ein leuchtender Lotos schwamm. Der weise Manjushri wollte zu der Blüte, also durchschlug er die Hügel mit seinem Schwert und ließ das Wasser ab.

      Was den See betrifft, stimmen die Geologen zu. Er floss durch die Schlucht von Chobhar ab, genau dort, wo das Schwert niedergegangen sein soll, und hinterließ tiefe schwarze Erde. Darauf gediehen die Bauern und auch die Händler, die hier auf die Schneeschmelze an den Pässen nach Tibet warteten.

      Für diese Reisenden gab es ein großes Rasthaus, Kasthamandap, den hölzernen Pavillon. Die Stadt übernahm seinen Namen. Als das Erdbeben von 2015 es umwarf, bestanden die Anwohner darauf, es von Hand wieder aufzubauen.
  food:
    title: Eine Teigtasche überquert die Berge
    body: |
      Jahrhundertelang wanderten Newar-Kaufleute aus Kathmandu wochenlang nach Lhasa und blieben oft Jahre. Heim kamen sie mit Gold, Moschus und, so erzählt man, einer Vorliebe für tibetische Teigtaschen.

      Im Tal gab es keine Yaks, also füllte man sie mit Wasserbüffel. Dazu kamen Ingwer, Knoblauch, Kreuzkümmel und Koriander. Der Teig wurde dünner und zu einem runden Beutelchen gefältelt. Und das Momo, bisher eine schlichte Bergmahlzeit, bekam eine Soße aus gerösteten Tomaten, Sesam und Timur, einem wilden Pfeffer, der die Lippen kribbeln lässt.

      Heute dampfen ab dem Nachmittag in jeder Straße Türme von Töpfen. Ein Teller hat meist zehn Stück. Steck jedes ganz in den Mund, denn ein höflicher Biss schickt dir den Saft in den Ärmel.
  hiddenGems:
    title: Das Abendessen des Ogers
    body: |
      Wenige Minuten nördlich des Durbar-Platzes führt ein niedriger Durchgang aus dem Gedränge in einen langen, stillen Hof. Kinder spielen zwischen kleinen Steinschreinen, und Getreide trocknet in der Sonne. Das ist Itum Bahal, eines der alten buddhistischen Klöster der Stadt, dessen Mönche vor langer Zeit heirateten und zu den Nachbarn wurden.

      Such im Innenhof die Metalltafeln mit einem Wesen voller Reißzähne. Das ist Gurumapa, der unartige Kinder fressen durfte und anfing, die Eltern beim Wort zu nehmen. Schließlich willigte er ein, auf den Paradeplatz Tundikhel zu ziehen, gegen eine gute Mahlzeit im Jahr.

      Die Leute aus diesem Hof halten sich noch immer daran. In der Nacht von Holi tragen sie ihm einen Berg Reis und Büffelfleisch durch die Stadt.
  legends:
    title: Würfeln mit einer Göttin
    body: |
      Der letzte Malla-König von Kathmandu, heißt es, hatte heimlich Besuch. Jede Nacht kam die Göttin Taleju, um zu würfeln und ihn zu beraten. Dann sah er sie eines Abends an, wie kein Mann eine Göttin ansehen darf, und sie verschwand.

      Er flehte sie an zurückzukehren. Sie antwortete im Traum, sie komme nur als kleines Mädchen wieder, aus der buddhistischen Sippe der Shakya. So verneigte sich ein Hindukönig vor einem buddhistischen Kind und baute ihm 1757 neben seinem Palast ein Haus mit geschnitzten Fenstern.

      Dort lebt auch heute eine Kumari. Sie trägt Rot, hat ein drittes Auge auf die Stirn gemalt und tritt mit der Pubertät ab. Nepal schaffte 2008 die Monarchie ab. Nun holt sich der Präsident ihren Segen.
  language:
    title: Hast du schon gegessen?
    body: |
      In Kathmandu bleibt niemand lange fremd, denn die Sprache lässt es nicht zu. Auf Nepali ist der Taxifahrer Dai, großer Bruder, und die Orangenverkäuferin Didi, große Schwester. Statt zu fragen, wie es dir geht, fragt man, ob du gegessen hast.

      Doch Nepali ist ein Neuling. Zur Sprache der Macht wurde es, als die Könige von Gorkha 1768 das Tal eroberten. Die eigene Sprache der Stadt ist Nepal Bhasa oder Newari, eine ferne Verwandte des Tibetischen, in der Kathmandu Yen heißt und Hallo Jwajalapa.

      Unter den Rana-Herrschern kamen ihre Schriftsteller ins Gefängnis. Der Dichter Chittadhar Hridaya schrieb dort ein Epos über Buddhas Leben, auf Zettel, die seine Schwester hinausschmuggelte. Heute lehren die Schulen der Stadt seine Sprache.
landmarks:
  swayambhunath:
    name: Swayambhunath
    teaser: Steig an den Affen vorbei hinauf und lass dich ansehen.
    story: |
      Auf diesem Hügel soll der Lotos liegen geblieben sein, als der See ablief, und der Name bedeutet aus sich selbst entstanden. Pilger steigen im Morgengrauen die steile Osttreppe hinauf. Sieh dir die Augen am goldenen Turm an, die in alle vier Richtungen blicken. Der Kringel, der wie eine Nase wirkt, ist die nepalesische Eins, für die Einheit. Geh im Uhrzeigersinn und versteck dein Essen.
  boudhanath:
    name: Stupa von Bodnath
    teaser: Eine Hühnerzüchterin bat um so viel Land, wie eine Haut bedeckt.
    story: |
      Der Legende nach bat eine arme Frau den König um so viel Boden, wie eine Büffelhaut bedeckt, und schnitt sie dann in einen langen Streifen. Der Stupa steht am alten Weg nach Tibet, und nach 1959 ließen sich ringsum Tausende Flüchtlinge nieder. Such die Bögen aus Safranwasser auf der weißen Kuppel, geworfen wie Lotosblätter. Schließ dich in der Dämmerung der kreisenden Menge an.
  hanuman-dhoka:
    name: Palast Hanuman Dhoka
    teaser: Der Wächter am Tor wurde so geliebt, dass er kein Gesicht mehr hat.
    story: |
      Die rote Gestalt unter dem Schirm ist Hanuman, der Affengott, 1672 von König Pratap Malla hier aufgestellt. Gläubige haben so viel Zinnoberpaste aufgetragen, dass seine Züge verschwunden sind. Derselbe König hielt sich für ein Sprachtalent. An der Außenmauer hinterließ er eine Inschrift in fünfzehn Sprachen, darunter etwas Französisch. Wer alles lesen kann, heißt es, für den fließt Milch heraus.
quiz:
  - ask: Was war das Kathmandutal, bevor es besiedelt wurde?
    options: [Eine Wüste, Ein See, Ein Gletscher, Ein Vulkan]
  - ask: Welches Fleisch ersetzte in Kathmandus Momos das vom Yak?
    options: [Ente, Ziege, Schwein, Wasserbüffel]
  - ask: Was bekommt Gurumapa dafür, dass er die Kinder verschont?
    options: [Ein jährliches Festmahl, Ein goldenes Dach, Eine Braut, Eine neue Trommel]
  - ask: Was spielte die Göttin Taleju mit dem König?
    options: [Schach, Karten, Würfel, Polo]
  - ask: Was fragt man dich in Kathmandu zur Begrüßung?
    options: [Ob du geschlafen hast, Ob du gebetet hast, Ob du gegessen hast, Ob du verheiratet bist]
say:
  Manjushri: Mandschuschri
  Taleju: Taledschu
  Jwajalapa: Dschwadschalapa
