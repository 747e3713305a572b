name: Helsinki
tagline: Granit, Seeluft und eine Hauptstadt auf Bestellung
chapters:
  origins:
    title: Die Stadt, die keiner wollte
    body: |
      Die ersten Bewohner Helsinkis musste man zwingen. 1550 wollte der schwedische König Gustav Wasa einen Hafen, der Tallinn Konkurrenz machte, und befahl Kaufleuten anderer Städte den Umzug. Sie flehten, heimkehren zu dürfen. Der Hafen war seicht, der Handel blieb aus, und 1710 tötete die Pest die meisten, die noch da waren.

      Dann nahm Russland den Schweden Finnland ab. Zar Alexander I. lag die alte Hauptstadt Turku zu nah an Stockholm, und 1812 beförderte er dieses Städtchen, das gerade zu einem Viertel abgebrannt war.

      Den Wiederaufbau übernahm ein Deutscher, Carl Ludwig Engel, mit Säulen und hellem Putz. Es geriet Sankt Petersburg so ähnlich, dass Hollywood im Kalten Krieg hier drehte, weil Russland verschlossen war.
  food:
    title: Das Hack des Marschalls
    body: |
      Nimm Lamm, Salzhering, Zwiebeln und Knoblauch. Dreh alles durch den Wolf und gar es stundenlang, bis es braun ist und wie ein Versehen aussieht. Das ist Vorschmack, und Helsinki serviert ihn auf den feinsten Tischdecken.

      Zu verdanken ist das Marschall Mannerheim, Finnlands Oberbefehlshaber im Krieg und später Präsident. Er soll das Gericht als Offizier des Zaren kennengelernt haben, vielleicht in Warschau, wo es in jüdischen Küchen verbreitet war. Er aß es im Savoy, einem Restaurant über der Esplanade, das Aino und Alvar Aalto 1937 gestalteten. Dazu gibt es Rote Bete, Salzgurken und Sauerrahm.

      Daneben steht sein eigener Schnaps, eiskalt und so voll geschenkt, dass er sich wölbt. Du sollst ihn heben, ohne zu kleckern. Beim zweiten erwartet das niemand.
  hiddenGems:
    title: Auf Planken zur Schafinsel
    body: |
      Eine von Helsinkis Inseln erreichst du zu Fuß, ganz ohne Brücke. Ein Holzsteg führt durch übermannshohes Schilf, und nach Minuten ist von der Stadt nur noch ein Rascheln übrig.

      Das ist die Altstadtbucht an der Mündung des Vantaa, wo Helsinki gegründet wurde. Der Schlick, der den Hafen verdarb, erwies sich als ideal für Vögel, rund dreihundert Arten wurden hier schon gesehen. Hör auf die Bartmeisen, die wie Glöckchen klingeln.

      Die Planken enden auf Lammassaari, der Schafinsel. Ein Abstinenzverein von Arbeitern machte sie vor über hundert Jahren zu seiner Sommerfrische und hinterließ ein großes Blockhaus unter Kiefern. Ringsum stehen Hütten, kaum größer als ein Bett. Steig auf den Vogelturm und schau zurück auf die Hauptstadt.
  legends:
    title: Der Offizier, der mit den Ziegeln kam
    body: |
      Die meisten Gespenster bleiben, wo sie gestorben sind. Das vom Alexandertheater soll mit dem Baumaterial geliefert worden sein.

      1854, im Krimkrieg, zerstörten Briten und Franzosen die russische Festung Bomarsund auf den Ålandinseln. Ihre Ziegel waren zu schade zum Liegenlassen, viele kamen nach Helsinki. Einige, so erzählt man, landeten in einem kleinen vergoldeten Theater am Bulevardi, das 1879 für die russische Garnison entstand. Mit ihnen kam ein gefallener Offizier. Angestellte berichteten von Schritten, von Türen, die sich selbst öffnen, und einer Gestalt in Uniform.

      Über siebzig Jahre leisteten ihm Nationaloper und Ballett Gesellschaft. Als sie 1993 in ein neues Haus zogen, fragte man sich, ob er mitgeht. Offenbar sind ihm die alten Ziegel lieber.
  language:
    title: Sag niemals Hesa
    body: |
      Helsinki hat zwei Spitznamen, und einer verrät dich. Leute vom Land sagen Hesa. Wer hier geboren ist, sagt Stadi, nach dem schwedischen Wort für Stadt.

      Das ist eine Spur zum hiesigen Slang. Um 1900 drängten sich finnisch- und schwedischsprachige Familien in denselben Mietshäusern von Kallio und Sörnäinen, und um die Ecke lagen russische Soldaten. Die Kinder wollten miteinander spielen. Also nahmen sie die finnische Grammatik und stopften sie mit Lehnwörtern voll, bis Besuch aus der Provinz kaum noch mitkam. Verstehen heißt snaijata, aus dem Russischen. Die Tram heißt spora, aus dem Schwedischen.

      Die Lehrer hassten das. Heute hat der Slang ein Wörterbuch von über tausend Seiten und einen Verein, der ihn verteidigt. Sogar Donald Duck wurde übersetzt.
