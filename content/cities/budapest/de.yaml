name: Budapest
tagline: Zwei Städte, ein Strom und heißes Wasser darunter
chapters:
  origins:
    title: Eine Woche am falschen Ufer
    body: |
      Im Dezember 1820 eilte ein junger Reiteroffizier nach Wien, wo sein Vater gestorben war. An der Donau musste er halten. Die Schiffsbrücke zwischen Pest und Buda war für den Winter abgebaut, und der Strom trieb voller Eis. Graf István Széchenyi wartete etwa eine Woche.

      Er schwor, ein Jahreseinkommen für eine richtige Brücke zu geben. Es dauerte fast drei Jahrzehnte. Ein Engländer entwarf sie, ein Schotte baute sie, und beide hießen Clark. Sogar Adlige sollten Maut zahlen, ein revolutionärer Gedanke.

      Die Kettenbrücke wurde 1849 eröffnet. 1873 wurden Buda, Pest und Óbuda zu einer Stadt. Széchenyi war da schon tot. Er hatte seine letzten Jahre in einer Heilanstalt verbracht und ging nie über seine fertige Brücke.
  food:
    title: Die Torte, die reisen konnte
    body: |
      József Dobos führte in Pest ein Feinkostgeschäft, und er hatte ein Problem mit Torten. Ohne Kühlschrank fiel die Sahne zusammen und der Biskuit trocknete aus. Er wollte etwas, das eine Zugfahrt überlebt.

      Seine Antwort erschien 1885 auf der Landesausstellung, wo Franz Joseph und Königin Elisabeth zu den ersten Kostern gehörten. Dünne Biskuitböden waren mit Schokoladenbuttercreme bestrichen, damals eine Neuheit. Obenauf lag eine Platte aus hartem Karamell, wie ein Deckel. In Holzkisten verschickte er sie durch ganz Europa.

      Die Konkurrenz versuchte jahrelang, sie nachzumachen. 1906 schenkte Dobos das Rezept einfach der Innung der Konditoren. Heute steht sie in jedem Kaffeehaus der Stadt, und wie du dem Karamell beikommst, musst du selbst entscheiden.
  hiddenGems:
    title: Der Vater der Rosen
    body: |
      Vom Budaer Ende der Margaretenbrücke steigt eine steile Pflastergasse an. Oben steht zwischen Rosenbeeten und Lavendel ein kleines achteckiges Grabmal mit einem Halbmond auf der Kuppel.

      Es gehört Gül Baba, einem Bektaschi-Derwisch, der mit dem Heer Süleymans des Prächtigen kam. Er starb 1541, gerade als die lange Herrschaft der Osmanen über Buda begann. Der Überlieferung nach half der Sultan selbst, den Sarg zu tragen. Sein Name bedeutet Vater der Rosen, und die Anhöhe heißt heute Rózsadomb, Rosenhügel.

      Nach dem Abzug der Osmanen machten die Jesuiten eine Kapelle aus dem Grab, und das rettete es. Später baute man eine Villa rundherum. Heute kommen wieder muslimische Pilger und teilen die Bänke mit Studenten und die Aussicht mit allen.
  legends:
    title: Nur einmal war Hundemarkt
    body: |
      Wenn ein Glücksfall sich nicht wiederholen wird, sagen die Ungarn, in Buda sei nur einmal Hundemarkt gewesen. Dahinter steckt ein Märchen über König Matthias, der gern verkleidet umherzog.

      Ein reicher Bauer spielte seinem armen Nachbarn einen Streich. Der König, sagte er, zahle Gold für Hunde. Der Arme gab alles für Streuner aus und führte sie bellend vor das Burgtor. Matthias hörte zu, verstand und kaufte sie alle für ein Vermögen.

      Als der Reiche das Geld sah, verkaufte er sein Land und zog mit der größten Meute los, die man je gesehen hatte. Die Wachen ließen ihn nicht ein. Bei dem Lärm schaute der König aus dem Fenster und rief die Worte hinunter, die zum Sprichwort wurden.
  language:
    title: Vorsicht beim Anstoßen
    body: |
      Das Ungarische hat unter seinen Nachbarn keine Verwandten. Seine fernen Vettern sind Finnisch und Estnisch, und es spielt nach eigenen Regeln. Ein einfaches S wird gezischt, die Stadt heißt also Budapescht. Der Familienname kommt zuerst. Und szia bedeutet sowohl hallo als auch tschüss.

      Üben kannst du in einer Romkocsma, einer Ruinenkneipe. Sie entstanden um den Beginn dieses Jahrhunderts in verlassenen Häusern des alten jüdischen Viertels, möbliert mit Sperrmüll. Der Slang der Stadt weiß noch, wer dort wohnte. Haver, der Kumpel, und meló, die Maloche, kamen beide über das Jiddische.

      Früher oder später musst du den Trinkspruch wagen, egészségedre, auf deine Gesundheit. Achte auf die Vokale. Kürzt du den falschen, trinkst du auf jemandes ganzen Hintern.
