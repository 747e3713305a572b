name: Krakau
tagline: Stündlich eine Trompete und ein Drache im Keller
chapters:
  origins:
    title: Ein leeres Blatt mit einem Knick
    body: |
      Im Jahr 1241 brannten die Mongolen Krakau fast vollständig nieder. Sechzehn Jahre später beschloss Herzog Boleslaw der Keusche, die Asche als Chance zu sehen. Er bot Siedlern Steuerfreiheit und Magdeburger Recht, und seine Vermesser steckten ein Schachbrett aus Straßen ab.

      In der Mitte ließen sie einen Markt von zweihundert Metern Seitenlänge frei, absurd groß für die damalige Stadt. Krakau wuchs hinein, dank Salz, Tuch und ungarischem Kupfer, und blieb Sitz der polnischen Könige, bis sie nach Warschau abwanderten.

      Der Plan hat sich kaum verändert. Doch stell dich auf den Platz, und du merkst, dass die Marienkirche schräg steht. Sie war vor den Vermessern da, und die mussten sich nach ihr richten.
  food:
    title: Ein Ring für eine Königin
    body: |
      An fast jeder Ecke steht ein blauer Glaswagen voller gedrehter Brotkringel. Das ist der Obwarzanek. Sein Name kommt vom Verb für brühen, denn der Teig nimmt ein heißes Bad, bevor er in den Ofen kommt.

      Er taucht 1394 in den Rechnungen am Hof der Königin Hedwig auf. Ein Jahrhundert später gab der König den Bäckern der Stadt das alleinige Recht, ihn zu backen, und heute schützt ihn wieder europäisches Recht. Zwei oder drei Stränge werden von Hand gedreht und mit Salz, Mohn oder Sesam bestreut. Der Bagel, den Krakaus Juden schon 1610 erwähnten, ist ein naher Vetter.

      Kauf deinen am Morgen. Er bleibt nur wenige Stunden frisch, und darum ist er nie ausgewandert.
  hiddenGems:
    title: Die Arche im Arbeiterparadies
    body: |
      Nimm die Straßenbahn ostwärts nach Nowa Huta, in die Musterstadt, die die Kommunisten neben ein Stahlwerk setzten. Sie hatte breite Alleen, Theater und Schulen, aber keine Kirche. Die Bewohner stellten ein Kreuz auf, und 1960 verteidigten sie es gegen die Polizei.

      Schließlich bekamen sie eine Genehmigung, aber keine staatlichen Maschinen. Freiwillige mischten den Beton von Hand und brachten rund zwei Millionen Flusskiesel für die Wände. Karol Wojtyła weihte die Arche des Herrn 1977, ein Jahr bevor er Papst wurde.

      Sie sieht aus wie ein gelandetes Schiff, mit einem Kreuz als Mast. Drinnen wölbt sich ein riesiger Bronzechristus wie ein Segel. Und im Tabernakel sitzt ein Kristall, der vom Mond stammen soll.
  legends:
    title: Tod durch Hammel
    body: |
      Zur Zeit von König Krak, so erzählt man hier den Kindern, hauste in der Höhle unter dem Wawel ein Drache. Er fraß Vieh und manchmal dessen Besitzer. Ritter um Ritter stieg hinab, und keiner kam zurück.

      Da bat ein Schuster namens Skuba um ein Schaffell. Er stopfte es mit Schwefel, nähte es sauber zu und legte es vor die Höhle. Der Drache schlang es hinunter. Mit brennendem Bauch kroch er zur Weichsel und trank und trank, bis er platzte.

      Die älteste Fassung, um 1200 geschrieben, schreibt die Tat den Königssöhnen zu. Die Höhle aber gibt es, und neben der Tür der Kathedrale hängen riesige Knochen an Ketten. Vielleicht stammen sie von einem Wal oder Mammut. Wenn sie fallen, geht die Welt unter.
  language:
    title: Hinaus aufs Feld
    body: |
      Es gibt einen sicheren Weg, Streit zwischen Krakau und Warschau anzufangen. Sag, dass du nach draußen gehst. In Warschau geht man na dwór, auf den Hof oder zum Gutshaus. In Krakau geht man na pole, aufs Feld, selbst wenn man im zehnten Stock wohnt.

      Warschau sieht darin den Beweis, dass Krakauer Bauern sind. Krakau erwidert, nur Dienstboten müssten hinausgehen, um zum Gutshaus zu kommen, denn die Herrschaft sei ja schon drin.

      Die beiden Städte verbrachten das 19. Jahrhundert in verschiedenen Reichen, und hier hinterließ Österreich Spuren. Die Heidelbeere heißt in Krakau anders, die Hausschuhe auch. Die Leute selbst neckt man als Centusie, nach der kleinsten österreichischen Münze, die sie angeblich so ungern ausgaben.
