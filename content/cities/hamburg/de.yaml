name: Hamburg
tagline: Ein Seehafen, weit weg von der See
chapters:
  origins:
    title: Herzlichen Glückwunsch, liebe Fälschung
    body: |
      Jeden Mai feiert Hamburg den Geburtstag seines Hafens, mit Großseglern und Schleppern, die Walzer tanzen. Gezählt wird ab 1189, als Kaiser Barbarossa den Schiffen der Stadt Zollfreiheit auf der Elbe gewährte, bis zur rund hundert Kilometer entfernten Nordsee.

      Der Freibrief liegt im Staatsarchiv, und er ist gefälscht. Gut möglich, dass Barbarossa das Versprechen gab, doch dann ertrank er auf dem Kreuzzug. Um 1265, als Hamburg einen Beweis brauchte, tauchte eine passende Urkunde auf. Sie wirkte wunderbar.

      Mit freier Fahrt und einem Bündnis mit Lübeck wurde die Stadt in der Hanse reich, und seither hat sie sich fast immer selbst regiert. Sie ist bis heute ein eigenes Bundesland. Orden lehnen ihre führenden Bürger traditionell höflich ab.
  food:
    title: Frühstück für alle, die noch wach sind
    body: |
      Sonntags in aller Frühe treffen sich am Ufer von Altona zwei Menschenmengen. Die eine ist gerade aufgestanden. Die andere kommt aus den Clubs an der Reeperbahn, wo die Beatles einst bis zum Morgen spielten.

      Den Fischmarkt gibt es seit 1703, und er beginnt so früh, weil der Fang vor dem Kirchgang verkauft sein musste. Marktschreier beleidigen lautstark ihre Kundschaft und stapeln Räucheraale auf ein Blatt Papier. In der alten Auktionshalle spielt schon eine Rockband.

      Was du brauchst, ist ein Fischbrötchen, knusprig, mit rohen Zwiebeln und dem sauren Hering, der nach Bismarck heißt. Oder nimm eins mit Nordseekrabben. Halt es gut fest. Die Möwen haben auch durchgemacht.
  hiddenGems:
    title: Ein Aufzug für Pferde
    body: |
      Am Ende der Landungsbrücken von Sankt Pauli steht ein Kuppelbau wie ein kleiner Tempel. Darin liegt ein tiefer runder Schacht, in dem dich große Aufzüge mit Holztoren unter den Fluss bringen.

      Das ist der Alte Elbtunnel, 1911 eröffnet für die Zehntausenden Männer, die auch bei Eis und Nebel zu den Werften mussten. Für Rampen war kein Platz, also fuhren auch Pferd und Wagen mit dem Aufzug. Die zwei schmalen Röhren sind mit glasierten Kacheln ausgekleidet. Such die Reliefs mit Krebsen, Aalen und Plattfischen, und das mit den Ratten um einen alten Stiefel.

      Zu Fuß brauchst du etwa sechs Minuten. Komm drüben herauf, dreh dich um, und da liegt die ganze Stadt.
  legends:
    title: Der letzte Gang des Piraten
    body: |
      Klaus Störtebeker verdankte seinen Namen angeblich der Gabe, einen riesigen Becher Bier in einem Zug zu stürzen. Seine Piraten nannten sich Likedeeler, Gleichteiler, und plünderten Hamburgs Schiffe, bis eine Flotte ihn vor Helgoland stellte. Um 1400 führte man ihn zur Enthauptung auf den Grasbrook.

      Dort, so die Sage, schloss er einen Handel. Jeder seiner Männer, an dem er ohne Kopf noch vorbeiginge, sollte frei sein. Das Schwert fiel, und der Körper stand auf. An elf Männern war er vorbei, als der Henker ihm ein Bein stellte. Der Bürgermeister ließ trotzdem alle töten.

      Historiker zweifeln an fast allem, sogar an seinem Vornamen. Doch die Stadt der Kaufleute hat dem Mann, der sie beraubte, ein Denkmal gesetzt.
  language:
    title: Ein Wort reicht
    body: |
      In Hamburg sagt man Moin. Das klingt nach Morgen, gilt aber bis Mitternacht und kommt vielleicht von einem niederdeutschen Wort für gut. Manche sagen Moin Moin und gelten als geschwätzig.

      Niederdeutsch, oder Platt, war die Sprache der Hansekaufleute, und es lebt in kleinen Stücken weiter. Eine Plauderei ist ein Klönschnack. Wenn es schüttet, ist Schietwetter. Der Park im Zentrum heißt Planten un Blomen, Pflanzen und Blumen.

      Es gibt auch eine Parole. Im 19. Jahrhundert ärgerten Kinder einen mürrischen Wasserträger mit dem Ruf Hummel, Hummel. Er hatte die Hände voll und konnte nur Mors, Mors zurückrufen, was das Hinterteil meint. Ruf die erste Hälfte irgendwo auf der Welt, und jemand aus Hamburg liefert die zweite.
