name: Sydney
tagline: Sandstein, Salzwasser und eine Fähre nach Hause
chapters:
  origins:
    title: Die falsche Bucht
    body: |
      Im Januar 1788 erreichten elf britische Schiffe nach acht Monaten auf See die Botany Bay. Sie hatten Hunderte Sträflinge an Bord und den Befehl, dort zu siedeln. Doch der Boden war karg und Süßwasser knapp. Also fuhr Arthur Phillip mit ein paar Booten die Küste hinauf, zu einer Lücke in den Klippen, an der Cook vorbeigesegelt war.

      Dahinter lag, wie er schrieb, der schönste Hafen der Welt. Er wählte eine Bucht mit einem Bach und benannte sie nach dem Innenminister, Lord Sydney.

      Sie hatte schon einen Namen, Warrane. Sie gehörte den Gadigal, deren Frauen in Rindenkanus fischten, ein kleines Feuer an Bord. Im Jahr darauf wüteten die Pocken unter ihnen. Ihre Nachkommen sind noch hier, und auch der Bach fließt noch, in einem Kanal unter den Bürotürmen.
  food:
    title: Ein Tiger nach Mitternacht
    body: |
      An den Marinekais von Woolloomooloo essen Admirale und Taxifahrer seit Langem dasselbe, im Stehen. Es kommt aus einem Pastetenwagen mit großem Namen, Harry’s Café de Wheels.

      Harry Edwards eröffnete ihn Ende der Dreißigerjahre, zog in den Krieg und fing 1945 neu an. Die Stadt verlangte angeblich, dass Imbisswagen sich jeden Tag ein Stück bewegen, daher die Räder im Namen. Erst kamen die Matrosen, dann Musiker und Tänzerinnen auf dem Heimweg von Kings Cross. Sogar Colonel Sanders wurde hier mit einer Pastete fotografiert.

      Bestell den Tiger, benannt nach Harrys Spitznamen. Das ist eine Rindfleischpastete, gekrönt von Kartoffelbrei und Erbsenpüree, mit einem Krater voll Soße obendrauf. Beug dich weit vor, ehe du hineinbeißt.
  hiddenGems:
    title: Wendy fragte nicht um Erlaubnis
    body: |
      Der Maler Brett Whiteley machte die Lavender Bay mit großen Flächen Ultramarin berühmt. Als er 1992 starb, musste seine frühere Frau Wendy irgendwohin mit ihrer Trauer. Unterhalb des Hauses lag ein Streifen Bahngelände, erstickt von Unkraut und Müll. Sie ging hinunter und fing an zu rupfen.

      Sie hatte weder Genehmigung noch Ausbildung. Mit wenigen Helfern schleppte sie den Schrott weg, legte Pfade an und pflanzte Farne und Palmen unter einen riesigen Feigenbaum. Als 2001 die Tochter Arkie starb, arbeitete sie noch härter.

      2015 gewährte der Bundesstaat endlich eine lange Pacht zum Schutz des Gartens. Er heißt Wendy’s Secret Garden, obwohl jeder hineindarf. Nimm ein Brot mit, such dir eine Bank, und zwischen den Blättern erscheint die Harbour Bridge.
  legends:
    title: Ein Wort vor Tagesanbruch
    body: |
      Jahrelang fanden Frühaufsteher in Sydney dasselbe Wort mit Kreide auf dem Gehweg. Eternity, Ewigkeit. Die Handschrift war wunderschön. Niemand sah, wer es tat, und die Gerüchte über das Phantom wucherten.

      1956 lüftete eine Zeitung das Geheimnis. Arthur Stace war ein ehemaliger Soldat und Trinker, der zum Glauben gefunden hatte. Nach eigener Aussage konnte er kaum seinen Namen schreiben. Doch nach einer Predigt bückte er sich mit einem Stück Kreide, und das Wort floss in vollendeter Schönschrift heraus. Eine halbe Million Mal soll er es geschrieben haben.

      Der Regen nahm fast alle mit, nur eines hat angeblich in der Glocke der alten Hauptpost überlebt. Als das Jahr 2000 begann, leuchtete sein Wort quer über die Harbour Bridge.
  language:
    title: Die Lehrerin des Astronomen
    body: |
      Wenn du je Dingo, Wombat oder Wallaby gesagt hast, sprichst du ein wenig die Sprache von Sydney, oft Dharug genannt. Auch cooee, der Ruf, den Australier durch den Busch schicken, stammt von hier. Er bedeutet komm her.

      Vieles, was wir wissen, hat ein junges Mädchen gelehrt. Sie hieß Patyegarang und verbrachte um 1790 lange Stunden mit William Dawes, dem jungen Astronomen der Kolonie. Andere Offiziere sammelten Namen für Dinge. In seinen Heften stehen Gespräche, mit Neckereien, Klagen und Zorn über die Gewehre.

      Bis 1972 lagen sie fast vergessen in London. Heute holen Familien der Aborigines mit ihnen die Sprache zurück. Ein Eintrag lautet putuwa. Das heißt, die Hand am Feuer zu wärmen und dann sanft die Finger eines anderen zu drücken.
