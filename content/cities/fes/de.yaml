name: Fès
tagline: Tausende Gassen und kaum ein Auto
chapters:
  origins:
    title: Zwei Ufer, zweimal Exil
    body: |
      Fès wurde von Leuten gemacht, die man anderswo hinausgeworfen hatte. Der Gründer Idris war selbst aus Arabien geflohen und ließ sich um 789 an einem kleinen Fluss nieder. Sein Sohn baute am anderen Ufer eine zweite Stadt.

      Im frühen 9. Jahrhundert zogen Familien, die nach einem Aufstand aus Córdoba vertrieben waren, auf die eine Seite. Familien aus Kairouan in Tunesien nahmen die andere. Jede Hälfte hatte eigene Mauern und ihre Moschee, und man stritt, bis die Almoraviden beide im 11. Jahrhundert vereinten. Sie heißen noch heute Andalusierviertel und Kairouaner Viertel.

      Der Überlieferung nach stifteten zwei Schwestern ihr Erbe für diese Moscheen. Maryam al-Fihri baute die eine, und 859 begann Fatima die andere, die Qarawiyyin. Daraus wurde eine Universität, die noch immer lehrt.
  food:
    title: Taube unter Puderzucker
    body: |
      Sie kommt daher wie ein Nachtisch, eine runde goldene Pastete, mit Zucker bestäubt und mit Zimt kariert. Dann schneidest du sie an und findest Taube.

      Das ist Pastilla, der Stolz von Fès, den die alten Familien auf ihre andalusischen Vorfahren zurückführen. Die Vögel schmoren mit Zwiebeln, Safran und Ingwer. In die eingekochte Soße werden Eier gerührt, geröstete Mandeln mit Zucker und Orangenblütenwasser zerstoßen. Alles bekommt seine eigene Schicht zwischen Blättern aus Warka, für die man feuchten Teig auf ein heißes Blech tupft. Das ist ein Beruf für sich.

      Heute springt oft Huhn ein, und niemand nimmt dir das übel. Aber halt dich zurück, wenn du ihr auf einer Hochzeit begegnest. Dieses Tagwerk ist erst die Vorspeise.
  hiddenGems:
    title: Die Uhr, die ihr Geheimnis verlor
    body: |
      Auf der Talaa Kebira, der Hauptgasse hinab durch die Medina, schauen alle auf ihre Füße. Schau lieber nach oben, gegenüber der Medersa Bou Inania, und du siehst zwölf Fensterchen über einer Reihe geschnitzter Konsolen.

      Das ist Dar al-Magana, das Haus der Uhr, 1357 für Sultan Abu Inan vollendet. Sie lief mit Wasser. Ein sinkender Schwimmer, so nimmt man an, zog hinter der Wand einen kleinen Wagen entlang. Jede Stunde öffnete sich ein Fenster, und eine Metallkugel fiel in eine Messingschale, sodass die Gasse die Zeit sehen und hören konnte.

      Irgendwann blieb sie stehen, und das Werk ging verloren. Die Fassade ist restauriert, die Gelehrten haben ihre Theorien. Die Gasse behilft sich derweil mit dem Gebetsruf.
  legends:
    title: Die goldene Hacke
    body: |
      Der arabische Name der Stadt, Fas, klingt fast genau wie das Wort für Spitzhacke. Das konnte kein Erzähler liegen lassen.

      Eine Sage berichtet, die Arbeiter seien beim Ausheben der ersten Fundamente auf eine große vergrabene Hacke gestoßen. Nach einer anderen bekam Moulay Idris eine aus Gold und Silber geschenkt und zog damit selbst die Linie der Mauern. Der mittelalterliche Chronist Ibn Abi Zar, der solche Geschichten sammelte, kennt eine dritte. Ein alter Mönch erzählte Idris, hier habe einst eine Stadt namens Saf gestanden, und der Gründer drehte den Namen einfach um.

      Historiker überzeugt keine davon. Der jüngere Idris ruht in einem Schrein mitten in der Medina, wo Querbalken in den Gassen die Maultiere noch immer auf respektvollem Abstand halten.
  language:
    title: Der fehlende Buchstabe
    body: |
      Marokkaner erkennen jemanden aus einer alten Familie von Fès an einem einzigen Satz. Verräterisch ist ein Laut, der fehlt.

      Das Arabische hat ein tiefes K, das Qaf, ganz hinten im Rachen. Auf dem Land wird es oft zum G. In der traditionellen Sprache von Fès schrumpft es zu einem winzigen Stocken des Atems, und aus er sagte, qal, wird al. Das R, das die meisten Marokkaner rollen, klingt weich und fast pariserisch. Es ist ein alter Stadtakzent, verbunden mit andalusischer Herkunft, und Komiker nehmen ihn für reiche, etwas gezierte Leute.

      Fürs Überleben zählt ein anderes Wort. Ruft hinter dir jemand balak, bewundere nicht die Vokale. Es heißt Achtung, und gleich dahinter kommt ein beladenes Maultier.
landmarks:
  bou-inania:
    name: Medersa Bou Inania
    teaser: Mosaik, Stuck, Zeder und nirgends ein kahler Fleck.
    story: |
      Lies den Hof von unten nach oben, erst Fliesenmosaik, dann geschnitzter Stuck, dann Zedernholz. Sultan Abu Inan baute die Hochschule in den 1350er Jahren, die Studenten schliefen oben in kleinen Kammern. Vor dem Gebetssaal fließt ein Kanal mit Flusswasser. Als man dem Sultan die Abrechnung zeigte, soll er sie in den Fluss geworfen haben, denn Schönes sei nie zu teuer.
  dar-batha:
    name: Dar Batha
    teaser: Der Sommerpalast eines Sultans, zum größten Teil Garten.
    story: |
      Genieß nach den engen Gassen die Weite. Sultan Hassan I. begann diesen Palast im späten 19. Jahrhundert und überließ mehr als die Hälfte dem Garten. Die gefliesten Wege liegen höher als die Beete, sodass du zwischen den Blättern gehst. Seit 1915 ist er ein Museum. Such die weiße, mit Kobalt bemalte Keramik, deren Farbe Fès-Blau heißt.
quiz:
  - ask: Aus welcher spanischen Stadt kamen Vertriebene ins frühe Fès?
    options: [Toledo, Córdoba, Valencia, Málaga]
  - ask: Welches Fleisch gehört in die traditionelle Pastilla?
    options: [Lamm, Kamel, Kaninchen, Taube]
  - ask: Was trieb die Uhr von Dar al-Magana an?
    options: [Sand, Eine Feder, Wasser, Ein Maultier]
  - ask: Wonach ist Fès der Sage nach benannt?
    options: [Nach einem Hut, Nach einer Hacke, Nach einem Pferd, Nach einem Brunnen]
  - ask: Was bedeutet balak?
    options: [Achtung, Willkommen, Zu teuer, Danke]
say:
  Qarawiyyin: Karawijin
  Pastilla: Pastija