landmarks:
  elbphilharmonie:
    name: Elbphilharmonie
    teaser: Eine gläserne Welle, die sich auf einem Kakaospeicher bricht.
    story: |
      In der Backsteinhälfte lagerten früher Kakao, Tee und Tabak. Die gläserne Hälfte eröffnete 2017, Jahre zu spät und etwa zehnmal so teuer wie zuerst geschätzt, und fast sofort war alles verziehen. Such die Scheiben, die sich wölben und öffnen wie Kiemen. Drinnen ruht der Große Saal auf Stahlfedern, damit nicht einmal ein Schiffshorn in die Musik dringt.
  st-nikolai:
    name: Mahnmal St. Nikolai
    teaser: Einst das höchste Gebäude der Welt, später Wegweiser für Bomber.
    story: |
      Ab 1874 war dieser geschwärzte Turm zwei Jahre lang das höchste Gebäude der Welt. Im Juli 1943 diente er alliierten Fliegern als Zielmarke für Angriffe, in deren Feuersturm rund fünfunddreißigtausend Menschen starben. Der Turm blieb stehen, das Schiff blieb Ruine. Das Museum in der Krypta erzählt davon und erinnert daran, dass zuvor deutsche Bomben auf Warschau und Coventry gefallen waren.
  chilehaus:
    name: Chilehaus
    teaser: Geh zur Ostecke, und ein Kontorhaus wird zum Schiff.
    story: |
      Henry Sloman machte mit Salpeter aus der chilenischen Wüste ein Vermögen und gab einen Teil davon für fast fünf Millionen dunkle Klinker aus. Fritz Höger baute daraus dieses Haus, das 1924 fertig war. Stell dich an die Spitze und schau hoch. Die Balkone werden zu Decks, die Ecke zum Bug, mit einem Kondor als Galionsfigur. Im Weitergehen wechseln die Mauern die Farbe.
quiz:
  - ask: Was ist seltsam an Barbarossas Freibrief für den Hafen?
    options: [Er ist auf Dänisch, Er ist gefälscht, Er nennt eine andere Stadt, Er steht auf einem Segel]
  - ask: Warum begann der Fischmarkt so früh?
    options: [Wegen des Kirchgangs, Wegen einer Steuer, Wegen des Zuges, Wegen der Möwen]
  - ask: Wie kamen Pferd und Wagen in den Alten Elbtunnel?
    options: [Über eine Rampe, Mit dem Aufzug, Mit der Fähre, Mit dem Kran]
  - ask: An wie vielen Männern ging Störtebeker der Sage nach ohne Kopf vorbei?
    options: [An drei, An fünf, An sieben, An elf]
  - ask: Was antwortet man auf Hummel, Hummel?
    options: [Moin Moin, Platt Platt, Mors Mors, Ahoi Ahoi]
say:
  Likedeeler: Liekedehler
