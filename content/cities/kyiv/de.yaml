name: Kyjiw
tagline: Goldkuppeln, Kastanien und ein eigener Wille
chapters:
  origins:
    title: Der Schwiegervater Europas
    body: |
      Die alte Chronik sagt, Kyjiw sei von drei Brüdern und ihrer Schwester gegründet und nach dem ältesten benannt worden, Kyj. Sie räumt ein, dass manche ihn für einen bloßen Fährmann hielten, und bestreitet es empört. So oder so ging es um den Fluss. Der Dnipro trug Pelze und Honig nach Konstantinopel, und Wikinger kamen ihn herab und blieben als Fürsten.

      Fürst Wolodymyr ließ 988 die ganze Stadt darin taufen. Unter seinem Sohn Jaroslaw dem Weisen gehörte sie zu den großen Städten Europas, und dessen Töchter wurden Königinnen von Norwegen, Ungarn und Frankreich. Anna in Frankreich konnte unterschreiben, während ihr Mann ein Kreuz machte.

      Die Mongolen zerstörten die Stadt 1240. Seither hat sie Zaren, Nazis und Kommissare überdauert und 2022 an ihrem Rand eine russische Armee zurückgeschlagen.
  food:
    title: Die Torte, die mit dem Zug fuhr
    body: |
      Das Hähnchen nach Kyjiwer Art ist im Ausland berühmt und wurde vielleicht dort erfunden. Was man aus dieser Stadt wirklich heimtrug, war eine runde Pappschachtel, mit Kastanienblättern bedruckt und mit Bindfaden verschnürt.

      In einer Nacht des Jahres 1956, so erzählt man, vergaßen Arbeiter der Süßwarenfabrik Karl Marx, Eiweiß kalt zu stellen. Um den Fehler zu vertuschen, buken sie es trotzdem, mit Nüssen, und setzten die knusprigen Böden mit Buttercreme zusammen. Das war die Kyjiwer Torte. Bis heute lässt man das Eiweiß vor dem Schlagen stehen.

      In den Jahren des Mangels war sie so gut wie Geld und öffnete fast jede Amtstür. Ganze Eisenbahnwagen dufteten danach. Anfangs nahm man Cashewkerne aus Indien. Als sie zu teuer wurden, übernahmen Haselnüsse.
  hiddenGems:
    title: Das Gesicht der Frau Professor
    body: |
      Weit vom Zentrum, neben einer psychiatrischen Klinik, steht die weiße Kyrillkirche. Sie stammt aus dem 12. Jahrhundert, und an einer Wand rollt ein Engel den Himmel auf wie eine Schriftrolle.

      Professor Adrian Prachow, der die Fresken restaurierte, holte 1884 einen unbekannten Studenten namens Michail Wrubel, um die Lücken zu füllen. Wrubel malte die Apostel an Pfingsten, mit so eindringlichen Gesichtern, dass er Patienten der Klinik skizziert haben soll. Außerdem verliebte er sich hoffnungslos in Emilia, die Frau des Professors.

      Prachow schickte ihn nach Venedig, zum Studieren und zum Abkühlen. Von dort lieferte Wrubel die Marienikone für die marmorne Bilderwand. Sie hat riesige, unruhige Augen und volle Lippen, und ganz Kyjiw erkannte sie sofort. Sie ist noch immer da.
  legends:
    title: Der Gerber und der Drache
    body: |
      Ein Drache holte sich jedes Jahr ein Kind aus Kyjiw, sagt das Märchen, bis die Tochter des Fürsten an der Reihe war. Sie entlockte dem Untier, wen es fürchtete, und schickte die Antwort mit einer Taube heim. Es war ein Gerber namens Kyrylo Koschumjaka.

      Die Boten des Fürsten erschreckten ihn so, dass er zwölf Häute zerriss, und vor Ärger wollte er nicht helfen. Die Ältesten baten vergebens. Da schickte die Stadt ihre kleinen Kinder, und als sie weinten, gab er nach. Er wickelte sich in Hanf und Teer, sodass der Drache nur klebrige Bissen erwischte, und schlug ihn mit der Keule platt.

      Die Senke, in der die Gerber arbeiteten, heißt noch heute Koschumjaky. Ukrainische Kinder lernen das Märchen früh. Es sagt, dass ein einfacher Handwerker genügt.
  language:
    title: Ein Buchstabe mit zwei Punkten
    body: |
      Generationenlang schrieb die Welt Kiew, nach dem Russischen. Kyjiw folgt dem Ukrainischen und enthält einen Buchstaben, den das Russische nicht hat, ein I mit zwei Punkten, gesprochen ji. In besetzten Städten haben Menschen diesen einen Buchstaben mit Kreide an Wände gemalt.

      Die Zaren verboten 1876 fast jeden Druck auf Ukrainisch, und zur Sowjetzeit war Russisch die Sprache des Aufstiegs. Hier konnte einer in der einen Sprache fragen und der andere in der anderen antworten, ohne dass es auffiel. Seit dem Überfall von 2022 haben viele, die mit Russisch aufwuchsen, bewusst gewechselt, sogar mit der eigenen Mutter.

      Sie wechseln in eine Sprache, die den Kalender wie einen Garten liest. Der April heißt Kwiten, die Blüte. Der Juli heißt Lypen, nach den Linden. Der November heißt Lystopad, der Laubfall.
landmarks:
  saint-sophia:
    name: Sophienkathedrale
    teaser: Ein barocker Mantel, darunter das 11. Jahrhundert.
    story: |
      Such die Stellen ohne weißen Putz, an denen dünne rosa Ziegel zu sehen sind, tausend Jahre alt. Drinnen hebt eine Maria aus Mosaik vor goldenem Grund die Hände. Sie heißt die Unzerstörbare Mauer, und man sagt, Kyjiw stehe, solange sie steht. Die Wände tragen außerdem Tausende mittelalterlicher Kritzeleien, darunter Gebete, Klagen und Zeichnungen von Tieren.
  golden-gate:
    name: Goldenes Tor
    teaser: Das echte Tor steckt in dem, das du siehst.
    story: |
      Jaroslaw der Weise baute diesen Eingang zu seiner Hauptstadt, mit einer Kirche obenauf, und benannte ihn nach dem Tor in Konstantinopel. Nur zwei zerklüftete Mauern blieben. Sie wurden 1982 mit diesem Nachbau umhüllt, obwohl niemand genau weiß, wie das Original aussah. Geh hinein zum alten Mauerwerk. Such draußen den kleinen Bronzekater. Das war Pantjuscha, der in einem Restaurant nebenan wohnte.
quiz:
  - ask: Wo wurde Jaroslaws Tochter Anna Königin?
    options: [In England, In Spanien, In Frankreich, In Polen]
  - ask: Was soll über Nacht stehen geblieben sein, sodass die Kyjiwer Torte entstand?
    options: [Sahne, Hefe, Kirschen, Eiweiß]
  - ask: Wessen Gesicht gab Wrubel der Maria?
    options: [Das der Frau des Professors, Das seiner Schwester, Das einer Sängerin aus Venedig, Das einer Pflegerin]
  - ask: Welchen Beruf hatte der Mann, der den Drachen besiegte?
    options: [Schmied, Gerber, Fährmann, Imker]
  - ask: Wonach ist der Juli im Ukrainischen benannt?
    options: [Nach Sicheln, Nach Sonnenblumen, Nach Störchen, Nach Linden]
say:
  Kyjiw: Kijiw
  Lypen: Lipen
  Lystopad: Listopad
