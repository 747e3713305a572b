name: Kyoto
tagline: Tausend Jahre Kaiser und gute Manieren
chapters:
  origins:
    title: Nur zwei Tempel erlaubt
    body: |
      Die Stadt der Tempel wurde gegründet, um den Tempeln zu entkommen. In der alten Hauptstadt Nara war der buddhistische Klerus so mächtig geworden, dass Kaiser Kanmu umzog. Der erste neue Ort brachte ihm einen Mord und Hochwasser und hielt zehn Jahre.

      794 versuchte er es noch einmal, in einem Tal mit Bergen auf drei Seiten. Er nannte die Stadt Heian-kyo, Hauptstadt des Friedens und der Ruhe, und legte sie als Schachbrett an, wie Chang'an in China. Nur zwei offizielle Tempel waren erlaubt, einer auf jeder Seite des Südtors. Den östlichen, den To-ji, gibt es noch.

      Die Kaiser blieben bis 1869, dann ließ sich der Hof in Tokio nieder. Die Regel mit den Tempeln hielt nicht. Heute hat Kyoto rund sechzehnhundert.
  food:
    title: Der Fisch, der die Reise überlebte
    body: |
      Wenn du im Juli in Kyoto an einer Restauranttheke sitzt, hörst du vielleicht ein gleichmäßiges Knirschen. Der Koch schneidet durch Gräten.

      Der Fisch heißt Hamo, ein Verwandter des Meeraals, lang, bissig und so voller Gräten, dass man ihn vielerorts verschmähte. Doch Kyoto liegt im Landesinneren, und ohne Kühlung verdarb im Sommer fast jeder Seefisch unterwegs. Der zähe Hamo kam lebend an. Also fanden die Köche einen Weg, ihn zu essen. Mit einem langen, schweren Messer schneiden sie ihn etwa jeden Millimeter ein, durch Fleisch und Gräten, nie durch die Haut.

      In kochendem Wasser öffnet sich jedes Stück wie eine weiße Blüte. Serviert wird es kalt, mit saurer Pflaumenpaste. Beim Gion-Fest isst man so viel davon, dass es auch Hamo-Fest heißt.
  hiddenGems:
    title: Zwölfhundert Gesichter im Moos
    body: |
      Geh am Bambushain von Arashiyama vorbei und weiter bergauf, bis die Menge zurückbleibt. Im Otagi Nenbutsu-ji wartet eine andere Menge, und die ist aus Stein.

      Der kleine Tempel war überschwemmt, verlegt und von einem Taifun verwüstet worden, als der Bildhauer und Priester Kocho Nishimura ihn übernahm. 1981 lud er ganz normale Leute ein, einen Schüler Buddhas zu meißeln. Er zeigte ihnen, wie es geht, und ließ ihnen beim Gesicht freie Hand. Zehn Jahre später waren es zwölfhundert.

      Manche beten, manche lachen schallend. Zwei trinken zusammen Sake. Einer hält einen Tennisschläger. Der feuchte Hang hat sie in Moos gekleidet, sodass sie uralt wirken. Lass dir Zeit zwischen den Reihen. Besucher sagen gern, einer davon sehe aus wie du.
  legends:
    title: Nachtschicht in der Unterwelt
    body: |
      Ono no Takamura hat wirklich gelebt, ein Dichter und Hofbeamter des 9. Jahrhunderts, so freimütig, dass man ihn einmal auf die Oki-Inseln verbannte. Der Sage nach hatte er noch einen Nebenjob.

      Jeden Abend ging er zum Tempel Rokudo Chinno-ji bei den alten Gräberfeldern und stieg in einen Brunnen. Unten arbeitete er als Gehilfe von Enma, dem Richter der Toten. Eine Geschichte erzählt von einem Minister, der starb, vor das Gericht geführt wurde und dort seinen Kollegen aus dem Amt sitzen sah. Takamura legte ein gutes Wort ein, und der Minister erwachte in seinem Bett.

      Der Brunnen liegt noch im Tempelgarten. Jeden August stehen hier Menschen an, um eine Glocke zu läuten, deren Klang bis ins Jenseits reichen und die Ahnen heimrufen soll.
  language:
    title: Noch etwas Reis gefällig?
    body: |
      Bietet dir ein Gastgeber in Kyoto Bubuzuke an, eine schlichte Schale Reis mit Tee, dann such deine Schuhe. So geht der Witz in ganz Japan. Das Angebot soll heißen, dass es Zeit zum Gehen ist.

      Das ist vor allem eine Nummer komischer Erzähler, aber sie hält sich, weil die Mundart, Kyo-kotoba, so sanft und indirekt ist. Jahrhundertelang war sie die Sprache der Hauptstadt und das Vorbild des Landes. Danke heißt okini, mit langem, gemächlichem O. Im Laden begrüßt man dich mit oideyasu. Selbst die Bohne hat einen Titel, omame-san, etwa verehrte Frau Bohne.

      Auch Adressen haben eigene Wörter. Nach Norden gehen heißt agaru, hinaufgehen, zum Palast. Nach Süden heißt sagaru. Der Kaiser ist längst fort, doch die Wegbeschreibungen verneigen sich noch.
