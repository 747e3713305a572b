name: Essaouira
tagline: Weiße Mauern, blaue Boote und rastloser Wind
chapters:
  origins:
    title: Ein Hafen, mit dem Lineal gezogen
    body: |
      Die meisten marokkanischen Medinas sind ein Knäuel. In Essaouira siehst du die Hauptstraße fast von einem Ende zum anderen, denn die Stadt wurde gezeichnet, bevor man sie baute.

      Auf den Inseln der Bucht hatten Phönizier gehandelt, und zur Römerzeit gewann man dort Purpur aus Meeresschnecken. Die Stadt aber ist das Werk von Sultan Mohammed ben Abdallah. Er wollte 1764 einen Hafen nahe Marrakesch, in dem er den Außenhandel im Auge hatte. Der französische Ingenieur Théodore Cornut entwarf Wälle nach europäischer Art, und ein zum Islam übergetretener Engländer baute das Hafentor.

      Karawanen brachten Gold und Straußenfedern, und man sprach vom Hafen Timbuktus. Dann entschieden sich die Dampfer für Casablanca. Das Vergessen bewahrte die Zeichnung so, wie der Sultan sie hinterließ.
  food:
    title: Frühstück vom Dornenbaum
    body: |
      Auf den Hügeln hinter Essaouira steht ein knorriger, dorniger Baum, der fast nirgends sonst wild wächst. Der Arganbaum wurzelt tief genug für Jahre der Dürre, und seine Früchte sind so verlockend, dass Ziegen in die Äste klettern. Die an der Landstraße wurden allerdings meist hinaufgestellt.

      In der Frucht steckt eine Nuss, weit härter als eine Haselnuss. Berberfrauen knacken jede einzeln zwischen zwei Steinen, rösten die Kerne und mahlen sie von Hand. Für einen Liter Öl braucht es rund dreißig Kilo Früchte.

      Der Rest der Welt reibt es sich ins Haar. Hier verrührt man es mit gerösteten Mandeln und Honig zu Amlou und tunkt warmes Brot hinein. Nach einem Bissen kommt dir Shampoo wie schreckliche Verschwendung vor.
  hiddenGems:
    title: Das Haus der Erinnerung
    body: |
      In einer engen Gasse der Kasbah führt eine schwere Tür in ein Kaufmannshaus mit eigener Synagoge. Das ist Bayt Dakira, das Haus der Erinnerung, und der Gruß am Eingang mischt Hebräisch und Arabisch zu einem einzigen Friedenswunsch.

      Als der Sultan den Hafen gründete, holte er jüdische Familien für den Handel, mit dem Titel Kaufleute des Königs. Sie hatten Vettern in London und Manchester und sollen geholfen haben, den Tee in Marokko zu verbreiten. Zeitweise war etwa die halbe Stadt jüdisch. Fast alle gingen im 20. Jahrhundert fort.

      Ein Sohn Essaouiras, André Azoulay, wurde Berater zweier Könige und ließ das Haus restaurieren. Es öffnete 2020. Auch junge Muslime der Stadt kommen und entdecken, dass diese Geschichte ihre eigene ist.
  legends:
    title: Burgen aus Sand
    body: |
      Geh am Strand nach Süden zum Dorf Diabat, und du kommst an einer Festungsruine vorbei, die in der Brandung zusammengesackt ist. Jemand wird dir erzählen, Jimi Hendrix habe hier sein Lied über Sandburgen geschrieben. Jahrelang habe er im Dorf gelebt und es sogar kaufen wollen. Fast jedes Café besitzt seinen Stuhl.

      Hendrix war wirklich da, für ein paar Tage im Sommer 1969, offenbar ohne Gitarre. Das Lied war zwei Jahre zuvor erschienen.

      Die wahren Geschichten sind besser. Orson Welles drehte hier Othello, als das Geld ausging und die Kostüme nicht ankamen. Also verlegte er eine Mordszene ins Dampfbad, wo den Schauspielern Handtücher genügten. Nach ihm ist ein Platz benannt, aber Hendrix hat alle Cafés bekommen.
  language:
    title: Wörter, die durch die Wüste kamen
    body: |
      Nach Einbruch der Dunkelheit hörst du in Essaouira vielleicht eine dumpfe Laute und ein Klappern wie von galoppierenden Pferden. Die Laute ist eine Gimbri, das Klappern kommt von eisernen Kastagnetten, den Qraqeb. Die Musiker sind Gnawa, Nachkommen von Westafrikanern, die als Sklaven nach Norden gebracht wurden.

      Sie singen auf Marokkanisch-Arabisch, doch in den Liedern stecken Wörter von südlich der Sahara, deren Sinn selbst die Sänger verloren haben. Andere sind Namen von Völkern wie Bambara und Fulani, wiederholt wie eine alte Adresse. Der Anführer ist ein Maalem, ein Meister. Die Zeremonie, die heilen soll und bis zum Morgen dauert, heißt einfach Lila, Nacht.

      Früher geschah das hinter verschlossenen Türen. Seit 1998 lockt jedes Jahr ein Festival riesige Mengen hierher, und sie singen die verlorenen Wörter zurück.
quiz:
  - ask: Was stellte man zur Römerzeit auf den Inseln der Bucht her?
    options: [Glas, Purpur, Parfüm, Silbermünzen]
  - ask: Was kommt außer Arganöl und Honig ins Amlou?
    options: [Datteln, Sesam, Feigen, Mandeln]
  - ask: Was bedeutet Bayt Dakira?
    options: [Tor des Meeres, Garten des Friedens, Haus der Erinnerung, Straße der Kaufleute]
  - ask: Wo drehte Orson Welles eine Szene, weil die Kostüme fehlten?
    options: [In einer Höhle, Auf einem Boot, In den Dünen, Im Dampfbad]
  - ask: Was ist eine Gimbri?
    options: [Eine Laute, Eine Trommel, Ein Gewand, Ein Tanz]
say:
  Essaouira: Essauira
  Qraqeb: Krakeb
  Amlou: Amlu