landmarks:
  parliament:
    name: Ungarisches Parlament
    teaser: Die Höhe der Kuppel ist eine verkleidete Jahreszahl.
    story: |
      Die Kuppel ist sechsundneunzig Meter hoch, zur Erinnerung an das Jahr 896, in dem die Magyaren angekommen sein sollen. Die beiden Flügel spiegeln einander, denn es gab einmal zwei Kammern. Der Architekt Imre Steindl starb 1902, kurz vor der Vollendung. Unter der Kuppel liegt die Stephanskrone mit ihrem schiefen Kreuz. Einen Teil des Kalten Krieges verbrachte sie in Fort Knox.
  fishermans-bastion:
    name: Fischerbastei
    teaser: Eine Festung, die nie jemanden aufhalten sollte.
    story: |
      Diese weißen Mauern haben nie etwas verteidigt außer der Aussicht. Frigyes Schulek vollendete sie 1902 als Rahmen für die Kirche dahinter. Zähl die spitzen Türme. Es sind sieben, für die Fürsten, die die Stämme der Magyaren hierherführten. Der Name erinnert an die Fischer, die unten wohnten und diesen Mauerabschnitt bewacht haben sollen. Such dir einen Bogen und pass das Parlament hinein.
  szechenyi-baths:
    name: Széchenyi-Bad
    teaser: Hinter den gelben Mauern spielt man Schach, bis zur Brust im Wasser.
    story: |
      Der Ingenieur Vilmos Zsigmondy bohrte hier zehn Jahre lang und stieß in fast einem Kilometer Tiefe auf heißes Wasser. 1913 folgte dieser Palast für Badende. Such zwischen den Skulpturen nach Delfinen und Meeresgöttern. Im Außenbecken spielen Stammgäste selbst bei Schneefall Schach. Ein Teil des Wassers fließt über die Straße in den Zoo, wo es den Flusspferden bestens bekommen soll.
quiz:
  - ask: Was hielt Széchenyi im Dezember 1820 auf?
    options: [Ein lahmes Pferd, Eis auf der Donau, Eine Quarantäne, Ein Duell]
  - ask: Was liegt oben auf der Dobostorte?
    options: [Harter Karamell, Marzipan, Mohn, Sauerkirschen]
  - ask: Was bedeutet der Name Gül Baba?
    options: [Hüter der Bäder, Freund der Armen, Vater der Rosen, Alter Soldat]
  - ask: Was gab es laut Sprichwort nur einmal in Buda?
    options: [Ein Gänserennen, Eine Königshochzeit, Einen Eisjahrmarkt, Einen Hundemarkt]
  - ask: Was ist eine Romkocsma?
    options: [Eine Ruinenkneipe, Ein Thermalbecken, Ein Rumkuchen, Eine Nachttram]
say:
  Széchenyi: Sehtschenji
  egészségedre: ägehschehgädrä
  Romkocsma: Romkotschma
