name: Siena
tagline: Drei Hügel, siebzehn Viertel und ein Pferderennen
chapters:
  origins:
    title: Die Mauer, hinter der nichts ist
    body: |
      Siena hatte keinen Hafen und keinen großen Fluss, aber eine Straße. Die Via Francigena führte die Rompilger an seinen Türen vorbei, und die Sienesen wurden mit dem Geldwechsel reich. Bei Montaperti schlugen sie 1260 sogar Florenz.

      Es folgten goldene Jahre. Der Rat der Neun pflasterte den Campo mit neun Keilen aus Ziegeln und begann einen Dom, so riesig, dass der alte nur sein Querschiff sein sollte. Dann kam 1348 die Pest. Vielleicht die Hälfte der Menschen starb, und der Bau wurde aufgegeben.

      Auf die unvollendete Fassade, den Facciatone, kannst du noch steigen, in ihren Fenstern steht der Himmel. Von oben siehst du, was das Unglück bewahrt hat, eine gotische Stadt, die nie reich genug war, sich zu ersetzen.
  food:
    title: Siebzehn Dinge in einem Kuchen
    body: |
      Sienas berühmtester Kuchen kam früher aus der Apotheke. Dort lagerten Pfeffer, Zimt und Muskat, und die Apotheker pressten diese Schätze in eine feste Scheibe aus Honig, Mandeln und kandierten Früchten. Sie heißt Panforte, starkes Brot. Man sagt gern, es brauche siebzehn Zutaten, eine für jedes Viertel.

      Jahrhundertelang war es dunkel und feurig. Dann kam 1879 Königin Margherita zu Besuch, und man schuf für sie eine mildere Sorte, mit Vanillezucker bestäubt. Die trägt noch heute ihren Namen. Wenn du den mittelalterlichen Biss willst, verlang Panpepato.

      Daneben liegen Ricciarelli, weiche Mandelkekse mit rissiger weißer Decke. Der Erzählung nach brachte ein Kreuzfahrer sie mit, und ihre Form erinnert an die Pantoffeln eines Sultans.
  hiddenGems:
    title: Die schönsten Steuerakten
    body: |
      Kaum jemand verreist, um städtische Abrechnungen zu sehen. In Siena solltest du es tun. Steig die Treppen des Palazzo Piccolomini hinauf, gleich beim Campo, und frag im Staatsarchiv nach den Biccherne.

      Die Biccherna war die Stadtkasse. Alle sechs Monate schlossen ihre Beamten die Bücher und banden sie zwischen Holzdeckel, und ab 1258 sind bemalte Deckel erhalten. Ein früher zeigt einen Mönch am Pult, denn Mönchen vertraute man das Geld an. Später übernahmen große Künstler die Arbeit, darunter Ambrogio Lorenzetti.

      Rund hundert Tafeln liegen hier, mit Schlachten, Hochzeiten und Zeremonien. Eine zeigt das Erdbeben von 1467 und die Sienesen in Zelten vor den Mauern. Selbst in jenem Jahr hat jemand die Bücher geführt.
  legends:
    title: Der Fluss, den niemand sah
    body: |
      In sehr stillen Nächten, sagen die Sienesen, hörst du tief unter den Straßen Wasser rauschen. Das ist die Diana, der unterirdische Fluss der Stadt. Es gibt nur eine Schwierigkeit. Niemand hat ihn je gefunden.

      Siena auf seinen Hügeln war immer durstig, und die Regierung ließ im Mittelalter für teures Geld danach graben. Die Nachbarn fanden das urkomisch. In seinem Fegefeuer verspottet Dante die Sienesen als eitles Volk, das seine Hoffnung an diese Suche verschwendet.

      Doch der Durst machte sie zu Meistern im Stollenbau. Sie gruben etwa fünfundzwanzig Kilometer Gänge, die Bottini, um Wasser tropfenweise zu sammeln und zu Brunnen wie der Fonte Gaia zu leiten. Die Freiwilligen, die sie heute pflegen, nennen ihren Verein La Diana.
  language:
    title: Wie man jemanden Großmutter nennt
    body: |
      In Siena kann dir ein erwachsener Mann unter Tränen sagen, er sei eine Schnecke. Ebenso gut könnte er Gans, Giraffe oder Raupe sein. Das sind Contraden, die siebzehn Viertel, die um den Palio kämpfen, das Rennen ohne Sattel, zweimal in jedem Sommer.

      Das Rennen hat sein eigenes Wörterbuch. Der Preis, ein bemaltes Seidenbanner, heißt liebevoll Cencio, der Lappen. Ein Pferd, das seinen Reiter verliert, ist scosso, geschüttelt, und kann trotzdem siegen. Ein hoffnungsloser Gaul ist eine Brenna.

      Das gefürchtetste Wort klingt am liebsten. Nonna, Großmutter, heißt das Viertel, das am längsten nicht gesiegt hat, und man sagt, es trage die Cuffia, die Haube. Die Sieger dagegen sind neugeboren. Sie ziehen mit Schnullern durch die Stadt.
landmarks:
  cathedral:
    name: Dom von Siena
    teaser: Ein gestreifter Riese, dessen Meisterwerk unter deinen Füßen liegt.
    story: |
      Die dunklen und weißen Streifen erinnern an Sienas Wappen. Giovanni Pisano entwarf die untere Fassade und füllte sie mit Propheten und Philosophen. Schau drinnen nach unten. Sechsundfünfzig Bildfelder aus Marmor bedecken den Boden, geschaffen von etwa vierzig Künstlern in mehreren Jahrhunderten. Viele bleiben einen Großteil des Jahres verhüllt. Dann schau hinauf, wo dich ganze Reihen von Papstbüsten beobachten.
  cappella-di-piazza:
    name: Cappella di Piazza
    teaser: Ein Dank aus Marmor von denen, die die Pest überlebten.
    story: |
      Diese weiße Halle am Fuß der Torre del Mangia ist ein gehaltenes Versprechen. Die Überlebenden der Pest begannen sie 1352, zum Dank an die Jungfrau Maria. Vergleiche die gotischen Pfeiler mit den runden Bögen darüber, die etwa ein Jahrhundert später hinzukamen. Am Morgen des Palio hören die Reiter hier die Messe, neben der Bahn, auf der sie abends antreten.
quiz:
  - ask: Was stoppte Sienas riesigen neuen Dom?
    options: [Eine Flut, Ein Brand, Ein Verbot des Papstes, Die Pest]
  - ask: Für wen entstand 1879 ein milderes Panforte?
    options: [Königin Margherita, Garibaldi, Königin Victoria, Verdi]
  - ask: Was sind die bemalten Biccherne?
    options: [Ladenschilder, Deckel von Rechnungsbüchern, Kampfschilde, Deckenplatten]
  - ask: Was soll die Diana sein?
    options: [Ein verborgener Fluss, Ein Geisterpferd, Eine verlorene Glocke, Ein verschütteter Tempel]
  - ask: Welches Viertel heißt Nonna?
    options: [Das größte, Der letzte Sieger, Das am längsten sieglose, Das reichste]