landmarks:
  golden-pavilion:
    name: Goldener Pavillon
    teaser: Der Ruhesitz eines Shoguns, jünger als er aussieht.
    story: |
      Sieh dir den Pavillon zweimal an, einmal am Ufer und einmal im Teich. Gebaut wurde er für den abgedankten Shogun Ashikaga Yoshimitsu, und jedes der drei Geschosse folgt einem anderen Stil. Nur die oberen beiden tragen Blattgold. 1950 brannte ein junger Novize ihn nieder, der heutige Bau stammt von 1955. Der Vogel auf dem Dach ist passenderweise ein Phönix.
  kiyomizu-dera:
    name: Kiyomizu-dera
    teaser: Die Terrasse, die in Japan für den Sprung ins kalte Wasser steht.
    story: |
      Die große Holzbühne ragt dreizehn Meter über den Hang, auf Pfeilern, die ohne Nägel zusammengefügt sind. Wer in Japan einen kühnen Entschluss fasst, spricht noch heute vom Sprung von der Bühne des Kiyomizu. Steig hinab und sieh dir das Gebälk von unten an. Dort fallen auch drei dünne Strahlen nebeneinander herab, das reine Wasser, nach dem der Tempel heißt.
  fushimi-inari:
    name: Fushimi-Inari-Schrein
    teaser: Tausende rote Tore, und jedes trägt einen Namen auf dem Rücken.
    story: |
      Fang bei den steinernen Füchsen an. Sie sind die Boten von Inari, der Gottheit des Reises, und einer hält den Schlüssel zum Speicher im Maul. Inari wacht auch über Geschäfte, daher die Tunnel aus zinnoberroten Toren am Berg. Geh durch ein paar hindurch und dreh dich um. Die schwarze Schrift auf der Rückseite nennt das Datum und die Person oder Firma, die bezahlt hat.
  ryoan-ji:
    name: Ryoan-ji
    teaser: Fünfzehn Steine. Versuch, alle auf einmal zu sehen.
    story: |
      Setz dich auf die Veranda und zähl die Steine im geharkten Kies. Es sind fünfzehn, doch von fast jedem Platz aus versteckt sich mindestens einer. Niemand weiß sicher, wer diesen Zen-Garten anlegte und was er bedeutet. Manche sehen Inseln, andere eine Tigerin, die ihre Jungen durchs Wasser führt. Achte auch auf die Mauer. Ihre Flecken sollen von Öl im Lehm stammen.
  nijo-castle:
    name: Burg Nijo
    teaser: Wo die Shogune abtraten, singen die Böden.
    story: |
      Betritt den Palast und hör auf deine Füße. Die Gänge zwitschern, weil unter den Dielen Klammern an Nägeln reiben, man nennt sie Nachtigallenböden. Der erste Tokugawa-Shogun vollendete die Residenz 1603, später kamen gemalte Tiger und Kiefern hinzu, um Gäste einzuschüchtern. In denselben Räumen verkündete 1867 der letzte Shogun, dass er die Macht an den Kaiser zurückgebe.
  sanjusangen-do:
    name: Sanjusangen-do
    teaser: Tausendundeine goldene Figur wartet in einem einzigen Raum.
    story: |
      Diese Holzhalle ist rund hundertzwanzig Meter lang, und das muss sie auch sein. Tausend lebensgroße Statuen von Kannon, dem Bodhisattva des Mitgefühls, stehen beiderseits eines sitzenden Riesen. Vergleich die Gesichter, denn viele Hände haben sie geschnitzt. Geh dann außen an der Westveranda entlang, wo Samurai einst einen Tag und eine Nacht lang um die Wette Pfeile über die ganze Länge schossen.
quiz:
  - ask: Wessen Einfluss wollte Kaiser Kanmu entkommen, als er Nara verließ?
    options: [Dem der Samurai, Dem des buddhistischen Klerus, Dem der Reishändler, Dem der chinesischen Gesandten]
  - ask: Warum wurde Hamo zu Kyotos Sommerfisch?
    options: [Er überlebte den Transport, Er hat keine Gräten, Er lebt im Palastgraben, Ein Kaiser befahl es]
  - ask: Wer meißelte die Figuren im Otagi Nenbutsu-ji?
    options: [Mönche des Mittelalters, Gefangene, Hofbildhauer, Ganz normale Leute]
  - ask: Wie gelangt Takamura in der Sage in die Unterwelt?
    options: [Mit dem Boot, Durch einen Brunnen, Durch einen Spiegel, Über eine Brücke]
  - ask: Was bedeutet es dem Witz nach, wenn man dir Bubuzuke anbietet?
    options: [Bleib über Nacht, Du siehst müde aus, Zeit zu gehen, Du gehörst zur Familie]
say:
  Bubuzuke: Bubusuke
  To-ji: Todschi
