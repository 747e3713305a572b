name: Berlin
tagline: Große Klappe, langes Gedächtnis
chapters:
  origins:
    title: Das Schloss, das keiner bestellt hatte
    body: |
      Berlin war schon zwei Städte, lange bevor jemand an eine Mauer dachte. Auf einer Spreeinsel lag Cölln, 1237 zum ersten Mal erwähnt. Am anderen Ufer lag Berlin. Beide lebten vom Handel, und beide regelten ihre Dinge gern selbst.

      Dann kam Friedrich II., genannt Eisenzahn, und begann 1443 auf ihrem Grund ein Schloss zu bauen. Die Bürger öffneten eine Schleuse und setzten die Baustelle unter Wasser. Historiker nennen das den Berliner Unwillen. Er scheiterte, und die Hohenzollern herrschten hier bis 1918.

      Streit gab es um den Bau immer wieder. Die DDR sprengte 1950 die zerbombte Hülle und stellte später ihren Palast der Republik dorthin. Auch der wurde abgerissen. Heute sind die alten Fassaden zurück, nagelneu, und die Berliner sind wieder unwillig.
  food:
    title: Hertas geheime Soße
    body: |
      An jenem Septembertag 1949 war am Imbiss wenig los, so erzählt man, also fing Herta Heuwer an zu probieren. Charlottenburg lag noch voller Ruinen. Sie rührte Currypulver und andere Gewürze in Tomatenmark und goss das Ganze über eine gebratene Wurst.

      Bald machte die Currywurst die Arbeiter satt, die die Stadt wieder aufbauten. Heuwer ließ ihre Soße unter dem Namen Chillup schützen, bestand darauf, dass kein Ketchup drin sei, und nahm das Rezept mit ins Grab. Eine Tafel in der Kantstraße markiert ihre Ecke. Auch Hamburg beansprucht die Erfindung, was Berlin überhört.

      Bestell eine, und du wirst knapp gefragt: mit Darm oder ohne? Die ohne ist ein Kind der Mangeljahre, als Därme kaum zu bekommen waren. So oder so kommt sie in Scheiben, mit einer winzigen Gabel.
  hiddenGems:
    title: Ein Berg aus Häusern
    body: |
      Der bewaldete Hügel im Grunewald sieht aus, als wäre er schon immer da gewesen. Doch scharr mit dem Fuß, und vielleicht kommt ein Stück Ziegel zum Vorschein. Der Teufelsberg ist der Schutt des zerbombten Berlin, mehr als zwanzig Jahre lang mit Lastwagen herangekarrt und mit Bäumen bepflanzt.

      Ganz unten liegt der Rohbau einer Wehrtechnischen Fakultät der Nationalsozialisten. Ganz oben bauten Amerikaner und Briten eine Abhörstation mit weißen Kuppeln wie riesige Golfbälle, um den Ostblock zu belauschen. Die West-Berliner fuhren derweil am Hang Ski.

      Nach dem Kalten Krieg gingen die Spione, und die Sprayer kamen. Heute bedecken Bilder fast jede Wand, und Wildschweine wühlen in dem, was einmal die gute Stube von jemandem war.
  legends:
    title: Die Weiße Frau
    body: |
      Einen Besuch fürchteten die Wachen im Berliner Schloss mehr als jeden anderen. Sie trug Weiß, machte kein Geräusch, und wenn sie durch die Gänge ging, so hieß es, würde bald ein Hohenzoller sterben.

      Manche Erzähler geben ihr den Namen einer wirklichen Frau. Anna Sydow, Witwe eines Geschützgießers, war die Geliebte von Kurfürst Joachim II. Der ließ seinen Sohn versprechen, sie zu schützen. Als Joachim 1571 starb, sperrte der Sohn sie in die Zitadelle Spandau, wo sie wenige Jahre später starb.

      Der Sage nach kam sie zurück, um den Wortbrüchigen zu holen, und erschien ihm wenige Tage vor seinem Tod. In einer anderen Fassung wird sie lebendig in einer Treppe des Jagdschlosses Grunewald eingemauert. So oder so hat sie ihn um Jahrhunderte überdauert.
  language:
    title: Schnauze mit Herz
    body: |
      Wenn dich hier ein Busfahrer anraunzt und alle lachen, hast du die Berliner Schnauze kennengelernt. Sie ist schnell und trocken, und die Einheimischen schwören, dass ein Herz dahintersteckt.

      Sie hat ihre eigenen Laute. Aus ich wird ick, und gut wird zu einem weichen jut. Den französischen Glaubensflüchtlingen schreibt man gern die Bulette zu, die anderswo Frikadelle heißt. Ein Brötchen ist eine Schrippe. Und das Gebäck mit Marmelade, das halb Deutschland Berliner nennt, ist in Berlin ein Pfannkuchen.

      Nach Einbruch der Dunkelheit brauchst du nur noch zwei Wörter. Dein Kiez, das sind deine paar Straßen. Der Späti ist der Laden an der Ecke, der lange offen hat. Dort beginnt die Nacht auf einer wackligen Bank, Stunden bevor jemand daran denkt, sich vor einem Club anzustellen.
