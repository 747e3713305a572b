name: Marrakesch
tagline: Rote Mauern, grüne Gärten und Schnee am Horizont
chapters:
  origins:
    title: Die Flüsse unter dem Staub
    body: |
      Die Gründer von Marrakesch waren verschleierte Männer aus der Sahara, und sie wählten einen Ort, an dem sie sich zu Hause fühlten. Im 11. Jahrhundert schlugen die Almoraviden ihre Zelte in einer kahlen Ebene vor dem Hohen Atlas auf. Den Schnee auf den Gipfeln konnten sie sehen. Ihn zu trinken war schwieriger.

      Die Lösung hieß Khettara. Man grub eine Reihe von Schächten auf die Berge zu und verband sie mit einem sanft abfallenden Stollen. Darin glitt das Wasser im Dunkeln dahin, sicher vor der Sonne, bis zur Stadt.

      Bald gab es Brunnen, Bäder und Obstgärten. Ali ibn Yusuf umgab sie mit Mauern aus der Erde zu seinen Füßen. Diese Erde war zufällig rot, und seitdem trägt Marrakesch ihre Farbe.
  food:
    title: Das Essen steht im Badehaus
    body: |
      Das stolzeste Gericht von Marrakesch braucht keine Küche. Es heißt Tanjia, nach dem hohen Tonkrug, in dem es gart, und wird traditionell von Männern zubereitet.

      Ein Handwerker aus den Souks bringt seinen Krug zum Metzger. Hinein kommen Rind oder Lamm, Knoblauch, Kreuzkümmel, Safran, Salzzitrone und Smen, eine gereifte Butter. Die Öffnung wird mit Papier zugebunden. Dann trägt er ihn zur Hintertür eines Hammams, wo der Heizer ihn in heißer Asche vergräbt. Dort bleibt er viele Stunden, während nebenan das Viertel badet.

      An ihrem freien Tag holten die Freunde den Krug ab und zogen in einen Garten. Brot nahmen sie mit, ein Messer brauchten sie nicht. Das Fleisch zerfällt schon beim Ausgießen.
  hiddenGems:
    title: Die Kuppel unter der Straße
    body: |
      Bei der Ben-Youssef-Moschee musst du nach unten schauen, um eines der schönsten Bauwerke von Marrakesch zu sehen. Die almoravidische Qubba steht mehrere Meter unter der Straße, auf dem Boden der ersten Einwohner.

      Sie entstand im frühen 12. Jahrhundert über einem Becken für die Waschung vor dem Gebet. Als die Almohaden 1147 die Stadt eroberten, zerstörten sie fast alles, was ihre Rivalen gebaut hatten. Dieser kleine Pavillon überlebte, und ringsum wuchsen jahrhundertelang Staub und Schutt. Erst Mitte des 20. Jahrhunderts grub man ihn aus.

      Stell dich darunter und leg den Kopf in den Nacken. Bögen kreuzen sich zu einem achtzackigen Stern voller Muscheln, Palmblätter und Pinienzapfen. Wenn das der Waschraum war, wie sah dann erst die Moschee aus?
  legends:
    title: Sieben Männer, sieben Tage
    body: |
      Marokkaner sagen manchmal, sie führen zu den Sieben Männern, wenn sie Marrakesch meinen. Die sieben sind Heilige, begraben in und vor der Altstadt, und der Überlieferung nach schlafen sie nur. Eines Tages werden sie erwachen und ihre guten Werke fortsetzen.

      Im 17. Jahrhundert verband man ihre Gräber zu einer Wallfahrt, eines für jeden Tag der Woche. Am beliebtesten ist Sidi Bel Abbes. Er soll jahrelang auf dem Hügel von Gueliz gelebt haben, bevor er in die Stadt kam und die Reichen bedrängte, ihren Besitz zu verschenken.

      Sein Heiligtum speist seit Langem Blinde und Arme. Nach altem Brauch verschenkt der Krapfenbäcker am Morgen seine ersten Krapfen im Namen des Heiligen.
  language:
    title: Fortsetzung morgen
    body: |
      Im marokkanischen Arabisch ist eine Halqa ein Kreis. Auf der Djemaa el Fna ist sie in der Dämmerung auch ein Theater. Ein Mann beginnt zu reden, ein paar Leute bleiben stehen, und bald umgibt ihn eine Mauer aus Zuhörern. Er ist ein Hlayqi, und an der spannendsten Stelle hält er inne und sammelt Münzen ein.

      Er spricht Darija, die Alltagssprache Marokkos, die Arabisch mit Tamazight und französischen Brocken mischt. Marrakesch ist dafür bekannt, sie mit einem Grinsen zu sprechen. Sein Beiname lautet al-Bahja, die Fröhliche.

      Als Baupläne den Platz bedrohten, kämpfte der spanische Schriftsteller Juan Goytisolo für dessen Stimmen. 2001 erklärte die UNESCO ihn zum Meisterwerk des mündlichen Erbes. Alte Meister gibt es nur noch wenige, doch junge Leute, auch Frauen, lernen, wo die Pause hingehört.