landmarks:
  opera-house:
    name: Opernhaus Sydney
    teaser: Von der Fähre aus sind die Segel weiß. Komm näher.
    story: |
      Das Dach trägt über eine Million schwedische Fliesen, glänzend weiß und matt cremefarben, im Zickzack verlegt. Jahrelang wusste niemand, wie man Jørn Utzons Kurven bauen sollte, bis er sie alle aus einer Kugel schnitt, wie Stücke einer Orangenschale. 1966 ging er im Streit mit der Regierung. Das Haus wurde 1973 eröffnet, und er kam nie zurück, um es zu sehen.
  harbour-bridge:
    name: Sydney Harbour Bridge
    teaser: Das Band wurde zweimal durchschnitten, zuerst von einem Reiter.
    story: |
      Sieh dir die Nieten an. Es sind etwa sechs Millionen, und die Arbeiter warfen sie einander glühend zu. Die Granitpylone stützen den Bogen nicht, aber sie wirkten beruhigend. Bei der Eröffnung 1932 ritt ein Störer namens Francis de Groot heran und zerhieb das Band mit dem Säbel. Man knotete es wieder zusammen, und dann durfte der Premier.
  hyde-park-barracks:
    name: Hyde Park Barracks
    teaser: Ein Fälscher zeichnete die Pläne, Ratten führten das Archiv.
    story: |
      Schau hinauf zur Uhr im Giebel. Sie bestimmte das Leben der Sträflinge, die hier ab 1819 in Reihen von Hängematten schliefen. Der Architekt Francis Greenway war selbst wegen Fälschung deportiert worden, und dieser Bau brachte ihm die volle Begnadigung. Generationen von Ratten zerrten Stofffetzen und Papier unter die Dielen. Die Historiker sind ihnen bis heute dankbar.
quiz:
  - ask: Wie nannten die Gadigal die Bucht von Sydney?
    options: [Parramatta, Bondi, Warrane, Coogee]
  - ask: Was ist der Tiger bei Harry?
    options: [Eine gegrillte Garnele, Eine Fleischpastete mit Püree, Ein gestreifter Kuchen, Ein Rumcocktail]
  - ask: Was war Wendys Garten früher?
    options: [Verwahrlostes Bahngelände, Ein Gefängnishof, Ein Cricketplatz, Ein Friedhof]
  - ask: Welches Wort schrieb Arthur Stace auf die Gehwege?
    options: [Gnade, Morgen, Mut, Ewigkeit]
  - ask: Was bedeutet cooee?
    options: [Guten Morgen, Pass auf, Geh heim, Komm her]
say:
  Woolloomooloo: Wullumuluh
  cooee: kuh-ih
  Stace: Stäiss
