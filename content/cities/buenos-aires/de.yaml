name: Buenos Aires
tagline: Der Hafen, der spät schlafen geht
chapters:
  origins:
    title: Im zweiten Anlauf
    body: |
      Das erste Buenos Aires hielt fünf Jahre. Pedro de Mendoza gründete es 1536 und benannte es nach Unserer Lieben Frau von den Guten Winden, einer sardischen Madonna der Seeleute. Seine Männer forderten so lange Essen von den Querandí, bis diese sie belagerten. Die Siedler aßen Ratten, dann ihre Schuhe. Die Überlebenden zogen nach Paraguay.

      Zurück ließen sie ein paar Pferde, denen die Pampa ausgezeichnet gefiel.

      1580 kam Juan de Garay von Asunción den Paraná herab und versuchte es noch einmal, diesmal mit Erfolg. Spanien wollte allen Handel über das ferne Lima leiten, also verlegte sich die Stadt aufs Schmuggeln und gedieh. Ihre Bewohner heißen bis heute Porteños, Hafenleute, nach einem Hafen, den sie lange kaum benutzen durften.
  food:
    title: Gebäck mit Parteiprogramm
    body: |
      Wenn du hier beim Bäcker ein Dutzend Facturas verlangst, wiederholst du womöglich sehr alte Beleidigungen. Auf den Blechen liegen Kanönchen, Bomben, ein dünnes Teilchen namens Wachtmeister und eine gezuckerte Teigkugel, die höflich Nonnenseufzer heißt.

      Man erzählt, die Namen stammten von Anarchisten. Tatsächlich gründeten die Bäcker 1887 eine kämpferische Gewerkschaft, deren Satzung Errico Malatesta schrieb, ein italienischer Revolutionär auf der Flucht. Wenn sie gerade nicht streikten, so heißt es, verspotteten sie Armee, Polizei und Kirche in Teig.

      Die Revolution blieb aus, das Sortiment blieb. Jeden Sonntag tragen hochanständige Familien ein Papierpäckchen nach Hause, setzen das Wasser für den Mate auf und streiten sich um das letzte Kanönchen mit Dulce de Leche.
  hiddenGems:
    title: Ein Büro im Fegefeuer
    body: |
      In der Avenida de Mayo gehen Buchhalter und Anwälte jeden Morgen durch die Hölle, um zum Aufzug zu kommen. Sie arbeiten im Palacio Barolo, den der Architekt Mario Palanti 1923 für einen italienischen Textilmagnaten vollendete.

      Das Haus wird gern als Modell von Dantes Göttlicher Komödie gelesen. Es ist hundert Meter hoch, und das Gedicht hat hundert Gesänge. Die Eingangspassage mit ihren Drachen und lateinischen Inschriften ist die Hölle. Die Büros sind das Fegefeuer, was keinen Mieter überrascht. Eine enge Treppe führt durchs Paradies zu einem echten Leuchtfeuer.

      Palanti baute in Montevideo einen Schwesterturm und träumte davon, dass beide sich über den Fluss hinweg grüßen. Dafür ist die Erde zu krumm. An manchen Abenden schaltet man die Lampe trotzdem ein.
  legends:
    title: Das Mädchen an der Tür
    body: |
      Auf dem Friedhof Recoleta steht ein steinernes Mädchen vor dem eigenen Grab, die Hand an der Tür. Es ist Rufina Cambaceres, Tochter eines Schriftstellers, die 1902 an ihrem neunzehnten Geburtstag zusammenbrach. So weit ist es belegt.

      Den Rest erzählt die Stadt. Sie zog sich gerade fürs Theater an. Die Ärzte erklärten sie für tot, und man brachte sie in die Familiengruft. Tage später bemerkte ein Wärter, dass der Sarg verrutscht war. Als man ihn öffnete, war der Deckel innen zerkratzt. Rufina war nur scheintot gewesen und allein aufgewacht.

      Kein Dokument stützt das, doch jeder Fremdenführer senkt hier die Stimme. Sieh dir die Hand noch einmal an. Niemand weiß, ob sie hineingeht oder endlich herausgekommen ist.
  language:
    title: Rückwärts geredet
    body: |
      Hörst du Porteños durch die Wand, könntest du meinen, sie stritten auf Italienisch. Forscher haben festgestellt, dass die Melodie ihres Spanisch dem Neapolitanischen verblüffend nahekommt. Die Einwanderer brachten auch Wörter mit. Im Lunfardo, dem Jargon der Mietskasernen, heißt Arbeit laburo, und fiaca ist der tiefe Wunsch, keine zu tun.

      Dann begann man, die Silben zu vertauschen. Das Spiel heißt vesre, und das ist revés, verkehrt, nur eben verkehrt. Aus café wurde feca, aus Tango gotán.

      Die Tangotexte waren so voll davon, dass eine Militärregierung 1943 ein Verbot im Radio durchsetzte und berühmte Lieder in ordentliches Spanisch umgeschrieben wurden. Es half nichts. Geh um drei Uhr früh in eine Milonga, und die Tänzer murmeln den alten Text.
landmarks:
  casa-rosada:
    name: Casa Rosada
    teaser: Der Präsidentenpalast besteht aus zwei Häusern, die Händchen halten.
    story: |
      Vergleich die linke Hälfte mit der rechten. Sie passen nicht zusammen, denn die eine war Regierungssitz und die andere das Postamt, bis ein großer Bogen beide verband. Das Rosa, sagt man gern, entstand aus Kalk und Ochsenblut. Schau nun zu den Balkonen. Von hier sprach Evita zur Menge, und 1986 zeigte Maradona ihr den Weltpokal.
  may-pyramid:
    name: Maipyramide
    teaser: Schau nach unten, auf die weißen Kopftücher am Boden.
    story: |
      Dieser weiße Obelisk entstand 1811, zum ersten Jahrestag der Revolution gegen Spanien. Der Kreis aus Kopftüchern erzählt eine spätere Geschichte. 1977 versammelten sich hier Mütter, deren Kinder die Diktatur verschleppt hatte, und fragten, wo sie seien. Die Polizei befahl ihnen, weiterzugehen. Also gingen sie um das Denkmal herum und kamen jeden Donnerstag wieder.
  teatro-colon:
    name: Teatro Colón
    teaser: Sänger fürchten es, denn man hört alles.
    story: |
      Rund zwanzig Jahre und drei Architekten brauchte dieses Opernhaus. Der erste starb, der zweite wurde ermordet. 1908 öffnete es endlich, mit Aida. Das Hufeisen des Saals ist so gut geformt, dass Pavarotti nur einen Mangel gefunden haben soll: Man hört jeden Fehler. Über dem Kronleuchter liegt eine verborgene Galerie für himmlische Chöre.
quiz:
  - ask: Von wo brach Juan de Garay zur Neugründung auf?
    options: [Von Lima, Von Sevilla, Von Cagliari, Von Asunción]
  - ask: Wer soll dem Gebäck der Stadt die Namen gegeben haben?
    options: [Nonnen, Anarchistische Bäcker, Tangosänger, Armeeköche]
  - ask: Was befindet sich ganz oben auf dem Palacio Barolo?
    options: [Eine Kapelle, Eine Sternwarte, Ein Leuchtfeuer, Ein Ballsaal]
  - ask: Was berührt die Statue von Rufina Cambaceres?
    options: [Einen Hund, Eine Harfe, Einen Spiegel, Eine Tür]
  - ask: Was ist ein feca?
    options: [Ein Kaffee, Eine Arbeit, Ein Tanz, Ein fauler Tag]
say:
  Porteños: Portenjos