landmarks:
  st-marys-basilica:
    name: Marienkirche
    teaser: Warte auf die volle Stunde und eine Melodie, die nie zu Ende geht.
    story: |
      Schau zur Spitze des höheren Turms. Jede Stunde, bei Tag und Nacht, öffnet ein Feuerwehrmann ein Fenster und bläst viermal ein Trompetensignal. Es bricht immer jäh ab. Die Geschichte vom Wächter, den ein Tatarenpfeil traf, ist erstaunlich jung, doch alle erzählen sie. Drinnen steht der Lindenholzaltar, an dem Veit Stoß zwölf Jahre schnitzte, bis hin zu den Adern an den Beinen der Apostel.
  wawel-castle:
    name: Königsschloss auf dem Wawel
    teaser: Ein italienischer Hof, gebaut für polnische Winter.
    story: |
      König Sigismund der Alte holte Baumeister aus Florenz, und sie schenkten ihm drei Geschosse mit Galerien. Sieh dir das oberste an, wo die Säulen auf doppelte Höhe gestreckt sind, um ein steiles nördliches Dach zu tragen. In einem Saal spähen geschnitzte Köpfe von der Decke. Die königlichen Wandteppiche entkamen den Nazis 1939 auf einem Flusskahn und verbrachten den Krieg in Kanada.
  izaak-synagogue:
    name: Isaak-Synagoge
    teaser: Ihr Stifter reiste weit, um zu finden, was unter seinem Ofen lag.
    story: |
      Diese hohe, schlichte Synagoge wurde 1644 vollendet, gestiftet vom Bankier Izaak Jakubowicz. Eine chassidische Erzählung sagt, er habe von einem Schatz unter einer Prager Brücke geträumt. Dort lachte ein Wächter und erzählte seinen eigenen dummen Traum, von Gold unter dem Ofen eines Krakauer Juden. Izaak ging heim und grub. Die Nazis plünderten den Bau, doch an den Wänden sind gemalte Gebete wieder aufgetaucht.
quiz:
  - ask: Warum steht die Marienkirche schräg zum Platz?
    options: [Der Boden rutschte, Sie ist älter als der Straßenplan, Sie zeigt nach Rom, Die Maurer irrten sich]
  - ask: Was geschieht mit dem Obwarzanek vor dem Backen?
    options: [Er wird gebrüht, Er wird geräuchert, Er wird eingefroren, Er wird in Bier getaucht]
  - ask: Was bedeckt die Wände der Arche des Herrn?
    options: [Stahlplatten, Flusskiesel, Salzblöcke, Eichenschindeln]
  - ask: Was steckte der Schuster in das Schaffell?
    options: [Nägel, Salz, Pfeffer, Schwefel]
  - ask: Wohin gehen die Krakauer wörtlich, wenn sie nach draußen gehen?
    options: [Zum Gutshaus, Zum Fluss, Aufs Feld, Zum Markt]
say:
  Obwarzanek: Obwaschanek
  Wojtyła: Woitiwa
  Centusie: Zentusche