landmarks:
  brandenburg-gate:
    name: Brandenburger Tor
    teaser: Die Göttin dort oben hat einige Jahre in Paris verbracht.
    story: |
      Schau hinauf zur Göttin und ihren vier Pferden. Napoleon gefielen sie so gut, dass er sie nach der Einnahme Berlins 1806 in Kisten packen und nach Paris schicken ließ. 1814 kamen sie heim. Such nun auf der Westseite die doppelte Reihe Pflastersteine in der Straße. Dort verlief die Mauer, die das Tor achtundzwanzig Jahre lang absperrte.
  reichstag:
    name: Reichstag
    teaser: Hier spaziert das Volk über den Köpfen seiner Politiker.
    story: |
      Die kleinen Gestalten, die sich in der Glaskuppel nach oben schrauben, sind Besucher. Norman Foster lässt sie über dem Plenarsaal stehen, während ein Kegel aus Spiegeln Tageslicht zu den Abgeordneten lenkt. Das Haus brannte 1933 und wurde 1945 gestürmt. Drinnen tragen manche Wände noch die Namen, die sowjetische Soldaten hinkritzelten. Das Parlament hat beschlossen, sie zu erhalten.
  tv-tower:
    name: Fernsehturm
    teaser: Ein atheistischer Staat baute ihn, die Sonne fügte ein Kreuz hinzu.
    story: |
      Die DDR eröffnete diesen Turm 1969, um zu zeigen, was der Sozialismus kann, und mit 368 Metern ist er kaum zu übersehen. Tritt zurück und beobachte die Stahlkugel. Trifft die Sonne auf ihre Facetten, leuchtet ein Kreuz auf. Für eine kirchenfeindliche Regierung war das peinlich, und die Berliner nannten es vergnügt die Rache des Papstes.
  neues-museum:
    name: Neues Museum
    teaser: Nofretete wohnt in einem Haus, das seine Narben zeigt.
    story: |
      Such die Stellen, an denen heller, nackter Ziegel auf die alte Fassade trifft. Bomben verwüsteten dieses Museum, jahrzehntelang blieb es Ruine. Der Architekt David Chipperfield schloss die Lücken, ohne sie zu verstecken, und 2009 öffnete es wieder. Die Büste der Nofretete hat drinnen einen Kuppelsaal für sich. Nur ein Auge ist eingelegt, das andere wurde nie gefunden.
  memorial-church:
    name: Kaiser-Wilhelm-Gedächtniskirche
    teaser: Diesen kaputten Turm ließen sich die Berliner nicht nehmen.
    story: |
      Ein Luftangriff zerstörte diese Kirche 1943. Als der Architekt Egon Eiermann die Ruine abräumen wollte, protestierten die Berliner, bis der Stumpf bleiben durfte. Sie nennen ihn den hohlen Zahn. Das neue Achteck daneben wirkt von der Straße aus grau, also geh hinein. Die Wände sind Waben voller Glas aus Chartres, und alles leuchtet in tiefem Blau.
  holocaust-memorial:
    name: Denkmal für die ermordeten Juden Europas
    teaser: Geh hinein, und die Stadt verstummt allmählich.
    story: |
      Am Rand reichen dir die Betonquader kaum bis zum Knie. Geh weiter. Der Boden senkt sich, die Quader wachsen über deinen Kopf, und die Wege sind zu schmal für zwei. Peter Eisenmans Feld aus rund 2700 Stelen wurde 2005 eröffnet und trägt keine Namen. Die findest du unter der Erde, im Ort der Information, wo sie einzeln verlesen werden.
quiz:
  - ask: Wie wehrten sich die Bürger gegen Eisenzahns Schloss?
    options: [Sie verbrannten das Gerüst, Sie versteckten die Steine, Sie fluteten die Baustelle, Sie entführten den Baumeister]
  - ask: Wie nannte Herta Heuwer ihre Soße?
    options: [Currix, Spreefeuer, Chillup, Tomatina]
  - ask: Woraus besteht der Teufelsberg?
    options: [Aus Eiszeitsand, Aus Kohleschlacke, Aus U-Bahn-Aushub, Aus Kriegstrümmern]
  - ask: Wo wurde Anna Sydow eingesperrt?
    options: [In der Zitadelle Spandau, Im Schloss Köpenick, Im Schloss Charlottenburg, Auf der Pfaueninsel]
  - ask: Was ist ein Späti?
    options: [Ein Nachtbus, Ein lange geöffneter Laden, Ein Brötchen, Eine Frikadelle]