landmarks:
  koutoubia:
    name: Koutoubia-Moschee
    teaser: Der große Turm der Stadt ist nach ihren Buchhändlern benannt.
    story: |
      Hier hatten einst die Händler von Handschriften ihre Stände, und sie gaben der Moschee den Namen. Die Almohaden errichteten das Minarett im 12. Jahrhundert, die Giralda von Sevilla ist seine jüngere Schwester. Geh herum und achte darauf, wie die Bögen von Seite zu Seite wechseln. Die Reihen von Stümpfen daneben sind Reste einer kurz zuvor gebauten Gebetshalle.
  jemaa-el-fna:
    name: Djemaa el Fna
    teaser: Jeden Abend rollt ein ganzes Restaurantviertel an.
    story: |
      Denkmäler gibt es hier kaum, also schau auf die Menschen. Tagsüber gehört der Platz den Orangensaftverkäufern und den Wasserträgern mit ihren Quastenhüten. Gegen Abend rollen Karren heran und entfalten sich zu Küchen, und Rauch steigt zwischen den Lampen auf. Hörst du den metallischen Galopp? Das sind die Eisenklappern der Gnawa, deren Vorfahren als Sklaven durch die Sahara gebracht wurden.
  bahia-palace:
    name: Bahia-Palast
    teaser: Das Haus eines Dieners, der mächtiger wurde als sein Sultan.
    story: |
      Ba Ahmed, Großwesir am Ende des 19. Jahrhunderts, regierte Marokko im Namen eines Jungen. Er vergrößerte das Haus seines Vaters, indem er die Nachbarhäuser schluckte, daher der verwirrende Grundriss. Schau hinauf zu den Zederndecken mit ihren gemalten Blumen. Als er 1900 starb, ließ der junge Sultan die Räume leeren. Die Decken waren zu schwer zu tragen.
  el-badi:
    name: El-Badi-Palast
    teaser: Störche regieren den Palast, den man den Unvergleichlichen nannte.
    story: |
      Denk dir diese nackten Mauern voller Gold und Fliesen. Sultan Ahmad al-Mansur begann den Palast 1578 und soll den italienischen Marmor mit Zucker aufgewogen haben. Ein Jahrhundert später fing Mulai Ismail an, alles nach Meknès zu schaffen. Schau hinab in die versenkten Orangengärten und dann hinauf zu den Mauern, wo Störche über riesigen Nestern klappern.
  ben-youssef:
    name: Medersa Ben Youssef
    teaser: Die Studenten hatten winzige Zimmer und eine herrliche Aussicht.
    story: |
      Die Saadier bauten diese Hochschule im 16. Jahrhundert. Stell dich ans Becken und lies die Wände von unten nach oben. Erst kommt kühles Fliesenmosaik, dann Stuck wie Spitze, dann dunkle Zeder aus dem Atlas. Die kleinen Fenster oben gehören zu den Zellen der Studenten. Tritt in eine hinein und stell dir vor, hier Gesetze auswendig zu lernen, auf kaum mehr als einer Bettlänge.
  majorelle:
    name: Jardin Majorelle
    teaser: Von einem Maler blieb vor allem eine Farbe, und sie ist an der Wand.
    story: |
      Der französische Maler Jacques Majorelle sammelte hier rund vierzig Jahre lang Kakteen, Palmen und Bambus. Sein Atelier strich er in einem so starken Blau, dass es heute seinen Namen trägt. Nach seinem Tod verwilderte der Garten, bis Yves Saint Laurent und Pierre Bergé ihn 1980 kauften. Such die römische Säule zwischen den Bäumen. Sie erinnert an den Modeschöpfer, an seinem liebsten Ort.
quiz:
  - ask: Was ist eine Khettara?
    options: [Ein Wachturm, Ein Wüstenzelt, Ein unterirdischer Kanal, Ein Kamelmarkt]
  - ask: Wo gart eine Tanjia traditionell?
    options: [In der Asche eines Hammams, Auf einem sonnigen Dach, Im Töpferofen, Im Wüstensand]
  - ask: Wozu diente die almoravidische Qubba?
    options: [Zur Waschung vor dem Gebet, Zum Prägen von Münzen, Zum Beobachten der Sterne, Als Grab eines Sultans]
  - ask: Was sagt die Überlieferung über die sieben Heiligen?
    options: [Sie bauten die Mauern, Sie schlafen nur, Sie wurden zu Störchen, Sie waren Brüder]
  - ask: Was bedeutet der Beiname al-Bahja?
    options: [Die Rote, Die Durstige, Die Alte, Die Fröhliche]
say:
  Tanjia: Tandschia
  Darija: Daridscha