landmarks:
  cathedral:
    name: Dom von Helsinki
    teaser: Zwölf Apostel auf dem Dach, ein Zar am Fuß der Treppe.
    story: |
      Engel entwarf diese weiße Kirche mit einer einzigen Kuppel, starb aber vor ihrer Vollendung 1852. Sein Nachfolger fügte die vier kleinen hinzu und zwölf Apostel aus Zink. Steig die Treppe hinauf und dreh dich um. Das Denkmal auf dem Platz zeigt Zar Alexander II., der Finnlands Autonomie stärkte. Als ein späterer Zar sie beschnitt, überhäuften die Finnen es aus Protest mit Blumen.
  rock-church:
    name: Felsenkirche
    teaser: Am Anfang dieser Kirche stand das Dynamit.
    story: |
      Von außen siehst du kaum mehr als einen Granitbuckel und eine flache Kuppel. Die Architekten, die Brüder Timo und Tuomo Suomalainen, ließen ihre Kirche in den Fels sprengen, 1969 wurde sie eröffnet. Such die Bohrspuren, die mit Absicht blieben. Die rauen Wände machen sie zum herrlichen Konzertsaal. Schau dann zur Decke, einer großen Kupferspirale, die auf einem Ring aus Tageslicht schwebt.
  havis-amanda:
    name: Havis Amanda
    teaser: Einst ein Skandal, bekommt sie heute jedes Frühjahr eine Mütze.
    story: |
      Sie ist eben dem Meer entstiegen und blickt zurück, während vier Seelöwen Wasser speien. Ville Vallgren modellierte sie in Paris, und bei der Enthüllung 1908 fanden viele sie empörend nackt und viel zu französisch. Heute nennt Helsinki sie Manta. Am Vorabend des Ersten Mai waschen Studenten sie und setzen ihr eine weiße Mütze auf, dann beginnt das Fest.
quiz:
  - ask: Welchem Hafen sollte Helsinki Konkurrenz machen?
    options: [Tallinn, Riga, Stockholm, Lübeck]
  - ask: Was kommt für Vorschmack mit dem Lamm in den Wolf?
    options: [Salzhering, Rentier, Pilze, Flusskrebse]
  - ask: Wer machte Lammassaari zu seiner Sommerfrische?
    options: [Die Zarenfamilie, Ein Abstinenzverein, Ein Segelclub, Eine Malergruppe]
  - ask: Wie soll das Gespenst ins Theater gekommen sein?
    options: [In einem Klavier, In einer Kostümtruhe, Mit den Ziegeln, Mit einem Gastballett]
  - ask: Wie nennen gebürtige Helsinkier ihre Stadt?
    options: [Hesa, Spora, Manta, Stadi]
say:
  Ålandinseln: Ohlandinseln
